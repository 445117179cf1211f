import {MAX_CONSUMER_COUNT, MAX_RATE} from '../../domain/limits';
import type {PlanField} from '../../domain/recovery/planValues';
import type {RecoveryPlan} from '../../domain/recovery/recoveryTypes';
import {ceilWithTolerance} from '../../domain/tolerance';
import {ceilToRoundNumber} from '../../presentation/recovery/chartAxes';

/** `minimum` and `maximum` limit every input; the slider ends at `sliderMaximum`. */
export type ControlScale = {
  minimum: number;
  maximum: number;
  buttonStep: number;
  sliderStep: number;
  sliderMaximum: number;
};

const RATE_SLIDER_STEP_COUNT = 100;
const MAX_COUNT_SLIDER_STEP_COUNT = 1_000;
const MIN_RATE_STEP = 0.01;
const DEFAULT_RATE = 100;

function clampToScale({minimum, maximum}: ControlScale, value: number): number {
  return Math.min(maximum, Math.max(minimum, Number(value.toFixed(2))));
}

function createCountScale(minimum: number, maximum: number, usefulMaximum: number): ControlScale {
  const sliderMaximum = Math.min(maximum, Math.ceil(usefulMaximum));
  const sliderStep = Math.ceil(sliderMaximum / MAX_COUNT_SLIDER_STEP_COUNT);
  return {minimum, maximum, buttonStep: 1, sliderStep, sliderMaximum};
}

function calculateRateStep(sliderMaximum: number): number {
  return ceilToRoundNumber(Math.max(MIN_RATE_STEP, sliderMaximum / RATE_SLIDER_STEP_COUNT));
}

function createRateScale(usefulMaximum: number, planRate: number): ControlScale {
  const sliderMaximum = Math.min(MAX_RATE, Math.max(usefulMaximum, planRate));
  return {
    minimum: 0,
    maximum: MAX_RATE,
    buttonStep: calculateRateStep(usefulMaximum),
    sliderStep: calculateRateStep(sliderMaximum),
    sliderMaximum,
  };
}

/** Each slider spans a multiple of the current value, and extends to a higher value in `plan`. */
export function createControlScales(
  currentPlan: RecoveryPlan,
  plan: RecoveryPlan,
  maxPartitionsPerTopic: number,
): Record<PlanField, ControlScale> {
  return {
    consumerCount: createCountScale(
      Math.min(1, currentPlan.consumerCount),
      MAX_CONSUMER_COUNT,
      Math.max(4, plan.partitionCount * 2, currentPlan.consumerCount, plan.consumerCount),
    ),
    perConsumerRate: createRateScale(
      (currentPlan.perConsumerRate || DEFAULT_RATE) * 5,
      plan.perConsumerRate,
    ),
    produceRate: createRateScale((currentPlan.produceRate || DEFAULT_RATE) * 3, plan.produceRate),
    partitionCount: createCountScale(
      currentPlan.partitionCount,
      Math.max(maxPartitionsPerTopic, plan.partitionCount),
      Math.max(12, currentPlan.partitionCount * 4, plan.partitionCount),
    ),
  };
}

// The native sliders use 32-bit floats, so they receive step indexes instead of values.

export function getSliderIndex({minimum, sliderStep}: ControlScale, value: number): number {
  return ceilWithTolerance((value - minimum) / sliderStep);
}

export function getSliderValue(scale: ControlScale, index: number): number {
  return clampToScale(scale, scale.minimum + Math.round(index) * scale.sliderStep);
}

/** Returns the next multiple of `buttonStep` from `value` in `direction`. */
export function stepValue(scale: ControlScale, value: number, direction: 1 | -1): number {
  const stepIndex = value / scale.buttonStep;
  const nextIndex =
    direction === 1 ? 1 - ceilWithTolerance(-stepIndex) : ceilWithTolerance(stepIndex) - 1;
  return clampToScale(scale, nextIndex * scale.buttonStep);
}
