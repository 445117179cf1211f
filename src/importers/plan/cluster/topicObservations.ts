import type {ReplicaSizes} from '../../../domain/schemas';
import {createItemPass, runPasses} from '../../../tasks/passes';
import type {IncrementalTask} from '../../../tasks/runTask';
import {createParsedPlacement} from '../../cluster/clusterParts';
import type {ParsedAssignment, ParsedPlacement, ParsedReplica} from '../../cluster/types';
import type {ParsedRecords, ParsedTopic} from '../../types';

/** Indexed by partition, with holes. */
export type ObservedSizes = Pick<ReplicaSizes, 'brokerIds' | 'byteCounts'>;

/** What one input says about the replicas of one topic. */
export type TopicObservation = {
  placement: ParsedPlacement | null;
  sizes: ObservedSizes | null;
};

function addReplicaSize(
  observation: TopicObservation,
  {partition, brokerId, sizeBytes}: ParsedReplica,
): void {
  observation.sizes ??= {brokerIds: [], byteCounts: []};
  const brokerIds = (observation.sizes.brokerIds[partition] ??= []);
  const byteCounts = (observation.sizes.byteCounts[partition] ??= []);
  // The later of two listings in one input wins.
  const replicaIndex = brokerIds.includes(brokerId)
    ? brokerIds.indexOf(brokerId)
    : brokerIds.length;
  brokerIds[replicaIndex] = brokerId;
  byteCounts[replicaIndex] = sizeBytes;
}

/** Returns the observations by topic name. A topic's description replaces its assignment. */
export function* collectObservations(
  parsed: ParsedRecords,
): IncrementalTask<Map<string, TopicObservation>> {
  const observationsByName = new Map<string, TopicObservation>();
  function getObservation(topicName: string): TopicObservation {
    let observation = observationsByName.get(topicName);
    if (observation === undefined) {
      observation = {placement: null, sizes: null};
      observationsByName.set(topicName, observation);
    }
    return observation;
  }

  function addAssignment({topicName, partition, replicas}: ParsedAssignment): void {
    const observation = getObservation(topicName);
    observation.placement ??= createParsedPlacement();
    observation.placement.replicas[partition] = replicas;
  }

  function addDescription({name, placement}: ParsedTopic): void {
    if (placement !== undefined) {
      getObservation(name).placement = placement;
    }
  }

  yield* runPasses([
    createItemPass(() => parsed.assignments ?? [], addAssignment),
    createItemPass(() => parsed.topics, addDescription),
    createItemPass(
      () => parsed.replicas ?? [],
      replica => addReplicaSize(getObservation(replica.topicName), replica),
    ),
  ]);
  return observationsByName;
}

/** Returns the highest partition number that `observation` has, plus 1. */
export function getMinPartitionCount({placement, sizes}: TopicObservation): number {
  return Math.max(placement?.replicas.length ?? 0, sizes?.brokerIds.length ?? 0);
}

/** True when no partition below the highest observed one is missing. */
export function hasEveryPartition(observation: TopicObservation): boolean {
  const {placement, sizes} = observation;
  return Array.from({length: getMinPartitionCount(observation)}).every(
    (_, partition) => placement?.replicas[partition] ?? sizes?.brokerIds[partition],
  );
}

export function mapPartitions<Value>(
  partitionCount: number,
  getValue: (partition: number) => Value,
): Value[] {
  const values: Value[] = [];
  for (let partition = 0; partition < partitionCount; partition++) {
    values.push(getValue(partition));
  }
  return values;
}
