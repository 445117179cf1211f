import {PLATE_IDS} from './plateIds';
import type {PlateId} from './plateIds';
import type {RecoverySummary} from './recoveryTypes';
import {isOverTarget} from './risk';
import type {AssumptionValues, ConsumerGroup, Topic} from './schemas';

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

export const ALERT_DETAILS: Record<Alert, {label: string; plateId: PlateId | null}> = {
  dataExpires: {label: 'Unread data expires', plateId: PLATE_IDS.lagOutlivesRetention},
  stalledPartition: {label: 'Stalled partition', plateId: PLATE_IDS.stalledPartitions},
  noActiveConsumers: {label: 'No active consumers', plateId: PLATE_IDS.lagIncident},
  slowestConsumerOverTarget: {
    label: 'Slowest consumer misses the target',
    plateId: PLATE_IDS.unevenAssignment,
  },
  singleReplica: {label: 'Single replica', plateId: PLATE_IDS.brokerLoss},
  changedSinceApproval: {label: 'Changed since approval', plateId: null},
  needsData: {label: 'Needs data', plateId: PLATE_IDS.ratesFromSnapshots},
  unlinkedTopic: {label: 'Unlinked topic', plateId: null},
  sharedConsumers: {label: 'Shares consumers with other topics', plateId: PLATE_IDS.assignors},
};

/** Returns the user-visible names of the unknown values that the topic's score depends on. */
export function listMissingTopicFields(topic: Topic): string[] {
  const labels: string[] = [];
  if (topic.peakMBps === null) {
    labels.push('peak throughput');
  }
  if (topic.replicationFactor === null) {
    labels.push('replication factor');
  }
  return labels;
}

/** Returns the user-visible names of the unknown values that the group's score depends on. */
export function listMissingGroupFields(group: ConsumerGroup): string[] {
  const labels: string[] = [];
  if (group.consumers === null) {
    labels.push('consumers');
  }
  if (group.perConsumerRate === null) {
    labels.push('rate per consumer');
  }
  if (group.produceRate === null) {
    labels.push('produce rate');
  }
  if (group.lag === null) {
    labels.push('lag');
  }
  return labels;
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
