import {
  calculateLimitUsage,
  calculateMonthlyCost,
  calculateRequiredDiskBytes,
  findMaxGrowthPercent,
  SIZING_LIMITS,
} from '../../domain/cluster/brokerSizing';
import type {BrokerRequirement, LimitUsage, SizingModel} from '../../domain/cluster/brokerSizing';
import type {Topic} from '../../domain/schemas';
import {exceedsLimit} from '../../domain/tolerance';
import {formatCount, formatNumber, formatPercent, UNKNOWN_VALUE_TEXT} from '../formatting';
import {splitAmount} from '../headlineFigure';
import type {HeadlineFigure} from '../headlineFigure';
import {formatReplicaCount} from './brokerBars';
import {formatSize, formatUtilization} from './clusterFormatting';

/** One limit on today's brokers. The fractions are parts of the bar's track. */
export type LimitBar = {
  label: string;
  valueText: string;
  fraction: number;
  limitFraction: number | null;
  isOverLimit: boolean;
};

/** Where the limit of a count is drawn on its track. */
const COUNT_LIMIT_FRACTION = 0.87;

const LIMIT_TITLES: Record<BrokerRequirement['decidingLimit'], string> = {
  disk: 'Disk runs out first',
  network: 'Network runs out first',
  replicas: 'Replicas reach their limit first',
  replicationFactor: 'Replication sets the minimum',
  racks: 'The racks set the minimum',
};

export function formatGrowth(growthPercent: number): string {
  return `+${formatNumber(growthPercent)}%`;
}

function describeCountDifference(
  {brokerCount, rackCount}: SizingModel,
  neededCount: number,
): string {
  const addedCount = neededCount - brokerCount;
  if (addedCount <= 0) {
    return addedCount === 0 ? 'As many as today' : `${formatNumber(-addedCount)} fewer than today`;
  }
  return rackCount > 1 && addedCount % rackCount === 0
    ? `${formatNumber(addedCount)} more, ${formatNumber(addedCount / rackCount)} per rack`
    : `${formatNumber(addedCount)} more`;
}

export function describeBrokersNeeded(
  sizing: SizingModel,
  neededCount: number,
  isComplete: boolean,
): HeadlineFigure {
  const sufficientTone = isComplete ? 'low' : undefined;
  return {
    label: 'Brokers needed',
    amount: formatNumber(neededCount),
    unit: isComplete ? undefined : 'or more',
    caption: describeCountDifference(sizing, neededCount),
    tone: neededCount > sizing.brokerCount ? 'high' : sufficientTone,
  };
}

export function describeHeadroom(sizing: SizingModel): HeadlineFigure {
  const maxPercent = findMaxGrowthPercent(sizing);
  const label = `${formatCount(sizing.brokerCount, 'broker lasts', 'brokers last')} until`;
  if (maxPercent === null) {
    return {label: 'Room to grow', amount: 'None', caption: 'Even once balanced'};
  }
  return sizing.diskBytes === null && sizing.networkBytesPerSecond === null
    ? {label, amount: UNKNOWN_VALUE_TEXT, caption: 'No limit to check'}
    : {label, ...splitAmount(formatGrowth(maxPercent)), caption: 'Once balanced'};
}

function getFailureUnit({rackCount}: SizingModel): string {
  return rackCount > 1 ? 'rack' : 'broker';
}

export function describeDecidingLimit(
  sizing: SizingModel,
  {brokerCount, decidingLimit}: BrokerRequirement,
  growthPercent: number,
): {title: string; message: string} {
  const smallerText = formatCount(brokerCount - sizing.rackCount, 'broker');
  const usage = calculateLimitUsage(sizing, sizing.brokerCount, growthPercent);
  const exceededLimits = SIZING_LIMITS.filter(name =>
    exceedsLimit(usage[name].value ?? 0, usage[name].limit),
  );
  const requiredBytes = calculateRequiredDiskBytes(sizing, growthPercent);
  const sizeStep = 10 ** (Math.floor(Math.log10(requiredBytes || 1)) - 1);
  const messages: typeof LIMIT_TITLES = {
    disk:
      exceededLimits.join() === 'disk'
        ? `Add brokers, or grow each disk from ${formatSize(sizing.diskBytes ?? 0)} to ${formatSize(Math.ceil(requiredBytes / sizeStep) * sizeStep)}.`
        : `The data does not fit on ${smallerText}.`,
    network: `${smallerText} cannot carry the peak with one ${getFailureUnit(sizing)} down.`,
    replicas: `${formatNumber(sizing.demand.replicaCount)} replicas are too many for ${smallerText}.`,
    replicationFactor: `${formatCount(sizing.demand.maxReplicationFactor, 'replica needs', 'replicas need')} as many brokers.`,
    racks: `Each of the ${formatNumber(sizing.rackCount)} racks needs a broker.`,
  };
  return {title: LIMIT_TITLES[decidingLimit], message: messages[decidingLimit]};
}

export function describeOversizedTopic({name}: Topic): {title: string; message: string} {
  return {
    title: 'One partition outgrows a disk',
    message: `More brokers do not help ${name}. It needs more partitions, less retention or larger disks.`,
  };
}

export function createUtilizationBar(
  label: string,
  {value, limit}: LimitUsage,
  unknownText: string,
): LimitBar {
  const usageText = value === Infinity ? 'No broker left' : formatUtilization(value ?? 0);
  return {
    label,
    valueText: value === null ? unknownText : `${usageText} · limit ${formatPercent(limit)}`,
    fraction: value ?? 0,
    limitFraction: value === null ? null : limit,
    isOverLimit: exceedsLimit(value ?? 0, limit),
  };
}

export function createReplicaBar(label: string, replicaCount: number, limit: number): LimitBar {
  return {
    label,
    valueText: `${formatReplicaCount(replicaCount)} · limit ${formatNumber(limit)}`,
    fraction: (replicaCount / limit) * COUNT_LIMIT_FRACTION,
    limitFraction: COUNT_LIMIT_FRACTION,
    isOverLimit: replicaCount > limit,
  };
}

export function listLimitBars(
  sizing: SizingModel,
  brokerCount: number,
  growthPercent: number,
): LimitBar[] {
  const {disk, network, replicas} = calculateLimitUsage(sizing, brokerCount, growthPercent);
  return [
    createUtilizationBar('Disk', disk, 'Not checked'),
    createUtilizationBar(`Network, one ${getFailureUnit(sizing)} down`, network, 'Not checked'),
    createReplicaBar('Replicas per broker', replicas.value ?? 0, replicas.limit),
  ];
}

/** Returns null without any price. */
export function describeMonthlyCost(
  sizing: SizingModel,
  neededCount: number,
): {title: string; description: string} | null {
  const {brokerCost, diskCost} = calculateMonthlyCost(sizing, neededCount);
  if (brokerCost === null && diskCost === null) {
    return null;
  }
  const cost = (brokerCost ?? 0) + (diskCost ?? 0);
  const currentCost = (cost * sizing.brokerCount) / neededCount;
  const omittedText =
    brokerCost !== null && diskCost !== null
      ? ''
      : ` Leaves out ${brokerCost === null ? 'the brokers themselves' : 'their disks'}.`;
  return {
    title: `${formatNumber(cost)} a month`,
    description: `For ${formatCount(neededCount, 'broker')}, against ${formatNumber(currentCost)} today.${omittedText}`,
  };
}
