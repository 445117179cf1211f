import {MIN_BACKLOG_SECONDS, TRANSACTION_MARKER_LAG} from '../snapshots/thresholds';
import {sumBy} from '../sumBy';
import {exceedsLimit} from '../tolerance';
import {EXPIRY_HORIZON_SECONDS, findCurveExpiry} from '../traffic/curveExpiry';
import {countPartitions} from './assignors';
import {convertCurveExpiry, createMeanLoad, listCurvePartitions} from './dailyCurve';
import type {DailyCurve} from './dailyCurve';
import {calculateNetRate, getDrainSeconds} from './drainFormula';
import type {PartitionLimits} from './partitionLimits';
import type {ConsumerLoad, PartitionRun, PartitionShare} from './recoveryTypes';

// Finds the first time at which one consumer loses an unread message.

export type RetentionLimitKind = 'time' | 'size';

export type Expiry = {
  /** 0 when the oldest unread data has already reached retention. */
  deadlineSeconds: number;
  topicName: string;
  partition: number;
  limitKind: RetentionLimitKind;
};

/** Each backlogged partition of a consumer has read `readCount` at `seconds`, and goes on at `rate`. */
type ServicePhase = {seconds: number; readCount: number; rate: number};

/** Partitions that drain within this ratio of each other end one phase, which bounds the phases. */
const MIN_PHASE_RATIO = 1.01;

/** Returns the time until `value` reaches `limit` at `growthRate` per second, or Infinity. */
function calculateSecondsToLimit(value: number, limit: number, growthRate: number): number {
  if (limit !== Infinity && !exceedsLimit(limit, value)) {
    return 0;
  }
  return growthRate > 0 ? (limit - value) / growthRate : Infinity;
}

/**
 * The backlog was written at the current produce rate, and later messages are written at the
 * planned one. In each part, the age changes by 1 − consume rate ÷ produce rate per second.
 */
function findTimeDeadline(run: PartitionRun, phase: ServicePhase, limitSeconds: number): number {
  const {lag, currentProduceRate, produceRate} = run;
  let {seconds, readCount} = phase;
  if (readCount < lag) {
    const backlogEnd = seconds + (lag - readCount) / phase.rate;
    if (currentProduceRate > 0) {
      const age = seconds + (lag - readCount) / currentProduceRate;
      const ageGrowth = calculateNetRate(currentProduceRate, phase.rate) / currentProduceRate;
      const deadline = seconds + calculateSecondsToLimit(age, limitSeconds, ageGrowth);
      if (deadline <= backlogEnd) {
        return deadline;
      }
    }
    seconds = backlogEnd;
    readCount = lag;
  }
  if (produceRate === 0 || seconds === Infinity) {
    return Infinity;
  }
  const age = seconds - (readCount - lag) / produceRate;
  const ageGrowth = calculateNetRate(produceRate, phase.rate) / produceRate;
  return seconds + calculateSecondsToLimit(age, limitSeconds, ageGrowth);
}

function getLagAt(run: PartitionRun, {seconds, readCount}: ServicePhase): number {
  return run.lag + run.produceRate * seconds - readCount;
}

function findSizeDeadline(run: PartitionRun, phase: ServicePhase, maxLag: number): number {
  const lagGrowth = calculateNetRate(run.produceRate, phase.rate);
  return phase.seconds + calculateSecondsToLimit(getLagAt(run, phase), maxLag, lagGrowth);
}

export function selectEarlierExpiry(left: Expiry | null, right: Expiry | null): Expiry | null {
  return left === null || (right !== null && right.deadlineSeconds < left.deadlineSeconds)
    ? right
    : left;
}

/** Returns the expiry of `run` if `phase` lasted forever. */
function findRunExpiry(
  run: PartitionRun,
  phase: ServicePhase,
  limits: PartitionLimits,
): Expiry | null {
  const timeDeadline = findTimeDeadline(run, phase, limits.seconds);
  const deadlineSeconds = Math.min(timeDeadline, findSizeDeadline(run, phase, limits.messageCount));
  if (!Number.isFinite(deadlineSeconds)) {
    return null;
  }
  const limitKind = deadlineSeconds === timeDeadline ? 'time' : 'size';
  return {deadlineSeconds, topicName: run.topicName, partition: run.firstPartition, limitKind};
}

