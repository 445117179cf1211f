import {calculateMovedKeyFraction} from '../capacity/capacity';
import {UNLIMITED_RETENTION} from '../schemas';
import type {Change} from '../schemas';
import {exceedsLimit} from '../tolerance';

export type NumericChange = Extract<Change, {proposedValue: number}>;
export type RetentionChange = Change<'retentionHours' | 'retentionBytes'>;

/** A measured rate within this fraction of its target has reached it. */
const RATE_TOLERANCE = 0.05;

export function isNumericChange(change: Change): change is NumericChange {
  return typeof change.proposedValue === 'number';
}

/** Only a retention can be negative, and -1 is above every limit. */
function getMagnitude(value: number): number {
  return value === UNLIMITED_RETENTION ? Number.MAX_VALUE : value;
}

/** With an unknown `currentValue`, a produce rate is a throttle and any other field an increase. */
export function isDecrease({field, currentValue, proposedValue}: NumericChange): boolean {
  return currentValue === null
    ? field === 'produceRate'
    : getMagnitude(proposedValue) < getMagnitude(currentValue);
}

/** Returns true when `value` is at or past `proposedValue`, in the direction of `change`. */
export function isValueReached(change: NumericChange, value: number | null): boolean {
  if (value === null) {
    return false;
  }
  return isDecrease(change)
    ? !exceedsLimit(getMagnitude(value), getMagnitude(change.proposedValue))
    : !exceedsLimit(getMagnitude(change.proposedValue), getMagnitude(value));
}

/** Also accepts a `rate` within `RATE_TOLERANCE` that is nearer the new value than the old one. */
export function isRateReached(change: NumericChange, rate: number | null): boolean {
  if (rate === null) {
    return false;
  }
  const {currentValue, proposedValue} = change;
  const distance = Math.abs(rate - proposedValue);
  const isNearTarget =
    !exceedsLimit(distance, proposedValue * RATE_TOLERANCE) &&
    (currentValue === null || distance < Math.abs(rate - currentValue));
  return isNearTarget || isValueReached(change, rate);
}

/** A retention that was unknown has no direction, so only the proposed value itself reaches it. */
export function isRetentionReached(change: RetentionChange, value: number | null): boolean {
  return change.currentValue === null
    ? value === change.proposedValue
    : isValueReached(change, value);
}

/** Any limit may be below a retention that is unknown. */
export function mayDeleteData(change: RetentionChange): boolean {
  return change.currentValue === null
    ? change.proposedValue !== UNLIMITED_RETENTION
    : isDecrease(change);
}

/** Returns null unless `change` is a partition increase. */
export function findMovedKeyFraction(change: Change): number | null {
  return change.field === 'partitions' && change.currentValue !== null && !isDecrease(change)
    ? calculateMovedKeyFraction(change.currentValue, change.proposedValue)
    : null;
}
