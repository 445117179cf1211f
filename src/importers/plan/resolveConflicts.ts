import type {Topic} from '../../domain/schemas';
import {findConflictCause, resolveTopicConflicts} from '../topics/topicConflicts';
import type {TopicDescription} from '../topics/topicConflicts';
import type {ParsedRecords, ParsedTopic, RowSource} from '../types';
import type {ImportOptions} from './types';

/** A row that cannot be a newer description of the stored topic with its name. */
export type StoredConflict = {stored: Topic; row: ParsedTopic};

type ResolvedConflicts = {
  /** The input with the chosen descriptions only. */
  parsed: ParsedRecords;
  storedConflicts: StoredConflict[];
  openQuestions: string[];
};

function describeTopic(topic: Omit<ParsedTopic, keyof RowSource>): TopicDescription {
  return {
    topic: {name: topic.name, partitions: topic.partitions, lineNumber: 0, sourceText: ''},
    origin: {namespace: topic.topicResource?.namespace},
  };
}

function findStoredConflicts(
  rows: readonly ParsedTopic[],
  storedTopics: readonly Topic[],
): StoredConflict[] {
  const storedByName = new Map<string, Topic>();
  storedTopics.forEach(topic => storedByName.set(topic.name, topic));
  const conflicts: StoredConflict[] = [];
  rows.forEach(row => {
    const stored = storedByName.get(row.name);
    // A topic that is not in the cluster yet can get any partition count.
    if (
      stored &&
      !stored.isPendingCreation &&
      findConflictCause(describeTopic(stored), describeTopic(row))
    ) {
      conflicts.push({stored, row});
    }
  });
  return conflicts;
}

/** Applies the user's answers to the conflicts within `input`, then to those with `storedTopics`. */
export function resolveConflicts(
  input: ParsedRecords,
  storedTopics: readonly Topic[],
  {conflictOptionIndexes = {}, keepsStoredTopics}: ImportOptions,
): ResolvedConflicts {
  const parsed = resolveTopicConflicts(input, conflictOptionIndexes);
  const undecidedTopics = (parsed.topicConflicts ?? []).flatMap(
    ({options}) => options[0]?.topics ?? [],
  );
  const storedConflicts = findStoredConflicts(parsed.topics, storedTopics);
  const declinedRows = new Set(keepsStoredTopics ? storedConflicts.map(({row}) => row) : []);
  const omittedNames = [...undecidedTopics, ...declinedRows].map(topic => topic.name);
  const isUndecided =
    undecidedTopics.length > 0 || (storedConflicts.length > 0 && keepsStoredTopics === undefined);
  return {
    parsed: {
      ...parsed,
      topics: parsed.topics.filter(row => !declinedRows.has(row)),
      skippedNames: omittedNames.concat(parsed.skippedNames ?? []),
    },
    storedConflicts,
    openQuestions: isUndecided ? ['Choose which to use'] : [],
  };
}
