import {fireEvent, screen} from '@testing-library/react-native';
import {SHORT_DISCLAIMER} from '../../src/presentation/disclaimer';
import {buildGroup} from '../support/builders';
import {buildMeasuredGroup} from '../support/mergeSnapshotText';
import {buildStalledSnapshots, indexByPartition} from '../support/recoveryBuilders';
import {
  enterText,
  pressButton,
  pressByRole,
  readStoredWorkspace,
  renderWorkspace,
} from '../support/renderApp';
import {renderRecovery} from '../support/renderRecovery';

test('check 5: shows a consume rate of 2,000, a net rate of 1,000 and 60 minutes', async () => {
  await renderRecovery();

  expect(screen.getByLabelText('Consume: 2,000 msgs/s')).toBeOnTheScreen();
  expect(screen.getByLabelText('Net: 1,000 msgs/s')).toBeOnTheScreen();
  expect(screen.getByLabelText('Time to drain: 60 min')).toBeOnTheScreen();
});

test('check 6: 12 consumers give a consume rate of 4,000 and 4 idle consumers', async () => {
  await renderRecovery();

  await enterText('Consumers', '12');

  expect(screen.getByLabelText('Consume: 4,000 msgs/s')).toBeOnTheScreen();
  expect(screen.getByText('4 idle consumers')).toBeOnTheScreen();
});

test('check 7: a produce rate of 3,000 never drains and is critical', async () => {
  await renderRecovery();

  await enterText('Produce rate', '3,000');

  expect(screen.getByLabelText('With this plan: Never')).toBeOnTheScreen();
  expect(screen.getByLabelText('Score: 80, critical')).toBeOnTheScreen();
});

describe('a partition without a lag', () => {
  const GROUP = {lag: 0, partitionLags: indexByPartition([null, ...Array(7).fill(0)])};

  test('is not shown as a lag of 0', async () => {
    await renderRecovery(GROUP);

    expect(screen.getByText('Lag unknown')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Lag over time/)).toBeNull();
  });

  test('leads to the snapshots that would measure it', async () => {
    await renderRecovery(GROUP);

    await pressButton('Measure with two snapshots');

    expect(await screen.findByLabelText('Kafka output')).toBeOnTheScreen();
  });
});

test('shows both estimates and their cause when they differ', async () => {
  await renderRecovery();

  await pressButton('Increase consumers');

  expect(screen.getByText('At even load 40 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('With this plan: 60 min')).toBeOnTheScreen();
  expect(screen.getByText('3 of 5 consumers hold 2 partitions each.')).toBeOnTheScreen();
});

test('updates the estimate from a slider', async () => {
  await renderRecovery();

  await fireEvent(screen.getByLabelText('Consumers slider'), 'valueChange', 7);

  expect(screen.getByLabelText('With this plan: 20 min')).toBeOnTheScreen();
});

test('ignores a vertical drag that starts on a slider', async () => {
  await renderRecovery();
  const slider = screen.getByLabelText('Consumers slider');

  await fireEvent(slider, 'touchStart', {nativeEvent: {pageX: 200, pageY: 500}});
  await fireEvent(slider, 'touchMove', {nativeEvent: {pageX: 201, pageY: 490}});
  await fireEvent(slider, 'valueChange', 7);

  expect(screen.getByLabelText('Time to drain: 60 min')).toBeOnTheScreen();
});

test('keeps the current expiry in view beside a plan that avoids it', async () => {
  await renderRecovery({produceRate: 3_000, proposedConsumers: 8}, {retentionHours: 6});

  expect(screen.getByText('Unread data expires in 17 h without it.')).toBeOnTheScreen();
});

test('shows a stall although rates are missing', async () => {
  await renderRecovery({perConsumerRate: null, snapshots: buildStalledSnapshots(3)});

  expect(screen.getByText('Partition 3 is stalled')).toBeOnTheScreen();
});

test('shows the retention deadline beside the drain time', async () => {
  await renderRecovery({produceRate: 3_000}, {retentionHours: 6});

  expect(screen.getByLabelText('Unread data expires in: 17 h')).toBeOnTheScreen();
});

test('meets the target after one press on a suggestion', async () => {
  await renderRecovery({produceRate: 3_000});

  await pressByRole('checkbox', 'Run 8 consumers');

  expect(screen.getByText('This plan would meet the target')).toBeOnTheScreen();
});

test('opens the reference plate of a warning', async () => {
  await renderRecovery({consumers: 12});

  await pressButton('Why: Meets the target');

  expect(await screen.findByRole('heading', {name: 'Idle consumers'})).toBeOnTheScreen();
});

test('lists the partitions of each consumer under the unsaved plan', async () => {
  await renderRecovery();
  await pressButton('Decrease consumers');

  await pressByRole('radio', 'Consumers');

  expect(await screen.findByText('3 partitions each')).toBeOnTheScreen();
});

test('shares a summary with the disclaimer', async () => {
  const {shareService} = await renderRecovery();

  await pressButton('Share summary');

  expect(shareService.sharedTexts).toEqual([expect.stringContaining(SHORT_DISCLAIMER)]);
});

describe('without an estimate', () => {
  test('offers to add a group to an empty workspace', async () => {
    await renderWorkspace({}, 'Recovery');

    expect(await screen.findByRole('button', {name: 'Add group'})).toBeOnTheScreen();
  });

  test('offers to add the topic when every group is unlinked', async () => {
    await renderWorkspace({groups: [buildGroup({topicId: null})]}, 'Recovery');

    expect(await screen.findByRole('button', {name: 'Add the topic'})).toBeOnTheScreen();
  });

  test('stores a missing value as a current value and shows the estimate', async () => {
    const services = await renderRecovery({perConsumerRate: null});

    await enterText('Rate per consumer', '500');
    await pressButton('Save and estimate');

    await screen.findByLabelText('Time to drain: 60 min');
    expect((await readStoredWorkspace(services)).groups).toEqual([buildGroup()]);
  });

  test('asks a job without members only for its consumer count', async () => {
    const partition = {member: null, lag: 120_000, produceRate: 100, consumeRate: 250};
    const {subscriptions} = buildMeasuredGroup(
      new Array(8).fill({...partition, topic: 'orders.v1'}),
    );
    const [{snapshots, lag, produceRate}] = subscriptions;
    await renderRecovery({consumers: null, perConsumerRate: null, snapshots, lag, produceRate});
    await pressByRole('radio', 'Adjust');

    await enterText('Consumers', '4');
    await pressButton('Save and estimate');

    expect(await screen.findByText('Now 500 msgs/s')).toBeOnTheScreen();
  });

  test('shows "Needs data" instead of a score', async () => {
    await renderRecovery({perConsumerRate: null});

    expect(screen.getByText('Needs data')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Current score/)).toBeNull();
  });

  test('rejects an empty missing value', async () => {
    await renderRecovery({produceRate: null});

    await pressButton('Save and estimate');

    expect(await screen.findByText('Produce rate must be a number, 0 or more.')).toBeOnTheScreen();
  });

  test('reports growing lag while the lag is unknown', async () => {
    await renderRecovery({lag: null, produceRate: 3_000});

    expect(screen.getByText('Lag grows by 1,000 msgs/s')).toBeOnTheScreen();
  });
});
