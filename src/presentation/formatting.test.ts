import {
  formatBytes,
  formatCompactNumber,
  formatDuration,
  formatMessageRate,
  formatNumber,
  formatRetention,
  formatTruncatedList,
} from './formatting';

test.each([
  [3_600_000, '3,600,000'],
  [1_250.5, '1,250.5'],
  [999.999, '1,000'],
  [-1_000, '−1,000'],
  [-0.001, '0'],
])('formatNumber(%d) returns "%s"', (value, expectedText) => {
  expect(formatNumber(value)).toBe(expectedText);
});

test.each([
  [0, '0 s'],
  [0.2, '<1 s'],
  [59.6, '1 min'],
  [514, '8.6 min'],
  [3_600, '60 min'],
  [7_800, '2 h 10 min'],
  [7_199, '2 h'],
  [273_600, '3 d 4 h'],
  [1e15, '>9,999 d'],
])('formatDuration(%d) returns "%s"', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText);
});

test('formatCompactNumber moves to the next suffix after rounding', () => {
  expect(formatCompactNumber(999_990)).toBe('1M');
});

test('formatBytes uses decimal units', () => {
  expect(formatBytes(90.72e12)).toBe('90.72 TB');
});

test('formatRetention returns "Unlimited" for -1', () => {
  expect(formatRetention(-1)).toBe('Unlimited');
});

test('formatRetention keeps the hours of a long retention', () => {
  expect(formatRetention(730)).toBe('30 d 10 h');
});

test.each([
  [3, 'a, b and c'],
  [1, 'a and 2 more'],
])('formatTruncatedList with maxItemCount %i returns "%s"', (maxItemCount, expectedText) => {
  expect(formatTruncatedList(['a', 'b', 'c'], maxItemCount)).toBe(expectedText);
});

test.each([
  [0, '0 msgs/s'],
  [0.1, '0.1 msgs/s'],
  [10 / 3_600, '10 msgs/h'],
  [1 / 86_400, '1 msgs/d'],
  [1e-12, '<0.01 msgs/d'],
])('formatMessageRate(%p) returns "%s"', (rate, expectedText) => {
  expect(formatMessageRate(rate)).toBe(expectedText);
});
