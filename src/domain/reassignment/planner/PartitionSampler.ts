import {visitItems} from '../../../tasks/passes';
import type {IncrementalTask} from '../../../tasks/runTask';
import {isNearEmpty} from './model';
import type {BrokerNode, PartitionNode, PlacementModel, ReplicaMove, TopicNode} from './model';
import type {RandomSource} from './RandomSource';

/** Below this many partitions, even the near-empty ones are worth moving. */
const SMALL_CLUSTER_PARTITION_COUNT = 30;

/** The number of entries that a partition of the mean size has in the weighted list. */
const MEAN_ENTRY_COUNT = 4;

/** A partition of a similar size is at most this many entries away in the weighted list. */
const SIMILAR_ENTRY_DISTANCE = 30;

function getList<Key>(lists: Map<Key, PartitionNode[]>, key: Key): PartitionNode[] {
  let list = lists.get(key);
  if (list === undefined) {
    list = [];
    lists.set(key, list);
  }
  return list;
}

/** Draws pseudo-random partitions, and partners to swap them with. */
export class PartitionSampler {
  /** Repeats each partition in proportion to the cube root of its size, largest first. */
  private readonly entries: PartitionNode[] = [];
  /** The index of each partition's first entry. */
  private readonly entryIndexes = new Map<PartitionNode, number>();
  private readonly partitionsByTopic = new Map<TopicNode, PartitionNode[]>();
  private readonly partitionsByBroker = new Map<BrokerNode, PartitionNode[]>();

  constructor(private readonly random: RandomSource) {}

  /** `partitions` are largest first. */
  addPartitions(
    model: PlacementModel,
    partitions: readonly PartitionNode[],
  ): IncrementalTask<void> {
    const isSmallCluster = partitions.length < SMALL_CLUSTER_PARTITION_COUNT;
    return visitItems(partitions, partition => {
      if (partition.size === 0 || (!isSmallCluster && isNearEmpty(model, partition))) {
        return;
      }
      const entryCount = Math.cbrt(partition.size / model.meanSize) * MEAN_ENTRY_COUNT;
      this.entryIndexes.set(partition, this.entries.length);
      for (let index = 0; index < entryCount; index += 1) {
        this.entries.push(partition);
      }
      getList(this.partitionsByTopic, partition.topic).push(partition);
      partition.replicas.forEach(broker =>
        getList(this.partitionsByBroker, broker).push(partition),
      );
    });
  }

  /** Must be called for every move that is applied to the model. */
  recordMove({partition, source, destination}: ReplicaMove): void {
    const sourcePartitions = getList(this.partitionsByBroker, source);
    const lastPartition = sourcePartitions.pop();
    if (lastPartition !== undefined && lastPartition !== partition) {
      sourcePartitions[sourcePartitions.lastIndexOf(partition)] = lastPartition;
    }
    getList(this.partitionsByBroker, destination).push(partition);
  }

  drawPartition(): PartitionNode | undefined {
    return this.random.drawItem(this.entries);
  }

  drawBrokerPartition(broker: BrokerNode): PartitionNode | undefined {
    return this.random.drawItem(getList(this.partitionsByBroker, broker));
  }

  /** Returns a partition of about the size of `partition`. */
  drawSimilarPartition(partition: PartitionNode): PartitionNode | undefined {
    const entryIndex = this.entryIndexes.get(partition) ?? 0;
    const firstIndex = Math.max(0, entryIndex - SIMILAR_ENTRY_DISTANCE);
    const endIndex = Math.min(this.entries.length, entryIndex + SIMILAR_ENTRY_DISTANCE + 1);
    return this.entries[firstIndex + this.random.drawIndex(endIndex - firstIndex)];
  }

  drawTopicPartition(topic: TopicNode): PartitionNode | undefined {
    return this.random.drawItem(getList(this.partitionsByTopic, topic));
  }
}
