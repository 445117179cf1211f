import {getDrainSeconds} from '../../domain/recovery/drainFormula';
import {formatCompactNumber, formatDuration} from '../formatting';
import type {Tone} from '../palette';
import {calculateLagAxisMaximum, createTimeAxis} from './chartAxes';
import type {TimeAxis} from './chartAxes';
import {estimateTextWidth, separateLabels} from './chartLabels';
import type {ChartLabel} from './chartLabels';
import {describeChart, listChartSeries} from './chartSeries';
import type {ChartSeries, DrainChartInput} from './chartSeries';
import {formatTarget} from './timeText';

export type ChartSize = {width: number; height: number; fontSize?: number};
export type ChartPoint = {x: number; y: number};

export type ChartScale = {
  plot: {left: number; top: number; right: number; bottom: number};
  timeAxis: TimeAxis;
  maxLag: number;
};

export type ChartCurve = ChartSeries & {
  linePath: string;
  /** The region under the curve. Only the last curve has one. */
  areaPath: string | null;
  /** Where the curve reaches a lag of 0. Null when it does not within the plot. */
  drainPoint: ChartPoint | null;
};

/** A dashed vertical line across the plot. */
type ChartMarker = {id: 'target' | 'retention'; x: number; tone: Tone};

/** Geometry in SVG coordinates. Each array is in drawing order. */
export type DrainChartLayout = ChartScale & {
  width: number;
  height: number;
  fontSize: number;
  /** The `y` of each horizontal line across the plot. */
  gridLines: number[];
  markers: ChartMarker[];
  curves: ChartCurve[];
  /** Axis ticks and marker labels. They neither overlap nor leave the chart. */
  labels: ChartLabel[];
  summary: string;
};

export const CHART_FONT_SIZE = 11;

const AXIS_GAP = 6;

export function scaleTime({plot, timeAxis}: ChartScale, seconds: number): number {
  const fraction = seconds / (timeAxis.stepSeconds * timeAxis.stepCount);
  return plot.left + fraction * (plot.right - plot.left);
}

export function scaleLag({plot, maxLag}: Omit<ChartScale, 'timeAxis'>, lag: number): number {
  return plot.bottom - (lag / maxLag) * (plot.bottom - plot.top);
}

/** Returns the step of the time axis that is nearest to `x`. */
export function findNearestStep({plot, timeAxis}: ChartScale, x: number): number {
  const step = Math.round(((x - plot.left) / (plot.right - plot.left)) * timeAxis.stepCount);
  return Math.min(timeAxis.stepCount, Math.max(0, step));
}

function formatPoint(scale: ChartScale, seconds: number, lag: number): string {
  return `${scaleTime(scale, seconds).toFixed(1)},${scaleLag(scale, lag).toFixed(1)}`;
}

function layoutCurve(series: ChartSeries, scale: ChartScale, hasArea: boolean): ChartCurve {
  const {stepSeconds, stepCount} = scale.timeAxis;
  const horizonSeconds = stepSeconds * stepCount;
  const drainSeconds =
    series.verdict.drain === null ? Infinity : getDrainSeconds(series.verdict.drain);
  const endsInPlot = drainSeconds > 0 && drainSeconds <= horizonSeconds;
  const endSeconds = endsInPlot ? drainSeconds : horizonSeconds;
  // Under a daily curve the lag can grow again after it has drained.
  const finalLag = series.lags[Math.min(stepCount, Math.ceil(endSeconds / stepSeconds))] ?? 0;

  const points = series.lags
    .slice(0, Math.ceil(endSeconds / stepSeconds))
    .map((lag, step) => formatPoint(scale, step * stepSeconds, lag));
  const linePath = `M${points.join('L')}L${formatPoint(scale, endSeconds, finalLag)}`;
  const baselinePath = `L${formatPoint(scale, endSeconds, 0)}L${formatPoint(scale, 0, 0)}Z`;
  return {
    ...series,
    linePath,
    areaPath: hasArea ? linePath + baselinePath : null,
    drainPoint: endsInPlot ? {x: scaleTime(scale, drainSeconds), y: scale.plot.bottom} : null,
  };
}

