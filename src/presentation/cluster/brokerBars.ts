import type {BrokerLoad, ClusterAnalysis} from '../../domain/cluster/analysisTypes';
import {getDiskFraction, getNetworkFraction, hasAnySize} from '../../domain/cluster/diskStatus';
import {ceilWithTolerance, exceedsLimit} from '../../domain/tolerance';
import {formatNumber, formatPercent, UNKNOWN_VALUE_TEXT} from '../formatting';
import {
  listDiskCaveats,
  listLeaderCaveats,
  listNetworkCaveats,
  listPlacementCaveats,
} from './caveats';
import type {Caveat} from './caveats';
import {formatNetworkRate, formatSize, formatUtilization} from './clusterFormatting';

export type BrokerMetric = 'disk' | 'network' | 'replicas' | 'leaders';

/** `fraction` is the part of the track that the bar fills. */
export type BrokerBar = {
  load: BrokerLoad;
  fraction: number;
  valueText: string;
  isOverLimit: boolean;
};

export type BrokerChart = {
  bars: BrokerBar[];
  limitFraction: number | null;
  legend: string;
  caveats: Caveat[];
};

export const BROKER_METRIC_LABELS: Record<BrokerMetric, string> = {
  disk: 'Disk',
  network: 'Network',
  replicas: 'Replicas',
  leaders: 'Leaders',
};

type Scale = Omit<BrokerChart, 'caveats'>;

/** A count this far below its limit would give bars too short to compare. */
const MIN_VISIBLE_LIMIT_RATIO = 0.25;

function createUtilizationScale(
  loads: readonly BrokerLoad[],
  getFraction: (load: BrokerLoad) => number | null,
  limit: number,
): Scale {
  const bars = loads.map(load => {
    const fraction = getFraction(load);
    return {
      load,
      fraction: fraction ?? 0,
      valueText: fraction === null ? UNKNOWN_VALUE_TEXT : formatUtilization(fraction),
      isOverLimit: exceedsLimit(fraction ?? 0, limit),
    };
  });
  return {bars, limitFraction: limit, legend: `The mark is the ${formatPercent(limit)} limit`};
}

function createRelativeScale(
  loads: readonly BrokerLoad[],
  getValue: (load: BrokerLoad) => number,
  formatValue: (value: number) => string,
  limit = Infinity,
): Scale {
  const maxValue = loads.reduce((maximum, load) => Math.max(maximum, getValue(load)), 0);
  const showsLimit = maxValue >= limit * MIN_VISIBLE_LIMIT_RATIO;
  const trackValue = showsLimit ? Math.max(maxValue, limit * 1.15) : maxValue || 1;
  return {
    bars: loads.map(load => ({
      load,
      fraction: getValue(load) / trackValue,
      valueText: formatValue(getValue(load)),
      isOverLimit: getValue(load) > limit,
    })),
    limitFraction: showsLimit ? limit / trackValue : null,
    legend: showsLimit
      ? `The mark is the limit of ${formatValue(limit)}`
      : 'Relative to the highest',
  };
}

export function formatReplicaCount(count: number): string {
  return formatNumber(ceilWithTolerance(count));
}

export function createBrokerChart(analysis: ClusterAnalysis, metric: BrokerMetric): BrokerChart {
  const {brokers, model, demand} = analysis;
  const {diskLimit, targetUtilization, maxReplicasPerBroker} = model.assumptions;
  const unknownScale = createRelativeScale(
    brokers,
    () => 0,
    () => UNKNOWN_VALUE_TEXT,
  );
  switch (metric) {
    case 'disk': {
      const scale = brokers.some(load => load.diskBytes !== null)
        ? createUtilizationScale(brokers, getDiskFraction, diskLimit)
        : createRelativeScale(brokers, load => load.usedBytes, formatSize);
      return {...(hasAnySize(analysis) ? scale : unknownScale), caveats: listDiskCaveats(analysis)};
    }
    case 'network': {
      const scale = brokers.some(load => load.networkBytesPerSecond !== null)
        ? createUtilizationScale(brokers, getNetworkFraction, targetUtilization)
        : createRelativeScale(
            brokers,
            load => Math.max(load.inRate, load.outRate),
            formatNetworkRate,
          );
      return {
        ...(demand.traffic.inRate > 0 ? scale : unknownScale),
        caveats: listNetworkCaveats(analysis),
      };
    }
    case 'replicas':
      return {
        ...createRelativeScale(
          brokers,
          load => load.replicaCount,
          formatReplicaCount,
          maxReplicasPerBroker,
        ),
        caveats: listPlacementCaveats(analysis),
      };
    case 'leaders':
      return {
        ...createRelativeScale(brokers, load => load.leaderCount, formatReplicaCount),
        caveats: listLeaderCaveats(analysis),
      };
  }
}
