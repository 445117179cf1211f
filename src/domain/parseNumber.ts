export type DecimalSeparator = '.' | ',';

type ParsedNumber =
  | {kind: 'number'; value: number}
  | {kind: 'empty'}
  /** `readings` holds the value with a decimal point, then the value with a decimal comma. */
  | {kind: 'ambiguous'; readings: [number, number]}
  | {kind: 'invalid'};

// A number is ungrouped with an optional exponent, grouped in threes ("1,000,000", "1 000 000",
// "1'000'000"), or grouped in the Indian style ("10,00,000").
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^[-+−]?((\d+(\.\d*)?|\.\d+)([eE][-+]?\d+)?|([1-9]\d{0,2}([,\s'’_])\d{3}(\6\d{3})*|[1-9]\d?(,\d\d)+,\d{3})(\.\d*)?)$/,
  ',': /^[-+−]?((\d+(,\d*)?|,\d+)([eE][-+]?\d+)?|[1-9]\d{0,2}([.\s'’_])\d{3}(\5\d{3})*(,\d*)?)$/,
};

const GROUP_SEPARATOR_PATTERNS = {'.': /[,\s'’_]/g, ',': /[.\s'’_]/g};

/** Longer than any 64-bit number with separators. It bounds the cost of pattern matching. */
const MAX_NUMBER_LENGTH = 64;

const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** Converts the full-width forms that East Asian keyboards type, such as "１２．５", to ASCII. */
export function convertFullWidthCharacters(text: string): string {
  return text.replace(FULL_WIDTH_PATTERN, character =>
    String.fromCharCode(character.charCodeAt(0) - FULL_WIDTH_OFFSET),
  );
}

/** True when trimmed `text` is a number in the convention that uses `decimalSeparator`. */
export function matchesConvention(text: string, decimalSeparator: DecimalSeparator): boolean {
  return text.length <= MAX_NUMBER_LENGTH && NUMBER_PATTERNS[decimalSeparator].test(text);
}

/** Returns null unless `text` is a finite number that `matchesConvention`. */
export function parseWithSeparator(
  text: string,
  decimalSeparator: DecimalSeparator,
): number | null {
  if (!matchesConvention(text, decimalSeparator)) {
    return null;
  }
  const ungroupedText = text.replace(GROUP_SEPARATOR_PATTERNS[decimalSeparator], '');
  const value = parseFloat(ungroupedText.replace(',', '.').replace('−', '-'));
  // Adding 0 converts -0 to 0.
  return Number.isFinite(value) ? value + 0 : null;
}

/**
 * Parses a number with a decimal point or a decimal comma. `decimalSeparator` decides only text
 * that is valid in both conventions, such as "1,250".
 */
export function parseNumber(text: string, decimalSeparator?: DecimalSeparator): ParsedNumber {
  const trimmedText = convertFullWidthCharacters(text).trim();
  if (trimmedText === '') {
    return {kind: 'empty'};
  }
  const preferredValue = decimalSeparator
    ? parseWithSeparator(trimmedText, decimalSeparator)
    : null;
  if (preferredValue !== null) {
    return {kind: 'number', value: preferredValue};
  }
  const pointValue = parseWithSeparator(trimmedText, '.');
  const commaValue = parseWithSeparator(trimmedText, ',');
  if (pointValue !== null && commaValue !== null && pointValue !== commaValue) {
    return {kind: 'ambiguous', readings: [pointValue, commaValue]};
  }
  const value = pointValue ?? commaValue;
  return value === null ? {kind: 'invalid'} : {kind: 'number', value};
}

/**
 * Parses a form field: null when empty, NaN when invalid. The app displays "1,000.5", so "1,000"
 * is one thousand, while "0,7" and "12,5" have decimal commas. "1.000" is invalid, because it is
 * one thousand to some users and one to others. Spaces are ignored at any position.
 */
export function parseTypedNumber(text: string): number | null {
  const result = parseNumber(text.replace(/\s/g, ''), text.includes(',') ? '.' : undefined);
  if (result.kind === 'empty') {
    return null;
  }
  return result.kind === 'number' ? result.value : NaN;
}
