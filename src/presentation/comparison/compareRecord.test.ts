import {buildGroup, buildTopic, buildWorkspaceData} from '../../../test/support/builders';
import {buildCluster} from '../../../test/support/clusterBuilders';
import {listWorkspaceFindings} from '../../domain/findings/workspaceFindings';
import {createEntityLookup} from '../../domain/workspace/workspaceData';
import {compareRecord, filterChangedRows} from './compareRecord';

function compareDefaultRecord(recordId, {topic = {}, group = {}, clusters = []}) {
  const data = buildWorkspaceData({
    topics: [buildTopic(topic)],
    groups: [buildGroup(group)],
    clusters,
  });
  const finding = listWorkspaceFindings(data).find(({id}) => id === recordId);
  return compareRecord(finding, createEntityLookup(data), data.assumptions);
}

/** Returns the current, proposed and delta texts of the row with `label`. */
function findCells({rows}, label) {
  const row = rows.find(candidate => candidate.label === label);
  return row && [row.currentText, row.proposedText, row.deltaText];
}

describe('a topic', () => {
  test.each([
    ['Partitions', {partitions: 6, proposedPartitions: 8}, ['6', '8', '+2']],
    ['Partitions', {partitions: 12, proposedPartitions: 8}, ['12', '8', '−4']],
    ['Partitions', {}, ['8', '8', '']],
    ['Replication factor', {replicationFactor: null, proposedReplicationFactor: 3}, ['–', '3', '']],
    ['Headroom', {partitions: 6, proposedPartitions: 8}, ['−16%', '12%', '+28']],
    ['Headroom', {peakMBps: null}, ['–', '–', '']],
    [
      'Disk at peak, TB',
      {replicationFactor: 2, proposedReplicationFactor: 3},
      ['60.48', '90.72', '+30.24'],
    ],
    ['Disk at peak, GB', {peakMBps: 1, retentionHours: 1}, ['10.8', '10.8', '']],
    ['Disk at peak', {cleanupPolicy: 'compact'}, ['–', '–', '']],
    ['Keys moved', {partitions: 6, proposedPartitions: 8}, ['', '75%', '']],
    ['Keys moved', {partitions: 12, proposedPartitions: 8}, undefined],
  ])('row "%s" with %j is %j', (label, topic, expectedCells) => {
    expect(findCells(compareDefaultRecord('topic-1', {topic}), label)).toEqual(expectedCells);
  });

  test('compares a proposed retention with the cluster default that it replaces', () => {
    const comparison = compareDefaultRecord('topic-1', {
      topic: {retentionHours: null, proposedRetentionHours: 24},
      clusters: [buildCluster(['a'], {defaultRetentionHours: 168})],
    });

    expect(findCells(comparison, 'Disk at peak, TB')).toEqual(['90.72', '12.96', '−77.76']);
  });

  test('is scored with its proposals in the proposed scenario', () => {
    const comparison = compareDefaultRecord('topic-1', {
      topic: {partitions: 6, proposedPartitions: 8},
    });

    expect(comparison).toMatchObject({currentRisk: {score: 40}, proposedRisk: {score: 0}});
  });

  test('scores a partition decrease in the proposed scenario only', () => {
    const comparison = compareDefaultRecord('topic-1', {
      topic: {partitions: 12, proposedPartitions: 8},
    });

    expect(comparison).toMatchObject({currentRisk: {score: 0}, proposedRisk: {score: 15}});
  });

  test('has a row for a proposed retention, which changes its disk', () => {
    const comparison = compareDefaultRecord('topic-1', {topic: {proposedRetentionHours: 72}});

    expect(findCells(comparison, 'Retention')).toEqual(['7 d', '3 d', '−4 d']);
    expect(findCells(comparison, 'Disk at peak, TB')).toEqual(['90.72', '38.88', '−51.84']);
  });
});

describe('a group', () => {
  test.each([
    [{group: {proposedConsumers: 8}}, ['60 min', '20 min', '−40 min']],
    [{group: {proposedConsumers: 7}}, ['60 min', '60 min', '']],
    [{group: {produceRate: 3_000, proposedConsumers: 8}}, ['Never', '60 min', '']],
    [{group: {consumers: 8}, topic: {proposedPartitions: 16}}, ['20 min', '40 min', '+20 min']],
    [{topic: {proposedPartitions: 2}}, ['60 min', '60 min', '']],
    [{group: {lag: null, proposedConsumers: 8}}, ['Unknown', 'Unknown', '']],
  ])('with %j has the assignment estimates %j', (overrides, expectedCells) => {
    expect(findCells(compareDefaultRecord('group-1', overrides), 'Time to drain')).toEqual(
      expectedCells,
    );
  });

  test('is scored by the aggregate estimate', () => {
    const comparison = compareDefaultRecord('group-1', {
      group: {produceRate: 3_000, proposedConsumers: 7},
    });

    expect(comparison).toMatchObject({currentRisk: {score: 80}, proposedRisk: {score: 30}});
  });

  test('has the alert of a proposal that scores 0 but drains in 9 hours', () => {
    const comparison = compareDefaultRecord('group-1', {
      topic: {partitions: 6, proposedPartitions: 11},
      group: {consumers: 10, perConsumerRate: 200, lag: 1_800_000},
    });

    expect(comparison).toMatchObject({
      proposedRisk: {score: 0},
      proposedAlerts: ['slowestConsumerOverTarget'],
    });
  });

  test('shows a small rate in its own unit', () => {
    const comparison = compareDefaultRecord('group-1', {
      group: {produceRate: 1, proposedProduceRate: 10 / 3_600},
    });

    expect(findCells(comparison, 'Produce rate').slice(0, 2)).toEqual(['1 msgs/s', '10 msgs/h']);
  });

  test('shortens a rate of eight digits, and keeps a smaller one exact', () => {
    const comparison = compareDefaultRecord('group-1', {
      group: {produceRate: 48_512_000, proposedProduceRate: 9_500_000},
    });

    expect(findCells(comparison, 'Produce rate, msgs/s')).toEqual([
      '48.512M',
      '9,500,000',
      '−39.012M',
    ]);
  });

  test('keeps an unchanged drain time among its changed rows', () => {
    const {rows} = compareDefaultRecord('group-1', {group: {proposedConsumers: 7}});

    expect(filterChangedRows(rows).map(row => row.label)).toEqual(['Consumers', 'Time to drain']);
  });
});
