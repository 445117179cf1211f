import {isOwnerMissing} from '../../domain/decisions/decisionRules';
import {isFinalDisposition, listHeldChanges} from '../../domain/decisions/decisionStatus';
import {getChangeKey} from '../../domain/decisions/entityChanges';
import type {Decision} from '../../domain/schemas';
import {ON_DEMAND_TABLE_IDS, TABLE_IDS} from '../../domain/workspace/tables';
import type {StoredRecord} from '../../domain/workspace/tables';
import {createEntityLookup, createOrphanPredicate} from '../../domain/workspace/workspaceData';
import type {WorkspaceData} from '../../domain/workspace/workspaceData';

// Each function returns a user-visible description of the first violation that it finds.

/** Ids are bound as SQL text, where drivers truncate at NUL and replace lone surrogates. */
const STORABLE_ID_PATTERN = /^(?:[ -\uD7FF\uE000-\uFFFC]|[\uD800-\uDBFF][\uDC00-\uDFFF])+$/;

function listRecords(data: WorkspaceData): StoredRecord[] {
  return TABLE_IDS.flatMap((tableId): readonly StoredRecord[] => data[tableId]);
}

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
  const {topics, groups} = data;
  const ids = listRecords(data).map(record => record.id);
  if (!ids.concat(data.workspace.id).every(id => STORABLE_ID_PATTERN.test(id))) {
    return 'A record id has a character that cannot be stored.';
  }
  const topicNames = topics.map(topic => topic.name);
  const groupIds = groups.map(group => group.groupId);
  return (
    findDuplicate(ids, 'The record id') ??
    findDuplicate(topicNames, 'The topic') ??
    findDuplicate(groupIds, 'The group')
  );
}

function findReferenceViolation(data: WorkspaceData): string | undefined {
  const {workspace, assumptions, groups} = data;
  const records = [assumptions, ...listRecords(data)];
  if (records.some(({workspaceId = workspace.id}) => workspaceId !== workspace.id)) {
    return 'The file has records of another workspace.';
  }

  const {getTopic} = createEntityLookup(data);
  const danglingGroup = groups.find(group =>
    group.subscriptions.some(
      ({topicId, topicName}) => topicId !== null && getTopic(topicId)?.name !== topicName,
    ),
  );
  if (danglingGroup !== undefined) {
    return `The group "${danglingGroup.groupId}" is linked to a topic that is not in the file.`;
  }

  const isOrphan = createOrphanPredicate(data);
  for (const tableId of ON_DEMAND_TABLE_IDS) {
    const orphan = data[tableId].find(isOrphan);
    if (orphan !== undefined) {
      return `The ${tableId} entry "${orphan.id}" belongs to a record that is not in the file.`;
    }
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
  const heldKeys = decisions.flatMap(listHeldChanges).map(getChangeKey);
  return new Set(heldKeys).size < heldKeys.length
    ? 'Two decisions are in force on the same change.'
    : undefined;
}

/** Checks the constraints that span fields or records, which the record schemas do not cover. */
export function findIntegrityViolation(data: WorkspaceData): string | undefined {
  return (
    findUniquenessViolation(data) ??
    findReferenceViolation(data) ??
    findDecisionViolation(data.decisions)
  );
}
