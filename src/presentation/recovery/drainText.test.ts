import {describeLagTrend} from './drainText';

test.each([
  [1_000, 500, 'Lag grows by 1,000 msgs/s'],
  [0, 3_600_000, 'Lag stays at 3,600,000'],
  [0, 0, 'No lag, no spare capacity'],
  [0, null, 'No spare capacity'],
  [null, 500, 'Lag cannot fall'],
])('describeLagTrend(%s, %s) returns "%s"', (lagGrowthRate, lag, expectedText) => {
  expect(describeLagTrend(lagGrowthRate, lag)).toBe(expectedText);
});
