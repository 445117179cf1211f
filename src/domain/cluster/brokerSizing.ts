import type {Assumptions, Topic} from '../schemas';
import {exceedsLimit} from '../tolerance';
import type {ClusterAnalysis, ClusterDemand} from './analysisTypes';
import {getRackCount} from './brokers';
import {hasAnySize} from './diskStatus';
import {calculateEvenRates} from './evenTraffic';
import {findMaxItem} from './findMaxItem';
import {sumSizeTerms} from './partitionSizes';
import {MAX_GROWTH_PERCENT} from './SizeCurve';
import {BYTES_PER_TERABYTE} from './units';

export const SIZING_LIMITS = ['disk', 'network', 'replicas'] as const;
export type SizingLimit = (typeof SIZING_LIMITS)[number];

/** The totals from which any growth is sized without visiting a topic or a broker. */
export type SizingModel = {
  demand: ClusterDemand;
  assumptions: Assumptions;
  /** The data that is on the disks now must fit, even if the steady size is smaller. */
  usedBytes: number;
  brokerCount: number;
  /** 1 without racks. */
  rackCount: number;
  /** The mean disk size. Null when it, or every topic's size, is unknown. */
  diskBytes: number | null;
  /** The lowest network limit. Null when it, or every topic's peak, is unknown. */
  networkBytesPerSecond: number | null;
};

/** Disk and network are fractions of a broker's capacity; replicas are a count per broker. */
export type LimitUsage = {value: number | null; limit: number};

export type BrokerRequirement = {
  brokerCount: number;
  /** What a cluster that is one step smaller violates most. `racks`: there is no smaller step. */
  decidingLimit: SizingLimit | 'replicationFactor' | 'racks';
};

export function createSizingModel(analysis: ClusterAnalysis): SizingModel {
  const {brokers, demand, usedBytes, model} = analysis;
  const diskSizes = brokers.map(load => load.diskBytes).filter(size => size !== null);
  const networkLimits = brokers
    .map(load => load.networkBytesPerSecond)
    .filter(limit => limit !== null);
  return {
    demand,
    assumptions: model.assumptions,
    usedBytes,
    brokerCount: brokers.length,
    rackCount: getRackCount(model.cluster),
    diskBytes:
      diskSizes.length > 0 && hasAnySize(analysis)
        ? diskSizes.reduce((sum, size) => sum + size, 0) / diskSizes.length
        : null,
    networkBytesPerSecond:
      networkLimits.length > 0 && demand.traffic.inRate > 0 ? Math.min(...networkLimits) : null,
  };
}

function calculateRequiredBytes(sizing: SizingModel, growthPercent: number): number {
  return Math.max(sizing.usedBytes, sizing.demand.sizeCurve.getBytes(growthPercent));
}

/** Returns a survivor's busier direction with one rack down, or one broker if there are no racks. */
function calculateSurvivorRate({demand, rackCount}: SizingModel, brokerCount: number): number {
  const failedCount = rackCount > 1 ? Math.ceil(brokerCount / rackCount) : 1;
  if (failedCount === brokerCount) {
    return Infinity;
  }
  const {inRate, outRate} = calculateEvenRates(demand.traffic, brokerCount, failedCount);
  return Math.max(inRate, outRate);
}

/** Returns the load of each of `brokerCount` balanced brokers. `growthPercent` is an integer. */
export function calculateLimitUsage(
  sizing: SizingModel,
  brokerCount: number,
  growthPercent: number,
): Record<SizingLimit, LimitUsage> {
  const {assumptions, diskBytes, networkBytesPerSecond} = sizing;
  return {
    disk: {
      value: diskBytes && calculateRequiredBytes(sizing, growthPercent) / (brokerCount * diskBytes),
      limit: assumptions.diskLimit,
    },
    network: {
      value:
        networkBytesPerSecond &&
        (calculateSurvivorRate(sizing, brokerCount) * (1 + growthPercent / 100)) /
          networkBytesPerSecond,
      limit: assumptions.targetUtilization,
    },
    replicas: {
      value: Math.ceil(sizing.demand.replicaCount / brokerCount),
      limit: assumptions.maxReplicasPerBroker,
    },
  };
}

