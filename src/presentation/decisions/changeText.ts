import type {ChangeBlocker} from '../../domain/decisions/changeBlockers';
import type {PlannedChange} from '../../domain/decisions/changePlan';
import type {ChangeField} from '../../domain/decisions/entityChanges';
import type {Change} from '../../domain/schemas';
import {formatMessageRate, formatNumber} from '../formatting';
import {PLATE_IDS} from '../plateIds';
import type {PlateId} from '../plateIds';

export const CHANGE_FIELD_LABELS: Record<ChangeField, string> = {
  partitions: 'Partitions',
  replicationFactor: 'Replication factor',
  consumers: 'Consumers',
  perConsumerRate: 'Rate per consumer',
  produceRate: 'Produce rate',
};

export function isRateField(field: ChangeField): boolean {
  return field === 'perConsumerRate' || field === 'produceRate';
}

/** Returns "Partitions from 6 to 8", or "Produce rate to 1,000 msgs/s" for an unknown value. */
export function describeChange({field, currentValue, proposedValue}: Change): string {
  const currentText = currentValue === null ? '' : ` from ${formatNumber(currentValue)}`;
  const proposedText = isRateField(field)
    ? formatMessageRate(proposedValue)
    : formatNumber(proposedValue);
  return `${CHANGE_FIELD_LABELS[field]}${currentText} to ${proposedText}`;
}

export const CHANGE_BLOCKER_DETAILS: Record<ChangeBlocker, {label: string; plateId: PlateId}> = {
  internalTopic: {label: 'This topic is internal to Kafka', plateId: PLATE_IDS.addingPartitions},
  partitionDecrease: {
    label: 'Kafka cannot reduce partitions',
    plateId: PLATE_IDS.partitionsCannotShrink,
  },
  belowMinInSyncReplicas: {
    label: 'Fewer replicas than min.insync.replicas',
    plateId: PLATE_IDS.acksAndMinIsr,
  },
};

/** Returns a sentence without its final period, or null when the change may run. */
export function describeExclusion({exclusion}: PlannedChange): string | null {
  if (exclusion === null) {
    return null;
  }
  return exclusion === 'rejected'
    ? 'The change was rejected'
    : CHANGE_BLOCKER_DETAILS[exclusion].label;
}
