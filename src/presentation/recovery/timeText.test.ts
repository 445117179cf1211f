import {buildMeasuredGroup, estimateImportedGroup} from '../../../test/support/mergeSnapshotText';
import {formatCatchUpTime} from './timeText';

function formatTimeAfter(intervalSeconds) {
  // It drains in 35 min at 500 msgs/s, and never at the 58% of that which 70 s allow.
  const partition = {lag: 434_000, produceRate: 300, consumeRate: 500};
  const {verdict} = estimateImportedGroup(buildMeasuredGroup([partition], intervalSeconds));
  return formatCatchUpTime(verdict, new Date(verdict.startedAt));
}

test('a confirmed rate gives a time of catching up', () => {
  expect(formatTimeAfter(60)).toMatch(/\d\d:\d\d$/);
});

test('an unconfirmed rate gives no time of catching up', () => {
  expect(formatTimeAfter(70)).toBeNull();
});
