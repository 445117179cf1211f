import {TRAFFIC_MEASURES} from '../../../domain/schemas';
import {getArrayProperty, getProperty} from '../../text/documentValues';
import type {ImportFormat, Reader} from '../types';
import {createLabels, describeLabels} from './describeSeries';
import type {SeriesLabels} from './describeSeries';
import {
  assertQuerySucceeded,
  createJsonMetricsReader,
  matchSignature,
  parsePointPairs,
} from './jsonMetrics';
import {createInstantValueError} from './summarizeSeries';
import type {SourceSeries} from './types';

const KIND = 'prometheusJson';

/** `promtool query -o json` and `jq .data.result` print the array without its envelope. */
const BARE_ARRAY_START = /\[(?=\s*\{\s*"metric"\s*:\s*\{)/.source;
const SIGNATURE_PATTERN = new RegExp(`"(?:resultType|errorType)"\\s*:|${BARE_ARRAY_START}`);
const ARRAY_START_PATTERN = new RegExp(`"result"\\s*:\\s*\\[(?=\\s*[{\\]])|${BARE_ARRAY_START}`);
const PARTIAL_RESPONSE_PATTERN = /"warnings"\s*:\s*\[\s*"|"isPartial"\s*:\s*true/;

/** Two scrapes of one `instance` differ only in these labels. */
const SCRAPE_LABELS = ['job', 'service', 'endpoint'];
/** Every kafka_exporter instance reports this metric for the whole cluster. */
const OFFSET_METRIC_NAME = 'kafka_topic_partition_current_offset';

/** `sum` drops the metric name, so a label carries the measure and keeps `or` from dropping any. */
export const PROMETHEUS_QUERY = TRAFFIC_MEASURES.map(
  measure =>
    `label_replace(sum by (topic) (rate(kafka_server_brokertopicmetrics_${measure.toLowerCase()}_total{topic!=""}[15m])), "measure", "${measure}", "", "")`,
).join('\nor ');

/** Copies of one series, from several scrapes, Prometheus replicas or exporters, share an identity. */
function getIdentity(labels: SeriesLabels): string {
  if (labels.__name__ === OFFSET_METRIC_NAME && labels.partition !== undefined) {
    return labels.partition;
  }
  const copyLabels = [
    'prometheus_replica',
    ...(labels.instance === undefined ? [] : SCRAPE_LABELS),
  ];
  return JSON.stringify(Object.entries(labels).filter(([name]) => !copyLabels.includes(name)));
}

function parseSeries(item: unknown): SourceSeries {
  if (getProperty(item, 'value') !== undefined) {
    throw createInstantValueError();
  }
  const labels = createLabels(getProperty(item, 'metric'));
  return {
    ...describeLabels(labels),
    ...parsePointPairs(getArrayProperty(item, 'values')),
    identity: getIdentity(labels),
  };
}

function createReader(text: string): Reader {
  let isPartial = false;
  return createJsonMetricsReader(text, {
    kind: KIND,
    arrayStartPattern: ARRAY_START_PATTERN,
    parseSeries,
    visitEnvelope: envelopeText => {
      assertQuerySucceeded(envelopeText);
      isPartial ||= PARTIAL_RESPONSE_PATTERN.test(envelopeText);
    },
    listWarnings: () =>
      isPartial ? ['The response has warnings, so some data may be missing.'] : [],
  });
}

export const PROMETHEUS_FORMAT: ImportFormat = {
  kind: KIND,
  label: 'Prometheus',
  needs: ['traffic'],
  instructions:
    'Filter to one cluster. The metric names are those of the JMX exporter and Strimzi.',
  script: [
    'NOW=$(date +%s)',
    'curl "$PROM/api/v1/query_range" \\',
    '  -d start=$((NOW - 604800)) \\',
    '  -d end=$NOW -d step=900 \\',
    '  -o traffic.json \\',
    `  --data-urlencode 'query=\n${PROMETHEUS_QUERY}'`,
  ].join('\n'),
  findTextReader: matchSignature(SIGNATURE_PATTERN, createReader),
};
