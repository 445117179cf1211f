import type {Broker, Placement, Topic} from '../../../domain/schemas';
import {mergeParsedBrokers} from '../../cluster/clusterParts';
import type {PartContext} from '../types';
import type {TopicObservation} from './topicObservations';

/** Every cluster with a consumer group has this topic, which a filter on topics rarely includes. */
const OFFSETS_TOPIC_NAME = '__consumer_offsets';

/**
 * Returns the topics that the input's listing of log directories shows to be deleted. It must cover
 * every running broker without an error. Its output does not say whether it was filtered by topic,
 * so it must also have the offsets topic and most of the topics that have sizes.
 */
export function findDeletedTopics(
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
