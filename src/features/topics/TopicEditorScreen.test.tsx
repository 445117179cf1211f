import {screen, waitFor} from '@testing-library/react-native';
import {buildDecision, buildGroup, buildTopic} from '../../../test/support/builders';
import {buildTopicWithReplicas} from '../../../test/support/clusterBuilders';
import {
  buildAcceptedDecision,
  buildChange,
  buildOutcome,
} from '../../../test/support/decisionBuilders';
import {
  enterText,
  pressButton,
  pressByRole,
  readStoredWorkspace,
  renderWorkspace,
  saveForm,
} from '../../../test/support/renderApp';

async function openEditor(records = {}) {
  const services = await renderWorkspace({topics: [buildTopic()], ...records});
  await pressButton(/^orders\.v1,/);
  return services;
}

test.each([
  ['Partitions', 'abc', 'Partitions must be a whole number, 1 or more.'],
  ['Partitions', '1001', 'The limit is 1,000 partitions. You can raise it in Assumptions.'],
  ['Peak throughput', '-1', 'Peak MB/s must be a number, 0 or more.'],
  ['Name', 'orders v1', 'Topic names use only letters, digits, ".", "_" and "-".'],
  ['Name', 'returns', 'Another topic has this name.'],
])('shows an error while %s is "%s"', async (label, text, expectedMessage) => {
  await openEditor({topics: [buildTopic(), buildTopic({id: 'topic-2', name: 'returns'})]});

  await enterText(label, text);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
});

test('shows the share of keys that a proposed increase moves', async () => {
  await openEditor({topics: [buildTopic({partitions: 6})]});

  await enterText('Proposed partitions', '8');

  expect(await screen.findByText('Adding partitions moves 75% of keys')).toBeOnTheScreen();
});

test('"Propose" fills in the required partition count', async () => {
  await openEditor({topics: [buildTopic({partitions: 6})]});

  await pressButton('Propose 8 partitions');

  expect(screen.getByLabelText('Proposed partitions')).toHaveDisplayValue('8');
});

test('"Propose" stops at the partition limit, and says why', async () => {
  await openEditor({topics: [buildTopic({peakMBps: 10_000})]});

  await pressButton('Propose 1,000 partitions');

  expect(screen.getByText(/^Needs 1,429.partitions, above the limit of 1,000/)).toBeOnTheScreen();
});

test('a new topic without partitions gets its count from a peak in messages', async () => {
  await renderWorkspace();
  await pressButton('Add topic');
  await pressButton('Peak throughput unit: MB/s');
  await pressByRole('radio', 'msgs/s');
  await enterText('Peak messages', '40000');
  await enterText('Message size', '1200');

  await pressButton('Use 7 partitions');

  expect(screen.getByLabelText('Partitions')).toHaveDisplayValue('7');
});

test('another retention unit converts the stored value and keeps the typed one', async () => {
  const services = await openEditor();
  await enterText('Proposed retention', '3');
  await pressButton('Retention unit: hours');
  await pressByRole('radio', 'days');

  await saveForm();

  expect((await readStoredWorkspace(services)).topics).toMatchObject([
    {retentionHours: 168, proposedRetentionHours: 72},
  ]);
});

test('partitions with different replica counts show their range and the unreachable minimum', async () => {
  await openEditor({topics: [buildTopicWithReplicas([[1, 2, 3], [1]], {minInSyncReplicas: 2})]});

  expect(
    screen.getByText(
      'The partitions have 1 to 3 replicas. With 1 replica, the minimum of 2 in sync can never be met.',
    ),
  ).toBeOnTheScreen();
});

