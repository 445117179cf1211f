import {
  buildMeasuredGroup,
  estimateImportedGroup,
  formatSnapshotAt,
  importInSequence,
} from '../../../test/support/mergeSnapshotText';
import {listGroupAlerts} from '../findings/alerts';
import {calculateGroupRisk} from '../findings/risk';
import {summarizeEstimate} from '../recovery/summarizeRecovery';

const EMPTY_NOTICE = "Consumer group 'billing' has no active members.";

/** Returns a group without commits, which has `lagSeconds` of traffic as lag at 0 s. */
function buildEmptyGroup(lagSeconds, captureSeconds) {
  const partitions = [{member: null, lag: lagSeconds * 100, produceRate: 100}];
  return importInSequence(
    captureSeconds.map(seconds => formatSnapshotAt(seconds, partitions, EMPTY_NOTICE)),
  );
}

test.each([
  [true, 'one snapshot', 3_000, [0]],
  [true, 'a lag of 51 min after 45 s', 3_000, [0, 45]],
  [false, 'a lag of 4 min', 120, [0, 120]],
  [true, 'a lag of 16 min', 840, [0, 120]],
])(
  'isConfirmed is %s for an empty group with %s',
  (isConfirmed, _description, lagSeconds, captureSeconds) => {
    const {state} = estimateImportedGroup(buildEmptyGroup(lagSeconds, captureSeconds)).verdict;

    expect(state).toEqual({kind: 'noConsumers', isConfirmed});
  },
);

test('a job between two checkpoints has no points and no expiry, but keeps the alert', () => {
  const estimate = estimateImportedGroup(buildEmptyGroup(120, [0, 120]), {retentionHours: 24});

  const summary = summarizeEstimate(estimate);

  expect(calculateGroupRisk(summary, 'billing-team').factors).toEqual([]);
  expect(listGroupAlerts(estimate.workload.group, summary, false)).toEqual([
    'noActiveConsumers',
    'needsSnapshot',
    'needsData',
  ]);
});

test.each([
  // A checkpoint of 300 s in 400 s takes the lag from 100 s to 200 s.
  ['tooEarly', 'passed the earlier end of the log', 10_000],
  ['neverDrains', 'left older messages unread', 50_000],
])('a job whose lag grew gives %s when its commit %s', (expectedKind, _description, lag) => {
  const group = buildMeasuredGroup([{member: null, lag, produceRate: 100, consumeRate: 75}], 400);

  expect(estimateImportedGroup(group).verdict.state.kind).toBe(expectedKind);
});
