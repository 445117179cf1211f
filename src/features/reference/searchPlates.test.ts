import {ALERT_DETAILS} from '../../presentation/findings/findingLabels';
import {findMatchingSentence, searchPlates} from './searchPlates';

function listTitles(plates) {
  return plates.map(plate => plate.title);
}

describe('searchPlates', () => {
  test('returns title matches in id order', () => {
    expect(listTitles(searchPlates('rebalance').titleMatches)).toEqual([
      'What a rebalance costs',
      'Eager and cooperative rebalances',
      'Rebalance storms',
    ]);
  });

  test('finds a term that occurs only in a body', () => {
    expect(listTitles(searchPlates('tombstone').textMatches)).toEqual(['Log compaction']);
  });

  test('finds a term that occurs only in a command', () => {
    expect(listTitles(searchPlates('producer_byte_rate').textMatches)).toEqual([
      'Quotas and throttling',
    ]);
  });

  test('omits a title match from the text matches', () => {
    expect(listTitles(searchPlates('rebalance').textMatches)).not.toContain('Rebalance storms');
  });

  test('ignores letter case and surrounding whitespace', () => {
    expect(listTitles(searchPlates('  HOT Keys ').titleMatches)).toEqual(['Hot keys']);
  });

  test('requires every term, in any order', () => {
    expect(listTitles(searchPlates('retention lag').titleMatches)).toEqual([
      'When lag outlives retention',
    ]);
  });

  test.each([
    ['rebalancing', 'What a rebalance costs'],
    ['throttled', 'Quotas and throttling'],
    ['skipping', 'Resetting offsets'],
    ['data loss', 'When lag outlives retention'],
    ['skew', 'Hot keys'],
    ['ordering', 'How keys pick a partition'],
    ['poison pill', 'Stalled partitions'],
    ['DLQ', 'Retry and dead-letter topics'],
    ['lag growing', 'The drain equation'],
    ['reduce partitions', 'Why partitions cannot shrink'],
    ['OffsetOutOfRange', 'When lag outlives retention'],
    ['decommission', 'Losing a broker'],
  ])('finds "%s" in "%s"', (searchText, expectedTitle) => {
    expect(listTitles(Object.values(searchPlates(searchText)).flat())).toContain(expectedTitle);
  });

  test.each(Object.values(ALERT_DETAILS).filter(({plateId}) => plateId !== null))(
    'finds the plate of the alert "$label"',
    ({label, plateId}) => {
      expect(
        Object.values(searchPlates(label))
          .flat()
          .map(plate => plate.id),
      ).toContain(plateId);
    },
  );

  test('treats regular expression syntax as literal text', () => {
    expect(searchPlates('.*')).toEqual({titleMatches: [], textMatches: []});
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
