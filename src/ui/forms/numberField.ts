import {z} from 'zod';
import {formatNumber} from '../../domain/formatting';
import {parseTypedNumber} from '../../domain/parseNumber';

/** Returns a schema that parses a field's text and validates the number with `valueSchema`. */
export function createNumberFieldSchema<Value extends number | null>(
  valueSchema: z.ZodType<Value>,
): z.ZodType<Value, string> {
  return z
    .string()
    .transform((text): unknown => parseTypedNumber(text))
    .pipe(valueSchema);
}

/** Returns null for text that is empty or invalid, for previews that update while the user types. */
export function parseDraftNumber(
  valueSchema: z.ZodType<number | null>,
  text: string,
): number | null {
  return valueSchema.safeParse(parseTypedNumber(text)).data ?? null;
}

/** Does not round, so that saving an unedited field keeps its value. */
export function formatFieldNumber(value: number | null | undefined): string {
  if (value === null || value === undefined) {
    return '';
  }
  return Number.isInteger(value) ? formatNumber(value) : String(value);
}
