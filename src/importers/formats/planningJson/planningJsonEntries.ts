import type {EntityType} from '../../../domain/schemas';
import type {RowError} from '../../types';
import {createRowError} from '../../validateRecords';
import type {FieldError, UnvalidatedRecord} from '../../validateRecords';
import {detectColumnMapping, listFieldColumns} from '../spreadsheet/columnMapping';
import type {FieldColumn} from '../spreadsheet/columnMapping';
import {convertToStoredUnit, describeAmbiguousNumber, parseCell} from '../spreadsheet/parseCell';

export type JsonObject = Record<string, unknown>;

type ParsedEntries = {records: UnvalidatedRecord[]; rowErrors: RowError[]; ignoredKeys: string[]};

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

const PARTITION_FIELDS = [
  {field: 'partitionLags', totalField: 'lag'},
  {field: 'partitionProduceRates', totalField: 'produceRate'},
];

/** Keys that need no warning although no column reads them. */
const RECOGNIZED_KEYS = new Set([
  ...PARTITION_FIELDS.map(({field}) => field),
  'id',
  'workspaceId',
  'topicId',
  'riskScore',
  'riskBand',
]);

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Copies the value of `key` to `record`, with the same spellings and units as a spreadsheet. */
function readField(
  key: string,
  value: unknown,
  {field, unit}: FieldColumn,
  record: UnvalidatedRecord,
): FieldError | null {
  record[field.name] = value;
  if (typeof value !== 'string' && typeof value !== 'number') {
    return null;
  }
  const cell =
    typeof value === 'string'
      ? parseCell(value.trim(), field, unit)
      : convertToStoredUnit(value, field, unit);
  if (cell.kind === 'value') {
    record[field.name] = cell.value;
    return null;
  }
  const message =
    cell.kind === 'missingUnit'
      ? `The unit of "${key}" is unclear. Name the key "${field.name}".`
      : describeAmbiguousNumber(String(value), field, cell.readings);
  return {field: field.name, message};
}

/** Copies per-partition values to `record`. Their sum supplies a missing total. */
function readPartitionFields(entry: JsonObject, record: UnvalidatedRecord): FieldError | null {
  for (const {field, totalField} of PARTITION_FIELDS) {
    const values = entry[field] ?? {};
    if (typeof values !== 'object') {
      return {field, message: `"${field}" must be a list, or an object keyed by partition number.`};
    }
    const knownValues = Object.values(values).filter(value => value !== null);
    if (knownValues.length > 0) {
      // Spreading an array gives an object keyed by index.
      record[field] = {...values};
      record[totalField] ??= knownValues
        .filter(value => typeof value === 'number')
        .reduce((sum, value) => sum + value, 0);
    }
  }
  return null;
}

/** Supplies a missing topic name from `topicId`: the `id` of a topic in the file, or a name. */
function readTopicId(
  {topicId = null}: JsonObject,
  record: UnvalidatedRecord,
  topicNamesById: ReadonlyMap<unknown, unknown>,
): FieldError | null {
  if (topicId === null || topicId === '' || record.topicName) {
    return null;
  }
  if (!topicNamesById.has(topicId) && typeof topicId === 'string' && UUID_PATTERN.test(topicId)) {
    return {
      field: 'topicName',
      message: 'No topic in this file has this "topicId". Add "topicName".',
    };
  }
  record.topicName = topicNamesById.get(topicId) ?? topicId;
  return null;
}

/** Replaces values nested below the entry's own lists, so that the depth is bounded. */
function serializeEntry(entry: JsonObject): string {
  const hasNestedValue = Object.values(entry).some(value => typeof value === 'object' && value);
  if (!hasNestedValue) {
    return JSON.stringify(entry);
  }
  return JSON.stringify(entry, function (this: unknown, _key, value: unknown) {
    const isTooDeep =
      typeof value === 'object' && value !== null && value !== entry && this !== entry;
    return isTooDeep ? '…' : value;
  });
}

function parseEntries(
  entries: readonly unknown[],
  entityType: EntityType,
  readExtraFields?: (entry: JsonObject, record: UnvalidatedRecord) => FieldError | null,
): ParsedEntries {
  const objects = entries.filter(isJsonObject);
  const keySet = new Set<string>();
  objects.forEach(entry => Object.keys(entry).forEach(key => keySet.add(key)));
  const records: UnvalidatedRecord[] = [];
  const rowErrors: RowError[] = [];
  const columnsBySignature = new Map<string, FieldColumn[]>();

  function getColumns(keys: string[]): FieldColumn[] {
    const signature = JSON.stringify(keys);
    let columns = columnsBySignature.get(signature);
    if (columns === undefined) {
      columns = listFieldColumns(detectColumnMapping(keys, entityType), entityType);
      columns.forEach(({columnIndex}) => keySet.delete(keys[columnIndex] ?? ''));
      columnsBySignature.set(signature, columns);
    }
    return columns;
  }

  entries.forEach((entry, index) => {
    const record: UnvalidatedRecord = {lineNumber: index + 1, sourceText: ''};
    if (!isJsonObject(entry)) {
      rowErrors.push(createRowError(record, entityType, {message: 'This entry is not an object.'}));
      return;
    }
    record.sourceText = serializeEntry(entry);
    const keys = Object.keys(entry);
    const fieldErrors = getColumns(keys).map(column => {
      const key = keys[column.columnIndex] ?? '';
      return readField(key, entry[key], column, record);
    });
    const error =
      fieldErrors.find(fieldError => fieldError !== null) ??
      readExtraFields?.(entry, record) ??
      null;
    if (error === null) {
      records.push(record);
    } else {
      rowErrors.push(createRowError(record, entityType, error));
    }
  });
  return {records, rowErrors, ignoredKeys: [...keySet].filter(key => !RECOGNIZED_KEYS.has(key))};
}

export function parseTopicEntries(entries: readonly unknown[]): ParsedEntries {
  return parseEntries(entries, 'topic');
}

export function parseGroupEntries(
  entries: readonly unknown[],
  topicEntries: readonly unknown[],
): ParsedEntries {
  const topicNamesById = new Map(topicEntries.filter(isJsonObject).map(({id, name}) => [id, name]));
  return parseEntries(
    entries,
    'group',
    (entry, record) =>
      readTopicId(entry, record, topicNamesById) ?? readPartitionFields(entry, record),
  );
}
