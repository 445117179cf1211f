import {useCallback, useMemo, useState} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {useSafeAreaFrame, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCompactFontScale} from '../../ui/hooks/useCompactFontScale';
import {MAX_CONTENT_WIDTH, SPACING} from '../../ui/theme';

export type PinnedLayout = {
  /** The width inside the border of a card. */
  cardWidth: number;
  isChartPinned: boolean;
  showsSnapshot: boolean;
  showsVerdict: boolean;
  /** The `onLayout` handler of the area between the header and the footer. */
  onBodyLayout: (event: LayoutChangeEvent) => void;
};

/** The header, footer and tab bar. It sizes the body until its first layout event. */
const ESTIMATED_BARS_HEIGHT = 180;

// Each minimum leaves room for the control in use below the pinned result.
const MIN_BODY_HEIGHT_FOR_CHART = 510;
const MIN_BODY_HEIGHT_FOR_SNAPSHOT = 310;
const MIN_BODY_HEIGHT_FOR_VERDICT = 220;

/** Decides how much of the result stays pinned. A short screen or the keyboard reduces it. */
export function usePinnedLayout(): PinnedLayout {
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const fontScale = useCompactFontScale();
  const [bodySize, setBodySize] = useState({
    width: Math.min(frame.width, MAX_CONTENT_WIDTH),
    height: frame.height - insets.top - insets.bottom - ESTIMATED_BARS_HEIGHT,
  });
  const cardWidth = bodySize.width - 2 * (SPACING.lg + 1);
  const scaledHeight = bodySize.height / fontScale;
  const isChartPinned = scaledHeight >= MIN_BODY_HEIGHT_FOR_CHART;
  const showsSnapshot = scaledHeight >= MIN_BODY_HEIGHT_FOR_SNAPSHOT;
  const showsVerdict = scaledHeight >= MIN_BODY_HEIGHT_FOR_VERDICT;

  const onBodyLayout = useCallback(({nativeEvent: {layout}}: LayoutChangeEvent) => {
    // A hidden tab reports a width of 0.
    if (layout.width > 0) {
      setBodySize({width: layout.width, height: layout.height});
    }
  }, []);

  return useMemo(
    () => ({cardWidth, isChartPinned, showsSnapshot, showsVerdict, onBodyLayout}),
    [cardWidth, isChartPinned, showsSnapshot, showsVerdict, onBodyLayout],
  );
}
