import type {BrokerLoad} from '../../domain/cluster/analysisTypes';
import {getDiskFraction} from '../../domain/cluster/diskStatus';
import type {RetentionEffect} from '../../domain/cluster/retentionEffect';
import {formatSize, formatUtilization} from './clusterFormatting';

export const PERMANENT_RETENTION_TEXT =
  'Kafka deletes the older data within minutes, and raising retention again does not restore it.';

/** Returns "frees 4 TB" or "adds 2.1 TB of disk", over all replicas. */
export function describeRetentionEffect(effect: RetentionEffect | null): string {
  if (effect === null) {
    return 'its effect on disk is unknown';
  }
  const {freedBytes, currentSteadyBytes, proposedSteadyBytes} = effect.total;
  if (proposedSteadyBytes === currentSteadyBytes) {
    return "changes nothing on the brokers' disks";
  }
  if (proposedSteadyBytes > currentSteadyBytes) {
    return proposedSteadyBytes === Infinity
      ? 'lets the topic grow without limit'
      : `adds about ${formatSize(proposedSteadyBytes - currentSteadyBytes)} of disk`;
  }
  return freedBytes > 0
    ? `frees about ${formatSize(freedBytes)}`
    : `stops its growth at about ${formatSize(proposedSteadyBytes)}`;
}

/** Returns "88% → 61%", or sizes for a broker without a disk size. */
export function describeDiskChange(
  load: BrokerLoad,
  beforeBytes: number,
  afterBytes: number,
): string {
  function formatUsage(byteCount: number): string {
    if (byteCount === Infinity) {
      return 'Full';
    }
    const fraction = getDiskFraction(load, byteCount);
    return fraction === null ? formatSize(byteCount) : formatUtilization(fraction);
  }

  return `${formatUsage(beforeBytes)} → ${formatUsage(afterBytes)}`;
}
