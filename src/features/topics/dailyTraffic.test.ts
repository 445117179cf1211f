import {buildAssumptions, buildTopic} from '../../../test/support/builders';
import {buildHourlyMeans, buildTrafficSummary} from '../../../test/support/trafficBuilders';
import {describeDailyTraffic} from './dailyTraffic';

function describeTraffic(measure, summary, slowestGroup = null) {
  return describeDailyTraffic(measure, summary, {
    topic: buildTopic({partitions: 2}),
    slowestGroup,
    assumptions: buildAssumptions(),
  });
}

test('counts the hours whose mean is above the capacity of the partitions', () => {
  const summary = buildTrafficSummary(buildHourlyMeans(15_000_000, 5_000_000));

  expect(describeTraffic('bytesIn', summary)).toMatchObject({
    capacity: 14_000_000,
    headline: 'Above capacity for 12 h a day',
  });
});

test('reports a peak above capacity that the hourly means hide', () => {
  const summary = buildTrafficSummary(buildHourlyMeans(), {peak: 15_000_000});

  expect(describeTraffic('bytesIn', summary).headline).toBe('The peak is above capacity');
});

test('the capacity in messages is that of the slowest group', () => {
  expect(
    describeTraffic('messagesIn', buildTrafficSummary(), {groupId: 'mailer', perConsumerRate: 500})
      .capacity,
  ).toBe(700);
});

test('messages have no capacity without a size or a group', () => {
  expect(describeTraffic('messagesIn', buildTrafficSummary())).toMatchObject({
    capacity: null,
    headline: 'Busiest at 08:00',
  });
});
