import type {BulkProposal, SkipReason, TopicProposal} from '../../domain/capacity/bulkProposal';
import {calculateMovedKeyFraction} from '../../domain/capacity/capacity';
import {
  formatCount,
  formatList,
  formatNumber,
  formatOptionalNumber,
  formatPercent,
} from '../../presentation/formatting';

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

/** Returns one line per proposed field, and one for a capped partition count. */
export function describeTopicProposal({
  topic,
  partitions,
  replicationFactor,
  requiredPartitions,
}: TopicProposal): string {
  const lines: string[] = [];
  if (partitions !== null) {
    const movedKeyText = formatPercent(calculateMovedKeyFraction(topic.partitions, partitions));
    lines.push(
      `Partitions ${formatNumber(topic.partitions)} → ${formatNumber(partitions)} · moves ${movedKeyText} of keys`,
    );
    if (requiredPartitions !== null && requiredPartitions > partitions) {
      lines.push(`Needs ${formatNumber(requiredPartitions)}, above the partition limit`);
    }
  }
  if (replicationFactor !== null) {
    lines.push(
      `Replication factor ${formatOptionalNumber(topic.replicationFactor)} → ${formatNumber(replicationFactor)}`,
    );
  }
  return lines.join('\n');
}
