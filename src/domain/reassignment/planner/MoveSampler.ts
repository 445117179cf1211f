import type {BrokerNode, PartitionNode, PlacementModel, ReplicaMove} from './model';
import type {RandomSource} from './RandomSource';
import {createAllowedMove} from './replicaRules';

const MAX_ATTEMPT_COUNT = 20;
const REPAIR_SAMPLE_COUNT = 16;

/** Draws pseudo-random moves that the replica rules allow. */
export class MoveSampler {
  /** Indexed by `BrokerNode.index`. */
  private readonly partitionsByBroker: PartitionNode[][];
  /** Has a partition once for each broker that it gained, or once if it only lost brokers. */
  private readonly relocatedPartitions: PartitionNode[] = [];

  constructor(
    private readonly model: PlacementModel,
    private readonly random: RandomSource,
  ) {
    this.partitionsByBroker = model.brokers.map(() => []);
  }

  addPartition(partition: PartitionNode): void {
    for (const broker of partition.replicas) {
      this.listPartitions(broker).push(partition);
      if (!partition.initialReplicas.includes(broker)) {
        this.relocatedPartitions.push(partition);
      }
    }
    if (partition.targetFactor < partition.initialReplicas.length) {
      this.relocatedPartitions.push(partition);
    }
  }

  /** Must follow every move that is applied to the model. */
  recordMove({partition, source, destination}: ReplicaMove): void {
    removeItem(this.listPartitions(source), partition);
    this.listPartitions(destination).push(partition);
    if (!partition.initialReplicas.includes(source)) {
      removeItem(this.relocatedPartitions, partition);
    }
    if (!partition.initialReplicas.includes(destination)) {
      this.relocatedPartitions.push(partition);
    }
  }

  /** Favors partitions that the plan already changes, since only those can make it cheaper. */
  drawMove(): ReplicaMove | null {
    for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
      const partitions =
        this.random.drawFraction() < 0.75
          ? this.relocatedPartitions
          : this.random.drawItem(this.partitionsByBroker);
      const partition = this.random.drawItem(partitions ?? []);
      const move =
        partition &&
        createAllowedMove(
          partition,
          this.random.drawItem(partition.replicas),
          this.drawDestination(partition),
        );
      if (move) {
        return move;
      }
    }
    return null;
  }

  /** Returns the lowest-scoring of several moves that take `broker` toward its valid range. */
  drawRepair(broker: BrokerNode, scoreMove: (move: ReplicaMove) => number): ReplicaMove | null {
    let best: ReplicaMove | null = null;
    let bestScore = Infinity;
    for (let index = 0; index < REPAIR_SAMPLE_COUNT; index += 1) {
      const move =
        broker.load > broker.maxLoad ? this.drawMoveFrom(broker) : this.drawMoveTo(broker);
      const score = move === null ? Infinity : scoreMove(move);
      if (score < bestScore) {
        best = move;
        bestScore = score;
      }
    }
    return best;
  }

  private listPartitions(broker: BrokerNode): PartitionNode[] {
    return this.partitionsByBroker[broker.index] ?? [];
  }

  private drawDestination(partition: PartitionNode): BrokerNode | undefined {
    return this.random.drawItem(
      this.random.drawFraction() < 0.5 ? partition.initialReplicas : this.model.destinations,
    );
  }

  /** Favors the rack of `broker`, within which the rack rule allows every move. */
  private drawPeer(broker: BrokerNode): BrokerNode | undefined {
    return this.random.drawItem(
      this.random.drawFraction() < 0.5 ? broker.rack.brokers : this.model.destinations,
    );
  }

  private drawMoveFrom(source: BrokerNode): ReplicaMove | null {
    const partition = this.random.drawItem(this.listPartitions(source));
    return createAllowedMove(partition, source, this.drawPeer(source));
  }

  private drawMoveTo(destination: BrokerNode): ReplicaMove | null {
    const source = this.drawPeer(destination);
    return createAllowedMove(
      source && this.random.drawItem(this.listPartitions(source)),
      source,
      destination,
    );
  }
}

/** Removes one occurrence of `item`, and does not keep the order of `items`. */
function removeItem<Item>(items: Item[], item: Item): void {
  items[items.lastIndexOf(item)] = items[items.length - 1] as Item;
  items.pop();
}
