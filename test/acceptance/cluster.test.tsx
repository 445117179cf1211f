import {screen} from '@testing-library/react-native';
import {createCluster} from '../../src/domain/schemas';
import {buildTopic} from '../support/builders';
import {buildCluster, buildPlacement} from '../support/clusterBuilders';
import {
  enterText,
  pressButton,
  pressByRole,
  readStoredWorkspace,
  renderWorkspace,
  saveForm,
} from '../support/renderApp';
import {buildTraffic} from '../support/trafficBuilders';

test('sizes a typed cluster for twice the traffic, and proposes the broker count', async () => {
  const topic = buildTopic({
    peakMBps: 120,
    traffic: buildTraffic({bytesIn: 60e6}),
    retentionHours: 24,
  });
  const services = await renderWorkspace({topics: [topic]});
  await pressButton('Cluster');
  await pressButton('Enter a broker count');
  await enterText('Brokers', '6');
  await enterText('Racks or zones', '3');
  await enterText('Disk size', '4');
  await saveForm();

  await pressByRole('radio', 'Growth');
  await enterText('Growth, %', '100');
  await pressButton('Log decision');

  expect(await screen.findByDisplayValue('Scale cluster to 12 brokers')).toBeOnTheScreen();
  expect((await readStoredWorkspace(services)).clusters[0].proposedBrokerCount).toBe(12);
});

test('offers only the default retention as the next step when no topic has a size', async () => {
  await renderWorkspace({
    clusters: [createCluster({typedBrokerCount: 3})],
    topics: [buildTopic({retentionHours: null})],
  });
  await pressButton(/^Cluster/);
  await screen.findByText('Next step');
  expect(screen.queryByText('Enter the network limit')).not.toBeOnTheScreen();

  await pressButton('Enter the default retention');
  await enterText('Default retention', '24');
  await saveForm();

  expect(await screen.findByText("How large is each broker's disk?")).toBeOnTheScreen();
});

test('expands a collapsed list of caveats', async () => {
  await renderWorkspace({clusters: [createCluster({typedBrokerCount: 3})], topics: [buildTopic()]});
  await pressButton(/^Cluster/);
  await pressByRole('radio', 'Growth');
  expect(screen.queryByText(/CPU is not modelled/)).not.toBeOnTheScreen();

  await pressButton(/more caveats$/);

  expect(screen.getByText(/CPU is not modelled/)).toBeOnTheScreen();
});

test('asks for the disk size, and proposes the retention that relieves the full disk', async () => {
  const services = await renderWorkspace({
    clusters: [buildCluster(['a'])],
    topics: [buildTopic({partitions: 1})],
    placements: [buildPlacement({replicas: [[1]], partitionSizes: [7e12]})],
  });
  await pressButton('Cluster · 1 broker');

  await enterText('Disk per broker', '7.5');
  await pressButton('Save disk size');
  await pressButton('Keep orders.v1 5 days');
  await pressButton('Save as proposed');

  await screen.findByText('Saved as proposed');
  expect((await readStoredWorkspace(services)).topics[0].proposedRetentionHours).toBe(120);
});
