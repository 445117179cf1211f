import {formatMessageRate, formatNumber} from '../formatting';
import type {Change} from '../schemas';
import type {ChangeField} from './entityChanges';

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
