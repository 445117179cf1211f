import {calculateMovedKeyFraction} from '../capacity/capacity';
import type {Change, ConsumerGroup, EntityType, Topic} from '../schemas';
import {exceedsLimit} from '../tolerance';
import {getGroupProduceRate, listLinkedTopics} from '../workspace/subscriptions';
import type {EntityLookup} from '../workspace/workspaceData';

export type ChangeField = Change['field'];

const TOPIC_PROPOSAL_FIELDS = [
  {field: 'partitions', proposedField: 'proposedPartitions'},
  {field: 'replicationFactor', proposedField: 'proposedReplicationFactor'},
] as const;

const GROUP_PROPOSAL_FIELDS = [
  {field: 'consumers', proposedField: 'proposedConsumers'},
  {field: 'perConsumerRate', proposedField: 'proposedPerConsumerRate'},
  {field: 'produceRate', proposedField: 'proposedProduceRate'},
] as const;

function getGroupValue(
  group: ConsumerGroup,
  field: (typeof GROUP_PROPOSAL_FIELDS)[number]['field'],
): number | null {
  return field === 'produceRate' ? getGroupProduceRate(group) : group[field];
}

export function listTopicChanges(topic: Topic): Change[] {
  const changes: Change[] = [];
  for (const {field, proposedField} of TOPIC_PROPOSAL_FIELDS) {
    const currentValue = topic[field];
    const proposedValue = topic[proposedField];
    if (proposedValue !== null && proposedValue !== currentValue) {
      changes.push({entityType: 'topic', entityId: topic.id, field, currentValue, proposedValue});
    }
  }
  return changes;
}

/** Returns the changes to the group's own fields, without its topic's partition count. */
export function listGroupChanges(group: ConsumerGroup): Change[] {
  const changes: Change[] = [];
  for (const {field, proposedField} of GROUP_PROPOSAL_FIELDS) {
    const currentValue = getGroupValue(group, field);
    const proposedValue = group[proposedField];
    if (proposedValue !== null && proposedValue !== currentValue) {
      changes.push({entityType: 'group', entityId: group.id, field, currentValue, proposedValue});
    }
  }
  return changes;
}

/**
 * Returns the changes that a decision on the entity applies to. For a group they include its
 * topic's partition count. A deleted entity has none.
 */
export function listEntityChanges(
  entityType: EntityType,
  entityId: string,
  lookup: EntityLookup,
): Change[] {
  if (entityType === 'topic') {
    const topic = lookup.getTopic(entityId);
    return topic ? listTopicChanges(topic) : [];
  }
  const group = lookup.getGroup(entityId);
  if (!group) {
    return [];
  }
  const topicChanges = listLinkedTopics(group, lookup).flatMap(listTopicChanges);
  return listGroupChanges(group).concat(topicChanges.filter(({field}) => field === 'partitions'));
}

/** Returns the topic name or the group id, or null for a deleted entity. */
export function findEntityName(
  entityType: EntityType,
  entityId: string,
  lookup: EntityLookup,
): string | null {
  const name =
    entityType === 'topic' ? lookup.getTopic(entityId)?.name : lookup.getGroup(entityId)?.groupId;
  return name ?? null;
}

/** With an unknown `currentValue`, a produce rate is a throttle and any other field an increase. */
export function isDecrease({field, currentValue, proposedValue}: Change): boolean {
  return currentValue === null ? field === 'produceRate' : proposedValue < currentValue;
}

/** Returns null unless `change` is a partition increase. */
export function findMovedKeyFraction(change: Change): number | null {
  return change.field === 'partitions' && change.currentValue !== null && !isDecrease(change)
    ? calculateMovedKeyFraction(change.currentValue, change.proposedValue)
    : null;
}

/** Ignores `currentValue`, which moves while a change is being applied. */
export function hasSameTarget(left: Change, right: Change): boolean {
  return (
    left.entityId === right.entityId &&
    left.field === right.field &&
    left.proposedValue === right.proposedValue
  );
}

function findCurrentValue({entityId, field}: Change, lookup: EntityLookup): number | null {
  const group = lookup.getGroup(entityId);
  const value =
    field === 'partitions' || field === 'replicationFactor'
      ? lookup.getTopic(entityId)?.[field]
      : group && getGroupValue(group, field);
  return value ?? null;
}

/** Returns true when the entity's value is at or past `proposedValue`, in the change's direction. */
export function isChangeApplied(change: Change, lookup: EntityLookup): boolean {
  const currentValue = findCurrentValue(change, lookup);
  if (currentValue === null) {
    return false;
  }
  return isDecrease(change)
    ? !exceedsLimit(currentValue, change.proposedValue)
    : !exceedsLimit(change.proposedValue, currentValue);
}
