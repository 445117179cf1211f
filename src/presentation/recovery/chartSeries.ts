import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import {sampleTotalLag} from '../../domain/recovery/lagCurve';
import type {Verdict} from '../../domain/recovery/verdict';
import {formatCount, formatDuration} from '../formatting';
import type {Tone} from '../palette';
import type {TimeAxis} from './chartAxes';
import {formatTarget} from './timeText';
import {formatVerdict} from './verdictText';

export type DrainChartInput = {
  /** It has a known drain. Without a plan it is `currentEstimate`. */
  estimate: RecoveryEstimate;
  currentEstimate: RecoveryEstimate;
  /** With it, the time axis shows clock times. */
  startTime?: string | null;
};

export type ChartSeries = {
  id: 'current' | 'plan';
  /** The legend text. */
  label: string;
  tone: Tone;
  verdict: Verdict;
  /** Total lag at each step of the time axis. */
  lags: number[];
};

export const CURRENT_LABEL = 'As it runs now';
export const PLAN_LABEL = 'With this plan';

/** Returns the series in drawing order. */
export function listChartSeries(
  {estimate, currentEstimate}: DrainChartInput,
  {stepSeconds, stepCount}: TimeAxis,
): ChartSeries[] {
  const estimates = estimate.verdict.isPlan ? [currentEstimate, estimate] : [estimate];
  return estimates
    .filter(({verdict}) => verdict.drain !== null)
    .map(({verdict, loads}) => ({
      id: verdict.isPlan ? 'plan' : 'current',
      label: verdict.isPlan ? PLAN_LABEL : CURRENT_LABEL,
      tone: verdict.isPlan ? 'accent' : formatVerdict(verdict).tone,
      verdict,
      lags: sampleTotalLag(loads, stepSeconds, stepCount),
    }));
}

/** Returns the text alternative of the chart. */
export function describeChart(verdict: Verdict, series: readonly ChartSeries[]): string {
  const {lag, expiry} = verdict;
  const sentences = [
    `Lag over time, starting at ${formatCount(lag ?? 0, 'message')}.`,
    ...series.map(item => `${item.label}: ${formatVerdict(item.verdict).figure}.`),
    `The target is ${formatTarget(verdict)}.`,
  ];
  if (expiry !== null) {
    sentences.push(
      expiry.deadlineSeconds === 0
        ? 'Retention is already reached.'
        : `Retention is reached after ${formatDuration(expiry.deadlineSeconds)}.`,
    );
  }
  return sentences.join(' ');
}

/** False when a value that the curve depends on is unknown, or the trend of a small lag is. */
export function hasDrainCurve({verdict, plan}: RecoveryEstimate): boolean {
  return (
    verdict.state.kind !== 'smallLag' &&
    verdict.drain !== null &&
    verdict.lag !== null &&
    plan.produceRate !== null
  );
}
