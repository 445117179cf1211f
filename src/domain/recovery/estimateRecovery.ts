import {sumBy} from '../sumBy';
import {listAssignedLoads} from './assignedLoads';
import type {LoadRange} from './assignedLoads';
import {countUsableConsumers} from './assignors';
import type {TopicRuns} from './assignors';
import {boundLoads, findConfirmedDrainSeconds, findMinDrainSeconds} from './boundedLoads';
import type {BoundedLoads} from './boundedLoads';
import {findCompactedBacklog} from './compactedBacklog';
import {
  combineDrains,
  createLoad,
  createShares,
  isStalledLoad,
  listStalledLoads,
} from './consumerLoad';
import {applyDailyCurve, findFirstOverload, planDailyCurve} from './dailyCurve';
import {calculateDrain, calculateNetRate, NOTHING_TO_DRAIN} from './drainFormula';
import {keepsObservedAssignment, listObservedLoads} from './observedLoads';
import {planTopicRuns} from './plannedRuns';
import {hasLowerBoundRate} from './planRates';
import {listChangedFields} from './recoveryPlan';
import type {RecoveryPlan} from './recoveryPlan';
import type {ConsumerLoad, DrainResult} from './recoveryTypes';
import {assessRetention} from './retention';
import type {RetentionOutlook} from './retention';
import {hasUnconfirmedRate, selectVerdictState} from './verdict';
import type {EstimateInput, Verdict, VerdictState} from './verdict';
import type {Workload} from './workload';

export type RecoveryEstimate = {
  workload: Workload;
  plan: RecoveryPlan;
  verdict: Verdict;
  /** The drain at the measured rates, also where the verdict cannot confirm it. */
  measuredDrain: DrainResult | null;
  /** Total lag ÷ total net rate, as if all active consumers shared the load equally. */
  aggregate: DrainResult | null;
  /** The consumers that have a partition, in the slowest possible assignment. */
  loads: readonly ConsumerLoad[];
  usesObservedAssignment: boolean;
  idleConsumerCount: number;
  retention: RetentionOutlook;
  /** A compacted topic whose backlog makes the measured rate too high. */
  compactedTopicName: string | null;
  /** The unknown values that the estimate depends on. */
  missingInputs: readonly EstimateInput[];
};

function simulateLoads(
  workload: Workload,
  plan: RecoveryPlan,
  topics: TopicRuns,
  usesObservedAssignment: boolean,
): LoadRange {
  if (!usesObservedAssignment && plan.consumerCount !== null) {
    return listAssignedLoads(workload, plan, topics, plan.consumerCount);
  }
  const runs = topics.flat();
  const loads =
    usesObservedAssignment && workload.observation !== null
      ? listObservedLoads(workload, workload.observation, plan, topics)
      : [
          ...listStalledLoads(runs),
          createLoad(createShares(runs.filter(run => !run.isStalled)), null),
        ];
  return {slowestLoads: loads, fastestLoads: loads};
}

/** A measured member needs neither a consumer count nor a rate per consumer. */
function listMissingInputs(
  {lag}: Workload,
  plan: RecoveryPlan,
  loads: readonly ConsumerLoad[],
): EstimateInput[] {
  const hasUnknownRate = loads.some(
    load => load.consumeRate === null && !load.needsSnapshot && load.shares.length > 0,
  );
  const missingInputs: EstimateInput[] = [];
  if (hasUnknownRate && plan.consumerCount === null) {
    missingInputs.push('consumers');
  }
  if ((hasUnknownRate || plan.consumerCount === 0) && plan.perConsumerRate === null) {
    missingInputs.push('perConsumerRate');
  }
  if (plan.produceRate === null) {
    missingInputs.push('produceRate');
  }
  if (lag === null) {
    missingInputs.push('lag');
  }
  return missingInputs;
}

/** Unknown values count as 0, so that only "never" is certain when one is missing. */
function keepCertainDrain(
  drain: DrainResult | null,
  {lag, observation}: Workload,
  {consumerCount, produceRate}: RecoveryPlan,
): DrainResult | null {
  if (consumerCount === 0) {
    // Old offsets on a topic without traffic are not an incident.
    const isAbandoned = produceRate === 0 && observation !== null;
    const hasWork = Boolean(produceRate) || (Boolean(lag) && !isAbandoned);
    return hasWork ? {kind: 'neverDrains', lagGrowthRate: produceRate} : null;
  }
  if (drain?.kind === 'neverDrains') {
    return produceRate === null ? {kind: 'neverDrains', lagGrowthRate: null} : drain;
  }
  return lag === null || produceRate === null ? null : drain;
}

function countActiveConsumers(
  {observation}: Workload,
  {consumerCount, assignor}: RecoveryPlan,
  topics: TopicRuns,
  assignedLoads: readonly ConsumerLoad[] | null,
): number {
  // Without member ids the assignor is unknown, so every partition may have its own consumer.
  const namedCount = observation?.namedMemberCount ?? 0;
  const usableCount = assignedLoads
    ? sumBy(assignedLoads, load => (isStalledLoad(load) ? 0 : load.consumerCount))
    : Math.max(namedCount, countUsableConsumers(topics, namedCount > 0 ? assignor : 'roundrobin'));
  return Math.min(consumerCount ?? 0, usableCount);
}

