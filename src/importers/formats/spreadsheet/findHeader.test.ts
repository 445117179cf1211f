import {parseText} from '../../../../test/support/importText';

function countRows({topics, groups, rowErrors}) {
  return topics.length + groups.length + rowErrors.length;
}

test.each([
  ['an empty first value', 'Topic,Ingress MB/s', 'a,\nb,5\nc,7'],
  ['no numbers', 'Topic,Squad', 'orders,payments\nnotes,docs\nlag,sre'],
  ['no numbers and no known header', 'Stream;Squad', 'orders;payments\nb;docs\nc;sre'],
  ['units in its values', 'Stream,Highest,Typical', 'a,N/A,N/A\nb,12.5 MB/s,3 MB/s\nc,1,2'],
  ['a first topic named like a unit', 'Topic,Peak MB/s', 'events,\nb,5\nc,7'],
  ['a row of words that are headers', 'Topic,Squad,Tier', 'a,blue,1\nnotes,team,2\nc,red,3'],
  ['years as headers', 'Topic,2025,2026', 'a,1,2\nb,,\nc,5,6'],
])('keeps the header and every row of a table with %s', (_layout, header, rows) => {
  const parsed = parseText(`Kafka inventory\n\n${header}\n${rows}`);

  expect(parsed.table.headers).toEqual(header.split(/[,;]/));
  expect(countRows(parsed)).toBe(3);
});

test('names the lines of rows that sorting moved above the header', () => {
  expect(parseText('audit,3\nbilling,6\nname,partitions\norders,12').warnings).toEqual([
    'Above the header, so left out: line 1 and line 2.',
  ]);
});

test.each([
  ['Application,Topic,Pods,Team', 'groupsCsv'],
  ['Service,Topic,Partitions,Team', 'topicsCsv'],
  ['Service,Topic,Partitions,Consumers', 'topicsCsv'],
])('reads a table headed %j as %s', (header, expectedKind) => {
  expect(parseText(`${header}\nbilling,orders,4,`).kind).toBe(expectedKind);
});

test('skips a block of titles that is as wide as the table', () => {
  const {table} = parseText('Name,Kafka inventory\nOwner,platform\n\nTopic,Squad\norders,blue');

  expect(table.headers).toEqual(['Topic', 'Squad']);
});

test('tells repeated headers apart by the merged cells above them', () => {
  const {topics} = parseText(',Proposed,,Current,\nTopic,Partitions,RF,Partitions,RF\na,12,3,6,2');

  expect(topics).toMatchObject([
    {partitions: 6, replicationFactor: 2, proposedPartitions: 12, proposedReplicationFactor: 3},
  ]);
});

test('asks for a unit when a title names one that the header does not', () => {
  const {table} = parseText('All rates in msgs/min\nGroup,Topic,Produce rate\ng,t,600');

  expect(table.fieldsWithoutUnit).toEqual(['produceRate']);
});

test.each([
  ['Unit,,msgs/min,thousands', {produceRate: 10, lag: 5_000}],
  ['name,name,per minute,count', {produceRate: 10, lag: 5}],
])('reads %j as a units row', (unitsRow, expected) => {
  expect(parseText(`Group,Topic,Produce rate,Lag\n${unitsRow}\ng,t,600,5`).groups).toMatchObject([
    expected,
  ]);
});

test('does not read a rate whose units row has an unknown unit', () => {
  const {groups} = parseText('Group,Topic,Produce rate\n,,msgs/month\ng,t,600');

  expect(groups[0]).not.toHaveProperty('produceRate');
});
