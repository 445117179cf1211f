import type {ImportKind} from '../../../domain/schemas';
import {createClusterRecords} from '../../cluster/clusterParts';
import type {ParsedBroker} from '../../cluster/types';
import type {ParsedRecords} from '../../types';

/** Kafka prints "null" for a broker without a rack, and rpk prints nothing. */
export function parseRack(text: string): string | null {
  return text === '' || text === 'null' ? null : text;
}

export function createBrokerListRecords(
  kind: ImportKind,
  brokers: ParsedBroker[],
  warnings: string[],
): ParsedRecords {
  return createClusterRecords(
    kind,
    brokers.length === 0 ? {} : {brokers, hasBrokerList: true},
    warnings,
  );
}
