import type {ClusterModel} from '../domain/cluster/clusterModel';
import {buildChangePlan} from '../domain/decisions/changePlan';
import {resolveAcceptedPlans} from '../domain/reassignment/acceptedPlans';
import type {AcceptedPlans} from '../domain/reassignment/acceptedPlans';
import {findPlacementProblem, planClusterMoves} from '../domain/reassignment/planClusterMoves';
import type {
  PlacementProblem,
  PlanFailure,
  PlannedMoves,
} from '../domain/reassignment/planClusterMoves';
import {calculatePlanFigures} from '../domain/reassignment/planFigures';
import type {PlanFigures} from '../domain/reassignment/planFigures';
import {findSavedPlan} from '../domain/reassignment/proposal';
import {readPlacement} from '../domain/reassignment/readPlacement';
import type {KafkaPlatform, ReassignmentGoal, WorkspacePlan} from '../domain/schemas';
import {runTaskInSlices, scaleProgress} from '../tasks/runTask';
import type {IncrementalTask} from '../tasks/runTask';
import {loadClusterModel} from './clusterAnalysis';
import type {WorkspaceTask} from './hooks';
import type {WorkspaceQueries} from './types';

export type PlanOutcome =
  (PlannedMoves & {figures: PlanFigures; platform: KafkaPlatform | null}) | PlanFailure;

export type PlacementCheck = {platform: KafkaPlatform | null; problem: PlacementProblem | null};

const outcomeCache = new WeakMap<WorkspaceQueries, {goalKey: string; outcome: PlanOutcome}>();

export const checkPlacement: WorkspaceTask<PlacementCheck> = async (store, queries, options) => {
  const model = await loadClusterModel(store, queries);
  const topics = await runTaskInSlices(readPlacement(model), options);
  return topics && {platform: model.cluster.platform, problem: findPlacementProblem(model, topics)};
};

function* planWithFigures(
  model: ClusterModel,
  goal: ReassignmentGoal,
): IncrementalTask<PlanOutcome> {
  const result = yield* scaleProgress(planClusterMoves(model, goal), 0, 0.95);
  if (result.kind !== 'planned') {
    return result;
  }
  const figures = yield* scaleProgress(calculatePlanFigures(result.plan.batches), 0.95, 1);
  return {...result, figures, platform: model.cluster.platform};
}

/** The latest outcome is kept until the next commit, so that a previewed plan opens at once. */
export function createPlanningTask(goal: ReassignmentGoal): WorkspaceTask<PlanOutcome> {
  const goalKey = JSON.stringify(goal);
  return async (store, queries, options) => {
    const cached = outcomeCache.get(queries);
    if (cached?.goalKey === goalKey) {
      return cached.outcome;
    }
    const outcome = await runTaskInSlices(
      planWithFigures(await loadClusterModel(store, queries), goal),
      options,
    );
    if (outcome !== null) {
      outcomeCache.set(queries, {goalKey, outcome});
    }
    return outcome;
  };
}

/** `plan` is null if its record is missing or unreadable. */
export const loadSavedPlan: WorkspaceTask<{
  plan: WorkspacePlan | null;
  figures: PlanFigures;
}> = async (store, queries, options) => {
  const plan = findSavedPlan(
    queries.getCluster(),
    (await store.loadRecords('reassignmentPlans')).data,
  );
  const figures = await runTaskInSlices(calculatePlanFigures(plan?.batches ?? []), options);
  return figures && {plan, figures};
};

export const loadAcceptedPlans: WorkspaceTask<AcceptedPlans> = async (store, queries, options) => {
  const model = await loadClusterModel(store, queries);
  const {data: savedPlans} = await store.loadRecords('reassignmentPlans');
  const states = buildChangePlan(queries.getResidentData(), queries);
  return runTaskInSlices(resolveAcceptedPlans(model, savedPlans, states, queries), options);
};
