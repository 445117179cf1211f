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

/**
 * True when a group without members or commits has no more lag than a job between two checkpoints.
 * Without a measured produce rate it is false, so that one snapshot still ranks a stopped group.
 */
export function mayAwaitCheckpoint({readings, topics}: GroupMeasurement): boolean {
  const hasHadMembers = topics.some(({subscription}) =>
    subscription.snapshots.some(
      item => item.members.length > 0 || item.totalMemberCount || item.earlierMemberIds,
    ),
  );
  const produceRate = sumBy(readings, reading => reading.produceRate);
  const lag = sumBy(readings, ({row}) => row.lag);
  const hasCheckpointLag =
    produceRate > 0 && !exceedsTraffic(lag, produceRate, MAX_CHECKPOINT_SECONDS);
  return !hasHadMembers && hasCheckpointLag && !readings.some(hasCommitted);
}
