import {visitItems} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import type {
  BatchStatus,
  Placement,
  ReassignmentGoal,
  ReassignmentProposal,
  WorkspacePlan,
} from '../schemas';
import {listAddedBrokerIds} from './duration';
import {calculateChecksum, indexMoves} from './placementChecksum';
import type {PartitionMove} from './types';

export type PlanProgress = Pick<ReassignmentProposal, 'batchStatuses' | 'isPlacementChanged'>;

function includesAll(brokerIds: readonly number[], otherIds: readonly number[]): boolean {
  return otherIds.every(brokerId => brokerIds.includes(brokerId));
}

function hasSameBrokers(left: readonly number[], right: readonly number[]): boolean {
  return left.length === right.length && includesAll(left, right);
}

/** An import of sizes alone drops the description of a partition that has moved. */
function findReplicas(placement: Placement | undefined, partition: number): readonly number[] {
  return placement?.replicas[partition] ?? placement?.sizes?.brokerIds[partition] ?? [];
}

/** Returns null if the partition is in no state that `move` explains. */
function findMoveStatus(move: PartitionMove, placement: Placement | undefined): BatchStatus | null {
  const replicas = findReplicas(placement, move.partition);
  const isRunning =
    placement?.runningReassignments.some(({partition}) => partition === move.partition) ?? false;
  if (!isRunning && hasSameBrokers(replicas, move.replicas)) {
    // Only the order tells whether a partition that keeps its brokers is done.
    return replicas.join() === move.targetReplicas.join() ? 'done' : 'pending';
  }
  if (!isRunning && hasSameBrokers(replicas, move.targetReplicas)) {
    // Unless an old replica is gone, only the in-sync list shows that the copy has finished.
    const inSyncReplicas = placement?.inSyncReplicas[move.partition] ?? [];
    const isCopied =
      !includesAll(replicas, move.replicas) ||
      includesAll(inSyncReplicas, listAddedBrokerIds(move));
    return isCopied ? 'done' : 'started';
  }
  return hasSameBrokers(replicas, [...move.replicas, ...listAddedBrokerIds(move)])
    ? 'started'
    : null;
}

function combineStatuses(statuses: readonly (BatchStatus | null)[]): BatchStatus {
  if (statuses.every(status => status === 'done')) {
    return 'done';
  }
  return statuses.some(status => status === 'done' || status === 'started') ? 'started' : 'pending';
}

/** Compares the present placement, keyed by topic name, with a plan for `goal`. */
export function* measurePlanProgress(
  plan: WorkspacePlan,
  goal: ReassignmentGoal,
  placements: ReadonlyMap<string, Placement>,
): IncrementalTask<PlanProgress> {
  const moveIndex = yield* indexMoves(plan.batches);
  const plannedTopics = new Map(plan.topics.map(topic => [topic.name, topic]));
  const factors = new Map(
    goal.replicationChanges.map(change => [change.topicName, change.replicationFactor]),
  );
  const progress: PlanProgress = {batchStatuses: [], isPlacementChanged: false};

  yield* visitItems(plan.batches, batch => {
    const statuses = batch.map(move => findMoveStatus(move, placements.get(move.topic)));
    progress.batchStatuses.push(combineStatuses(statuses));
    progress.isPlacementChanged ||= statuses.includes(null);
  });

  yield* visitItems(Array.from(placements), ([name, placement]) => {
    const {partitionCount = 0, checksum = 0} = plannedTopics.get(name) ?? {};
    const replicaLists = placement.replicas.map((_, partition) =>
      findReplicas(placement, partition),
    );
    // A partition that was created since matters only if the plan would have had to move it.
    const missesNewPartition = replicaLists
      .slice(partitionCount)
      .some(
        replicas =>
          replicas.some(id => goal.removedBrokerIds.includes(id)) ||
          replicas.length !== (factors.get(name) ?? replicas.length),
      );
    progress.isPlacementChanged ||=
      missesNewPartition ||
      calculateChecksum(replicaLists.slice(0, partitionCount), moveIndex.get(name)) !== checksum;
  });
  return progress;
}
