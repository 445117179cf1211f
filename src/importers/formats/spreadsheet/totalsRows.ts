import {parseNumber} from '../../../domain/parseNumber';
import type {SpreadsheetRow} from './readRows';

/** The labels of English, German, French, Spanish, Italian and Dutch spreadsheets. */
const TOTALS_LABEL_PATTERN =
  /^((grand |sub|sous-)?total[es]?( g[eé]n[eé]ral)?|totaal|sum|somme|average|moyenne|mittelwert|gesamt|(gesamt|zwischen|teil)?(summe|ergebnis))( \(.*\))?\s?:?$/i;

export function getRowLabel({cells}: SpreadsheetRow): string {
  return (cells[0] || cells.find(cell => cell.trim() !== '') || '').trim();
}

/** Requires a capital letter, because a topic can be named "totals". */
export function isTotalsRow(row: SpreadsheetRow): boolean {
  const label = getRowLabel(row);
  return label >= 'A' && label < 'a' && TOTALS_LABEL_PATTERN.test(label);
}

function parseAmount(cell: string | undefined): number {
  const number = parseNumber(cell ?? '', '.');
  return number.kind === 'number' ? number.value : 0;
}

/** True when the last of `rows` has a totals label in any letter case, and sums a column. */
export function endsWithColumnSum(rows: readonly SpreadsheetRow[]): boolean {
  const lastRow = rows[rows.length - 1];
  // A single row above it would equal the sum by coincidence.
  if (
    lastRow === undefined ||
    rows.length < 3 ||
    !TOTALS_LABEL_PATTERN.test(getRowLabel(lastRow))
  ) {
    return false;
  }
  const dataRows = rows.slice(0, -1);
  return lastRow.cells.some((cell, columnIndex) => {
    const amount = parseAmount(cell);
    return (
      amount > 0 &&
      amount === dataRows.reduce((sum, row) => sum + parseAmount(row.cells[columnIndex]), 0)
    );
  });
}
