import type {TrafficMeasure} from '../../../domain/schemas';
import type {SeriesDescription, UnitKind} from './types';

export type SeriesLabels = Readonly<Record<string, string | undefined>>;

const TOPIC_LABELS = [
  'topic',
  'redpanda_topic',
  'topic_name',
  'kafka_topic',
  'dimension_topic',
  'metric.topic',
  'metric.label.topic',
];
const CLUSTER_LABELS = [
  'cluster',
  'cluster_name',
  'kafka_cluster',
  'strimzi_io_cluster',
  'kafka_id',
  'resource.kafka.id',
];

/** Patterns match a name in lower case without separators. */
const MEASURE_PATTERNS: [TrafficMeasure, RegExp][] = [
  ['bytesIn', /bytesin|kafkaserverreceivedbytes|redpandakafkarequestbytestotalproduce$/],
  ['bytesOut', /bytesout|kafkaserversentbytes|redpandakafkarequestbytestotalconsume$/],
  [
    'messagesIn',
    /messagesin|kafkaserverreceivedrecords|redpandakafkarecordsproduced|kafkatopicpartitioncurrentoffset/,
  ],
];

const COUNTER_NAME_PATTERN = /^[\w:]*_(?:total|count)$|^kafka_topic_partition_current_offset$/i;
/** Confluent Cloud's Prometheus endpoint reports the total of each minute. */
const PER_MINUTE_NAME_PATTERN = /^confluent_kafka_server_(?:received|sent)_(?:bytes|records)$/;
/** A metric name, or a query as a legend that only sums its per-second rate. */
const RATE_EXPRESSION_PATTERN =
  /^[\w:.]*$|^(?:sum[^(]*(?:\([\w, ]*\) ?)?\()?i?rate\([\w:]+\[\w+\]\)\)?(?: by ?\([\w, ]*\))?$/;

const LABEL_SET_PATTERN = /\{.*\}/;
const LABEL_PATTERN = /([\w.]+) ?[=:] ?(?:"([^"]*)"|([\w.-]+))/g;
const SPACED_MEASURE_PATTERN = /(^|\s)(bytes|messages)[ _](in|out)(?=\s|$)/gi;
const MEASURE_WORD_PATTERN = /^(?:(?:bytesin|bytesout|messagesin)(?:persec)?|in|out)$/i;
const FILLER_WORD_PATTERN = /^(?:[-–—|/]|\d+)$/;
/** After the topic, these words mark another statistic or quantity rather than another broker. */
const QUALIFIER_WORD_PATTERN =
  /^(?:max|min|avg|mean|average|maximum|p\d\d|total|lag|size|bytes|messages|msgs|rejected|(?:produce|consume)[dr]?|fetch|received|sent|incoming|outgoing|reads?|writes?|\w+persec)$/i;

function findLabel(labels: SeriesLabels, names: readonly string[]): string | undefined {
  return names.map(name => labels[name]).find(value => value !== undefined && value !== '');
}

export function isTopicLabel(labelName: string): boolean {
  return TOPIC_LABELS.includes(labelName);
}

export function getUnitKind(measure: TrafficMeasure): UnitKind {
  return measure === 'messagesIn' ? 'messages' : 'bytes';
}

export function findMeasure(name: string): TrafficMeasure | null {
  const normalizedName = name.toLowerCase().replace(/[^a-z]/g, '');
  return MEASURE_PATTERNS.find(([, pattern]) => pattern.test(normalizedName))?.[0] ?? null;
}

/** Returns the scalar properties of a parsed JSON object, with lowercase keys. */
export function createLabels(properties: unknown): SeriesLabels {
  const entries = Object.entries(properties ?? {}).filter(([, value]) => typeof value !== 'object');
  return Object.fromEntries(entries.map(([key, value]) => [key.toLowerCase(), String(value)]));
}

/** Redpanda's other namespaces are internal, and `consume` already includes `follower_consume`. */
function isRedpandaInternal(labels: SeriesLabels): boolean {
  return (
    (labels.redpanda_namespace ?? 'kafka') !== 'kafka' ||
    labels.redpanda_request === 'follower_consume'
  );
}

export function describeLabels(labels: SeriesLabels): SeriesDescription {
  const name = labels.__name__ ?? '';
  // MSK's JMX exporter puts the attribute in the metric name, and "BytesInPerSec" in `name`.
  const metricName = [name, labels.name, labels.redpanda_request].filter(Boolean).join(' ');
  const namedMeasure = RATE_EXPRESSION_PATTERN.test(name) ? findMeasure(metricName) : null;
  return {
    topicName: isRedpandaInternal(labels) ? null : (findLabel(labels, TOPIC_LABELS) ?? null),
    measure: findMeasure(labels.measure ?? '') ?? namedMeasure,
    metricName: [metricName, labels.measure, labels.direction].filter(Boolean).join(' '),
    clusterName: CLUSTER_LABELS.flatMap(label => labels[label] ?? []).join('/') || undefined,
    isCounter: name === '' ? undefined : COUNTER_NAME_PATTERN.test(name),
    bucketSeconds: PER_MINUTE_NAME_PATTERN.test(name) ? 60 : undefined,
  };
}

function describeWords(legend: string): SeriesDescription {
  const words = legend
    .replace(/(^|\s)(?:topic ?[=:]|broker[ =:]+\d+(?=[\s,:]|$))/gi, ' ')
    .replace(/[()[\],]|:(?=\s|$)/g, ' ')
    .replace(SPACED_MEASURE_PATTERN, '$1$2$3')
    .split(/\s+/)
    .filter(word => word !== '' && !FILLER_WORD_PATTERN.test(word));
  const measureWords = words.filter(word => MEASURE_WORD_PATTERN.test(word));
  const [topicName = null, ...otherWords] = words.filter(word => !MEASURE_WORD_PATTERN.test(word));
  const qualifiers = otherWords.filter(word => QUALIFIER_WORD_PATTERN.test(word));
  return {
    topicName,
    measure: findMeasure(measureWords[0] ?? ''),
    metricName: [...measureWords, ...qualifiers].join(' '),
  };
}

/** Reads `name{key="value", …}` as labels, and any other `legend` as words. */
export function describeLegend(legend: string): SeriesDescription {
  const labelSetText = LABEL_SET_PATTERN.exec(legend)?.[0];
  if (labelSetText === undefined) {
    return describeWords(legend);
  }
  const entries = Array.from(labelSetText.matchAll(LABEL_PATTERN), match => [
    match[1],
    match[2] ?? match[3],
  ]);
  const name = legend.replace(labelSetText, '').trim();
  return describeLabels(createLabels({__name__: name, ...Object.fromEntries(entries)}));
}
