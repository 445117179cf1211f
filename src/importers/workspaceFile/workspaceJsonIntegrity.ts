import {isOwnerMissing} from '../../domain/decisions/decisionRules';
import {isFinalDisposition} from '../../domain/decisions/decisionStatus';
import type {Decision} from '../../domain/schemas';
import {createEntityLookup} from '../../domain/workspace/workspaceData';
import type {WorkspaceData} from '../../domain/workspace/workspaceData';

// Each function returns a user-visible description of the first violation that it finds.

function findDuplicate(values: string[], subject: string): string | undefined {
  const seenValues = new Set<string>();
  for (const value of values) {
    if (seenValues.has(value)) {
      return `${subject} "${value}" appears twice.`;
    }
    seenValues.add(value);
  }
  return undefined;
}

function findUniquenessViolation(data: WorkspaceData): string | undefined {
  const {topics, groups, evidence, decisions, imports} = data;
  const ids = [...topics, ...groups, ...evidence, ...decisions, ...imports].map(row => row.id);
  const topicNames = topics.map(topic => topic.name);
  const groupIds = groups.map(group => group.groupId);
  return (
    findDuplicate(ids, 'The record id') ??
    findDuplicate(topicNames, 'The topic') ??
    findDuplicate(groupIds, 'The group')
  );
}

function findReferenceViolation(data: WorkspaceData): string | undefined {
  const {workspace, assumptions, topics, groups, evidence, decisions, imports} = data;
  const ownedRows = [assumptions, ...topics, ...groups, ...decisions, ...imports];
  if (ownedRows.some(row => row.workspaceId !== workspace.id)) {
    return 'The file has records of another workspace.';
  }

  const {getTopic, getGroup} = createEntityLookup(data);
  const danglingGroup = groups.find(
    ({topicId, topicName}) => topicId !== null && getTopic(topicId)?.name !== topicName,
  );
  if (danglingGroup !== undefined) {
    return `The group "${danglingGroup.groupId}" is linked to a topic that is not in the file.`;
  }

  const danglingEvidence = evidence.find(
    ({entityType, entityId}) =>
      (entityType === 'topic' ? getTopic(entityId) : getGroup(entityId)) === undefined,
  );
  if (danglingEvidence !== undefined) {
    const {id, entityType} = danglingEvidence;
    return `The evidence "${id}" belongs to a ${entityType} that is not in the file.`;
  }
  return undefined;
}

/** A decision outlives its entity, so `entityId` need not resolve. */
function findDecisionViolation(decisions: readonly Decision[]): string | undefined {
  for (const {title, disposition, owner, decidedAt, entityType, entityId} of decisions) {
    if (isOwnerMissing({disposition, owner})) {
      return `The decision "${title}" is ${disposition} but has no owner.`;
    }
    if (isFinalDisposition(disposition) && decidedAt === null) {
      return `The decision "${title}" is ${disposition} but has no decided date.`;
    }
    if ((entityType === null) !== (entityId === null)) {
      return `The decision "${title}" has an incomplete link to a topic or group.`;
    }
  }
  return undefined;
}

/** Checks the constraints that span fields or records, which the record schemas do not cover. */
export function findIntegrityViolation(data: WorkspaceData): string | undefined {
  return (
    findUniquenessViolation(data) ??
    findReferenceViolation(data) ??
    findDecisionViolation(data.decisions)
  );
}
