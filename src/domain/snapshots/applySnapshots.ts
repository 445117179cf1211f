import {MAX_CONSUMER_COUNT, MAX_RATE} from '../limits';
import {createSubscription} from '../schemas';
import type {Assignor, BacklogSkip, ConsumerGroup, Snapshot, Subscription} from '../schemas';
import {removeSnapshotsBeforeSkip} from '../skip/skipTargets';
import {annotateSnapshots} from './annotateSnapshots';
import {inferAssignor} from './inferAssignor';
import {commitsWithoutMembers} from './measureGroup';
import type {GroupMeasurement} from './measureGroup';
import {calculateGroupRate, isAtCapacity} from './measureMembers';
import type {MemberMeasurement} from './measureMembers';
import {hasCommitted, measureTopic, sumProduceRates} from './measureTopic';
import {findSlowMemberRates, listMemberSets} from './memberSets';
import type {MemberSet} from './memberSets';
import {recordRateHistory} from './rateHistory';
import {mergeIntoHistory} from './snapshotHistory';
import type {HistoryMerge} from './snapshotHistory';
import {sumSnapshotLag} from './snapshotRows';
import {MAX_INTERVAL_SECONDS} from './thresholds';

/** What one input says about a group on one topic. */
export type TopicObservation = {
  topicName: string;
  latest: Snapshot;
  earlier: Snapshot | null;
  /** False when a member id is cut off or hidden. */
  hasAllMembers: boolean;
};

export type SnapshotOptions = {
  /** Typed by the user. It applies only where timestamps give no interval. */
  intervalSeconds: number | null;
  /** The assignor that the input names. */
  assignor: Assignor | null;
  /** The topic's known partition count, which reveals rows that a snapshot lacks. */
  getPartitionCount: (topicName: string) => number | undefined;
};

/** `noLag`: the input has no lag to replace the stored one. */
export type TopicOutcome = HistoryMerge['outcome'] | 'noLag';

export type SnapshotResult = {
  group: ConsumerGroup;
  outcomesByTopicName: Map<string, TopicOutcome>;
  /** Null when no snapshot was stored. */
  measurement: GroupMeasurement | null;
};

/** The precision of a stored rate. Four decimals keep one message per hour above 0. */
export const RATE_FRACTION_DIGITS = 4;

function roundRate(rate: number): number {
  return Math.min(MAX_RATE, Number(rate.toFixed(RATE_FRACTION_DIGITS)));
}

/** Returns the highest partition number in `snapshots` + 1, and at least `knownCount`. */
export function countTopicPartitions(snapshots: readonly Snapshot[], knownCount = 0): number {
  return snapshots.reduce(
    (count, {partitions}) => Math.max(count, (partitions[partitions.length - 1] ?? -1) + 1),
    knownCount,
  );
}

/** Returns the produce rates that `subscription` knows, so that they outlive its snapshots. */
function extractProduceRates(subscription: Subscription): Subscription['partitionProduceRates'] {
  const readings = measureTopic(subscription)?.readings ?? [];
  return readings.length > 0 &&
    subscription.partitionProduceRates === null &&
    readings.every(reading => reading.produceRate !== null)
    ? Object.fromEntries(readings.map(({row, produceRate}) => [row.partition, produceRate]))
    : subscription.partitionProduceRates;
}

function applyObservation(
  stored: Subscription,
  observation: TopicObservation,
  options: SnapshotOptions,
  skip: BacklogSkip | null,
): {subscription: Subscription; outcome: TopicOutcome} {
  if (sumSnapshotLag(observation.latest) === null && stored.lag !== null) {
    // Storing this snapshot would show the stored lag with a newer capture time.
    return {subscription: stored, outcome: 'noLag'};
  }
  const {snapshots: mergedSnapshots, outcome} = mergeIntoHistory(
    stored.snapshots,
    observation,
    options.intervalSeconds,
  );
  const snapshots = removeSnapshotsBeforeSkip(mergedSnapshots, stored.topicName, skip);
  const topic = measureTopic({...stored, snapshots});
  const isRepeated =
    outcome === 'same' && JSON.stringify(snapshots) === JSON.stringify(stored.snapshots);
  if (topic === null || outcome === 'older' || isRepeated) {
    return {subscription: stored, outcome};
  }
  const partitionCount = countTopicPartitions(
    snapshots,
    options.getPartitionCount(stored.topicName),
  );
  const produceRate = sumProduceRates(topic, partitionCount);
  const subscription = {
    ...stored,
    snapshots,
    lag: sumSnapshotLag(topic.snapshot),
    partitionLags: null,
    produceRate: produceRate === null ? stored.produceRate : roundRate(produceRate),
    partitionProduceRates: produceRate === null ? extractProduceRates(stored) : null,
    isRetired:
      stored.isRetired && topic.snapshot.members.length === 0 && !topic.readings.some(hasCommitted),
  };
  return {subscription, outcome};
}

