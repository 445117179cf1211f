/** The share of the distance to its new value that the multiplier covers in one update. */
const UPDATE_RATE = 0.1;

// Late in a round, even the smallest violation raises the multiplier, so the round ends in range.
const FINAL_RISE = 1;
const RISE_EXPONENT = 6;

/** A round starts with at most the cost of a copied byte, however high the last round ended. */
const MAX_START_MULTIPLIER = 1;

/**
 * The augmented Lagrangian term that keeps a number of bytes between `min` and `max`: the squared
 * distance from that range, shifted by the multiplier. The multiplier converges to the cost of one
 * byte at the limit, so a large move is judged by what the small moves that offset it will cost.
 */
export class RangePenalty {
  /** Positive at `max`, negative at `min`. */
  private multiplier = 0;
  /** The distance at which one further byte costs as much as copying a byte. */
  private scale = 1;

  constructor(
    private readonly min: number,
    public max: number,
  ) {}

  /** Returns what adding `change` to `value` adds to the penalty. */
  calculateChange(value: number, change: number): number {
    const before = this.calculateDistance(value);
    const after = this.calculateDistance(value + change);
    return (after * after - before * before) / (2 * this.scale);
  }

  /** As the round's `progress` nears 1, the multiplier stops falling and rises faster. */
  update(value: number, scale: number, progress: number): void {
    if (progress === 0) {
      this.multiplier = Math.max(
        -MAX_START_MULTIPLIER,
        Math.min(MAX_START_MULTIPLIER, this.multiplier),
      );
    }
    this.scale = scale;
    const change = this.calculateDistance(value) / scale - this.multiplier;
    this.multiplier +=
      value >= this.min && value <= this.max
        ? UPDATE_RATE * change * (1 - progress)
        : UPDATE_RATE * change + Math.sign(change) * FINAL_RISE * progress ** RISE_EXPONENT;
  }

  private calculateDistance(value: number): number {
    const shiftedValue = value + this.multiplier * this.scale;
    if (shiftedValue > this.max) {
      return shiftedValue - this.max;
    }
    return shiftedValue < this.min ? shiftedValue - this.min : 0;
  }
}
