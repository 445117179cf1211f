import type {PlanField} from '../../domain/recovery/planValues';
import type {Suggestion} from '../../domain/recovery/suggestions';
import {
  formatCount,
  formatMessageRate,
  formatNumber,
  formatTruncatedList,
} from '../../presentation/formatting';

export const PLAN_FIELD_DETAILS: Record<PlanField, {label: string; isRate: boolean}> = {
  consumerCount: {label: 'Consumers', isRate: false},
  perConsumerRate: {label: 'Rate per consumer', isRate: true},
  produceRate: {label: 'Produce rate', isRate: true},
  partitionCount: {label: 'Partitions', isRate: false},
};

const MAX_NAMED_GROUP_COUNT = 5;

export function formatPlanValue(field: PlanField, value: number): string {
  return PLAN_FIELD_DETAILS[field].isRate ? formatMessageRate(value) : formatNumber(value);
}

export function describeSuggestion({field, plan}: Suggestion): string {
  const consumersText = formatCount(plan.consumerCount, 'consumer');
  switch (field) {
    case 'consumerCount':
      return `Run ${consumersText}`;
    case 'partitionCount':
      return `Run ${consumersText} on ${formatCount(plan.partitionCount, 'partition')}`;
    case 'perConsumerRate':
      return `Reach ${formatMessageRate(plan.perConsumerRate)} each`;
    case 'produceRate':
      return plan.produceRate === 0
        ? 'Pause the producers'
        : `Throttle to ${formatMessageRate(plan.produceRate)}`;
  }
}

/** Returns undefined when `groupIds` is empty. */
export function describeOtherGroups(groupIds: readonly string[]): string | undefined {
  return groupIds.length === 0
    ? undefined
    : `This topic is also read by ${formatTruncatedList(groupIds, MAX_NAMED_GROUP_COUNT)}.`;
}
