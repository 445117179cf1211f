import {FlashList} from '@shopify/flash-list';
import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useEffect, useLayoutEffect, useMemo, useRef, useState} from 'react';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {ViewProps} from 'react-native';
import {FLOATING_BUTTON_SIZE} from '../controls/FloatingButton';
import {useBottomInset} from '../hooks/useBottomInset';
import {SPACING} from '../theme';

type VirtualListProps<Item> = Omit<FlashListProps<Item>, 'data' | 'onEndReached'> & {
  data: readonly Item[];
  /** Removes the horizontal margins. */
  isFullWidth?: boolean;
  /** Lets the last row scroll clear of a `FloatingButton`. */
  hasFloatingButton?: boolean;
  /** The list scrolls to the top when this value changes. Pass the filter and sort state. */
  scrollResetKey?: string;
};

// FlashList anchors to a visible row by default, which hides new first rows after a re-sort.
const SCROLL_ANCHORING = {disabled: true};

/** Half of FlashList's default on phones. It renders twice this distance ahead of the scroll. */
const DRAW_DISTANCE = 125;

/** By default FlashList fills the first screen two rows at a time, with a layout pass for each. */
const OVERRIDE_PROPS = {initialDrawBatchSize: 12};

/** FlashList computes a layout for every item, so a list has only these until it nears their end. */
const INITIAL_ITEM_COUNT = 200;
const END_THRESHOLD_SCREEN_COUNT = 5;

/**
 * Drops layout events that arrive after a cell is removed. FlashList 2.3 throws "index out of
 * bounds" for them when the data has shrunk; remove this once its `validateItemSize` checks bounds.
 */
function ListCell({onLayout, ...viewProps}: ViewProps): ReactNode {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);

  return <View {...viewProps} onLayout={event => onLayoutRef.current?.(event)} />;
}

export function VirtualList<Item>({
  isFullWidth = false,
  hasFloatingButton = false,
  scrollResetKey,
  data,
  ...listProps
}: VirtualListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [hasReachedEnd, setHasReachedEnd] = useState(false);
  const isTruncated = !hasReachedEnd && data.length > INITIAL_ITEM_COUNT;
  const items = useMemo(
    () => (isTruncated ? data.slice(0, INITIAL_ITEM_COUNT) : data),
    [data, isTruncated],
  );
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
      data={items}
      onEndReached={() => isTruncated && setHasReachedEnd(true)}
      onEndReachedThreshold={END_THRESHOLD_SCREEN_COUNT}
      CellRendererComponent={ListCell}
      drawDistance={DRAW_DISTANCE}
      overrideProps={OVERRIDE_PROPS}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      contentContainerStyle={contentStyle}
      tabIndex={0}
      {...listProps}
    />
  );
}
