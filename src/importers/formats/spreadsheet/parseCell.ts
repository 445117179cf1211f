import {convertFullWidthCharacters, parseNumber} from '../../../domain/parseNumber';
import type {DecimalSeparator} from '../../../domain/parseNumber';
import {UNLIMITED_RETENTION} from '../../../domain/schemas';
import type {FieldColumn} from './columnMapping';
import type {SpreadsheetField} from './fields';
import {mentionsUnit} from './headerUnit';
import {
  findScale,
  findUnit,
  hasAmbiguousByteUnit,
  MESSAGE_RATE_UNITS,
  THROUGHPUT_UNITS,
} from './units';
import type {Unit} from './units';

export type ParsedCell =
  /** The invalid text of a required field stays a string, which validation then rejects. */
  | {kind: 'value'; value: string | number | null; hasRemark?: true}
  /** A word, or a number in a unit that the field cannot have. */
  | {kind: 'unreadable'}
  | {kind: 'ambiguousNumber'; readings: [number, number]}
  | {kind: 'missingUnit'};

/** The placeholders of a missing name. Words such as "null" and "unknown" are valid names. */
const NAME_PLACEHOLDERS = new Set(['', ...'- -- --- – — − ? ?? ??? n/a #n/a'.split(' ')]);
const VALUE_PLACEHOLDERS = new Set([
  ...NAME_PLACEHOLDERS,
  ...'na n.a. nan nil null <null> (null) \\n undefined none (none) <none>'.split(' '),
  ...'unknown (unknown) unassigned (blank) (empty) tba tbc tbd'.split(' '),
  'not set',
]);
const MAX_PLACEHOLDER_LENGTH = 10;
const FORMULA_ERROR_PATTERN = /^#[A-Z/0]+[!?]$/;
/** Accounting formats write -1 as "(1)" or "1-". */
const UNLIMITED_PATTERN = /^([-−]1([.,]0+)?|\(1\)|1-|unlimited|infinite|indefinite|forever|∞)$/i;
const REMARK_PATTERN = /^([^()]{1,80})\(([^()]{1,80})\)$/;
const QUANTITY_PATTERN = /^[~≈]? ?([^a-z]{0,40}\d(?:e[-+]?\d{1,3})?)\s?([a-z/][a-z/. ]{0,40})?$/i;
const COUNTED_NOUN_PATTERN = /^(x|(partition|replica|consumer|member|instance|pod)s?)$/i;
/** Tells the rate "msg/s" from the count "msgs", which have the same letters. */
const RATE_MARKER_PATTERN = /\/|per|p[sm]$/i;

/** `Long.MAX_VALUE`, lowered to cover a spreadsheet's rounding to "9.22E+18". */
const MAX_LONG_VALUE = 9.22e18;
/** Rounding to this precision removes the binary error of a product such as 1.1 × 1,000,000. */
const SIGNIFICANT_DIGIT_COUNT = 15;

const KEYWORDS: Record<string, ReadonlyMap<string, string> | undefined> = {
  cleanupPolicy: new Map([
    ['delete', 'delete'],
    ['compact', 'compact'],
    ['compacted', 'compact'],
    ['compactdelete', 'compact,delete'],
    ['deletecompact', 'compact,delete'],
  ]),
  assignor: new Map([
    ['range', 'range'],
    ['roundrobin', 'roundrobin'],
    ['sticky', 'sticky'],
    ['cooperativesticky', 'sticky'],
  ]),
};

type Quantity = {numberText: string; unitText?: string; remark?: string};

/** Splits "~7 days (staging)" into "7", "days" and "staging". */
export function splitQuantity(text: string): Quantity {
  const asciiText = convertFullWidthCharacters(text);
  const [, quantityText = asciiText, remark] = REMARK_PATTERN.exec(asciiText) ?? [];
  const trimmedText = quantityText.trim();
  const [, numberText = trimmedText, unitText] = QUANTITY_PATTERN.exec(trimmedText) ?? [];
  return {numberText, unitText, remark};
}

/** True for a cell that cannot have decimals: a count, unless it is in thousands or millions. */
export function isWholeNumberCell(text: string, {field, unit}: FieldColumn): boolean {
  if (field.valueType !== 'integer') {
    return false;
  }
  const {unitText, remark} = splitQuantity(text);
  const isUnscaledColumn = field.units === undefined || unit?.multiplier === 1;
  return isUnscaledColumn && findScale(unitText ?? remark ?? '') === undefined;
}

export function convertToStoredUnit(
  value: number,
  field: SpreadsheetField,
  unit: Unit | null,
): ParsedCell {
  if (field.canBeUnlimited && (value === UNLIMITED_RETENTION || value >= MAX_LONG_VALUE)) {
    return {kind: 'value', value: UNLIMITED_RETENTION};
  }
  if (unit === null) {
    return field.units === undefined ? {kind: 'value', value} : {kind: 'missingUnit'};
  }
  // Scaling an invalid negative value could turn it into the unlimited marker.
  if (value < 0) {
    return {kind: 'value', value};
  }
  const product =
    unit.multiplier === 1
      ? value
      : Number((value * unit.multiplier).toPrecision(SIGNIFICANT_DIGIT_COUNT));
  return {kind: 'value', value: product / unit.divisor};
}

