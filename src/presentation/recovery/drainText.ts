import {isOverTarget} from '../../domain/recovery/drainFormula';
import type {DrainResult} from '../../domain/recovery/recoveryTypes';
import type {RecoverySummary} from '../../domain/recovery/summarizeRecovery';
import type {Verdict} from '../../domain/recovery/verdict';
import {formatDuration, formatMessageRate, formatNumber, UNKNOWN_VALUE_TEXT} from '../formatting';

/** A smaller difference between the two estimates is within the error of a measurement. */
const MIN_DISTINCT_RATIO = 1.02;

/** Returns "60 min", "Never", or a dash when `drain` is null. */
export function formatDrain(drain: DrainResult | null): string {
  if (drain === null) {
    return UNKNOWN_VALUE_TEXT;
  }
  return drain.kind === 'neverDrains' ? 'Never' : formatDuration(drain.drainSeconds);
}

/** Returns true when an even load would drain noticeably sooner than the verdict says. */
export function hasDistinctEstimates({
  aggregate,
  verdict,
}: Pick<RecoverySummary, 'aggregate' | 'verdict'>): boolean {
  const {state, isLowerBound, curve} = verdict;
  // `aggregate` has a constant produce rate.
  const drain = curve === null ? verdict.drain : curve.constantDrain;
  if (aggregate?.kind !== 'drains' || drain === null || isLowerBound || state.kind === 'stalled') {
    return false;
  }
  return (
    drain.kind === 'neverDrains' ||
    (drain.drainSeconds > aggregate.drainSeconds * MIN_DISTINCT_RATIO &&
      formatDrain(aggregate) !== formatDrain(drain))
  );
}

/** Describes the lag of a group that never drains, without a final period. */
export function describeLagTrend(lagGrowthRate: number | null, lag: number | null): string {
  if (lagGrowthRate === null) {
    return 'Lag cannot fall';
  }
  if (lagGrowthRate > 0) {
    return `Lag grows by ${formatMessageRate(lagGrowthRate)}`;
  }
  if (lag === null) {
    return 'No spare capacity';
  }
  return lag === 0 ? 'No lag, no spare capacity' : `Lag stays at ${formatNumber(lag, 0)}`;
}

/** The same for a group whose other consumers are draining, so that its total lag may fall. */
export function describePartialLagTrend(lagGrowthRate: number | null): string {
  return `${describeLagTrend(lagGrowthRate || null, null)} on some partitions`;
}

/** True when the drain time reads differently at a constant produce rate. */
export function isChangedByCurve({curve, drain}: Verdict): boolean {
  return curve !== null && formatDrain(curve.constantDrain) !== formatDrain(drain);
}

/** True when a constant produce rate gives another answer to whether it drains, or in time. */
export function isDecidedByCurve({curve, drain, targetSeconds}: Verdict): boolean {
  return (
    curve !== null &&
    (curve.constantDrain?.kind !== drain?.kind ||
      isOverTarget(curve.constantDrain, targetSeconds) !== isOverTarget(drain, targetSeconds))
  );
}

export function drainsOnlyByCurve({curve, drain}: Verdict): boolean {
  return curve?.constantDrain?.kind === 'neverDrains' && drain?.kind === 'drains';
}

export function describeConstantDrain({curve, drain, lag}: Verdict): string {
  const constantDrain = curve === null ? drain : curve.constantDrain;
  if (constantDrain?.kind === 'neverDrains' && drain?.kind === 'drains') {
    return `${describeLagTrend(constantDrain.lagGrowthRate, lag)} for now.`;
  }
  return `At a constant rate: ${constantDrain === null ? 'unknown' : formatDrain(constantDrain).toLowerCase()}.`;
}
