import type {Assignor, GroupState} from '../../../domain/schemas';
import {createHeaderParser, endsOffsetTable, parseOffsetHeader} from '../../offsets/offsetTable';
import {OffsetTableReader} from '../../offsets/OffsetTableReader';
import {SnapshotCollector} from '../../offsets/SnapshotCollector';
import type {Capture} from '../../offsets/types';
import {parseClusterName} from '../../text/commandLine';
import {parseTimestampLine} from '../../text/parseTimestamp';
import type {Line} from '../../text/scanLines';
import type {ImportFormat, LineReader} from '../types';
import {parseDescribedName} from './rpkCommand';

const SUMMARY_KEY_PATTERN =
  /^\s*(GROUP|COORDINATOR(?:-NODE|-PARTITION)?|STATE|BALANCER|MEMBERS|TOTAL-LAG)(?:\s+|$)/;

const GROUP_STATES = new Map<string | undefined, GroupState>([
  ['Stable', 'stable'],
  ['Empty', 'empty'],
  ['PreparingRebalance', 'rebalancing'],
  ['CompletingRebalance', 'rebalancing'],
  ['Assigning', 'rebalancing'],
  ['Reconciling', 'rebalancing'],
]);

const ASSIGNORS_BY_BALANCER = new Map<string | undefined, Assignor>([
  ['range', 'range'],
  ['roundrobin', 'roundrobin'],
  ['sticky', 'sticky'],
  ['cooperative-sticky', 'sticky'],
]);

const JOINED_SUMMARY_SEPARATOR_PATTERN =
  /\s(?=(?:COORDINATOR[A-Z-]*|STATE|BALANCER|MEMBERS|TOTAL-LAG)\s)/;

function isRpkGroupHeader(text: string): boolean {
  return parseOffsetHeader(text)?.isRpkTable === true;
}

function parseCount(text: string | undefined): number | null {
  return /^\d{1,15}$/.test(text ?? '') ? Number(text) : null;
}

function applySummary(summary: Map<string, string>, capture: Capture): Capture {
  capture.reportedState = GROUP_STATES.get(summary.get('STATE')) ?? 'unknown';
  capture.reportedMemberCount = parseCount(summary.get('MEMBERS'));
  capture.reportedLag = parseCount(summary.get('TOTAL-LAG'));
  capture.assignor = ASSIGNORS_BY_BALANCER.get(summary.get('BALANCER')) ?? null;
  return capture;
}

/** Reads `rpk group describe`: for each group, a summary of keys and values, then a table. */
function createReader(): LineReader {
  const collector = new SnapshotCollector();
  const parseHeader = createHeaderParser();
  let summary = new Map<string, string>();
  let nextSummary = new Map<string, string>();
  let commandGroupId: string | null = null;
  let clusterName: string | null = null;

  const reader = new OffsetTableReader(collector, (groupCell, table) => {
    const groupId = groupCell ?? (summary.get('GROUP') || commandGroupId);
    return applySummary(summary, collector.createCapture(groupId, table.headerText, clusterName));
  });

  function readSummary(summaryText: string): void {
    summaryText.split(JOINED_SUMMARY_SEPARATOR_PATTERN).forEach(entryText => {
      const keyMatch = SUMMARY_KEY_PATTERN.exec(entryText);
      nextSummary.set(keyMatch?.[1] ?? '', entryText.slice(keyMatch?.[0].length).trim());
    });
  }

  function readLine(line: Line): void {
    if (reader.readRow(line)) {
      return;
    }
    const table = parseHeader(line.text);
    const timestamp = parseTimestampLine(line.text);
    if (table !== null) {
      readSummary(table.precedingText);
      summary = nextSummary;
      nextSummary = new Map();
      reader.startTable(table.isRpkTable ? table : null, line.lineNumber);
    } else if (SUMMARY_KEY_PATTERN.test(line.text)) {
      readSummary(line.mayBeTruncated ? '' : line.text);
      reader.startTable(null, line.lineNumber);
    } else if (endsOffsetTable(line.text)) {
      reader.startTable(null, line.lineNumber);
    } else if (line.text.includes(' group describe')) {
      commandGroupId = parseDescribedName(line.text, 'group') ?? null;
      clusterName = parseClusterName(line.text);
    } else if (timestamp === null) {
      reader.readMalformedRow(line);
    }
    collector.addTimestamp(timestamp);
  }

  return {
    readLine,
    passes: [collector.createSummaryPass('rpkGroupDescribe')],
    getRecords: () => collector.buildRecords('rpkGroupDescribe'),
  };
}

export const RPK_GROUP_DESCRIBE_FORMAT: ImportFormat = {
  kind: 'rpkGroupDescribe',
  label: 'rpk groups',
  needs: ['lag'],
  commandLines: ['date -u; rpk group describe "$GROUP"'],
  lines: {
    isSignatureLine: isRpkGroupHeader,
    markers: ['MEMBER-ID', 'LOG-START-OFFSET'],
    createReader,
  },
};
