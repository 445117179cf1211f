import {screen} from '@testing-library/react-native';
import {buildPlacedRecords} from '../../../test/support/reassignmentWorkspace';
import {pressButton, pressByRole, renderWorkspace} from '../../../test/support/renderApp';

/** Opens a cluster without sizes, racks or a network limit. */
async function openCluster() {
  const topics = {orders: {replicas: [[1, 2]]}};
  await renderWorkspace(buildPlacedRecords([null, null], topics, {networkMBps: null}), 'More');
  await pressButton('Cluster');
  await screen.findByText('Measure the disks');
}

test('offers the network and rack steps under Failures while the disks are unmeasured', async () => {
  await openCluster();

  await pressByRole('radio', 'Failures');

  expect(await screen.findByText('Import the racks')).toBeOnTheScreen();
  expect(screen.getByText('Enter the network limit')).toBeOnTheScreen();
  expect(screen.queryByText('Import traffic')).not.toBeOnTheScreen();
});

test('offers the network step under Growth', async () => {
  await openCluster();

  await pressByRole('radio', 'Growth');

  expect(await screen.findByText('Enter the network limit')).toBeOnTheScreen();
});

test('offers the network step instead of the disk step while the chart shows network', async () => {
  await openCluster();

  await pressButton(/^Show for each broker/);
  await pressByRole('radio', /^Network/);

  expect(await screen.findByText('Enter the network limit')).toBeOnTheScreen();
  expect(screen.queryByText('Measure the disks')).not.toBeOnTheScreen();
});
