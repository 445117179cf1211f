import type {EntityType} from '../../../domain/schemas';
import {createItemPass} from '../../../tasks/passes';
import type {RowError} from '../../types';
import {createRowError} from '../../validateRecords';
import type {FieldError, UnvalidatedRecord} from '../../validateRecords';
import type {Reader} from '../types';
import type {FieldColumn} from './columnMapping';
import {createConventionDetector, resolveSeparator} from './decimalConvention';
import type {DecimalConvention} from './decimalConvention';
import {describeAmbiguousNumber, parseCell} from './parseCell';
import type {SpreadsheetRow} from './readRows';
import type {RawTable} from './readTable';

type ParsedRows = {
  records: UnvalidatedRecord[];
  rowErrors: RowError[];
  /** Columns with numbers that were skipped because their unit is unknown. */
  columnsWithoutUnit: FieldColumn[];
};

const INVALID_QUOTES_MESSAGE =
  'A quotation mark is not closed. Write a quotation mark inside a quoted cell twice.';

/** Returns the cell count that the header or every row has; a trailing delimiter adds a cell. */
function getExpectedCellCount({headers, rows}: RawTable): number {
  const minCellCount = rows.reduce((count, row) => Math.min(count, row.cells.length), Infinity);
  return Math.max(headers.length, minCellCount);
}

/** papaparse keeps the quotes of a cell that starts with a space. */
function trimCell(cell: string): string {
  return cell[0] === ' ' ? cell.trim().replace(/^"(.*)"$/, '$1') : cell.trim();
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

export function createRowReader(
  table: RawTable,
  entityType: EntityType,
  columns: readonly FieldColumn[],
): Required<Reader<ParsedRows>> {
  const results: ReturnType<typeof parseRow>[] = [];
  const detector = createConventionDetector(table, columns);
  const columnsWithoutUnit = new Set<FieldColumn>();
  const expectedCellCount = getExpectedCellCount(table);
  let hasAmbiguousNumber = false;

  function parseRow(
    row: SpreadsheetRow,
    convention?: DecimalConvention,
  ): {record: UnvalidatedRecord; error: FieldError | null} {
    const record: UnvalidatedRecord = {lineNumber: row.lineNumber, sourceText: row.sourceText};
    let error = findStructureError(row, table, expectedCellCount);
    columns.forEach(column => {
      const {field, unit} = column;
      const text = trimCell(row.cells[column.columnIndex] ?? '');
      const separator = convention && resolveSeparator(text, field, convention, table.delimiter);
      const cell = parseCell(text, field, unit, separator);
      if (cell.kind === 'value') {
        record[field.name] = cell.value;
      } else if (cell.kind === 'missingUnit') {
        columnsWithoutUnit.add(column);
      } else {
        hasAmbiguousNumber = true;
        record[field.name] = text;
        error ??= {field: field.name, message: describeAmbiguousNumber(text, field, cell.readings)};
      }
    });
    return {record, error};
  }

  // Detection reads the whole table again, so it runs only for a file that needs it.
  const listRowsIfAmbiguous = (): SpreadsheetRow[] => (hasAmbiguousNumber ? table.rows : []);
  return {
    passes: [
      createItemPass(
        () => table.rows,
        row => results.push(parseRow(row)),
      ),
      createItemPass(listRowsIfAmbiguous, detector.readRow),
      createItemPass(listRowsIfAmbiguous, (row, index) => {
        results[index] = parseRow(row, detector.getConvention());
      }),
    ],
    getRecords: () => ({
      records: results.filter(({error}) => error === null).map(({record}) => record),
      rowErrors: results.flatMap(({record, error}) =>
        error ? createRowError(record, entityType, error) : [],
      ),
      columnsWithoutUnit: [...columnsWithoutUnit],
    }),
  };
}
