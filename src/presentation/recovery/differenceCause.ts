import {countPartitions} from '../../domain/recovery/assignors';
import {compareLoads} from '../../domain/recovery/consumerLoad';
import {getDrainSeconds} from '../../domain/recovery/drainFormula';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import {getPlannedPartitionCount} from '../../domain/recovery/plannedRuns';
import type {ConsumerLoad, PartitionRun} from '../../domain/recovery/recoveryTypes';
import {sumBy} from '../../domain/sumBy';
import {formatCount, formatNumber, formatPercent} from '../formatting';
import {PLATE_IDS} from '../plateIds';
import type {PlateId} from '../plateIds';
import {hasDistinctEstimates} from './drainText';
import {describePartitions} from './partitionText';

const CAUSE_DETAILS = {
  unevenAssignment: {label: 'Uneven assignment', plateId: PLATE_IDS.unevenAssignment},
  backlogInOldPartitions: {
    label: 'New partitions start empty',
    plateId: PLATE_IDS.backlogInOldPartitions,
  },
  skewedLag: {label: 'Skewed lag', plateId: PLATE_IDS.readingLag},
  hotPartition: {label: 'Hot partition', plateId: PLATE_IDS.hotKeys},
};
type CauseKind = keyof typeof CAUSE_DETAILS;

export type DifferenceCause = {label: string; sentence: string; plateId: PlateId};

/** The rate that the slowest consumer needs with one cause, and without it. */
type CauseEffect = {kind: CauseKind; rate: number; baseRate: number};

/** A smaller excess is the noise of an even load. */
const MIN_EXCESS_RATIO = 1.1;

function sumLoads(loads: readonly ConsumerLoad[], field: 'lag' | 'produceRate'): number {
  return sumBy(loads, load => load[field] * load.consumerCount);
}

function listCauseEffects(
  {workload, plan, loads}: RecoveryEstimate,
  load: ConsumerLoad,
): CauseEffect[] {
  const seconds = load.drain === null ? Infinity : getDrainSeconds(load.drain);
  const topicsByName = new Map(workload.topics.map(topic => [topic.topicName, topic]));
  const produceScale = (plan.produceRate ?? 0) / (workload.currentPlan.produceRate || Infinity);
  // What the load would have if each of its topics were evenly loaded.
  let evenRate = 0;
  let evenLag = 0;
  let oldPartitionLag = 0;
  for (const {run, partitionCount} of load.shares) {
    const topic = topicsByName.get(run.topicName);
    const plannedCount = topic ? getPlannedPartitionCount(topic, plan) : 1;
    const oldCount = topic?.partitionCount ?? plannedCount;
    const lag = (topic?.lag ?? 0) * partitionCount;
    evenRate += ((topic?.produceRate ?? 0) * produceScale * partitionCount) / plannedCount;
    evenLag += lag / plannedCount;
    oldPartitionLag += run.firstPartition < oldCount ? lag / oldCount : 0;
  }
  evenRate ||= load.produceRate;
  const meanRate =
    (sumLoads(loads, 'produceRate') + sumLoads(loads, 'lag') / seconds) /
    sumBy(loads, ({consumerCount}) => consumerCount);
  return [
    {kind: 'unevenAssignment', rate: evenRate + evenLag / seconds, baseRate: meanRate},
    {kind: 'backlogInOldPartitions', rate: oldPartitionLag / seconds, baseRate: evenLag / seconds},
    {kind: 'skewedLag', rate: load.lag / seconds, baseRate: oldPartitionLag / seconds},
    {kind: 'hotPartition', rate: load.produceRate, baseRate: evenRate},
  ];
}

function describeUnevenAssignment(
  loads: readonly ConsumerLoad[],
  slowestLoad: ConsumerLoad,
): string {
  const assignedCount = countPartitions(slowestLoad.shares);
  const equalLoads = loads.filter(load => countPartitions(load.shares) === assignedCount);
  if (loads.every(load => countPartitions(load.shares) >= assignedCount)) {
    return 'Some consumers read busier topics than the others.';
  }
  const matchingCount = sumBy(equalLoads, load => load.consumerCount);
  const consumerCount = sumBy(loads, load => load.consumerCount);
  const consumersText = `${formatNumber(matchingCount)} of ${formatNumber(consumerCount)} consumers`;
  const partitionsText = formatCount(assignedCount, 'partition');
  return matchingCount === 1
    ? `${consumersText} holds ${partitionsText}.`
    : `${consumersText} hold ${partitionsText} each.`;
}

/** Names the partitions of `load` whose value is above the mean, with their share of the total. */
function describeConcentration(
  {loads, workload}: RecoveryEstimate,
  load: ConsumerLoad,
  field: 'lag' | 'produceRate',
): string {
  const total = sumLoads(loads, field);
  const mean = total / sumBy(loads, item => countPartitions(item.shares) * item.consumerCount);
  const allRuns: PartitionRun[] = load.shares.map(({run}) => run);
  const maxValue = allRuns.reduce((max, run) => Math.max(max, run[field]), 0);
  const runs = allRuns.filter(run => run[field] > mean || run[field] === maxValue);
  const partitions = runs.map(run => ({topicName: run.topicName, partition: run.firstPartition}));
  const verb = runs.length === 1 ? ' has' : ', on one consumer, have';
  const share = formatPercent(sumBy(runs, run => run[field]) / total);
  return `${describePartitions(partitions, workload.topics.length)}${verb} ${share}`;
}

function describeCause(kind: CauseKind, estimate: RecoveryEstimate, load: ConsumerLoad): string {
  switch (kind) {
    case 'unevenAssignment':
      return describeUnevenAssignment(estimate.loads, load);
    case 'backlogInOldPartitions': {
      const oldCount = sumBy(estimate.workload.topics, topic => topic.partitionCount);
      return `The backlog stays in the ${formatCount(oldCount, 'old partition')}.`;
    }
    case 'skewedLag':
      return `${describeConcentration(estimate, load, 'lag')} of the lag.`;
    case 'hotPartition':
      return `${describeConcentration(estimate, load, 'produceRate')} of the produce rate.`;
  }
}

/** Returns the main reason why the slowest consumer has more than its share, or null without one. */
export function findDifferenceCause(estimate: RecoveryEstimate): DifferenceCause | null {
  if (!hasDistinctEstimates(estimate)) {
    return null;
  }
  const slowestLoad = estimate.loads.reduce((slowest, load) =>
    compareLoads(load, slowest) < 0 ? load : slowest,
  );
  const [mainEffect] = listCauseEffects(estimate, slowestLoad)
    .filter(({rate, baseRate}) => rate > baseRate * MIN_EXCESS_RATIO)
    .sort((left, right) => right.rate - right.baseRate - (left.rate - left.baseRate));
  return mainEffect === undefined
    ? null
    : {
        ...CAUSE_DETAILS[mainEffect.kind],
        sentence: describeCause(mainEffect.kind, estimate, slowestLoad),
      };
}
