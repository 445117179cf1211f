import {ALERT_DETAILS} from '../../../presentation/findings/findingLabels';
import {PLATE_IDS} from '../../../presentation/plateIds';
import {getPlate, PLATES} from '.';

const EXPECTED_TITLES_BY_CATEGORY = {
  'Partitions and keys': [
    'Anatomy of a topic',
    'Offsets and the log',
    'How keys pick a partition',
    'Hot keys',
    'Adding partitions moves keys',
    'Why partitions cannot shrink',
  ],
  Capacity: [
    'Sizing a partition count',
    'Headroom and utilization',
    'Network fan-out and broker count',
    'Batching and linger',
    'Compression',
    'What too many partitions cost',
  ],
  Replication: [
    'Leaders and followers',
    'In-sync replicas',
    'acks and min.insync.replicas',
    'Rack awareness',
    'Losing a broker',
    'Moving and adding replicas',
  ],
  'Consumer groups': [
    'Uneven assignment',
    'Idle consumers',
    'Assignors compared',
    'The poll loop',
    'Committing offsets',
    'Share groups',
  ],
  Rebalances: [
    'What a rebalance costs',
    'Eager and cooperative rebalances',
    'The KIP-848 protocol',
    'Static membership',
    'Session and poll timeouts',
    'Rebalance storms',
  ],
  'Lag and recovery': [
    'Reading lag',
    'Lag in time',
    'The drain equation',
    'Backlog stays in old partitions',
    'Stalled partitions',
    'Resetting offsets',
  ],
  'Storage and delivery': [
    'Segments and retention',
    'When lag outlives retention',
    'Sizing disk',
    'Log compaction',
    'Tiered storage and cold reads',
    'Transactions and read_committed',
  ],
  Operations: [
    'The first ten minutes of a lag incident',
    'Rates from two snapshots',
    'Quotas and throttling',
    'Retry and dead-letter topics',
    'Migrating to a new topic',
    'Validating a plan on the cluster',
  ],
};

const plateIds = PLATES.map(plate => plate.id);

function listTitlesWhere(predicate) {
  return PLATES.filter(predicate).map(plate => plate.title);
}

test('numbers the plates from 1 to 48', () => {
  expect(plateIds).toEqual(Array.from({length: 48}, (_, index) => index + 1));
});

test('lists the titles of each category in id order', () => {
  const expectedRows = Object.entries(EXPECTED_TITLES_BY_CATEGORY).flatMap(([category, titles]) =>
    titles.map(title => [category, title]),
  );

  expect(PLATES.map(plate => [plate.category, plate.title])).toEqual(expectedRows);
});

describe('links', () => {
  test('resolves each entry of PLATE_IDS to the plate with that key', () => {
    const keys = Object.values(PLATE_IDS).map(plateId => getPlate(plateId).imageAsset);

    expect(keys).toEqual(Object.keys(PLATE_IDS));
  });

  test('resolves the plate of each alert', () => {
    const alertPlateIds = Object.values(ALERT_DETAILS).flatMap(({plateId}) => plateId ?? []);

    expect(plateIds).toEqual(expect.arrayContaining(alertPlateIds));
  });

  test('resolves each related id', () => {
    expect(plateIds).toEqual(expect.arrayContaining(PLATES.flatMap(plate => plate.relatedIds)));
  });

  test('relates each plate to at least two distinct plates', () => {
    expect(listTitlesWhere(plate => new Set(plate.relatedIds).size < 2)).toEqual([]);
  });

  test('relates no plate to itself', () => {
    expect(listTitlesWhere(plate => plate.relatedIds.includes(plate.id))).toEqual([]);
  });

  test('throws for an unknown id', () => {
    expect(() => getPlate(49)).toThrow('plateId=49');
  });
});

describe('text', () => {
  test('keeps each body between 120 and 220 words', () => {
    const titles = listTitlesWhere(plate => {
      const wordCount = plate.body.split(/\s+/).length;
      return wordCount < 120 || wordCount > 220;
    });

    expect(titles).toEqual([]);
  });

  test('unwraps each body into single-line paragraphs separated by blank lines', () => {
    expect(listTitlesWhere(plate => !/^\S.*(\n\n\S.*)+$/.test(plate.body))).toEqual([]);
  });

  test('closes each inline code span', () => {
    expect(listTitlesWhere(plate => plate.body.replace(/`.+?`/g, '').includes('`'))).toEqual([]);
  });

  test('keeps each body ASCII', () => {
    expect(listTitlesWhere(plate => /[^\n -~]/.test(plate.body))).toEqual([]);
  });

  test('keeps each takeaway to one sentence', () => {
    expect(listTitlesWhere(plate => plate.takeaway.includes('. '))).toEqual([]);
  });

  test('keeps each code line within 36 characters', () => {
    expect(listTitlesWhere(plate => plate.codeLines?.some(line => line.length > 36))).toEqual([]);
  });
});
