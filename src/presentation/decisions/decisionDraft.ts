import {calculateRequiredPartitions} from '../../domain/capacity/capacity';
import type {DecisionFields} from '../../domain/decisions/decisionRules';
import {
  findMovedKeyFraction,
  isDecrease,
  listEntityChanges,
  listTopicChanges,
} from '../../domain/decisions/entityChanges';
import type {Finding} from '../../domain/findings/findings';
import {MAX_DECISION_TITLE_LENGTH} from '../../domain/limits';
import {summarizeRecovery} from '../../domain/recovery/summarizeRecovery';
import type {AssumptionValues, Change, ConsumerGroup, Topic} from '../../domain/schemas';
import {truncateText} from '../../domain/text';
import {listTopicNames} from '../../domain/workspace/subscriptions';
import type {EntityLookup} from '../../domain/workspace/workspaceData';
import {
  formatCount,
  formatDuration,
  formatList,
  formatMessageRate,
  formatNumber,
  formatPercent,
} from '../formatting';
import {formatTopicNames} from '../recovery/partitionText';
import {formatVerdict} from '../recovery/verdictText';
import {describeChange} from './changeText';

/** Leaves room in a title for the proposed values. */
const MAX_TITLE_NAME_LENGTH = 60;

function describeTarget({field, proposedValue}: Change): string {
  switch (field) {
    case 'partitions':
      return formatCount(proposedValue, 'partition');
    case 'replicationFactor':
      return formatCount(proposedValue, 'replica');
    case 'consumers':
      return formatCount(proposedValue, 'consumer');
    case 'perConsumerRate':
      return `${formatMessageRate(proposedValue)} per consumer`;
    case 'produceRate':
      return `a produce rate of ${formatMessageRate(proposedValue)}`;
  }
}

function formatTitle(action: string, entityName: string, targets: readonly string[]): string {
  const name = truncateText(entityName, MAX_TITLE_NAME_LENGTH);
  const title =
    targets.length === 0 ? `Keep ${name} unchanged` : `${action} ${name} to ${formatList(targets)}`;
  return truncateText(title, MAX_DECISION_TITLE_LENGTH);
}

function formatTopicTitle(topic: Topic, changes: readonly Change[]): string {
  const targets = changes.map(describeTarget);
  if (changes.every(isDecrease)) {
    return formatTitle('Shrink', topic.name, targets);
  }
  return formatTitle(changes.some(isDecrease) ? 'Change' : 'Raise', topic.name, targets);
}

function formatGroupTitle(group: ConsumerGroup, changes: readonly Change[]): string {
  const [change] = changes;
  if (changes.length === 1 && change?.field === 'produceRate' && isDecrease(change)) {
    return formatTitle('Throttle producers of', formatTopicNames(listTopicNames(group)), [
      formatMessageRate(change.proposedValue),
    ]);
  }
  return formatTitle('Scale', group.groupId, changes.map(describeTarget));
}

function describeChangeWithMovedKeys(change: Change): string {
  const movedKeyFraction = findMovedKeyFraction(change);
  return movedKeyFraction === null
    ? `${describeChange(change)}.`
    : `${describeChange(change)}, which moves ${formatPercent(movedKeyFraction)} of keys.`;
}

function listCapacitySentences({peakMBps}: Topic, assumptions: AssumptionValues): string[] {
  const requiredPartitions = calculateRequiredPartitions(peakMBps, assumptions);
  if (peakMBps === null || requiredPartitions === null) {
    return [];
  }
  const {growthPercent} = assumptions;
  const growthText = growthPercent > 0 ? ` with ${formatNumber(growthPercent)}% growth` : '';
  const requiredText = formatCount(requiredPartitions, 'partition');
  return [`A peak of ${formatNumber(peakMBps)} MB/s${growthText} needs ${requiredText}.`];
}

function listDrainSentences(
  group: ConsumerGroup,
  lookup: EntityLookup,
  assumptions: AssumptionValues,
): string[] {
  const current = summarizeRecovery(group, lookup, assumptions, 'current').verdict;
  const proposed = summarizeRecovery(group, lookup, assumptions, 'proposed').verdict;
  if (current.lag === null || proposed.drain === null) {
    return [];
  }
  const currentText = formatVerdict(current).figure.toLowerCase();
  const proposedText = formatVerdict(proposed).figure.toLowerCase();
  const drainText =
    current.drain === null || currentText === proposedText
      ? `is ${proposedText}`
      : `goes from ${currentText} to ${proposedText}`;
  return [
    `With a lag of ${formatCount(current.lag, 'message')}, time to drain ${drainText}.`,
    `The target is ${formatDuration(assumptions.recoveryTargetMinutes * 60)}.`,
  ];
}

/** Returns a proposed decision whose title and rationale state the topic's changes. */
export function draftTopicDecision(topic: Topic, assumptions: AssumptionValues): DecisionFields {
  const changes = listTopicChanges(topic);
  return {
    title: formatTopicTitle(topic, changes),
    rationale: changes
      .map(describeChangeWithMovedKeys)
      .concat(listCapacitySentences(topic, assumptions))
      .join(' '),
    entityType: 'topic',
    entityId: topic.id,
    disposition: 'proposed',
    owner: topic.owner,
  };
}

/** Returns a proposed decision that states the group's changes and its assignment estimate. */
export function draftGroupDecision(
  group: ConsumerGroup,
  lookup: EntityLookup,
  assumptions: AssumptionValues,
): DecisionFields {
  const changes = listEntityChanges('group', group.id, lookup);
  return {
    title: formatGroupTitle(group, changes),
    rationale: changes
      .map(describeChangeWithMovedKeys)
      .concat(listDrainSentences(group, lookup, assumptions))
      .join(' '),
    entityType: 'group',
    entityId: group.id,
    disposition: 'proposed',
    owner: group.owner,
  };
}

export function draftFindingDecision(
  finding: Finding,
  lookup: EntityLookup,
  assumptions: AssumptionValues,
): DecisionFields {
  return finding.entityType === 'topic'
    ? draftTopicDecision(finding.topic, assumptions)
    : draftGroupDecision(finding.group, lookup, assumptions);
}
