import {CLUSTER_NAME, GROUP_TOPICS, TOPIC_NAMES} from './decisionModel';

export const GROUP_NAMES = Object.keys(GROUP_TOPICS);

/** Few values, so that a value is often reached, passed and proposed again. */
export const FIELDS = {
  partitions: {
    names: TOPIC_NAMES,
    column: 'partitions',
    proposedField: 'proposedPartitions',
    values: [4, 6, 8, 12],
  },
  replicationFactor: {
    names: TOPIC_NAMES,
    column: 'replication_factor',
    proposedField: 'proposedReplicationFactor',
    values: [1, 2, 3],
  },
  retentionHours: {
    names: TOPIC_NAMES,
    column: 'retention_hours',
    proposedField: 'proposedRetentionHours',
    values: [12, 24, 36],
  },
  retentionBytes: {
    names: TOPIC_NAMES,
    column: 'retention_bytes',
    proposedField: 'proposedRetentionBytes',
    values: [10e9, 20e9, 30e9],
  },
  brokerCount: {
    names: [CLUSTER_NAME],
    column: 'broker_count',
    currentField: 'typedBrokerCount',
    proposedField: 'proposedBrokerCount',
    values: [2, 3, 4, 6],
  },
  consumers: {
    names: GROUP_NAMES,
    column: 'consumers',
    proposedField: 'proposedConsumers',
    values: [2, 3, 6],
  },
  assignor: {
    names: GROUP_NAMES,
    column: 'assignor',
    proposedField: 'proposedAssignor',
    values: ['range', 'roundrobin', 'sticky'],
  },
  perConsumerRate: {
    names: GROUP_NAMES,
    column: 'per_consumer_rate',
    proposedField: 'proposedPerConsumerRate',
    values: [300, 500, 680, 700],
  },
  produceRate: {
    names: GROUP_NAMES,
    column: 'produce_rate',
    proposedField: 'proposedProduceRate',
    values: [390, 400, 415, 600],
  },
};
