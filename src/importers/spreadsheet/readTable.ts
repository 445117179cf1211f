import {ImportError} from '../ImportError';
import type {IncrementalTask} from '../types';
import {assertRecordCount} from '../validateRecords';
import {countKnownHeaders} from './columnMapping';
import {readRows, START_CURSOR} from './readRows';
import type {SpreadsheetRow} from './readRows';
import {appendUnit, isUnitsRow} from './units';

export type RawTable = {
  delimiter: string;
  headers: string[];
  rows: SpreadsheetRow[];
  /** A final row that sums the others. It is not among `rows`. */
  totalsRow: SpreadsheetRow | undefined;
};

type HeaderCandidate = {delimiter: string; row: SpreadsheetRow; matchCount: number};

const DELIMITERS = [',', ';', '\t', '|'];

const HEADER_SEARCH_LENGTH = 8_192;
const HEADER_SEARCH_ROW_COUNT = 30;
const MAX_COLUMN_COUNT = 500;

/** A title or a data row is unlikely to contain this many known headers. */
const CONCLUSIVE_MATCH_COUNT = 3;

const TOTALS_LABEL_PATTERN = /^(Totals?|TOTALS?|Sum|SUM|Grand [Tt]otal|GRAND TOTAL):?$/;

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
function findHeader(text: string): HeaderCandidate | null {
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

/** Rejects title rows, repeated headers, comments, code fences and rules such as "---|---". */
function isDataRow(row: SpreadsheetRow, headerRow: SpreadsheetRow): boolean {
  return (
    row.lineNumber > headerRow.lineNumber &&
    row.sourceText !== headerRow.sourceText &&
    !/^(# |```|[-+|: ]+$)/.test(row.sourceText)
  );
}

/** Splits delimited text into its headers and data rows. Throws `ImportError` without any. */
export function* readTable(text: string): IncrementalTask<RawTable> {
  const header = findHeader(text);
  if (header === null) {
    throw new ImportError(
      'unreadable',
      'This is not a table with a header row, planning JSON or the output of a supported Kafka tool.',
      'Include the header line, or save the spreadsheet as CSV UTF-8.',
    );
  }

  const rows: SpreadsheetRow[] = [];
  let cursor = START_CURSOR;
  while (cursor.offset < text.length) {
    yield cursor.offset / text.length;
    const chunk = readRows(text, header.delimiter, cursor);
    chunk.rows.forEach(row => {
      if (isDataRow(row, header.row)) {
        rows.push(row);
      }
    });
    // A units row and a totals row are not records.
    assertRecordCount(rows.length - 2);
    cursor = chunk.nextCursor;
  }

  const unitsRow = isUnitsRow(rows[0]?.cells ?? []) ? rows.shift() : undefined;
  const lastRowLabel = rows[rows.length - 1]?.cells.find(cell => cell.trim() !== '') ?? '';
  const totalsRow = TOTALS_LABEL_PATTERN.test(lastRowLabel.trim()) ? rows.pop() : undefined;
  assertRecordCount(rows.length);
  if (rows.length === 0) {
    throw new ImportError(
      'unreadable',
      `There are no rows below the header on line ${header.row.lineNumber}.`,
      'Add one row for each topic or group.',
    );
  }
  const headers = header.row.cells.map((cell, index) =>
    appendUnit(cell.trim(), unitsRow?.cells[index]?.trim() ?? ''),
  );
  return {delimiter: header.delimiter, headers, rows, totalsRow};
}