/** The `x` of a marker beyond the time axis is to the right of the plot. */
function listMarkers(
  {estimate: {verdict}, startTime}: DrainChartInput,
  scale: ChartScale,
): (ChartMarker & {text: string})[] {
  const {targetSeconds, expiry} = verdict;
  // Without `startTime`, the axis shows durations and no clock times.
  const targetText = startTime ? formatTarget(verdict) : formatDuration(Math.max(0, targetSeconds));
  const markers: (ChartMarker & {text: string})[] = [
    {
      id: 'target',
      x: scaleTime(scale, Math.max(0, targetSeconds)),
      tone: 'neutral',
      text: targetSeconds < 0 ? 'Target passed' : `Target ${targetText}`,
    },
  ];
  if (expiry !== null) {
    const x = scaleTime(scale, expiry.deadlineSeconds);
    markers.push({id: 'retention', x, tone: 'critical', text: 'Retention'});
  }
  return markers.sort((left, right) => left.x - right.x);
}

/** Returns the plot area beside a lag axis from 0 to `maxLag`, with that axis's lines and labels. */
export function layoutLagAxis(
  maxLag: number,
  {width, height, fontSize}: Required<ChartSize>,
): Pick<DrainChartLayout, 'plot' | 'gridLines' | 'labels'> {
  const lagTicks = [0, maxLag / 2, maxLag].map(lag => ({lag, text: formatCompactNumber(lag)}));
  const lagLabelWidth = Math.max(...lagTicks.map(({text}) => estimateTextWidth(text, fontSize)));
  const plot = {
    left: Math.ceil(lagLabelWidth) + AXIS_GAP,
    top: fontSize * 2,
    right: width - AXIS_GAP,
    bottom: height - fontSize * 2,
  };
  const scale = {plot, maxLag};
  const labels = lagTicks.map(({lag, text}): ChartLabel => {
    const y = scaleLag(scale, lag) + fontSize * 0.35;
    return {text, x: plot.left - AXIS_GAP, y, anchor: 'end', tone: 'neutral'};
  });
  return {plot, gridLines: lagTicks.map(({lag}) => scaleLag(scale, lag)), labels};
}

export function layoutDrainChart(input: DrainChartInput, size: ChartSize): DrainChartLayout {
  const {width, height, fontSize = CHART_FONT_SIZE} = size;
  const {verdict} = input.estimate;
  const timeAxis = createTimeAxis(verdict, input.startTime ?? null);
  const series = listChartSeries(input, timeAxis);
  const maxLag = calculateLagAxisMaximum(Math.max(...series.map(({lags}) => Math.max(...lags))));
  const {plot, gridLines, labels: lagLabels} = layoutLagAxis(maxLag, {width, height, fontSize});
  const scale = {plot, timeAxis, maxLag};
  const markers = listMarkers(input, scale);

  const timeLabels = timeAxis.ticks.map(({seconds, text}): ChartLabel => {
    const y = height - fontSize * 0.35;
    return {text, x: scaleTime(scale, seconds), y, anchor: 'middle', tone: 'neutral'};
  });
  const markerLabels = markers.map(({x, text, tone}): ChartLabel => {
    return {text: x > plot.right ? `${text} →` : text, x, y: fontSize, anchor: 'middle', tone};
  });

  return {
    ...scale,
    width,
    height,
    fontSize,
    gridLines,
    markers: markers.filter(({x}) => x <= plot.right),
    curves: series.map((item, index) => layoutCurve(item, scale, index === series.length - 1)),
    labels: [
      ...lagLabels,
      ...separateLabels(timeLabels, width, fontSize),
      ...separateLabels(markerLabels, width, fontSize),
    ],
    summary: describeChart(verdict, series),
  };
}
