import {exceedsLimit} from '../tolerance';
import {getPartitionValue, sumPartitionValues} from './partitionValues';
import type {ConsumerLoad} from './simulateDrain';
import type {Workload} from './workload';

// A consumer's age is the age in seconds of the next message that it reads: its lag in time.

export type RetentionDeadline = {
  /** 0 when the oldest unread data has already reached retention. */
  deadlineSeconds: number;
  /** Any longer retention avoids the deadline. Null when an age grows without bound. */
  peakAgeSeconds: number | null;
};

/** Returns `lag` in time, or null when `produceRate` is 0 or unknown. */
export function calculateLagSeconds(lag: number, produceRate: number | null): number | null {
  if (produceRate === null) {
    return null;
  }
  const lagSeconds = lag / produceRate;
  return Number.isFinite(lagSeconds) ? lagSeconds : null;
}

/** Returns the present age of the consumer, which depends on its current produce rate. */
export function calculateConsumerLagSeconds(
  {currentProduceRate, produceShares}: Workload,
  load: ConsumerLoad,
): number | null {
  if (currentProduceRate === null || currentProduceRate === 0) {
    return null;
  }
  const produceRate = currentProduceRate * sumPartitionValues(produceShares, load.partitions);
  return load.lag === 0 ? 0 : calculateLagSeconds(load.lag, produceRate);
}

/** Returns the time to read the current backlog, which is also the consumer's age at that time. */
function calculateBacklogSeconds(load: ConsumerLoad): number {
  return load.lag === 0 ? 0 : load.lag / load.consumeRate;
}

/** Requires that the age of the consumer reaches `retentionSeconds` at some time. */
function calculateDeadlineSeconds(
  load: ConsumerLoad,
  initialAge: number,
  retentionSeconds: number,
): number {
  if (!exceedsLimit(retentionSeconds, initialAge)) {
    return 0;
  }
  const backlogSeconds = calculateBacklogSeconds(load);
  if (!exceedsLimit(retentionSeconds, backlogSeconds)) {
    // `initialAge / backlogSeconds` equals consume rate ÷ current produce rate.
    return (retentionSeconds - initialAge) / (1 - initialAge / backlogSeconds);
  }
  const ageGrowthRate = 1 - load.consumeRate / load.produceRate;
  return backlogSeconds + (retentionSeconds - backlogSeconds) / ageGrowthRate;
}

/** Returns the first time before `drainSeconds` at which any consumer's age reaches retention. */
function findConsumerDeadline(
  workload: Workload,
  loads: readonly ConsumerLoad[],
  drainSeconds: number,
  retentionSeconds: number,
): RetentionDeadline | null {
  let deadlineSeconds = Infinity;
  let groupPeakAge = 0;
  for (const load of loads) {
    const initialAge = calculateConsumerLagSeconds(workload, load);
    if (initialAge === null) {
      continue;
    }
    const peakAge =
      load.netRate < 0 ? Infinity : Math.max(initialAge, calculateBacklogSeconds(load));
    if (!exceedsLimit(retentionSeconds, peakAge)) {
      const loadDeadline = calculateDeadlineSeconds(load, initialAge, retentionSeconds);
      deadlineSeconds = Math.min(deadlineSeconds, loadDeadline);
      groupPeakAge = Math.max(groupPeakAge, peakAge);
    }
  }
  if (!exceedsLimit(drainSeconds, deadlineSeconds)) {
    return null;
  }
  return {deadlineSeconds, peakAgeSeconds: Number.isFinite(groupPeakAge) ? groupPeakAge : null};
}

/** A stalled partition has a consume rate of 0 under every plan, so it ages 1 s per second. */
function findStallDeadlineSeconds(workload: Workload, retentionSeconds: number): number | null {
  const {stalledPartitions, partitionLags, produceShares, currentProduceRate} = workload;
  if (currentProduceRate === null) {
    return null;
  }
  let maxAge: number | null = null;
  for (const partition of stalledPartitions) {
    const produceRate = currentProduceRate * getPartitionValue(produceShares, partition);
    const age = calculateLagSeconds(getPartitionValue(partitionLags, partition), produceRate);
    if (age !== null) {
      maxAge = Math.max(maxAge ?? 0, age);
    }
  }
  return maxAge === null ? null : Math.max(0, retentionSeconds - maxAge);
}

/** Returns the first time at which a consumer's or a stalled partition's age reaches retention. */
export function findRetentionDeadline(
  workload: Workload,
  loads: readonly ConsumerLoad[],
  drainSeconds: number,
): RetentionDeadline | null {
  const {retentionSeconds} = workload;
  if (retentionSeconds === null) {
    return null;
  }
  const consumerDeadline = findConsumerDeadline(workload, loads, drainSeconds, retentionSeconds);
  const stallDeadlineSeconds = findStallDeadlineSeconds(workload, retentionSeconds);
  if (stallDeadlineSeconds === null) {
    return consumerDeadline;
  }
  return {
    deadlineSeconds: Math.min(stallDeadlineSeconds, consumerDeadline?.deadlineSeconds ?? Infinity),
    peakAgeSeconds: null,
  };
}
