import {useState} from 'react';
import type {ReactNode} from 'react';
import {formatNumber} from '../../presentation/formatting';
import {Button} from '../../ui/controls/Button';
import {CardList} from '../../ui/layout/Card';

type PagedCardListProps<Item> = {
  items: readonly Item[];
  /** Plural name of the items, such as "topics". */
  noun: string;
  /** Must set a `key`. */
  renderItem: (item: Item) => ReactNode;
};

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 25;

export function PagedCardList<Item>({
  items,
  noun,
  renderItem,
}: PagedCardListProps<Item>): ReactNode {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const hiddenCount = items.length - visibleCount;
  return (
    <CardList>
      {items.slice(0, visibleCount).map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          label={`Show more ${noun} (${formatNumber(hiddenCount)})`}
          variant="text"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </CardList>
  );
}
