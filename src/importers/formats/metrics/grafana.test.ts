import {getImportError, parseInput} from '../../../../test/support/kafkaSamples';
import {formatGrafanaTable, parseSeriesFigures} from '../../../../test/support/metricsText';

test.each([
  ['2 kB/s', 2_000],
  ['2GiB', 2_147_483_648],
  ['16 Mb/s', 2_000_000],
  ['16 Mbps', 2_000_000],
  ['8 Kib/s', 1_024],
  ['2 MBs', 2_000_000],
  ['500 mB/s', 0.5],
  ['2.50 B', 2.5],
  ['2.50B msg/s', 2_500_000_000],
  ['3 Mil', 3_000_000],
  ['1.5e+3', 1_500],
  ['"1,234,567"', 1_234_567],
])('reads %s as %d', (cell, peak) => {
  expect(parseSeriesFigures(formatGrafanaTable(['orders'], [cell], [0]))).toMatchObject([{peak}]);
});

test.each([
  ['orders BytesInPerSec 3', '5', 'bytesIn'],
  ['Bytes Out - orders', '5', 'bytesOut'],
  ['broker 2 - orders: messages_in', '5', 'messagesIn'],
  ['orders - in', '5 msg/s', 'messagesIn'],
  ['orders - in', '5', null],
  ['orders', '5 MB/s', null],
  ['orders bytesIn', '5 msg/s', null],
  ['orders messagesIn', '5 ops/m', null],
  ['sum(rate(kafka_server_brokertopicmetrics_bytesin_total{topic="orders"}[5m]))', '5', 'bytesIn'],
  ['increase(kafka_server_brokertopicmetrics_bytesin_total{topic="orders"}[5m])', '5', null],
])('the legend %s with the value %s has the measure %s', (legend, cell, measure) => {
  const series = parseSeriesFigures(formatGrafanaTable([legend], [cell], [cell]));

  expect(series).toMatchObject([{topicName: 'orders', measure, pointCount: 2}]);
});

test('applies the unit in a legend', () => {
  expect(parseSeriesFigures(formatGrafanaTable(['orders in (MB/s)'], [5], [4]))).toMatchObject([
    {measure: 'bytesIn', peak: 5_000_000},
  ]);
});

test.each([
  ['orders - in', 'orders - out'],
  ['orders rx', 'orders tx'],
  ['orders p50', 'orders p99'],
  ['orders bytesIn', 'orders bytesIn (last week)'],
])('never adds %s to %s', (...legends) => {
  const table = formatGrafanaTable(legends, [1, 20], [2, 10]);

  expect(parseSeriesFigures(table)).toMatchObject([{peak: 2}, {peak: 20}]);
});

test.each([
  ['orders b-1.example.test', 'orders b-2.example.test'],
  ['orders broker-a', 'orders broker-b'],
  ['broker 1 - orders', 'broker 2 - orders'],
  ['orders 10.0.0.1:9404', 'orders 10.0.0.2:9404'],
  ['orders bytesIn 1', 'orders bytesIn 2'],
  ['{pod="a", topic="orders"}', '{pod="b", topic="orders"}'],
])('adds %s to %s as brokers', (...legends) => {
  const {metrics} = parseInput(formatGrafanaTable(legends, [1, 20], [2, 10]));

  expect(metrics.series).toMatchObject([{peak: 21, partCount: 2, hasAmbiguousParts: false}]);
});

test.each([
  ['orders', 'orders'],
  ['orders bytesIn', 'orders bytesIn'],
  ['orders kafka-1', 'orders kafka-1'],
  ['orders 1', 'orders 2'],
  ['orders 1m', 'orders 5m'],
  ['orders avg-1m', 'orders avg-15m'],
  ['logs.node 1', 'logs.node 2'],
  ['orders', 'orders kafka-1'],
  ['{topic="orders"}', '{pod="a", topic="orders"}'],
  ['{topic="orders"}', '{topic="orders"}'],
  ['{dir="rx", topic="orders"}', '{dir="tx", topic="orders"}'],
])('marks the sum of %s and %s as ambiguous', (...legends) => {
  const {metrics} = parseInput(formatGrafanaTable(legends, [1, 20], [2, 10]));

  expect(metrics.series).toMatchObject([{peak: 21, hasAmbiguousParts: true}]);
});

test.each([
  ['value columns', 'Time,topic,Value,Value\n1794906000000,orders,1,20\n1794906300000,orders,2,10'],
  ['rows of a Reduce transformation', 'Field,Max,Mean\norders,1,1\norders,20,10'],
])('marks the sum of two %s with one name as ambiguous', (_description, text) => {
  expect(parseInput(text).metrics.series).toMatchObject([{peak: 21, hasAmbiguousParts: true}]);
});

