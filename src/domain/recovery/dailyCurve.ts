import {groupByKey} from '../groupByKey';
import {HOURS_PER_DAY} from '../schemas';
import {TRANSACTION_MARKER_LAG} from '../snapshots/thresholds';
import {sumBy} from '../sumBy';
import {calculateCurveDrain, findOverloadSeconds} from '../traffic/curveDrain';
import type {CurveExpiry, CurvePartitions} from '../traffic/curveExpiry';
import {calculateDailyMean, createDailyClock} from '../traffic/dailyClock';
import type {DailyClock, HourlyRates} from '../traffic/dailyClock';
import {alignTopicCurves} from '../traffic/topicCurves';
import type {LoadRange} from './assignedLoads';
import {createLoad} from './consumerLoad';
import {getDrainSeconds} from './drainFormula';
import type {Expiry} from './loadExpiry';
import type {PartitionLimits} from './partitionLimits';
import type {RecoveryPlan} from './recoveryPlan';
import type {
  ConsumerLoad,
  DrainResult,
  PartitionRun,
  PartitionShare,
  TopicWorkload,
} from './recoveryTypes';
import type {Workload} from './workload';

/** How the produce rates change over the day. A topic without factors keeps its rate. */
export type DailyCurve = {
  clock: DailyClock;
  factorsByTopicName: ReadonlyMap<string, HourlyRates>;
};

/** What the curve adds to a verdict. */
export type CurveOutlook = {
  /** The drain if the produce rate stays as it is. */
  constantDrain: DrainResult | null;
  /** The first time at which a consumer that has caught up gets more than it can read. */
  overloadSeconds: number | null;
};

export const CONSTANT_FACTORS: HourlyRates = new Array<number>(HOURS_PER_DAY).fill(1);

/**
 * Returns the curve for produce rates that were measured just before `startMs`, or null when no
 * topic has one. A topic that is usually idle at that hour has no ratio to scale by.
 */
export function createDailyCurve(
  topics: readonly TopicWorkload[],
  startMs: number,
): DailyCurve | null {
  const curves = alignTopicCurves(
    topics.map(({topic}) => topic),
    startMs,
  );
  if (curves === null) {
    return null;
  }
  const clock = createDailyClock(startMs, curves.getUtcOffsetMs);
  const measuredHour = clock(-1).hour;
  const factorsByTopicName = new Map<string, HourlyRates>();
  curves.curvesByTopicName.forEach(({rates}, topicName) => {
    const measuredRate = rates[measuredHour];
    if (measuredRate) {
      factorsByTopicName.set(
        topicName,
        rates.map(rate => rate / measuredRate),
      );
    }
  });
  return factorsByTopicName.size === 0 ? null : {clock, factorsByTopicName};
}

/** A throttle is a ceiling: it holds when traffic rises, and does nothing once traffic is below it. */
export function planDailyCurve(
  {dailyCurve: curve, currentPlan}: Workload,
  plan: RecoveryPlan,
): DailyCurve | null {
  const throttleRatio = (plan.produceRate ?? 0) / (currentPlan.produceRate ?? 0);
  if (curve === null || plan.isProduceRateExpected || !(throttleRatio > 0 && throttleRatio < 1)) {
    return curve;
  }
  const entries = Array.from(
    curve.factorsByTopicName,
    ([topicName, factors]) =>
      [topicName, factors.map(factor => Math.min(1, factor / throttleRatio))] as const,
  );
  return {...curve, factorsByTopicName: new Map(entries)};
}

export function getTopicFactors(
  {factorsByTopicName}: Pick<DailyCurve, 'factorsByTopicName'>,
  topicName: string,
): HourlyRates {
  return factorsByTopicName.get(topicName) ?? CONSTANT_FACTORS;
}

/** Returns the produce rate of one consumer's partitions in each hour. */
export function sumHourlyRates(
  shares: readonly PartitionShare[],
  curve: Pick<DailyCurve, 'factorsByTopicName'>,
): HourlyRates {
  const rates = new Array<number>(HOURS_PER_DAY).fill(0);
  groupByKey(shares, share => share.run.topicName).forEach((topicShares, topicName) => {
    const topicRate = sumBy(topicShares, share => share.run.produceRate * share.partitionCount);
    getTopicFactors(curve, topicName).forEach((factor, hour) => {
      rates[hour] = (rates[hour] ?? 0) + topicRate * factor;
    });
  });
  return rates;
}

