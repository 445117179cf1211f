import fc from 'fast-check';
import {estimateArbitrary, extremeEstimateArbitrary} from '../../../test/support/recoveryBuilders';
import {suggestRecoveryPlans} from '../../domain/recovery/suggestions';
import {hasDrainCurve} from '../../presentation/recovery/chartSeries';
import {layoutDrainChart} from '../../presentation/recovery/drainChart';
import {runTask} from '../../tasks/runTask';
import {describeConsumer} from './consumers/consumerText';
import {describeSuggestion} from './fixes/suggestionText';
import {buildIncidentSummary} from './incidentSummary';
import {listResultFigures} from './result/resultFigures';

const NOW = new Date(2027, 0, 9, 3, 0);
const QUERIES = {listTopicGroups: () => []};

function listChartTexts(estimate) {
  fc.pre(hasDrainCurve(estimate));
  const {summary, labels} = layoutDrainChart(
    {estimate, currentEstimate: estimate},
    {width: 320, height: 124},
  );
  return [summary, ...labels.map(label => label.text)];
}

test.each([
  [
    'summary',
    500,
    estimate => [
      buildIncidentSummary({estimate, currentEstimate: estimate, queries: QUERIES}, NOW),
    ],
  ],
  [
    'figures',
    500,
    estimate =>
      listResultFigures(estimate, estimate, NOW).flatMap(({text, caption}) => [text, caption]),
  ],
  [
    'consumers',
    500,
    estimate => estimate.loads.flatMap(load => Object.values(describeConsumer(load, estimate))),
  ],
  ['chart', 500, listChartTexts],
  [
    'suggestions',
    100,
    estimate =>
      runTask(suggestRecoveryPlans(estimate, 1_000)).flatMap(suggestion =>
        Object.values(describeSuggestion(estimate, suggestion)),
      ),
  ],
])('formats no NaN, Infinity or exponent in the %s', (_name, numRuns, listTexts) => {
  fc.assert(
    fc.property(fc.oneof(estimateArbitrary, extremeEstimateArbitrary), estimate => {
      expect(listTexts(estimate).join('\n')).not.toMatch(/NaN|Infinity|undefined|\de[+-]/);
    }),
    {seed: 4_009, numRuns},
  );
});
