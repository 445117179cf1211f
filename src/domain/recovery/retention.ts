import {
  MIN_BACKLOG_SECONDS,
  MIN_SIGNIFICANT_LAG,
  TRANSACTION_MARKER_LAG,
} from '../snapshots/thresholds';
import {sumBy} from '../sumBy';
import {exceedsLimit} from '../tolerance';
import {EXPIRY_HORIZON_SECONDS, findCurveExpiry} from '../traffic/curveExpiry';
import {countPartitions} from './assignors';
import {
  convertCurveExpiry,
  createMeanLoad,
  listCurvePartitions,
  planDailyCurve,
} from './dailyCurve';
import type {DailyCurve} from './dailyCurve';
import {calculateNetRate, getDrainSeconds} from './drainFormula';
import type {RecoveryPlan} from './recoveryPlan';
import type {ConsumerLoad, PartitionRun, PartitionShare, TopicWorkload} from './recoveryTypes';
import type {Workload} from './workload';

// Kafka deletes by partition. A partition's age is that of its oldest unread message.

export type RetentionLimitKind = 'time' | 'size';

export type Expiry = {
  /** 0 when the oldest unread data has already reached retention. */
  deadlineSeconds: number;
  topicName: string;
  partition: number;
  limitKind: RetentionLimitKind;
};

export type OldPartition = {
  topicName: string;
  partition: number;
  ageSeconds: number;
  retentionSeconds: number;
};

export type RetentionOutlook = {
  /** The first time at which any partition's age reaches its retention. */
  expiry: Expiry | null;
  /** The partition that is furthest past `MAX_SAFE_AGE_RATIO` of its retention. */
  oldPartition: OldPartition | null;
  /** A topic with a backlog and a size limit, but no byte rate. Its deadline is unknown. */
  unsizedTopicName: string | null;
  /** The topics with an expiry or an old partition. */
  endangeredTopicNames: string[];
};

/** The limits of one partition. Infinity stands for none. */
export type PartitionLimits = {seconds: number; messageCount: number; lacksMessageSize: boolean};

/** Each backlogged partition of a consumer has read `readCount` at `seconds`, and goes on at `rate`. */
type ServicePhase = {seconds: number; readCount: number; rate: number};

const MAX_SAFE_AGE_RATIO = 0.8;

/** Partitions that drain within this ratio of each other end one phase, which bounds the phases. */
const MIN_PHASE_RATIO = 1.01;

const NO_LIMITS: PartitionLimits = {
  seconds: Infinity,
  messageCount: Infinity,
  lacksMessageSize: false,
};

function getPartitionLimits(topic: TopicWorkload, plan: RecoveryPlan): PartitionLimits {
  const {hours, bytes} =
    (topic.topic && plan.retentionLimits.get(topic.topic.id)) ?? topic.retention;
  const {messageSizeBytes} = topic;
  return {
    seconds: hours === null ? Infinity : hours * 3_600,
    messageCount: bytes === null || messageSizeBytes === null ? Infinity : bytes / messageSizeBytes,
    lacksMessageSize: bytes !== null && messageSizeBytes === null,
  };
}

