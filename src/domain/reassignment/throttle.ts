import {BYTES_PER_MEGABYTE} from '../limits';
import {MAX_THROTTLE_MBPS} from '../schemas';
import type {Cluster} from '../schemas';
import {ceilWithTolerance} from '../tolerance';

export const THROTTLE_STEP_MBPS = 10;

const FALLBACK_THROTTLE_MBPS = 100;

/** Leaves two thirds of a broker's network to clients. */
const DEFAULT_NETWORK_SHARE = 1 / 3;

/** Returns the lowest network limit of the cluster's brokers, or null if none is known. */
export function findLowestNetworkMBps(cluster: Cluster): number | null {
  const limits = cluster.brokers.flatMap(broker => broker.networkMBps ?? cluster.networkMBps ?? []);
  return limits.length === 0 ? null : Math.min(...limits);
}

/** Returns a throttle that leaves the copies at least as much as new writes take of it. */
export function chooseThrottleMBps(cluster: Cluster, liveBytesPerSecond: number): number {
  const networkMBps = findLowestNetworkMBps(cluster);
  const baseMBps =
    networkMBps === null ? FALLBACK_THROTTLE_MBPS : networkMBps * DEFAULT_NETWORK_SHARE;
  const throttleMBps = Math.max(baseMBps, (2 * liveBytesPerSecond) / BYTES_PER_MEGABYTE);
  return Math.min(
    MAX_THROTTLE_MBPS,
    ceilWithTolerance(throttleMBps / THROTTLE_STEP_MBPS) * THROTTLE_STEP_MBPS,
  );
}

/** Returns bytes per second. A throttle above the network limit makes no copy faster. */
export function getEffectiveThrottle(cluster: Cluster, throttleMBps: number): number {
  return Math.min(throttleMBps, findLowestNetworkMBps(cluster) ?? Infinity) * BYTES_PER_MEGABYTE;
}
