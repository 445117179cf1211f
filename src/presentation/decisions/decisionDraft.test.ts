import {buildAssumptions, buildDecision, buildTopic} from '../../../test/support/builders';
import {buildLookup} from '../../../test/support/decisionBuilders';
import {listRecordStates} from '../../domain/decisions/changeStatus';
import {decisionFieldsSchema} from '../../domain/decisions/decisionRules';
import {listChanges} from '../../domain/decisions/entityChanges';
import {draftDecisionText} from './decisionDraft';

function draftTopicDecision(topic, assumptions) {
  const link = {entityType: 'topic', entityId: topic.id};
  return draftDecisionText(link, listChanges('topic', topic), buildLookup({topic}), assumptions);
}

function draftDefaultGroupDecision(overrides) {
  const lookup = buildLookup(overrides);
  const link = {entityType: 'group', entityId: 'group-1'};
  const changes = listRecordStates(link, lookup).map(({change}) => change);
  return draftDecisionText(link, changes, lookup, buildAssumptions());
}

test.each([
  [{proposedPartitions: 12}, 'Raise orders.v1 to 12 partitions'],
  [{proposedPartitions: 4}, 'Shrink orders.v1 to 4 partitions'],
  [
    {proposedPartitions: 12, proposedReplicationFactor: 4},
    'Raise orders.v1 to 12 partitions and 4 replicas',
  ],
  [
    {proposedPartitions: 12, proposedReplicationFactor: 1},
    'Change orders.v1 to 12 partitions and 1 replica',
  ],
  [{}, 'Keep orders.v1 unchanged'],
])('the title for a topic with %j is "%s"', (overrides, expectedTitle) => {
  expect(draftTopicDecision(buildTopic(overrides), buildAssumptions()).title).toBe(expectedTitle);
});

test.each([
  [{group: {proposedConsumers: 8}}, 'Scale billing-sync to 8 consumers'],
  [
    {group: {proposedConsumers: 16}, topic: {proposedPartitions: 16}},
    'Scale billing-sync to 16 consumers and 16 partitions',
  ],
  [{group: {proposedPerConsumerRate: 1_000}}, 'Scale billing-sync to 1,000 msgs/s per consumer'],
  [{group: {proposedProduceRate: 500}}, 'Throttle producers of orders.v1 to 500 msgs/s'],
])('the title for a group with %j is "%s"', (overrides, expectedTitle) => {
  expect(draftDefaultGroupDecision(overrides).title).toBe(expectedTitle);
});

test('a title keeps the proposed value after a 249-character name', () => {
  const topic = buildTopic({name: 'x'.repeat(249), proposedPartitions: 12});

  expect(draftTopicDecision(topic, buildAssumptions()).title).toMatch(/x… to 12 partitions$/);
});

test('a draft with a long name and every change is valid', () => {
  const draft = draftDefaultGroupDecision({
    topic: {proposedPartitions: 16},
    group: {
      groupId: 'x'.repeat(512),
      proposedConsumers: 16,
      proposedPerConsumerRate: 1_000,
      proposedProduceRate: 500,
    },
  });

  expect(decisionFieldsSchema.safeParse(buildDecision(draft)).success).toBe(true);
});

test("a topic's rationale states the moved keys and the required partitions", () => {
  const topic = buildTopic({partitions: 6, proposedPartitions: 12});

  expect(draftTopicDecision(topic, buildAssumptions({growthPercent: 50})).rationale).toBe(
    'Partitions from 6 to 12. Moves 50% of keys. ' +
      'A peak of 50 MB/s with 50% growth needs 11 partitions.',
  );
});

test('the rationale of a replication change states the minimum, and no partition count', () => {
  const topic = buildTopic({replicationFactor: 2, proposedReplicationFactor: 3});

  expect(draftTopicDecision(topic, buildAssumptions()).rationale).toBe(
    'Replication factor from 2 to 3. The minimum is 3 replicas.',
  );
});

test("a group's rationale states both drain times and the target", () => {
  const draft = draftDefaultGroupDecision({group: {produceRate: 3_000, proposedConsumers: 8}});

  expect(draft.rationale).toBe(
    'Consumers from 4 to 8. ' +
      'Now, with a lag of 3,600,000 messages: Never drains. Lag grows by 1,000 msgs/s. ' +
      'Afterwards: Drains in 60 min. This plan would meet the target. ' +
      'The target is 60 min.',
  );
});

test("a group's rationale uses the assignment estimate", () => {
  const draft = draftDefaultGroupDecision({group: {proposedConsumers: 7}});

  expect(draft.rationale).toContain('Afterwards: Drains in 60 min.');
});

test("a group's rationale omits an unknown drain time", () => {
  const draft = draftDefaultGroupDecision({group: {perConsumerRate: null, proposedConsumers: 8}});

  expect(draft.rationale).toBe('Consumers from 4 to 8.');
});
