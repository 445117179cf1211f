import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {GestureResponderEvent} from 'react-native';
import {formatDuration, formatNumber} from '../../../presentation/formatting';
import type {DrainChartInput} from '../../../presentation/recovery/chartSeries';
import {
  CHART_FONT_SIZE,
  findNearestStep,
  layoutDrainChart,
} from '../../../presentation/recovery/drainChart';
import type {ChartCurve, DrainChartLayout} from '../../../presentation/recovery/drainChart';
import {Text} from '../../../ui/controls/Text';
import {useCompactFontScale} from '../../../ui/hooks/useCompactFontScale';
import {Column, Row} from '../../../ui/layout/flex';
import {createStyleHook, createSurfaceStyle, RADIUS, SPACING, useColors} from '../../../ui/theme';
import {DrainPlot} from './DrainPlot';

export const CHART_HEIGHT = 112;
const MAX_CHART_FONT_SIZE = 13;

export function useChartFontSize(): number {
  return Math.min(MAX_CHART_FONT_SIZE, CHART_FONT_SIZE * useCompactFontScale());
}

function LegendItem({curve, text}: {curve: ChartCurve; text: string}): ReactNode {
  const styles = useStyles();
  const fillStyle = {backgroundColor: useColors().tones[curve.tone].fill};
  return (
    <Row gap="xs">
      <View style={[styles.swatch, fillStyle]} />
      <Text variant="tabLabel" color="muted" isNumeric isCompact>
        {text}
      </Text>
    </Row>
  );
}

/** Shows the time and lags at `stepIndex`, on the side of the plot that the finger does not cover. */
function Readout({layout, stepIndex}: {layout: DrainChartLayout; stepIndex: number}): ReactNode {
  const styles = useStyles();
  const {stepSeconds, stepCount} = layout.timeAxis;
  return (
    <Column
      style={[styles.readout, stepIndex > stepCount / 2 ? styles.leftReadout : styles.rightReadout]}
    >
      <Text variant="captionStrong" isNumeric isCompact>
        {stepIndex === 0 ? 'At the start' : `After ${formatDuration(stepIndex * stepSeconds)}`}
      </Text>
      {layout.curves.map(curve => (
        <LegendItem
          key={curve.id}
          curve={curve}
          text={`${formatNumber(curve.lags[stepIndex] ?? 0, 0)} msgs`}
        />
      ))}
    </Column>
  );
}

export function DrainChart({
  estimate,
  currentEstimate,
  width,
}: DrainChartInput & {width: number}): ReactNode {
  const styles = useStyles();
  const [touchX, setTouchX] = useState<number | null>(null);
  const fontSize = useChartFontSize();
  const layout = useMemo(
    () =>
      layoutDrainChart(
        {estimate, currentEstimate, startTime: estimate.verdict.startedAt},
        {width: width - 2 * SPACING.md, height: CHART_HEIGHT, fontSize},
      ),
    [estimate, currentEstimate, width, fontSize],
  );
  const selectedStepIndex = touchX === null ? null : findNearestStep(layout, touchX);

  function trackTouch({nativeEvent}: GestureResponderEvent): void {
    setTouchX(nativeEvent.locationX);
  }

  function clearTouch(): void {
    setTouchX(null);
  }

  return (
    <View style={styles.chart}>
      <View
        accessible
        role="img"
        aria-label={layout.summary}
        onStartShouldSetResponder={() => true}
        onResponderGrant={trackTouch}
        onResponderMove={trackTouch}
        onResponderRelease={clearTouch}
        onResponderTerminate={clearTouch}
        style={styles.touchArea}
      >
        <DrainPlot layout={layout} selectedStepIndex={selectedStepIndex} />
      </View>
      {selectedStepIndex !== null && <Readout layout={layout} stepIndex={selectedStepIndex} />}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  chart: {marginHorizontal: SPACING.md, marginBottom: 6, userSelect: 'none'},
  // With this view as the only touch target, `locationX` is in chart coordinates.
  touchArea: {pointerEvents: 'box-only'},
  swatch: {width: 10, height: 2.5, borderRadius: 1},
  readout: {
    position: 'absolute',
    top: 0,
    gap: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    ...createSurfaceStyle(colors, RADIUS.badge),
    boxShadow: '0 2px 8px rgba(12, 15, 21, 0.14)',
    pointerEvents: 'none',
  },
  leftReadout: {left: 0},
  rightReadout: {right: 0},
}));
