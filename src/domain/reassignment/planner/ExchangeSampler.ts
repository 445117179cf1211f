import {groupByKey} from '../../groupByKey';
import {sumBy} from '../../sumBy';
import type {PartitionNode, PlacementModel, ReplicaMove, TopicNode} from './model';
import {createAllowedMove} from './replicaRules';
import type {RandomSource} from './RandomSource';

/** A move, and optionally one of another partition between the same brokers in the other direction. */
export type Exchange = {move: ReplicaMove; returnMove: ReplicaMove | null};

const RETURN_MOVE_PROBABILITY = 0.8;
const SAME_TOPIC_PROBABILITY = 0.4;
const SAME_RACK_PROBABILITY = 0.5;
const MAX_ATTEMPT_COUNT = 10;

/** The mean number of entries that a partition has in the weighted list. */
const MEAN_ENTRY_COUNT = 4;

/** Draws pseudo-random exchanges that the replica rules allow. */
export class ExchangeSampler {
  /** Repeats each partition in proportion to the square root of its size. */
  private readonly weightedPartitions: PartitionNode[];
  private readonly partitionsByTopic: ReadonlyMap<TopicNode, PartitionNode[]>;

  constructor(
    private readonly model: PlacementModel,
    partitions: readonly PartitionNode[],
    private readonly random: RandomSource,
  ) {
    const meanWeight = sumBy(partitions, ({size}) => Math.sqrt(size)) / partitions.length;
    this.weightedPartitions = partitions.flatMap(partition => {
      const entryCount = Math.ceil((Math.sqrt(partition.size) / meanWeight) * MEAN_ENTRY_COUNT);
      return new Array<PartitionNode>(entryCount).fill(partition);
    });
    this.partitionsByTopic = groupByKey(partitions, partition => partition.topic);
  }

  drawExchange(): Exchange | null {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      const move = this.drawMove();
      if (move !== null) {
        const hasReturnMove = this.random.drawFraction() < RETURN_MOVE_PROBABILITY;
        return {move, returnMove: hasReturnMove ? this.drawReturnMove(move) : null};
      }
    }
    return null;
  }

  private drawMove(): ReplicaMove | null {
    const {random, model} = this;
    const partition = random.drawItem(this.weightedPartitions);
    const source = partition && random.drawItem(partition.replicas);
    const destinations =
      source && random.drawFraction() < SAME_RACK_PROBABILITY
        ? source.rack.brokers
        : model.destinations;
    return createAllowedMove(partition, source, random.drawItem(destinations));
  }

  /** A return move of the same topic shifts load and leaves the skew as it is. */
  private drawReturnMove({partition, source, destination}: ReplicaMove): ReplicaMove | null {
    const candidates =
      this.random.drawFraction() < SAME_TOPIC_PROBABILITY
        ? (this.partitionsByTopic.get(partition.topic) ?? [])
        : this.weightedPartitions;
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      const candidate = this.random.drawItem(candidates);
      const move =
        candidate?.replicas.includes(destination) &&
        createAllowedMove(candidate, destination, source);
      if (move) {
        return move;
      }
    }
    return null;
  }
}
