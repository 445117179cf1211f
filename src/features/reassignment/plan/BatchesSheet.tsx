import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {useState} from 'react';
import type {ReactElement, ReactNode} from 'react';
import {sumCopiedBytes} from '../../../domain/reassignment/duration';
import type {DurationEstimate} from '../../../domain/reassignment/duration';
import type {PartitionMove} from '../../../domain/reassignment/types';
import type {BatchStatus, WorkspacePlan} from '../../../domain/schemas';
import {formatSize} from '../../../presentation/cluster/clusterFormatting';
import {formatCount, formatDuration} from '../../../presentation/formatting';
import {Badge} from '../../../ui/controls/Badge';
import {Icon} from '../../../ui/controls/Icon';
import {Divider} from '../../../ui/layout/Card';
import {Row} from '../../../ui/layout/flex';
import {ListRow, RowContent} from '../../../ui/layout/ListRow';
import {VirtualList} from '../../../ui/layout/VirtualList';
import {Sheet} from '../../../ui/overlays/Sheet';

export type BatchesSheetProps = {
  plan: WorkspacePlan;
  duration: DurationEstimate;
  /** Empty for a plan that is not saved. */
  statuses: readonly BatchStatus[];
  onClose: () => void;
};

type BatchItem = {kind: 'batch'; index: number; moves: readonly PartitionMove[]};
type ListItem = BatchItem | {kind: 'move'; move: PartitionMove};

function describeBatch({index, moves}: BatchItem, duration: DurationEstimate): string {
  const copiedBytes = sumCopiedBytes(moves);
  const seconds = duration.kind === 'finishes' ? duration.batchSeconds[index] : undefined;
  const parts = [formatCount(moves.length, 'partition')];
  if (copiedBytes !== null) {
    parts.push(formatSize(copiedBytes), ...(seconds ? [formatDuration(seconds)] : []));
  }
  return parts.join(' · ');
}

function describeMove({partition, replicas, targetReplicas, sizeBytes}: PartitionMove): string {
  const sizeText = sizeBytes === null ? '' : ` · ${formatSize(sizeBytes)}`;
  return `Partition ${partition} · brokers ${replicas.join(',')} → ${targetReplicas.join(',')}${sizeText}`;
}

function getItemKey(item: ListItem): string {
  return item.kind === 'batch' ? String(item.index) : `${item.move.topic}:${item.move.partition}`;
}

export function BatchesSheet({plan, duration, statuses, onClose}: BatchesSheetProps): ReactNode {
  const [openIndex, setOpenIndex] = useState(plan.batches.length === 1 ? 0 : null);
  const items = plan.batches.flatMap((moves, index): ListItem[] => [
    {kind: 'batch', index, moves},
    ...(index === openIndex ? moves.map(move => ({kind: 'move', move}) as const) : []),
  ]);

  function renderItem({item}: {item: ListItem}): ReactElement {
    if (item.kind === 'move') {
      return <RowContent title={item.move.topic} isName description={describeMove(item.move)} />;
    }
    const isOpen = item.index === openIndex;
    return (
      <>
        <Divider />
        <ListRow
          title={`Batch ${item.index + 1}`}
          description={describeBatch(item, duration)}
          trailing={
            <Row gap="sm">
              {statuses[item.index] === 'done' && <Badge label="Done" tone="low" />}
              {statuses[item.index] === 'started' && <Badge label="Started" tone="medium" />}
              <Icon icon={isOpen ? ChevronUp : ChevronDown} size={18} />
            </Row>
          }
          onPress={() => setOpenIndex(isOpen ? null : item.index)}
        />
      </>
    );
  }

  return (
    <Sheet title="Batches" isFullHeight onClose={onClose}>
      <VirtualList
        isFullWidth
        data={items}
        keyExtractor={getItemKey}
        getItemType={item => item.kind}
        renderItem={renderItem}
      />
    </Sheet>
  );
}
