import {assumptionsSchema} from '../../domain/schemas';
import type {Assumptions, ConsumerGroup, EntityType, Topic} from '../../domain/schemas';
import {linkGroup, listTopicNames, mapSubscriptions} from '../../domain/workspace/subscriptions';
import {
  mapTableTasks,
  ON_DEMAND_TABLE_IDS,
  RESIDENT_TABLE_IDS,
  TABLE_IDS,
  TABLE_SCHEMAS,
} from '../../domain/workspace/tables';
import type {StoredRecord, TableId, TableRecords} from '../../domain/workspace/tables';
import type {RecordChanges, TableChanges} from '../../domain/workspace/workspaceData';
import {visitItems} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import {DuplicateNameError} from '../errors';
import type {WorkspaceQueries} from '../types';

/** New records by id. An undefined record is a deletion. */
export type ChangedRecords<Row> = Map<string, Row | undefined>;

export type ChangedRecordMaps<Ids extends TableId> = {
  [Id in Ids]: ChangedRecords<TableRecords[Id]>;
};

export type ResolvedChanges = {
  assumptions: Assumptions | undefined;
  records: ChangedRecordMaps<TableId>;
};

function* validateRecords(
  tableId: TableId,
  tableChanges: TableChanges<StoredRecord> | undefined,
  workspaceId: string,
): IncrementalTask<ChangedRecords<StoredRecord>> {
  const records: ChangedRecords<StoredRecord> = new Map();
  tableChanges?.deletedIds?.forEach(id => records.set(id, undefined));
  yield* visitItems(tableChanges?.upserts ?? [], upsert => {
    const record: StoredRecord = TABLE_SCHEMAS[tableId].parse(upsert);
    if ((record.workspaceId ?? workspaceId) !== workspaceId) {
      throw new Error(
        `Record id=${record.id} has workspaceId=${record.workspaceId}, expected ${workspaceId}`,
      );
    }
    records.set(record.id, record);
  });
  return records;
}

type NameLookup<Row> = {
  getName(row: Row): string;
  getStoredRecord(id: string): Row | undefined;
  findStoredRecord(name: string): StoredRecord | undefined;
};

/**
 * Returns a function that gives the id of the record with a name once `changedRows` apply, or
 * null. Throws `DuplicateNameError` if two records would share a name.
 */
function indexUniqueNames<Row>(
  entityType: EntityType,
  changedRows: ChangedRecords<Row>,
  {getName, getStoredRecord, findStoredRecord}: NameLookup<Row>,
): (name: string) => string | null {
  const changedIdsByName = new Map<string, string>();
  function findIdByName(name: string): string | null {
    const changedId = changedIdsByName.get(name);
    if (changedId !== undefined) {
      return changedId;
    }
    const stored = findStoredRecord(name);
    return stored === undefined || changedRows.has(stored.id) ? null : stored.id;
  }

  changedRows.forEach((row, id) => {
    if (row !== undefined) {
      const name = getName(row);
      const stored = getStoredRecord(id);
      // Stored names are unique, and the first `findStoredRecord` after a commit indexes them all.
      const keepsName = stored !== undefined && getName(stored) === name;
      if (keepsName ? changedIdsByName.has(name) : findIdByName(name) !== null) {
        throw new DuplicateNameError(entityType, name);
      }
      changedIdsByName.set(name, id);
    }
  });
  return findIdByName;
}

/** Adds to `groups` each group with a subscription that no longer matches the topics. */
function* relinkGroups(
  queries: WorkspaceQueries,
  topics: ChangedRecords<Topic>,
  groups: ChangedRecords<ConsumerGroup>,
  findTopicId: (name: string) => string | null,
): IncrementalTask<void> {
  /** Added, renamed and deleted topics. A deleted topic has no name. */
  const newNamesByTopicId = new Map<string | null, string | undefined>();
  topics.forEach((topic, id) => {
    if (topic?.name !== queries.getTopic(id)?.name) {
      newNamesByTopicId.set(id, topic?.name);
    }
  });

  function relinkGroup(group: ConsumerGroup | undefined): void {
    if (group === undefined) {
      return;
    }
    const renamedGroup = mapSubscriptions(group, subscription => {
      const topicName = newNamesByTopicId.get(subscription.topicId);
      // A group lists each name once, so the subscription that already has it takes the link.
      return topicName === undefined || listTopicNames(group).includes(topicName)
        ? subscription
        : {...subscription, topicName};
    });
    const linkedGroup = linkGroup(renamedGroup, findTopicId);
    if (linkedGroup !== group) {
      groups.set(group.id, linkedGroup);
    }
  }

  yield* visitItems(Array.from(groups.values()), relinkGroup);
  if (newNamesByTopicId.size > 0) {
    for (const {group} of queries.listGroupFindings()) {
      const isAffected = group.subscriptions.some(
        ({topicId}) => topicId === null || newNamesByTopicId.has(topicId),
      );
      if (isAffected && !groups.has(group.id)) {
        relinkGroup(group);
      }
    }
  }
}

function assertEntitiesExist(queries: WorkspaceQueries, records: ResolvedChanges['records']): void {
  function hasEntity(id: string): boolean {
    return RESIDENT_TABLE_IDS.some(tableId =>
      records[tableId].has(id)
        ? records[tableId].get(id) !== undefined
        : queries.hasRecord(tableId, id),
    );
  }

  for (const tableId of ON_DEMAND_TABLE_IDS) {
    records[tableId].forEach((record: StoredRecord | undefined) => {
      if (typeof record?.entityId === 'string' && !hasEntity(record.entityId)) {
        throw new Error(
          `Record id=${record.id} of tableId=${tableId} refers to a missing entityId=${record.entityId}`,
        );
      }
    });
  }
}

/**
 * Validates `changes` and completes them, so that these invariants hold after every command:
 * - Each record matches its schema, and names are unique. Otherwise this function throws.
 * - A subscription is linked to the topic named `topicName`, and follows a rename of that topic.
 * - An on-demand record is added only to an existing entity. Decisions outlive their entity.
 */
export function* resolveChanges(
  queries: WorkspaceQueries,
  changes: RecordChanges,
): IncrementalTask<ResolvedChanges> {
  const workspaceId = queries.getWorkspace().id;
  const assumptions =
    changes.assumptions && assumptionsSchema.parse({...changes.assumptions, workspaceId});
  const records = yield* mapTableTasks<ResolvedChanges['records']>(TABLE_IDS, tableId =>
    validateRecords(tableId, changes[tableId], workspaceId),
  );
  const {topics, groups} = records;

  const findTopicId = indexUniqueNames('topic', topics, {
    getName: topic => topic.name,
    getStoredRecord: queries.getTopic,
    findStoredRecord: queries.findTopicByName,
  });
  yield* relinkGroups(queries, topics, groups, findTopicId);
  // Nothing refers to a group by name, so only the uniqueness check is needed.
  indexUniqueNames('group', groups, {
    getName: group => group.groupId,
    getStoredRecord: queries.getGroup,
    findStoredRecord: queries.findGroupByGroupId,
  });
  assertEntitiesExist(queries, records);
  return {assumptions, records};
}
