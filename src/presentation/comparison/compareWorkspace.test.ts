import {
  buildAssumptions,
  buildGroup,
  buildTopic,
  buildWorkspaceData,
} from '../../../test/support/builders';
import {buildPlacement} from '../../../test/support/clusterBuilders';
import {addDecisions} from '../../../test/support/exportSources';
import {createTopicSummarizer} from '../../domain/cluster/health';
import {createDecisionLookup} from '../../domain/decisions/decisionLookup';
import {listWorkspaceFindings} from '../../domain/findings/workspaceFindings';
import {compareWorkspace} from './compareWorkspace';

function compareRecords(records) {
  const data = buildWorkspaceData(records);
  return compareWorkspace(
    listWorkspaceFindings(data),
    createDecisionLookup(data),
    data.assumptions,
  );
}

test.each([
  ['no record without proposals', {}, {}, []],
  ['a group with a proposal', {}, {proposedConsumers: 8}, ['billing-sync']],
  [
    'a topic and its group after an increase',
    {proposedPartitions: 12},
    {},
    ['billing-sync', 'orders.v1'],
  ],
  ['only the topic after a decrease', {proposedPartitions: 4}, {}, ['orders.v1']],
])('lists as changed %s', (_description, topic, group, expectedNames) => {
  const {changedFindings} = compareRecords({
    topics: [buildTopic(topic)],
    groups: [buildGroup(group)],
  });

  expect(changedFindings.map(finding => finding.name)).toEqual(expectedNames);
});

test('totals partition replicas and disk over changed and unchanged topics', () => {
  const topics = [
    buildTopic(),
    buildTopic({
      id: 'topic-2',
      name: 'refunds.v1',
      partitions: 6,
      proposedPartitions: 8,
      replicationFactor: 2,
      proposedReplicationFactor: 3,
    }),
  ];

  expect(compareRecords({topics}).totalRows).toMatchObject([
    {label: 'Partition replicas', currentText: '36', proposedText: '48', deltaText: '+12'},
    {label: 'Disk at peak, TB', currentText: '151.2', proposedText: '181.44', deltaText: '+30.24'},
  ]);
});

test('a partition decrease does not lower the replica total', () => {
  const {totalRows} = compareRecords({topics: [buildTopic({proposedPartitions: 4})]});

  expect(totalRows[0]).toMatchObject({currentText: '24', proposedText: '24'});
});

test('the totals leave out a rejected change, and say so', () => {
  const records = addDecisions(
    {topics: [buildTopic({proposedPartitions: 16})]},
    {disposition: 'rejected'},
  );

  const {totalRows, totalNotes} = compareRecords(records);

  expect(totalRows[0]).toMatchObject({currentText: '24', proposedText: '24'});
  expect(totalNotes).toContain('Leaves out 1 rejected or excluded change.');
});

test('the disk total names the growth that its current figure includes', () => {
  const {totalRows} = compareRecords({
    topics: [buildTopic()],
    assumptions: buildAssumptions({growthPercent: 50}),
  });

  expect(totalRows[1]).toMatchObject({
    label: 'Disk at peak with 50% growth, TB',
    currentText: '136.08',
  });
});

test('a total is unknown, not 0, when no topic has the figure', () => {
  const {totalRows} = compareRecords({topics: [buildTopic({replicationFactor: null})]});

  expect(totalRows).toMatchObject([{proposedText: '–'}, {proposedText: '–'}]);
});

test('the notes count the topics that each total omits', () => {
  const topics = [
    buildTopic(),
    buildTopic({id: 'topic-2', name: 'unlimited', retentionHours: -1}),
    buildTopic({id: 'topic-3', name: 'unknown', replicationFactor: null}),
  ];

  expect(compareRecords({topics}).totalNotes.slice(1)).toEqual([
    'No disk figure for 2 topics.',
    'No replica count for 1 topic.',
  ]);
});

test('the notes state the growth assumption', () => {
  const {totalNotes} = compareRecords({
    topics: [buildTopic()],
    assumptions: buildAssumptions({growthPercent: 50}),
  });

  expect(totalNotes).toEqual(['Disk is an upper bound at sustained peak, with 50% growth.']);
});

test('a workspace without topics has no totals', () => {
  expect(compareRecords({groups: [buildGroup({topicId: null})]})).toMatchObject({
    totalRows: [],
    totalNotes: [],
  });
});

describe('a topic whose partitions have 3, 2 and 1 replicas', () => {
  function listTotals(proposals) {
    // 3 MB/s for 10,000 s is 10 GB for each replica of a partition.
    const fields = {
      partitions: 3,
      replicationFactor: 3,
      peakMBps: 3,
      retentionHours: 10_000 / 3_600,
    };
    const topic = createTopicSummarizer([])(
      buildTopic({...fields, ...proposals}),
      buildPlacement({replicas: [[1, 2, 3], [1, 2], [1]]}),
    );
    const {totalRows} = compareRecords({
      topics: [topic],
      assumptions: buildAssumptions({growthPercent: 0}),
    });
    return totalRows.map(({currentText, proposedText}) => [currentText, proposedText]);
  }

  test('counts the replicas and the disk that it has', () => {
    expect(listTotals({})).toEqual([
      ['6', '6'],
      ['60', '60'],
    ]);
  });

  test('has a proposed factor on every partition', () => {
    expect(listTotals({proposedReplicationFactor: 4})).toEqual([
      ['6', '12'],
      ['60', '120'],
    ]);
  });

  test('gives new partitions the factor of the first', () => {
    expect(listTotals({proposedPartitions: 5})[0]).toEqual(['6', '12']);
  });
});

test('uses a factor that was typed after a placement with equal replica counts', () => {
  const placement = buildPlacement({
    replicas: [
      [1, 2, 3],
      [2, 3, 1],
    ],
  });
  const topic = createTopicSummarizer([])(
    buildTopic({partitions: 2, replicationFactor: 3}),
    placement,
  );

  const {totalRows} = compareRecords({topics: [{...topic, replicationFactor: 2}]});

  expect(totalRows[0].currentText).toBe('4');
});
