import {UNLIMITED_RETENTION} from '../schemas';
import type {Topic} from '../schemas';
import {exceedsLimit} from '../tolerance';
import type {BrokerLoad, ClusterAnalysis} from './analysisTypes';
import {getDiskFraction} from './diskStatus';
import {calculateBrokerRetentionEffect, calculateRetentionEffect} from './retentionEffect';
import type {BrokerRetentionEffect, RetentionEffect} from './retentionEffect';
import {SECONDS_PER_HOUR} from './units';
import {listUnreadData} from './unreadData';
import type {TopicGroupLookup} from './unreadData';

/** A shorter retention that deletes no unread data, with its effect on one broker. */
export type RetentionRelief = {
  topic: Topic;
  currentHours: number;
  retentionHours: number;
  effect: RetentionEffect;
  brokerEffect: BrokerRetentionEffect;
};

/** Longest first. */
export const COMMON_RETENTION_HOURS = [8_760, 4_320, 2_160, 720, 336, 168, 120, 72, 48, 24, 12, 6];

const EXAMINED_TOPIC_COUNT = 5;
const MAX_RELIEF_COUNT = 2;

/** A smaller part of a broker's data is not worth a permanent deletion. */
const MIN_FREED_FRACTION = 0.02;

function isSufficient(
  {brokerEffect: {load, usedBytes, steadyBytes}}: RetentionRelief,
  {model}: ClusterAnalysis,
): boolean {
  return !exceedsLimit(
    getDiskFraction(load, Math.max(usedBytes, steadyBytes)) ?? 0,
    model.assumptions.diskLimit,
  );
}

/** Returns the longest retention that keeps the disk within its limit, else one that about halves the topic. */
function findRelief(
  topic: Topic,
  load: BrokerLoad,
  analysis: ClusterAnalysis,
  lookup: TopicGroupLookup,
): RetentionRelief | null {
  const {cluster, placements} = analysis.model;
  const currentHours = topic.retentionHours ?? cluster.defaultRetentionHours;
  if (currentHours === null) {
    return null;
  }
  const maxUnreadHours = listUnreadData(topic, lookup).reduce(
    (maximum, data) => Math.max(maximum, data.ageSeconds / SECONDS_PER_HOUR),
    0,
  );
  const candidateHours = COMMON_RETENTION_HOURS.filter(
    hours =>
      hours > maxUnreadHours && (currentHours === UNLIMITED_RETENTION || hours < currentHours),
  );
  let partialRelief: RetentionRelief | null = null;
  for (const retentionHours of candidateHours) {
    const proposedTopic = {
      ...topic,
      proposedRetentionHours: retentionHours,
      proposedRetentionBytes: null,
    };
    const effect = calculateRetentionEffect(proposedTopic, cluster, placements.get(topic.id));
    if (effect === null) {
      return null;
    }
    const brokerEffect = calculateBrokerRetentionEffect(analysis, load, topic, effect);
    const relief = {topic, currentHours, retentionHours, effect, brokerEffect};
    if (isSufficient(relief, analysis)) {
      return relief;
    }
    const {freedBytes, proposedSteadyBytes} = effect.total;
    if (
      freedBytes >= proposedSteadyBytes &&
      brokerEffect.usedBytes <= load.usedBytes * (1 - MIN_FREED_FRACTION)
    ) {
      partialRelief ??= relief;
    }
  }
  return partialRelief;
}

/** Kafka's own topics and the changelogs of Kafka Streams hold state, which retention must not delete. */
function canShortenRetention(topic: Topic): boolean {
  return (
    (topic.cleanupPolicy ?? 'delete') === 'delete' &&
    !topic.name.startsWith('_') &&
    !/-(?:changelog|repartition)$/.test(topic.name)
  );
}

/** Returns the retention changes that relieve the disk of `load`, sufficient ones first. */
export function listRetentionReliefs(
  analysis: ClusterAnalysis,
  load: BrokerLoad,
  lookup: TopicGroupLookup,
): RetentionRelief[] {
  return (load.topics.length > 0 ? load.topics : analysis.topics)
    .filter(usage => canShortenRetention(usage.topic))
    .sort((left, right) => right.steadyBytes - left.steadyBytes || right.usedBytes - left.usedBytes)
    .slice(0, EXAMINED_TOPIC_COUNT)
    .flatMap(usage => findRelief(usage.topic, load, analysis, lookup) ?? [])
    .sort(
      (left, right) => Number(isSufficient(right, analysis)) - Number(isSufficient(left, analysis)),
    )
    .slice(0, MAX_RELIEF_COUNT);
}
