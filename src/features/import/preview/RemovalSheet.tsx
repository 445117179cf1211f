import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {UNLIMITED_RETENTION} from '../../../domain/schemas';
import type {EntityType} from '../../../domain/schemas/fields';
import type {ClearedValue} from '../../../importers/plan/listClearedValues';
import type {ImportPlan} from '../../../importers/plan/types';
import {formatNumber, formatRetention} from '../../../presentation/formatting';
import {RowContent} from '../../../ui/layout/ListRow';
import {VirtualList} from '../../../ui/layout/VirtualList';
import {Sheet} from '../../../ui/overlays/Sheet';

type Removal = {recordName: string; entityType: EntityType} | ClearedValue;

function formatStoredValue({field, value}: ClearedValue): string {
  if (typeof value !== 'number') {
    return String(value);
  }
  if (field.canBeUnlimited && value === UNLIMITED_RETENTION) {
    return 'unlimited';
  }
  return field.name === 'retentionHours'
    ? formatRetention(value)
    : `${formatNumber(value)} ${field.units?.[0]?.label ?? ''}`.trim();
}

function describeClearedValue(clearedValue: ClearedValue): string {
  const {field, value} = clearedValue;
  return field.name === 'topicName'
    ? `No longer reads ${value}. Its lag and snapshots there are removed.`
    : `${field.label} is cleared. Now: ${formatStoredValue(clearedValue)}`;
}

function RemovalRow({removal}: {removal: Removal}): ReactNode {
  return 'field' in removal ? (
    <RowContent
      title={removal.recordName}
      description={describeClearedValue(removal)}
      icon={Eraser}
      isName
    />
  ) : (
    <RowContent
      title={removal.recordName}
      description={`The ${removal.entityType} is deleted`}
      icon={Trash}
      color="critical"
      isName
    />
  );
}

/** Lists every record that `plan` deletes, then every value that it clears. */
export function RemovalSheet({plan, onClose}: {plan: ImportPlan; onClose: () => void}): ReactNode {
  const removals = useMemo(
    () =>
      (['topic', 'group'] as const)
        .flatMap<Removal>(entityType =>
          plan.summaries[entityType].deletedNames.map(recordName => ({recordName, entityType})),
        )
        .concat(plan.clearedValues),
    [plan],
  );
  return (
    <Sheet title="What Replace removes" isFullHeight onClose={onClose}>
      <VirtualList
        data={removals}
        renderItem={({item}) => <RemovalRow removal={item} />}
        isFullWidth
      />
    </Sheet>
  );
}
