import {groupByKey} from '../../domain/groupByKey';
import {MAX_GROUP_ID_LENGTH, MAX_NOTES_LENGTH, MAX_RATE} from '../../domain/limits';
import {createGroup, createSubscription} from '../../domain/schemas';
import type {ConsumerGroup, Evidence, Snapshot, Subscription} from '../../domain/schemas';
import {compactOffset} from '../../domain/snapshots/offsets';
import {createSnapshot} from '../../domain/snapshots/snapshotRows';
import {MIN_INTERVAL_SECONDS} from '../../domain/snapshots/thresholds';
import {sumBy} from '../../domain/sumBy';
import {compareCodeUnits} from '../../domain/text';
import {visitItems} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import {createEvidence, describeRecord, findLatestTimestamp} from './mergedRecordEvidence';
import type {Version1Group, Version1Tables} from './schemas';

// Version 1 stores a Kafka group as one record per topic, named "group [topic]".

export type GroupMigration = {
  groups: ConsumerGroup[];
  /** The merged group of every version 1 record, by that record's id. */
  groupsByRecordId: Map<string, ConsumerGroup>;
  /** The values of merged records, as text. */
  evidence: Evidence[];
};

function getKafkaGroupId({kafkaGroupId, groupId, topicName}: Version1Group): string {
  const suffix = ` [${topicName}]`;
  const plainId = groupId.endsWith(suffix) ? groupId.slice(0, -suffix.length) : groupId;
  return (kafkaGroupId ?? (plainId || groupId)).slice(0, MAX_GROUP_ID_LENGTH);
}

/** Version 1 has no duration of a stall. It detected none over less than the minimum interval. */
function migrateSnapshot({
  partitions,
  stalledPartitions,
  ...fields
}: NonNullable<Version1Group['snapshot']>): Snapshot {
  const stalledSet = new Set(stalledPartitions);
  const stalls = partitions
    .filter(({partition}) => stalledSet.has(partition))
    .map(({partition, currentOffset}) => ({
      partition,
      offset: compactOffset(currentOffset),
      observedSeconds: MIN_INTERVAL_SECONDS,
      isConfirmed: true,
    }));
  return createSnapshot(partitions, {...fields, stalls});
}

function migrateSubscription(record: Version1Group): Subscription {
  const subscription = createSubscription(record);
  return record.snapshot === null
    ? subscription
    : {...subscription, snapshots: [migrateSnapshot(record.snapshot)]};
}

function findMaximum(values: readonly (number | null | undefined)[]): number | null {
  return values.reduce<number | null>(
    (max, value) => (typeof value === 'number' ? Math.max(max ?? 0, value) : max),
    null,
  );
}

function findMinimum(values: readonly (number | null)[]): number | null {
  return values.reduce(
    (min, value) => (value === null ? min : Math.min(min ?? value, value)),
    null,
  );
}

/**
 * A rate that was measured on one of several topics is only a part of the consumer's rate, so it
 * becomes unknown. Of typed rates, the lowest cannot make the group look faster than it is.
 */
function mergeRates(
  records: readonly Version1Group[],
): Pick<ConsumerGroup, 'perConsumerRate' | 'proposedPerConsumerRate'> {
  if (records.some(record => record.snapshot !== null && record.partitionProduceRates !== null)) {
    return {perConsumerRate: null, proposedPerConsumerRate: null};
  }
  const perConsumerRate = findMinimum(records.map(record => record.perConsumerRate));
  const plannedRate = findMinimum(
    records.map(record => record.proposedPerConsumerRate ?? record.perConsumerRate),
  );
  return {
    perConsumerRate,
    proposedPerConsumerRate: plannedRate === perConsumerRate ? null : plannedRate,
  };
}

function listDistinctTexts(records: readonly Version1Group[], field: 'owner' | 'notes'): string[] {
  return Array.from(new Set(records.map(record => record[field]))).filter(Boolean);
}

