import {MAX_PARTITION_COUNT} from '../../domain/limits';
import type {ImportKind} from '../../domain/schemas';
import {MIN_INTERVAL_SECONDS} from '../../domain/snapshots/thresholds';
import {formatNumber} from '../../presentation/formatting';
import {createItemPass} from '../../tasks/passes';
import type {Pass} from '../../tasks/passes';
import {ImportError} from '../ImportError';
import {assertPartitionCount} from '../importLimits';
import type {SourceTimestamp} from '../text/parseTimestamp';
import type {Line} from '../text/scanLines';
import type {ParsedGroup, ParsedRecords, RowError} from '../types';
import {assertRecordCount} from '../validateRecords';
import {appendRow, createRowSnapshot, findRow, splitSnapshot} from './rowSnapshot';
import type {TimestampLookup} from './selectSnapshots';
import {summarizeGroup} from './summarizeGroup';
import type {Capture, PartitionRow, SnapshotSeries} from './types';

const MAX_INTERVAL_DIFFERENCE = 0.1;

export function assertPartitionNumber(partition: number, lineNumber: number): void {
  if (partition >= MAX_PARTITION_COUNT) {
    throw new ImportError(
      'tooLarge',
      `Line ${formatNumber(lineNumber)} has partition ${formatNumber(partition)}, and the highest that the app supports is ${formatNumber(MAX_PARTITION_COUNT - 1)}.`,
      'Correct or remove that line.',
    );
  }
}

/** Sorts the partition rows of any tool into snapshots of each group on each topic. */
export class SnapshotCollector {
  private readonly seriesByGroupId = new Map<string | null, Map<string, SnapshotSeries>>();
  private readonly timestamps: SourceTimestamp[] = [];
  private readonly groups: ParsedGroup[] = [];
  private readonly rowErrors: RowError[] = [];
  private readonly warnings = new Set<string>();
  private seriesCount = 0;
  private partitionCount = 0;
  private firstCapture: Capture | null = null;
  private lastCapture: Capture | null = null;
  /** Consecutive rows usually belong to one series. */
  private latestLookup: {capture: Capture; series: SnapshotSeries} | null = null;

  /** Ignores null. */
  addTimestamp(timestamp: SourceTimestamp | null): void {
    if (timestamp !== null) {
      this.timestamps.push(timestamp);
    }
  }

  createCapture(groupId: string | null, headerText: string, clusterName: string | null): Capture {
    this.lastCapture = {
      groupId,
      headerText,
      clusterName,
      timestampCount: this.timestamps.length,
      reportedState: 'unknown',
      reportedMemberCount: null,
      reportedLag: null,
      memberIds: new Set(),
      assignor: null,
      hasUnreadRow: false,
    };
    this.firstCapture ??= this.lastCapture;
    return this.lastCapture;
  }

  addRowError(
    {text, lineNumber}: Pick<Line, 'text' | 'lineNumber'>,
    name: string | null,
    message: string,
  ): void {
    this.rowErrors.push({lineNumber, sourceText: text.trim(), entityType: 'group', name, message});
    assertRecordCount(this.rowErrors.length);
  }

  addWarning(warning: string): void {
    this.warnings.add(warning);
  }

  addPartition(topicName: string, row: PartitionRow): void {
    const {capture, lineText, lineNumber, values} = row;
    assertPartitionNumber(values.partition, lineNumber);
    if (values.partition < 0 || !Number.isSafeInteger(values.lag ?? 0)) {
      this.addRowError(
        {text: lineText, lineNumber},
        capture.groupId,
        'The partition or lag of this row is out of range.',
      );
      return;
    }
    const {snapshots} = this.getSeries(capture, topicName);
    let snapshot = snapshots.length > 0 ? snapshots[snapshots.length - 1] : undefined;
    const repeatedRow = snapshot && findRow(snapshot, values.partition);
    if (
      snapshot?.capture.timestampCount !== capture.timestampCount ||
      repeatedRow?.capture === capture
    ) {
      snapshot = createRowSnapshot(capture);
      snapshots.push(snapshot);
    } else if (repeatedRow) {
      // Rows are unsorted, so this table's earlier rows may have filled gaps of the previous one.
      const [earlier, later] = splitSnapshot(snapshot, capture);
      snapshots.splice(-1, 1, earlier, later);
      snapshot = later;
    }
    appendRow(snapshot, row);
    // A later snapshot lists the same partitions again.
    if (snapshots.length === 1) {
      this.partitionCount += 1;
      assertPartitionCount(this.partitionCount);
    }
  }

