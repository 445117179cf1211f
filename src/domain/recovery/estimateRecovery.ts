import {isOverTarget} from '../findings/risk';
import {calculateAggregateDrain, countIdleConsumers, getDrainSeconds} from './drainFormula';
import type {DrainResult, RecoveryPlan} from './recoveryTypes';
import {findRetentionDeadline} from './retention';
import type {RetentionDeadline} from './retention';
import {simulateDrain} from './simulateDrain';
import type {ConsumerLoad, DrainSimulation, ObservedMember} from './simulateDrain';
import {distributeProduceRate} from './workload';
import type {Workload} from './workload';

export type RecoveryEstimate = {
  workload: Workload;
  plan: RecoveryPlan;
  aggregate: DrainResult;
  assignment: DrainResult;
  /** True when a stalled partition or an unknown partition value makes drain times minimums. */
  isLowerBound: boolean;
  idleConsumerCount: number;
  loads: readonly ConsumerLoad[];
  retention: RetentionDeadline | null;
};

/** `unconfirmed` is a lower bound that is within the target. */
export type TargetStatus = 'meetsTarget' | 'unconfirmed' | 'missesTarget' | 'neverDrains';

/** Returns the snapshot's assignment while the counts of `plan` match the snapshot. */
export function findObservedMembers(
  {observedMembers, partitionCount}: Workload,
  plan: Pick<RecoveryPlan, 'consumerCount' | 'partitionCount'>,
): readonly ObservedMember[] | null {
  return observedMembers?.length === plan.consumerCount && partitionCount === plan.partitionCount
    ? observedMembers
    : null;
}

/** Requires that `plan.partitionCount` is at least `workload.partitionCount`. */
export function simulatePlan(workload: Workload, plan: RecoveryPlan): DrainSimulation {
  return simulateDrain({
    partitionLags: workload.partitionLags,
    partitionProduceRates: distributeProduceRate(workload, plan.produceRate, plan.partitionCount),
    consumerCount: plan.consumerCount,
    perConsumerRate: plan.perConsumerRate,
    assignor: workload.assignor,
    observedMembers: findObservedMembers(workload, plan),
  });
}

/** Omits `loads`, so that a retained result holds no per-consumer data. */
function extractDrainResult(simulation: DrainSimulation): DrainResult {
  return simulation.kind === 'drains'
    ? {kind: 'drains', drainSeconds: simulation.drainSeconds}
    : {kind: 'neverDrains', lagGrowthRate: simulation.lagGrowthRate};
}

export function estimateRecovery(workload: Workload, plan: RecoveryPlan): RecoveryEstimate {
  const simulation = simulatePlan(workload, plan);
  return {
    workload,
    plan,
    aggregate: calculateAggregateDrain(workload.lag, plan),
    assignment: extractDrainResult(simulation),
    isLowerBound:
      workload.stalledPartitions.length > 0 ||
      workload.unknownLagPartitionCount > 0 ||
      workload.unknownRatePartitionCount > 0,
    idleConsumerCount: countIdleConsumers(plan.consumerCount, plan.partitionCount),
    loads: simulation.loads,
    retention: findRetentionDeadline(workload, simulation.loads, getDrainSeconds(simulation)),
  };
}

export function getTargetStatus(
  {assignment, isLowerBound}: Pick<RecoveryEstimate, 'assignment' | 'isLowerBound'>,
  recoveryTargetMinutes: number,
): TargetStatus {
  if (assignment.kind === 'neverDrains') {
    return 'neverDrains';
  }
  if (isOverTarget(assignment, recoveryTargetMinutes)) {
    return 'missesTarget';
  }
  return isLowerBound ? 'unconfirmed' : 'meetsTarget';
}
