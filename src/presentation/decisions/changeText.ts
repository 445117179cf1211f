import {findMovedKeyFraction, mayDeleteData} from '../../domain/decisions/changeDirection';
import type {RetentionChange} from '../../domain/decisions/changeDirection';
import type {ChangeBlocker} from '../../domain/decisions/changeKinds';
import type {ChangeState} from '../../domain/decisions/changeStatus';
import {hasSameTarget} from '../../domain/decisions/entityChanges';
import type {TextDifference} from '../../domain/decisions/textDifferences';
import {UNLIMITED_RETENTION} from '../../domain/schemas';
import type {Change, ChangeField} from '../../domain/schemas';
import {
  formatBytes,
  formatCount,
  formatList,
  formatMessageRate,
  formatNumber,
  formatPercent,
  formatRetention,
  formatTruncatedList,
} from '../formatting';
import {PLATE_IDS} from '../plateIds';
import type {PlateId} from '../plateIds';
import {describePlanAction, describePlanEffect} from '../reassignment/goalText';

/** The wording of one `field`. Methods are bivariant, so each entry is a `ChangeText` of any change. */
interface ChangeText<Kind extends Change = Change> {
  label: string;
  /** Returns the value with its unit: "8", "500 msgs/s". */
  formatValue(value: Kind['proposedValue']): string;
  /** Completes "Change orders.v1 to": "8 partitions". */
  describeTarget(value: Kind['proposedValue']): string;
  /** Returns a consequence that an approver must know, as a sentence without its period. */
  describeEffect?(change: Kind): string | null;
}

const MAX_LISTED_TOPIC_COUNT = 5;

function formatSizeLimit(byteCount: number): string {
  return byteCount === UNLIMITED_RETENTION ? 'Unlimited' : formatBytes(byteCount);
}

function describeDataDeletion(change: RetentionChange): string | null {
  if (!mayDeleteData(change)) {
    return null;
  }
  return change.currentValue === null ? 'May delete data for good' : 'Deletes data for good';
}

function describeTopicSettings({proposedValue: settings}: Change<'creation'>): string | null {
  const texts = [
    settings.replicationFactor !== null && formatCount(settings.replicationFactor, 'replica'),
    settings.minInSyncReplicas !== null && `at least ${settings.minInSyncReplicas} in sync`,
    settings.retentionHours !== null &&
      CHANGE_TEXTS.retentionHours.describeTarget(settings.retentionHours),
    settings.retentionBytes !== null &&
      CHANGE_TEXTS.retentionBytes.describeTarget(settings.retentionBytes),
    settings.cleanupPolicy !== null && `the policy ${settings.cleanupPolicy}`,
  ].filter(text => text !== false);
  return texts.length === 0 ? null : `With ${formatList(texts)}`;
}

function describeTopicRates({topicValues}: Change): string | null {
  const rates = topicValues.map(
    ({topicName, proposedValue}) => `${topicName} ${formatMessageRate(proposedValue)}`,
  );
  return rates.length > 1
    ? `By topic: ${formatTruncatedList(rates, MAX_LISTED_TOPIC_COUNT)}`
    : null;
}

const CHANGE_TEXTS: {[Field in ChangeField]: ChangeText<Change<Field>>} = {
  creation: {
    label: 'New topic',
    formatValue: settings => formatCount(settings.partitions, 'partition'),
    describeTarget: settings => formatCount(settings.partitions, 'partition'),
    describeEffect: describeTopicSettings,
  },
  partitions: {
    label: 'Partitions',
    formatValue: formatNumber,
    describeTarget: count => formatCount(count, 'partition'),
    describeEffect(change) {
      const fraction = findMovedKeyFraction(change);
      return fraction === null ? null : `Moves ${formatPercent(fraction)} of keys`;
    },
  },
  brokerCount: {
    label: 'Brokers',
    formatValue: formatNumber,
    describeTarget: count => formatCount(count, 'broker'),
  },
  replicationFactor: {
    label: 'Replication factor',
    formatValue: formatNumber,
    describeTarget: count => formatCount(count, 'replica'),
  },
  retentionHours: {
    label: 'Retention',
    formatValue: formatRetention,
    describeTarget: hours =>
      hours === UNLIMITED_RETENTION
        ? 'unlimited retention'
        : `a retention of ${formatRetention(hours)}`,
    describeEffect: describeDataDeletion,
  },
  retentionBytes: {
    label: 'Size limit per partition',
    formatValue: formatSizeLimit,
    describeTarget: byteCount =>
      byteCount === UNLIMITED_RETENTION
        ? 'no size limit'
        : `${formatBytes(byteCount)} per partition`,
    describeEffect: describeDataDeletion,
  },
  reassignment: {
    label: 'Reassignment',
    formatValue: describePlanAction,
    describeTarget: ({partitionCount}) =>
      `a new placement of ${formatCount(partitionCount, 'partition')}`,
    describeEffect: change => describePlanEffect(change.proposedValue),
  },
  consumers: {
    label: 'Consumers',
    formatValue: formatNumber,
    describeTarget: count => formatCount(count, 'consumer'),
  },
  assignor: {
    label: 'Assignor',
    formatValue: assignor => assignor,
    describeTarget: assignor => `the ${assignor} assignor`,
    describeEffect: () => 'Needs a rolling restart',
  },
  perConsumerRate: {
    label: 'Rate per consumer',
    formatValue: formatMessageRate,
    describeTarget: rate => `${formatMessageRate(rate)} per consumer`,
  },
  produceRate: {
    label: 'Produce rate',
    formatValue: formatMessageRate,
    describeTarget: rate => `a produce rate of ${formatMessageRate(rate)}`,
    describeEffect: describeTopicRates,
  },
  skip: {
    label: 'Skipped messages',
    formatValue: ({messageCount}) => formatNumber(messageCount),
    describeTarget: ({messageCount}) => `skip ${formatCount(messageCount, 'message')}`,
    describeEffect: ({proposedValue: {targets}}) =>
      `Never processes these messages on ${formatCount(targets.length, 'partition')}`,
  },
};

