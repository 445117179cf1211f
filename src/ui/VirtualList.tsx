import {FlashList} from '@shopify/flash-list';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef} from 'react';
import type {ReactNode} from 'react';
import {FLOATING_BUTTON_SIZE} from './FloatingButton';
import {SPACING} from './theme';
import {useBottomInset} from './useBottomInset';

type VirtualListProps<Item> = FlashListProps<Item> & {
  /** Removes the horizontal margins. */
  isFullWidth?: boolean;
  /** Lets the last row scroll clear of a `FloatingButton`. */
  hasFloatingButton?: boolean;
  /** The list scrolls to the top when this value changes. Pass the filter and sort state. */
  scrollResetKey?: string;
};

// FlashList anchors to a visible row by default, which hides new first rows after a re-sort.
const SCROLL_ANCHORING = {disabled: true};

export function VirtualList<Item>({
  isFullWidth = false,
  hasFloatingButton = false,
  scrollResetKey,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const buttonClearance = hasFloatingButton ? FLOATING_BUTTON_SIZE + SPACING.lg : 0;
  const contentStyle = {
    paddingHorizontal: isFullWidth ? 0 : SPACING.lg,
    paddingBottom: useBottomInset() + SPACING.lg + buttonClearance,
  };

  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={contentStyle}
      tabIndex={0}
      {...listProps}
    />
  );
}
