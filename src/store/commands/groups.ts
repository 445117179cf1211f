import {createGroup} from '../../domain/schemas';
import type {ConsumerGroup, GroupFields} from '../../domain/schemas';
import type {CommandContext, Commit, WorkspaceStore} from '../types';
import {applyPatch} from './applyPatch';
import {buildEvidenceChanges} from './evidence';
import type {EvidenceEdits} from './evidence';

/** Without `recordId` the group is new, and `fields` must have `groupId` and `topicName`. */
export type GroupEdit = {
  recordId?: string;
  fields: Partial<GroupFields>;
  evidenceEdits?: EvidenceEdits;
};

function patchGroup(storedGroup: ConsumerGroup, fields: Partial<GroupFields>): ConsumerGroup {
  const group = applyPatch(storedGroup, fields);
  const hasLeftLinkedTopic =
    storedGroup.topicId !== null && group.topicName !== storedGroup.topicName;
  // Per-partition figures describe the previous topic and would distort estimates on the new one.
  return hasLeftLinkedTopic
    ? {...group, partitionLags: null, partitionProduceRates: null, snapshot: null}
    : group;
}

function buildGroup(
  {recordId, fields}: GroupEdit,
  {queries, createId}: CommandContext,
): ConsumerGroup {
  if (recordId !== undefined) {
    const storedGroup = queries.getGroup(recordId);
    if (storedGroup === undefined) {
      throw new Error(`Group does not exist: recordId=${recordId}`);
    }
    return patchGroup(storedGroup, fields);
  }
  const {groupId, topicName} = fields;
  if (groupId === undefined || topicName === undefined) {
    throw new Error(`New group lacks a required field: groupId=${groupId} topicName=${topicName}`);
  }
  const workspaceId = queries.getWorkspace().id;
  return createGroup({...fields, id: createId(), workspaceId, groupId, topicName});
}

/** Links the group by `topicName`. Rejects with `DuplicateNameError` if `groupId` is in use. */
export function saveGroup(store: WorkspaceStore, edit: GroupEdit): Promise<Commit | null> {
  return store.runCommand(context => {
    const group = buildGroup(edit, context);
    return {
      groups: {upserts: [group]},
      evidence: buildEvidenceChanges('group', group.id, edit.evidenceEdits, context),
    };
  });
}

export function deleteGroup(store: WorkspaceStore, recordId: string): Promise<Commit | null> {
  return store.runCommand(() => ({groups: {deletedIds: [recordId]}}));
}
