import type {Verdict} from '../../domain/recovery/verdict';
import {formatDuration} from '../formatting';
import {drainsOnlyByCurve, formatDrain} from './drainText';

/** Returns the duration that is the verdict's figure, or null when the figure is a word. */
export function getFigureSeconds({state, drain}: Verdict): number | null {
  const hasDuration =
    state.kind !== 'stalled' && drain?.kind === 'drains' && drain.drainSeconds > 0;
  return hasDuration ? drain.drainSeconds : null;
}

export function formatFigure(verdict: Verdict): string {
  const {state, drain, minDrainSeconds, isLowerBound, lag} = verdict;
  if (state.kind === 'noConsumers') {
    return state.isConfirmed ? 'No consumers' : 'No members';
  }
  if (state.kind === 'stalled') {
    return 'Stalled';
  }
  if (drain === null && minDrainSeconds !== null) {
    return `At least ${formatDuration(minDrainSeconds)}`;
  }
  if (state.kind === 'smallLag') {
    return 'Small lag';
  }
  if (drain?.kind === 'neverDrains' || getFigureSeconds(verdict) !== null) {
    if (isLowerBound && drain?.kind === 'drains') {
      return `At least ${formatDuration(minDrainSeconds ?? drain.drainSeconds)}`;
    }
    return minDrainSeconds === null || formatDuration(minDrainSeconds) === formatDrain(drain)
      ? formatDrain(drain)
      : `${formatDuration(minDrainSeconds)} to ${formatDrain(drain).toLowerCase()}`;
  }
  if (
    drain === null ||
    isLowerBound ||
    state.kind === 'tooEarly' ||
    state.kind === 'possiblyStalled'
  ) {
    return 'Unknown';
  }
  return lag === 0 ? 'No lag' : 'Keeping up';
}

/** A list has no room for the message, so a lag that waits for traffic to fall shows no time. */
export function formatListFigure(verdict: Verdict): string {
  return drainsOnlyByCurve(verdict) ? 'Not draining' : formatFigure(verdict);
}
