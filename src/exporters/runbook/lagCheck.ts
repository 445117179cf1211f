import type {RecoverySummary} from '../../domain/recovery/recoveryTypes';
import type {ConsumerGroup} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {getKafkaGroupId, listKafkaGroupIds} from '../../domain/workspace/kafkaGroupId';
import {formatCount, formatDuration} from '../../presentation/formatting';
import {buildDescribeGroupCommand} from '../commands/kafkaCommands';
import {describeRetentionDeadline} from '../exportText';
import type {RecoveryEstimator} from './groupTargets';
import {formatCodeBlock, formatCodeSpan} from './markdown';

/** Uses the names that Kafka's tools print, which a per-topic id is not. */
export function formatGroupName(group: ConsumerGroup): string {
  const kafkaGroupId = getKafkaGroupId(group);
  const topicText = kafkaGroupId === group.groupId ? '' : ` on ${formatCodeSpan(group.topicName)}`;
  return formatCodeSpan(kafkaGroupId) + topicText;
}

function describeDrain(group: ConsumerGroup, {assignment, isLowerBound}: RecoverySummary): string {
  if (assignment?.kind === 'neverDrains') {
    return 'its slowest consumer has no spare capacity, so its lag never drains.';
  }
  if (assignment === null || group.lag === null) {
    return 'the plan lacks the data for a drain time.';
  }
  if (group.lag === 0) {
    return 'it had no lag when planned, and keeps up.';
  }
  const duration = `${isLowerBound ? 'at least' : 'about'} ${formatDuration(assignment.drainSeconds)}`;
  return `a lag of ${formatCount(group.lag, 'message')} drains in ${duration}.`;
}

function describeOutcome(group: ConsumerGroup, recovery: RecoverySummary): string {
  const {idleConsumerCount, retentionDeadlineSeconds} = recovery;
  const sentences = [describeDrain(group, recovery)];
  if (idleConsumerCount > 0) {
    sentences.push(`Expect ${formatCount(idleConsumerCount, 'idle consumer')} on its topic.`);
  }
  if (retentionDeadlineSeconds !== null) {
    sentences.push(`**${describeRetentionDeadline(retentionDeadlineSeconds)}**`);
  }
  return `- Group ${formatGroupName(group)}: ${sentences.join(' ')}`;
}

export function formatOffsetCommands(groups: readonly ConsumerGroup[]): string {
  return formatCodeBlock(
    listKafkaGroupIds(groups).map(id => buildDescribeGroupCommand(id, 'offsets')),
  );
}

/** Returns the blocks that tell the operator how to measure lag and which outcome to expect. */
export function listLagCheckBlocks(
  groups: readonly ConsumerGroup[],
  estimateRecovery: RecoveryEstimator,
): string[] {
  if (groups.length === 0) {
    return [];
  }
  return [
    'Run this twice, a minute apart, and compare `LAG`.',
    formatOffsetCommands(groups),
    'Estimate once every step of this runbook is done:',
    groups
      .map(group => describeOutcome(group, estimateRecovery(group)))
      .sort(compareCodeUnits)
      .join('\n'),
  ];
}
