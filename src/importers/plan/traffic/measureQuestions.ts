import {TRAFFIC_MEASURES} from '../../../domain/schemas';
import {getUnitKind} from '../../formats/metrics/describeSeries';
import type {ParsedMetrics, TopicSeries, UnitKind} from '../../formats/metrics/types';
import type {MeasureQuestion, PlannedSeries, RateUnit, TrafficOptions, TrafficPlan} from './types';

export const RATE_UNITS: Record<UnitKind, readonly RateUnit[]> = {
  bytes: [
    {label: 'bytes/s', factor: 1},
    {label: 'kB/s', factor: 1e3},
    {label: 'MB/s', factor: 1e6},
    {label: 'KiB/s', factor: 2 ** 10},
    {label: 'MiB/s', factor: 2 ** 20},
    {label: 'bit/s', factor: 1 / 8},
    {label: 'Mbit/s', factor: 1e6 / 8},
    {label: 'bytes/min', factor: 1 / 60},
  ],
  messages: [
    {label: 'msgs/s', factor: 1},
    {label: 'msgs/min', factor: 1 / 60},
    {label: 'msgs/h', factor: 1 / 3_600},
  ],
};

/** Returns one question for each metric among `series` whose measure is unknown. */
export function listMeasureQuestions(
  series: readonly TopicSeries[],
  metrics: ParsedMetrics,
): MeasureQuestion[] {
  const unitKindsByMetricName = new Map(
    series.filter(entry => entry.measure === null).map(entry => [entry.metricName, entry.unitKind]),
  );
  return Array.from(unitKindsByMetricName, ([metricName, unitKind]) => ({
    metricName,
    measures: TRAFFIC_MEASURES.filter(
      measure => unitKind === null || unitKind === getUnitKind(measure),
    ),
    needsUnit: unitKind === null && metrics.bucketSeconds === undefined,
  }));
}

/** Returns null for a series that the user leaves out. */
export function applyAnswers(
  series: TopicSeries,
  metrics: ParsedMetrics,
  options: TrafficOptions,
): PlannedSeries | null {
  if (series.measure !== null) {
    return {series, measure: series.measure, factor: 1};
  }
  const {measure = null, unit} = options.answers?.get(series.metricName) ?? {};
  if (measure === 'omitted') {
    return null;
  }
  if (metrics.bucketSeconds !== undefined) {
    return {
      series,
      measure,
      factor: metrics.bucketSeconds / (options.bucketSeconds ?? metrics.bucketSeconds),
    };
  }
  const factor = series.unitKind === null ? unit?.factor : 1;
  return factor === undefined ? {series, measure: null, factor: 1} : {series, measure, factor};
}

export function findOpenQuestion(
  {questions, ambiguousSeries}: Pick<TrafficPlan, 'questions' | 'ambiguousSeries'>,
  metrics: ParsedMetrics,
  {answers, decimalSeparator, ambiguousPartKind}: TrafficOptions,
): string | undefined {
  if (ambiguousSeries !== undefined && ambiguousPartKind !== 'brokers') {
    return ambiguousPartKind === 'queries' ? 'Export the file again' : 'Choose what the series are';
  }
  if (metrics.ambiguity !== undefined && decimalSeparator === undefined) {
    return 'Choose the number format';
  }
  for (const {metricName, needsUnit} of questions) {
    const answer = answers?.get(metricName);
    if (answer === undefined) {
      return 'Choose the measure';
    }
    if (needsUnit && answer.measure !== 'omitted' && answer.unit === undefined) {
      return 'Choose the unit';
    }
  }
  return undefined;
}
