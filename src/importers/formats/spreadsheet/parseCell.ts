import {parseNumber} from '../../../domain/parseNumber';
import type {DecimalSeparator} from '../../../domain/parseNumber';
import {UNLIMITED_RETENTION} from '../../../domain/schemas';
import type {SpreadsheetField} from './fields';
import {findUnit, hasAmbiguousByteUnit, normalizeLabel} from './units';
import type {Unit} from './units';

type ParsedCell =
  /** Invalid text stays a string, so that validation rejects it with the field's own message. */
  | {kind: 'value'; value: string | number | null}
  | {kind: 'ambiguousNumber'; readings: [number, number]}
  | {kind: 'missingUnit'};

const UNKNOWN_VALUE_PATTERN = /^([-–—?]*|#?n\/?a|nan|null|none|unknown|tbd)$/i;
const UNLIMITED_PATTERN = /^([-−]1([.,]0+)?|unlimited|infinite|forever|∞)$/i;
const UNIT_SUFFIX_PATTERN = /^([^a-z]{0,40}\d)\s?([a-z/][a-z/. ]{0,40})$/i;

/** `Long.MAX_VALUE` milliseconds, lowered to cover a spreadsheet's rounding to "9.22E+18". */
const UNLIMITED_RETENTION_MILLISECONDS = 9.22e18;

const KEYWORDS = new Map([
  ['delete', 'delete'],
  ['compact', 'compact'],
  ['compactdelete', 'compact,delete'],
  ['deletecompact', 'compact,delete'],
  ['range', 'range'],
  ['rangeassignor', 'range'],
  ['roundrobin', 'roundrobin'],
  ['roundrobinassignor', 'roundrobin'],
]);

function endsWithDigit(text: string): boolean {
  const lastCharacter = text.charAt(text.length - 1);
  return lastCharacter >= '0' && lastCharacter <= '9';
}

/** Splits "7 days" into "7" and "days". */
export function splitUnitSuffix(text: string): {numberText: string; unitText: string | undefined} {
  const match = endsWithDigit(text) ? null : UNIT_SUFFIX_PATTERN.exec(text);
  return {numberText: match?.[1] ?? text, unitText: match?.[2]};
}

export function convertToStoredUnit(
  value: number,
  field: SpreadsheetField,
  unit: Unit | null,
): ParsedCell {
  if (unit === null) {
    return field.units === undefined ? {kind: 'value', value} : {kind: 'missingUnit'};
  }
  if (value >= UNLIMITED_RETENTION_MILLISECONDS && unit.label === 'milliseconds') {
    return {kind: 'value', value: UNLIMITED_RETENTION};
  }
  // A negative value is either the unlimited marker or invalid; scaling would confuse the two.
  return {kind: 'value', value: value < 0 ? value : (value * unit.multiplier) / unit.divisor};
}

function parseNumericCell(
  text: string,
  field: SpreadsheetField,
  columnUnit: Unit | null,
  decimalSeparator: DecimalSeparator | undefined,
): ParsedCell {
  if (field.name === 'retentionHours' && UNLIMITED_PATTERN.test(text)) {
    return {kind: 'value', value: UNLIMITED_RETENTION};
  }
  const {numberText, unitText} = splitUnitSuffix(text);
  const unit =
    unitText === undefined || hasAmbiguousByteUnit(unitText)
      ? undefined
      : findUnit(normalizeLabel(unitText), field.units ?? []);
  const number = parseNumber(unit === undefined ? text : numberText, decimalSeparator);
  if (number.kind === 'ambiguous') {
    return {kind: 'ambiguousNumber', readings: number.readings};
  }
  return number.kind === 'number'
    ? convertToStoredUnit(number.value, field, unit ?? columnUnit)
    : {kind: 'value', value: text};
}

/** Converts trimmed `text` to the value of `field`. A unit in `text` overrides `columnUnit`. */
export function parseCell(
  text: string,
  field: SpreadsheetField,
  columnUnit: Unit | null,
  decimalSeparator?: DecimalSeparator,
): ParsedCell {
  if (field.valueType === 'text') {
    return {kind: 'value', value: text === '' ? null : text};
  }
  // Most cells are plain numbers, which need no pattern matching. Three decimals are ambiguous.
  const plainValue = Number(text);
  if (plainValue >= 0 && String(plainValue) === text && text[text.length - 4] !== '.') {
    return convertToStoredUnit(plainValue, field, columnUnit);
  }
  if (!endsWithDigit(text) && UNKNOWN_VALUE_PATTERN.test(text)) {
    return {kind: 'value', value: null};
  }
  return field.valueType === 'keyword'
    ? {kind: 'value', value: KEYWORDS.get(normalizeLabel(text)) ?? text}
    : parseNumericCell(text, field, columnUnit, decimalSeparator);
}

export function describeAmbiguousNumber(
  text: string,
  field: SpreadsheetField,
  [pointValue, commaValue]: [number, number],
): string {
  const decimalValue = Math.min(pointValue, commaValue);
  const groupedValue = Math.max(pointValue, commaValue);
  const decimalText =
    field.valueType === 'integer' ? Math.round(decimalValue) : decimalValue.toFixed(4);
  return (
    `${field.label} "${text}" is ambiguous: it could mean ${groupedValue} or ${decimalValue}. ` +
    `Write ${groupedValue} or ${decimalText}.`
  );
}
