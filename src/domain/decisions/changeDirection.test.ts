import {buildChange} from '../../../test/support/decisionBuilders';
import {isRateReached, isRetentionReached, isValueReached, mayDeleteData} from './changeDirection';

test.each([
  [4, 8, 7, false],
  [4, 8, 8, true],
  [4, 8, 10, true],
  [4, 8, null, false],
  [12, 8, 10, false],
  [12, 8, 8, true],
  [null, 8, 4, false],
  [null, 8, 10, true],
])('a count from %p to %p is reached at %p: %p', (currentValue, proposedValue, value, expected) => {
  expect(isValueReached(buildChange('consumers', currentValue, proposedValue), value)).toBe(
    expected,
  );
});

test.each([
  [3_000, 1_000, 3_500, false],
  [3_000, 1_000, 1_051, false],
  [3_000, 1_000, 1_050, true],
  [3_000, 1_000, 900, true],
  [3_000, 1_000, null, false],
  [1_040, 1_000, 1_030, false],
  [1_040, 1_000, 1_010, true],
  [null, 1_000, 3_000, false],
  [500, 1_000, 950, true],
  [1, 0.3, 0.1 + 0.2, true],
])('a rate from %p to %p is reached at %p: %p', (currentValue, proposedValue, value, expected) => {
  expect(isRateReached(buildChange('produceRate', currentValue, proposedValue), value)).toBe(
    expected,
  );
});

test.each([
  [24, 72, -1, true],
  [24, -1, 720, false],
  [-1, 72, -1, false],
  [-1, 72, 48, true],
  [null, 72, 168, false],
  [null, 72, 72, true],
])(
  'a retention from %p to %p is reached at %p: %p',
  (currentValue, proposedValue, value, expected) => {
    expect(
      isRetentionReached(buildChange('retentionHours', currentValue, proposedValue), value),
    ).toBe(expected);
  },
);

test.each([
  [168, 72, true],
  [-1, 720, true],
  [null, 720, true],
  [72, 168, false],
  [72, -1, false],
  [null, -1, false],
])('a retention from %p to %p may delete data: %p', (currentValue, proposedValue, expected) => {
  expect(mayDeleteData(buildChange('retentionHours', currentValue, proposedValue))).toBe(expected);
});
