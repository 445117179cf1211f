import type {DecimalSeparator} from '../../../domain/parseNumber';
import type {EntityType} from '../../../domain/schemas';
import {APPLICATION_HEADERS, isNumericField, SPREADSHEET_FIELDS} from './fields';
import type {FieldName, SpreadsheetField} from './fields';
import {resolveHeaderUnit} from './headerUnit';
import {countsMessages, findUnit, normalizeLabel} from './units';
import type {Unit} from './units';

export type MappedColumn = {
  columnIndex: number;
  /** Null when the field has no units, or when the user must choose one. */
  unit: Unit | null;
  /** True when the user chose `unit`. It then also decides cells such as "400 Mbps". */
  isUnitChosen?: boolean;
  /** The user's answer for the numbers that have two readings, such as "1.250". */
  decimalSeparator?: DecimalSeparator;
};
export type FieldColumn = MappedColumn & {field: SpreadsheetField};
export type ColumnMapping = Partial<Record<FieldName, MappedColumn>>;

const KEY_HEADER_PATTERN =
  /^\s*(name|(kafka[ _]?)?topic([ _]?name)?|(consumer[ _]?)?group([ _]?(id|name))?)\s*$/i;
const SCALE_PREFIX_PATTERN = /^(in)?(thousands?|millions?|k|m)/;

/** True for the common headers of a column of topic names or group ids. */
export function isKeyHeader(header: string): boolean {
  return KEY_HEADER_PATTERN.test(header);
}

/** True when normalized `text` is a unit of `field`, with or without a scale. */
function isUnitLabel(text: string, {units = []}: SpreadsheetField): boolean {
  const unscaledText = countsMessages(units) ? text.replace(SCALE_PREFIX_PATTERN, '') : text;
  return unscaledText === '' || [text, unscaledText].some(label => findUnit(label, units));
}

/** A header matches as an alias, with or without a unit. A lower rank is better; no match is Infinity. */
function rankHeader(normalizedHeader: string, field: SpreadsheetField): number {
  if (
    normalizedHeader === normalizeLabel(field.header) &&
    !field.aliases.includes(normalizedHeader)
  ) {
    return -1;
  }
  const aliasIndex = field.aliases.findIndex(
    alias =>
      normalizedHeader.startsWith(alias) &&
      isUnitLabel(normalizedHeader.slice(alias.length), field),
  );
  return aliasIndex < 0 || normalizedHeader === '' ? Infinity : aliasIndex;
}

/** Maps `field` to the column at `columnIndex`, in the unit that its header names. */
export function mapColumn(
  field: SpreadsheetField,
  headers: readonly string[],
  columnIndex: number,
): MappedColumn {
  return {columnIndex, unit: resolveHeaderUnit(headers[columnIndex] ?? '', field)};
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
      const rank = rankHeader(header, field);
      if (rank < bestRank) {
        bestRank = rank;
        mapping[field.name] = mapColumn(field, headers, columnIndex);
      }
    });
  }
  return mapping;
}

/** Blanks each of `headers` whose normalized text is among `labels`, so that it matches no field. */
export function hideHeaders(headers: readonly string[], labels: readonly string[]): string[] {
  return headers.map(header => (labels.includes(normalizeLabel(header)) ? '' : header));
}

export function listFieldColumns(mapping: ColumnMapping, entityType: EntityType): FieldColumn[] {
  return SPREADSHEET_FIELDS[entityType].flatMap(field => {
    const column = mapping[field.name];
    return column === undefined ? [] : [{...column, field}];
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
export function detectEntityType(allHeaders: readonly string[]): EntityType {
  const headers = hideHeaders(allHeaders, APPLICATION_HEADERS);
  const groupMapping = detectColumnMapping(headers, 'group');
  const {groupId} = groupMapping;
  const topicMapping = detectColumnMapping(headers, 'topic');
  const {name, partitions} = topicMapping;
  const describesGroups = groupId !== undefined && hasNumericColumn(groupMapping, 'group');
  if (name !== undefined && partitions !== undefined && !describesGroups) {
    return 'topic';
  }
  if (groupId !== undefined && groupId.columnIndex < (name?.columnIndex ?? Infinity)) {
    return 'group';
  }
  const hasOnlyGroupFigures =
    hasNumericColumn(groupMapping, 'group') && !hasNumericColumn(topicMapping, 'topic');
  const groupMatchCount = countMatchedColumns(hasOnlyGroupFigures ? allHeaders : headers, 'group');
  return groupMatchCount > countMatchedColumns(headers, 'topic') ? 'group' : 'topic';
}
