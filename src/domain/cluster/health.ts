import {NO_LEADER} from '../schemas';
import type {Broker, Placement, PlacementSummary, Topic} from '../schemas';
import {listRacks} from './brokers';
import {sumPartitionSizes} from './partitionLoads';

/** Partition counts. An offline partition counts only as offline. */
export type TopicHealth = {
  offlineCount: number;
  belowMinInSyncCount: number;
  /** Includes the partitions below the minimum. */
  underReplicatedCount: number;
  sharedRackCount: number;
};

export type SummarizePlacement = (placement: Placement, partitionCount: number) => PlacementSummary;

const DEFAULT_MIN_IN_SYNC_REPLICAS = 1;

export function getMinInSyncReplicas(topic: Topic): number {
  return topic.minInSyncReplicas ?? DEFAULT_MIN_IN_SYNC_REPLICAS;
}

/** Returns the replica count of the least replicated partition, or null if the factor is unknown. */
export function getLowestFactor({replicationFactor, placementSummary}: Topic): number | null {
  return replicationFactor === null
    ? null
    : Math.min(replicationFactor, placementSummary?.minReplicaCount ?? Infinity);
}

/** Returns the replica count of the most replicated partition, or null if the factor is unknown. */
export function getHighestFactor({replicationFactor, placementSummary}: Topic): number | null {
  return replicationFactor === null
    ? null
    : Math.max(replicationFactor, placementSummary?.maxReplicaCount ?? 0);
}

/** Returns the mean replica count of the partitions, or null if the factor is unknown. */
export function getMeanFactor({replicationFactor, placementSummary}: Topic): number | null {
  return replicationFactor === null
    ? null
    : (placementSummary?.meanReplicaCount ?? replicationFactor);
}

export function createPlacementSummarizer(brokers: readonly Broker[]): SummarizePlacement {
  const racksByBrokerId = new Map(brokers.map(broker => [broker.id, broker.rack]));
  const rackCount = listRacks(brokers).length;

  /** A broker without a rack may be in any rack, so it counts as a rack of its own. */
  function sharesRackNeedlessly(replicas: readonly number[]): boolean {
    const racks = new Set(replicas.map(brokerId => racksByBrokerId.get(brokerId) ?? brokerId));
    return racks.size < Math.min(replicas.length, rackCount);
  }

  return (placement, partitionCount) => {
    const reassignments = new Map(
      placement.runningReassignments.map(entry => [entry.partition, entry]),
    );
    const underReplicatedCounts: number[] = [];
    const replicaCounts = new Set<number>();
    let describedCount = 0;
    let totalReplicaCount = 0;
    let offlineCount = 0;
    let sharedRackCount = 0;
    placement.replicas.slice(0, partitionCount).forEach((replicas, partition) => {
      if (replicas === null) {
        return;
      }
      replicaCounts.add(replicas.length);
      describedCount += 1;
      totalReplicaCount += replicas.length;
      const reassignment = reassignments.get(partition);
      const inSyncCount = placement.inSyncReplicas[partition]?.length ?? Infinity;
      if (placement.leaders[partition] === NO_LEADER) {
        offlineCount += 1;
      } else if (inSyncCount < replicas.length - (reassignment?.addingReplicas.length ?? 0)) {
        underReplicatedCounts[inSyncCount] = (underReplicatedCounts[inSyncCount] ?? 0) + 1;
      }
      if (rackCount > 1 && reassignment === undefined && sharesRackNeedlessly(replicas)) {
        sharedRackCount += 1;
      }
    });
    return {
      offlineCount,
      underReplicatedCounts: Array.from(underReplicatedCounts, count => count ?? 0),
      sharedRackCount,
      ...(replicaCounts.size > 1 && {
        minReplicaCount: Math.min(...replicaCounts),
        maxReplicaCount: Math.max(...replicaCounts),
        meanReplicaCount: totalReplicaCount / describedCount,
      }),
      sizeBytes: sumPartitionSizes(placement.sizes, partitionCount),
    };
  };
}

/** The returned function gives `topic` with the summary of `placement`, or `topic` itself if it has it. */
export function createTopicSummarizer(
  brokers: readonly Broker[],
): (topic: Topic, placement: Placement) => Topic {
  const summarizePlacement = createPlacementSummarizer(brokers);
  return (topic, placement) => {
    const placementSummary = summarizePlacement(placement, topic.partitions);
    const isCurrent = JSON.stringify(placementSummary) === JSON.stringify(topic.placementSummary);
    return isCurrent ? topic : {...topic, placementSummary};
  };
}

function sumCounts(counts: readonly number[]): number {
  return counts.reduce((sum, count) => sum + count, 0);
}

/** Returns null for a topic whose placement was never imported. */
export function getTopicHealth(topic: Topic): TopicHealth | null {
  const summary = topic.placementSummary;
  return (
    summary && {
      offlineCount: summary.offlineCount,
      // Kafka caps the minimum at the replica count, so only an under-replicated partition is below it.
      belowMinInSyncCount: sumCounts(
        summary.underReplicatedCounts.slice(0, getMinInSyncReplicas(topic)),
      ),
      underReplicatedCount: sumCounts(summary.underReplicatedCounts),
      sharedRackCount: summary.sharedRackCount,
    }
  );
}

export type HealthProblem = {measure: keyof TopicHealth; partitionCount: number; topics: Topic[]};

const HEALTH_MEASURES = [
  'offlineCount',
  'belowMinInSyncCount',
  'underReplicatedCount',
  'sharedRackCount',
] as const;

/** Returns the problems that `topics` have, most severe first. */
export function listHealthProblems(topics: readonly Topic[]): HealthProblem[] {
  const problems = HEALTH_MEASURES.map((measure): HealthProblem => ({
    measure,
    partitionCount: 0,
    topics: [],
  }));
  for (const topic of topics) {
    const health = getTopicHealth(topic);
    for (const problem of problems) {
      if (health !== null && health[problem.measure] > 0) {
        problem.partitionCount += health[problem.measure];
        problem.topics.push(topic);
      }
    }
  }
  return problems.filter(problem => problem.partitionCount > 0);
}

/** True for partitions that are offline or refuse writes. */
export function isOutage({measure}: HealthProblem): boolean {
  return measure === 'offlineCount' || measure === 'belowMinInSyncCount';
}
