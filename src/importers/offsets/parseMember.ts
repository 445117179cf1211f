import type {OffsetTable} from './offsetTable';

/** A classic member id is the client id or instance id, a hyphen and a UUID. */
const UUID_END_PATTERN = /-[\da-f]{4}-[\da-f]{4}-[\da-f]{4}-[\da-f]{12}(?=[\s/]|$)/;
const HOST_PATTERN = /\s\/|\/(?:\d{1,3}\.\d{1,3}\.|\[?[\da-f]{0,4}:)|\s\d{1,3}\.\d{1,3}\.\d{1,3}\./;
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

/** `unknown` means that the member id is truncated, redacted or not in its column. */
export type Member =
  {kind: 'assigned'; memberId: string} | {kind: 'unassigned'} | {kind: 'unknown'};

const UNASSIGNED: Member = {kind: 'unassigned'};
export const UNKNOWN_MEMBER: Member = {kind: 'unknown'};

function createAssignedMember(idText: string): Member {
  const memberId = PADDING_PATTERN.test(idText) ? idText.replace(/\s+/g, ' ') : idText;
  return {kind: 'assigned', memberId};
}

/** Returns the index of `delimiterPattern` in `text`, or Infinity when no id precedes a match. */
function findIdEnd(text: string, delimiterPattern: RegExp): number {
  const index = text.search(delimiterPattern);
  return index > 0 ? index : Infinity;
}

/** Reads the member from the cells after LAG. Member ids can contain spaces and adjoin the host. */
export function parseMember(text: string, table: OffsetTable, mayBeTruncated: boolean): Member {
  if (text === '') {
    // rpk leaves the member cells of an unassigned partition blank.
    return table.isRpkTable && !mayBeTruncated ? UNASSIGNED : UNKNOWN_MEMBER;
  }
  if (UNASSIGNED_PATTERN.test(text) || (table.isRpkTable && ERROR_CELL_PATTERN.test(text))) {
    return UNASSIGNED;
  }
  if (NUMERIC_CELL_PATTERN.test(text)) {
    return UNKNOWN_MEMBER;
  }
  if (table.memberColumn === 'OWNER') {
    return OWNER_END_PATTERN.test(text) ? createAssignedMember(text) : UNKNOWN_MEMBER;
  }
  const uuidEnd = UUID_END_PATTERN.exec(text);
  if (uuidEnd) {
    return createAssignedMember(text.slice(0, uuidEnd.index + uuidEnd[0].length));
  }
  const endIndex = Math.min(findIdEnd(text, HOST_PATTERN), findIdEnd(text, PADDING_PATTERN));
  const idText = text.slice(0, endIndex);
  return Number.isFinite(endIndex) && !REDACTED_ID_PATTERN.test(idText)
    ? createAssignedMember(idText)
    : UNKNOWN_MEMBER;
}
