import {groupByKey} from '../../domain/groupByKey';
import type {GroupMember, Offset} from '../../domain/schemas';
import {formatCount, formatNumber, formatOptionalNumber, formatTruncatedList} from '../formatting';

export type PartitionName = {topicName: string; partition: number};

/** A broker makes a member id by appending a UUID to the client id. */
const UUID_SUFFIX_PATTERN = /-[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;

const MAX_LISTED_RUN_COUNT = 6;
const MAX_LISTED_TOPIC_COUNT = 3;

/** Returns "0–3, 8", or "0, 4, 8, 12, 16, 20 and 244 more". */
function formatPartitionNumbers(partitions: readonly PartitionName[]): string {
  const numbers = partitions.map(({partition}) => partition).sort((left, right) => left - right);
  const runs: {first: number; last: number}[] = [];
  let listedCount = 0;
  for (const partition of numbers) {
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
  const omittedCount = numbers.length - listedCount;
  return omittedCount === 0 ? text : `${text} and ${formatNumber(omittedCount)} more`;
}

/**
 * Returns "Partition 3", "Partitions 0–3 of orders" or "9 partitions of 3 topics". `topicCount` is
 * that of the group: with one topic, its name is omitted.
 */
export function describePartitions(
  partitions: readonly PartitionName[],
  topicCount: number,
): string {
  const [topicName, ...otherNames] = new Set(partitions.map(partition => partition.topicName));
  if (otherNames.length > 0) {
    return `${formatCount(partitions.length, 'partition')} of ${formatCount(otherNames.length + 1, 'topic')}`;
  }
  const noun = partitions.length === 1 ? 'Partition' : 'Partitions';
  return `${noun} ${formatPartitionNumbers(partitions)}${topicCount > 1 ? ` of ${topicName}` : ''}`;
}

/** Returns "orders 0–1 · returns 0", or a count for more topics than fit. */
export function listPartitionsByTopic(
  partitions: readonly PartitionName[],
  topicCount: number,
): string {
  const partitionsByTopic = groupByKey(partitions, partition => partition.topicName);
  return topicCount === 1 || partitionsByTopic.size > MAX_LISTED_TOPIC_COUNT
    ? describePartitions(partitions, topicCount)
    : Array.from(
        partitionsByTopic,
        ([name, items]) => `${name} ${formatPartitionNumbers(items)}`,
      ).join(' · ');
}

export function formatTopicNames(topicNames: readonly string[]): string {
  return formatTruncatedList(topicNames, MAX_LISTED_TOPIC_COUNT);
}

/** Returns the only name, or a count: "4 topics". */
export function summarizeTopicNames(topicNames: readonly string[]): string {
  return topicNames.length === 1 ? topicNames.join('') : formatCount(topicNames.length, 'topic');
}

/** Returns the host, by which an operator finds the process, or else the client's id. */
export function formatMember({host, id}: GroupMember): string {
  return host?.replace(/^\//, '') || id.replace(UUID_SUFFIX_PATTERN, '');
}

/** Lowers the first letter of a phrase that may contain case-sensitive names. */
export function lowerFirstLetter(text: string): string {
  return text.charAt(0).toLowerCase() + text.slice(1);
}

/** An offset that a number cannot hold exactly keeps its digits. */
export function formatOffset(offset: Offset | null): string {
  return typeof offset === 'string' ? offset : formatOptionalNumber(offset);
}
