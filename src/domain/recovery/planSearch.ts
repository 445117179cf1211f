import {isOverTarget} from '../findings/risk';
import {MAX_RATE} from '../limits';
import {assignPartitions, findConsumerIndex} from './assignors';
import type {Assignment} from './assignors';
import {findObservedMembers, simulatePlan} from './estimateRecovery';
import type {RecoveryEstimate} from './estimateRecovery';
import {getPartitionValue, isEvenSplit, sumNumbers, sumPartitionValues} from './partitionValues';
import type {RecoveryPlan} from './recoveryTypes';
import {distributeProduceRate} from './workload';
import type {Workload} from './workload';

// Each search excludes values by their required rate, which is cheap, and then simulates the first
// remaining ones. A result therefore always agrees with the estimate that the screen shows.

export type PlanSearch = Pick<RecoveryEstimate, 'workload' | 'plan'> & {targetMinutes: number};

/** Keeps rounding error from excluding a value that the simulation accepts. */
const EXCLUSION_MARGIN = 1 + 1e-9;

/** Enough to test every consumer count on 1,000 partitions. */
const MAX_PARTITION_VISIT_COUNT = 1_100_000;

/** Returns the consume rate that drains `lag` in exactly `targetMinutes`. */
function calculateRequiredRate(lag: number, produceRate: number, targetMinutes: number): number {
  return produceRate + lag / (targetMinutes * 60);
}

