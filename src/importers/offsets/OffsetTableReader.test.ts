import {
  formatGroupRow,
  formatGroupTable,
  getImportError,
  GROUP_HEADER,
  parseInput,
  parseLines,
  readSample,
} from '../../../test/support/kafkaSamples';

test.each([
  ['GROUP TOPIC PARTITION LAG', 'billing orders 3 20'],
  ['GROUP TOPIC PARTITION CURRENT-OFFSET LOG-END-OFFSET', 'billing orders 3 10 30'],
  ['TOPIC PARTITION LOG-END-OFFSET CURRENT-OFFSET LAG GROUP', 'orders 3 30 10 20 billing'],
  ['LAG GROUP TOPIC PARTITION', '20 billing orders 3'],
  ['GROUP TOPIC PARTITION LAG HOST', 'billing orders 3 20 /192.0.2.1'],
  ['GROUP TOPIC PARTITION LAG', 'billing orders 3 20   <- still behind'],
])('reads the columns %s from %j', (headerText, rowText) => {
  expect(parseLines(headerText, rowText)).toMatchObject({
    groups: [{groupId: 'billing', topicName: 'orders', partitionLags: {3: 20}, consumers: null}],
    rowErrors: [],
  });
});

test('reads a member column that precedes the numbers', () => {
  const {groups} = parseLines(
    'CONSUMER-ID TOPIC PARTITION LAG',
    'worker-1 orders 0 5',
    'worker-2 orders 1 5',
    'worker-1 orders 2 5',
  );

  expect(groups).toMatchObject([{consumers: 2, lag: 15}]);
});

test('a lag at the very end of the text is a row error when no offsets confirm it', () => {
  expect(parseInput('TOPIC PARTITION LAG\norders 0 94').rowErrors).toMatchObject([{lineNumber: 2}]);
});

test.each([
  ['/192.0.2.1', '192.0.2.1'],
  ['/192.0.2.1:53412', '192.0.2.1'],
  ['node-1.example.com/192.0.2.1', '192.0.2.1'],
  ['/0:0:0:0:0:0:0:1', '0:0:0:0:0:0:0:1'],
])('the HOST %s gives the host %s', (hostCell, expectedHost) => {
  const {groups} = parseLines(formatGroupTable([0, 10, 30]).replace('/192.0.2.1', hostCell));

  expect(groups[0].snapshot.partitions[0].host).toBe(expectedHost);
});

test("reads the host from rpk's last column", () => {
  const {groups} = parseInput(readSample('rpk-group-describe-old.txt'));

  expect(groups[0].snapshot.partitions.map(row => row.host)).toEqual([
    '192.0.2.80',
    '192.0.2.81',
    '192.0.2.80',
  ]);
});

test('refuses the rows of two groups that share one line', () => {
  const text = `${GROUP_HEADER}\nbilling orders 0 10 30 20 - - - search orders 0 10 30 20 - - -\n`;

  expect(getImportError(text).reason).toContain('line breaks were lost');
});

test('a first row that lacks the start of its group id is a row error', () => {
  const parsed = parseLines(formatGroupRow(0, 10, 30).slice(2), formatGroupRow(1, 10, 30));

  expect(parsed).toMatchObject({groups: [{groupId: 'billing'}], rowErrors: [{lineNumber: 1}]});
});

test('offsets from two clusters give no rates', () => {
  const parsed = parseLines(
    '$ date -u; kafka-consumer-groups.sh --bootstrap-server kafka.eu:9092 --describe --all-groups',
    '2026-06-03T15:00:00Z',
    formatGroupTable([0, 0, 600]),
    '$ date -u; kafka-consumer-groups.sh --bootstrap-server kafka.us:9092 --describe --all-groups',
    '2026-06-03T15:01:00Z',
    formatGroupTable([0, 0, 1_200]),
  );

  expect(parsed.groups[0].produceRate).toBeUndefined();
  expect(parsed.warnings).toContainEqual(expect.stringContaining('several clusters'));
});

test.each([
  '2026-06-03 14:59:13 WARN Connection failed',
  '14:59:13.207 [main] WARN org.apache.kafka - Connection failed',
  'WARNING: An illegal reflective access operation has occurred',
  "Consumer group 'audit' has no active members.",
])('reports a row that %j interrupts', message => {
  const parsed = parseLines(
    GROUP_HEADER,
    `billing orders 0 100 ${message}`,
    '9000 8900 - - -',
    'billing orders 1 10 30 20 - - -',
  );

  expect(parsed).toMatchObject({
    groups: [{partitionLags: {0: null, 1: 20}}],
    rowErrors: [{lineNumber: 2}],
  });
});

test.each([
  ['the end of a row without its start', GROUP_HEADER, '100 9000 8900 - - -'],
  ['a group id that touches its topic', GROUP_HEADER, 'billingorders 0 10 30 20 - - -'],
  ['a lag with a scale', 'TOPIC PARTITION LAG', 'orders 0 1.2M'],
  ['a lag with a scale after a space', 'TOPIC PARTITION LAG', 'orders 0 25 K'],
])('reports %s', (_damage, headerText, rowText) => {
  expect(parseLines(headerText, rowText)).toMatchObject({groups: [], rowErrors: [{lineNumber: 2}]});
});

test.each([
  [
    '| Topic | Partition | Current Offset | Log End Offset | Lag |',
    '| orders | 3 | 10 | 30 | 20 |',
  ],
  ['TOPIC PARTITION CURRENT_OFFSET LOG_END_OFFSET LAG', 'orders 3 10 30 20'],
  ['topic partition current-offset log-end-offset lag', 'orders 3 10 30 20'],
])('reads the typed header %j', (headerText, rowText) => {
  expect(parseLines(headerText, rowText).groups).toMatchObject([
    {topicName: 'orders', partitionLags: {3: 20}},
  ]);
});

test('refuses a table that is wrapped after its GROUP column', () => {
  const text = 'GROUP\n TOPIC PARTITION LAG\nbilling\n orders 0 20\naudit\n orders 1 40\n';

  expect(() => parseInput(text)).toThrow('Line 1 is wrapped');
});
