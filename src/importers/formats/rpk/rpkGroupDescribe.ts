import type {GroupState} from '../../../domain/schemas';
import {scaleProgress} from '../../../tasks/runTask';
import type {IncrementalTask} from '../../../tasks/runTask';
import {parseOffsetHeader} from '../../offsets/offsetTable';
import {OffsetTableReader} from '../../offsets/OffsetTableReader';
import {SnapshotCollector} from '../../offsets/SnapshotCollector';
import type {Capture} from '../../offsets/types';
import {parseTimestampLine} from '../../text/parseTimestamp';
import {scanLines} from '../../text/scanLines';
import type {ParsedRecords} from '../../types';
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

/** Parses `rpk group describe`: for each group, a summary of keys and values, then a table. */
export function* parseRpkGroupDescribe(text: string): IncrementalTask<ParsedRecords> {
  const collector = new SnapshotCollector();
  let nextSummary = new Map<string, string>();
  let reader: OffsetTableReader | null = null;

  const scan = scanLines(text, line => {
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
  });
  yield* scaleProgress(scan, 0, 0.8);
  return yield* scaleProgress(collector.buildRecords('rpkGroupDescribe'), 0.8, 1);
}
