import {buildGroup, buildTopic} from '../../test/support/builders';
import {buildCluster, buildPlacement} from '../../test/support/clusterBuilders';
import {buildAcceptedSource, buildExportSource} from '../../test/support/exportSources';
import {buildTraffic} from '../../test/support/trafficBuilders';
import {renderReport} from './report/renderReport';
import {renderRunbook} from './runbook/renderRunbook';
import {serializeTopicChanges} from './topicChangeCsv';

const BROKER_PROPOSAL = {clusters: [buildCluster(['a', 'b', 'c'], {proposedBrokerCount: 6})]};

/** 1 TB on a disk of 2 TB, growing by 105 GB a day. */
function buildFillingRecords(topicFields = {}, rack = 'a') {
  return {
    clusters: [buildCluster([rack], {diskBytes: 2e12})],
    topics: [
      buildTopic({
        partitions: 1,
        retentionHours: -1,
        traffic: buildTraffic({bytesIn: 105e9 / 86_400}),
        ...topicFields,
      }),
    ],
    placements: [buildPlacement({replicas: [[1]], partitionSizes: [1e12]})],
  };
}

test('writes a step for an accepted broker count', () => {
  expect(renderRunbook(buildAcceptedSource(BROKER_PROPOSAL))).toContain('Start 3 brokers');
});

test('writes no step for an undecided broker count', () => {
  expect(renderRunbook(buildExportSource(BROKER_PROPOSAL))).not.toContain('Start 3 brokers');
});

test.each([
  [3, true],
  [2, false],
])(
  'for %d brokers and a topic with 3 replicas, writing the step is %s',
  (proposedBrokerCount, hasStep) => {
    const source = buildAcceptedSource({
      clusters: [buildCluster(['a', 'b', 'c', 'd'], {proposedBrokerCount})],
      topics: [buildTopic({replicationFactor: 3})],
    });

    expect(renderRunbook(source).includes('stop one broker at a time')).toBe(hasStep);
  },
);

test('lists the broker count in the change CSV', () => {
  expect(serializeTopicChanges(buildAcceptedSource(BROKER_PROPOSAL))).toContain(
    ',broker_count,3,6,',
  );
});

test.each([
  [6, true],
  [0.5, false],
])(
  'for a retention of %d h and a group 1 h behind, writing the command is %s',
  (proposedRetentionHours, hasCommand) => {
    const source = buildAcceptedSource({
      topics: [buildTopic({proposedRetentionHours})],
      groups: [buildGroup()],
    });

    expect(renderRunbook(source).includes('--add-config')).toBe(hasCommand);
  },
);

test('checks the offsets of unknown groups before a retention decrease', () => {
  const source = buildAcceptedSource({topics: [buildTopic({proposedRetentionHours: 6})]});

  expect(renderRunbook(source)).toMatch(/--describe --all-groups[^]*--add-config/);
});

test("puts a filling disk in the report's summary", () => {
  const [summary] = renderReport(buildExportSource(buildFillingRecords())).split('</section>');

  expect(summary).toContain('Broker 1 is full in 9 days');
});

test("reports a proposed retention's effect on each broker", () => {
  const report = renderReport(buildExportSource(buildFillingRecords({proposedRetentionHours: 96})));

  // Four days and one segment are 421 GB, which is 21.05% and rounds up.
  expect(report).toMatch(/Broker 1: 50%\s→\s22%/);
});

test('reports a partition that outgrows a disk', () => {
  // 30 days at 105 GB a day are 3.15 TB.
  const report = renderReport(buildExportSource(buildFillingRecords({retentionHours: 720})));

  expect(report).toContain('One partition outgrows a disk');
});

test('suggests a disk size that holds the largest partition', () => {
  const clusters = [buildCluster(['a', 'b'], {diskBytes: 1.5e12})];
  const records = {...buildFillingRecords({retentionHours: 720, replicationFactor: 1}), clusters};

  // 3.15 TB ÷ 85% is 3.71 TB, which rounds up.
  expect(renderReport(buildExportSource(records))).toMatch(
    /grow each disk from 1.5\sTB to 3.8\sTB/,
  );
});

test('keeps a rack name as text in the report', () => {
  expect(renderReport(buildExportSource(buildFillingRecords({}, '<i>a</i>')))).toContain(
    '&#60;i&#62;a',
  );
});
