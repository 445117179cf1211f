import {BYTES_PER_MEGABYTE} from '../limits';
import type {Broker, Cluster, Topic} from '../schemas';
import {compareCodeUnits} from '../text';

export function getDiskBytes(broker: Broker, cluster: Cluster): number | null {
  return broker.diskBytes ?? cluster.diskBytes;
}

/** Returns the broker's limit in each direction. */
export function getNetworkBytesPerSecond(broker: Broker, cluster: Cluster): number | null {
  const networkMBps = broker.networkMBps ?? cluster.networkMBps;
  return networkMBps === null ? null : networkMBps * BYTES_PER_MEGABYTE;
}

/** Returns the distinct racks of `brokers`, sorted. */
export function listRacks(brokers: readonly Broker[]): string[] {
  const racks = brokers.map(broker => broker.rack).filter(rack => rack !== null);
  return Array.from(new Set(racks)).sort(compareCodeUnits);
}

/** Returns the number of listed brokers, else the typed count, else null. */
export function getBrokerCount(cluster: Cluster): number | null {
  return cluster.brokers.length > 0 ? cluster.brokers.length : cluster.typedBrokerCount;
}

/** Returns 1 for a cluster without racks. */
export function getRackCount(cluster: Cluster): number {
  return cluster.brokers.length > 0
    ? Math.max(1, listRacks(cluster.brokers).length)
    : (cluster.typedRackCount ?? 1);
}

/** Returns the largest replication factor, because each replica of a partition needs its own broker. */
export function getMinBrokerCount(topics: readonly Topic[]): number {
  return topics.reduce((count, topic) => Math.max(count, topic.replicationFactor ?? 1), 1);
}
