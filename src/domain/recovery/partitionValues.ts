import {countPartitions} from './assignors';
import type {PartitionSet} from './assignors';

/** `total` divided equally among `length` partitions, without an entry per partition. */
export type EvenSplit = {total: number; length: number};

/** A lag or a produce rate by partition number. Partitions from `length` upward have 0. */
export type PartitionValues = readonly number[] | EvenSplit;

export function isEvenSplit(values: PartitionValues): values is EvenSplit {
  return !Array.isArray(values);
}

export function sumNumbers(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function getPartitionValue(values: PartitionValues, partition: number): number {
  if (isEvenSplit(values)) {
    return partition < values.length ? values.total / values.length : 0;
  }
  return values[partition] ?? 0;
}

export function sumPartitionValues(values: PartitionValues, partitions: PartitionSet): number {
  if (isEvenSplit(values)) {
    return (values.total * countPartitions(partitions, values.length)) / values.length;
  }
  if (Array.isArray(partitions)) {
    return partitions.reduce((sum, partition) => sum + (values[partition] ?? 0), 0);
  }
  let sum = 0;
  for (let partition = partitions.start; partition < partitions.end; partition += partitions.step) {
    sum += values[partition] ?? 0;
  }
  return sum;
}

/** Splits `total` in the proportions of `values`, or evenly when they are all 0. */
export function scaleToTotal(values: readonly number[], total: number): PartitionValues {
  const currentTotal = sumNumbers(values);
  if (currentTotal === 0) {
    return {total, length: values.length};
  }
  return currentTotal === total ? values : values.map(value => (value / currentTotal) * total);
}