/** An expiry within the target cannot wait for a later snapshot, so the measured rates decide it. */
function assessBoundedRetention(
  workload: Workload,
  plan: RecoveryPlan,
  {measuredLoads, loads, isUndecided}: BoundedLoads,
): RetentionOutlook {
  const hasLag = workload.lag !== null || workload.observation !== null;
  const outlook = assessRetention(workload, plan, hasLag ? measuredLoads : []);
  return isUndecided &&
    outlook.expiry &&
    outlook.expiry.deadlineSeconds > workload.scoredTargetSeconds
    ? assessRetention(workload, plan, loads)
    : outlook;
}

/** Returns only the times that the snapshots confirm in `state`. */
function selectDrainFigures(
  state: VerdictState,
  {drain, curve}: Pick<Verdict, 'drain' | 'curve'>,
  bounded: BoundedLoads,
): Pick<Verdict, 'drain' | 'curve' | 'minDrainSeconds'> {
  if (bounded.isUndecided || (state.kind === 'tooEarly' && !hasUnconfirmedRate(state))) {
    return {drain: null, curve: null, minDrainSeconds: findConfirmedDrainSeconds(bounded)};
  }
  // Commit timing explains any fall of a small lag, so that fall gives no drain time.
  if (state.kind === 'smallLag') {
    return {drain: NOTHING_TO_DRAIN, curve: null, minDrainSeconds: null};
  }
  return {drain, curve, minDrainSeconds: drain && findMinDrainSeconds(drain, bounded)};
}

/** Returns the `measuredDrain` of `estimateRecovery`, without the cost of a verdict. */
export function estimateMeasuredDrain(workload: Workload, plan: RecoveryPlan): DrainResult | null {
  const topics = planTopicRuns(workload, plan);
  const usesObservedAssignment = keepsObservedAssignment(workload, plan, topics);
  const range = simulateLoads(workload, plan, topics, usesObservedAssignment);
  const curve = planDailyCurve(workload, plan);
  const {slowestLoads} = curve ? applyDailyCurve(range, curve) : range;
  return keepCertainDrain(combineDrains(slowestLoads), workload, plan);
}

/** The one source of a group's verdict. With `workload.currentPlan` it is as the group runs now. */
export function estimateRecovery(workload: Workload, plan: RecoveryPlan): RecoveryEstimate {
  const topics = planTopicRuns(workload, plan);
  const usesObservedAssignment = keepsObservedAssignment(workload, plan, topics);
  const constantRange = simulateLoads(workload, plan, topics, usesObservedAssignment);
  const planInput = {workload, plan, usesObservedAssignment};
  const bounded = boundLoads(planInput, constantRange, planDailyCurve(workload, plan));
  const {measuredLoads, loads, isUndecided, unconfirmedRate} = bounded;
  const measuredDrain = keepCertainDrain(combineDrains(measuredLoads), workload, plan);
  const drain = isUndecided ? null : measuredDrain;
  const retention = assessBoundedRetention(workload, plan, bounded);
  const missingInputs = listMissingInputs(workload, plan, measuredLoads);

  const {consumerCount, perConsumerRate, produceRate} = plan;
  const activeCount = countActiveConsumers(
    workload,
    plan,
    topics,
    usesObservedAssignment ? null : measuredLoads,
  );
  const evenDrain =
    consumerCount === null || perConsumerRate === null
      ? null
      : calculateDrain(
          workload.lag ?? 0,
          calculateNetRate(activeCount * perConsumerRate, produceRate ?? 0),
        );
  const curve = loads.some(load => load.curve)
    ? {
        constantDrain: keepCertainDrain(combineDrains(constantRange.slowestLoads), workload, plan),
        overloadSeconds: hasLowerBoundRate(undefined, workload, plan)
          ? null
          : findFirstOverload(loads),
      }
    : null;
  const compactedTopicName = findCompactedBacklog({...planInput, loads: measuredLoads});
  const hasUnknownPartitions = workload.topics.some(
    topic => topic.unknownLagCount + topic.unknownRateCount > 0,
  );
  const state = selectVerdictState({
    ...planInput,
    loads,
    drain,
    curve,
    retention,
    missingInputs,
    isUndecided,
    unconfirmedRate,
    compactedTopicName,
  });
  return {
    workload,
    plan,
    verdict: {
      state,
      isPlan: listChangedFields(plan, workload.currentPlan).length > 0,
      ...selectDrainFigures(state, {drain, curve}, bounded),
      isLowerBound: hasUnknownPartitions || compactedTopicName !== null,
      hasUnknownPartitions,
      expiry: retention.expiry,
      lag: workload.lag,
      topicCount: workload.topics.length,
      startedAt: workload.startedAt,
      targetSeconds: workload.targetSeconds,
      targetAt: workload.targetAt,
    },
    measuredDrain,
    aggregate: keepCertainDrain(evenDrain, workload, plan),
    loads,
    usesObservedAssignment,
    idleConsumerCount: (consumerCount ?? 0) - activeCount,
    retention,
    compactedTopicName,
    missingInputs,
  };
}
