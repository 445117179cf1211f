import {format} from 'date-fns/format';
import type {IncidentProgress} from '../../domain/incidents/progress';
import type {Forecast} from '../../domain/schemas';
import {formatCount, formatNumber} from '../formatting';
import type {Tone} from '../palette';
import {calculateLagAxisMaximum} from '../recovery/chartAxes';
import {separateLabels} from '../recovery/chartLabels';
import type {ChartLabel} from '../recovery/chartLabels';
import {layoutLagAxis, scaleLag} from '../recovery/drainChart';
import type {ChartPoint, ChartScale, ChartSize} from '../recovery/drainChart';

type Sample = {timeMs: number; lag: number};

export type ProgressLine = {label: string; tone: Tone; isDashed: boolean; path: string};

/** Geometry in SVG coordinates. */
export type ProgressChartLayout = Required<ChartSize> & {
  plot: ChartScale['plot'];
  gridLines: number[];
  /** In the order of the legend. */
  lines: ProgressLine[];
  /** The region under the measured lag. */
  areaPath: string;
  points: ChartPoint[];
  /** Null without an incident. */
  targetX: number | null;
  labels: ChartLabel[];
  summary: string;
};

const MIN_SPAN_MS = 4 * 60_000;
const DAY_MS = 86_400_000;
const TICK_FRACTIONS = [0, 1 / 3, 2 / 3, 1];
const SPAN_MARGIN = 1.08;

/** A longer forecast would leave the snapshots and the target too narrow to read. */
const MAX_SPAN_RATIO = 3;

/** More snapshots than this would merge into a thick line, so only the latest gets a point. */
const MAX_POINT_COUNT = 20;

function listForecastSamples(forecast: Forecast | null | undefined): Sample[] {
  if (!forecast) {
    return [];
  }
  const stepMs = (forecast.drainSeconds * 1_000) / (forecast.lags.length - 1);
  return forecast.lags.map((lag, step) => ({
    timeMs: Date.parse(forecast.startedAt) + step * stepMs,
    lag,
  }));
}

/** Ends `samples` at `endMs`, by linear interpolation. */
function clipSamples(samples: readonly Sample[], endMs: number): Sample[] {
  const visibleSamples = samples.filter(({timeMs}) => timeMs <= endMs);
  const last = visibleSamples[visibleSamples.length - 1];
  const next = samples[visibleSamples.length];
  if (last === undefined || next === undefined) {
    return visibleSamples;
  }
  const fraction = (endMs - last.timeMs) / (next.timeMs - last.timeMs);
  return [...visibleSamples, {timeMs: endMs, lag: last.lag + fraction * (next.lag - last.lag)}];
}

function summarizeChart({snapshots, peakLag}: IncidentProgress): string {
  const latestLag = snapshots[snapshots.length - 1]?.lag ?? 0;
  return `Measured lag over ${formatCount(snapshots.length, 'snapshot')}: a peak of ${formatCount(peakLag, 'message')}, and ${formatNumber(latestLag)} in the latest.`;
}

/** Requires at least one snapshot. */
export function layoutProgressChart(
  progress: IncidentProgress,
  size: Required<ChartSize>,
): ProgressChartLayout {
  const {width, height, fontSize} = size;
  const {incident, snapshots} = progress;
  const measured = snapshots.map(({capturedAt, lag}) => ({timeMs: Date.parse(capturedAt), lag}));
  const forecast = listForecastSamples(progress.forecast);
  const plan = listForecastSamples(incident?.forecast);
  const samples = [...measured, ...forecast, ...plan];
  const times = samples.map(({timeMs}) => timeMs);
  const targetMs = incident && Date.parse(incident.targetAt);

  const startMs = Math.min(...times);
  const requiredSpanMs = Math.max(targetMs ?? 0, ...measured.map(({timeMs}) => timeMs)) - startMs;
  const forecastSpanMs = Math.min(Math.max(...times) - startMs, requiredSpanMs * MAX_SPAN_RATIO);
  const spanMs = Math.max(MIN_SPAN_MS, requiredSpanMs, forecastSpanMs) * SPAN_MARGIN;
  const maxLag = calculateLagAxisMaximum(Math.max(...samples.map(({lag}) => lag)));
  const {plot, gridLines, labels: lagLabels} = layoutLagAxis(maxLag, size);

  function scaleSample({timeMs, lag}: Sample): ChartPoint {
    return {
      x: plot.left + ((timeMs - startMs) / spanMs) * (plot.right - plot.left),
      y: scaleLag({plot, maxLag}, lag),
    };
  }

  function formatPath(pathSamples: readonly Sample[]): string {
    return pathSamples
      .map(scaleSample)
      .map(({x, y}, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)},${y.toFixed(1)}`)
      .join('');
  }

  function createTimeLabel(timeMs: number, prefix: string, y: number): ChartLabel {
    const text = prefix + format(timeMs, spanMs > 3 * DAY_MS ? 'd MMM' : 'HH:mm');
    return {text, x: scaleSample({timeMs, lag: 0}).x, y, anchor: 'middle', tone: 'neutral'};
  }

  const lines: ProgressLine[] = [
    {label: 'Measured', tone: 'accent', isDashed: false, path: formatPath(measured)},
    {
      label: 'Forecast',
      tone: 'accent',
      isDashed: true,
      path: formatPath(clipSamples(forecast, startMs + spanMs)),
    },
    {
      label: 'Plan',
      tone: 'neutral',
      isDashed: true,
      path: formatPath(clipSamples(plan, startMs + spanMs)),
    },
  ];
  const baseline = [...measured.slice(-1), ...measured.slice(0, 1)].map(({timeMs}) => ({
    timeMs,
    lag: 0,
  }));
  const timeLabels = TICK_FRACTIONS.map(fraction =>
    createTimeLabel(startMs + fraction * spanMs, '', height - fontSize * 0.35),
  );
  const targetLabels = targetMs === null ? [] : [createTimeLabel(targetMs, 'Target ', fontSize)];
  return {
    ...size,
    plot,
    gridLines,
    lines: lines.filter(({path}) => path !== ''),
    areaPath: `${formatPath([...measured, ...baseline])}Z`,
    points: measured.slice(measured.length > MAX_POINT_COUNT ? -1 : 0).map(scaleSample),
    targetX: targetLabels[0]?.x ?? null,
    labels: [
      ...lagLabels,
      ...separateLabels(timeLabels, width, fontSize),
      ...separateLabels(targetLabels, width, fontSize),
    ],
    summary: summarizeChart(progress),
  };
}
