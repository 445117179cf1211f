import {NO_LEADER} from '../../domain/schemas';
import {formatCount} from '../../presentation/formatting';
import type {Line} from '../text/scanLines';
import {TopicCollector} from '../topics/TopicCollector';
import type {PlacementRow} from './placementRows';

/** The rest of a list of broker ids, on the next line of a narrow terminal. */
const WRAPPED_LIST_PATTERN = /^\s?[\d,]+(?:$|\s+(?:[A-Z][A-Za-z ]*:|Adding))/;

function isConsistent(
  {leader, replicas}: PlacementRow,
  inSyncReplicas: readonly number[],
): boolean {
  const isSubset =
    inSyncReplicas === replicas ||
    inSyncReplicas.every(
      (brokerId, index) =>
        replicas.includes(brokerId) && inSyncReplicas.indexOf(brokerId) === index,
    );
  return isSubset && (leader === NO_LEADER || inSyncReplicas.includes(leader));
}

/**
 * Checks rows that end with their in-sync replicas. A list that was cut off looks like that of an
 * under-replicated partition, so it counts only when nothing suggests that the line is incomplete.
 */
export class RowEndChecker {
  private lastRow: PlacementRow | null = null;
  private damagedRowCount = 0;
  private longestDamagedLength = 0;

  /** `row` is null for a line that lacks the end of its replicas. */
  checkRow(row: PlacementRow | null, line: Line, isListLast: boolean): void {
    this.lastRow = row;
    if (row === null || row.inSyncReplicas === null || !isConsistent(row, row.inSyncReplicas)) {
      this.rejectList(row, line.mayBeTruncated ? 0 : line.text.length);
    } else if (isListLast && row.inSyncReplicas.length < row.replicas.length) {
      row.unprovenLength = line.text.length;
      if (line.mayBeTruncated) {
        this.rejectList(row, 0);
      }
    }
  }

  checkOtherLine({text}: Line): void {
    if (this.lastRow?.unprovenLength !== undefined && WRAPPED_LIST_PATTERN.test(text)) {
      this.rejectList(this.lastRow, 0);
    }
    this.lastRow = null;
  }

  /** Rejects the lists that reach the width of a clipped output. Call it after the last line. */
  checkWidth(
    rows: readonly PlacementRow[],
    longestLength: number,
    longestHeaderLength: number,
  ): void {
    // A cut can end in whitespace, which lines do not keep.
    const minClippedLength = longestLength - 1;
    if (Math.max(this.longestDamagedLength, longestHeaderLength) >= minClippedLength) {
      for (const row of rows) {
        if ((row.unprovenLength ?? 0) >= minClippedLength) {
          this.rejectList(row, 0);
        }
      }
    }
  }

  addWarning(collector: TopicCollector): void {
    if (this.damagedRowCount > 0) {
      collector.addWarning(
        `${formatCount(this.damagedRowCount, 'partition row')} may be cut off or wrapped, so some replicas or in-sync replicas are unknown.`,
      );
    }
  }

  private rejectList(row: PlacementRow | null, clippedLength: number): void {
    this.damagedRowCount += 1;
    this.longestDamagedLength = Math.max(this.longestDamagedLength, clippedLength);
    if (row !== null) {
      row.inSyncReplicas = null;
      row.unprovenLength = undefined;
    }
  }
}
