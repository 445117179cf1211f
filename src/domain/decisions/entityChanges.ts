import {groupByKey} from '../groupByKey';
import {isSameValue} from '../isSameValue';
import type {Change, ChangedEntityType, ChangeField} from '../schemas';
import type {EntityLookup} from '../workspace/workspaceData';
import {isDecrease} from './changeDirection';
import {CHANGE_KINDS, getChangeKind} from './changeKinds';
import {findEntity, getEntityName} from './entities';
import type {Entity, EntityLink} from './entities';

const KINDS_BY_ENTITY_TYPE = groupByKey(
  (Object.keys(CHANGE_KINDS) as ChangeField[]).map(field => ({field, kind: getChangeKind(field)})),
  ({kind}) => kind.entityType,
);

function isRedundant({currentValue, proposedValue}: Change): boolean {
  return isSameValue(currentValue, proposedValue);
}

/** Includes the proposals that equal their current value. */
function listProposals(entityType: ChangedEntityType, entity: Entity): Change[] {
  const changes: Change[] = [];
  for (const {field, kind} of KINDS_BY_ENTITY_TYPE.get(entityType) ?? []) {
    const proposal = kind.findProposal(entity);
    if (proposal === null) {
      continue;
    }
    const change = {
      entityType,
      entityId: entity.id,
      entityName: getEntityName(entityType, entity),
      topicValues: proposal.topicValues ?? [],
      field,
      currentValue: proposal.currentValue,
      proposedValue: proposal.proposedValue,
    } as Change;
    // A topic that does not exist cannot be altered.
    if (field === 'creation') {
      return [change];
    }
    changes.push(change);
  }
  return changes;
}

/** Returns the changes to the entity's own fields. */
export function listChanges(entityType: ChangedEntityType, entity: Entity): Change[] {
  return listProposals(entityType, entity).filter(change => !isRedundant(change));
}

/** An empty link and a deleted entity have no changes. */
export function listEntityChanges(link: EntityLink, lookup: EntityLookup): Change[] {
  const entity = findEntity(link, lookup);
  return entity && link.entityType ? listChanges(link.entityType, entity) : [];
}

/** Returns the changes to a group's topics that alter its recovery. Other entities have none. */
export function listUpstreamChanges(link: EntityLink, lookup: EntityLookup): Change[] {
  const group = link.entityId === null ? undefined : lookup.getGroup(link.entityId);
  return (group?.subscriptions ?? [])
    .flatMap(({topicId}) => listEntityChanges({entityType: 'topic', entityId: topicId}, lookup))
    .filter(change => getChangeKind(change.field).affectsGroups?.(change));
}

/** Identifies the value that `change` sets. An entity has at most one proposal for each key. */
export function getChangeKey({entityId, field}: Change): string {
  return `${field} ${entityId}`;
}

export function hasSameKey(left: Change, right: Change): boolean {
  return left.field === right.field && left.entityId === right.entityId;
}

/** Ignores `currentValue`, which moves while a change is being applied. */
export function hasSameTarget(left: Change, right: Change): boolean {
  return hasSameKey(left, right) && isSameValue(left.proposedValue, right.proposedValue);
}

function formatTopicNames({topicValues}: Change): string {
  return topicValues.length === 0
    ? ''
    : topicValues
        .map(({topicName}) => topicName)
        .sort()
        .join();
}

/** After a rename, a command would address another topic or group than the one that was decided. */
export function isSameChange(left: Change, right: Change): boolean {
  return (
    hasSameTarget(left, right) &&
    left.entityName === right.entityName &&
    formatTopicNames(left) === formatTopicNames(right)
  );
}

/** Returns what is proposed now for the value that `change` sets. */
export function findCurrentProposal(change: Change, lookup: EntityLookup): Change | undefined {
  return listEntityChanges(change, lookup).find(proposal => hasSameKey(proposal, change));
}

export function isPermanentChange(change: Change): boolean {
  return getChangeKind(change.field).isPermanent?.(change) ?? false;
}

export function isThrottle(change: Change): change is Change<'produceRate'> {
  return change.field === 'produceRate' && isDecrease(change);
}

/** Returns `entity` itself when `shouldClear` is false for all of its proposals. */
export function clearProposals<Row extends Entity>(
  entityType: ChangedEntityType,
  entity: Row,
  shouldClear: (change: Change) => boolean,
): Row {
  return listProposals(entityType, entity)
    .filter(change => isRedundant(change) || shouldClear(change))
    .reduce((row, change) => getChangeKind(change.field).clearProposal(row) as Row, entity);
}

/** Clears each proposal that equals its current value. */
export function clearRedundantProposals<Row extends Entity>(
  entityType: ChangedEntityType,
  entity: Row,
): Row {
  return clearProposals(entityType, entity, () => false);
}

/** Returns a lookup whose entities have only the proposals for which `isIncluded` is true. */
export function filterProposals(
  lookup: EntityLookup,
  isIncluded: (change: Change) => boolean,
): EntityLookup {
  function filterEntity<Row extends Entity>(
    entityType: ChangedEntityType,
    entity: Row | undefined,
  ): Row | undefined {
    return entity && clearProposals(entityType, entity, change => !isIncluded(change));
  }

  return {
    getTopic: id => filterEntity('topic', lookup.getTopic(id)),
    getGroup: id => filterEntity('group', lookup.getGroup(id)),
    getCluster: () => filterEntity('cluster', lookup.getCluster()),
  };
}