/** Returns null when the user must choose the unit, and undefined when the field cannot have it. */
function resolveCellUnit(unitText: string, column: FieldColumn): Unit | null | undefined {
  const {units} = column.field;
  if (units === undefined) {
    return COUNTED_NOUN_PATTERN.test(unitText) ? null : undefined;
  }
  const isScaleOnly =
    findUnit(unitText, units) === null && findUnit(unitText, units, units[0]) !== null;
  if (isScaleOnly) {
    return findUnit(unitText, units, column.unit);
  }
  const unit = findUnit(unitText, units);
  if (unit === null || (units === MESSAGE_RATE_UNITS && !RATE_MARKER_PATTERN.test(unitText))) {
    return undefined;
  }
  if (units !== THROUGHPUT_UNITS || !hasAmbiguousByteUnit(unitText)) {
    return unit;
  }
  if (!column.isUnitChosen) {
    return null;
  }
  // The choice of Mbit/s decides "400 Mbps", but not "2 Gbps".
  const hasSamePrefix = column.unit?.label[0]?.toLowerCase() === unitText[0]?.toLowerCase();
  return hasSamePrefix ? column.unit : undefined;
}

function parseQuantity(
  text: string,
  column: FieldColumn,
  decimalSeparator: DecimalSeparator | undefined,
): ParsedCell {
  const {field} = column;
  const {numberText, unitText, remark} = splitQuantity(text);
  if (field.canBeUnlimited && UNLIMITED_PATTERN.test(numberText)) {
    return {kind: 'value', value: UNLIMITED_RETENTION};
  }
  // "(days)" and "(per partition)" belong to the unit. "(7 days)" only restates the value.
  const isUnitRemark = remark !== undefined && !/\b[1-9]/.test(remark) && mentionsUnit(remark);
  const fullUnitText = isUnitRemark ? `${unitText ?? ''} ${remark}`.trim() : unitText;
  const unit = fullUnitText === undefined ? column.unit : resolveCellUnit(fullUnitText, column);
  const number = parseNumber(numberText, decimalSeparator);
  if (unit === undefined || number.kind === 'invalid' || number.kind === 'empty') {
    return field.isRequired ? {kind: 'value', value: text} : {kind: 'unreadable'};
  }
  if (number.kind === 'ambiguous') {
    return {kind: 'ambiguousNumber', readings: number.readings};
  }
  const cell = convertToStoredUnit(number.value, field, unit);
  const hasRemark = remark !== undefined && !isUnitRemark;
  return cell.kind === 'value' && hasRemark ? {...cell, hasRemark} : cell;
}

function isPlaceholder(text: string, placeholders: ReadonlySet<string>): boolean {
  return text.length <= MAX_PLACEHOLDER_LENGTH && placeholders.has(text.toLowerCase());
}

function parseTextCell(text: string, field: SpreadsheetField): ParsedCell {
  if (text[0] === '#' && FORMULA_ERROR_PATTERN.test(text)) {
    return {kind: 'unreadable'};
  }
  const placeholders = field.isRequired ? NAME_PLACEHOLDERS : VALUE_PLACEHOLDERS;
  return {kind: 'value', value: isPlaceholder(text, placeholders) ? null : text};
}

/** Accepts a Java class name too, such as "org.apache.kafka.clients.consumer.RangeAssignor". */
function parseKeyword(text: string, field: SpreadsheetField): ParsedCell {
  const label = convertFullWidthCharacters(text)
    .toLowerCase()
    .replace(/^org\..*\.|assignor$|[^a-z]/g, '');
  const value = KEYWORDS[field.name]?.get(label);
  return value === undefined ? {kind: 'unreadable'} : {kind: 'value', value};
}

/** Converts trimmed `text` to the value of the column's field. A unit in `text` overrides the column's. */
export function parseCell(
  text: string,
  column: FieldColumn,
  decimalSeparator?: DecimalSeparator,
): ParsedCell {
  const {field} = column;
  if (field.valueType === 'text') {
    return parseTextCell(text, field);
  }
  // Most cells are plain numbers, which need no pattern matching. Three decimals are ambiguous.
  const plainValue = field.valueType === 'keyword' ? NaN : Number(text);
  if (plainValue >= 0 && String(plainValue) === text && text[text.length - 4] !== '.') {
    return convertToStoredUnit(plainValue, field, column.unit);
  }
  if (isPlaceholder(text, VALUE_PLACEHOLDERS)) {
    return {kind: 'value', value: null};
  }
  return field.valueType === 'keyword'
    ? parseKeyword(text, field)
    : parseQuantity(text, column, decimalSeparator);
}
