import {memo, useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import Svg, {G, Line, Path, Text as SvgText} from 'react-native-svg';
import type {SizingModel} from '../../../domain/cluster/brokerSizing';
import {layoutGrowthChart} from '../../../presentation/cluster/growthChart';
import type {GrowthChartLayout} from '../../../presentation/cluster/growthChart';
import {createStyleHook, FONT_FAMILY, SPACING, useColors} from '../../../ui/theme';

type GrowthChartProps = {sizing: SizingModel; growthPercent: number; maxPercent: number};

const CHART_HEIGHT = 116;
const TEXT_ANCHORS = ['start', 'middle', 'end'] as const;

function UnmemoizedGrowthPlot({
  layout,
  width,
}: {
  layout: GrowthChartLayout;
  width: number;
}): ReactNode {
  const colors = useColors();
  const {plot} = layout;
  const textProps = {fontFamily: FONT_FAMILY.sans, fontSize: 11, fill: colors.textMuted};
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {layout.countLabels.map(({position, text}) => (
        <G key={position}>
          <Line x1={plot.left} x2={plot.right} y1={position} y2={position} stroke={colors.border} />
          <SvgText {...textProps} x={plot.left - 6} y={position + 4} textAnchor="end">
            {text}
          </SvgText>
        </G>
      ))}
      <Path d={layout.areaPath} fill={colors.accent} fillOpacity={0.13} />
      <Path
        d={layout.linePath}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {layout.growthLabels.map(({position, text}, index) => (
        <SvgText
          key={text}
          {...textProps}
          x={position}
          y={CHART_HEIGHT - 4}
          textAnchor={TEXT_ANCHORS[index]}
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
}

const GrowthPlot = memo(UnmemoizedGrowthPlot);

/** A drag moves only the marker; the plot does not depend on `growthPercent`. */
export function GrowthChart({sizing, growthPercent, maxPercent}: GrowthChartProps): ReactNode {
  const styles = useStyles();
  const [width, setWidth] = useState(0);
  const layout = useMemo(
    () => layoutGrowthChart(sizing, maxPercent, width, CHART_HEIGHT),
    [sizing, maxPercent, width],
  );
  const {left, right, bottom} = layout.plot;
  return (
    <View
      accessible
      role="img"
      aria-label={layout.summary}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.chart}
    >
      {width > 0 && (
        <>
          <GrowthPlot layout={layout} width={width} />
          <View
            style={[
              styles.marker,
              {left: left + (growthPercent / maxPercent) * (right - left), height: bottom},
            ]}
          />
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  chart: {height: CHART_HEIGHT, marginHorizontal: SPACING.lg, marginBottom: SPACING.sm},
  marker: {position: 'absolute', width: 1.5, marginLeft: -0.75, backgroundColor: colors.textMuted},
}));
