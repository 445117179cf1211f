import {visitItems} from '../../tasks/passes';
import {scaleProgress} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import {NO_LEADER} from '../schemas';
import type {Broker, Topic} from '../schemas';
import type {BrokerLoad, ClusterAnalysis} from './analysisTypes';
import {getRackCount, listRacks} from './brokers';
import {
  collectFencedBrokerIds,
  findLeader,
  findReplicaBrokers,
  getReadCount,
  hasTypedCountsOnly,
  isOnBrokers,
} from './clusterModel';
import {getNetworkFraction} from './diskStatus';
import {calculateEvenRates} from './evenTraffic';
import type {NetworkRates} from './evenTraffic';
import {applyEvenFailure, applyFailure, getQuorum} from './failureDraft';
import type {FailureDomain, FailureDraft, StoppedCounts, StoppedTopic} from './failureDraft';
import {findMaxItem} from './findMaxItem';
import {listPartitionLoads} from './partitionLoads';
import type {PartitionLoad} from './partitionLoads';

export type Survivor = NetworkRates & Pick<BrokerLoad, 'broker' | 'networkBytesPerSecond'>;

export type Failure = StoppedCounts & {
  domain: FailureDomain;
  failedBrokerCount: number;
  /** Worst first. */
  topics: StoppedTopic[];
  /** The running broker with the most network load once leaders have moved. */
  busiestSurvivor: Survivor | null;
};

function listFailureDrafts({brokers, model}: ClusterAnalysis): FailureDraft[] {
  const modelBrokers = brokers.map(load => load.broker);
  function createDraft(domain: FailureDomain, failedBrokers: readonly Broker[]): FailureDraft {
    return {
      domain,
      brokerIds: new Set(failedBrokers.map(broker => broker.id)),
      topics: [],
      rateChanges: new Map(),
    };
  }

  const racks = listRacks(modelBrokers);
  // Typed brokers are interchangeable, and the first rack is the largest.
  const maxCount = hasTypedCountsOnly(model.cluster) ? 1 : Infinity;
  return [
    ...(racks.length > 1 ? racks : []).slice(0, maxCount).map(rack =>
      createDraft(
        {kind: 'rack', rack},
        modelBrokers.filter(broker => broker.rack === rack),
      ),
    ),
    ...modelBrokers
      .slice(0, maxCount)
      .map(broker => createDraft({kind: 'broker', brokerId: broker.id}, [broker])),
  ];
}

function compareStoppedCounts(left: StoppedCounts, right: StoppedCounts): number {
  return (
    right.offlineCount - left.offlineCount || right.belowMinInSyncCount - left.belowMinInSyncCount
  );
}

/** Compares utilization if every broker has a network limit, and rates otherwise. */
function createLoadMeasure({brokers}: ClusterAnalysis): (survivor: Survivor | null) => number {
  const hasAllLimits = brokers.every(load => load.networkBytesPerSecond !== null);
  return survivor => {
    if (survivor === null) {
      return 0;
    }
    return hasAllLimits
      ? (getNetworkFraction(survivor) ?? 0)
      : Math.max(survivor.inRate, survivor.outRate);
  };
}

function listSurvivors(
  draft: FailureDraft,
  {brokers, unplacedTraffic}: ClusterAnalysis,
): Survivor[] {
  const unplacedOutChange =
    calculateEvenRates(unplacedTraffic, brokers.length, draft.brokerIds.size).outRate -
    calculateEvenRates(unplacedTraffic, brokers.length, 0).outRate;
  return brokers
    .filter(({broker}) => !broker.isFenced && !draft.brokerIds.has(broker.id))
    .map(({broker, networkBytesPerSecond, inRate, outRate}) => {
      const change = draft.rateChanges.get(broker.id);
      return {
        broker,
        networkBytesPerSecond,
        inRate: inRate + (change?.inRate ?? 0),
        outRate: outRate + (change?.outRate ?? 0) + unplacedOutChange,
      };
    });
}

/** Returns the effect of losing each rack and each broker, worst first. */
export function* simulateFailures(analysis: ClusterAnalysis): IncrementalTask<Failure[]> {
  const {model} = analysis;
  const drafts = listFailureDrafts(analysis);
  const draftsByBrokerId = new Map<number, FailureDraft[]>();
  drafts.forEach(draft =>
    draft.brokerIds.forEach(brokerId =>
      draftsByBrokerId.set(brokerId, [...(draftsByBrokerId.get(brokerId) ?? []), draft]),
    ),
  );
  const fencedBrokerIds = collectFencedBrokerIds(model.cluster);
  const domainCounts = {broker: analysis.brokers.length, rack: getRackCount(model.cluster)};

  function addPlacedPartition(
    topic: Topic,
    load: PartitionLoad,
    replicas: readonly number[],
    readCount: number,
  ): void {
    const runningReplicas = replicas.filter(brokerId => !fencedBrokerIds.has(brokerId));
    const partition = {
      topic,
      runningReplicas,
      inSyncReplicas: load.inSyncReplicas ?? runningReplicas,
      leader: findLeader(load, runningReplicas),
      quorum: getQuorum(topic, replicas.length, model.cluster),
      peakRate: load.peakBytesPerSecond ?? 0,
      readCount,
    };
    if (partition.leader !== NO_LEADER) {
      const affectedDrafts = new Set(
        runningReplicas.flatMap(brokerId => draftsByBrokerId.get(brokerId) ?? []),
      );
      affectedDrafts.forEach(draft => applyFailure(draft, partition));
    }
  }

  function addTopic(topic: Topic): void {
    const placement = model.placements.get(topic.id);
    const readCount = getReadCount(topic, model) ?? 0;
    let unplacedCount = 0;
    for (const load of listPartitionLoads(topic, placement)) {
      const replicas = findReplicaBrokers(load, placement);
      if (replicas === null) {
        unplacedCount += 1;
      } else {
        addPlacedPartition(topic, load, replicas, readCount);
      }
    }
    if (unplacedCount > 0 && topic.replicationFactor !== null) {
      const quorum = getQuorum(topic, topic.replicationFactor, model.cluster);
      drafts.forEach(draft =>
        applyEvenFailure(draft, topic, unplacedCount, domainCounts[draft.domain.kind], quorum),
      );
    }
  }

  const measureLoad = createLoadMeasure(analysis);
  const failures: Failure[] = [];
  function addFailure(draft: FailureDraft): void {
    failures.push({
      domain: draft.domain,
      failedBrokerCount: draft.brokerIds.size,
      offlineCount: draft.topics.reduce((sum, topic) => sum + topic.offlineCount, 0),
      belowMinInSyncCount: draft.topics.reduce((sum, topic) => sum + topic.belowMinInSyncCount, 0),
      topics: draft.topics.sort(compareStoppedCounts),
      busiestSurvivor: findMaxItem(listSurvivors(draft, analysis), measureLoad) ?? null,
    });
  }

  const topics = model.topics.filter(topic => isOnBrokers(topic, model.cluster));
  yield* scaleProgress(visitItems(topics, addTopic), 0, 0.9);
  yield* scaleProgress(visitItems(drafts, addFailure), 0.9, 1);
  return failures.sort(
    (left, right) =>
      compareStoppedCounts(left, right) ||
      measureLoad(right.busiestSurvivor) - measureLoad(left.busiestSurvivor),
  );
}
