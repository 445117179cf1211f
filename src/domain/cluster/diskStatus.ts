import {exceedsLimit} from '../tolerance';
import type {BrokerLoad, ClusterAnalysis} from './analysisTypes';
import {findMaxItem} from './findMaxItem';
import {SECONDS_PER_DAY} from './units';

/**
 * The first that applies:
 * - `fills`: a disk reaches 100% at `fullAtMs`.
 * - `overLimit`: a disk is above the limit now.
 * - `willExceedLimit`: a disk settles above the limit.
 * - `withinLimit`: `load` is the disk that gets fullest.
 */
export type DiskStatus =
  | {kind: 'fills'; load: BrokerLoad; fullAtMs: number}
  | {kind: 'overLimit' | 'willExceedLimit' | 'withinLimit'; load: BrokerLoad; fraction: number}
  | {kind: 'noDiskSize' | 'noSizes'};

/** A disk that fills later than this after its measurement is not an alert. */
const DISK_FULL_ALERT_MS = 90 * SECONDS_PER_DAY * 1_000;

/** A steady size within this factor of the current size does not count as growth. */
const MIN_GROWTH_FACTOR = 1.05;

export function isGrowing(sizes: {usedBytes: number; steadyBytes: number}): boolean {
  return sizes.steadyBytes > sizes.usedBytes * MIN_GROWTH_FACTOR;
}

export function getDiskFraction(load: BrokerLoad, byteCount = load.usedBytes): number | null {
  return load.diskBytes === null ? null : byteCount / load.diskBytes;
}

/** Returns the utilization of the busier direction. */
export function getNetworkFraction(
  load: Pick<BrokerLoad, 'inRate' | 'outRate' | 'networkBytesPerSecond'>,
): number | null {
  return load.networkBytesPerSecond === null
    ? null
    : Math.max(load.inRate, load.outRate) / load.networkBytesPerSecond;
}

function findFullestDisk(
  loads: readonly BrokerLoad[],
  getBytes: (load: BrokerLoad) => number,
): {load: BrokerLoad; fraction: number} | undefined {
  const disks = loads.flatMap(load => {
    const fraction = getDiskFraction(load, getBytes(load));
    return fraction === null ? [] : [{load, fraction}];
  });
  return findMaxItem(disks, disk => disk.fraction);
}

export function hasAnySize({measuredAtMs, coverage}: ClusterAnalysis): boolean {
  return measuredAtMs !== null || coverage.estimatedSizeCount > 0;
}

export function isFillingSoon(status: DiskStatus, {measuredAtMs}: ClusterAnalysis): boolean {
  return status.kind === 'fills' && status.fullAtMs - (measuredAtMs ?? 0) <= DISK_FULL_ALERT_MS;
}

/** Returns the state of the most urgent disk among `loads`. */
export function findDiskStatus(
  analysis: ClusterAnalysis,
  loads: readonly BrokerLoad[] = analysis.brokers,
): DiskStatus {
  if (!hasAnySize(analysis)) {
    return {kind: 'noSizes'};
  }
  const fullestNow = findFullestDisk(loads, load => load.usedBytes);
  const fullestEver = findFullestDisk(loads, load => Math.max(load.usedBytes, load.steadyBytes));
  if (fullestNow === undefined || fullestEver === undefined) {
    return {kind: 'noDiskSize'};
  }
  const {diskLimit} = analysis.model.assumptions;
  const isOverLimit = exceedsLimit(fullestNow.fraction, diskLimit);
  const firstToFill = findMaxItem(loads, load => -(load.fullAtMs ?? Infinity));
  if (firstToFill !== undefined && firstToFill.fullAtMs !== null) {
    const status: DiskStatus = {kind: 'fills', load: firstToFill, fullAtMs: firstToFill.fullAtMs};
    if (!isOverLimit || isFillingSoon(status, analysis)) {
      return status;
    }
  }
  if (isOverLimit) {
    return {kind: 'overLimit', ...fullestNow};
  }
  return {
    kind: exceedsLimit(fullestEver.fraction, diskLimit) ? 'willExceedLimit' : 'withinLimit',
    ...fullestEver,
  };
}
