import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import type {RetentionDeadline} from '../../domain/recovery/retention';
import type {ConsumerGroup} from '../../domain/schemas';
import {ceilWithTolerance} from '../../domain/tolerance';
import {ALERT_DETAILS} from '../../presentation/findings/findingLabels';
import {formatCount, formatDuration, formatNumber} from '../../presentation/formatting';
import type {Tone} from '../../presentation/palette';
import {PLATE_IDS} from '../../presentation/plateIds';
import type {PlateId} from '../../presentation/plateIds';
import {findDifferenceCause} from '../../presentation/recovery/differenceCause';
import {describeLagTrend} from '../../presentation/recovery/drainText';
import {describePartitions} from '../../presentation/recovery/partitionText';

export type Notice = {tone: Tone; title: string; message?: string; plateId: PlateId};

const MAX_SUGGESTED_RETENTION_SECONDS = 100 * 365 * 86_400;

function describeRetentionRemedy({deadlineSeconds, peakAgeSeconds}: RetentionDeadline): string {
  if (peakAgeSeconds === null || peakAgeSeconds > MAX_SUGGESTED_RETENTION_SECONDS) {
    return 'Longer retention only delays it.';
  }
  const hoursText = formatNumber(ceilWithTolerance(peakAgeSeconds / 3_600));
  const effect = deadlineSeconds === 0 ? 'keeps what is left' : 'avoids it';
  return `Retention above ${hoursText} h ${effect}.`;
}

function createRetentionNotice({retention, workload}: RecoveryEstimate): Notice | null {
  if (retention === null) {
    return null;
  }
  const {deadlineSeconds} = retention;
  const remedy =
    workload.stalledPartitions.length > 0
      ? 'Fix the stall first.'
      : describeRetentionRemedy(retention);
  return {
    tone: 'critical',
    title:
      deadlineSeconds === 0
        ? 'Unread data is already past retention'
        : `Unread data expires in ${formatDuration(deadlineSeconds)}`,
    message: `${remedy} retention.bytes is not modelled.`,
    plateId: PLATE_IDS.lagOutlivesRetention,
  };
}

export function createCauseNotice(estimate: RecoveryEstimate): Required<Notice> | null {
  const cause = findDifferenceCause(estimate);
  return (
    cause && {tone: 'neutral', title: cause.label, message: cause.sentence, plateId: cause.plateId}
  );
}

/** The aggregate growth rate counts spare capacity that overloaded consumers cannot use. */
function createLagGrowthNotice({aggregate, assignment}: RecoveryEstimate): Notice | null {
  if (assignment.kind === 'drains' || !assignment.lagGrowthRate) {
    return null;
  }
  const trend = describeLagTrend(assignment.lagGrowthRate, null);
  if (
    aggregate.kind === 'neverDrains' &&
    describeLagTrend(aggregate.lagGrowthRate, null) === trend
  ) {
    return null;
  }
  return {
    tone: 'critical',
    title: `${trend} on overloaded consumers`,
    plateId: PLATE_IDS.unevenAssignment,
  };
}

export function createStallNotice({
  workload: {stalledPartitions},
}: RecoveryEstimate): Required<Notice> | null {
  if (stalledPartitions.length === 0) {
    return null;
  }
  const verb = stalledPartitions.length === 1 ? 'is' : 'are';
  return {
    tone: 'critical',
    title: `${describePartitions(stalledPartitions)} ${verb} stalled`,
    message: 'Scaling won’t fix it.',
    plateId: PLATE_IDS.stalledPartitions,
  };
}

function createUnknownValueNotice({workload}: RecoveryEstimate): Notice | null {
  const partitionCount = workload.unknownLagPartitionCount || workload.unknownRatePartitionCount;
  if (partitionCount === 0) {
    return null;
  }
  const valueName = workload.unknownLagPartitionCount > 0 ? 'lag' : 'produce rate';
  return {
    tone: 'medium',
    title: `Unknown ${valueName} on ${formatCount(partitionCount, 'partition')}`,
    message: `The real ${valueName} may be higher.`,
    plateId: PLATE_IDS.readingLag,
  };
}

export function createConsumerCountNotice({
  plan,
  idleConsumerCount,
}: RecoveryEstimate): Notice | null {
  if (plan.consumerCount === 0) {
    return {
      tone: 'critical',
      title: ALERT_DETAILS.noActiveConsumers.label,
      plateId: PLATE_IDS.lagIncident,
    };
  }
  if (idleConsumerCount === 0) {
    return null;
  }
  return {
    tone: 'medium',
    title: formatCount(idleConsumerCount, 'idle consumer'),
    message: `The topic has only ${formatCount(plan.partitionCount, 'partition')}.`,
    plateId: PLATE_IDS.idleConsumers,
  };
}

function createSharedConsumersNotice({kafkaGroupId}: ConsumerGroup): Notice | null {
  if (kafkaGroupId === null) {
    return null;
  }
  return {
    tone: 'neutral',
    title: ALERT_DETAILS.sharedConsumers.label,
    message: 'Their load can slow this recovery.',
    plateId: PLATE_IDS.assignors,
  };
}

export function listWarnings(estimate: RecoveryEstimate, group: ConsumerGroup): Notice[] {
  return [
    createStallNotice(estimate),
    createRetentionNotice(estimate),
    createConsumerCountNotice(estimate),
    createCauseNotice(estimate),
    createLagGrowthNotice(estimate),
    createUnknownValueNotice(estimate),
    createSharedConsumersNotice(group),
  ].filter(notice => notice !== null);
}
