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

describe('a snapshot that is due 3 min after that of 03:00:20', () => {
  // It needs 79% of the rate that it had for 70 s.
  const partition = {lag: 2_547_000, produceRate: 100, consumeRate: 1_000};
  const {verdict, ...estimate} = estimateImportedGroup(buildMeasuredGroup([partition], 70));
  const startedAt = new Date(2027, 0, 9, 3, 0, 20).toISOString();

  test.each([
    [1, 'Take a snapshot at 03:04', 'In 3 min, or any time after'],
    [3, 'Take a snapshot at 03:04', 'In 1 min, or any time after'],
    [4, 'Take a snapshot now', 'Enough time has passed since the last'],
  ])('reads at 03:0%d as "%s"', (minute, title, description) => {
    const now = new Date(2027, 0, 9, 3, minute);

    const [step] = listNextSteps({...estimate, verdict: {...verdict, startedAt}}, now);

    expect(step).toMatchObject({title, description});
  });
});
