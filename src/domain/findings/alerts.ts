import type {RecoverySummary} from '../recovery/recoveryTypes';
import type {AssumptionValues, ConsumerGroup, Topic} from '../schemas';
import {isOverTarget} from './risk';

/** In descending order of urgency. */
export const ALERTS = [
  'dataExpires',
  'stalledPartition',
  'noActiveConsumers',
  'slowestConsumerOverTarget',
  'singleReplica',
  'changedSinceApproval',
  'needsData',
  'unlinkedTopic',
  'sharedConsumers',
] as const;
export type Alert = (typeof ALERTS)[number];

const SCORED_TOPIC_FIELDS = ['peakMBps', 'replicationFactor'] as const;
const SCORED_GROUP_FIELDS = ['consumers', 'perConsumerRate', 'produceRate', 'lag'] as const;

/** A nullable field that a score depends on. */
export type ScoredField = (typeof SCORED_TOPIC_FIELDS | typeof SCORED_GROUP_FIELDS)[number];

export function listMissingTopicFields(topic: Topic): ScoredField[] {
  return SCORED_TOPIC_FIELDS.filter(field => topic[field] === null);
}

export function listMissingGroupFields(group: ConsumerGroup): ScoredField[] {
  return SCORED_GROUP_FIELDS.filter(field => group[field] === null);
}

export function listTopicAlerts(topic: Topic, isChangedSinceApproval: boolean): Alert[] {
  const alerts: Alert[] = [];
  if (topic.replicationFactor === 1) {
    alerts.push('singleReplica');
  }
  if (isChangedSinceApproval) {
    alerts.push('changedSinceApproval');
  }
  if (listMissingTopicFields(topic).length > 0) {
    alerts.push('needsData');
  }
  return alerts;
}

/** Returns true when only the assignment estimate is over the target, so the score omits it. */
function isOnlySlowestConsumerOverTarget(
  {aggregate, assignment}: RecoverySummary,
  recoveryTargetMinutes: number,
): boolean {
  return (
    assignment !== null &&
    isOverTarget(assignment, recoveryTargetMinutes) &&
    (aggregate === null || !isOverTarget(aggregate, recoveryTargetMinutes))
  );
}

export function listGroupAlerts(
  group: ConsumerGroup,
  recovery: RecoverySummary,
  assumptions: AssumptionValues,
  isChangedSinceApproval: boolean,
): Alert[] {
  const alerts: Alert[] = [];
  if (recovery.retentionDeadlineSeconds !== null) {
    alerts.push('dataExpires');
  }
  if (group.snapshot !== null && group.snapshot.stalledPartitions.length > 0) {
    alerts.push('stalledPartition');
  }
  if (group.consumers === 0) {
    alerts.push('noActiveConsumers');
  }
  if (isOnlySlowestConsumerOverTarget(recovery, assumptions.recoveryTargetMinutes)) {
    alerts.push('slowestConsumerOverTarget');
  }
  if (isChangedSinceApproval) {
    alerts.push('changedSinceApproval');
  }
  if (listMissingGroupFields(group).length > 0) {
    alerts.push('needsData');
  }
  if (group.topicId === null) {
    alerts.push('unlinkedTopic');
  }
  if (group.kafkaGroupId !== null) {
    alerts.push('sharedConsumers');
  }
  return alerts;
}
