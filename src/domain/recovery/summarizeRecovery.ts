import type {ConsumerGroup, Topic} from '../schemas';
import type {Scenario} from '../workspace/workspaceData';
import {
  calculateAggregateDrain,
  calculateEmptyGroupDrain,
  countIdleConsumers,
} from './drainFormula';
import {estimateRecovery} from './estimateRecovery';
import {getPlanValues, isCompletePlan} from './planValues';
import type {PlanValues} from './planValues';
import type {DrainResult, RecoverySummary} from './recoveryTypes';
import {createWorkload} from './workload';

/** For a group whose partitions cannot be assigned: both estimates are `drain`. */
function summarizeTotals(
  group: ConsumerGroup,
  {consumerCount, partitionCount}: PlanValues,
  drain: DrainResult | null,
): RecoverySummary {
  const hasStalledPartition =
    group.snapshot !== null && group.snapshot.stalledPartitions.length > 0;
  const hasUnknownLag =
    group.partitionLags !== null && Object.values(group.partitionLags).includes(null);
  return {
    aggregate: drain,
    assignment: drain,
    isLowerBound: hasStalledPartition || hasUnknownLag,
    idleConsumerCount:
      consumerCount === null ? 0 : countIdleConsumers(consumerCount, partitionCount),
    retentionDeadlineSeconds: null,
  };
}

function summarizeKnownLag(
  group: ConsumerGroup,
  topic: Topic | null,
  values: PlanValues,
  lag: number,
): RecoverySummary {
  const isEmptyGroup = values.consumerCount === 0;
  // No figure of an empty group depends on its per-consumer rate.
  const plan = isEmptyGroup ? {...values, perConsumerRate: 0} : values;
  if (!isCompletePlan(plan)) {
    const drain = isEmptyGroup ? calculateEmptyGroupDrain(lag, plan.produceRate) : null;
    return summarizeTotals(group, plan, drain);
  }
  if (topic === null) {
    return summarizeTotals(group, plan, calculateAggregateDrain(lag, plan));
  }
  const estimate = estimateRecovery(createWorkload(group, topic, lag), plan);
  return {
    aggregate: estimate.aggregate,
    assignment: estimate.assignment,
    isLowerBound: estimate.isLowerBound,
    idleConsumerCount: estimate.idleConsumerCount,
    retentionDeadlineSeconds: estimate.retention?.deadlineSeconds ?? null,
  };
}

/** Consumers that never drain a lag of 0 never drain any lag. Every other figure is unknown. */
function summarizeUnknownLag(
  group: ConsumerGroup,
  topic: Topic | null,
  values: PlanValues,
): RecoverySummary {
  const bestCase = summarizeKnownLag(group, topic, values, 0);
  return {
    aggregate: bestCase.aggregate?.kind === 'neverDrains' ? bestCase.aggregate : null,
    assignment: bestCase.assignment?.kind === 'neverDrains' ? bestCase.assignment : null,
    isLowerBound: bestCase.isLowerBound,
    idleConsumerCount: bestCase.idleConsumerCount,
    retentionDeadlineSeconds: null,
  };
}

/** A null `topic` means an unlinked group, which is estimated with one partition per consumer. */
export function summarizeRecovery(
  group: ConsumerGroup,
  topic: Topic | null,
  scenario: Scenario,
): RecoverySummary {
  const values = getPlanValues(group, topic, scenario);
  return group.lag === null
    ? summarizeUnknownLag(group, topic, values)
    : summarizeKnownLag(group, topic, values, group.lag);
}
