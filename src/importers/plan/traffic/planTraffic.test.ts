import {buildTopic} from '../../../../test/support/builders';
import {importText} from '../../../../test/support/importText';
import {formatGrafanaTable, formatPrometheusResponse} from '../../../../test/support/metricsText';
import {buildHourlyMeans, buildTraffic} from '../../../../test/support/trafficBuilders';
import {RATE_UNITS} from './measureQuestions';

const BYTES_IN = {topic: 'orders.v1', measure: 'bytesIn'};
const UNNAMED_RESPONSE = formatPrometheusResponse([[{topic: 'orders.v1'}, [8, 4]]]);

async function importTraffic(text, traffic = {}, topicOverrides = {}) {
  const {topics, plan} = await importText(
    text,
    {topics: [buildTopic(topicOverrides)]},
    {traffic: {timeZone: 'UTC', ...traffic}},
  );
  return {topic: topics[0], plan};
}

/** Returns hourly points from `startTimestamp`. */
function formatHourlyResponse(startTimestamp, values, labels = BYTES_IN) {
  return formatPrometheusResponse([[labels, values]], {
    startSeconds: Date.parse(startTimestamp) / 1000,
    stepSeconds: 3_600,
  });
}

test('stores the peak, the mean, the hourly means, the period and the step', async () => {
  const {topic} = await importTraffic(
    formatHourlyResponse('2027-01-04T00:00:00Z', [
      ...buildHourlyMeans(2_000, 500),
      ...buildHourlyMeans(4_000, 1_500),
    ]),
  );

  expect(topic.traffic.bytesIn).toEqual({
    peak: 4_000,
    mean: 2_000,
    hourlyMeans: buildHourlyMeans(3_000, 1_000),
    timeZone: 'UTC',
    periodStart: '2027-01-04T00:00:00.000Z',
    periodEnd: '2027-01-05T23:00:00.000Z',
    stepSeconds: 3_600,
  });
});

test('the peak of bytes in becomes the peak throughput', async () => {
  const {topic} = await importTraffic(formatPrometheusResponse([[BYTES_IN, [12_500_000, 4]]]));

  expect(topic.peakMBps).toBe(12.5);
});

test('another measure keeps the stored peak and measures', async () => {
  const traffic = buildTraffic({bytesIn: 7});

  const {topic} = await importTraffic(
    formatPrometheusResponse([[{...BYTES_IN, measure: 'messagesIn'}, [8, 4]]]),
    {},
    {traffic},
  );

  expect(topic).toMatchObject({
    peakMBps: 50,
    traffic: {bytesIn: traffic.bytesIn, messagesIn: {peak: 8}},
  });
});

test('hourly means follow the wall clock across a daylight saving change', async () => {
  // In Berlin, 28 March 2027 has no hour from 02:00.
  const shortDay = buildHourlyMeans().filter((_, hour) => hour !== 2);
  const text = formatHourlyResponse('2027-03-27T00:00:00+01:00', [
    ...buildHourlyMeans(),
    ...shortDay,
    ...buildHourlyMeans(),
  ]);

  const {topic} = await importTraffic(text, {timeZone: 'Europe/Berlin'});

  expect(topic.traffic.bytesIn.hourlyMeans).toEqual(buildHourlyMeans());
});

test('hourly means follow a zone whose offset has half an hour', async () => {
  const {topic} = await importTraffic(
    formatHourlyResponse('2027-01-04T00:00:00+05:30', buildHourlyMeans()),
    {timeZone: 'Asia/Kolkata'},
  );

  expect(topic.traffic.bytesIn.hourlyMeans).toEqual(buildHourlyMeans());
});

test('the rate of a counter belongs to the hour in which it rose', async () => {
  const labels = {topic: 'orders.v1', __name__: 'kafka_topic_partition_current_offset'};

  const {topic} = await importTraffic(
    formatHourlyResponse('2027-01-04T00:00:00Z', [0, 3_600, 10_800], labels),
  );

  expect(topic.traffic.messagesIn.hourlyMeans.slice(0, 3)).toEqual([1, 2, null]);
});

test.each([
  [false, 10, '2026-11-17T15:00:00.000Z'],
  [true, 5, '2026-11-17T10:00:00.000Z'],
])(
  'with areTimesUtc=%s, a zoneless 10:00 is hour %d in New York',
  async (areTimesUtc, hour, periodStart) => {
    const text = 'Time,orders.v1 bytesIn\n2026-11-17 10:00:00,8\n2026-11-17 10:30:00,4';

    const {bytesIn} = (await importTraffic(text, {timeZone: 'America/New_York', areTimesUtc})).topic
      .traffic;

    expect([bytesIn.hourlyMeans[hour], bytesIn.periodStart]).toEqual([6, periodStart]);
  },
);

