import {ALERT_DETAILS, RISK_FACTOR_DETAILS} from '../../presentation/findings/findingLabels';
import {findMatchingSentence, searchPlates} from './searchPlates';

function listTitles(searchText, matchKind) {
  return searchPlates(searchText)
    .filter(({kind}) => matchKind === undefined || kind === matchKind)
    .map(({plate}) => plate.title);
}

describe('searchPlates', () => {
  test('returns title matches first', () => {
    expect(listTitles('rebalance').slice(0, 3).sort()).toEqual([
      'Eager and cooperative rebalances',
      'Rebalance storms',
      'What a rebalance costs',
    ]);
  });

  test('finds a term that occurs only in a body', () => {
    expect(listTitles('tombstone', 'text')).toEqual(['Log compaction']);
  });

  test('finds a term that occurs only in a command', () => {
    expect(listTitles('producer_byte_rate', 'text')).toEqual(['Quotas and throttling']);
  });

  test('omits a title match from the text matches', () => {
    expect(listTitles('rebalance', 'text')).not.toContain('Rebalance storms');
  });

  test('ignores letter case, punctuation and surrounding whitespace', () => {
    expect(listTitles('  "HOT Keys"? ', 'title')).toEqual(['Hot keys']);
  });

  test('requires every term, in any order', () => {
    expect(listTitles('retention lag', 'title')).toEqual(['When lag outlives retention']);
  });

  test('matches only at the start of a word, so "oom" misses "headroom"', () => {
    expect(listTitles('oom')).toEqual(['Rebalance storms']);
  });

  test('ranks the plate that uses a term most above one with a lower id', () => {
    expect(listTitles('marker')[0]).toBe('Transactions and read_committed');
  });

  test('returns partial matches when no plate has every term', () => {
    expect(listTitles('tombstone rabbitmq', 'partial')).toEqual(['Log compaction']);
  });

  test('adds partial matches to a match that is only in a body', () => {
    expect(listTitles('open transaction blocking', 'partial')[0]).toBe(
      'Transactions and read_committed',
    );
  });

  test('returns no partial match beside a title match', () => {
    expect(listTitles('log compaction', 'partial')).toEqual([]);
  });

  test.each([
    ['rebalancing', 'What a rebalance costs'],
    ['throttled', 'Quotas and throttling'],
    ['skipping', 'Resetting offsets'],
    ['data loss', 'When lag outlives retention'],
    ['skew', 'Hot keys'],
    ['ordering', 'How keys pick a partition'],
    ['poison pill', 'Stalled partitions'],
    ['reduce partitions', 'Why partitions cannot shrink'],
  ])('finds "%s" in "%s"', (searchText, expectedTitle) => {
    expect(listTitles(searchText)).toContain(expectedTitle);
  });

  test.each([
    ['DLQ', 'Retry and dead-letter topics'],
    ['why is my lag growing', 'The drain equation'],
    ['OffsetOutOfRange', 'When lag outlives retention'],
    ['OFFSET_OUT_OF_RANGE', 'When lag outlives retention'],
    ['org.apache.kafka.common.errors.NotEnoughReplicasException', 'acks and min.insync.replicas'],
    ['FENCED_INSTANCE_ID', 'Static membership'],
    ['under replicated', 'In-sync replicas'],
    ['duplicate messages', 'Committing offsets'],
    ['decommission a node', 'Losing a broker'],
    ['increase RF', 'Moving and adding replicas'],
    ['how many brokers', 'Network fan-out and broker count'],
    ['message too large', 'Batching and linger'],
    ['log.retention.hours', 'Segments and retention'],
    ['auto.offset.reset=earliest', 'When lag outlives retention'],
  ])('ranks first for "%s": "%s"', (searchText, expectedTitle) => {
    expect(listTitles(searchText)[0]).toBe(expectedTitle);
  });

  test.each(
    Object.values({...ALERT_DETAILS, ...RISK_FACTOR_DETAILS}).filter(
      ({plateId}) => plateId !== null,
    ),
  )('ranks the plate of "$label" among the first three', ({label, plateId}) => {
    const plateIds = searchPlates(label).map(({plate}) => plate.id);

    expect(plateIds.slice(0, 3)).toContain(plateId);
  });

  test.each([
    'RecordTooLargeException',
    'recordtoolargeexception',
    'MESSAGE_TOO_LARGE',
    'KAFKA_MESSAGE_MAX_BYTES',
    'maxRequestSize',
  ])('finds the identifier %s in any notation', searchText => {
    expect(listTitles(searchText)[0]).toBe('Batching and linger');
  });

  test('finds the plate on leaders by the name of the goal that balances them', () => {
    expect(listTitles('Balance leaders')[0]).toBe('Leaders and followers');
  });

  test('finds a word that is written without its hyphen', () => {
    expect(listTitles('underreplicated partitions')[0]).toBe('In-sync replicas');
  });

  test.each(['compresion', 'compresssion', 'comprassion', 'comrpession'])(
    'corrects the misspelling %s',
    searchText => {
      expect(listTitles(searchText, 'title')).toEqual(['Compression']);
    },
  );

  test('finds a keyword inside a line of a log', () => {
    expect(listTitles('TimeoutException: Expiring 12 record(s) for orders-3', 'keyword')).toEqual([
      'Quotas and throttling',
    ]);
  });

  test.each(['ssl handshake failed', 'schema registry down', 'UnknownHostException'])(
    'finds nothing for "%s", which shares only common words with the plates',
    searchText => {
      expect(searchPlates(searchText)).toEqual([]);
    },
  );

  test('finds nothing for punctuation alone', () => {
    expect(searchPlates('.*')).toEqual([]);
  });
});

describe('findMatchingSentence', () => {
  test('returns the first sentence with every term', () => {
    expect(findMatchingSentence('Lag grows. Lag falls.\n\nIt falls, lag.', 'falls lag')).toBe(
      'Lag falls.',
    );
  });

  test('does not split a sentence inside a setting or a number', () => {
    expect(findMatchingSentence('Wait. Set `linger.ms` to 2.5 times that.', 'linger')).toBe(
      'Set linger.ms to 2.5 times that.',
    );
  });

  test('returns undefined when the terms are in different sentences', () => {
    expect(findMatchingSentence('Lag grows. Disks fill.', 'lag disks')).toBeUndefined();
  });
});
