import {isReorderOnly} from '../../domain/reassignment/planFigures';
import type {BrokerChange, BrokerUsage} from '../../domain/reassignment/types';
import type {WorkspacePlan} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {exceedsLimit} from '../../domain/tolerance';
import {formatSize, formatUtilization} from '../cluster/clusterFormatting';
import {formatNumber} from '../formatting';
import type {Tone} from '../palette';

/** Fractions are parts of the track. */
export type BrokerChangeBar = {
  label: string;
  fraction: number;
  backgroundFraction: number;
  tone: Tone;
  valueText: string;
  accessibilityLabel: string;
};

export type BrokerChangeChart = {
  bars: BrokerChangeBar[];
  limitFraction: number | null;
  legend: string;
};

type Measure = Omit<BrokerChangeChart, 'bars'> & {
  getFraction(usage: BrokerUsage, broker: BrokerChange): number;
  formatValue(usage: BrokerUsage, broker: BrokerChange): string;
};

/** Shows what the plan balanced: leaders, or the share of each disk, else bytes, else replicas. */
function selectMeasure(plan: WorkspacePlan): Measure {
  const {brokers, diskLimit} = plan;
  const usages = brokers.flatMap(({before, after}) => [before, after]);
  if (isReorderOnly(plan)) {
    const maxCount = Math.max(...usages.map(({leaderCount}) => leaderCount));
    return {
      legend: 'Preferred leaders before and after',
      limitFraction: null,
      getFraction: ({leaderCount}) => leaderCount / maxCount,
      formatValue: ({leaderCount}) => formatNumber(leaderCount),
    };
  }
  if (usages.some(({sizeBytes}) => sizeBytes === null)) {
    const maxCount = Math.max(1, ...usages.map(({replicaCount}) => replicaCount));
    return {
      legend: 'Replicas before and after',
      limitFraction: null,
      getFraction: ({replicaCount}) => replicaCount / maxCount,
      formatValue: ({replicaCount}) => formatNumber(replicaCount),
    };
  }
  if (brokers.some(({diskBytes}) => diskBytes === null)) {
    const maxBytes = Math.max(1, ...usages.map(({sizeBytes}) => sizeBytes ?? 0));
    return {
      legend: 'Data before and after',
      limitFraction: null,
      getFraction: ({sizeBytes}) => (sizeBytes ?? 0) / maxBytes,
      formatValue: ({sizeBytes}) => formatSize(sizeBytes ?? 0),
    };
  }
  const getFraction: Measure['getFraction'] = ({sizeBytes}, {diskBytes}) =>
    (sizeBytes ?? 0) / (diskBytes ?? 1);
  return {
    legend: 'Disk before and after',
    limitFraction: diskLimit,
    getFraction,
    formatValue: (usage, broker) => formatUtilization(getFraction(usage, broker)),
  };
}

function createBar(
  broker: BrokerChange,
  {getFraction, formatValue, limitFraction}: Measure,
): BrokerChangeBar {
  const {id, before, after} = broker;
  const isNew = before.replicaCount === 0;
  const fraction = getFraction(after, broker);
  const beforeText = isNew ? 'new' : formatValue(before, broker);
  const afterText = after.replicaCount === 0 ? 'empty' : formatValue(after, broker);
  const normalTone = isNew ? 'low' : 'accent';
  return {
    label: String(id),
    fraction,
    backgroundFraction: getFraction(before, broker),
    tone: exceedsLimit(fraction, limitFraction ?? Infinity) ? 'high' : normalTone,
    valueText: `${beforeText} → ${afterText}`,
    accessibilityLabel: `Broker ${id}: ${beforeText} before, ${afterText} after`,
  };
}

/** Orders the brokers by rack, then by id. */
export function createBrokerChangeChart(plan: WorkspacePlan): BrokerChangeChart {
  const measure = selectMeasure(plan);
  const bars = plan.brokers
    .slice()
    .sort(
      (left, right) => compareCodeUnits(left.rack ?? '', right.rack ?? '') || left.id - right.id,
    )
    .map(broker => createBar(broker, measure));
  return {bars, limitFraction: measure.limitFraction, legend: measure.legend};
}

/** Returns the `count` bars that change most, in their order in `bars`. */
export function selectLargestChanges(
  bars: readonly BrokerChangeBar[],
  count: number,
): BrokerChangeBar[] {
  const getChange = (bar: BrokerChangeBar): number =>
    Math.abs(bar.fraction - bar.backgroundFraction);
  const largestBars = bars
    .slice()
    .sort((left, right) => getChange(right) - getChange(left))
    .slice(0, count);
  return bars.filter(bar => largestBars.includes(bar));
}
