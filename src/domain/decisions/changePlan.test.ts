import {
  buildDecision,
  buildGroup,
  buildTopic,
  buildWorkspaceData,
} from '../../../test/support/builders';
import {
  buildAcceptedDecision,
  buildChange,
  buildRejectedDecision,
} from '../../../test/support/decisionBuilders';
import {buildChangePlan, isRunnableChange} from './changePlan';

const PARTITION_CHANGE = buildChange('partitions', 8, 12);
const REPLICATION_CHANGE = buildChange('replicationFactor', 3, 4);
const CONSUMER_CHANGE = buildChange('consumers', 4, 8);
const LATER_TIMESTAMP = '2027-01-10T03:00:00.000Z';

function planChanges({topic = {}, group = {}, decisions = []}) {
  return buildChangePlan(
    buildWorkspaceData({topics: [buildTopic(topic)], groups: [buildGroup(group)], decisions}),
  );
}

describe('disposition', () => {
  const topic = {proposedPartitions: 12};

  test('is undecided, with no owner, without a decision', () => {
    expect(planChanges({topic})).toEqual([
      {
        ...PARTITION_CHANGE,
        entityName: 'orders.v1',
        disposition: 'undecided',
        owner: '',
        decision: null,
        exclusion: null,
      },
    ]);
  });

  test('and owner come from the accepted decision that stores the change', () => {
    const decisions = [buildAcceptedDecision([PARTITION_CHANGE])];

    expect(planChanges({topic, decisions})).toMatchObject([
      {disposition: 'accepted', owner: 'platform-team'},
    ]);
  });

  test.each(['proposed', 'deferred'])('comes from a %s decision on the entity', disposition => {
    expect(planChanges({topic, decisions: [buildDecision({disposition})]})).toMatchObject([
      {disposition},
    ]);
  });

  test('comes from the decision with the latest decidedAt', () => {
    const decisions = [
      buildAcceptedDecision([PARTITION_CHANGE], {decidedAt: LATER_TIMESTAMP}),
      buildRejectedDecision([PARTITION_CHANGE], {id: 'decision-2'}),
    ];

    expect(planChanges({topic, decisions})).toMatchObject([{disposition: 'accepted'}]);
  });

  test('comes from a deferral that is later than an acceptance', () => {
    const decisions = [
      buildAcceptedDecision([PARTITION_CHANGE]),
      buildDecision({id: 'decision-2', disposition: 'deferred', createdAt: LATER_TIMESTAMP}),
    ];

    expect(planChanges({topic, decisions})).toMatchObject([{disposition: 'deferred'}]);
  });

  test('compares timestamps of different precision by time', () => {
    const decisions = [
      buildAcceptedDecision([PARTITION_CHANGE], {decidedAt: '2027-01-09T03:00:00Z'}),
      buildRejectedDecision([PARTITION_CHANGE], {
        id: 'decision-2',
        decidedAt: '2027-01-09T03:00:00.500Z',
      }),
    ];

    expect(planChanges({topic, decisions})).toMatchObject([{disposition: 'rejected'}]);
  });

  test.each([
    ['accepted', 'rejected', 'rejected'],
    ['rejected', 'accepted', 'rejected'],
    ['deferred', 'accepted', 'deferred'],
    ['accepted', 'proposed', 'accepted'],
  ])('of %s and %s at equal timestamps is %s', (first, second, expected) => {
    const decisions = [
      buildAcceptedDecision([PARTITION_CHANGE], {disposition: first}),
      buildAcceptedDecision([PARTITION_CHANGE], {id: 'decision-2', disposition: second}),
    ];

    expect(planChanges({topic, decisions})).toMatchObject([{disposition: expected}]);
  });
});

test('the owner of tied decisions does not depend on their order', () => {
  const topic = {proposedPartitions: 12};
  const first = buildAcceptedDecision([PARTITION_CHANGE]);
  const second = buildAcceptedDecision([PARTITION_CHANGE], {id: 'decision-2', owner: 'sre-team'});

  expect(planChanges({topic, decisions: [first, second]})).toEqual(
    planChanges({topic, decisions: [second, first]}),
  );
});

