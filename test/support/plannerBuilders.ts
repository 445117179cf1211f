import fc from 'fast-check';
import {planReassignment} from '../../src/domain/reassignment/planReassignment';
import {runTask} from '../../src/tasks/runTask';

/**
 * `racks` has one character for each broker, from id 1, and "-" for no rack. Each of `partitions`
 * is `[replicas, sizeBytes, topic]`.
 */
export function buildPlannerInput({
  racks,
  partitions,
  diskBytes = 100,
  otherBytes = [],
  fencedIds = [],
  minInSyncReplicas = {},
  maxBatchSize = null,
  replicationFactors = {},
  ...goal
}) {
  return {
    brokers: [...racks].map((rack, index) => ({
      id: index + 1,
      rack: rack === '-' ? null : rack,
      diskBytes: Array.isArray(diskBytes) ? diskBytes[index] : diskBytes,
      otherBytes: otherBytes[index] ?? 0,
      isFenced: fencedIds.includes(index + 1),
    })),
    partitions: partitions.map(([replicas, sizeBytes, topic = 'orders'], partition) => ({
      topic,
      partition,
      replicas,
      leaderId: replicas[0],
      sizeBytes,
      writeBytesPerSecond: null,
    })),
    minInSyncReplicas: new Map(Object.entries(minInSyncReplicas)),
    maxBatchSize,
    goal: {
      removedBrokerIds: [],
      replicationFactors: new Map(Object.entries(replicationFactors)),
      maxDiskUtilization: 0.85,
      relievesDisks: true,
      balanceTolerance: null,
      repairsRackSpread: true,
      balancesLeaders: false,
      ...goal,
    },
  };
}

export function repeatPartition(count, partition) {
  return Array.from({length: count}, () => partition);
}

export function runPlanner(input) {
  return runTask(planReassignment(input));
}

/** Random placements and goals, on disks that the data fills to between 45% and 80% at the end. */
export function createPlannerInputArbitrary({
  rackLayouts,
  minPartitionCount,
  maxPartitionCount,
  tolerances,
}) {
  return fc.tuple(fc.constantFrom(...rackLayouts), fc.nat(1)).chain(([racks, newBrokerCount]) => {
    const usedIds = Array.from({length: racks.length - newBrokerCount}, (_, index) => index + 1);
    const partition = fc.tuple(
      fc.shuffledSubarray(usedIds, {minLength: 1, maxLength: 3}),
      fc.noBias(fc.integer({min: 1, max: 1_000})),
      fc.constantFrom('orders', 'payments'),
    );
    return fc
      .record({
        partitions: fc.array(partition, {
          minLength: minPartitionCount,
          maxLength: maxPartitionCount,
        }),
        removedBrokerIds: fc.subarray(usedIds, {maxLength: 1}),
        factor: fc.constantFrom(null, null, 1, 2, 3),
        balanceTolerance: fc.constantFrom(...tolerances),
        utilization: fc.constantFrom(0.45, 0.6, 0.7, 0.75, 0.8),
        maxBatchSize: fc.constantFrom(null, 3),
      })
      .map(({factor, utilization, ...fields}) => {
        const totalBytes = fields.partitions.reduce(
          (sum, [replicas, size, topic]) =>
            sum + size * ((topic === 'orders' && factor) || replicas.length),
          0,
        );
        const brokerCount = racks.length - fields.removedBrokerIds.length;
        return buildPlannerInput({
          ...fields,
          racks,
          diskBytes: Math.ceil(totalBytes / brokerCount / utilization),
          replicationFactors: factor === null ? {} : {orders: factor},
          balancesLeaders: true,
        });
      });
  });
}
