import {compareCodeUnits} from '../../domain/text';
import type {ParsedRecords, ParsedTopic} from '../types';

/** Where a description of a topic comes from, as far as its format shows. */
export type TopicOrigin = {
  namespace?: string | null;
  cluster?: string | null;
  topicId?: string | null;
};

export type TopicDescription = {topic: ParsedTopic; origin: TopicOrigin};

/** One question: which of several sources describes the topics that they all name. */
export type TopicConflict = {
  cause: keyof TopicOrigin | 'partitionDecrease';
  /** `label` is user-visible. Every option has the same topic names, in the same order. */
  options: {label: string; topics: ParsedTopic[]}[];
};

const ORIGIN_KEYS = ['namespace', 'cluster', 'topicId'] as const;

/** Returns null when `later` can be a newer description of the same topic as `earlier`. */
export function findConflictCause(
  earlier: TopicDescription,
  later: TopicDescription,
): TopicConflict['cause'] | null {
  const originKey = ORIGIN_KEYS.find(
    key => earlier.origin[key] && later.origin[key] && earlier.origin[key] !== later.origin[key],
  );
  // Two addresses can lead to one cluster, which equal topic ids prove.
  const isSameTopic =
    Boolean(earlier.origin.topicId) && earlier.origin.topicId === later.origin.topicId;
  if (originKey !== undefined && !isSameTopic) {
    return originKey;
  }
  const isDecrease = (later.topic.partitions ?? Infinity) < (earlier.topic.partitions ?? 0);
  return isDecrease ? 'partitionDecrease' : null;
}

/** Each tool reports different fields of a topic, so `first` supplies those that `second` lacks. */
export function mergeTopics(first: ParsedTopic, second: ParsedTopic): ParsedTopic {
  const knownEntries = Object.entries(second).filter(([, value]) => value !== null);
  return {...second, ...first, ...Object.fromEntries(knownEntries)};
}

/** Prefers a key that distinguishes every description, because it then labels the options. */
function selectCause(descriptions: TopicDescription[]): TopicConflict['cause'] {
  const originKey = ORIGIN_KEYS.find(key => {
    const values = new Set(descriptions.map(({origin}) => origin[key]).filter(Boolean));
    return values.size === descriptions.length;
  });
  return originKey ?? 'partitionDecrease';
}

function formatOptionLabel(
  cause: TopicConflict['cause'],
  origin: TopicOrigin,
  index: number,
): string {
  if (cause === 'namespace') {
    return `Namespace ${origin.namespace}`;
  }
  return cause === 'cluster' ? `Cluster ${origin.cluster}` : `Description ${index + 1}`;
}

/** Takes the descriptions of each conflicting name. Names with the same sources share a conflict. */
export function buildTopicConflicts(descriptionLists: TopicDescription[][]): TopicConflict[] {
  const conflictsByKey = new Map<string, TopicConflict>();
  descriptionLists.forEach(descriptions => {
    const cause = selectCause(descriptions);
    const labeledTopics = descriptions
      .map(({topic, origin}, index) => ({topic, label: formatOptionLabel(cause, origin, index)}))
      .sort((left, right) => compareCodeUnits(left.label, right.label));
    const key = `${cause} ${labeledTopics.map(({label}) => label).join()}`;
    const conflict: TopicConflict = conflictsByKey.get(key) ?? {
      cause,
      options: labeledTopics.map(({label}) => ({label, topics: []})),
    };
    labeledTopics.forEach(({topic}, index) => conflict.options[index]?.topics.push(topic));
    conflictsByKey.set(key, conflict);
  });
  return Array.from(conflictsByKey.values());
}

/**
 * Moves the chosen descriptions to `topics`. `optionIndexes` has the answer to each conflict, by
 * its index. A conflict without an answer stays in `topicConflicts`.
 */
export function resolveTopicConflicts<Records extends ParsedRecords>(
  records: Records,
  optionIndexes: Readonly<Record<number, number | undefined>>,
): Records {
  if (!records.topicConflicts?.length) {
    return records;
  }
  const topicsByName = new Map(records.topics.map(topic => [topic.name, topic]));
  const openConflicts: TopicConflict[] = [];
  records.topicConflicts.forEach((conflict, index) => {
    const option = conflict.options[optionIndexes[index] ?? -1];
    if (option === undefined) {
      openConflicts.push(conflict);
    }
    option?.topics.forEach(topic => {
      const otherTopic = topicsByName.get(topic.name);
      topicsByName.set(topic.name, otherTopic ? mergeTopics(otherTopic, topic) : topic);
    });
  });
  return {...records, topics: Array.from(topicsByName.values()), topicConflicts: openConflicts};
}
