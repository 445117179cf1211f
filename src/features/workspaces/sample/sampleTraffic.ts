import {subDays} from 'date-fns/subDays';
import {BYTES_PER_MEGABYTE} from '../../../domain/limits';
import {HOURS_PER_DAY} from '../../../domain/schemas';
import type {Topic, TopicTraffic, TrafficSummary} from '../../../domain/schemas';
import {calculateDailyMean} from '../../../domain/traffic/dailyClock';
import {getDeviceTimeZone} from '../../../domain/traffic/timeZone';

type SampleCurve = {busiestHour: number; peakMessageRate?: number};

const SAMPLE_CURVES: Record<string, SampleCurve> = {
  'clickstream.raw': {busiestHour: 20, peakMessageRate: 100_000},
  'inventory.changes': {busiestHour: 10, peakMessageRate: 3_000},
  'orders.v1': {busiestHour: 14, peakMessageRate: 3_600},
  'shipments.status': {busiestHour: 15, peakMessageRate: 600},
  'email.outbox': {busiestHour: 9, peakMessageRate: 300},
  'sessions.v3': {busiestHour: 20},
  'card.events': {busiestHour: 17},
  'invoices.v2': {busiestHour: 11, peakMessageRate: 1_600},
  'search.documents': {busiestHour: 13},
  'customer.profiles': {busiestHour: 19},
  'prices.updates': {busiestHour: 7, peakMessageRate: 1_500},
  'push.notifications': {busiestHour: 18},
};

/** Fractions of the peak. */
const NIGHT_LEVEL = 0.08;
const MEAN_LEVEL = 0.3;
const READ_RATIO = 1.5;

/** Returns a bell curve around `busiestHour` whose mean is `MEAN_LEVEL`. */
function listHourlyLevels(busiestHour: number): number[] {
  const weights = Array.from({length: HOURS_PER_DAY}, (_, hour) =>
    Math.exp(2.4 * Math.cos((2 * Math.PI * (hour - busiestHour)) / HOURS_PER_DAY)),
  );
  const meanWeight = calculateDailyMean(weights);
  return weights.map(weight => NIGHT_LEVEL + ((MEAN_LEVEL - NIGHT_LEVEL) * weight) / meanWeight);
}

/** Returns the week before `timestamp`, or null for a topic that the sample leaves unmeasured. */
export function createSampleTraffic(
  {name, peakMBps}: Pick<Topic, 'name'> & Partial<Topic>,
  timestamp: string,
): TopicTraffic | null {
  const curve = SAMPLE_CURVES[name];
  if (curve === undefined || !peakMBps) {
    return null;
  }
  const levels = listHourlyLevels(curve.busiestHour);
  const createSummary = (peak: number): TrafficSummary => ({
    peak,
    mean: peak * MEAN_LEVEL,
    hourlyMeans: levels.map(level => Math.round(peak * level)),
    timeZone: getDeviceTimeZone(),
    periodStart: subDays(timestamp, 7).toISOString(),
    periodEnd: timestamp,
    stepSeconds: 900,
  });
  return {
    bytesIn: createSummary(peakMBps * BYTES_PER_MEGABYTE),
    bytesOut: createSummary(peakMBps * BYTES_PER_MEGABYTE * READ_RATIO),
    messagesIn: curve.peakMessageRate === undefined ? null : createSummary(curve.peakMessageRate),
  };
}
