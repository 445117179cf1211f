import {buildAssumptions, buildTopic} from '../../../test/support/builders';
import {buildTopicWithReplicas} from '../../../test/support/clusterBuilders';
import {buildEstimate, buildStalledSnapshots} from '../../../test/support/recoveryBuilders';
import {createGroupFinding, createTopicFinding} from '../../domain/findings/findings';
import {summarizeEstimate} from '../../domain/recovery/summarizeRecovery';
import {describeAlert, describeFinding} from './findingText';

const ASSUMPTIONS = buildAssumptions();

function buildGroupFinding(overrides) {
  const estimate = buildEstimate(overrides);
  return createGroupFinding(estimate.workload.group, summarizeEstimate(estimate), false);
}

test.each([
  ['Needs 8 partitions, has 6. Only 2 replicas.', {partitions: 6, replicationFactor: 2}],
  ['12 partitions are enough. Cannot shrink to 8.', {partitions: 12, proposedPartitions: 8}],
  ['Missing peak throughput and replication factor.', {peakMBps: null, replicationFactor: null}],
])('describes a topic as "%s"', (expectedText, overrides) => {
  const finding = createTopicFinding(buildTopic(overrides), ASSUMPTIONS, false);

  expect(describeFinding(finding, ASSUMPTIONS)).toBe(expectedText);
});

test('says that only some partitions lack replicas, also when the first is one of them', () => {
  const finding = createTopicFinding(buildTopicWithReplicas([[1], [1, 2, 3]]), ASSUMPTIONS, false);

  expect(describeFinding(finding, ASSUMPTIONS)).toContain('Only 1 replica on some partitions.');
});

test.each([
  ['Never drains. Lag grows by 1,000 msgs/s.', {produceRate: 3_000}],
  ['Never drains. Lag stays at 3,600,000.', {produceRate: 2_000}],
  ['Drains in 20 min. Meets the target. 4 idle consumers.', {consumers: 12}],
  ['Drains in 60 min. Meets the target. At even load 40 min.', {consumers: 5}],
  [
    'Never drains. Lag grows by 250 msgs/s on some partitions. At even load 2 h.',
    {consumers: 7, produceRate: 3_000},
  ],
  ['Partitions 2, 5 are stalled.', {consumers: 5, snapshots: buildStalledSnapshots(2, 5)}],
  ['Drains in 60 min. Meets the target.', {lag: 3_600_000}],
  ['Drains in 60 min. Misses the target by 2 s.', {lag: 3_602_000}],
  [
    'Never drains. Lag grows by 250 msgs/s. Missing lag.',
    {consumers: 7, produceRate: 3_000, lag: null},
  ],
  ['No lag.', {lag: 0}],
  ['Missing produce rate.', {produceRate: null}],
])('describes a group as "%s"', (expectedText, overrides) => {
  expect(describeFinding(buildGroupFinding(overrides), ASSUMPTIONS)).toBe(expectedText);
});

test('the stall alert says how long the stall was observed', () => {
  const finding = buildGroupFinding({snapshots: buildStalledSnapshots(2, 5)});

  expect(describeAlert('stalledPartition', finding, new Date())).toBe(
    'No commit in 1 min. Scaling won’t help.',
  );
});
