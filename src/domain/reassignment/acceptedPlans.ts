import {scaleProgress} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import type {ClusterModel} from '../cluster/clusterModel';
import {isRunnable} from '../decisions/changeStatus';
import type {ChangeState} from '../decisions/changeStatus';
import type {BatchStatus, ReassignmentGoal, SavedPlan, WorkspacePlan} from '../schemas';
import type {EntityLookup} from '../workspace/workspaceData';
import {findMaxLiveRate, listTransfers} from './duration';
import {DEFAULT_GOAL, listReplicationChanges} from './goals';
import {indexMoves} from './placementChecksum';
import {includeAddedBrokers, planTopicMoves} from './planClusterMoves';
import type {PlanFailure} from './planClusterMoves';
import {findSavedPlan} from './proposal';
import {readBrokers, readPlacement} from './readPlacement';
import type {TopicPlacement} from './readPlacement';
import {chooseThrottleMBps} from './throttle';
import type {InputBroker} from './types';

/** A plan that the runbook executes. */
export type AcceptedPlan = {
  plan: WorkspacePlan;
  goal: ReassignmentGoal;
  throttleMBps: number;
  batchStatuses: readonly BatchStatus[];
};

export type AcceptedPlans = {
  /** The saved plan, if it is accepted and current. */
  savedPlan: AcceptedPlan | null;
  /** One plan for the other accepted replication changes. It starts where `savedPlan` ends. */
  replicationPlan: AcceptedPlan | null;
  /** Why an accepted replication change that needs a plan has none, by topic id. */
  failures: ReadonlyMap<string, PlanFailure>;
};

type ReplicationChanges = ReassignmentGoal['replicationChanges'];

export const NO_ACCEPTED_PLANS: AcceptedPlans = {
  savedPlan: null,
  replicationPlan: null,
  failures: new Map(),
};

/** Only the factors were accepted, so no other partition moves and no replicas are reordered. */
const REPLICATION_GOAL: ReassignmentGoal = {
  ...DEFAULT_GOAL,
  diskGoal: 'none',
  repairsRackSpread: false,
  balancesLeaders: false,
};

/** Returns `topics` as they are once `plan` has run. */
function* applyPlan(
  topics: readonly TopicPlacement[],
  plan: WorkspacePlan,
): IncrementalTask<TopicPlacement[]> {
  const moveIndex = yield* indexMoves(plan.batches);
  return topics.map(({topic, partitions, problem}) => {
    const moves = moveIndex.get(topic.name);
    return {
      topic,
      problem: moves && problem === 'runningReassignment' ? null : problem,
      partitions: partitions.map(partition => {
        const replicas = moves?.get(partition.partition)?.targetReplicas;
        return replicas
          ? {...partition, replicas, leaderId: replicas[0] ?? partition.leaderId}
          : partition;
      }),
    };
  });
}

function findTopicFailure(
  {topic, problem}: TopicPlacement,
  replicationFactor: number,
  brokers: readonly InputBroker[],
): PlanFailure | null {
  if (problem !== null) {
    return {kind: 'notReady', problem: {kind: problem, topicNames: [topic.name]}};
  }
  return replicationFactor > brokers.length
    ? {
        kind: 'impossible',
        reason: {
          kind: 'tooFewBrokers',
          topic: topic.name,
          replicationFactor,
          brokerCount: brokers.length,
        },
      }
    : null;
}

function hasSizes({partitions}: TopicPlacement): boolean {
  return partitions.every(({sizeBytes}) => sizeBytes !== null);
}

/** Other topics only add load, so one that lacks placement or sizes must not prevent the plan. */
function selectTopics(
  topics: readonly TopicPlacement[],
  factorsByTopicId: ReadonlyMap<string, number>,
): TopicPlacement[] {
  const needsSizes = topics.filter(({topic}) => factorsByTopicId.has(topic.id)).every(hasSizes);
  return topics.filter(topic => topic.partitions.length > 0 && (!needsSizes || hasSizes(topic)));
}

function* planReplicationChanges(
  model: ClusterModel,
  changes: ReplicationChanges,
  savedPlan: AcceptedPlan | null,
): IncrementalTask<AcceptedPlans> {
  const factorsByTopicId = new Map(
    changes.map(change => [change.topicId, change.replicationFactor]),
  );
  const currentTopics = yield* scaleProgress(readPlacement(model), 0, 0.1);
  const topics = savedPlan
    ? yield* scaleProgress(applyPlan(currentTopics, savedPlan.plan), 0.1, 0.15)
    : currentTopics;
  const plannedTopics = selectTopics(topics, factorsByTopicId);
  const currentBrokers = yield* scaleProgress(readBrokers(model, plannedTopics), 0.15, 0.2);
  const earlierGoal = savedPlan?.goal ?? REPLICATION_GOAL;
  const brokers = includeAddedBrokers(currentBrokers, earlierGoal, model.cluster).filter(
    ({id}) => !earlierGoal.removedBrokerIds.includes(id),
  );

  const failures = new Map<string, PlanFailure>();
  for (const placement of topics) {
    const factor = factorsByTopicId.get(placement.topic.id);
    const failure = factor === undefined ? null : findTopicFailure(placement, factor, brokers);
    if (failure !== null) {
      failures.set(placement.topic.id, failure);
    }
  }

  const goal = {
    ...REPLICATION_GOAL,
    replicationChanges: changes.filter(({topicId}) => !failures.has(topicId)),
  };
  if (goal.replicationChanges.length === 0) {
    return {savedPlan, replicationPlan: null, failures};
  }
  const result = yield* scaleProgress(planTopicMoves(model, brokers, plannedTopics, goal), 0.2, 1);
  if (result.kind !== 'planned') {
    goal.replicationChanges.forEach(({topicId}) => failures.set(topicId, result));
    return {savedPlan, replicationPlan: null, failures};
  }
  const {plan} = result;
  const throttleMBps = chooseThrottleMBps(
    model.cluster,
    findMaxLiveRate(plan.batches.map(listTransfers)),
  );
  return {
    savedPlan,
    replicationPlan: {plan, goal, throttleMBps, batchStatuses: plan.batches.map(() => 'pending')},
    failures,
  };
}

/** Returns the plans for the accepted changes among `states`, which are all of the workspace's. */
export function* resolveAcceptedPlans(
  model: ClusterModel,
  savedPlans: readonly SavedPlan[],
  states: readonly ChangeState[],
  lookup: EntityLookup,
): IncrementalTask<AcceptedPlans> {
  const acceptedStates = states.filter(isRunnable);
  const proposal = model.cluster.proposedReassignment;
  const plan = findSavedPlan(model.cluster, savedPlans);
  const isAccepted = acceptedStates.some(({change}) => change.field === 'reassignment');
  const savedPlan =
    isAccepted && proposal !== null && plan !== null
      ? {
          plan,
          goal: proposal.summary.goal,
          throttleMBps: proposal.summary.throttleMBps,
          batchStatuses: proposal.batchStatuses,
        }
      : null;

  const includedFactors = new Map(
    savedPlan?.goal.replicationChanges.map(change => [change.topicId, change.replicationFactor]),
  );
  const changes = listReplicationChanges(acceptedStates, lookup, model.cluster.platform).filter(
    ({topicId, replicationFactor}) => includedFactors.get(topicId) !== replicationFactor,
  );
  return changes.length === 0
    ? {...NO_ACCEPTED_PLANS, savedPlan}
    : yield* planReplicationChanges(model, changes, savedPlan);
}
