import {calculateViolation, listViolatingBrokers} from './model';
import type {BrokerNode, PartitionNode, PlacementModel, ReplicaMove} from './model';
import type {Objective} from './objectives';
import type {PartitionSampler} from './PartitionSampler';
import type {RandomSource} from './RandomSource';
import {RangePenalty} from './RangePenalty';
import {canMoveToRack, isMoveAllowed} from './replicaRules';

/** The temperature is this share of the geometric mean of the scale and the partition's size. */
const TEMPERATURE_SHARE = 0.004;

/** A step compares at most this many brokers of one rack, so its work is the same in any cluster. */
const MAX_DESTINATION_COUNT = 4;

/** Over a round, the share of steps that start at a broker outside its range rises to this. */
const MAX_REPAIR_SHARE = 0.5;
const REPAIR_ATTEMPT_COUNT = 3;

/** A repair favors the broker's own rack, within which the rack rule allows every move. */
const SAME_RACK_SHARE = 0.5;

/** Chooses the moves of a search step, by their cost and the penalties of the brokers' loads. */
export class MoveSelector {
  /** Indexed by `BrokerNode.index`. */
  private readonly loadPenalties: RangePenalty[];
  private scale = 1;
  private repairShare = 0;
  /** As of the last call of `updatePenalties`. */
  private violatingBrokers: BrokerNode[] = [];

  constructor(
    private readonly model: PlacementModel,
    private readonly objective: Objective,
    private readonly sampler: PartitionSampler,
    private readonly random: RandomSource,
  ) {
    this.loadPenalties = model.brokers.map(
      ({minLoad, maxLoad}) => new RangePenalty(minLoad, maxLoad),
    );
  }

  /** `progress` is that of the round. */
  updatePenalties(scale: number, progress: number): void {
    this.scale = scale;
    this.repairShare = MAX_REPAIR_SHARE * progress;
    this.violatingBrokers = listViolatingBrokers(this.model);
    this.model.brokers.forEach(({index, load}) =>
      this.loadPenalties[index]?.update(load, scale, progress),
    );
  }

  /** Returns one move, the two moves of a swap, or null if those that it drew cost too much. */
  selectMoves(): ReplicaMove[] | null {
    const {random} = this;
    const broker =
      random.drawFraction() < this.repairShare && random.drawItem(this.violatingBrokers);
    if (broker && calculateViolation(broker, broker.load) > 0) {
      return this.selectRepair(broker);
    }
    const partition = this.sampler.drawPartition();
    const source = partition && random.drawItem(partition.replicas);
    if (partition === undefined || source === undefined) {
      return null;
    }
    const temperature = TEMPERATURE_SHARE * Math.sqrt(this.scale * partition.size);
    const maxCost = -temperature * Math.log(random.drawFraction());
    return (
      this.selectMove(partition, source, maxCost) ?? this.selectSwap(partition, source, maxCost)
    );
  }

  /** Returns the cheapest of several moves of the replica on `source`. */
  private selectMove(
    partition: PartitionNode,
    source: BrokerNode,
    maxCost: number,
  ): ReplicaMove[] | null {
    const sourceCost = this.calculateLoadCost(source, -partition.size);
    let best: ReplicaMove | null = null;
    let bestCost = maxCost;
    this.drawDestinations(partition, source).forEach(destination => {
      if (partition.replicas.includes(destination)) {
        return;
      }
      const move = {partition, source, destination};
      const loadCost = sourceCost + this.calculateLoadCost(destination, partition.size);
      const cost = loadCost + this.objective.calculateChange(move, null, bestCost - loadCost);
      if (cost < bestCost && isMoveAllowed(move)) {
        best = move;
        bestCost = cost;
      }
    });
    return best && [best];
  }

  /** Returns some brokers of one rack, and an initial broker of `partition`, which needs no copy. */
  private drawDestinations(partition: PartitionNode, source: BrokerNode): BrokerNode[] {
    const {random} = this;
    const rack = random.drawItem(this.model.racks) ?? source.rack;
    const {brokers} = canMoveToRack(partition, source, rack) ? rack : source.rack;
    const destinations = random.drawConsecutiveItems(brokers, MAX_DESTINATION_COUNT);
    if (partition.replicas !== partition.initialReplicas) {
      destinations.push(random.drawItem(partition.initialReplicas) ?? source);
    }
    return destinations;
  }

  private selectSwap(
    partition: PartitionNode,
    source: BrokerNode,
    maxCost: number,
  ): ReplicaMove[] | null {
    const partner =
      this.random.drawFraction() < this.objective.topicSwapShare
        ? this.sampler.drawTopicPartition(partition.topic)
        : this.sampler.drawSimilarPartition(partition);
    if (partner === undefined) {
      return null;
    }
    const destination =
      partner.replicas.find(broker => broker.rack === source.rack) ??
      this.random.drawItem(partner.replicas) ??
      source;
    return this.checkExchange({partition, source, destination}, partner, maxCost);
  }

  /** Returns a move or swap between `broker` and a random peer that lowers the cost. */
  private selectRepair(broker: BrokerNode): ReplicaMove[] | null {
    const {random, sampler} = this;
    const isOverloaded = broker.load > broker.maxLoad;
    let moves: ReplicaMove[] | null = null;
    for (let attempt = 0; attempt < REPAIR_ATTEMPT_COUNT && moves === null; attempt += 1) {
      const peers =
        random.drawFraction() < SAME_RACK_SHARE ? broker.rack.brokers : this.model.destinations;
      const peer = random.drawItem(peers) ?? broker;
      const source = isOverloaded ? broker : peer;
      const destination = isOverloaded ? peer : broker;
      const partition = sampler.drawBrokerPartition(source);
      if (partition !== undefined) {
        const move = {partition, source, destination};
        moves =
          this.checkExchange(move, undefined, 0) ??
          this.checkExchange(move, sampler.drawBrokerPartition(destination), 0);
      }
    }
    return moves;
  }

  /**
   * Returns `move`, and that of `partner` between the same brokers in the other direction, if they
   * are allowed and cost less than `maxCost`.
   */
  private checkExchange(
    move: ReplicaMove,
    partner: PartitionNode | undefined,
    maxCost: number,
  ): ReplicaMove[] | null {
    const {partition, source, destination} = move;
    if (partition.replicas.includes(destination) || partner?.replicas.includes(source)) {
      return null;
    }
    const returnMove = partner
      ? {partition: partner, source: destination, destination: source}
      : null;
    const transferredSize = partition.size - (partner?.size ?? 0);
    const loadCost =
      this.calculateLoadCost(source, -transferredSize) +
      this.calculateLoadCost(destination, transferredSize);
    if (
      loadCost + this.objective.calculateChange(move, returnMove, maxCost - loadCost) >=
      maxCost
    ) {
      return null;
    }
    const moves = returnMove === null ? [move] : [move, returnMove];
    return moves.every(isMoveAllowed) ? moves : null;
  }

  private calculateLoadCost(broker: BrokerNode, loadChange: number): number {
    return this.loadPenalties[broker.index]?.calculateChange(broker.load, loadChange) ?? 0;
  }
}
