import {z} from 'zod';
import {parseNumber, parseTypedNumber} from '../../domain/parseNumber';
import {describeReadings} from '../../presentation/ambiguousNumberText';
import {formatNumber} from '../../presentation/formatting';

const NARROW_SPACE = '\u202F';
const MIN_GROUPED_VALUE = 10_000;

/** Rejects text with two readings, such as "1.250", if `isRejected` is true for it. */
function createFieldSchema<Value extends number | null>(
  valueSchema: z.ZodType<Value>,
  isRejected: (ambiguousText: string) => boolean,
): z.ZodType<Value, string> {
  return z
    .string()
    .transform((text, context): unknown => {
      const number = parseNumber(text.replace(/\s/g, ''));
      if (number.kind === 'ambiguous' && isRejected(text)) {
        context.addIssue(`This ${describeReadings(number.readings)}`);
      }
      return parseTypedNumber(text);
    })
    .pipe(valueSchema);
}

/** Returns a schema that parses a field's text and validates the number with `valueSchema`. */
export function createNumberFieldSchema<Value extends number | null>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Value, string> {
  return createFieldSchema(valueSchema, text => !text.includes(','));
}

/** For MB/s values, where "1,250" is as plausible with a decimal comma as with a thousands one. */
export function createThroughputFieldSchema<Value extends number | null>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Value, string> {
  return createFieldSchema(valueSchema, () => true);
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
 * deleting a digit of "20,000" would leave "20,00", which has a decimal comma. 1.125 gets a fourth
 * decimal, so that its point cannot mark thousands.
 */
export function formatFieldNumber(value: number | null | undefined): string {
  if (value === null || value === undefined) {
    return '';
  }
  if (Number.isInteger(value) && value >= MIN_GROUPED_VALUE) {
    return formatNumber(value).replace(/,/g, NARROW_SPACE);
  }
  return parseNumber(String(value)).kind === 'ambiguous' ? value.toFixed(4) : String(value);
}
