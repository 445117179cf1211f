import type {IncrementalTask} from '../../tasks/runTask';
import {MAX_CONSUMER_COUNT, MAX_RATE} from '../limits';
import {sumBy} from '../sumBy';
import {countUsableConsumers} from './assignors';
import {isOverTarget} from './drainFormula';
import {estimateMeasuredDrain} from './estimateRecovery';
import {planTopicRuns} from './plannedRuns';
import type {RecoveryPlan} from './recoveryPlan';
import type {Workload} from './workload';

// Every search tests its candidates with the drain of `estimateRecovery`, so its result agrees with the screen.

/** The partitions that the linear part of a search may visit. */
const MAX_RUN_VISIT_COUNT = 20_000;

/** A sticky estimate samples up to this many times more assignments than another. */
const STICKY_COST_FACTOR = 16;

/** With a daily curve, the plan must also be in time if traffic does not fall. */
export function drainsInTime(workload: Workload, plan: RecoveryPlan): boolean {
  if (workload.dailyCurve !== null && !drainsInTime({...workload, dailyCurve: null}, plan)) {
    return false;
  }
  const measuredDrain = estimateMeasuredDrain(workload, plan);
  return measuredDrain !== null && !isOverTarget(measuredDrain, workload.targetSeconds);
}

/** Bisects for the integer at which `predicate` changes from false to true. */
export function* findFirstInteger(
  minimum: number,
  maximum: number,
  predicate: (value: number) => boolean,
): IncrementalTask<number | null> {
  if (minimum > maximum || !predicate(maximum)) {
    return null;
  }
  let low = minimum;
  let high = maximum;
  while (low < high) {
    yield 0;
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return high;
}

/** Returns the count at which every partition that can have its own consumer has one. */
export function getMaxUsefulConsumerCount(workload: Workload, plan: RecoveryPlan): number {
  const topics = planTopicRuns(workload, plan);
  const {pools = [], namedMemberCount = 0} = workload.observation ?? {};
  const poolCounts = pools.map(({members, topicNames}) => {
    const poolTopics = topics.filter(([run]) => run && topicNames.has(run.topicName));
    const scale = countUsableConsumers(poolTopics, plan.assignor) / members.length;
    return Math.ceil(scale) * namedMemberCount;
  });
  const usableCount = countUsableConsumers(topics, plan.assignor);
  return Math.min(
    MAX_CONSUMER_COUNT,
    poolCounts.reduce((max, count) => Math.max(max, count), usableCount),
  );
}

/** No assignment is faster than an even one. Pools differ in rate, so they have no such bound. */
function calculateMinConsumerCount(workload: Workload, plan: RecoveryPlan): number {
  if (workload.observation?.pools.length || workload.isRateLowerBound || !plan.perConsumerRate) {
    return 1;
  }
  const requiredRate = sumBy(
    planTopicRuns(workload, plan).flat(),
    run => (run.produceRate + run.lag / workload.targetSeconds) * run.partitionCount,
  );
  return Math.floor(requiredRate / plan.perConsumerRate);
}

/**
 * Returns the fewest consumers, from `minCount` in multiples of `step`, that meet the target.
 * Under skew more consumers can be slower, so counts are tested in order. After
 * `MAX_RUN_VISIT_COUNT` the search bisects: its result still meets the target while one step less
 * does not, but a lower count may meet it too.
 */
export function* findFewestConsumers(
  workload: Workload,
  plan: RecoveryPlan,
  minCount: number,
  step: number,
): IncrementalTask<number | null> {
  const isSufficient = (stepCount: number): boolean =>
    drainsInTime(workload, {...plan, consumerCount: stepCount * step});
  const firstStepCount = Math.ceil(Math.max(1, minCount) / step);
  const maxCount = Math.max(minCount, getMaxUsefulConsumerCount(workload, plan));
  const maxStepCount = Math.min(Math.ceil(maxCount / step), Math.floor(MAX_CONSUMER_COUNT / step));
  if (firstStepCount > maxStepCount || !isSufficient(maxStepCount)) {
    return null;
  }
  const runCount = sumBy(workload.topics, topic => topic.runs.length);
  const visitsPerTest = (runCount + 10) * (plan.assignor === 'sticky' ? STICKY_COST_FACTOR : 1);
  const boundStepCount = Math.floor(calculateMinConsumerCount(workload, plan) / step);
  let stepCount = Math.min(maxStepCount, Math.max(firstStepCount, boundStepCount));
  const linearEnd = Math.min(maxStepCount, stepCount + MAX_RUN_VISIT_COUNT / visitsPerTest);
  for (; stepCount < linearEnd; stepCount += 1) {
    yield 0;
    if (isSufficient(stepCount)) {
      return stepCount * step;
    }
  }
  return ((yield* findFirstInteger(stepCount, maxStepCount, isSufficient)) ?? maxStepCount) * step;
}

/** Whole messages per second, or finer steps for a `rate` that those cannot resolve. */
function getStepsPerUnit(rate: number): number {
  return rate > 0 && rate < 10 ? Math.min(10_000, 10 ** Math.ceil(2 - Math.log10(rate))) : 1;
}

export function* findLowestPerConsumerRate(
  workload: Workload,
  plan: RecoveryPlan,
  presentRate: number,
): IncrementalTask<number | null> {
  const stepsPerUnit = getStepsPerUnit(presentRate);
  const isSufficient = (stepCount: number): boolean =>
    drainsInTime(workload, {...plan, perConsumerRate: stepCount / stepsPerUnit});
  let low = Math.floor(presentRate * stepsPerUnit) + 1;
  while (low <= MAX_RATE * stepsPerUnit) {
    const high = Math.min(low * 4, MAX_RATE * stepsPerUnit);
    const stepCount = yield* findFirstInteger(low, high, isSufficient);
    if (stepCount !== null) {
      return stepCount / stepsPerUnit;
    }
    yield 0;
    low = high + 1;
  }
  return null;
}

/** Several topics are throttled by one whole percentage. */
export function* findHighestProduceRate(
  workload: Workload,
  plan: RecoveryPlan,
  presentRate: number,
): IncrementalTask<number | null> {
  const stepsPerUnit = getStepsPerUnit(presentRate);
  const isPercentage = workload.topics.length > 1;
  const stepCount = isPercentage ? 100 : Math.ceil(presentRate * stepsPerUnit);
  const getRate = (reduction: number): number =>
    isPercentage ? (presentRate * (100 - reduction)) / 100 : (stepCount - reduction) / stepsPerUnit;
  const reduction = yield* findFirstInteger(1, stepCount, value =>
    drainsInTime(workload, {...plan, produceRate: getRate(value)}),
  );
  return reduction === null ? null : getRate(reduction);
}
