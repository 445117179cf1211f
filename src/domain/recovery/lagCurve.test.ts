import drainRuns from '../../../test/fixtures/kafka/drain-runs.json';
import {sampleTotalLag} from './lagCurve';
import {simulateDrain} from './simulateDrain';

test.each(drainRuns.runs)('follows the measured lag of $name within 3% of its initial lag', run => {
  const {loads} = simulateDrain({...run, consumerCount: run.consumers});
  const [[, initialLag]] = run.lagSamples;

  const lags = sampleTotalLag(loads, 1, 120);

  const errors = run.lagSamples
    .filter(([seconds]) => Number.isInteger(seconds))
    .map(([seconds, measuredLag]) => Math.abs(lags[seconds] - measuredLag) / initialLag);
  expect(Math.max(...errors)).toBeLessThanOrEqual(0.03);
});
