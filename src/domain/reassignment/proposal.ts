import {getDiskBytes} from '../cluster/brokers';
import type {DecisionLookup} from '../decisions/decisionLookup';
import type {
  Cluster,
  KafkaPlatform,
  ReassignmentGoal,
  ReassignmentProposal,
  SavedPlan,
  Topic,
  WorkspacePlan,
} from '../schemas';
import {sumCopiedBytes} from './duration';
import {isReorderOnly} from './planFigures';
import type {PlanProgress} from './planProgress';

export function createReassignmentProposal(
  plan: SavedPlan,
  goal: ReassignmentGoal,
  throttleMBps: number,
): ReassignmentProposal {
  const moves = plan.batches.flat();
  return {
    summary: {
      planId: plan.planId,
      goal,
      throttleMBps,
      partitionCount: moves.length,
      batchCount: plan.batches.length,
      copiedBytes: sumCopiedBytes(moves),
      isReorderOnly: isReorderOnly(plan),
    },
    brokers: plan.brokers.map(({id, rack, diskBytes, isFenced}) => ({
      id,
      rack,
      diskBytes,
      isFenced,
    })),
    batchStatuses: plan.batches.map(() => 'pending'),
    isPlacementChanged: false,
  };
}

/** Returns the batches of the cluster's proposal. A withdrawn proposal can leave its record behind. */
export function findSavedPlan(
  cluster: Cluster | undefined,
  records: readonly SavedPlan[],
): WorkspacePlan | null {
  return (
    records.find(({planId}) => planId === cluster?.proposedReassignment?.summary.planId) ?? null
  );
}

/** Stores `progress`. A plan whose batches are all done is applied, and no longer proposed. */
export function applyPlanProgress(
  cluster: Cluster,
  proposal: ReassignmentProposal,
  progress: PlanProgress,
): Cluster {
  return progress.batchStatuses.every(status => status === 'done')
    ? {...cluster, proposedReassignment: null, appliedReassignmentId: proposal.summary.planId}
    : {...cluster, proposedReassignment: {...proposal, ...progress}};
}

/** True once the placement, or a broker that the plan keeps, is no longer as the plan assumes. */
export function isPlanOutdated(proposal: ReassignmentProposal, cluster: Cluster): boolean {
  const {addedBrokers, removedBrokerIds} = proposal.summary.goal;
  const brokersById = new Map(cluster.brokers.map(broker => [broker.id, broker]));

  function isBrokerChanged(planned: ReassignmentProposal['brokers'][number]): boolean {
    const broker = brokersById.get(planned.id);
    if (broker === undefined) {
      return !addedBrokers.some(({id}) => id === planned.id);
    }
    return (
      broker.rack !== planned.rack ||
      (broker.isFenced && !planned.isFenced) ||
      (getDiskBytes(broker, cluster) ?? Infinity) < (planned.diskBytes ?? Infinity)
    );
  }

  return (
    proposal.isPlacementChanged ||
    proposal.brokers.some(
      broker => !removedBrokerIds.includes(broker.id) && isBrokerChanged(broker),
    )
  );
}

/** Returns the factor that all partitions have. Between the batches of a change there is none. */
export function getUniformFactor(topic: Topic | undefined): number | null {
  return topic === undefined || topic.placementSummary?.minReplicaCount !== undefined
    ? null
    : topic.replicationFactor;
}

/** Returns the plan's replication changes that are neither applied nor accepted on their topic. */
export function listUnacceptedReplicationChanges(
  goal: ReassignmentGoal,
  lookup: DecisionLookup,
): ReassignmentGoal['replicationChanges'] {
  return goal.replicationChanges.filter(
    ({topicId, replicationFactor}) =>
      getUniformFactor(lookup.getTopic(topicId)) !== replicationFactor &&
      !lookup
        .listEntityDecisions(topicId)
        .filter(({disposition}) => disposition === 'accepted')
        .flatMap(({entries}) => entries)
        .some(
          ({change, outcome}) =>
            outcome === null &&
            change.entityId === topicId &&
            change.field === 'replicationFactor' &&
            change.proposedValue === replicationFactor,
        ),
  );
}

/** A platform that cannot run a saved plan. An import or a setting can select it after the save. */
export type ConflictingPlatform = Extract<KafkaPlatform, 'confluentCloud' | 'redpanda'>;

export function findConflictingPlatform(
  {replicationChanges}: ReassignmentGoal,
  platform: KafkaPlatform | null,
): ConflictingPlatform | null {
  return platform === 'confluentCloud' || (platform === 'redpanda' && replicationChanges.length > 0)
    ? platform
    : null;
}

export function findReassignmentBlocker(
  cluster: Cluster,
  lookup: DecisionLookup,
): 'planOutdated' | 'replicationNotAccepted' | null {
  const proposal = cluster.proposedReassignment;
  if (proposal === null) {
    return null;
  }
  if (isPlanOutdated(proposal, cluster)) {
    return 'planOutdated';
  }
  return listUnacceptedReplicationChanges(proposal.summary.goal, lookup).length > 0
    ? 'replicationNotAccepted'
    : null;
}
