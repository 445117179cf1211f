import {HOURS_PER_DAY} from '../schemas';
import type {Topic, TrafficSummary} from '../schemas';
import type {HourlyRates} from './dailyClock';
import {findUtcOffsetLookup, MS_PER_HOUR} from './timeZone';
import type {UtcOffsetLookup} from './timeZone';

/** `rates` are bytes or messages per second, by the hour of `TopicCurves.getUtcOffsetMs`. */
export type TopicCurve = {measure: 'messagesIn' | 'bytesIn'; rates: HourlyRates};

/** The daily curves of several topics on one clock. */
export type TopicCurves = {
  curvesByTopicName: ReadonlyMap<string, TopicCurve>;
  getUtcOffsetMs: UtcOffsetLookup;
  /** The traffic that supplies the clock. */
  source: TrafficSummary;
};

type CompleteSummary = {
  topicName: string;
  measure: TopicCurve['measure'];
  summary: TrafficSummary;
  getUtcOffsetMs: UtcOffsetLookup;
};

/** A curve needs every hour of the day. Messages are preferred, because lag is counted in them. */
function findCompleteSummary({name, traffic}: Topic): CompleteSummary | null {
  for (const measure of ['messagesIn', 'bytesIn'] as const) {
    const summary = traffic?.[measure];
    const getUtcOffsetMs =
      summary && !summary.hourlyMeans.includes(null) && findUtcOffsetLookup(summary.timeZone);
    if (summary && getUtcOffsetMs) {
      return {topicName: name, measure, summary, getUtcOffsetMs};
    }
  }
  return null;
}

/**
 * Returns null when none of `topics` has a curve. A curve that was imported in another zone than
 * the first is shifted by the whole hours between the zones at `timeMs`.
 */
export function alignTopicCurves(
  topics: readonly (Topic | null)[],
  timeMs: number,
): TopicCurves | null {
  const summaries = topics.flatMap(topic => (topic?.traffic && findCompleteSummary(topic)) ?? []);
  const [first] = summaries;
  if (first === undefined) {
    return null;
  }
  const curvesByTopicName = new Map<string, TopicCurve>();
  summaries.forEach(({topicName, measure, summary: {hourlyMeans}, getUtcOffsetMs}) => {
    const shiftHours = Math.round(
      (getUtcOffsetMs(timeMs) - first.getUtcOffsetMs(timeMs)) / MS_PER_HOUR,
    );
    const rates = hourlyMeans.map(
      (_, hour) => hourlyMeans[(hour + shiftHours + 2 * HOURS_PER_DAY) % HOURS_PER_DAY] ?? 0,
    );
    curvesByTopicName.set(topicName, {measure, rates});
  });
  return {curvesByTopicName, getUtcOffsetMs: first.getUtcOffsetMs, source: first.summary};
}
