import {exceedsLimit, isApproximatelyEqual} from '../tolerance';
import type {DrainResult} from './recoveryTypes';

// Rates are messages per second; `lag` is messages.

export const NOTHING_TO_DRAIN: DrainResult = {kind: 'drains', drainSeconds: 0};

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

/** Returns a sort key: Infinity for a lag that never drains. */
export function getDrainSeconds(drain: DrainResult): number {
  return drain.kind === 'drains' ? drain.drainSeconds : Infinity;
}

/**
 * A drain time equal to `targetSeconds` is on time. An unknown one is not late, nor is one of 0
 * after the target has passed.
 */
export function isOverTarget(drain: DrainResult | null, targetSeconds: number): boolean {
  return (
    drain !== null &&
    (drain.kind === 'neverDrains' || exceedsLimit(drain.drainSeconds, Math.max(0, targetSeconds)))
  );
}
