import {createExportSource} from '../../src/exporters/exportSource';
import {listRunbookAttachments} from '../../src/exporters/packet';
import {listStepFiles} from '../../src/exporters/runbook/stepSections';
import {parseWorkspaceJson} from '../../src/importers/workspaceFile/workspaceJson';
import {saveClusterSettings} from '../../src/store/commands/cluster';
import {runTask} from '../../src/tasks/runTask';
import {TEST_TIMESTAMP} from '../support/builders';
import {buildTopicWithReplicas} from '../support/clusterBuilders';
import {exportText, logDecision} from '../support/decisionActions';
import {proposePlan, readRunbookSteps} from '../support/reassignmentActions';
import {buildPlacedRecords} from '../support/reassignmentWorkspace';
import {openTestWorkspace} from '../support/testWorkspace';
import {listCommands, runActions, runCommands} from './fakeShell';

const RACKS = ['a', 'b', 'c', 'a'];
const ORDERS = [
  [1, 2],
  [2, 1],
];
/** Makes broker 4 the emptiest destination. */
const AUDIT = {replicas: [[3]], sizeGB: 400};
const REASSIGN =
  'kafka-reassign-partitions.sh|--bootstrap-server|broker:9092|--reassignment-json-file';

/** Opens a workspace, saves a plan for `goal` if there is one, and accepts every proposal. */
async function openAccepted({goal, platform = null, topics = {}, ...orderFields}) {
  const records = buildPlacedRecords(
    RACKS,
    {orders: {replicas: ORDERS, sizeGB: 90, ...orderFields}, audit: AUDIT, ...topics},
    {platform},
  );
  const {store} = await openTestWorkspace(records);
  if (goal) {
    await proposePlan(store, goal);
  }
  for (const {id} of [...records.clusters, ...records.topics]) {
    await logDecision(store, id, {disposition: 'accepted'});
  }
  return store;
}

async function listAcceptedSteps(fields) {
  return readRunbookSteps(await openAccepted(fields));
}

