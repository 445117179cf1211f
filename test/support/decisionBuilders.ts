import {createDecisionLookup} from '../../src/domain/decisions/decisionLookup';
import {buildDecision, buildGroup, buildTopic, TEST_TIMESTAMP} from './builders';

const TOPIC_FIELDS = ['partitions', 'replicationFactor', 'retentionHours', 'retentionBytes'];

/** Returns a change to the default topic or the default group, whichever has `field`. */
export function buildChange(field, currentValue, proposedValue) {
  const entity = TOPIC_FIELDS.includes(field)
    ? {entityType: 'topic', entityId: 'topic-1', entityName: 'orders.v1'}
    : {entityType: 'group', entityId: 'group-1', entityName: 'billing-sync'};
  const topicValues =
    field === 'produceRate' ? [{topicName: 'orders.v1', currentValue, proposedValue}] : [];
  return {...entity, topicValues, field, currentValue, proposedValue};
}

/**
 * Returns a proposed decision whose text was written for `changes`. It is linked to the entity of
 * the first change, or to the default topic. `outcome` is that of every change.
 */
export function buildDecisionOn(changes, {outcome = null, ...overrides} = {}) {
  const {entityType, entityId, entityName} = changes[0] ?? buildDecision();
  return buildDecision({
    entityType,
    entityId,
    entityName,
    titleBasis: changes,
    rationaleBasis: changes,
    entries: changes.map(change => ({change, outcome})),
    ...overrides,
  });
}

export function buildAcceptedDecision(changes, overrides = {}) {
  return buildDecisionOn(changes, {
    disposition: 'accepted',
    owner: 'platform-team',
    decidedAt: TEST_TIMESTAMP,
    ...overrides,
  });
}

export function buildRejectedDecision(changes, overrides = {}) {
  return buildAcceptedDecision(changes, {disposition: 'rejected', ...overrides});
}

export function buildOutcome(kind) {
  const details = {
    applied: {liftedAt: null},
    superseded: {decisionTitle: 'Wait for the new brokers'},
  };
  return {kind, occurredAt: TEST_TIMESTAMP, ...details[kind]};
}

/** Returns a lookup of the default topic and the default group, each with its overrides. */
export function buildLookup({topic = {}, group = {}, decisions = []} = {}) {
  return createDecisionLookup({
    topics: [buildTopic(topic)],
    groups: [buildGroup(group)],
    clusters: [],
    decisions,
  });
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
      entityName: null,
    }),
  );
}
