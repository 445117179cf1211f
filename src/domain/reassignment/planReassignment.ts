import {visitItems} from '../../tasks/passes';
import {scaleProgress} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import {balanceLeaders, restoreReplicaOrder} from './planner/balanceLeaders';
import {makeBalancingMoves} from './planner/balancingMoves';
import {buildModel} from './planner/buildModel';
import {buildPlan} from './planner/buildPlan';
import {findLoadInfeasibility, findReplicaInfeasibility} from './planner/feasibility';
import {improvePlacement} from './planner/improvePlacement';
import {assignLoadLimits, calculateLoadDemand} from './planner/loadLimits';
import {calculateLowerBound} from './planner/lowerBound';
import {getViolation, listViolatingBrokers} from './planner/model';
import type {PartitionNode, PlacementModel} from './planner/model';
import {findPackingInfeasibility} from './planner/packingProofs';
import {keepsFencedReplica} from './planner/replicaRules';
import {makeRequiredMoves} from './planner/requiredMoves';
import {listConstrainedBrokers} from './planner/scheduleCopies';
import {sortBySize} from './planner/sortBySize';
import {spreadTopics} from './planner/spreadTopics';
import type {PlannerGoal, PlannerInput, PlannerResult} from './types';

/**
 * A goal that sets no load target changes only the partitions that it names. If it names none,
 * balancing leaders can reorder any.
 */
function listMovablePartitions(model: PlacementModel, goal: PlannerGoal): PartitionNode[] {
  const hasLoadTarget = goal.relievesDisks || goal.balanceTolerance !== null;
  const onlyReorders = goal.balancesLeaders && model.invalidPartitions.length === 0;
  if (!hasLoadTarget && !onlyReorders) {
    return model.invalidPartitions;
  }
  return model.brokers.some(broker => broker.input.isFenced)
    ? model.partitions.filter(partition => !keepsFencedReplica(partition))
    : model.partitions;
}

function describeNotFound(model: PlacementModel): PlannerResult {
  const brokers =
    getViolation(model) > 0 ? listViolatingBrokers(model) : listConstrainedBrokers(model);
  return {kind: 'notFound', brokerIds: brokers.map(broker => broker.input.id)};
}

/** Plans the fewest copied bytes that reach `input.goal`. The same input gives the same plan. */
export function* planReassignment(input: PlannerInput): IncrementalTask<PlannerResult> {
  const {goal} = input;
  const model = yield* scaleProgress(buildModel(input), 0, 0.2);
  const replicaReason = findReplicaInfeasibility(model, input);
  if (replicaReason !== null) {
    return {kind: 'impossible', reason: replicaReason};
  }
  const demand = calculateLoadDemand(model);
  assignLoadLimits(model, goal, demand);
  const loadReason = findLoadInfeasibility(model, demand);
  if (loadReason !== null) {
    return {kind: 'impossible', reason: loadReason};
  }

  const invalidPartitions = yield* scaleProgress(sortBySize(model.invalidPartitions), 0.2, 0.22);
  yield* scaleProgress(makeRequiredMoves(model, invalidPartitions), 0.22, 0.35);
  const requiredSize = model.copiedSize;

  const partitions = yield* scaleProgress(
    sortBySize(listMovablePartitions(model, goal)),
    0.35,
    0.4,
  );
  yield* scaleProgress(makeBalancingMoves(model, partitions), 0.4, 0.5);
  const notFound = describeNotFound(model);
  const lowerBound = yield* scaleProgress(
    calculateLowerBound(model, demand, requiredSize),
    0.5,
    0.5,
  );
  const context = {model, partitions, lowerBound, work: 0};
  // Both searches report the share that they have used of their common work limit.
  if (!(yield* scaleProgress(improvePlacement(context), 0.5, 0.85))) {
    const reason = yield* scaleProgress(
      findPackingInfeasibility(model, partitions, demand),
      0.85,
      1,
    );
    return reason === null ? notFound : {kind: 'impossible', reason};
  }
  yield* scaleProgress(spreadTopics(context), 0.5, 0.85);

  yield* scaleProgress(visitItems(partitions, restoreReplicaOrder), 0.85, 0.88);
  if (goal.balancesLeaders) {
    yield* scaleProgress(balanceLeaders(model, partitions), 0.88, 0.95);
  }
  const plan = yield* scaleProgress(buildPlan(model, partitions, input.maxBatchSize), 0.95, 1);
  return {kind: 'planned', plan};
}
