import {isStreamsTopic} from '../../domain/capacity/bulkProposal';
import {calculateMovedKeyFraction} from '../../domain/capacity/capacity';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import type {ConsumerGroup, Topic} from '../../domain/schemas';
import {isKafkaStreamsGroup} from '../../domain/workspace/subscriptions';
import {formatNumber, formatPercent} from '../../presentation/formatting';
import {getAdminTool} from '../commands/adminTool';
import {buildParagraph, buildText, createCommandBlock, joinNames} from './blocks';
import {listLagCheckBlocks, sortGroups} from './lagCheck';
import {listResourceChecks, listSettingBlocks} from './resourceBlocks';
import type {RunbookBlock, RunbookSource, RunbookStep} from './types';

function describeOffsetResetCheck(groups: readonly ConsumerGroup[]): RunbookBlock {
  const subject =
    groups.length === 0
      ? 'every group that reads the topic (the workspace lists none)'
      : buildText`${joinNames(sortGroups(groups).map(({groupId}) => groupId))} and any other group that reads the topic`;
  return buildParagraph`Check \`auto.offset.reset\` in the consumer configuration of ${subject}. With \`latest\`, a consumer skips the records that reach a new partition before it discovers that partition. That is the Java client's default; other clients have their own. Deploy \`earliest\` first, or \`by_duration:PT6M\` on Java clients 4.0 and later. With \`earliest\`, a consumer also reads all retained data of any partition that has no valid committed offset.`;
}

function describePermanentEffects(topic: Topic, partitionCount: number): RunbookBlock {
  const movedKeys = formatPercent(calculateMovedKeyFraction(topic.partitions, partitionCount));
  const compactionNote = topic.cleanupPolicy?.includes('compact')
    ? ' Compaction works per partition, so it does not remove the old value of a moved key.'
    : '';
  return buildParagraph`Kafka cannot remove partitions. About ${movedKeys} of keys move to another partition, while the backlog stays where it is. If order per key matters, pause the producers and let the consumers catch up first.${compactionNote}`;
}

function listStreamsWarnings(topic: Topic, groups: readonly ConsumerGroup[]): RunbookBlock[] {
  if (isStreamsTopic(topic.name)) {
    return [
      buildParagraph`This topic is named like an internal topic of Kafka Streams. If it is one, stop: its application fails when the partition count differs from the one it expects, and must be reset.`,
    ];
  }
  return sortGroups(groups.filter(isKafkaStreamsGroup)).map(
    ({groupId}) =>
      buildParagraph`Group \`${groupId}\` is a Kafka Streams application. A stateful one stops when its input gains partitions, and must be reset.`,
  );
}

export function createPartitionStep(
  state: ChangeState<'partitions'>,
  topic: Topic,
  source: RunbookSource,
): RunbookStep {
  const partitionCount = state.change.proposedValue;
  const groups = source.lookup.listTopicGroups(topic.id);
  const {platform} = source;
  const tool = getAdminTool(platform);
  const isRedpanda = platform === 'redpanda';
  const healthText = isRedpanda
    ? ' and a leader for every partition'
    : buildText`, every replica in \`Isr\` and no reassignment in progress`;
  const describeCommand = createCommandBlock(tool.buildDescribeTopic(topic.name));

  return {
    title: buildText`Raise \`${topic.name}\` from ${formatNumber(topic.partitions)} to ${formatNumber(partitionCount)} partitions`,
    changes: [state],
    reducesHeadroom: false,
    checkBefore: [
      buildParagraph`Expect exactly one topic, with \`${tool.labels.partitionCount} ${topic.partitions}\`${healthText}.`,
      describeCommand,
      ...listResourceChecks(topic, platform),
      describeOffsetResetCheck(groups),
    ],
    action: listSettingBlocks(topic, platform, {kind: 'partitions', value: partitionCount}, [
      isRedpanda
        ? buildParagraph`\`--num\` is the number to add, so run this only once.`
        : buildParagraph`The count is the new total. \`--topic\` is a regular expression, so copy it exactly.`,
      createCommandBlock(tool.buildAddPartitions(topic, partitionCount)),
    ]),
    checkAfter: [
      buildParagraph`Expect \`${tool.labels.partitionCount} ${partitionCount}\` and a leader for every partition. Each group gets a consumer on the new partitions once it refreshes its metadata. The Java client does so every 5 minutes by default (\`metadata.max.age.ms\`); other clients have their own setting, and some need a restart.`,
      describeCommand,
      ...listLagCheckBlocks(groups, source),
    ],
    rollback: [
      describePermanentEffects(topic, partitionCount),
      ...listStreamsWarnings(topic, groups),
    ],
  };
}
