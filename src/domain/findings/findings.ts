import type {RecoverySummary} from '../recovery/recoveryTypes';
import type {AssumptionValues, ConsumerGroup, Topic} from '../schemas';
import {listGroupAlerts, listTopicAlerts} from './alerts';
import type {Alert} from './alerts';
import {calculateGroupRisk, calculateTopicRisk} from './risk';
import type {BandCounts, Risk} from './risk';

type FindingBase = {
  /** The record's `id`. */
  id: string;
  /** The topic name or the group id. */
  name: string;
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
  attentionCount: number;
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
    owner: topic.owner,
    risk: calculateTopicRisk(topic, assumptions, 'review'),
    alerts: listTopicAlerts(topic, isChangedSinceApproval),
    topic,
  };
}

export function createGroupFinding(
  group: ConsumerGroup,
  recovery: RecoverySummary,
  assumptions: AssumptionValues,
  isChangedSinceApproval: boolean,
): GroupFinding {
  return {
    entityType: 'group',
    id: group.id,
    name: group.groupId,
    owner: group.owner,
    risk: calculateGroupRisk(recovery, group.owner, assumptions),
    alerts: listGroupAlerts(group, recovery, assumptions, isChangedSinceApproval),
    group,
    recovery,
  };
}

export function needsAttention(finding: Finding): boolean {
  return finding.risk.band !== 'low' || finding.alerts.length > 0;
}

export function countFindings(findings: readonly Finding[]): FindingCounts {
  const bandCounts: BandCounts = {critical: 0, high: 0, medium: 0, low: 0};
  const alertCounts: FindingCounts['alertCounts'] = {};
  let attentionCount = 0;
  for (const finding of findings) {
    bandCounts[finding.risk.band] += 1;
    if (needsAttention(finding)) {
      attentionCount += 1;
    }
    for (const alert of finding.alerts) {
      alertCounts[alert] = (alertCounts[alert] ?? 0) + 1;
    }
  }
  return {bandCounts, alertCounts, attentionCount};
}
