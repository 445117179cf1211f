import type {EntityType} from '../../../domain/schemas/fields';
import {createItemPass} from '../../../tasks/passes';
import type {RowError} from '../../types';
import {createRowError} from '../../validateRecords';
import type {FieldError, UnvalidatedRecord} from '../../validateRecords';
import type {Reader} from '../types';
import {assignCell} from './assignCell';
import type {FieldColumn} from './columnMapping';
import {createConventionDetector} from './decimalConvention';
import type {FieldName} from './fields';
import {parseCell, splitQuantity} from './parseCell';
import type {ParsedCell} from './parseCell';
import type {SpreadsheetRow} from './readRows';
import type {RawTable} from './readTable';
import {createAlignmentCheck} from './rowAlignment';
import {RowWarnings} from './RowWarnings';

/** The first number of a column that has two readings, such as "1.250". */
export type AmbiguousNumber = {
  fieldName: FieldName;
  text: string;
  /** The value with a decimal point, then the value with a decimal comma. */
  readings: [number, number];
};

type ParsedRows = {
  records: UnvalidatedRecord[];
  rowErrors: RowError[];
  warnings: RowWarnings;
  /** Columns with numbers that were skipped because their unit is unknown. */
  columnsWithoutUnit: Set<FieldColumn>;
  /** Has an entry for each column that the file does not decide, even if the user has. */
  ambiguousNumbers: Map<FieldName, AmbiguousNumber>;
};

function createEmptyResult(): ParsedRows {
  return {
    records: [],
    rowErrors: [],
    warnings: new RowWarnings(),
    columnsWithoutUnit: new Set(),
    ambiguousNumbers: new Map(),
  };
}

/** papaparse keeps the quotes after a space, and Excel's `="007"` keeps a cell as text. */
const WRAPPED_CELL_PATTERN = /^(?:=?"([^"]*)"|`([^`]*)`)$/;

function trimCell(cell: string): string {
  const firstCharacter = cell[0];
  return firstCharacter === ' ' || firstCharacter === '=' || firstCharacter === '`'
    ? cell.trim().replace(WRAPPED_CELL_PATTERN, '$1$2')
    : cell.trim();
}

export function createRowReader(
  table: RawTable,
  entityType: EntityType,
  columns: readonly FieldColumn[],
): Required<Reader<ParsedRows>> {
  const detector = createConventionDetector(table, columns);
  const findMisalignment = createAlignmentCheck(table, columns);
  const firstResult = createEmptyResult();
  const secondResult = createEmptyResult();

  /** The file's convention decides an ambiguous number. Without one, the user's answer does. */
  function resolveAmbiguousCell(
    text: string,
    readings: [number, number],
    column: FieldColumn,
    result: ParsedRows,
  ): ParsedCell {
    const fieldName = column.field.name;
    // The detector reads the rows between the first and the second result.
    const separator = result === secondResult ? detector.resolveSeparator(text, column) : undefined;
    if (separator === undefined && !result.ambiguousNumbers.has(fieldName)) {
      const {numberText} = splitQuantity(text);
      result.ambiguousNumbers.set(fieldName, {
        fieldName,
        text: numberText,
        readings,
      });
    }
    return parseCell(text, column, separator ?? column.decimalSeparator);
  }

  function parseRow(row: SpreadsheetRow, result: ParsedRows): void {
    const record: UnvalidatedRecord = {lineNumber: row.lineNumber, sourceText: row.sourceText};
    let error: FieldError | null = null;
    let hasUnreadableCell = false;
    for (const column of columns) {
      const text = trimCell(row.cells[column.columnIndex] ?? '');
      let cell = parseCell(text, column);
      if (cell.kind === 'ambiguousNumber') {
        cell = resolveAmbiguousCell(text, cell.readings, column, result);
      }
      const cellError = assignCell(record, column.field, text, cell, result.warnings);
      error ??= cellError;
      hasUnreadableCell ||= cell.kind === 'unreadable';
      if (cell.kind === 'missingUnit') {
        result.columnsWithoutUnit.add(column);
      }
    }

    const misalignment = findMisalignment(row, hasUnreadableCell);
    if (misalignment?.isError) {
      error = {message: misalignment.message};
    } else if (misalignment) {
      result.warnings.addWarning(record, misalignment.cause, misalignment.message);
    }
    if (error === null) {
      result.records.push(record);
    } else {
      result.warnings.discardWarnings(record);
      result.rowErrors.push(createRowError(record, entityType, error));
    }
  }

  /** A decimal that moved into a column of counts would be false evidence. */
  function collectEvidence(row: SpreadsheetRow): void {
    if (!findMisalignment(row, false)?.isError) {
      detector.readRow(row);
    }
  }

  // Detection reads the whole table again, so it runs only for a file that needs it.
  const needsConvention = (): boolean => firstResult.ambiguousNumbers.size > 0;
  const listRowsIfAmbiguous = (): SpreadsheetRow[] => (needsConvention() ? table.rows : []);
  return {
    passes: [
      createItemPass(
        () => table.rows,
        row => parseRow(row, firstResult),
      ),
      createItemPass(listRowsIfAmbiguous, collectEvidence),
      createItemPass(listRowsIfAmbiguous, row => parseRow(row, secondResult)),
    ],
    getRecords: () => (needsConvention() ? secondResult : firstResult),
  };
}
