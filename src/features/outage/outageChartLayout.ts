import {addSeconds} from 'date-fns/addSeconds';
import {format} from 'date-fns/format';
import {SECONDS_PER_DAY, SECONDS_PER_HOUR} from '../../domain/cluster/units';
import {listOutageLags} from '../../domain/outage/estimateOutage';
import type {OutageEstimate} from '../../domain/outage/estimateOutage';
import {createShares} from '../../domain/recovery/consumerLoad';
import {sumHourlyRates} from '../../domain/recovery/dailyCurve';
import {getDrainSeconds} from '../../domain/recovery/drainFormula';
import {createDailyClock} from '../../domain/traffic/dailyClock';
import {formatCompactNumber} from '../../presentation/formatting';
import type {Tone} from '../../presentation/palette';
import {calculateLagAxisMaximum} from '../../presentation/recovery/chartAxes';
import {estimateTextWidth, separateLabels} from '../../presentation/recovery/chartLabels';
import type {ChartLabel} from '../../presentation/recovery/chartLabels';
import {getRestartTime} from './outageText';

type Box = {x: number; y: number; width: number; height: number};

/** Geometry in SVG coordinates. */
export type OutageChartLayout = {
  height: number;
  plot: Box;
  gridLines: number[];
  outageBox: Box;
  linePath: string;
  areaPath: string;
  expiryX: number | null;
  /** One for each hour. Empty without a daily curve, or when the hours are too narrow to see. */
  trafficBars: Box[];
  labels: ChartLabel[];
};

/** Seconds from the restart. */
type TimeRange = {startSeconds: number; endSeconds: number; tickSeconds: number};

const PLOT_HEIGHT = 96;
const BAR_HEIGHT = 20;
const AXIS_GAP = 6;
const SAMPLE_COUNT = 96;
const MAX_TICK_INTERVAL_COUNT = 3;
const MAX_BAR_COUNT = 80;
const MAX_HORIZON_SECONDS = 60 * SECONDS_PER_DAY;
const TICK_MINUTES = [10, 30, 60, 120, 180, 360, 720];

/** Starts on a round clock time before the outage, and ends after the catch-up or the expiry. */
function selectTimeRange({plan, drain, expiry}: OutageEstimate): TimeRange {
  const {startMs, durationSeconds} = plan;
  const lastSeconds =
    drain.kind === 'drains'
      ? drain.drainSeconds
      : Math.max(2 * SECONDS_PER_DAY, 2 * durationSeconds);
  const expirySeconds = Math.min(
    2 * SECONDS_PER_DAY,
    (expiry?.deadlineSeconds ?? 0) - durationSeconds,
  );
  const spanSeconds =
    durationSeconds + Math.min(MAX_HORIZON_SECONDS, Math.max(lastSeconds, expirySeconds));
  const minTickSeconds = spanSeconds / MAX_TICK_INTERVAL_COUNT;
  const tickSeconds =
    TICK_MINUTES.map(minutes => minutes * 60).find(seconds => seconds >= minTickSeconds) ??
    Math.ceil(minTickSeconds / SECONDS_PER_DAY) * SECONDS_PER_DAY;
  const startTime = new Date(startMs);
  const unitSeconds = Math.min(tickSeconds, SECONDS_PER_HOUR);
  const leadSeconds = (startTime.getMinutes() * 60) % unitSeconds || unitSeconds;
  return {
    startSeconds: -durationSeconds - leadSeconds,
    endSeconds: spanSeconds * 1.12 - durationSeconds,
    tickSeconds,
  };
}

function listSampleTimes(
  {plan, drain}: OutageEstimate,
  {startSeconds, endSeconds}: TimeRange,
): number[] {
  const evenTimes = Array.from(
    {length: SAMPLE_COUNT + 1},
    (_, index) => startSeconds + ((endSeconds - startSeconds) * index) / SAMPLE_COUNT,
  );
  return [
    ...evenTimes,
    -plan.durationSeconds,
    0,
    Math.min(endSeconds, getDrainSeconds(drain)),
  ].sort((left, right) => left - right);
}

