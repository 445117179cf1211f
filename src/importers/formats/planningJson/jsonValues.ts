import {removeInvisibleCharacters} from '../../text/decoration/invisibleCharacters';
import type {FieldColumn} from '../spreadsheet/columnMapping';
import {isWholeNumberCell, parseCell} from '../spreadsheet/parseCell';
import type {ParsedCell} from '../spreadsheet/parseCell';

export type JsonObject = Record<string, unknown>;

const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

export function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Parses a JSON string like a cell. Its escape sequences can hide invisible characters. */
export function parseJsonString(value: string, column: FieldColumn): ParsedCell {
  const text = (
    PRINTABLE_ASCII_PATTERN.test(value) ? value : removeInvisibleCharacters(value)
  ).trim();
  // JSON has decimal points, so the comma of a count marks thousands.
  const isGroupedCount = text.includes(',') && isWholeNumberCell(text, column);
  return parseCell(text, column, isGroupedCount ? '.' : undefined);
}

/** Replaces values nested below the entry's own lists, so that the depth is bounded. */
export function serializeEntry(entry: JsonObject): string {
  const hasNestedValue = Object.values(entry).some(value => typeof value === 'object' && value);
  if (!hasNestedValue) {
    return JSON.stringify(entry);
  }
  return JSON.stringify(entry, function (this: unknown, _key, value: unknown) {
    const isTooDeep =
      typeof value === 'object' && value !== null && value !== entry && this !== entry;
    return isTooDeep ? '…' : value;
  });
}
