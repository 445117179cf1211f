import {
  applyMove,
  calculateCopyChange,
  calculateViolationChange,
  getViolation,
  listViolatingBrokers,
} from './model';
import type {PartitionNode, PlacementModel, ReplicaMove} from './model';
import type {MoveSampler} from './MoveSampler';
import type {RandomSource} from './RandomSource';
import {canScheduleCopies} from './scheduleCopies';

export const SHORT_CHAIN_LENGTH = 4;

/** Each copy costs this share of the mean partition size, so that ties go to the shorter plan. */
const COPY_OVERHEAD_SHARE = 0.005;

// The cost of a byte outside a broker's range rises while the placement is invalid, and falls
// while it is valid. Past the maximum it restarts, which lets the search leave a dead end.
const MIN_VIOLATION_WEIGHT = 1.5;
const MAX_VIOLATION_WEIGHT = 1e9;
const VIOLATION_WEIGHT_FACTOR = 1.1;

/** Smaller gains are not worth checking that the copies can be ordered. */
const MIN_GAIN_SHARE = 0.0003;

/**
 * Threshold accepting over chains of moves. A chain starts with a random move and continues with
 * moves that repair the brokers that are then outside their range.
 */
export class LocalSearch {
  private violationWeight = MIN_VIOLATION_WEIGHT;
  private bestCost = Infinity;
  private movesSinceBest: ReplicaMove[] = [];

  constructor(
    private readonly model: PlacementModel,
    private readonly sampler: MoveSampler,
    private readonly random: RandomSource,
    /** The partitions that may differ from the initial placement, largest first. */
    private readonly partitions: readonly PartitionNode[],
  ) {
    this.recordIfBest();
  }

  hasValidPlacement(): boolean {
    return this.bestCost < Infinity;
  }

  /**
   * Keeps one chain of moves if it adds less than a random share of `threshold` to the cost. Past
   * `SHORT_CHAIN_LENGTH` and up to `maxLength`, it continues only while each move lowers the cost.
   */
  tryChain(threshold: number, maxLength: number): void {
    let cost = this.calculatePenalizedCost();
    const maxCost = cost + threshold * this.random.drawFraction();
    const startLength = this.movesSinceBest.length;
    const chain: ReplicaMove[] = [];
    let move =
      (this.random.drawFraction() < 0.5 ? this.drawRepair(chain) : null) ?? this.sampler.drawMove();
    while (move !== null) {
      const previousCost = cost;
      this.applyTrackedMove(move);
      this.movesSinceBest.push(move);
      chain.push(move);
      cost = this.calculatePenalizedCost();
      if (this.recordIfBest() || cost <= maxCost) {
        this.adaptViolationWeight();
        return;
      }
      const lengthLimit = cost < previousCost ? maxLength : SHORT_CHAIN_LENGTH;
      move = chain.length < lengthLimit ? this.drawRepair(chain) : null;
    }
    this.revertMoves(startLength);
    this.adaptViolationWeight();
  }

  /** Returns the model to the cheapest valid placement so far, if there is one. */
  restoreBest(): void {
    if (this.hasValidPlacement()) {
      this.revertMoves(0);
    }
  }

  private calculateCost(): number {
    const {copiedSize, copyCount, meanSize} = this.model;
    return copiedSize + copyCount * meanSize * COPY_OVERHEAD_SHARE;
  }

  private calculatePenalizedCost(): number {
    return this.calculateCost() + getViolation(this.model) * this.violationWeight;
  }

  private adaptViolationWeight(): void {
    const factor =
      getViolation(this.model) > 0 ? VIOLATION_WEIGHT_FACTOR : 1 / VIOLATION_WEIGHT_FACTOR;
    const weight = this.violationWeight * factor;
    this.violationWeight =
      weight < MIN_VIOLATION_WEIGHT || weight > MAX_VIOLATION_WEIGHT
        ? MIN_VIOLATION_WEIGHT
        : weight;
  }

  private drawRepair(chain: readonly ReplicaMove[]): ReplicaMove | null {
    const broker =
      getViolation(this.model) > 0 && this.random.drawItem(listViolatingBrokers(this.model));
    if (!broker) {
      return null;
    }
    return this.sampler.drawRepair(broker, move =>
      chain.some(earlierMove => isReverseMove(move, earlierMove))
        ? Infinity
        : calculateCopyChange(move) + calculateViolationChange(move) * this.violationWeight,
    );
  }

  private recordIfBest(): boolean {
    const isBest =
      getViolation(this.model) === 0 &&
      this.calculateCost() < this.bestCost * (1 - MIN_GAIN_SHARE) &&
      canScheduleCopies(this.model, this.partitions);
    if (isBest) {
      this.bestCost = this.calculateCost();
      this.movesSinceBest = [];
    }
    return isBest;
  }

  private applyTrackedMove(move: ReplicaMove): void {
    applyMove(this.model, move);
    this.sampler.recordMove(move);
  }

  /** Reverts all but the first `keptCount` of the moves since the best placement. */
  private revertMoves(keptCount: number): void {
    for (const {partition, source, destination} of this.movesSinceBest
      .splice(keptCount)
      .reverse()) {
      this.applyTrackedMove({partition, source: destination, destination: source});
    }
  }
}

function isReverseMove(move: ReplicaMove, otherMove: ReplicaMove): boolean {
  return (
    move.partition === otherMove.partition &&
    move.source === otherMove.destination &&
    move.destination === otherMove.source
  );
}
