import {isApproximatelyEqual} from '../tolerance';
import type {DrainResult, RecoveryPlan} from './recoveryTypes';

// Rates are messages per second; `lag` is messages.

export function countIdleConsumers(consumerCount: number, partitionCount: number): number {
  return Math.max(0, consumerCount - partitionCount);
}

export function calculateConsumeRate(plan: RecoveryPlan): number {
  return Math.min(plan.consumerCount, plan.partitionCount) * plan.perConsumerRate;
}

/** Returns exactly 0 for rates that differ only by floating-point error. */
export function calculateNetRate(consumeRate: number, produceRate: number): number {
  return isApproximatelyEqual(consumeRate, produceRate) ? 0 : consumeRate - produceRate;
}

export function calculateDrain(lag: number, netRate: number): DrainResult {
  if (netRate < 0) {
    return {kind: 'neverDrains', lagGrowthRate: -netRate};
  }
  // The quotient is not finite when `netRate` is 0, or so small that the division overflows.
  const drainSeconds = lag / netRate;
  return Number.isFinite(drainSeconds)
    ? {kind: 'drains', drainSeconds}
    : {kind: 'neverDrains', lagGrowthRate: 0};
}

/** A group without consumers never drains its lag, and has nothing to drain without lag. */
export function calculateEmptyGroupDrain(lag: number, produceRate: number | null): DrainResult {
  return lag > 0
    ? {kind: 'neverDrains', lagGrowthRate: produceRate}
    : {kind: 'drains', drainSeconds: 0};
}

/** Total lag ÷ total net rate, as if all active consumers shared the load equally. */
export function calculateAggregateDrain(lag: number, plan: RecoveryPlan): DrainResult {
  return plan.consumerCount === 0
    ? calculateEmptyGroupDrain(lag, plan.produceRate)
    : calculateDrain(lag, calculateNetRate(calculateConsumeRate(plan), plan.produceRate));
}

/** Returns a sort key: Infinity for a lag that never drains. */
export function getDrainSeconds(drain: DrainResult): number {
  return drain.kind === 'drains' ? drain.drainSeconds : Infinity;
}
