import {z} from 'zod';
import {MAX_EVIDENCE_LENGTH} from '../limits';
import {createTextSchema, entityTypeSchema, idSchema, timestampSchema} from './fields';

export const evidenceSchema = z.object({
  id: idSchema,
  entityType: entityTypeSchema,
  entityId: idSchema,
  text: createTextSchema('Evidence', MAX_EVIDENCE_LENGTH),
  sourceFile: z.string().nullable(),
  addedAt: timestampSchema,
  /** A pinned entry is never removed automatically. Only an import adds unpinned entries. */
  isPinned: z.boolean(),
});
export type Evidence = z.infer<typeof evidenceSchema>;
