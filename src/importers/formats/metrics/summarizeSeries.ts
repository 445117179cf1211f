import {groupByKey} from '../../../domain/groupByKey';
import type {ImportKind} from '../../../domain/schemas';
import {sumBy} from '../../../domain/sumBy';
import {compareCodeUnits, truncateText} from '../../../domain/text';
import {formatTruncatedList} from '../../../presentation/formatting';
import {createItemPass} from '../../../tasks/passes';
import {ImportError} from '../../ImportError';
import type {ParsedRecords} from '../../types';
import type {Reader} from '../types';
import {
  convertCounterToRates,
  listIntervalSeconds,
  mergePoints,
  removeGaps,
  sortPoints,
} from './points';
import type {ParsedMetrics, Points, SourceSeries, TopicSeries} from './types';

/**
 * Metrics with a topic label that do not measure the present traffic of clients. `MeanRate` is the
 * mean since the broker started.
 */
const NON_TRAFFIC_PATTERN =
  /(?:^|[^a-z])(?:lag|size)(?:$|[^a-z])|meanrate|retained_bytes|re(?:plication|assignment)_?bytes/i;

/** The step is the median interval among this many leading points. */
const STEP_SAMPLE_COUNT = 25;
const MIN_RISING_POINT_COUNT = 4;
const MAX_LISTED_NAME_COUNT = 3;

export type SeriesSummary = {series: TopicSeries[]; warnings: string[]};

function isTraffic(source: SourceSeries): boolean {
  return source.topicName !== null && !NON_TRAFFIC_PATTERN.test(source.metricName);
}

function formatDistinctNames(names: readonly string[]): string {
  const shortNames = Array.from(new Set(names), name => truncateText(name, 60));
  return formatTruncatedList(shortNames, MAX_LISTED_NAME_COUNT);
}

function assertOneCluster(sources: readonly SourceSeries[]): void {
  const clusterNames = sources.flatMap(source => source.clusterName ?? []);
  if (new Set(clusterNames).size > 1) {
    throw new ImportError(
      'unreadable',
      `It has the same topic from several clusters: ${formatDistinctNames(clusterNames)}.`,
      'Filter the query to one cluster.',
    );
  }
}

/** `parts` have one identity. Where their times overlap, the later part wins. */
function calculateRates(parts: readonly SourceSeries[]): Points {
  const points = parts
    .map(sortPoints)
    .reduce((left, right) => mergePoints(left, right, (_, laterValue) => laterValue));
  const {isCounter, bucketSeconds} = parts[0] ?? {};
  if (isCounter) {
    return convertCounterToRates(points);
  }
  return bucketSeconds === undefined
    ? points
    : {timesMs: points.timesMs, values: points.values.map(value => value / bucketSeconds)};
}

function isAlwaysRising({values}: Points): boolean {
  return (
    values.length >= MIN_RISING_POINT_COUNT &&
    values[0] !== values[values.length - 1] &&
    values.every((value, index) => value >= (values[index - 1] ?? value))
  );
}

function findMedianInterval(sortedTimesMs: readonly number[]): number | null {
  const intervals = listIntervalSeconds(sortedTimesMs.slice(0, STEP_SAMPLE_COUNT));
  return intervals[Math.floor((intervals.length - 1) / 2)] ?? null;
}

/** Raw samples have the scrape times of each broker, so their sum would be one broker at a time. */
function assertSharedTimes(parts: readonly Points[], sums: Points): void {
  const getSpanMs = ({timesMs}: Points): number =>
    (timesMs[timesMs.length - 1] ?? 0) - (timesMs[0] ?? 0);
  const isOverlapping = sumBy(parts, getSpanMs) > getSpanMs(sums);
  if (isOverlapping && sums.timesMs.length === sumBy(parts, part => part.timesMs.length)) {
    throw new ImportError(
      'unreadable',
      'The brokers have no timestamps in common, so their rates cannot be added.',
      'Use query_range with a step.',
    );
  }
}

/** Two parts with one name can be two queries, and an unnamed part can be the total of the others. */
function hasAmbiguousParts(sources: readonly SourceSeries[], partCount: number): boolean {
  const partKeys = new Set(
    sources.map(({partName, occurrenceIndex = 0}) => `${occurrenceIndex}\n${partName}`),
  );
  const unnamedCount = sources.filter(({partName}) => partName === '').length;
  return partKeys.size < partCount || (unnamedCount > 0 && unnamedCount < sources.length);
}

/** Adds the brokers or partitions of one topic and metric. Returns null when they have no point. */
function sumSources(sources: readonly SourceSeries[]): TopicSeries | null {
  assertOneCluster(sources);
  const parts = Array.from(groupByKey(sources, source => source.identity).values(), calculateRates);
  const sums = parts.reduce((left, right) =>
    mergePoints(left, right, (leftValue, rightValue) => leftValue + rightValue),
  );
  if (sources[0]?.isCounter) {
    assertSharedTimes(parts, sums);
  }
  const {timesMs, values} = removeGaps(sums);
  const [source] = sources;
  if (!source?.topicName || values.length === 0) {
    return null;
  }
  return {
    topicName: source.topicName,
    measure: source.measure,
    metricName: source.metricName,
    unitKind: source.unitKind ?? null,
    partCount: parts.length,
    hasAmbiguousParts: hasAmbiguousParts(sources, parts.length),
    timesMs,
    values,
    peak: values.reduce((peak, value) => (value > peak ? value : peak)),
    mean: values.reduce((sum, value) => sum + value) / values.length,
    stepSeconds: findMedianInterval(sums.timesMs),
    isStampedAtEnd: source.isCounter === true,
  };
}

