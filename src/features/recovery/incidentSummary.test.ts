import fc from 'fast-check';
import {buildAssumptions, buildGroup} from '../../../test/support/builders';
import {
  buildAssignmentSnapshot,
  buildEstimate,
  estimateArbitrary,
  extremeEstimateArbitrary,
} from '../../../test/support/recoveryBuilders';
import {layoutDrainChart} from '../../domain/recovery/drainChart';
import {describeDrain} from '../../domain/recovery/drainText';
import {suggestRecoveryPlans} from '../../domain/recovery/suggestions';
import {buildIncidentSummary} from './incidentSummary';
import {describeSuggestion} from './planText';

const LOCAL_TIME = new Date(2027, 0, 9, 3, 0);
const SNAPSHOT = buildAssignmentSnapshot(['a', 'a', 'b', 'b', 'c', 'c', 'd', 'd'], {
  capturedAt: new Date(2027, 0, 9, 2, 48).toISOString(),
});

function listSummaryLines(groupOverrides) {
  return buildIncidentSummary({
    group: buildGroup(groupOverrides),
    estimate: buildEstimate(groupOverrides),
    currentEstimate: buildEstimate({...groupOverrides, proposedConsumers: null}),
    recoveryTargetMinutes: 60,
    now: LOCAL_TIME,
  }).split('\n');
}

test.each([
  ['a changed value', {proposedConsumers: 8}, 'Consumers: 4 → 8'],
  ['the drain time without the plan', {proposedConsumers: 8}, 'Without this plan: 60 min'],
  ['the slowest consumer', {consumers: 5}, 'Slowest consumer: 60 min'],
  [
    'the clock time of the slowest consumer',
    {consumers: 5},
    'Caught up at: 04:00. If the plan starts now.',
  ],
  ['the lag in time', {}, 'Lag in time: 60 min'],
  ['the age of a measured lag', {snapshot: SNAPSHOT}, 'Lag: 3,600,000 msgs. Measured 12 min ago.'],
  [
    'an edited lag without the age of the snapshot',
    {snapshot: SNAPSHOT, lag: 500},
    'Lag: 500 msgs',
  ],
])('states %s', (_, group, expectedLine) => {
  expect(listSummaryLines(group)).toContain(expectedLine);
});

test('formats no NaN, Infinity or exponent in the summary, chart or suggestions', () => {
  fc.assert(
    fc.property(fc.oneof(estimateArbitrary, extremeEstimateArbitrary), estimate => {
      const input = {estimate, currentEstimate: estimate, recoveryTargetMinutes: 60};
      const chart = layoutDrainChart(input, {width: 320, height: 124});
      const texts = [
        buildIncidentSummary({...input, group: buildGroup(), now: LOCAL_TIME}),
        chart.summary,
        ...chart.labels.map(label => label.text),
        ...suggestRecoveryPlans(estimate, buildAssumptions()).map(
          suggestion =>
            `${describeSuggestion(suggestion)} ${describeDrain(suggestion.drain, false)}`,
        ),
      ];

      expect(texts.join('\n')).not.toMatch(/NaN|Infinity|undefined|\de[+-]/);
    }),
    {seed: 4_009, numRuns: 2_000},
  );
});
