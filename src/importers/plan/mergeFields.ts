import {clearRedundantProposals} from '../../domain/decisions/entityChanges';
import {isSameValue} from '../../domain/isSameValue';
import type {ConsumerGroup, Subscription, Topic} from '../../domain/schemas';
import {isPlanningFile} from '../validateRecords';
import type {PlanContext} from './types';

type FieldValues = Record<string, unknown>;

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

/** Returns `stored` itself when `patch` changes nothing. */
export function applyPatch<Row extends Topic | ConsumerGroup>(
  stored: Row,
  patch: Partial<Row>,
): Row {
  const entityType = 'groupId' in stored ? 'group' : 'topic';
  const merged = Object.assign({}, stored, patch);
  // A stored proposal is left to the store, which also sees the placement that the import brings.
  const setsProposal = Object.keys(patch).some(field => field.startsWith('proposed'));
  const record = setsProposal ? clearRedundantProposals<Row>(entityType, merged) : merged;
  for (const field in patch) {
    if (!isSameValue(record[field], stored[field])) {
      return record;
    }
  }
  return stored;
}
