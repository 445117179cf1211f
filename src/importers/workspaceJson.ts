import {z} from 'zod';
import {formatBytes} from '../domain/formatting';
import {MAX_WORKSPACE_FILE_BYTES} from '../domain/limits';
import {
  assumptionsSchema,
  decisionSchema,
  evidenceSchema,
  groupSchema,
  importRecordSchema,
  SCHEMA_VERSION,
  topicSchema,
  workspaceSchema,
} from '../domain/schemas';
import {truncateText} from '../domain/text';
import type {WorkspaceData} from '../domain/workspaceData';
import {WORKSPACE_FILE_FORMAT} from '../domain/workspaceFile';
import {decodeText} from './decodeText';
import {ImportError} from './ImportError';
import {findIntegrityViolation} from './workspaceJsonIntegrity';

const MAX_DISPLAYED_PATH_LENGTH = 80;
const OTHER_FILE_REMEDY =
  'To add topics or groups from it, open or create a workspace and choose Import there.';
const DAMAGED_FILE_REMEDY = 'Export the workspace again and import the new file.';

const formatSchema = z.object({format: z.literal(WORKSPACE_FILE_FORMAT)});
const versionSchema = z.object({schemaVersion: workspaceSchema.shape.schemaVersion});

// Rows are validated one at a time, so that a large invalid file fails at its first invalid row.
const rowsSchema = z.custom<unknown[]>(Array.isArray, 'Expected a list.');
const planningJsonSchema = z.union([
  z.object({topics: rowsSchema}),
  z.object({groups: rowsSchema}),
]);
const fileSchema = z.object({
  workspace: workspaceSchema.extend({schemaVersion: z.literal(SCHEMA_VERSION)}),
  assumptions: assumptionsSchema,
  topics: rowsSchema,
  groups: rowsSchema,
  evidence: rowsSchema,
  decisions: rowsSchema,
  imports: rowsSchema,
});

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw text.trimStart().startsWith('{')
      ? new ImportError('unreadable', 'The JSON is damaged or cut short.', DAMAGED_FILE_REMEDY)
      : new ImportError(
          'unreadable',
          'This looks like a spreadsheet or Kafka output, not an exported workspace.',
          OTHER_FILE_REMEDY,
        );
  }
}

function assertWorkspaceFormat(document: unknown): void {
  if (formatSchema.safeParse(document).success) {
    return;
  }
  throw planningJsonSchema.safeParse(document).success
    ? new ImportError(
        'unreadable',
        'This JSON lists topics or groups, but it is not an exported workspace.',
        OTHER_FILE_REMEDY,
      )
    : new ImportError(
        'unreadable',
        'This JSON is not an exported workspace.',
        'Choose the file whose name ends in "workspace.json".',
      );
}

/** `path` locates `value` in the file, for the error message. */
function parseValue<Value>(schema: z.ZodType<Value>, value: unknown, path: PropertyKey[]): Value {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const issuePath = z.core.toDotPath(path.concat(issue?.path ?? []));
  throw new ImportError(
    'unreadable',
    `${truncateText(issuePath, MAX_DISPLAYED_PATH_LENGTH)} is not valid. ${issue?.message}`,
    DAMAGED_FILE_REMEDY,
  );
}

function parseRows<Row>(schema: z.ZodType<Row>, rows: unknown[], tableName: string): Row[] {
  const compiledSchema = z.compile(schema);
  return rows.map((row, index) => parseValue(compiledSchema, row, [tableName, index]));
}

/** Validates a whole workspace file and drops its derived scores. Throws `ImportError`. */
export function parseWorkspaceJson(bytes: Uint8Array): WorkspaceData {
  if (bytes.length > MAX_WORKSPACE_FILE_BYTES) {
    throw new ImportError(
      'tooLarge',
      `A workspace file can be at most ${formatBytes(MAX_WORKSPACE_FILE_BYTES)}.`,
      'Choose a workspace JSON that this app exported.',
    );
  }
  const text = decodeText(bytes);
  if (text.trim() === '') {
    throw new ImportError('unreadable', 'The file is empty.', DAMAGED_FILE_REMEDY);
  }
  const document = parseJson(text);
  assertWorkspaceFormat(document);
  if (parseValue(versionSchema, document, []).schemaVersion > SCHEMA_VERSION) {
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
    topics: parseRows(topicSchema, file.topics, 'topics'),
    groups: parseRows(groupSchema, file.groups, 'groups'),
    evidence: parseRows(evidenceSchema, file.evidence, 'evidence'),
    decisions: parseRows(decisionSchema, file.decisions, 'decisions'),
    imports: parseRows(importRecordSchema, file.imports, 'imports'),
  };
  const violation = findIntegrityViolation(data);
  if (violation !== undefined) {
    throw new ImportError('unreadable', violation, DAMAGED_FILE_REMEDY);
  }
  return data;
}
