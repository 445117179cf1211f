import type {EntityType} from '../../../domain/schemas';
import {isNumericField, SPREADSHEET_FIELDS} from './fields';
import type {FieldName, SpreadsheetField} from './fields';
import {findUnit, hasAmbiguousByteUnit, normalizeLabel} from './units';
import type {Unit} from './units';

/** `unit` is null when the field has no units, or when the user must choose one. */
export type MappedColumn = {columnIndex: number; unit: Unit | null};
export type FieldColumn = MappedColumn & {field: SpreadsheetField};
export type ColumnMapping = Partial<Record<FieldName, MappedColumn>>;

/** A lower `rank` is a better match. `unit` is set when the header names one. */
type HeaderMatch = {rank: number; unit?: Unit};

function matchHeader(normalizedHeader: string, field: SpreadsheetField): HeaderMatch | null {
  if (normalizedHeader === '') {
    return null;
  }
  const aliasIndex = field.aliases.indexOf(normalizedHeader);
  if (aliasIndex >= 0) {
    return {rank: aliasIndex};
  }
  if (normalizedHeader === normalizeLabel(field.header)) {
    return {rank: -1, unit: field.units?.[0]};
  }
  for (const [rank, alias] of field.aliases.entries()) {
    const unit =
      normalizedHeader.startsWith(alias) &&
      findUnit(normalizedHeader.slice(alias.length), field.units ?? []);
    if (unit) {
      return {rank, unit};
    }
  }
  return null;
}

/** Maps `field` to the column at `columnIndex`, in the unit that its header names. */
export function mapColumn(
  field: SpreadsheetField,
  headers: readonly string[],
  columnIndex: number,
): MappedColumn {
  const header = headers[columnIndex] ?? '';
  // The documented header means MB/s in any letter case.
  if (hasAmbiguousByteUnit(header) && !/^peak_?mbps$/i.test(header)) {
    return {columnIndex, unit: null};
  }
  const defaultUnit = field.requiresUnit ? undefined : field.units?.[0];
  return {
    columnIndex,
    unit: matchHeader(normalizeLabel(header), field)?.unit ?? defaultUnit ?? null,
  };
}

export function detectColumnMapping(
  headers: readonly string[],
  entityType: EntityType,
): ColumnMapping {
  const normalizedHeaders = headers.map(normalizeLabel);
  const mapping: ColumnMapping = {};
  for (const field of SPREADSHEET_FIELDS[entityType]) {
    let bestRank = Infinity;
    normalizedHeaders.forEach((header, columnIndex) => {
      const match = matchHeader(header, field);
      if (match !== null && match.rank < bestRank) {
        bestRank = match.rank;
        mapping[field.name] = mapColumn(field, headers, columnIndex);
      }
    });
  }
  return mapping;
}

export function listFieldColumns(mapping: ColumnMapping, entityType: EntityType): FieldColumn[] {
  return SPREADSHEET_FIELDS[entityType].flatMap(field => {
    const column = mapping[field.name];
    return column === undefined
      ? []
      : [{field, columnIndex: column.columnIndex, unit: column.unit}];
  });
}

function countMatchedColumns(headers: readonly string[], entityType: EntityType): number {
  const columns = Object.values(detectColumnMapping(headers, entityType));
  return new Set(columns.map(column => column.columnIndex)).size;
}

/** Counts the headers that the better matching kind of file recognizes. */
export function countKnownHeaders(headers: readonly string[]): number {
  return Math.max(countMatchedColumns(headers, 'topic'), countMatchedColumns(headers, 'group'));
}

function hasNumericColumn(mapping: ColumnMapping, entityType: EntityType): boolean {
  return listFieldColumns(mapping, entityType).some(({field}) => isNumericField(field));
}

/**
 * The kind that has figures decides. With figures of both kinds the leftmost key column does,
 * because a table of groups may also describe their topics.
 */
export function detectEntityType(headers: readonly string[]): EntityType {
  const groupMapping = detectColumnMapping(headers, 'group');
  const {groupId} = groupMapping;
  const {name, partitions} = detectColumnMapping(headers, 'topic');
  const describesGroups = groupId !== undefined && hasNumericColumn(groupMapping, 'group');
  if (name !== undefined && partitions !== undefined && !describesGroups) {
    return 'topic';
  }
  if (groupId !== undefined && groupId.columnIndex < (name?.columnIndex ?? Infinity)) {
    return 'group';
  }
  const groupMatchCount = countMatchedColumns(headers, 'group');
  return groupMatchCount > countMatchedColumns(headers, 'topic') ? 'group' : 'topic';
}
