import {parseText} from '../../../../test/support/importText';
import {THROUGHPUT_UNITS} from './units';

describe('units', () => {
  test.each([
    ['Peak Mbit/s', '400', {peakMBps: 50}],
    ['Peak MB/s in', '5', {peakMBps: 5}],
    ['Peak (kB/s)', '1500', {peakMBps: 1.5}],
    ['peak MiB/s', '1', {peakMBps: 1.048576}],
    ['peak_bytes_per_sec', '2500000', {peakMBps: 2.5}],
    ['Peak_Mbps', '50', {peakMBps: 50}],
    ['peak_mbps', '2 GB/s', {peakMBps: 2000}],
    ['retention.ms', '604800000', {retentionHours: 168}],
    ['retention.ms', '-1', {retentionHours: -1}],
    ['retention.ms', '9223372036854775807', {retentionHours: -1}],
    ['Retention (days)', '7', {retentionHours: 168}],
    ['Retention (days)', '-1', {retentionHours: -1}],
    ['Retention', '7d', {retentionHours: 168}],
    ['Retention', 'Unlimited', {retentionHours: -1}],
  ])('converts %j with the cell %j', (header, cell, expected) => {
    expect(parseText(`name,partitions,${header}\na,1,${cell}`).topics).toMatchObject([expected]);
  });

  test('converts from the unit in a row below the header', () => {
    expect(parseText('name,partitions,Retention\n,,(days)\na,1,7').topics[0].retentionHours).toBe(
      168,
    );
  });

  test('converts a message rate whose cell names only the time unit', () => {
    expect(parseText('group_id,topic,produce_rate\ng,t,6000/min').groups[0].produceRate).toBe(100);
  });

  test('converts a message rate per minute', () => {
    const {groups} = parseText('group_id,topic,Produce rate (msgs/min)\ng,t,6000');

    expect(groups[0].produceRate).toBe(100);
  });

  test.each([
    ['Retention', 'retentionHours'],
    ['Peak (Mbps)', 'peakMBps'],
    ['Peak Mb/s', 'peakMBps'],
    ['peak_gbps', 'peakMBps'],
  ])('asks for the unit of %j instead of guessing', (header, field) => {
    const {topics, table} = parseText(`name,partitions,${header}\na,1,7`);

    expect(topics[0]).not.toHaveProperty(field);
    expect(table.fieldsWithoutUnit).toEqual([field]);
  });

  test.each([
    ['name,partitions,Average MB/s\na,1,7', 'peakMBps'],
    ['name,partitions,retention.bytes\na,1,7', 'retentionHours'],
    ['group_id,topic,Lag (seconds)\ng,t,7', 'lag'],
    ['group_id,topic,Lag %\ng,t,7', 'lag'],
    ['group_id,topic,Produce rate MB/s\ng,t,7', 'produceRate'],
  ])('does not map the last column of %j to %s', (text, field) => {
    expect(parseText(text).table.columnMapping).not.toHaveProperty(field);
  });
});

test.each(['', '-', 'N/A', '#N/A', 'null', '?'])('reads the cell %j as unknown', cell => {
  expect(parseText(`name,partitions,peak_mbps\na,1,${cell}`).topics[0].peakMBps).toBeNull();
});

describe('cells with more than a number', () => {
  function parseRecord(header, cell) {
    const keyHeaders = /rate|lag|assignor/i.test(header) ? 'group_id\ttopic' : 'name\tpartitions';
    const {topics, groups} = parseText(`${keyHeaders}\t${header}\na\t1\t${cell}`);
    return topics[0] ?? groups[0];
  }

  test.each([
    ['Throughput', '135 B/s', {peakMBps: 0.000135}],
    ['peak_mbps', '１２．５', {peakMBps: 12.5}],
    ['peak_mbps', '~50', {peakMBps: 50}],
    ['retention_hours', '7 (days)', {retentionHours: 168}],
    ['retention.ms', '604800000 (7 days)', {retentionHours: 168}],
    ['Retention', 'Forever (compacted)', {retentionHours: -1}],
    ['RF', '3x', {replicationFactor: 3}],
    ['retention.bytes', '2 GiB', {retentionBytes: 2_147_483_648}],
    ['retention.bytes', '-1', {retentionBytes: -1}],
    ['Avg message size (KB)', '1.5', {messageSizeBytes: 1500}],
    ['produce_rate', '35K msg/s', {produceRate: 35_000}],
    ['Produce rate (msgs/min)', '6k', {produceRate: 100}],
    ['lag', '1.1M', {lag: 1_100_000}],
    ['Lag (k)', '35K', {lag: 35_000}],
    ['assignor', 'org.apache.kafka.clients.consumer.RoundRobinAssignor', {assignor: 'roundrobin'}],
  ])('converts %j with the cell %j', (header, cell, expected) => {
    expect(parseRecord(header, cell)).toMatchObject(expected);
  });

  test.each([
    ['Throughput', '35K msg/s', 'peakMBps'],
    ['peak_mbps', '10-20', 'peakMBps'],
    ['peak_mbps', '5 (per partition)', 'peakMBps'],
    ['peak_mbps', '5 GB/day', 'peakMBps'],
    ['retention_hours', 'default', 'retentionHours'],
    ['retention_hours', '100 GB', 'retentionHours'],
    ['retention_hours', '6m', 'retentionHours'],
    ['RF', '3 (prod) / 1 (dev)', 'replicationFactor'],
    ['cleanup_policy', 'range', 'cleanupPolicy'],
    ['Produce rate (msgs/min)', '500 msgs', 'produceRate'],
    ['produce_rate', '5 MB/s', 'produceRate'],
    ['per_consumer_rate', '20 ms', 'perConsumerRate'],
    ['lag', '5m', 'lag'],
  ])('leaves %j unknown for the cell %j, with a warning', (header, cell, field) => {
    expect(parseRecord(header, cell)).toMatchObject({
      [field]: null,
      warning: expect.stringContaining(cell),
    });
  });

  test('reads "400 Mbps" only in the unit that the user chooses', () => {
    const text = 'name,partitions,peak_mbps\na,1,400 Mbps';
    const {columnMapping, fieldsWithoutUnit} = parseText(text).table;
    const unit = THROUGHPUT_UNITS.find(({label}) => label === 'Mbit/s');
    columnMapping.peakMBps = {columnIndex: 2, unit, isUnitChosen: true};

    expect(fieldsWithoutUnit).toEqual(['peakMBps']);
    expect(parseText(text, {columnMapping}).topics[0].peakMBps).toBe(50);
  });
});