describe('coverage', () => {
  test.each(['accepted', 'rejected'])('ends when the %s value is edited', disposition => {
    const decisions = [buildAcceptedDecision([PARTITION_CHANGE], {disposition})];

    expect(planChanges({topic: {proposedPartitions: 16}, decisions})).toMatchObject([
      {disposition: 'undecided', exclusion: null},
    ]);
  });

  test('ends for the whole proposal when a change is added after approval', () => {
    const plan = planChanges({
      topic: {proposedPartitions: 12, proposedReplicationFactor: 4},
      decisions: [buildAcceptedDecision([PARTITION_CHANGE])],
    });

    expect(plan).toMatchObject([{disposition: 'undecided'}, {disposition: 'undecided'}]);
  });

  test('continues for the pending change of a partly applied decision', () => {
    const plan = planChanges({
      topic: {partitions: 12, proposedReplicationFactor: 4},
      decisions: [buildAcceptedDecision([PARTITION_CHANGE, REPLICATION_CHANGE])],
    });

    expect(plan).toMatchObject([{field: 'replicationFactor', disposition: 'accepted'}]);
  });

  test('of an accepted decision with no changes is empty', () => {
    const plan = planChanges({
      topic: {proposedPartitions: 12},
      decisions: [buildAcceptedDecision([])],
    });

    expect(plan).toMatchObject([{disposition: 'undecided'}]);
  });

  test("of a group's decision includes its topic's partitions, but not its replication", () => {
    const plan = planChanges({
      topic: {proposedPartitions: 12, proposedReplicationFactor: 4},
      group: {proposedConsumers: 8},
      decisions: [buildAcceptedDecision([CONSUMER_CHANGE, PARTITION_CHANGE])],
    });

    expect(plan).toMatchObject([
      {field: 'partitions', disposition: 'accepted'},
      {field: 'replicationFactor', disposition: 'undecided'},
      {field: 'consumers', disposition: 'accepted'},
    ]);
  });

  test('of a scale-up does not extend to a scale-down to the same count', () => {
    const plan = planChanges({
      group: {consumers: 10, proposedConsumers: 8},
      decisions: [buildAcceptedDecision([CONSUMER_CHANGE])],
    });

    expect(plan).toMatchObject([{currentValue: 10, proposedValue: 8, disposition: 'undecided'}]);
  });

  test('of an acceptance is not reinstated when the rejection that overrode it is outdated', () => {
    const plan = planChanges({
      topic: {proposedPartitions: 12},
      group: {proposedConsumers: 6},
      decisions: [
        buildAcceptedDecision([PARTITION_CHANGE]),
        buildRejectedDecision([CONSUMER_CHANGE, PARTITION_CHANGE], {
          id: 'decision-2',
          decidedAt: LATER_TIMESTAMP,
        }),
      ],
    });

    expect(plan[0]).toMatchObject({field: 'partitions', disposition: 'undecided'});
  });
});

describe('exclusion', () => {
  test('is set for a rejected change', () => {
    const plan = planChanges({
      topic: {proposedPartitions: 12},
      decisions: [buildRejectedDecision([PARTITION_CHANGE])],
    });

    expect(plan).toMatchObject([{exclusion: 'rejected'}]);
  });

  test.each([
    ['partitionDecrease', {proposedPartitions: 4}],
    ['internalTopic', {name: '__consumer_offsets', proposedPartitions: 100}],
    ['belowMinInSyncReplicas', {minInSyncReplicas: 2, proposedReplicationFactor: 1}],
  ])('is "%s" for %j', (exclusion, topic) => {
    expect(planChanges({topic})).toMatchObject([{exclusion}]);
  });
});

describe('isRunnableChange', () => {
  test.each([
    ['accepted', true],
    ['proposed', false],
    ['deferred', false],
    ['rejected', false],
  ])('for disposition %s returns %p', (disposition, expected) => {
    const decisions = [buildAcceptedDecision([PARTITION_CHANGE], {disposition})];
    const [change] = planChanges({topic: {proposedPartitions: 12}, decisions});

    expect(isRunnableChange(change)).toBe(expected);
  });

  test('returns false for an accepted partition decrease', () => {
    const decisions = [buildAcceptedDecision([buildChange('partitions', 8, 4)])];
    const [change] = planChanges({topic: {proposedPartitions: 4}, decisions});

    expect(isRunnableChange(change)).toBe(false);
  });

  test('returns false for a throttle that the produce rate has passed', () => {
    const plan = planChanges({
      group: {proposedConsumers: 8, produceRate: 900, proposedProduceRate: 1_000},
      decisions: [
        buildAcceptedDecision([CONSUMER_CHANGE, buildChange('produceRate', 3_000, 1_000)]),
      ],
    });

    expect(plan.filter(isRunnableChange)).toMatchObject([{field: 'consumers'}]);
  });
});

test('sorts topics by name, then groups by group id', () => {
  const data = buildWorkspaceData({
    topics: ['b', 'B', 'a'].map(name => buildTopic({id: name, name, proposedPartitions: 12})),
    groups: ['Z', 'A'].map(groupId => buildGroup({id: groupId, groupId, proposedConsumers: 8})),
  });

  expect(buildChangePlan(data).map(change => change.entityName)).toEqual(['B', 'a', 'b', 'A', 'Z']);
});
