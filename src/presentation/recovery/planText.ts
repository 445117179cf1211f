import {listChangedFields} from '../../domain/recovery/recoveryPlan';
import type {PlanField, RecoveryPlan} from '../../domain/recovery/recoveryPlan';
import type {RetentionLimits} from '../../domain/recovery/retentionLimits';
import {getConsumersPerInstance} from '../../domain/recovery/workload';
import type {Workload} from '../../domain/recovery/workload';
import {ASSIGNORS} from '../../domain/schemas';
import type {Assignor} from '../../domain/schemas';
import {
  formatBytes,
  formatCount,
  formatMessageRate,
  formatNumber,
  formatOptionalNumber,
  formatRetention,
  formatTruncatedList,
  UNKNOWN_VALUE_TEXT,
} from '../formatting';

export const ASSIGNOR_LABELS: Record<Assignor, string> = {
  range: 'Range',
  roundrobin: 'Round robin',
  sticky: 'Sticky',
};

export const ASSIGNOR_OPTIONS = ASSIGNORS.map(value => ({value, label: ASSIGNOR_LABELS[value]}));

export const STREAMS_PARTITION_WARNING =
  'A stateful Kafka Streams application stops when its input gains partitions.';

const MAX_LISTED_CHANGE_COUNT = 3;

/** Returns the sentences that come with a change from `currentAssignor`. */
export function describeAssignorRisks(currentAssignor: Assignor): string {
  return currentAssignor === 'range'
    ? 'It needs a rolling restart, and breaks joins that rely on range placing equal partition numbers together.'
    : 'It needs a rolling restart.';
}

/** Returns "16 instances × 3" where the count is a number of instances, else "48 consumers". */
export function formatConsumerCount(consumerCount: number, consumersPerInstance: number): string {
  return consumersPerInstance > 1 && consumerCount > 0 && consumerCount % consumersPerInstance === 0
    ? `${formatCount(consumerCount / consumersPerInstance, 'instance')} × ${formatNumber(consumersPerInstance)}`
    : formatCount(consumerCount, 'consumer');
}

export function formatOptionalRate(rate: number | null): string {
  return rate === null ? UNKNOWN_VALUE_TEXT : formatMessageRate(rate);
}

function formatSizeLimit(bytes: number | null): string {
  return bytes === null ? 'no limit' : formatBytes(bytes);
}

function formatTimeLimit(hours: number | null): string {
  return hours === null ? 'no limit' : formatRetention(hours);
}

function describeLimitChange(current: RetentionLimits, planned: RetentionLimits): string {
  return [
    current.hours !== planned.hours &&
      `${formatTimeLimit(current.hours)} → ${formatTimeLimit(planned.hours)}`,
    current.bytes !== planned.bytes &&
      `${formatSizeLimit(current.bytes)} → ${formatSizeLimit(planned.bytes)} a partition`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Lists the change of each topic: "6 → 12", or "6 → 12 on orders" in a group with several. */
export function describeTopicChanges(
  {topics}: Workload,
  plan: RecoveryPlan,
  field: 'partitionCounts' | 'retentionLimits',
): string {
  const changes = topics.flatMap(({topic, topicName, partitionCount, retention}) => {
    const value = topic && plan[field].get(topic.id);
    if (!value) {
      return [];
    }
    const change =
      typeof value === 'number'
        ? `${formatOptionalNumber(partitionCount)} → ${formatNumber(value)}`
        : describeLimitChange(retention, value);
    return topics.length > 1 ? `${change} on ${topicName}` : change;
  });
  return formatTruncatedList(changes, MAX_LISTED_CHANGE_COUNT);
}

function describePlanChange(workload: Workload, plan: RecoveryPlan, field: PlanField): string {
  const {currentPlan, group} = workload;
  switch (field) {
    case 'replacesSlowConsumers':
      return `Replace ${formatCount(group.slowMembers.length, 'slow consumer')}`;
    case 'consumerCount': {
      const countText = `Consumers ${formatOptionalNumber(currentPlan.consumerCount)} → ${formatOptionalNumber(plan.consumerCount)}`;
      const instancesText = formatConsumerCount(
        plan.consumerCount ?? 0,
        getConsumersPerInstance(workload),
      );
      return instancesText.includes('×') ? `${countText} (${instancesText})` : countText;
    }
    case 'assignor':
      return `Assignor ${currentPlan.assignor} → ${plan.assignor}`;
    case 'perConsumerRate':
      return `Rate per consumer ${formatOptionalRate(currentPlan.perConsumerRate)} → ${formatOptionalRate(plan.perConsumerRate)}`;
    case 'produceRate':
      return `${plan.isProduceRateExpected ? 'Expected produce' : 'Produce'} rate ${formatOptionalRate(currentPlan.produceRate)} → ${formatOptionalRate(plan.produceRate)}`;
    case 'retentionLimits':
      return `Retention ${describeTopicChanges(workload, plan, field)}`;
    case 'partitionCounts':
      return `Partitions ${describeTopicChanges(workload, plan, field)}`;
  }
}

/** Returns "Consumers 4 → 8" for each field that `plan` changes. */
export function listPlanChanges(workload: Workload, plan: RecoveryPlan): string[] {
  return listChangedFields(workload.currentPlan, plan).map(field =>
    describePlanChange(workload, plan, field),
  );
}
