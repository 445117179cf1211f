import {z} from 'zod';
import {MAX_NOTES_LENGTH, MAX_OWNER_LENGTH, MAX_RATE} from '../limits';

// In every factory, `label` is the user-visible field name that starts each error message.

export function createCountSchema(label: string, maximum: number, minimum = 1): z.ZodNumber {
  const message = `${label} must be a whole number, ${minimum} or more.`;
  return z
    .number(message)
    .max(maximum, `${label} must be at most ${maximum.toLocaleString('en-US')}.`)
    .min(minimum, message)
    .int(message);
}

export function createRateSchema(label: string): z.ZodNumber {
  const message = `${label} must be a number, 0 or more.`;
  return z
    .number(message)
    .min(0, message)
    .max(MAX_RATE, `${label} must be at most ${MAX_RATE.toLocaleString('en-US')}.`);
}

export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string(`${label} must be text.`)
    .max(maxLength, `${label} must be at most ${maxLength.toLocaleString('en-US')} characters.`);
}

export const idSchema = z.string().min(1).max(100);
export const timestampSchema = z.iso.datetime();
export const ownerSchema = createTextSchema('Owner', MAX_OWNER_LENGTH);
export const notesSchema = createTextSchema('Notes', MAX_NOTES_LENGTH);

export const entityTypeSchema = z.enum(['topic', 'group']);
export type EntityType = z.infer<typeof entityTypeSchema>;
