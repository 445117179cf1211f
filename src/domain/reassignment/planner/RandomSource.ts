// The Park-Miller generator. A fixed seed makes the same input give the same plan.
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const SEED = 1;

export class RandomSource {
  private state = SEED;

  /** Returns a number above 0 and below 1. */
  drawFraction(): number {
    this.state = (this.state * MULTIPLIER) % MODULUS;
    return this.state / MODULUS;
  }

  drawIndex(length: number): number {
    return Math.floor(this.drawFraction() * length);
  }

  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[this.drawIndex(items.length)];
  }

  /** Returns `count` adjacent items, or all if there are no more. The last precedes the first. */
  drawConsecutiveItems<Item>(items: readonly Item[], count: number): Item[] {
    const startIndex = items.length > count ? this.drawIndex(items.length) : 0;
    const result = items.slice(startIndex, startIndex + count);
    return startIndex > 0 && result.length < count
      ? result.concat(items.slice(0, count - result.length))
      : result;
  }
}
