import {countKnownHeaders} from './columnMapping';
import {readRows, START_CURSOR} from './readRows';
import type {SpreadsheetRow} from './readRows';

type HeaderCandidate = {delimiter: string; row: SpreadsheetRow; matchCount: number};

const DELIMITERS = [',', ';', '\t', '|'];

const HEADER_SEARCH_LENGTH = 8_192;
const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 500;

/** A title or a data row is unlikely to contain this many known headers. */
const CONCLUSIVE_MATCH_COUNT = 3;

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

function hasNumericCell(row: SpreadsheetRow): boolean {
  return row.cells.some(cell => /^\d[\d.,]*$/.test(cell.trim()));
}

/** Detects unknown headers: several texts above a row of as many cells that has a number. */
function startsTable(row: SpreadsheetRow, nextRow: SpreadsheetRow | undefined): boolean {
  return (
    row.cells.filter(cell => cell.trim() !== '').length > 1 &&
    nextRow?.cells.length === row.cells.length &&
    !hasNumericCell(row) &&
    hasNumericCell(nextRow)
  );
}

/** Returns the row and delimiter that give the most known headers. */
export function findHeader(text: string): HeaderCandidate | null {
  const sampleText = text.slice(0, HEADER_SEARCH_LENGTH);
  let bestCandidate: HeaderCandidate | null = null;
  for (const delimiter of listDelimiters(sampleText)) {
    let rows: SpreadsheetRow[] = [];
    let cursor = START_CURSOR;
    while (cursor.offset < sampleText.length && rows.length < HEADER_SEARCH_ROW_COUNT) {
      const chunk = readRows(sampleText, delimiter, cursor);
      rows = rows.concat(chunk.rows);
      cursor = chunk.nextCursor;
    }
    for (const [rowIndex, row] of rows.slice(0, HEADER_SEARCH_ROW_COUNT).entries()) {
      if (row.cells.length > MAX_COLUMN_COUNT) {
        continue;
      }
      const matchCount = countKnownHeaders(row.cells);
      if (matchCount >= CONCLUSIVE_MATCH_COUNT) {
        return {delimiter, row, matchCount};
      }
      const isCandidate = matchCount > 1 || startsTable(row, rows[rowIndex + 1]);
      if (isCandidate && matchCount > (bestCandidate?.matchCount ?? -1)) {
        bestCandidate = {delimiter, row, matchCount};
      }
    }
  }
  return bestCandidate;
}
