import {buildGroup, buildTopic} from '../../test/support/builders';

export const LONGEST_TOPIC_NAME = `${'payments.settlement.'.repeat(12)}events.v1`;

/** Returns `recordCount` records, half topics and half groups, across all risk bands. */
export function buildManyRecords(recordCount: number) {
  const topics = Array.from({length: recordCount / 2}, (_, index) =>
    buildTopic({
      id: `topic-${index}`,
      name: `service-${index % 97}.events.${index}`,
      partitions: 1 + (index % 48),
      replicationFactor: 3 - (index % 7 === 0 ? 1 : 0),
      peakMBps: (index * 13) % 90,
      owner: index % 11 === 0 ? '' : `team-${index % 40}`,
    }),
  );
  const groups = topics.map((topic, index) =>
    buildGroup({
      id: `group-${index}`,
      groupId: `worker-${index}`,
      topicId: topic.id,
      topicName: topic.name,
      consumers: 1 + (index % 12),
      produceRate: 100 + ((index * 37) % 900),
      lag: (index * 7_919) % 5_000_000,
    }),
  );
  return {topics, groups};
}
