import {act, screen} from '@testing-library/react-native';
import {
  buildDecision,
  buildEvidence,
  buildGroup,
  buildTopic,
} from '../../../../test/support/builders';
import {buildChange, buildDecisionOn} from '../../../../test/support/decisionBuilders';
import {
  enterText,
  failNextWrite,
  pressButton,
  pressByRole,
  readStoredWorkspace,
  renderWorkspace,
} from '../../../../test/support/renderApp';

const TOPIC = buildTopic({proposedPartitions: 12});
const PARTITION_CHANGE = buildChange('partitions', 8, 12);
const OWNED_DECISION = buildDecisionOn([PARTITION_CHANGE], {owner: 'sre-team'});

async function openStoredDecision(records = {}) {
  const services = await renderWorkspace(
    {topics: [TOPIC], decisions: [buildDecisionOn([PARTITION_CHANGE])], ...records},
    'Decisions',
  );
  await pressButton(/^Raise orders.v1 to 12 partitions,/);
  await screen.findByRole('button', {name: 'Delete decision'});
  return services;
}

async function openNewDecision() {
  const services = await renderWorkspace(
    {topics: [TOPIC], groups: [buildGroup({proposedConsumers: 12})]},
    'Decisions',
  );
  await pressButton('Log decision');
  return services;
}

async function linkEntity(name) {
  await pressButton(/^Topic or group:/);
  await pressByRole('radio', name);
}

async function readSavedDecisions(services) {
  await screen.findByRole('heading', {name: 'Decisions'});
  return (await readStoredWorkspace(services)).decisions;
}

test('a decision on a topic shows a group that would no longer meet its target', async () => {
  await openStoredDecision({groups: [buildGroup()]});

  // The first of 4 consumers gets 3 of 12 partitions: 1,350,000 messages at 500 − 250 msgs/s.
  expect(
    screen.getByLabelText(
      'Time to drain: from 60 min to 90 min. billing-sync would no longer meet its target',
    ),
  ).toBeOnTheScreen();
});

describe('a new decision', () => {
  test('requires a title', async () => {
    await openNewDecision();

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent('Enter a title.');
  });

  test('is drafted from the entity that was linked last', async () => {
    const services = await openNewDecision();

    await linkEntity('billing-sync');
    await linkEntity('orders.v1');
    await pressButton('Save');

    expect(await readSavedDecisions(services)).toMatchObject([
      {
        title: 'Raise orders.v1 to 12 partitions',
        entityType: 'topic',
        entityId: 'topic-1',
        owner: 'payments-team',
      },
    ]);
  });

  test('keeps a typed title when an entity is linked', async () => {
    await openNewDecision();
    await enterText('Title', 'Prepare for the sale');

    await linkEntity('orders.v1');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Prepare for the sale');
  });

  test('is stored once after a double tap on Save', async () => {
    const services = await openNewDecision();
    await enterText('Title', 'Prepare for the sale');
    const {executeBatch} = services.databaseService;
    let resumeWrite;
    jest
      .spyOn(services.databaseService, 'executeBatch')
      .mockImplementationOnce(async statements => {
        await new Promise(resolve => (resumeWrite = resolve));
        return executeBatch(statements);
      });

    await pressButton('Save');
    await pressButton('Save');
    await act(() => resumeWrite());

    expect(await readSavedDecisions(services)).toHaveLength(1);
  });
});

