import type {AdminTool} from './adminTool';
import {quoteShellArgument, wrapInSingleQuotes} from './shellQuoting';

export const BOOTSTRAP_OPTION = '--bootstrap-server "$BOOTSTRAP"';

const TOPICS_COMMAND = `kafka-topics.sh ${BOOTSTRAP_OPTION}`;
const CONFIGS_COMMAND = `kafka-configs.sh ${BOOTSTRAP_OPTION}`;
const QUOTA_COMMAND = `${CONFIGS_COMMAND} --entity-type clients --entity-name "\${CLIENT_ID:?}"`;

/**
 * `--topic` is a regular expression that must match the whole name. The period is the only
 * metacharacter that a topic name can contain; unescaped, `orders.v1` also selects `orders-v1`.
 */
function buildTopicOption(topicName: string): string {
  return `--topic ${wrapInSingleQuotes(topicName.replace(/\./g, '\\.'))}`;
}

function buildEntityOptions(topicName: string): string {
  return `--entity-type topics --entity-name ${quoteShellArgument(topicName)}`;
}

export const KAFKA_SCRIPTS: AdminTool = {
  // With `--create`, `--topic` is a name and not a regular expression.
  buildCreateTopic: ({name, partitions, replicationFactor, configs}) =>
    [
      `${TOPICS_COMMAND} --create --topic ${quoteShellArgument(name)} --partitions ${partitions}`,
      ...(replicationFactor === null ? [] : [`--replication-factor ${replicationFactor}`]),
      ...Object.entries(configs).map(([key, value]) => `--config ${key}=${value}`),
    ].join(' '),
  buildDescribeTopic: topicName => `${TOPICS_COMMAND} --describe ${buildTopicOption(topicName)}`,
  buildDescribeTopicConfig: topicName =>
    `${CONFIGS_COMMAND} --describe --all ${buildEntityOptions(topicName)}`,
  buildAddPartitions: (topic, partitionCount) =>
    `${TOPICS_COMMAND} --alter ${buildTopicOption(topic.name)} --partitions ${partitionCount}`,
  buildSetTopicConfig: (topicName, configName, value) =>
    `${CONFIGS_COMMAND} --alter ${buildEntityOptions(topicName)} --add-config ${configName}=${value}`,
  buildPrintTimestamp: topicName =>
    `kafka-console-consumer.sh ${BOOTSTRAP_OPTION} --topic ${quoteShellArgument(topicName)} --partition "\${PARTITION:?}" --offset "\${OFFSET:?}" --max-messages 1 --timeout-ms 10000 --property print.timestamp=true --property print.value=false`,
  buildDescribeGroup: (kafkaGroupId, view) =>
    `kafka-consumer-groups.sh ${BOOTSTRAP_OPTION} --describe --group ${quoteShellArgument(kafkaGroupId)} --${view}`,
  describeAllGroupsCommand: `kafka-consumer-groups.sh ${BOOTSTRAP_OPTION} --describe --all-groups`,
  listBrokersCommand: `kafka-broker-api-versions.sh ${BOOTSTRAP_OPTION} | grep '(id: '`,
  quotaCommands: {
    describe: `${QUOTA_COMMAND} --describe`,
    set: `${QUOTA_COMMAND} --alter --add-config "producer_byte_rate=\${QUOTA_BYTES_PER_SECOND:?}"`,
    delete: `${QUOTA_COMMAND} --alter --delete-config producer_byte_rate`,
    listUserQuotas: [
      `${CONFIGS_COMMAND} --describe --entity-type users`,
      `${CONFIGS_COMMAND} --describe --entity-type users --entity-type clients`,
    ],
  },
  quotaUserOption: '--entity-type users --entity-name',
  labels: {partitionCount: 'PartitionCount:', assignor: 'ASSIGNMENT-STRATEGY'},
};
