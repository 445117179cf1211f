import {formatGroupTable, parseLines} from '../../../test/support/kafkaSamples';

const FIRST_TABLE = formatGroupTable([0, 0, 6_000]);
const SECOND_TABLE = formatGroupTable([0, 1_200, 6_600]);
const FIRST_TIME = '2026-06-03T15:00:00Z';
const SECOND_TIME = '2026-06-03T15:01:00Z';

test('two snapshots without timestamps give the later lag and no rates', () => {
  expect(parseLines(FIRST_TABLE, SECOND_TABLE)).toMatchObject({
    intervalSeconds: null,
    groups: [{lag: 5_400, produceRate: null, consumeRate: null}],
  });
});

test('a timestamp above the first snapshot does not date the second', () => {
  expect(parseLines(FIRST_TIME, FIRST_TABLE, SECOND_TABLE)).toMatchObject({
    intervalSeconds: null,
    groups: [{snapshot: {capturedAt: null}}],
  });
});

test('timestamps below their tables date those tables', () => {
  expect(parseLines(FIRST_TABLE, FIRST_TIME, SECOND_TABLE, SECOND_TIME)).toMatchObject({
    intervalSeconds: 60,
    groups: [{snapshot: {capturedAt: '2026-06-03T15:01:00.000Z'}}],
  });
});

test.each([
  ['2026-06-03T15:01:03Z', 60],
  ['2026-06-03T15:02:00Z', 60],
  ['2026-06-03T15:09:00Z', null],
])(
  'a third timestamp of %s below both tables gives the interval %s',
  (lastTime, expectedSeconds) => {
    const parsed = parseLines(FIRST_TIME, FIRST_TABLE, SECOND_TIME, SECOND_TABLE, lastTime);

    expect(parsed.intervalSeconds).toBe(expectedSeconds);
  },
);

test('timestamps without a zone give an interval but no capture time', () => {
  const parsed = parseLines(
    '2026-06-03 15:00:00',
    FIRST_TABLE,
    '2026-06-03 15:01:00',
    SECOND_TABLE,
  );

  expect(parsed).toMatchObject({intervalSeconds: 60, groups: [{snapshot: {capturedAt: null}}]});
});

test('a timestamp with a zone and one without give no interval', () => {
  expect(
    parseLines(FIRST_TIME, FIRST_TABLE, '2026-06-03 15:01:00', SECOND_TABLE).intervalSeconds,
  ).toBeNull();
});

test('the interval spans a change of daylight saving time', () => {
  const parsed = parseLines(
    'Sun Oct 25 02:59:30 CEST 2026',
    FIRST_TABLE,
    'Sun Oct 25 02:00:30 CET 2026',
    SECOND_TABLE,
  );

  expect(parsed.intervalSeconds).toBe(60);
});

test('orders snapshots by their timestamps', () => {
  const parsed = parseLines(SECOND_TIME, SECOND_TABLE, FIRST_TIME, FIRST_TABLE);

  expect(parsed.groups).toMatchObject([{lag: 5_400, produceRate: 10}]);
});

test('skips a snapshot that is too close to the latest to give rates', () => {
  const closeTable = formatGroupTable([0, 1_000, 6_500]);

  const parsed = parseLines(
    FIRST_TIME,
    FIRST_TABLE,
    '2026-06-03T15:00:50Z',
    closeTable,
    SECOND_TIME,
    SECOND_TABLE,
  );

  expect(parsed.intervalSeconds).toBe(60);
});

test('a repeated header without a repeated partition continues the snapshot', () => {
  const parsed = parseLines(formatGroupTable([0, 0, 5]), formatGroupTable([1, 0, 7]));

  expect(parsed.groups[0].partitionLags).toEqual({0: 5, 1: 7});
});

test('a row that the first snapshot lacks stays in the second', () => {
  const parsed = parseLines(formatGroupTable([0, 0, 5]), formatGroupTable([1, 0, 7], [0, 0, 9]));

  expect(parsed.groups[0].partitionLags).toEqual({0: 9, 1: 7});
});

test('a partition that the second snapshot lacks has unknown lag', () => {
  const parsed = parseLines(formatGroupTable([0, 0, 5], [1, 0, 7]), formatGroupTable([0, 0, 9]));

  expect(parsed.groups[0].partitionLags).toEqual({0: 9, 1: null});
});

test('a decreased committed offset gives no consume rate', () => {
  const parsed = parseLines(FIRST_TIME, SECOND_TABLE, SECOND_TIME, formatGroupTable([0, 0, 7_200]));

  expect(parsed.groups).toMatchObject([{produceRate: 10, consumeRate: null}]);
});

test.each([
  ['first', FIRST_TABLE],
  ['second', SECOND_TABLE],
])('ignores a copy of the %s snapshot that has no timestamp', (_description, copiedTable) => {
  const parsed = parseLines(FIRST_TIME, FIRST_TABLE, SECOND_TIME, SECOND_TABLE, copiedTable);

  expect(parsed.groups).toMatchObject([{lag: 5_400, produceRate: 10}]);
});

test('names the pair that needs an interval among three snapshots without timestamps', () => {
  const {warnings} = parseLines(FIRST_TABLE, SECOND_TABLE, formatGroupTable([0, 2_400, 7_200]));

  expect(warnings).toContainEqual(expect.stringContaining('Rates use the last two'));
});
