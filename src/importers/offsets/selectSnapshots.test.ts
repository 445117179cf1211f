import {parseText} from '../../../test/support/importText';
import {formatSnapshotAt} from '../../../test/support/mergeSnapshotText';

const PARTITIONS = [{member: 1, lag: 9_000_000, produceRate: 100, consumeRate: 500}];

test.each([
  [32, false],
  [33, true],
])('an input of %d snapshots warns that some are left out: %s', (snapshotCount, isExpected) => {
  const snapshots = Array.from({length: snapshotCount}, (_, index) =>
    formatSnapshotAt(index * 60, PARTITIONS),
  );

  const {warnings} = parseText(snapshots.join('\n'));

  expect(warnings.some(warning => warning.includes('at most 32 snapshots'))).toBe(isExpected);
});
