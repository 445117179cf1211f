import {SUFFICIENT_RATIO} from './lowerBound';
import {calculateCopyChange} from './model';
import type {PlacementModel, ReplicaMove} from './model';
import {RangePenalty} from './RangePenalty';
import {calculateSkewChange} from './topicSpread';

/** What a search minimizes among valid placements. Costs are in copied bytes. */
export interface Objective {
  /** The share of swaps to try within a topic. Such a swap shifts load and keeps the skew. */
  readonly topicSwapShare: number;
  /** What one step adds to `SearchContext.work`. */
  readonly stepWork: number;
  /**
   * Returns what `move` and `returnMove` add to the cost. For a change of at least `maxChange` it
   * may return `Infinity`.
   */
  calculateChange(move: ReplicaMove, returnMove: ReplicaMove | null, maxChange: number): number;
  /** Must precede every move that is applied to the model. */
  recordMove?(move: ReplicaMove): void;
  updatePenalty?(scale: number, progress: number): void;
  /** True if the model's placement, provided that it is valid, is the best so far. */
  isImproved(): boolean;
  recordBest(): void;
  /** True once further search cannot gain enough. */
  isReached(): boolean;
}

/** Smaller gains are not worth checking that the copies can be ordered. */
const MIN_GAIN_SHARE = 0.0003;

/** Each copy costs this share of the mean partition size, so that ties go to the shorter plan. */
const COPY_OVERHEAD_SHARE = 0.005;

/** Minimizes the copied bytes. */
export class CopyObjective implements Objective {
  readonly topicSwapShare = 0;
  readonly stepWork = 1;
  /** `Infinity` until a placement is valid. */
  bestCopiedSize = Infinity;
  private bestCost = Infinity;
  private readonly copyOverhead: number;

  constructor(
    private readonly model: PlacementModel,
    private readonly lowerBound: number,
  ) {
    this.copyOverhead = model.meanSize * COPY_OVERHEAD_SHARE;
  }

  calculateChange(move: ReplicaMove, returnMove: ReplicaMove | null): number {
    return (
      this.calculateMoveCost(move) + (returnMove === null ? 0 : this.calculateMoveCost(returnMove))
    );
  }

  isImproved(): boolean {
    return this.calculateCost() < this.bestCost * (1 - MIN_GAIN_SHARE);
  }

  recordBest(): void {
    this.bestCopiedSize = this.model.copiedSize;
    this.bestCost = this.calculateCost();
  }

  isReached(): boolean {
    return this.bestCopiedSize <= this.lowerBound * SUFFICIENT_RATIO;
  }

  private calculateCost(): number {
    return this.model.copiedSize + this.model.copyCount * this.copyOverhead;
  }

  private calculateMoveCost(move: ReplicaMove): number {
    return calculateCopyChange(move) * (1 + this.copyOverhead / move.partition.size);
  }
}

export type SpreadLimits = {maxSkew: number; maxCopiedSize: number; lowerBound: number};

// The costs of one byte of skew above its limit, and of one copied byte within its limit.
const SKEW_WEIGHT = 1.2;
const COPY_WEIGHT = 0.02;

/** Calculating a change of skew visits the brokers of a rack. */
const STEP_WORK_PER_RACK_BROKER = 0.04;

/** Once a placement meets the skew limit, the search aims at this share of its copied bytes. */
const CHEAPER_SHARE = 0.99;

/** Minimizes the skew above `maxSkew` within `maxCopiedSize`, and then the copied bytes. */
export class SpreadObjective implements Objective {
  readonly topicSwapShare = 0.5;
  readonly stepWork: number;
  best: {excessSkew: number; copiedSize: number};
  private readonly copyPenalty: RangePenalty;

  /** The placement in `model` is valid, and has the total `skew`. */
  constructor(
    private readonly model: PlacementModel,
    private readonly limits: SpreadLimits,
    private skew: number,
  ) {
    this.best = {excessSkew: this.calculateExcessSkew(0), copiedSize: model.copiedSize};
    this.stepWork =
      1 + (model.destinations.length / model.racks.length) * STEP_WORK_PER_RACK_BROKER;
    this.copyPenalty = new RangePenalty(-Infinity, limits.maxCopiedSize);
  }

  calculateChange(move: ReplicaMove, returnMove: ReplicaMove | null, maxChange: number): number {
    const copyChange =
      calculateCopyChange(move) + (returnMove === null ? 0 : calculateCopyChange(returnMove));
    const copyCost =
      copyChange * COPY_WEIGHT +
      this.copyPenalty.calculateChange(this.model.copiedSize, copyChange);
    const {topic} = move.partition;
    const returnTopic = returnMove?.partition.topic;
    if (topic === returnTopic) {
      return copyCost;
    }
    // A move within a rack lowers the skew by at most one replica of its topic.
    const maxSkewGain = topic.meanSize + (returnTopic?.meanSize ?? 0);
    if (copyCost - maxSkewGain * SKEW_WEIGHT >= maxChange) {
      return Infinity;
    }
    const skewChange =
      calculateSkewChange(move) + (returnMove === null ? 0 : calculateSkewChange(returnMove));
    return (
      copyCost + (this.calculateExcessSkew(skewChange) - this.calculateExcessSkew(0)) * SKEW_WEIGHT
    );
  }

  recordMove(move: ReplicaMove): void {
    this.skew += calculateSkewChange(move);
  }

  updatePenalty(scale: number, progress: number): void {
    this.copyPenalty.update(this.model.copiedSize, scale, progress);
  }

  isImproved(): boolean {
    const {copiedSize} = this.model;
    const skewGain = this.best.excessSkew - this.calculateExcessSkew(0);
    const isCheaper = copiedSize < this.best.copiedSize * (1 - MIN_GAIN_SHARE);
    return (
      copiedSize <= this.limits.maxCopiedSize && (skewGain > 0 || (skewGain === 0 && isCheaper))
    );
  }

  recordBest(): void {
    this.best = {excessSkew: this.calculateExcessSkew(0), copiedSize: this.model.copiedSize};
    if (this.best.excessSkew === 0) {
      this.copyPenalty.max = this.best.copiedSize * CHEAPER_SHARE;
    }
  }

  isReached(): boolean {
    const {excessSkew, copiedSize} = this.best;
    return excessSkew === 0 && copiedSize <= this.limits.lowerBound * SUFFICIENT_RATIO;
  }

  private calculateExcessSkew(skewChange: number): number {
    const excessSkew = this.skew + skewChange - this.limits.maxSkew;
    return excessSkew > 0 ? excessSkew : 0;
  }
}
