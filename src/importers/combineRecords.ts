import {mergeTopics} from './topics/topicConflicts';
import type {ParsedGroup, ParsedRecords} from './types';

/** The keys that describe a result. Every other key is a part: rows, or other imported data. */
const DESCRIPTIVE_KEYS = new Set(['kind', 'intervalSeconds', 'warnings']);

export function isEmptyResult(records: ParsedRecords): boolean {
  return Object.entries(records).every(
    ([key, part]) =>
      DESCRIPTIVE_KEYS.has(key) || part === undefined || (Array.isArray(part) && part.length === 0),
  );
}

/** Appends the lists of `second` to those of `first`. Any other value of `second` wins. */
function combineParts(first: ParsedRecords, second: ParsedRecords): ParsedRecords {
  const parts: Record<string, unknown> = {...first};
  Object.entries(second).forEach(([key, part]) => {
    const firstPart = parts[key];
    if (part !== undefined) {
      parts[key] = Array.isArray(firstPart) ? firstPart.concat(part) : part;
    }
  });
  return {...first, ...parts};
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

function selectLaterGroup(first: ParsedGroup, second: ParsedGroup): ParsedGroup {
  return second.lineNumber > first.lineNumber ? second : first;
}

/** Combines the results of two parsers for one input. The result has the `kind` of `second`. */
export function combineRecords(first: ParsedRecords, second: ParsedRecords): ParsedRecords {
  return {
    ...combineParts(first, second),
    topics: combineByKey(first.topics, second.topics, topic => topic.name, mergeTopics),
    groups: combineByKey(
      first.groups,
      second.groups,
      group => `${group.topicName} ${group.groupId}`,
      selectLaterGroup,
    ),
  };
}
