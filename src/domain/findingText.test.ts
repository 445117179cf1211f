import {buildAssumptions, buildGroup, buildTopic} from '../../test/support/builders';
import {createGroupFinding, createTopicFinding} from './findings';
import {describeFinding} from './findingText';
import {summarizeRecovery} from './recovery/summarizeRecovery';

const ASSUMPTIONS = buildAssumptions();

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
  ['No lag.', {lag: 0}],
  ['Missing produce rate.', {produceRate: null}],
])('describes a group as "%s"', (expectedText, overrides) => {
  const group = buildGroup(overrides);
  const finding = createGroupFinding(
    group,
    summarizeRecovery(group, buildTopic(), 'current'),
    ASSUMPTIONS,
    false,
  );

  expect(describeFinding(finding, ASSUMPTIONS)).toBe(expectedText);
});
