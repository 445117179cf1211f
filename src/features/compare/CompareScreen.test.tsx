import {screen} from '@testing-library/react-native';
import {buildGroup, buildTopic} from '../../../test/support/builders';
import {buildChange, buildDecisionOn, buildTopics} from '../../../test/support/decisionBuilders';
import {
  enterText,
  pressButton,
  pressByRole,
  renderWorkspace,
} from '../../../test/support/renderApp';

const CHANGED_TOPIC = buildTopic({partitions: 6, proposedPartitions: 8});

async function renderCompare(records) {
  await renderWorkspace(records, 'More');
  await pressButton('Compare');
  await screen.findByRole('heading', {name: 'Compare'});
}

test('an empty workspace offers Import', async () => {
  await renderCompare({});

  expect(screen.getByRole('button', {name: 'Import'})).toBeOnTheScreen();
});

test('a workspace without proposals leads to the bulk proposal', async () => {
  await renderCompare({topics: [buildTopic({partitions: 6})]});
  await screen.findByText('Nothing proposed');

  await pressButton('Propose capacity');

  expect(await screen.findByText('1 topic needs capacity')).toBeOnTheScreen();
});

test('"All" lists a record without proposals', async () => {
  await renderCompare({topics: [buildTopic()]});

  await pressByRole('radio', 'All 1');

  expect(await screen.findByLabelText('Partitions: current 8, proposed 8')).toBeOnTheScreen();
});

test('a row shows the current value, the proposed value and the delta', async () => {
  await renderCompare({topics: [CHANGED_TOPIC]});

  expect(
    await screen.findByLabelText('Partitions: current 6, proposed 8, change +2'),
  ).toHaveTextContent('Partitions68+2');
});

test('a card opens the editor of its record', async () => {
  await renderCompare({topics: [CHANGED_TOPIC]});

  await pressButton('orders.v1, risk score from 40 to 0');

  expect(await screen.findByLabelText('Proposed partitions')).toHaveDisplayValue('8');
});

test('the decrease warning opens its plate', async () => {
  await renderCompare({topics: [buildTopic({proposedPartitions: 4})]});

  await pressButton('Why: Kafka cannot reduce partitions');

  expect(
    await screen.findByRole('heading', {name: 'Why partitions cannot shrink'}),
  ).toBeOnTheScreen();
});

test('the totals say how many topics have no disk figure', async () => {
  await renderCompare({
    topics: [CHANGED_TOPIC, buildTopic({id: 'topic-2', name: 'audit.log', retentionHours: -1})],
  });

  expect(await screen.findByText(/No disk figure for 1 topic\./)).toBeOnTheScreen();
});

test('"Log decision" prefills the editor from the proposal', async () => {
  await renderCompare({topics: [buildTopic()], groups: [buildGroup({proposedConsumers: 8})]});

  await pressButton('Log decision for billing-sync');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
    'Scale billing-sync to 8 consumers',
  );
});

test('a record that a decision covers opens that decision', async () => {
  await renderCompare({
    topics: [CHANGED_TOPIC],
    decisions: [
      buildDecisionOn([buildChange('partitions', 6, 8)], {title: 'Prepare for the sale'}),
    ],
  });

  await pressButton('Open decision for orders.v1');

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Prepare for the sale');
});

test('a long list renders only the cards near the viewport', async () => {
  await renderCompare({topics: buildTopics(2_000, {proposedPartitions: 12})});

  expect((await screen.findAllByText('Keys moved')).length).toBeLessThan(50);
});

test('search narrows the list by name', async () => {
  await renderCompare({topics: buildTopics(12, {proposedPartitions: 12})});

  await enterText('Search topics and groups', 'events.9');

  expect(screen.getByText(/^events\./)).toHaveTextContent('events.9');
});

test('warns about more partitions for an internal topic of Kafka Streams', async () => {
  await renderCompare({topics: [{...CHANGED_TOPIC, name: 'totals-repartition'}]});

  expect(screen.getByText('Named like a Kafka Streams internal topic')).toBeOnTheScreen();
});
