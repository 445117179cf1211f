import type {RecoverySummary} from '../../domain/recovery/summarizeRecovery';
import type {ConsumerGroup} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {listGroupIds} from '../../domain/workspace/subscriptions';
import {formatCount} from '../../presentation/formatting';
import {describeVerdict} from '../../presentation/recovery/verdictText';
import {buildDescribeGroupCommand} from '../commands/kafkaCommands';
import {describeRetentionDeadline} from '../exportText';
import type {RecoveryEstimator} from './groupTargets';
import {escapeMarkdown, formatCodeBlock, formatCodeSpan} from './markdown';

export function formatGroupName(group: ConsumerGroup): string {
  return formatCodeSpan(group.groupId);
}

function describeOutcome(group: ConsumerGroup, recovery: RecoverySummary): string {
  const {idleConsumerCount, verdict} = recovery;
  const sentences = [escapeMarkdown(describeVerdict(verdict))];
  if (idleConsumerCount > 0) {
    sentences.push(`Expect ${formatCount(idleConsumerCount, 'idle consumer')}.`);
  }
  if (verdict.expiry !== null) {
    sentences.push(`**${describeRetentionDeadline(verdict.expiry.deadlineSeconds)}**`);
  }
  return `- Group ${formatGroupName(group)}: ${sentences.join(' ')}`;
}

export function formatOffsetCommands(groups: readonly ConsumerGroup[]): string {
  return formatCodeBlock(listGroupIds(groups).map(id => buildDescribeGroupCommand(id, 'offsets')));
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
