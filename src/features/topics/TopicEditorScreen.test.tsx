import {fireEvent, screen} from '@testing-library/react-native';
import {
  buildAssumptions,
  buildDecision,
  buildEvidence,
  buildGroup,
  buildTopic,
} from '../../../test/support/builders';
import {
  buildAcceptedDecision,
  buildChange,
  buildOutcome,
} from '../../../test/support/decisionBuilders';
import {
  enterText,
  failNextWrite,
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

async function fillNewTopic() {
  const services = await renderWorkspace();
  await pressButton('Add topic');
  await enterText('Name', 'returns');
  await enterText('Partitions', '3');
  return services;
}

describe('saving', () => {
  test('stores empty fields of a new topic as unknown', async () => {
    const services = await fillNewTopic();

    await saveForm();

    expect((await readStoredWorkspace(services)).topics).toMatchObject([
      {
        name: 'returns',
        partitions: 3,
        replicationFactor: null,
        peakMBps: null,
        retentionHours: null,
      },
    ]);
  });

  test('keeps every value of an unedited topic', async () => {
    const topic = buildTopic({
      retentionHours: 1 / 60,
      peakMBps: 1.125,
      cleanupPolicy: 'compact,delete',
      minInSyncReplicas: 2,
    });
    const services = await openEditor({topics: [topic]});

    await saveForm();

    expect((await readStoredWorkspace(services)).topics).toEqual([topic]);
  });

  test('accepts a decimal comma', async () => {
    const services = await openEditor();

    await enterText('Peak throughput', '4,5');
    await saveForm();

    expect((await readStoredWorkspace(services)).topics[0].peakMBps).toBe(4.5);
  });

  test('stores unlimited retention as -1', async () => {
    const services = await openEditor();

    await pressByRole('checkbox', 'Unlimited retention');
    await saveForm();

    expect((await readStoredWorkspace(services)).topics[0].retentionHours).toBe(-1);
  });

  test('writes once on a double tap', async () => {
    const services = await fillNewTopic();
    const executeBatch = jest.spyOn(services.databaseService, 'executeBatch');
    const saveButton = screen.getByRole('button', {name: 'Save'});
    executeBatch.mockReturnValueOnce(new Promise(resolve => setTimeout(resolve, 200)));

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await screen.findByText('Saved');

    expect(executeBatch).toHaveBeenCalledTimes(1);
  });

  test('does not show "Saved" before the database has committed', async () => {
    const services = await fillNewTopic();
    const executeBatch = jest
      .spyOn(services.databaseService, 'executeBatch')
      .mockReturnValueOnce(new Promise(() => {}));

    await pressButton('Save');

    expect(executeBatch).toHaveBeenCalled();
    expect(screen.queryByText('Saved')).toBeNull();
  });

  test('saves the kept input on Retry after a full disk', async () => {
    const services = await openEditor();
    await enterText('Owner', 'platform-team');
    failNextWrite(services);
    await pressButton('Save');

    await pressButton('Retry');
    await screen.findByText('Saved');

    expect((await readStoredWorkspace(services)).topics[0].owner).toBe('platform-team');
  });

  test('accepts a stored partition count above a lowered limit', async () => {
    const services = await openEditor({assumptions: buildAssumptions({maxPartitionsPerTopic: 4})});

    await enterText('Notes', 'Reviewed');
    await saveForm();

    expect((await readStoredWorkspace(services)).topics[0].notes).toBe('Reviewed');
  });
});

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
  await pressByRole('radio', 'Peak in messages');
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

describe('leaving with unsaved changes', () => {
  beforeEach(async () => {
    await openEditor();
    await enterText('Owner', 'platform-team');
    await pressButton('Back');
  });

  test('keeps the input on "Keep editing"', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Owner')).toHaveDisplayValue('platform-team');
  });

  test('shows the stored value on "Discard"', async () => {
    await pressButton('Discard');

    expect(await screen.findByText(/^payments-team/)).toBeOnTheScreen();
  });
});

describe('evidence', () => {
  test('stores added evidence with its source file', async () => {
    const services = await openEditor();
    await pressButton('Add evidence');

    await enterText('Evidence text', 'Load test result');
    await enterText('Source file', 'load-test.txt');
    await saveForm();

    expect((await readStoredWorkspace(services)).evidence).toMatchObject([
      {entityId: 'topic-1', text: 'Load test result', sourceFile: 'load-test.txt'},
    ]);
  });

  test('deletes removed evidence', async () => {
    const services = await openEditor({evidence: [buildEvidence()]});

    await pressButton(/^Remove evidence/);
    await saveForm();

    expect((await readStoredWorkspace(services)).evidence).toEqual([]);
  });

  test('stores evidence once when "Log decision" is followed by Save', async () => {
    const services = await openEditor();
    await pressButton('Add evidence');
    await enterText('Evidence text', 'Load test result');
    await pressButton('Log decision');
    await screen.findByLabelText('Title');
    await pressButton(/^(Back|Close)$/);

    await pressButton('Save');
    await screen.findByRole('heading', {name: 'Review'});

    expect((await readStoredWorkspace(services)).evidence).toHaveLength(1);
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

describe('after a second editor saves the same topic', () => {
  let services;

  beforeEach(async () => {
    services = await openEditor({decisions: [buildDecision()]});
    await enterText('Notes', 'Keyed by order id');
    await pressButton(/^Raise/);
    await pressButton('Open topic');
    await enterText('Proposed partitions', '16');
    await saveForm();
    await pressButton('Back');
  });

  test('Save stores the edits of both editors', async () => {
    await pressButton('Save');
    await screen.findByRole('heading', {name: 'Review'});

    expect((await readStoredWorkspace(services)).topics).toMatchObject([
      {notes: 'Keyed by order id', proposedPartitions: 16},
    ]);
  });

  test('Back asks before discarding the unsaved input', async () => {
    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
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
