import type {FieldError, UnvalidatedRecord} from '../../validateRecords';
import {SPREADSHEET_FIELDS} from '../spreadsheet/fields';
import type {SpreadsheetField} from '../spreadsheet/fields';
import {parseJsonString} from './jsonValues';
import type {JsonObject} from './jsonValues';

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** The keys of per-partition values, and the field that is their total. */
export const PARTITION_FIELDS = [
  {key: 'partitionLags', totalName: 'lag'},
  {key: 'partitionProduceRates', totalName: 'produceRate'},
];

/** Converts a number that is written as text. Validation rejects whatever stays text. */
function parsePartitionValue(value: unknown, field: SpreadsheetField | undefined): unknown {
  if (typeof value !== 'string' || field === undefined) {
    return value;
  }
  const cell = parseJsonString(value, {field, columnIndex: 0, unit: field.units?.[0] ?? null});
  return cell.kind === 'value' ? cell.value : value;
}

/**
 * A partial sum of lags above 0 is a lower bound, and estimates say so. Any other partial sum would
 * make the group look healthier than it is.
 */
function sumPartitionValues(values: readonly unknown[], totalName: string): number | undefined {
  const numbers = values.filter(value => typeof value === 'number');
  const sum = numbers.reduce((total, value) => total + value, 0);
  return numbers.length === values.length || (totalName === 'lag' && sum > 0) ? sum : undefined;
}

/** Copies per-partition values to `record`. Their sum supplies a missing total. */
export function readPartitionFields(
  entry: JsonObject,
  record: UnvalidatedRecord,
): FieldError | null {
  for (const {key, totalName} of PARTITION_FIELDS) {
    const rawValues = entry[key] ?? null;
    if (rawValues === null) {
      continue;
    }
    if (typeof rawValues !== 'object') {
      return {
        field: key,
        message: `"${key}" must be a list, or an object keyed by partition number.`,
      };
    }
    const totalField = SPREADSHEET_FIELDS.group.find(field => field.name === totalName);
    // Spreading an array gives an object keyed by index.
    const valuesByPartition: JsonObject = {...rawValues};
    Object.keys(valuesByPartition).forEach(partition => {
      valuesByPartition[partition] = parsePartitionValue(valuesByPartition[partition], totalField);
    });
    const values = Object.values(valuesByPartition);
    if (values.some(value => value !== null)) {
      record[key] = valuesByPartition;
      record[totalName] ??= sumPartitionValues(values, totalName) ?? record[totalName];
    }
  }
  return null;
}

/** Supplies a missing topic name from `topicId`: the `id` of a topic in the file, or a name. */
export function readTopicId(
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
