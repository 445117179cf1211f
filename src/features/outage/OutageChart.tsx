import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Svg, {Line, Path, Rect} from 'react-native-svg';
import type {OutageEstimate} from '../../domain/outage/estimateOutage';
import {formatDuration} from '../../presentation/formatting';
import type {Tone} from '../../presentation/palette';
import {CHART_FONT_SIZE} from '../../presentation/recovery/drainChart';
import {getPeriodSeconds} from '../../presentation/traffic/trafficText';
import {ChartLabels} from '../../ui/charts/ChartLabels';
import {CaptionText} from '../../ui/controls/Text';
import {Column} from '../../ui/layout/flex';
import {MAX_CONTENT_WIDTH, SPACING, useColors} from '../../ui/theme';
import {layoutOutageChart} from './outageChartLayout';
import {describeCatchUpDelay} from './outageText';

type OutageChartProps = {estimate: OutageEstimate; tone: Tone};

/** The lag through the outage and the catch-up, above the traffic of each hour. */
export function OutageChart({estimate, tone}: OutageChartProps): ReactNode {
  const {tones, border, surfaceMuted, accent} = useColors();
  const width =
    Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * (SPACING.lg + SPACING.md + 1);
  const layout = useMemo(
    () => layoutOutageChart(estimate, width, CHART_FONT_SIZE),
    [estimate, width],
  );
  const {plot, expiryX} = layout;
  const {curveSource} = estimate.model;
  const summary = `Lag over time. It grows for ${formatDuration(estimate.plan.durationSeconds)}, then ${
    estimate.drain.kind === 'drains' ? `is gone ${describeCatchUpDelay(estimate)}` : 'never drains'
  }.`;

  return (
    <Column gap="xs" style={styles.chart}>
      <View accessible role="img" aria-label={summary}>
        <Svg width={width} height={layout.height}>
          <Rect {...layout.outageBox} fill={surfaceMuted} />
          {layout.gridLines.map(y => (
            <Line key={y} x1={plot.x} x2={plot.x + plot.width} y1={y} y2={y} stroke={border} />
          ))}
          <Path d={layout.areaPath} fill={tones[tone].fill} fillOpacity={0.13} />
          <Path
            d={layout.linePath}
            fill="none"
            stroke={tones[tone].fill}
            strokeWidth={2.5}
            strokeLinejoin="round"
          />
          {expiryX !== null && (
            <Line
              x1={expiryX}
              x2={expiryX}
              y1={plot.y}
              y2={plot.y + plot.height}
              stroke={tones.critical.fill}
              strokeDasharray="3 3"
            />
          )}
          {layout.trafficBars.map(bar => (
            <Rect key={bar.x} {...bar} rx={2} fill={accent} fillOpacity={0.3} />
          ))}
          <ChartLabels labels={layout.labels} fontSize={CHART_FONT_SIZE} />
        </Svg>
      </View>
      <CaptionText align="center" isCompact>
        {curveSource === null
          ? 'No daily curve, so traffic is constant'
          : `Traffic by hour, from ${formatDuration(getPeriodSeconds(curveSource))} of metrics`}
      </CaptionText>
    </Column>
  );
}

const styles = StyleSheet.create({
  chart: {paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm},
});
