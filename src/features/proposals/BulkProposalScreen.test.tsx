import {screen} from '@testing-library/react-native';
import {buildAssumptions, buildTopic} from '../../../test/support/builders';
import {buildChange, buildDecisionOn, buildTopics} from '../../../test/support/decisionBuilders';
import {
  enterText,
  failNextWrite,
  pressButton,
  pressByRole,
  readStoredWorkspace,
  renderWorkspace,
} from '../../../test/support/renderApp';

async function renderBulkProposal(topics = buildTopics(2, {partitions: 6})) {
  const services = await renderWorkspace({topics}, 'More');
  await pressButton('Propose capacity');
  return services;
}

test('a row shows the proposed count and the share of keys that it moves', async () => {
  await renderBulkProposal([buildTopic({partitions: 6})]);

  expect(await screen.findByText('Partitions 6 → 8 Moves 75% of keys')).toBeOnTheScreen();
});

test('a row says when the partition limit caps the proposal', async () => {
  await renderBulkProposal([buildTopic({peakMBps: 14_000})]);

  expect(await screen.findByText(/Needs 2,000, above the partition limit/)).toBeOnTheScreen();
});

test('says which topics are left out when there is nothing to propose', async () => {
  await renderBulkProposal([
    buildTopic({partitions: 6, proposedPartitions: 12}),
    buildTopic({id: 'topic-2', name: '__consumer_offsets', replicationFactor: 1}),
  ]);

  expect(
    await screen.findByText(
      'Left out: 1 topic with a proposal already and 1 topic internal to Kafka.',
    ),
  ).toBeOnTheScreen();
});

test('offers to resize a proposal that growth has made too small, and names its decision', async () => {
  const proposalOrigins = [{field: 'partitions', proposedValue: 8, groupRecordId: null}];
  const records = {
    topics: [buildTopic({partitions: 6, proposedPartitions: 8, proposalOrigins})],
    assumptions: buildAssumptions({growthPercent: 50}),
    decisions: [buildDecisionOn([buildChange('partitions', 6, 8)], {title: 'Prepare'})],
  };
  await renderWorkspace(records, 'More');
  await pressButton('Propose capacity');
  await screen.findByText('Partitions 6 → 11 instead of 8\nAffects “Prepare”');

  await pressButton('Resize 1 proposal');

  expect(await screen.findByLabelText(/^Partitions: current 6, proposed 11/)).toBeOnTheScreen();
});

test('saving opens Compare with the selected topics', async () => {
  await renderBulkProposal();
  await pressByRole('checkbox', 'events.1');

  await pressButton('Propose for 1 topic');

  expect(await screen.findByRole('button', {name: /risk score from 40 to 0/})).toHaveTextContent(
    /^events\.2/,
  );
});

test('logs a decision for each topic on request', async () => {
  const services = await renderBulkProposal();
  await pressByRole('checkbox', 'Log a decision for each topic');

  await pressButton('Propose for 2 topics');

  await screen.findByRole('heading', {name: 'Compare'});
  expect((await readStoredWorkspace(services)).decisions).toHaveLength(2);
});

test('cannot save with every topic deselected', async () => {
  await renderBulkProposal();

  await pressButton('Deselect all');

  expect(screen.getByRole('button', {name: 'Select a topic'})).toBeDisabled();
});

test('an edited growth assumption updates the preview', async () => {
  await renderBulkProposal([buildTopic({partitions: 6})]);

  await pressButton('Assumed growth: 0%');
  await enterText(/growth$/i, '50');
  await pressButton('Save');

  expect(await screen.findByText(/^Partitions 6 → 11/)).toBeOnTheScreen();
});

test('Retry saves the same selection after a failure', async () => {
  const services = await renderBulkProposal();
  await pressByRole('checkbox', 'events.1');
  failNextWrite(services);
  await pressButton('Propose for 1 topic');

  await pressButton('Retry');

  expect(await screen.findByRole('radio', {name: 'Changed 1'})).toBeOnTheScreen();
});