/** A consumer that keeps up has shown no limit to its rate, so the curve predicts nothing for it. */
export function followCurve(load: ConsumerLoad, curve: DailyCurve): ConsumerLoad {
  const {lag, consumeRate, drain} = load;
  if (consumeRate === null || drain === null || load.keepsUp) {
    return load;
  }
  const curveLoad = {lag, consumeRate, produceRates: sumHourlyRates(load.shares, curve)};
  const curveDrain = calculateCurveDrain(curveLoad, curve.clock);
  // If it never drains either way, the present growth says more than the mean of a day.
  const isNeverDrained = drain.kind === 'neverDrains' && curveDrain.kind === 'neverDrains';
  return {
    ...load,
    drain: isNeverDrained ? drain : curveDrain,
    curve: {load: curveLoad, clock: curve.clock},
  };
}

/** Recalculates loads that have a constant produce rate. */
export function applyDailyCurve(range: LoadRange, curve: DailyCurve): LoadRange {
  const slowestLoads = range.slowestLoads.map(load => followCurve(load, curve));
  return {
    slowestLoads,
    fastestLoads:
      range.fastestLoads === range.slowestLoads
        ? slowestLoads
        : range.fastestLoads.map(load => followCurve(load, curve)),
  };
}

/** Returns the slower of `drain` and the drain at a constant rate, which needs no forecast. */
export function selectSlowerDrain(
  drain: DrainResult | null,
  curve: CurveOutlook | null,
): DrainResult | null {
  const constantDrain = curve?.constantDrain;
  return drain && constantDrain && getDrainSeconds(constantDrain) > getDrainSeconds(drain)
    ? constantDrain
    : drain;
}

export function findFirstOverload(loads: readonly ConsumerLoad[]): number | null {
  const seconds = loads.reduce((earliest, {curve, drain}) => {
    const loadSeconds =
      curve && drain?.kind === 'drains'
        ? findOverloadSeconds(curve.load, curve.clock, drain.drainSeconds)
        : null;
    return Math.min(earliest, loadSeconds ?? Infinity);
  }, Infinity);
  return seconds === Infinity ? null : seconds;
}

/** Returns the partitions of `shares` for `findCurveExpiry`. `pastCurve` is without a throttle. */
export function listCurvePartitions(
  shares: readonly PartitionShare[],
  curve: Pick<DailyCurve, 'factorsByTopicName'>,
  pastCurve: Pick<DailyCurve, 'factorsByTopicName'>,
  getLimits: (run: PartitionRun) => PartitionLimits,
): (CurvePartitions & {run: PartitionRun})[] {
  return shares.map(({run, partitionCount}) => ({
    run,
    partitionCount,
    lag: run.lag > TRANSACTION_MARKER_LAG ? run.lag : 0,
    produceRates: getTopicFactors(curve, run.topicName).map(factor => factor * run.produceRate),
    pastProduceRates: getTopicFactors(pastCurve, run.topicName).map(
      factor => factor * run.currentProduceRate,
    ),
    // At a produce rate of 0, the age of a backlog is unknown.
    retentionSeconds:
      run.lag > 0 && run.currentProduceRate === 0 ? Infinity : getLimits(run).seconds,
    maxMessageCount: getLimits(run).messageCount,
  }));
}

export function convertCurveExpiry(expiry: CurveExpiry<{run: PartitionRun}> | null): Expiry | null {
  if (expiry === null) {
    return null;
  }
  const {
    deadlineSeconds,
    limitKind,
    partitions: {run},
  } = expiry;
  return {deadlineSeconds, limitKind, topicName: run.topicName, partition: run.firstPartition};
}

/** Returns `load` with the constant produce rates that equal the curve over a day. */
export function createMeanLoad(load: ConsumerLoad, curve: DailyCurve): ConsumerLoad {
  const shares = load.shares.map(({run, partitionCount}) => {
    const produceRate = run.produceRate * calculateDailyMean(getTopicFactors(curve, run.topicName));
    return {run: {...run, produceRate, currentProduceRate: produceRate}, partitionCount};
  });
  return createLoad({consumerCount: load.consumerCount, shares}, load.consumeRate);
}
