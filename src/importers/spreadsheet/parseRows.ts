import type {EntityType} from '../../domain/schemas';
import type {IncrementalTask, RowError} from '../types';
import {createRowError} from '../validateRecords';
import type {FieldError, UnvalidatedRecord} from '../validateRecords';
import type {FieldColumn} from './columnMapping';
import {resolveSeparator} from './decimalConvention';
import type {DecimalConvention} from './decimalConvention';
import {describeAmbiguousNumber, parseCell} from './parseCell';
import type {SpreadsheetRow} from './readRows';
import type {RawTable} from './readTable';

export type ParsedRows = {
  records: UnvalidatedRecord[];
  rowErrors: RowError[];
  /** Columns with numbers that were skipped because their unit is unknown. */
  columnsWithoutUnit: FieldColumn[];
};

const ROWS_PER_SLICE = 250;

const INVALID_QUOTES_MESSAGE =
  'A quotation mark is not closed. Write a quotation mark inside a quoted cell twice.';

/** Returns the cell count that the header or every row has; a trailing delimiter adds a cell. */
function getExpectedCellCount({headers, rows}: RawTable): number {
  const minCellCount = rows.reduce((count, row) => Math.min(count, row.cells.length), Infinity);
  return Math.max(headers.length, minCellCount);
}

/** Detects a row whose cells cannot be matched to the headers. */
function findStructureError(
  row: SpreadsheetRow,
  table: RawTable,
  expectedCellCount: number,
): FieldError | null {
  if (row.hasInvalidQuotes) {
    return {message: INVALID_QUOTES_MESSAGE};
  }
  if (row.cells.length <= table.headers.length) {
    return null;
  }
  // An unquoted "12,5" shifts the cells after it, even when the last of them is empty.
  const isShifted =
    (table.delimiter === ',' && row.cells.length > expectedCellCount) ||
    row.cells.slice(table.headers.length).some(cell => cell.trim() !== '');
  if (!isShifted) {
    return null;
  }
  return {
    message:
      `This row has ${row.cells.length} cells, but the header has ${table.headers.length}. ` +
      'Put quotation marks around a cell that contains the separator.',
  };
}

export function* parseRows(
  table: RawTable,
  entityType: EntityType,
  columns: readonly FieldColumn[],
  convention: DecimalConvention,
): IncrementalTask<ParsedRows> {
  const records: UnvalidatedRecord[] = [];
  const rowErrors: RowError[] = [];
  const columnsWithoutUnit = new Set<FieldColumn>();
  const expectedCellCount = getExpectedCellCount(table);

  function parseRow(row: SpreadsheetRow): void {
    const record: UnvalidatedRecord = {lineNumber: row.lineNumber, sourceText: row.sourceText};
    let error = findStructureError(row, table, expectedCellCount);
    columns.forEach(column => {
      const {field, unit} = column;
      const text = (row.cells[column.columnIndex] ?? '').trim();
      let cell = parseCell(text, field, unit);
      if (cell.kind === 'ambiguousNumber') {
        const separator = resolveSeparator(text, field, convention, table.delimiter);
        cell = parseCell(text, field, unit, separator);
      }
      if (cell.kind === 'value') {
        record[field.name] = cell.value;
      } else if (cell.kind === 'missingUnit') {
        columnsWithoutUnit.add(column);
      } else {
        record[field.name] = text;
        error ??= {field: field.name, message: describeAmbiguousNumber(text, field, cell.readings)};
      }
    });
    if (error === null) {
      records.push(record);
    } else {
      rowErrors.push(createRowError(record, entityType, error));
    }
  }

  for (let startIndex = 0; startIndex < table.rows.length; startIndex += ROWS_PER_SLICE) {
    yield startIndex / table.rows.length;
    table.rows.slice(startIndex, startIndex + ROWS_PER_SLICE).forEach(parseRow);
  }
  return {records, rowErrors, columnsWithoutUnit: [...columnsWithoutUnit]};
}