test.each([
  [[], 'Choose the measure'],
  [[['', {measure: 'bytesIn'}]], 'Choose the unit'],
])('with the answers %j, it stores nothing and says "%s"', async (answers, question) => {
  const {topic, plan} = await importTraffic(UNNAMED_RESPONSE, {answers: new Map(answers)});

  expect([topic.traffic, plan.openQuestions]).toEqual([null, [question]]);
});

test('applies the chosen measure and unit', async () => {
  const unit = RATE_UNITS.bytes.find(({label}) => label === 'Mbit/s');

  const {topic} = await importTraffic(UNNAMED_RESPONSE, {
    answers: new Map([['', {measure: 'bytesIn', unit}]]),
  });

  expect(topic.peakMBps).toBe(1);
});

test('divides bucket totals by the granularity that the user corrects', async () => {
  const data = ['09:00', '09:30'].map(time => ({
    timestamp: `2026-11-17T${time}:00Z`,
    value: 1_800,
    'metric.topic': 'orders.v1',
  }));

  const {topic} = await importTraffic(JSON.stringify({data}), {
    answers: new Map([['', {measure: 'messagesIn'}]]),
    bucketSeconds: 300,
  });

  expect(topic.traffic.messagesIn.peak).toBe(6);
});

describe('a number whose comma has two readings', () => {
  const text = formatGrafanaTable(['orders.v1 bytesIn'], ['"1,250"'], [1]);

  test('is asked about', async () => {
    expect((await importTraffic(text)).plan.openQuestions).toEqual(['Choose the number format']);
  });

  test.each([
    ['.', 1_250],
    [',', 1.25],
  ])('with the decimal separator "%s" is %d', async (decimalSeparator, peak) => {
    expect((await importTraffic(text, {decimalSeparator})).topic.traffic.bytesIn.peak).toBe(peak);
  });
});

test('uses the higher of two metrics for one measure instead of their sum', async () => {
  const text = formatPrometheusResponse(
    [
      ['OneMinuteRate', 9],
      ['MeanRate', 5],
    ].map(([attribute, rate]) => [
      {__name__: `kafka_bytesinpersec_${attribute}`, topic: 'orders.v1'},
      [rate, 1],
    ]),
  );

  expect((await importTraffic(text)).topic.traffic.bytesIn.peak).toBe(9);
});

test('lists a series that matches no topic, and creates none', async () => {
  const {plan} = await importTraffic(
    formatPrometheusResponse([[{...BYTES_IN, topic: 'retired'}, [8, 4]]]),
  );

  expect(plan).toMatchObject({acceptedCount: 0, parts: {traffic: {unmatchedNames: ['retired']}}});
});

test('matches the lowercased tag of Datadog to a topic with capitals', async () => {
  const series = [
    {
      metric: 'kafka.topic.messages_in.rate',
      scope: 'topic:orders.eu',
      aggr: 'sum',
      pointlist: [
        [1794906000000, 5],
        [1794906300000, 4],
      ],
    },
  ];

  const {topic} = await importTraffic(JSON.stringify({series}), {}, {name: 'Orders.EU'});

  expect(topic.traffic.messagesIn.peak).toBe(5);
});

test('warns that less than a day can miss the peak', async () => {
  const {plan} = await importTraffic(formatPrometheusResponse([[BYTES_IN, [8, 4]]]));

  expect(plan.warnings).toEqual([expect.stringContaining('less than a day')]);
});

describe('series that do not name different brokers', () => {
  const text = formatGrafanaTable(['orders.v1 bytesIn', 'orders.v1 bytesIn'], [1e6, 2e6], [0, 0]);

  test.each([
    [undefined, 'Choose what the series are'],
    ['queries', 'Export the file again'],
  ])('are not imported with the answer %s', async (ambiguousPartKind, openQuestion) => {
    const {plan} = await importTraffic(text, {ambiguousPartKind});

    expect(plan.openQuestions).toEqual([openQuestion]);
  });

  test('are added once the user confirms them as brokers', async () => {
    const {topic} = await importTraffic(text, {ambiguousPartKind: 'brokers'});

    expect(topic.peakMBps).toBe(3);
  });
});
