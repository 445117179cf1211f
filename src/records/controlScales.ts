import {MAX_CONSUMER_COUNT, MAX_RATE} from '../domain/limits';
import {ceilToRoundNumber} from '../presentation/recovery/chartAxes';
import type {ControlScale} from '../ui/controls/controlScale';

// Each slider spans a multiple of the current value, and extends to a higher planned one.

const RATE_SLIDER_STEP_COUNT = 100;
const MAX_COUNT_SLIDER_STEP_COUNT = 1_000;
const MIN_RATE_STEP = 0.0001;
const DEFAULT_RATE = 100;

export function createCountScale(
  minimum: number,
  maximum: number,
  usefulMaximum: number,
  step = 1,
): ControlScale {
  const sliderMaximum = Math.min(maximum, Math.ceil(usefulMaximum));
  const sliderStep = step * Math.ceil(sliderMaximum / step / MAX_COUNT_SLIDER_STEP_COUNT);
  return {minimum, maximum, buttonStep: step, sliderStep, sliderMaximum};
}

/** It moves in whole instances. `usableCount` consumers can each have a partition. */
export function createConsumerScale(
  currentCount: number,
  plannedCount: number,
  usableCount: number,
  consumersPerInstance: number,
): ControlScale {
  const usefulMaximum = Math.max(
    4 * consumersPerInstance,
    usableCount * 2,
    currentCount,
    plannedCount,
  );
  return createCountScale(
    Math.min(1, currentCount),
    MAX_CONSUMER_COUNT,
    usefulMaximum,
    consumersPerInstance,
  );
}

export function createPartitionScale(
  currentCount: number,
  plannedCount: number,
  maxPartitionsPerTopic: number,
): ControlScale {
  return createCountScale(
    currentCount,
    Math.max(maxPartitionsPerTopic, plannedCount),
    Math.max(12, currentCount * 4, plannedCount),
  );
}

function calculateRateStep(sliderMaximum: number): number {
  return ceilToRoundNumber(Math.max(MIN_RATE_STEP, sliderMaximum / RATE_SLIDER_STEP_COUNT));
}

export function createRateScale(
  currentRate: number,
  plannedRate: number,
  multiple: number,
): ControlScale {
  const usefulMaximum = (currentRate || DEFAULT_RATE) * multiple;
  const sliderMaximum = Math.min(MAX_RATE, Math.max(usefulMaximum, plannedRate));
  return {
    minimum: 0,
    maximum: MAX_RATE,
    buttonStep: calculateRateStep(usefulMaximum),
    sliderStep: calculateRateStep(sliderMaximum),
    sliderMaximum,
  };
}
