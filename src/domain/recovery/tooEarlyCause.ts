import {mayHaveChangedOwner} from '../snapshots/measureTopic';
import type {RecoveryPlan} from './recoveryPlan';
import type {ConsumerLoad} from './recoveryTypes';
import type {Observation, Workload} from './workload';

export type TooEarlyCause =
  'rebalance' | 'lagGrowth' | 'commitJump' | 'commitInterval' | 'unknownOwners' | 'checkpoints';

export type PlanInput = {workload: Workload; plan: RecoveryPlan; usesObservedAssignment: boolean};

export type LoadInput = PlanInput & {loads: readonly ConsumerLoad[]};

export function usesMeasuredRates({workload, plan, usesObservedAssignment}: PlanInput): boolean {
  return (
    usesObservedAssignment &&
    plan.perConsumerRate === workload.currentPlan.perConsumerRate &&
    plan.produceRate === workload.currentPlan.produceRate
  );
}

function hasRebalanced({snapshot, readings, namedMemberCount, members}: Observation): boolean {
  return (
    snapshot.groupState === 'rebalancing' ||
    readings.some(mayHaveChangedOwner) ||
    (namedMemberCount > 0 && members.length > namedMemberCount)
  );
}

function hasUnconfirmedJump({needsSnapshot, shares}: ConsumerLoad): boolean {
  return needsSnapshot && (shares[0]?.run.owner?.rates?.confirmedRate ?? null) !== null;
}

function getBoundsCause(observation: Observation, usesObservedAssignment: boolean): TooEarlyCause {
  if (observation.commitsWithoutMembers) {
    return 'checkpoints';
  }
  return usesObservedAssignment && observation.namedMemberCount === 0
    ? 'unknownOwners'
    : 'commitInterval';
}

/**
 * Returns why the snapshots cannot confirm a drain within the target yet, or null if they can.
 * `isUndecided` is true when the target is between the bounds of the drain time.
 */
export function findTooEarlyCause(input: LoadInput, isUndecided: boolean): TooEarlyCause | null {
  const {plan, loads, usesObservedAssignment} = input;
  const {observation, currentPlan} = input.workload;
  if (observation === null) {
    return null;
  }
  const isRebalancing =
    observation.snapshot.groupState === 'rebalancing' &&
    (usesObservedAssignment || plan.consumerCount === currentPlan.consumerCount);
  // A member that falls behind may be slow, and then no plan can give it the group's rate.
  const needsSnapshot =
    observation.fallingBehindMembers.size > 0 || loads.some(load => load.needsSnapshot);
  if (isRebalancing || needsSnapshot) {
    if (hasRebalanced(observation)) {
      return 'rebalance';
    }
    if (loads.some(hasUnconfirmedJump)) {
      return 'commitJump';
    }
    return isUndecided ? getBoundsCause(observation, usesObservedAssignment) : 'lagGrowth';
  }
  return null;
}
