import {z} from 'zod';
import {timestampSchema} from './fields';

export const HOURS_PER_DAY = 24;

export const TRAFFIC_MEASURES = ['bytesIn', 'bytesOut', 'messagesIn'] as const;
export type TrafficMeasure = (typeof TRAFFIC_MEASURES)[number];

const rateSchema = z.number().min(0);

/** One measure of one topic, in bytes or messages per second. Byte rates exclude replication. */
const trafficSummarySchema = z.object({
  /** The highest average over `stepSeconds`. */
  peak: rateSchema,
  mean: rateSchema,
  /**
   * Indexed by the wall-clock hour in `timeZone`; null for an hour without points. Traffic follows
   * the wall clock across a daylight saving change, and does not follow the device to another zone.
   */
  hourlyMeans: z.array(rateSchema.nullable()).length(HOURS_PER_DAY),
  /** An IANA name, such as `Europe/Berlin`. */
  timeZone: z.string().min(1).max(100),
  periodStart: timestampSchema,
  periodEnd: timestampSchema,
  stepSeconds: z.number().positive(),
});
export type TrafficSummary = z.infer<typeof trafficSummarySchema>;

export const topicTrafficSchema = z.object({
  bytesIn: trafficSummarySchema.nullable(),
  bytesOut: trafficSummarySchema.nullable(),
  messagesIn: trafficSummarySchema.nullable(),
});
export type TopicTraffic = z.infer<typeof topicTrafficSchema>;
