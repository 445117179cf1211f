import type {RecoverySummary} from '../recovery/summarizeRecovery';
import type {AssumptionValues, ConsumerGroup, Topic} from '../schemas';
import {listGroupAlerts, listTopicAlerts, MISSING_DATA_ALERTS} from './alerts';
import type {Alert} from './alerts';
import {calculateGroupRisk, calculateTopicRisk} from './risk';
import type {BandCounts, Risk} from './risk';

type FindingBase = {
  /** The record's `id`. */
  id: string;
  /** The topic name or the group id. */
  name: string;
  /** The sort key, computed once instead of in each comparison. */
  lowercaseName: string;
  owner: string;
  risk: Risk;
  alerts: readonly Alert[];
};

export type TopicFinding = FindingBase & {entityType: 'topic'; topic: Topic};
export type GroupFinding = FindingBase & {
  entityType: 'group';
  group: ConsumerGroup;
  /** For the `current` scenario. */
  recovery: RecoverySummary;
};

/** A record with its derived risk and alerts. */
export type Finding = TopicFinding | GroupFinding;

export type FindingCounts = {
  bandCounts: BandCounts;
  alertCounts: Partial<Record<Alert, number>>;
  /** Records at medium risk or above, plus `alertOnlyCount`. */
  attentionCount: number;
  /** Records at low risk with an alert that is not about missing data. */
  alertOnlyCount: number;
  /** Records that need no attention, but lack data. */
  missingDataCount: number;
};

export function createTopicFinding(
  topic: Topic,
  assumptions: AssumptionValues,
  isChangedSinceApproval: boolean,
): TopicFinding {
  return {
    entityType: 'topic',
    id: topic.id,
    name: topic.name,
    lowercaseName: topic.name.toLowerCase(),
    owner: topic.owner,
    risk: calculateTopicRisk(topic, assumptions, 'review'),
    alerts: listTopicAlerts(topic, isChangedSinceApproval),
    topic,
  };
}

export function createGroupFinding(
  group: ConsumerGroup,
  recovery: RecoverySummary,
  isChangedSinceApproval: boolean,
): GroupFinding {
  return {
    entityType: 'group',
    id: group.id,
    name: group.groupId,
    lowercaseName: group.groupId.toLowerCase(),
    owner: group.owner,
    risk: calculateGroupRisk(recovery, group.owner),
    alerts: listGroupAlerts(group, recovery, isChangedSinceApproval),
    group,
    recovery,
  };
}

export function needsAttention(finding: Finding): boolean {
  return (
    finding.risk.band !== 'low' ||
    finding.alerts.some(alert => !MISSING_DATA_ALERTS.includes(alert))
  );
}

export function onlyLacksData(finding: Finding): boolean {
  return finding.alerts.length > 0 && !needsAttention(finding);
}

export function countBands(findings: readonly Finding[]): BandCounts {
  const bandCounts: BandCounts = {critical: 0, high: 0, medium: 0, low: 0};
  for (const finding of findings) {
    bandCounts[finding.risk.band] += 1;
  }
  return bandCounts;
}

export function countFindings(findings: readonly Finding[]): FindingCounts {
  const bandCounts: BandCounts = {critical: 0, high: 0, medium: 0, low: 0};
  const alertCounts: FindingCounts['alertCounts'] = {};
  let alertOnlyCount = 0;
  let missingDataCount = 0;
  findings.forEach(finding => {
    const {risk, alerts} = finding;
    bandCounts[risk.band] += 1;
    if (alerts.length === 0) {
      return;
    }
    alerts.forEach(alert => {
      alertCounts[alert] = (alertCounts[alert] ?? 0) + 1;
    });
    if (!needsAttention(finding)) {
      missingDataCount += 1;
    } else if (risk.band === 'low') {
      alertOnlyCount += 1;
    }
  });
  const attentionCount = findings.length - bandCounts.low + alertOnlyCount;
  return {bandCounts, alertCounts, attentionCount, alertOnlyCount, missingDataCount};
}
