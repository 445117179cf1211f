import {buildGroup, TEST_TIMESTAMP} from '../../../test/support/builders';
import {formatGroupTable, GROUP_HEADER, readKafkaFixture} from '../../../test/support/kafkaSamples';
import {
  buildImportedGroup,
  formatTimedTable,
  importInSequence,
  mergeLines,
} from '../../../test/support/mergeSnapshotText';

const FIRST_ROW = [0, 0, 6_000];
const SECOND_ROW = [0, 1_200, 6_600];
const EMPTY_NOTICE = "Consumer group 'billing' has no active members.";

describe('consumer count', () => {
  test('an empty group has 0 consumers', () => {
    const {group} = mergeLines(buildGroup({topicName: 'orders'}), [
      EMPTY_NOTICE,
      formatGroupTable([0, 0, 5, null]),
    ]);

    expect(group.consumers).toBe(0);
  });

  test('a rebalancing group keeps its stored count', () => {
    const lines = [
      "Warning: Consumer group 'billing' is rebalancing.",
      formatGroupTable(FIRST_ROW),
    ];

    expect(mergeLines(buildGroup({topicName: 'orders'}), lines).group.consumers).toBe(4);
  });

  test('an unknown count does not overwrite the stored one', () => {
    const {group} = mergeLines(buildGroup({topicName: 'orders'}), [
      formatGroupTable([0, 0, 5, null]),
    ]);

    expect(group.consumers).toBe(4);
  });

  test('a snapshot that lacks partitions does not lower the stored count', () => {
    const merge = mergeLines(buildGroup({topicName: 'orders'}), [formatGroupTable(FIRST_ROW)], {
      topicPartitionCount: 8,
    });

    expect(merge.group.consumers).toBe(4);
  });

  test('a snapshot that lacks partitions has a note with its partition count', () => {
    const {notes} = mergeLines(undefined, [formatGroupTable(FIRST_ROW)], {topicPartitionCount: 8});

    expect(notes).toEqual([expect.stringContaining('lists 1 of 8 partitions')]);
  });

  test('a group that became empty without an offset change has 0 consumers', () => {
    const storedGroup = buildImportedGroup(formatGroupTable([0, 0, 5]));

    expect(
      mergeLines(storedGroup, [EMPTY_NOTICE, formatGroupTable([0, 0, 5, null])]).group.consumers,
    ).toBe(0);
  });
});

describe('the stored snapshot', () => {
  test('has the offsets and the capture time of the source', () => {
    expect(mergeLines(undefined, [formatTimedTable(0, FIRST_ROW)]).snapshot).toMatchObject({
      capturedAt: '2026-06-03T15:00:00.000Z',
      hasSourceTimestamp: true,
      partitions: [0],
      currentOffsets: [0],
      logEndOffsets: [6_000],
      lags: [6_000],
    });
  });

  test('has the import time when the source timestamp has no zone', () => {
    const {snapshot} = mergeLines(undefined, ['2026-06-03 15:00:00', formatGroupTable(FIRST_ROW)]);

    expect(snapshot).toMatchObject({capturedAt: TEST_TIMESTAMP, hasSourceTimestamp: false});
  });

  test('is not replaced by one without lag, which would misdate the stored lag', () => {
    const {subscription} = mergeLines(buildGroup({topicName: 'orders'}), [
      GROUP_HEADER,
      'billing orders 0 - 30 - - - -',
    ]);

    expect(subscription).toMatchObject({lag: 3_600_000, snapshots: []});
  });
});

