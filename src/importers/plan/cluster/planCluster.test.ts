import {buildTopic} from '../../../../test/support/builders';
import {buildCluster} from '../../../../test/support/clusterBuilders';
import {importAfter, importText} from '../../../../test/support/importText';
import {readKafkaFixture} from '../../../../test/support/kafkaSamples';
import {getTopicHealth} from '../../../domain/cluster/health';

const DESCRIPTION = `Topic: orders\tTopicId: 3ipIfxjARfS0Dq1slfP7lw\tPartitionCount: 2\tReplicationFactor: 2\tConfigs: min.insync.replicas=2
\tTopic: orders\tPartition: 0\tLeader: 1\tReplicas: 1,2\tIsr: 1
\tTopic: orders\tPartition: 1\tLeader: 3\tReplicas: 3,1\tIsr: 3,1
`;

function formatBrokerList(racksById) {
  return Object.entries(racksById)
    .map(([id, rack]) => `kafka.example.test:9092 (id: ${id} rack: ${rack}) -> (\n`)
    .join('');
}

/** Each row is a broker id, a partition of `orders` and a size. */
function formatLogDirs(rows, date = '') {
  const lines = rows.map(
    ([brokerId, partition, size]) => `${brokerId} /data orders ${partition} ${size}\n`,
  );
  return `${date}\nBROKER DIR TOPIC PARTITION SIZE ERROR\n${lines.join('')}`;
}

test('flags a described partition that is below min.insync.replicas', async () => {
  const {topics} = await importText(DESCRIPTION);

  expect(getTopicHealth(topics[0]).belowMinInSyncCount).toBe(1);
});

test('lists the brokers that hold replicas', async () => {
  const {clusters} = await importText(DESCRIPTION);

  expect(clusters[0].brokers.map(broker => broker.id)).toEqual([1, 2, 3]);
});

test('finds shared racks in stored placement when a later import brings the racks', async () => {
  const {topics} = await importAfter(DESCRIPTION, formatBrokerList({1: 'a', 2: 'a', 3: 'b'}));

  expect(getTopicHealth(topics[0]).sharedRackCount).toBe(1);
});

test('marks a broker that the broker list lacks as fenced, and says so', async () => {
  const {clusters, plan} = await importAfter(DESCRIPTION, formatBrokerList({1: 'a', 3: 'b'}));

  expect(clusters[0].brokers.map(broker => broker.isFenced)).toEqual([false, true, false]);
  expect(plan.warnings).toEqual([expect.stringContaining('marked as not running: 2')]);
});

test('keeps typed racks and disk sizes when the input has none', async () => {
  const cluster = buildCluster(['a', 'b', 'c'], {diskBytes: 4e12});

  const {clusters} = await importText(DESCRIPTION, {clusters: [cluster]});

  expect(clusters[0]).toMatchObject({diskBytes: 4e12, brokers: cluster.brokers});
});

test('adds sizes to a stored description', async () => {
  const {placements} = await importAfter(
    DESCRIPTION,
    formatLogDirs([
      [1, 0, 500],
      [3, 1, 70],
    ]),
  );

  expect(placements).toMatchObject([
    {
      replicas: [
        [1, 2],
        [3, 1],
      ],
      sizes: {byteCounts: [[500], [70]]},
    },
  ]);
});

test('forgets the description of a partition whose data is on another broker', async () => {
  const {placements} = await importAfter(
    DESCRIPTION,
    formatLogDirs([
      [4, 0, 500],
      [3, 1, 70],
    ]),
  );

  expect(placements[0].replicas).toEqual([null, [3, 1]]);
});

test('keeps the other partitions when a filtered description has one', async () => {
  const {placements} = await importAfter(
    DESCRIPTION,
    '\tTopic: orders\tPartition: 1\tLeader: 3\tReplicas: 3,1\tIsr: 3\n',
  );

  expect(placements[0].inSyncReplicas).toEqual([[1], [3]]);
});

test('keeps the sizes of a broker that a later listing omits', async () => {
  const {placements} = await importAfter(
    formatLogDirs([
      [1, 0, 500],
      [2, 0, 490],
    ]),
    formatLogDirs([[1, 0, 600]]),
  );

  expect(placements[0].sizes).toMatchObject({brokerIds: [[1, 2]], byteCounts: [[600, 490]]});
});

test('keeps an earlier size as the baseline of the growth rate', async () => {
  const {placements} = await importAfter(
    formatLogDirs([[1, 0, 500]], '2027-01-01T00:00:00Z'),
    formatLogDirs([[1, 0, 900]], '2027-01-03T00:00:00Z'),
  );

  expect(placements[0].sizes.baseline).toEqual({
    measuredAt: '2027-01-01T00:00:00.000Z',
    byteCount: 500,
  });
});

test('creates no topic from sizes with a gap, but counts them on their broker', async () => {
  const {topics, clusters} = await importText(formatLogDirs([[1, 17, 500]]));

  expect(topics).toEqual([]);
  expect(clusters[0].brokers).toMatchObject([{id: 1, measuredBytes: 500}]);
});

test('stores the current assignment in its order, and never the proposed one', async () => {
  const {placements} = await importText(readKafkaFixture('cluster/reassign-generate.txt'));

  expect(placements[0].replicas).toEqual([
    [2, 1],
    [3, 2],
    [1, 3],
  ]);
});

test('keeps a topic in Replace mode when only the log directories list it', async () => {
  const text = `${DESCRIPTION.replace(/orders/g, 'returns')}${formatLogDirs([[1, 0, 500]])}`;

  const {topics} = await importText(
    text,
    {topics: [buildTopic({name: 'orders'})]},
    {mode: 'replace'},
  );

  expect(topics.map(topic => topic.name).sort()).toEqual(['orders', 'returns']);
});

describe('a listing that is older than the stored one', () => {
  function importOlderListing() {
    return importAfter(
      formatLogDirs([[1, 0, 900]], '2027-01-03T00:00:00Z'),
      formatLogDirs([[1, 0, 500]], '2027-01-01T00:00:00Z'),
    );
  }

  test('leaves the stored sizes', async () => {
    const {placements, clusters} = await importOlderListing();

    expect(placements[0].sizes.byteCounts).toEqual([[900]]);
    expect(clusters[0].brokers[0].measuredBytes).toBe(900);
  });

  test('becomes the baseline of the growth rate', async () => {
    const {placements} = await importOlderListing();

    expect(placements[0].sizes.baseline).toEqual({
      measuredAt: '2027-01-01T00:00:00.000Z',
      byteCount: 500,
    });
  });
});

test('does not take an undated copy of the stored sizes as a later measurement', async () => {
  const {placements} = await importAfter(
    formatLogDirs([[1, 0, 500]], '2027-01-01T00:00:00Z'),
    formatLogDirs([[1, 0, 500]]),
  );

  expect(placements[0].sizes).toMatchObject({
    measuredAt: '2027-01-01T00:00:00.000Z',
    baseline: null,
  });
});

test('derives no growth rate from a listing that omits a partition', async () => {
  const {placements} = await importAfter(
    formatLogDirs(
      [
        [1, 0, 500],
        [2, 1, 500],
      ],
      '2027-01-01T00:00:00Z',
    ),
    formatLogDirs([[1, 0, 900]], '2027-01-03T00:00:00Z'),
  );

  expect(placements[0].sizes.baseline).toBeNull();
});