test('refuses two series with one legend as rows', () => {
  const rows = [1794906000000, 1794906300000].flatMap(time => [
    `${time},orders,1`,
    `${time},orders,20`,
  ]);

  expect(() => parseInput(['Time,Metric,Value', ...rows].join('\n'))).toThrow(
    /"orders" has several rows for the same time/,
  );
});

test.each([
  ['kafka_server_brokertopicmetrics_bytesin_total', 10],
  ['confluent_kafka_server_received_bytes', 100],
])('converts a column named %s to a rate per second', (header, peak) => {
  const text = `Time,topic,${header}\n1794906000000,orders,3000\n1794906300000,orders,6000`;

  expect(parseSeriesFigures(text)).toMatchObject([{measure: 'bytesIn', peak}]);
});

test('converts a counter to rates', () => {
  const table = formatGrafanaTable(
    ['kafka_topic_partition_current_offset{topic="orders"}'],
    [1_000],
    [4_000],
    [4_600],
  );

  expect(parseSeriesFigures(table)).toMatchObject([{measure: 'messagesIn', peak: 10, mean: 6}]);
});

test('a time that daylight saving repeats is two points', () => {
  const text = [
    'Time,orders,orders',
    '2026-10-25 02:00:00,1,1',
    '2026-10-25 02:30:00,2,',
    '2026-10-25 02:00:00,3,3',
    '2026-10-25 02:30:00,4,4',
  ].join('\n');

  expect(parseSeriesFigures(text)).toMatchObject([{pointCount: 4, peak: 8, mean: 4.5}]);
});

test.each([
  ['a sep= line', 'sep=,\r\n"Time","orders"\r\n2026-11-17 10:00:00,1.5\r\n2026-11-17 10:05:00,2.5'],
  [
    'a title and empty rows',
    'Traffic\n\ntime,orders\n2026-11-17 10:00,1.5\n,\n2026-11-17 10:05,2.5\n',
  ],
  ['semicolons and decimal commas', 'Time;orders\n17.11.2026 10:00;1,5\n17.11.2026 10:05;2,5'],
  ['the newest row first', 'Time,orders\n2026-11-17T10:05:00Z,2.5\n2026-11-17T10:00:00Z,1.5'],
  [
    'series as rows',
    'Series;Time;Value\norders;2026-11-17T10:00:00+01:00;1.5\norders;2026-11-17T10:05:00+01:00;2.5',
  ],
  [
    'labels as columns',
    'Time,pod,topic,Value\n1794906000000,a,orders,1\n1794906000000,b,orders,0.5\n1794906300000,a,orders,2.5',
  ],
])('reads a file with %s', (_description, text) => {
  expect(parseSeriesFigures(text)).toEqual([
    {topicName: 'orders', measure: null, pointCount: 2, peak: 2.5, mean: 2},
  ]);
});

test('reads the maximums of a Reduce transformation', () => {
  expect(parseSeriesFigures('"Field","Max","Mean"\norders - in,12 MB/s,5 MB/s')).toMatchObject([
    {measure: 'bytesIn', peak: 12_000_000},
  ]);
});

test('reads or names every row of a Reduce transformation', () => {
  expect(parseInput('Field,Max,Mean\naudit,,\norders,12,5\nrefunds,0,0')).toMatchObject({
    metrics: {series: [{topicName: 'orders'}, {topicName: 'refunds'}]},
    warnings: ['Left out, because it has no values: audit.'],
  });
});

test('leaves a spreadsheet that starts with a time to the spreadsheet reader', () => {
  expect(parseInput('Timestamp,name,partitions\n2026-11-17 10:00:00,orders,6\n').kind).toBe(
    'topicsCsv',
  );
});

test.each([
  ['one row', 'Time,orders\n1794906000000,5', 'not a peak'],
  ['a row that is cut off', 'Time,a,b\n1794906000000,5,6\n1794906300000,5', 'Line 3'],
  ['an ambiguous date', 'Time,orders\n03/04/2026 10:00,5\n03/04/2026 10:05,6', 'is ambiguous'],
  [
    'a word among the values',
    'Time,orders\n1794906000000,5\n1794906300000,high',
    '"high" on line 3',
  ],
])('refuses a file with %s', (_description, text, expectedReason) => {
  expect(getImportError(text).reason).toContain(expectedReason);
});
