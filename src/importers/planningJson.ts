import {z} from 'zod';
import {formatList} from '../domain/formatting';
import {assumptionsSchema} from '../domain/schemas';
import type {AssumptionValues, EntityType} from '../domain/schemas';
import {truncateText} from '../domain/text';
import {ImportError} from './ImportError';
import {detectColumnMapping, listFieldColumns} from './spreadsheet/columnMapping';
import type {FieldColumn} from './spreadsheet/columnMapping';
import {convertToStoredUnit, describeAmbiguousNumber, parseCell} from './spreadsheet/parseCell';
import type {ParsedGroup, ParsedRecords, ParsedTopic, RowError} from './types';
import {assertRecordCount, createRowError} from './validateRecords';
import type {FieldError, UnvalidatedRecord} from './validateRecords';

type JsonObject = Record<string, unknown>;

const MAX_WARNING_LENGTH = 200;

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

const partialAssumptionsSchema = z.strictObject(assumptionsSchema.shape).partial();

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function createShapeError(reason: string): ImportError {
  return new ImportError(
    'unreadable',
    reason,
    'Planning JSON has the form {"topics": […], "groups": […]}, with optional "assumptions".',
  );
}

function getEntries(document: JsonObject, key: string): unknown[] {
  const entries = document[key] ?? [];
  if (!Array.isArray(entries)) {
    throw createShapeError(`"${key}" is not a list.`);
  }
  return entries;
}

function parseAssumptions(value: unknown): Partial<AssumptionValues> {
  if (!isJsonObject(value)) {
    throw createShapeError('"assumptions" is not an object.');
  }
  const result = partialAssumptionsSchema.safeParse(value);
  if (!result.success) {
    const reasons = result.error.issues.map(issue =>
      issue.code === 'unrecognized_keys'
        ? `"${truncateText(issue.keys.join('", "'), MAX_WARNING_LENGTH)}" is not an assumption.`
        : issue.message,
    );
    throw new ImportError(
      'unreadable',
      [...new Set(reasons)].join(' '),
      'Correct "assumptions", as in {"perPartitionMBps": 10, "targetUtilization": 0.7}.',
    );
  }
  delete result.data.workspaceId;
  return result.data;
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
): {records: UnvalidatedRecord[]; rowErrors: RowError[]; ignoredKeys: string[]} {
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
      (entityType === 'group' ? readPartitionFields(entry, record) : null);
    if (error === null) {
      records.push(record);
    } else {
      rowErrors.push(createRowError(record, entityType, error));
    }
  });
  return {records, rowErrors, ignoredKeys: [...keySet].filter(key => !RECOGNIZED_KEYS.has(key))};
}

/** Lets a group name its topic by `topicId`: the `id` of a topic in the file, or else its name. */
function resolveTopicIds(groupEntries: unknown[], topicEntries: unknown[]): unknown[] {
  const namesById = new Map(topicEntries.filter(isJsonObject).map(({id, name}) => [id, name]));
  return groupEntries.map(entry =>
    isJsonObject(entry) && entry.topicId && !entry.topicName && !entry.topic
      ? {...entry, topicName: namesById.get(entry.topicId) ?? entry.topicId}
      : entry,
  );
}

/** Parses `{topics, groups, assumptions?}`. The records still need `validateRecords`. */
export function parsePlanningJson(document: unknown): ParsedRecords {
  if (!isJsonObject(document)) {
    throw createShapeError('The JSON is not an object.');
  }
  const topicEntries = getEntries(document, 'topics');
  const groupEntries = getEntries(document, 'groups');
  if (topicEntries.length + groupEntries.length === 0) {
    throw createShapeError('The JSON has no topics and no groups.');
  }
  assertRecordCount(topicEntries.length + groupEntries.length);

  const topics = parseEntries(topicEntries, 'topic');
  const groups = parseEntries(resolveTopicIds(groupEntries, topicEntries), 'group');
  const ignoredKeys = [...new Set(topics.ignoredKeys.concat(groups.ignoredKeys))];
  const ignoredKeysText = formatList(ignoredKeys.map(key => `"${key}"`));
  return {
    kind: 'planningJson',
    topics: topics.records as ParsedTopic[],
    groups: groups.records as ParsedGroup[],
    assumptions: parseAssumptions(document.assumptions ?? {}),
    rowErrors: topics.rowErrors.concat(groups.rowErrors),
    warnings:
      ignoredKeys.length === 0
        ? []
        : [truncateText(`Unknown keys are left out: ${ignoredKeysText}.`, MAX_WARNING_LENGTH)],
  };
}
