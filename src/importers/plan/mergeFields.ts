import type {ConsumerGroup, Subscription, Topic} from '../../domain/schemas';
import {isPlanningFile} from '../validateRecords';
import type {PlanContext} from './types';

type FieldValues = Record<string, unknown>;

/** `isUsuallyIncrease` gives the direction of a proposal whose current value was unknown. */
const PROPOSALS = [
  {field: 'partitions', proposedField: 'proposedPartitions', isUsuallyIncrease: true},
  {field: 'replicationFactor', proposedField: 'proposedReplicationFactor', isUsuallyIncrease: true},
  {field: 'consumers', proposedField: 'proposedConsumers', isUsuallyIncrease: true},
  {field: 'perConsumerRate', proposedField: 'proposedPerConsumerRate', isUsuallyIncrease: true},
  {field: 'produceRate', proposedField: 'proposedProduceRate', isUsuallyIncrease: false},
];

/** The value that an empty cell stands for, where it is not null. */
const EMPTY_VALUES: FieldValues = {owner: '', notes: '', assignor: 'range'};

/** An empty cell never clears these fields. */
const REQUIRED_FIELDS = new Set(['partitions', 'topicName']);

/**
 * Returns the values of `row` for the fields of `stored`. An empty cell clears its field only when
 * a planning file replaces the record; in tool output it means that the value is unknown.
 */
export function createPatch<Row extends Topic | ConsumerGroup | Subscription>(
  stored: Row,
  row: FieldValues,
  {parsed, options}: PlanContext,
): Partial<Row> {
  const clearsEmptyFields = options.mode === 'replace' && isPlanningFile(parsed.kind);
  const patch: FieldValues = {};
  for (const field in row) {
    const value = row[field];
    if (value === undefined || !(field in stored)) {
      continue;
    }
    if (value !== null) {
      patch[field] = value;
    } else if (clearsEmptyFields && !REQUIRED_FIELDS.has(field)) {
      patch[field] = EMPTY_VALUES[field] ?? null;
    }
  }
  return patch as Partial<Row>;
}

/** Clears each proposal of `record` that equals its current value, or is an increase now passed. */
export function clearReachedProposals(record: FieldValues, stored?: FieldValues): void {
  PROPOSALS.forEach(({field, proposedField, isUsuallyIncrease}) => {
    const proposedValue = record[proposedField];
    const currentValue = record[field];
    if (typeof proposedValue !== 'number' || typeof currentValue !== 'number') {
      return;
    }
    const storedValue = stored?.[field];
    const wasIncrease =
      proposedValue === stored?.[proposedField] &&
      (typeof storedValue === 'number' ? proposedValue > storedValue : isUsuallyIncrease);
    if (currentValue === proposedValue || (wasIncrease && currentValue > proposedValue)) {
      record[proposedField] = null;
    }
  });
}

function isEqualValue(left: unknown, right: unknown): boolean {
  return (
    left === right || (typeof left === 'object' && JSON.stringify(left) === JSON.stringify(right))
  );
}

/** Returns `stored` itself when `patch` changes nothing. */
export function applyPatch<Row extends Topic | ConsumerGroup>(
  stored: Row,
  patch: Partial<Row>,
): Row {
  const record = Object.assign({}, stored, patch);
  clearReachedProposals(record, stored);
  for (const field in patch) {
    if (!isEqualValue(record[field], stored[field])) {
      return record;
    }
  }
  return stored;
}
