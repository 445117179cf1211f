import type {BrokerLoad, ClusterAnalysis, TopicUsage} from '../../domain/cluster/analysisTypes';
import {
  findDiskStatus,
  getDiskFraction,
  hasAnySize,
  isFillingSoon,
  isGrowing,
} from '../../domain/cluster/diskStatus';
import type {DiskStatus} from '../../domain/cluster/diskStatus';
import {sumBy} from '../../domain/sumBy';
import {formatDate, formatDateTime} from '../dateFormatting';
import {formatCount, formatNumber, formatPercent, UNKNOWN_VALUE_TEXT} from '../formatting';
import {splitAmount} from '../headlineFigure';
import type {HeadlineFigure} from '../headlineFigure';
import type {Tone} from '../palette';
import {hasGap, listDiskCaveats} from './caveats';
import {formatSize, formatUtilization, getBrokerName} from './clusterFormatting';
import type {HealthNotice} from './healthText';

/** `sentence` stands alone, as in Review. Without a `tone`, the verdict is neither good nor bad. */
export type DiskVerdict = {figure: HeadlineFigure; sentence: string; tone?: Tone};

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const MAX_DATED_DAY_COUNT = 3_650;

/** Rounds down, so that the time left is never overstated. */
function formatTimeLeft(durationMs: number): string {
  if (durationMs < 2 * HOUR_MS) {
    return `${Math.max(1, Math.floor(durationMs / 60_000))} min`;
  }
  if (durationMs > MAX_DATED_DAY_COUNT * DAY_MS) {
    return '>10 years';
  }
  return durationMs < 2 * DAY_MS
    ? `${Math.floor(durationMs / HOUR_MS)} h`
    : formatCount(Math.floor(durationMs / DAY_MS), 'day');
}

export function describeTimeUntilFull(durationMs: number): string {
  return durationMs <= 0 ? 'Now' : `In ${formatTimeLeft(durationMs)}`;
}

function describeFillingDisk(
  name: string,
  fullAtMs: number,
  isSoon: boolean,
  now: Date,
): DiskVerdict {
  const leftMs = fullAtMs - now.getTime();
  const fullAt = new Date(fullAtMs);
  if (leftMs <= 0) {
    const caption = `Estimated for ${formatDateTime(fullAt, now)}`;
    return createVerdict(`${name} may be full now`, 'critical', {
      label: `${name} may be full`,
      amount: 'Now',
      caption,
    });
  }
  const formatFullTime = leftMs < 2 * DAY_MS ? formatDateTime : formatDate;
  const farTone = isSoon ? 'high' : 'medium';
  return createVerdict(
    `${name} is full in ${formatTimeLeft(leftMs)}`,
    leftMs < 3 * DAY_MS ? 'critical' : farTone,
    {
      label: `${name} is full in`,
      ...splitAmount(formatTimeLeft(leftMs)),
      caption:
        leftMs > MAX_DATED_DAY_COUNT * DAY_MS
          ? 'Estimated'
          : `About ${formatFullTime(fullAt, now)}`,
    },
  );
}

function createVerdict(
  sentence: string,
  tone: Tone | undefined,
  figure: HeadlineFigure,
): DiskVerdict {
  return {sentence, tone, figure: {...figure, tone}};
}

function selectUsageVerb(load: BrokerLoad, fraction: number, {coverage}: ClusterAnalysis): string {
  if (coverage.upperBoundCount > 0) {
    return 'may reach';
  }
  const isCurrent = formatUtilization(fraction) === formatUtilization(getDiskFraction(load) ?? 0);
  return isCurrent && coverage.estimatedSizeCount === 0 ? 'is at' : 'reaches';
}

