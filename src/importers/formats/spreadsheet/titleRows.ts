import type {EntityType} from '../../../domain/schemas/fields';
import {listFieldColumns} from './columnMapping';
import type {ColumnMapping} from './columnMapping';
import {mentionsUnit} from './headerUnit';
import {hasContent} from './readRows';
import type {RawTable} from './readTable';

const MESSAGE_UNIT_PATTERN =
  /(\bper |\/ ?)(min|minute|h|hr|hour|day)\b|\b(thousands|millions|000s)\b/i;

/**
 * Prefixes each repeated header with the merged cell above it, so that the "Partitions" under
 * "Current" differ from those under "Proposed".
 */
export function qualifyRepeatedHeaders(
  headers: readonly string[],
  cellsAbove: readonly string[],
): string[] {
  const hasColumnGroups = cellsAbove.filter(hasContent).length > 1;
  return headers.map((header, index) => {
    const isRepeated = header !== '' && headers.indexOf(header) !== headers.lastIndexOf(header);
    const groupLabel = cellsAbove
      .slice(0, index + 1)
      .filter(hasContent)
      .pop();
    return hasColumnGroups && isRepeated && groupLabel ? `${groupLabel.trim()} ${header}` : header;
  });
}

/** Under a title such as "Rates per minute", a header without a unit needs the user to choose one. */
export function removeAssumedUnits(
  mapping: ColumnMapping,
  {headers, rowsAbove}: RawTable,
  entityType: EntityType,
): ColumnMapping {
  if (!rowsAbove.some(row => MESSAGE_UNIT_PATTERN.test(row.sourceText))) {
    return mapping;
  }
  const entries = listFieldColumns(mapping, entityType)
    .filter(
      ({field, columnIndex}) => !field.requiresUnit && !mentionsUnit(headers[columnIndex] ?? ''),
    )
    .map(({field, columnIndex}) => [field.name, {columnIndex, unit: null}]);
  return {...mapping, ...Object.fromEntries(entries)};
}
