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
  return `kubectl get ${buildResourceArguments(resource)}`;
}

/** A merge patch leaves `spec.config` intact; applying a partial manifest would reset it. */
export function buildPatchResourceCommand(
  resource: StrimziResource,
  spec: {partitions: number} | {replicas: number},
): string {
  const patch = wrapInSingleQuotes(JSON.stringify({spec}));
  return `kubectl patch ${buildResourceArguments(resource)} --type merge -p ${patch}`;
}

/** `partitionCount` is the new total. */
export function buildPartitionIncreaseCommand(topic: Topic, partitionCount: number): string {
  const strimziResource = getStrimziResource(topic);
  return strimziResource === null
    ? `kafka-topics.sh ${BOOTSTRAP_OPTION} --alter ${buildTopicOption(topic.name)} --partitions ${partitionCount}`
    : buildPatchResourceCommand(strimziResource, {partitions: partitionCount});
}
