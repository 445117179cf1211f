import {countPartitions, listPartitions} from '../../domain/recovery/assignors';
import {compareLoads} from '../../domain/recovery/consumerAssignments';
import {getDrainSeconds} from '../../domain/recovery/drainFormula';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import {
  getPartitionValue,
  sumNumbers,
  sumPartitionValues,
} from '../../domain/recovery/partitionValues';
import type {PartitionValues} from '../../domain/recovery/partitionValues';
import type {ConsumerLoad} from '../../domain/recovery/simulateDrain';
import {distributeProduceRate} from '../../domain/recovery/workload';
import {formatCount, formatNumber, formatPercent} from '../formatting';
import {PLATE_IDS} from '../plateIds';
import type {PlateId} from '../plateIds';
import {hasDistinctEstimates} from './drainText';
import {describePartitions} from './partitionText';

const CAUSE_KINDS = [
  'unevenAssignment',
  'backlogInOldPartitions',
  'skewedLag',
  'hotPartition',
] as const;
type CauseKind = (typeof CAUSE_KINDS)[number];

export type DifferenceCause = {label: string; sentence: string; plateId: PlateId};

const CAUSE_DETAILS: Record<CauseKind, Omit<DifferenceCause, 'sentence'>> = {
  unevenAssignment: {label: 'Uneven assignment', plateId: PLATE_IDS.unevenAssignment},
  backlogInOldPartitions: {
    label: 'New partitions start empty',
    plateId: PLATE_IDS.backlogInOldPartitions,
  },
  skewedLag: {label: 'Skewed lag', plateId: PLATE_IDS.readingLag},
  hotPartition: {label: 'Hot partition', plateId: PLATE_IDS.hotKeys},
};

/** Splits the msgs/s that `slowestLoad` needs beyond the mean consumer among the four causes. */
function calculateExcessRates(
  {workload, plan, idleConsumerCount}: RecoveryEstimate,
  slowestLoad: ConsumerLoad,
): Record<CauseKind, number> {
  const drainSeconds = getDrainSeconds(slowestLoad.drain);
  const backlogRate = workload.lag / drainSeconds;
  const meanShare = 1 / (plan.consumerCount - idleConsumerCount);
  const partitionShare = countPartitions(slowestLoad.partitions) / plan.partitionCount;
  const oldPartitionShare =
    countPartitions(slowestLoad.partitions, workload.partitionCount) / workload.partitionCount;
  return {
    unevenAssignment: (partitionShare - meanShare) * (backlogRate + plan.produceRate),
    backlogInOldPartitions: (oldPartitionShare - partitionShare) * backlogRate,
    skewedLag: slowestLoad.lag / drainSeconds - oldPartitionShare * backlogRate,
    hotPartition: slowestLoad.produceRate - partitionShare * plan.produceRate,
  };
}

function describeUnevenAssignment(
  loads: readonly ConsumerLoad[],
  slowestLoad: ConsumerLoad,
): string {
  const assignedCount = countPartitions(slowestLoad.partitions);
  const equalLoads = loads.filter(load => countPartitions(load.partitions) === assignedCount);
  const matchingCount = sumNumbers(equalLoads.map(load => load.consumerCount));
  const consumerCount = sumNumbers(loads.map(load => load.consumerCount));
  const consumersText = `${formatNumber(matchingCount)} of ${formatNumber(consumerCount)} consumers`;
  const partitionsText = formatCount(assignedCount, 'partition');
  return matchingCount === 1
    ? `${consumersText} holds ${partitionsText}.`
    : `${consumersText} hold ${partitionsText} each.`;
}

/** Names the partitions of `load` whose value is above the mean, with their share of `total`. */
function describeConcentration(load: ConsumerLoad, values: PartitionValues, total: number): string {
  const aboveMeanPartitions = listPartitions(load.partitions).filter(
    partition => getPartitionValue(values, partition) > total / values.length,
  );
  const share = formatPercent(sumPartitionValues(values, aboveMeanPartitions) / total);
  const verb = aboveMeanPartitions.length === 1 ? ' has' : ', on one consumer, have';
  return `${describePartitions(aboveMeanPartitions)}${verb} ${share}`;
}

function describeCause(
  kind: CauseKind,
  {workload, plan, loads}: RecoveryEstimate,
  slowestLoad: ConsumerLoad,
): string {
  switch (kind) {
    case 'unevenAssignment':
      return describeUnevenAssignment(loads, slowestLoad);
    case 'backlogInOldPartitions':
      return `The backlog stays in the ${formatCount(workload.partitionCount, 'old partition')}.`;
    case 'skewedLag':
      return `${describeConcentration(slowestLoad, workload.partitionLags, workload.lag)} of the lag.`;
    case 'hotPartition': {
      const rates = distributeProduceRate(workload, plan.produceRate, plan.partitionCount);
      return `${describeConcentration(slowestLoad, rates, plan.produceRate)} of the produce rate.`;
    }
  }
}

/** Returns the main reason why the slowest consumer takes longer, or null if it does not. */
export function findDifferenceCause(estimate: RecoveryEstimate): DifferenceCause | null {
  if (!hasDistinctEstimates(estimate)) {
    return null;
  }
  const slowestLoad = estimate.loads.reduce((slowest, load) =>
    compareLoads(load, slowest) < 0 ? load : slowest,
  );
  const excessRates = calculateExcessRates(estimate, slowestLoad);
  const kind = CAUSE_KINDS.reduce((mainKind, candidate) =>
    excessRates[candidate] > excessRates[mainKind] ? candidate : mainKind,
  );
  return {...CAUSE_DETAILS[kind], sentence: describeCause(kind, estimate, slowestLoad)};
}
