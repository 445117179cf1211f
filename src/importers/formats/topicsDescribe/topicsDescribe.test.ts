import {parseInput, parseLines, readSample} from '../../../../test/support/kafkaSamples';

const HEADER = 'Topic: orders\tPartitionCount: 6\tReplicationFactor: 3\tConfigs: ';

test.each([
  ['cleanup.policy=compact', 'compact'],
  ['cleanup.policy=delete,compact,segment.ms=1', 'compact,delete'],
  ['cleanup.policy=compact,delete.retention.ms=1', 'compact'],
  ['segment.ms=1', null],
])('configs %s give cleanupPolicy %s', (configs, expectedPolicy) => {
  expect(parseLines(HEADER + configs).topics[0].cleanupPolicy).toBe(expectedPolicy);
});

test('reads min.insync.replicas', () => {
  expect(parseLines(`${HEADER}min.insync.replicas=2`).topics[0].minInSyncReplicas).toBe(2);
});

test('the last description of a topic wins', () => {
  const {topics} = parseLines(HEADER, HEADER.replace('6', '12'));

  expect(topics).toMatchObject([{name: 'orders', partitions: 12}]);
});

test('rows without a header do not replace an earlier description', () => {
  const {topics} = parseLines(
    HEADER,
    HEADER.replace('orders', 'returns'),
    'Topic: orders Partition: 0 Leader: 1',
  );

  expect(topics[0]).toMatchObject({name: 'orders', partitions: 6});
});

test('warns about a topic that is marked for deletion', () => {
  expect(parseInput(readSample('topics-describe-old-header.txt')).warnings).toEqual([
    'route-import-tmp is marked for deletion.',
  ]);
});

test('a header that ends at its partition count is a row error', () => {
  expect(parseLines('Topic: orders PartitionCount: 1')).toMatchObject({
    topics: [],
    rowErrors: [{name: 'orders'}],
  });
});

test.each([
  'retention.ms=2592',
  'retention.ms=2592...\n',
  'retention.ms=2592>\n',
  'retention.ms=2592\n00000\n',
])('a header that ends with %j has unknown retention and a warning', configs => {
  expect(parseInput(HEADER + configs)).toMatchObject({
    topics: [{partitions: 6, retentionHours: null}],
    warnings: [expect.stringContaining('retention.ms of orders')],
  });
});

test.each(['compact\n,delete', 'compact,\ndelete', 'compact,del\nete'])(
  'the wrapped cleanup policy %j is unknown',
  policyText => {
    expect(parseLines(`${HEADER}cleanup.policy=${policyText}`).topics[0].cleanupPolicy).toBeNull();
  },
);

test('headers that share one line keep their own configs', () => {
  const {topics} = parseLines(
    `${HEADER} ${HEADER.replace('orders', 'returns')}retention.ms=3600000`,
  );

  expect(topics).toMatchObject([
    {name: 'orders', retentionHours: null},
    {name: 'returns', retentionHours: 1},
  ]);
});

test('reads the size limit, the segment settings and tiered storage', () => {
  const {topics} = parseLines(
    `${HEADER}retention.bytes=9223372036854775807,segment.bytes=1000,segment.ms=1800000,` +
      'remote.storage.enable=true,local.retention.ms=7200000,local.retention.bytes=-2',
  );

  expect(topics).toMatchObject([
    {
      retentionBytes: -1,
      segmentBytes: 1_000,
      segmentHours: 0.5,
      remoteStorageEnabled: true,
      localRetentionHours: 2,
      localRetentionBytes: -2,
    },
  ]);
});

test('the wrapped key delete.retention.ms is not read as retention.ms', () => {
  expect(
    parseLines(`${HEADER}delete.`, 'retention.ms=3600000').topics[0].retentionHours,
  ).toBeNull();
});

test('warns about an unusual retention at the end of the longest line', () => {
  expect(parseLines(`${HEADER}retention.ms=604800`).warnings).toEqual([
    expect.stringContaining('unusual value'),
  ]);
});
