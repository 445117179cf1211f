import {getManagingResource} from '../../domain/schemas';
import type {KafkaPlatform, Topic} from '../../domain/schemas';
import {KAFKA_SCRIPTS} from './kafkaCommands';
import {buildPatchResourceCommand, canApplySetting} from './kubectlCommands';
import type {TopicSetting} from './kubectlCommands';
import {RPK} from './rpkCommands';

/** A null factor and an omitted config take the cluster's default. */
export type NewTopic = {
  name: string;
  partitions: number;
  replicationFactor: number | null;
  configs: Record<string, string | number>;
};

/**
 * The commands of one command-line tool. A `${NAME:?}` in a command makes the shell refuse it while
 * that variable is unset or empty.
 */
export type AdminTool = {
  buildCreateTopic(topic: NewTopic): string;
  buildDescribeTopic(topicName: string): string;
  /** Includes the values that the topic inherits from the broker. */
  buildDescribeTopicConfig(topicName: string): string;
  /** `partitionCount` is the new total. */
  buildAddPartitions(topic: Topic, partitionCount: number): string;
  buildSetTopicConfig(topicName: string, configName: string, value: number): string;
  /** Prints the timestamp of the message at `PARTITION` and `OFFSET`. */
  buildPrintTimestamp(topicName: string): string;
  buildDescribeGroup(kafkaGroupId: string, view: 'offsets' | 'state'): string;
  describeAllGroupsCommand: string;
  listBrokersCommand: string;
  /** The producer quota of `CLIENT_ID`. */
  quotaCommands: {describe: string; set: string; delete: string; listUserQuotas: string[]};
  /** The option of a quota command that a user's name follows. */
  quotaUserOption: string;
  /** Labels in the tool's output. */
  labels: {partitionCount: string; assignor: string};
};

export function getAdminTool(platform: KafkaPlatform): AdminTool {
  return platform === 'redpanda' ? RPK : KAFKA_SCRIPTS;
}

/** Returns null for a topic that is changed only by an edit of its manifest. */
export function buildPartitionIncreaseCommand(
  topic: Topic,
  partitionCount: number,
  platform: KafkaPlatform,
): string | null {
  const resource = getManagingResource(topic);
  const setting: TopicSetting = {kind: 'partitions', value: partitionCount};
  if (resource === null || !canApplySetting(resource, setting)) {
    return getAdminTool(platform).buildAddPartitions(topic, partitionCount);
  }
  return resource.operator === 'strimzi' ? buildPatchResourceCommand(resource, setting) : null;
}
