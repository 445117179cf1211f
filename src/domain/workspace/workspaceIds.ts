import {createGroup, createTopic} from '../schemas';
import type {WorkspaceData} from './workspaceData';

/**
 * Returns `data` with a new id for the workspace and for each record. References follow, including
 * those to removed entities, so decisions about one removed entity still share its id.
 */
export function remapWorkspaceIds(data: WorkspaceData, createId: () => string): WorkspaceData {
  const workspaceId = createId();
  const newIdsByOldId = new Map<string, string>();

  function remapId(oldId: string): string {
    let newId = newIdsByOldId.get(oldId);
    if (newId === undefined) {
      newId = createId();
      newIdsByOldId.set(oldId, newId);
    }
    return newId;
  }

  return {
    workspace: {...data.workspace, id: workspaceId},
    assumptions: {...data.assumptions, workspaceId},
    // The factories copy a record faster than object spread does on Hermes.
    topics: data.topics.map(topic =>
      Object.assign(createTopic(topic), {id: remapId(topic.id), workspaceId}),
    ),
    groups: data.groups.map(group =>
      Object.assign(createGroup(group), {
        id: remapId(group.id),
        workspaceId,
        topicId: group.topicId === null ? null : remapId(group.topicId),
      }),
    ),
    evidence: data.evidence.map(entry => ({
      ...entry,
      id: remapId(entry.id),
      entityId: remapId(entry.entityId),
    })),
    decisions: data.decisions.map(decision => ({
      ...decision,
      id: remapId(decision.id),
      workspaceId,
      entityId: decision.entityId === null ? null : remapId(decision.entityId),
      decidedChanges:
        decision.decidedChanges?.map(change => ({...change, entityId: remapId(change.entityId)})) ??
        null,
    })),
    imports: data.imports.map(record => ({...record, id: remapId(record.id), workspaceId})),
  };
}
