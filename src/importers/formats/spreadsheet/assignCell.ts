import {truncateText} from '../../../domain/text';
import {describeReadings} from '../../../presentation/ambiguousNumberText';
import type {FieldError, UnvalidatedRecord} from '../../validateRecords';
import type {SpreadsheetField} from './fields';
import type {ParsedCell} from './parseCell';
import {RowWarnings} from './RowWarnings';

const MAX_QUOTED_LENGTH = 40;

/** Returns `Retention "default"`. */
function quoteCell(field: SpreadsheetField, source: string | number): string {
  return `${field.label} "${truncateText(String(source), MAX_QUOTED_LENGTH)}"`;
}

/**
 * Writes `cell`, which was parsed from `source`, to `record`, and returns its error if it has one. A
 * number without a unit leaves the field absent, so that Replace keeps the stored value.
 */
export function assignCell(
  record: UnvalidatedRecord,
  field: SpreadsheetField,
  source: string | number,
  cell: ParsedCell,
  warnings: RowWarnings,
): FieldError | null {
  switch (cell.kind) {
    case 'value':
      record[field.name] = cell.value;
      if (cell.hasRemark) {
        const message = `${quoteCell(field, source)} is read without its remark.`;
        warnings.addWarning(record, `remark ${field.name}`, message);
      }
      return null;
    case 'unreadable': {
      record[field.name] = null;
      const message = `${quoteCell(field, source)} is not ${describeExpectedValue(field)}, so it is left out.`;
      warnings.addWarning(record, `unreadable ${field.name}`, message);
      return null;
    }
    case 'ambiguousNumber':
      record[field.name] = source;
      return {
        field: field.name,
        message: `${quoteCell(field, source)} ${describeReadings(cell.readings)}`,
      };
    case 'missingUnit':
      return null;
  }
}

function describeExpectedValue({valueType, units}: SpreadsheetField): string {
  if (valueType === 'keyword') {
    return 'a known one';
  }
  return units === undefined ? 'a number' : `a number of ${units[0]?.label}`;
}
