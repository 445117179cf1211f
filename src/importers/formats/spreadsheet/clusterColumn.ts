import {groupByKey} from '../../../domain/groupByKey';
import {buildTopicConflicts} from '../../topics/topicConflicts';
import type {ParsedRecords, ParsedTopic} from '../../types';
import type {RawTable} from './readTable';
import {normalizeLabel} from './units';

const CLUSTER_HEADER_PATTERN = /^((kafka)?cluster(name|id)?|env|environment|namespace)$/;

/** Turns each name that the table lists for several clusters or namespaces into a conflict. */
export function separateTopicConflicts(
  topics: ParsedTopic[],
  {headers, rows}: RawTable,
): Pick<ParsedRecords, 'topics' | 'topicConflicts'> {
  const labels = headers.map(normalizeLabel);
  const columnIndex = labels.findIndex(label => CLUSTER_HEADER_PATTERN.test(label));
  if (columnIndex < 0) {
    return {topics};
  }
  const originKey = labels[columnIndex] === 'namespace' ? 'namespace' : 'cluster';
  const originsByLine = new Map(rows.map(row => [row.lineNumber, row.cells[columnIndex]?.trim()]));
  const getOrigin = (topic: ParsedTopic): string | undefined => originsByLine.get(topic.lineNumber);

  const conflictingRows = Array.from(groupByKey(topics, topic => topic.name).values()).filter(
    duplicates =>
      duplicates.length > 1 &&
      new Set(duplicates.map(getOrigin).filter(Boolean)).size === duplicates.length,
  );
  const conflictingTopics = new Set(conflictingRows.flat());
  return {
    topics: topics.filter(topic => !conflictingTopics.has(topic)),
    topicConflicts: buildTopicConflicts(
      conflictingRows.map(duplicates =>
        duplicates.map(topic => ({topic, origin: {[originKey]: getOrigin(topic)}})),
      ),
    ),
  };
}
