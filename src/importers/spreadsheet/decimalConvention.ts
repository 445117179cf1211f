import {matchesConvention} from '../../domain/parseNumber';
import type {DecimalSeparator} from '../../domain/parseNumber';
import type {IncrementalTask} from '../types';
import type {FieldColumn} from './columnMapping';
import type {SpreadsheetField} from './fields';
import {splitUnitSuffix} from './parseCell';
import type {RawTable} from './readTable';

/** The decimal separator that a file's unambiguous numbers use. */
export type DecimalConvention = DecimalSeparator | 'mixed' | 'unknown';

const ROWS_PER_SLICE = 100;

/** Returns the decimal separator that `text` proves, if any. */
function inferSeparator(
  text: string,
  field: SpreadsheetField,
  delimiter: string,
): DecimalSeparator | null {
  const isValidWithPoint = matchesConvention(text, '.');
  const isValidWithComma = matchesConvention(text, ',');
  if (isValidWithPoint !== isValidWithComma) {
    return isValidWithPoint ? '.' : ',';
  }
  // A count has no decimals, so "45,000" is grouped, provided that the delimiter agrees:
  // spreadsheets write semicolons where the comma is the decimal separator.
  const customarySeparator = delimiter === ';' ? ',' : '.';
  const isGroupedCount =
    isValidWithPoint && field.valueType === 'integer' && !text.includes(customarySeparator);
  return isGroupedCount ? customarySeparator : null;
}

export function* detectDecimalConvention(
  table: RawTable,
  columns: readonly FieldColumn[],
): IncrementalTask<DecimalConvention> {
  const numericColumns = columns.filter(
    ({field}) => field.valueType === 'integer' || field.valueType === 'decimal',
  );
  let convention: DecimalConvention = 'unknown';
  for (let startIndex = 0; startIndex < table.rows.length; startIndex += ROWS_PER_SLICE) {
    yield startIndex / table.rows.length;
    for (const row of table.rows.slice(startIndex, startIndex + ROWS_PER_SLICE)) {
      for (const {field, columnIndex} of numericColumns) {
        const text = row.cells[columnIndex] ?? '';
        const hasSeparator = text.includes('.') || text.includes(',');
        const separator = hasSeparator
          ? inferSeparator(splitUnitSuffix(text.trim()).numberText, field, table.delimiter)
          : null;
        if (separator !== null && convention !== 'unknown' && separator !== convention) {
          return 'mixed';
        }
        convention = separator ?? convention;
      }
    }
  }
  return convention;
}

/** Returns the decimal separator of ambiguous `text`, such as "1.250", if the file decides it. */
export function resolveSeparator(
  text: string,
  field: SpreadsheetField,
  convention: DecimalConvention,
  delimiter: string,
): DecimalSeparator | undefined {
  if (convention === '.' || convention === ',') {
    return convention;
  }
  const isStandardCsvDecimal =
    delimiter === ',' && field.valueType === 'decimal' && text.includes('.');
  return convention === 'unknown' && isStandardCsvDecimal ? '.' : undefined;
}
