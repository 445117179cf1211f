import {
  formatGroupTable,
  getImportError,
  GROUP_HEADER,
  parseInput,
  parseLines,
  readSample,
} from '../../test/support/kafkaSamples';
import {WORKSPACE_FILE_FORMAT} from '../domain/workspace/workspaceFile';

const TOPIC_HEADER = 'Topic: orders PartitionCount: 6 ReplicationFactor: 3 Configs:';

describe('format detection', () => {
  test.each([
    ['topics-describe-configs.txt', 'topicsDescribe'],
    ['groups-describe-basic.txt', 'groupsDescribe'],
    ['rpk-topic-list.txt', 'rpkTopicList'],
    ['rpk-group-describe-old.txt', 'rpkGroupDescribe'],
    ['kcat-metadata.json', 'kcatMetadata'],
    ['strimzi-multi-document.yaml', 'strimziYaml'],
    ['kafka-exporter-scrape.prom', 'kafkaExporter'],
    ['kafbat-topics.csv', 'kafbatCsv'],
  ])('%s has kind %s', (sampleName, expectedKind) => {
    expect(parseInput(readSample(sampleName)).kind).toBe(expectedKind);
  });

  test('a CSV cell that quotes tool output does not change the kind', () => {
    const parsed = parseLines(
      'name,partitions,notes',
      'payments,4,"Compare with:',
      `${TOPIC_HEADER}"`,
    );

    expect(parsed).toMatchObject({kind: 'topicsCsv', topics: [{name: 'payments'}]});
  });

  test('a planning JSON string that quotes tool output does not change the kind', () => {
    const document = {topics: [{name: 'payments', partitions: 4, notes: TOPIC_HEADER}]};

    expect(parseInput(JSON.stringify(document, null, 2)).kind).toBe('planningJson');
  });

  test('reads planning JSON inside a code fence', () => {
    const parsed = parseLines(
      '```json',
      '{"topics": [',
      '{"name": "a", "partitions": 4}',
      ']}',
      '```',
    );

    expect(parsed).toMatchObject({kind: 'planningJson', topics: [{name: 'a', partitions: 4}]});
  });

  test('reads a table that follows a JSON log line', () => {
    const parsed = parseLines('{"level":"warn","msg":"retrying"}', formatGroupTable([0, 10, 30]));

    expect(parsed.groups).toMatchObject([{lag: 20}]);
  });

  test.each([
    '{"status":"UP"}',
    '{"event":"describe","groups":"all"}',
    '{"groups":["billing"],"topics":["orders"]}',
    'topic, group and lag below',
    'topic, group and lag below\nsorry, it is long',
    'topic, group, lag:',
  ])('reads a table that follows %j', leadingText => {
    const parsed = parseLines(leadingText, formatGroupTable([0, 10, 30]));

    expect(parsed.groups).toMatchObject([{lag: 20}]);
  });

  test('reads output with commas that follows a list of column names', () => {
    const parsed = parseLines('topic, partitions, rf:', `${TOPIC_HEADER} a=1,b=2`);

    expect(parsed.kind).toBe('topicsDescribe');
  });

  test('reports the syntax error of planning JSON that quotes tool output', () => {
    const text = `{"topics": [{"name": "a", "notes": "${TOPIC_HEADER}"},]}`;

    expect(getImportError(text).reason).toContain('The JSON is not valid');
  });

  test('combines the fields that two tools report for one topic', () => {
    const parsed = parseLines(
      'kind: KafkaTopic',
      'metadata: {name: orders}',
      'spec: {partitions: 12, config: {retention.ms: 3600000}}',
      TOPIC_HEADER,
    );

    expect(parsed.topics).toMatchObject([
      {partitions: 6, retentionHours: 1, topicResource: {name: 'orders'}},
    ]);
  });
});

test('decodes the UTF-16 that PowerShell redirection writes', () => {
  const bytes = Buffer.from(`\ufeff${TOPIC_HEADER}\r\n`, 'utf16le');

  expect(parseInput(bytes).topics).toMatchObject([{name: 'orders', partitions: 6}]);
});

describe('an unreadable input', () => {
  test.each([
    ['bytes that are not UTF-8', Uint8Array.of(0x6e, 0xe9, 0x2c), 'CSV UTF-8'],
    ['blank text', ' \n', 'Choose another file'],
    ['truncated JSON', '{"topics": [{"name": "a"', 'Check that it is complete'],
    [
      'a workspace file',
      JSON.stringify({format: WORKSPACE_FILE_FORMAT, topics: []}),
      'Workspaces screen',
    ],
    [
      '--members output',
      'GROUP CONSUMER-ID HOST CLIENT-ID #PARTITIONS\nbilling w-1 /192.0.2.1 w 3\n',
      'without --members',
    ],
    [
      '--state output',
      'GROUP COORDINATOR (ID) ASSIGNMENT-STRATEGY STATE #MEMBERS\nbilling b:9092 (1) range Stable 3\n',
      'without --state',
    ],
    ['a missing group', "Error: Consumer group 'biling' does not exist.\n", '--list'],
    ['a header without rows', `${GROUP_HEADER}\n`, 'with its header and rows'],
    [
      'a header cut off before LAG',
      'GROUP TOPIC PARTITION CURRENT-OFFSET LOG-END-OFF\n',
      'Widen the terminal',
    ],
    ['an rpk summary', 'GROUP billing\nCOORDINATOR 2\nSTATE Stable\n', 'without --print-summary'],
  ])('that is %s gets a remedy', (_description, input, expectedRemedy) => {
    expect(getImportError(input)).toMatchObject({
      kind: 'unreadable',
      remedy: expect.stringContaining(expectedRemedy),
    });
  });
});
