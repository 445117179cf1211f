import {z} from 'zod';
import {MAX_IMPORT_RECORD_COUNT, MAX_PARTITION_COUNT} from '../domain/limits';
import {groupRowSchema, topicSchema} from '../domain/schemas';
import type {EntityType, ImportKind} from '../domain/schemas';
import {formatNumber} from '../presentation/formatting';
import {createItemPass, runPasses} from '../tasks/passes';
import type {Pass} from '../tasks/passes';
import type {IncrementalTask} from '../tasks/runTask';
import {ImportError} from './ImportError';
import type {ParsedGroup, ParsedRecords, ParsedTopic, RowError, RowSource} from './types';

/** A topic or group whose fields may hold values of any type. */
export type UnvalidatedRecord = RowSource & Record<string, unknown>;
export type FieldError = {field?: string; message: string};

const KEY_FIELDS = {
  topic: {field: 'name', missingMessage: 'This row has no topic name.'},
  group: {field: 'groupId', missingMessage: 'This row has no group id.'},
};

const PARTITION_NUMBER_MESSAGE = `Partition numbers must be from 0 to ${formatNumber(MAX_PARTITION_COUNT - 1)}.`;

/** True for the formats that people write, as opposed to the output of a Kafka tool. */
export function isPlanningFile(kind: ImportKind): boolean {
  return kind === 'topicsCsv' || kind === 'groupsCsv' || kind === 'planningJson';
}

/** Throws `ImportError` when `recordCount` is above the limit of one import. */
export function assertRecordCount(recordCount: number): void {
  if (recordCount > MAX_IMPORT_RECORD_COUNT) {
    throw new ImportError(
      'tooLarge',
      `It has more than ${formatNumber(MAX_IMPORT_RECORD_COUNT)} topics and groups.`,
      'Split it into smaller files and import them one at a time.',
    );
  }
}

export function createRowError(
  record: UnvalidatedRecord,
  entityType: EntityType,
  error: FieldError,
): RowError {
  const name = record[KEY_FIELDS[entityType].field];
  return {
    lineNumber: record.lineNumber,
    sourceText: record.sourceText,
    entityType,
    name: typeof name === 'string' && name !== '' ? name : null,
    message: error.message,
    field: error.field,
    values: record,
  };
}

/** Any field may be unknown, and none gets a default. Compiled schemas are faster on Hermes. */
function compileImportSchema({shape}: z.ZodObject): z.ZodType {
  const fields = Object.entries(shape).map(([field, schema]) => [
    field,
    z.nullish(schema instanceof z.ZodDefault ? schema.unwrap() : schema),
  ]);
  return z.compile(z.object(Object.fromEntries(fields)));
}

const IMPORT_SCHEMAS = {
  topic: compileImportSchema(topicSchema),
  group: compileImportSchema(groupRowSchema),
};

/** The parser of a snapshot has checked the number and the lag of each partition. */
const SNAPSHOT_GROUP_SCHEMA = compileImportSchema(groupRowSchema.omit({partitionLags: true}));

function findSchemaError(record: UnvalidatedRecord, schema: z.ZodType): FieldError | null {
  const issue = schema.validate(record) ? undefined : schema.safeParse(record).error?.issues[0];
  if (issue === undefined) {
    return null;
  }
  const message = issue.code === 'invalid_key' ? PARTITION_NUMBER_MESSAGE : issue.message;
  return {field: String(issue.path[0]), message};
}

/** Returns a function that finds a record's first error. It remembers the names that it has seen. */
function createRecordValidator(
  entityType: EntityType,
  kind: ImportKind,
): (record: UnvalidatedRecord) => FieldError | null {
  const {field: keyField, missingMessage} = KEY_FIELDS[entityType];
  const requiresUniqueName = isPlanningFile(kind);
  const positionLabel = kind === 'planningJson' ? 'in entry' : 'on line';
  const recordsByKey = new Map<unknown, UnvalidatedRecord>();

  return record => {
    const name = record[keyField] ?? null;
    // The preview asks for the id of a group that tool output does not name.
    if (name === null && (requiresUniqueName || entityType === 'topic')) {
      return {field: keyField, message: missingMessage};
    }
    const schemaError = findSchemaError(
      record,
      record.snapshot && !isPlanningFile(kind) ? SNAPSHOT_GROUP_SCHEMA : IMPORT_SCHEMAS[entityType],
    );
    if (schemaError !== null) {
      return schemaError;
    }
    if (requiresUniqueName) {
      // A group has one row for each of its topics.
      const key = entityType === 'group' ? `${record.topicName} ${name}` : name;
      const earlierRecord = recordsByKey.get(key);
      if (earlierRecord !== undefined) {
        const message = `This ${entityType} is already ${positionLabel} ${earlierRecord.lineNumber}.`;
        return {field: keyField, message};
      }
      recordsByKey.set(key, record);
    }
    return null;
  };
}

/** Moves each record that breaks a schema rule, or repeats a name, to `rowErrors`. */
export function* validateRecords<Records extends ParsedRecords>(
  records: Records,
): IncrementalTask<Records> {
  const topics: ParsedTopic[] = [];
  const groups: ParsedGroup[] = [];
  const rowErrors = [...records.rowErrors];

  function createValidationPass<Row extends UnvalidatedRecord>(
    entityType: EntityType,
    rows: readonly Row[],
    validRows: Row[],
  ): Pass {
    const findError = createRecordValidator(entityType, records.kind);
    return createItemPass(
      () => rows,
      row => {
        const error = findError(row);
        if (error === null) {
          validRows.push(row);
        } else {
          rowErrors.push(createRowError(row, entityType, error));
        }
      },
    );
  }

  yield* runPasses([
    createValidationPass('topic', records.topics, topics),
    createValidationPass('group', records.groups, groups),
  ]);
  rowErrors.sort((left, right) => left.lineNumber - right.lineNumber);
  return {...records, topics, groups, rowErrors};
}
