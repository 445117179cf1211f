import {getLowestFactor, getTopicHealth} from '../cluster/health';
import type {TopicHealth} from '../cluster/health';
import {isOverTarget} from '../recovery/drainFormula';
import type {RecoverySummary} from '../recovery/summarizeRecovery';
import type {EstimateInput, VerdictState} from '../recovery/verdict';
import type {ConsumerGroup, Topic} from '../schemas';
import {listUnlinkedTopicNames} from '../workspace/subscriptions';

/** In descending order of urgency. */
export const ALERTS = [
  'dataExpires',
  'stalledPartition',
  'noActiveConsumers',
  'offlinePartitions',
  'belowMinInSync',
  'nearRetention',
  'underReplicated',
  'missesIncidentTarget',
  'slowestConsumerOverTarget',
  'unreadTopic',
  'singleReplica',
  'busyHoursOverload',
  'sharedRack',
  'changedSinceApproval',
  'needsSnapshot',
  'needsData',
  'unlinkedTopic',
] as const;
export type Alert = (typeof ALERTS)[number];

/** The alerts that mean data loss or an outage. Summaries list them above the ranked findings. */
export const URGENT_ALERTS: readonly Alert[] = [
  'dataExpires',
  'stalledPartition',
  'noActiveConsumers',
  'offlinePartitions',
  'belowMinInSync',
];

/** The alerts that ask for an import, and report nothing wrong. */
export const MISSING_DATA_ALERTS: readonly Alert[] = [
  'needsSnapshot',
  'needsData',
  'unlinkedTopic',
];

const SCORED_TOPIC_FIELDS = ['peakMBps', 'replicationFactor'] as const;

/** A nullable field that a score depends on. */
export type ScoredField = (typeof SCORED_TOPIC_FIELDS)[number] | EstimateInput;

export function listMissingTopicFields(topic: Topic): ScoredField[] {
  return SCORED_TOPIC_FIELDS.filter(field => topic[field] === null);
}

/** The partition count behind each alert about replicas. */
export const HEALTH_ALERT_MEASURES: ReadonlyMap<Alert, keyof TopicHealth> = new Map([
  ['offlinePartitions', 'offlineCount'],
  ['belowMinInSync', 'belowMinInSyncCount'],
  ['underReplicated', 'underReplicatedCount'],
  ['sharedRack', 'sharedRackCount'],
]);

export function listTopicAlerts(topic: Topic, isChangedSinceApproval: boolean): Alert[] {
  const alerts: Alert[] = [];
  const health = getTopicHealth(topic);
  if (health !== null) {
    HEALTH_ALERT_MEASURES.forEach((measure, alert) => {
      if (health[measure] > 0) {
        alerts.push(alert);
      }
    });
  }
  if (getLowestFactor(topic) === 1) {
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

/** The states that only a later snapshot can settle. */
const UNSETTLED_STATES: readonly VerdictState['kind'][] = [
  'possiblyStalled',
  'tooEarly',
  'compactedBacklog',
];

export function listGroupAlerts(
  group: ConsumerGroup,
  recovery: RecoverySummary,
  isChangedSinceApproval: boolean,
): Alert[] {
  const {verdict, missingInputs, isNearRetention, unreadTopicNames} = recovery;
  const {state, drain, expiry, targetSeconds, targetAt, hasUnknownPartitions} = verdict;
  const isLateWithoutPoints =
    isOverTarget(drain, targetSeconds) &&
    !isOverTarget(recovery.scoredDrain, recovery.scoredTargetSeconds);
  const alerts: (Alert | false)[] = [
    expiry !== null && 'dataExpires',
    state.kind === 'stalled' && 'stalledPartition',
    state.kind === 'noConsumers' && 'noActiveConsumers',
    isNearRetention && expiry === null && 'nearRetention',
    isLateWithoutPoints && targetAt !== undefined && 'missesIncidentTarget',
    // The score of a group that is known only by its totals assumes an even load.
    isLateWithoutPoints && targetAt === undefined && 'slowestConsumerOverTarget',
    (state.kind === 'dependsOnCurve' || state.kind === 'fallsBehindAgain') && 'busyHoursOverload',
    unreadTopicNames.length > 0 && 'unreadTopic',
    isChangedSinceApproval && 'changedSinceApproval',
    UNSETTLED_STATES.includes(state.kind) && 'needsSnapshot',
    state.kind === 'noConsumers' && !state.isConfirmed && 'needsSnapshot',
    (missingInputs.length > 0 || hasUnknownPartitions || state.kind === 'unknownDeadline') &&
      'needsData',
    listUnlinkedTopicNames(group).length > 0 && 'unlinkedTopic',
  ];
  return alerts.filter(alert => alert !== false);
}
