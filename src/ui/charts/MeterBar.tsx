import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from '../../presentation/palette';
import {createStyleHook, useColors} from '../theme';

/** Fractions are parts of the track, and are clipped to it. */
export type MeterBarProps = {
  fraction: number;
  tone?: Tone;
  /** Draws a fainter bar behind, such as the value before a change. */
  backgroundFraction?: number;
  limitFraction?: number | null;
};

function convertToWidth(fraction: number): `${number}%` {
  return `${Math.min(1, Math.max(0, fraction)) * 100}%`;
}

/** Decorative: the enclosing row has the value as text. */
export function MeterBar({
  fraction,
  tone = 'accent',
  backgroundFraction,
  limitFraction = null,
}: MeterBarProps): ReactNode {
  const styles = useStyles();
  const backgroundColor = useColors().tones[tone].fill;
  return (
    <View aria-hidden style={styles.track}>
      {backgroundFraction !== undefined && (
        <View
          style={[
            styles.fill,
            styles.faint,
            {backgroundColor, width: convertToWidth(backgroundFraction)},
          ]}
        />
      )}
      <View style={[styles.fill, {backgroundColor, width: convertToWidth(fraction)}]} />
      {limitFraction !== null && (
        <View style={[styles.limitMark, {left: convertToWidth(limitFraction)}]} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {height: 10, borderRadius: 5, backgroundColor: colors.surfaceMuted},
  fill: {position: 'absolute', height: 10, borderRadius: 5},
  faint: {opacity: 0.25},
  limitMark: {
    position: 'absolute',
    top: -3,
    width: 2,
    height: 16,
    marginLeft: -1,
    borderRadius: 1,
    backgroundColor: colors.textMuted,
  },
}));