/** A lag of 1 or less has no age. Null when the produce rate is 0, which leaves it unknown. */
export function calculateAgeSeconds({lag, currentProduceRate}: PartitionRun): number | null {
  if (lag <= TRANSACTION_MARKER_LAG) {
    return 0;
  }
  const ageSeconds = lag / currentProduceRate;
  return Number.isFinite(ageSeconds) ? ageSeconds : null;
}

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
function findLoadExpiry(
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

/** A cheap test: no partition gets older than its present age plus the drain time. */
function isFarFromLimits(
  {shares, drain}: ConsumerLoad,
  getLimits: (run: PartitionRun) => PartitionLimits,
): boolean {
  const drainSeconds = drain?.kind === 'drains' ? drain.drainSeconds : Infinity;
  return shares.every(({run}) => {
    const {seconds, messageCount, lacksMessageSize} = getLimits(run);
    const maxAgeSeconds = (calculateAgeSeconds(run) ?? 0) + drainSeconds;
    return (
      !lacksMessageSize &&
      messageCount === Infinity &&
      maxAgeSeconds <= seconds * MAX_SAFE_AGE_RATIO
    );
  });
}

export function createLimitLookup(
  {topics}: Workload,
  plan: RecoveryPlan,
): (run: PartitionRun) => PartitionLimits {
  const firstTopic = topics[0];
  // Most groups read one topic, and on Hermes a Map for each is a noticeable part of opening.
  if (firstTopic !== undefined && topics.length === 1) {
    const limits = getPartitionLimits(firstTopic, plan);
    return () => limits;
  }
  const limitsByTopicName = new Map<string, PartitionLimits>();
  topics.forEach(topic => limitsByTopicName.set(topic.topicName, getPartitionLimits(topic, plan)));
  return run => limitsByTopicName.get(run.topicName) ?? NO_LIMITS;
}

/** Beyond the simulated days, a lag that never drains grows at the mean rates of a day. */
function findCurveLoadExpiry(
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

export function assessRetention(
  workload: Workload,
  plan: RecoveryPlan,
  loads: readonly ConsumerLoad[],
): RetentionOutlook {
  const getLimits = createLimitLookup(workload, plan);
  const plannedCurve = planDailyCurve(workload, plan);
  const curves = plannedCurve &&
    workload.dailyCurve && {planned: plannedCurve, past: workload.dailyCurve};
  const outlook: RetentionOutlook = {
    expiry: null,
    oldPartition: null,
    unsizedTopicName: null,
    endangeredTopicNames: [],
  };
  let maxAgeRatio = MAX_SAFE_AGE_RATIO;

  function addExpiry(expiry: Expiry | null): void {
    if (expiry !== null) {
      outlook.expiry = selectEarlierExpiry(outlook.expiry, expiry);
      outlook.endangeredTopicNames.push(expiry.topicName);
    }
  }

  function assessPresentAge(run: PartitionRun): void {
    const {topicName, firstPartition: partition} = run;
    const limits = getLimits(run);
    const ageSeconds = calculateAgeSeconds(run) ?? 0;
    const retentionSeconds = Math.min(limits.seconds, limits.messageCount / run.currentProduceRate);
    if (ageSeconds === 0 || !exceedsLimit(ageSeconds / retentionSeconds, MAX_SAFE_AGE_RATIO)) {
      return;
    }
    outlook.endangeredTopicNames.push(topicName);
    if (ageSeconds / retentionSeconds > maxAgeRatio) {
      maxAgeRatio = ageSeconds / retentionSeconds;
      outlook.oldPartition = {topicName, partition, ageSeconds, retentionSeconds};
    }
    if (!exceedsLimit(retentionSeconds, ageSeconds)) {
      const limitKind = retentionSeconds === limits.seconds ? 'time' : 'size';
      addExpiry({deadlineSeconds: 0, topicName, partition, limitKind});
    }
  }

  for (const load of loads) {
    if (!load.curve && isFarFromLimits(load, getLimits)) {
      continue;
    }
    for (const {run} of load.shares) {
      // On a quiet partition, a few uncommitted messages would look hours old.
      if (!load.keepsUp || run.lag >= MIN_SIGNIFICANT_LAG) {
        assessPresentAge(run);
      }
      if (!load.keepsUp && run.lag > TRANSACTION_MARKER_LAG && getLimits(run).lacksMessageSize) {
        outlook.unsizedTopicName ??= run.topicName;
      }
    }
    if (curves && load.curve) {
      addExpiry(findCurveLoadExpiry(load, curves, getLimits));
    } else if (!load.keepsUp && load.consumeRate !== null) {
      addExpiry(findLoadExpiry(load, load.consumeRate, getLimits));
    }
  }
  return outlook;
}
