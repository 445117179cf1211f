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

  drawItem<Item>(items: readonly Item[]): Item | undefined {
    return items[Math.floor(this.drawFraction() * items.length)];
  }
}
