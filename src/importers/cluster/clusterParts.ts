import {MAX_PARTITION_COUNT} from '../../domain/limits';
import type {ImportKind} from '../../domain/schemas';
import type {ParsedRecords} from '../types';
import type {ParsedBroker, ParsedClusterParts, ParsedPlacement} from './types';

const MAX_BROKER_ID = 2 ** 31 - 1;

function isIntegerUpTo(value: unknown, maximum: number): value is number {
  return typeof value === 'number' && Number.isInteger(value) && value >= 0 && value <= maximum;
}

export function isBrokerId(value: unknown): value is number {
  return isIntegerUpTo(value, MAX_BROKER_ID);
}

export function isPartitionNumber(value: unknown): value is number {
  return isIntegerUpTo(value, MAX_PARTITION_COUNT - 1);
}

export function isByteCount(value: unknown): value is number {
  return isIntegerUpTo(value, Number.MAX_SAFE_INTEGER);
}

export function createClusterRecords(
  kind: ImportKind,
  parts: ParsedClusterParts,
  warnings: string[],
): ParsedRecords {
  return {kind, topics: [], groups: [], rowErrors: [], warnings, ...parts};
}

/** Returns one entry for each broker, sorted by id. A later entry's fields win. */
export function mergeParsedBrokers(brokers: readonly ParsedBroker[]): ParsedBroker[] {
  const brokersById = new Map<number, ParsedBroker>();
  brokers.forEach(broker => brokersById.set(broker.id, {...brokersById.get(broker.id), ...broker}));
  return Array.from(brokersById.values()).sort((left, right) => left.id - right.id);
}

/** Its arrays have a hole for each partition that the input does not describe. */
export function createParsedPlacement(): ParsedPlacement {
  return {replicas: [], leaders: [], inSyncReplicas: [], runningReassignments: []};
}
