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
