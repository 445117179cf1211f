import {createPlacement} from '../../../domain/schemas';
import type {Placement, Topic} from '../../../domain/schemas';
import type {ParsedPlacement} from '../../cluster/types';
import {addBaseline, findNewerSizes, mergeSizes} from './mergeSizes';
import type {SizeListing} from './mergeSizes';
import {mapPartitions} from './topicObservations';
import type {TopicObservation} from './topicObservations';

export type MergeContext = {importedAt: string; sizeListing: SizeListing};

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
  {importedAt, sizeListing}: MergeContext,
): Placement {
  const newerSizes = findNewerSizes(stored, sizeListing);
  const currentObservation = newerSizes === null ? observation : {...observation, sizes: null};
  const descriptions = mapPartitions(topic.partitions, partition =>
    selectDescription(stored, currentObservation, partition),
  );
  const placement = createPlacement(topic.id, {
    describedAt: observation.placement === null ? stored?.describedAt : importedAt,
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
  if (observation.sizes !== null && !sizeListing.isDuplicate) {
    placement.sizes =
      newerSizes === null
        ? mergeSizes(placement, observation.sizes, topic.partitions, sizeListing)
        : addBaseline(newerSizes, observation.sizes, topic.partitions, sizeListing);
  }
  return placement;
}
