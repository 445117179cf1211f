import type {ConsumerGroup, Snapshot} from '../schemas';
import {
  getLatestSnapshot,
  mapSubscriptions,
  updateLatestSnapshot,
} from '../workspace/subscriptions';
import {findConfirmedRate} from './commitJump';
import {calculateSteadySeconds} from './commitTiming';
import {detectStalls} from './detectStalls';
import {measureGroup} from './measureGroup';
import type {GroupMeasurement} from './measureGroup';
import {measureMembers} from './measureMembers';
import type {MemberMeasurement} from './measureMembers';

// Stores in the latest snapshots what only the whole group, or an earlier interval, shows.

type MeasuredGroup = {
  group: ConsumerGroup;
  measurement: GroupMeasurement | null;
  members: MemberMeasurement[];
};

/** A stall depends on the owner's other topics, so it is detected for the whole group. */
function recordStalls(group: ConsumerGroup): ConsumerGroup {
  const stallsByTopicName = detectStalls(measureGroup(group)?.readings ?? []);
  return mapSubscriptions(group, subscription => {
    const latest = getLatestSnapshot(subscription);
    const detectedStalls = stallsByTopicName.get(subscription.topicName);
    if (latest === null || detectedStalls === undefined) {
      return subscription;
    }
    const stallsByPartition = new Map(
      latest.stalls.concat(detectedStalls).map(stall => [stall.partition, stall]),
    );
    const stalls = Array.from(stallsByPartition.values()).sort(
      (left, right) => left.partition - right.partition,
    );
    return updateLatestSnapshot(subscription, {stalls});
  });
}

function measureGroupMembers(group: ConsumerGroup): MeasuredGroup {
  const measurement = measureGroup(group);
  return {group, measurement, members: measureMembers(measurement?.readings ?? [])};
}

/** `mergedGroup` is `storedGroup` with the snapshots of one input. */
export function annotateSnapshots(
  mergedGroup: ConsumerGroup,
  storedGroup: ConsumerGroup,
  hasNewSnapshot: (topicName: string) => boolean,
): MeasuredGroup {
  function updateNewSnapshots(group: ConsumerGroup, fields: Partial<Snapshot>): ConsumerGroup {
    return mapSubscriptions(group, subscription =>
      hasNewSnapshot(subscription.topicName)
        ? updateLatestSnapshot(subscription, fields)
        : subscription,
    );
  }
  const unmarked = measureGroupMembers(recordStalls(mergedGroup));
  const confirmedRate = findConfirmedRate(storedGroup, unmarked.measurement, unmarked.members);
  const {group, measurement, members} =
    confirmedRate === undefined
      ? unmarked
      : measureGroupMembers(updateNewSnapshots(unmarked.group, {confirmedRate}));
  const steadySeconds = measurement === null ? 0 : calculateSteadySeconds(members, measurement);
  return {
    group: steadySeconds === 0 ? group : updateNewSnapshots(group, {steadySeconds}),
    measurement,
    members,
  };
}
