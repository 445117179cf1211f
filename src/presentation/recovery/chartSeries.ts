import {getTargetStatus} from '../../domain/recovery/estimateRecovery';
import type {RecoveryEstimate, TargetStatus} from '../../domain/recovery/estimateRecovery';
import {getAggregateComponent, sampleTotalLag} from '../../domain/recovery/lagCurve';
import {listChangedFields} from '../../domain/recovery/planValues';
import type {DrainResult} from '../../domain/recovery/recoveryTypes';
import {formatCount, formatDuration} from '../formatting';
import type {Tone} from '../palette';
import type {TimeAxis} from './chartAxes';
import {ASSIGNMENT_LABEL, describeDrain, hasDistinctEstimates} from './drainText';

const TARGET_STATUS_TONES: Record<TargetStatus, Tone> = {
  meetsTarget: 'low',
  unconfirmed: 'medium',
  missesTarget: 'high',
  neverDrains: 'critical',
};

export function getTargetTone(
  estimate: Pick<RecoveryEstimate, 'assignment' | 'isLowerBound'>,
  recoveryTargetMinutes: number,
): Tone {
  return TARGET_STATUS_TONES[getTargetStatus(estimate, recoveryTargetMinutes)];
}

export type DrainChartInput = {
  estimate: RecoveryEstimate;
  /** Null when a current value is unknown. */
  currentEstimate: RecoveryEstimate | null;
  recoveryTargetMinutes: number;
};

export type ChartSeries = {
  id: 'current' | 'assignment' | 'aggregate';
  /** The legend text. */
  label: string;
  tone: Tone;
  drain: DrainResult;
  /** Total lag at each step of the time axis. */
  lags: number[];
};

/** Returns the series in drawing order. The last one is the lowest curve of the plan. */
export function listChartSeries(
  {estimate, currentEstimate, recoveryTargetMinutes}: DrainChartInput,
  {stepSeconds, stepCount}: TimeAxis,
): ChartSeries[] {
  const series: ChartSeries[] = [];
  if (currentEstimate && listChangedFields(currentEstimate.plan, estimate.plan).length > 0) {
    series.push({
      id: 'current',
      label: 'Current',
      tone: 'neutral',
      drain: currentEstimate.assignment,
      lags: sampleTotalLag(currentEstimate.loads, stepSeconds, stepCount),
    });
  }
  const hasAggregateSeries = hasDistinctEstimates(estimate);
  const singleLabel = series.length > 0 ? 'Plan' : 'Total lag';
  series.push({
    id: 'assignment',
    label: hasAggregateSeries ? ASSIGNMENT_LABEL : singleLabel,
    tone: getTargetTone(estimate, recoveryTargetMinutes),
    drain: estimate.assignment,
    lags: sampleTotalLag(estimate.loads, stepSeconds, stepCount),
  });
  if (hasAggregateSeries) {
    series.push({
      id: 'aggregate',
      label: 'Even load',
      tone: 'accent',
      drain: estimate.aggregate,
      lags: sampleTotalLag([getAggregateComponent(estimate)], stepSeconds, stepCount),
    });
  }
  return series;
}

/** Returns the text alternative of the chart. */
export function describeChart(
  {estimate, recoveryTargetMinutes}: DrainChartInput,
  series: readonly ChartSeries[],
): string {
  const sentences = [
    `Lag over time, starting at ${formatCount(estimate.workload.lag, 'message')}.`,
    ...series.map(({label, drain}) => `${label}: ${describeDrain(drain, estimate.isLowerBound)}.`),
    `The target is ${formatDuration(recoveryTargetMinutes * 60)}.`,
  ];
  if (estimate.retention !== null) {
    const {deadlineSeconds} = estimate.retention;
    sentences.push(
      deadlineSeconds === 0
        ? 'Retention is already reached.'
        : `Retention is reached in ${formatDuration(deadlineSeconds)}.`,
    );
  }
  return sentences.join(' ');
}
