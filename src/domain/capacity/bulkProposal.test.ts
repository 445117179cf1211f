import {buildAssumptions, buildTopic} from '../../../test/support/builders';
import {applyTopicProposal, planBulkProposal} from './bulkProposal';

function planTopic(topicOverrides, assumptionOverrides = {}) {
  return planBulkProposal([buildTopic(topicOverrides)], buildAssumptions(assumptionOverrides));
}

test('proposes the required partition count', () => {
  expect(planTopic({partitions: 6}).proposals).toMatchObject([
    {partitions: 8, replicationFactor: null},
  ]);
});

test('proposes the minimum replication factor', () => {
  expect(planTopic({replicationFactor: 1}).proposals).toMatchObject([
    {partitions: null, replicationFactor: 3},
  ]);
});

test('applies the growth assumption', () => {
  expect(planTopic({}, {growthPercent: 50}).proposals).toMatchObject([{partitions: 11}]);
});

test('neither changes nor counts a topic with spare capacity', () => {
  expect(planTopic({partitions: 24, replicationFactor: 5})).toEqual({
    proposals: [],
    skippedCounts: {
      internalTopic: 0,
      streamsTopic: 0,
      existingProposal: 0,
      partitionLimit: 0,
      needsData: 0,
    },
  });
});

test('caps the partition count at maxPartitionsPerTopic', () => {
  const {proposals} = planTopic({partitions: 2}, {maxPartitionsPerTopic: 6});

  expect(proposals).toMatchObject([{partitions: 6, requiredPartitions: 8}]);
});

test('keeps an existing partition proposal while it proposes replication', () => {
  const {proposals} = planTopic({partitions: 4, proposedPartitions: 6, replicationFactor: 2});

  expect(proposals.map(applyTopicProposal)).toMatchObject([
    {proposedPartitions: 6, proposedReplicationFactor: 3},
  ]);
});

test('replaces a proposed value that equals the current value', () => {
  expect(planTopic({partitions: 6, proposedPartitions: 6}).proposals).toMatchObject([
    {partitions: 8},
  ]);
});

test.each([
  ['internalTopic', {name: '__consumer_offsets', replicationFactor: 1}],
  ['existingProposal', {partitions: 6, proposedPartitions: 12}],
  ['existingProposal', {replicationFactor: 1, proposedReplicationFactor: 2}],
  ['partitionLimit', {partitions: 1_200, peakMBps: 10_000}],
  ['needsData', {peakMBps: null}],
  ['needsData', {replicationFactor: null}],
])('skips with reason %s a topic with %j', (reason, overrides) => {
  expect(planTopic(overrides)).toMatchObject({proposals: [], skippedCounts: {[reason]: 1}});
});

test('applyTopicProposal does not mutate the stored topic', () => {
  const [proposal] = planTopic({partitions: 6}).proposals;

  applyTopicProposal(proposal);

  expect(proposal.topic.proposedPartitions).toBeNull();
});

test.each(['fraud-counts-changelog', 'fraud-by-card-repartition'])(
  'skips the Kafka Streams topic %s',
  name => {
    const result = planBulkProposal([buildTopic({name, partitions: 1})], buildAssumptions());

    expect(result).toMatchObject({proposals: [], skippedCounts: {streamsTopic: 1}});
  },
);

test('proposes the partitions that the consumers need', () => {
  const topic = buildTopic({peakMBps: 48, messageSizeBytes: 1_200});

  const {proposals} = planBulkProposal([topic], buildAssumptions(), () => ({
    groupId: 'mailer',
    perConsumerRate: 1_500,
  }));

  expect(proposals).toMatchObject([{partitions: 39}]);
});
