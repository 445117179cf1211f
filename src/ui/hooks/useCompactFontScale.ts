import {useWindowDimensions} from 'react-native';
import {COMPACT_FONT_SCALE} from '../theme';

/** Returns the factor by which the system text size enlarges a `Text` with `isCompact`. */
export function useCompactFontScale(): number {
  return Math.min(Math.max(1, useWindowDimensions().fontScale), COMPACT_FONT_SCALE);
}
