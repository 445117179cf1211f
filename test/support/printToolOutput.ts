// Prints known records as each Kafka tool does, from the layouts in the tools' source.
import {GROUP_HEADER} from './kafkaSamples';

function listIndexes(count) {
  return Array.from({length: count}, (_, index) => index);
}

function joinLines(lines) {
  return `${lines.flat(2).join('\n')}\n`;
}

/** Pads each column to its longest cell, plus `gap` spaces. */
function alignColumns(rows, gap = 2) {
  const widths = rows[0].map((_, index) =>
    rows.reduce((width, row) => Math.max(width, `${row[index]}`.length), 0),
  );
  return rows.map(row =>
    row
      .map((cell, index) => `${cell}`.padEnd(widths[index] + gap))
      .join('')
      .trimEnd(),
  );
}

function listConfigs({retentionHours, retentionBytes, cleanupPolicy}) {
  return [
    ['cleanup.policy', cleanupPolicy],
    ['delete.retention.ms', 1_800_000],
    ['retention.bytes', retentionBytes],
    ['retention.ms', retentionHours * 3_600_000],
  ];
}

function listReplicas(topic) {
  return listIndexes(topic.replicationFactor).map(index => 11 + index);
}

const COUNT_FIELDS = ['partitions', 'replicationFactor'];
const CONFIG_FIELDS = ['retentionHours', 'retentionBytes', 'cleanupPolicy'];

/** `fields` are those of a topic that the format shows. */
export const TOPIC_PRINTERS = {
  'kafka-topics.sh': {
    fields: [...COUNT_FIELDS, ...CONFIG_FIELDS],
    print: topics =>
      joinLines(
        topics.map(topic => [
          `Topic: ${topic.name}\tTopicId: 3ipIfxjARfS0Dq1slfP7lw\tPartitionCount: ${topic.partitions}\t` +
            `ReplicationFactor: ${topic.replicationFactor}\tConfigs: ${listConfigs(topic).map(config => config.join('='))}`,
          listIndexes(topic.partitions).map(
            partition =>
              `\tTopic: ${topic.name}\tPartition: ${partition}\tLeader: 11\tReplicas: ${listReplicas(topic)}\tIsr: ${listReplicas(topic)}`,
          ),
        ]),
      ),
  },
  'kafka-configs.sh': {
    fields: CONFIG_FIELDS,
    print: topics =>
      joinLines(
        topics.map(topic => [
          `Dynamic configs for topic ${topic.name} are:`,
          listConfigs(topic).map(
            ([key, value]) =>
              `  ${key}=${value} sensitive=false synonyms={DYNAMIC_TOPIC_CONFIG:${key}=${value}, DEFAULT_CONFIG:log.${key}=5400000}`,
          ),
        ]),
      ),
  },
  'kcat -L': {
    fields: COUNT_FIELDS,
    print: topics =>
      joinLines([
        'Metadata for all topics (from broker 11: broker-1.example.com:9092/11):',
        ` ${topics.length} topics:`,
        ...topics.map(topic => [
          `  topic "${topic.name}" with ${topic.partitions} partitions:`,
          listIndexes(topic.partitions).map(
            partition =>
              `    partition ${partition}, leader 11, replicas: ${listReplicas(topic)}, isrs: ${listReplicas(topic)}`,
          ),
        ]),
      ]),
  },
  'rpk topic list': {
    fields: COUNT_FIELDS,
    print: topics =>
      joinLines(
        alignColumns([
          ['NAME', 'PARTITIONS', 'REPLICAS'],
          ...topics.map(topic => [topic.name, topic.partitions, topic.replicationFactor]),
        ]),
      ),
  },
  'rpk topic describe': {
    fields: [...COUNT_FIELDS, ...CONFIG_FIELDS],
    print: topics =>
      joinLines(
        topics.map(topic => [
          'SUMMARY\n=======',
          alignColumns([
            ['NAME', topic.name],
            ['PARTITIONS', topic.partitions],
            ['REPLICAS', topic.replicationFactor],
          ]),
          '\nCONFIGS\n=======',
          alignColumns([
            ['KEY', 'VALUE', 'SOURCE'],
            ...listConfigs(topic).map(config => [...config, 'DYNAMIC_TOPIC_CONFIG']),
          ]),
          '',
        ]),
      ),
  },
  'kubectl get kafkatopics': {
    fields: COUNT_FIELDS,
    print: topics =>
      joinLines(
        alignColumns(
          [
            ['NAME', 'CLUSTER', 'PARTITIONS', 'REPLICATION FACTOR', 'READY'],
            ...topics.map(topic => [
              topic.name,
              'main',
              topic.partitions,
              topic.replicationFactor,
              'True',
            ]),
          ],
          3,
        ),
      ),
  },
  'KafkaTopic YAML': {
    fields: [...COUNT_FIELDS, ...CONFIG_FIELDS],
    print: topics =>
      joinLines(
        topics.map(topic => [
          `---\napiVersion: kafka.strimzi.io/v1beta2\nkind: KafkaTopic\nmetadata:\n  name: "${topic.name}"`,
          `spec:\n  partitions: ${topic.partitions}\n  replicas: ${topic.replicationFactor}\n  config:`,
          listConfigs(topic).map(([key, value]) => `    ${key}: ${value}`),
        ]),
      ),
  },
};

