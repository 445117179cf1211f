import {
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
