import {isInternalTopic} from '../capacity/capacity';
import {getBrokerCount, getMinBrokerCount} from '../cluster/brokers';
import {findEndangeredData} from '../cluster/unreadData';
import {findReassignmentBlocker, getUniformFactor} from '../reassignment/proposal';
import type {
  Change,
  ChangedEntityType,
  ChangeField,
  ConsumerGroup,
  Topic,
  TopicValue,
} from '../schemas';
import {hasTargetOutsideLog, listPendingTargets} from '../skip/skipTargets';
import {getGroupProduceRate} from '../workspace/subscriptions';
import {
  isDecrease,
  isRateReached,
  isRetentionReached,
  isValueReached,
  mayDeleteData,
} from './changeDirection';
import type {RetentionChange} from './changeDirection';
import {CREATION_KIND} from './creationKind';
import type {DecisionLookup} from './decisionLookup';
import type {Entity, EntityRecords} from './entities';

/** A reason why a change must not run, whatever its disposition. */
export type ChangeBlocker =
  | 'internalTopic'
  | 'offsetsOutsideLog'
  | 'partitionDecrease'
  | 'belowMinInSyncReplicas'
  | 'belowReplicationFactor'
  | 'compactedTopic'
  | 'unreadData'
  | 'planOutdated'
  | 'replicationNotAccepted';

type Proposal<Value> = {
  currentValue: Value | null;
  proposedValue: Value;
  topicValues?: TopicValue[];
};

/** The rules of one `field`. Methods are bivariant, so each entry is a `ChangeKind` of any change. */
export interface ChangeKind<Row extends Entity = Entity, Kind extends Change = Change> {
  entityType: ChangedEntityType;

  /** Returns null while nothing is proposed. */
  findProposal(entity: Row): Proposal<Kind['proposedValue']> | null;
  clearProposal(entity: Row): Row;
  /** Returns true when the current values of `entity` show that `change` was carried out. */
  isReached(change: Kind, entity: Row): boolean;
  findBlocker?(change: Kind, entity: Row, lookup: DecisionLookup): ChangeBlocker | null;
  /** Returns true when `change` cannot be undone. */
  isPermanent?(change: Kind): boolean;
  /** Returns true when `change` to a topic alters the recovery of its groups. */
  affectsGroups?(change: Kind): boolean;
}

type ChangeKindOfField<Field extends ChangeField> = {
  [Type in ChangedEntityType]: ChangeKind<EntityRecords[Type], Change<Field>> & {entityType: Type};
}[ChangedEntityType];

function createProposal<Value>(
  currentValue: Value | null,
  proposedValue: Value | null,
): Proposal<Value> | null {
  return proposedValue === null ? null : {currentValue, proposedValue};
}

/** Each topic changes by the same percentage. Without a measured total, the shares are equal. */
function findProduceRateProposal(group: ConsumerGroup): Proposal<number> | null {
  const proposedValue = group.proposedProduceRate;
  if (proposedValue === null) {
    return null;
  }
  const currentValue = getGroupProduceRate(group);
  const subscriptions = group.subscriptions.filter(({isRetired}) => !isRetired);
  const topicValues = subscriptions.map(({topicName, produceRate}) => ({
    topicName,
    currentValue: produceRate,
    proposedValue:
      proposedValue * (currentValue ? (produceRate ?? 0) / currentValue : 1 / subscriptions.length),
  }));
  return {currentValue, proposedValue, topicValues};
}

function findRetentionBlocker(
  {field, proposedValue}: RetentionChange,
  topic: Topic,
  lookup: DecisionLookup,
): ChangeBlocker | null {
  if (topic.cleanupPolicy === 'compact') {
    return 'compactedTopic';
  }
  const changedTopic = {
    ...topic,
    proposedRetentionHours: field === 'retentionHours' ? proposedValue : null,
    proposedRetentionBytes: field === 'retentionBytes' ? proposedValue : null,
  };
  return findEndangeredData(changedTopic, lookup) === undefined ? null : 'unreadData';
}

