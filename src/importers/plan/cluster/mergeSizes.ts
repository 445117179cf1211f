import {findReplicaBytes} from '../../../domain/cluster/clusterModel';
import {calculateSizeGrowthRate, sumPartitionSizes} from '../../../domain/cluster/partitionLoads';
import {SECONDS_PER_DAY} from '../../../domain/cluster/units';
import type {Placement, ReplicaSizes} from '../../../domain/schemas';
import {mapPartitions} from './topicObservations';
import type {ObservedSizes} from './topicObservations';

/** The log directories of one input. */
export type SizeListing = {
  measuredAt: string;
  measuredBrokerIds: ReadonlySet<number>;
  /** True for an undated copy of the stored sizes, which must not count as a period without growth. */
  isDuplicate: boolean;
};

export function hasSameSizes(stored: Placement | undefined, observed: ObservedSizes): boolean {
  return observed.brokerIds.every((brokerIds, partition) =>
    brokerIds.every(
      (brokerId, replicaIndex) =>
        findReplicaBytes(stored, partition, brokerId) ===
        observed.byteCounts[partition]?.[replicaIndex],
    ),
  );
}

/** Returns the sizes of `stored` if they were measured after `listing`, and null otherwise. */
export function findNewerSizes(
  stored: Placement | undefined,
  listing: SizeListing,
): ReplicaSizes | null {
  const sizes = stored?.sizes ?? null;
  return sizes !== null && sizes.measuredAt > listing.measuredAt ? sizes : null;
}

/** Returns `stored` with the older `observed` as its baseline, unless it has a growth rate already. */
export function addBaseline(
  stored: ReplicaSizes,
  observed: ObservedSizes,
  partitionCount: number,
  {measuredAt}: SizeListing,
): ReplicaSizes {
  const byteCount = sumPartitionSizes({...observed, measuredAt, baseline: null}, partitionCount);
  return byteCount === null || calculateSizeGrowthRate(stored, partitionCount) !== null
    ? stored
    : {...stored, baseline: {measuredAt, byteCount}};
}

/** Returns the latest stored size that is at least a day older than `measuredAt`, else the oldest. */
function selectBaseline(stored: ReplicaSizes | null, measuredAt: string): ReplicaSizes['baseline'] {
  if (stored === null) {
    return null;
  }
  const byteCount = sumPartitionSizes(stored, stored.byteCounts.length);
  const latest = byteCount === null ? null : {measuredAt: stored.measuredAt, byteCount};
  const elapsedSeconds = (Date.parse(measuredAt) - Date.parse(stored.measuredAt)) / 1_000;
  return elapsedSeconds >= SECONDS_PER_DAY
    ? (latest ?? stored.baseline)
    : (stored.baseline ?? latest);
}

/** A broker that the input does not list is stopped or was not asked, so its stored sizes remain. */
export function mergeSizes(
  placement: Placement,
  observed: ObservedSizes,
  partitionCount: number,
  {measuredAt, measuredBrokerIds}: SizeListing,
): ReplicaSizes {
  const stored = placement.sizes;
  const brokerIds = mapPartitions(partitionCount, partition => observed.brokerIds[partition] ?? []);
  const byteCounts = mapPartitions(
    partitionCount,
    partition => observed.byteCounts[partition] ?? [],
  );
  // A total that includes a partition's stored size would understate the growth rate.
  const isComplete = brokerIds.every(ids => ids.length > 0);
  stored?.brokerIds.slice(0, partitionCount).forEach((storedBrokerIds, partition) =>
    storedBrokerIds.forEach((brokerId, replicaIndex) => {
      if (
        !measuredBrokerIds.has(brokerId) &&
        (placement.replicas[partition]?.includes(brokerId) ?? true)
      ) {
        brokerIds[partition]?.push(brokerId);
        byteCounts[partition]?.push(stored.byteCounts[partition]?.[replicaIndex] ?? 0);
      }
    }),
  );
  return {
    measuredAt,
    brokerIds,
    byteCounts,
    baseline: isComplete ? selectBaseline(stored, measuredAt) : null,
  };
}
