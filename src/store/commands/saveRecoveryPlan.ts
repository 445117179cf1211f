import {hasPartitionDecrease} from '../../domain/capacity/capacity';
import {recordProposalOrigins} from '../../domain/decisions/proposalOrigins';
import type {RecoveryPlan} from '../../domain/recovery/recoveryPlan';
import {getProposedRetentionLimits} from '../../domain/recovery/retentionLimits';
import type {RetentionLimits} from '../../domain/recovery/retentionLimits';
import {createWorkload} from '../../domain/recovery/workload';
import {UNLIMITED_RETENTION} from '../../domain/schemas';
import type {Topic} from '../../domain/schemas';
import type {Commit, WorkspaceStore} from '../types';
import {requireGroup} from './groups';
import {recordPlan} from './incidents';

function selectChangedValue<Value>(plannedValue: Value, currentValue: Value): Value | null {
  return plannedValue === currentValue ? null : plannedValue;
}

function proposePartitions(topic: Topic, plan: RecoveryPlan): Topic {
  const proposedPartitions = plan.partitionCounts.get(topic.id) ?? null;
  // A plan cannot express a decrease, so a plan without an increase keeps a stored one.
  const keepsDecrease = proposedPartitions === null && hasPartitionDecrease(topic);
  return keepsDecrease || proposedPartitions === topic.proposedPartitions
    ? topic
    : {...topic, proposedPartitions};
}

function proposeRetention(topic: Topic, current: RetentionLimits, plan: RecoveryPlan): Topic {
  const {hours, bytes} = plan.retentionLimits.get(topic.id) ?? current;
  const stored = getProposedRetentionLimits(topic, current) ?? current;
  if (hours === stored.hours && bytes === stored.bytes) {
    return topic;
  }
  return {
    ...topic,
    proposedRetentionHours: hours === current.hours ? null : (hours ?? UNLIMITED_RETENTION),
    proposedRetentionBytes: bytes === current.bytes ? null : (bytes ?? UNLIMITED_RETENTION),
  };
}

/** Stores `plan` as the proposed values of the group `recordId` and of its topics. */
export function saveRecoveryPlan(
  store: WorkspaceStore,
  recordId: string,
  plan: RecoveryPlan,
): Promise<Commit | null> {
  return store.runCommand(context => {
    const {queries} = context;
    const group = requireGroup(context, recordId);
    const workload = createWorkload(group, queries, queries.getAssumptions());
    const {currentPlan, topics} = workload;
    const {incident, entries} = recordPlan(workload, plan, context);
    const updatedGroup = {
      ...group,
      incident,
      proposedConsumers: selectChangedValue(plan.consumerCount, currentPlan.consumerCount) || null,
      proposedPerConsumerRate: selectChangedValue(
        plan.perConsumerRate,
        currentPlan.perConsumerRate,
      ),
      proposedProduceRate: plan.isProduceRateExpected
        ? group.proposedProduceRate
        : selectChangedValue(plan.produceRate, currentPlan.produceRate),
      proposedAssignor: selectChangedValue(plan.assignor, currentPlan.assignor),
    };
    const updatedTopics = topics.flatMap(({topic, retention}) => {
      const updatedTopic =
        topic && proposeRetention(proposePartitions(topic, plan), retention, plan);
      return topic && updatedTopic && updatedTopic !== topic
        ? recordProposalOrigins(updatedTopic, topic, recordId)
        : [];
    });
    return {
      groups: {upserts: [updatedGroup]},
      topics: {upserts: updatedTopics},
      incidentEntries: {upserts: entries},
    };
  });
}
