import {calculateMovedKeyFraction} from '../../domain/capacity/capacity';
import type {PlannedChange} from '../../domain/decisions/changePlan';
import {getStrimziResource} from '../../domain/schemas';
import type {ConsumerGroup, Topic} from '../../domain/schemas';
import {listGroupIds} from '../../domain/workspace/subscriptions';
import {formatList, formatNumber, formatPercent} from '../../presentation/formatting';
import {
  buildDescribeTopicCommand,
  buildGetResourceCommand,
  buildPartitionIncreaseCommand,
} from '../commands/kafkaCommands';
import type {RecoveryEstimator} from './groupTargets';
import {describeKubectlTarget} from './kubectlTarget';
import {listLagCheckBlocks} from './lagCheck';
import {formatCodeBlock, formatCodeSpan} from './markdown';
import type {RunbookStep} from './types';

function describeOffsetResetCheck(kafkaGroupIds: string[]): string {
  const subject =
    kafkaGroupIds.length === 0
      ? 'every group that reads the topic (the workspace lists none)'
      : formatList([...kafkaGroupIds.map(formatCodeSpan), 'any other group that reads the topic']);
  return (
    `Check \`auto.offset.reset\` in the consumer configuration of ${subject}. ` +
    'With `latest`, the default, a consumer skips the records that reach a new partition before it discovers that partition. ' +
    'Deploy `earliest` first, or `by_duration:PT6M` on Java clients 4.0 and later. ' +
    'With `earliest`, a consumer also reads all retained data of any partition that has no valid committed offset.'
  );
}

function describeAction(topic: Topic): string {
  const strimziResource = getStrimziResource(topic);
  if (strimziResource === null) {
    return 'The count is the new total. `--topic` is a regular expression, so copy it exactly.';
  }
  return `Strimzi manages this topic. If its manifest is deployed from Git, set \`spec.partitions\` there instead. ${describeKubectlTarget(strimziResource)}`;
}

function describePermanentEffects(topic: Topic, partitionCount: number): string {
  const movedKeys = formatPercent(calculateMovedKeyFraction(topic.partitions, partitionCount));
  const compactionNote = topic.cleanupPolicy?.includes('compact')
    ? ' Compaction works per partition, so it does not remove the old value of a moved key.'
    : '';
  return (
    `Kafka cannot remove partitions. About ${movedKeys} of keys move to another partition, while the backlog stays where it is. ` +
    `If order per key matters, pause the producers and let the consumers catch up first.${compactionNote}`
  );
}

/** `groups` are the records that consume `topic`. */
export function createPartitionStep(
  change: PlannedChange,
  topic: Topic,
  groups: readonly ConsumerGroup[],
  estimateRecovery: RecoveryEstimator,
): RunbookStep {
  const partitionCount = change.proposedValue;
  const topicCommands = [buildDescribeTopicCommand(topic.name)];
  const strimziResource = getStrimziResource(topic);
  if (strimziResource !== null) {
    topicCommands.push(buildGetResourceCommand(strimziResource));
  }
  const readinessNote = strimziResource === null ? '' : ' The KafkaTopic must be ready.';

  return {
    title: `Raise ${formatCodeSpan(topic.name)} from ${formatNumber(topic.partitions)} to ${formatNumber(partitionCount)} partitions`,
    changes: [change],
    reducesHeadroom: false,
    checkBefore: [
      `Expect exactly one topic, with \`PartitionCount: ${topic.partitions}\`, every replica in \`Isr\` and no reassignment in progress.${readinessNote}`,
      formatCodeBlock(topicCommands),
      describeOffsetResetCheck(listGroupIds(groups)),
    ],
    action: [
      describeAction(topic),
      formatCodeBlock([buildPartitionIncreaseCommand(topic, partitionCount)]),
    ],
    checkAfter: [
      `Expect \`PartitionCount: ${partitionCount}\` and a leader for every partition.${readinessNote} ` +
        'Each group gets a consumer on the new partitions once it refreshes its metadata (`metadata.max.age.ms`, 5 minutes by default).',
      formatCodeBlock(topicCommands),
      ...listLagCheckBlocks(groups, estimateRecovery),
    ],
    isReversible: false,
    rollback: [describePermanentEffects(topic, partitionCount)],
  };
}
