import {groupByKey} from '../groupByKey';
import type {GroupMember} from '../schemas';
import {MAX_COMMIT_LAG_SECONDS, MIN_SIGNIFICANT_LAG} from '../snapshots/thresholds';
import {sumBy} from '../sumBy';
import {exceedsLimit} from '../tolerance';
import {countPartitions} from './assignors';
import {
  calculateDrain,
  calculateNetRate,
  getDrainSeconds,
  isOverTarget,
  NOTHING_TO_DRAIN,
} from './drainFormula';
import type {ConsumerLoad, ConsumerShares, DrainResult, PartitionRun} from './recoveryTypes';

/** A consumer's rate is shared by all of its partitions, on every topic. */
export function createLoad(
  {consumerCount, shares}: ConsumerShares,
  consumeRate: number | null,
  member: GroupMember | null = null,
): ConsumerLoad {
  let lag = 0;
  let produceRate = 0;
  for (const {run, partitionCount} of shares) {
    lag += run.lag * partitionCount;
    produceRate += run.produceRate * partitionCount;
  }
  const drain =
    consumeRate === null ? null : calculateDrain(lag, calculateNetRate(consumeRate, produceRate));
  return {
    consumerCount,
    shares,
    member,
    lag,
    produceRate,
    consumeRate,
    drain,
    keepsUp: false,
    needsSnapshot: false,
  };
}

/** Returns `runs` as the partitions of one consumer. */
export function createShares(runs: readonly PartitionRun[]): ConsumerShares {
  return {consumerCount: 1, shares: runs.map(run => ({run, partitionCount: run.partitionCount}))};
}

/** No plan moves a stalled partition, so each owner's stalled partitions are a load of their own. */
export function listStalledLoads(runs: readonly PartitionRun[]): ConsumerLoad[] {
  const stalledRuns = runs.filter(run => run.isStalled);
  return Array.from(groupByKey(stalledRuns, run => run.owner?.member?.id).values(), ownedRuns =>
    createLoad(createShares(ownedRuns), 0, ownedRuns[0]?.owner?.member),
  );
}

export function isStalledLoad(load: ConsumerLoad): boolean {
  return load.consumeRate === 0 && load.shares.every(({run}) => run.isStalled);
}

/** True when `load` looks on time, but only a later snapshot can confirm that. */
export function hasUnconfirmedDrain(load: ConsumerLoad, targetSeconds: number): boolean {
  return load.needsSnapshot && !isOverTarget(load.drain, targetSeconds);
}

export function markAsKeepingUp(load: ConsumerLoad): ConsumerLoad {
  const consumeRate = Math.max(load.consumeRate ?? 0, load.produceRate);
  return {...load, consumeRate, drain: NOTHING_TO_DRAIN, keepsUp: true};
}

export function replaceFigures(
  load: ConsumerLoad,
  consumeRate: number,
  lag = load.lag,
): ConsumerLoad {
  const drain = calculateDrain(lag, calculateNetRate(consumeRate, load.produceRate));
  return {...load, lag, consumeRate, drain};
}

export function markAsUnknown(load: ConsumerLoad): ConsumerLoad {
  return {...load, consumeRate: null, drain: null};
}

/** A rate that is only a lower bound can show that a consumer keeps up, but not that it cannot. */
export function applyLowerBoundRate(load: ConsumerLoad, targetSeconds: number): ConsumerLoad {
  const currentRate = sumBy(
    load.shares,
    share => share.run.currentProduceRate * share.partitionCount,
  );
  const commitLag = Math.max(
    currentRate * MAX_COMMIT_LAG_SECONDS,
    MIN_SIGNIFICANT_LAG + countPartitions(load.shares),
  );
  if (load.drain === null || getDrainSeconds(load.drain) <= targetSeconds || load.lag > commitLag) {
    return load;
  }
  return exceedsLimit(load.produceRate, load.consumeRate ?? 0)
    ? markAsUnknown(load)
    : markAsKeepingUp(load);
}

/**
 * The group finishes with its last consumer. If any never does, `lagGrowthRate` is the growth of
 * the total lag after the others have finished. Otherwise an unknown load makes the result unknown.
 */
export function combineDrains(loads: readonly ConsumerLoad[]): DrainResult | null {
  let drainSeconds = 0;
  let lagGrowthRate: number | null = null;
  let hasUnknownDrain = false;
  for (const {drain, consumerCount} of loads) {
    if (drain === null) {
      hasUnknownDrain = true;
    } else if (drain.kind === 'neverDrains') {
      lagGrowthRate = (lagGrowthRate ?? 0) + consumerCount * (drain.lagGrowthRate ?? 0);
    } else {
      drainSeconds = Math.max(drainSeconds, drain.drainSeconds);
    }
  }
  if (lagGrowthRate !== null) {
    return {kind: 'neverDrains', lagGrowthRate};
  }
  const isUnconfirmedZero = drainSeconds === 0 && loads.some(load => load.needsSnapshot);
  return hasUnknownDrain || isUnconfirmedZero ? null : {kind: 'drains', drainSeconds};
}

export function getNetRate({consumeRate, produceRate}: ConsumerLoad): number {
  return consumeRate === null ? 0 : calculateNetRate(consumeRate, produceRate);
}

/** Orders loads slowest first; those that never drain by the growth of their lag. */
export function compareLoads(left: ConsumerLoad, right: ConsumerLoad): number {
  const leftSeconds = left.drain ? getDrainSeconds(left.drain) : Number.MAX_VALUE;
  const rightSeconds = right.drain ? getDrainSeconds(right.drain) : Number.MAX_VALUE;
  return leftSeconds === rightSeconds
    ? getNetRate(left) - getNetRate(right) || right.lag - left.lag
    : rightSeconds - leftSeconds;
}
