import Crown from 'lucide-react-native/icons/crown';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {
  describeBatchProgress,
  describeLeaderRange,
} from '../../../presentation/reassignment/planSummary';
import {CardList} from '../../../ui/layout/Card';
import {ListRow, RowContent} from '../../../ui/layout/ListRow';
import {BatchesSheet} from './BatchesSheet';
import type {BatchesSheetProps} from './BatchesSheet';

type BatchesCardProps = Omit<BatchesSheetProps, 'onClose'> & {
  /** Further rows. */
  children?: ReactNode;
};

export function BatchesCard({children, ...sheetProps}: BatchesCardProps): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <CardList>
        <ListRow
          icon={ListOrdered}
          title="Batches"
          description={describeBatchProgress(sheetProps.statuses)}
          onPress={() => setIsSheetOpen(true)}
        />
        <RowContent
          icon={Crown}
          title="Leaders"
          description={describeLeaderRange(sheetProps.plan)}
        />
        {children}
      </CardList>
      {isSheetOpen && <BatchesSheet {...sheetProps} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
