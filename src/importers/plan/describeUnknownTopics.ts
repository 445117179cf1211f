import {groupByKey} from '../../domain/groupByKey';
import {formatTruncatedList} from '../../presentation/formatting';
import type {ParsedGroup} from '../types';

const MAX_LISTED_TOPIC_COUNT = 5;

/** Returns a warning that lists each topic of `rows` that `isKnownTopic` rejects, with a group of it. */
export function describeUnknownTopics(
  rows: readonly ParsedGroup[],
  isKnownTopic: (name: string) => boolean,
): string[] {
  const unknownRows = rows.filter(row => row.topicName && !isKnownTopic(row.topicName));
  const labels = Array.from(
    groupByKey(unknownRows, row => row.topicName),
    ([topicName, [firstRow]]) => `${topicName} (read by ${firstRow?.groupId})`,
  );
  if (labels.length === 0) {
    return [];
  }
  return [
    `The workspace has no topic named ${formatTruncatedList(labels, MAX_LISTED_TOPIC_COUNT)}. ` +
      'Check the spelling. Recovery leaves a topic out until you add it.',
  ];
}
