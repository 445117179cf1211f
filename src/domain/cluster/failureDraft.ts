import type {Cluster, Topic} from '../schemas';
import {calculateOutRate} from './clusterModel';
import type {NetworkRates} from './evenTraffic';
import {getMinInSyncReplicas} from './health';

export type FailureDomain = {kind: 'broker'; brokerId: number} | {kind: 'rack'; rack: string};

/** Partitions whose state the failure worsens. One that stays as it is now is not counted. */
export type StoppedCounts = {
  offlineCount: number;
  /** Online, but refusing `acks=all` writes. */
  belowMinInSyncCount: number;
};

export type StoppedTopic = StoppedCounts & {topic: Topic};

/** The effect of one failure on the partitions that were applied so far. */
export type FailureDraft = {
  domain: FailureDomain;
  brokerIds: ReadonlySet<number>;
  topics: StoppedTopic[];
  /** The change of each broker's rates, by broker id. */
  rateChanges: Map<number, NetworkRates>;
};

/** The in-sync replicas that a partition needs to have a leader, and to accept `acks=all` writes. */
export type Quorum = {onlineCount: number; writableCount: number};

/** Kafka's unclean leader election is assumed to be off, as by default. Redpanda uses Raft. */
export function getQuorum(topic: Topic, replicaCount: number, {platform}: Cluster): Quorum {
  const majorityCount = Math.floor(replicaCount / 2) + 1;
  return platform === 'redpanda'
    ? {onlineCount: majorityCount, writableCount: majorityCount}
    : {onlineCount: 1, writableCount: Math.min(getMinInSyncReplicas(topic), replicaCount)};
}

function classifyPartition(inSyncCount: number, quorum: Quorum): keyof StoppedCounts | null {
  if (inSyncCount < quorum.onlineCount) {
    return 'offlineCount';
  }
  return inSyncCount < quorum.writableCount ? 'belowMinInSyncCount' : null;
}

function addStoppedPartitions(
  draft: FailureDraft,
  topic: Topic,
  state: keyof StoppedCounts,
  partitionCount: number,
): void {
  let stoppedTopic = draft.topics[draft.topics.length - 1];
  if (stoppedTopic?.topic !== topic) {
    stoppedTopic = {topic, offlineCount: 0, belowMinInSyncCount: 0};
    draft.topics.push(stoppedTopic);
  }
  stoppedTopic[state] += partitionCount;
}

function getRateChange(draft: FailureDraft, brokerId: number): NetworkRates {
  let change = draft.rateChanges.get(brokerId);
  if (change === undefined) {
    change = {inRate: 0, outRate: 0};
    draft.rateChanges.set(brokerId, change);
  }
  return change;
}

type OnlinePartition = {
  topic: Topic;
  /** In replica order. */
  runningReplicas: readonly number[];
  inSyncReplicas: readonly number[];
  leader: number;
  quorum: Quorum;
  peakRate: number;
  readCount: number;
};

export function applyFailure(draft: FailureDraft, partition: OnlinePartition): void {
  const {runningReplicas, inSyncReplicas, leader, quorum, peakRate, readCount} = partition;
  const survivors = runningReplicas.filter(brokerId => !draft.brokerIds.has(brokerId));
  const inSyncSurvivors = survivors.filter(brokerId => inSyncReplicas.includes(brokerId));
  const state = classifyPartition(inSyncSurvivors.length, quorum);
  if (state !== null && state !== classifyPartition(inSyncReplicas.length, quorum)) {
    addStoppedPartitions(draft, partition.topic, state, 1);
  }

  getRateChange(draft, leader).outRate -= calculateOutRate(
    peakRate,
    runningReplicas.length,
    readCount,
  );
  // Kafka elects the first in-sync replica in replica order.
  const newLeader = inSyncSurvivors.includes(leader) ? leader : inSyncSurvivors[0];
  if (newLeader === undefined || state === 'offlineCount') {
    survivors.forEach(brokerId => {
      getRateChange(draft, brokerId).inRate -= peakRate;
    });
  } else {
    getRateChange(draft, newLeader).outRate += calculateOutRate(
      peakRate,
      survivors.length,
      readCount,
    );
  }
}

/** Assumes that each partition's replicas are spread as evenly as possible over `domainCount` domains. */
export function applyEvenFailure(
  draft: FailureDraft,
  topic: Topic,
  partitionCount: number,
  domainCount: number,
  quorum: Quorum,
): void {
  const replicaCount = topic.replicationFactor ?? 0;
  const minLostCount = Math.floor(replicaCount / domainCount);
  const extraLossCount = Math.ceil((partitionCount * (replicaCount % domainCount)) / domainCount);
  const losses = [
    {lostCount: minLostCount + 1, affectedCount: extraLossCount},
    {lostCount: minLostCount, affectedCount: partitionCount - extraLossCount},
  ];
  for (const {lostCount, affectedCount} of losses) {
    const state = classifyPartition(replicaCount - lostCount, quorum);
    if (state !== null && affectedCount > 0) {
      addStoppedPartitions(draft, topic, state, affectedCount);
    }
  }
}
