import {createGroup} from '../../domain/schemas';
import type {ConsumerGroup, Topic} from '../../domain/schemas';
import {
  formatPerTopicId,
  getKafkaGroupId,
  parseKafkaGroupId,
} from '../../domain/workspace/kafkaGroupId';
import {visitItems} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import {mergeSnapshot} from '../offsets/mergeSnapshot';
import type {ParsedGroup, RowError} from '../types';
import {createRowError, isPlanningFile} from '../validateRecords';
import type {FieldError} from '../validateRecords';
import {createNewDraft, createStoredDraft, updateDraft} from './drafts';
import {applyPatch, clearReachedProposals, createPatch} from './mergeFields';
import {findPartitionError} from './observedPartitions';
import type {Draft, PlanContext} from './types';

type GroupDraft = Draft<ConsumerGroup>;

type GroupPlan = {
  drafts: GroupDraft[];
  acceptedRows: ParsedGroup[];
  rowErrors: RowError[];
  /** The ids of the groups that each snapshot note applies to. */
  groupIdsByNote: Map<string, Set<string>>;
  needsInterval: boolean;
};

function findRowError(row: ParsedGroup, draft: GroupDraft | undefined): FieldError | null {
  if (!row.topicName) {
    return {field: 'topicName', message: 'A new group needs a topic.'};
  }
  if (draft?.isListed) {
    return {field: 'groupId', message: 'An earlier row describes the same group and topic.'};
  }
  return null;
}

/** Returns the fields that the snapshots of `row` change, and adds their notes to `plan`. */
function planSnapshot(
  row: ParsedGroup,
  stored: ConsumerGroup | undefined,
  topic: Topic | undefined,
  plan: GroupPlan,
  {timestamp, options}: PlanContext,
): Partial<ConsumerGroup> {
  const {fields, notes, needsInterval} = mergeSnapshot(stored, row, {
    importedAt: timestamp,
    intervalSeconds: options.intervalSeconds,
    topicPartitionCount: topic?.partitions,
  });
  plan.needsInterval ||= needsInterval;
  notes.forEach(note => {
    const groupIds = plan.groupIdsByNote.get(note) ?? new Set();
    plan.groupIdsByNote.set(note, groupIds.add(row.groupId ?? row.topicName));
  });
  return fields;
}

/**
 * Applies the input's group rows to drafts of `storedGroups`. A row matches a record by Kafka's
 * group id and the topic. A planning file's row matches by group id first, so that it can move the
 * group to another topic or omit the topic.
 */
export function* planGroups(
  storedGroups: readonly ConsumerGroup[],
  topicDraftsByName: ReadonlyMap<string, Draft<Topic>>,
  context: PlanContext,
): IncrementalTask<GroupPlan> {
  const plan: GroupPlan = {
    drafts: storedGroups.map(createStoredDraft),
    acceptedRows: [],
    rowErrors: [],
    groupIdsByNote: new Map(),
    needsInterval: false,
  };
  const isToolOutput = !isPlanningFile(context.parsed.kind);
  const draftsByGroupId = new Map<string, GroupDraft>();
  const draftsByPerTopicId = new Map<string, GroupDraft>();
  plan.drafts.forEach(draft => {
    const {record} = draft;
    draftsByGroupId.set(record.groupId, draft);
    draftsByPerTopicId.set(formatPerTopicId(getKafkaGroupId(record), record.topicName), draft);
  });

  yield* visitItems(context.parsed.groups, parsedRow => {
    const groupId = parsedRow.groupId ?? context.options.groupId ?? '';
    const draftWithSameId = isToolOutput ? undefined : draftsByGroupId.get(groupId);
    const topicName = parsedRow.topicName || (draftWithSameId?.record.topicName ?? '');
    const row =
      parsedRow.groupId && parsedRow.topicName
        ? parsedRow
        : {...parsedRow, groupId: groupId || null, topicName};
    const perTopicId = formatPerTopicId(parseKafkaGroupId(groupId, topicName), topicName);
    const draft = draftWithSameId ?? draftsByPerTopicId.get(perTopicId);
    const topicDraft = topicDraftsByName.get(topicName);

    const error = findRowError(row, draft) ?? findPartitionError(row, topicDraft, context);
    if (error !== null) {
      plan.rowErrors.push(createRowError(row, 'group', error));
      return;
    }

    const snapshotFields = isToolOutput
      ? planSnapshot(row, draft?.record, topicDraft?.record, plan, context)
      : null;
    plan.acceptedRows.push(snapshotFields ? applyMeasuredRates(row, snapshotFields) : row);
    if (draft !== undefined) {
      const patch = snapshotFields ?? createPatch(draft.record, row, context);
      patch.groupId = draft.record.groupId;
      const record = applyPatch(moveToTopic(draft.record, topicName), patch);
      updateDraft(draft, record, row.sourceText);
      return;
    }
    // `createGroup` copies only group fields, and replaces null with each field's default.
    const group = createGroup((snapshotFields ?? row) as ConsumerGroup);
    group.id = context.createId();
    group.workspaceId = context.workspaceId;
    group.groupId = groupId;
    group.topicId = topicDraft?.record.id ?? null;
    group.topicName = topicName;
    clearReachedProposals(group);
    const newDraft = createNewDraft(group, row.sourceText);
    plan.drafts.push(newDraft);
    draftsByPerTopicId.set(perTopicId, newDraft);
  });
  return plan;
}

/** The preview shows the rates that are stored, which the parser's unchecked ones may not be. */
function applyMeasuredRates(row: ParsedGroup, fields: Partial<ConsumerGroup>): ParsedGroup {
  return {...row, produceRate: fields.produceRate, perConsumerRate: fields.perConsumerRate};
}

/** Per-partition values describe one topic, so a group loses them when its topic changes. */
function moveToTopic(group: ConsumerGroup, topicName: string): ConsumerGroup {
  return group.topicName === topicName
    ? group
    : {...group, topicName, partitionLags: null, partitionProduceRates: null, snapshot: null};
}
