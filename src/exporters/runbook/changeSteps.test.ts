import {buildGroup, buildTopic} from '../../../test/support/builders';
import {
  addDecisions,
  buildAcceptedSource,
  buildExportSource,
} from '../../../test/support/exportSources';
import {createSubscription} from '../../domain/schemas';
import {renderRunbook} from './renderRunbook';

const STRIMZI_RESOURCE = {operator: 'strimzi', name: 'orders', namespace: 'kafka', isManaged: true};

function renderAccepted(topic, group = {}) {
  return renderRunbook(
    buildAcceptedSource({topics: [buildTopic(topic)], groups: [buildGroup(group)]}),
  );
}

describe('retention', () => {
  test.each([
    [{proposedRetentionHours: 336}, 'retention.ms=1209600000'],
    [{proposedRetentionHours: 1 / 6}, 'retention.ms=600000'],
    [{proposedRetentionHours: -1}, 'retention.ms=-1'],
    [{proposedRetentionBytes: 10e9}, 'retention.bytes=10000000000'],
  ])('%j sets %s', (topic, expectedConfig) => {
    expect(renderAccepted(topic, {lag: 0})).toContain(
      `--entity-name orders.v1 --add-config ${expectedConfig}\n`,
    );
  });

  test("a decrease is permanent, and checks the oldest unread message's timestamp first", () => {
    expect(renderAccepted({proposedRetentionHours: 72})).toMatch(
      /Cannot be undone[^]*print\.timestamp=true[^]*--alter/,
    );
  });

  test.each([
    [336, 'Step 1: Change the retention'],
    [72, 'Step 2: Change the retention'],
  ])('%d hours beside a scale-up is "%s"', (proposedRetentionHours, expectedHeading) => {
    expect(renderAccepted({proposedRetentionHours}, {proposedConsumers: 8})).toContain(
      expectedHeading,
    );
  });

  test.each([
    [true, `--type merge -p '{"spec":{"config":{"retention.ms":1209600000}}}'`],
    [false, '--add-config retention.ms=1209600000'],
  ])('a KafkaTopic with isManaged=%p gets %s', (isManaged, expectedCommand) => {
    const topic = {proposedRetentionHours: 336, topicResource: {...STRIMZI_RESOURCE, isManaged}};

    expect(renderAccepted(topic)).toContain(expectedCommand);
  });
});

test('partitions for an internal topic of Kafka Streams get a warning before the command', () => {
  expect(renderAccepted({name: 'totals-changelog', proposedPartitions: 12})).toMatch(
    /internal topic of Kafka Streams[^]*--alter/,
  );
});

test('an assignor change names the class to configure', () => {
  expect(renderAccepted({}, {proposedAssignor: 'roundrobin'})).toContain(
    '`org.apache.kafka.clients.consumer.RoundRobinAssignor`',
  );
});

test("a replica increase on one of Kafka's internal topics gets a step", () => {
  const topic = {name: '__consumer_offsets', replicationFactor: 1, proposedReplicationFactor: 3};

  expect(renderAccepted(topic)).toContain(
    'Step 1: Change the replication factor of `__consumer_offsets` from 1 to 3',
  );
});

test("Strimzi's reconciliation is paused around a throttled reassignment", () => {
  expect(renderAccepted({proposedReplicationFactor: 4, topicResource: STRIMZI_RESOURCE})).toMatch(
    /pause-reconciliation=true[^]*--execute --throttle[^]*kubectl patch kafkatopic[^]*pause-reconciliation-/,
  );
});

test('a restart of consumers follows a warning about auto-commit in librdkafka', () => {
  expect(renderAccepted({}, {proposedConsumers: 2})).toContain('`enable.auto.offset.store=false`');
});

describe('throttle', () => {
  test('of 10 messages an hour is not printed as 0', () => {
    expect(renderAccepted({}, {proposedProduceRate: 10 / 3_600})).toContain(
      'Throttle the producers of `orders.v1` to 10 msgs/h',
    );
  });

  test('checks the user quotas before it sets a client-id quota', () => {
    expect(renderAccepted({}, {proposedProduceRate: 400})).toMatch(
      /--describe --entity-type users[^]*producer_byte_rate/,
    );
  });

  test('keeps the accepted rate of each topic after their traffic has shifted', () => {
    const buildGroups = (ordersRate, returnsRate) => [
      {
        ...buildGroup({proposedProduceRate: 2_000}),
        subscriptions: [
          createSubscription({topicName: 'orders', produceRate: ordersRate}),
          createSubscription({topicName: 'returns', produceRate: returnsRate}),
        ],
      },
    ];
    const {decisions} = addDecisions({groups: buildGroups(3_000, 1_000)});

    const runbook = renderRunbook(
      buildExportSource({groups: buildGroups(2_000, 2_000), decisions}),
    );

    expect(runbook).toContain(
      '1. Throttle the producers of `orders` to 1,500 msgs/s\n2. Throttle the producers of `returns` to 500 msgs/s',
    );
  });
});
