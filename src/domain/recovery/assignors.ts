import type {Assignor} from '../schemas';

/** `consumerCount` counts consumers that hold a partition: from 1 to `partitionCount`. */
export type Assignment = {assignor: Assignor; partitionCount: number; consumerCount: number};

/** The partition numbers from `start` up to, and excluding, `end`, in increments of `step`. */
export type PartitionRange = {start: number; end: number; step: number};

/** The partitions of one consumer: an assignor's range, or ascending numbers from a snapshot. */
export type PartitionSet = PartitionRange | number[];

/** Both assignors give one extra partition to the first `partitionCount % consumerCount`. */
export function assignPartitions(
  {assignor, partitionCount, consumerCount}: Assignment,
  consumerIndex: number,
): PartitionRange {
  if (assignor === 'roundrobin') {
    return {start: consumerIndex, end: partitionCount, step: consumerCount};
  }
  const baseSize = Math.floor(partitionCount / consumerCount);
  const extraCount = partitionCount % consumerCount;
  const hasExtra = consumerIndex < extraCount;
  const start = consumerIndex * baseSize + (hasExtra ? consumerIndex : extraCount);
  return {start, end: start + baseSize + (hasExtra ? 1 : 0), step: 1};
}

/** Returns the index of the consumer to which `assignPartitions` gives `partition`. */
export function findConsumerIndex(
  {assignor, partitionCount, consumerCount}: Assignment,
  partition: number,
): number {
  if (assignor === 'roundrobin') {
    return partition % consumerCount;
  }
  const baseSize = Math.floor(partitionCount / consumerCount);
  const extraCount = partitionCount % consumerCount;
  return partition < extraCount * (baseSize + 1)
    ? Math.floor(partition / (baseSize + 1))
    : Math.floor((partition - extraCount) / baseSize);
}

/** Counts the members of `partitions` whose number is below `limit`. */
export function countPartitions(partitions: PartitionSet, limit = Infinity): number {
  if (Array.isArray(partitions)) {
    return partitions.filter(partition => partition < limit).length;
  }
  const span = Math.min(partitions.end, limit) - partitions.start;
  return span > 0 ? Math.ceil(span / partitions.step) : 0;
}

export function listPartitions(partitions: PartitionSet): number[] {
  if (Array.isArray(partitions)) {
    return partitions;
  }
  return Array.from(
    {length: countPartitions(partitions)},
    (_, index) => partitions.start + index * partitions.step,
  );
}
