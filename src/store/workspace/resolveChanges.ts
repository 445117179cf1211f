import type {z} from 'zod';
import type {ConsumerGroup, EntityType, Topic} from '../../domain/schemas';
import type {RecordChanges, TableChanges} from '../../domain/workspace/workspaceData';
import {DuplicateNameError} from '../errors';
import {ROW_SCHEMAS} from '../tables';
import type {ChangedRows, RowChanges} from '../tables';
import {findFinding} from './findingList';
import {resolveEvidence} from './resolveEvidence';
import type {WorkspaceState} from './workspaceState';

type StoredRecord = {id: string; workspaceId: string};

function validateRows<Row extends StoredRecord>(
  tableChanges: TableChanges<Row> | undefined,
  schema: z.ZodType<Row>,
  workspaceId: string,
  normalizeRow: (row: Row) => Row = row => row,
): ChangedRows<Row> {
  const rows: ChangedRows<Row> = new Map();
  for (const id of tableChanges?.deletedIds ?? []) {
    rows.set(id, undefined);
  }
  for (const upsert of tableChanges?.upserts ?? []) {
    const row = schema.parse(upsert);
    if (row.workspaceId !== workspaceId) {
      throw new Error(
        `Record id=${row.id} has workspaceId=${row.workspaceId}, expected ${workspaceId}`,
      );
    }
    rows.set(row.id, normalizeRow(row));
  }
  return rows;
}

function clearIfEqual<Row>(row: Row, proposedField: keyof Row, currentField: keyof Row): Row {
  const isRedundant = row[proposedField] !== null && row[proposedField] === row[currentField];
  return isRedundant ? {...row, [proposedField]: null} : row;
}

function clearRedundantTopicProposals(topic: Topic): Topic {
  const row = clearIfEqual(topic, 'proposedPartitions', 'partitions');
  return clearIfEqual(row, 'proposedReplicationFactor', 'replicationFactor');
}

function clearRedundantGroupProposals(group: ConsumerGroup): ConsumerGroup {
  let row = clearIfEqual(group, 'proposedConsumers', 'consumers');
  row = clearIfEqual(row, 'proposedPerConsumerRate', 'perConsumerRate');
  return clearIfEqual(row, 'proposedProduceRate', 'produceRate');
}

/**
 * Returns a function that gives the id of the record with a name once `changedRows` apply, or
 * null. Throws `DuplicateNameError` if two records would share a name.
 */
function indexUniqueNames<Row>(
  state: WorkspaceState,
  entityType: EntityType,
  changedRows: ChangedRows<Row>,
  getName: (row: Row) => string,
): (name: string) => string | null {
  const changedIdsByName = new Map<string, string>();
  function findIdByName(name: string): string | null {
    const changedId = changedIdsByName.get(name);
    if (changedId !== undefined) {
      return changedId;
    }
    const stored = findFinding(state.findingsByName, {entityType, name});
    return stored === undefined || changedRows.has(stored.id) ? null : stored.id;
  }

  changedRows.forEach((row, id) => {
    if (row !== undefined) {
      const name = getName(row);
      if (findIdByName(name) !== null) {
        throw new DuplicateNameError(entityType, name);
      }
      changedIdsByName.set(name, id);
    }
  });
  return findIdByName;
}

/** Adds to `groups` each group whose `topicId` or `topicName` no longer matches the topics. */
function relinkGroups(
  state: WorkspaceState,
  topics: ChangedRows<Topic>,
  groups: ChangedRows<ConsumerGroup>,
  findTopicId: (name: string) => string | null,
): void {
  /** Added, renamed and deleted topics. A deleted topic has no name. */
  const newNamesByTopicId = new Map<string | null, string | undefined>();
  topics.forEach((topic, id) => {
    if (topic?.name !== state.topics.get(id)?.name) {
      newNamesByTopicId.set(id, topic?.name);
    }
  });

  function relinkGroup(group: ConsumerGroup | undefined): void {
    if (group === undefined) {
      return;
    }
    const topicName = newNamesByTopicId.get(group.topicId) ?? group.topicName;
    const topicId = findTopicId(topicName);
    if (topicName !== group.topicName || topicId !== group.topicId) {
      groups.set(group.id, {...group, topicId, topicName});
    }
  }

  groups.forEach(relinkGroup);
  if (newNamesByTopicId.size > 0) {
    for (const group of state.groups.listValues()) {
      const isAffected = group.topicId === null || newNamesByTopicId.has(group.topicId);
      if (isAffected && !groups.has(group.id)) {
        relinkGroup(group);
      }
    }
  }
}

/**
 * Validates `changes` and completes them, so that these invariants hold after every command:
 * - Each record matches its schema, and names are unique. Otherwise this function throws.
 * - A proposed value equal to the current one is null.
 * - A group is linked to the topic named `topicName`, and follows a rename of that topic.
 * - Evidence exists only for existing records. Decisions outlive their entity.
 */
export function resolveChanges(state: WorkspaceState, changes: RecordChanges): RowChanges {
  const {workspaceId} = state.assumptions;
  const assumptions: RowChanges['assumptions'] = new Map();
  if (changes.assumptions !== undefined) {
    assumptions.set(
      workspaceId,
      ROW_SCHEMAS.assumptions.parse({...changes.assumptions, workspaceId}),
    );
  }

  const topics = validateRows(
    changes.topics,
    ROW_SCHEMAS.topics,
    workspaceId,
    clearRedundantTopicProposals,
  );
  const groups = validateRows(
    changes.groups,
    ROW_SCHEMAS.groups,
    workspaceId,
    clearRedundantGroupProposals,
  );
  const findTopicId = indexUniqueNames(state, 'topic', topics, topic => topic.name);
  relinkGroups(state, topics, groups, findTopicId);
  // Nothing refers to a group by name, so only the uniqueness check is needed.
  indexUniqueNames(state, 'group', groups, group => group.groupId);

  return {
    assumptions,
    topics,
    groups,
    evidence: resolveEvidence(state, changes.evidence, {topics, groups}),
    decisions: validateRows(changes.decisions, ROW_SCHEMAS.decisions, workspaceId),
    imports: validateRows(changes.imports, ROW_SCHEMAS.imports, workspaceId),
  };
}
