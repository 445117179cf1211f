import {getArrayProperty, getProperty} from '../../text/documentValues';
import type {ImportFormat, Reader} from '../types';
import {createLabels, describeLabels} from './describeSeries';
import {assertQuerySucceeded, joinResponses, matchSignature} from './jsonMetrics';
import {createCachedTimeParser} from './parseMetricTime';
import {listIntervalSeconds, parsePointValue} from './points';
import {createJsonArrayPass} from './scanJsonArrays';
import {
  createInstantValueError,
  createMetricsRecords,
  createSeriesSummarizer,
} from './summarizeSeries';
import type {SourceSeries} from './types';

const KIND = 'confluentMetricsJson';
const SIGNATURE_PATTERN = /"metric\.(?:label\.)?topic"\s*:|"data"\s*:\s*\[\s*\{\s*"timestamp"\s*:/;
const ARRAY_START_PATTERN = /"data"\s*:\s*\[/;
const NEXT_PAGE_PATTERN = /"next_page_token"\s*:\s*"[^"]/;
const NEXT_PAGE_WARNING =
  'A response has a further page, so topics may be missing. Raise "limit" in the query.';

const POINT_KEYS = ['timestamp', 'value', 'points'];

/** Returns the values of the labels that the query grouped by. */
function getIdentity(item: unknown): string {
  return Object.keys(item ?? {})
    .filter(key => !POINT_KEYS.includes(key))
    .map(key => getProperty(item, key))
    .join('\n');
}

function createReader(text: string): Reader {
  const responses: Map<string, SourceSeries>[] = [];
  const distinctTimesMs = new Set<number>();
  const parseCachedTime = createCachedTimeParser();
  let hasNextPage = false;

  /** A flat response has one item per point, and a grouped one has one per series. */
  function visitItem(item: unknown, responseIndex: number): void {
    const sourcesByIdentity = (responses[responseIndex] ??= new Map<string, SourceSeries>());
    const identity = getIdentity(item);
    const source = sourcesByIdentity.get(identity) ?? {
      ...describeLabels(createLabels(item)),
      isCounter: false,
      identity,
      // A response has one metric, so every label that it is grouped by divides one total.
      partName: identity,
      timesMs: [],
      values: [],
    };
    sourcesByIdentity.set(identity, source);
    const points =
      getProperty(item, 'points') === undefined ? [item] : getArrayProperty(item, 'points');
    points.forEach(point => {
      const timeMs = parseCachedTime(getProperty(point, 'timestamp'));
      distinctTimesMs.add(timeMs);
      source.timesMs.push(timeMs);
      source.values.push(parsePointValue(getProperty(point, 'value')));
    });
  }

  /** The response omits its granularity, and the buckets without traffic. */
  function inferBucketSeconds(): number | undefined {
    if (distinctTimesMs.size === 1) {
      throw createInstantValueError();
    }
    return listIntervalSeconds(Array.from(distinctTimesMs).sort((left, right) => left - right))[0];
  }

  const summarizer = createSeriesSummarizer(() => {
    const bucketSeconds = inferBucketSeconds();
    return joinResponses(responses.map(response => Array.from(response.values()))).map(source => ({
      ...source,
      bucketSeconds,
    }));
  });
  const readPass = createJsonArrayPass(text, ARRAY_START_PATTERN, {
    visitItem,
    visitEnvelope: envelopeText => {
      assertQuerySucceeded(envelopeText);
      hasNextPage ||= NEXT_PAGE_PATTERN.test(envelopeText);
    },
  });
  return {
    passes: [readPass, ...summarizer.passes],
    getRecords: () => {
      const {series, warnings} = summarizer.getRecords();
      const metrics = {series, bucketSeconds: inferBucketSeconds()};
      return createMetricsRecords(
        KIND,
        metrics,
        hasNextPage ? [NEXT_PAGE_WARNING, ...warnings] : warnings,
      );
    },
  };
}

export const CONFLUENT_METRICS_FORMAT: ImportFormat = {
  kind: KIND,
  label: 'Confluent Cloud metrics',
  needs: ['traffic'],
  instructions:
    'Set CLUSTER to the lkc- id. The three results are bytes in, bytes out and messages, in that order.',
  script: [
    'for M in received_bytes \\',
    '  sent_bytes received_records; do',
    'curl -u "$CLOUD_KEY:$SECRET" \\',
    '  --json @- https://api.telemetry.confluent.cloud/v2/metrics/cloud/query <<EOF',
    '{"aggregations": [{"metric": "io.confluent.kafka.server/$M"}],',
    '"filter": {"field": "resource.kafka.id", "op": "EQ", "value": "$CLUSTER"},',
    '"group_by": ["metric.topic"],',
    '"granularity": "PT30M",',
    '"intervals": ["now-7d|h/now|h"],',
    '"format": "GROUPED",',
    '"limit": 1000}',
    'EOF',
    'done > traffic.json',
  ].join('\n'),
  findTextReader: matchSignature(SIGNATURE_PATTERN, createReader),
};
