import {hasPartitionDecrease} from '../../domain/capacity/capacity';
import type {RecoveryPlan} from '../../domain/recovery/recoveryTypes';
import {findLinkedTopic} from '../../domain/workspace/workspaceData';
import type {Commit, WorkspaceStore} from '../types';

/** Stores `plan` as the proposed values of the group `recordId` and of its topic. */
export function saveRecoveryPlan(
  store: WorkspaceStore,
  recordId: string,
  plan: RecoveryPlan,
): Promise<Commit | null> {
  return store.runCommand(({queries}) => {
    const group = queries.getGroup(recordId);
    const topic = group && findLinkedTopic(group, queries);
    if (!group || !topic) {
      throw new Error(`saveRecoveryPlan requires a group with a topic: recordId=${recordId}`);
    }
    const updatedGroup = {
      ...group,
      proposedConsumers: plan.consumerCount > 0 ? plan.consumerCount : null,
      proposedPerConsumerRate: plan.perConsumerRate,
      proposedProduceRate: plan.produceRate,
    };
    // A plan cannot express a decrease, so a plan without an increase keeps a stored one.
    const keepsDecrease = hasPartitionDecrease(topic) && plan.partitionCount === topic.partitions;
    const updatedTopics = keepsDecrease
      ? []
      : [{...topic, proposedPartitions: plan.partitionCount}];
    return {groups: {upserts: [updatedGroup]}, topics: {upserts: updatedTopics}};
  });
}
