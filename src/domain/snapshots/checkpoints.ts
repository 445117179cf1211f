import type {GroupMeasurement} from './measureGroup';
import type {MemberRates} from './measureMembers';
import {hasCommitted} from './measureTopic';
import {exceedsTraffic, MAX_CHECKPOINT_SECONDS, MIN_SIGNIFICANT_LAG} from './thresholds';
import {sumBy} from '../sumBy';

// Flink and Spark join no group and commit only at checkpoints, which can be minutes apart.

/** True when the last commit may have been at the end of the log, one checkpoint ago at most. */
export function mayHaveOnlyCheckpointLag(rates: MemberRates | null): boolean {
  return (
    rates !== null &&
    (rates.consumedCount === 0 || rates.earlierLag - rates.consumedCount < MIN_SIGNIFICANT_LAG) &&
    !exceedsTraffic(rates.lag, rates.produceRate, MAX_CHECKPOINT_SECONDS)
  );
}

/** True when a group without members or commits may be a job between two checkpoints. */
export function mayAwaitCheckpoint({readings, topics}: GroupMeasurement): boolean {
  const hasHadMembers = topics.some(({subscription}) =>
    subscription.snapshots.some(
      item => item.members.length > 0 || item.totalMemberCount || item.earlierMemberIds,
    ),
  );
  const produceRate = sumBy(readings, reading => reading.produceRate);
  const isIdle = readings.every(reading => reading.produceRate === 0);
  const isOverdue =
    readings.some(({stall}) => stall?.isConfirmed) &&
    exceedsTraffic(
      sumBy(readings, ({row}) => row.lag),
      produceRate,
      MAX_CHECKPOINT_SECONDS,
    );
  return !hasHadMembers && !isIdle && !isOverdue && !readings.some(hasCommitted);
}
