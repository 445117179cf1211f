import {screen} from '@testing-library/react-native';
import {buildGroup, buildTopic} from '../../../test/support/builders';
import {buildAssignmentSnapshot} from '../../../test/support/recoveryBuilders';
import {
  enterText,
  pressButton,
  pressByRole,
  readStoredWorkspace,
  renderWorkspace,
} from '../../../test/support/renderApp';
import {buildTraffic, buildTrafficSummary} from '../../../test/support/trafficBuilders';

async function openRecovery(groupOverrides) {
  const services = await renderWorkspace({
    topics: [buildTopic({traffic: buildTraffic({messagesIn: buildTrafficSummary()})})],
    groups: [buildGroup(groupOverrides)],
  });
  await pressByRole('tab', /^Recovery/);
  return services;
}

test('a measured recovery can be switched from the daily curve to a constant rate', async () => {
  const snapshots = [
    buildAssignmentSnapshot([...'aabbccdd'], {capturedAt: '2027-01-08T07:50:00.000Z'}),
  ];
  await openRecovery({snapshots, perConsumerRate: 875});
  await screen.findByLabelText('As it runs now: 80 min');

  await pressByRole('checkbox', 'Follow the daily curve');

  expect(await screen.findByLabelText('As it runs now: 24 min')).toBeOnTheScreen();
});

test('an expected rate is left out of the saved plan', async () => {
  const services = await openRecovery();
  await enterText('Produce rate', '500');
  await pressByRole('checkbox', 'I only expect this rate');
  await enterText('Consumers', '8');

  await pressButton('Save as proposed');
  await screen.findByText('Saved as proposed');

  expect((await readStoredWorkspace(services)).groups).toMatchObject([
    {proposedConsumers: 8, proposedProduceRate: null},
  ]);
});
