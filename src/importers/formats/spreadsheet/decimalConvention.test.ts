import {parseText} from '../../../../test/support/importText';

test.each([
  ['a decimal comma', 'name;peak_mbps\na;1.250\nb;12,5', 1250],
  ['a decimal point', 'name;peak_mbps\na;1.250\nb;12.5', 1.25],
  ['grouping commas', 'name,peak_mbps\na,"1,250"\nb,"1,000,000"', 1250],
  ['a decimal comma in a comma-delimited file', 'name,peak_mbps\na,1.250\nb,"12,5"', 1250],
  ['a decimal comma before a unit', 'name,peak_mbps\na,1.250\nb,"12,5 MB/s"', 1250],
])('resolves an ambiguous number from %s in another row', (_evidence, text, expected) => {
  expect(parseText(text).topics[0].peakMBps).toBe(expected);
});

test.each([
  ['name,peak_mbps\na,12.345\nb,40', 12.345],
  ['name,peak_mbps\na,1.250\nb,40.000', 1.25],
  ['name,peak_mbps\na,1.250', 1.25],
])('reads a decimal point in the comma-delimited %j', (text, expected) => {
  expect(parseText(text).topics[0].peakMBps).toBe(expected);
});

describe('"1.250" beside a number without decimals', () => {
  const TEXT = 'name,peak_mbps\na,1.250\nb,40';

  test('is a question, and its row waits for the answer', () => {
    expect(parseText(TEXT)).toMatchObject({
      topics: [{name: 'b'}],
      table: {ambiguousNumbers: [{fieldName: 'peakMBps', text: '1.250', readings: [1.25, 1250]}]},
    });
  });

  test.each([
    ['.', 1.25],
    [',', 1250],
  ])('with the decimal separator %j is %d', (decimalSeparator, expected) => {
    const {columnMapping} = parseText(TEXT).table;
    columnMapping.peakMBps.decimalSeparator = decimalSeparator;

    expect(parseText(TEXT, {columnMapping}).topics[0].peakMBps).toBe(expected);
  });
});

test('asks about a lag of "250.000" although a rate has a decimal point', () => {
  const {table} = parseText('group_id,topic,produce_rate,lag\ng,t,12.5,250.000');

  expect(table.ambiguousNumbers).toMatchObject([{fieldName: 'lag'}]);
});

test.each(['group_id,topic,lag\ng,t,"45,000"', 'group_id;topic;lag\ng;t;45.000'])(
  'reads the count in %j as grouped',
  text => {
    expect(parseText(text).groups[0].lag).toBe(45_000);
  },
);

test('reports both readings when the file has no other evidence', () => {
  expect(parseText('name;peak_mbps\na;1,250').rowErrors[0].message).toBe(
    'Peak throughput "1,250" could mean 1250 or 1.25. Write 1250 or 1.25.',
  );
});

test('rejects only the ambiguous number of a file that mixes conventions', () => {
  expect(parseText('name,peak_mbps\na,1.250\nb,"12,5"\nc,2.5')).toMatchObject({
    topics: [{peakMBps: 12.5}, {peakMBps: 2.5}],
    rowErrors: [{name: 'a', field: 'peakMBps'}],
  });
});

test.each([
  'group_id,topic,per_consumer_rate,produce_rate\ng,t,500,"1,000"',
  'group_id;topic;per_consumer_rate;produce_rate\ng;t;500;1.000',
])('reads the message rate in %j as grouped, because the other has no decimals', text => {
  expect(parseText(text).groups[0].produceRate).toBe(1_000);
});

test.each([
  ['a count', 'group_id,topic,produce_rate,lag\ng,t,2.000,5\nh,t,,45.000'],
  ['a rate without decimals', 'group_id,topic,produce_rate\ng,t,2.000\nh,t,500'],
])('rejects "2.000" in a comma-delimited file where %s suggests grouping points', (_kind, text) => {
  expect(parseText(text).rowErrors[0].message).toContain('"2.000" could mean 2000 or 2');
});

test('rejects counts that all have three decimals instead of multiplying them by 1,000', () => {
  expect(parseText('name;partitions;rf\na;6.000;3.000').rowErrors[0].message).toBe(
    'Partitions "6.000" could mean 6000 or 6. Write 6000 or 6.',
  );
});
