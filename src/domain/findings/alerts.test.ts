import {buildTopic} from '../../../test/support/builders';
import {buildEstimate, buildStalledSnapshots} from '../../../test/support/recoveryBuilders';
import {summarizeEstimate} from '../recovery/summarizeRecovery';
import {listGroupAlerts, listTopicAlerts} from './alerts';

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
  [['dataExpires', 'stalledPartition'], {snapshots: buildStalledSnapshots(2)}],
  [['noActiveConsumers'], {consumers: 0, produceRate: 0}],
  [['slowestConsumerOverTarget'], {consumers: 7, lag: 7_200_000}],
  [['needsData'], {lag: null}],
  [['slowestConsumerOverTarget', 'needsData'], {consumers: 7, produceRate: 3_000, lag: null}],
  [['unlinkedTopic'], {topicId: null}],
  [['nearRetention'], {produceRate: 7}],
])('a group has the alerts %j', (expectedAlerts, overrides) => {
  const estimate = buildEstimate(overrides);

  expect(listGroupAlerts(estimate.workload.group, summarizeEstimate(estimate), false)).toEqual(
    expectedAlerts,
  );
});
