import type {ConsumerGroup, Decision, Subscription, Topic} from '../../../domain/schemas';

// The records of the sample workspace. All names and values are invented.

type SampleTopic = Pick<Topic, 'name' | 'partitions'> & Partial<Topic>;
type SampleSubscription = Pick<Subscription, 'topicName'> & Partial<Subscription>;
type SampleGroup = Pick<ConsumerGroup, 'groupId'> &
  Partial<ConsumerGroup> & {topics: SampleSubscription[]};
type SampleEvidence = {entityName: string; text: string; sourceFile: string | null};
type SampleDecision = Pick<Decision, 'title' | 'rationale' | 'disposition' | 'owner'> & {
  entityName: string;
  ageHours: number;
};

// prettier-ignore
export const SAMPLE_TOPICS: SampleTopic[] = [
  {name: 'clickstream.raw', partitions: 12, proposedPartitions: 18, replicationFactor: 2, proposedReplicationFactor: 3, peakMBps: 120, retentionHours: 24},
  {name: 'inventory.changes', partitions: 3, replicationFactor: 2, peakMBps: 32, retentionHours: 72, owner: 'supply-team'},
  {name: 'orders.v1', partitions: 6, proposedPartitions: 8, replicationFactor: 3, peakMBps: 50, retentionHours: 168, owner: 'payments-team', notes: 'Keyed by order id. Consumers rely on per-order ordering.'},
  {name: 'shipments.status', partitions: 4, replicationFactor: 3, peakMBps: 30, retentionHours: 72, owner: 'supply-team'},
  {name: 'audit.log', partitions: 3, replicationFactor: 1, peakMBps: 2, retentionHours: -1},
  {name: 'email.outbox', partitions: 6, replicationFactor: 2, peakMBps: 4.5, retentionHours: 48, owner: 'growth-team'},
  {name: 'sessions.v3', partitions: 12, proposedPartitions: 8, replicationFactor: 3, peakMBps: 14, retentionHours: 24, owner: 'identity-team'},
  {name: 'card.events', partitions: 8, replicationFactor: 3, peakMBps: 18, retentionHours: 6, owner: 'risk-team'},
  {name: 'invoices.v2', partitions: 8, replicationFactor: 3, peakMBps: 6, retentionHours: 168, owner: 'billing-team'},
  {name: 'search.documents', partitions: 8, replicationFactor: 3, peakMBps: 21, retentionHours: 48, owner: 'search-team'},
  {name: 'customer.profiles', partitions: 6, replicationFactor: 3, peakMBps: 3, cleanupPolicy: 'compact', owner: 'identity-team'},
  {name: 'prices.updates', partitions: 6, replicationFactor: 3, peakMBps: 9, retentionHours: 24, owner: 'catalog-team'},
  {name: 'push.notifications', partitions: 12, replicationFactor: 3, peakMBps: 11, retentionHours: 12, owner: 'growth-team'},
  {name: 'refunds.v1', partitions: 3, replicationFactor: 3, retentionHours: 336, owner: 'payments-team'},
];

