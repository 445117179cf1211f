import {formatGroupTable, readSample} from '../../../test/support/kafkaSamples';
import {formatTimedTable, mergeLines} from '../../../test/support/mergeSnapshotText';

/** A row is [partition, currentOffset, logEndOffset, memberNumber]. */
function mergeTwoSnapshots(earlierRows, laterRows, intervalSeconds = 60) {
  return mergeLines(undefined, [
    formatTimedTable(0, ...earlierRows),
    formatTimedTable(intervalSeconds, ...laterRows),
  ]);
}

describe('interval', () => {
  const untimedTables = [formatGroupTable([0, 0, 6_000]), formatGroupTable([0, 1_200, 6_600])];

  test.each([30, 3_600])('of %d s gives rates and stalls', intervalSeconds => {
    const {fields} = mergeTwoSnapshots([[0, 0, 3_600]], [[0, 0, 7_200]], intervalSeconds);

    expect(fields).toMatchObject({
      produceRate: 3_600 / intervalSeconds,
      snapshot: {stalledPartitions: [0]},
    });
  });

  test.each([29, 3_601])('of %d s gives no rates or stalls', intervalSeconds => {
    const {fields} = mergeTwoSnapshots([[0, 0, 3_600]], [[0, 0, 7_200]], intervalSeconds);

    expect(fields).not.toHaveProperty('produceRate');
    expect(fields.snapshot.stalledPartitions).toEqual([]);
  });

  test.each([
    [29.8, 'are 29 s apart. Rates and stalls need at least 30 s, because offsets are committed'],
    [3_601, 'are 61 min apart. Rates and stalls need at most 60 min'],
  ])('of %d s is described as outside the limit', (intervalSeconds, expectedReason) => {
    const {notes} = mergeTwoSnapshots([[0, 0, 3_600]], [[0, 0, 7_200]], intervalSeconds);

    expect(notes).toEqual([expect.stringContaining(expectedReason)]);
  });

  test('is requested when the snapshots have no timestamps', () => {
    expect(mergeLines(undefined, untimedTables).needsInterval).toBe(true);
  });

  test('typed by the user gives rates', () => {
    expect(mergeLines(undefined, untimedTables, {intervalSeconds: 120})).toMatchObject({
      fields: {produceRate: 5},
      needsInterval: false,
    });
  });

  test('from timestamps takes precedence over a typed one', () => {
    const lines = [formatTimedTable(0, [0, 0, 6_000]), formatTimedTable(60, [0, 0, 6_600])];

    expect(mergeLines(undefined, lines, {intervalSeconds: 120}).fields.produceRate).toBe(10);
  });

  test('is not requested for one snapshot that was pasted twice', () => {
    expect(mergeLines(undefined, [untimedTables[0], untimedTables[0]]).needsInterval).toBe(false);
  });
});

describe('produce rate', () => {
  test('keeps the rate of each partition', () => {
    const {fields} = mergeTwoSnapshots(
      [
        [0, 0, 0],
        [1, 0, 0],
      ],
      [
        [0, 0, 5_400],
        [1, 0, 600],
      ],
    );

    expect(fields).toMatchObject({produceRate: 100, partitionProduceRates: {0: 90, 1: 10}});
  });

  test('is exact for offsets above 2^53', () => {
    expect(
      mergeLines(undefined, [readSample('groups-describe-large-offsets.txt')]).fields.produceRate,
    ).toBe(25);
  });

  test('stays unknown when a log-end offset decreased', () => {
    const {fields, notes} = mergeTwoSnapshots(
      [
        [0, 0, 900],
        [1, 0, 0],
      ],
      [
        [0, 0, 10],
        [1, 0, 9_000],
      ],
    );

    expect(fields).not.toHaveProperty('produceRate');
    expect(notes).toContainEqual(expect.stringContaining('a log-end offset decreased'));
  });

  test('stays unknown when one snapshot lacks a partition', () => {
    const {fields} = mergeTwoSnapshots(
      [[0, 0, 0]],
      [
        [0, 0, 600],
        [1, 0, 600],
      ],
    );

    expect(fields).not.toHaveProperty('produceRate');
  });

  test('stays unknown when both snapshots lack partitions of the topic', () => {
    const lines = [formatTimedTable(0, [0, 0, 0]), formatTimedTable(60, [0, 0, 600])];

    expect(mergeLines(undefined, lines, {topicPartitionCount: 2}).fields).not.toHaveProperty(
      'produceRate',
    );
  });
});

describe('rate per consumer', () => {
  test('is the mean rate of the members with backlog', () => {
    const {fields} = mergeLines(undefined, [readSample('groups-describe-two-snapshots.txt')]);

    expect(fields.perConsumerRate).toBe(450);
  });

  test.each([
    ['did not advance', [1, 0, 9_000, 2], [1, 0, 9_000, 2]],
    ['had 10 s of backlog in the first snapshot', [1, 0, 100, 2], [1, 600, 9_000, 2]],
    ['had 10 s of backlog in the second snapshot', [1, 0, 650, 2], [1, 600, 700, 2]],
    ['received its partition between the snapshots', [1, 0, 9_000, 3], [1, 600, 9_000, 2]],
  ])('excludes a member that %s', (_description, earlierRow, laterRow) => {
    const {fields} = mergeTwoSnapshots(
      [[0, 0, 90_000, 1], earlierRow],
      [[0, 6_000, 90_000, 1], laterRow],
    );

    expect(fields.perConsumerRate).toBe(100);
  });

  test('stays unknown when every member is caught up', () => {
    const {fields, notes} = mergeTwoSnapshots([[0, 0, 5]], [[0, 6_000, 6_005]]);

    expect(fields).not.toHaveProperty('perConsumerRate');
    expect(notes).toEqual([expect.stringContaining('not its capacity')]);
  });

  test('stays unknown when the only backlog is on a stalled partition', () => {
    const {fields} = mergeTwoSnapshots(
      [
        [0, 0, 90_000],
        [1, 0, 0],
      ],
      [
        [0, 0, 90_600],
        [1, 600, 600],
      ],
    );

    expect(fields).not.toHaveProperty('perConsumerRate');
  });

  test('stays unknown when a committed offset decreased', () => {
    const {fields} = mergeTwoSnapshots(
      [
        [0, 500, 90_000, 1],
        [1, 0, 90_000, 2],
      ],
      [
        [0, 0, 90_000, 1],
        [1, 6_000, 90_000, 2],
      ],
    );

    expect(fields).not.toHaveProperty('perConsumerRate');
  });
});

test.each([
  ['has a member, lag and no progress', [0, 10, 12], [0, 10, 900], [0]],
  ['has no member', [0, 10, 12, null], [0, 10, 900, null], []],
  ['had only the lag of a transaction marker', [0, 10, 11], [0, 10, 900], []],
  ['advanced', [0, 10, 12], [0, 11, 900], []],
])(
  'stall detection for a partition that %s',
  (_description, earlierRow, laterRow, expectedStalls) => {
    expect(mergeTwoSnapshots([earlierRow], [laterRow]).fields.snapshot.stalledPartitions).toEqual(
      expectedStalls,
    );
  },
);
