import Papa from 'papaparse';
import {buildGroup, buildTopic} from '../../test/support/builders';
import {addDecisions, buildExportSource} from '../../test/support/exportSources';
import {DISCLAIMER} from '../presentation/disclaimer';
import {serializeTopicChanges} from './topicChangeCsv';

const INCREASED_TOPIC = buildTopic({partitions: 6, proposedPartitions: 8});

function exportRows(records) {
  const csv = serializeTopicChanges(buildExportSource(records));
  return Papa.parse(csv, {header: true, skipEmptyLines: true}).data;
}

test('describes an accepted partition increase', () => {
  expect(exportRows(addDecisions({topics: [INCREASED_TOPIC]}))).toEqual([
    {
      topic: 'orders.v1',
      field: 'partitions',
      current: '6',
      proposed: '8',
      keys_moved_percent: '75',
      current_risk_score: '40',
      proposed_risk_score: '0',
      topic_owner: 'payments-team',
      disposition: 'accepted',
      status: 'accepted',
      owner: 'sre-team',
      decision: 'Change topic-1',
      decided_at: '2027-01-09T03:00:00.000Z',
      excluded: 'false',
      exclusion_reason: '',
      disclaimer: DISCLAIMER,
    },
  ]);
});

test('writes one row per changed topic field and none for groups', () => {
  const rows = exportRows({
    topics: [buildTopic({proposedPartitions: 12, proposedReplicationFactor: 4})],
    groups: [buildGroup({proposedConsumers: 8})],
  });

  expect(rows.map(row => row.field)).toEqual(['partitions', 'replication_factor']);
});

test('marks a change without a decision as undecided', () => {
  expect(exportRows({topics: [INCREASED_TOPIC]})).toMatchObject([
    {disposition: 'undecided', owner: ''},
  ]);
});

test('leaves an unknown current value empty', () => {
  const topic = buildTopic({replicationFactor: null, proposedReplicationFactor: 3});

  expect(exportRows({topics: [topic]})).toMatchObject([{current: '', proposed: '3'}]);
});

test('marks a partition decrease as excluded, with the reason', () => {
  expect(exportRows({topics: [buildTopic({proposedPartitions: 4})]})).toMatchObject([
    {excluded: 'true', exclusion_reason: 'Kafka cannot reduce partitions'},
  ]);
});

test('writes one row with only the disclaimer when nothing changes', () => {
  const rows = exportRows({topics: [buildTopic()]});

  const filledCells = rows.map(row => Object.entries(row).filter(([, value]) => value !== ''));
  expect(filledCells).toEqual([[['disclaimer', DISCLAIMER]]]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '\r=1', ' =1', '=1+1\nsecond line'])(
  'prefixes the formula %j with an apostrophe',
  formula => {
    const [row] = exportRows({topics: [{...INCREASED_TOPIC, owner: formula}]});

    expect(row.topic_owner).toBe(`'${formula}`);
  },
);

test('prefixes a topic name that starts with "-" with an apostrophe', () => {
  expect(exportRows({topics: [{...INCREASED_TOPIC, name: '-A1'}]})[0].topic).toBe("'-A1");
});
