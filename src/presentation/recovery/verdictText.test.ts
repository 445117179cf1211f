import {buildEstimate, buildStalledSnapshots} from '../../../test/support/recoveryBuilders';
import {formatVerdict} from './verdictText';

test.each([
  ['60 min', {}],
  ['Never', {produceRate: 3_000}],
  ['No lag', {lag: 0}],
  ['Stalled', {snapshots: buildStalledSnapshots(3)}],
  ['No consumers', {consumers: 0}],
  ['At least 4 h', {partitionLags: {0: 3_600_000, 1: null}}],
  ['Unknown', {lag: 0, partitionLags: {0: 0, 1: null}}],
  ['Unknown', {lag: null}],
])('the figure is "%s" for %j', (expectedFigure, groupOverrides) => {
  expect(formatVerdict(buildEstimate(groupOverrides).verdict).figure).toBe(expectedFigure);
});

test('the title of a plan says that it is one', () => {
  expect(formatVerdict(buildEstimate({proposedConsumers: 8}).verdict).title).toBe(
    'This plan would meet the target',
  );
});
