import {DEFAULT_ASSUMPTIONS, SCHEMA_VERSION} from '../schemas';
import type {
  Assumptions,
  ConsumerGroup,
  Decision,
  Evidence,
  ImportRecord,
  Topic,
  Workspace,
} from '../schemas';

/** Every stored record of one workspace. Array order has no meaning. */
export type WorkspaceData = {
  workspace: Workspace;
  assumptions: Assumptions;
  topics: readonly Topic[];
  groups: readonly ConsumerGroup[];
  evidence: readonly Evidence[];
  decisions: readonly Decision[];
  imports: readonly ImportRecord[];
};

export type TableChanges<Row> = {upserts?: readonly Row[]; deletedIds?: readonly string[]};

/** The writes of one command, applied atomically. */
export type RecordChanges = {
  assumptions?: Assumptions;
  topics?: TableChanges<Topic>;
  groups?: TableChanges<ConsumerGroup>;
  evidence?: TableChanges<Evidence>;
  decisions?: TableChanges<Decision>;
  imports?: TableChanges<ImportRecord>;
};

/** The non-deterministic inputs of a function that creates records. `timestamp` is ISO 8601. */
export type CreationContext = {timestamp: string; createId: () => string};

export interface EntityLookup {
  getTopic(id: string): Topic | undefined;
  getGroup(id: string): ConsumerGroup | undefined;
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
    topics: [],
    groups: [],
    evidence: [],
    decisions: [],
    imports: [],
  };
}

export function createEntityLookup(data: Pick<WorkspaceData, 'topics' | 'groups'>): EntityLookup {
  const topicsById = new Map(data.topics.map(topic => [topic.id, topic]));
  const groupsById = new Map(data.groups.map(group => [group.id, group]));
  return {getTopic: id => topicsById.get(id), getGroup: id => groupsById.get(id)};
}

export function findLinkedTopic(group: ConsumerGroup, lookup: EntityLookup): Topic | null {
  return group.topicId === null ? null : (lookup.getTopic(group.topicId) ?? null);
}
