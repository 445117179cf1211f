import {sumPartitionSizes} from '../../../domain/cluster/partitionLoads';
import {SECONDS_PER_DAY} from '../../../domain/cluster/units';
import {createPlacement} from '../../../domain/schemas';
import type {Placement, ReplicaSizes, Topic} from '../../../domain/schemas';
import type {ParsedPlacement} from '../../cluster/types';
import type {TopicObservation} from './topicObservations';

export type MergeContext = {
  importedAt: string;
  measuredAt: string;
  /** The brokers whose log directories the input lists. */
  measuredBrokerIds: ReadonlySet<number>;
};

function mapPartitions<Value>(
  partitionCount: number,
  getValue: (partition: number) => Value,
): Value[] {
  const values: Value[] = [];
  for (let partition = 0; partition < partitionCount; partition++) {
    values.push(getValue(partition));
  }
  return values;
}

/** Returns the latest stored size that is at least a day older than `measuredAt`, else the oldest. */
function selectBaseline(stored: ReplicaSizes | null, measuredAt: string): ReplicaSizes['baseline'] {
  if (stored === null) {
    return null;
  }
  const byteCount = sumPartitionSizes(stored, stored.byteCounts.length);
  const latest = byteCount === null ? null : {measuredAt: stored.measuredAt, byteCount};
  const elapsedSeconds = (Date.parse(measuredAt) - Date.parse(stored.measuredAt)) / 1_000;
  return elapsedSeconds >= SECONDS_PER_DAY
    ? (latest ?? stored.baseline)
    : (stored.baseline ?? latest);
}

/** A broker that the input does not list is stopped or was not asked, so its stored sizes remain. */
function mergeSizes(
  placement: Placement,
  observed: NonNullable<TopicObservation['sizes']>,
  partitionCount: number,
  {measuredAt, measuredBrokerIds}: MergeContext,
): ReplicaSizes {
  const stored = placement.sizes;
  const brokerIds = mapPartitions(partitionCount, partition => observed.brokerIds[partition] ?? []);
  const byteCounts = mapPartitions(
    partitionCount,
    partition => observed.byteCounts[partition] ?? [],
  );
  stored?.brokerIds.slice(0, partitionCount).forEach((storedBrokerIds, partition) =>
    storedBrokerIds.forEach((brokerId, replicaIndex) => {
      if (
        !measuredBrokerIds.has(brokerId) &&
        (placement.replicas[partition]?.includes(brokerId) ?? true)
      ) {
        brokerIds[partition]?.push(brokerId);
        byteCounts[partition]?.push(stored.byteCounts[partition]?.[replicaIndex] ?? 0);
      }
    }),
  );
  return {measuredAt, brokerIds, byteCounts, baseline: selectBaseline(stored, measuredAt)};
}

function includesAll(brokerIds: readonly number[], otherIds: readonly number[]): boolean {
  return otherIds.every(brokerId => brokerIds.includes(brokerId));
}

/** Returns the description of `partition` that holds after the import, or null if none does. */
function selectDescription(
  stored: Placement | undefined,
  {placement, sizes}: TopicObservation,
  partition: number,
): ParsedPlacement | null {
  const storedReplicas = stored?.replicas[partition];
  const observedReplicas = placement?.replicas[partition];
  if (stored === undefined || !storedReplicas) {
    return placement;
  }
  if (observedReplicas) {
    // An assignment has no leaders, and must not clear the alerts of replicas that did not move.
    const addsNothing =
      placement.leaders[partition] === undefined &&
      observedReplicas.join() === storedReplicas.join();
    return addsNothing ? stored : placement;
  }
  // Data on another broker shows that the partition has moved since it was described.
  return includesAll(storedReplicas, sizes?.brokerIds[partition] ?? []) ? stored : null;
}

/** Returns the placement of `topic` after `observation`. Partitions that it omits keep their values. */
export function mergePlacement(
  topic: Topic,
  stored: Placement | undefined,
  observation: TopicObservation,
  context: MergeContext,
): Placement {
  const descriptions = mapPartitions(topic.partitions, partition =>
    selectDescription(stored, observation, partition),
  );
  const placement = createPlacement(topic.id, {
    describedAt: observation.placement === null ? stored?.describedAt : context.importedAt,
    replicas: descriptions.map(
      (description, partition) => description?.replicas[partition] ?? null,
    ),
    leaders: descriptions.map((description, partition) => description?.leaders[partition] ?? null),
    inSyncReplicas: descriptions.map(
      (description, partition) => description?.inSyncReplicas[partition] ?? null,
    ),
    runningReassignments: [stored, observation.placement].flatMap(
      description =>
        description?.runningReassignments.filter(
          ({partition}) => descriptions[partition] === description,
        ) ?? [],
    ),
    sizes: stored?.sizes,
  });
  if (observation.sizes !== null) {
    placement.sizes = mergeSizes(placement, observation.sizes, topic.partitions, context);
  }
  return placement;
}
