import {load} from 'js-yaml';
import {
  getImportError,
  parseInput,
  parseLines,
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
