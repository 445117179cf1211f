import {formatCount} from '../../../presentation/formatting';
import type {FieldColumn} from './columnMapping';
import {isNumericField} from './fields';
import {countUsedCells} from './readRows';
import type {SpreadsheetRow} from './readRows';
import type {RawTable} from './readTable';

/** A row whose cells may be under the wrong headers. Without `isError`, it is still imported. */
export type Misalignment = {cause: string; message: string; isError: boolean};

const INVALID_QUOTES: Misalignment = {
  cause: 'invalidQuotes',
  message: 'A quotation mark is not closed. Write a quotation mark inside a quoted cell twice.',
  isError: true,
};

/** The kind of each column is inferred from this many rows. */
const SAMPLE_ROW_COUNT = 50;

const DIGITS_PATTERN = /^\d+(\.\d+)?$/;
/** Matches two joined cells that read as one number with a thousands separator. */
const GROUPED_NUMBER_PATTERN = /^\d{1,3},\d{3}(\.\d+)?$/;

function describeCellCount({cells}: SpreadsheetRow, headerCount: number): string {
  return `This row has ${formatCount(cells.length, 'cell')}, but the header has ${headerCount}.`;
}

/** Returns a function that detects a row with a missing cell, an extra cell or a split number. */
export function createAlignmentCheck(
  {delimiter, headers, rows}: RawTable,
  columns: readonly FieldColumn[],
): (row: SpreadsheetRow, hasUnreadableCell: boolean) => Misalignment | null {
  const numericIndexes = columns
    .filter(({field}) => isNumericField(field))
    .map(column => column.columnIndex);
  const lastNumericIndex = Math.max(-1, ...numericIndexes);
  const namedHeaderCount = countUsedCells(headers);
  // A trailing delimiter on every row adds a cell.
  const minCellCount = rows.reduce((count, row) => Math.min(count, row.cells.length), Infinity);
  const maxCellCount = Math.max(headers.length, minCellCount);
  const sampleRows = rows.slice(0, SAMPLE_ROW_COUNT);
  const hasWordOrGap = headers.map((_, index) =>
    sampleRows.some(({cells}) => cells.length <= index || /^[a-z]{2}/i.test(cells[index] ?? '')),
  );
  const isTextColumn = headers.map((_, index) =>
    columns.some(column => column.columnIndex === index)
      ? !numericIndexes.includes(index)
      : hasWordOrGap[index],
  );

  // An accident removes one cell of one row. Any more shows that the file omits empty last cells.
  const omitsLastNumbers =
    rows.some(({cells}) => cells.length > 1 && cells.length < lastNumericIndex) ||
    (rows.length > 1 && rows.every(({cells}) => cells.length <= lastNumericIndex));

  /** Some programs omit the empty cells at the end of a row. Any other missing cell shifts values. */
  function checkShortRow(row: SpreadsheetRow, hasUnreadableCell: boolean): Misalignment {
    const cellCount = row.cells.length;
    const mayLackInnerNumber =
      cellCount <= lastNumericIndex &&
      (cellCount === 1 || (!omitsLastNumbers && !isTextColumn[cellCount - 1]));
    const isError =
      mayLackInnerNumber || countUsedCells(row.cells) < cellCount || hasUnreadableCell;
    const advice = isError
      ? 'Add an empty cell for each missing value.'
      : 'Check that only its last cells are missing.';
    return {
      cause: 'shortRow',
      message: `${describeCellCount(row, namedHeaderCount)} ${advice}`,
      isError,
    };
  }

  /** An unquoted "12,5" shifts the cells after it, even when the last of them is empty. */
  function checkLongRow(row: SpreadsheetRow, hasUnreadableCell: boolean): Misalignment | null {
    const hasExtraValue = countUsedCells(row.cells) > headers.length;
    if (!hasExtraValue && row.cells.length <= maxCellCount) {
      return null;
    }
    const isError = hasExtraValue || delimiter === ',' || hasUnreadableCell;
    const advice = isError
      ? 'Put quotation marks around a cell that contains the separator.'
      : 'Check that its values are in the right columns.';
    return {
      cause: 'longRow',
      message: `${describeCellCount(row, headers.length)} ${advice}`,
      isError,
    };
  }

  /** An unquoted "3,600,000" can fill the place of the omitted cells at the end of its row. */
  function findSplitNumber({cells, sourceText}: SpreadsheetRow): Misalignment | null {
    for (let index = 1; index < cells.length; index++) {
      const cell = cells[index] ?? '';
      const firstCharacter = cell[0] ?? '';
      const isMisplaced = isTextColumn[index]
        ? firstCharacter >= '0' && firstCharacter <= '9'
        : firstCharacter === '0' && cell.length > 2 && cell[1] !== '.';
      if (!isMisplaced || !DIGITS_PATTERN.test(cell) || !numericIndexes.includes(index - 1)) {
        continue;
      }
      const joinedText = `${cells[index - 1]},${cell}`;
      // The source text lacks `joinedText` when either cell is quoted.
      if (sourceText.includes(joinedText)) {
        const message =
          `"${cell}" is under "${headers[index]}", so a comma may have split a number. ` +
          'Put quotation marks around each number.';
        const isError = GROUPED_NUMBER_PATTERN.test(joinedText) || hasWordOrGap[index] === true;
        return {cause: 'splitNumber', message, isError};
      }
    }
    return null;
  }

  function checkCellCount(row: SpreadsheetRow, hasUnreadableCell: boolean): Misalignment | null {
    if (row.cells.length < namedHeaderCount) {
      return checkShortRow(row, hasUnreadableCell);
    }
    return row.cells.length > headers.length ? checkLongRow(row, hasUnreadableCell) : null;
  }

  return (row, hasUnreadableCell) => {
    const misalignment = row.hasInvalidQuotes
      ? INVALID_QUOTES
      : checkCellCount(row, hasUnreadableCell);
    return misalignment?.isError || delimiter !== ','
      ? misalignment
      : (findSplitNumber(row) ?? misalignment);
  };
}
