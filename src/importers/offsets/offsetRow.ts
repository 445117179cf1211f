import {subtractOffsets} from '../../domain/snapshots/offsets';
import type {OffsetTable} from './offsetTable';

export type OffsetRow = {
  /** Null without a GROUP column. */
  groupId: string | null;
  topicName: string;
  /** Null in the row of a member that has no partition. */
  partition: number | null;
  currentOffset: string | null;
  logEndOffset: string | null;
  lag: number | null;
  /** How `lag` compares with the offsets. A matching lag is complete even at the end of the text. */
  lagCheck: 'matches' | 'differs' | 'unavailable';
  /** The text after the leading cells. */
  trailingText: string;
};

function readIntegerCell(match: RegExpExecArray, position: number): number | null {
  const cell = match[position];
  return cell === '-' || cell === 'unknown' ? null : Number(cell);
}

/** A negative offset is a tool's marker for an unknown one. */
function readOffsetCell(match: RegExpExecArray, position: number): string | null {
  const cell = position === 0 ? undefined : match[position];
  return cell === undefined || cell[0] === '-' || cell === 'unknown' ? null : cell;
}

/**
 * A commit between a tool's two requests makes the lag negative, which means 0. A tool
 * also prints -1 for an unknown lag; `hasOffsets` distinguishes the two.
 */
export function clampLag(lag: number | null, hasOffsets: boolean): number | null {
  return lag === null || (lag === -1 && !hasOffsets) ? null : Math.max(lag, 0);
}

function checkLag(
  printedLag: number | null,
  expectedLag: number | null,
  logEndOffset: string | null,
): OffsetRow['lagCheck'] {
  if (expectedLag === null) {
    return printedLag === null || printedLag === -1 ? 'matches' : 'unavailable';
  }
  // rpk prints "-" for an empty log.
  const isMatch =
    printedLag === expectedLag ||
    (printedLag === 0 && expectedLag < 0) ||
    (printedLag === null && logEndOffset === '0');
  return isMatch ? 'matches' : 'differs';
}

/** Returns null unless `text` has every leading cell of `table`. */
export function parseOffsetRow(
  text: string,
  {rowPattern, positions}: OffsetTable,
): OffsetRow | null {
  const match = rowPattern.exec(text);
  if (match === null) {
    return null;
  }
  const currentOffset = readOffsetCell(match, positions.currentOffset);
  const logEndOffset = readOffsetCell(match, positions.logEndOffset);
  // rpk measures an uncommitted partition from its log start.
  const startOffset = currentOffset ?? readOffsetCell(match, positions.logStartOffset);
  const expectedLag = subtractOffsets(logEndOffset, startOffset);
  const hasLagColumn = positions.lag > 0;
  const printedLag = hasLagColumn ? readIntegerCell(match, positions.lag) : expectedLag;
  return {
    groupId: positions.group === 0 ? null : (match[positions.group] ?? null),
    topicName: match[positions.topic] ?? '',
    partition: readIntegerCell(match, positions.partition),
    currentOffset,
    logEndOffset,
    lag: clampLag(printedLag, printedLag === expectedLag),
    lagCheck: hasLagColumn ? checkLag(printedLag, expectedLag, logEndOffset) : 'unavailable',
    trailingText: text.slice(match[0].length),
  };
}
