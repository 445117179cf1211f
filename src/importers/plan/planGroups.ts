import type {CapturedTotals} from '../../domain/incidents/capturedTotals';
import {createGroup} from '../../domain/schemas';
import type {ConsumerGroup, Topic} from '../../domain/schemas';
import {listTopicNames} from '../../domain/workspace/subscriptions';
import {formatTopicNames} from '../../presentation/recovery/partitionText';
import {createItemPass, runPasses} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import type {ParsedGroup, RowError} from '../types';
import {createRowError, isPlanningFile} from '../validateRecords';
import type {FieldError} from '../validateRecords';
import {createNewDraft, createStoredDraft, updateDraft} from './drafts';
import {mergePlanningRows} from './mergePlanningRows';
import {mergeToolRows} from './mergeToolRows';
import {findPartitionError} from './observedPartitions';
import type {Draft, PlanContext} from './types';

type GroupPlan = {
  drafts: Draft<ConsumerGroup>[];
  acceptedRows: ParsedGroup[];
  rowErrors: RowError[];
  /** The ids of the groups that each note applies to. */
  groupIdsByNote: Map<string, Set<string>>;
  needsInterval: boolean;
  capturesByRecordId: Map<string, CapturedTotals[]>;
};

type RowsByTopicName = Map<string, ParsedGroup>;

/** Supplies the typed group id, and the topic of a stored group that has only one. */
function completeRow(
  row: ParsedGroup,
  groupId: string,
  stored: ConsumerGroup | undefined,
): ParsedGroup {
  if (row.groupId && row.topicName) {
    return row;
  }
  const onlySubscription = stored?.subscriptions.length === 1 ? stored.subscriptions[0] : undefined;
  return {
    ...row,
    groupId: groupId || null,
    topicName: row.topicName || (onlySubscription?.topicName ?? ''),
  };
}

function hasTopicValues(row: ParsedGroup): boolean {
  const {lag, produceRate, proposedProduceRate, partitionLags, partitionProduceRates} = row;
  return (
    (lag ??
      produceRate ??
      proposedProduceRate ??
      partitionLags ??
      partitionProduceRates ??
      null) !== null
  );
}

function findRowError(
  row: ParsedGroup,
  isStored: boolean,
  earlierRows: RowsByTopicName,
): FieldError | null {
  if (!row.topicName && !isStored) {
    return {field: 'topicName', message: 'A new group needs a topic.'};
  }
  if (!row.topicName && hasTopicValues(row)) {
    return {
      field: 'topicName',
      message: 'This group reads several topics, so a lag or produce rate needs its topic.',
    };
  }
  if (earlierRows.has(row.topicName)) {
    return {field: 'groupId', message: 'An earlier row describes the same group and topic.'};
  }
  return null;
}

/** Returns the topics of `group` that Replace removes. A row without a topic stands for all. */
function listOmittedTopicNames(group: ConsumerGroup, rows: RowsByTopicName): string[] {
  return rows.has('') ? [] : listTopicNames(group).filter(topicName => !rows.has(topicName));
}

/**
 * Applies the input's group rows to drafts of `storedGroups`. Rows with one group id form one
 * group. Merge adds their topics to the stored ones; Replace also removes the others.
 */
export function* planGroups(
  storedGroups: readonly ConsumerGroup[],
  topicDraftsByName: ReadonlyMap<string, Draft<Topic>>,
  context: PlanContext,
): IncrementalTask<GroupPlan> {
  const {parsed, options, workspaceId, createId} = context;
  const plan: GroupPlan = {
    drafts: storedGroups.map(createStoredDraft),
    acceptedRows: [],
    rowErrors: [],
    groupIdsByNote: new Map(),
    needsInterval: false,
    capturesByRecordId: new Map(),
  };
  const draftsByGroupId = new Map(plan.drafts.map(draft => [draft.record.groupId, draft]));
  const rowsByGroupId = new Map<string, RowsByTopicName>();
  const failedGroupIds = new Set(parsed.rowErrors.map(error => error.name));

  function collectRow(parsedRow: ParsedGroup): void {
    const groupId = parsedRow.groupId ?? options.groupId ?? '';
    const stored = draftsByGroupId.get(groupId)?.record;
    const row = completeRow(parsedRow, groupId, stored);
    const rows = rowsByGroupId.get(groupId) ?? new Map<string, ParsedGroup>();
    const error =
      findRowError(row, stored !== undefined, rows) ??
      findPartitionError(row, topicDraftsByName.get(row.topicName), context);
    if (error === null) {
      rowsByGroupId.set(groupId, rows.set(row.topicName, row));
    } else {
      plan.rowErrors.push(createRowError(row, 'group', error));
      failedGroupIds.add(groupId);
    }
  }

  function addNote(note: string, groupId: string): void {
    const groupIds = plan.groupIdsByNote.get(note) ?? new Set();
    plan.groupIdsByNote.set(note, groupIds.add(groupId || 'This group'));
  }

  /** A failed row could describe any topic of its group, so that group keeps all of them. */
  function removeOmittedTopics(group: ConsumerGroup, rows: RowsByTopicName): ConsumerGroup {
    const mayHaveFailedRow = failedGroupIds.has(group.groupId) || failedGroupIds.has(null);
    const topicNames =
      options.mode === 'replace' && !mayHaveFailedRow ? listOmittedTopicNames(group, rows) : [];
    if (topicNames.length === 0) {
      return group;
    }
    addNote(
      `Replace removes ${formatTopicNames(topicNames)} from the group, with the lag and snapshots.`,
      group.groupId,
    );
    return {
      ...group,
      subscriptions: group.subscriptions.filter(({topicName}) => rows.has(topicName)),
    };
  }

  function mergeGroup([groupId, rowsByTopicName]: [string, RowsByTopicName]): void {
    const draft = draftsByGroupId.get(groupId);
    const rows = Array.from(rowsByTopicName.values());
    const group = draft
      ? removeOmittedTopics(draft.record, rowsByTopicName)
      : createGroup({id: createId(), workspaceId, groupId, subscriptions: []});
    const merge = isPlanningFile(parsed.kind)
      ? mergePlanningRows(group, rows, context)
      : mergeToolRows(group, rows, topicDraftsByName, context);
    const sourceText = rows.map(row => row.sourceText).join('\n');
    if (draft) {
      updateDraft(draft, merge.group, sourceText);
    } else {
      plan.drafts.push(createNewDraft(merge.group, sourceText));
    }
    merge.rows.forEach(row => plan.acceptedRows.push(row));
    merge.notes.forEach(note => addNote(note, groupId));
    plan.needsInterval ||= merge.needsInterval;
    if (merge.captures?.length) {
      plan.capturesByRecordId.set(group.id, merge.captures);
    }
  }

  yield* runPasses([
    createItemPass(() => parsed.groups, collectRow),
    createItemPass(() => Array.from(rowsByGroupId), mergeGroup),
  ]);
  return plan;
}
