import {parseText} from '../../../../test/support/importText';

const TOPIC = {name: 'orders.v1', partitions: 6, replicationFactor: 3, peakMBps: 1.125};
const GROUP = {groupId: 'billing', topicName: 'orders.v1', consumers: 4, assignor: 'roundrobin'};

function parseDocument(document) {
  return parseText(JSON.stringify(document));
}

function parseGroup(overrides) {
  return parseDocument({groups: [{...GROUP, ...overrides}]});
}

test('reads topics, groups and assumptions', () => {
  const document = {topics: [TOPIC], groups: [GROUP], assumptions: {growthPercent: 50}};

  expect(parseDocument(document)).toMatchObject({kind: 'planningJson', ...document, warnings: []});
});

test('accepts the header spellings of a spreadsheet as keys', () => {
  const {topics} = parseDocument({
    topics: [{topic: 'a', partitions: '6', retention_ms: 3_600_000}],
  });

  expect(topics).toMatchObject([{name: 'a', partitions: 6, retentionHours: 1}]);
});

test.each(['t1', 0])('resolves the topicId %j to the name of a topic in the file', id => {
  const {groups} = parseDocument({
    topics: [{...TOPIC, id}],
    groups: [{groupId: 'billing', topicId: id}],
  });

  expect(groups[0].topicName).toBe('orders.v1');
});

test('reads a topicId that is no id in the file as a topic name', () => {
  const {groups} = parseDocument({groups: [{groupId: 'billing', topicId: 'orders.v1'}]});

  expect(groups[0].topicName).toBe('orders.v1');
});

test('rejects an unresolved UUID instead of moving the group to a topic of that name', () => {
  const group = {groupId: 'billing', topicId: '7c9e6679-7425-40de-944b-e07fc1f90ae7'};

  expect(parseDocument({groups: [group]}).rowErrors).toMatchObject([{field: 'topicName'}]);
});

test('reads an assumption that is written as text', () => {
  const {assumptions} = parseDocument({topics: [TOPIC], assumptions: {targetUtilization: '0.8'}});

  expect(assumptions).toEqual({targetUtilization: 0.8});
});

test('skips an assumption that is null', () => {
  const {assumptions} = parseDocument({topics: [TOPIC], assumptions: {minReplication: null}});

  expect(assumptions).toStrictEqual({});
});

test('warns about a list under an unknown key', () => {
  expect(parseDocument({topics: [TOPIC], consumerGroups: [GROUP]}).warnings).toEqual([
    'Unknown keys are left out: "consumerGroups".',
  ]);
});

test.each([
  ['an array', [10, null, 30]],
  ['an object', {0: 10, 1: null, 2: 30}],
])('reads per-partition lag from %s', (_form, partitionLags) => {
  expect(parseGroup({partitionLags}).groups[0].partitionLags).toEqual({0: 10, 1: null, 2: 30});
});

test('derives missing totals from per-partition values', () => {
  const {groups} = parseGroup({partitionLags: [10, 30], partitionProduceRates: [1.5, 2]});

  expect(groups).toMatchObject([{lag: 40, produceRate: 3.5}]);
});

test('reads per-partition lags that are written as text', () => {
  const {groups} = parseGroup({partitionLags: ['900,000', '６０', 'N/A']});

  expect(groups).toMatchObject([{partitionLags: {0: 900_000, 1: 60, 2: null}, lag: 900_060}]);
});

test.each([
  ['produceRate', {partitionProduceRates: [250, null]}],
  ['lag', {partitionLags: [0, null]}],
])('leaves %s unknown with %j', (field, overrides) => {
  expect(parseGroup(overrides).groups[0][field]).toBeUndefined();
});

test('removes escaped control characters from an id', () => {
  const {groups} = parseGroup({groupId: '\u001b[32mbilling\u001b[0m\u0000'});

  expect(groups[0].groupId).toBe('billing');
});

test('keeps an entry whose optional value is a word, with a warning', () => {
  expect(parseDocument({topics: [{...TOPIC, retentionHours: 'default'}]})).toMatchObject({
    topics: [{retentionHours: null}],
    warnings: [expect.stringContaining('Topic entry 1: Retention "default"')],
  });
});

test('reads the size limit and the message size', () => {
  const topic = {...TOPIC, retentionBytes: 5e9, messageSizeBytes: 800};

  expect(parseDocument({topics: [topic]})).toMatchObject({topics: [topic], warnings: []});
});

test('keeps a stated total', () => {
  expect(parseGroup({lag: 400, partitionLags: [10, 30]}).groups[0].lag).toBe(400);
});

test.each([
  [{partitionLags: {3_000_000_000: 1}}, 'Partition numbers must be from 0 to 99,999.'],
  [{partitionLags: {['__proto__']: 1}}, 'Partition numbers must be from 0 to 99,999.'],
  [{partitionLags: [-1]}, 'Lag must be a whole number, 0 or more.'],
  [{partitionLags: 5}, '"partitionLags" must be a list, or an object keyed by partition number.'],
  [{partitionLags: ['many']}, 'Lag must be a whole number, 0 or more.'],
  [{consumers: true}, 'Consumers must be a whole number, 0 or more.'],
  [{owner: {}}, 'Owner must be text.'],
])('rejects a group with %j', (overrides, message) => {
  expect(parseGroup(overrides)).toMatchObject({groups: [], rowErrors: [{message}]});
});

test('rejects a key whose unit is unclear', () => {
  const {rowErrors} = parseDocument({topics: [{...TOPIC, retention: 7}]});

  expect(rowErrors[0].message).toBe(
    'The unit of "retention" is unclear. Write "retentionHours" as a number of hours.',
  );
});

test('reports an entry that is not an object and keeps the others', () => {
  expect(parseDocument({topics: [null, TOPIC]})).toMatchObject({
    topics: [{lineNumber: 2}],
    rowErrors: [{lineNumber: 1, message: 'This entry is not an object.'}],
  });
});

test('warns about unknown keys', () => {
  expect(parseDocument({topics: [{...TOPIC, ownr: 'x'}]}).warnings).toEqual([
    'Unknown keys are left out: "ownr".',
  ]);
});

test('omits deeply nested values from the source text', () => {
  const {topics} = parseDocument({topics: [{name: 'a', labels: {tier: 1, nested: [[1]]}}]});

  expect(topics[0].sourceText).toBe('{"name":"a","labels":{"tier":1,"nested":"…"}}');
});

test.each([
  [{topics: {}}, '"topics" is not a list.'],
  [{topics: [], groups: []}, 'no topics and no groups'],
  [{topics: [TOPIC], assumptions: {targetUtilization: 70}}, 'Target utilization must be'],
  [{topics: [TOPIC], assumptions: {growth: 50}}, '"growth" is not an assumption.'],
])('refuses %j', (document, reason) => {
  expect(() => parseDocument(document)).toThrow(reason);
});
