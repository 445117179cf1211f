import {isOverTarget} from '../findings/risk';
import type {AssumptionValues} from '../schemas';
import {estimateRecovery} from './estimateRecovery';
import type {RecoveryEstimate} from './estimateRecovery';
import {
  findFewestConsumers,
  findFewestPartitions,
  findHighestProduceRate,
  findLowestPerConsumerRate,
} from './planSearch';
import type {PlanSearch} from './planSearch';
import type {PlanField} from './planValues';
import type {DrainResult, RecoveryPlan} from './recoveryTypes';

/** `plan` changes `field`. With `partitionCount` it may change the consumer count too. */
export type Suggestion = {field: PlanField; plan: RecoveryPlan; drain: DrainResult};

function createSuggestion(
  search: PlanSearch,
  field: PlanField,
  value: number | null,
): Suggestion | null {
  if (value === null) {
    return null;
  }
  const plan = {...search.plan, [field]: value};
  return {field, plan, drain: estimateRecovery(search.workload, plan).assignment};
}

function suggestMorePartitions(search: PlanSearch, maxPartitionCount: number): Suggestion | null {
  const partitionCount = findFewestPartitions(search, maxPartitionCount);
  if (partitionCount === null) {
    return null;
  }
  const suggestion = suggestConsumerCount({...search, plan: {...search.plan, partitionCount}});
  return suggestion && {...suggestion, field: 'partitionCount'};
}

function suggestConsumerCount(search: PlanSearch): Suggestion | null {
  return createSuggestion(search, 'consumerCount', findFewestConsumers(search));
}

/** Lists each smallest single change that meets the target. It is empty for a plan on time. */
export function suggestRecoveryPlans(
  {workload, plan, assignment, loads}: RecoveryEstimate,
  {recoveryTargetMinutes, maxPartitionsPerTopic}: AssumptionValues,
): Suggestion[] {
  if (!isOverTarget(assignment, recoveryTargetMinutes)) {
    return [];
  }
  const search = {workload, plan, targetMinutes: recoveryTargetMinutes};
  const suggestions = [
    suggestConsumerCount(search) ?? suggestMorePartitions(search, maxPartitionsPerTopic),
  ];
  if (plan.consumerCount > 0) {
    suggestions.push(
      createSuggestion(search, 'perConsumerRate', findLowestPerConsumerRate(search, loads)),
      createSuggestion(search, 'produceRate', findHighestProduceRate(search, loads)),
    );
  }
  return suggestions.filter(suggestion => suggestion !== null);
}

export function isScalingSuggestion({field}: Suggestion): boolean {
  return field === 'consumerCount' || field === 'partitionCount';
}
