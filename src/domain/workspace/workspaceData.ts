import {DEFAULT_ASSUMPTIONS, SCHEMA_VERSION} from '../schemas';
import type {Assumptions, Cluster, ConsumerGroup, Topic, Workspace} from '../schemas';
import {mapTables, RESIDENT_TABLE_IDS, TABLE_IDS} from './tables';
import type {
  OnDemandTableId,
  RecordLists,
  ResidentTableId,
  StoredRecord,
  TableId,
  TableRecords,
} from './tables';

/** The records that are in memory while a workspace is open. Array order has no meaning. */
export type ResidentData = {
  workspace: Workspace;
  assumptions: Assumptions;
} & RecordLists<ResidentTableId>;

/** Every stored record of one workspace. */
export type WorkspaceData = ResidentData & RecordLists<OnDemandTableId>;

export type TableChanges<Row> = {upserts?: readonly Row[]; deletedIds?: readonly string[]};

export type ChangesByTable = {[Id in TableId]?: TableChanges<TableRecords[Id]>};

/** The writes of one command, applied atomically. */
export type RecordChanges = ChangesByTable & {assumptions?: Assumptions};

/** The non-deterministic inputs of a function that creates records. `timestamp` is ISO 8601. */
export type CreationContext = {timestamp: string; createId: () => string};

export interface EntityLookup {
  getTopic(id: string): Topic | undefined;
  getGroup(id: string): ConsumerGroup | undefined;
  getCluster(): Cluster | undefined;
}

/** `current` ignores every proposal; `proposed` applies each one that is set. */
export type Scenario = 'current' | 'proposed';

export function createEmptyWorkspaceData(name: string, context: CreationContext): WorkspaceData {
  const id = context.createId();
  return {
    workspace: {
      id,
      name,
      createdAt: context.timestamp,
      updatedAt: context.timestamp,
      schemaVersion: SCHEMA_VERSION,
    },
    assumptions: {workspaceId: id, ...DEFAULT_ASSUMPTIONS},
    ...mapTables<RecordLists<TableId>>(TABLE_IDS, () => []),
  };
}

export function createEntityLookup(
  data: Pick<WorkspaceData, 'topics' | 'groups'> & Partial<Pick<WorkspaceData, 'clusters'>>,
): EntityLookup {
  const topicsById = new Map(data.topics.map(topic => [topic.id, topic]));
  const groupsById = new Map(data.groups.map(group => [group.id, group]));
  return {
    getTopic: id => topicsById.get(id),
    getGroup: id => groupsById.get(id),
    getCluster: () => data.clusters?.[0],
  };
}

/** Record ids are scoped to their workspace, so a copy keeps them and every reference to them. */
export function replaceWorkspaceId(data: WorkspaceData, workspaceId: string): WorkspaceData {
  return {
    workspace: {...data.workspace, id: workspaceId},
    assumptions: {...data.assumptions, workspaceId},
    ...mapTables<RecordLists<TableId>>(TABLE_IDS, tableId =>
      data[tableId].map(record => ('workspaceId' in record ? {...record, workspaceId} : record)),
    ),
  };
}

/** Returns a predicate that is true for an on-demand record whose entity is not in `data`. */
export function createOrphanPredicate(data: ResidentData): (record: StoredRecord) => boolean {
  const entityIds = new Set(RESIDENT_TABLE_IDS.flatMap(tableId => data[tableId].map(({id}) => id)));
  return ({entityId}) => typeof entityId === 'string' && !entityIds.has(entityId);
}