describe('a saved plan', () => {
  const goal = {removedBrokerIds: [1]};

  test('checks the placement, executes with the throttle, verifies and elects leaders', async () => {
    const {calls, placement} = runActions(await listAcceptedSteps({goal}), {orders: ORDERS});

    expect(calls).toEqual([
      `${REASSIGN}|move-01-rollback.json|--verify|--preserve-throttles`,
      `${REASSIGN}|move-01.json|--execute|--throttle|50000000`,
      `${REASSIGN}|move-01.json|--verify`,
      'kafka-leader-election.sh|--bootstrap-server|broker:9092|--election-type|preferred|--all-topic-partitions',
    ]);
    expect(placement).toEqual({
      orders: [
        [4, 2],
        [2, 4],
      ],
    });
  });

  test('does not start a batch whose partitions have moved since', async () => {
    const changedPlacement = {
      orders: [
        [1, 2],
        [3, 1],
      ],
    };
    const {output, placement} = runActions(await listAcceptedSteps({goal}), changedPlacement);

    expect(output).toContain('Stop: batch 1 did not start.');
    expect(placement).toEqual(changedPlacement);
  });

  test('restores the placement with its rollback file', async () => {
    const steps = await listAcceptedSteps({goal});
    const commands = [
      'BATCH_FILE=move-01.json ROLLBACK_FILE=move-01-rollback.json',
      ...listCommands(steps[0].rollback),
    ];

    expect(
      runCommands(commands, steps, {
        orders: [
          [4, 2],
          [2, 4],
        ],
      }).placement,
    ).toEqual({orders: ORDERS});
  });

  test('states the size and duration of each batch', async () => {
    // Broker 4 receives 180 GB at 50 − 10 MB/s.
    const runbook = await exportText(await openAccepted({goal, peakMBps: 10}), 'runbook');

    expect(runbook).toContain('Batch 1 of 1: 2 partitions, 180 GB, about 75 min.');
  });

  test('pauses Strimzi around the move', async () => {
    const topicResource = {
      operator: 'strimzi',
      name: 'orders',
      namespace: 'kafka',
      isManaged: true,
    };
    const {calls} = runActions(await listAcceptedSteps({goal, topicResource}), {orders: ORDERS});

    expect([calls[0], calls.at(-1)]).toEqual([
      'kubectl|annotate|kafkatopic|orders|-n|kafka|--overwrite|strimzi.io/pause-reconciliation=true',
      'kubectl|annotate|kafkatopic|orders|-n|kafka|strimzi.io/pause-reconciliation-',
    ]);
  });

  test('moves with rpk on Redpanda, and restores its settings', async () => {
    const steps = await listAcceptedSteps({goal, platform: 'redpanda'});
    const {calls} = runCommands(
      ['BALANCING_MODE=node_add RECOVERY_RATE=7', ...listCommands(steps[0].action)],
      steps,
    );

    expect(calls).toEqual([
      'rpk|cluster|config|set|partition_autobalancing_mode|off',
      'rpk|cluster|config|set|raft_learner_recovery_rate|50000000',
      'rpk|topic|describe|orders|--print-partitions',
      'rpk|cluster|partitions|move|orders|-p|0:4,2|-p|1:2,4',
      'rpk|cluster|partitions|move-status',
      'rpk|cluster|config|set|partition_autobalancing_mode|node_add',
      'rpk|cluster|config|set|raft_learner_recovery_rate|7',
    ]);
  });

  test('has no command on Redpanda if it changes a replication factor', async () => {
    const replicationChanges = [{topicId: 'orders', topicName: 'orders', replicationFactor: 3}];
    const store = await openAccepted({goal: {replicationChanges}, proposedReplicationFactor: 3});

    await saveClusterSettings(store, {platform: 'redpanda'});

    const steps = await readRunbookSteps(store);
    expect(steps.map(step => listCommands(step.action))).toEqual([[]]);
  });

  test('carries out the replication change that it includes, once', async () => {
    const replicationChanges = [{topicId: 'orders', topicName: 'orders', replicationFactor: 3}];
    const steps = await listAcceptedSteps({
      goal: {...goal, replicationChanges},
      proposedReplicationFactor: 3,
    });

    expect(steps).toHaveLength(1);
    expect(runActions(steps, {orders: ORDERS}).placement).toEqual({
      orders: [
        [4, 2, 3],
        [2, 4, 3],
      ],
    });
  });
});