  /** Records that a partition exists although its row is unreadable, so its lag is unknown. */
  addUnknownPartition(capture: Capture, topicName: string, partition: number, line: Line): void {
    const values = {partition, currentOffset: null, logEndOffset: null, lag: null, memberId: null};
    this.addPartition(topicName, {
      capture,
      lineText: line.text,
      lineNumber: line.lineNumber,
      values,
      completeness: 'partitionOnly',
    });
  }

  /** Returns the pass that must run between the last row and `buildRecords`. */
  createSummaryPass(kind: ImportKind): Pass {
    const getTimestamp: TimestampLookup = capture => this.getTimestamp(capture);
    const addWarning = (warning: string): void => this.addWarning(warning);
    return createItemPass(
      () => Array.from(this.seriesByGroupId.values()),
      seriesByTopic =>
        summarizeGroup(seriesByTopic, kind, getTimestamp, addWarning).forEach(group =>
          this.groups.push(group),
        ),
    );
  }

  buildRecords(kind: ImportKind): ParsedRecords {
    const {groups} = this;
    const warnings = Array.from(this.warnings);
    const intervalSeconds = groups.find(group => group.previousSnapshot)?.intervalSeconds;
    return {kind, topics: [], groups, intervalSeconds, rowErrors: this.rowErrors, warnings};
  }

  private getSeries(capture: Capture, topicName: string): SnapshotSeries {
    if (
      this.latestLookup?.capture === capture &&
      this.latestLookup.series.topicName === topicName
    ) {
      return this.latestLookup.series;
    }
    const {groupId} = capture;
    const seriesByTopic = this.seriesByGroupId.get(groupId) ?? new Map<string, SnapshotSeries>();
    let series = seriesByTopic.get(topicName);
    if (series === undefined) {
      series = {topicName, snapshots: []};
      this.seriesByGroupId.set(groupId, seriesByTopic.set(topicName, series));
      this.seriesCount += 1;
      assertRecordCount(this.seriesCount);
    }
    this.latestLookup = {capture, series};
    return series;
  }

  /**
   * With timestamps above, between and below two snapshots, the middle one can date either. That is
   * ambiguous when the two possible intervals differ by more than `MAX_INTERVAL_DIFFERENCE`.
   */
  private hasAmbiguousTimestamps(): boolean {
    const middleIndex = this.firstCapture?.timestampCount ?? 0;
    const above = this.timestamps[middleIndex - 1];
    const middle = this.timestamps[middleIndex];
    const below = this.timestamps[middleIndex + 1];
    if (!above || !middle || !below || this.lastCapture?.timestampCount !== middleIndex + 1) {
      return false;
    }
    const firstIntervalMs = middle.epochMs - above.epochMs;
    const secondIntervalMs = below.epochMs - middle.epochMs;
    // A timestamp that follows within the minimum interval marks the end of the second run.
    return (
      secondIntervalMs >= MIN_INTERVAL_SECONDS * 1_000 &&
      Math.abs(secondIntervalMs / firstIntervalMs - 1) > MAX_INTERVAL_DIFFERENCE
    );
  }

  /** A capture has the timestamp above it, unless the input shows that `date` ran after the tool. */
  private getTimestamp({timestampCount}: Capture): SourceTimestamp | null {
    if (this.timestamps.length === 0 || this.hasAmbiguousTimestamps()) {
      return null;
    }
    const areTimestampsBelow =
      this.firstCapture?.timestampCount === 0 &&
      this.lastCapture?.timestampCount !== this.timestamps.length;
    return this.timestamps[areTimestampsBelow ? timestampCount : timestampCount - 1] ?? null;
  }
}
