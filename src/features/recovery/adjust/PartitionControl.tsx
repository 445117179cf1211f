import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import type {RecoveryPlan} from '../../../domain/recovery/recoveryPlan';
import {formatCompactNumber, formatCount, formatNumber} from '../../../presentation/formatting';
import {createPartitionScale} from '../../../records/controlScales';
import {ENTITY_ICONS} from '../../../records/entityIcons';
import {Icon} from '../../../ui/controls/Icon';
import {StepperRow} from '../../../ui/controls/StepperRow';
import {CardList} from '../../../ui/layout/Card';
import {ListRow} from '../../../ui/layout/ListRow';
import {PickerSheet} from '../../../ui/overlays/PickerSheet';
import type {RecoverySession} from '../useRecoverySession';

/** The partition count of one topic. With several, it starts on the changed or most lagging one. */
export function PartitionControl({
  session,
  onErrorChange,
}: {
  session: RecoverySession;
  onErrorChange: (hasError: boolean) => void;
}): ReactNode {
  const {
    workload,
    estimate: {plan},
    queries,
    changePlan,
    previewPlan,
  } = session;
  const items = useMemo(
    () =>
      workload.topics
        .flatMap(({topic, lag, partitionCount}) =>
          topic
            ? {
                id: topic.id,
                name: topic.name,
                lag: lag ?? 0,
                currentCount: partitionCount ?? topic.partitions,
              }
            : [],
        )
        .sort((left, right) => right.lag - left.lag),
    [workload],
  );
  const [selectedId, setSelectedId] = useState(
    () => items.find(({id}) => plan.partitionCounts.has(id))?.id,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const selectedItem = items.find(({id}) => id === selectedId) ?? items[0];
  if (selectedItem === undefined) {
    return null;
  }
  const {id, name, currentCount} = selectedItem;
  const plannedCount = Math.max(currentCount, plan.partitionCounts.get(id) ?? 0);

  function createChanges(count: number): Partial<RecoveryPlan> {
    const partitionCounts = new Map(plan.partitionCounts).set(id, count);
    if (count === currentCount) {
      partitionCounts.delete(id);
    }
    return {partitionCounts};
  }

  return (
    <>
      <CardList>
        {workload.topics.length > 1 && (
          <ListRow
            title={name}
            isName
            icon={ENTITY_ICONS.topic}
            trailing={<Icon icon={ChevronDown} size={18} />}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
        <StepperRow
          key={id}
          label="Partitions"
          caption={`Now ${formatNumber(currentCount)}`}
          kind="integer"
          value={plannedCount}
          scale={createPartitionScale(
            currentCount,
            plannedCount,
            queries.getAssumptions().maxPartitionsPerTopic,
          )}
          onChange={count => changePlan(createChanges(count))}
          onDrag={count => previewPlan(count === null ? null : createChanges(count))}
          onErrorChange={onErrorChange}
        />
      </CardList>
      {isPickerOpen && (
        <PickerSheet
          title="Choose a topic"
          noun="topics"
          items={items}
          selectedId={id}
          getDetails={item => ({
            description: `${formatCount(item.currentCount, 'partition')} · lag ${formatCompactNumber(item.lag)}`,
          })}
          onSelect={item => setSelectedId(item.id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
