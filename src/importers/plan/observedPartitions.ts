import {createTopic} from '../../domain/schemas';
import type {Topic} from '../../domain/schemas';
import {formatCount} from '../../presentation/formatting';
import type {ParsedGroup} from '../types';
import type {FieldError} from '../validateRecords';
import {createNewDraft, updateDraft} from './drafts';
import {applyPatch} from './mergeFields';
import {describeExceededLimit} from './planTopics';
import type {Draft, PlanContext} from './types';

/** Returns the highest partition number in `row` + 1, or 0 without per-partition values. */
export function countObservedPartitions(row: ParsedGroup): number {
  if (!row.snapshot && !row.partitionLags && !row.partitionProduceRates) {
    return 0;
  }
  const partitionNumbers =
    row.snapshot?.partitions.map(({partition}) => partition) ??
    Object.keys({...row.partitionLags, ...row.partitionProduceRates}).map(Number);
  return partitionNumbers.reduce((count, partition) => Math.max(count, partition + 1), 0);
}

/** Rejects a row whose partitions contradict the same file's topic, or exceed the limit. */
export function findPartitionError(
  row: ParsedGroup,
  topicDraft: Draft<Topic> | undefined,
  context: PlanContext,
): FieldError | null {
  const observedCount = countObservedPartitions(row);
  if (!row.snapshot && topicDraft?.isListed && observedCount > topicDraft.record.partitions) {
    const countText = formatCount(topicDraft.record.partitions, 'partition');
    return {
      message: `The group has a value for partition ${observedCount - 1}, but its topic has ${countText}, numbered from 0.`,
    };
  }
  const message = describeExceededLimit(observedCount, topicDraft?.record.partitions, context);
  return message === null ? null : {message};
}

/**
 * Raises each topic to the partition count that `rows` report, and creates missing topics if the
 * options ask for it. Returns the names of the missing topics.
 */
export function applyObservedPartitions(
  rows: readonly ParsedGroup[],
  topicDraftsByName: Map<string, Draft<Topic>>,
  {options, workspaceId, createId}: PlanContext,
): string[] {
  const missingTopicNames = new Set<string>();
  rows.forEach(row => {
    const partitions = countObservedPartitions(row);
    if (partitions === 0) {
      return;
    }
    const {topicName: name, sourceText} = row;
    const draft = topicDraftsByName.get(name);
    if (draft !== undefined) {
      const patch = {partitions: Math.max(partitions, draft.record.partitions)};
      updateDraft(draft, applyPatch(draft.record, patch), sourceText);
      return;
    }
    missingTopicNames.add(name);
    if (options.createsMissingTopics) {
      const topic = createTopic({id: createId(), workspaceId, name, partitions});
      topicDraftsByName.set(name, createNewDraft(topic, sourceText));
    }
  });
  return [...missingTopicNames];
}
