import {differenceInSeconds} from 'date-fns/differenceInSeconds';
import {groupByKey} from '../groupByKey';
import type {AssumptionValues, ConsumerGroup} from '../schemas';
import {collectFallingBehindMembers} from '../snapshots/commitTiming';
import {commitsWithoutMembers, measureGroup} from '../snapshots/measureGroup';
import type {GroupMeasurement, UnreadTopic} from '../snapshots/measureGroup';
import {calculateGroupRate, measureMembers} from '../snapshots/measureMembers';
import type {GroupRate, MemberMeasurement} from '../snapshots/measureMembers';
import {sumProduceRates} from '../snapshots/measureTopic';
import {listMemberSets} from '../snapshots/memberSets';
import {indexMinRates} from '../snapshots/minRates';
import type {MinRate} from '../snapshots/minRates';
import {inferCommitSeconds} from '../snapshots/rateError';
import {sumSnapshotLag} from '../snapshots/snapshotRows';
import {sumBy} from '../sumBy';
import {findLinkedTopic, getGroupProduceRate} from '../workspace/subscriptions';
import type {EntityLookup} from '../workspace/workspaceData';
import {listConsumerPools} from './consumerPools';
import type {ConsumerPool} from './consumerPools';
import {createDailyCurve} from './dailyCurve';
import type {DailyCurve} from './dailyCurve';
import {NO_TOPIC_CHANGES} from './recoveryPlan';
import type {RecoveryPlan} from './recoveryPlan';
import type {TopicWorkload} from './recoveryTypes';
import {createTopicWorkload, isEditedTotal} from './topicWorkload';
import type {OwnedReading} from './topicWorkload';
import {estimateUnnamedRate} from './unnamedConsumers';

export type RecoveryLookup = Pick<EntityLookup, 'getTopic' | 'getCluster'>;

/** What a group's snapshots add to its stored values. */
export type Observation = GroupMeasurement & {
  members: MemberMeasurement[];
  /** Their lag is still small, but grew more than commit timing explains. */
  fallingBehindMembers: ReadonlySet<MemberMeasurement>;
  namedMemberCount: number;
  pools: ConsumerPool[];
  commitsWithoutMembers: boolean;
  /** Null unless the group shows a sign of a long commit interval. */
  commitSeconds: number | null;
  minRates: ReadonlyMap<MemberMeasurement, MinRate>;
  isLagEdited: boolean;
  isProduceRateEdited: boolean;
};

/** The state of a group and its topics that no recovery plan changes. */
export type Workload = {
  group: ConsumerGroup;
  /** The topics that the group reads. */
  topics: TopicWorkload[];
  unreadTopics: readonly UnreadTopic[];
  /** Null when the lag of any topic is unknown. */
  lag: number | null;
  observation: Observation | null;
  currentPlan: RecoveryPlan;
  /** True when no consumer was seen at full speed, so each may be faster than the plan's rate. */
  isRateLowerBound: boolean;
  /** True when the plan's rate per consumer is that of the latest snapshots, and not a typed one. */
  isRateMeasured: boolean;
  /** The time of the lag, at which all durations start. Null for a typed lag. */
  startedAt: string | null;
  /** Negative when `targetAt` precedes `startedAt`. */
  targetSeconds: number;
  /** Set when `targetSeconds` is the time left until an incident's target. */
  targetAt?: string;
  /** The recovery target of the assumptions, which scores use during an incident too. */
  scoredTargetSeconds: number;
  /** Null when the produce rates are taken as constant. */
  dailyCurve: DailyCurve | null;
};

function observeGroup(group: ConsumerGroup): Observation | null {
  const measurement = measureGroup(group);
  if (measurement === null) {
    return null;
  }
  const members = measureMembers(measurement.readings);
  const memberSets = listMemberSets(members);
  const namedMemberCount = sumBy(memberSets, memberSet => memberSet.members.length);
  const hasOwnerOnEachTopic = measurement.topics.every(topic => topic.snapshot.members.length > 0);
  const isMemberless = commitsWithoutMembers(measurement);
  return {
    ...measurement,
    members,
    fallingBehindMembers: collectFallingBehindMembers(members, measurement),
    namedMemberCount,
    pools: hasOwnerOnEachTopic ? listConsumerPools(memberSets, group.assignor) : [],
    commitsWithoutMembers: isMemberless,
    commitSeconds: inferCommitSeconds(members, isMemberless),
    minRates: indexMinRates(members, memberSets, isMemberless),
    isLagEdited: measurement.topics.some(({subscription, snapshot}) =>
      isEditedTotal(subscription.lag, sumSnapshotLag(snapshot) ?? 0),
    ),
    isProduceRateEdited: measurement.topics.some(topic => {
      const measuredRate = sumProduceRates(topic, 0);
      return measuredRate !== null && isEditedTotal(topic.subscription.produceRate, measuredRate);
    }),
  };
}

