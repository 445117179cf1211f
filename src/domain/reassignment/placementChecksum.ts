import {visitItems} from '../../tasks/passes';
import {scaleProgress} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import type {WorkspacePlan} from '../schemas';
import type {TopicPlacement} from './readPlacement';
import type {PartitionMove, ReassignmentPlan} from './types';

/** Keyed by topic name, then by partition. */
export type MoveIndex = ReadonlyMap<string, ReadonlyMap<number, PartitionMove>>;

// A polynomial hash. Its products stay below 2^53, so they are exact.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

export function* indexMoves(batches: ReassignmentPlan['batches']): IncrementalTask<MoveIndex> {
  const index = new Map<string, Map<number, PartitionMove>>();
  yield* visitItems(batches, batch => {
    for (const move of batch) {
      index.set(move.topic, (index.get(move.topic) ?? new Map()).set(move.partition, move));
    }
  });
  return index;
}

/** Hashes the replicas of the partitions without a move. Their order does not count: rpk sorts it. */
export function calculateChecksum(
  replicaLists: readonly (readonly number[])[],
  moves: ReadonlyMap<number, PartitionMove> | undefined,
): number {
  let checksum = 0;
  replicaLists.forEach((replicas, partition) => {
    if (!moves?.has(partition)) {
      for (const brokerId of replicas.slice().sort((left, right) => left - right)) {
        checksum = (checksum * MULTIPLIER + brokerId + 1) % MODULUS;
      }
      checksum = (checksum * MULTIPLIER) % MODULUS;
    }
  });
  return checksum;
}

export function* listTopicChecksums(
  topics: readonly TopicPlacement[],
  batches: ReassignmentPlan['batches'],
): IncrementalTask<WorkspacePlan['topics']> {
  const moveIndex = yield* scaleProgress(indexMoves(batches), 0, 0.2);
  const checksums: WorkspacePlan['topics'] = [];
  const task = visitItems(topics, ({topic: {name}, partitions}) => {
    const checksum = calculateChecksum(
      partitions.map(({replicas}) => replicas),
      moveIndex.get(name),
    );
    checksums.push({name, partitionCount: partitions.length, checksum});
  });
  yield* scaleProgress(task, 0.2, 1);
  return checksums;
}
