import {memo} from 'react';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useColors} from '../theme';

const VIEW_SIZE = 100;
const MAX_POINT_COUNT = 84;
const DOT_SIZE = 7;

/** Keeps the maximum of each bucket, so that the peak is always drawn. */
function reduceValues(values: readonly number[]): number[] {
  const bucketSize = Math.ceil(values.length / MAX_POINT_COUNT);
  return Array.from({length: Math.ceil(values.length / bucketSize)}, (_, index) =>
    values
      .slice(index * bucketSize, (index + 1) * bucketSize)
      .reduce((maximum, value) => Math.max(maximum, value)),
  );
}

/** A decorative line of `values` from 0 to their peak, which has a dot. It fills its row. */
function UnmemoizedSparkline({values}: {values: readonly number[]}): ReactNode {
  const colors = useColors();
  const points = reduceValues(values.length === 1 ? values.concat(values) : values);
  const peak = Math.max(...points);
  const getX = (index: number): number => (index / (points.length - 1)) * VIEW_SIZE;
  const getY = (value: number): number =>
    VIEW_SIZE * (0.96 - (peak > 0 ? (0.86 * value) / peak : 0));
  const linePath = `M${points.map((value, index) => `${getX(index).toFixed(1)} ${getY(value).toFixed(1)}`).join('L')}`;
  const dotStyle = {
    left: `${getX(points.indexOf(peak))}%`,
    top: `${getY(peak)}%`,
    backgroundColor: colors.accent,
  } as const;

  return (
    <View aria-hidden style={styles.plot}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${VIEW_SIZE} ${VIEW_SIZE}`}
        preserveAspectRatio="none"
      >
        <Path d={`${linePath}V${VIEW_SIZE}H0Z`} fill={colors.accentMuted} />
        <Path
          d={linePath}
          fill="none"
          stroke={colors.accent}
          strokeWidth={1.5}
          strokeLinejoin="round"
          vectorEffect="non-scaling-stroke"
        />
      </Svg>
      {peak > 0 && <View style={[styles.dot, dotStyle]} />}
    </View>
  );
}

export const Sparkline = memo(UnmemoizedSparkline);

const styles = StyleSheet.create({
  plot: {flex: 1, height: 32},
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderRadius: DOT_SIZE / 2,
  },
});
