import {z} from 'zod';
import {MAX_WORKSPACE_FILE_BYTES} from '../../domain/limits';
import {
  assumptionsSchema,
  decisionSchema,
  evidenceSchema,
  groupSchema,
  importRecordSchema,
  SCHEMA_VERSION,
  topicSchema,
  workspaceSchema,
} from '../../domain/schemas';
import {truncateText} from '../../domain/text';
import type {WorkspaceData} from '../../domain/workspace/workspaceData';
import {WORKSPACE_FILE_FORMAT} from '../../domain/workspace/workspaceFile';
import {formatBytes} from '../../presentation/formatting';
import {scaleProgress} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import {ImportError} from '../ImportError';
import {decodeText} from '../text/decodeText';
import {findIntegrityViolation} from './workspaceJsonIntegrity';

const MAX_DISPLAYED_PATH_LENGTH = 80;
const ROWS_PER_SLICE = 200;
const DAMAGED_FILE_REMEDY = 'Export the workspace again and import the new file.';

const FORMAT_KEY_PATTERN = new RegExp(`"format"\\s*:\\s*"${WORKSPACE_FILE_FORMAT}"`);

const headerSchema = z.object({
  format: z.literal(WORKSPACE_FILE_FORMAT),
  schemaVersion: workspaceSchema.shape.schemaVersion,
});

// Rows are validated one at a time, so that a large invalid file fails at its first invalid row.
const rowsSchema = z.custom<unknown[]>(Array.isArray, 'Expected a list.');
const fileSchema = z.object({
  workspace: workspaceSchema.extend({schemaVersion: z.literal(SCHEMA_VERSION)}),
  assumptions: assumptionsSchema,
  topics: rowsSchema,
  groups: rowsSchema,
  evidence: rowsSchema,
  decisions: rowsSchema,
  imports: rowsSchema,
});

/** True for an exported workspace, even a damaged one. Throws `ImportError` for a bad encoding. */
export function isWorkspaceFile(bytes: Uint8Array): boolean {
  return FORMAT_KEY_PATTERN.test(decodeText(bytes));
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('unreadable', 'The JSON is damaged or cut short.', DAMAGED_FILE_REMEDY);
  }
}

/** `path` locates `value` in the file, for the error message. */
function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const issuePath = z.core.toDotPath(path.concat(issue?.path ?? [])) || 'The file';
  throw new ImportError(
    'unreadable',
    `${truncateText(issuePath, MAX_DISPLAYED_PATH_LENGTH)} is not valid. ${issue?.message}`,
    DAMAGED_FILE_REMEDY,
  );
}

function* parseRows<Row>(
  schema: z.ZodType<Row>,
  rows: unknown[],
  tableName: string,
): IncrementalTask<Row[]> {
  const compiledSchema = z.compile(schema);
  const parsedRows: Row[] = [];
  for (let index = 0; index < rows.length; index += 1) {
    parsedRows.push(parseValue(compiledSchema, rows[index], [tableName, index]));
    if (index % ROWS_PER_SLICE === 0) {
      yield index / rows.length;
    }
  }
  return parsedRows;
}

/** Validates a whole workspace file and drops its derived scores. Throws `ImportError`. */
export function* parseWorkspaceJson(bytes: Uint8Array): IncrementalTask<WorkspaceData> {
  if (bytes.length > MAX_WORKSPACE_FILE_BYTES) {
    throw new ImportError(
      'tooLarge',
      `A workspace file can be at most ${formatBytes(MAX_WORKSPACE_FILE_BYTES)}.`,
      'Choose a workspace JSON that this app exported.',
    );
  }
  const document = parseJson(decodeText(bytes));
  if (parseValue(headerSchema, document, []).schemaVersion > SCHEMA_VERSION) {
    throw new ImportError(
      'newerVersion',
      'A newer version of the app exported this workspace.',
      'Update the app to open this file.',
    );
  }

  const file = parseValue(fileSchema, document, []);
  const data: WorkspaceData = {
    workspace: file.workspace,
    assumptions: file.assumptions,
    topics: yield* scaleProgress(parseRows(topicSchema, file.topics, 'topics'), 0.2, 0.4),
    groups: yield* scaleProgress(parseRows(groupSchema, file.groups, 'groups'), 0.4, 0.6),
    evidence: yield* scaleProgress(parseRows(evidenceSchema, file.evidence, 'evidence'), 0.6, 0.8),
    decisions: yield* scaleProgress(
      parseRows(decisionSchema, file.decisions, 'decisions'),
      0.8,
      0.9,
    ),
    imports: yield* scaleProgress(parseRows(importRecordSchema, file.imports, 'imports'), 0.9, 1),
  };
  const violation = findIntegrityViolation(data);
  if (violation !== undefined) {
    throw new ImportError('unreadable', violation, DAMAGED_FILE_REMEDY);
  }
  return data;
}
