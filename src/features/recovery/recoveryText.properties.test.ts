import fc from 'fast-check';
import {buildAssumptions, buildGroup} from '../../../test/support/builders';
import {estimateArbitrary, extremeEstimateArbitrary} from '../../../test/support/recoveryBuilders';
import {suggestRecoveryPlans} from '../../domain/recovery/suggestions';
import {layoutDrainChart} from '../../presentation/recovery/drainChart';
import {describeDrain} from '../../presentation/recovery/drainText';
import {listEstimateDetails} from './estimateDetails';
import {buildIncidentSummary} from './incidentSummary';
import {listWarnings} from './notices';
import {describeSuggestion} from './planText';

const NOW = new Date(2027, 0, 9, 3, 0);
const GROUP = buildGroup();

function buildResult(estimate) {
  return {estimate, currentEstimate: estimate, recoveryTargetMinutes: 60};
}

const TEXT_GENERATORS = {
  summary: estimate => [buildIncidentSummary({...buildResult(estimate), group: GROUP, now: NOW})],
  warnings: estimate =>
    listWarnings(estimate, GROUP).flatMap(({title, message}) => [title, message]),
  details: estimate =>
    listEstimateDetails(estimate, GROUP, NOW).flatMap(({value, note}) => [value, note]),
  chart: estimate => {
    const {summary, labels} = layoutDrainChart(buildResult(estimate), {width: 320, height: 124});
    return [summary, ...labels.map(label => label.text)];
  },
  suggestions: estimate =>
    suggestRecoveryPlans(estimate, buildAssumptions()).flatMap(suggestion => [
      describeSuggestion(suggestion),
      describeDrain(suggestion.drain, false),
    ]),
};

test.each(Object.entries(TEXT_GENERATORS))(
  'formats no NaN, Infinity or exponent in the %s',
  (_name, listTexts) => {
    fc.assert(
      fc.property(fc.oneof(estimateArbitrary, extremeEstimateArbitrary), estimate => {
        expect(listTexts(estimate).join('\n')).not.toMatch(/NaN|Infinity|undefined|\de[+-]/);
      }),
      {seed: 4_009, numRuns: 1_000},
    );
  },
);