/** An entity's changes are listed in this order. */
export const CHANGE_KINDS: {[Field in ChangeField]: ChangeKindOfField<Field>} = {
  creation: CREATION_KIND,
  partitions: {
    entityType: 'topic',
    affectsGroups: change => !isDecrease(change),
    findProposal: topic => createProposal(topic.partitions, topic.proposedPartitions),
    clearProposal: topic => ({...topic, proposedPartitions: null}),
    isReached: (change, topic) => isValueReached(change, topic.partitions),
    findBlocker(change, topic) {
      if (isInternalTopic(topic.name)) {
        return 'internalTopic';
      }
      return isDecrease(change) ? 'partitionDecrease' : null;
    },
    isPermanent: change => !isDecrease(change),
  },
  brokerCount: {
    entityType: 'cluster',
    findProposal: cluster => createProposal(getBrokerCount(cluster), cluster.proposedBrokerCount),
    findBlocker: (change, _cluster, lookup) =>
      change.proposedValue < getMinBrokerCount(lookup.listTopics())
        ? 'belowReplicationFactor'
        : null,
    clearProposal: cluster => ({...cluster, proposedBrokerCount: null}),
    isReached: (change, cluster) => isValueReached(change, getBrokerCount(cluster)),
  },
  replicationFactor: {
    entityType: 'topic',
    findProposal: topic => createProposal(getUniformFactor(topic), topic.proposedReplicationFactor),
    clearProposal: topic => ({...topic, proposedReplicationFactor: null}),
    isReached: (change, topic) => isValueReached(change, getUniformFactor(topic)),
    findBlocker: (change, topic) =>
      change.proposedValue < (topic.minInSyncReplicas ?? 1) ? 'belowMinInSyncReplicas' : null,
  },
  retentionHours: {
    entityType: 'topic',
    affectsGroups: () => true,
    findProposal: topic => createProposal(topic.retentionHours, topic.proposedRetentionHours),
    clearProposal: topic => ({...topic, proposedRetentionHours: null}),
    isReached: (change, topic) => isRetentionReached(change, topic.retentionHours),
    findBlocker: findRetentionBlocker,
    isPermanent: mayDeleteData,
  },
  retentionBytes: {
    entityType: 'topic',
    affectsGroups: () => true,
    findProposal: topic => createProposal(topic.retentionBytes, topic.proposedRetentionBytes),
    clearProposal: topic => ({...topic, proposedRetentionBytes: null}),
    isReached: (change, topic) => isRetentionReached(change, topic.retentionBytes),
    findBlocker: findRetentionBlocker,
    isPermanent: mayDeleteData,
  },
  reassignment: {
    entityType: 'cluster',
    findProposal: cluster => createProposal(null, cluster.proposedReassignment?.summary ?? null),
    clearProposal: cluster => ({...cluster, proposedReassignment: null}),
    isReached: (change, cluster) => cluster.appliedReassignmentId === change.proposedValue.planId,
    findBlocker: (_change, cluster, lookup) => findReassignmentBlocker(cluster, lookup),
  },
  consumers: {
    entityType: 'group',
    findProposal: group => createProposal(group.consumers, group.proposedConsumers),
    clearProposal: group => ({...group, proposedConsumers: null}),
    isReached: (change, group) => isValueReached(change, group.consumers),
  },
  assignor: {
    entityType: 'group',
    findProposal: group => createProposal(group.assignor, group.proposedAssignor),
    clearProposal: group => ({...group, proposedAssignor: null}),
    isReached: (change, group) => group.assignor === change.proposedValue,
  },
  perConsumerRate: {
    entityType: 'group',
    findProposal: group => createProposal(group.perConsumerRate, group.proposedPerConsumerRate),
    clearProposal: group => ({...group, proposedPerConsumerRate: null}),
    isReached: (change, group) => isRateReached(change, group.perConsumerRate),
  },
  produceRate: {
    entityType: 'group',
    findProposal: findProduceRateProposal,
    clearProposal: group => ({...group, proposedProduceRate: null}),
    isReached: (change, group) => isRateReached(change, getGroupProduceRate(group)),
  },
  skip: {
    entityType: 'group',
    findProposal: group => createProposal(null, group.proposedSkip),
    clearProposal: group => ({...group, proposedSkip: null}),
    isReached: (change, group) => listPendingTargets(change.proposedValue, group).length === 0,
    findBlocker: (change, group) =>
      hasTargetOutsideLog(change.proposedValue, group) ? 'offsetsOutsideLog' : null,
    isPermanent: () => true,
  },
};

export function getChangeKind(field: ChangeField): ChangeKind {
  return CHANGE_KINDS[field];
}
