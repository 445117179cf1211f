import {clearRedundantProposals} from '../../domain/decisions/entityChanges';
import {createTopic} from '../../domain/schemas';
import type {Topic} from '../../domain/schemas';
import {formatNumber} from '../../presentation/formatting';
import {visitItems} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import type {ParsedTopic, RowError} from '../types';
import {createRowError, isPlanningFile} from '../validateRecords';
import type {FieldError} from '../validateRecords';
import {createNewDraft, createStoredDraft, updateDraft} from './drafts';
import {applyPatch, createPatch} from './mergeFields';
import type {Draft, PlanContext} from './types';

type TopicPlan = {
  draftsByName: Map<string, Draft<Topic>>;
  acceptedRows: ParsedTopic[];
  rowErrors: RowError[];
};

/** Returns null for a count within the limit. A stored count stays valid under a lower limit. */
export function describeExceededLimit(
  partitionCount: number | null | undefined,
  storedCount: number | null | undefined,
  {assumptions: {maxPartitionsPerTopic}}: PlanContext,
): string | null {
  if (!partitionCount || partitionCount <= Math.max(maxPartitionsPerTopic, storedCount ?? 0)) {
    return null;
  }
  return (
    `${formatNumber(partitionCount)} partitions is above the limit of ` +
    `${formatNumber(maxPartitionsPerTopic)}. Raise it under Assumptions.`
  );
}

function findRowError(
  row: ParsedTopic,
  stored: Topic | undefined,
  context: PlanContext,
): FieldError | null {
  if (stored === undefined && !row.partitions) {
    return {field: 'partitions', message: 'A new topic needs a partition count.'};
  }
  const currentMessage = describeExceededLimit(row.partitions, stored?.partitions, context);
  if (currentMessage !== null) {
    return {field: 'partitions', message: currentMessage};
  }
  const message = describeExceededLimit(
    row.proposedPartitions,
    stored?.proposedPartitions,
    context,
  );
  return message === null ? null : {field: 'proposedPartitions', message};
}

function createImportedTopic(row: ParsedTopic, context: PlanContext): Topic {
  // `createTopic` copies only topic fields, and replaces null with each field's default.
  const topic = createTopic(row as ParsedTopic & Topic);
  topic.id = context.createId();
  topic.workspaceId = context.workspaceId;
  return clearRedundantProposals('topic', topic);
}

/** Applies the input's topic rows to drafts of `storedTopics`. */
export function* planTopics(
  storedTopics: readonly Topic[],
  context: PlanContext,
): IncrementalTask<TopicPlan> {
  const draftsByName = new Map<string, Draft<Topic>>();
  storedTopics.forEach(topic => draftsByName.set(topic.name, createStoredDraft(topic)));
  const acceptedRows: ParsedTopic[] = [];
  const rowErrors: RowError[] = [];

  yield* visitItems(context.parsed.topics, row => {
    const draft = draftsByName.get(row.name);
    const error = findRowError(row, draft?.record, context);
    if (error !== null) {
      rowErrors.push(createRowError(row, 'topic', error));
      return;
    }
    acceptedRows.push(row);
    if (draft === undefined) {
      draftsByName.set(row.name, createNewDraft(createImportedTopic(row, context), row.sourceText));
    } else {
      const patch = createPatch(draft.record, row, context);
      if (draft.record.isPendingCreation && !isPlanningFile(context.parsed.kind)) {
        patch.isPendingCreation = false;
      }
      updateDraft(draft, applyPatch(draft.record, patch), row.sourceText);
    }
  });
  return {draftsByName, acceptedRows, rowErrors};
}
