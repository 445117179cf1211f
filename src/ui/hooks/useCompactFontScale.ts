import {useContext} from 'react';
import {COMPACT_FONT_SCALE, FontScaleContext} from '../theme';

/** Returns the factor by which the system text size enlarges a `Text` with `isCompact`. */
export function useCompactFontScale(): number {
  return Math.min(Math.max(1, useContext(FontScaleContext)), COMPACT_FONT_SCALE);
}
