import {
  buildMeasuredGroup,
  estimateImportedGroup,
  formatSnapshotAt,
  importInSequence,
} from '../../../../test/support/mergeSnapshotText';
import {listNextSteps} from './nextSteps';

const MEMBERLESS_HINT = 'Flink and Spark commit without members';

function listStepsAfterMember(earlierMember) {
  const partition = {lag: 5_000, produceRate: 100};
  const estimate = estimateImportedGroup(
    importInSequence([
      formatSnapshotAt(0, [{...partition, member: earlierMember}]),
      formatSnapshotAt(
        45,
        [{...partition, member: null}],
        "Consumer group 'billing' has no active members.",
      ),
    ]),
  );
  return listNextSteps(estimate, new Date(estimate.verdict.startedAt)).map(
    step => step.description,
  );
}

test('a group that never had members may be a job between two checkpoints', () => {
  expect(listStepsAfterMember(null)).toContain(MEMBERLESS_HINT);
});

test('a group whose members left is not such a job', () => {
  expect(listStepsAfterMember(1)).not.toContain(MEMBERLESS_HINT);
});

// One commit of 60 s in 75 s would make the measured 400 msgs/s a real 500, and the drain 47 min.
test.each([
  [75, true],
  [600, false],
])('snapshots %d s apart ask to rule out a long commit interval: %s', (seconds, isExpected) => {
  const partition = {lag: 600_000, produceRate: 300, consumeRate: 400};
  const estimate = estimateImportedGroup(buildMeasuredGroup([partition], seconds));

  const steps = listNextSteps(estimate, new Date(estimate.verdict.startedAt));

  expect(steps.some(step => step.description.includes('once a minute'))).toBe(isExpected);
});
