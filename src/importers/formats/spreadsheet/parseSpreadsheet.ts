import type {EntityType} from '../../../domain/schemas';
import {truncateText} from '../../../domain/text';
import {ImportError} from '../../ImportError';
import type {ParsedGroup, ParsedRecords, ParsedTopic} from '../../types';
import type {ImportFormat, Reader} from '../types';
import {detectColumnMapping, detectEntityType, listFieldColumns} from './columnMapping';
import type {ColumnMapping} from './columnMapping';
import type {FieldName} from './fields';
import {createKafbatPass, detectKafbatMapping, isKafbatTable} from './kafbat';
import {createRowReader} from './parseRows';
import type {RawTable} from './readTable';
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
export function createSpreadsheetReader(
  table: RawTable,
  options: SpreadsheetOptions = {},
): Reader<ParsedRecords & {table: SpreadsheetTable}> {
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
  const columnMapping =
    options.columnMapping ??
    (isKafbat ? detectKafbatMapping(headers) : detectColumnMapping(headers, entityType));
  const columns = listFieldColumns(columnMapping, entityType);

  const rowReader = createRowReader(table, entityType, columns);

  function getRecords(): ParsedRecords & {table: SpreadsheetTable} {
    const {records, rowErrors, columnsWithoutUnit} = rowReader.getRecords();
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

  return {
    passes: isKafbat ? [createKafbatPass(table), ...rowReader.passes] : rowReader.passes,
    getRecords,
  };
}

export const SPREADSHEET_FORMATS: readonly ImportFormat[] = [
  {kind: 'topicsCsv', label: 'Topics CSV'},
  {kind: 'groupsCsv', label: 'Groups CSV'},
  {kind: 'kafbatCsv', label: 'Kafbat UI CSV'},
];
