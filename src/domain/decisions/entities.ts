import type {ChangedEntityType, Cluster, ConsumerGroup, Topic} from '../schemas';
import type {EntityLookup} from '../workspace/workspaceData';

/** The record type of each entity that can have proposals. */
export type EntityRecords = {topic: Topic; group: ConsumerGroup; cluster: Cluster};

export type Entity = EntityRecords[ChangedEntityType];

/** Both fields are null for a decision without an entity. */
export type EntityLink = {entityType: ChangedEntityType | null; entityId: string | null};

type EntityAccessor<Row extends Entity> = {
  findRecord(entityId: string, lookup: EntityLookup): Row | undefined;
  getName(record: Row): string;
};

const ACCESSORS: {[Type in ChangedEntityType]: EntityAccessor<EntityRecords[Type]>} = {
  topic: {findRecord: (id, lookup) => lookup.getTopic(id), getName: topic => topic.name},
  group: {findRecord: (id, lookup) => lookup.getGroup(id), getName: group => group.groupId},
  cluster: {findRecord: (_id, lookup) => lookup.getCluster(), getName: cluster => cluster.id},
};

/** Returns undefined for an empty link and for a deleted entity. */
export function findEntity(
  {entityType, entityId}: EntityLink,
  lookup: EntityLookup,
): Entity | undefined {
  return entityType === null || entityId === null
    ? undefined
    : ACCESSORS[entityType].findRecord(entityId, lookup);
}

export function getEntityName(entityType: ChangedEntityType, entity: Entity): string {
  const accessor: EntityAccessor<Entity> = ACCESSORS[entityType];
  return accessor.getName(entity);
}

/** Returns null for an empty link and for a deleted entity. */
export function findEntityName(link: EntityLink, lookup: EntityLookup): string | null {
  const entity = findEntity(link, lookup);
  return entity && link.entityType ? getEntityName(link.entityType, entity) : null;
}

export function isEntityRemoved(link: EntityLink, lookup: EntityLookup): boolean {
  return link.entityId !== null && findEntity(link, lookup) === undefined;
}
