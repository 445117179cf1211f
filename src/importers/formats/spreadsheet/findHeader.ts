import {countKnownHeaders, isKeyHeader} from './columnMapping';
import {countUsedCells, hasContent, readRows, START_CURSOR} from './readRows';
import type {SpreadsheetRow} from './readRows';

export type TableHeader = {
  delimiter: string;
  row: SpreadsheetRow;
  rowsAbove: SpreadsheetRow[];
};

const DELIMITERS = [',', ';', '\t', '|'];

const HEADER_SEARCH_LENGTH = 8_192;
const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 500;

/** A title or a data row is unlikely to contain this many known headers. */
const CONCLUSIVE_MATCH_COUNT = 3;

const NUMERIC_CELL_PATTERN = /^\s*\d[\d.,]*( [\w/]{1,8})?\s*$/;
/** Matches a column name, but not the part of a sentence or a log line around a comma. */
const LABEL_PATTERN = /^([^\s.?!:="{}[\]<>][^.?!:="{}<>]{0,39})?$/;

/** Excel's `sep=` line names the delimiter. Otherwise the most frequent one comes first. */
function listDelimiters(sampleText: string): string[] {
  const declaredDelimiter = /^"?sep=([^"\r\n])/i.exec(sampleText)?.[1];
  if (declaredDelimiter !== undefined) {
    return [declaredDelimiter];
  }
  return DELIMITERS.map(delimiter => ({delimiter, count: sampleText.split(delimiter).length - 1}))
    .filter(({delimiter, count}) => count > 0 || delimiter === ',')
    .sort((left, right) => right.count - left.count)
    .map(({delimiter}) => delimiter);
}

function hasNumericCell({cells}: SpreadsheetRow): boolean {
  return cells.some(cell => NUMERIC_CELL_PATTERN.test(cell));
}

export function countFilledCells({cells}: SpreadsheetRow): number {
  return cells.filter(hasContent).length;
}

function isTrueForHalf(
  rows: readonly SpreadsheetRow[],
  predicate: (row: SpreadsheetRow) => boolean,
): boolean {
  return rows.filter(predicate).length * 2 >= rows.length;
}

function readLeadingRows(sampleText: string, delimiter: string): SpreadsheetRow[] {
  let rows: SpreadsheetRow[] = [];
  let cursor = START_CURSOR;
  while (cursor.offset < sampleText.length && rows.length < HEADER_SEARCH_ROW_COUNT) {
    const chunk = readRows(sampleText, delimiter, cursor);
    rows = rows.concat(chunk.rows);
    cursor = chunk.nextCursor;
  }
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT);
}

/** A block of titles such as "Name,Kafka inventory" ends at an empty line above a key header. */
function skipTitleBlock(rows: readonly SpreadsheetRow[]): readonly SpreadsheetRow[] {
  const index = rows.findIndex(
    ({cells, lineNumber}, rowIndex) =>
      lineNumber > (rows[rowIndex - 1]?.lineNumber ?? Infinity) + 1 && cells.some(isKeyHeader),
  );
  const isRepeatedHeader = rows
    .slice(0, index)
    .some(row => row.sourceText === rows[index]?.sourceText);
  return index < 0 || isRepeatedHeader ? rows : rows.slice(index);
}

/**
 * Finds a header by its position: the first row that is as wide as the rows below it, which a title
 * is not. No later row qualifies, because the rows above that one would vanish.
 */
function findUnknownHeader(rows: readonly SpreadsheetRow[]): SpreadsheetRow | undefined {
  const index = rows.findIndex(
    (row, rowIndex) =>
      countFilledCells(row) > 1 &&
      isTrueForHalf(
        rows.slice(rowIndex + 1),
        ({cells}) => countUsedCells(cells) <= countUsedCells(row.cells),
      ),
  );
  const row = rows[index];
  const rowsBelow = rows.slice(index + 1);
  if (row === undefined || rowsBelow.length === 0) {
    return undefined;
  }
  if (row.cells.some(isKeyHeader)) {
    return row;
  }
  const isRectangular = isTrueForHalf(rowsBelow, ({cells}) => cells.length === row.cells.length);
  const hasLabels = row.cells.every(cell => LABEL_PATTERN.test(cell));
  return isRectangular && !hasNumericCell(row) && (hasLabels || rowsBelow.some(hasNumericCell))
    ? row
    : undefined;
}

/** Returns the row and delimiter that give the most known headers. */
export function findHeader(text: string): TableHeader | null {
  const sampleText = text.slice(0, HEADER_SEARCH_LENGTH);
  let bestHeader: TableHeader | null = null;
  let bestMatchCount = -1;
  for (const delimiter of listDelimiters(sampleText)) {
    const rows = readLeadingRows(sampleText, delimiter).filter(
      row => row.cells.length <= MAX_COLUMN_COUNT,
    );
    const unknownHeader = findUnknownHeader(skipTitleBlock(rows));
    for (const [rowIndex, row] of rows.entries()) {
      const matchCount = countKnownHeaders(row.cells);
      const hasKnownHeaders =
        matchCount > 1 && (!hasNumericCell(row) || row.cells.some(isKeyHeader));
      if ((hasKnownHeaders || row === unknownHeader) && matchCount > bestMatchCount) {
        bestHeader = {delimiter, row, rowsAbove: rows.slice(0, rowIndex)};
        bestMatchCount = matchCount;
      }
      if (bestMatchCount >= CONCLUSIVE_MATCH_COUNT) {
        return bestHeader;
      }
    }
  }
  return bestHeader;
}
