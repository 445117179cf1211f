import type {Exchange} from './ExchangeSampler';
import {
  applyMove,
  calculateCopyChange,
  calculateViolation,
  getViolation,
  setReplicas,
} from './model';
import type {BrokerNode, PartitionNode, PlacementModel} from './model';
import {canScheduleCopies} from './scheduleCopies';
import {calculateSkewChange} from './topicSpread';

export type SpreadLimits = {maxSkew: number; maxCopiedSize: number};

// A weight is the cost, in bytes of skew, of one copied byte or of one byte outside a broker's
// range. It rises while its limit is broken and falls otherwise, so the search stays near the limit
// and can cross it.
const START_LOAD_WEIGHT = 3;
const RESTART_COPY_WEIGHT = 3;
const MIN_WEIGHT = 0.01;
const MAX_WEIGHT = 100;
const COPY_WEIGHT_FACTOR = 1.0002;
const LOAD_WEIGHT_RISE = 1.002;
const LOAD_WEIGHT_FALL = 0.9995;

/** Smaller savings are not worth checking that the copies can be ordered. */
const MIN_GAIN_SHARE = 0.0003;

function scaleWeight(weight: number, factor: number): number {
  return Math.min(MAX_WEIGHT, Math.max(MIN_WEIGHT, weight * factor));
}

function calculateExchangeSkewChange({move, returnMove}: Exchange): number {
  if (returnMove === null) {
    return calculateSkewChange(move);
  }
  return returnMove.partition.topic === move.partition.topic
    ? 0
    : calculateSkewChange(move) + calculateSkewChange(returnMove);
}

/**
 * Lowers the skew of a valid placement by exchanges. The best placement is the valid one within
 * `maxCopiedSize` that has the least skew above `maxSkew`, and among those the cheapest.
 */
export class SpreadSearch {
  private copyWeight = 1;
  /** Indexed by `BrokerNode.index`. */
  private readonly loadWeights: number[];
  private best: {skew: number; copiedSize: number};
  /** Has the partitions that changed since the best placement. */
  private readonly bestReplicas = new Map<PartitionNode, readonly BrokerNode[]>();

  constructor(
    private readonly model: PlacementModel,
    private readonly partitions: readonly PartitionNode[],
    private readonly limits: SpreadLimits,
    private skew: number,
  ) {
    this.loadWeights = model.brokers.map(() => START_LOAD_WEIGHT);
    this.best = {skew, copiedSize: model.copiedSize};
  }

  /** Returns what the best placement copies, or `Infinity` while its skew is above the limit. */
  getEvenCopiedSize(): number {
    return this.best.skew <= this.limits.maxSkew ? this.best.copiedSize : Infinity;
  }

  /** Applies `exchange` if it adds less than `threshold` to the cost. */
  tryExchange(exchange: Exchange, threshold: number): void {
    const {move, returnMove} = exchange;
    const skewChange = calculateExchangeSkewChange(exchange);
    const copyChange =
      calculateCopyChange(move) + (returnMove ? calculateCopyChange(returnMove) : 0);
    const transferredSize = move.partition.size - (returnMove?.partition.size ?? 0);
    const costChange =
      this.getExcessSkew(this.skew + skewChange) -
      this.getExcessSkew(this.skew) +
      copyChange * this.copyWeight +
      this.calculateLoadCostChange(move.source, -transferredSize) +
      this.calculateLoadCostChange(move.destination, transferredSize);
    if (costChange < threshold) {
      for (const acceptedMove of returnMove ? [move, returnMove] : [move]) {
        const {partition} = acceptedMove;
        this.bestReplicas.set(partition, this.bestReplicas.get(partition) ?? partition.replicas);
        applyMove(this.model, acceptedMove);
      }
      this.skew += skewChange;
      this.recordIfBest();
    }
    this.adaptCopyWeight();
    this.adaptLoadWeight(move.source);
    this.adaptLoadWeight(move.destination);
  }

  /** Makes the search undo its optional copies, and then choose others as the load weights rise. */
  resetWeights(): void {
    this.copyWeight = RESTART_COPY_WEIGHT;
    this.loadWeights.fill(MIN_WEIGHT);
  }

  restoreBest(): void {
    this.bestReplicas.forEach((replicas, partition) =>
      setReplicas(this.model, partition, replicas),
    );
    this.bestReplicas.clear();
    this.skew = this.best.skew;
  }

  private getExcessSkew(skew: number): number {
    return Math.max(0, skew - this.limits.maxSkew);
  }

  private calculateLoadCostChange(broker: BrokerNode, loadChange: number): number {
    const violationChange =
      calculateViolation(broker, broker.load + loadChange) -
      calculateViolation(broker, broker.load);
    return violationChange * (this.loadWeights[broker.index] ?? MIN_WEIGHT);
  }

  /** Once a placement meets the skew limit, the search looks for a cheaper one that does. */
  private adaptCopyWeight(): void {
    const maxCopiedSize = Math.min(this.limits.maxCopiedSize, this.getEvenCopiedSize());
    const factor =
      this.model.copiedSize >= maxCopiedSize ? COPY_WEIGHT_FACTOR : 1 / COPY_WEIGHT_FACTOR;
    this.copyWeight = scaleWeight(this.copyWeight, factor);
  }

  private adaptLoadWeight(broker: BrokerNode): void {
    const factor =
      calculateViolation(broker, broker.load) > 0 ? LOAD_WEIGHT_RISE : LOAD_WEIGHT_FALL;
    this.loadWeights[broker.index] = scaleWeight(
      this.loadWeights[broker.index] ?? MIN_WEIGHT,
      factor,
    );
  }

  private recordIfBest(): void {
    const {model, best} = this;
    const skewGain = this.getExcessSkew(best.skew) - this.getExcessSkew(this.skew);
    const isCheaper = model.copiedSize < best.copiedSize * (1 - MIN_GAIN_SHARE);
    if (
      (skewGain > 0 || (skewGain === 0 && isCheaper)) &&
      model.copiedSize <= this.limits.maxCopiedSize &&
      getViolation(model) === 0 &&
      canScheduleCopies(model, this.partitions)
    ) {
      this.best = {skew: this.skew, copiedSize: model.copiedSize};
      this.bestReplicas.clear();
    }
  }
}
