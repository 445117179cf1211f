import {groupByKey} from '../../domain/groupByKey';
import {
  MAX_EVIDENCE_LENGTH,
  MAX_GROUP_ID_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_RATE,
} from '../../domain/limits';
import {createGroup, createSubscription} from '../../domain/schemas';
import type {ConsumerGroup, Evidence, Snapshot, Subscription} from '../../domain/schemas';
import {compactOffset} from '../../domain/snapshots/offsets';
import {createSnapshot} from '../../domain/snapshots/snapshotRows';
import {MIN_INTERVAL_SECONDS} from '../../domain/snapshots/thresholds';
import {sumBy} from '../../domain/sumBy';
import {compareCodeUnits} from '../../domain/text';
import {visitItems} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import type {Version1Tables} from './schemas';

// Version 1 stores a Kafka group as one record per topic, named "group [topic]".

type GroupRecord = Version1Tables['groups'][number];

export type GroupMigration = {
  groups: ConsumerGroup[];
  /** The merged group of every version 1 record, by that record's id. */
  groupsByRecordId: Map<string, ConsumerGroup>;
  /** The values of merged records, as text. */
  evidence: Evidence[];
};

const RECORD_FIELD_LABELS = {
  topicName: 'Topic',
  consumers: 'Consumers',
  proposedConsumers: 'Proposed consumers',
  perConsumerRate: 'Rate per consumer',
  proposedPerConsumerRate: 'Proposed rate per consumer',
  produceRate: 'Produce rate',
  proposedProduceRate: 'Proposed produce rate',
  lag: 'Lag',
  assignor: 'Assignor',
  owner: 'Owner',
  notes: 'Notes',
};

function getKafkaGroupId({kafkaGroupId, groupId, topicName}: GroupRecord): string {
  const suffix = ` [${topicName}]`;
  const plainId = groupId.endsWith(suffix) ? groupId.slice(0, -suffix.length) : groupId;
  return (kafkaGroupId ?? (plainId || groupId)).slice(0, MAX_GROUP_ID_LENGTH);
}

/** Version 1 has no duration of a stall. It detected none over less than the minimum interval. */
function migrateSnapshot({
  partitions,
  stalledPartitions,
  ...fields
}: NonNullable<GroupRecord['snapshot']>): Snapshot {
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

function migrateSubscription(record: GroupRecord): Subscription {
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
  records: readonly GroupRecord[],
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

/** A group has one owner, so the others follow its notes. Evidence holds what does not fit. */
function joinDistinctNotes(records: readonly GroupRecord[]): string {
  const notes = Array.from(new Set(records.map(record => record.notes))).filter(Boolean);
  const [, ...otherOwners] = Array.from(new Set(records.map(record => record.owner))).filter(
    Boolean,
  );
  if (otherOwners.length > 0) {
    notes.push(`Other owners: ${otherOwners.join(', ')}`);
  }
  const joinedNotes = notes.join('\n\n');
  return joinedNotes.length <= MAX_NOTES_LENGTH ? joinedNotes : (notes[0] ?? '');
}

/** `records` has one record per topic. The group keeps the id of `firstRecord`. */
function mergeRecords(
  groupId: string,
  firstRecord: GroupRecord,
  records: readonly GroupRecord[],
): ConsumerGroup {
  const group = createGroup({
    ...firstRecord,
    groupId,
    subscriptions: records.map(migrateSubscription),
  });
  if (records.length === 1) {
    return group;
  }
  const consumers = findMaximum(
    records.flatMap(record => [record.consumers, record.snapshot?.totalMemberCount]),
  );
  const proposedConsumers = findMaximum(records.map(record => record.proposedConsumers));
  const plannedProduceRates = records.map(
    record => record.proposedProduceRate ?? record.produceRate,
  );
  const hasProduceProposal =
    records.some(record => record.proposedProduceRate !== null) &&
    !plannedProduceRates.includes(null);
  return {
    ...group,
    consumers,
    // A count that was planned for one topic never removed the members of the others.
    proposedConsumers: (proposedConsumers ?? 0) > (consumers ?? 0) ? proposedConsumers : null,
    ...mergeRates(records),
    proposedProduceRate: hasProduceProposal
      ? Math.min(
          MAX_RATE,
          sumBy(plannedProduceRates, rate => rate),
        )
      : null,
    assignor: records.find(record => record.assignor !== 'range')?.assignor ?? 'range',
    owner: records.find(record => record.owner !== '')?.owner ?? '',
    notes: joinDistinctNotes(records),
  };
}

/** A record that repeats a topic has no subscription, so its per-partition values are included. */
function describeRecord(record: GroupRecord, hasSubscription: boolean): string {
  const lines = Object.entries(RECORD_FIELD_LABELS).flatMap(([field, label]) => {
    const value = record[field as keyof typeof RECORD_FIELD_LABELS];
    return value === null || value === '' ? [] : `${label}: ${value}`;
  });
  const {partitionLags, partitionProduceRates, snapshot} = record;
  if (!hasSubscription && (partitionLags ?? partitionProduceRates ?? snapshot) !== null) {
    lines.push(JSON.stringify({partitionLags, partitionProduceRates, snapshot}));
  }
  return [`Merged from the record "${record.groupId}".`, ...lines].join('\n');
}

function createEvidence(
  record: GroupRecord,
  text: string,
  entityId: string,
  addedAt: string,
): Evidence[] {
  // A character can be two code units long.
  const parts = text.length <= MAX_EVIDENCE_LENGTH ? [text] : (text.match(/[^]{1,1000}/gu) ?? []);
  return parts.map((part, index) => ({
    id: `merged-${index}-${record.id.slice(-80)}`,
    entityType: 'group',
    entityId,
    text: part,
    sourceFile: null,
    addedAt,
    isPinned: true,
  }));
}

/** A migration has no clock, so its evidence gets the time of the workspace's last dated record. */
function findLatestTimestamp({evidence, imports, decisions}: Version1Tables): string {
  return [
    ...evidence.map(entry => entry.addedAt),
    ...imports.map(record => record.importedAt),
    ...decisions.map(decision => decision.createdAt),
  ].reduce(
    (latest, timestamp) => (timestamp > latest ? timestamp : latest),
    new Date(0).toISOString(),
  );
}

export function* migrateGroups(tables: Version1Tables): IncrementalTask<GroupMigration> {
  const migration: GroupMigration = {groups: [], groupsByRecordId: new Map(), evidence: []};
  const addedAt = findLatestTimestamp(tables);
  yield* visitItems(
    Array.from(groupByKey(tables.groups, getKafkaGroupId)),
    ([groupId, records]) => {
      const [firstRecord] = records.sort((left, right) =>
        compareCodeUnits(left.groupId, right.groupId),
      );
      if (firstRecord === undefined) {
        return;
      }
      const recordsByTopicName = groupByKey(records, record => record.topicName);
      const hasSubscription = (record: GroupRecord): boolean =>
        recordsByTopicName.get(record.topicName)?.[0] === record;
      const group = mergeRecords(groupId, firstRecord, records.filter(hasSubscription));
      migration.groups.push(group);
      for (const record of records) {
        migration.groupsByRecordId.set(record.id, group);
        if (records.length > 1) {
          const text = describeRecord(record, hasSubscription(record));
          migration.evidence.push(...createEvidence(record, text, group.id, addedAt));
        }
      }
    },
  );
  return migration;
}