/** Returns the limit that is exceeded by the largest factor, or null if all hold. */
function findExceededLimit(
  sizing: SizingModel,
  brokerCount: number,
  growthPercent: number,
): SizingLimit | null {
  const usage = calculateLimitUsage(sizing, brokerCount, growthPercent);
  const exceededLimits = SIZING_LIMITS.filter(name =>
    exceedsLimit(usage[name].value ?? 0, usage[name].limit),
  );
  return findMaxItem(exceededLimits, name => (usage[name].value ?? 0) / usage[name].limit) ?? null;
}

/** Returns the smallest integer from `minimum` for which the monotonic `isSufficient` is true. */
function findSmallestInteger(minimum: number, isSufficient: (value: number) => boolean): number {
  let low = minimum;
  let high = minimum;
  while (!isSufficient(high) && high < Number.MAX_SAFE_INTEGER / 4) {
    low = high + 1;
    high = high * 2 + 1;
  }
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isSufficient(middle)) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return high;
}

/** Returns the fewest brokers, in equal numbers per rack, that meet every known limit. */
export function calculateBrokersNeeded(
  sizing: SizingModel,
  growthPercent: number,
): BrokerRequirement {
  const {rackCount, demand} = sizing;
  const minimumPerRack = Math.ceil(demand.maxReplicationFactor / rackCount);
  const countPerRack = findSmallestInteger(
    minimumPerRack,
    count => findExceededLimit(sizing, count * rackCount, growthPercent) === null,
  );
  const brokerCount = countPerRack * rackCount;
  const exceededLimit =
    countPerRack > minimumPerRack
      ? findExceededLimit(sizing, brokerCount - rackCount, growthPercent)
      : null;
  return {
    brokerCount,
    decidingLimit:
      exceededLimit ?? (rackCount > demand.maxReplicationFactor ? 'racks' : 'replicationFactor'),
  };
}

/** Returns the largest growth that today's brokers hold, or null if they are too few already. */
export function findMaxGrowthPercent(sizing: SizingModel): number | null {
  const firstExcessPercent = findSmallestInteger(
    0,
    percent =>
      percent > MAX_GROWTH_PERCENT ||
      findExceededLimit(sizing, sizing.brokerCount, percent) !== null,
  );
  return firstExcessPercent === 0 || sizing.brokerCount < sizing.demand.maxReplicationFactor
    ? null
    : firstExcessPercent - 1;
}

function calculateLargestPartitionBytes({demand}: SizingModel, growthPercent: number): number {
  return sumSizeTerms(demand.largestPartition?.terms ?? [], 1 + growthPercent / 100);
}

/** Returns the disk size at which today's brokers stay within the disk limit. */
export function calculateRequiredDiskBytes(sizing: SizingModel, growthPercent: number): number {
  const bytesPerBroker = Math.max(
    calculateRequiredBytes(sizing, growthPercent) / sizing.brokerCount,
    calculateLargestPartitionBytes(sizing, growthPercent),
  );
  return bytesPerBroker / sizing.assumptions.diskLimit;
}

/** Returns the topic of the largest partition if one disk cannot hold it, which no broker count fixes. */
export function findOversizedTopic(sizing: SizingModel, growthPercent: number): Topic | null {
  const {demand, diskBytes, assumptions} = sizing;
  return demand.largestPartition !== null &&
    diskBytes !== null &&
    exceedsLimit(
      calculateLargestPartitionBytes(sizing, growthPercent),
      diskBytes * assumptions.diskLimit,
    )
    ? demand.largestPartition.topic
    : null;
}

/** Returns the monthly cost of brokers and of their whole disks. A part without a price is null. */
export function calculateMonthlyCost(
  {assumptions, diskBytes}: SizingModel,
  brokerCount: number,
): {brokerCost: number | null; diskCost: number | null} {
  const {monthlyPricePerBroker, monthlyPricePerTB} = assumptions;
  return {
    brokerCost: monthlyPricePerBroker === null ? null : brokerCount * monthlyPricePerBroker,
    diskCost:
      monthlyPricePerTB === null || diskBytes === null
        ? null
        : ((brokerCount * diskBytes) / BYTES_PER_TERABYTE) * monthlyPricePerTB,
  };
}
