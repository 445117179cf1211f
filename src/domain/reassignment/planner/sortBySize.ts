import {visitItems} from '../../../tasks/passes';
import type {IncrementalTask} from '../../../tasks/runTask';
import type {PartitionNode} from './model';

/** The sizes in one bucket differ by about 1%. */
const BUCKETS_PER_DOUBLING = 64;

/** Orders `partitions` largest first, to within 1%. Unlike `Array.sort`, a bucket sort can yield. */
export function* sortBySize(
  partitions: readonly PartitionNode[],
): IncrementalTask<PartitionNode[]> {
  const buckets = new Map<number, PartitionNode[]>();
  yield* visitItems(partitions, partition => {
    const key = Math.round(Math.log2(partition.size + 1) * BUCKETS_PER_DOUBLING);
    const bucket = buckets.get(key);
    if (bucket === undefined) {
      buckets.set(key, [partition]);
    } else {
      bucket.push(partition);
    }
  });
  return Array.from(buckets)
    .sort(([leftKey], [rightKey]) => rightKey - leftKey)
    .flatMap(([, bucket]) => bucket);
}
