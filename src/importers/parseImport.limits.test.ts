import {
  formatGroupRow,
  formatGroupTable,
  getImportError,
  GROUP_HEADER,
  parseInput,
} from '../../test/support/kafkaSamples';
import {parseImport} from './parseImport';

function repeatRows(rowCount, formatRow, separator = '\n') {
  return Array.from({length: rowCount}, (_, index) => formatRow(index)).join(separator);
}

const GENERATORS = {
  'kafka-topics.sh': count =>
    `${repeatRows(count, index => `Topic: t${index} PartitionCount: 1 ReplicationFactor: 3 Configs:`)}\n`,
  'kafka-consumer-groups.sh': count =>
    `${GROUP_HEADER}\n${repeatRows(count, index => `g${index} orders 0 1 2 1 - - -`)}\n`,
  'rpk topic list': count =>
    `NAME PARTITIONS REPLICAS\n${repeatRows(count, index => `t${index} 1 3`)}\n`,
  kcat: count =>
    `{"originating_broker":{},"topics":[${repeatRows(count, index => `{"topic":"t${index}","partitions":[{}]}`, ',')}]}`,
  Strimzi: count =>
    `items:\n${repeatRows(count, index => `- kind: KafkaTopic\n  metadata: {name: t${index}}`)}\n`,
  kafka_exporter: count =>
    `${repeatRows(count, index => `kafka_topic_partitions{topic="t${index}"} 1`)}\n`,
};

const ALIAS_EXPANSION_YAML = [
  'kind: KafkaTopic',
  'level0: &level0 [x, x, x, x, x, x, x, x, x]',
  repeatRows(9, index => `level${index + 1}: &level${index + 1} [${`*level${index}, `.repeat(9)}]`),
  'metadata: {name: *level9}',
].join('\n');

test.each([
  ['a 65 MB file', () => new Uint8Array(65_000_000), 'the limit is 64 MB'],
  ['65 MB of pasted text', () => 'a'.repeat(65_000_000), 'the limit is 64 MB'],
  [
    'an 11 MB spreadsheet',
    () => `name,partitions\n${'orders,600\n'.repeat(1_000_000)}`,
    'the limit is 10 MB',
  ],
  [
    '11 MB of planning JSON',
    () => JSON.stringify({topics: [{notes: 'a'.repeat(11_000_000)}]}),
    'the limit is 10 MB',
  ],
  ['one 10 MB line', () => 'a'.repeat(10_000_000), 'Line 1 has more than 1,000,000 characters'],
  ['deeply nested arrays', () => '['.repeat(1_000_000) + ']'.repeat(1_000_000), 'nested'],
  [
    'deeply nested objects',
    () => `${'{"topics":'.repeat(500_000)}1${'}'.repeat(500_000)}`,
    'nested',
  ],
  ['YAML alias expansion', () => ALIAS_EXPANSION_YAML, 'more than 50 aliases'],
  [
    'a table row for partition 4 billion',
    () => formatGroupTable([4_000_000_000, 1, 2]),
    'partition 4,000,000,000',
  ],
  [
    'a metric for partition 4 billion',
    () => 'kafka_consumergroup_lag{consumergroup="g",partition="4000000000",topic="t"} 1\n',
    'partition 4,000,000,000',
  ],
])('refuses %s', (_description, createInput, expectedReason) => {
  expect(getImportError(createInput())).toMatchObject({
    kind: 'tooLarge',
    reason: expect.stringContaining(expectedReason),
  });
});

describe.each(Object.entries(GENERATORS))('%s output', (_toolName, generateText) => {
  test('with 20,000 records is accepted', () => {
    const {topics, groups} = parseInput(generateText(20_000));

    expect(topics.length + groups.length).toBe(20_000);
  });

  test('with 20,001 records is refused', () => {
    expect(getImportError(generateText(20_001)).reason).toContain('more than 20,000');
  });

  test('yields progress in ascending order from 0 to 1', () => {
    let timeMs = 0;
    const clockSpy = jest.spyOn(Date, 'now').mockImplementation(() => (timeMs += 1));

    const progressValues = [...parseImport(generateText(2_000))];
    clockSpy.mockRestore();

    expect(progressValues.length).toBeGreaterThan(20);
    expect([0, ...progressValues, 1]).toEqual(
      [0, ...progressValues, 1].sort((left, right) => left - right),
    );
  });
});

test('the record limit counts groups, not their partition rows', () => {
  const text = `${GROUP_HEADER}\n${repeatRows(20_001, partition => formatGroupRow(partition, 0, 1))}`;

  expect(parseInput(text).groups.map(group => group.lag)).toEqual([20_001]);
});

test('refuses more than 250,000 partitions', () => {
  const text = `Topic: a PartitionCount: 1 ReplicationFactor: 1\n${'Topic: a Partition:\n'.repeat(250_001)}`;

  expect(getImportError(text).reason).toBe('It has more than 250,000 partitions.');
});
