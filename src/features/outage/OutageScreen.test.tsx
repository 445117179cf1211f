import {screen} from '@testing-library/react-native';
import {buildGroup, buildTopic} from '../../../test/support/builders';
import {
  enterText,
  pressButton,
  pressByRole,
  readStoredWorkspace,
  renderWorkspace,
} from '../../../test/support/renderApp';
import {
  buildHourlyMeans,
  buildTraffic,
  buildTrafficSummary,
} from '../../../test/support/trafficBuilders';
import {getDeviceTimeZone} from '../../domain/traffic/timeZone';

/** 3,000 msgs/s from 08:00 to 20:00 and 1,000 otherwise, down from 16:00 to 18:00. */
async function planOutage(topicOverrides = {}) {
  const messagesIn = buildTrafficSummary(buildHourlyMeans(), {timeZone: getDeviceTimeZone()});
  const services = await renderWorkspace({
    topics: [buildTopic({partitions: 7, traffic: buildTraffic({messagesIn}), ...topicOverrides})],
    groups: [buildGroup({consumers: 7, proposedConsumers: 9})],
  });
  await pressByRole('tab', /^Recovery/);
  await pressButton('Plan an outage');
  await enterText('Starts at', '1600');
  await enterText('Lasts', '2');
  return services;
}

test('trying the best start moves the catch-up from 22:00 to 22:48', async () => {
  await planOutage();
  await screen.findByLabelText(/^Caught up at: 22:00/);

  await pressButton('Start at 20:00');

  expect(await screen.findByLabelText(/^Caught up at: 22:48/)).toBeOnTheScreen();
});

test('shares the result with the time at which data expires', async () => {
  const {shareService} = await planOutage({retentionHours: 1});
  const shareText = jest.spyOn(shareService, 'shareText');

  await pressButton('Share outage plan');

  expect(shareText).toHaveBeenCalledWith(expect.stringContaining('Data expires from 17:00'));
});

test('logs a decision that approves none of the proposals of the group', async () => {
  const services = await planOutage();

  await pressButton('Log decision');
  await screen.findByLabelText('Title');
  await pressButton('Save');
  await screen.findByText('Decision saved');

  expect((await readStoredWorkspace(services)).decisions).toMatchObject([
    {
      title: expect.stringMatching(/^Stop billing-sync for 2 h/),
      rationale: expect.stringContaining('21,600,000'),
      entries: [],
    },
  ]);
});
