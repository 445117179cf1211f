import {isKeyHeader} from './columnMapping';
import {mentionsUnit} from './headerUnit';
import {ALL_UNITS, findUnit, normalizeLabel} from './units';

const PLACEHOLDER_PATTERN = /^(-?|[([].*[)\]])$/;

/**
 * Detects a row below the header that has only units and placeholders: "-,(count),MB/s,days". The
 * key column must have a placeholder, because a topic can be named "events".
 */
export function isUnitsRow(cells: readonly string[], headers: readonly string[]): boolean {
  const keyIndex = Math.max(headers.findIndex(isKeyHeader), 0);
  return cells.every(
    (cell, index) =>
      PLACEHOLDER_PATTERN.test(cell.trim()) ||
      (index !== keyIndex && findUnit(cell, ALL_UNITS) !== null),
  );
}

/** Appends `unitText` to `header`, if it mentions a unit that `header` does not end with. */
export function appendUnit(header: string, unitText: string): string {
  const lastWord = header.split(/[\s_.([]/).pop() ?? '';
  const isRepeated = findUnit(unitText, ALL_UNITS)?.pattern.test(normalizeLabel(lastWord));
  return mentionsUnit(unitText) && !isRepeated ? `${header} ${unitText}` : header;
}
