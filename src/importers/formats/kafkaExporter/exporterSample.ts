const SAMPLE_START_PATTERN =
  /^\s*kafka_(topic_partitions|topic_partition_(?:replicas|current_offset)|consumergroup_(?:lag|current_offset|members))\s*\{/;
const TOPIC_LABEL_PATTERN = /[{,] ?topic="([^"]*)"/;
const PARTITION_LABEL_PATTERN = /[{,] ?partition="(\d{1,19})"/;
const GROUP_LABEL_PATTERN = /[{,] ?consumergroup="([^"\\]*(?:\\.[^"\\]*){0,512})"/;
const CLUSTER_LABEL_PATTERN = /[{,] ?(?:kafka_|strimzi_io_)?cluster(?:_name|_id)?="([^"]+)"/;
/** The value, and the start of the optional timestamp after it. */
const VALUE_PATTERN = /^\s*(-?\d{1,20}(?:\.\d{1,20})?(?:[eE][+-]?\d{1,3})?)(\s+\d*)?$/;

/** One line of the Prometheus text format, for a metric that the app uses. */
export type ExporterSample = {
  /** Without the `kafka_` prefix. */
  metricName: string;
  /** The metric name with all labels, which identifies a time series. */
  seriesText: string;
  groupId: string | null;
  topicName: string | null;
  partition: number | null;
  /** Null when the value is missing or not an integer. */
  value: number | null;
  hasTimestamp: boolean;
  /** True when the line ends before its value. */
  isCutOff: boolean;
};

export function isExporterLine(text: string): boolean {
  return SAMPLE_START_PATTERN.test(text);
}

export function findClusterLabel({seriesText}: ExporterSample): string | null {
  return CLUSTER_LABEL_PATTERN.exec(seriesText)?.[1] ?? null;
}

function unescapeLabel(label: string): string {
  return label.includes('\\')
    ? label.replace(/\\(.)/g, (_match, character: string) => (character === 'n' ? '\n' : character))
    : label;
}

export function parseExporterSample(text: string): ExporterSample | null {
  const start = SAMPLE_START_PATTERN.exec(text);
  if (start === null) {
    return null;
  }
  const seriesText = text.slice(0, text.lastIndexOf('}') + 1);
  const labelText = seriesText.slice(start[0].length - 1);
  const groupLabel = GROUP_LABEL_PATTERN.exec(labelText)?.[1];
  const partitionLabel = PARTITION_LABEL_PATTERN.exec(labelText)?.[1];
  const valueMatch = VALUE_PATTERN.exec(text.slice(seriesText.length));
  const value = Number(valueMatch?.[1]);
  return {
    metricName: start[1] ?? '',
    seriesText,
    groupId: groupLabel === undefined ? null : unescapeLabel(groupLabel),
    topicName: TOPIC_LABEL_PATTERN.exec(labelText)?.[1] ?? null,
    partition: partitionLabel === undefined ? null : Number(partitionLabel),
    value: Number.isInteger(value) ? value : null,
    hasTimestamp: valueMatch?.[2] !== undefined,
    isCutOff: seriesText === '' || seriesText === text,
  };
}