/** Exponential search for the integer at which `predicate` changes from false to true. */
function findFirstInteger(
  minimum: number,
  maximum: number,
  predicate: (value: number) => boolean,
): number | null {
  if (minimum > maximum) {
    return null;
  }
  let low = minimum;
  let high = minimum;
  while (!predicate(high)) {
    if (high === maximum) {
      return null;
    }
    low = high + 1;
    high = Math.min(maximum, 2 * high - minimum + 1);
  }
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (predicate(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return high;
}

function meetsTarget(search: PlanSearch, changes: Partial<RecoveryPlan>): boolean {
  const simulation = simulatePlan(search.workload, {...search.plan, ...changes});
  return !isOverTarget(simulation, search.targetMinutes);
}

/** An even split simulates in constant time, and its drain time is monotonic in both counts. */
function hasEvenSplit(workload: Workload): boolean {
  return isEvenSplit(workload.partitionLags) && isEvenSplit(workload.produceShares);
}

type RequiredRates = {rates: number[]; maxRatePartition: number; maxRate: number};

function calculateRequiredRates(search: PlanSearch, partitionCount: number): RequiredRates {
  const {workload, plan, targetMinutes} = search;
  const produceRates = distributeProduceRate(workload, plan.produceRate, partitionCount);
  const rates: number[] = [];
  let maxRate = 0;
  for (let partition = 0; partition < partitionCount; partition += 1) {
    const lag = getPartitionValue(workload.partitionLags, partition);
    const produceRate = getPartitionValue(produceRates, partition);
    const rate = calculateRequiredRate(lag, produceRate, targetMinutes);
    rates.push(rate);
    maxRate = rate > maxRate ? rate : maxRate;
  }
  return {rates, maxRatePartition: rates.indexOf(maxRate), maxRate};
}

/**
 * Counts the consumers before the first one that requires more than `rateLimit`. It starts at the
 * consumer of `maxRatePartition`, which is the most likely to do so.
 */
function countConsumersWithinLimit(
  {rates, maxRatePartition}: RequiredRates,
  assignment: Assignment,
  rateLimit: number,
): number {
  const startIndex = findConsumerIndex(assignment, maxRatePartition);
  for (let count = 0; count < assignment.consumerCount; count += 1) {
    const consumerIndex = (startIndex + count) % assignment.consumerCount;
    if (sumPartitionValues(rates, assignPartitions(assignment, consumerIndex)) > rateLimit) {
      return count;
    }
  }
  return assignment.consumerCount;
}

/**
 * Under skew, drain time is not monotonic in the consumer count, so counts are tested in order.
 * After `MAX_PARTITION_VISIT_COUNT` the search bisects: its result still meets the target while
 * one consumer less does not, but a lower count may meet it too.
 */
export function findFewestConsumers(search: PlanSearch): number | null {
  const {workload, plan} = search;
  const {partitionCount} = plan;
  const isSufficient = (consumerCount: number): boolean => meetsTarget(search, {consumerCount});
  if (hasEvenSplit(workload)) {
    return findFirstInteger(1, partitionCount, isSufficient);
  }
  if (!isSufficient(partitionCount)) {
    return null;
  }

  const requiredRates = calculateRequiredRates(search, partitionCount);
  const rateLimit = plan.perConsumerRate * EXCLUSION_MARGIN;
  let visitCount = 0;
  function isFeasible(consumerCount: number): boolean {
    if (findObservedMembers(workload, {consumerCount, partitionCount}) !== null) {
      return true;
    }
    const assignment = {assignor: workload.assignor, partitionCount, consumerCount};
    const passedCount = countConsumersWithinLimit(requiredRates, assignment, rateLimit);
    visitCount += ((passedCount + 1) * partitionCount) / consumerCount;
    return passedCount === consumerCount;
  }

  let consumerCount = Math.max(1, Math.ceil(sumNumbers(requiredRates.rates) / rateLimit));
  while (consumerCount < partitionCount && visitCount < MAX_PARTITION_VISIT_COUNT) {
    if (isFeasible(consumerCount) && isSufficient(consumerCount)) {
      return consumerCount;
    }
    consumerCount += 1;
  }
  const feasibleCount = findFirstInteger(consumerCount, partitionCount, isFeasible);
  return findFirstInteger(feasibleCount ?? partitionCount, partitionCount, isSufficient);
}

/** Returns the fewest partitions above the plan's that meet the target with one consumer each. */
export function findFewestPartitions(search: PlanSearch, maxCount: number): number | null {
  const rateLimit = search.plan.perConsumerRate * EXCLUSION_MARGIN;
  const isFeasible = (count: number): boolean =>
    hasEvenSplit(search.workload) || calculateRequiredRates(search, count).maxRate <= rateLimit;
  const minCount = isFeasible(Math.max(maxCount, search.plan.partitionCount))
    ? findFirstInteger(search.plan.partitionCount + 1, maxCount, isFeasible)
    : null;
  if (minCount === null) {
    return null;
  }
  return findFirstInteger(minCount, maxCount, count =>
    meetsTarget(search, {partitionCount: count, consumerCount: count}),
  );
}

/** `loads` are those of `search.plan`. */
export function findLowestPerConsumerRate(
  search: PlanSearch,
  loads: RecoveryEstimate['loads'],
): number | null {
  const requiredRate = loads.reduce(
    (rate, load) =>
      Math.max(rate, calculateRequiredRate(load.lag, load.produceRate, search.targetMinutes)),
    0,
  );
  return findFirstInteger(Math.ceil(requiredRate / EXCLUSION_MARGIN), MAX_RATE, perConsumerRate =>
    meetsTarget(search, {perConsumerRate}),
  );
}

/** `loads` are those of `search.plan`. */
export function findHighestProduceRate(
  search: PlanSearch,
  loads: RecoveryEstimate['loads'],
): number | null {
  if (!meetsTarget(search, {produceRate: 0})) {
    return null;
  }
  const rateLimit = search.plan.perConsumerRate * EXCLUSION_MARGIN;
  const maxFraction = loads.reduce((fraction, {lag, produceRate}) => {
    const availableRate = rateLimit - calculateRequiredRate(lag, 0, search.targetMinutes);
    return produceRate === 0 ? fraction : Math.min(fraction, availableRate / produceRate);
  }, 1);
  const maxRate = Math.floor(search.plan.produceRate * maxFraction);
  const reduction = findFirstInteger(0, maxRate, value =>
    meetsTarget(search, {produceRate: maxRate - value}),
  );
  return reduction === null ? null : maxRate - reduction;
}
