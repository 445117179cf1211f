import {groupByKey} from '../../domain/groupByKey';
import type {PartitionMove} from '../../domain/reassignment/types';
import type {AdminTool} from './adminTool';
import {quoteShellArgument} from './shellQuoting';

/** rpk would parse a name that starts with "-" as an option, so that one follows `--`. */
export function buildRpkCommand(subcommand: string, name: string, ...options: string[]): string {
  const quotedName = quoteShellArgument(name);
  const words = name.startsWith('-') ? [...options, '--', quotedName] : [quotedName, ...options];
  return ['rpk', subcommand, ...words].join(' ');
}

/** Returns one command for each topic of `moves`, which sets the replicas under `replicaKey`. */
export function listRpkMoveCommands(
  moves: readonly PartitionMove[],
  replicaKey: 'replicas' | 'targetReplicas',
): string[] {
  return Array.from(
    groupByKey(moves, ({topic}) => topic),
    ([topicName, topicMoves]) =>
      buildRpkCommand(
        'cluster partitions move',
        topicName,
        ...topicMoves.map(move => `-p ${move.partition}:${move[replicaKey].join(',')}`),
      ),
  );
}

const CLIENT_OPTION = '--name "client-id=${CLIENT_ID:?}"';

export const RPK: AdminTool = {
  buildCreateTopic: ({name, partitions, replicationFactor, configs}) =>
    buildRpkCommand(
      'topic create',
      name,
      `--partitions ${partitions}`,
      ...(replicationFactor === null ? [] : [`--replicas ${replicationFactor}`]),
      ...Object.entries(configs).map(([key, value]) => `--topic-config ${key}=${value}`),
    ),
  buildDescribeTopic: topicName => buildRpkCommand('topic describe', topicName, '--print-all'),
  buildDescribeTopicConfig: topicName =>
    buildRpkCommand('topic describe', topicName, '--print-configs'),
  // `--num` is the number to add.
  buildAddPartitions: (topic, partitionCount) =>
    buildRpkCommand(
      'topic add-partitions',
      topic.name,
      `--num ${partitionCount - topic.partitions}`,
    ),
  buildSetTopicConfig: (topicName, configName, value) =>
    buildRpkCommand('topic alter-config', topicName, `--set ${configName}=${value}`),
  // A transaction marker at `OFFSET` counts toward `--num`, so without its option nothing is printed.
  buildPrintTimestamp: topicName =>
    buildRpkCommand(
      'topic consume',
      topicName,
      '--partitions "${PARTITION:?}" --offset "${OFFSET:?}" --num 1 --print-control-records',
      "--format '%d\\n'",
    ),
  buildDescribeGroup: (kafkaGroupId, view) =>
    buildRpkCommand(
      'group describe',
      kafkaGroupId,
      ...(view === 'state' ? ['--print-summary'] : []),
    ),
  describeAllGroupsCommand: "rpk group describe --regex '.*'",
  listBrokersCommand: 'rpk cluster info --print-brokers',
  quotaCommands: {
    describe: `rpk cluster quotas describe ${CLIENT_OPTION}`,
    set: `rpk cluster quotas alter ${CLIENT_OPTION} --add "producer_byte_rate=\${QUOTA_BYTES_PER_SECOND:?}"`,
    delete: `rpk cluster quotas alter ${CLIENT_OPTION} --delete producer_byte_rate`,
    listUserQuotas: ['rpk cluster quotas describe'],
  },
  quotaUserOption: '--name user=',
  labels: {partitionCount: 'PARTITIONS', assignor: 'BALANCER'},
};
