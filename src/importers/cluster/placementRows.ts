import {NO_LEADER} from '../../domain/schemas';
import type {RunningReassignment} from '../../domain/schemas';
import type {ParsedTopic} from '../types';
import {createParsedPlacement, isBrokerId, isPartitionNumber} from './clusterParts';
import type {ParsedPlacement} from './types';

/** One row of a description. `replicas` is complete, because more of the row follows it. */
export type PlacementRow = {
  partition: number;
  leader: number;
  replicas: number[];
  /** Null when the tool prints none, or the list is damaged. */
  inSyncReplicas: number[] | null;
  reassignment?: Omit<RunningReassignment, 'partition'>;
  /** The length of the row's line, if it ends with an in-sync list that lacks a replica. */
  unprovenLength?: number;
};

/** Returns null for a list with an empty or invalid entry, such as "1,2,". */
export function parseBrokerIds(text: string): number[] | null {
  const brokerIds = text === '' ? [] : text.split(',').map(idText => Number(idText || NaN));
  return brokerIds.every(isBrokerId) ? brokerIds : null;
}

function buildParsedPlacement(
  rows: readonly PlacementRow[],
  partitionCount: number,
): ParsedPlacement | undefined {
  const placement = createParsedPlacement();
  for (const {partition, leader, replicas, inSyncReplicas, reassignment} of rows) {
    if (partition < partitionCount && isPartitionNumber(partition) && replicas.length > 0) {
      placement.replicas[partition] = replicas;
      placement.leaders[partition] =
        leader === NO_LEADER || replicas.includes(leader) ? leader : null;
      placement.inSyncReplicas[partition] = inSyncReplicas;
      if (reassignment !== undefined) {
        placement.runningReassignments.push({partition, ...reassignment});
      }
    }
  }
  return placement.replicas.length === 0 ? undefined : placement;
}

/** Sets `topic.placement` from those `rows` that are within its partition count. Returns `topic`. */
export function addPlacement(topic: ParsedTopic, rows: readonly PlacementRow[]): ParsedTopic {
  const placement = buildParsedPlacement(rows, topic.partitions ?? Infinity);
  if (placement !== undefined) {
    topic.placement = placement;
  }
  return topic;
}
