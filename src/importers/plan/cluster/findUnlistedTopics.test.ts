import {importAfter, importText} from '../../../../test/support/importText';
import {analyzeCluster} from '../../../domain/cluster/analyzeCluster';
import {createClusterModel, indexPlacements} from '../../../domain/cluster/clusterModel';
import {runTask} from '../../../tasks/runTask';

const OFFSETS = ['1 /data __consumer_offsets 0 1', '2 /data __consumer_offsets 0 1'];
const ORDERS = '1 /data orders 0 20';
const PAYMENTS = '2 /data payments 0 300';
const LEGACY = '2 /data legacy 0 4000';

function formatLogDirs(day, rows) {
  return `2020-01-0${day}T08:00:00Z\nBROKER DIR TOPIC PARTITION SIZE ERROR\n${rows.join('\n')}\n`;
}

const FIRST_LISTING = formatLogDirs(2, [...OFFSETS, ORDERS, PAYMENTS, LEGACY]);
const LISTING_WITHOUT_LEGACY = formatLogDirs(3, [...OFFSETS, ORDERS, PAYMENTS]);

function importDeletion() {
  return importAfter(FIRST_LISTING, LISTING_WITHOUT_LEGACY, {areUnlistedTopicsDeleted: true});
}

function analyzeData(data) {
  return runTask(analyzeCluster(createClusterModel(data, indexPlacements(data.placements))));
}

describe('a topic that a newer listing of all log directories lacks', () => {
  test('is asked about', async () => {
    const {plan} = await importAfter(FIRST_LISTING, LISTING_WITHOUT_LEGACY);

    expect(plan.parts.cluster.unlistedTopicNames).toEqual(['legacy']);
    expect(plan.openQuestions).toHaveLength(1);
  });

  test('keeps its size when the listing is said to be partial', async () => {
    const data = await importAfter(FIRST_LISTING, LISTING_WITHOUT_LEGACY, {
      areUnlistedTopicsDeleted: false,
    });

    expect(analyzeData(data).usedBytes).toBe(4_322);
  });
});

describe('an unlisted topic that is confirmed as deleted', () => {
  test('no longer counts on its broker', async () => {
    const data = await importDeletion();

    expect(analyzeData(data).brokers.map(broker => broker.usedBytes)).toEqual([21, 301]);
  });

  test('is not estimated from its traffic instead', async () => {
    const data = await importDeletion();
    const topics = data.topics.map(topic => ({
      ...topic,
      peakMBps: 1,
      retentionHours: 1,
      replicationFactor: 1,
    }));

    expect(analyzeData({...data, topics}).usedBytes).toBe(322);
  });

  test('stays in the workspace', async () => {
    const {topics} = await importDeletion();

    expect(topics.map(topic => topic.name)).toContain('legacy');
  });

  test.each([
    ['counts again once a newer listing has it', 4, 4_322],
    ['does not return with an older listing', 1, 322],
  ])('%s', async (_, day, expectedBytes) => {
    const {topics, clusters, placements} = await importDeletion();
    const listing = formatLogDirs(day, [...OFFSETS, ORDERS, PAYMENTS, LEGACY]);

    const data = await importText(listing, {topics, clusters, placements});

    expect(analyzeData(data).usedBytes).toBe(expectedBytes);
  });

  test('leaves no placement behind when Replace deletes it', async () => {
    const description = 'Topic: orders\tPartitionCount: 1\tReplicationFactor: 1\tConfigs:\n';

    const {topics, placements} = await importAfter(
      FIRST_LISTING,
      description + LISTING_WITHOUT_LEGACY,
      {mode: 'replace', areUnlistedTopicsDeleted: true},
    );

    expect(placements.map(placement => placement.entityId).sort()).toEqual(
      topics.map(topic => topic.id).sort(),
    );
  });
});

test.each([
  ['lacks the offsets topic', 3, [ORDERS, PAYMENTS]],
  ['lacks most topics', 3, [...OFFSETS, ORDERS]],
  ['lacks a running broker', 3, [OFFSETS[1], '2 /data orders 0 20', PAYMENTS]],
  ['has a directory error', 3, [...OFFSETS, ORDERS, PAYMENTS, '2 /disk2 KAFKA_STORAGE_ERROR']],
  ['is older', 1, [...OFFSETS, ORDERS, PAYMENTS]],
])(
  'a listing that %s asks nothing and keeps the size of an omitted topic',
  async (_, day, rows) => {
    const data = await importAfter(FIRST_LISTING, formatLogDirs(day, rows));

    expect(data.plan.openQuestions).toEqual([]);
    expect(analyzeData(data).topics[0]).toMatchObject({topic: {name: 'legacy'}, usedBytes: 4_000});
  },
);
