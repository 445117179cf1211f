import type {z} from 'zod';

/** Returns undefined if `json` is malformed or does not match `schema`. */
export function parseStoredJson<Row>(json: string, schema: z.ZodType<Row>): Row | undefined {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
