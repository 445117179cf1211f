import type {ConsumerPool} from './consumerPools';
import type {RecoveryPlan} from './recoveryPlan';
import type {Workload} from './workload';

/** Returns the factor by which `plan` changes the speed of every consumer. */
export function getRateScale({currentPlan}: Workload, plan: RecoveryPlan): number {
  return currentPlan.perConsumerRate && plan.perConsumerRate !== null
    ? plan.perConsumerRate / currentPlan.perConsumerRate
    : 1;
}

/** Returns the planned rate of an ordinary member of `pool`, or of a group without pools. */
export function getPoolRate(
  pool: ConsumerPool | undefined,
  workload: Workload,
  plan: RecoveryPlan,
): number | null {
  return pool?.groupRate
    ? pool.groupRate.rate * getRateScale(workload, plan)
    : plan.perConsumerRate;
}

/** A rate that the plan sets is taken as stated. */
export function hasLowerBoundRate(
  pool: ConsumerPool | undefined,
  workload: Workload,
  plan: RecoveryPlan,
): boolean {
  return (
    plan.perConsumerRate === workload.currentPlan.perConsumerRate &&
    (pool?.groupRate?.isLowerBound ?? workload.isRateLowerBound)
  );
}

/** Returns the planned rate of each slow member that the plan keeps, by member id. */
export function indexSlowRates(workload: Workload, plan: RecoveryPlan): Map<string, number> {
  const rateScale = getRateScale(workload, plan);
  const slowMembers = plan.replacesSlowConsumers ? [] : workload.group.slowMembers;
  return new Map(slowMembers.map(({id, rate}) => [id, rate * rateScale]));
}
