import {isLateAtMinRate} from './commitError';
import type {RecoveryPlan} from './recoveryPlan';
import type {ConsumerLoad} from './recoveryTypes';
import type {Observation, Workload} from './workload';

export type TooEarlyCause = 'rebalance' | 'lagGrowth' | 'commitJump' | 'commitInterval';

export type LoadInput = {
  workload: Workload;
  plan: RecoveryPlan;
  loads: readonly ConsumerLoad[];
  usesObservedAssignment: boolean;
};

export function usesMeasuredRates({workload, plan, usesObservedAssignment}: LoadInput): boolean {
  return (
    usesObservedAssignment &&
    plan.perConsumerRate === workload.currentPlan.perConsumerRate &&
    plan.produceRate === workload.currentPlan.produceRate
  );
}

function hasRebalanced({snapshot, readings, namedMemberCount, members}: Observation): boolean {
  return (
    snapshot.groupState === 'rebalancing' ||
    readings.some(({row, earlierRow}) => earlierRow && row.member?.id !== earlierRow.member?.id) ||
    (namedMemberCount > 0 && members.length > namedMemberCount)
  );
}

function hasUnconfirmedJump({needsSnapshot, shares}: ConsumerLoad): boolean {
  return needsSnapshot && (shares[0]?.run.owner?.rates?.confirmedRate ?? null) !== null;
}

/** Returns why the snapshots cannot confirm a drain within the target yet, or null if they can. */
export function findTooEarlyCause(input: LoadInput): TooEarlyCause | null {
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
    return loads.some(hasUnconfirmedJump) ? 'commitJump' : 'lagGrowth';
  }
  return isLateAtMinRate(input) ? 'commitInterval' : null;
}
