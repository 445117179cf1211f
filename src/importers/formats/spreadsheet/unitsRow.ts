import {isKeyHeader} from './columnMapping';
import {mentionsUnit} from './headerUnit';
import type {SpreadsheetRow} from './readRows';
import {ALL_UNITS, findUnit, normalizeLabel} from './units';

const PLACEHOLDER_PATTERN = /^(-?|[([].*[)\]]|units?|name|text|string|count|number)$/i;
const SAMPLE_ROW_COUNT = 20;

/**
 * True when the first of `rows` has only units and placeholders: "-,(count),MB/s,days". The key
 * column must have a placeholder, because a topic can be named "events".
 */
export function startsWithUnitsRow(
  rows: readonly SpreadsheetRow[],
  headers: readonly string[],
): boolean {
  const [firstRow, ...rowsBelow] = rows.slice(0, SAMPLE_ROW_COUNT);
  const cells = firstRow?.cells.map(cell => cell.trim()) ?? [];
  const keyIndex = Math.max(headers.findIndex(isKeyHeader), 0);

  function isUnitCell(cell: string, index: number): boolean {
    const isAboveNumbers = rowsBelow.some(row => /^\s*\d/.test(row.cells[index] ?? ''));
    return (
      index !== keyIndex &&
      (findUnit(cell, ALL_UNITS) !== null ||
        (isAboveNumbers && /^\D/.test(cell) && mentionsUnit(cell)))
    );
  }

  const hasName = /^\w/.test(cells[keyIndex] ?? '');
  return (
    cells.every((cell, index) => PLACEHOLDER_PATTERN.test(cell) || isUnitCell(cell, index)) &&
    (!hasName || cells.some(isUnitCell))
  );
}

/** Appends `unitText` to `header`, if it mentions a unit that `header` does not end with. */
export function appendUnit(header: string, unitText: string): string {
  const lastWord = header.split(/[\s_.([]/).pop() ?? '';
  const isRepeated = findUnit(unitText, ALL_UNITS)?.pattern.test(normalizeLabel(lastWord));
  return mentionsUnit(unitText) && !isRepeated ? `${header} ${unitText}` : header;
}
