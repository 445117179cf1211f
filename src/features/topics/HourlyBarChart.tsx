import {useRef} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {GestureResponderEvent} from 'react-native';
import Svg, {Line} from 'react-native-svg';
import {HOURS_PER_DAY} from '../../domain/schemas';
import {exceedsLimit} from '../../domain/tolerance';
import {formatHourOfDay} from '../../presentation/traffic/trafficText';
import {Text} from '../../ui/controls/Text';
import {Row} from '../../ui/layout/flex';
import {createStyleHook, getForegroundColor, SPACING, useColors} from '../../ui/theme';
import type {ForegroundColor} from '../../ui/theme';

const PLOT_HEIGHT = 112;
const AXIS_HOURS = [0, 6, 12, 18];

export type ChartLine = {label: string; value: number; color: ForegroundColor};

type HourlyBarChartProps = {
  hourlyMeans: readonly (number | null)[];
  /** Hours above this rate are marked. */
  capacity: number | null;
  lines: readonly ChartLine[];
  summary: string;
  selectedHour: number | null;
  onSelectHour: (hour: number | null) => void;
};

/** One bar for each hour of the day, with horizontal `lines`. A touch selects an hour. */
export function HourlyBarChart({
  hourlyMeans,
  capacity,
  lines,
  summary,
  selectedHour,
  onSelectHour,
}: HourlyBarChartProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const widthRef = useRef(1);
  const maxValue =
    Math.max(...hourlyMeans.map(mean => mean ?? 0), ...lines.map(line => line.value)) || 1;
  const getHeight = (value: number): number => (value / maxValue) * (PLOT_HEIGHT - 2);

  function selectTouchedHour({nativeEvent}: GestureResponderEvent): void {
    const hour = Math.floor((nativeEvent.locationX / widthRef.current) * HOURS_PER_DAY);
    onSelectHour(Math.min(HOURS_PER_DAY - 1, Math.max(0, hour)));
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={event => (widthRef.current = event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectTouchedHour}
      onResponderMove={selectTouchedHour}
      onResponderRelease={() => onSelectHour(null)}
      onResponderTerminate={() => onSelectHour(null)}
      style={styles.touchArea}
    >
      <View style={styles.plot}>
        {hourlyMeans.map((mean, hour) => (
          <View
            key={hour}
            style={[
              styles.bar,
              capacity !== null && exceedsLimit(mean ?? 0, capacity) && styles.excessBar,
              selectedHour !== null && selectedHour !== hour && styles.unselectedBar,
              mean !== null && {height: Math.max(2, getHeight(mean))},
            ]}
          />
        ))}
        <Svg width="100%" height={PLOT_HEIGHT} style={styles.lines}>
          {lines.map(({label, value, color}) => {
            const y = PLOT_HEIGHT - getHeight(value);
            return (
              <Line
                key={label}
                x1={0}
                x2="100%"
                y1={y}
                y2={y}
                stroke={getForegroundColor(colors, color)}
                strokeWidth={1.5}
                strokeDasharray="4 3"
              />
            );
          })}
        </Svg>
      </View>
      <Row style={styles.axis}>
        {AXIS_HOURS.map(hour => (
          <Text key={hour} variant="tabLabel" color="muted" isNumeric isCompact isFlexible>
            {formatHourOfDay(hour)}
          </Text>
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  // With this view as the only touch target, `locationX` is in chart coordinates.
  touchArea: {pointerEvents: 'box-only', userSelect: 'none'},
  plot: {height: PLOT_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 2},
  bar: {
    flex: 1,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.accent,
    opacity: 0.6,
  },
  excessBar: {backgroundColor: colors.tones.high.fill, opacity: 0.9},
  unselectedBar: {opacity: 0.25},
  lines: {position: 'absolute', top: 0, left: 0},
  axis: {paddingTop: SPACING.xs, borderTopWidth: 1, borderTopColor: colors.border},
}));
