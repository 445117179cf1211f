import {formatNumber} from '../../presentation/formatting';
import {ImportError} from '../ImportError';
import {parseJoinedTimestamp} from '../text/parseTimestamp';
import {isLogLine, splitTokens} from '../text/scanLines';
import type {Line} from '../text/scanLines';
import {MAX_SEARCH_LENGTH, parseOffsetRow} from './offsetTable';
import type {OffsetRow, OffsetTable} from './offsetTable';
import {parseMember, UNKNOWN_MEMBER} from './parseMember';
import type {Member} from './parseMember';
import type {SnapshotCollector} from './SnapshotCollector';
import type {Capture} from './types';

const DIGITS_PATTERN = /^\d+$/;
/** Includes what a spreadsheet makes of an offset: "1,200,300" or "1.2E+12". */
const NUMBER_PATTERN = /^\d[\d,.]*(?:E\+\d+)?$/;
const TOPIC_NAME_PATTERN = /^[\w.-]+$/;
const NUMERIC_CELLS_PATTERN = /\s\d+(?:\s+(?:-?\d+|-)){3}(?:\s|$)/;

function isNumber(token: string): boolean {
  return NUMBER_PATTERN.test(token);
}

/** Markdown joins the lines of a paragraph. Reading only the first row would understate the lag. */
function assertSingleRow({groupId, topicName, memberText}: OffsetRow, lineNumber: number): void {
  const nextRowIndex = memberText.indexOf(` ${groupId ?? topicName} `);
  if (
    nextRowIndex !== -1 &&
    NUMERIC_CELLS_PATTERN.test(memberText.slice(nextRowIndex, MAX_SEARCH_LENGTH))
  ) {
    throw new ImportError(
      'unreadable',
      `Line ${formatNumber(lineNumber)} has several rows, so line breaks were lost.`,
      'Copy the output from the terminal or from a code block.',
    );
  }
}

/** Reads the rows below one header into a `SnapshotCollector`. */
export class OffsetTableReader {
  private readonly capturesByGroupId = new Map<string | null, Capture>();
  /** The first cell of the latest row, by which a malformed row is distinguished from other text. */
  private latestFirstCell = '';

  /** `createCapture` receives the GROUP cell, or null in a table without that column. */
  constructor(
    private readonly table: OffsetTable,
    private readonly collector: SnapshotCollector,
    private readonly createCapture: (groupCell: string | null) => Capture,
  ) {}

  /** Returns false when `line` does not have every cell up to LAG. */
  readRow(line: Line): boolean {
    const row = parseOffsetRow(line.text, this.table);
    if (row === null || this.hasShiftedCells(row)) {
      return false;
    }
    assertSingleRow(row, line.lineNumber);
    this.latestFirstCell = row.groupId ?? row.topicName;
    const capture = this.getCapture(row.groupId);
    const member = this.readMember(row, line, capture.memberIds);
    if (member.kind === 'assigned') {
      capture.memberIds.add(member.memberId);
    }
    if (row.partition !== null) {
      this.addPartition(capture, row, row.partition, member, line);
    }
    this.collector.addTimestamp(parseJoinedTimestamp(line.text));
    return true;
  }

  /** Reports `line` if it is a malformed or truncated row. Prompts, logs and sentences are ignored. */
  readMalformedRow(line: Line): void {
    const {hasGroupColumn, numericColumns} = this.table;
    const tokens = splitTokens(line.text.slice(0, MAX_SEARCH_LENGTH));
    const firstCell = tokens[0] ?? '';
    const [topicName = '', ...cells] = hasGroupColumn ? tokens.slice(1) : tokens;
    const numberCount = cells.slice(0, numericColumns.length).filter(isNumber).length;
    const hasPartition = TOPIC_NAME_PATTERN.test(topicName) && DIGITS_PATTERN.test(cells[0] ?? '');
    const isRow =
      (firstCell === this.latestFirstCell &&
        (cells.length === 0 || hasPartition || numberCount >= 2)) ||
      (hasPartition && (numberCount >= 2 || line.mayBeTruncated)) ||
      numberCount >= 3;
    if (!isRow || isLogLine(line.text)) {
      return;
    }
    const capture = this.getCapture(hasGroupColumn ? firstCell : null);
    const message =
      cells.length < numericColumns.length
        ? 'This row is cut off before its lag.'
        : 'The partition, offsets and lag of this row must be whole numbers, in digits only.';
    this.collector.addRowError(line, capture.groupId, message);
    // The partition number is complete only when another cell follows it.
    if (hasPartition && cells.length > 1) {
      this.collector.addUnknownPartition(capture, topicName, Number(cells[0]), line);
    }
  }

  /** A malformed row can also match, with its leading cells taken for a group id with spaces. */
  private hasShiftedCells({groupId, logEndOffset, isLagConfirmed}: OffsetRow): boolean {
    if (groupId === null || groupId === this.latestFirstCell || !groupId.includes(' ')) {
      return false;
    }
    return (
      logEndOffset === null || !isLagConfirmed || groupId.startsWith(`${this.latestFirstCell} `)
    );
  }

  private getCapture(groupCell: string | null): Capture {
    let capture = this.capturesByGroupId.get(groupCell);
    if (capture === undefined) {
      capture = this.createCapture(groupCell);
      this.capturesByGroupId.set(groupCell, capture);
    }
    return capture;
  }

  private readMember(row: OffsetRow, {mayBeTruncated}: Line, knownIds: Set<string>): Member {
    const member = parseMember(row.memberText, this.table, mayBeTruncated);
    if (member.kind !== 'assigned') {
      return member;
    }
    // OWNER is the last column, so only another row can show that its value is truncated.
    const {memberId} = member;
    const isPrefixOfKnownId =
      mayBeTruncated &&
      memberId === row.memberText &&
      !knownIds.has(memberId) &&
      Array.from(knownIds).some(knownId => knownId.startsWith(memberId));
    return isPrefixOfKnownId ? UNKNOWN_MEMBER : member;
  }

  private addPartition(
    capture: Capture,
    row: OffsetRow,
    partition: number,
    member: Member,
    line: Line,
  ): void {
    const hasMemberCell = row.memberText !== '' && member.kind !== 'unknown';
    if (!hasMemberCell && !row.isLagConfirmed) {
      const message = 'The lag of this row is cut off, or does not match its offsets.';
      this.collector.addRowError(line, capture.groupId, message);
      this.collector.addUnknownPartition(capture, row.topicName, partition, line);
      return;
    }
    const {currentOffset, logEndOffset, lag} = row;
    const memberId = member.kind === 'assigned' ? member.memberId : null;
    this.collector.addPartition(row.topicName, {
      capture,
      line,
      values: {partition, currentOffset, logEndOffset, lag, memberId},
      completeness: member.kind === 'unknown' ? 'withoutMember' : 'complete',
    });
  }
}
