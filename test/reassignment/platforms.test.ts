import {load} from 'js-yaml';
import {listSteps} from '../../src/exporters/runbook/listSteps';
import {renderRunbook} from '../../src/exporters/runbook/renderRunbook';
import {buildGroup, buildTopic} from '../support/builders';
import {buildCluster} from '../support/clusterBuilders';
import {buildAcceptedSource} from '../support/exportSources';
import {listCommands, runActions, runCommands} from './fakeShell';

const PARTITIONS = {partitions: 6, proposedPartitions: 8};
const REPLICATION = {replicationFactor: 1, minInSyncReplicas: 1, proposedReplicationFactor: 3};
const CREATION = {isPendingCreation: true, partitions: 6, replicationFactor: 3, retentionHours: 1};
const RETENTION = {retentionHours: 1, proposedRetentionHours: 2};

function buildSource(platform, topicFields, groups = []) {
  return buildAcceptedSource({
    clusters: [buildCluster([], {platform})],
    topics: [buildTopic({name: 'orders.v1', ...topicFields})],
    groups,
  });
}

function listPlatformSteps(...sourceArguments) {
  const source = buildSource(...sourceArguments);
  return listSteps(source.changes, source);
}

function buildResource(operator) {
  return {operator, name: 'orders', namespace: 'kafka', isManaged: true};
}

describe('Redpanda', () => {
  test.each([
    [PARTITIONS, 'rpk|topic|add-partitions|orders.v1|--num|2'],
    [{...PARTITIONS, name: '-orders'}, 'rpk|topic|add-partitions|--num|2|--|-orders'],
    [
      CREATION,
      'rpk|topic|create|orders.v1|--partitions|6|--replicas|3|--topic-config|retention.ms=3600000',
    ],
    [REPLICATION, 'rpk|topic|alter-config|orders.v1|--set|replication.factor=3'],
    [RETENTION, 'rpk|topic|alter-config|orders.v1|--set|retention.ms=7200000'],
  ])('changes %j with rpk', (topicFields, expectedCall) => {
    expect(runActions(listPlatformSteps('redpanda', topicFields)).calls).toEqual([expectedCall]);
  });

  test('prints the timestamp at an offset before a retention decrease, also of a transaction marker', () => {
    const steps = listPlatformSteps('redpanda', {retentionHours: 2, proposedRetentionHours: 1});
    const {calls} = runCommands(
      ['PARTITION=3 OFFSET=70', ...listCommands(steps[0].checkBefore)],
      steps,
    );

    expect(calls.at(-1)).toBe(
      'rpk|topic|consume|orders.v1|--partitions|3|--offset|70|--num|1|--print-control-records|--format|%d\\n',
    );
  });

  test('sets a quota with rpk', () => {
    const steps = listPlatformSteps('redpanda', {}, [
      buildGroup({produceRate: 1_000, proposedProduceRate: 500}),
    ]);
    const {calls} = runCommands(
      ["CLIENT_ID='web shop' QUOTA_BYTES_PER_SECOND=9", ...listCommands(steps[0].action)],
      steps,
    );

    expect(calls.at(-1)).toBe(
      'rpk|cluster|quotas|alter|--name|client-id=web shop|--add|producer_byte_rate=9',
    );
  });

  test("names none of Kafka's scripts or their output", () => {
    const group = buildGroup({
      produceRate: 1_000,
      proposedProduceRate: 500,
      proposedConsumers: 8,
      proposedAssignor: 'sticky',
      proposedPerConsumerRate: 9_000,
    });
    const runbook = renderRunbook(
      buildSource(
        'redpanda',
        {...PARTITIONS, ...REPLICATION, retentionHours: 900, proposedRetentionHours: 800},
        [group],
      ),
    );

    expect(runbook.match(/^## Step/gm)).toHaveLength(7);
    expect(runbook).not.toMatch(
      /kafka-\S+\.sh|BOOTSTRAP|PartitionCount|ReplicationFactor|Isr|ASSIGNMENT-STRATEGY|--entity/,
    );
  });
});

describe('operators', () => {
  test.each([
    ['strimzi', PARTITIONS, 'spec:\n  partitions: 8'],
    ['strimzi', REPLICATION, 'spec:\n  replicas: 3'],
    ['strimzi', RETENTION, 'spec:\n  config:\n    retention.ms: 7200000'],
    ['confluent', PARTITIONS, 'spec:\n  partitionCount: 8'],
    ['confluent', RETENTION, "spec:\n  configs:\n    retention.ms: '7200000'"],
    ['koperator', REPLICATION, 'spec:\n  replicationFactor: 3'],
    ['aiven', REPLICATION, 'spec:\n  replication: 3'],
    ['aiven', RETENTION, 'spec:\n  config:\n    retention_ms: 7200000'],
  ])('%s gets the manifest lines for %j', (operator, topicFields, expectedText) => {
    const [step] = listPlatformSteps(null, {
      ...topicFields,
      topicResource: buildResource(operator),
    });

    expect(step.action).toContainEqual({kind: 'listing', language: 'yaml', text: expectedText});
  });

  test('Strimzi also gets a merge patch', () => {
    const steps = listPlatformSteps(null, {...PARTITIONS, topicResource: buildResource('strimzi')});

    expect(runActions(steps).calls).toEqual([
      'kubectl|patch|kafkatopic|orders|-n|kafka|--type|merge|-p|{"spec":{"partitions":8}}',
    ]);
  });

  test('Strimzi gets a whole manifest for a new topic', () => {
    const [step] = listPlatformSteps('strimzi', {...CREATION, name: 'Orders_v1'});

    expect(load(step.action[1].text)).toMatchObject({
      metadata: {name: 'orders-v1'},
      spec: {
        topicName: 'Orders_v1',
        partitions: 6,
        replicas: 3,
        config: {'retention.ms': 3_600_000},
      },
    });
  });

  test('another operator gets no command that bypasses it', () => {
    const [step] = listPlatformSteps(null, {
      ...PARTITIONS,
      topicResource: buildResource('koperator'),
    });

    expect(listCommands(step.action)).toEqual([]);
  });

  test('Confluent for Kubernetes, which cannot add partitions, gets the direct command', () => {
    const steps = listPlatformSteps(null, {
      ...PARTITIONS,
      topicResource: buildResource('confluent'),
    });

    expect(runActions(steps).calls).toEqual([
      'kafka-topics.sh|--bootstrap-server|broker:9092|--alter|--topic|orders\\.v1|--partitions|8',
    ]);
  });

  test('a Strimzi workspace without the KafkaTopic does not guess its name', () => {
    const [step] = listPlatformSteps('strimzi', PARTITIONS);

    expect(listCommands(step.action)[0]).toContain(
      'kubectl patch kafkatopic "${RESOURCE:?}" -n "${NAMESPACE:?}"',
    );
  });
});

describe('Confluent Cloud', () => {
  test("changes a topic with Kafka's scripts", () => {
    expect(runActions(listPlatformSteps('confluentCloud', PARTITIONS)).calls).toEqual([
      'kafka-topics.sh|--bootstrap-server|broker:9092|--alter|--topic|orders\\.v1|--partitions|8',
    ]);
  });

  test('has no command for replication or quotas', () => {
    const steps = listPlatformSteps('confluentCloud', REPLICATION, [
      buildGroup({produceRate: 1_000, proposedProduceRate: 500}),
    ]);

    expect(steps.map(step => listCommands([...step.action, ...step.rollback]))).toEqual([[], []]);
  });
});
