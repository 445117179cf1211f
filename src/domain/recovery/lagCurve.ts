import {calculateConsumeRate, calculateNetRate, getDrainSeconds} from './drainFormula';
import type {RecoveryEstimate} from './estimateRecovery';
import type {ConsumerLoad} from './simulateDrain';

/** A lag that changes at a constant rate until it drains, repeated `consumerCount` times. */
export type LagComponent = Pick<ConsumerLoad, 'consumerCount' | 'lag' | 'netRate' | 'drain'>;

/** Returns the whole group as one component, as the aggregate estimate treats it. */
export function getAggregateComponent({workload, plan, aggregate}: RecoveryEstimate): LagComponent {
  return {
    consumerCount: 1,
    lag: workload.lag,
    netRate: calculateNetRate(calculateConsumeRate(plan), plan.produceRate),
    drain: aggregate,
  };
}

/**
 * Returns the total lag at each multiple of `stepSeconds` from 0 to `stepCount`. Components are
 * summed by their last step with lag, so the cost is components + steps and not their product.
 */
export function sampleTotalLag(
  components: readonly LagComponent[],
  stepSeconds: number,
  stepCount: number,
): number[] {
  const lagSums = new Array<number>(stepCount + 1).fill(0);
  const netRateSums = new Array<number>(stepCount + 1).fill(0);
  for (const {consumerCount, lag, netRate, drain} of components) {
    const endSeconds = netRate > 0 ? getDrainSeconds(drain) : Infinity;
    const lastStep = Math.min(stepCount, Math.floor(endSeconds / stepSeconds));
    lagSums[lastStep] = (lagSums[lastStep] ?? 0) + consumerCount * lag;
    netRateSums[lastStep] = (netRateSums[lastStep] ?? 0) + consumerCount * netRate;
  }
  const samples: number[] = [];
  let initialLag = 0;
  let netRate = 0;
  for (let step = stepCount; step >= 0; step -= 1) {
    initialLag += lagSums[step] ?? 0;
    netRate += netRateSums[step] ?? 0;
    samples.push(Math.max(0, initialLag - netRate * step * stepSeconds));
  }
  return samples.reverse();
}
