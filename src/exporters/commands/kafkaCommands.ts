import {getStrimziResource} from '../../domain/schemas';
import type {Topic, TopicResource} from '../../domain/schemas';
import {quoteShellArgument, wrapInSingleQuotes} from './shellQuoting';

export type StrimziResource = Pick<TopicResource, 'name' | 'namespace'>;

const BOOTSTRAP_OPTION = '--bootstrap-server "$BOOTSTRAP"';

// `${NAME:?}` makes the shell refuse the command while the variable is unset or empty.
const QUOTA_COMMAND = `kafka-configs.sh ${BOOTSTRAP_OPTION} --entity-type clients --entity-name "\${CLIENT_ID:?}"`;
export const DESCRIBE_QUOTA_COMMAND = `${QUOTA_COMMAND} --describe`;
export const SET_QUOTA_COMMAND = `${QUOTA_COMMAND} --alter --add-config "producer_byte_rate=\${QUOTA_BYTES_PER_SECOND:?}"`;
export const DELETE_QUOTA_COMMAND = `${QUOTA_COMMAND} --alter --delete-config producer_byte_rate`;

/** Lists the quotas of users, then those of pairs of a user and a client id. */
export const DESCRIBE_USER_QUOTA_COMMANDS = [
  `kafka-configs.sh ${BOOTSTRAP_OPTION} --describe --entity-type users`,
  `kafka-configs.sh ${BOOTSTRAP_OPTION} --describe --entity-type users --entity-type clients`,
];

export const REASSIGNMENT_FILE_NAME = 'reassignment.json';
const REASSIGNMENT_COMMAND = `kafka-reassign-partitions.sh ${BOOTSTRAP_OPTION}`;
const REASSIGNMENT_FILE_OPTION = `--reassignment-json-file ${REASSIGNMENT_FILE_NAME}`;
export const LIST_REASSIGNMENTS_COMMAND = `${REASSIGNMENT_COMMAND} --list`;
export const EXECUTE_REASSIGNMENT_COMMAND = `${REASSIGNMENT_COMMAND} ${REASSIGNMENT_FILE_OPTION} --execute --throttle "\${THROTTLE_BYTES_PER_SECOND:?}"`;
export const VERIFY_REASSIGNMENT_COMMAND = `${REASSIGNMENT_COMMAND} ${REASSIGNMENT_FILE_OPTION} --verify`;

/**
 * `--topic` is a regular expression that must match the whole name. The period is the only
 * metacharacter that a topic name can contain; unescaped, `orders.v1` also selects `orders-v1`.
 */
function buildTopicOption(topicName: string): string {
  return `--topic ${wrapInSingleQuotes(topicName.replace(/\./g, '\\.'))}`;
}

export function buildDescribeTopicCommand(topicName: string): string {
  return `kafka-topics.sh ${BOOTSTRAP_OPTION} --describe ${buildTopicOption(topicName)}`;
}

export function buildDescribeGroupCommand(kafkaGroupId: string, view: 'offsets' | 'state'): string {
  return `kafka-consumer-groups.sh ${BOOTSTRAP_OPTION} --describe --group ${quoteShellArgument(kafkaGroupId)} --${view}`;
}

function buildResourceArguments({name, namespace}: StrimziResource): string {
  // kubectl would parse a separate name that starts with "-" as an option.
  const resource = `kafkatopic${name.startsWith('-') ? '/' : ' '}${quoteShellArgument(name)}`;
  return namespace ? `${resource} -n ${quoteShellArgument(namespace)}` : resource;
}

export function buildGetResourceCommand(resource: StrimziResource): string {
  return `kubectl get ${buildResourceArguments(resource)} -o yaml`;
}

export function buildPauseReconciliationCommand(resource: StrimziResource): string {
  return `kubectl annotate ${buildResourceArguments(resource)} --overwrite strimzi.io/pause-reconciliation=true`;
}

export function buildResumeReconciliationCommand(resource: StrimziResource): string {
  return `kubectl annotate ${buildResourceArguments(resource)} strimzi.io/pause-reconciliation-`;
}

/** A merge patch leaves `spec.config` intact; applying a partial manifest would reset it. */
export function buildPatchResourceCommand(
  resource: StrimziResource,
  spec: {partitions: number} | {replicas: number} | {config: Record<string, number>},
): string {
  const patch = wrapInSingleQuotes(JSON.stringify({spec}));
  return `kubectl patch ${buildResourceArguments(resource)} --type merge -p ${patch}`;
}

/** `--all` includes the values that the topic inherits from the broker. */
export function buildDescribeTopicConfigCommand(topicName: string): string {
  return `kafka-configs.sh ${BOOTSTRAP_OPTION} --describe --all --entity-type topics --entity-name ${quoteShellArgument(topicName)}`;
}

/** Strimzi reverts a config that is set on the broker, so its topics are patched instead. */
export function buildTopicConfigCommand(topic: Topic, configName: string, value: number): string {
  const resource = getStrimziResource(topic);
  return resource === null
    ? `kafka-configs.sh ${BOOTSTRAP_OPTION} --alter --entity-type topics --entity-name ${quoteShellArgument(topic.name)} --add-config ${configName}=${value}`
    : buildPatchResourceCommand(resource, {config: {[configName]: value}});
}

export function buildMessageTimestampCommand(topicName: string): string {
  return `kafka-console-consumer.sh ${BOOTSTRAP_OPTION} --topic ${quoteShellArgument(topicName)} --partition "\${PARTITION:?}" --offset "\${OFFSET:?}" --max-messages 1 --timeout-ms 10000 --property print.timestamp=true --property print.value=false`;
}

/** `partitionCount` is the new total. */
export function buildPartitionIncreaseCommand(topic: Topic, partitionCount: number): string {
  const strimziResource = getStrimziResource(topic);
  return strimziResource === null
    ? `kafka-topics.sh ${BOOTSTRAP_OPTION} --alter ${buildTopicOption(topic.name)} --partitions ${partitionCount}`
    : buildPatchResourceCommand(strimziResource, {partitions: partitionCount});
}
