import {buildAssumptions, buildGroup, buildTopic} from '../../../test/support/builders';
import {buildAssignmentSnapshot} from '../../../test/support/recoveryBuilders';
import {createGroupFinding, createTopicFinding} from '../../domain/findings/findings';
import {summarizeRecovery} from '../../domain/recovery/summarizeRecovery';
import {describeAlert, describeFinding} from './findingText';

const ASSUMPTIONS = buildAssumptions();
const STALLED_SNAPSHOT = buildAssignmentSnapshot([], {stalledPartitions: [2, 5]});

function buildGroupFinding(overrides) {
  const group = buildGroup(overrides);
  const recovery = summarizeRecovery(group, buildTopic(), 'current');
  return createGroupFinding(group, recovery, ASSUMPTIONS, false);
}

test.each([
  ['Needs 8 partitions, has 6. Only 2 replicas.', {partitions: 6, replicationFactor: 2}],
  ['Needs 8 partitions, has 12. Cannot shrink to 8.', {partitions: 12, proposedPartitions: 8}],
  ['Missing peak throughput and replication factor.', {peakMBps: null, replicationFactor: null}],
])('describes a topic as "%s"', (expectedText, overrides) => {
  const finding = createTopicFinding(buildTopic(overrides), ASSUMPTIONS, false);

  expect(describeFinding(finding, ASSUMPTIONS)).toBe(expectedText);
});

test.each([
  ['Never drains. Lag grows by 1,000 msgs/s.', {produceRate: 3_000}],
  ['Never drains. Lag stays at 3,600,000.', {produceRate: 2_000}],
  ['Drains in 20 min. 4 idle consumers.', {consumers: 12}],
  ['Drains in 40 min at even load, 60 min on the slowest consumer.', {consumers: 5}],
  [
    'Drains in 2 h at even load, but never on the slowest consumer.',
    {consumers: 7, produceRate: 3_000},
  ],
  [
    'Drains in at least 40 min at even load, at least 60 min on the slowest consumer.',
    {consumers: 5, snapshot: STALLED_SNAPSHOT},
  ],
  ['Drains in 60 min.', {lag: 3_600_000}],
  ['Drains in 60 min. Misses the target by 2 s.', {lag: 3_602_000}],
  [
    'The slowest consumer never drains. Missing lag.',
    {consumers: 7, produceRate: 3_000, lag: null},
  ],
  ['No lag.', {lag: 0}],
  ['Missing produce rate.', {produceRate: null}],
])('describes a group as "%s"', (expectedText, overrides) => {
  expect(describeFinding(buildGroupFinding(overrides), ASSUMPTIONS)).toBe(expectedText);
});

test('the stall alert names each stalled partition', () => {
  const finding = buildGroupFinding({snapshot: STALLED_SNAPSHOT});

  expect(describeAlert('stalledPartition', finding)).toBe(
    'The committed offset did not move on partitions 2, 5.',
  );
});
