import {visitItems} from '../../../tasks/passes';
import {scaleProgress} from '../../../tasks/runTask';
import type {IncrementalTask} from '../../../tasks/runTask';
import type {BrokerChange, PartitionMove, ReassignmentPlan} from '../types';
import type {BrokerNode, PartitionNode, PlacementModel} from './model';
import {getPreferredLeader} from './replicaRules';
import {scheduleCopies} from './scheduleCopies';

const DEFAULT_BATCH_SIZE = 50;

/** Batches grow past `DEFAULT_BATCH_SIZE` rather than outnumber this, since a person runs each. */
const TARGET_BATCH_COUNT = 40;

function isChanged({replicas, initialReplicas}: PartitionNode): boolean {
  return (
    replicas !== initialReplicas &&
    (replicas.length !== initialReplicas.length ||
      replicas.some((broker, index) => broker !== initialReplicas[index]))
  );
}

function createPartitionMove({input, replicas}: PartitionNode): PartitionMove {
  return {
    topic: input.topic,
    partition: input.partition,
    replicas: input.replicas,
    leaderId: input.leaderId,
    sizeBytes: input.sizeBytes,
    writeBytesPerSecond: input.writeBytesPerSecond,
    targetReplicas: replicas.map(broker => broker.input.id),
  };
}

function* listBrokerChanges({
  brokers,
  partitions,
  hasSizes,
}: PlacementModel): IncrementalTask<BrokerChange[]> {
  const changes = brokers.map(broker => ({
    ...broker.input,
    before: {
      sizeBytes: hasSizes ? broker.initialLoad : null,
      replicaCount: broker.initialReplicaCount,
      leaderCount: 0,
    },
    after: {
      sizeBytes: hasSizes ? broker.load : null,
      replicaCount: broker.replicaCount,
      leaderCount: 0,
    },
  }));

  function getLeaderChange(replicas: readonly BrokerNode[]): BrokerChange {
    return changes[getPreferredLeader(replicas).index] as BrokerChange;
  }

  yield* visitItems(partitions, ({initialReplicas, replicas}) => {
    getLeaderChange(initialReplicas).before.leaderCount += 1;
    getLeaderChange(replicas).after.leaderCount += 1;
  });
  return changes;
}

/**
 * Turns a valid placement into batches. `partitions` are largest first, so the copies of a batch
 * have similar sizes and end at about the same time.
 */
export function* buildPlan(
  model: PlacementModel,
  partitions: readonly PartitionNode[],
  maxBatchSize: number | null,
): IncrementalTask<ReassignmentPlan> {
  const changedPartitions = partitions.filter(isChanged);
  const stages = scheduleCopies(model, changedPartitions);
  if (stages === null) {
    throw new Error(`Copies cannot be scheduled: changedCount=${changedPartitions.length}`);
  }
  const batchSize =
    maxBatchSize ??
    Math.max(DEFAULT_BATCH_SIZE, Math.ceil(changedPartitions.length / TARGET_BATCH_COUNT));
  const chunks = stages.flatMap(stage =>
    Array.from({length: Math.ceil(stage.length / batchSize)}, (_, index) =>
      stage.slice(index * batchSize, (index + 1) * batchSize),
    ),
  );
  const batches: PartitionMove[][] = [];
  yield* scaleProgress(
    visitItems(chunks, chunk => batches.push(chunk.map(createPartitionMove))),
    0,
    0.5,
  );
  return {batches, brokers: yield* scaleProgress(listBrokerChanges(model), 0.5, 1)};
}
