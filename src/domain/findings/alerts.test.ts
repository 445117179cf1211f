import {
  buildAssumptions,
  buildGroup,
  buildTopic,
  TEST_TIMESTAMP,
} from '../../../test/support/builders';
import {summarizeRecovery} from '../recovery/summarizeRecovery';
import {listGroupAlerts, listTopicAlerts} from './alerts';

const STALLED_SNAPSHOT = {
  capturedAt: TEST_TIMESTAMP,
  hasSourceTimestamp: true,
  groupState: 'stable',
  totalMemberCount: 4,
  partitions: [],
  stalledPartitions: [2],
};

test.each([
  [[], {}],
  [['singleReplica'], {replicationFactor: 1}],
  [['needsData'], {peakMBps: null}],
])('a topic has the alerts %j with %j', (expectedAlerts, overrides) => {
  expect(listTopicAlerts(buildTopic(overrides), false)).toEqual(expectedAlerts);
});

test.each([
  [[], {}],
  [['dataExpires'], {produceRate: 3_000}],
  [['dataExpires', 'stalledPartition'], {snapshot: STALLED_SNAPSHOT}],
  [['noActiveConsumers'], {consumers: 0, produceRate: 0}],
  [['slowestConsumerOverTarget'], {consumers: 7, lag: 7_200_000}],
  [['needsData'], {lag: null}],
  [['slowestConsumerOverTarget', 'needsData'], {consumers: 7, produceRate: 3_000, lag: null}],
  [['unlinkedTopic'], {topicId: null}],
  [['sharedConsumers'], {kafkaGroupId: 'billing'}],
])('a group has the alerts %j', (expectedAlerts, overrides) => {
  const group = buildGroup(overrides);
  const recovery = summarizeRecovery(group, buildTopic(), 'current');

  expect(listGroupAlerts(group, recovery, buildAssumptions(), false)).toEqual(expectedAlerts);
});
