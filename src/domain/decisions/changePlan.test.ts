import {buildGroup, buildTopic, buildWorkspaceData} from '../../../test/support/builders';
import {
  buildAcceptedDecision,
  buildChange,
  buildOutcome,
} from '../../../test/support/decisionBuilders';
import {addDecisions} from '../../../test/support/exportSources';
import {buildChangePlan} from './changePlan';

const TOPICS = [buildTopic({proposedPartitions: 12})];

function planChanges(records) {
  return buildChangePlan(buildWorkspaceData(records));
}

test.each(['proposed', 'deferred', 'accepted', 'rejected'])(
  'a change that a %s decision holds has that status',
  disposition => {
    expect(planChanges(addDecisions({topics: TOPICS}, {disposition}))).toMatchObject([
      {status: disposition, decision: {owner: 'sre-team'}},
    ]);
  },
);

test.each([
  ['has no changes', buildAcceptedDecision([])],
  ['has another value', buildAcceptedDecision([buildChange('partitions', 8, 16)])],
  [
    'has an outcome',
    buildAcceptedDecision([buildChange('partitions', 8, 12)], {
      outcome: buildOutcome('superseded'),
    }),
  ],
])('a change is undecided when the acceptance of its topic %s', (_description, decision) => {
  expect(planChanges({topics: TOPICS, decisions: [decision]})).toMatchObject([
    {status: 'undecided', decision: null},
  ]);
});

test.each([
  [{proposedPartitions: 4}, 'partitionDecrease'],
  [{name: '__consumer_offsets', proposedPartitions: 60}, 'internalTopic'],
  [{minInSyncReplicas: 2, proposedReplicationFactor: 1}, 'belowMinInSyncReplicas'],
  [{cleanupPolicy: 'compact', proposedRetentionHours: 336}, 'compactedTopic'],
])('the accepted change %j is excluded as %s', (overrides, blocker) => {
  expect(planChanges(addDecisions({topics: [buildTopic(overrides)]}))).toMatchObject([
    {status: 'excluded', blocker},
  ]);
});

test('sorts topics by name, then groups by group id', () => {
  const plan = planChanges({
    topics: [...TOPICS, buildTopic({id: 'topic-2', name: 'audit', proposedPartitions: 12})],
    groups: [
      buildGroup({proposedConsumers: 8}),
      buildGroup({id: 'group-2', groupId: 'archiver', proposedConsumers: 8}),
    ],
  });

  expect(plan.map(({change}) => change.entityName)).toEqual([
    'audit',
    'orders.v1',
    'archiver',
    'billing-sync',
  ]);
});