function layoutTrafficBars(
  {model, plan}: OutageEstimate,
  {startSeconds, endSeconds}: TimeRange,
  getX: (seconds: number) => number,
  bottom: number,
): Box[] {
  if (model.curveSource === null || endSeconds - startSeconds > MAX_BAR_COUNT * SECONDS_PER_HOUR) {
    return [];
  }
  const clock = createDailyClock(getRestartTime(plan).getTime(), model.getUtcOffsetMs);
  const rates = sumHourlyRates(
    createShares(model.workload.topics.flatMap(topic => topic.runs)).shares,
    model,
  );
  const bars: Box[] = [];
  for (let seconds = startSeconds; seconds < endSeconds; seconds = clock(seconds).endSeconds) {
    const segment = clock(seconds);
    const height = Math.max(1, ((rates[segment.hour] ?? 0) / Math.max(...rates)) * BAR_HEIGHT);
    const width = Math.max(0, getX(Math.min(segment.endSeconds, endSeconds)) - getX(seconds) - 1.5);
    bars.push({x: getX(seconds), y: bottom - height, width, height});
  }
  return bars;
}

export function layoutOutageChart(
  estimate: OutageEstimate,
  width: number,
  fontSize: number,
): OutageChartLayout {
  const {plan, expiry} = estimate;
  const range = selectTimeRange(estimate);
  const {startSeconds, endSeconds, tickSeconds} = range;
  const times = listSampleTimes(estimate, range);
  const lags = listOutageLags(estimate, times);
  const maxLag = calculateLagAxisMaximum(Math.max(...lags));
  const lagTicks = [0, maxLag / 2, maxLag];
  const left =
    Math.max(...lagTicks.map(lag => estimateTextWidth(formatCompactNumber(lag), fontSize))) +
    AXIS_GAP;
  const plot = {x: left, y: fontSize * 1.6, width: width - AXIS_GAP - left, height: PLOT_HEIGHT};
  const getX = (seconds: number): number =>
    left + ((seconds - startSeconds) / (endSeconds - startSeconds)) * plot.width;
  const getY = (lag: number): number => plot.y + PLOT_HEIGHT * (1 - lag / maxLag);
  const createLabel = (text: string, x: number, y: number, tone: Tone = 'neutral'): ChartLabel => ({
    text,
    x,
    y,
    anchor: 'middle',
    tone,
  });

  const axisBottom = getY(0) + fontSize * 1.5;
  const timeLabels: ChartLabel[] = [];
  for (let seconds = startSeconds; seconds <= endSeconds; seconds += tickSeconds) {
    const text = format(
      addSeconds(getRestartTime(plan), seconds),
      tickSeconds < SECONDS_PER_DAY ? 'HH:mm' : 'd MMM',
    );
    timeLabels.push(createLabel(text, getX(seconds), axisBottom));
  }
  const expirySeconds = expiry === null ? Infinity : expiry.deadlineSeconds - plan.durationSeconds;
  const expiryX = expirySeconds > endSeconds ? null : getX(expirySeconds);
  const markerLabels = [
    createLabel('Down', getX(-plan.durationSeconds / 2), fontSize),
    ...(expiryX === null ? [] : [createLabel('Expires', expiryX, fontSize, 'critical')]),
  ].sort((first, second) => first.x - second.x);
  const trafficBars = layoutTrafficBars(estimate, range, getX, axisBottom + AXIS_GAP + BAR_HEIGHT);
  const linePath = `M${times.map((seconds, index) => `${getX(seconds).toFixed(1)},${getY(lags[index] ?? 0).toFixed(1)}`).join('L')}`;

  return {
    height: axisBottom + AXIS_GAP + (estimate.model.curveSource === null ? 0 : BAR_HEIGHT),
    plot,
    gridLines: lagTicks.map(getY),
    outageBox: {
      ...plot,
      x: getX(-plan.durationSeconds),
      width: getX(0) - getX(-plan.durationSeconds),
    },
    linePath,
    areaPath: `${linePath}V${getY(0)}H${left}Z`,
    expiryX,
    trafficBars,
    labels: [
      ...lagTicks.map((lag): ChartLabel => ({
        ...createLabel(formatCompactNumber(lag), left - AXIS_GAP, getY(lag) + fontSize * 0.35),
        anchor: 'end',
      })),
      ...separateLabels(timeLabels, width, fontSize),
      ...separateLabels(markerLabels, width, fontSize),
    ],
  };
}
