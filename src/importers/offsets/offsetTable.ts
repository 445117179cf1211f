import {subtractOffsets} from '../../domain/snapshots/offsets';
import {splitTokens} from '../text/scanLines';
import {clampLag} from './compareSnapshots';

// kafka-consumer-groups.sh and rpk print the same table of offsets, with different columns.

/** No row, header, notice or command is longer. The limit bounds the cost of unanchored patterns. */
export const MAX_SEARCH_LENGTH = 2_000;

const HEADER_PATTERN = /(?:^|\s)(GROUP\s+)?TOPIC\s+(PARTITION\s.{0,200}?\sLAG)(?:\s+(\S+)|$)/;
const NUMERIC_CELL = '(-?\\d{1,19}|-|unknown)';

export type OffsetTable = {
  headerText: string;
  isRpkTable: boolean;
  hasGroupColumn: boolean;
  /** The column after LAG, such as CONSUMER-ID. */
  memberColumn: string | null;
  /** The column names from PARTITION to LAG. */
  numericColumns: string[];
  /** Captures the group, the topic and each numeric cell. */
  rowPattern: RegExp;
};

export type OffsetRow = {
  /** Null without a GROUP column. */
  groupId: string | null;
  topicName: string;
  /** Null in the row of a member that has no partition. */
  partition: number | null;
  currentOffset: string | null;
  logEndOffset: string | null;
  lag: number | null;
  /** True when the offsets confirm `lag`, which is then complete even at the end of the text. */
  isLagConfirmed: boolean;
  /** The text after LAG. */
  memberText: string;
};

const rowPatternsBySource = new Map<string, RegExp>();

function getRowPattern(hasGroupColumn: boolean, numericColumnCount: number): RegExp {
  // A group id can contain spaces. The bounded repetition keeps the match linear.
  const groupCell = hasGroupColumn ? '(\\S+(?: \\S+){0,7}?)\\s+' : '()';
  const numericCells = `\\s+${NUMERIC_CELL}`.repeat(numericColumnCount);
  const source = `^\\s*${groupCell}([\\w.-]+)${numericCells}(?:\\s+|$)`;
  const pattern = rowPatternsBySource.get(source) ?? new RegExp(source);
  rowPatternsBySource.set(source, pattern);
  return pattern;
}

export function parseOffsetHeader(text: string): OffsetTable | null {
  const match = text.includes('CURRENT-OFFSET')
    ? HEADER_PATTERN.exec(text.slice(0, MAX_SEARCH_LENGTH))
    : null;
  if (match === null) {
    return null;
  }
  const hasGroupColumn = match[1] !== undefined;
  const numericColumns = splitTokens(match[2] ?? '');
  const memberColumn = match[3] ?? null;
  return {
    headerText: text.slice(match.index).trim(),
    isRpkTable: memberColumn === 'MEMBER-ID' || numericColumns.includes('LOG-START-OFFSET'),
    hasGroupColumn,
    memberColumn,
    numericColumns,
    rowPattern: getRowPattern(hasGroupColumn, numericColumns.length),
  };
}

function parseIntegerCell(cell: string | null): number | null {
  return cell === null || cell === '-' || cell === 'unknown' ? null : Number(cell);
}

/** A negative offset is a tool's marker for an unknown one. */
function parseOffsetCell(cell: string | null): string | null {
  return cell === null || cell.startsWith('-') || cell === 'unknown' ? null : cell;
}

/** Returns null unless `text` has every cell up to LAG. */
export function parseOffsetRow(text: string, table: OffsetTable): OffsetRow | null {
  const match = table.rowPattern.exec(text);
  if (match === null) {
    return null;
  }
  const getCell = (column: string): string | null => {
    const columnIndex = table.numericColumns.indexOf(column);
    return columnIndex === -1 ? null : (match[columnIndex + 3] ?? null);
  };
  const currentOffset = parseOffsetCell(getCell('CURRENT-OFFSET'));
  const logEndOffset = parseOffsetCell(getCell('LOG-END-OFFSET'));
  const printedLag = parseIntegerCell(getCell('LAG'));
  // rpk measures an uncommitted partition from its log start, and prints "-" for an empty log.
  const startOffset = currentOffset ?? parseOffsetCell(getCell('LOG-START-OFFSET'));
  const expectedLag = subtractOffsets(logEndOffset, startOffset);
  const lag = clampLag(printedLag, printedLag === expectedLag);
  const isLagConfirmed =
    lag === null
      ? expectedLag === null || logEndOffset === '0'
      : printedLag === expectedLag || (printedLag === 0 && (expectedLag ?? 0) <= 0);
  return {
    groupId: match[1] || null,
    topicName: match[2] ?? '',
    partition: parseIntegerCell(getCell('PARTITION')),
    currentOffset,
    logEndOffset,
    lag,
    isLagConfirmed,
    memberText: text.slice(match[0].length),
  };
}
