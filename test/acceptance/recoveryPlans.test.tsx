import {fireEvent, screen} from '@testing-library/react-native';
import {buildGroup, buildSubscription} from '../support/builders';
import {
  enterText,
  failNextWrite,
  pressButton,
  pressByRole,
  readStoredWorkspace,
} from '../support/renderApp';
import {renderRecovery} from '../support/renderRecovery';

const SEARCH_GROUP = buildGroup({id: 'group-2', groupId: 'search-indexer'});

async function selectGroup(groupId) {
  await pressButton(/^Group: /);
  await pressByRole('radio', groupId);
}

describe('group selection', () => {
  test('defaults to the group with the highest score', async () => {
    await renderRecovery({}, {}, [
      {...SEARCH_GROUP, subscriptions: [buildSubscription({produceRate: 3_000})]},
    ]);

    expect(screen.getByRole('button', {name: 'Group: search-indexer'})).toBeOnTheScreen();
  });

  test('omits unlinked groups from the picker', async () => {
    await renderRecovery({}, {}, [
      {...SEARCH_GROUP, subscriptions: [buildSubscription({topicId: null, topicName: 'returns'})]},
    ]);

    await pressButton(/^Group: /);

    await screen.findByRole('radio', {name: 'billing-sync'});
    expect(screen.queryByRole('radio', {name: 'search-indexer'})).toBeNull();
  });

  test('keeps an unsaved plan while another group is selected', async () => {
    await renderRecovery({}, {}, [SEARCH_GROUP]);
    await enterText('Consumers', '8');

    await selectGroup('search-indexer');
    await screen.findByLabelText('Time to drain: 60 min');
    await selectGroup('billing-sync');

    expect(screen.getByLabelText('Consumers')).toHaveDisplayValue('8');
  });
});

describe('editing', () => {
  test('Reset returns a stored proposal to the current values', async () => {
    await renderRecovery({proposedConsumers: 8});

    await pressButton('Reset');

    expect(screen.getByLabelText('Consumers')).toHaveDisplayValue('4');
  });

  test('accepts a decimal comma', async () => {
    await renderRecovery();

    await enterText('Rate per consumer', '312,5');

    expect(screen.getByLabelText('Consume: 1,250 msgs/s')).toBeOnTheScreen();
  });

  test('disables Save while a typed value is invalid', async () => {
    await renderRecovery();

    await fireEvent.changeText(screen.getByLabelText('Partitions'), '2000');

    expect(screen.getByText('Partitions must be at most 1,000.')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Save as proposed'})).toBeDisabled();
  });

  test('does not keep a valid prefix of an invalid value', async () => {
    await renderRecovery();
    await fireEvent.changeText(screen.getByLabelText('Partitions'), '200');

    await enterText('Partitions', '2000');

    expect(screen.getByLabelText('Partitions')).toHaveDisplayValue('8');
  });

  test('writes nothing before Save', async () => {
    const {databaseService} = await renderRecovery();
    const executeBatch = jest.spyOn(databaseService, 'executeBatch');

    await enterText('Consumers', '8');

    expect(executeBatch).not.toHaveBeenCalled();
  });

  test('asks before closing the workspace discards a plan', async () => {
    await renderRecovery();
    await enterText('Consumers', '8');

    await pressButton('Back');

    expect(
      await screen.findByText('Your recovery plan for billing-sync has not been saved.'),
    ).toBeOnTheScreen();
  });
});

describe('Save as proposed', () => {
  test('names the other groups on the topic', async () => {
    await renderRecovery({}, {}, [SEARCH_GROUP]);
    await enterText('Partitions', '16');

    await pressButton('Save as proposed');

    expect(await screen.findByText('This topic is also read by search-indexer.')).toBeOnTheScreen();
  });

  test('stores the plan on Retry after a failed save', async () => {
    const services = await renderRecovery();
    await enterText('Consumers', '8');
    failNextWrite(services);
    await pressButton('Save as proposed');

    await pressButton('Retry');

    await screen.findByText('Saved as proposed');
    expect((await readStoredWorkspace(services)).groups[0].proposedConsumers).toBe(8);
  });

  test('asks before it replaces a proposed partition decrease', async () => {
    await renderRecovery({}, {proposedPartitions: 6});
    await enterText('Partitions', '16');

    await pressButton('Save as proposed');

    expect(await screen.findByRole('button', {name: 'Replace and save'})).toBeOnTheScreen();
  });
});

test('Log decision stores the plan before it opens the editor', async () => {
  const services = await renderRecovery();
  await enterText('Consumers', '8');

  await pressButton('Log decision');

  await screen.findByLabelText('Title');
  expect((await readStoredWorkspace(services)).groups[0].proposedConsumers).toBe(8);
});
