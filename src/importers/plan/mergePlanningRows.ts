import {MAX_RATE} from '../../domain/limits';
import {createSubscription} from '../../domain/schemas';
import type {ConsumerGroup, Subscription} from '../../domain/schemas';
import {sumBy} from '../../domain/sumBy';
import {formatList} from '../../presentation/formatting';
import type {ParsedGroup} from '../types';
import {applyPatch, createPatch} from './mergeFields';
import type {GroupMerge, PlanContext} from './types';

/** The fields that belong to the whole group, although each of its rows can state them. */
const SHARED_FIELD_LABELS = {
  consumers: 'consumers',
  proposedConsumers: 'proposed consumers',
  perConsumerRate: 'rate per consumer',
  proposedPerConsumerRate: 'proposed rate per consumer',
  assignor: 'assignor',
  owner: 'owner',
  notes: 'notes',
};
type SharedField = keyof typeof SHARED_FIELD_LABELS;
const SHARED_FIELDS = Object.keys(SHARED_FIELD_LABELS) as SharedField[];

function listStatedValues(rows: readonly ParsedGroup[], field: SharedField): unknown[] {
  return Array.from(new Set(rows.map(row => row[field] ?? ''))).filter(value => value !== '');
}

/** Each row proposes a rate for its own topic, and the group stores the total. */
function sumProposedProduceRates(
  rows: readonly ParsedGroup[],
  subscriptions: readonly Subscription[],
): number | null | undefined {
  if (rows.every(row => typeof row.proposedProduceRate !== 'number')) {
    return rows[0]?.proposedProduceRate;
  }
  const proposedRates = new Map(rows.map(row => [row.topicName, row.proposedProduceRate]));
  return Math.min(
    MAX_RATE,
    sumBy(subscriptions, item => proposedRates.get(item.topicName) ?? item.produceRate),
  );
}

function mergeSubscriptions(
  stored: Subscription[],
  rows: readonly ParsedGroup[],
  context: PlanContext,
): Subscription[] {
  if (stored.length === 0) {
    return rows.map(createSubscription);
  }
  const subscriptionsByName = new Map(stored.map(item => [item.topicName, item]));
  for (const row of rows.filter(({topicName}) => topicName !== '')) {
    const subscription = subscriptionsByName.get(row.topicName);
    subscriptionsByName.set(
      row.topicName,
      subscription
        ? {...subscription, ...createPatch(subscription, row, context)}
        : createSubscription(row),
    );
  }
  return Array.from(subscriptionsByName.values());
}

/** Applies the rows of a planning file about one group, which has one row per topic. */
export function mergePlanningRows(
  storedGroup: ConsumerGroup,
  rows: readonly ParsedGroup[],
  context: PlanContext,
): GroupMerge {
  const subscriptions = mergeSubscriptions(storedGroup.subscriptions, rows, context);
  const values: Record<string, unknown> = {
    subscriptions,
    proposedProduceRate: sumProposedProduceRates(rows, subscriptions),
  };
  const conflictLabels: string[] = [];
  for (const field of SHARED_FIELDS) {
    const statedValues = rows.length > 1 ? listStatedValues(rows, field) : [];
    values[field] = statedValues[0] ?? rows[0]?.[field];
    if (statedValues.length > 1) {
      conflictLabels.push(SHARED_FIELD_LABELS[field]);
    }
  }
  return {
    group: applyPatch(storedGroup, createPatch(storedGroup, values, context)),
    rows,
    notes:
      conflictLabels.length === 0
        ? []
        : [
            `Its rows differ in ${formatList(conflictLabels)}. A group has one value for all of its topics, so the first applies.`,
          ],
    needsInterval: false,
  };
}
