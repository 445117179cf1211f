import type {Capture, PartitionRow, RowSnapshot} from './types';

export function createRowSnapshot(capture: Capture): RowSnapshot {
  return {capture, rows: [], highestPartition: -1, rowsByPartition: null};
}

/** `snapshot` must not have a row for the partition of `row`. */
export function appendRow(snapshot: RowSnapshot, row: PartitionRow): void {
  const {partition} = row.values;
  snapshot.rows.push(row);
  snapshot.rowsByPartition?.set(partition, row);
  if (partition > snapshot.highestPartition) {
    snapshot.highestPartition = partition;
  }
}

/** Builds the index on demand, because ascending partitions need none and a Map is slow on Hermes. */
export function findRow(snapshot: RowSnapshot, partition: number): PartitionRow | undefined {
  if (partition > snapshot.highestPartition) {
    return undefined;
  }
  snapshot.rowsByPartition ??= new Map(snapshot.rows.map(row => [row.values.partition, row]));
  return snapshot.rowsByPartition.get(partition);
}

/** Returns `snapshot` without the rows of `capture`, and a snapshot of those rows. */
export function splitSnapshot(snapshot: RowSnapshot, capture: Capture): [RowSnapshot, RowSnapshot] {
  const earlier = createRowSnapshot(snapshot.capture);
  const later = createRowSnapshot(capture);
  snapshot.rows.forEach(row => appendRow(row.capture === capture ? later : earlier, row));
  return [earlier, later];
}
