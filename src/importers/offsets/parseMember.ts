import {splitTokens} from '../text/scanLines';
import type {Line} from '../text/scanLines';
import type {OffsetTable} from './offsetTable';

/** A classic member id is the client id or instance id, a hyphen and a UUID. */
const UUID_END_PATTERN = /-[\da-f]{4}-[\da-f]{4}-[\da-f]{4}-[\da-f]{12}(?=[\s/]|$)/;
/** The consumer protocol's member id is a UUID in Base64. */
const BASE64_ID_PATTERN = /^(?=.*[A-Z])[\w-]{21}[AQgw]$/;
const HOST_START_PATTERN =
  /\s\/|\/(?:\d{1,3}\.\d{1,3}\.|\[?[\da-f]{0,4}:)|\s\d{1,3}\.\d{1,3}\.\d{1,3}\./;
/** Captures an IPv4 or IPv6 address without its port, and the whitespace after it. */
const HOST_PATTERN =
  /(?:^|[\s/])(?:((?:\d{1,3}\.){3}\d{1,3})(?::\d+)?|\[([\da-f:]+)\](?::\d+)?|((?:[\da-f]{1,4}:){7}[\da-f]{1,4}))(\s|$)/;
/** An OWNER ends in an IP address or, for a ZooKeeper consumer, a thread number. */
const OWNER_END_PATTERN = /(?:\/(?:\d{1,3}\.){3}\d{1,3}|:[\da-f]{1,4}|-[\da-f]{8}-\d{1,4})$/;
const UNASSIGNED_PATTERN = /^(?:-|none)(?:\s|$)/;
const ERROR_CELL_PATTERN = /^[A-Z]+_[A-Z_]+:/;
/** Column padding, as opposed to a space inside an id. */
const PADDING_PATTERN = /\s\s|\t/;
/** A number in the member column shows that the row has more cells than its header. */
const NUMERIC_CELL_PATTERN = /^-?\d+(?:\s|$)/;
/** Several members can share an id that was abbreviated or redacted. */
const REDACTED_ID_PATTERN = /\.\.\.|…|\*\*\*|redacted/i;

/** `unknown` means that the member id is truncated, redacted or not in the table. */
export type Member = {
  kind: 'assigned' | 'unassigned' | 'unknown';
  memberId: string | null;
  /** The member's IP address. */
  host: string | null;
};

const UNASSIGNED: Member = {kind: 'unassigned', memberId: null, host: null};
export const UNKNOWN_MEMBER: Member = {kind: 'unknown', memberId: null, host: null};

/** Returns the index of `delimiterPattern` in `text`, or Infinity when no id precedes a match. */
function findIdEnd(text: string, delimiterPattern: RegExp): number {
  const index = text.search(delimiterPattern);
  return index > 0 ? index : Infinity;
}

/** Returns the id that starts `text`, unless it may be incomplete. It can have spaces and adjoin the host. */
function findMemberId(text: string, table: OffsetTable, line: Line): string | null {
  if (table.columns[table.positions.member - 1] === 'OWNER') {
    return OWNER_END_PATTERN.test(text) ? text : null;
  }
  const uuidEnd = UUID_END_PATTERN.exec(text);
  if (uuidEnd) {
    return text.slice(0, uuidEnd.index + uuidEnd[0].length);
  }
  const endIndex = Math.min(findIdEnd(text, HOST_START_PATTERN), findIdEnd(text, PADDING_PATTERN));
  // A terminal did not cut off a row that is shorter than its header.
  const isWholeLastCell =
    table.positions.member === table.columns.length &&
    !line.mayBeTruncated &&
    line.text.trim().length < table.headerText.length;
  const idText = text.slice(0, endIndex);
  const isWhole = Number.isFinite(endIndex) || isWholeLastCell || BASE64_ID_PATTERN.test(text);
  return isWhole && !REDACTED_ID_PATTERN.test(idText) ? idText : null;
}

/** An address at the end of the line is whole only in the last column. */
function findHost(
  text: string,
  {columns, positions, isRpkTable}: OffsetTable,
  line: Line,
): string | null {
  const [, ipv4Address, bracketedAddress, ipv6Address, nextSpace] = HOST_PATTERN.exec(text) ?? [];
  const isLastCell = isRpkTable || (positions.host || positions.member) === columns.length;
  const isWhole = nextSpace || (isLastCell && !line.mayBeTruncated);
  return isWhole ? (ipv4Address ?? bracketedAddress ?? ipv6Address ?? null) : null;
}

/** Returns the member's cell and the cells after it, as the tools print them. */
function getMemberText(trailingText: string, table: OffsetTable, line: Line): string {
  const {positions, columns, leadingColumnCount} = table;
  if (positions.member === leadingColumnCount + 1) {
    return trailingText;
  }
  const cells = splitTokens(line.text);
  return cells.length === columns.length
    ? `${cells[positions.member - 1]}\t${cells[positions.host - 1] ?? ''}\t`
    : '';
}

/** Reads the member of the row on `line`, whose leading cells `trailingText` follows. */
export function parseMember(trailingText: string, table: OffsetTable, line: Line): Member {
  if (table.positions.member === 0) {
    return UNKNOWN_MEMBER;
  }
  const text = getMemberText(trailingText, table, line);
  if (text === '') {
    // rpk leaves the member cells of an unassigned partition blank.
    const isBlank =
      table.isRpkTable &&
      !line.mayBeTruncated &&
      line.text.trim().length < table.headerText.length - 1;
    return isBlank ? UNASSIGNED : UNKNOWN_MEMBER;
  }
  if (UNASSIGNED_PATTERN.test(text) || (table.isRpkTable && ERROR_CELL_PATTERN.test(text))) {
    return UNASSIGNED;
  }
  const idText = NUMERIC_CELL_PATTERN.test(text) ? null : findMemberId(text, table, line);
  if (idText === null) {
    return UNKNOWN_MEMBER;
  }
  return {
    kind: 'assigned',
    memberId: PADDING_PATTERN.test(idText) ? idText.replace(/\s+/g, ' ') : idText,
    host: findHost(idText === text ? text : text.slice(idText.length), table, line),
  };
}
