import {z} from 'zod';
import {evidenceSchema} from '../domain/schemas';
import {notesSchema, ownerSchema} from '../domain/schemas/fields';

const evidenceDraftSchema = z.object({
  text: z
    .string()
    .trim()
    .min(1, 'Enter the evidence, or remove this entry.')
    .pipe(evidenceSchema.shape.text),
  sourceFile: z.string().transform(text => text.trim() || null),
});

/** The fields that the topic and group forms share. */
export const recordFormSchema = z.object({
  owner: z.string().trim().pipe(ownerSchema),
  notes: notesSchema,
  evidenceEdits: z.object({added: z.array(evidenceDraftSchema), removedIds: z.array(z.string())}),
});
export type RecordFormValues = z.input<typeof recordFormSchema>;

export function createRecordFormValues(
  record: {owner: string; notes: string} | undefined,
): RecordFormValues {
  return {
    owner: record?.owner ?? '',
    notes: record?.notes ?? '',
    evidenceEdits: {added: [], removedIds: []},
  };
}
