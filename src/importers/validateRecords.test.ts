import {parseText} from '../../test/support/importText';

test.each([
  ['a,abc,3,1', 'Partitions must be a whole number, 1 or more.'],
  ['a,0,3,1', 'Partitions must be a whole number, 1 or more.'],
  ['a,1.5,3,1', 'Partitions must be a whole number, 1 or more.'],
  ['a,3000000000,3,1', 'Partitions must be at most 100,000.'],
  ['a,6,0,1', 'Replication factor must be a whole number, 1 or more.'],
  ['a,6,3,-5', 'Peak MB/s must be a number, 0 or more.'],
  ['a b,6,3,1', 'Topic names use only letters, digits, ".", "_" and "-".'],
  [',6,3,1', 'This row has no topic name.'],
])('rejects the row %j with %j', (row, message) => {
  expect(parseText(`name,partitions,rf,peak_mbps\n${row}`)).toMatchObject({
    topics: [],
    rowErrors: [{lineNumber: 2, message}],
  });
});

test('keeps the failed field and the values of an invalid row', () => {
  const {rowErrors} = parseText('name,partitions,rf\na,abc,3');

  expect(rowErrors).toMatchObject([
    {field: 'partitions', values: {partitions: 'abc', replicationFactor: 3}},
  ]);
});

test('names the earlier line of a repeated topic', () => {
  expect(parseText('name,partitions\na,1\nb,2\na,3').rowErrors).toMatchObject([
    {lineNumber: 4, message: 'This topic is already on line 2.'},
  ]);
});

test('names the earlier entry of a repeated group in JSON', () => {
  const group = {groupId: 'billing', topicName: 'orders'};

  expect(parseText(JSON.stringify({groups: [group, group]})).rowErrors).toMatchObject([
    {lineNumber: 2, message: 'This group is already in entry 1.'},
  ]);
});

test('treats names that differ in letter case as different topics', () => {
  expect(parseText('name,partitions\norders,1\nOrders,2').topics).toHaveLength(2);
});

test('accepts a group that is repeated on another topic', () => {
  const {groups} = parseText('group_id,topic,lag\ninvoicing,orders,1\ninvoicing,returns,2');

  expect(groups).toHaveLength(2);
});
