import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {MAX_CONSUMER_COUNT} from '../../../domain/limits';
import {compareLoads} from '../../../domain/recovery/consumerLoad';
import {getConsumersPerInstance} from '../../../domain/recovery/workload';
import type {Workload} from '../../../domain/recovery/workload';
import {CURRENT_LABEL, PLAN_LABEL} from '../../../presentation/recovery/chartSeries';
import {formatConsumerCount} from '../../../presentation/recovery/planText';
import {createCountScale} from '../../../records/controlScales';
import {usePagedItems} from '../../../records/usePagedItems';
import {saveGroup} from '../../../store/commands/groups';
import {useWorkspaceStore} from '../../../store/hooks';
import {StepperRow} from '../../../ui/controls/StepperRow';
import {Card} from '../../../ui/layout/Card';
import {CardSection} from '../../../ui/layout/Section';
import {showErrorToast} from '../../../ui/overlays/toast';
import type {RecoverySession} from '../useRecoverySession';
import {ConsumerRow} from './ConsumerRow';
import {TopicList} from './TopicList';

/** Leaves the full bar for consumers that never drain. */
const BAR_MARGIN = 1.1;

const INSTANCE_SCALE = createCountScale(1, MAX_CONSUMER_COUNT, MAX_CONSUMER_COUNT);

/** NAT and sidecars hide hosts, so the inferred number can be corrected. It is saved at once. */
function InstanceSizeRow({workload}: {workload: Workload}): ReactNode {
  const store = useWorkspaceStore();
  const [enteredCount, setEnteredCount] = useState<number | null>(null);
  const count = enteredCount ?? getConsumersPerInstance(workload);

  function saveCount(consumersPerInstance: number): void {
    setEnteredCount(consumersPerInstance);
    saveGroup(store, {recordId: workload.group.id, fields: {consumersPerInstance}}).catch(
      (error: unknown) => {
        console.error(`saveGroup failed: consumersPerInstance=${consumersPerInstance}`, error);
        setEnteredCount(null);
        showErrorToast('Could not save', 'The consumers per instance are unchanged.', () =>
          saveCount(consumersPerInstance),
        );
      },
    );
  }

  return (
    <StepperRow
      label="Consumers per instance"
      caption={`Now ${formatConsumerCount(workload.group.consumers ?? 0, count)}`}
      kind="integer"
      value={count}
      scale={INSTANCE_SCALE}
      hasSlider={false}
      onChange={saveCount}
    />
  );
}

export function ConsumersSegment({
  session: {estimate, workload},
}: {
  session: RecoverySession;
}): ReactNode {
  const {targetSeconds, isPlan} = estimate.verdict;
  const loads = useMemo(
    () => estimate.loads.filter(load => load.shares.length > 0).sort(compareLoads),
    [estimate],
  );
  const {visibleItems, showMoreRow} = usePagedItems(loads);
  const maxSeconds = loads.reduce(
    (seconds, {drain}) =>
      drain?.kind === 'drains' ? Math.max(seconds, drain.drainSeconds) : seconds,
    Math.max(1, targetSeconds),
  );
  return (
    <>
      <CardSection title={`${isPlan ? PLAN_LABEL : CURRENT_LABEL} · slowest first`}>
        {visibleItems.map((load, index) => (
          <ConsumerRow
            key={index}
            load={load}
            estimate={estimate}
            barSeconds={maxSeconds * BAR_MARGIN}
          />
        ))}
        {showMoreRow}
      </CardSection>
      <Card>
        <InstanceSizeRow workload={workload} />
      </Card>
      <TopicList workload={workload} />
    </>
  );
}
