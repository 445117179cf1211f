import type {GroupState} from '../../../domain/schemas';
import {parseOffsetHeader} from '../../offsets/offsetTable';
import {OffsetTableReader} from '../../offsets/OffsetTableReader';
import {SnapshotCollector} from '../../offsets/SnapshotCollector';
import type {Capture} from '../../offsets/types';
import {parseTimestampLine} from '../../text/parseTimestamp';
import type {Line} from '../../text/scanLines';
import type {ImportFormat, LineReader} from '../types';
import {isRpkTopicListHeader} from './rpkTopicList';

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

export function isRpkGroupHeader(text: string): boolean {
  return parseOffsetHeader(text)?.isRpkTable === true;
}

function parseCount(text: string | undefined): number | null {
  return /^\d{1,15}$/.test(text ?? '') ? Number(text) : null;
}

function applySummary(summary: Map<string, string>, capture: Capture): Capture {
  const balancer = summary.get('BALANCER');
  capture.reportedState = GROUP_STATES.get(summary.get('STATE')) ?? 'unknown';
  capture.reportedMemberCount = parseCount(summary.get('MEMBERS'));
  capture.reportedLag = parseCount(summary.get('TOTAL-LAG'));
  // The sticky assignors depend on the previous assignment, so the app has no model of them.
  capture.assignor = balancer === 'range' || balancer === 'roundrobin' ? balancer : null;
  return capture;
}

/** Reads `rpk group describe`: for each group, a summary of keys and values, then a table. */
function createReader(): LineReader {
  const collector = new SnapshotCollector();
  let nextSummary = new Map<string, string>();
  let reader: OffsetTableReader | null = null;

  function readLine(line: Line): void {
    if (reader?.readRow(line)) {
      return;
    }
    const table = parseOffsetHeader(line.text);
    const summaryKey = SUMMARY_KEY_PATTERN.exec(line.text);
    const timestamp = parseTimestampLine(line.text);
    if (table?.isRpkTable) {
      const summary = nextSummary;
      const groupId = summary.get('GROUP') || null;
      reader = new OffsetTableReader(table, collector, () =>
        applySummary(summary, collector.createCapture(groupId, table.headerText)),
      );
      nextSummary = new Map();
    } else if (table !== null || isRpkTopicListHeader(line.text)) {
      reader = null;
    } else if (summaryKey) {
      nextSummary.set(summaryKey[1] ?? '', line.text.slice(summaryKey[0].length));
      reader = null;
    } else if (timestamp) {
      collector.addTimestamp(timestamp);
    } else {
      reader?.readMalformedRow(line);
    }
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
  lines: {isSignatureLine: isRpkGroupHeader, markers: ['MEMBER-ID'], createReader},
};
