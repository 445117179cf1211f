import type {ParsedGroup, ParsedRecords, ParsedTopic} from './types';

export function isEmptyResult({topics, groups, rowErrors}: ParsedRecords): boolean {
  return topics.length + groups.length + rowErrors.length === 0;
}

/** Appends `second` to `first`. `mergeRecords` resolves two records with the same key. */
function combineByKey<ParsedRecord>(
  first: ParsedRecord[],
  second: ParsedRecord[],
  getKey: (record: ParsedRecord) => string,
  mergeRecords: (firstRecord: ParsedRecord, secondRecord: ParsedRecord) => ParsedRecord,
): ParsedRecord[] {
  if (first.length === 0 || second.length === 0) {
    return first.concat(second);
  }
  const recordsByKey = new Map<string, ParsedRecord>();
  first.concat(second).forEach(record => {
    const key = getKey(record);
    const knownRecord = recordsByKey.get(key);
    recordsByKey.set(key, knownRecord ? mergeRecords(knownRecord, record) : record);
  });
  return Array.from(recordsByKey.values());
}

/** Each tool reports different fields of a topic, so `first` supplies those that `second` lacks. */
function mergeTopics(first: ParsedTopic, second: ParsedTopic): ParsedTopic {
  const knownEntries = Object.entries(second).filter(([, value]) => value !== null);
  return {...first, ...Object.fromEntries(knownEntries)};
}

function selectLaterGroup(first: ParsedGroup, second: ParsedGroup): ParsedGroup {
  return second.lineNumber > first.lineNumber ? second : first;
}

/** Combines the results of two parsers for one input. The result has the `kind` of `second`. */
export function combineRecords(first: ParsedRecords, second: ParsedRecords): ParsedRecords {
  return {
    kind: second.kind,
    topics: combineByKey(first.topics, second.topics, topic => topic.name, mergeTopics),
    groups: combineByKey(
      first.groups,
      second.groups,
      group => `${group.topicName} ${group.groupId}`,
      selectLaterGroup,
    ),
    intervalSeconds:
      second.intervalSeconds === undefined ? first.intervalSeconds : second.intervalSeconds,
    rowErrors: first.rowErrors.concat(second.rowErrors),
    warnings: first.warnings.concat(second.warnings),
  };
}
