import {scaleProgress} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import type {ClusterModel} from '../cluster/clusterModel';
import type {Cluster, ReassignmentGoal, WorkspacePlan} from '../schemas';
import {listTopicChecksums} from './placementChecksum';
import {planReassignment} from './planReassignment';
import {readBrokers, readPlacement} from './readPlacement';
import type {TopicPlacement, TopicProblem} from './readPlacement';
import type {InputBroker, PlannerFailure, PlannerInput} from './types';

/** Why the workspace does not say enough to plan from. */
export type PlacementProblem =
  | {kind: 'managedPlatform'}
  | {kind: TopicProblem; topicNames: string[]}
  /** Brokers to be removed store topics that the workspace lacks. */
  | {kind: 'unlistedTopics'; brokerIds: number[]};

export type PlanFailure = PlannerFailure | {kind: 'notReady'; problem: PlacementProblem};

export type PlannedMoves = {
  kind: 'planned';
  plan: WorkspacePlan;
  /** The partitions that another broker than their preferred leader leads now. */
  nonPreferredLeaderCount: number;
};

export type WorkspacePlanResult = PlannedMoves | PlanFailure;

/** AWS advises at most this many partitions in one reassignment. */
const MSK_BATCH_SIZE = 10;

const TOPIC_PROBLEMS: readonly TopicProblem[] = [
  'incompletePlacement',
  'offlinePartitions',
  'runningReassignment',
];

export function findPlacementProblem(
  {cluster}: ClusterModel,
  topics: readonly TopicPlacement[],
): PlacementProblem | null {
  if (cluster.platform === 'confluentCloud') {
    return {kind: 'managedPlatform'};
  }
  if (topics.length === 0) {
    return {kind: 'incompletePlacement', topicNames: []};
  }
  const problems = TOPIC_PROBLEMS.map(kind => ({
    kind,
    topicNames: topics.filter(({problem}) => problem === kind).map(({topic}) => topic.name),
  }));
  return problems.find(({topicNames}) => topicNames.length > 0) ?? null;
}

/** A new broker has the cluster's disk size, else the smallest one that is known. */
export function includeAddedBrokers(
  brokers: readonly InputBroker[],
  goal: ReassignmentGoal,
  cluster: Cluster,
): InputBroker[] {
  const knownSizes = brokers.flatMap(broker => broker.diskBytes ?? []);
  const diskBytes = cluster.diskBytes ?? (knownSizes.length > 0 ? Math.min(...knownSizes) : null);
  const addedBrokers = goal.addedBrokers
    .filter(({id}) => !brokers.some(broker => broker.id === id))
    .map(({id, rack}) => ({id, rack, diskBytes, otherBytes: 0, isFenced: false}));
  return [...brokers, ...addedBrokers];
}

function createPlannerInput(
  {cluster, assumptions}: ClusterModel,
  brokers: readonly InputBroker[],
  topics: readonly TopicPlacement[],
  goal: ReassignmentGoal,
): PlannerInput {
  return {
    brokers,
    partitions: topics.flatMap(({partitions}) => partitions),
    minInSyncReplicas: new Map(topics.map(({topic}) => [topic.name, topic.minInSyncReplicas ?? 1])),
    maxBatchSize: cluster.platform === 'msk' ? MSK_BATCH_SIZE : null,
    goal: {
      removedBrokerIds: goal.removedBrokerIds,
      replicationFactors: new Map(
        goal.replicationChanges.map(change => [change.topicName, change.replicationFactor]),
      ),
      maxDiskUtilization: assumptions.diskLimit,
      relievesDisks: goal.diskGoal !== 'none',
      balanceTolerance: goal.diskGoal === 'balance' ? goal.balancePoints / 100 : null,
      repairsRackSpread: goal.repairsRackSpread,
      // Redpanda ignores the order of replicas.
      balancesLeaders: goal.balancesLeaders && cluster.platform !== 'redpanda',
    },
  };
}

/** Plans `goal` for `topics`, which must have complete placement on `brokers`. */
export function* planTopicMoves(
  model: ClusterModel,
  brokers: readonly InputBroker[],
  topics: readonly TopicPlacement[],
  goal: ReassignmentGoal,
): IncrementalTask<WorkspacePlanResult> {
  const input = createPlannerInput(model, brokers, topics, goal);
  const result = yield* scaleProgress(planReassignment(input), 0, 0.95);
  if (result.kind !== 'planned') {
    return result;
  }
  const checksums = yield* scaleProgress(listTopicChecksums(topics, result.plan.batches), 0.95, 1);
  return {
    kind: 'planned',
    plan: {...result.plan, topics: checksums, diskLimit: model.assumptions.diskLimit},
    nonPreferredLeaderCount: input.partitions.filter(
      ({leaderId, replicas}) => leaderId !== replicas[0],
    ).length,
  };
}

/** Plans `goal` for the whole cluster of a workspace. */
export function* planClusterMoves(
  model: ClusterModel,
  goal: ReassignmentGoal,
): IncrementalTask<WorkspacePlanResult> {
  const topics = yield* scaleProgress(readPlacement(model), 0, 0.1);
  const problem = findPlacementProblem(model, topics);
  if (problem !== null) {
    return {kind: 'notReady', problem};
  }
  const brokers = yield* scaleProgress(readBrokers(model, topics), 0.1, 0.15);
  const brokerIds = brokers
    .filter(({id, otherBytes}) => otherBytes > 0 && goal.removedBrokerIds.includes(id))
    .map(({id}) => id);
  if (brokerIds.length > 0) {
    return {kind: 'notReady', problem: {kind: 'unlistedTopics', brokerIds}};
  }
  return yield* scaleProgress(
    planTopicMoves(model, includeAddedBrokers(brokers, goal, model.cluster), topics, goal),
    0.15,
    1,
  );
}
