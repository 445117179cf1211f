import {listCurveLags} from '../traffic/curveDrain';
import {getNetRate} from './consumerLoad';
import type {ConsumerLoad} from './recoveryTypes';

/**
 * Loads are summed by their last step with lag, so the cost is loads + steps and not their product.
 * The lag of a consumer that keeps up, or whose rate is unknown, stays as it is.
 */
function sampleConstantRateLag(
  loads: readonly ConsumerLoad[],
  stepSeconds: number,
  stepCount: number,
): number[] {
  const lagSums = new Array<number>(stepCount + 1).fill(0);
  const netRateSums = new Array<number>(stepCount + 1).fill(0);
  for (const load of loads) {
    const loadNetRate = load.keepsUp ? 0 : getNetRate(load);
    const endSeconds = loadNetRate > 0 ? load.lag / loadNetRate : Infinity;
    const lastStep = Math.min(stepCount, Math.floor(endSeconds / stepSeconds));
    lagSums[lastStep] = (lagSums[lastStep] ?? 0) + load.consumerCount * load.lag;
    netRateSums[lastStep] = (netRateSums[lastStep] ?? 0) + load.consumerCount * loadNetRate;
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

/** Returns the total lag at each multiple of `stepSeconds` from 0 to `stepCount`. */
export function sampleTotalLag(
  loads: readonly ConsumerLoad[],
  stepSeconds: number,
  stepCount: number,
): number[] {
  const samples = sampleConstantRateLag(
    loads.filter(load => load.curve === undefined),
    stepSeconds,
    stepCount,
  );
  const sampleTimes = samples.map((_, step) => step * stepSeconds);
  for (const {curve, consumerCount} of loads) {
    if (curve !== undefined) {
      listCurveLags(curve.load, curve.clock, sampleTimes).forEach((lag, step) => {
        samples[step] = (samples[step] ?? 0) + lag * consumerCount;
      });
    }
  }
  return samples;
}
