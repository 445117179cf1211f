import {UNLIMITED_RETENTION} from '../../domain/schemas';
import type {Topic} from '../../domain/schemas';

/** `size` is the unit's length in the stored unit, hours or bytes. */
export type FieldUnit = {label: string; size: number};

const HOURS: FieldUnit = {label: 'hours', size: 1};
const MINUTES: FieldUnit = {label: 'min', size: 1 / 60};
const SECONDS: FieldUnit = {label: 'seconds', size: 1 / 3_600};
const GIGABYTES: FieldUnit = {label: 'GB', size: 1e9};
const MEGABYTES: FieldUnit = {label: 'MB', size: 1e6};

export const RETENTION_UNITS = [SECONDS, MINUTES, HOURS, {label: 'days', size: 24}];
export const SIZE_LIMIT_UNITS = [
  GIGABYTES,
  {label: 'GiB', size: 2 ** 30},
  MEGABYTES,
  {label: 'MiB', size: 2 ** 20},
];

const SIGNIFICANT_DIGIT_COUNT = 6;

/** Returns the number that a field shows for the stored `value`. */
export function convertToField(value: number | null | undefined, unitSize: number): number | null {
  if (value === null || value === undefined || value === UNLIMITED_RETENTION) {
    return value ?? null;
  }
  return Number((value / unitSize).toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** A field that still shows `storedValue`, rounded, keeps it exactly. */
export function convertFromField(
  amount: number | null,
  unitSize: number,
  storedValue: number | null = null,
): number | null {
  if (amount === convertToField(storedValue, unitSize)) {
    return storedValue;
  }
  return amount === null || amount === UNLIMITED_RETENTION ? amount : amount * unitSize;
}

/** Returns the first of `units` in which each of `values` is a whole number. */
function findWholeUnit(
  units: readonly FieldUnit[],
  values: readonly (number | null | undefined)[],
): FieldUnit | undefined {
  return units.find(({size}) =>
    values.every(value => Number.isInteger(convertToField(value, size) ?? 0)),
  );
}

export function selectRetentionUnit(topic: Topic | undefined): FieldUnit {
  return (
    findWholeUnit([HOURS, MINUTES], [topic?.retentionHours, topic?.proposedRetentionHours]) ??
    SECONDS
  );
}

export function selectSizeLimitUnit(topic: Topic | undefined): FieldUnit {
  return (
    findWholeUnit(SIZE_LIMIT_UNITS, [topic?.retentionBytes, topic?.proposedRetentionBytes]) ??
    MEGABYTES
  );
}
