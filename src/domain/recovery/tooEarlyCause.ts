import {calculateMinRateRatio} from '../snapshots/commitTiming';
import {isAtCapacity} from '../snapshots/measureMembers';
import {calculateDrain, calculateNetRate, isOverTarget} from './drainFormula';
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

/** True when the member of `load` is late at the lowest rate that its commits allow. */
function isLateAtMinRate(load: ConsumerLoad, targetSeconds: number): boolean {
  const owner = load.shares[0]?.run.owner;
  const reading = owner?.readings[0];
  if (!owner?.rates || reading === undefined || !isAtCapacity(owner.rates)) {
    return false;
  }
  const rateRatio = calculateMinRateRatio(reading);
  const netRate = calculateNetRate((load.consumeRate ?? 0) * rateRatio, load.produceRate);
  return rateRatio < 1 && isOverTarget(calculateDrain(load.lag, netRate), targetSeconds);
}

function hasUnconfirmedJump({needsSnapshot, shares}: ConsumerLoad): boolean {
  return needsSnapshot && (shares[0]?.run.owner?.rates?.confirmedRate ?? null) !== null;
}

/** Returns why the snapshots cannot confirm a drain within the target yet, or null if they can. */
export function findTooEarlyCause(input: LoadInput): TooEarlyCause | null {
  const {plan, loads, usesObservedAssignment} = input;
  const {observation, currentPlan, targetSeconds} = input.workload;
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
  return usesMeasuredRates(input) && loads.some(load => isLateAtMinRate(load, targetSeconds))
    ? 'commitInterval'
    : null;
}
