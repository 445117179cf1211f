import type {DrainResult, RecoverySummary} from '../../domain/recovery/recoveryTypes';
import {exceedsLimit} from '../../domain/tolerance';
import {formatDuration, formatMessageRate, formatNumber, UNKNOWN_VALUE_TEXT} from '../formatting';

export const AGGREGATE_LABEL = 'Time to drain, even load';
export const ASSIGNMENT_LABEL = 'Slowest consumer';

/** The smallest rate that `formatMessageRate` shows exactly. */
const MIN_DISPLAYED_RATE = 0.01;

/** A lower bound of 0 s carries no information. */
export function isUnknownDrain(drain: DrainResult, isLowerBound: boolean): boolean {
  return isLowerBound && drain.kind === 'drains' && drain.drainSeconds === 0;
}

/** Returns "60 min", "At least 60 min", "Never", "Unknown", or a dash when `drain` is null. */
export function formatDrain(drain: DrainResult | null, isLowerBound = false): string {
  if (drain === null) {
    return UNKNOWN_VALUE_TEXT;
  }
  if (drain.kind === 'neverDrains') {
    return 'Never';
  }
  if (isUnknownDrain(drain, isLowerBound)) {
    return 'Unknown';
  }
  const duration = formatDuration(drain.drainSeconds);
  return isLowerBound ? `At least ${duration}` : duration;
}

/** Returns "drains in 60 min", "drains in at least 60 min", "never drains" or "drain time unknown". */
export function describeDrain(drain: DrainResult, isLowerBound: boolean): string {
  if (isUnknownDrain(drain, isLowerBound)) {
    return 'drain time unknown';
  }
  return drain.kind === 'neverDrains'
    ? 'never drains'
    : `drains in ${formatDrain(drain, isLowerBound).toLowerCase()}`;
}

/** Returns true when the two estimates display differently, so that both must be shown. */
export function hasDistinctEstimates({
  aggregate,
  assignment,
}: Pick<RecoverySummary, 'aggregate' | 'assignment'>): boolean {
  if (aggregate?.kind === 'drains' && assignment?.kind === 'drains') {
    // Floating-point error alone can put equal times on opposite sides of a rounding boundary.
    return (
      exceedsLimit(assignment.drainSeconds, aggregate.drainSeconds) &&
      formatDrain(aggregate) !== formatDrain(assignment)
    );
  }
  return aggregate?.kind !== assignment?.kind;
}

/** Describes the lag of a group that never drains, without a final period. */
export function describeLagTrend(lagGrowthRate: number | null, lag: number | null): string {
  if (lagGrowthRate === null) {
    return 'Lag cannot fall';
  }
  if (lagGrowthRate >= MIN_DISPLAYED_RATE) {
    return `Lag grows by ${formatMessageRate(lagGrowthRate)}`;
  }
  if (lagGrowthRate > 0) {
    return `Lag grows by less than ${formatMessageRate(MIN_DISPLAYED_RATE)}`;
  }
  if (lag === null) {
    return 'No spare capacity';
  }
  return lag === 0 ? 'No lag, no spare capacity' : `Lag stays at ${formatNumber(lag, 0)}`;
}
