import type {Points} from './types';

/** Returns NaN for a gap: a missing, non-numeric, infinite or negative `value`. */
export function parsePointValue(value: unknown): number {
  const number = typeof value === 'string' && value !== '' ? Number(value) : value;
  return typeof number === 'number' && number >= 0 && number < Infinity ? number : NaN;
}

/** The sort is stable, so a time that repeats at a daylight saving change stays two points. */
export function sortPoints(points: Points): Points {
  const {timesMs, values} = points;
  if (timesMs.every((timeMs, index) => index === 0 || timeMs >= (timesMs[index - 1] ?? 0))) {
    return points;
  }
  const pairs = timesMs
    .map((timeMs, index) => ({timeMs, value: values[index] ?? NaN}))
    .sort((left, right) => left.timeMs - right.timeMs);
  return {timesMs: pairs.map(pair => pair.timeMs), values: pairs.map(pair => pair.value)};
}

/** Merges two sorted series. `combineValues` receives the values that both have at one time. */
export function mergePoints(
  left: Points,
  right: Points,
  combineValues: (leftValue: number, rightValue: number) => number,
): Points {
  const merged: Points = {timesMs: [], values: []};
  let leftIndex = 0;
  let rightIndex = 0;
  while (leftIndex < left.timesMs.length || rightIndex < right.timesMs.length) {
    const leftTimeMs = left.timesMs[leftIndex] ?? Infinity;
    const rightTimeMs = right.timesMs[rightIndex] ?? Infinity;
    const leftValue = leftTimeMs <= rightTimeMs ? (left.values[leftIndex++] ?? NaN) : NaN;
    const rightValue = rightTimeMs <= leftTimeMs ? (right.values[rightIndex++] ?? NaN) : NaN;
    merged.timesMs.push(Math.min(leftTimeMs, rightTimeMs));
    if (Number.isNaN(leftValue)) {
      merged.values.push(rightValue);
    } else {
      merged.values.push(
        Number.isNaN(rightValue) ? leftValue : combineValues(leftValue, rightValue),
      );
    }
  }
  return merged;
}

/** Each rate is stamped at the end of its interval. A decrease is a reset, and leaves a gap. */
export function convertCounterToRates({timesMs, values}: Points): Points {
  let previousTimeMs = NaN;
  let previousValue = NaN;
  const rates = values.map((value, index) => {
    const timeMs = timesMs[index] ?? NaN;
    const rate = (value - previousValue) / ((timeMs - previousTimeMs) / 1000);
    if (!Number.isNaN(value)) {
      previousTimeMs = timeMs;
      previousValue = value;
    }
    return parsePointValue(rate);
  });
  return {timesMs, values: rates};
}

export function removeGaps(points: Points): Points {
  const {timesMs, values} = points;
  return values.includes(NaN)
    ? {
        timesMs: timesMs.filter((_, index) => !Number.isNaN(values[index])),
        values: values.filter(value => !Number.isNaN(value)),
      }
    : points;
}

/** Returns the positive differences between consecutive entries of `sortedTimesMs`, ascending. */
export function listIntervalSeconds(sortedTimesMs: readonly number[]): number[] {
  return sortedTimesMs
    .map((timeMs, index) => (timeMs - (sortedTimesMs[index - 1] ?? timeMs)) / 1000)
    .filter(seconds => seconds > 0)
    .sort((left, right) => left - right);
}
