import {getHighestFactor, getLowestFactor} from '../../domain/cluster/health';
import type {Topic} from '../../domain/schemas';
import {formatCount, formatNumber} from '../formatting';

/** Returns "1 to 3 replicas", or null unless the partitions of `topic` differ in their count. */
export function formatReplicaRange(topic: Topic): string | null {
  const lowestFactor = getLowestFactor(topic);
  const highestFactor = getHighestFactor(topic);
  return lowestFactor === null || highestFactor === null || lowestFactor === highestFactor
    ? null
    : `${formatNumber(lowestFactor)} to ${formatCount(highestFactor, 'replica')}`;
}