function sumProduceRates(shares: readonly PartitionShare[]): number {
  return sumBy(shares, share => share.run.produceRate * share.partitionCount);
}

/** A consumer that cannot even serve its caught-up partitions falls behind on all of them. */
function listBackloggedShares({shares}: ConsumerLoad, consumeRate: number): PartitionShare[] {
  const backloggedShares = shares.filter(
    ({run}) => run.lag > Math.max(TRANSACTION_MARKER_LAG, run.produceRate * MIN_BACKLOG_SECONDS),
  );
  const caughtUpRate = sumProduceRates(shares) - sumProduceRates(backloggedShares);
  return exceedsLimit(caughtUpRate, consumeRate) || consumeRate === 0
    ? shares.map(({run, partitionCount}) => ({
        run: run.lag > TRANSACTION_MARKER_LAG ? run : {...run, lag: 0},
        partitionCount,
      }))
    : backloggedShares;
}

/**
 * A consumer gives caught-up partitions their produce rate and splits the rest equally among the
 * others. Each partition that drains starts a new phase, in which the others are read faster.
 */
export function findLoadExpiry(
  load: ConsumerLoad,
  consumeRate: number,
  getLimits: (run: PartitionRun) => PartitionLimits,
): Expiry | null {
  let shares = listBackloggedShares(load, consumeRate);
  let seconds = 0;
  let readCount = 0;
  while (shares.length > 0) {
    const spareRate = consumeRate - (load.produceRate - sumProduceRates(shares));
    const phase = {seconds, readCount, rate: Math.max(0, spareRate) / countPartitions(shares)};
    let expiry: Expiry | null = null;
    const drainTimes = shares.map(({run}) => {
      const netRate = calculateNetRate(phase.rate, run.produceRate);
      return netRate > 0 ? phase.seconds + getLagAt(run, phase) / netRate : Infinity;
    });
    for (const {run} of shares) {
      expiry = selectEarlierExpiry(expiry, findRunExpiry(run, phase, getLimits(run)));
    }
    const firstDrainTime = drainTimes.reduce((left, right) => Math.min(left, right));
    const phaseEnd = Math.max(firstDrainTime, seconds * MIN_PHASE_RATIO);
    // Later phases are faster, so they cannot add an expiry.
    if (expiry === null || expiry.deadlineSeconds <= phaseEnd) {
      return expiry;
    }
    shares = shares.filter((_share, index) => (drainTimes[index] ?? 0) > phaseEnd);
    readCount += phase.rate * (phaseEnd - seconds);
    seconds = phaseEnd;
  }
  return null;
}

/** Beyond the simulated days, a lag that never drains grows at the mean rates of a day. */
export function findCurveLoadExpiry(
  load: ConsumerLoad,
  curves: {planned: DailyCurve; past: DailyCurve},
  getLimits: (run: PartitionRun) => PartitionLimits,
): Expiry | null {
  const consumeRate = load.consumeRate ?? 0;
  const drainSeconds = load.drain === null ? Infinity : getDrainSeconds(load.drain);
  const partitionSets = listCurvePartitions(load.shares, curves.planned, curves.past, getLimits);
  const expiry = findCurveExpiry(
    partitionSets,
    {consumeRate, restartSeconds: 0, drainSeconds},
    curves.planned.clock,
  );
  if (expiry !== null || drainSeconds !== Infinity) {
    return convertCurveExpiry(expiry);
  }
  const laterExpiry = findLoadExpiry(createMeanLoad(load, curves.planned), consumeRate, getLimits);
  return (
    laterExpiry && {
      ...laterExpiry,
      deadlineSeconds: Math.max(laterExpiry.deadlineSeconds, EXPIRY_HORIZON_SECONDS),
    }
  );
}
