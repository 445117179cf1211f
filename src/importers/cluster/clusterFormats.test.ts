import {inspectClusterParts} from '../../../dev/inspectClusterParts';
import {
  getImportError,
  parseInput,
  parseLines,
  readKafkaFixture,
} from '../../../test/support/kafkaSamples';

const SAMPLE_NAMES = [
  'broker-api-versions',
  'cluster-list-endpoints',
  'log-dirs-describe',
  'reassign-generate',
  'rpk-info-and-logdirs',
];

const PASTE_TRANSFORMS = {
  'no change': text => text,
  'a code fence': text => `Here it is:\n\`\`\`text\n${text}\n\`\`\`\nCan you look?`,
  'chat quoting': text => text.replace(/^/gm, '> '),
  'CRLF line endings': text => text.replace(/\n/g, '\r\n'),
  'collapsed spaces': text => text.replace(/ +/g, ' '),
};

const LOG_DIRS_HEADER = 'BROKER  DIR    TOPIC   PARTITION  SIZE     ERROR';

describe.each(Object.entries(PASTE_TRANSFORMS))('with %s', (_description, transformText) => {
  test.each(SAMPLE_NAMES)('%s matches its expected file', sampleName => {
    const parsed = parseInput(transformText(readKafkaFixture(`cluster/${sampleName}.txt`)));

    const {brokers, replicas} = inspectClusterParts(parsed);

    expect({brokers, replicas}).toEqual(
      JSON.parse(readKafkaFixture(`cluster/${sampleName}.expected.json`)),
    );
  });
});

test('keeps the state of a fenced broker', () => {
  const parsed = parseInput(readKafkaFixture('cluster/cluster-list-endpoints.txt'));

  expect(inspectClusterParts(parsed).fencedBrokerIds).toEqual([102]);
});

test('skips controllers', () => {
  const parsed = parseLines(
    'ID HOST PORT RACK STATE ENDPOINT_TYPE',
    '1 a.test 9092 east 1 unfenced broker',
    '9 c.test 9093 null controller',
  );

  expect(parsed.brokers).toEqual([{id: 1, rack: 'east 1', isFenced: false}]);
});

test('ignores a broker that only a log line names', () => {
  const parsed = parseLines(
    'a.test:9092 (id: 1 rack: null) -> (',
    '[2026-06-03 14:59:13,207] WARN Bootstrap broker b.test:9092 (id: 7 rack: null) disconnected',
  );

  expect(parsed.brokers.map(broker => broker.id)).toEqual([1]);
});

test('reads a blank rack before further columns as no rack', () => {
  const parsed = parseLines(
    'ID    HOST    PORT  RACK    CORES',
    '0*    a.test  9092  pier-1  8',
    '1     b.test  9092          8',
  );

  expect(parsed.brokers).toEqual([
    {id: 0, rack: 'pier-1'},
    {id: 1, rack: null},
  ]);
});

test('does not read a rack that the end of a paste cuts off', () => {
  const parsed = parseInput('ID HOST PORT RACK\n0 a.test 9092 pier-1\n1 b.test 9092 pier');

  expect(parsed.brokers[1]).toEqual({id: 1});
});

test('does not read a size that the end of a paste may cut off', () => {
  const parsed = parseInput(`${LOG_DIRS_HEADER}\n0 /data orders 0 123456\n1 /data orders 0 123`);

  expect(parsed.replicas).toHaveLength(1);
  expect(parsed.warnings).toEqual([expect.stringContaining('1 replica size')]);
});

test('warns about a failed log directory', () => {
  expect(parseInput(readKafkaFixture('cluster/log-dirs-describe.txt')).warnings).toEqual([
    expect.stringContaining('Broker 2 reports an error for /srv/kafka/b'),
  ]);
});

test('takes the time of sizes from the date above them', () => {
  const parsed = parseInput(
    `2027-01-05T08:00:00Z\n${readKafkaFixture('cluster/log-dirs-describe.txt')}`,
  );

  expect(parsed.replicasMeasuredAt).toBe('2027-01-05T08:00:00.000Z');
});

test.each([
  ['rounded sizes', `${LOG_DIRS_HEADER}\n0 /data orders 0 6.442GB\n`, 'without -H'],
  [
    'summed sizes',
    'BROKER  DIR    TOPIC   SIZE  ERROR\n0 /data orders 6442\n',
    'without --aggregate-into',
  ],
  [
    'a proposal alone',
    'Proposed partition reassignment configuration\n{"version":1,"partitions":[{"topic":"a","partition":0,"replicas":[4]}]}\n',
    'not where the replicas are',
  ],
])('refuses %s', (_description, text, expectedReason) => {
  expect(getImportError(text).reason).toContain(expectedReason);
});
