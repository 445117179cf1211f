import {findOpenIncident, updateIncident} from '../../domain/incidents/incident';
import {createGroup} from '../../domain/schemas';
import type {ConsumerGroup, GroupFields} from '../../domain/schemas';
import {mapSubscriptions} from '../../domain/workspace/subscriptions';
import type {CommandContext, Commit, WorkspaceStore} from '../types';
import {applyPatch} from './applyPatch';
import {buildEvidenceChanges} from './evidence';
import type {EvidenceEdits} from './evidence';

/** Without `recordId` the group is new, and `fields` must have `groupId` and `subscriptions`. */
export type GroupEdit = {
  recordId?: string;
  fields: Partial<GroupFields>;
  evidenceEdits?: EvidenceEdits;
};

export function requireGroup({queries}: CommandContext, recordId: string): ConsumerGroup {
  const group = queries.getGroup(recordId);
  if (group === undefined) {
    throw new Error(`Group does not exist: recordId=${recordId}`);
  }
  return group;
}

function buildGroup({recordId, fields}: GroupEdit, context: CommandContext): ConsumerGroup {
  if (recordId !== undefined) {
    return applyPatch(requireGroup(context, recordId), fields);
  }
  const {groupId, subscriptions} = fields;
  if (groupId === undefined || subscriptions === undefined) {
    throw new Error(
      `New group lacks a required field: groupId=${groupId} subscriptionCount=${subscriptions?.length}`,
    );
  }
  const workspaceId = context.queries.getWorkspace().id;
  return createGroup({...fields, id: context.createId(), workspaceId, groupId, subscriptions});
}

/** Typed values can complete the first estimate from a recent snapshot. */
function startFirstIncident(
  group: ConsumerGroup,
  {queries, timestamp}: CommandContext,
): ConsumerGroup {
  if (group.incident !== null || group.historyRange === null) {
    return group;
  }
  const updatedGroup = updateIncident(group, [], queries, queries.getAssumptions());
  return findOpenIncident(updatedGroup, timestamp) === null ? group : updatedGroup;
}

/** Links the group by `subscriptions`. Rejects with `DuplicateNameError` if `groupId` is in use. */
export function saveGroup(store: WorkspaceStore, edit: GroupEdit): Promise<Commit | null> {
  return store.runCommand(context => {
    const group = startFirstIncident(buildGroup(edit, context), context);
    return {
      groups: {upserts: [group]},
      evidence: buildEvidenceChanges('group', group.id, edit.evidenceEdits, context),
    };
  });
}

export function deleteGroup(store: WorkspaceStore, recordId: string): Promise<Commit | null> {
  return store.runCommand(() => ({groups: {deletedIds: [recordId]}}));
}

/** Records that the group no longer reads `topicNames`. Their values stay stored. */
export function retireTopics(
  store: WorkspaceStore,
  recordId: string,
  topicNames: readonly string[],
): Promise<Commit | null> {
  const retiredNames = new Set(topicNames);
  return store.runCommand(context => {
    const group = mapSubscriptions(requireGroup(context, recordId), subscription =>
      retiredNames.has(subscription.topicName) ? {...subscription, isRetired: true} : subscription,
    );
    return {groups: {upserts: [group]}};
  });
}
