import {buildGroup, TEST_TIMESTAMP} from '../../../test/support/builders';
import {formatGroupTable, GROUP_HEADER} from '../../../test/support/kafkaSamples';
import {
  buildImportedGroup,
  formatTimedTable,
  mergeLines,
} from '../../../test/support/mergeSnapshotText';

const FIRST_ROW = [0, 0, 6_000];
const SECOND_ROW = [0, 1_200, 6_600];
const EMPTY_NOTICE = "Consumer group 'billing' has no active members.";

describe('consumer count', () => {
  test('an empty group has 0 consumers', () => {
    const {fields} = mergeLines(buildGroup(), [EMPTY_NOTICE, formatGroupTable([0, 0, 5, null])]);

    expect(fields.consumers).toBe(0);
  });

  test('a rebalancing group keeps its stored count', () => {
    const lines = [
      "Warning: Consumer group 'billing' is rebalancing.",
      formatGroupTable(FIRST_ROW),
    ];

    expect(mergeLines(buildGroup(), lines).fields).not.toHaveProperty('consumers');
  });

  test('an unknown count does not overwrite the stored one', () => {
    const {fields} = mergeLines(buildGroup(), [formatGroupTable([0, 0, 5, null])]);

    expect(fields).not.toHaveProperty('consumers');
  });

  test('a snapshot that lacks partitions does not lower the stored count', () => {
    const merge = mergeLines(buildGroup({consumers: 4}), [formatGroupTable(FIRST_ROW)], {
      topicPartitionCount: 8,
    });

    expect(merge.fields.consumers).toBe(4);
  });

  test('a snapshot that lacks partitions has a note with its partition count', () => {
    const {notes} = mergeLines(undefined, [formatGroupTable(FIRST_ROW)], {topicPartitionCount: 8});

    expect(notes).toEqual([expect.stringContaining('lists 1 of 8 partitions')]);
  });

  test('a group that became empty without an offset change has 0 consumers', () => {
    const storedGroup = buildImportedGroup(formatGroupTable([0, 0, 5]));

    expect(
      mergeLines(storedGroup, [EMPTY_NOTICE, formatGroupTable([0, 0, 5, null])]).fields.consumers,
    ).toBe(0);
  });
});

describe('the stored snapshot', () => {
  test('has the offsets and the capture time of the source', () => {
    expect(mergeLines(undefined, [formatTimedTable(0, FIRST_ROW)]).fields.snapshot).toMatchObject({
      capturedAt: '2026-06-03T15:00:00.000Z',
      hasSourceTimestamp: true,
      partitions: [{partition: 0, currentOffset: '0', logEndOffset: '6000', lag: 6_000}],
    });
  });

  test('has the import time when the source timestamp has no zone', () => {
    const {fields} = mergeLines(undefined, ['2026-06-03 15:00:00', formatGroupTable(FIRST_ROW)]);

    expect(fields.snapshot).toMatchObject({capturedAt: TEST_TIMESTAMP, hasSourceTimestamp: false});
  });

  test('is not replaced by one without lag, which would misdate the stored lag', () => {
    const {fields} = mergeLines(buildGroup(), [GROUP_HEADER, 'billing orders 0 - 30 - - - -']);

    expect(fields).toEqual({});
  });
});

describe('a second import', () => {
  test.each([
    ['with a timestamp', [formatTimedTable(0, FIRST_ROW)]],
    ['without a timestamp', [formatGroupTable(FIRST_ROW)]],
    ['with two snapshots', [formatTimedTable(0, FIRST_ROW), formatTimedTable(60, SECOND_ROW)]],
  ])('of identical output %s changes nothing', (_description, lines) => {
    expect(mergeLines(buildImportedGroup(...lines), lines)).toEqual({
      fields: {},
      notes: [],
      needsInterval: false,
    });
  });

  test('with an older timestamp changes nothing', () => {
    const storedGroup = buildImportedGroup(formatTimedTable(60, SECOND_ROW));

    expect(mergeLines(storedGroup, [formatTimedTable(0, FIRST_ROW)]).fields).toEqual({});
  });

  test('with lower offsets and no timestamp changes nothing', () => {
    const storedGroup = buildImportedGroup(formatGroupTable(SECOND_ROW));

    expect(mergeLines(storedGroup, [formatGroupTable(FIRST_ROW)]).fields).toEqual({});
  });

  test('with a later timestamp gives rates', () => {
    const storedGroup = buildImportedGroup(formatTimedTable(0, FIRST_ROW));

    expect(mergeLines(storedGroup, [formatTimedTable(60, SECOND_ROW)]).fields).toMatchObject({
      lag: 5_400,
      produceRate: 10,
      perConsumerRate: 20,
    });
  });

  test('asks for the interval instead of using the import times', () => {
    const storedGroup = buildImportedGroup(formatGroupTable(FIRST_ROW));

    const merge = mergeLines(storedGroup, [formatGroupTable(SECOND_ROW)], {
      importedAt: '2027-01-09T03:01:00.000Z',
    });

    expect(merge.needsInterval).toBe(true);
    expect(merge.fields).not.toHaveProperty('produceRate');
  });

  test('that was captured before the first was imported is still newer', () => {
    const storedGroup = buildImportedGroup(formatGroupTable(FIRST_ROW));

    expect(mergeLines(storedGroup, [formatTimedTable(60, SECOND_ROW)])).toMatchObject({
      fields: {lag: 5_400},
      needsInterval: true,
    });
  });

  test('that completes a truncated paste updates the lag without asking for an interval', () => {
    const storedGroup = buildImportedGroup(formatGroupTable(FIRST_ROW));

    expect(mergeLines(storedGroup, [formatGroupTable(FIRST_ROW, [1, 0, 500])])).toMatchObject({
      fields: {lag: 6_500},
      needsInterval: false,
    });
  });

  test('that supplies the skipped interval adds the rates', () => {
    const lines = [formatGroupTable(FIRST_ROW), formatGroupTable(SECOND_ROW)];

    const {fields} = mergeLines(buildImportedGroup(...lines), lines, {intervalSeconds: 60});

    expect(fields).toMatchObject({produceRate: 10, perConsumerRate: 20});
  });
});

describe('a newer snapshot that gives no rates', () => {
  const stalledGroup = buildImportedGroup(
    formatTimedTable(0, FIRST_ROW),
    formatTimedTable(60, [0, 0, 6_600]),
  );

  test('clears the per-partition produce rates', () => {
    const {fields} = mergeLines(stalledGroup, [formatTimedTable(7_200, [0, 900, 9_000])]);

    expect(fields.partitionProduceRates).toBeNull();
  });

  test('says that the stored produce rate is older than the lag', () => {
    const {notes} = mergeLines(stalledGroup, [formatTimedTable(7_200, [0, 900, 9_000])]);

    expect(notes).toContain('The stored produce rate is kept. It is older than this lag.');
  });

  test('clears a stall whose offset has moved', () => {
    const {fields} = mergeLines(stalledGroup, [formatTimedTable(70, [0, 900, 9_000])]);

    expect(fields.snapshot.stalledPartitions).toEqual([]);
  });

  test('keeps a stall whose offset has still not moved', () => {
    const {fields} = mergeLines(stalledGroup, [formatTimedTable(70, [0, 0, 9_000])]);

    expect(fields.snapshot.stalledPartitions).toEqual([0]);
  });
});
