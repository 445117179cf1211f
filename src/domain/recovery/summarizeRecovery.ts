import type {AssumptionValues, ConsumerGroup} from '../schemas';
import {estimateSkip} from '../skip/estimateSkip';
import type {Scenario} from '../workspace/workspaceData';
import {selectSlowerDrain} from './dailyCurve';
import {estimateRecovery} from './estimateRecovery';
import type {RecoveryEstimate} from './estimateRecovery';
import {getProposedPlan} from './recoveryPlan';
import type {DrainResult} from './recoveryTypes';
import type {Verdict} from './verdict';
import {createWorkload, removeIncidentTarget} from './workload';
import type {RecoveryLookup, Workload} from './workload';

/** The figures that lists, scores and exports need. It holds no per-consumer data. */
export type RecoverySummary = Pick<
  RecoveryEstimate,
  'verdict' | 'aggregate' | 'idleConsumerCount' | 'missingInputs'
> & {
  /**
   * The verdict's drain for a group with per-partition data, which a daily curve never shortens;
   * otherwise `aggregate`.
   */
  scoredDrain: DrainResult | null;
  scoredTargetSeconds: number;
  isNearRetention: boolean;
  /** Topics that nobody reads, and that the user has not confirmed as no longer read. */
  unreadTopicNames: string[];
};

/** A drain can depend on the target, and an incident's target must not change a score. */
function getScoredVerdict({workload, plan, verdict}: RecoveryEstimate): Verdict {
  return workload.targetSeconds === workload.scoredTargetSeconds
    ? verdict
    : estimateRecovery(removeIncidentTarget(workload), plan).verdict;
}

export function summarizeEstimate(estimate: RecoveryEstimate): RecoverySummary {
  const {workload, verdict, aggregate, idleConsumerCount, missingInputs, retention} = estimate;
  const hasPartitionData =
    workload.observation !== null ||
    workload.topics.some(topic => topic.hasLagDistribution || topic.hasRateDistribution);
  const scoredVerdict = getScoredVerdict(estimate);
  return {
    verdict,
    aggregate,
    idleConsumerCount,
    missingInputs,
    scoredDrain: hasPartitionData
      ? selectSlowerDrain(scoredVerdict.drain, scoredVerdict.curve)
      : aggregate,
    scoredTargetSeconds: workload.scoredTargetSeconds,
    isNearRetention: retention.oldPartition !== null,
    unreadTopicNames: workload.unreadTopics.flatMap(topic =>
      topic.needsConfirmation ? topic.topicName : [],
    ),
  };
}

export function estimateScenario(
  group: ConsumerGroup,
  lookup: RecoveryLookup,
  assumptions: AssumptionValues,
  scenario: Scenario,
): RecoveryEstimate {
  return estimateWorkload(createWorkload(group, lookup, assumptions), scenario);
}

export function estimateWorkload(workload: Workload, scenario: Scenario): RecoveryEstimate {
  const {proposedSkip} = workload.group;
  if (scenario === 'proposed' && proposedSkip !== null) {
    return estimateSkip(workload, proposedSkip, scenario);
  }
  const plan = scenario === 'proposed' ? getProposedPlan(workload) : workload.currentPlan;
  return estimateRecovery(workload, plan);
}

export function summarizeRecovery(
  group: ConsumerGroup,
  lookup: RecoveryLookup,
  assumptions: AssumptionValues,
  scenario: Scenario,
): RecoverySummary {
  return summarizeEstimate(estimateScenario(group, lookup, assumptions, scenario));
}