describe('a second import', () => {
  test.each([
    ['with a timestamp', [formatTimedTable(0, FIRST_ROW)]],
    ['without a timestamp', [formatGroupTable(FIRST_ROW)]],
    ['with two snapshots', [formatTimedTable(0, FIRST_ROW), formatTimedTable(60, SECOND_ROW)]],
  ])('of identical output %s changes nothing', (_description, lines) => {
    const storedGroup = buildImportedGroup(...lines);

    expect(mergeLines(storedGroup, lines).group).toBe(storedGroup);
  });

  test('with an older timestamp changes nothing', () => {
    const storedGroup = buildImportedGroup(formatTimedTable(60, SECOND_ROW));

    expect(mergeLines(storedGroup, [formatTimedTable(0, FIRST_ROW)]).group).toBe(storedGroup);
  });

  test('with lower offsets and no timestamp changes nothing', () => {
    const storedGroup = buildImportedGroup(formatGroupTable(SECOND_ROW));

    expect(mergeLines(storedGroup, [formatGroupTable(FIRST_ROW)]).group).toBe(storedGroup);
  });

  test('with a later timestamp gives rates', () => {
    const storedGroup = buildImportedGroup(formatTimedTable(0, FIRST_ROW));

    expect(mergeLines(storedGroup, [formatTimedTable(60, SECOND_ROW)]).group).toMatchObject({
      subscriptions: [{lag: 5_400, produceRate: 10}],
      perConsumerRate: 20,
    });
  });

  test('asks for the interval instead of using the import times', () => {
    const storedGroup = buildImportedGroup(formatGroupTable(FIRST_ROW));

    const merge = mergeLines(storedGroup, [formatGroupTable(SECOND_ROW)], {
      importedAt: '2027-01-09T03:01:00.000Z',
    });

    expect(merge.needsInterval).toBe(true);
    expect(merge.subscription.produceRate).toBeNull();
  });

  test('that was captured before the first was imported is still newer', () => {
    const storedGroup = buildImportedGroup(formatGroupTable(FIRST_ROW));

    expect(mergeLines(storedGroup, [formatTimedTable(60, SECOND_ROW)])).toMatchObject({
      subscription: {lag: 5_400},
      needsInterval: true,
    });
  });

  test('that completes a truncated paste updates the lag without asking for an interval', () => {
    const storedGroup = buildImportedGroup(formatGroupTable(FIRST_ROW));

    expect(mergeLines(storedGroup, [formatGroupTable(FIRST_ROW, [1, 0, 500])])).toMatchObject({
      subscription: {lag: 6_500},
      needsInterval: false,
    });
  });

  test('that supplies the skipped interval adds the rates', () => {
    const lines = [formatGroupTable(FIRST_ROW), formatGroupTable(SECOND_ROW)];

    const {group} = mergeLines(buildImportedGroup(...lines), lines, {intervalSeconds: 60});

    expect(group).toMatchObject({subscriptions: [{produceRate: 10}], perConsumerRate: 20});
  });
});

describe('a newer snapshot that gives no rates', () => {
  const stalledGroup = buildImportedGroup(
    formatTimedTable(0, FIRST_ROW),
    formatTimedTable(60, [0, 0, 6_600]),
  );

  test('keeps the per-partition produce rates', () => {
    const {subscription} = mergeLines(stalledGroup, [formatGroupTable([0, 900, 9_000])]);

    expect(subscription.partitionProduceRates).toEqual({0: 10});
  });

  test('says that the stored produce rate is older than the lag', () => {
    const {notes} = mergeLines(stalledGroup, [formatGroupTable([0, 900, 9_000])]);

    expect(notes).toContain('The stored produce rate is kept. It is older than this lag.');
  });

  test('clears a stall whose offset has moved', () => {
    expect(mergeLines(stalledGroup, [formatGroupTable([0, 900, 9_000])]).snapshot.stalls).toEqual(
      [],
    );
  });

  test('keeps a stall whose offset has still not moved', () => {
    expect(
      mergeLines(stalledGroup, [formatGroupTable([0, 0, 9_000])]).snapshot.stalls,
    ).toMatchObject([{partition: 0, isConfirmed: true}]);
  });
});

function readDamagedParts(name) {
  return [1, 2].map(part => readKafkaFixture(`damaged/${name}-${part}.txt`));
}

test('adds up the parts of one snapshot', () => {
  expect(importInSequence(readDamagedParts('split-snapshot'))).toMatchObject({
    consumers: 4,
    subscriptions: [{lag: 1_800_020}],
  });
});

test('measures rates from parts that each have both snapshots', () => {
  const parts = [0, 1].map(
    partition =>
      `${formatTimedTable(0, [partition, 0, 6_000])}\n${formatTimedTable(60, [partition, 0, 6_600])}`,
  );

  expect(importInSequence(parts).subscriptions[0].produceRate).toBe(20);
});

test.each([
  ['in the future', '2027-01-09T03:06:00.000Z'],
  ['in the past', '2027-01-10T03:06:00.000Z'],
])('a misread timestamp %s does not block a later snapshot', (_description, importedAt) => {
  const group = importInSequence(readDamagedParts('ambiguous-zone'), undefined, {importedAt});

  expect(group.subscriptions[0].lag).toBe(900_000);
});

test.each([
  ['lower', 500],
  ['far higher', 9e12],
])('%s log-end offsets, as from another cluster, give no rates', (_description, logEndOffset) => {
  const group = importInSequence([
    formatTimedTable(0, FIRST_ROW),
    formatTimedTable(60, [0, 400, logEndOffset]),
  ]);

  expect(group).toMatchObject({perConsumerRate: null, subscriptions: [{produceRate: null}]});
});

test('keeps only the snapshots that rates use', () => {
  const texts = [0, 60, 120, 140].map(seconds => formatTimedTable(seconds, [0, seconds, 6_000]));

  const {snapshots} = importInSequence(texts).subscriptions[0];

  expect(snapshots.map(snapshot => snapshot.currentOffsets[0])).toEqual([60, 120, 140]);
});
