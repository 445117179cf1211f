import {
  formatGroupRow,
  formatGroupTable,
  getImportError,
  GROUP_HEADER,
  parseInput,
  parseLines,
  readSample,
} from '../../../../test/support/kafkaSamples';

const OLD_TABLE =
  'TOPIC PARTITION CURRENT-OFFSET LOG-END-OFFSET LAG CONSUMER-ID HOST CLIENT-ID\norders 0 10 30 20 - - -';

describe('the group id of a table without a GROUP column', () => {
  test.each([
    ['$ kafka-consumer-groups --describe --group=billing', 'billing'],
    ['$ kafka-consumer-groups.sh --group "billing sync" --describe', 'billing sync'],
    ["Consumer group 'billing' has no active members.", 'billing'],
    ['Consumer group ‘billing’ has no active members.', 'billing'],
    ['$ kafka-consumer-groups.sh --describe --group "$GROUP"', null],
    ['Every 2.0s: kafka-consumer-groups.sh --group bill...  admin: Wed Jun  3 14:59:10 2026', null],
  ])('after %s is %s', (precedingLine, expectedGroupId) => {
    expect(parseLines(precedingLine, OLD_TABLE).groups[0].groupId).toBe(expectedGroupId);
  });
});

describe('group state', () => {
  test('follows the notices and the members', () => {
    const {groups} = parseInput(readSample('groups-describe-all-groups.txt'));

    expect(Object.fromEntries(groups.map(group => [group.groupId, group.groupState]))).toEqual({
      invoicing: 'stable',
      'nightly-export': 'empty',
      'route-scoring': 'rebalancing',
    });
  });

  test('is unknown without members or a notice', () => {
    expect(parseLines(formatGroupTable([0, 10, 30, null])).groups[0].groupState).toBe('unknown');
  });

  test('does not carry a notice over to the next snapshot', () => {
    const {groups} = parseLines(
      "Warning: Consumer group 'billing' is rebalancing.",
      formatGroupTable([0, 10, 30, null]),
      formatGroupTable([0, 20, 40]),
    );

    expect(groups[0].groupState).toBe('stable');
  });

  test('follows a notice that stderr placed below the table', () => {
    const {groups} = parseLines(
      formatGroupTable([0, 10, 30, null]),
      "Consumer group 'billing' has no active members.",
    );

    expect(groups[0].groupState).toBe('empty');
  });
});

describe('members', () => {
  test('an idle member counts toward totalMemberCount only', () => {
    const {groups} = parseInput(readSample('groups-describe-no-group-column.txt'));

    expect(groups).toMatchObject([{consumers: 2, totalMemberCount: 3}]);
  });

  test('reads the Base64 member ids of the consumer protocol', () => {
    const {groups} = parseLines(
      GROUP_HEADER,
      'billing orders 0 10 30 20 -Qf3kLm0R9uVwXyZ12abcA /192.0.2.1 worker',
      'billing orders 1 10 30 20 7Hf3kLm0R9uVwXyZ12abcQ /0:0:0:0:0:0:0:1 worker',
    );

    expect(groups[0].snapshot.partitions.map(row => row.memberId)).toEqual([
      '-Qf3kLm0R9uVwXyZ12abcA',
      '7Hf3kLm0R9uVwXyZ12abcQ',
    ]);
  });

  test('a truncated member id makes the consumer count unknown and keeps the lag', () => {
    const parsed = parseLines(
      formatGroupTable([0, 10, 30]),
      'billing orders 1 10 30 20 worker-100',
    );

    expect(parsed.groups).toMatchObject([{consumers: null, lag: 40}]);
  });

  test('warns about a truncated member id', () => {
    const {warnings} = parseLines(GROUP_HEADER, 'billing orders 0 10 30 20 worker-100');

    expect(warnings).toEqual([expect.stringContaining('consumer id of billing is cut off')]);
  });

  test.each(['<redacted>', 'worker-...', 'worker-***'])(
    'the redacted member id %s is not counted',
    memberId => {
      const {groups} = parseLines(
        GROUP_HEADER,
        `billing orders 0 10 30 20 ${memberId} /192.0.2.1 worker`,
        `billing orders 1 10 30 20 ${memberId} /192.0.2.2 worker`,
      );

      expect(groups[0].consumers).toBeNull();
    },
  );

  test('warns about unlisted idle members when each member has one partition', () => {
    const {warnings} = parseLines(formatGroupTable([0, 10, 30, 1], [1, 10, 30, 2]));

    expect(warnings).toEqual([expect.stringContaining('omits consumers that have no partition')]);
  });
});

