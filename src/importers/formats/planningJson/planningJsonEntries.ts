import type {EntityType} from '../../../domain/schemas/fields';
import {createItemPass} from '../../../tasks/passes';
import type {RowError} from '../../types';
import {createRowError} from '../../validateRecords';
import type {FieldError, UnvalidatedRecord} from '../../validateRecords';
import {assignCell} from '../spreadsheet/assignCell';
import {detectColumnMapping, listFieldColumns} from '../spreadsheet/columnMapping';
import type {FieldColumn} from '../spreadsheet/columnMapping';
import {convertToStoredUnit} from '../spreadsheet/parseCell';
import {RowWarnings} from '../spreadsheet/RowWarnings';
import type {Reader} from '../types';
import {PARTITION_FIELDS} from './groupEntryFields';
import {isJsonObject, parseJsonString, serializeEntry} from './jsonValues';
import type {JsonObject} from './jsonValues';

type ParsedEntries = {
  records: UnvalidatedRecord[];
  rowErrors: RowError[];
  warnings: RowWarnings;
  ignoredKeys: Set<string>;
};

/** Keys that need no warning although no column reads them. */
const RECOGNIZED_KEYS = new Set([
  ...PARTITION_FIELDS.map(({key}) => key),
  'id',
  'workspaceId',
  'topicId',
  'riskScore',
  'riskBand',
]);

/** Copies the value of `key` to `record`, with the same spellings and units as a spreadsheet. */
function readField(
  key: string,
  value: unknown,
  column: FieldColumn,
  record: UnvalidatedRecord,
  warnings: RowWarnings,
): FieldError | null {
  const {field, unit} = column;
  record[field.name] = value;
  if (typeof value !== 'string' && typeof value !== 'number') {
    return null;
  }
  const cell =
    typeof value === 'string'
      ? parseJsonString(value, column)
      : convertToStoredUnit(value, field, unit);
  if (cell.kind === 'missingUnit') {
    const message = `The unit of "${key}" is unclear. Write "${field.name}" as a number of ${field.units?.[0]?.label}.`;
    return {field: field.name, message};
  }
  return assignCell(record, field, value, cell, warnings);
}

/** `completeRecord` is called for each entry that is an object, and returns its error, if any. */
export function createEntryReader(
  entries: readonly unknown[],
  entityType: EntityType,
  completeRecord: (entry: JsonObject, record: UnvalidatedRecord) => FieldError | null,
): Required<Reader<ParsedEntries>> {
  const result: ParsedEntries = {
    records: [],
    rowErrors: [],
    warnings: new RowWarnings(),
    ignoredKeys: new Set(),
  };
  const columnsBySignature = new Map<string, FieldColumn[]>();

  function detectColumns(keys: string[]): FieldColumn[] {
    const columns = listFieldColumns(detectColumnMapping(keys, entityType), entityType);
    keys
      .filter(
        (key, index) =>
          !RECOGNIZED_KEYS.has(key) && !columns.some(column => column.columnIndex === index),
      )
      .forEach(key => result.ignoredKeys.add(key));
    return columns;
  }

  function getColumns(keys: string[]): FieldColumn[] {
    const signature = keys.join('\0');
    let columns = columnsBySignature.get(signature);
    if (columns === undefined) {
      columns = detectColumns(keys);
      columnsBySignature.set(signature, columns);
    }
    return columns;
  }

  function readEntry(entry: JsonObject, record: UnvalidatedRecord): FieldError | null {
    record.sourceText = serializeEntry(entry);
    const keys = Object.keys(entry);
    let error: FieldError | null = null;
    for (const column of getColumns(keys)) {
      const key = keys[column.columnIndex] ?? '';
      const fieldError = readField(key, entry[key], column, record, result.warnings);
      error ??= fieldError;
    }
    const recordError = completeRecord(entry, record);
    return error ?? recordError;
  }

  function visitEntry(entry: unknown, index: number): void {
    const record: UnvalidatedRecord = {lineNumber: index + 1, sourceText: ''};
    const error = isJsonObject(entry)
      ? readEntry(entry, record)
      : {message: 'This entry is not an object.'};
    if (error === null) {
      result.records.push(record);
    } else {
      result.warnings.discardWarnings(record);
      result.rowErrors.push(createRowError(record, entityType, error));
    }
  }

  return {passes: [createItemPass(() => entries, visitEntry)], getRecords: () => result};
}
