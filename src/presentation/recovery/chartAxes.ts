import {addSeconds} from 'date-fns/addSeconds';
import {format} from 'date-fns/format';
import {SECONDS_PER_DAY} from '../../domain/cluster/units';
import type {Verdict} from '../../domain/recovery/verdict';
import {formatNumber} from '../formatting';

type TimeTick = {seconds: number; text: string};

/** The axis ends at `stepSeconds` × `stepCount`. Curves have a sample at each step. */
export type TimeAxis = {stepSeconds: number; stepCount: number; ticks: TimeTick[]};

const TIME_UNITS = [
  {symbol: 's', seconds: 1, intervals: [1, 2, 5, 10, 20, 30]},
  {symbol: 'min', seconds: 60, intervals: [1, 2, 5, 10, 20, 30]},
  {symbol: 'h', seconds: 3_600, intervals: [1, 2, 3, 6, 12]},
];
const MAX_TICK_INTERVAL_COUNT = 4.5;
const STEPS_PER_TICK = 20;
const MIN_HORIZON_SECONDS = 4;
const MAX_HORIZON_SECONDS = 3_650 * SECONDS_PER_DAY;
const HORIZON_MARGIN = 1.08;

/** For a curve without an end, when an incident's target is near or has passed. */
const MIN_INCIDENT_HORIZON_SECONDS = 3_600;

/** A marker beyond this multiple of the drain time would leave the curve too narrow to read. */
const MAX_MARKER_RATIO = 8;

const ROUND_MANTISSAS = [1, 2, 5, 10];

/** Returns the smallest product of a mantissa and a power of 10 that is at least `value` > 0. */
export function ceilToRoundNumber(value: number, mantissas = ROUND_MANTISSAS): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return (mantissas.find(mantissa => mantissa * magnitude >= value) ?? 10) * magnitude;
}

function calculateHorizonSeconds({drain, expiry, targetSeconds, targetAt}: Verdict): number {
  const deadlineSeconds = expiry?.deadlineSeconds ?? 0;
  const nearDeadlineSeconds = deadlineSeconds <= SECONDS_PER_DAY ? deadlineSeconds : 0;
  const endSeconds = drain?.kind === 'drains' ? drain.drainSeconds : nearDeadlineSeconds;
  const minSeconds = targetAt === undefined ? 0 : MIN_INCIDENT_HORIZON_SECONDS;
  const curveSeconds = endSeconds || Math.max(targetSeconds * 2, minSeconds);
  const markerTimes = [targetSeconds, expiry?.deadlineSeconds ?? 0].filter(
    seconds => seconds <= curveSeconds * MAX_MARKER_RATIO,
  );
  const horizonSeconds = Math.max(MIN_HORIZON_SECONDS, curveSeconds, ...markerTimes);
  return Math.min(MAX_HORIZON_SECONDS, horizonSeconds * HORIZON_MARGIN);
}

function selectTickInterval(minSeconds: number): {amount: number; symbol: string; seconds: number} {
  for (const {symbol, seconds, intervals} of TIME_UNITS) {
    const amount = intervals.find(interval => interval * seconds >= minSeconds);
    if (amount !== undefined) {
      return {amount, symbol, seconds: amount * seconds};
    }
  }
  const dayCount = ceilToRoundNumber(minSeconds / SECONDS_PER_DAY);
  return {amount: dayCount, symbol: 'd', seconds: dayCount * SECONDS_PER_DAY};
}

/** With `startTime`, ticks that are minutes or hours apart show clock times. */
export function createTimeAxis(verdict: Verdict, startTime: string | null): TimeAxis {
  const horizonSeconds = calculateHorizonSeconds(verdict);
  const interval = selectTickInterval(horizonSeconds / MAX_TICK_INTERVAL_COUNT);
  const stepSeconds = interval.seconds / STEPS_PER_TICK;
  const stepCount = Math.ceil(horizonSeconds / stepSeconds);
  const lastTickIndex = Math.floor(stepCount / STEPS_PER_TICK);

  const ticks = [{seconds: 0, text: verdict.startedAt === null ? 'Now' : '0'}];
  for (let index = 1; index <= lastTickIndex; index += 1) {
    const amountText = formatNumber(index * interval.amount);
    const text = index === lastTickIndex ? `${amountText} ${interval.symbol}` : amountText;
    ticks.push({seconds: index * interval.seconds, text});
  }
  if (startTime !== null && interval.seconds >= 60 && horizonSeconds < SECONDS_PER_DAY) {
    ticks.forEach(tick => (tick.text = format(addSeconds(startTime, tick.seconds), 'HH:mm')));
  }
  return {stepSeconds, stepCount, ticks};
}

/** Returns the top of the lag axis. Half of it is also a round number, for the middle tick. */
export function calculateLagAxisMaximum(peakLag: number): number {
  return 2 * ceilToRoundNumber(Math.max(5, peakLag / 2), [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10]);
}
