import type {TrafficMeasure, TrafficSummary} from '../../domain/schemas';
import {formatBytes, formatDuration, formatMessageRate} from '../formatting';

export const MEASURE_LABELS: Record<TrafficMeasure, string> = {
  bytesIn: 'Bytes in',
  bytesOut: 'Bytes out',
  messagesIn: 'Messages in',
};

/** Returns "12.3 MB/s". A rate above 0 never prints as 0. */
export function formatByteRate(bytesPerSecond: number): string {
  return bytesPerSecond > 0 && bytesPerSecond < 0.01
    ? '<0.01 B/s'
    : `${formatBytes(bytesPerSecond)}/s`;
}

export function formatTrafficRate(measure: TrafficMeasure, rate: number): string {
  return measure === 'messagesIn'
    ? formatMessageRate(rate < 100 ? rate : Math.round(rate))
    : formatByteRate(rate);
}

/** Each point stands for one step, so the period is a step longer than from the first to the last. */
export function getPeriodSeconds({periodStart, periodEnd, stepSeconds}: TrafficSummary): number {
  return (Date.parse(periodEnd) - Date.parse(periodStart)) / 1000 + stepSeconds;
}

/** Returns "7 d of 15 min averages". */
export function describeTrafficPeriod(summary: TrafficSummary): string {
  return `${formatDuration(getPeriodSeconds(summary))} of ${formatDuration(summary.stepSeconds)} averages`;
}

export function formatHourOfDay(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}