function countConsumers(
  storedCount: number | null,
  measurement: GroupMeasurement,
  namedCount: number,
  isComplete: boolean,
): number | null {
  const {readings, snapshot} = measurement;
  // Any sign of life makes a stored "no active consumers" false.
  const activeStoredCount = storedCount || null;
  if (snapshot.groupState === 'rebalancing' || commitsWithoutMembers(measurement)) {
    return activeStoredCount;
  }
  if (namedCount > 0) {
    return isComplete ? namedCount : Math.max(namedCount, storedCount ?? 0);
  }
  if (snapshot.totalMemberCount || snapshot.groupState === 'stable') {
    return snapshot.totalMemberCount || activeStoredCount;
  }
  // The notice of an empty group goes to stderr, so a paste often lacks it.
  const isEmpty =
    snapshot.groupState === 'empty' ||
    (snapshot.totalMemberCount === 0 &&
      readings.some(({stall, earlierRow}) => stall?.isConfirmed || earlierRow?.member));
  return isEmpty ? 0 : storedCount;
}

/**
 * Null unless a member had a backlog. A long average never replaces a stored rate, and members that
 * caught up during the interval never lower it.
 */
function measureConsumerRate(
  storedRate: number | null,
  members: readonly MemberMeasurement[],
  {topics}: GroupMeasurement,
): number | null {
  const groupRate = calculateGroupRate(members);
  const hasBacklog = members.some(
    ({rates}) => rates?.isRepresentative && rates.isBacklogged && !rates.isWithinCommitLag,
  );
  if (groupRate === null || !hasBacklog) {
    return null;
  }
  const isLongAverage = topics.some(topic => (topic.intervalSeconds ?? 0) > MAX_INTERVAL_SECONDS);
  const isLowerBound =
    groupRate.isLowerBound || !members.some(({rates}) => rates && isAtCapacity(rates));
  const keepsStoredRate =
    storedRate !== null && (isLongAverage || (isLowerBound && storedRate > groupRate.rate));
  return keepsStoredRate ? storedRate : roundRate(groupRate.rate);
}

/** A member stays slow until it leaves, or until it is measured at full speed again. */
function listSlowMembers(
  group: ConsumerGroup,
  memberSets: readonly MemberSet[],
): ConsumerGroup['slowMembers'] {
  const ratesById = findSlowMemberRates(memberSets);
  const storedRatesById = new Map(group.slowMembers.map(({id, rate}) => [id, rate]));
  for (const {member, rates} of memberSets.flatMap(memberSet => memberSet.members)) {
    const storedRate = member && storedRatesById.get(member.id);
    const isMeasured = rates?.isRepresentative && (isAtCapacity(rates) || rates.mayBeCaughtUp);
    if (member && storedRate && !isMeasured) {
      ratesById.set(member.id, storedRate);
    }
  }
  return Array.from(ratesById, ([id, rate]) => ({id, rate: roundRate(rate)}));
}

/** Returns `storedGroup` with the snapshots of one input, and with the values that they show. */
export function applySnapshots(
  storedGroup: ConsumerGroup,
  observations: readonly TopicObservation[],
  options: SnapshotOptions,
): SnapshotResult {
  const subscriptionsByName = new Map(
    recordRateHistory(storedGroup).subscriptions.map(item => [item.topicName, item]),
  );
  const outcomesByTopicName = new Map<string, TopicOutcome>();
  let hasChanges = false;
  for (const observation of observations) {
    const {topicName} = observation;
    const stored = subscriptionsByName.get(topicName) ?? createSubscription({topicName});
    const {subscription, outcome} = applyObservation(
      stored,
      observation,
      options,
      storedGroup.proposedSkip,
    );
    subscriptionsByName.set(topicName, subscription);
    outcomesByTopicName.set(topicName, outcome);
    hasChanges ||= subscription !== stored;
  }
  const subscriptions = Array.from(subscriptionsByName.values());
  if (!hasChanges) {
    return {group: storedGroup, outcomesByTopicName, measurement: null};
  }
  const {group, measurement, members} = annotateSnapshots(
    {...storedGroup, subscriptions},
    storedGroup,
    topicName => outcomesByTopicName.get(topicName) === 'newer',
  );
  if (measurement === null) {
    return {group, outcomesByTopicName, measurement};
  }

  const memberSets = listMemberSets(members);
  const namedCount = members.filter(({member}) => member !== null).length;
  const isComplete =
    observations.every(observation => observation.hasAllMembers) &&
    measurement.topics.every(
      ({readings, subscription: {snapshots, topicName}}) =>
        readings.length >= countTopicPartitions(snapshots, options.getPartitionCount(topicName)),
    );
  const showsAssignor =
    isComplete &&
    namedCount === members.length &&
    measurement.snapshot.groupState !== 'rebalancing';
  const consumers = countConsumers(group.consumers, measurement, namedCount, isComplete);
  const measuredRate = measureConsumerRate(group.perConsumerRate, members, measurement);
  return {
    group: {
      ...group,
      consumers: consumers && Math.min(consumers, MAX_CONSUMER_COUNT),
      perConsumerRate: measuredRate ?? group.perConsumerRate,
      assignor:
        options.assignor ??
        (showsAssignor ? inferAssignor(memberSets, group.assignor) : group.assignor),
      slowMembers: listSlowMembers(group, memberSets),
    },
    outcomesByTopicName,
    measurement,
  };
}
