import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';

/** The `kind` of an import format, such as `topicsCsv`. */
export type ImportKind = string;

/** The total lag of the groups that were captured at one time. */
const importedSnapshotSchema = z.object({
  capturedAt: timestampSchema,
  lag: z.number().min(0),
  groupCount: z.int().min(1),
  /** Null for several groups. */
  groupId: z.string().nullable(),
});
export type ImportedSnapshot = z.infer<typeof importedSnapshotSchema>;

export const importRecordSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  fileName: z.string(),
  kind: z.string().min(1),
  rowsOk: z.int().min(0),
  rowsFailed: z.int().min(0),
  importedAt: timestampSchema,
  /** Oldest first. Omitted when the import added none. */
  snapshots: z.array(importedSnapshotSchema).optional(),
});
export type ImportRecord = z.infer<typeof importRecordSchema>;
