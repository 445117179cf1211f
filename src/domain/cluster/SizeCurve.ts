import type {SizeTerm} from './partitionSizes';

export const MAX_GROWTH_PERCENT = 10_000;

/**
 * The sum of size terms as a function of a whole growth percentage. Terms are summed by the
 * percentage at which they reach their limit, so reading a size does not visit them.
 */
export class SizeCurve {
  /** Indexed by that percentage. The last entry holds the terms that reach no limit. */
  private readonly scalingBytes = new Float64Array(MAX_GROWTH_PERCENT + 2);
  private readonly limitBytes = new Float64Array(MAX_GROWTH_PERCENT + 2);
  private sizes: Float64Array | null = null;

  addTerm({byteCount, maxBytes}: SizeTerm, replicaCount: number): void {
    if (byteCount === 0) {
      return;
    }
    const limitPercent = Math.ceil((maxBytes / byteCount - 1) * 100);
    const index = Math.min(Math.max(0, limitPercent), MAX_GROWTH_PERCENT + 1);
    this.scalingBytes[index] = (this.scalingBytes[index] ?? 0) + byteCount * replicaCount;
    this.limitBytes[index] = (this.limitBytes[index] ?? 0) + maxBytes * replicaCount;
    this.sizes = null;
  }

  getBytes(growthPercent: number): number {
    this.sizes ??= this.calculateSizes();
    const byteCount = this.sizes[growthPercent];
    if (byteCount === undefined) {
      throw new RangeError(
        `growthPercent=${growthPercent} is not an integer from 0 to ${MAX_GROWTH_PERCENT}`,
      );
    }
    return byteCount;
  }

  private calculateSizes(): Float64Array {
    const sizes = new Float64Array(MAX_GROWTH_PERCENT + 1);
    let scalingSum = 0;
    for (let percent = MAX_GROWTH_PERCENT; percent >= 0; percent--) {
      scalingSum += this.scalingBytes[percent + 1] ?? 0;
      sizes[percent] = scalingSum * (1 + percent / 100);
    }
    let limitSum = 0;
    return sizes.map((byteCount, percent) => {
      limitSum += this.limitBytes[percent] ?? 0;
      return byteCount + limitSum;
    });
  }
}
