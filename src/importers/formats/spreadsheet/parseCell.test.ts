import {parseText} from '../../../../test/support/importText';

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
