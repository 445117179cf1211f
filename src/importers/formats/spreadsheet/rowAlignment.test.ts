import {parseText} from '../../../../test/support/importText';

const HEADER = 'group_id,topic,consumers,per_consumer_rate,produce_rate,lag,owner,notes';

function parseRow(row) {
  return parseText(`${HEADER}\n${row}\naudit,orders,2,500,100,42,audit-team,`);
}

test.each([
  ['thousands that fill the last cells', 'billing,orders,4,500,1000,3,600,000'],
  ['thousands in the middle', 'billing,orders,4,500,1,000,3600000,team'],
  ['a decimal comma and omitted last cells', 'billing,orders,4,120,5,1000,42'],
  ['a missing number', 'billing,orders,4,1000,3600000'],
  ['a missing number before the owner', 'billing,orders,4,1000,3600000,team'],
  ['a missing number before empty cells', 'billing,orders,4,1000,3600000,,'],
])('rejects a row with %s', (_damage, row) => {
  expect(parseRow(row)).toMatchObject({groups: [{groupId: 'audit'}], rowErrors: [{lineNumber: 2}]});
});

test('imports a row that omits only its last text cells, with a warning', () => {
  expect(parseRow('billing,orders,4,500,1000,3600000')).toMatchObject({
    groups: [{lag: 3_600_000}, {lag: 42}],
    warnings: [expect.stringContaining('Line 2: This row has 6 cells')],
  });
});

test('accepts a quoted owner that is a number', () => {
  expect(parseRow('billing,orders,4,500,1000,3,"600",')).toMatchObject({
    rowErrors: [],
    warnings: [],
  });
});

test('imports a column of owners that are all numbers', () => {
  const {topics} = parseText('name,partitions,owner\na,6,4711\nb,3,4712');

  expect(topics).toMatchObject([{owner: '4711'}, {owner: '4712'}]);
});

test.each([
  ['several numbers', 'name,partitions,rf,peak_mbps,retention_hours\na,6,3,12,168\nb,4,2'],
  ['a number after the owner', 'name,partitions,rf,owner,peak_mbps\na,6,3,red,12\nb,4,2,blue'],
  ['the same number as every other row', 'name,partitions,rf,peak_mbps\na,6,3\nb,4,2'],
])('imports a row that omits %s at its end, with a warning', (_omission, text) => {
  expect(parseText(text)).toMatchObject({
    topics: [{name: 'a'}, {partitions: 4, replicationFactor: 2, peakMBps: null}],
    warnings: [expect.stringMatching(/line 3/i)],
  });
});
