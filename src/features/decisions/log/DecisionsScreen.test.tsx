import {screen, userEvent} from '@testing-library/react-native';
import {buildDecision, buildGroup, buildTopic} from '../../../../test/support/builders';
import {
  buildAcceptedDecision,
  buildChange,
  buildDecisionOn,
  buildDecisions,
  buildOutcome,
  buildRejectedDecision,
} from '../../../../test/support/decisionBuilders';
import {
  enterText,
  failNextWrite,
  pressButton,
  pressByRole,
  pressTab,
  readStoredWorkspace,
  renderWorkspace,
} from '../../../../test/support/renderApp';

const ACCEPTED_DECISION = buildAcceptedDecision([buildChange('partitions', 8, 12)]);

function renderLog() {
  const decisions = [
    buildDecisionOn([buildChange('partitions', 8, 12)], {title: 'Add partitions'}),
    buildDecision({
      id: 'decision-2',
      title: 'Add a replica',
      disposition: 'deferred',
      owner: 'data-platform',
    }),
    buildRejectedDecision([], {id: 'decision-3', title: 'Shrink the topic'}),
  ];
  return renderWorkspace({topics: [buildTopic({proposedPartitions: 12})], decisions}, 'Decisions');
}

async function readDispositions(services) {
  const {decisions} = await readStoredWorkspace(services);
  return Object.fromEntries(
    decisions.map(({title, disposition, owner}) => [title, [disposition, owner]]),
  );
}

test('an empty log offers to log a decision', async () => {
  await renderWorkspace({}, 'Decisions');
  await screen.findByText('No decisions yet');

  await pressButton('Log decision');

  expect(await screen.findByRole('heading', {name: 'New decision'})).toBeOnTheScreen();
});

test.each([
  ['Entity removed', 'entityRemoved'],
  ['Changed since approval', 'outdated'],
  ['Applied', 'applied'],
  ['Superseded', 'superseded'],
])('a card shows the status "%s"', async (statusLabel, outcomeKind) => {
  const decision = buildAcceptedDecision([buildChange('partitions', 8, 12)], {
    outcome: buildOutcome(outcomeKind),
  });
  await renderWorkspace({topics: [buildTopic()], decisions: [decision]}, 'Decisions');

  expect(await screen.findByRole('button', {name: /^Raise orders.v1/})).toHaveTextContent(
    statusLabel,
    {exact: false},
  );
});

test('a filter chip hides the other dispositions', async () => {
  await renderLog();

  await pressTab('Rejected 1');

  expect(screen.getByText('Shrink the topic')).toBeOnTheScreen();
  expect(screen.queryByText('Add partitions')).not.toBeOnTheScreen();
});

test('a search without matches can be cleared', async () => {
  await renderLog();
  await enterText('Search decisions', 'zookeeper');

  await pressButton('Show all decisions');

  expect(await screen.findByText('Add partitions')).toBeOnTheScreen();
});

test('a long log renders only the cards near the viewport', async () => {
  await renderWorkspace({decisions: buildDecisions(2_000)}, 'Decisions');

  expect((await screen.findAllByText(/^Change request/)).length).toBeLessThan(50);
});

describe('proposals without a decision', () => {
  const topics = [buildTopic({proposedPartitions: 12})];
  const groups = [buildGroup({proposedConsumers: 12})];

  test('an empty log creates a proposed decision for each', async () => {
    const services = await renderWorkspace({topics, groups}, 'Decisions');

    await pressButton('Add 2 proposals to the log');

    await screen.findByText('2 decisions logged');
    const {decisions} = await readStoredWorkspace(services);
    expect(decisions.map(({entityId, disposition}) => [entityId, disposition]).sort()).toEqual([
      ['group-1', 'proposed'],
      ['topic-1', 'proposed'],
    ]);
  });

  test('"Add to log" skips a proposal that has a decision', async () => {
    const services = await renderWorkspace(
      {topics, groups, decisions: [ACCEPTED_DECISION]},
      'Decisions',
    );

    await pressButton('Add to log');

    await screen.findByText('1 decision logged');
    expect((await readStoredWorkspace(services)).decisions).toHaveLength(2);
  });
});

describe('selection mode', () => {
  async function openFormForAllDecisions() {
    await pressButton('Select decisions');
    await pressButton('Select all');
    await pressButton('Set owner and disposition');
  }

  test('a long press selects the decision', async () => {
    await renderLog();

    await userEvent.longPress(await screen.findByRole('button', {name: /^Add partitions/}), {
      duration: 700,
    });

    expect(await screen.findByRole('checkbox', {name: /^Add partitions/})).toBeChecked();
  });

  test('a card lists the present proposal when its title is outdated', async () => {
    await renderWorkspace(
      {
        topics: [buildTopic({proposedPartitions: 16})],
        decisions: [buildDecisionOn([buildChange('partitions', 8, 16)])],
      },
      'Decisions',
    );

    await pressButton('Select decisions');

    expect(await screen.findByText('Partitions from 8 to 16')).toBeOnTheScreen();
  });

  test('"Select all" selects only the search matches', async () => {
    await renderLog();
    await pressButton('Select decisions');
    await enterText('Search open decisions', 'replica');

    await pressButton('Select all');

    expect(screen.getByRole('heading', {name: '1 selected'})).toBeOnTheScreen();
  });

  test('gives every open decision one owner and disposition', async () => {
    const services = await renderLog();
    await openFormForAllDecisions();

    await pressByRole('radio', 'Accepted');
    await enterText('Owner', 'sre-team');
    await pressButton('Save');
    await pressButton('Accept');

    await screen.findByRole('tab', {name: 'Accepted 2'});
    expect(await readDispositions(services)).toEqual({
      'Add partitions': ['accepted', 'sre-team'],
      'Add a replica': ['accepted', 'sre-team'],
      'Shrink the topic': ['rejected', 'platform-team'],
    });
  });

  test('requires an owner when a selected decision has none', async () => {
    await renderLog();
    await openFormForAllDecisions();

    await pressByRole('radio', 'Deferred');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter an owner/);
    expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
  });

  test('counts the partition increases', async () => {
    await renderLog();

    await openFormForAllDecisions();

    expect(screen.getByText('Includes 1 partition increase')).toBeOnTheScreen();
  });

  test('keeps the typed owner after a return to the list', async () => {
    await renderLog();
    await openFormForAllDecisions();
    await enterText('Owner', 'sre-team');

    await pressButton('Back');
    await pressButton('Set owner and disposition');

    expect(screen.getByLabelText('Owner')).toHaveDisplayValue('sre-team');
  });

  test('Retry repeats a failed save', async () => {
    const services = await renderLog();
    await openFormForAllDecisions();
    await pressByRole('radio', 'Deferred');
    await enterText('Owner', 'sre-team');
    failNextWrite(services);
    await pressButton('Save');

    await pressButton('Retry');

    await screen.findByText('2 decisions saved');
    expect(await readDispositions(services)).toMatchObject({
      'Add partitions': ['deferred', 'sre-team'],
    });
  });
});
