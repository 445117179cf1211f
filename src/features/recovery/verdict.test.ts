import {buildEstimate, indexByPartition} from '../../../test/support/recoveryBuilders';
import {createVerdict} from './verdict';

const PARTIAL_LAGS = indexByPartition([null, ...Array(7).fill(100)]);

test.each([
  [{}, 'Meets the target'],
  [{lag: 0}, 'No lag'],
  [{lag: 0, consumers: 0}, 'No lag yet'],
  [{lag: 4_500_000}, 'Misses the target by 15 min'],
  [{partitionLags: PARTIAL_LAGS}, 'Misses the target by at least 8.6 min'],
  [{partitionLags: PARTIAL_LAGS, consumers: 8}, 'May miss the target'],
  [{produceRate: 3_000}, 'Lag grows by 1,000 msgs/s'],
  [{produceRate: 2_000}, 'Lag stays at 3,600,000'],
  [{produceRate: 2_000, lag: 0}, 'No lag, no spare capacity'],
  [{produceRate: 3_000, consumers: 7}, 'Part of the lag never drains'],
])('gives %j the verdict "%s"', (group, expectedTitle) => {
  expect(createVerdict(buildEstimate(group), 60).title).toBe(expectedTitle);
});

test('is critical when data expires before a drain that is on time', () => {
  expect(createVerdict(buildEstimate({}, {retentionHours: 0.5}), 60).tone).toBe('critical');
});