export function getChangeText(field: ChangeField): ChangeText {
  return CHANGE_TEXTS[field];
}

/** Returns "Partitions from 6 to 8", or "Produce rate to 1,000 msgs/s" for an unknown value. */
export function describeChange({field, currentValue, proposedValue}: Change): string {
  const {label, formatValue} = getChangeText(field);
  if (field === 'creation') {
    return `${label} of ${formatValue(proposedValue)}`;
  }
  if (field === 'skip') {
    return `${label}: ${formatValue(proposedValue)}`;
  }
  const currentText = currentValue === null ? '' : ` from ${formatValue(currentValue)}`;
  return `${label}${currentText} to ${formatValue(proposedValue)}`;
}

/** Names the changed entity unless it is `contextEntityId`: "orders.v1: Partitions from 6 to 8". */
export function describeChangeInContext(change: Change, contextEntityId: string | null): string {
  const prefix = change.entityId === contextEntityId ? '' : `${change.entityName}: `;
  return prefix + describeChange(change);
}

export function describeChangeEffect(change: Change): string | null {
  return getChangeText(change.field).describeEffect?.(change) ?? null;
}

/** A value of several settings is formatted by one of them, so its effect tells two such apart. */
function describeEdit(change: Change, previousChange: Change): string {
  const {formatValue} = getChangeText(change.field);
  const valueText = formatValue(change.proposedValue);
  const previousText = formatValue(previousChange.proposedValue);
  return valueText === previousText
    ? ['edited', describeChangeEffect(change)].filter(Boolean).join('. ')
    : `now ${valueText}, was ${previousText}`;
}

/** Returns a sentence: "Partitions: now 40, was 20." */
export function describeTextDifference(difference: TextDifference): string {
  const {change} = difference;
  const {label} = getChangeText(change.field);
  switch (difference.kind) {
    case 'added':
      return `Added: ${describeChange(change)}.`;
    case 'removed':
      return `Removed: ${describeChange(change)}.`;
    case 'edited':
      return hasSameTarget(change, difference.previousChange)
        ? `${label}: now for another name or topic.`
        : `${label}: ${describeEdit(change, difference.previousChange)}.`;
  }
}

/** `label` is a sentence without its period. */
export const CHANGE_BLOCKER_DETAILS: Record<ChangeBlocker, {label: string; plateId: PlateId}> = {
  offsetsOutsideLog: {
    label: 'The latest snapshot does not have these offsets',
    plateId: PLATE_IDS.resettingOffsets,
  },
  internalTopic: {label: 'This topic is internal to Kafka', plateId: PLATE_IDS.addingPartitions},
  unreadData: {
    label: 'It might delete data that a group has not read',
    plateId: PLATE_IDS.lagOutlivesRetention,
  },
  partitionDecrease: {
    label: 'Kafka cannot reduce partitions',
    plateId: PLATE_IDS.partitionsCannotShrink,
  },
  belowMinInSyncReplicas: {
    label: 'Fewer replicas than min.insync.replicas',
    plateId: PLATE_IDS.acksAndMinIsr,
  },
  belowReplicationFactor: {
    label: 'Fewer brokers than a topic has replicas',
    plateId: PLATE_IDS.changingReplication,
  },
  planOutdated: {
    label: 'The cluster has changed since this plan was made',
    plateId: PLATE_IDS.changingReplication,
  },
  replicationNotAccepted: {
    label: 'The plan includes a replication change that is not accepted',
    plateId: PLATE_IDS.changingReplication,
  },
  compactedTopic: {
    label: 'Retention has no effect on a compacted topic',
    plateId: PLATE_IDS.logCompaction,
  },
};

/** Returns why a proposal will not run, as a sentence without its period, or null when it may. */
export function describeExclusion({status, blocker}: ChangeState): string | null {
  if (blocker !== null) {
    return CHANGE_BLOCKER_DETAILS[blocker].label;
  }
  return status === 'rejected' ? 'The change was rejected' : null;
}
