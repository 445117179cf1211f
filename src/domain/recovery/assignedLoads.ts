import {sumBy} from '../sumBy';
import {assignPartitions} from './assignors';
import type {TopicRuns} from './assignors';
import {
  applyLowerBoundRate,
  combineDrains,
  compareLoads,
  createLoad,
  createShares,
  listStalledLoads,
} from './consumerLoad';
import {apportionConsumers} from './consumerPools';
import type {ConsumerPool} from './consumerPools';
import {getDrainSeconds} from './drainFormula';
import {getPoolRate, getRateScale, hasLowerBoundRate, indexSlowRates} from './planRates';
import type {RecoveryPlan} from './recoveryPlan';
import type {ConsumerLoad, ConsumerShares} from './recoveryTypes';
import {sampleStickyAssignments} from './stickyAssignor';
import {listUnnamedSlowRates} from './unnamedConsumers';
import type {Workload} from './workload';

/** The slowest and the fastest of the assignments that a plan can get. */
export type LoadRange = {slowestLoads: ConsumerLoad[]; fastestLoads: ConsumerLoad[]};

export function getTotalSeconds(loads: readonly ConsumerLoad[]): number {
  const drain = combineDrains(loads);
  return drain === null ? Number.MAX_VALUE : getDrainSeconds(drain);
}

/** Gives the first consumers of `loads` the `slowRates`, one each. */
function applySlowRates(
  loads: readonly ConsumerLoad[],
  slowRates: readonly number[],
): ConsumerLoad[] {
  let usedCount = 0;
  return loads.flatMap(load => {
    const rates = slowRates.slice(usedCount, usedCount + load.consumerCount);
    usedCount += rates.length;
    const slowLoads = rates.map(rate => createLoad({consumerCount: 1, shares: load.shares}, rate));
    const consumerCount = load.consumerCount - rates.length;
    return consumerCount > 0 ? [...slowLoads, {...load, consumerCount}] : slowLoads;
  });
}

/** A slow member can get any load: the heaviest, the lightest, or none when consumers are idle. */
function listSlowMemberCases(
  loads: ConsumerLoad[],
  ascendingRates: readonly number[],
  consumerCount: number,
): ConsumerLoad[][] {
  const lowestRate = ascendingRates[0];
  if (lowestRate === undefined) {
    return [loads];
  }
  const heaviestFirst = loads
    .map(load => ({load, slowLoad: createLoad(load, lowestRate)}))
    .sort((left, right) => compareLoads(left.slowLoad, right.slowLoad))
    .map(({load}) => load);
  const idleCount = consumerCount - sumBy(loads, load => load.consumerCount);
  return [
    applySlowRates(heaviestFirst, ascendingRates),
    applySlowRates(heaviestFirst.slice().reverse(), ascendingRates.slice(idleCount)),
  ];
}

function listSlowRates(
  pool: ConsumerPool | undefined,
  workload: Workload,
  plan: RecoveryPlan,
): number[] {
  if (workload.observation === null) {
    return [];
  }
  if (workload.observation.namedMemberCount === 0) {
    const rateScale = getRateScale(workload, plan);
    return listUnnamedSlowRates(workload.observation, workload.group.consumers).map(
      rate => rate * rateScale,
    );
  }
  const ratesById = indexSlowRates(workload, plan);
  return (pool ?? workload.observation).members
    .flatMap(({member}) => (member && ratesById.get(member.id)) ?? [])
    .sort((left, right) => left - right);
}

function assignPool(
  pool: ConsumerPool | undefined,
  topics: TopicRuns,
  consumerCount: number,
  workload: Workload,
  plan: RecoveryPlan,
): LoadRange {
  if (consumerCount === 0) {
    const loads = [createLoad(createShares(topics.flat()), 0)];
    return {slowestLoads: loads, fastestLoads: loads};
  }
  const {targetSeconds} = workload;
  const rate = getPoolRate(pool, workload, plan);
  const isLowerBound = hasLowerBoundRate(pool, workload, plan);
  const slowRates = listSlowRates(pool, workload, plan);
  function createPoolLoad(shares: ConsumerShares): ConsumerLoad {
    const load = createLoad(shares, rate);
    return isLowerBound ? applyLowerBoundRate(load, targetSeconds) : load;
  }
  if (plan.assignor !== 'sticky' && slowRates.length === 0) {
    const loads = assignPartitions(topics, plan.assignor, consumerCount).map(createPoolLoad);
    return {slowestLoads: loads, fastestLoads: loads};
  }
  const assignments =
    plan.assignor === 'sticky'
      ? sampleStickyAssignments(topics, consumerCount, targetSeconds)
      : [assignPartitions(topics, plan.assignor, consumerCount)];
  const cases = assignments
    .flatMap(assignment =>
      listSlowMemberCases(assignment.map(createPoolLoad), slowRates, consumerCount),
    )
    .sort((left, right) => getTotalSeconds(left) - getTotalSeconds(right) || 0);
  return {slowestLoads: cases[cases.length - 1] ?? [], fastestLoads: cases[0] ?? []};
}

/** Returns the loads under the plan's assignor. Each pool shares its own topics. */
export function listAssignedLoads(
  workload: Workload,
  plan: RecoveryPlan,
  topics: TopicRuns,
  consumerCount: number,
): LoadRange {
  if (workload.observation === null) {
    return assignPool(undefined, topics, consumerCount, workload, plan);
  }
  const {pools} = workload.observation;
  // A stalled partition keeps its position in the assignment, but costs its consumer no time.
  const readTopics = topics.map(runs =>
    runs.map(run => (run.isStalled ? {...run, lag: 0, produceRate: 0} : run)),
  );
  const poolCounts = apportionConsumers(pools, consumerCount);
  const ranges =
    pools.length === 0
      ? [assignPool(undefined, readTopics, consumerCount, workload, plan)]
      : pools.map((pool, index) => {
          const poolTopics = readTopics.filter(
            ([run]) => run && pool.topicNames.has(run.topicName),
          );
          return assignPool(pool, poolTopics, poolCounts[index] ?? 0, workload, plan);
        });
  const stalledLoads = listStalledLoads(topics.flat());
  return {
    slowestLoads: stalledLoads.concat(ranges.flatMap(range => range.slowestLoads)),
    fastestLoads: stalledLoads.concat(ranges.flatMap(range => range.fastestLoads)),
  };
}
