import {buildTopic} from '../../../test/support/builders';
import {
  buildHourlyMeans,
  buildTraffic,
  buildTrafficSummary,
} from '../../../test/support/trafficBuilders';
import {
  getMeanByteRate,
  getMessageSizeBytes,
  getPeakByteRate,
  getPeakMessageRate,
  getReadRatio,
} from './topicRates';

const traffic = buildTraffic({bytesIn: 2_000_000, bytesOut: 6_000_000, messagesIn: 4_000});

test('a topic with only a peak has no mean rate', () => {
  expect(getMeanByteRate(buildTopic({peakMBps: 50}))).toBeNull();
});

test('byte rates follow from messages and an entered size', () => {
  const topic = buildTopic({
    peakMBps: null,
    messageSizeBytes: 100,
    traffic: buildTraffic({messagesIn: buildTrafficSummary(buildHourlyMeans(3_000, 1_000))}),
  });

  expect([getMeanByteRate(topic), getPeakByteRate(topic)]).toEqual([200_000, 300_000]);
});

test('the message size is bytes in divided by messages in', () => {
  expect(getMessageSizeBytes(buildTopic({traffic}))).toBe(500);
});

test('an entered message size overrides the measured one', () => {
  expect(getMessageSizeBytes(buildTopic({traffic, messageSizeBytes: 1_200}))).toBe(1_200);
});

test('the message size compares only the hours that both measures cover', () => {
  const topic = buildTopic({
    traffic: buildTraffic({
      bytesIn: buildTrafficSummary(buildHourlyMeans(3_000_000, 1_000_000)),
      messagesIn: buildTrafficSummary(buildHourlyMeans(null, 1_000)),
    }),
  });

  expect(getMessageSizeBytes(topic)).toBe(1_000);
});

test('an idle topic has no message size', () => {
  const topic = buildTopic({traffic: buildTraffic({bytesIn: 0, messagesIn: 0})});

  expect(getMessageSizeBytes(topic)).toBeNull();
});

test('the read ratio is bytes out divided by bytes in', () => {
  expect(getReadRatio(buildTopic({traffic}))).toBe(3);
});

test('the peak message rate is the measured one while the peak is the imported one', () => {
  expect(getPeakMessageRate(buildTopic({traffic, peakMBps: 2, messageSizeBytes: 100}))).toBe(4_000);
});

test('an entered peak scales the peak message rate', () => {
  expect(getPeakMessageRate(buildTopic({traffic, peakMBps: 6}))).toBe(12_000);
});
