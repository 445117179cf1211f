import type {ConsumerGroup, Topic} from '../../domain/schemas';
import type {EntityType} from '../../domain/schemas/fields';
import {createItemPass, runPasses} from '../../tasks/passes';
import type {Pass} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import {SPREADSHEET_FIELDS} from '../formats/spreadsheet/fields';
import type {FieldName, SpreadsheetField} from '../formats/spreadsheet/fields';
import type {Draft} from './types';

/** A stored value, or a topic of a group, that Replace removes. */
export type ClearedValue = {recordName: string; field: SpreadsheetField; value: unknown};

type FieldValues = Partial<Record<FieldName, unknown>>;

function isEmptyValue(value: unknown): boolean {
  return value === null || value === '';
}

function compareFields(
  recordName: string,
  entityType: EntityType,
  stored: FieldValues,
  record: FieldValues,
): ClearedValue[] {
  return SPREADSHEET_FIELDS[entityType]
    .filter(({name}) => isEmptyValue(record[name]) && !isEmptyValue(stored[name]))
    .map(field => ({recordName, field, value: stored[field.name]}));
}

function compareGroups(stored: ConsumerGroup, record: ConsumerGroup): ClearedValue[] {
  const {groupId, subscriptions} = stored;
  const subscriptionsByName = new Map(record.subscriptions.map(item => [item.topicName, item]));
  return compareFields(groupId, 'group', stored, record).concat(
    subscriptions.flatMap(subscription => {
      const {topicName} = subscription;
      const name = subscriptions.length > 1 ? `${groupId} on ${topicName}` : groupId;
      return compareFields(
        name,
        'group',
        subscription,
        subscriptionsByName.get(topicName) ?? {topicName: null},
      );
    }),
  );
}

export function* listClearedValues(
  topicDrafts: readonly Draft<Topic>[],
  groupDrafts: readonly Draft<ConsumerGroup>[],
): IncrementalTask<ClearedValue[]> {
  const clearedValues: ClearedValue[] = [];

  function createComparisonPass<Row>(
    drafts: readonly Draft<Row>[],
    compareRecords: (stored: Row, record: Row) => ClearedValue[],
  ): Pass {
    return createItemPass(
      () => drafts,
      ({stored, record}) => {
        if (stored !== undefined && stored !== record) {
          clearedValues.push(...compareRecords(stored, record));
        }
      },
    );
  }

  yield* runPasses([
    createComparisonPass(topicDrafts, (stored, record) =>
      compareFields(stored.name, 'topic', stored, record),
    ),
    createComparisonPass(groupDrafts, compareGroups),
  ]);
  return clearedValues;
}
