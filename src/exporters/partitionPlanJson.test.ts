import {buildGroup, buildTopic} from '../../test/support/builders';
import {addDecisions, buildExportSource} from '../../test/support/exportSources';
import {serializePartitionPlan} from './partitionPlanJson';

const INCREASED_TOPIC = buildTopic({partitions: 6, proposedPartitions: 12});

function exportChanges(records) {
  return JSON.parse(serializePartitionPlan(buildExportSource(records))).changes;
}

test('describes an accepted increase with its command', () => {
  const records = {...addDecisions({topics: [INCREASED_TOPIC]}), groups: [buildGroup()]};

  expect(exportChanges(records)).toEqual([
    {
      topic: 'orders.v1',
      currentPartitions: 6,
      proposedPartitions: 12,
      requiredPartitions: 8,
      movedKeyFraction: 0.5,
      consumerGroups: ['billing-sync'],
      disposition: 'accepted',
      status: 'accepted',
      owner: 'sre-team',
      decision: {
        id: 'decision-topic-1',
        title: 'Change topic-1',
        decidedAt: '2027-01-09T03:00:00.000Z',
      },
      excluded: false,
      exclusionReason: null,
      command: `kafka-topics.sh --bootstrap-server "$BOOTSTRAP" --alter --topic 'orders\\.v1' --partitions 12`,
    },
  ]);
});

test('gives an undecided increase no command', () => {
  expect(exportChanges({topics: [INCREASED_TOPIC]})).toMatchObject([
    {disposition: 'undecided', owner: null, excluded: false, command: null},
  ]);
});

test.each([
  ['a rejected increase', {}, 'rejected', 'The change was rejected'],
  ['a decrease', {proposedPartitions: 3}, 'accepted', 'Kafka cannot reduce partitions'],
  [
    'an internal topic',
    {name: '__consumer_offsets'},
    'accepted',
    'This topic is internal to Kafka',
  ],
])('excludes %s', (_case, overrides, disposition, exclusionReason) => {
  const records = addDecisions({topics: [{...INCREASED_TOPIC, ...overrides}]}, {disposition});

  expect(exportChanges(records)).toMatchObject([{excluded: true, exclusionReason, command: null}]);
});

test('omits replication changes', () => {
  expect(exportChanges({topics: [buildTopic({proposedReplicationFactor: 4})]})).toEqual([]);
});

test('states how many stored records were unreadable', () => {
  const json = serializePartitionPlan(buildExportSource({}, {unreadableRecordCount: 2}));

  expect(JSON.parse(json).unreadableRecordCount).toBe(2);
});
