import type {ConsumerGroup} from '../../domain/schemas';
import {countTopicPartitions} from '../../domain/snapshots/applySnapshots';
import type {
  SnapshotOptions,
  SnapshotResult,
  TopicObservation,
  TopicOutcome,
} from '../../domain/snapshots/applySnapshots';
import {sumProduceRates} from '../../domain/snapshots/measureTopic';
import type {TopicMeasurement} from '../../domain/snapshots/measureTopic';
import {calculateHistorySeconds} from '../../domain/snapshots/snapshotHistory';
import {
  isUsableInterval,
  MAX_INTERVAL_SECONDS,
  MIN_INTERVAL_SECONDS,
} from '../../domain/snapshots/thresholds';
import {formatCount, formatDuration, formatNumber} from '../../presentation/formatting';

export const REBALANCING_NOTE = 'The group is rebalancing, so its consumer count is not updated.';

/** `false` stands for a note that does not apply. */
type OptionalNote = string | false;

function describeOutcome(
  outcome: TopicOutcome | undefined,
  {latest}: TopicObservation,
): OptionalNote {
  switch (outcome) {
    case 'older':
      return latest.hasSourceTimestamp
        ? 'This snapshot is older than the stored one, so it changes nothing.'
        : 'This snapshot has lower offsets than the stored one, so it counts as older and changes nothing. If offsets were reset, paste it with the output of date -u above it.';
    case 'otherLog':
      return 'No rates: these offsets do not continue the earlier snapshot, so they are from another cluster or a recreated topic.';
    case 'noLag':
      return 'The output has no lag for this group, so the stored lag is kept.';
    default:
      return false;
  }
}

// An interval is rounded away from its limit, so that the two never display as equal.

/** Returns the user-visible reason why `intervalSeconds` gives no rates, or null if it does. */
export function describeUnusableInterval(intervalSeconds: number): string | null {
  return isUsableInterval(intervalSeconds)
    ? null
    : `The snapshots are ${Math.floor(intervalSeconds)} s apart. Rates and stalls need at least ${MIN_INTERVAL_SECONDS} s, because offsets are committed about every 5 s.`;
}

function describeLongInterval(intervalSeconds: number | null): OptionalNote {
  return (
    intervalSeconds !== null &&
    intervalSeconds > MAX_INTERVAL_SECONDS &&
    `The snapshots are ${formatDuration(Math.ceil(intervalSeconds / 60) * 60)} apart, so the rates are averages that may hide the current load. Take another in a minute.`
  );
}

function listTopicNotes(topic: TopicMeasurement, options: SnapshotOptions): OptionalNote[] {
  const {subscription, readings, intervalSeconds} = topic;
  const {snapshots, topicName, produceRate} = subscription;
  const partitionCount = countTopicPartitions(snapshots, options.getPartitionCount(topicName));
  const lacksProduceRate = sumProduceRates(topic, partitionCount) === null;
  return [
    readings.length < partitionCount &&
      `The output lists ${formatNumber(readings.length)} of ${formatCount(partitionCount, 'partition')}, so the lag and the consumer count may be higher.`,
    describeUnusableInterval(calculateHistorySeconds(snapshots) ?? Infinity) ?? false,
    describeLongInterval(intervalSeconds),
    lacksProduceRate &&
      intervalSeconds !== null &&
      'No produce rate: some partitions have no log-end offset in one of the snapshots.',
    lacksProduceRate &&
      produceRate !== null &&
      'The stored produce rate is kept. It is older than this lag.',
    readings.some(reading => (reading.consumedCount ?? 0) < 0) &&
      'A committed offset decreased between the snapshots, so its consumer has no rate.',
  ];
}

/** Returns user-visible explanations of `result`. They do not name the group. */
export function listSnapshotNotes(
  storedGroup: ConsumerGroup,
  observations: readonly TopicObservation[],
  {outcomesByTopicName, measurement}: SnapshotResult,
  options: SnapshotOptions,
): string[] {
  const topics =
    measurement?.topics.filter(({subscription}) =>
      outcomesByTopicName.has(subscription.topicName),
    ) ?? [];
  const isRepeated =
    measurement === null &&
    Array.from(outcomesByTopicName.values()).every(outcome => outcome === 'same');
  return [
    isRepeated && 'This snapshot is already stored, so it changes nothing.',
    ...observations.map(item => describeOutcome(outcomesByTopicName.get(item.topicName), item)),
    measurement?.snapshot.groupState === 'rebalancing' && REBALANCING_NOTE,
    ...topics.flatMap(topic => listTopicNotes(topic, options)),
    storedGroup.perConsumerRate !== null &&
      topics.length > 0 &&
      topics.every(topic => topic.intervalSeconds === null) &&
      'The stored rate per consumer is kept. It is older than this lag.',
  ].filter(note => note !== false);
}
