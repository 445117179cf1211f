import type {PlannedChange} from '../../domain/decisions/changePlan';
import type {ChangeField} from '../../domain/decisions/entityChanges';
import {groupByKey} from '../../domain/groupByKey';
import {summarizeRecovery} from '../../domain/recovery/summarizeRecovery';
import type {RecoverySummary} from '../../domain/recovery/summarizeRecovery';
import type {ConsumerGroup, Topic} from '../../domain/schemas';
import {listTopicNames} from '../../domain/workspace/subscriptions';
import type {ExportSource} from '../exportSource';

export type GroupChange = {change: PlannedChange; group: ConsumerGroup};

/** The member count of one Kafka group, which all of its records share. */
export type ScalingTarget = {
  kafkaGroupId: string;
  groupChanges: GroupChange[];
  currentCount: number | null;
  targetCount: number;
  isMultiTopic: boolean;
};

/** The produce rate of one topic, which all of its groups share. */
export type ProduceTarget = {
  topicName: string;
  groupChanges: GroupChange[];
  /** The change with the lowest accepted rate, which satisfies every group's plan. */
  lowestChange: PlannedChange;
};

export type RecoveryEstimator = (group: ConsumerGroup) => RecoverySummary;

type GroupTargets = {
  scalingTargets: ScalingTarget[];
  produceTargets: ProduceTarget[];
  consumerRateChanges: GroupChange[];
  /** Applies the values that the runbook sets, and no proposal that lacks acceptance. */
  estimateRecovery: RecoveryEstimator;
};

function findMaximum(values: (number | null)[]): number | null {
  const knownValues = values.filter(value => value !== null);
  return knownValues.length === 0 ? null : knownValues.reduce((max, value) => Math.max(max, value));
}

/** `records` are all stored records of the Kafka group, changed or not. */
function createScalingTarget(
  kafkaGroupId: string,
  groupChanges: GroupChange[],
  records: ConsumerGroup[],
): ScalingTarget {
  const isMultiTopic = records.some(group => group.subscriptions.length > 1);
  const memberCounts = records.map(group => group.consumers);
  const currentCount = findMaximum(memberCounts);
  // A count that was planned for one topic must not remove members that serve the others.
  const minCount = isMultiTopic ? (currentCount ?? 0) : 0;
  const targetCount = groupChanges.reduce(
    (count, {change}) => Math.max(count, change.proposedValue),
    minCount,
  );
  return {kafkaGroupId, groupChanges, currentCount, targetCount, isMultiTopic};
}

function createProduceTarget(topicName: string, groupChanges: GroupChange[]): ProduceTarget {
  const lowestChange = groupChanges
    .map(({change}) => change)
    .reduce((lowest, change) => (change.proposedValue < lowest.proposedValue ? change : lowest));
  return {topicName, groupChanges, lowestChange};
}

/** Merges the `acceptedChanges` of records that share a Kafka group or a topic's producers. */
export function resolveGroupTargets(
  acceptedChanges: readonly PlannedChange[],
  {data, lookup}: ExportSource,
): GroupTargets {
  const changesByField = groupByKey(acceptedChanges, change => change.field);
  const changesByEntityId = groupByKey(acceptedChanges, change => change.entityId);
  const recordsByKafkaId = groupByKey(data.groups, group => group.groupId);

  function listGroupChanges(field: ChangeField): GroupChange[] {
    return (changesByField.get(field) ?? []).flatMap(change => {
      const group = lookup.getGroup(change.entityId);
      return group ? [{change, group}] : [];
    });
  }

  function findAcceptedValue(entityId: string, field: ChangeField): number | null {
    const changes = changesByEntityId.get(entityId);
    return changes?.find(change => change.field === field)?.proposedValue ?? null;
  }

  const scalingTargets = new Map<string, ScalingTarget>();
  groupByKey(listGroupChanges('consumers'), ({group}) => group.groupId).forEach(
    (groupChanges, id) =>
      scalingTargets.set(id, createScalingTarget(id, groupChanges, recordsByKafkaId.get(id) ?? [])),
  );

  const produceTargets = new Map<string, ProduceTarget>();
  groupByKey(listGroupChanges('produceRate'), ({group}) =>
    listTopicNames(group).join(', '),
  ).forEach((groupChanges, name) =>
    produceTargets.set(name, createProduceTarget(name, groupChanges)),
  );

  function estimateRecovery(group: ConsumerGroup): RecoverySummary {
    function getTopic(id: string): Topic | undefined {
      const topic = lookup.getTopic(id);
      return (
        topic && {
          ...topic,
          proposedPartitions: findAcceptedValue(id, 'partitions'),
          proposedRetentionHours: null,
          proposedRetentionBytes: null,
        }
      );
    }
    const acceptedGroup = {
      ...group,
      proposedConsumers: scalingTargets.get(group.groupId)?.targetCount ?? null,
      proposedPerConsumerRate: findAcceptedValue(group.id, 'perConsumerRate'),
      proposedProduceRate:
        produceTargets.get(listTopicNames(group).join(', '))?.lowestChange.proposedValue ?? null,
    };
    return summarizeRecovery(acceptedGroup, {...lookup, getTopic}, data.assumptions, 'proposed');
  }

  return {
    scalingTargets: Array.from(scalingTargets.values()),
    produceTargets: Array.from(produceTargets.values()),
    consumerRateChanges: listGroupChanges('perConsumerRate'),
    estimateRecovery,
  };
}
