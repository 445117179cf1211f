import type {GroupState} from '../../../domain/schemas';
import {createItemPass} from '../../../tasks/passes';
import {parseOffsetRow} from '../../offsets/offsetRow';
import {
  createHeaderParser,
  endsOffsetTable,
  isTruncatedHeader,
  MAX_SEARCH_LENGTH,
  parseOffsetHeader,
} from '../../offsets/offsetTable';
import type {OffsetTable} from '../../offsets/offsetTable';
import {OffsetTableReader} from '../../offsets/OffsetTableReader';
import {SnapshotCollector} from '../../offsets/SnapshotCollector';
import type {Capture} from '../../offsets/types';
import {createArgumentReader, parseClusterName} from '../../text/commandLine';
import {parseTimestampLine} from '../../text/parseTimestamp';
import {createWrappedLineError, splitTokens} from '../../text/scanLines';
import type {Line} from '../../text/scanLines';
import {parseDescribedName} from '../rpk/rpkCommand';
import type {ImportFormat, LineReader} from '../types';

const NOTICE_PATTERN =
  /Consumer group ['‘`](.{1,512}?)['’`] (has no active members|is rebalancing)/;
/** rpk's table cannot be told from Kafka's once its own columns are cut off. */
const RPK_GROUP_PATTERN = /^\s*GROUP\s+(\S+)$/;

/** Chat apps turn two hyphens into a dash. */
const readGroupArgument = createArgumentReader(/(?:--|[–—])group/);

/** The columns since Kafka 2.3, for rows that `grep` separated from their header. */
const DEFAULT_HEADER =
  'GROUP TOPIC PARTITION CURRENT-OFFSET LOG-END-OFFSET LAG CONSUMER-ID HOST CLIENT-ID';
const VERBOSE_HEADER = DEFAULT_HEADER.replace('PARTITION', 'PARTITION LEADER-EPOCH');
const HEADERLESS_ROW_PATTERN =
  /^\s*\S+\s+(?!\d+\s)[\w.-]+\s+\d+\s+(?:\d+|-)\s+\d+\s+(?:-?\d+|-)\s+(?:-\s+-|\S.{0,500}\/[\d[])/;

function isGroupsDescribeLine(text: string): boolean {
  return parseOffsetHeader(text)?.isRpkTable === false || HEADERLESS_ROW_PATTERN.test(text);
}

/** A row of `--verbose` has one more numeric cell. */
function inferTable(rowText: string): OffsetTable | null {
  const verboseTable = parseOffsetHeader(VERBOSE_HEADER);
  const verboseRow = verboseTable && parseOffsetRow(rowText, verboseTable);
  return verboseRow && verboseRow.lag !== null ? verboseTable : parseOffsetHeader(DEFAULT_HEADER);
}

/** Reads `kafka-consumer-groups.sh --describe`, of any CLI version. */
function createReader(): LineReader {
  const collector = new SnapshotCollector();
  const parseHeader = createHeaderParser();
  // A notice goes to stderr, so it can be several tables above its own, or below it.
  const noticeStates = new Map<string | null, GroupState>();
  const latestCaptures = new Map<string | null, Capture>();
  let namedGroupId: string | null = null;
  let clusterName: string | null = null;
  let hasHeader = false;
  let pendingFirstRow: Line | null = null;
  let previousLine: Line | null = null;

  const reader = new OffsetTableReader(collector, (groupCell, table) => {
    const capture = collector.createCapture(
      groupCell ?? namedGroupId,
      table.headerText,
      clusterName,
    );
    capture.reportedState = noticeStates.get(capture.groupId) ?? 'unknown';
    noticeStates.delete(capture.groupId);
    latestCaptures.set(capture.groupId, capture);
    return capture;
  });

  /** Returns true when `lineText` is a notice or a command. */
  function readGroupMention(lineText: string): boolean {
    const notice = NOTICE_PATTERN.exec(lineText);
    if (notice) {
      namedGroupId = notice[1] ?? null;
      noticeStates.set(namedGroupId, notice[2] === 'is rebalancing' ? 'rebalancing' : 'empty');
      return true;
    }
    const argument = lineText.includes('rpk ')
      ? parseDescribedName(lineText, 'group')
      : readGroupArgument(lineText);
    const isCommand = lineText.includes('consumer-groups') || argument !== undefined;
    if (isCommand) {
      namedGroupId = argument ?? null;
    }
    return isCommand;
  }

  /** Returns true when `lineText` has a notice, a command or a timestamp. */
  function readContext(lineText: string): boolean {
    if (lineText.includes('--bootstrap-server')) {
      clusterName = parseClusterName(lineText);
    }
    const mentionsGroup = lineText.includes('group') && readGroupMention(lineText);
    const timestamp = parseTimestampLine(lineText);
    collector.addTimestamp(timestamp);
    return mentionsGroup || timestamp !== null;
  }

  function readOtherLine(line: Line): void {
    const table = parseHeader(line.text);
    if (table !== null) {
      // The rows are wrapped too, and the end of a group id would read as a whole one.
      if (table.positions.group === 0 && previousLine?.text.trim() === 'GROUP') {
        throw createWrappedLineError(previousLine.lineNumber);
      }
      if (table.precedingText !== '') {
        readContext(table.precedingText.trim());
      }
      hasHeader = true;
      reader.startTable(table.isRpkTable ? null : table, line.lineNumber);
    } else if (isTruncatedHeader(line.text)) {
      collector.addRowError(
        line,
        null,
        'This header is cut off before LAG, so its rows are left out.',
      );
      reader.startTable(null, line.lineNumber);
    } else if (endsOffsetTable(line.text)) {
      namedGroupId = RPK_GROUP_PATTERN.exec(line.text)?.[1] ?? namedGroupId;
      reader.startTable(null, line.lineNumber);
    } else if (!readContext(line.text.slice(0, MAX_SEARCH_LENGTH))) {
      reader.readMalformedRow(line);
    } else if (hasHeader) {
      reader.readMalformedRow(line, true);
    } else {
      // Without headers, a timestamp, a command or a notice starts the next run of the tool.
      reader.startTable(reader.getTable(), line.lineNumber);
    }
  }

  /** A selection can start inside the first group id. The next row usually has the whole one. */
  function readPendingFirstRow(nextLineText: string): void {
    if (pendingFirstRow === null) {
      return;
    }
    const [groupId = ''] = splitTokens(pendingFirstRow.text);
    const [nextCell = ''] = splitTokens(nextLineText);
    if (nextCell !== groupId && nextCell.endsWith(groupId)) {
      collector.addRowError(pendingFirstRow, null, 'The start of this row is cut off.');
    } else if (reader.readRow(pendingFirstRow) && nextCell !== groupId) {
      collector.addWarning(
        `The text starts without a header. Check that ${groupId} is the whole group id.`,
      );
    }
    pendingFirstRow = null;
  }

  function readLine(line: Line): void {
    if (reader.getTable() === null && HEADERLESS_ROW_PATTERN.test(line.text)) {
      hasHeader = false;
      reader.startTable(inferTable(line.text), line.lineNumber);
      pendingFirstRow = line.lineNumber === 1 ? line : null;
    } else if (pendingFirstRow !== null) {
      readPendingFirstRow(line.text);
    }
    if (pendingFirstRow === null && !reader.readRow(line)) {
      readOtherLine(line);
    }
    previousLine = line;
  }

  function listTrailingNotices(): [string | null, GroupState][] {
    readPendingFirstRow('');
    return Array.from(noticeStates);
  }

  function applyTrailingNotice([groupId, state]: [string | null, GroupState]): void {
    const capture = latestCaptures.get(groupId);
    if (capture?.memberIds.size === 0) {
      capture.reportedState = state;
    }
  }

  return {
    readLine,
    passes: [
      createItemPass(listTrailingNotices, applyTrailingNotice),
      collector.createSummaryPass('groupsDescribe'),
    ],
    getRecords: () => collector.buildRecords('groupsDescribe'),
  };
}

export const GROUPS_DESCRIBE_FORMAT: ImportFormat = {
  kind: 'groupsDescribe',
  label: 'Kafka groups',
  needs: ['lag'],
  commandLines: [
    'date -u; kafka-consumer-groups.sh',
    '--bootstrap-server "$BOOTSTRAP"',
    '--describe --group "$GROUP"',
  ],
  lines: {isSignatureLine: isGroupsDescribeLine, markers: ['CURRENT-OFFSET', 'LAG'], createReader},
};