// prettier-ignore
export const SAMPLE_GROUPS: SampleGroup[] = [
  {groupId: 'fraud-scoring', topics: [{topicName: 'card.events', produceRate: 3_000, lag: 3_600_000}], consumers: 4, perConsumerRate: 500},
  {groupId: 'search-indexer', topics: [{topicName: 'search.documents', produceRate: 1_500, lag: 3_900_000}], consumers: 12, perConsumerRate: 250, proposedPerConsumerRate: 350, proposedConsumers: 8, owner: 'search-team'},
  {groupId: 'billing-sync', topics: [{topicName: 'invoices.v2', produceRate: 1_000, lag: 3_600_000}], consumers: 3, proposedConsumers: 5, perConsumerRate: 500, owner: 'billing-team'},
  {
    groupId: 'price-cache', consumers: 6, perConsumerRate: 400, owner: 'catalog-team',
    topics: [{
      topicName: 'prices.updates', produceRate: 900, lag: 1_500_000,
      partitionLags: {0: 60_000, 1: 55_000, 2: 1_200_000, 3: 65_000, 4: 58_000, 5: 62_000},
      partitionProduceRates: {0: 130, 1: 128, 2: 250, 3: 132, 4: 129, 5: 131},
    }],
  },
  {groupId: 'order-fulfilment', topics: [{topicName: 'orders.v1', produceRate: 2_400, lag: 540_000}], consumers: 6, perConsumerRate: 900, owner: 'payments-team'},
  {groupId: 'clickstream-archiver', topics: [{topicName: 'clickstream.raw', produceRate: 60_000, lag: 21_600_000}], consumers: 6, perConsumerRate: 15_000, assignor: 'roundrobin', owner: 'data-platform'},
  {groupId: 'stock-projector', topics: [{topicName: 'inventory.changes', produceRate: 2_100, lag: 270_000}, {topicName: 'shipments.status', produceRate: 400, lag: 60_000}], consumers: 3, perConsumerRate: 1_200, owner: 'supply-team'},
  {groupId: 'email-sender', topics: [{topicName: 'email.outbox', produceRate: 150, lag: 0}], consumers: 3, perConsumerRate: 120, owner: 'growth-team'},
  {groupId: 'refund-reconciler', topics: [{topicName: 'refunds.v1', lag: 48_000}], consumers: 2, owner: 'payments-team'},
  {groupId: 'loyalty-points', topics: [{topicName: 'loyalty.events', produceRate: 220, lag: 12_000}], consumers: 2, perConsumerRate: 300, owner: 'growth-team'},
];

// prettier-ignore
export const SAMPLE_EVIDENCE: SampleEvidence[] = [
  {entityName: 'orders.v1', text: 'Peak of 50 MB/s during the November sale.', sourceFile: 'broker-throughput-november.csv'},
  {entityName: 'clickstream.raw', text: 'The load test held 120 MB/s for 20 minutes. Produce latency doubled above 85 MB/s.', sourceFile: 'load-test-results.txt'},
  {entityName: 'fraud-scoring', text: 'Lag rose from 1.8 million to 3.6 million in 30 minutes.', sourceFile: 'fraud-scoring-describe.txt'},
  {entityName: 'fraud-scoring', text: 'Each model call takes 2 ms, which limits a consumer to 500 msgs/s.', sourceFile: null},
  {entityName: 'billing-sync', text: 'The backlog built up during a one-hour database failover.', sourceFile: 'incident-timeline.md'},
  {entityName: 'search-indexer', text: 'Bulk requests of 500 documents reached 350 msgs/s per consumer in staging.', sourceFile: 'staging-benchmark.txt'},
  {entityName: 'price-cache', text: 'One marketplace seller writes most of the traffic on partition 2.', sourceFile: null},
];

// prettier-ignore
export const SAMPLE_DECISIONS: SampleDecision[] = [
  {entityName: 'search-indexer', ageHours: 2, disposition: 'proposed', owner: '', title: 'Batch search-indexer writes and drop the idle consumers', rationale: 'Four of the 12 consumers have no partition. Larger bulk requests bring the drain time within the target.'},
  {entityName: 'clickstream.raw', ageHours: 5, disposition: 'proposed', owner: 'data-platform', title: 'Add partitions and a third replica before the sale', rationale: 'The load test exceeded what 12 partitions carry at the target utilization.'},
  {entityName: 'audit.log', ageHours: 20, disposition: 'deferred', owner: 'security-team', title: 'Replicate the audit stream', rationale: 'Retention is unlimited, so this waits for the new brokers.'},
  {entityName: 'billing-sync', ageHours: 24, disposition: 'accepted', owner: 'billing-team', title: 'Scale billing-sync to 5 consumers', rationale: 'Four consumers meet the target. The fifth keeps it while one restarts.'},
  {entityName: 'orders.v1', ageHours: 26, disposition: 'accepted', owner: 'payments-team', title: 'Raise orders.v1 to 8 partitions', rationale: 'The November peak needs 8 partitions. Pause producers first, because keys move.'},
  {entityName: 'sessions.v3', ageHours: 50, disposition: 'rejected', owner: 'identity-team', title: 'Shrink sessions.v3 to 8 partitions', rationale: 'Kafka cannot remove partitions, and the saving does not justify a new topic.'},
];
