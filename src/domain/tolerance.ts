/** Far above the rounding error of the app's formulas, and far below any meaningful difference. */
const RELATIVE_TOLERANCE = 1e-11;

export function isApproximatelyEqual(left: number, right: number): boolean {
  return Math.abs(left - right) <= RELATIVE_TOLERANCE * Math.min(Math.abs(left), Math.abs(right));
}

/** Returns true when `value` is above `limit` by more than floating-point error. */
export function exceedsLimit(value: number, limit: number): boolean {
  return value > limit && !isApproximatelyEqual(value, limit);
}

/** `Math.ceil` that ignores floating-point error: 10.000000000000002 gives 10. */
export function ceilWithTolerance(value: number): number {
  const nearestInteger = Math.round(value);
  return exceedsLimit(value, nearestInteger) ? nearestInteger + 1 : nearestInteger;
}
