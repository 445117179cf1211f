import KeyRound from 'lucide-react-native/icons/key-round';
import type {ReactNode} from 'react';
import {isStreamsTopic} from '../../domain/capacity/bulkProposal';
import {
  calculateMovedKeyFraction,
  hasPartitionDecrease,
  isInternalTopic,
} from '../../domain/capacity/capacity';
import type {ConsumerGroup, Topic} from '../../domain/schemas';
import {truncateText} from '../../domain/text';
import {isKafkaStreamsGroup} from '../../domain/workspace/subscriptions';
import {formatPercent} from '../../presentation/formatting';
import {PLATE_IDS} from '../../presentation/plateIds';
import {STREAMS_PARTITION_WARNING} from '../../presentation/recovery/planText';
import {StreamsBanner} from '../../records/changeNotices';
import {PlateBanner} from '../../ui/layout/Banner';

type PartitionChangeBannerProps = {topic: Topic; groups: readonly ConsumerGroup[]};

export function PartitionChangeBanner({topic, groups}: PartitionChangeBannerProps): ReactNode {
  const {name, partitions, proposedPartitions} = topic;
  if (proposedPartitions === null || proposedPartitions === partitions || topic.isPendingCreation) {
    return null;
  }
  const isDecrease = hasPartitionDecrease(topic);
  if (isDecrease || isInternalTopic(name)) {
    const message = isDecrease
      ? 'Fewer partitions need a new topic.'
      : "Never add partitions to Kafka's internal topics.";
    return (
      <PlateBanner
        tone="critical"
        title="Left out of the change plan"
        message={message}
        plateId={isDecrease ? PLATE_IDS.partitionsCannotShrink : PLATE_IDS.addingPartitions}
      />
    );
  }
  if (isStreamsTopic(name)) {
    return <StreamsBanner streamsRole="internal" />;
  }
  const streamsGroup = groups.find(isKafkaStreamsGroup);
  if (streamsGroup !== undefined) {
    return (
      <PlateBanner
        tone="critical"
        title={`Kafka Streams reads this topic: ${truncateText(streamsGroup.groupId, 60)}`}
        message={STREAMS_PARTITION_WARNING}
        plateId={PLATE_IDS.addingPartitions}
      />
    );
  }
  return (
    <PlateBanner
      tone="accent"
      icon={KeyRound}
      title={`Adding partitions moves ${formatPercent(calculateMovedKeyFraction(partitions, proposedPartitions))} of keys`}
      message="This can break per-key order."
      plateId={PLATE_IDS.addingPartitions}
    />
  );
}
