import {z} from 'zod';
import {MAX_WORKSPACE_NAME_LENGTH} from '../limits';
import {createTextSchema, idSchema, timestampSchema} from './fields';

/** Version of the record schemas, in the database and in workspace JSON. */
export const SCHEMA_VERSION = 2;

export const workspaceSchema = z.object({
  id: idSchema,
  name: createTextSchema('Name', MAX_WORKSPACE_NAME_LENGTH).min(1, 'Enter a name.'),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  schemaVersion: z.int().min(1),
});
export type Workspace = z.infer<typeof workspaceSchema>;
