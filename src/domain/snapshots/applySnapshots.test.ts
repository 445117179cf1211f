import {formatGroupTable, readSample} from '../../../test/support/kafkaSamples';
import {
  buildMeasuredGroup,
  formatTimedTable,
  mergeLines,
} from '../../../test/support/mergeSnapshotText';
import {measureTopic} from './measureTopic';

/** A row is [partition, currentOffset, logEndOffset, memberNumber]. */
function mergeTwoSnapshots(earlierRows, laterRows, intervalSeconds = 60) {
  return mergeLines(undefined, [
    formatTimedTable(0, ...earlierRows),
    formatTimedTable(intervalSeconds, ...laterRows),
  ]);
}

describe('interval', () => {
  const untimedTables = [formatGroupTable([0, 0, 6_000]), formatGroupTable([0, 1_200, 6_600])];

  test.each([
    [30, false],
    [59, false],
    [60, true],
    [7_200, true],
  ])('of %d s gives rates, and a stall with isConfirmed=%s', (intervalSeconds, isConfirmed) => {
    expect(mergeTwoSnapshots([[0, 0, 36_000]], [[0, 0, 39_600]], intervalSeconds)).toMatchObject({
      subscription: {produceRate: expect.closeTo(3_600 / intervalSeconds, 3)},
      snapshot: {stalls: [{partition: 0, isConfirmed}]},
    });
  });

  test('of 29 s gives no rates or stalls', () => {
    expect(mergeTwoSnapshots([[0, 0, 36_000]], [[0, 0, 39_600]], 29)).toMatchObject({
      subscription: {produceRate: null},
      snapshot: {stalls: []},
    });
  });

  test.each([
    [29.8, 'are 29 s apart. Rates and stalls need at least 30 s, because offsets are committed'],
    [3_601, 'are 61 min apart, so the rates are averages'],
  ])('of %d s is described as outside the limit', (intervalSeconds, expectedReason) => {
    const {notes} = mergeTwoSnapshots([[0, 0, 3_600]], [[0, 0, 7_200]], intervalSeconds);

    expect(notes).toEqual([expect.stringContaining(expectedReason)]);
  });

  test('is requested when the snapshots have no timestamps', () => {
    expect(mergeLines(undefined, untimedTables).needsInterval).toBe(true);
  });

  test('typed by the user gives rates', () => {
    expect(mergeLines(undefined, untimedTables, {intervalSeconds: 120})).toMatchObject({
      subscription: {produceRate: 5},
      needsInterval: false,
    });
  });

  test('from timestamps takes precedence over a typed one', () => {
    const lines = [formatTimedTable(0, [0, 0, 6_000]), formatTimedTable(60, [0, 0, 6_600])];

    expect(mergeLines(undefined, lines, {intervalSeconds: 120}).subscription.produceRate).toBe(10);
  });

  test('is not requested for one snapshot that was pasted twice', () => {
    expect(mergeLines(undefined, [untimedTables[0], untimedTables[0]]).needsInterval).toBe(false);
  });
});

describe('produce rate', () => {
  test('keeps the rate of each partition', () => {
    const {group} = mergeTwoSnapshots(
      [
        [0, 0, 0],
        [1, 0, 0],
      ],
      [
        [0, 0, 5_400],
        [1, 0, 600],
      ],
    );

    expect(
      measureTopic(group.subscriptions[0]).readings.map(reading => reading.produceRate),
    ).toEqual([90, 10]);
  });

  test('is exact for offsets above 2^53', () => {
    expect(
      mergeLines(undefined, [readSample('groups-describe-large-offsets.txt')]).subscription
        .produceRate,
    ).toBe(25);
  });

  test('stays unknown when a log-end offset decreased', () => {
    const {group, notes} = mergeTwoSnapshots(
      [
        [0, 0, 900],
        [1, 0, 0],
      ],
      [
        [0, 0, 10],
        [1, 0, 9_000],
      ],
    );

    expect(group.subscriptions[0].produceRate).toBeNull();
    expect(notes).toContainEqual(expect.stringContaining('another cluster or a recreated topic'));
  });

  test('stays unknown when one snapshot lacks a partition', () => {
    const {group} = mergeTwoSnapshots(
      [[0, 0, 0]],
      [
        [0, 0, 600],
        [1, 0, 600],
      ],
    );

    expect(group.subscriptions[0].produceRate).toBeNull();
  });

  test('stays unknown when both snapshots lack partitions of the topic', () => {
    const lines = [formatTimedTable(0, [0, 0, 0]), formatTimedTable(60, [0, 0, 600])];

    expect(
      mergeLines(undefined, lines, {topicPartitionCount: 2}).subscription.produceRate,
    ).toBeNull();
  });
});

describe('rate per consumer', () => {
  test('is the upper median of the members with a backlog', () => {
    const partitions = [100, 400, 500, 900].map((consumeRate, member) => ({
      member,
      consumeRate,
      lag: 1e6,
    }));

    expect(buildMeasuredGroup(partitions).perConsumerRate).toBe(500);
  });

  test.each([
    ['did not advance', [1, 0, 9_000, 2], [1, 0, 9_000, 2]],
    ['received its partition between the snapshots', [1, 0, 99_000, 3], [1, 60_000, 99_000, 2]],
  ])('excludes a member that %s', (_description, earlierRow, laterRow) => {
    const {group} = mergeTwoSnapshots(
      [[0, 0, 90_000, 1], earlierRow],
      [[0, 6_000, 90_000, 1], laterRow],
    );

    expect(group.perConsumerRate).toBe(100);
  });

  test('stays unknown when every member is caught up', () => {
    const {group} = mergeTwoSnapshots([[0, 0, 5]], [[0, 6_000, 6_005]]);

    expect(group.perConsumerRate).toBeNull();
  });

  test('stays unknown when the only backlog is on a stalled partition', () => {
    const {group} = mergeTwoSnapshots(
      [
        [0, 0, 90_000],
        [1, 0, 0],
      ],
      [
        [0, 0, 90_600],
        [1, 600, 600],
      ],
    );

    expect(group.perConsumerRate).toBeNull();
  });

  test('stays unknown when a committed offset decreased', () => {
    const {group} = mergeTwoSnapshots(
      [
        [0, 500, 90_000],
        [1, 0, 90_000],
      ],
      [
        [0, 0, 90_000],
        [1, 6_000, 90_000],
      ],
    );

    expect(group.perConsumerRate).toBeNull();
  });
});

test.each([
  ['range', [1, 1, 2, 2]],
  ['roundrobin', [1, 2, 1, 2]],
  ['sticky', [1, 2, 2, 1]],
])('infers the %s assignor from the members %j', (expectedAssignor, members) => {
  expect(buildMeasuredGroup(members.map(member => ({member}))).assignor).toBe(expectedAssignor);
});
