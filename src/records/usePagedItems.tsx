import {useState} from 'react';
import type {ReactNode} from 'react';
import {formatNumber} from '../presentation/formatting';
import {Button} from '../ui/controls/Button';

const PAGE_SIZE = 10;

/** Limits a list inside a scrolling form, where a virtualized list cannot be nested. */
export function usePagedItems<Item>(
  items: readonly Item[],
  initialCount = PAGE_SIZE,
): {
  visibleItems: Item[];
  showMoreRow: ReactNode;
} {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return {
    visibleItems: items.slice(0, visibleCount),
    showMoreRow: hiddenCount > 0 && (
      <Button
        label={`Show more (${formatNumber(hiddenCount)})`}
        variant="text"
        onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
      />
    ),
  };
}
