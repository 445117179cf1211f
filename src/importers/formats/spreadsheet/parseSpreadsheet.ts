import type {EntityType} from '../../../domain/schemas';
import {truncateText} from '../../../domain/text';
import {scaleProgress} from '../../../tasks/runTask';
import type {IncrementalTask} from '../../../tasks/runTask';
import {ImportError} from '../../ImportError';
import type {ParsedGroup, ParsedRecords, ParsedTopic} from '../../types';
import {detectColumnMapping, detectEntityType, listFieldColumns} from './columnMapping';
import type {ColumnMapping} from './columnMapping';
import type {FieldName} from './fields';
import {detectKafbatMapping, isKafbatTable, normalizeKafbatRows} from './kafbat';
import {parseRows} from './parseRows';
import {readTable} from './readTable';
import {describeMissingUnit, describeTotalsRows, describeUnreadColumns} from './tableWarnings';
import {getRowLabel} from './totalsRows';

/** Each option overrides what the headers suggest. */
export type SpreadsheetOptions = {entityType?: EntityType; columnMapping?: ColumnMapping};

/** How the columns were interpreted. */
export type SpreadsheetTable = {
  headers: string[];
  /** The shortened cells of the first data row. */
  sampleCells: string[];
  entityType: EntityType;
  columnMapping: ColumnMapping;
  /** Fields whose numbers were skipped because `columnMapping` has no unit for them. */
  fieldsWithoutUnit: FieldName[];
};

const MAX_SAMPLE_LENGTH = 60;

const CSV_KINDS = {topic: 'topicsCsv', group: 'groupsCsv'} as const;

/** Parses a topics, groups or Kafbat table. The records still need `validateRecords`. */
export function* parseSpreadsheet(
  text: string,
  options: SpreadsheetOptions = {},
): IncrementalTask<ParsedRecords & {table: SpreadsheetTable}> {
  const table = yield* scaleProgress(readTable(text), 0, 0.4);
  const {headers} = table;
  const entityType = options.entityType ?? detectEntityType(headers);
  if (entityType === 'group' && headers.some(header => /^partition([ _-]?id)?$/i.test(header))) {
    throw new ImportError(
      'unreadable',
      'This table has one row for each partition, not one for each group.',
      "Paste the Kafka tool's own output, or add up the lag of each group in one row.",
    );
  }
  const isKafbat = entityType === 'topic' && isKafbatTable(headers);
  if (isKafbat) {
    yield* scaleProgress(normalizeKafbatRows(table), 0.4, 0.4);
  }
  const columnMapping =
    options.columnMapping ??
    (isKafbat ? detectKafbatMapping(headers) : detectColumnMapping(headers, entityType));
  const columns = listFieldColumns(columnMapping, entityType);

  const {records, rowErrors, columnsWithoutUnit} = yield* scaleProgress(
    parseRows(table, entityType, columns),
    0.4,
    1,
  );

  return {
    kind: isKafbat ? 'kafbatCsv' : CSV_KINDS[entityType],
    topics: entityType === 'topic' ? (records as ParsedTopic[]) : [],
    groups: entityType === 'group' ? (records as ParsedGroup[]) : [],
    rowErrors,
    skippedNames: table.totalsRows.map(getRowLabel),
    warnings: [
      ...columnsWithoutUnit.map(column => describeMissingUnit(headers, column)),
      isKafbat ? null : describeUnreadColumns(headers, columns, entityType),
      describeTotalsRows(table.totalsRows),
    ].filter(warning => warning !== null),
    table: {
      headers,
      sampleCells: headers.map((_, index) =>
        truncateText(table.rows[0]?.cells[index]?.trim() ?? '', MAX_SAMPLE_LENGTH),
      ),
      entityType,
      columnMapping,
      fieldsWithoutUnit: columnsWithoutUnit.map(({field}) => field.name),
    },
  };
}
