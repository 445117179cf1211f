import {matchesConvention} from '../../../domain/parseNumber';
import type {DecimalSeparator} from '../../../domain/parseNumber';
import type {FieldColumn} from './columnMapping';
import {isNumericField} from './fields';
import {isWholeNumberCell, splitQuantity} from './parseCell';
import type {SpreadsheetRow} from './readRows';
import type {RawTable} from './readTable';
import {MESSAGE_RATE_UNITS} from './units';

/** The decimal separator that a file's numbers use. It is `mixed` when they disagree. */
type DecimalConvention = DecimalSeparator | 'mixed' | 'unknown';

type SeparatorEvidence = {separator: DecimalSeparator; isConclusive: boolean};

/** The number format of a column is inferred from this many rows. */
const FORMAT_SAMPLE_ROW_COUNT = 1_000;

/** Spreadsheets write semicolons where the comma is the decimal separator. */
function getCustomarySeparator({delimiter}: RawTable): DecimalSeparator {
  return delimiter === ';' ? ',' : '.';
}

/** A cell such as "500" shows that the number format of `columns` adds no trailing zeros. */
function hasPlainInteger({rows}: RawTable, columns: readonly FieldColumn[]): boolean {
  return rows
    .slice(0, FORMAT_SAMPLE_ROW_COUNT)
    .some(({cells}) =>
      columns.some(({columnIndex}) => /^\s*\d+\s*$/.test(cells[columnIndex] ?? '')),
    );
}

/** Returns a function that finds the decimal separator that one number points to, if any. */
function createEvidenceFinder(
  table: RawTable,
  columns: readonly FieldColumn[],
): (cellText: string, column: FieldColumn) => SeparatorEvidence | null {
  const countColumns = columns.filter(({field}) => field.valueType === 'integer');
  const rateColumns = columns.filter(({field}) => field.units === MESSAGE_RATE_UNITS);
  const hasUnpaddedCounts =
    countColumns.every(({field}) => field.name === 'lag') || hasPlainInteger(table, countColumns);
  const hasUnpaddedRates = hasPlainInteger(table, rateColumns);

  return (cellText, column) => {
    const text = splitQuantity(cellText).numberText;
    const isValidWithPoint = matchesConvention(text, '.');
    if (isValidWithPoint !== matchesConvention(text, ',')) {
      return {separator: isValidWithPoint ? '.' : ',', isConclusive: true};
    }
    if (!isValidWithPoint) {
      return null;
    }
    // A count has no decimals and an unpadded rate no trailing zero, so "45,000" is grouped.
    const separator = text.includes(',') ? '.' : ',';
    if (isWholeNumberCell(cellText, column) && hasUnpaddedCounts) {
      return {separator, isConclusive: separator === getCustomarySeparator(table)};
    }
    const isGroupedRate =
      column.field.units === MESSAGE_RATE_UNITS && hasUnpaddedRates && text.endsWith('0');
    return isGroupedRate ? {separator, isConclusive: false} : null;
  };
}

type ConventionDetector = {
  readRow(row: SpreadsheetRow): void;
  /** Returns the decimal separator of ambiguous `text`, such as "1.250", if the file decides it. */
  resolveSeparator(text: string, column: FieldColumn): DecimalSeparator | undefined;
};

/** Inconclusive evidence decides only where there is no other, and the delimiter agrees. */
export function createConventionDetector(
  table: RawTable,
  columns: readonly FieldColumn[],
): ConventionDetector {
  const numericColumns = columns.filter(({field}) => isNumericField(field));
  const findEvidence = createEvidenceFinder(table, numericColumns);
  const unpaddedColumns = numericColumns.filter(column => hasPlainInteger(table, [column]));
  let provenConvention: DecimalConvention | undefined;
  let likelyConvention: DecimalConvention = 'unknown';

  function addEvidence({separator, isConclusive}: SeparatorEvidence): void {
    if (isConclusive) {
      provenConvention = separator === (provenConvention ?? separator) ? separator : 'mixed';
    } else if (likelyConvention !== 'mixed') {
      likelyConvention = separator === getCustomarySeparator(table) ? separator : 'mixed';
    }
  }

  /** Between commas, "12.345" has a decimal point. "1.250" beside "40" may be grouped instead. */
  function hasCustomaryPoint(text: string, column: FieldColumn): boolean {
    const {numberText} = splitQuantity(text);
    const mayBeGrouped = numberText.endsWith('0') && unpaddedColumns.includes(column);
    return table.delimiter === ',' && numberText.includes('.') && !mayBeGrouped;
  }

  return {
    readRow({cells}) {
      for (const column of numericColumns) {
        const text = cells[column.columnIndex] ?? '';
        const hasSeparator = text.includes('.') || text.includes(',');
        const evidence = hasSeparator && findEvidence(text.trim(), column);
        if (evidence) {
          addEvidence(evidence);
        }
      }
    },
    resolveSeparator(text, column) {
      const fileConvention = provenConvention ?? likelyConvention;
      const convention =
        fileConvention === 'unknown' && hasCustomaryPoint(text, column) ? '.' : fileConvention;
      if (convention === 'mixed' || convention === 'unknown') {
        return undefined;
      }
      // No convention makes a count of "250.000" into 250.
      return isWholeNumberCell(text, column) && text.includes(convention) ? undefined : convention;
    },
  };
}
