import type {GroupState} from '../../../domain/schemas';
import {createItemPass} from '../../../tasks/passes';
import {MAX_SEARCH_LENGTH, parseOffsetHeader, parseOffsetRow} from '../../offsets/offsetTable';
import type {OffsetTable} from '../../offsets/offsetTable';
import {OffsetTableReader} from '../../offsets/OffsetTableReader';
import {SnapshotCollector} from '../../offsets/SnapshotCollector';
import type {Capture} from '../../offsets/types';
import {parseTimestampLine} from '../../text/parseTimestamp';
import type {Line} from '../../text/scanLines';
import type {ImportFormat, LineReader} from '../types';

const NOTICE_PATTERN =
  /Consumer group ['‘`](.{1,512}?)['’`] (has no active members|is rebalancing)/;
const GROUP_ARGUMENT_PATTERN = /(?:--|[–—])group[\s=]+(?:["'“‘]([^"'”’]{1,512})["'”’]|([^\s;|&]+))/;
/** A shell variable, or an argument that `watch` shortened. */
const UNRESOLVED_ARGUMENT_PATTERN = /^%.*%$|\$|\.\.\.$|…$/;
/** The header of a different table, or the start of rpk's group summary. */
const OTHER_TABLE_PATTERN = /^\s*(?:GROUP\s|NAME\s+PARTITIONS\s|CONSUMER-ID\s)/;

/** The columns since Kafka 2.3, for rows that `grep` separated from their header. */
const DEFAULT_HEADER =
  'GROUP TOPIC PARTITION CURRENT-OFFSET LOG-END-OFFSET LAG CONSUMER-ID HOST CLIENT-ID';
const VERBOSE_HEADER = DEFAULT_HEADER.replace('PARTITION', 'PARTITION LEADER-EPOCH');
const HEADERLESS_ROW_PATTERN =
  /^\s*\S+\s+(?!\d+\s)[\w.-]+\s+\d+\s+(?:\d+|-)\s+\d+\s+(?:-?\d+|-)\s+(?:-\s+-|\S.{0,500}\/[\d[])/;

export function isGroupsDescribeLine(text: string): boolean {
  return parseOffsetHeader(text)?.isRpkTable === false || HEADERLESS_ROW_PATTERN.test(text);
}

/** A row of `--verbose` has one more numeric cell. */
function inferTable(rowText: string): OffsetTable | null {
  const verboseTable = parseOffsetHeader(VERBOSE_HEADER);
  const verboseRow = verboseTable && parseOffsetRow(rowText, verboseTable);
  return verboseRow && verboseRow.lag !== null ? verboseTable : parseOffsetHeader(DEFAULT_HEADER);
}

/** Returns the group that a command names, or null when the argument is not a literal. */
function parseGroupArgument(commandText: string): string | null {
  const match = GROUP_ARGUMENT_PATTERN.exec(commandText);
  const argument = match?.[1] ?? match?.[2];
  return argument === undefined || UNRESOLVED_ARGUMENT_PATTERN.test(argument) ? null : argument;
}

/** Reads `kafka-consumer-groups.sh --describe`, of any CLI version. */
function createReader(): LineReader {
  const collector = new SnapshotCollector();
  // A notice goes to stderr, so it can be several tables above its own, or below it.
  const noticeStates = new Map<string | null, GroupState>();
  const latestCaptures = new Map<string | null, Capture>();
  let namedGroupId: string | null = null;
  let reader: OffsetTableReader | null = null;
  // The table of `reader` while it reads rows that have no header.
  let inferredTable: OffsetTable | null = null;

  function createReader(table: OffsetTable | null): OffsetTableReader | null {
    if (table === null || table.isRpkTable) {
      return null;
    }
    return new OffsetTableReader(table, collector, groupCell => {
      const capture = collector.createCapture(groupCell ?? namedGroupId, table.headerText);
      capture.reportedState = noticeStates.get(capture.groupId) ?? 'unknown';
      noticeStates.delete(capture.groupId);
      latestCaptures.set(capture.groupId, capture);
      return capture;
    });
  }

  /** Returns true when `lineText` is a notice or a command. */
  function readGroupMention(lineText: string): boolean {
    const notice = NOTICE_PATTERN.exec(lineText);
    if (notice) {
      namedGroupId = notice[1] ?? null;
      noticeStates.set(namedGroupId, notice[2] === 'is rebalancing' ? 'rebalancing' : 'empty');
      return true;
    }
    const isCommand = lineText.includes('consumer-groups') || GROUP_ARGUMENT_PATTERN.test(lineText);
    if (isCommand) {
      namedGroupId = parseGroupArgument(lineText);
    }
    return isCommand;
  }

  /** Returns true when `lineText` has a notice, a command or a timestamp. */
  function readContextLine(lineText: string): boolean {
    const mentionsGroup = lineText.includes('group') && readGroupMention(lineText);
    const timestamp = parseTimestampLine(lineText);
    collector.addTimestamp(timestamp);
    return mentionsGroup || timestamp !== null;
  }

  function readLine(line: Line): void {
    if (reader === null && HEADERLESS_ROW_PATTERN.test(line.text)) {
      inferredTable = inferTable(line.text);
      reader = createReader(inferredTable);
    }
    if (reader?.readRow(line)) {
      return;
    }
    const table = parseOffsetHeader(line.text);
    if (table !== null || OTHER_TABLE_PATTERN.test(line.text)) {
      inferredTable = null;
      reader = createReader(table);
    } else if (!readContextLine(line.text.slice(0, MAX_SEARCH_LENGTH))) {
      reader?.readMalformedRow(line);
    } else if (inferredTable !== null) {
      // Without headers, a timestamp, a command or a notice starts the next run of the tool.
      reader = createReader(inferredTable);
    }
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
      createItemPass(() => Array.from(noticeStates), applyTrailingNotice),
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
  lines: {isSignatureLine: isGroupsDescribeLine, markers: ['CURRENT-OFFSET'], createReader},
};
