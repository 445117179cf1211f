import {calculateRequiredPartitions, calculateUsableMBps} from '../../domain/capacity/capacity';
import {listMissingGroupFields, listMissingTopicFields} from '../../domain/findings/alerts';
import type {Alert} from '../../domain/findings/alerts';
import type {Finding, GroupFinding} from '../../domain/findings/findings';
import {isOverTarget} from '../../domain/findings/risk';
import type {RiskFactor} from '../../domain/findings/risk';
import type {DrainResult} from '../../domain/recovery/recoveryTypes';
import type {AssumptionValues, Topic} from '../../domain/schemas';
import {formatCount, formatDuration, formatNumber, formatPercent} from '../formatting';
import {describeLagTrend, formatDrain, hasDistinctEstimates} from '../recovery/drainText';
import {describePartitions} from '../recovery/partitionText';
import {formatScoredFields} from './findingLabels';

function listTopicReasons(
  topic: Topic,
  factors: readonly RiskFactor[],
  assumptions: AssumptionValues,
): string[] {
  const reasons: string[] = [];
  const requiredPartitions = calculateRequiredPartitions(topic.peakMBps, assumptions);
  if (requiredPartitions !== null) {
    reasons.push(
      `Needs ${formatCount(requiredPartitions, 'partition')}, has ${formatNumber(topic.partitions)}.`,
    );
  }
  if (factors.includes('lowReplication') && topic.replicationFactor !== null) {
    reasons.push(`Only ${formatCount(topic.replicationFactor, 'replica')}.`);
  }
  if (factors.includes('partitionDecrease') && topic.proposedPartitions !== null) {
    reasons.push(`Cannot shrink to ${formatNumber(topic.proposedPartitions)}.`);
  }
  return reasons;
}

function describeEstimates({group, recovery}: GroupFinding): string | null {
  const {aggregate, assignment, isLowerBound} = recovery;
  if (aggregate === null || assignment === null) {
    return assignment?.kind === 'neverDrains' ? 'The slowest consumer never drains.' : null;
  }
  if (aggregate.kind === 'neverDrains') {
    return `Never drains. ${describeLagTrend(aggregate.lagGrowthRate, group.lag)}.`;
  }
  const aggregateText = formatDrain(aggregate, isLowerBound).toLowerCase();
  if (hasDistinctEstimates(recovery)) {
    const assignmentText =
      assignment.kind === 'drains'
        ? formatDrain(assignment, isLowerBound).toLowerCase()
        : 'but never';
    return `Drains in ${aggregateText} at even load, ${assignmentText} on the slowest consumer.`;
  }
  if (group.lag === 0) {
    return isLowerBound ? 'No lag on the partitions that report it.' : 'No lag.';
  }
  return `Drains in ${aggregateText}.`;
}

/** States the excess of a late `drain` that is displayed as equal to the target. */
function describeRoundedExcess(drain: DrainResult | null, targetMinutes: number): string | null {
  if (drain?.kind !== 'drains' || !isOverTarget(drain, targetMinutes)) {
    return null;
  }
  const targetSeconds = targetMinutes * 60;
  return formatDrain(drain) === formatDuration(targetSeconds)
    ? `Misses the target by ${formatDuration(drain.drainSeconds - targetSeconds)}.`
    : null;
}

function listGroupReasons(finding: GroupFinding, assumptions: AssumptionValues): string[] {
  const {assignment, idleConsumerCount} = finding.recovery;
  return [
    describeEstimates(finding),
    describeRoundedExcess(assignment, assumptions.recoveryTargetMinutes),
    idleConsumerCount > 0 ? `${formatCount(idleConsumerCount, 'idle consumer')}.` : null,
  ].filter(reason => reason !== null);
}

function describeMissingFields(finding: Finding): string {
  const fields =
    finding.entityType === 'topic'
      ? listMissingTopicFields(finding.topic)
      : listMissingGroupFields(finding.group);
  return `Missing ${formatScoredFields(fields)}.`;
}

/** Returns the reason for the score, as sentences with numbers. */
export function describeFinding(finding: Finding, assumptions: AssumptionValues): string {
  const reasons =
    finding.entityType === 'topic'
      ? listTopicReasons(finding.topic, finding.risk.factors, assumptions)
      : listGroupReasons(finding, assumptions);
  if (finding.alerts.includes('needsData')) {
    reasons.push(describeMissingFields(finding));
  }
  return reasons.join(' ');
}

function describeGrowth({growthPercent}: AssumptionValues): string[] {
  return growthPercent > 0 ? [`+${formatNumber(growthPercent)}% growth`] : [];
}

/** Lists the assumptions that the finding's score depends on. */
export function describeAssumptionsUsed(finding: Finding, assumptions: AssumptionValues): string {
  if (finding.entityType === 'group') {
    return `target ${formatNumber(assumptions.recoveryTargetMinutes)} min`;
  }
  return [
    `${formatNumber(calculateUsableMBps(assumptions), 4)} MB/s usable`,
    `RF ${assumptions.minReplication}`,
    ...describeGrowth(assumptions),
  ].join(', ');
}

export function describeAssumptions(assumptions: AssumptionValues): string {
  return [
    `${formatNumber(assumptions.perPartitionMBps)} MB/s per partition`,
    formatPercent(assumptions.targetUtilization),
    `${formatNumber(assumptions.recoveryTargetMinutes)} min`,
    `RF ${assumptions.minReplication}`,
    ...describeGrowth(assumptions),
  ].join(' · ');
}

function describeGroupAlert(alert: Alert, {group, recovery}: GroupFinding): string | undefined {
  switch (alert) {
    case 'dataExpires':
      return recovery.retentionDeadlineSeconds
        ? `Retention is reached in ${formatDuration(recovery.retentionDeadlineSeconds)}. retention.bytes is not modelled.`
        : 'The backlog is already as old as the retention. retention.bytes is not modelled.';
    case 'stalledPartition': {
      const partitionsText = describePartitions(group.snapshot?.stalledPartitions ?? []);
      return `The committed offset did not move on ${partitionsText.toLowerCase()}.`;
    }
    case 'noActiveConsumers':
      return 'The group has no members. If a job such as Flink reads without joining it, enter its consumer count.';
    case 'slowestConsumerOverTarget':
      return 'The score assumes even load, but one consumer has more than its share.';
    case 'unlinkedTopic':
      return `Add ${group.topicName} to plan this group's recovery.`;
    case 'sharedConsumers':
      return `The consumers of ${group.kafkaGroupId} also read other topics, so its rate here can change.`;
    default:
      return undefined;
  }
}

/** Returns the sentence that follows the alert's label. */
export function describeAlert(alert: Alert, finding: Finding): string | undefined {
  switch (alert) {
    case 'needsData':
      return `${describeMissingFields(finding)} The score may be too low.`;
    case 'singleReplica':
      return 'If a broker fails, its partitions go offline and their data can be lost.';
    case 'changedSinceApproval':
      return 'The proposal is no longer the one that was decided. Log a new decision.';
    default:
      return finding.entityType === 'group' ? describeGroupAlert(alert, finding) : undefined;
  }
}
