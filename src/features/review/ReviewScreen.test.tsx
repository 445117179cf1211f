import {screen} from '@testing-library/react-native';
import {buildEvidence, buildGroup, buildTopic} from '../../../test/support/builders';
import {enterText, pressButton, pressTab, renderWorkspace} from '../../../test/support/renderApp';

const TOPIC_WITHOUT_PEAK = buildTopic({id: 'topic-2', name: 'refunds.v1', peakMBps: null});

test('shows the disclaimer', async () => {
  await renderWorkspace();

  expect(
    screen.getByText('Planning model. Validate results against your cluster.'),
  ).toBeOnTheScreen();
});

test('states that nothing needs attention when every record is low risk without alerts', async () => {
  await renderWorkspace({topics: [buildTopic()], groups: [buildGroup()]});

  expect(screen.getByText('Nothing needs attention')).toBeOnTheScreen();
});

test('counts a low-risk record with an alert as needing attention', async () => {
  const groups = [buildGroup({consumers: 7, lag: 7_200_000})];
  await renderWorkspace({topics: [buildTopic(), TOPIC_WITHOUT_PEAK], groups});

  expect(screen.getByLabelText('1 of 3 needs attention · 1 lacks data')).toBeOnTheScreen();
});

test('counts a record that also needs attention among those that lack an import', async () => {
  const topics = [buildTopic({peakMBps: null, replicationFactor: 1}), TOPIC_WITHOUT_PEAK];
  await renderWorkspace({topics});

  expect(screen.getByText('2 records lack this data')).toBeOnTheScreen();
});

test('opens Recovery from the summary alert of one group', async () => {
  await renderWorkspace({
    topics: [buildTopic({retentionHours: 6})],
    groups: [buildGroup({produceRate: 3_000})],
  });

  await pressButton('Unread data expires in 17 h: billing-sync');

  expect(await screen.findByRole('tab', {name: 'Recovery'})).toBeSelected();
});

test('shows the owner, evidence count and assumptions of a finding', async () => {
  await renderWorkspace({topics: [buildTopic()], evidence: [buildEvidence()]});

  expect(screen.getByText('payments-team · 1 source')).toBeOnTheScreen();
  expect(screen.getByText('7 MB/s usable, RF 3')).toBeOnTheScreen();
});

test('does not offer Propose capacity for a Kafka Streams topic', async () => {
  await renderWorkspace({topics: [buildTopic({name: 'totals-changelog', partitions: 2})]});

  expect(screen.queryByText('Propose capacity')).toBeNull();
});

test('marks a finding that has a proposal', async () => {
  await renderWorkspace({topics: [buildTopic({proposedPartitions: 12})]});

  expect(screen.getByText('1 proposed change')).toBeOnTheScreen();
});

test('filters findings by alert', async () => {
  await renderWorkspace({topics: [buildTopic(), TOPIC_WITHOUT_PEAK]});

  await pressTab('Needs data 1');

  expect(screen.getByText('refunds.v1')).toBeOnTheScreen();
  expect(screen.queryByText('orders.v1')).toBeNull();
});

test('shows all findings again when an edit resolves the filtered alert', async () => {
  await renderWorkspace({topics: [buildTopic(), TOPIC_WITHOUT_PEAK]});
  await pressTab('Needs data 1');
  await pressButton(/^refunds\.v1,/);

  await enterText('Peak throughput', '4');
  await pressButton('Save');

  expect(await screen.findByText('orders.v1')).toBeOnTheScreen();
});
