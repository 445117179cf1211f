import type {Broker, Placement, Topic} from '../../../domain/schemas';
import {mergeParsedBrokers} from '../../cluster/clusterParts';
import type {PartContext} from '../types';
import type {TopicObservation} from './topicObservations';

/** Every cluster with a consumer group has this topic, which a filter on topics rarely includes. */
const OFFSETS_TOPIC_NAME = '__consumer_offsets';

/**
 * Returns the measured topics that the input's listing of log directories lacks, and that may have
 * been deleted. A listing that lacks a running broker, the offsets topic or most measured topics,
 * or that has an error, is incomplete and gives none.
 */
export function findUnlistedTopics(
  observations: readonly [string, TopicObservation][],
  placementsByTopicId: ReadonlyMap<string, Placement>,
  brokers: readonly Broker[],
  {parsed, topicDraftsByName}: PartContext,
): Topic[] {
  const listedIds = new Set(
    mergeParsedBrokers(parsed.brokers ?? [])
      .filter(broker => broker.isMeasured && !broker.lacksSizes)
      .map(broker => broker.id),
  );
  if (
    !observations.some(([name, {sizes}]) => name === OFFSETS_TOPIC_NAME && sizes !== null) ||
    brokers.some(broker => !broker.isFenced && !listedIds.has(broker.id))
  ) {
    return [];
  }
  // A topic whose brokers are all stopped is offline, and no listing can show it.
  const expectedTopics = Array.from(topicDraftsByName.values(), draft => draft.record).filter(
    topic =>
      topic.name !== OFFSETS_TOPIC_NAME &&
      placementsByTopicId
        .get(topic.id)
        ?.sizes?.brokerIds.some(brokerIds => brokerIds.some(id => listedIds.has(id))),
  );
  const observedNames = new Set(observations.map(([name]) => name));
  const missingTopics = expectedTopics.filter(topic => !observedNames.has(topic.name));
  return missingTopics.length * 2 <= expectedTopics.length ? missingTopics : [];
}
