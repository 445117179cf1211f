import type {TopicOperator} from '../../../domain/schemas';
import {getProperty, getTextProperty} from '../../text/documentValues';

/** Where one operator's KafkaTopic keeps each value under `spec`. */
export type OperatorSpec = {
  operator: TopicOperator;
  apiGroup: string;
  nameKey: string;
  partitionKey: string;
  replicationKey: string;
  configKey: string;
  /** The path from the resource to the name of its Kafka cluster. */
  clusterPath: string[];
  /** Keys of `spec` that no other operator has. */
  distinctKeys: string[];
};

const STRIMZI_SPEC: OperatorSpec = {
  operator: 'strimzi',
  apiGroup: 'kafka.strimzi.io',
  nameKey: 'topicName',
  partitionKey: 'partitions',
  replicationKey: 'replicas',
  configKey: 'config',
  clusterPath: ['metadata', 'labels', 'strimzi.io/cluster'],
  distinctKeys: [],
};

const OPERATOR_SPECS: OperatorSpec[] = [
  STRIMZI_SPEC,
  {
    operator: 'confluent',
    apiGroup: 'platform.confluent.io',
    nameKey: 'name',
    partitionKey: 'partitionCount',
    replicationKey: 'replicas',
    configKey: 'configs',
    clusterPath: ['spec', 'kafkaClusterRef', 'name'],
    distinctKeys: ['partitionCount', 'configs', 'kafkaClusterRef'],
  },
  {
    operator: 'koperator',
    apiGroup: 'kafka.banzaicloud.io',
    nameKey: 'name',
    partitionKey: 'partitions',
    replicationKey: 'replicationFactor',
    configKey: 'config',
    clusterPath: ['spec', 'clusterRef', 'name'],
    distinctKeys: ['replicationFactor', 'clusterRef'],
  },
  {
    operator: 'aiven',
    apiGroup: 'aiven.io',
    nameKey: 'topicName',
    partitionKey: 'partitions',
    replicationKey: 'replication',
    configKey: 'config',
    clusterPath: ['spec', 'serviceName'],
    distinctKeys: ['replication', 'serviceName'],
  },
];

/** Returns undefined for another operator's resource. An excerpt without `apiVersion` is known by its keys. */
export function findOperatorSpec(resource: unknown): OperatorSpec | undefined {
  const apiGroup = getTextProperty(resource, 'apiVersion')?.split('/')[0];
  if (apiGroup !== undefined) {
    return OPERATOR_SPECS.find(operatorSpec => operatorSpec.apiGroup === apiGroup);
  }
  const spec = getProperty(resource, 'spec');
  const matchingSpec = OPERATOR_SPECS.find(({distinctKeys}) =>
    distinctKeys.some(key => getProperty(spec, key) !== undefined),
  );
  return matchingSpec ?? STRIMZI_SPEC;
}
