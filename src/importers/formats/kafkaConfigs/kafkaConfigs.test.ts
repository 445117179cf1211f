import {buildTopic} from '../../../../test/support/builders';
import {importText} from '../../../../test/support/importText';
import {getImportError, parseLines, readKafkaFixture} from '../../../../test/support/kafkaSamples';

function formatEntry(assignment) {
  return `  ${assignment} sensitive=false synonyms={}`;
}

test('reads the one-line layout of Kafka before 2.5', () => {
  const {topics} = parseLines(
    "Configs for topic 'orders' are cleanup.policy=compact,delete,retention.ms=3600000",
  );

  expect(topics).toMatchObject([
    {name: 'orders', cleanupPolicy: 'compact,delete', retentionHours: 1},
  ]);
});

test('the command names the topic of entries that grep selected', () => {
  const {topics} = parseLines(
    '$ kafka-configs.sh --describe --entity-type topics --entity-name orders | grep retention',
    formatEntry('retention.ms=3600000'),
  );

  expect(topics).toMatchObject([{name: 'orders', retentionHours: 1}]);
});

test('reads broker defaults without a header', () => {
  expect(parseLines(formatEntry('log.retention.ms=-1')).brokerDefaults).toEqual({
    retentionHours: -1,
    retentionBytes: null,
  });
});

test('warns that log.retention.hours alone can be overridden', () => {
  expect(parseLines(formatEntry('log.retention.hours=168')).warnings).toEqual([
    expect.stringContaining('lacks log.retention.ms'),
  ]);
});

test('uses the shortest retention of brokers that differ', () => {
  const lines = [-1, 7_200_000, 10_800_000].flatMap((retentionMs, brokerId) => [
    `All configs for broker ${brokerId} are:`,
    formatEntry(`log.retention.ms=${retentionMs}`),
  ]);

  expect(parseLines(...lines).brokerDefaults.retentionHours).toBe(2);
});

test('asks for --all when the brokers have no retention setting', () => {
  expect(getImportError('Dynamic configs for broker 1 are:\n').reason).toContain('--all');
});

test("an import stores a topic's configs and the cluster's defaults", async () => {
  const text =
    readKafkaFixture('cluster/configs-describe-topics.txt') +
    readKafkaFixture('cluster/configs-describe-broker-all.txt');

  const {topics, clusters} = await importText(text, {
    topics: [buildTopic({name: 'ferry.bookings.v1'})],
  });

  expect(topics).toMatchObject([
    {retentionHours: 72, retentionBytes: 53_687_091_200, segmentBytes: 268_435_456},
  ]);
  expect(clusters).toMatchObject([{defaultRetentionHours: 36.5, defaultRetentionBytes: -1}]);
});

test.each([
  [
    'its value',
    'Dynamic configs for topic orders are:\n  retention.ms=6048\n00000 sensitive=false synonyms={}',
  ],
  ['the one-line layout', "Configs for topic 'orders' are retention.ms=6048\n00000"],
  [
    'a longer key in the one-line layout',
    "Configs for topic 'orders' are delete.\nretention.ms=1000",
  ],
  [
    'the synonym of a longer key',
    'Dynamic configs for topic orders are:\n  delete.retention.ms=1000 sensitive=false synonyms={DYNAMIC_TOPIC_CONFIG:delete.\nretention.ms=1000\n}',
  ],
])('retention is unknown after a line break inside %s', (_position, text) => {
  expect(parseLines(text).topics).toMatchObject([{name: 'orders', retentionHours: null}]);
});

test.each([
  [
    'before "sensitive"',
    'Dynamic configs for topic orders are:\n  retention.ms=3600000\nsensitive=false synonyms={}',
  ],
  [
    'after a comma',
    "Configs for topic 'orders' are cleanup.policy=delete,\n  retention.ms=3600000,segment.ms=1000",
  ],
])('reads retention with a line break %s', (_position, text) => {
  expect(parseLines(text)).toMatchObject({topics: [{retentionHours: 1}], warnings: []});
});

describe('a clipped line of Kafka before 2.5', () => {
  const CLIPPED_LINE = "Configs for topic 'orders' are retention.ms=6048";

  test.each([
    ['a key', "Configs for topic 'orders.archive' are retention"],
    ['a name', "Configs for topic 'orders.archive.europe.west.v2"],
  ])('loses its last value when a line of the same length ends inside %s', (_part, otherLine) => {
    const {topics, warnings} = parseLines(CLIPPED_LINE, otherLine);

    expect(topics[0]).toMatchObject({name: 'orders', retentionHours: null});
    expect(warnings).toContainEqual(
      expect.stringContaining('retention.ms of orders may be cut off'),
    );
  });

  test.each([
    [CLIPPED_LINE, 'retention.ms of orders is an unusual value'],
    [`${CLIPPED_LINE}>`, 'retention.ms of orders may be cut off'],
    ["Configs for topic 'orders' are flush.ms=600000,reten", 'The configs of orders are cut off'],
    ["Configs for brokers '1' are log.retention.ms=6048", 'of broker 1 is an unusual value'],
  ])('%s gives the warning "%s"', (lineText, expectedWarning) => {
    expect(parseLines(lineText).warnings).toEqual([expect.stringContaining(expectedWarning)]);
  });

  test('does not affect the last value of a shorter line', () => {
    const {topics} = parseLines(
      "Configs for topic 'a' are retention.ms=3600000",
      "Configs for topic 'orders.archive' are retention",
    );

    expect(topics[0].retentionHours).toBe(1);
  });
});
