import type {ConsumerGroup} from '../schemas';
import {getLatestSnapshot, mapSubscriptions} from '../workspace/subscriptions';
import {measureGroup} from './measureGroup';
import type {GroupMeasurement} from './measureGroup';
import {measureMembers} from './measureMembers';
import type {MemberMeasurement} from './measureMembers';
import {subtractCaptureTimes} from './snapshotRows';
import {MAX_INTERVAL_SECONDS, SLOW_RATE_RATIO} from './thresholds';

// An offset reset moves commits as fast consumers do. Only the next interval tells them apart.

/** Returns the highest rate that `storedGroup` has shown with a backlog, or null if it had none. */
function findEarlierRate(storedGroup: ConsumerGroup, {snapshot}: GroupMeasurement): number | null {
  const earlier = measureGroup(storedGroup);
  if (earlier === null || subtractCaptureTimes(snapshot, earlier.snapshot) > MAX_INTERVAL_SECONDS) {
    return null;
  }
  const backloggedMembers = measureMembers(earlier.readings).filter(({rates, readings}) =>
    rates === null ? readings.some(({stall}) => stall?.isConfirmed) : !rates.mayBeCaughtUp,
  );
  return backloggedMembers.length === 0
    ? null
    : backloggedMembers.reduce(
        (max, {member, rates}) =>
          Math.max(max, rates?.consumeRate ?? 0, (member && storedGroup.perConsumerRate) ?? 0),
        0,
      );
}

/** Returns the highest rate of the members that reduced a backlog, or 0. */
function findDrainingRate(members: readonly MemberMeasurement[]): number {
  return members
    .flatMap(({rates}) => rates ?? [])
    .filter(({isWithinCommitLag, lag, earlierLag}) => !isWithinCommitLag && lag < earlierLag)
    .reduce((max, {consumeRate}) => Math.max(max, consumeRate), 0);
}

/** Returns the earlier rate ÷ that of `members`, or null unless the commits clearly sped up. */
export function measureCommitJump(
  storedGroup: ConsumerGroup,
  measurement: GroupMeasurement,
  members: readonly MemberMeasurement[],
): number | null {
  const rate = findDrainingRate(members);
  const earlierRate = rate === 0 ? null : findEarlierRate(storedGroup, measurement);
  return earlierRate !== null && earlierRate < rate * SLOW_RATE_RATIO ? earlierRate / rate : null;
}

/** Stores `earlierRateRatio` in the latest snapshot of each topic that has a new one. */
export function recordCommitJump(
  group: ConsumerGroup,
  earlierRateRatio: number | null,
  hasNewSnapshot: (topicName: string) => boolean,
): ConsumerGroup {
  return mapSubscriptions(group, subscription => {
    const {snapshots, topicName} = subscription;
    const latest = getLatestSnapshot(subscription);
    return earlierRateRatio === null || latest === null || !hasNewSnapshot(topicName)
      ? subscription
      : {...subscription, snapshots: [...snapshots.slice(0, -1), {...latest, earlierRateRatio}]};
  });
}

/** Returns the part of the measured rates that is certain. It is 1 unless they include a jump. */
export function getConfirmedRateRatio({topics}: GroupMeasurement): number {
  return topics
    .flatMap(({subscription}) => subscription.snapshots.slice(1))
    .reduce((min, {earlierRateRatio = 1}) => Math.min(min, earlierRateRatio), 1);
}
