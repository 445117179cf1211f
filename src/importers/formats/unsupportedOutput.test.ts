import {getImportError} from '../../../test/support/kafkaSamples';

test.each([
  [
    'Terraform',
    'resource "kafka_topic" "orders" {\n  name = "orders"\n  partitions = 6\n}\n',
    'kafka-topics.sh',
  ],
  [
    'Terraform',
    'module "topics" {\n  topics = [\n    {\n      name = "a", partitions = 6\n    },\n  ]\n}\n',
    'kafka-topics.sh',
  ],
  [
    'Burrow',
    '{"error":false,"status":{"group":"billing","partitions":[],"totallag":5}}',
    'kafka-consumer-groups.sh',
  ],
  [
    'JulieOps',
    'context: shop\nprojects:\n  - name: orders\n    topics:\n      - name: placed\n',
    'kafka-topics.sh',
  ],
  [
    'kafkactl',
    'TOPIC      PARTITIONS     REPLICATION FACTOR\norders     6              3\n',
    'kafka-topics.sh',
  ],
  [
    'kafkactl',
    'TOPIC  PARTITION  NEWEST_OFFSET  OLDEST_OFFSET  CONSUMER_OFFSET  LEAD  LAG\na  0  9  0  5  5  4\n',
    'kafka-consumer-groups.sh',
  ],
  [
    'jikkou',
    'apiVersion: kafka.jikkou.io/v1beta2\nkind: KafkaTopic\nmetadata:\n  name: a\n',
    'kafka-topics.sh',
  ],
  [
    'KMinion',
    'kminion_kafka_consumer_group_topic_lag{group_id="a",topic_name="b"} 5\n',
    'kafka-consumer-groups.sh',
  ],
  [
    "Confluent's REST API",
    '{"data":[{"kind":"KafkaTopic","cluster_id":"c","topic_name":"a"}]}',
    'kafka-topics.sh',
  ],
  [
    'Helm values',
    'provisioning:\n  topics:\n    - name: orders\n      partitions: 6\n',
    'kafka-topics.sh',
  ],
  [
    'kubectl',
    'Name:         orders\nKind:         KafkaTopic\nSpec:\n  Partitions:  6\n',
    '-o yaml',
  ],
])('refuses %s by name, with the command to run', (formatName, text, expectedCommand) => {
  expect(getImportError(text)).toMatchObject({
    reason: expect.stringContaining(formatName),
    remedy: expect.stringContaining(expectedCommand),
  });
});
