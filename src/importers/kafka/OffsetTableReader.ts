import type {SnapshotCollector} from '../snapshots/SnapshotCollector';
import type {Capture} from '../snapshots/types';
import {MAX_SEARCH_LENGTH, parseOffsetRow} from './offsetTable';
import type {OffsetRow, OffsetTable} from './offsetTable';
import {parseMember, UNKNOWN_MEMBER} from './parseMember';
import type {Member} from './parseMember';
import {parseJoinedTimestamp} from './parseTimestamp';
import {isLogLine, splitTokens} from './scanLines';
import type {Line} from './scanLines';

const DIGITS_PATTERN = /^\d+$/;
const TOPIC_NAME_PATTERN = /^[\w.-]+$/;

/** Reads the rows below one header into a `SnapshotCollector`. */
export class OffsetTableReader {
  private readonly capturesByGroupId = new Map<string | null, Capture>();
  /** The first cell of the latest row, by which a damaged row is told from other text. */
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

  /** Reports `line` if it is the remains of a row. Prompts, logs and sentences are ignored. */
  readDamagedRow(line: Line): void {
    const {hasGroupColumn, numericColumns} = this.table;
    const tokens = splitTokens(line.text.slice(0, MAX_SEARCH_LENGTH));
    const firstCell = tokens[0] ?? '';
    const [topicName = '', ...cells] = hasGroupColumn ? tokens.slice(1) : tokens;
    const numberCount = cells.slice(0, numericColumns.length).filter(isDigits).length;
    const hasPartition = TOPIC_NAME_PATTERN.test(topicName) && isDigits(cells[0]);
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
        : 'The partition, offsets and lag of this row must be whole numbers.';
    this.collector.addRowError(line, capture.groupId, message);
    // The partition number is whole only when another cell follows it.
    if (hasPartition && cells.length > 1) {
      this.collector.addUnknownPartition(capture, topicName, Number(cells[0]), line);
    }
  }

  /** A damaged row can also match, with its leading cells taken for a group id with spaces. */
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
    // OWNER is the last column, so only another row can show that its value is cut off.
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

function isDigits(token: string | undefined): boolean {
  return DIGITS_PATTERN.test(token ?? '');
}