function findSmallestStep(series: readonly TopicSeries[]): number | null {
  const step = series.reduce(
    (smallest, {stepSeconds}) => Math.min(smallest, stepSeconds ?? Infinity),
    Infinity,
  );
  return step === Infinity ? null : step;
}

/** A quiet topic has few points, so each series takes the smallest step of its metric. */
function shareSteps(series: readonly TopicSeries[]): void {
  const inputStep = findSmallestStep(series);
  groupByKey(series, entry => entry.metricName).forEach(metricSeries => {
    const stepSeconds = findSmallestStep(metricSeries) ?? inputStep;
    metricSeries.forEach(entry => {
      entry.stepSeconds = stepSeconds;
    });
  });
}

/** Returns the topics that `sources` name and that have only gaps. */
function listEmptyTopicNames(
  sources: readonly SourceSeries[],
  series: readonly TopicSeries[],
): string[] {
  const measuredNames = new Set(series.map(entry => entry.topicName));
  return sources
    .filter(isTraffic)
    .flatMap(source => source.topicName ?? [])
    .filter(topicName => !measuredNames.has(topicName));
}

function createNoTrafficError(
  sources: readonly SourceSeries[],
  otherNames: readonly string[],
): ImportError {
  if (sources.length === 0 || sources.some(isTraffic)) {
    return new ImportError(
      'unreadable',
      'The query returned no rates.',
      'Check the metric name, the filter and the time range.',
    );
  }
  return otherNames.length > 0
    ? new ImportError(
        'unreadable',
        `It has ${formatDistinctNames(otherNames)}, which is not traffic.`,
        'Export the count or the one-minute rate of bytes in, bytes out or messages in, by topic.',
      )
    : new ImportError(
        'unreadable',
        'No series names a topic, so these are broker totals.',
        'Group the query by topic, and put the topic in the legend.',
      );
}

/** Returns a reader that turns the input's series into one series per topic and metric. */
export function createSeriesSummarizer(
  listSources: () => readonly SourceSeries[],
): Required<Reader<SeriesSummary>> {
  const series: TopicSeries[] = [];
  const risingTopicNames: string[] = [];
  let sources: readonly SourceSeries[] = [];

  function listTopicSources(): SourceSeries[][] {
    sources = listSources();
    const sourcesByKey = groupByKey(sources.filter(isTraffic), ({topicName, measure, metricName}) =>
      [topicName, measure, metricName].join('\n'),
    );
    return Array.from(sourcesByKey)
      .sort(([leftKey], [rightKey]) => compareCodeUnits(leftKey, rightKey))
      .map(([, topicSources]) => topicSources);
  }

  function addTopicSeries(topicSources: SourceSeries[]): void {
    const topicSeries = sumSources(topicSources);
    if (topicSeries !== null) {
      series.push(topicSeries);
      if (topicSources[0]?.isCounter === undefined && isAlwaysRising(topicSeries)) {
        risingTopicNames.push(topicSeries.topicName);
      }
    }
  }

  function getRecords(): SeriesSummary {
    const otherNames = sources
      .filter(source => source.topicName !== null && !isTraffic(source))
      .map(source => source.metricName);
    if (series.length === 0) {
      throw createNoTrafficError(sources, otherNames);
    }
    shareSteps(series);
    const warnings: string[] = [];
    if (otherNames.length > 0) {
      warnings.push(`Left out, because it is not traffic: ${formatDistinctNames(otherNames)}.`);
    }
    const emptyTopicNames = listEmptyTopicNames(sources, series);
    if (emptyTopicNames.length > 0) {
      warnings.push(`Left out, because it has no values: ${formatDistinctNames(emptyTopicNames)}.`);
    }
    if (risingTopicNames.length > 0) {
      warnings.push(
        `The values of ${formatDistinctNames(risingTopicNames)} only rise, so they may be a counter. If so, query its rate() instead.`,
      );
    }
    return {series, warnings};
  }

  return {passes: [createItemPass(listTopicSources, addTopicSeries)], getRecords};
}

export function createInstantValueError(): ImportError {
  return new ImportError(
    'unreadable',
    'It has one value for each topic, and a single value is not a peak.',
    'Query a time range, such as the last 7 days. In Prometheus, use query_range.',
  );
}

/** Throws `ImportError` when no series has two points. */
export function assertTimeRange(series: readonly TopicSeries[]): void {
  if (findSmallestStep(series) === null) {
    throw createInstantValueError();
  }
}

export function createMetricsRecords(
  kind: ImportKind,
  metrics: ParsedMetrics,
  warnings: string[],
): ParsedRecords {
  return {kind, topics: [], groups: [], rowErrors: [], warnings, metrics};
}