describe('an open decision', () => {
  test('shows a partition increase with the share of keys that it moves', async () => {
    await openStoredDecision();

    expect(
      screen.getByLabelText('Partitions: from 8 to 12. Moves 66.7% of keys'),
    ).toBeOnTheScreen();
  });

  test("shows a group's drain time without the undecided increase that it depends on", async () => {
    await openStoredDecision({
      topics: [buildTopic({proposedPartitions: 16})],
      groups: [buildGroup({proposedConsumers: 8})],
      decisions: [buildDecisionOn([buildChange('consumers', 4, 8)])],
    });

    expect(screen.getByLabelText(/^Time to drain: from 60 min to 20 min/)).toBeOnTheScreen();
    expect(
      screen.getByLabelText(/orders.v1: Partitions from 8 to 16, Undecided$/),
    ).toBeOnTheScreen();
  });

  test('warns about a partition decrease', async () => {
    await openStoredDecision({topics: [buildTopic({proposedPartitions: 4})]});

    expect(screen.getByText('Kafka cannot reduce partitions')).toBeOnTheScreen();
  });

  test("shows the entity's evidence", async () => {
    await openStoredDecision({evidence: [buildEvidence()]});

    expect(screen.getByText('Peak of 50 MB/s during the November sale.')).toBeOnTheScreen();
  });

  test('keeps the id of a removed entity when it is saved', async () => {
    const services = await openStoredDecision({topics: []});
    await screen.findByRole('button', {name: 'Topic or group: Entity removed'});

    await enterText('Owner', 'sre-team');
    await pressButton('Save');

    expect(await readSavedDecisions(services)).toMatchObject([
      {entityId: 'topic-1', owner: 'sre-team'},
    ]);
  });

  test.each([
    ['Accept', 'accepted'],
    ['Reject', 'rejected'],
  ])('is decided with "%s" and its confirmation', async (buttonName, disposition) => {
    const services = await openStoredDecision({decisions: [OWNED_DECISION]});

    await pressButton(buttonName);
    await screen.findByText(`${buttonName} this decision?`);
    await pressButton(buttonName);

    expect(await readSavedDecisions(services)).toMatchObject([{disposition}]);
  });

  test('requires an owner on "Accept"', async () => {
    await openStoredDecision();

    await pressButton('Accept');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Enter an owner/);
  });

  test('stays open when the confirmation of a rejection is cancelled', async () => {
    const services = await openStoredDecision({decisions: [buildDecision({owner: 'sre-team'})]});
    await pressByRole('radio', 'Rejected');
    await pressButton('Save');

    await pressButton('Cancel');

    expect((await readStoredWorkspace(services)).decisions).toMatchObject([
      {disposition: 'proposed'},
    ]);
  });

  test('is unchanged after "Accept" and "Cancel"', async () => {
    await openStoredDecision({decisions: [OWNED_DECISION]});
    await pressButton('Accept');

    await pressButton('Cancel');

    expect(screen.getByRole('radio', {name: 'Proposed'})).toBeChecked();
  });

  test('shows what changed after its title was typed, and can redraft it', async () => {
    const decision = {...OWNED_DECISION, titleBasis: null, rationaleBasis: null};
    const services = await openStoredDecision({decisions: [decision]});
    await enterText('Title', 'Raise to 12');
    await pressButton('Open topic');
    await enterText('Proposed partitions', '40');
    await pressButton('Save');
    await pressByRole('radio', 'Accepted');
    await pressButton('Save');
    await screen.findByText(/Partitions: now 40, was 12\./);

    await pressButton('Accept with the new title');

    expect(await readSavedDecisions(services)).toMatchObject([
      {title: 'Raise orders.v1 to 40 partitions', rationale: expect.stringContaining('8 to 40')},
    ]);
  });

  test('asks before discarding an edit', async () => {
    await openStoredDecision();
    await enterText('Rationale', 'The sale doubles traffic.');

    await pressButton('Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  test('Retry saves the edits made after a failed save', async () => {
    const services = await openStoredDecision();
    await enterText('Owner', 'sre-team');
    failNextWrite(services);
    await pressButton('Save');
    await screen.findByText('Could not save the decision');

    await enterText('Rationale', 'The sale doubles traffic.');
    await pressButton('Retry');

    expect(await readSavedDecisions(services)).toMatchObject([
      {owner: 'sre-team', rationale: 'The sale doubles traffic.'},
    ]);
  });

  test('Retry asks before a final disposition that was chosen after the failure', async () => {
    const services = await openStoredDecision();
    await enterText('Owner', 'sre-team');
    failNextWrite(services);
    await pressButton('Save');
    await screen.findByText('Could not save the decision');

    await pressByRole('radio', 'Accepted');
    await pressButton('Retry');

    expect(await screen.findByText('Accept this decision?')).toBeOnTheScreen();
  });

  test('is deleted after confirmation', async () => {
    const services = await openStoredDecision();

    await pressButton('Delete decision');
    await pressButton('Delete');

    expect(await readSavedDecisions(services)).toEqual([]);
  });
});
