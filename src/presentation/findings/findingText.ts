import {calculateRequiredPartitions, calculateUsableMBps} from '../../domain/capacity/capacity';
import {getHighestFactor, getLowestFactor} from '../../domain/cluster/health';
import {listMissingTopicFields} from '../../domain/findings/alerts';
import type {Alert} from '../../domain/findings/alerts';
import type {Finding} from '../../domain/findings/findings';
import type {RiskFactor} from '../../domain/findings/risk';
import type {AssumptionValues, Topic} from '../../domain/schemas';
import {describeHealthAlert} from '../cluster/healthText';
import {formatCount, formatNumber, formatPercent} from '../formatting';
import {formatScoredFields} from './findingLabels';
import {describeGroupAlert, describeMissingGroupData, listGroupReasons} from './groupFindingText';

function listTopicReasons(
  topic: Topic,
  factors: readonly RiskFactor[],
  assumptions: AssumptionValues,
): string[] {
  const reasons: string[] = [];
  const requiredPartitions = calculateRequiredPartitions(topic.peakMBps, assumptions);
  if (requiredPartitions !== null && !factors.includes('tooFewPartitions')) {
    reasons.push(`${formatCount(topic.partitions, 'partition is', 'partitions are')} enough.`);
  } else if (requiredPartitions !== null) {
    reasons.push(
      `Needs ${formatCount(requiredPartitions, 'partition')}, has ${formatNumber(topic.partitions)}.`,
    );
  }
  const lowestFactor = getLowestFactor(topic);
  if (factors.includes('lowReplication') && lowestFactor !== null) {
    const scope = lowestFactor === getHighestFactor(topic) ? '' : ' on some partitions';
    reasons.push(`Only ${formatCount(lowestFactor, 'replica')}${scope}.`);
  }
  if (factors.includes('partitionDecrease') && topic.proposedPartitions !== null) {
    reasons.push(`Cannot shrink to ${formatNumber(topic.proposedPartitions)}.`);
  }
  return reasons;
}

function describeMissingFields(finding: Finding): string {
  return finding.entityType === 'topic'
    ? `Missing ${formatScoredFields(listMissingTopicFields(finding.topic))}.`
    : describeMissingGroupData(finding);
}

/** Returns the reason for the score, as sentences with numbers. */
export function describeFinding(finding: Finding, assumptions: AssumptionValues): string {
  const reasons =
    finding.entityType === 'topic'
      ? listTopicReasons(finding.topic, finding.risk.factors, assumptions)
      : listGroupReasons(finding);
  if (finding.entityType === 'topic' && finding.alerts.includes('needsData')) {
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

/** Returns the sentence that follows the alert's label. */
export function describeAlert(alert: Alert, finding: Finding, now: Date): string | undefined {
  switch (alert) {
    case 'needsData':
      return `${describeMissingFields(finding)} The score may be too low.`;
    case 'offlinePartitions':
    case 'belowMinInSync':
    case 'underReplicated':
    case 'sharedRack':
      return `${describeHealthAlert(alert, [finding])}, as of the latest topic description.`;
    case 'singleReplica':
      return 'If a broker fails, its partitions go offline and their data can be lost.';
    case 'changedSinceApproval':
      return 'The proposal is no longer the one that was decided. Log a new decision.';
    default:
      return finding.entityType === 'group' ? describeGroupAlert(alert, finding, now) : undefined;
  }
}