/** Returns the cells of each of the group's rows, by column name. */
function listOffsetRows({groupId, topicName, rows}) {
  return rows.map(({currentOffset, lag, memberNumber}, partition) => ({
    GROUP: groupId,
    TOPIC: topicName,
    PARTITION: partition,
    'CURRENT-OFFSET': currentOffset,
    'LOG-START-OFFSET': 0,
    'LOG-END-OFFSET': currentOffset + lag,
    LAG: lag,
    'CONSUMER-ID': `worker-${memberNumber}b2da320-472c-4a6a-9029-eb66ad66161${memberNumber}`,
    'MEMBER-ID': `worker-${memberNumber}b2da320-472c-4a6a-9029-eb66ad66161${memberNumber}`,
    HOST: `/192.0.2.${memberNumber}`,
    'CLIENT-ID': 'worker',
  }));
}

function printOffsetTable(group, headerText) {
  const columns = headerText.split(' ');
  return alignColumns([
    columns,
    ...listOffsetRows(group).map(row => columns.map(column => row[column])),
  ]);
}

function printGroupTables(groups, headerText) {
  return joinLines(groups.map(group => ['', printOffsetTable(group, headerText)]));
}

const RPK_HEADER =
  'TOPIC PARTITION CURRENT-OFFSET LOG-START-OFFSET LOG-END-OFFSET LAG MEMBER-ID CLIENT-ID HOST';

export const GROUP_PRINTERS = {
  'kafka-consumer-groups.sh': {
    fields: ['consumers'],
    print: groups => printGroupTables(groups, GROUP_HEADER),
  },
  'kafka-consumer-groups.sh with single spaces': {
    fields: ['consumers'],
    print: groups => printGroupTables(groups, GROUP_HEADER).replace(/ +/g, ' '),
  },
  'kafka-consumer-groups.sh with selected columns': {
    fields: [],
    print: groups => printGroupTables(groups, 'GROUP TOPIC PARTITION LAG CLIENT-ID'),
  },
  'rpk group describe': {
    fields: ['consumers'],
    print: groups =>
      joinLines(
        groups.map(group => [
          alignColumns([
            ['GROUP', group.groupId],
            ['STATE', 'Stable'],
            ['BALANCER', 'range'],
          ]),
          '',
          printOffsetTable(group, RPK_HEADER),
          '',
        ]),
      ),
  },
  kafka_exporter: {
    fields: [],
    print: groups =>
      joinLines(
        [
          ['current_offset', 'CURRENT-OFFSET'],
          ['lag', 'LAG'],
        ].map(([metricName, column]) => [
          `# TYPE kafka_consumergroup_${metricName} gauge`,
          groups
            .flatMap(listOffsetRows)
            .map(
              row =>
                `kafka_consumergroup_${metricName}{consumergroup="${row.GROUP}",partition="${row.PARTITION}",topic="${row.TOPIC}"} ${row[column]}`,
            ),
        ]),
      ),
  },
};
