import {buildGroup, buildTopic} from '../../../test/support/builders';
import {
  analyzeTestCluster,
  buildCluster,
  buildPlacement,
} from '../../../test/support/clusterBuilders';
import {createEntityLookup} from '../workspace/workspaceData';
import {listRetentionReliefs} from './retentionRelief';

/** One steady topic of 7 days fills 98% of a disk of 1 TB. */
function listSuggestedHours(topicFields = {}, groups = [], diskLimit = 0.85) {
  const topics = [buildTopic({partitions: 1, ...topicFields})];
  const analysis = analyzeTestCluster({
    cluster: buildCluster(['a'], {diskBytes: 1e12}),
    topics,
    placements: [buildPlacement({replicas: [[1]], partitionSizes: [0.98e12]})],
    assumptions: {diskLimit},
  });
  const lookup = {...createEntityLookup({topics, groups}), listTopicGroups: () => groups};
  return listRetentionReliefs(analysis, analysis.brokers[0], lookup).map(
    relief => relief.retentionHours,
  );
}

test.each([
  [0.85, 120],
  [0.5, 72],
])('suggests the longest common retention within a limit of %d', (diskLimit, expectedHours) => {
  expect(listSuggestedHours({}, [], diskLimit)).toEqual([expectedHours]);
});

test('suggests nothing while a group is 6 days behind', () => {
  expect(listSuggestedHours({}, [buildGroup({lag: 518_400_000})])).toEqual([]);
});

test('suggests nothing for the changelog of a Kafka Streams application', () => {
  expect(listSuggestedHours({name: 'billing-totals-changelog'})).toEqual([]);
});
