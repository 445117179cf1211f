import type {BulkProposal, SkipReason, TopicProposal} from '../../domain/capacity/bulkProposal';
import {calculateMovedKeyFraction} from '../../domain/capacity/capacity';
import type {ProposalRevision} from '../../domain/capacity/proposalRevisions';
import {getLowestFactor} from '../../domain/cluster/health';
import {getChangeText} from '../../presentation/decisions/changeText';
import {
  formatCount,
  formatList,
  formatNumber,
  formatOptionalNumber,
  formatPercent,
} from '../../presentation/formatting';
import {describeDecidingSide} from '../../presentation/traffic/sizingText';
import type {BulkAction, BulkItem} from './bulkItems';

type BulkActionText = {
  label: string;
  pastTense: string;
  /** Follow the number of topics, in the singular and the plural. */
  headings: [string, string];
  decisionEffect: string;
};

export const BULK_ACTION_TEXTS: Record<BulkAction, BulkActionText> = {
  propose: {
    label: 'Propose',
    pastTense: 'Proposed',
    headings: ['topic needs capacity', 'topics need capacity'],
    decisionEffect: 'Each will include the new change.',
  },
  resize: {
    label: 'Resize',
    pastTense: 'Resized',
    headings: ['proposal no longer fits', 'proposals no longer fit'],
    decisionEffect: 'Each will follow the new value.',
  },
  withdraw: {
    label: 'Withdraw',
    pastTense: 'Withdrew',
    headings: ['proposal can be withdrawn', 'proposals can be withdrawn'],
    decisionEffect: 'Each stays in the log without the change.',
  },
};

export function formatSubmitLabel(action: BulkAction, topicCount: number): string {
  return action === 'propose'
    ? `Propose for ${formatCount(topicCount, 'topic')}`
    : `${BULK_ACTION_TEXTS[action].label} ${formatCount(topicCount, 'proposal')}`;
}

export function describeRevision({edits, isOwnProposal}: ProposalRevision): string {
  const lines = edits.map(({change: {field, currentValue, proposedValue}, revisedValue}) => {
    const prefix = `${getChangeText(field).label} ${formatOptionalNumber(currentValue)} →`;
    return revisedValue === null
      ? `Withdraws: ${prefix} ${formatNumber(proposedValue)}`
      : `${prefix} ${formatNumber(revisedValue)} instead of ${formatNumber(proposedValue)}`;
  });
  return lines.concat(isOwnProposal ? [] : 'Typed or imported, not proposed here').join('\n');
}

export function describeBulkItem({describeEdits, decisions}: BulkItem): string {
  return [describeEdits(), ...decisions.map(({title}) => `Affects “${title}”`)].join('\n');
}

const SKIP_REASON_TEXTS: {reason: SkipReason; text: string}[] = [
  {reason: 'existingProposal', text: 'with a proposal already'},
  {reason: 'partitionLimit', text: 'at the partition limit'},
  {reason: 'internalTopic', text: 'internal to Kafka'},
  {reason: 'streamsTopic', text: 'managed by Kafka Streams'},
  {reason: 'needsData', text: 'with missing data'},
];

/** Returns null when no topic is skipped. */
export function describeSkippedTopics(skippedCounts: BulkProposal['skippedCounts']): string | null {
  const parts = SKIP_REASON_TEXTS.filter(({reason}) => skippedCounts[reason] > 0).map(
    ({reason, text}) => `${formatCount(skippedCounts[reason], 'topic')} ${text}`,
  );
  return parts.length === 0 ? null : `Left out: ${formatList(parts)}.`;
}

/** Returns one line for each proposed field, and for each of its effects and limits. */
export function describeTopicProposal({
  topic,
  partitions,
  replicationFactor,
  requiredPartitions,
  sizing,
}: TopicProposal): string {
  const lines: string[] = [];
  if (partitions !== null) {
    const movedKeyText = formatPercent(calculateMovedKeyFraction(topic.partitions, partitions));
    lines.push(
      `Partitions ${formatNumber(topic.partitions)} → ${formatNumber(partitions)}${topic.isPendingCreation ? '' : `\nMoves ${movedKeyText} of keys`}`,
    );
    if (sizing.consumerSizing !== null) {
      lines.push(describeDecidingSide(sizing, sizing.consumerSizing));
    }
    if (requiredPartitions !== null && requiredPartitions > partitions) {
      lines.push(`Needs ${formatNumber(requiredPartitions)}, above the partition limit`);
    }
  }
  if (replicationFactor !== null) {
    lines.push(
      `Replication factor ${formatOptionalNumber(getLowestFactor(topic))} → ${formatNumber(replicationFactor)}`,
    );
  }
  return lines.join('\n');
}
