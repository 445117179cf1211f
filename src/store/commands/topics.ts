import {createTopic} from '../../domain/schemas';
import type {Topic, TopicFields} from '../../domain/schemas';
import type {CommandContext, Commit, WorkspaceStore} from '../types';
import {applyPatch} from './applyPatch';
import {buildEvidenceChanges} from './evidence';
import type {EvidenceEdits} from './evidence';

/** Without `recordId` the topic is new, and `fields` must have `name` and `partitions`. */
export type TopicEdit = {
  recordId?: string;
  fields: Partial<TopicFields>;
  evidenceEdits?: EvidenceEdits;
};

function buildTopic({recordId, fields}: TopicEdit, {queries, createId}: CommandContext): Topic {
  if (recordId !== undefined) {
    const storedTopic = queries.getTopic(recordId);
    if (storedTopic === undefined) {
      throw new Error(`Topic does not exist: recordId=${recordId}`);
    }
    return applyPatch(storedTopic, fields);
  }
  const {name, partitions} = fields;
  if (name === undefined || partitions === undefined) {
    throw new Error(`New topic lacks a required field: name=${name} partitions=${partitions}`);
  }
  const workspaceId = queries.getWorkspace().id;
  return createTopic({...fields, id: createId(), workspaceId, name, partitions});
}

/** Rejects with `DuplicateNameError` if another topic has the name. */
export function saveTopic(store: WorkspaceStore, edit: TopicEdit): Promise<Commit | null> {
  return store.runCommand(context => {
    const topic = buildTopic(edit, context);
    return {
      topics: {upserts: [topic]},
      evidence: buildEvidenceChanges('topic', topic.id, edit.evidenceEdits, context),
    };
  });
}

export function deleteTopic(
  store: WorkspaceStore,
  recordId: string,
  linkedGroupAction: 'delete' | 'unlink',
): Promise<Commit | null> {
  return store.runCommand(({queries}) => {
    const linkedGroups = linkedGroupAction === 'delete' ? queries.listTopicGroups(recordId) : [];
    // A group that also reads other topics loses only this one.
    const remainingGroups = linkedGroups.map(group => ({
      ...group,
      subscriptions: group.subscriptions.filter(({topicId}) => topicId !== recordId),
    }));
    return {
      topics: {deletedIds: [recordId]},
      groups: {
        upserts: remainingGroups.filter(group => group.subscriptions.length > 0),
        deletedIds: remainingGroups.flatMap(group =>
          group.subscriptions.length > 0 ? [] : group.id,
        ),
      },
    };
  });
}
