import {formatCount, formatList, formatMessageRate, formatNumber} from '../../domain/formatting';
import type {PlanField} from '../../domain/recovery/planValues';
import type {Suggestion} from '../../domain/recovery/suggestions';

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
  if (groupIds.length === 0) {
    return undefined;
  }
  const names = groupIds.slice(0, MAX_NAMED_GROUP_COUNT);
  if (groupIds.length > names.length) {
    names.push(`${formatNumber(groupIds.length - names.length)} more`);
  }
  return `This topic is also read by ${formatList(names)}.`;
}