/** A group has one owner, so the others follow its notes. Evidence holds a note that does not fit. */
function mergeTexts(records: readonly Version1Group[]): Pick<ConsumerGroup, 'owner' | 'notes'> {
  const [owner = '', ...otherOwners] = listDistinctTexts(records, 'owner');
  const paragraphs = listDistinctTexts(records, 'notes').concat(
    otherOwners.length === 0 ? [] : `Other owners: ${otherOwners.join(', ')}`,
  );
  if (paragraphs.join('\n\n').length > MAX_NOTES_LENGTH) {
    paragraphs.push('More notes are under Evidence.');
  }
  const notes = paragraphs.reduce((text, paragraph) => {
    const longerText = text === '' ? paragraph : `${text}\n\n${paragraph}`;
    return longerText.length <= MAX_NOTES_LENGTH ? longerText : text;
  }, '');
  return {owner, notes};
}

/** A record counted the members on its topic, and its plan never removed those of other topics. */
function mergeConsumerCounts(
  records: readonly Version1Group[],
): Pick<ConsumerGroup, 'consumers' | 'proposedConsumers'> {
  const consumers = findMaximum(
    records.flatMap(record => [record.consumers, record.snapshot?.totalMemberCount]),
  );
  const plannedCount = findMaximum(records.map(record => record.proposedConsumers));
  return {
    consumers,
    proposedConsumers: (plannedCount ?? 0) > (consumers ?? 0) ? plannedCount : null,
  };
}

function sumProposedProduceRates(records: readonly Version1Group[]): number | null {
  const plannedRates = records.map(record => record.proposedProduceRate ?? record.produceRate);
  const totalRate = sumBy(plannedRates, rate => rate);
  return records.some(record => record.proposedProduceRate !== null) && !plannedRates.includes(null)
    ? Math.min(MAX_RATE, totalRate)
    : null;
}

/** `topicRecords` has the first of `records` on each topic. The group keeps `firstRecord`'s id. */
function mergeRecords(
  firstRecord: Version1Group,
  records: readonly Version1Group[],
  topicRecords: readonly Version1Group[],
): ConsumerGroup {
  return createGroup({
    ...firstRecord,
    ...mergeTexts(records),
    ...mergeConsumerCounts(records),
    ...(topicRecords.length > 1 && mergeRates(topicRecords)),
    groupId: getKafkaGroupId(firstRecord),
    subscriptions: topicRecords.map(migrateSubscription),
    proposedProduceRate: sumProposedProduceRates(topicRecords),
    assignor: topicRecords.find(record => record.assignor !== 'range')?.assignor,
  });
}

function hasCustomName(record: Version1Group): boolean {
  const groupId = getKafkaGroupId(record);
  return record.groupId !== groupId && record.groupId !== `${groupId} [${record.topicName}]`;
}

export function* migrateGroups(tables: Version1Tables): IncrementalTask<GroupMigration> {
  const groups: ConsumerGroup[] = [];
  const groupsByRecordId = new Map<string, ConsumerGroup>();
  const descriptions: Pick<Evidence, 'entityId' | 'text'>[] = [];

  function migrateGroup(firstRecord: Version1Group, records: Version1Group[]): ConsumerGroup {
    const recordsByTopicName = groupByKey(records, record => record.topicName);
    const hasSubscription = (record: Version1Group): boolean =>
      recordsByTopicName.get(record.topicName)?.[0] === record;
    for (const record of records.length > 1 ? records : records.filter(hasCustomName)) {
      const text = describeRecord(record, hasSubscription(record));
      descriptions.push({entityId: firstRecord.id, text});
    }
    return records.length > 1
      ? mergeRecords(firstRecord, records, records.filter(hasSubscription))
      : createGroup({
          ...firstRecord,
          groupId: getKafkaGroupId(firstRecord),
          subscriptions: [migrateSubscription(firstRecord)],
        });
  }

  // Sorted, so that the result does not depend on the row order.
  const sortedRecords = tables.groups
    .slice()
    .sort((left, right) => compareCodeUnits(left.groupId, right.groupId));
  const recordsByGroupId = groupByKey(sortedRecords, getKafkaGroupId);
  yield* visitItems(Array.from(recordsByGroupId.values()), records => {
    if (records[0] !== undefined) {
      const group = migrateGroup(records[0], records);
      groups.push(group);
      records.forEach(record => groupsByRecordId.set(record.id, group));
    }
  });
  const evidence = createEvidence(descriptions, findLatestTimestamp(tables));
  return {groups, groupsByRecordId, evidence};
}
