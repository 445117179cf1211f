import {ceilWithTolerance} from '../../domain/tolerance';

/** `minimum` and `maximum` limit every input; the slider ends at `sliderMaximum`. */
export type ControlScale = {
  minimum: number;
  maximum: number;
  buttonStep: number;
  sliderStep: number;
  sliderMaximum: number;
};

const MAX_FRACTION_DIGITS = 4;

export function roundControlValue(value: number): number {
  return Number(value.toFixed(value < 1 ? MAX_FRACTION_DIGITS : 2));
}

function clampToScale({minimum, maximum}: ControlScale, value: number): number {
  return Math.min(maximum, Math.max(minimum, roundControlValue(value)));
}

// The native sliders use 32-bit floats, so they receive step indexes instead of values.

export function getSliderIndex({minimum, sliderStep}: ControlScale, value: number): number {
  return value <= minimum
    ? 0
    : ceilWithTolerance(value / sliderStep) - Math.floor(minimum / sliderStep);
}

/** Every value after the first is a multiple of `sliderStep`. */
export function getSliderValue(scale: ControlScale, index: number): number {
  const {minimum, sliderStep} = scale;
  return clampToScale(scale, (Math.floor(minimum / sliderStep) + Math.round(index)) * sliderStep);
}

/** Returns the next multiple of `buttonStep` from `value` in `direction`. */
export function stepValue(scale: ControlScale, value: number, direction: 1 | -1): number {
  const stepIndex = value / scale.buttonStep;
  const nextIndex =
    direction === 1 ? 1 - ceilWithTolerance(-stepIndex) : ceilWithTolerance(stepIndex) - 1;
  return clampToScale(scale, nextIndex * scale.buttonStep);
}
