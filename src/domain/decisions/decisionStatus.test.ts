import {buildDecision, buildGroup} from '../../../test/support/builders';
import {
  buildAcceptedDecision,
  buildChange,
  buildLookup,
  buildRejectedDecision,
} from '../../../test/support/decisionBuilders';
import {createEntityLookup} from '../workspace/workspaceData';
import {getDecisionStatus, isChangedSinceApproval, isOpenDecision} from './decisionStatus';

const PARTITION_CHANGE = buildChange('partitions', 8, 12);
const REPLICATION_CHANGE = buildChange('replicationFactor', 3, 4);
const CONSUMER_CHANGE = buildChange('consumers', 4, 8);
const EARLIER_TIMESTAMP = '2027-01-08T03:00:00.000Z';
const LATER_TIMESTAMP = '2027-01-10T03:00:00.000Z';

test.each([
  ['proposed', true],
  ['deferred', true],
  ['accepted', false],
  ['rejected', false],
])('isOpenDecision for %s returns %p', (disposition, expected) => {
  expect(isOpenDecision(buildDecision({disposition}))).toBe(expected);
});

test('a decision without an entity is current', () => {
  const decision = buildAcceptedDecision([], {entityType: null, entityId: null});

  expect(getDecisionStatus(decision, buildLookup())).toBe('current');
});

test('a decision on a deleted entity is entityRemoved', () => {
  expect(getDecisionStatus(buildDecision({entityId: 'deleted'}), buildLookup())).toBe(
    'entityRemoved',
  );
});

test('an open decision is current for any proposal', () => {
  const lookup = buildLookup({topic: {proposedPartitions: 24}});

  expect(getDecisionStatus(buildDecision(), lookup)).toBe('current');
});

describe('an accepted increase from 8 to 12 partitions', () => {
  test.each([
    ['current', 'the proposal is the same', {proposedPartitions: 12}],
    ['current', 'the count is between both values', {partitions: 10, proposedPartitions: 12}],
    ['changedSinceApproval', 'the proposed value differs', {proposedPartitions: 16}],
    ['changedSinceApproval', 'the proposal is withdrawn', {}],
    [
      'changedSinceApproval',
      'a change is added',
      {proposedPartitions: 12, proposedReplicationFactor: 4},
    ],
    ['applied', 'the count reached 12', {partitions: 12}],
    ['applied', 'the count passed 12', {partitions: 16}],
    ['applied', 'a new proposal follows it', {partitions: 12, proposedPartitions: 24}],
  ])('is %s when %s', (expectedStatus, _condition, topic) => {
    const decision = buildAcceptedDecision([PARTITION_CHANGE]);

    expect(getDecisionStatus(decision, buildLookup({topic}))).toBe(expectedStatus);
  });
});

describe('an accepted decision whose partition change is applied', () => {
  test.each([
    ['current', 'its replication change is pending', {proposedReplicationFactor: 4}],
    ['changedSinceApproval', 'its replication change differs', {proposedReplicationFactor: 5}],
    [
      'changedSinceApproval',
      'more partitions are proposed',
      {proposedPartitions: 24, proposedReplicationFactor: 4},
    ],
    ['applied', 'its replication change is applied too', {replicationFactor: 4}],
  ])('is %s when %s', (expectedStatus, _condition, topic) => {
    const decision = buildAcceptedDecision([PARTITION_CHANGE, REPLICATION_CHANGE]);
    const lookup = buildLookup({topic: {partitions: 12, ...topic}});

    expect(getDecisionStatus(decision, lookup)).toBe(expectedStatus);
  });
});

describe('a rejected increase from 8 to 12 partitions', () => {
  test.each([
    ['current', 'the proposal is the same', {proposedPartitions: 12}],
    ['current', 'the proposal is withdrawn', {}],
    ['changedSinceApproval', 'the proposed value differs', {proposedPartitions: 10}],
    ['applied', 'the count reached 12', {partitions: 12}],
  ])('is %s when %s', (expectedStatus, _condition, topic) => {
    const decision = buildRejectedDecision([PARTITION_CHANGE]);

    expect(getDecisionStatus(decision, buildLookup({topic}))).toBe(expectedStatus);
  });
});

describe('an accepted decision with no changes', () => {
  test('is current, not applied, while nothing is proposed', () => {
    expect(getDecisionStatus(buildAcceptedDecision([]), buildLookup())).toBe('current');
  });

  test('is changedSinceApproval when a change is proposed', () => {
    const lookup = buildLookup({topic: {proposedPartitions: 12}});

    expect(getDecisionStatus(buildAcceptedDecision([]), lookup)).toBe('changedSinceApproval');
  });
});

describe("a group's accepted decision", () => {
  test('is applied when the produce rate falls below its throttle', () => {
    const decision = buildAcceptedDecision([buildChange('produceRate', 3_000, 1_000)]);
    const lookup = buildLookup({group: {produceRate: 900, proposedProduceRate: 1_000}});

    expect(getDecisionStatus(decision, lookup)).toBe('applied');
  });

  test('is changedSinceApproval when its topic gets a partition proposal', () => {
    const lookup = buildLookup({topic: {proposedPartitions: 16}, group: {proposedConsumers: 8}});

    expect(getDecisionStatus(buildAcceptedDecision([CONSUMER_CHANGE]), lookup)).toBe(
      'changedSinceApproval',
    );
  });

  test('is changedSinceApproval when the topic of its partition change is deleted', () => {
    const decision = buildAcceptedDecision([CONSUMER_CHANGE, PARTITION_CHANGE]);
    const groups = [buildGroup({topicId: null, proposedConsumers: 8})];

    expect(getDecisionStatus(decision, createEntityLookup({topics: [], groups}))).toBe(
      'changedSinceApproval',
    );
  });
});

describe('isChangedSinceApproval', () => {
  const outdatedDecision = buildAcceptedDecision([PARTITION_CHANGE]);
  const newChanges = [buildChange('partitions', 8, 10)];
  const lookup = buildLookup({topic: {proposedPartitions: 10}});

  test('returns false without decisions', () => {
    expect(isChangedSinceApproval([], lookup)).toBe(false);
  });

  test('returns true when the only decision is outdated', () => {
    expect(isChangedSinceApproval([outdatedDecision], lookup)).toBe(true);
  });

  test.each([
    [false, 'a later acceptance', buildAcceptedDecision(newChanges, {decidedAt: LATER_TIMESTAMP})],
    [false, 'an acceptance at the same time', buildAcceptedDecision(newChanges)],
    [false, 'a later open decision', buildDecision({createdAt: LATER_TIMESTAMP})],
    [true, 'an earlier open decision', buildDecision({createdAt: EARLIER_TIMESTAMP})],
  ])('returns %p when %s covers the proposal', (expected, _description, otherDecision) => {
    expect(isChangedSinceApproval([outdatedDecision, otherDecision], lookup)).toBe(expected);
  });

  test('returns false after the later decision is applied', () => {
    const laterDecision = buildAcceptedDecision(newChanges, {decidedAt: LATER_TIMESTAMP});
    const appliedLookup = buildLookup({topic: {partitions: 10}});

    expect(isChangedSinceApproval([outdatedDecision, laterDecision], appliedLookup)).toBe(false);
  });
});