function indexReadings({members}: Observation, hasConsumers: boolean): Map<string, OwnedReading[]> {
  const ownedReadings = members.flatMap(owner =>
    owner.readings.map(reading => ({
      reading,
      owner,
      // Without consumers nothing moves, and starting some ends that.
      isStalled: hasConsumers && reading.stall?.isConfirmed === true,
    })),
  );
  return groupByKey(ownedReadings, owned => owned.reading.topicName);
}

/** The stored rate applies, unless members that keep up are already faster. */
function selectGroupRate(
  storedRate: number | null,
  measuredRate: GroupRate | null,
): GroupRate | null {
  if (storedRate === null) {
    return measuredRate;
  }
  const isLowerBound =
    measuredRate?.isLowerBound === true &&
    (measuredRate.rate > storedRate || !isEditedTotal(storedRate, measuredRate.rate));
  const isRaised = isLowerBound && isEditedTotal(storedRate, measuredRate.rate);
  return {rate: isRaised ? measuredRate.rate : storedRate, isLowerBound};
}

function sumTopics(topics: readonly TopicWorkload[], field: 'lag' | 'produceRate'): number | null {
  return topics.some(topic => topic[field] === null) ? null : sumBy(topics, topic => topic[field]);
}

/** A timeout keeps the target, so that a late snapshot does not turn green by getting old. */
function findIncidentTarget(
  {incident}: ConsumerGroup,
  startedAt: string | null,
): {targetAt: string; targetSeconds: number} | null {
  return startedAt === null || incident?.end !== null
    ? null
    : {
        targetAt: incident.targetAt,
        targetSeconds: differenceInSeconds(incident.targetAt, startedAt),
      };
}

export function createWorkload(
  group: ConsumerGroup,
  lookup: RecoveryLookup,
  {recoveryTargetMinutes}: Pick<AssumptionValues, 'recoveryTargetMinutes'>,
): Workload {
  const observation = observeGroup(group);
  const readingsByTopicName = observation && indexReadings(observation, group.consumers !== 0);
  const subscriptions =
    observation?.topics.map(topic => topic.subscription) ??
    group.subscriptions.filter(subscription => !subscription.isRetired);
  const topics = subscriptions.map(subscription =>
    createTopicWorkload(
      subscription,
      findLinkedTopic(subscription, lookup),
      lookup.getCluster(),
      readingsByTopicName?.get(subscription.topicName) ?? [],
    ),
  );
  const measuredRate =
    observation &&
    (calculateGroupRate(observation.members) ?? estimateUnnamedRate(observation, group.consumers));
  const groupRate = selectGroupRate(group.perConsumerRate, measuredRate);
  const startedAt =
    observation && !observation.isLagEdited ? observation.snapshot.capturedAt : null;
  const scoredTargetSeconds = recoveryTargetMinutes * 60;
  const incidentTarget = findIncidentTarget(group, startedAt);
  return {
    group,
    topics,
    unreadTopics: observation?.unreadTopics ?? [],
    lag: sumTopics(topics, 'lag'),
    observation,
    currentPlan: {
      consumerCount: group.consumers,
      perConsumerRate: groupRate && groupRate.rate,
      produceRate: getGroupProduceRate(group) ?? sumTopics(topics, 'produceRate'),
      isProduceRateExpected: false,
      assignor: group.assignor,
      replacesSlowConsumers: false,
      partitionCounts: NO_TOPIC_CHANGES,
      retentionLimits: NO_TOPIC_CHANGES,
    },
    isRateLowerBound: groupRate?.isLowerBound ?? false,
    isRateMeasured:
      measuredRate !== null && !isEditedTotal(groupRate?.rate ?? null, measuredRate.rate),
    startedAt,
    dailyCurve:
      startedAt !== null && group.followsDailyCurve
        ? createDailyCurve(topics, Date.parse(startedAt))
        : null,
    targetSeconds: incidentTarget?.targetSeconds ?? scoredTargetSeconds,
    targetAt: incidentTarget?.targetAt,
    scoredTargetSeconds,
  };
}

/** Returns `workload` with the recovery target of the assumptions. */
export function removeIncidentTarget(workload: Workload): Workload {
  return {...workload, targetSeconds: workload.scoredTargetSeconds, targetAt: undefined};
}

/** Returns the user's figure, else the member count that several hosts have in common, else 1. */
export function getConsumersPerInstance({group, observation}: Workload): number {
  const hosts = (observation?.members ?? []).flatMap(({member}) => (member ? [member.host] : []));
  const membersByHost = groupByKey(hosts, host => host);
  const counts = new Set(Array.from(membersByHost.values(), hostMembers => hostMembers.length));
  const [commonCount = 1] =
    membersByHost.size > 1 && counts.size === 1 && !membersByHost.has(null) ? counts : [];
  return group.consumersPerInstance ?? commonCount;
}
