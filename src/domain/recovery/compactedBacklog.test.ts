import {buildMeasuredGroup, estimateImportedGroup} from '../../../test/support/mergeSnapshotText';
import {buildEstimate} from '../../../test/support/recoveryBuilders';
import {formatVerdict} from '../../presentation/recovery/verdictText';
import {listGroupAlerts} from '../findings/alerts';
import {createForecast} from '../incidents/incident';
import {estimateRecovery} from './estimateRecovery';
import {summarizeEstimate} from './summarizeRecovery';

const COMPACTED = {cleanupPolicy: 'compact'};

// After 60 s, 1,080,000 offsets remain, which take 20 min at a net rate of 900.
const BACKLOG = {lag: 1_134_000, produceRate: 100, consumeRate: 1_000};
const CAUGHT_UP = {lag: 200, produceRate: 100, consumeRate: 100};

function estimateCompacted(partitions, groupOverrides = {}) {
  return estimateImportedGroup({...buildMeasuredGroup(partitions), ...groupOverrides}, COMPACTED);
}

test.each([
  ['compact', 'At least 20 min', 'medium'],
  ['compact,delete', 'At least 20 min', 'medium'],
  ['delete', '20 min', 'low'],
  [null, '20 min', 'low'],
])('a backlog under the policy %s takes "%s"', (cleanupPolicy, figure, tone) => {
  const {verdict} = estimateImportedGroup(buildMeasuredGroup([BACKLOG]), {cleanupPolicy});

  expect(formatVerdict(verdict)).toMatchObject({figure, tone});
});

test('a late drain is a minimum too', () => {
  // 4,320,000 offsets remain, which take 80 min.
  const {verdict} = estimateCompacted([{...BACKLOG, lag: 4_374_000}]);

  expect(formatVerdict(verdict).title).toBe('Misses the target by at least 20 min');
});

test('a compacted backlog has no forecast', () => {
  expect(createForecast(estimateCompacted([BACKLOG]))).toBeNull();
});

test('a compacted backlog has only the alert for a later snapshot', () => {
  const estimate = estimateCompacted([BACKLOG]);

  expect(listGroupAlerts(estimate.workload.group, summarizeEstimate(estimate), false)).toEqual([
    'needsSnapshot',
  ]);
});

test('a group that keeps up with a compacted topic is green', () => {
  expect(estimateCompacted([CAUGHT_UP]).verdict.state.kind).toBe('keepingUp');
});

test('a backlog on another topic is green beside a compacted topic without one', () => {
  const group = buildMeasuredGroup([
    {...BACKLOG, topic: 'orders'},
    {...CAUGHT_UP, topic: 'profiles'},
  ]);

  const {workload, plan} = estimateImportedGroup(group, COMPACTED);
  const topics = workload.topics.map(item =>
    item.topicName === 'orders' ? {...item, topic: {...item.topic, cleanupPolicy: 'delete'}} : item,
  );

  expect(estimateRecovery({...workload, topics}, plan).verdict.state.kind).toBe('meetsTarget');
});

test.each([
  ['more consumers', {proposedConsumers: 2}, 'compactedBacklog'],
  ['a higher rate', {proposedPerConsumerRate: 2_500}, 'compactedBacklog'],
  ['a lower rate', {proposedPerConsumerRate: 1_000}, 'meetsTarget'],
])('a plan with %s (%j) is %s', (_description, proposal, expectedKind) => {
  expect(estimateCompacted([BACKLOG, BACKLOG], proposal).verdict.state.kind).toBe(expectedKind);
});

test('a typed rate counts records, so it meets the target on a compacted topic', () => {
  expect(buildEstimate({}, COMPACTED).verdict.state.kind).toBe('meetsTarget');
});
