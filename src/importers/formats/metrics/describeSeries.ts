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
/** Clusters in different environments or Kubernetes namespaces often have the same name. */
const CLUSTER_LABELS = [
  'env',
  'environment',
  'namespace',
  'kube_namespace',
  'kubernetes_namespace',
  'cluster',
  'cluster_name',
  'kafka_cluster',
  'strimzi_io_cluster',
  'kafka_id',
  'resource.kafka.id',
];

/** Labels that can tell two quantities of one metric apart. */
const QUANTITY_LABELS = ['measure', 'direction', 'type'];

/** Matches the name of a label that identifies a broker or a partition. */
const PART_LABEL_PATTERN = /broker|host|instance|node|partition|pod|shard/;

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
/** Confluent Cloud's descriptors define these gauges as a delta count, sampled every 60 seconds. */
const PER_MINUTE_NAME_PATTERN = /^confluent_kafka_server_(?:received|sent)_(?:bytes|records)$/;
const CONFLUENT_NAME_PATTERN = /kafka.server.(?:received|sent)_(?:bytes|records)/;
/** A metric name, or a query as a legend that only sums its per-second rate. */
const RATE_EXPRESSION_PATTERN =
  /^[\w:.]*$|^(?:sum[^(]*(?:\([\w, ]*\) ?)?\()?i?rate\([\w:]+\[\w+\]\)\)?(?: by ?\([\w, ]*\))?$/;

const LABEL_SET_PATTERN = /\{.*\}/;
const LABEL_PATTERN = /([\w.]+) ?[=:] ?(?:"([^"]*)"|([\w.-]+))/g;
const SPACED_MEASURE_PATTERN = /(^|\s)(bytes|messages)[ _](in|out)(?=\s|$)/gi;
const MEASURE_WORD_PATTERN = /^(?:(?:bytesin|bytesout|messagesin)(?:persec)?|in|out)$/i;
const FILLER_WORD_PATTERN = /^(?:[-–—|/]|\d+)$/;
/** Matches a host or broker name, such as `kafka-2` or `broker-a`, but not a percentile. */
const BROKER_WORD_PATTERN = /^(?!p\d\d$)(?:.*\d|broker|kafka|node)/i;
/** Matches `broker 2`, `kafka-a`, `b-1.example.test` and `10.0.0.1:9404`, but not `avg-5m`. */
const PART_NAME_PATTERN =
  /\b(?:broker|kafka|node)[ =:]*[\w.-]+|[\w.-]+[-:](?!\d+[smhdw]\b)\d[\w.-]*/gi;
const NUMBER_WORD_PATTERN = /\b\d+\b/g;

/** Returns the non-empty values of the labels `names`. */
function listLabels(labels: SeriesLabels, names: readonly string[]): string[] {
  return names.map(name => labels[name] ?? '').filter(value => value !== '');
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

/** A name or query that is derived from a Confluent Cloud gauge may or may not divide it by 60. */
function hasKnownUnit(name: string): boolean {
  return CONFLUENT_NAME_PATTERN.test(name)
    ? PER_MINUTE_NAME_PATTERN.test(name)
    : RATE_EXPRESSION_PATTERN.test(name);
}

export function describeLabels(labels: SeriesLabels): SeriesDescription {
  const name = labels.__name__ ?? '';
  // MSK's JMX exporter puts the attribute in the metric name, and "BytesInPerSec" in `name`.
  const metricName = [name, labels.name, labels.redpanda_request].filter(Boolean).join(' ');
  const namedMeasure = hasKnownUnit(name) ? findMeasure(metricName) : null;
  return {
    topicName: isRedpandaInternal(labels) ? null : (listLabels(labels, TOPIC_LABELS)[0] ?? null),
    measure: findMeasure(labels.measure ?? '') ?? namedMeasure,
    metricName: [metricName, ...listLabels(labels, QUANTITY_LABELS)].join(' ').trim(),
    partName: listLabels(
      labels,
      Object.keys(labels).filter(labelName => PART_LABEL_PATTERN.test(labelName)),
    ).join(' '),
    clusterName: listLabels(labels, CLUSTER_LABELS).join('/') || undefined,
    isCounter: COUNTER_NAME_PATTERN.test(name) ? true : undefined,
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
  // Any other word may name another quantity or statistic, so it keeps its series apart.
  const qualifiers = otherWords.filter(word => !BROKER_WORD_PATTERN.test(word));
  const remainingText = legend.replace(topicName ?? '', '');
  // Grafana numbers the fields that share a name, so without a measure a number can be a query.
  const brokerIds = measureWords.length > 0 ? remainingText.match(NUMBER_WORD_PATTERN) : null;
  return {
    topicName,
    partName: [...(remainingText.match(PART_NAME_PATTERN) ?? []), ...(brokerIds ?? [])].join(' '),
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
