import type {EntityType} from '../../../domain/schemas';
import {truncateText} from '../../../domain/text';
import type {ParsedGroup, ParsedRecords, ParsedTopic} from '../../types';
import type {ImportFormat, Reader} from '../types';
import {separateTopicConflicts} from './clusterColumn';
import {
  detectColumnMapping,
  detectEntityType,
  hideHeaders,
  listFieldColumns,
} from './columnMapping';
import type {ColumnMapping} from './columnMapping';
import type {FieldName} from './fields';
import {createKafbatPass, isKafbatTable} from './kafbat';
import {createRowReader} from './parseRows';
import type {AmbiguousNumber} from './parseRows';
import {assertRecordRows, hasPartitionColumns} from './partitionRows';
import {hasContent} from './readRows';
import type {RawTable} from './readTable';
import {
  describeMissingUnit,
  describeRowsAboveHeader,
  describeTotalsRows,
  describeUnreadColumns,
} from './tableWarnings';
import {removeAssumedUnits} from './titleRows';
import {getRowLabel} from './totalsRows';

/** Each option overrides what the headers suggest. */
export type SpreadsheetOptions = {entityType?: EntityType; columnMapping?: ColumnMapping};

/** How the columns were interpreted. */
export type SpreadsheetTable = {
  headers: string[];
  /** The first value of each column, shortened. */
  sampleCells: string[];
  entityType: EntityType;
  columnMapping: ColumnMapping;
  /** Fields whose numbers were skipped because `columnMapping` has no unit for them. */
  fieldsWithoutUnit: FieldName[];
  /** One for each column that needs a `decimalSeparator` in `columnMapping`. */
  ambiguousNumbers: AmbiguousNumber[];
};

const MAX_SAMPLE_LENGTH = 60;
const SAMPLE_ROW_COUNT = 50;

const CSV_KINDS = {topic: 'topicsCsv', group: 'groupsCsv'} as const;

function findFirstValue({rows}: RawTable, columnIndex: number): string {
  const cells = rows.slice(0, SAMPLE_ROW_COUNT).map(row => row.cells[columnIndex] ?? '');
  return cells.find(hasContent)?.trim() ?? '';
}

/** Parses a topics, groups or Kafbat table. The records still need `validateRecords`. */
export function createSpreadsheetReader(
  table: RawTable,
  options: SpreadsheetOptions = {},
): Reader<ParsedRecords & {table: SpreadsheetTable}> {
  const {headers} = table;
  const entityType = options.entityType ?? detectEntityType(headers);
  assertRecordRows(table, entityType);
  const isKafbat = entityType === 'topic' && isKafbatTable(headers);
  // Kafbat's `replicas` totals all partitions, and those of one partition are broker ids.
  const misleadingHeaders = isKafbat || hasPartitionColumns(headers) ? ['replicas'] : [];
  const columnMapping =
    options.columnMapping ??
    removeAssumedUnits(
      detectColumnMapping(hideHeaders(headers, misleadingHeaders), entityType),
      table,
      entityType,
    );
  const columns = listFieldColumns(columnMapping, entityType);

  const rowReader = createRowReader(table, entityType, columns);

  function getRecords(): ParsedRecords & {table: SpreadsheetTable} {
    const {records, rowErrors, warnings, ...questions} = rowReader.getRecords();
    const columnsWithoutUnit = Array.from(questions.columnsWithoutUnit);
    return {
      kind: isKafbat ? 'kafbatCsv' : CSV_KINDS[entityType],
      ...separateTopicConflicts(entityType === 'topic' ? (records as ParsedTopic[]) : [], table),
      groups: entityType === 'group' ? (records as ParsedGroup[]) : [],
      rowErrors,
      skippedNames: table.totalsRows.map(getRowLabel),
      warnings: [
        ...columnsWithoutUnit.map(column => describeMissingUnit(headers, column)),
        ...warnings.listSummaries('Line'),
        describeRowsAboveHeader(table),
        isKafbat ? null : describeUnreadColumns(headers, columns, entityType),
        describeTotalsRows(table.totalsRows),
      ].filter(warning => warning !== null),
      table: {
        headers,
        sampleCells: headers.map((_, index) =>
          truncateText(findFirstValue(table, index), MAX_SAMPLE_LENGTH),
        ),
        entityType,
        columnMapping,
        fieldsWithoutUnit: columnsWithoutUnit.map(({field}) => field.name),
        ambiguousNumbers: Array.from(questions.ambiguousNumbers.values()),
      },
    };
  }

  return {
    passes: isKafbat ? [createKafbatPass(table), ...rowReader.passes] : rowReader.passes,
    getRecords,
  };
}

export const SPREADSHEET_FORMATS: readonly ImportFormat[] = [
  {kind: 'topicsCsv', label: 'Topics CSV', needs: ['topics']},
  {kind: 'groupsCsv', label: 'Groups CSV', needs: ['lag']},
  {kind: 'kafbatCsv', label: 'Kafbat UI CSV', needs: ['topics']},
];
