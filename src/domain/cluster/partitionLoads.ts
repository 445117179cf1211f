import type {Placement, ReplicaSizes, Topic} from '../schemas';
import {getMeanByteRate, getPeakByteRate} from '../traffic/topicRates';
import {SECONDS_PER_DAY} from './units';

/** One partition. Null is unknown. Sizes and rates are those of one replica. */
export type PartitionLoad = {
  partition: number;
  /** The described replicas, preferred leader first. */
  replicas: readonly number[] | null;
  /** `NO_LEADER` for an offline partition. */
  leader: number | null;
  inSyncReplicas: readonly number[] | null;
  /** The size of the largest replica, which a replica that is catching up will reach. */
  sizeBytes: number | null;
  meanBytesPerSecond: number | null;
  peakBytesPerSecond: number | null;
};

function getPartitionSize(sizes: ReplicaSizes | null, partition: number): number | null {
  const byteCounts = sizes?.byteCounts[partition];
  return byteCounts === undefined || byteCounts.length === 0 ? null : Math.max(...byteCounts);
}

/** Returns the size of a topic without replication, or null unless every partition is measured. */
export function sumPartitionSizes(
  sizes: ReplicaSizes | null,
  partitionCount: number,
): number | null {
  let totalBytes = 0;
  for (let partition = 0; partition < partitionCount; partition++) {
    const sizeBytes = getPartitionSize(sizes, partition);
    if (sizeBytes === null) {
      return null;
    }
    totalBytes += sizeBytes;
  }
  return totalBytes;
}

/**
 * Returns the net growth of a topic in bytes per second, from two sizes at least a day apart.
 * Retention deletes data meanwhile, so this is a lower bound of the mean byte rate.
 */
export function calculateSizeGrowthRate(
  sizes: ReplicaSizes | null,
  partitionCount: number,
): number | null {
  if (sizes === null || sizes.baseline === null) {
    return null;
  }
  const sizeBytes = sumPartitionSizes(sizes, partitionCount);
  const elapsedSeconds =
    (Date.parse(sizes.measuredAt) - Date.parse(sizes.baseline.measuredAt)) / 1_000;
  return sizeBytes === null || elapsedSeconds < SECONDS_PER_DAY
    ? null
    : Math.max(0, sizeBytes - sizes.baseline.byteCount) / elapsedSeconds;
}

/**
 * Returns one entry for each partition of `topic`. Its rates are split by the partitions' sizes,
 * or evenly when a size is unknown or all are 0.
 */
export function listPartitionLoads(topic: Topic, placement?: Placement): PartitionLoad[] {
  const sizes = placement?.sizes ?? null;
  const totalBytes = sumPartitionSizes(sizes, topic.partitions) ?? 0;
  const meanRate = getMeanByteRate(topic);
  const peakRate = getPeakByteRate(topic);
  const loads: PartitionLoad[] = [];
  for (let partition = 0; partition < topic.partitions; partition++) {
    const sizeBytes = getPartitionSize(sizes, partition);
    const share = totalBytes > 0 ? (sizeBytes ?? 0) / totalBytes : 1 / topic.partitions;
    loads.push({
      partition,
      replicas: placement?.replicas[partition] ?? null,
      leader: placement?.leaders[partition] ?? null,
      inSyncReplicas: placement?.inSyncReplicas[partition] ?? null,
      sizeBytes,
      meanBytesPerSecond: meanRate === null ? null : meanRate * share,
      peakBytesPerSecond: peakRate === null ? null : peakRate * share,
    });
  }
  return loads;
}
