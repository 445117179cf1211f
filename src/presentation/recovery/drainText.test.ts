import {describeLagTrend, formatDrain} from './drainText';

test.each([
  [{kind: 'drains', drainSeconds: 3_600}, false, '60 min'],
  [{kind: 'drains', drainSeconds: 3_600}, true, 'At least 60 min'],
  [{kind: 'neverDrains', lagGrowthRate: 0}, true, 'Never'],
  [{kind: 'drains', drainSeconds: 0}, true, 'Unknown'],
  [null, false, '–'],
])('formatDrain(%j, %s) returns "%s"', (drain, isLowerBound, expectedText) => {
  expect(formatDrain(drain, isLowerBound)).toBe(expectedText);
});

test.each([
  [1_000, 500, 'Lag grows by 1,000 msgs/s'],
  [0.001, 500, 'Lag grows by less than 0.01 msgs/s'],
  [0, 3_600_000, 'Lag stays at 3,600,000'],
  [0, 0, 'No lag, no spare capacity'],
  [0, null, 'No spare capacity'],
  [null, 500, 'Lag cannot fall'],
])('describeLagTrend(%s, %s) returns "%s"', (lagGrowthRate, lag, expectedText) => {
  expect(describeLagTrend(lagGrowthRate, lag)).toBe(expectedText);
});
