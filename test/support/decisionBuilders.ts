import {createEntityLookup} from '../../src/domain/workspace/workspaceData';
import {buildDecision, buildGroup, buildTopic, TEST_TIMESTAMP} from './builders';

const TOPIC_FIELDS = ['partitions', 'replicationFactor'];

/** Returns a change to the default topic or the default group, whichever has `field`. */
export function buildChange(field, currentValue, proposedValue) {
  const entityType = TOPIC_FIELDS.includes(field) ? 'topic' : 'group';
  return {entityType, entityId: `${entityType}-1`, field, currentValue, proposedValue};
}

/** Returns a decision that is linked to the entity of its first change, or to the default topic. */
export function buildAcceptedDecision(decidedChanges, overrides = {}) {
  return buildDecision({
    entityType: decidedChanges[0]?.entityType ?? 'topic',
    entityId: decidedChanges[0]?.entityId ?? 'topic-1',
    disposition: 'accepted',
    owner: 'platform-team',
    decidedAt: TEST_TIMESTAMP,
    decidedChanges,
    ...overrides,
  });
}

export function buildRejectedDecision(decidedChanges, overrides = {}) {
  return buildAcceptedDecision(decidedChanges, {disposition: 'rejected', ...overrides});
}

/** Returns a lookup of the default topic and the default group, each with its overrides. */
export function buildLookup({topic = {}, group = {}} = {}) {
  return createEntityLookup({topics: [buildTopic(topic)], groups: [buildGroup(group)]});
}

/** Returns `count` topics with distinct ids and names, each with `overrides`. */
export function buildTopics(count, overrides = {}) {
  return Array.from({length: count}, (_, index) =>
    buildTopic({id: `topic-${index + 1}`, name: `events.${index + 1}`, ...overrides}),
  );
}

/** Returns `count` proposed decisions with distinct ids and titles and no entity. */
export function buildDecisions(count) {
  return Array.from({length: count}, (_, index) =>
    buildDecision({
      id: `decision-${index + 1}`,
      title: `Change request ${index + 1}`,
      entityType: null,
      entityId: null,
    }),
  );
}
