import {z} from 'zod';
import {parseTypedNumber} from '../../domain/parseNumber';
import {formatNumber} from '../../presentation/formatting';

const NARROW_SPACE = '\u202F';
const MIN_GROUPED_VALUE = 10_000;
const AMBIGUOUS_COMMA_PATTERN = /^\s*[1-9]\d{0,2},\d{3}\s*$/;

/** Returns a schema that parses a field's text and validates the number with `valueSchema`. */
export function createNumberFieldSchema<Value extends number | null>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Value, string> {
  return z
    .string()
    .transform((text): unknown => parseTypedNumber(text))
    .pipe(valueSchema);
}

/** For MB/s values, where "1,250" is as plausible with a decimal comma as with a thousands one. */
export function createThroughputFieldSchema<Value extends number | null>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Value, string> {
  return z
    .string()
    .refine(
      text => !AMBIGUOUS_COMMA_PATTERN.test(text),
      'This comma could mark thousands or decimals. Remove it, or use two decimals.',
    )
    .pipe(createNumberFieldSchema(valueSchema));
}

/** Returns null for text that is empty or invalid, for previews that update while the user types. */
export function parseDraftNumber(
  valueSchema: z.ZodType<number | null>,
  text: string,
): number | null {
  return valueSchema.safeParse(parseTypedNumber(text)).data ?? null;
}

/**
 * Does not round, so that saving an unedited field keeps its value. Digits are grouped with spaces:
 * deleting a digit of "20,000" would leave "20,00", which has a decimal comma.
 */
export function formatFieldNumber(value: number | null | undefined): string {
  if (value === null || value === undefined) {
    return '';
  }
  return Number.isInteger(value) && value >= MIN_GROUPED_VALUE
    ? formatNumber(value).replace(/,/g, NARROW_SPACE)
    : String(value);
}
