import {screen} from '@testing-library/react-native';
import {addSavedPlan, buildPlacedRecords} from '../../../test/support/reassignmentWorkspace';
import {
  enterText,
  pressButton,
  readStoredWorkspace,
  renderWorkspace,
} from '../../../test/support/renderApp';
import {DEFAULT_GOAL} from '../../domain/reassignment/goals';

const RECORDS = buildPlacedRecords([null, null], {
  orders: {replicas: [[1], [1], [1], [1], [1], [1]], sizeGB: 100, peakMBps: 6},
});

test('plans for a typed broker id, and saves the plan with its throttle as proposed', async () => {
  const services = await renderWorkspace(RECORDS, 'More');
  await pressButton('Cluster');
  await pressButton('Move partitions');
  await pressButton('Add brokers');
  await enterText('Broker ids', '7');
  await pressButton('Add');
  await pressButton('Plan the moves');

  expect(await screen.findByLabelText('Copies: 400 GB. 4 of 6 partitions')).toBeOnTheScreen();
  expect(screen.getByLabelText('Broker 7: new before, 20% after')).toBeOnTheScreen();

  await pressButton('Increase throttle');
  await pressButton('Save as proposed');

  expect(await screen.findByText(/once a decision accepts it/)).toBeOnTheScreen();
  const [cluster] = (await readStoredWorkspace(services)).clusters;
  expect(cluster.proposedReassignment.summary).toMatchObject({
    throttleMBps: 110,
    copiedBytes: 400e9,
  });
});

test('balances leaders alone, without a throttle, and asks for an election', async () => {
  const orders = {
    replicas: [
      [1, 2],
      [1, 2],
    ],
    sizeGB: 100,
  };
  await renderWorkspace(buildPlacedRecords([null, null], {orders}), 'More');
  await pressButton('Cluster');
  await pressButton('Move partitions');

  await pressButton('Plan the moves');

  expect(await screen.findByText('Needs a preferred leader election')).toBeOnTheScreen();
  expect(screen.getByLabelText('Broker 2: 0 before, 1 after')).toBeOnTheScreen();
  expect(screen.queryByText('Throttle')).not.toBeOnTheScreen();
});

test('withdraws a saved plan after a confirmation', async () => {
  const services = await renderWorkspace(addSavedPlan(RECORDS, DEFAULT_GOAL), 'More');
  await pressButton('Cluster');
  await pressButton('Open the saved plan');

  await pressButton('Withdraw');
  await pressButton('Withdraw plan');

  expect(await screen.findByRole('button', {name: 'Plan the moves'})).toBeOnTheScreen();
  expect((await readStoredWorkspace(services)).reassignmentPlans).toEqual([]);
});

describe('a saved plan with a replication change', () => {
  async function openSavedPlan(platform) {
    const records = buildPlacedRecords([null, null], {
      orders: {replicas: [[1], [2]], sizeGB: 100, proposedReplicationFactor: 2},
    });
    const replicationChanges = [{topicId: 'orders', topicName: 'orders', replicationFactor: 2}];
    const savedRecords = addSavedPlan(records, {...DEFAULT_GOAL, replicationChanges});
    savedRecords.clusters[0].platform = platform;
    await renderWorkspace(savedRecords, 'More');
    await pressButton('Cluster');
    await pressButton('Open the saved plan');
  }

  test('leads to a decision on that change', async () => {
    await openSavedPlan('kafka');

    await pressButton(/^Decide on its replication/);

    expect(await screen.findByDisplayValue('Raise orders to 2 replicas')).toBeOnTheScreen();
  });

  test('has no commands on Redpanda', async () => {
    await openSavedPlan('redpanda');

    expect(await screen.findByText('No commands on this platform')).toBeOnTheScreen();
  });
});
