import {addSeconds} from 'date-fns/addSeconds';
import {getDrainSeconds} from '../../domain/recovery/drainFormula';
import {findObservedMembers} from '../../domain/recovery/estimateRecovery';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import {isEvenSplit, sumNumbers} from '../../domain/recovery/partitionValues';
import {calculateConsumerLagSeconds, calculateLagSeconds} from '../../domain/recovery/retention';
import type {ConsumerGroup} from '../../domain/schemas';
import {formatAge, formatClockTime} from '../../presentation/dateFormatting';
import {
  formatCount,
  formatDuration,
  formatList,
  formatOptionalNumber,
} from '../../presentation/formatting';

export type EstimateDetail = {label: string; value: string; note?: string};

const MAX_CLOCK_TIME_SECONDS = 365 * 86_400;

/** Returns undefined without a snapshot, or when the lag was edited after it. */
function describeLagAge({snapshot, lag}: ConsumerGroup, now: Date): string | undefined {
  if (snapshot === null || sumNumbers(snapshot.partitions.map(row => row.lag ?? 0)) !== lag) {
    return undefined;
  }
  const verb = snapshot.hasSourceTimestamp ? 'Measured' : 'Imported';
  return `${verb} ${formatAge(snapshot.capturedAt, now)}`;
}

/** Returns "Lag 3,600,000 · Measured 12 min ago". */
export function describeLag(group: ConsumerGroup, now: Date): string {
  const lagText = `Lag ${formatOptionalNumber(group.lag)}`;
  const ageText = describeLagAge(group, now);
  return ageText === undefined ? `${lagText} msgs` : `${lagText} · ${ageText}`;
}

function createLagTimeDetail({workload, loads}: RecoveryEstimate): EstimateDetail | null {
  const lagSeconds = calculateLagSeconds(workload.lag, workload.currentProduceRate);
  if (lagSeconds === null || workload.lag === 0) {
    return null;
  }
  const maxSeconds = loads.reduce(
    (seconds, load) => Math.max(seconds, calculateConsumerLagSeconds(workload, load) ?? 0),
    lagSeconds,
  );
  const value = formatDuration(lagSeconds);
  const maxText = formatDuration(maxSeconds);
  return {
    label: 'Lag in time',
    value,
    note: maxText === value ? undefined : `Up to ${maxText} on one consumer`,
  };
}

/** Returns the clock time of the drain, or null without lag or a drain within a year. */
export function formatRecoveryTime({assignment}: RecoveryEstimate, now: Date): string | null {
  const drainSeconds = getDrainSeconds(assignment);
  return drainSeconds > 0 && drainSeconds <= MAX_CLOCK_TIME_SECONDS
    ? formatClockTime(addSeconds(now, drainSeconds), now)
    : null;
}

function createClockTimeDetail(estimate: RecoveryEstimate, now: Date): EstimateDetail | null {
  const value = formatRecoveryTime(estimate, now);
  const note = estimate.isLowerBound ? 'At the earliest, starting now' : 'If the plan starts now';
  return value === null ? null : {label: 'Caught up at', value, note};
}

export function listEstimateDetails(
  estimate: RecoveryEstimate,
  group: ConsumerGroup,
  now: Date,
): EstimateDetail[] {
  return [
    {
      label: 'Lag',
      value: formatCount(estimate.workload.lag, 'msg'),
      note: describeLagAge(group, now),
    },
    createLagTimeDetail(estimate),
    createClockTimeDetail(estimate, now),
  ].filter(detail => detail !== null);
}

/** Returns undefined when both lag and produce rate are known for each partition. */
export function describeEvenSplit({workload}: RecoveryEstimate): string | undefined {
  const evenValueNames = [
    isEvenSplit(workload.partitionLags) ? 'lag' : null,
    isEvenSplit(workload.produceShares) ? 'produce rate' : null,
  ].filter(name => name !== null);
  return evenValueNames.length === 0
    ? undefined
    : `Assumes an even split of ${formatList(evenValueNames)} across partitions.`;
}

/** States where the assignment comes from, and which values are assumed to be even. */
export function describeEstimateBasis(estimate: RecoveryEstimate): string {
  const {workload, plan} = estimate;
  const assignmentText = findObservedMembers(workload, plan)
    ? 'Uses the assignment seen in the snapshot.'
    : `Uses the ${workload.assignor === 'range' ? 'range' : 'round-robin'} assignor.`;
  return `${describeEvenSplit(estimate) ?? ''} ${assignmentText}`.trim();
}