describe('rows', () => {
  test('reads a group id that contains spaces', () => {
    const {groups} = parseLines(GROUP_HEADER, 'Billing Sync 2 orders 0 10 30 20 - - -');

    expect(groups).toMatchObject([{groupId: 'Billing Sync 2', topicName: 'orders', lag: 20}]);
  });

  test('reads rows that grep separated from their header', () => {
    const {groups} = parseLines(formatGroupRow(0, 10, 30), formatGroupRow(1, 10, 15));

    expect(groups).toMatchObject([{groupId: 'billing', partitionLags: {0: 20, 1: 5}}]);
  });

  test('reads --verbose rows without their header', () => {
    const {groups} = parseLines('billing orders 0 7 1000 1020 20 worker-1 /192.0.2.1 worker');

    expect(groups[0].lag).toBe(20);
  });

  test('timestamps between rows without a header give the interval', () => {
    const parsed = parseLines(
      '2026-06-03T15:00:00Z',
      formatGroupRow(0, 10, 30),
      '2026-06-03T15:01:00Z',
      formatGroupRow(0, 20, 90),
    );

    expect(parsed.intervalSeconds).toBe(60);
  });

  test.each([
    ['more numbers than columns', 'billing orders 0 7 1000 1020 20 worker-1 /192.0.2.1 worker'],
    ['a lag that a chat app truncated', 'billing orders 0 1000 9000 80 ...   Show more'],
    ['spaces inside numbers', 'billing orders 0 1 500 000 1 900 000 400 000 - - -'],
    ['thousands separators', 'billing orders 0 1,000 9,000 8,000 - - -'],
  ])('a row with %s is a row error', (_description, rowText) => {
    expect(parseLines(GROUP_HEADER, rowText)).toMatchObject({
      groups: [],
      rowErrors: [{lineNumber: 2}],
    });
  });

  test('refuses rows that share one line', () => {
    const text = `${GROUP_HEADER}\n${formatGroupRow(0, 10, 30)} ${formatGroupRow(1, 10, 30)}\n`;

    expect(getImportError(text).reason).toBe('Line 2 has several rows, so line breaks were lost.');
  });

  test('a row truncated inside its lag leaves that partition unknown', () => {
    const {groups} = parseLines(formatGroupTable([0, 10, 30]), 'billing orders 1 1000 9000 80');

    expect(groups).toMatchObject([{lag: 20, partitionLags: {0: 20, 1: null}}]);
  });

  test('a non-numeric offset is a row error', () => {
    const {rowErrors} = parseLines(GROUP_HEADER, 'billing orders 0 1O 30 20 - - -');

    expect(rowErrors).toMatchObject([
      {lineNumber: 2, name: 'billing', message: expect.stringContaining('whole numbers')},
    ]);
  });

  test('log lines and chat text between rows are not row errors', () => {
    const parsed = parseLines(
      formatGroupTable([0, 10, 30]),
      '[2026-06-03 14:59:13,207] WARN Retrying node 1 2 3 4',
      'billing is at 40 now, see below',
      'oncall 3:05 AM',
      formatGroupRow(1, 10, 30),
    );

    expect(parsed).toMatchObject({groups: [{lag: 40}], rowErrors: []});
  });

  test('ignores --state output that precedes the table', () => {
    const parsed = parseLines(
      'GROUP COORDINATOR (ID) ASSIGNMENT-STRATEGY STATE #MEMBERS',
      'billing broker:9092 (1) range Stable 3',
      formatGroupTable([0, 10, 30]),
    );

    expect(parsed).toMatchObject({groups: [{lag: 20}], rowErrors: []});
  });
});
