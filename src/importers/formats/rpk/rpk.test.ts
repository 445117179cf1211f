import {parseInput, parseLines, readSample} from '../../../../test/support/kafkaSamples';

const TABLE_HEADER =
  'TOPIC PARTITION CURRENT-OFFSET LOG-START-OFFSET LOG-END-OFFSET LAG MEMBER-ID CLIENT-ID HOST ERROR';

describe('rpk group describe', () => {
  test.each([
    ['range', 'range'],
    ['roundrobin', 'roundrobin'],
    ['cooperative-sticky', 'sticky'],
    ['stream', null],
  ])('BALANCER %s gives assignor %s', (balancer, expectedAssignor) => {
    const {groups} = parseLines(
      'GROUP billing',
      `BALANCER ${balancer}`,
      TABLE_HEADER,
      'orders 0 1 0 3 2',
    );

    expect(groups[0].assignor).toBe(expectedAssignor);
  });

  test('takes the state and the member count from the summary', () => {
    expect(parseInput(readSample('rpk-group-describe-current.txt')).groups).toMatchObject([
      {groupState: 'stable', totalMemberCount: 3},
      {groupState: 'stable', totalMemberCount: 3},
      {groupState: 'empty', totalMemberCount: 0},
    ]);
  });

  test('a lag of -1 with an error is unknown', () => {
    const parsed = parseLines(
      'GROUP billing',
      TABLE_HEADER,
      'orders 0 10 -1 -1 -1      NOT_LEADER_FOR_PARTITION: Wrong leader.',
      'orders 1 10 -1 -1 -1      missing from list offsets',
    );

    expect(parsed).toMatchObject({
      groups: [{consumers: null, partitionLags: {0: null, 1: null}}],
      rowErrors: [],
    });
  });

  test('a table without a summary has no group id', () => {
    expect(parseLines(TABLE_HEADER, 'orders 0 1 0 3 2').groups[0].groupId).toBeNull();
  });

  test('warns when MEMBERS includes members without a partition', () => {
    const {warnings} = parseLines(
      'GROUP billing',
      'MEMBERS 3',
      TABLE_HEADER,
      'orders 0 1 0 3 2 worker-1  worker  192.0.2.1',
    );

    expect(warnings).toEqual([
      'The consumer count of billing leaves out 2 members without a partition.',
    ]);
  });

  test('warns when the rows add up to less than TOTAL-LAG', () => {
    const {warnings} = parseLines(
      'GROUP billing',
      'TOTAL-LAG 900',
      TABLE_HEADER,
      'orders 0 1 0 3 2',
    );

    expect(warnings).toEqual([
      'Rows of billing are missing: TOTAL-LAG is 900, but the rows add up to 2.',
    ]);
  });
});

describe('rpk topic list', () => {
  test('a row that ends at its partition count is a row error', () => {
    const parsed = parseInput('NAME PARTITIONS REPLICAS\norders 6 3\npayments 4');

    expect(parsed).toMatchObject({topics: [{name: 'orders'}], rowErrors: [{name: 'payments'}]});
  });

  test('chat text below the table is not a row', () => {
    const parsed = parseLines(
      'NAME PARTITIONS REPLICAS',
      'ORDERS 6 3',
      'oncall 3:05 AM',
      'only 6 partitions for orders?',
    );

    expect(parsed).toMatchObject({topics: [{name: 'ORDERS'}], rowErrors: []});
  });
});

describe('rpk topic describe', () => {
  const CONFIG_HEADER = 'KEY VALUE SOURCE';

  test.each([
    ['rpk topic describe orders -c', ['orders']],
    ['docker exec redpanda-0 rpk topic describe -X brokers=b:9092 -c "orders"', ['orders']],
    ['rpk topic describe -c $TOPIC', []],
  ])('configs below %s belong to %j', (commandText, expectedNames) => {
    const {topics} = parseLines(commandText, CONFIG_HEADER, 'retention.ms 3600000 DEFAULT_CONFIG');

    expect(topics.map(topic => topic.name)).toEqual(expectedNames);
  });

  test.each([
    ['true', 2],
    ['false', null],
  ])('with redpanda.remote.write %s, local retention is %s', (remoteText, expectedHours) => {
    const {topics} = parseLines(
      'NAME orders',
      CONFIG_HEADER,
      `redpanda.remote.write ${remoteText} DEFAULT_CONFIG`,
      'retention.local.target.ms 7200000 DEFAULT_CONFIG',
    );

    expect(topics[0].localRetentionHours).toBe(expectedHours);
  });

  describe('with a config table of 39 columns', () => {
    function parseClippedOutput(name, width) {
      const lines = [
        `NAME        ${name}`,
        'PARTITIONS  3',
        'REPLICAS    3',
        'KEY           VALUE      SOURCE',
        'retention.ms  604800000  DEFAULT_CONFIG',
      ];
      return parseLines(...lines.map(lineText => lineText.slice(0, width)));
    }

    test.each([39, 45])('warns about a name that is clipped at column %i', width => {
      expect(parseClippedOutput('a'.repeat(60), width).warnings).toEqual([
        expect.stringContaining('Check that the terminal did not cut it off'),
      ]);
    });

    test('does not warn about a name that ends at column 38', () => {
      expect(parseClippedOutput('a'.repeat(26), 39).warnings).toEqual([]);
    });
  });

  test('warns about a name that fills 80 columns in a summary without tables', () => {
    const {warnings} = parseLines(`NAME ${'a'.repeat(75)}`, 'PARTITIONS 3', 'REPLICAS 3');

    expect(warnings).toEqual([
      expect.stringContaining('Check that the terminal did not cut it off'),
    ]);
  });
});