export function describeDiskStatus(
  status: DiskStatus,
  analysis: ClusterAnalysis,
  now: Date,
): DiskVerdict {
  if (!('load' in status)) {
    const caption = status.kind === 'noSizes' ? 'No sizes yet' : 'No disk size yet';
    return createVerdict(caption, undefined, {
      label: 'Disk is full in',
      amount: UNKNOWN_VALUE_TEXT,
      caption,
    });
  }
  const {cluster, assumptions} = analysis.model;
  const name = getBrokerName(status.load.broker, cluster);
  if (status.kind === 'fills') {
    return describeFillingDisk(name, status.fullAtMs, isFillingSoon(status, analysis), now);
  }
  const percentText = formatUtilization(status.fraction);
  const limitText = formatPercent(assumptions.diskLimit);
  const label = `${name} ${selectUsageVerb(status.load, status.fraction, analysis)}`;
  const figure = {label, ...splitAmount(percentText)};
  if (status.kind !== 'withinLimit') {
    const overTone = status.fraction > 1 ? 'critical' : 'high';
    return createVerdict(
      `${label} ${percentText} of its disk`,
      status.kind === 'overLimit' && analysis.coverage.upperBoundCount === 0 ? overTone : 'medium',
      {...figure, caption: `Over the ${limitText} limit`},
    );
  }
  const caveats = listDiskCaveats(analysis);
  return hasGap(caveats)
    ? createVerdict(`Fullest disk ${percentText}, from incomplete data`, undefined, {
        ...figure,
        caption: 'Incomplete data',
      })
    : createVerdict(`Every disk stays within ${percentText}`, 'low', {
        ...figure,
        caption: `Within the ${limitText} limit`,
      });
}

export function describeSizeBasis({measuredAtMs, coverage}: ClusterAnalysis): string {
  if (measuredAtMs === null) {
    return 'estimated';
  }
  return coverage.estimatedSizeCount + coverage.partlyMeasuredCount > 0
    ? 'partly estimated'
    : 'measured';
}

/** Returns the disk usage of `loads`, which are all brokers or one. */
export function describeDiskUsage(
  analysis: ClusterAnalysis,
  loads: readonly BrokerLoad[],
): HeadlineFigure {
  if (!hasAnySize(analysis)) {
    const replicaCount = Math.round(sumBy(loads, load => load.replicaCount));
    return {
      label: 'Replicas',
      amount: formatNumber(replicaCount),
      caption: `On ${formatCount(loads.length, 'broker')}`,
    };
  }
  const usedBytes = sumBy(loads, load => load.usedBytes);
  const diskBytes = sumBy(loads, load => load.diskBytes);
  return {
    label: `Disk used, ${describeSizeBasis(analysis)}`,
    ...splitAmount(formatSize(usedBytes)),
    caption: loads.every(load => load.diskBytes !== null)
      ? `${formatUtilization(usedBytes / diskBytes)} of ${formatSize(diskBytes)}`
      : `On ${formatCount(loads.length, 'broker')}`,
  };
}

/** Returns the alert for a disk that fills soon, which is an outage, or null. */
export function findDiskFullAlert(analysis: ClusterAnalysis, now: Date): HealthNotice | null {
  const status = findDiskStatus(analysis);
  if (status.kind !== 'fills' || !isFillingSoon(status, analysis)) {
    return null;
  }
  const otherCount = analysis.brokers.filter(load => load.fullAtMs !== null).length - 1;
  const usageText = `Disk at ${formatUtilization(getDiskFraction(status.load) ?? 0)}, ${describeSizeBasis(analysis)}`;
  return {
    tone: 'critical',
    title: describeDiskStatus(status, analysis, now).sentence,
    message:
      otherCount === 0
        ? usageText
        : `${usageText}. ${formatCount(otherCount, 'more broker')} will fill later`,
  };
}

/** Returns "grows to 9.1 TB", or null for data that stays near its size. */
export function describeSizeTrend({
  usedBytes,
  steadyBytes,
}: Pick<TopicUsage, 'usedBytes' | 'steadyBytes'>): string | null {
  if (steadyBytes === Infinity) {
    return 'grows without limit';
  }
  return isGrowing({usedBytes, steadyBytes}) ? `grows to ${formatSize(steadyBytes)}` : null;
}
