import {hasTypedCountsOnly} from '../../domain/cluster/clusterModel';
import type {Broker, Cluster} from '../../domain/schemas';
import {ceilWithTolerance} from '../../domain/tolerance';
import {formatBytes, formatCount, formatRetention} from '../formatting';
import {formatByteRate} from '../traffic/trafficText';

/** Rounds up, so that a value above a limit never reads as the limit: 0.851 gives "86%". */
export function formatUtilization(fraction: number): string {
  return fraction > 9.99 ? '>999%' : `${ceilWithTolerance(fraction * 100)}%`;
}

/** Formats with three significant digits: "23.2 TB". */
export function formatSize(byteCount: number): string {
  return formatBytes(Number(Math.round(byteCount).toPrecision(3)));
}

export function formatNetworkRate(bytesPerSecond: number): string {
  return formatByteRate(Number(bytesPerSecond.toPrecision(3)));
}

/** Returns "3 days" for whole days, and "36 h" otherwise. */
export function formatRetentionPeriod(retentionHours: number): string {
  return retentionHours > 0 && retentionHours % 24 === 0
    ? formatCount(retentionHours / 24, 'day')
    : formatRetention(retentionHours);
}

export function getBrokerName(broker: Pick<Broker, 'id'>, cluster: Cluster): string {
  return hasTypedCountsOnly(cluster) ? 'Each broker' : `Broker ${broker.id}`;
}
