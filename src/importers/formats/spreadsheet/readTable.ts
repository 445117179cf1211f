import {convertFullWidthCharacters} from '../../../domain/parseNumber';
import type {Pass} from '../../../tasks/passes';
import {ImportError} from '../../ImportError';
import {assertRecordCount} from '../../validateRecords';
import type {Reader} from '../types';
import {countKnownHeaders, isKeyHeader} from './columnMapping';
import {findHeader} from './findHeader';
import type {TableHeader} from './findHeader';
import {readRows, START_CURSOR} from './readRows';
import type {SpreadsheetRow} from './readRows';
import {qualifyRepeatedHeaders} from './titleRows';
import {endsWithColumnSum, isTotalsRow} from './totalsRows';
import {normalizeLabel} from './units';
import {appendUnit, startsWithUnitsRow} from './unitsRow';

export type RawTable = {
  delimiter: string;
  headers: string[];
  rows: SpreadsheetRow[];
  /** Rows that sum or average others. They are not among `rows`. */
  totalsRows: SpreadsheetRow[];
  /** The rows above the header, such as titles. */
  rowsAbove: SpreadsheetRow[];
};

/** Detects comments, code fences and rules such as "---|---". */
function isDecoration({sourceText}: SpreadsheetRow): boolean {
  return '#`-+|: '.includes(sourceText.charAt(0)) && /^(# |```|[-+|: ]+$)/.test(sourceText);
}

function startsWithNumber(cell: string): boolean {
  return !Number.isNaN(parseInt(cell, 10));
}

/** `isAfterGap` is true for a row below an empty line. */
function isHeaderRow(row: SpreadsheetRow, headerRow: SpreadsheetRow, isAfterGap: boolean): boolean {
  const {cells, sourceText} = row;
  return (
    sourceText === headerRow.sourceText ||
    (!cells.some(startsWithNumber) &&
      (isAfterGap || cells.some(isKeyHeader)) &&
      countKnownHeaders(cells) > 1)
  );
}

/** Throws `ImportError` at a second table, whose rows `headerRow` would misread. */
function assertSameHeaders(row: SpreadsheetRow, headerRow: SpreadsheetRow): void {
  if (normalizeLabel(row.cells.join()) !== normalizeLabel(headerRow.cells.join())) {
    throw new ImportError(
      'unreadable',
      `Line ${row.lineNumber} starts a second table with other columns.`,
      'Import one table at a time.',
    );
  }
}

function completeTable(
  header: TableHeader,
  rows: SpreadsheetRow[],
  totalsRows: SpreadsheetRow[],
): RawTable {
  const unitsRow = startsWithUnitsRow(rows, header.row.cells) ? rows.shift() : undefined;
  if (endsWithColumnSum(rows)) {
    totalsRows.push(...rows.splice(-1));
  }
  assertRecordCount(rows.length);
  if (rows.length === 0) {
    throw new ImportError(
      'unreadable',
      `There are no rows below the header on line ${header.row.lineNumber}.`,
      'Add one row for each topic or group.',
    );
  }
  const headers = qualifyRepeatedHeaders(
    header.row.cells.map(cell => convertFullWidthCharacters(cell).trim()),
    header.rowsAbove[header.rowsAbove.length - 1]?.cells ?? [],
  ).map((text, index) => appendUnit(text, unitsRow?.cells[index]?.trim() ?? ''));
  return {
    delimiter: header.delimiter,
    headers,
    rows,
    totalsRows,
    rowsAbove: header.rowsAbove,
  };
}

/** Splits delimited text into its headers and data rows. Throws `ImportError` without any. */
export function createTableReader(text: string): Reader<RawTable> {
  const header = findHeader(text);
  if (header === null) {
    throw new ImportError(
      'unreadable',
      'This is not a table with a header row, planning JSON or the output of a supported Kafka tool.',
      'Include the header line, or save the spreadsheet as CSV UTF-8.',
    );
  }

  const rows: SpreadsheetRow[] = [];
  const totalsRows: SpreadsheetRow[] = [];
  let cursor = START_CURSOR;
  let previousLineNumber = 0;
  const readChunk: Pass = () => {
    const chunk = readRows(text, header.delimiter, cursor);
    chunk.rows.forEach(row => {
      const isAfterGap = row.lineNumber > previousLineNumber + 1;
      previousLineNumber = row.lineNumber;
      if (row.lineNumber <= header.row.lineNumber || isDecoration(row)) {
        return;
      }
      if (isHeaderRow(row, header.row, isAfterGap)) {
        assertSameHeaders(row, header.row);
      } else if (isTotalsRow(row)) {
        totalsRows.push(row);
      } else {
        rows.push(row);
      }
    });
    // A units row and a totals row are not records.
    assertRecordCount(Math.max(rows.length - 2, totalsRows.length));
    cursor = chunk.nextCursor;
    return cursor.offset / text.length;
  };

  return {passes: [readChunk], getRecords: () => completeTable(header, rows, totalsRows)};
}
