import {load} from 'js-yaml';
import {
  getImportError,
  parseInput,
  parseLines,
  readKafkaFixture,
  readSample,
} from '../../../../test/support/kafkaSamples';

const MANIFEST_START = 'kind: KafkaTopic\nmetadata:\n  name: orders\nspec:';

test('keeps the resource name and namespace beside the topic name', () => {
  expect(parseInput(readSample('strimzi-multi-document.yaml')).topics[1]).toMatchObject({
    name: 'Depot_State',
    topicResource: {name: 'depot-state', namespace: 'streaming'},
  });
});

test('reads a cleanup policy that is a list', () => {
  const {topics} = parseLines(MANIFEST_START, '  config:', '    cleanup.policy: [compact, delete]');

  expect(topics[0].cleanupPolicy).toBe('compact,delete');
});

test.each([
  ['"6.048e+08"', 168],
  ['9223372036854775807', -1],
])('retention.ms %s gives %d hours', (retentionText, expectedHours) => {
  const {topics} = parseLines(MANIFEST_START, '  config:', `    retention.ms: ${retentionText}`);

  expect(topics[0].retentionHours).toBe(expectedHours);
});

test('the JSON of kubectl gives the same topics as its YAML', () => {
  const yamlText = readSample('strimzi-kubectl-list.yaml');

  expect(parseInput(JSON.stringify(load(yamlText), null, 4))).toEqual(parseInput(yamlText));
});

test('resolves an anchor and a merge key across list items', () => {
  const {topics} = parseLines(
    'kind: List',
    'items:',
    '  - kind: KafkaTopic',
    '    metadata: {name: orders}',
    '    spec: &defaults {partitions: 6, replicas: 3}',
    '  - kind: KafkaTopic',
    '    metadata: {name: returns}',
    '    spec: {<<: *defaults, partitions: 2}',
  );

  expect(topics[1]).toMatchObject({name: 'returns', partitions: 2, replicationFactor: 3});
});

test('a manifest file needs no final line break', () => {
  const bytes = new TextEncoder().encode(`${MANIFEST_START}\n  partitions: 12`);

  expect(parseInput(bytes)).toMatchObject({topics: [{partitions: 12}], warnings: []});
});

test('a partition count at the very end of pasted text is unknown, with a warning', () => {
  expect(parseInput(`${MANIFEST_START}\n  partitions: 1`)).toMatchObject({
    topics: [{partitions: null}],
    warnings: [expect.stringContaining('partitions of orders')],
  });
});

test('kubectl output that ends before topicName is a row error', () => {
  const text = readSample('strimzi-kubectl-list.yaml');

  expect(parseInput(text.slice(0, text.indexOf('    topicName')))).toMatchObject({
    topics: [],
    rowErrors: [{message: expect.stringContaining('topicName may be cut off')}],
  });
});

test('a partition count that is not a number is a row error', () => {
  expect(parseLines(MANIFEST_START, '  partitions: many').rowErrors).toMatchObject([
    {name: 'orders', field: 'partitions'},
  ]);
});

test('a syntax error names its line in the input', () => {
  const error = getImportError(
    `$ cat orders.yaml\n\n${MANIFEST_START}\n  partitions: 6\n    replicas: 3\n`,
  );

  expect(error.reason).toContain('not valid at line 8');
});

test.each([
  ['kafkatopic-confluent.yaml', 'confluent'],
  ['kafkatopic-koperator.txt', 'koperator'],
  ['kafkatopic-aiven.yaml', 'aiven'],
])('%s is managed by %s', (fileName, operator) => {
  const {topics} = parseInput(readKafkaFixture(`pastes/${fileName}`));

  expect(topics[0].topicResource).toMatchObject({operator, isManaged: true});
});

test('strimzi.io/managed: "false" marks the resource as unmanaged', () => {
  const {topics} = parseLines(
    'kind: KafkaTopic',
    'metadata:',
    '  annotations:',
    '    strimzi.io/managed: "false"',
    '  name: orders',
  );

  expect(topics[0].topicResource.isManaged).toBe(false);
});

test("reads Aiven's config keys", () => {
  const {topics} = parseLines(
    'apiVersion: aiven.io/v1alpha1',
    MANIFEST_START,
    '  config:',
    '    retention_ms: 7200000',
    '    min_insync_replicas: 2',
  );

  expect(topics).toMatchObject([{retentionHours: 2, minInSyncReplicas: 2}]);
});

test("Koperator's count of -1 is unknown", () => {
  const {topics} = parseLines(MANIFEST_START, '  partitions: 6', '  replicationFactor: -1');

  expect(topics).toMatchObject([{partitions: 6, replicationFactor: null}]);
});

test('a log line inside a manifest does not end it', () => {
  const {topics} = parseLines(
    MANIFEST_START,
    '[2026-06-03 14:59:13,207] WARN Retrying',
    '  partitions: 6',
  );

  expect(topics).toMatchObject([{partitions: 6}]);
});

test('refuses a manifest that other text interrupts', () => {
  const error = getImportError(`${MANIFEST_START}\noncall 3:05 AM\n  topicName: Orders\n`);

  expect(error.reason).toBe('Line 5 interrupts a manifest.');
});
