import {memo} from 'react';
import type {ReactNode} from 'react';
import Svg, {Circle, G, Line, Path} from 'react-native-svg';
import {scaleLag, scaleTime} from '../../../presentation/recovery/drainChart';
import type {ChartPoint, DrainChartLayout} from '../../../presentation/recovery/drainChart';
import {ChartLabels} from '../../../ui/charts/ChartLabels';
import {useColors} from '../../../ui/theme';
import type {Tone} from '../../../ui/theme';

// A step of a drag changes only the plan's curve.
const PlotLine = memo(Line);
const PlotPath = memo(Path);

function PointMark({x, y, tone}: ChartPoint & {tone: Tone}): ReactNode {
  const colors = useColors();
  return (
    <Circle
      cx={x}
      cy={y}
      r={4.5}
      fill={colors.tones[tone].fill}
      stroke={colors.surface}
      strokeWidth={1.5}
    />
  );
}

function Cursor({layout, stepIndex}: {layout: DrainChartLayout; stepIndex: number}): ReactNode {
  const colors = useColors();
  const x = scaleTime(layout, stepIndex * layout.timeAxis.stepSeconds);
  return (
    <G>
      <Line x1={x} x2={x} y1={layout.plot.top} y2={layout.plot.bottom} stroke={colors.text} />
      {layout.curves.map(({id, lags, tone}) => (
        <PointMark key={id} x={x} y={scaleLag(layout, lags[stepIndex] ?? 0)} tone={tone} />
      ))}
    </G>
  );
}

type DrainPlotProps = {layout: DrainChartLayout; selectedStepIndex: number | null};

export function DrainPlot({layout, selectedStepIndex}: DrainPlotProps): ReactNode {
  const {tones, border} = useColors();
  const {plot, curves} = layout;
  return (
    <Svg width={layout.width} height={layout.height}>
      {layout.gridLines.map((y, index) => (
        <PlotLine key={index} x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={border} />
      ))}
      {curves.map(
        ({id, areaPath, tone}) =>
          areaPath !== null && (
            <PlotPath key={id} d={areaPath} fill={tones[tone].fill} fillOpacity={0.13} />
          ),
      )}
      {layout.markers.map(({id, x, tone}) => (
        <PlotLine
          key={id}
          x1={x}
          x2={x}
          y1={plot.top - 6}
          y2={plot.bottom}
          stroke={tones[tone].fill}
          strokeDasharray="3 3"
        />
      ))}
      {curves.map(({id, linePath, tone}) => (
        <PlotPath
          key={id}
          d={linePath}
          fill="none"
          stroke={tones[tone].fill}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      ))}
      {curves.map(
        ({id, drainPoint, tone}) =>
          drainPoint && <PointMark key={id} {...drainPoint} tone={tone} />,
      )}
      <ChartLabels labels={layout.labels} fontSize={layout.fontSize} />
      {selectedStepIndex !== null && <Cursor layout={layout} stepIndex={selectedStepIndex} />}
    </Svg>
  );
}
