import {readRows, START_CURSOR} from '../spreadsheet/readRows';
import type {Cursor, SpreadsheetRow} from '../spreadsheet/readRows';
import {findMeasure, isTopicLabel} from './describeSeries';
import {isQuantityOrGap} from './parseQuantity';

/** Indexes are column numbers. */
export type GrafanaLayout = {
  delimiter: string;
  /** The start of the header row. */
  headerCursor: Cursor;
  /** Null for the output of a Reduce transformation, which has one row per series. */
  timeIndex: number | null;
  /** The columns that name each row's series. Empty when each value column is a series. */
  nameIndexes: number[];
  /** True for the header of a column that holds rates. */
  isValueColumn: (header: string, index: number) => boolean;
};

/** Allows for a `sep=` line, a title and blank lines. */
const MAX_HEADER_LINE_NUMBER = 6;

const HEADER_START_PATTERN = /^\ufeff?"?(?:time|timestamp|series|field)"?([,;\t])/i;
const TIME_HEADER_PATTERN = /^time(?:stamp)?$/i;
const VALUE_HEADER_PATTERN = /^value(?: #\w+)?$/i;
const MAXIMUM_HEADER_PATTERN = /^max$/i;

export const LEGEND_HEADER_PATTERN = /^(?:series|metric|field)$/i;

function isValueHeader(header: string): boolean {
  return VALUE_HEADER_PATTERN.test(header) || findMeasure(header) !== null;
}

function findColumns(headers: string[]): Omit<GrafanaLayout, 'delimiter' | 'headerCursor'> | null {
  const timeIndex = headers.findIndex(header => TIME_HEADER_PATTERN.test(header));
  if (timeIndex === -1) {
    const isValueColumn = (header: string): boolean => MAXIMUM_HEADER_PATTERN.test(header);
    return headers.some(isValueColumn) ? {timeIndex: null, nameIndexes: [0], isValueColumn} : null;
  }
  const hasNameColumn = headers.some(
    header => LEGEND_HEADER_PATTERN.test(header) || isTopicLabel(header.toLowerCase()),
  );
  if (hasNameColumn) {
    const nameIndexes = headers.flatMap((header, index) =>
      index === timeIndex || isValueHeader(header) ? [] : index,
    );
    const isInventory = headers.some(header => /^partitions$|group/i.test(header));
    return headers.some(isValueHeader) && !isInventory
      ? {timeIndex, nameIndexes, isValueColumn: isValueHeader}
      : null;
  }
  return {
    timeIndex,
    nameIndexes: [],
    isValueColumn: (header, index) => index !== timeIndex && header !== '',
  };
}

/** A spreadsheet of topics can start with a time too, but it has names where metrics have values. */
function hasOnlyValues(
  cells: readonly string[],
  layout: GrafanaLayout,
  headers: readonly string[],
): boolean {
  return cells.every(
    (cell, index) => !layout.isValueColumn(headers[index] ?? '', index) || isQuantityOrGap(cell),
  );
}

/** Returns null unless `text` starts with a table that Grafana exported. */
export function findGrafanaLayout(text: string): GrafanaLayout | null {
  let offset = 0;
  for (const [lineIndex, line] of text.split('\n', MAX_HEADER_LINE_NUMBER).entries()) {
    const delimiter = HEADER_START_PATTERN.exec(line)?.[1];
    if (delimiter !== undefined) {
      const headerCursor = {...START_CURSOR, offset, lineNumber: lineIndex + 1};
      const {headers, rows} = readLeadingRows(text, {delimiter, headerCursor}, 1);
      const columns = findColumns(headers);
      const layout = columns && {delimiter, headerCursor, ...columns};
      return layout && hasOnlyValues(rows[0]?.cells ?? [], layout, headers) ? layout : null;
    }
    offset += line.length + 1;
  }
  return null;
}

/** Returns the headers, and the first rows that together have at least `minCellCount` cells. */
export function readLeadingRows(
  text: string,
  {delimiter, headerCursor}: Pick<GrafanaLayout, 'delimiter' | 'headerCursor'>,
  minCellCount: number,
): {headers: string[]; rows: SpreadsheetRow[]} {
  const rows: SpreadsheetRow[] = [];
  let cursor = headerCursor;
  while (
    cursor.offset < text.length &&
    (rows.length - 1) * (rows[0]?.cells.length ?? 0) < minCellCount
  ) {
    const chunk = readRows(text, delimiter, cursor);
    rows.push(...chunk.rows);
    cursor = chunk.nextCursor;
  }
  return {headers: rows[0]?.cells.map(cell => cell.trim()) ?? [], rows: rows.slice(1)};
}
