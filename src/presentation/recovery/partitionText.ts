import {countPartitions, listPartitions} from '../../domain/recovery/assignors';
import type {PartitionSet} from '../../domain/recovery/assignors';
import {formatNumber} from '../formatting';

const MAX_LISTED_RUN_COUNT = 6;

/** Returns "0–3, 8", or "0, 4, 8, 12, 16, 20 and 244 more". */
function formatPartitionNumbers(partitions: PartitionSet): string {
  const runs: {first: number; last: number}[] = [];
  let listedCount = 0;
  for (const partition of listPartitions(partitions)) {
    const lastRun = runs[runs.length - 1];
    if (lastRun?.last === partition - 1) {
      lastRun.last = partition;
    } else if (runs.length < MAX_LISTED_RUN_COUNT) {
      runs.push({first: partition, last: partition});
    } else {
      break;
    }
    listedCount += 1;
  }
  const text = runs
    .map(({first, last}) => (first === last ? first : `${first}–${last}`))
    .join(', ');
  const omittedCount = countPartitions(partitions) - listedCount;
  return omittedCount === 0 ? text : `${text} and ${formatNumber(omittedCount)} more`;
}

/** Returns "Partition 3" or "Partitions 0–3". */
export function describePartitions(partitions: PartitionSet): string {
  const noun = countPartitions(partitions) === 1 ? 'Partition' : 'Partitions';
  return `${noun} ${formatPartitionNumbers(partitions)}`;
}
