import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';

/** The `kind` of an import format, such as `topicsCsv`. */
export type ImportKind = string;

export const importRecordSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  fileName: z.string(),
  kind: z.string().min(1),
  rowsOk: z.int().min(0),
  rowsFailed: z.int().min(0),
  importedAt: timestampSchema,
});
export type ImportRecord = z.infer<typeof importRecordSchema>;
