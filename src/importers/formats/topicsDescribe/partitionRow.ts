import {NO_LEADER} from '../../../domain/schemas';
import {parseBrokerIds} from '../../cluster/placementRows';
import type {PlacementRow} from '../../cluster/placementRows';
import {RowEndChecker} from '../../cluster/RowEndChecker';
import type {Line} from '../../text/scanLines';

/** Captures the leader, replicas, in-sync replicas and the rest of the row. */
const BROKERS_PATTERN =
  /^Leader:\s*(-?\d+|none),?\s+Replicas:\s*([\d,]*\d),?\s+Isr:\s*([\d,]*)(.*)/;
const ADDING_PATTERN = /Adding Replicas:\s*([\d,]*)/;
const REMOVING_PATTERN = /Removing Replicas:\s*([\d,]*)/;

/** `isListLast` is true when no label follows the in-sync replicas. */
type RowBrokers = Omit<PlacementRow, 'partition'> & {isListLast: boolean};

function parseReassignment(restText: string): PlacementRow['reassignment'] {
  // "Adding Replicas" follows the in-sync replicas, and can be cut off anywhere.
  return /^\s+A/.test(restText)
    ? {
        addingReplicas: parseBrokerIds(ADDING_PATTERN.exec(restText)?.[1] ?? '') ?? [],
        removingReplicas: parseBrokerIds(REMOVING_PATTERN.exec(restText)?.[1] ?? '') ?? [],
      }
    : undefined;
}

function parseRowBrokers(brokersText: string): RowBrokers | null {
  const [, leaderText, replicasText = '', inSyncText = '', restText = ''] =
    BROKERS_PATTERN.exec(brokersText) ?? [];
  const replicas = leaderText === undefined ? null : parseBrokerIds(replicasText);
  return (
    replicas && {
      leader: leaderText === 'none' ? NO_LEADER : Number(leaderText),
      replicas,
      inSyncReplicas: inSyncText === replicasText ? replicas : parseBrokerIds(inSyncText),
      reassignment: parseReassignment(restText),
      isListLast: !/^\s+[A-Z]/.test(restText),
    }
  );
}

/** `brokersText` is the part of `line` after the partition number. */
type PlacementRowReader = (
  line: Line,
  partition: number,
  brokersText: string,
) => PlacementRow | null;

/** The reader returns null for a row that ends before its replicas are known to be complete. */
export function createPlacementRowReader(checker: RowEndChecker): PlacementRowReader {
  // Many partitions have the same brokers, and share their lists.
  const brokersByText = new Map<string, RowBrokers | null>();

  return (line, partition, brokersText) => {
    let brokers = brokersByText.get(brokersText);
    if (brokers === undefined) {
      brokers = parseRowBrokers(brokersText);
      brokersByText.set(brokersText, brokers);
    }
    const row = brokers && {
      partition,
      leader: brokers.leader,
      replicas: brokers.replicas,
      inSyncReplicas: brokers.inSyncReplicas,
      reassignment: brokers.reassignment,
    };
    checker.checkRow(row, line, brokers?.isListLast ?? true);
    return row;
  };
}
