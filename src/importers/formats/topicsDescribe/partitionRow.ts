import {NO_LEADER} from '../../../domain/schemas';
import {parseBrokerIds} from '../../cluster/placementRows';
import type {PlacementRow} from '../../cluster/placementRows';
import {RowEndChecker} from '../../cluster/RowEndChecker';
import type {Line} from '../../text/scanLines';

/** Captures the partition, leader, replicas, in-sync replicas and the rest of the row. */
const ROW_PATTERN =
  /Partition:\s*(\d+),?\s+Leader:\s*(-?\d+|none),?\s+Replicas:\s*([\d,]*\d),?\s+Isr:\s*([\d,]*)(.*)/;
const ADDING_PATTERN = /Adding Replicas:\s*([\d,]*)/;
const REMOVING_PATTERN = /Removing Replicas:\s*([\d,]*)/;

function parseReassignment(restText: string): PlacementRow['reassignment'] {
  // "Adding Replicas" follows the in-sync replicas, and can be cut off anywhere.
  return /^\s+A/.test(restText)
    ? {
        addingReplicas: parseBrokerIds(ADDING_PATTERN.exec(restText)?.[1] ?? '') ?? [],
        removingReplicas: parseBrokerIds(REMOVING_PATTERN.exec(restText)?.[1] ?? '') ?? [],
      }
    : undefined;
}

/** Returns null for a row that ends before its replicas are known to be complete. */
export function readPlacementRow(line: Line, checker: RowEndChecker): PlacementRow | null {
  const match = ROW_PATTERN.exec(line.text);
  const replicas = match && parseBrokerIds(match[3] ?? '');
  const restText = match?.[5] ?? '';
  const row = match &&
    replicas && {
      partition: Number(match[1]),
      leader: match[2] === 'none' ? NO_LEADER : Number(match[2]),
      replicas,
      inSyncReplicas: match[4] === match[3] ? replicas : parseBrokerIds(match[4] ?? ''),
      reassignment: restText === '' ? undefined : parseReassignment(restText),
    };
  checker.checkRow(row, line, !/^\s+[A-Z]/.test(restText));
  return row;
}
