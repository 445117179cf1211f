import fc from 'fast-check';
import {buildTopic} from '../../../test/support/builders';
import {
  analyzeTestCluster,
  buildCluster,
  buildPlacement,
} from '../../../test/support/clusterBuilders';
import {runTask} from '../../tasks/runTask';
import {createCluster, NO_LEADER} from '../schemas';
import {simulateFailures} from './failures';

function listFailures(fields) {
  return runTask(simulateFailures(analyzeTestCluster(fields)));
}

test('puts the rack that takes a partition offline before one that only stops writes', () => {
  const failures = listFailures({
    cluster: buildCluster(['a', 'a', 'b', 'b']),
    topics: [buildTopic({partitions: 2, minInSyncReplicas: 2})],
    placements: [
      buildPlacement({
        replicas: [
          [1, 2, 3],
          [3, 4],
        ],
      }),
    ],
  });

  expect(failures.slice(0, 2)).toMatchObject([
    {domain: {rack: 'b'}, offlineCount: 1, belowMinInSyncCount: 0},
    {offlineCount: 0, belowMinInSyncCount: 1},
  ]);
});

test('takes a Redpanda partition offline when it loses its majority', () => {
  const [worstFailure] = listFailures({
    cluster: buildCluster(['a', 'a', 'b'], {platform: 'redpanda'}),
    topics: [buildTopic({partitions: 1})],
    placements: [buildPlacement({replicas: [[1, 2, 3]]})],
  });

  expect(worstFailure).toMatchObject({domain: {rack: 'a'}, offlineCount: 1});
});

describe('with typed counts', () => {
  function findRackFailure(typedRackCount, topicFields = {}) {
    return listFailures({
      cluster: createCluster({typedBrokerCount: 6, typedRackCount}),
      topics: [buildTopic({partitions: 12, peakMBps: 120, minInSyncReplicas: 2, ...topicFields})],
      groupCount: 2,
    }).find(failure => failure.domain.kind === 'rack');
  }

  test('3 replicas survive the loss of one of three racks', () => {
    expect(findRackFailure(3).topics).toEqual([]);
  });

  test('half of the partitions refuse writes after the loss of one of two racks', () => {
    expect(findRackFailure(2)).toMatchObject({offlineCount: 0, belowMinInSyncCount: 6});
  });

  test('a third of the partitions with one replica go offline with one of three racks', () => {
    expect(findRackFailure(3, {replicationFactor: 1}).offlineCount).toBe(4);
  });

  test('four survivors share the traffic of one follower and two groups', () => {
    expect(findRackFailure(3).busiestSurvivor).toMatchObject({inRate: 60e6, outRate: 90e6});
  });
});

const BROKER_IDS = [1, 2, 3, 4, 5, 6];

const partitionArbitrary = fc
  .shuffledSubarray(BROKER_IDS, {minLength: 1, maxLength: 4})
  .chain(replicas =>
    fc.record({
      replicas: fc.constant(replicas),
      inSync: fc.shuffledSubarray(replicas),
      size: fc.integer({min: 1, max: 9}),
    }),
  );

const caseArbitrary = fc.record({
  racks: fc.array(fc.constantFrom('a', 'b', 'c', null), {minLength: 6, maxLength: 6}),
  groupCount: fc.nat(3),
  topics: fc.array(
    fc.record({
      minInSyncReplicas: fc.integer({min: 1, max: 3}),
      peakMBps: fc.nat(50),
      partitions: fc.array(partitionArbitrary, {minLength: 1, maxLength: 5}),
    }),
    {minLength: 1, maxLength: 4},
  ),
});

function getPartitionState(topic, {replicas, inSync}, failedIds) {
  const inSyncCount = inSync.filter(id => !failedIds.includes(id)).length;
  if (inSyncCount === 0) {
    return 'offline';
  }
  return inSyncCount < Math.min(topic.minInSyncReplicas, replicas.length) ? 'readOnly' : 'writable';
}

/** Rebuilds the whole cluster without `failedIds`. The first entry of `inSync` is the leader. */
function simulateByBruteForce({topics, groupCount}, failedIds) {
  const counts = {offline: 0, readOnly: 0};
  const rates = new Map(BROKER_IDS.map(id => [id, {inMBps: 0, outMBps: 0}]));
  for (const topic of topics) {
    const totalSize = topic.partitions.reduce((sum, partition) => sum + partition.size, 0);
    for (const partition of topic.partitions) {
      const state = getPartitionState(topic, partition, failedIds);
      if (state !== getPartitionState(topic, partition, [])) {
        counts[state] += 1;
      }
      if (state !== 'offline') {
        const rate = (topic.peakMBps * partition.size) / totalSize;
        const running = partition.replicas.filter(id => !failedIds.includes(id));
        const leader = [partition.inSync[0], ...partition.replicas].find(
          id => running.includes(id) && partition.inSync.includes(id),
        );
        running.forEach(id => (rates.get(id).inMBps += rate));
        rates.get(leader).outMBps += rate * (running.length - 1 + groupCount);
      }
    }
  }
  return {...counts, busiestMBps: Math.max(...Array.from(rates.values()).flatMap(Object.values))};
}

test('matches a brute-force simulation of every broker and rack', () => {
  fc.assert(
    fc.property(caseArbitrary, input => {
      const failures = listFailures({
        cluster: buildCluster(input.racks),
        topics: input.topics.map((topic, index) =>
          buildTopic({...topic, id: `topic-${index}`, partitions: topic.partitions.length}),
        ),
        placements: input.topics.map(({partitions}, index) =>
          buildPlacement({
            topicId: `topic-${index}`,
            replicas: partitions.map(partition => partition.replicas),
            leaders: partitions.map(partition => partition.inSync[0] ?? NO_LEADER),
            inSyncReplicas: partitions.map(partition => partition.inSync),
            partitionSizes: partitions.map(partition => partition.size),
          }),
        ),
        groupCount: input.groupCount,
      });

      const rackCount = new Set(input.racks.filter(Boolean)).size;
      expect(failures).toHaveLength(6 + (rackCount > 1 ? rackCount : 0));
      for (const {domain, offlineCount, belowMinInSyncCount, busiestSurvivor} of failures) {
        const failedIds = BROKER_IDS.filter(
          id => id === domain.brokerId || input.racks[id - 1] === domain.rack,
        );
        expect(simulateByBruteForce(input, failedIds)).toEqual({
          offline: offlineCount,
          readOnly: belowMinInSyncCount,
          busiestMBps: expect.closeTo(
            Math.max(busiestSurvivor.inRate, busiestSurvivor.outRate) / 1e6,
            6,
          ),
        });
      }
    }),
    {seed: 17, numRuns: 200},
  );
});