describe('a peak in messages', () => {
  async function selectMessageUnit() {
    await pressButton('Peak throughput unit: MB/s');
    await pressByRole('radio', 'msgs/s');
  }

  test.each([
    ['5o', 50],
    ['', null],
    ['20', 20],
  ])('left empty after a throughput of "%s" saves a peak of %s', async (text, expectedPeak) => {
    const services = await openEditor({topics: [buildTopic({peakMBps: 50})]});
    await enterText('Peak throughput', text);
    await selectMessageUnit();

    await saveForm();

    expect((await readStoredWorkspace(services)).topics).toMatchObject([{peakMBps: expectedPeak}]);
  });

  test('without a message size does not show the stored throughput as its result', async () => {
    await openEditor({topics: [buildTopic({peakMBps: 50})]});
    await selectMessageUnit();

    await enterText('Peak messages', '20000');

    expect(screen.getByText(/it replaces 50.MB\/s\.$/)).toBeOnTheScreen();
  });

  test('asks for the message size only while a rate is typed', async () => {
    await openEditor();
    await selectMessageUnit();

    await enterText('Peak messages', '20000');
    expect(await screen.findByRole('alert')).toHaveTextContent(/needs the message size/);

    await enterText('Peak messages', '');
    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });
});

describe('advanced settings', () => {
  const compactedTopic = buildTopic({cleanupPolicy: 'compact,delete', minInSyncReplicas: 2});

  test('are summarized while their fields are hidden', async () => {
    await openEditor({topics: [compactedTopic]});

    expect(screen.getByRole('button', {name: 'Show all settings'})).toHaveTextContent(
      /Cleanup policy compact,delete · Min in-sync replicas 2/,
    );
  });

  test('keep their values when the topic is saved with their fields hidden', async () => {
    const services = await openEditor({topics: [compactedTopic]});
    await enterText('Owner', 'search');

    await saveForm();

    expect((await readStoredWorkspace(services)).topics).toMatchObject([
      {owner: 'search', cleanupPolicy: 'compact,delete', minInSyncReplicas: 2},
    ]);
  });

  test('are editable after "Show all settings"', async () => {
    const services = await openEditor({topics: [compactedTopic]});
    await pressButton('Show all settings');
    await enterText('Min in-sync replicas', '1');
    await enterText('Size limit', '10');

    await saveForm();

    expect((await readStoredWorkspace(services)).topics).toMatchObject([
      {minInSyncReplicas: 1, retentionBytes: 10_000_000_000},
    ]);
  });

  test.each([{retentionBytes: 1e9}, {proposedRetentionBytes: -1}, {isPendingCreation: true}])(
    'are shown at once for a topic with %j',
    async topicOverrides => {
      await openEditor({topics: [buildTopic(topicOverrides)]});

      expect(screen.getByLabelText('Size limit')).toBeOnTheScreen();
    },
  );

  test('a proposed factor below the hidden in-sync minimum has a hint', async () => {
    await openEditor({topics: [compactedTopic]});

    await enterText('Proposed replication factor', '1');

    expect(
      screen.getByText('With 1 replica, the minimum of 2 in sync can never be met.'),
    ).toBeOnTheScreen();
  });
});

test("lists the topic's decisions", async () => {
  await openEditor({decisions: [buildDecision()]});

  expect(
    await screen.findByRole('button', {name: /^Raise orders.v1 to 12 partitions,/}),
  ).toBeOnTheScreen();
});

test.each([
  ['Changed since approval', {proposedPartitions: 16}, null],
  ['Applied', {partitions: 12}, buildOutcome('applied')],
])('marks a listed decision "%s"', async (statusLabel, topicOverrides, outcome) => {
  const decisions = [buildAcceptedDecision([buildChange('partitions', 8, 12)], {outcome})];

  await openEditor({topics: [buildTopic(topicOverrides)], decisions});

  expect(await screen.findByRole('button', {name: /^Raise/})).toHaveTextContent(statusLabel, {
    exact: false,
  });
});

test.each([
  ['Delete topic, unlink 1 group', [{subscriptions: [{topicId: null, topicName: 'orders.v1'}]}]],
  ['Delete topic and 1 group', []],
])('applies the choice "%s"', async (choice, expectedGroups) => {
  const services = await openEditor({groups: [buildGroup()]});
  await pressButton('Delete');

  await pressButton(choice);
  await screen.findByText('Deleted');

  expect(await readStoredWorkspace(services)).toMatchObject({topics: [], groups: expectedGroups});
});
