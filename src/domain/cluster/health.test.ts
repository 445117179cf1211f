import {buildTopic} from '../../../test/support/builders';
import {buildCluster, buildPlacement} from '../../../test/support/clusterBuilders';
import {NO_LEADER} from '../schemas';
import {createPlacementSummarizer, getTopicHealth} from './health';

function getHealth({racks = ['a', 'b', 'c', 'a'], minInSyncReplicas = 2, ...placementFields}) {
  const placement = buildPlacement({replicas: [[1, 2, 3]], ...placementFields});
  const placementSummary = createPlacementSummarizer(buildCluster(racks).brokers)(placement, 1);
  return getTopicHealth(buildTopic({partitions: 1, minInSyncReplicas, placementSummary}));
}

test('finds nothing in a replicated partition that spans every rack', () => {
  expect(getHealth({})).toEqual({
    offlineCount: 0,
    belowMinInSyncCount: 0,
    underReplicatedCount: 0,
    sharedRackCount: 0,
  });
});

test('counts a partition without a leader only as offline', () => {
  expect(getHealth({leaders: [NO_LEADER], inSyncReplicas: [[1]]})).toMatchObject({
    offlineCount: 1,
    belowMinInSyncCount: 0,
  });
});

test.each([
  [1, 0],
  [2, 0],
  [3, 1],
])(
  'with min.insync.replicas %i and 2 in sync, counts %i below the minimum',
  (minInSyncReplicas, expectedCount) => {
    expect(getHealth({minInSyncReplicas, inSyncReplicas: [[1, 2]]})).toMatchObject({
      belowMinInSyncCount: expectedCount,
      underReplicatedCount: 1,
    });
  },
);

test('caps min.insync.replicas at the replica count', () => {
  expect(getHealth({replicas: [[1]]}).belowMinInSyncCount).toBe(0);
});

test('does not count a replica that a reassignment is adding as missing', () => {
  const health = getHealth({
    replicas: [[4, 2, 3, 1]],
    inSyncReplicas: [[1, 2, 3]],
    runningReassignments: [{partition: 0, addingReplicas: [4], removingReplicas: [1]}],
  });

  expect(health.underReplicatedCount).toBe(0);
});

test('counts two replicas in one rack while another rack has none', () => {
  expect(getHealth({replicas: [[1, 4, 2]]}).sharedRackCount).toBe(1);
});

test('accepts a shared rack when there are fewer racks than replicas', () => {
  expect(getHealth({racks: ['a', 'b', 'a']}).sharedRackCount).toBe(0);
});

test('does not treat brokers without a rack as sharing one', () => {
  expect(getHealth({racks: [null, null, 'a', 'b', 'c']}).sharedRackCount).toBe(0);
});
