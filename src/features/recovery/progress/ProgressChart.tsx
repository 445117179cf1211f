import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, Line, Path} from 'react-native-svg';
import type {IncidentProgress} from '../../../domain/incidents/progress';
import {layoutProgressChart} from '../../../presentation/incidents/progressChart';
import type {ProgressLine} from '../../../presentation/incidents/progressChart';
import {ChartLabels} from '../../../ui/charts/ChartLabels';
import {Text} from '../../../ui/controls/Text';
import {Row} from '../../../ui/layout/flex';
import {SPACING, useColors} from '../../../ui/theme';
import {CHART_HEIGHT, useChartFontSize} from '../result/DrainChart';

const DASH_PATTERN = '4 3';

function LegendItem({line: {label, tone, isDashed}}: {line: ProgressLine}): ReactNode {
  const {tones} = useColors();
  return (
    <Row gap="xs">
      <Svg width={12} height={4}>
        <Line
          x1={0}
          x2={12}
          y1={2}
          y2={2}
          stroke={tones[tone].fill}
          strokeWidth={2}
          strokeDasharray={isDashed ? DASH_PATTERN : undefined}
        />
      </Svg>
      <Text variant="tabLabel" color="muted" isCompact>
        {label}
      </Text>
    </Row>
  );
}

/** The measured lag, its forecast and the saved plan. `progress` has at least one snapshot. */
export function ProgressChart({
  progress,
  width,
}: {
  progress: IncidentProgress;
  width: number;
}): ReactNode {
  const {tones, border, surface} = useColors();
  const layout = layoutProgressChart(progress, {
    width: width - 2 * SPACING.md,
    height: CHART_HEIGHT,
    fontSize: useChartFontSize(),
  });
  const {plot, lines, targetX} = layout;

  return (
    <View accessible role="img" aria-label={layout.summary} style={styles.chart}>
      <Svg width={layout.width} height={layout.height}>
        {layout.gridLines.map((y, index) => (
          <Line key={index} x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={border} />
        ))}
        <Path d={layout.areaPath} fill={tones.accent.fill} fillOpacity={0.13} />
        {targetX !== null && (
          <Line
            x1={targetX}
            x2={targetX}
            y1={plot.top - 6}
            y2={plot.bottom}
            stroke={tones.neutral.fill}
            strokeDasharray="3 3"
          />
        )}
        {lines.map(({label, tone, isDashed, path}) => (
          <Path
            key={label}
            d={path}
            fill="none"
            stroke={tones[tone].fill}
            strokeWidth={isDashed ? 1.5 : 2.5}
            strokeDasharray={isDashed ? DASH_PATTERN : undefined}
            strokeLinejoin="round"
          />
        ))}
        {layout.points.map(({x, y}, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={3.5}
            fill={tones.accent.fill}
            stroke={surface}
            strokeWidth={1.5}
          />
        ))}
        <ChartLabels labels={layout.labels} fontSize={layout.fontSize} />
      </Svg>
      <Row gap="md" justify="center">
        {lines.map(line => (
          <LegendItem key={line.label} line={line} />
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: 2, marginHorizontal: SPACING.md, marginBottom: SPACING.sm},
});
