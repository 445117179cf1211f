import type {EntityType} from '../../../domain/schemas';
import {truncateText} from '../../../domain/text';
import {formatCount, formatList, formatTruncatedList} from '../../../presentation/formatting';
import type {FieldColumn} from './columnMapping';
import {SPREADSHEET_FIELDS} from './fields';
import {countFilledCells} from './findHeader';
import {hasContent} from './readRows';
import type {SpreadsheetRow} from './readRows';
import type {RawTable} from './readTable';

const MAX_HEADER_LIST_LENGTH = 160;
const MAX_LISTED_LINE_COUNT = 5;

export function describeMissingUnit(headers: readonly string[], column: FieldColumn): string {
  return `The unit of the column "${headers[column.columnIndex]}" is unclear. Choose it to import these numbers.`;
}

/** Returns null when the unread columns cannot be misspelled or repeated headers of a field. */
export function describeUnreadColumns(
  headers: readonly string[],
  columns: readonly FieldColumn[],
  entityType: EntityType,
): string | null {
  const hasUnmappedField = SPREADSHEET_FIELDS[entityType].some(
    field => !field.isExtra && !columns.some(column => column.field === field),
  );
  const unreadHeaders = headers.filter(
    (header, index) =>
      header !== '' &&
      !columns.some(({columnIndex}) => columnIndex === index) &&
      (hasUnmappedField || columns.some(({columnIndex}) => headers[columnIndex] === header)),
  );
  if (unreadHeaders.length === 0) {
    return null;
  }
  const headerList = formatList(unreadHeaders.map(header => `"${header}"`));
  return `Not matched to a field, so left out: ${truncateText(headerList, MAX_HEADER_LIST_LENGTH)}.`;
}

export function describeTotalsRows(totalsRows: readonly SpreadsheetRow[]): string | null {
  const [firstRow] = totalsRows;
  if (firstRow === undefined) {
    return null;
  }
  return totalsRows.length === 1
    ? `Line ${firstRow.lineNumber} is a totals row, so it is left out.`
    : `Line ${firstRow.lineNumber} and ${formatCount(totalsRows.length - 1, 'other')} are totals rows, so they are left out.`;
}

/** Names the rows above the header that have too many cells to be titles. */
export function describeRowsAboveHeader({headers, rowsAbove}: RawTable): string | null {
  const positions = rowsAbove
    .filter(row => countFilledCells(row) >= headers.filter(hasContent).length)
    .map(row => `line ${row.lineNumber}`);
  return positions.length === 0
    ? null
    : `Above the header, so left out: ${formatTruncatedList(positions, MAX_LISTED_LINE_COUNT)}.`;
}
