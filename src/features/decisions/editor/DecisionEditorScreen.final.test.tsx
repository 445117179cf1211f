import {screen} from '@testing-library/react-native';
import {buildTopic} from '../../../../test/support/builders';
import {
  buildAcceptedDecision,
  buildChange,
  buildDecisionOn,
  buildOutcome,
} from '../../../../test/support/decisionBuilders';
import {pressButton, renderWorkspace} from '../../../../test/support/renderApp';

const TOPIC = buildTopic({proposedPartitions: 12});
const PARTITION_CHANGE = buildChange('partitions', 8, 12);
const ACCEPTED_DECISION = buildAcceptedDecision([PARTITION_CHANGE]);

async function openStoredDecision(records = {}) {
  const services = await renderWorkspace(
    {topics: [TOPIC], decisions: [buildDecisionOn([PARTITION_CHANGE])], ...records},
    'Decisions',
  );
  await pressButton(/^Raise orders.v1 to 12 partitions,/);
  await screen.findByRole('button', {name: 'Delete decision'});
  return services;
}

describe('a final decision', () => {
  test('is read-only', async () => {
    await openStoredDecision({decisions: [ACCEPTED_DECISION]});

    expect(screen.getByText('This decision is final')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Save'})).not.toBeOnTheScreen();
  });

  test('shows the accepted and the present proposal after a change', async () => {
    await openStoredDecision({
      topics: [buildTopic({proposedPartitions: 16})],
      decisions: [ACCEPTED_DECISION],
    });

    expect(screen.getByLabelText(/^Partitions: from 8 to 12/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/Partitions from 8 to 16, Undecided$/)).toBeOnTheScreen();
  });

  test('offers a new decision on the present proposal', async () => {
    await openStoredDecision({
      topics: [buildTopic({proposedPartitions: 16})],
      decisions: [buildAcceptedDecision([PARTITION_CHANGE], {outcome: buildOutcome('outdated')})],
    });

    await pressButton('Log new decision');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue(
      'Raise orders.v1 to 16 partitions',
    );
  });

  test('shows its commands', async () => {
    await openStoredDecision({decisions: [ACCEPTED_DECISION]});

    expect(screen.getByText(/--alter --topic 'orders\\\.v1' --partitions 12$/)).toBeOnTheScreen();
  });

  test('is superseded after a confirmation that names it', async () => {
    await openStoredDecision({decisions: [ACCEPTED_DECISION]});
    await pressButton('Decide again');
    await pressButton('Save');
    await screen.findByText(/^It supersedes “Raise orders.v1 to 12 partitions” \(accepted\)/);

    await pressButton('Supersede and save');

    expect(await screen.findByRole('button', {name: /Accepted, Superseded/})).toBeOnTheScreen();
  });
});
