import {parseJoinedTimestamp} from '../text/parseTimestamp';
import {
  createJoinedLineError,
  createWrappedLineError,
  isLogLine,
  splitTokens,
} from '../text/scanLines';
import type {Line} from '../text/scanLines';
import {parseOffsetRow} from './offsetRow';
import type {OffsetRow} from './offsetRow';
import {MAX_SEARCH_LENGTH} from './offsetTable';
import type {OffsetTable} from './offsetTable';
import {parseMember, UNKNOWN_MEMBER} from './parseMember';
import type {Member} from './parseMember';
import {SnapshotCollector} from './SnapshotCollector';
import type {Capture} from './types';

const DIGITS_PATTERN = /^\d+$/;
/** Includes what a spreadsheet or a person makes of an offset: "1,200,300", "1.2E+12" or "1.2M". */
const NUMBER_PATTERN = /^~?\d[\d,.]*(?:E\+\d+|[kKM])?$/;
const TOPIC_NAME_PATTERN = /^[\w.-]+$/;
/** Neither more digits, a scale nor the mark of a shortened line. */
const NEXT_CELL_PATTERN = /^(?!(?:k|m|thousand|million)(?:\s|$))[^\d.…[]/i;
/** The last numbers of a row, and its member and host. */
const ROW_END_PATTERN = /^\s*(?:\d+\s+){2,4}(?:-\s+-|\S+\s+\/\d)/;
/** The LAG of a header, on the next line of a narrow terminal. */
const WRAPPED_HEADER_PATTERN = /^\s*(?:LAG|AG|G)\b/;

const JOINED_HEADER_PATTERN = /(?:^|\s)(?:GROUP|PARTITION)\s/;

function isNumber(token: string): boolean {
  return NUMBER_PATTERN.test(token);
}

/** Markdown joins the lines of a paragraph. Reading only the first row would understate the lag. */
function assertNoJoinedRow(text: string, table: OffsetTable, lineNumber: number): void {
  const joinedRow = table.joinedRowPattern.exec(text.slice(0, MAX_SEARCH_LENGTH));
  const hasRow =
    joinedRow !== null &&
    DIGITS_PATTERN.test(joinedRow[table.positions.partition] ?? '') &&
    !DIGITS_PATTERN.test(joinedRow[table.positions.topic] ?? '');
  if (hasRow || JOINED_HEADER_PATTERN.test(text)) {
    throw createJoinedLineError(lineNumber);
  }
}

function canCheckLag({positions}: OffsetTable): boolean {
  return positions.currentOffset > 0 && positions.logEndOffset > 0 && positions.lag > 0;
}

/** Reads tables of offsets into a `SnapshotCollector`. */
export class OffsetTableReader {
  private table: OffsetTable | null = null;
  private readonly capturesByGroupId = new Map<string | null, Capture>();
  /** Consecutive rows usually belong to one group. */
  private latestLookup: {groupCell: string | null; capture: Capture} | null = null;
  /** A member has the same cells in each of its rows. */
  private readonly membersByText = new Map<string, Member>();
  /** The first cell of the latest row, by which a malformed row is distinguished from other text. */
  private latestFirstCell = '';
  private hasUnreadRow = false;
  private latestRowLine: Line | null = null;
  private latestMalformedLineNumber = 0;

  /** `createCapture` receives the GROUP cell, or null in a table without that column. */
  constructor(
    private readonly collector: SnapshotCollector,
    private readonly createCapture: (groupCell: string | null, table: OffsetTable) => Capture,
  ) {}

  getTable(): OffsetTable | null {
    return this.table;
  }

  /** Starts another run of the tool. A null `table` ends the current one. */
  startTable(table: OffsetTable | null, lineNumber: number): void {
    if (table?.followingText) {
      assertNoJoinedRow(table.followingText, table, lineNumber);
    }
    if (table !== this.table) {
      this.membersByText.clear();
    }
    this.table = table;
    this.capturesByGroupId.clear();
    this.latestLookup = null;
    this.latestFirstCell = '';
    this.hasUnreadRow = false;
  }

  /** Returns false when `line` does not have every leading cell of the current table. */
  readRow(line: Line): boolean {
    const {table} = this;
    // The header repeats above each group, and a failed match is slow.
    const row = table && line.text !== table.headerText ? parseOffsetRow(line.text, table) : null;
    if (table === null || row === null || this.hasShiftedCells(row)) {
      return false;
    }
    this.latestFirstCell = row.groupId ?? row.topicName;
    this.latestRowLine = line;
    const capture = this.getCapture(row.groupId, table);
    const member =
      this.membersByText.get(row.trailingText) ?? this.readTrailingText(row, table, line, capture);
    if (member.memberId !== null) {
      capture.memberIds.add(member.memberId);
    }
    if (row.partition === null) {
      return true;
    }
    if (this.isLagWhole(row, table, member, line)) {
      const {partition, currentOffset, logEndOffset, lag} = row;
      this.collector.addPartition(row.topicName, {
        capture,
        lineText: line.text,
        lineNumber: line.lineNumber,
        values: {
          partition,
          currentOffset,
          logEndOffset,
          lag,
          memberId: member.memberId,
          host: member.host,
        },
        completeness: member.kind === 'unknown' ? 'withoutMember' : 'complete',
      });
    } else {
      const message =
        row.lagCheck === 'differs'
          ? 'The lag of this row is cut off, or does not match its offsets.'
          : 'The lag of this row may be cut off. Copy the whole row, with a line break after it.';
      this.collector.addRowError(line, capture.groupId, message);
      this.collector.addUnknownPartition(capture, row.topicName, row.partition, line);
    }
    return true;
  }

  /**
   * Reports `line` if it is a malformed or truncated row. Prompts and sentences are ignored, and so
   * is a line that `hasMessage` from stderr, unless the start of a row precedes that message.
   */
  readMalformedRow(line: Line, hasMessage = isLogLine(line.text)): void {
    const {table} = this;
    if (table === null) {
      return;
    }
    if (!hasMessage && !canCheckLag(table) && this.continuesPreviousLine(line, table)) {
      throw createWrappedLineError(line.lineNumber - 1);
    }
    if (ROW_END_PATTERN.test(line.text)) {
      this.readRowEnd(line);
      return;
    }
    const {positions, leadingColumnCount} = table;
    const tokens = splitTokens(line.text.slice(0, MAX_SEARCH_LENGTH));
    const topicName = tokens[positions.topic - 1] ?? '';
    const partitionText = tokens[positions.partition - 1] ?? '';
    const numberCount = tokens.slice(positions.topic, leadingColumnCount).filter(isNumber).length;
    const hasPartition = TOPIC_NAME_PATTERN.test(topicName) && DIGITS_PATTERN.test(partitionText);
    const hasOnlyNames = tokens.length < positions.partition;
    const mayBeCutOff = line.mayBeTruncated || line.text.length >= table.headerText.length - 1;
    const isRow =
      (tokens[0] === this.latestFirstCell && (hasOnlyNames || hasPartition || numberCount >= 2)) ||
      (hasPartition && (numberCount >= 2 || (mayBeCutOff && tokens.length < leadingColumnCount))) ||
      (line.mayBeTruncated &&
        (this.latestFirstCell === '' || this.latestFirstCell.startsWith(line.text.trim()))) ||
      numberCount >= 3;
    const startsWithRow =
      hasPartition &&
      (tokens[0] === this.latestFirstCell ||
        DIGITS_PATTERN.test(tokens[positions.partition] ?? ''));
    if (!(hasMessage ? startsWithRow : isRow)) {
      return;
    }
    this.latestMalformedLineNumber = line.lineNumber;
    const capture = this.getCapture(
      positions.group === 1 && tokens.length === 1
        ? this.latestFirstCell
        : (tokens[positions.group - 1] ?? null),
      table,
    );
    // The row can belong to the group above it, or to the one below.
    capture.hasUnreadRow = true;
    this.hasUnreadRow ||= hasOnlyNames;
    const message =
      tokens.length < leadingColumnCount
        ? 'This row is cut off before its lag.'
        : 'The partition, offsets and lag of this row must be whole numbers, in digits only.';
    this.collector.addRowError(line, capture.groupId, message);
    // The partition number is complete only when another cell follows it.
    if (hasPartition && tokens.length > positions.partition) {
      this.collector.addUnknownPartition(capture, topicName, Number(partitionText), line);
    }
  }

  /** Reports the end of a row, unless the line above was reported as its start. */
  private readRowEnd(line: Line): void {
    if (line.lineNumber !== this.latestMalformedLineNumber + 1) {
      this.collector.addRowError(line, null, 'The start of this row is cut off.');
      this.hasUnreadRow = true;
      this.capturesByGroupId.forEach(capture => (capture.hasUnreadRow = true));
    }
  }

  private continuesPreviousLine({text, lineNumber}: Line, {headerText}: OffsetTable): boolean {
    const rowText =
      this.latestRowLine?.lineNumber === lineNumber - 1 ? this.latestRowLine.text : '';
    const splitsNumber =
      rowText.length >= headerText.length && /\d$/.test(rowText) && /^\d+(?:\s|$)/.test(text);
    return splitsNumber || WRAPPED_HEADER_PATTERN.test(text);
  }

  /**
   * A malformed row can also match, with its partition taken for the topic, or its leading cells
   * taken for a group id with spaces.
   */
  private hasShiftedCells({groupId, topicName, logEndOffset, lagCheck}: OffsetRow): boolean {
    const isLagProven = logEndOffset !== null && lagCheck === 'matches';
    if (!isLagProven && DIGITS_PATTERN.test(topicName)) {
      return true;
    }
    if (groupId === null || groupId === this.latestFirstCell || !groupId.includes(' ')) {
      return false;
    }
    return (
      !isLagProven ||
      groupId.startsWith(`${this.latestFirstCell} `) ||
      groupId.endsWith(` ${this.latestFirstCell}`)
    );
  }

  private getCapture(groupCell: string | null, table: OffsetTable): Capture {
    if (this.latestLookup?.groupCell === groupCell) {
      return this.latestLookup.capture;
    }
    let capture = this.capturesByGroupId.get(groupCell);
    if (capture === undefined) {
      capture = this.createCapture(groupCell, table);
      capture.hasUnreadRow = this.hasUnreadRow;
      this.capturesByGroupId.set(groupCell, capture);
    }
    this.latestLookup = {groupCell, capture};
    return capture;
  }

  /** Returns the row's member. Kafka 3.8 and 3.9 can also join a timestamp to their last row. */
  private readTrailingText(
    {trailingText}: OffsetRow,
    table: OffsetTable,
    line: Line,
    {memberIds}: Capture,
  ): Member {
    assertNoJoinedRow(trailingText, table, line.lineNumber);
    const timestamp = parseJoinedTimestamp(line.text);
    this.collector.addTimestamp(timestamp);
    const member = parseMember(trailingText, table, line);
    const dependsOnlyOnText =
      member.kind !== 'unknown' &&
      trailingText !== '' &&
      table.positions.member > table.leadingColumnCount;
    if (dependsOnlyOnText && timestamp === null && !line.mayBeTruncated) {
      this.membersByText.set(trailingText, member);
    }
    // OWNER is the last column, so only another row can show that its value is truncated.
    const isPrefixOfKnownId =
      line.mayBeTruncated &&
      member.memberId === trailingText &&
      Array.from(memberIds).some(
        knownId => knownId !== trailingText && knownId.startsWith(trailingText),
      );
    return isPrefixOfKnownId ? UNKNOWN_MEMBER : member;
  }

  private isLagWhole(
    {lagCheck, trailingText}: OffsetRow,
    table: OffsetTable,
    member: Member,
    line: Line,
  ): boolean {
    if (lagCheck === 'matches') {
      return true;
    }
    if (trailingText === '') {
      return !canCheckLag(table) && !line.mayBeTruncated;
    }
    return (
      member.kind !== 'unknown' ||
      (lagCheck === 'unavailable' && NEXT_CELL_PATTERN.test(trailingText))
    );
  }
}