describe('an accepted replication change', () => {
  test('gets a plan that keeps the order and adds the missing rack', async () => {
    const steps = await listAcceptedSteps({proposedReplicationFactor: 3});

    expect(runActions(steps, {orders: ORDERS}).placement).toEqual({
      orders: [
        [1, 2, 3],
        [2, 1, 3],
      ],
    });
  });

  test('shares one plan with the other topics', async () => {
    const payments = {replicas: [[1, 2, 3]], sizeGB: 1, proposedReplicationFactor: 2};
    const steps = await listAcceptedSteps({proposedReplicationFactor: 3, topics: {payments}});

    expect(steps.flatMap(listStepFiles).map(file => file.fileName)).toEqual([
      'replication-01.json',
      'replication-01-rollback.json',
    ]);
  });

  test('starts from the result of the saved plan', async () => {
    const steps = await listAcceptedSteps({
      goal: {removedBrokerIds: [1]},
      proposedReplicationFactor: 3,
    });

    expect(runActions(steps, {orders: ORDERS}).placement).toEqual({
      orders: [
        [4, 2, 3],
        [2, 4, 3],
      ],
    });
  });

  test('runs before the topic gains partitions, which its plan does not list', async () => {
    const steps = await listAcceptedSteps({
      goal: {removedBrokerIds: [1]},
      proposedReplicationFactor: 3,
      proposedPartitions: 6,
    });

    expect(steps.map(step => step.changes[0].change.field)).toEqual([
      'reassignment',
      'replicationFactor',
      'partitions',
    ]);
  });

  test('gets a plan although another topic has no placement', async () => {
    const payments = {replicas: [[1]], partitions: 5};
    const steps = await listAcceptedSteps({proposedReplicationFactor: 3, topics: {payments}});

    expect(steps.flatMap(listStepFiles)).toHaveLength(2);
  });

  test.each([
    [[[1, 2, 3]], 2, true],
    [[[1, 2, 3]], null, true],
    [[[1], [1, 2, 3]], 2, true],
    [[[1, 2, 3]], 1, false],
    [[[1]], 2, false],
  ])(
    'from %j to 2 replicas, with a min.insync.replicas of %s, has a check of that minimum: %s',
    async (replicas, minInSyncReplicas, isExpected) => {
      const {placementSummary} = buildTopicWithReplicas(replicas);
      const store = await openAccepted({
        replicas,
        placementSummary,
        minInSyncReplicas,
        proposedReplicationFactor: 2,
      });

      const runbook = await exportText(store, 'runbook');

      expect(runbook.includes('Check `min.insync.replicas` of `orders`')).toBe(isExpected);
    },
  );

  test('on Redpanda counts the new replicas although other partitions lose some', async () => {
    const replicas = [
      [1, 2],
      [1, 2, 3, 4],
    ];
    // 2 MB/s for 10,000 s is 20 GB for one replica of every partition.
    const store = await openAccepted({
      platform: 'redpanda',
      replicas,
      placementSummary: buildTopicWithReplicas(replicas).placementSummary,
      peakMBps: 2,
      retentionHours: 10_000 / 3_600,
      proposedReplicationFactor: 3,
    });

    expect(await exportText(store, 'runbook')).toContain('up to 20 GB at sustained peak');
  });

  test('has the reason and no command when the disks cannot hold it', async () => {
    const runbook = await exportText(
      await openAccepted({replicas: [[1], [2]], sizeGB: 500, proposedReplicationFactor: 3}),
      'runbook',
    );

    expect(runbook).toContain('The brokers in b must hold 1 TB, and have room for 850 GB');
    expect(runbook).not.toContain('--execute');
  });
});

test('a restored workspace JSON gives the same runbook files', async () => {
  const store = await openAccepted({goal: {removedBrokerIds: [1]}});
  const data = runTask(parseWorkspaceJson(await exportText(store, 'workspaceJson')));

  expect(
    listRunbookAttachments(createExportSource(data, TEST_TIMESTAMP)).map(file =>
      JSON.parse(file.content),
    ),
  ).toEqual([
    {
      version: 1,
      partitions: [
        {topic: 'orders', partition: 0, replicas: [4, 2]},
        {topic: 'orders', partition: 1, replicas: [2, 4]},
      ],
    },
    {
      version: 1,
      partitions: [
        {topic: 'orders', partition: 0, replicas: [1, 2]},
        {topic: 'orders', partition: 1, replicas: [2, 1]},
      ],
    },
  ]);
});

describe('a plan that only balances leaders', () => {
  const replicas = [
    [1, 2],
    [1, 2],
  ];
  const fields = {goal: {balancesLeaders: true}, replicas};

  test('reorders replicas without a throttle, and elects leaders', async () => {
    const steps = await listAcceptedSteps({...fields, platform: 'strimzi'});

    const {calls, placement} = runActions(steps, {orders: replicas});

    expect(calls).toEqual([
      `${REASSIGN}|move-01-rollback.json|--verify|--preserve-throttles`,
      `${REASSIGN}|move-01.json|--execute`,
      `${REASSIGN}|move-01.json|--verify|--preserve-throttles`,
      'kafka-leader-election.sh|--bootstrap-server|broker:9092|--election-type|preferred|--all-topic-partitions',
    ]);
    expect(placement.orders.map(String).sort()).toEqual(['1,2', '2,1']);
  });

  test('is titled as a reordering', async () => {
    const runbook = await exportText(await openAccepted(fields), 'runbook');

    expect(runbook).toContain('Balance leaders: reorder 1 partition');
  });

  test('has no step until a decision accepts it', async () => {
    const {store} = await openTestWorkspace(
      buildPlacedRecords(RACKS, {orders: {replicas, sizeGB: 90}}),
    );
    await proposePlan(store, fields.goal);

    expect(await exportText(store, 'runbook')).not.toContain('kafka-leader-election.sh');
  });
});
