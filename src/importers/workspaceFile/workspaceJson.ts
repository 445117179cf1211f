import {z} from 'zod';
import {assumptionsSchema, SCHEMA_VERSION, workspaceSchema} from '../../domain/schemas';
import {truncateText} from '../../domain/text';
import {mapTables, TABLE_IDS, TABLE_SCHEMAS} from '../../domain/workspace/tables';
import type {RecordLists, TableId} from '../../domain/workspace/tables';
import type {WorkspaceData} from '../../domain/workspace/workspaceData';
import {WORKSPACE_FILE_FORMAT} from '../../domain/workspace/workspaceFile';
import {listTableIds, migrateRecords, validateTables} from '../../migrations/migrateRecords';
import type {RawTables} from '../../migrations/types';
import {scaleProgress} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import {ImportError} from '../ImportError';
import {findIntegrityViolation} from './workspaceJsonIntegrity';

const MAX_DISPLAYED_PATH_LENGTH = 80;

const DAMAGED_FILE_REMEDY = 'Export the workspace again and import the new file.';

const headerSchema = z.object({
  format: z.literal(WORKSPACE_FILE_FORMAT),
  schemaVersion: workspaceSchema.shape.schemaVersion,
});

// Rows are validated one at a time, so that a large invalid file fails at its first invalid row.
const rowsSchema = z.custom<unknown[]>(Array.isArray, 'Expected a list.');
const fileSchema = z.looseObject({workspace: workspaceSchema});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('unreadable', 'The JSON is damaged or cut short.', DAMAGED_FILE_REMEDY);
  }
}

/** `path` locates the invalid value in the file. */
function createValueError(path: PropertyKey[], {issues: [issue]}: z.ZodError): ImportError {
  const issuePath = z.core.toDotPath(path.concat(issue?.path ?? [])) || 'The file';
  return new ImportError(
    'unreadable',
    `${truncateText(issuePath, MAX_DISPLAYED_PATH_LENGTH)} is not valid. ${issue?.message}`,
    DAMAGED_FILE_REMEDY,
  );
}

function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(value);
  if (!result.success) {
    throw createValueError(path, result.error);
  }
  return result.data;
}

function throwRecordError(tableId: string, index: number, error: z.ZodError): never {
  throw createValueError(tableId === 'assumptions' ? [tableId] : [tableId, index], error);
}

/** Migrates and validates a workspace file, and drops its derived scores. Throws `ImportError`. */
export function* parseWorkspaceJson(text: string): IncrementalTask<WorkspaceData> {
  const document = parseJson(text);
  const {schemaVersion} = parseValue(headerSchema, document, []);
  if (schemaVersion > SCHEMA_VERSION) {
    throw new ImportError(
      'newerVersion',
      'A newer version of the app exported this workspace.',
      'Update the app to open this file.',
    );
  }
  const file = parseValue(fileSchema, document, []);
  parseValue(z.literal(schemaVersion), file.workspace.schemaVersion, [
    'workspace',
    'schemaVersion',
  ]);
  const storedTables: RawTables = {assumptions: [file.assumptions]};
  for (const tableId of listTableIds(schemaVersion)) {
    storedTables[tableId] ??= parseValue(rowsSchema, file[tableId], [tableId]);
  }

  const migratedTables = yield* scaleProgress(
    migrateRecords(storedTables, schemaVersion, throwRecordError),
    0.2,
    0.6,
  );
  const schemas = {assumptions: assumptionsSchema, ...TABLE_SCHEMAS};
  const tables = yield* scaleProgress(
    validateTables(migratedTables, schemas, throwRecordError),
    0.6,
    1,
  );
  const data: WorkspaceData = {
    workspace: {...file.workspace, schemaVersion: SCHEMA_VERSION},
    assumptions: assumptionsSchema.parse(tables.assumptions?.[0]),
    ...mapTables<RecordLists<TableId>>(TABLE_IDS, tableId => tables[tableId]),
  };
  const violation = findIntegrityViolation(data);
  if (violation !== undefined) {
    throw new ImportError('unreadable', violation, DAMAGED_FILE_REMEDY);
  }
  return data;
}
