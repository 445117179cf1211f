import type {TrafficMeasure} from '../../../domain/schemas';

/** Parallel arrays. Times are Unix milliseconds, and NaN is a gap. */
export type Points = {timesMs: number[]; values: number[]};

export type UnitKind = 'bytes' | 'messages';

/** What the labels, legend and unit of a series say about it. */
export type SeriesDescription = {
  /** Null for a broker total. */
  topicName: string | null;
  measure: TrafficMeasure | null;
  /**
   * The metric name or legend words, as the user knows them. Series whose `metricName` differs are
   * never added together.
   */
  metricName: string;
  /** Set when the values are known to be bytes or messages per second. */
  unitKind?: UnitKind;
  /** The broker or partition that the series names, or ''. */
  partName: string;
  clusterName?: string;
  /** Undefined when neither the metric name nor the source tells. */
  isCounter?: boolean;
  /** Set when each value is a total over this many seconds. */
  bucketSeconds?: number;
};

/** One series of the input, which can be one broker's or one partition's part of a topic. */
export type SourceSeries = SeriesDescription &
  Points & {
    /** Equal for two parts of one series, such as overlapping time ranges. */
    identity: string;
    /** Counts the earlier series of the same query and label, which are other brokers or pages. */
    occurrenceIndex?: number;
  };

/** One measure of one topic. Its points are rates, in time order and without gaps. */
export type TopicSeries = Points & {
  topicName: string;
  /** Null until the user names it. */
  measure: TrafficMeasure | null;
  metricName: string;
  unitKind: UnitKind | null;
  /** The number of the input's series that were added, as brokers or partitions. */
  partCount: number;
  /** True when the input does not show that they are brokers or partitions rather than queries. */
  hasAmbiguousParts: boolean;
  peak: number;
  mean: number;
  /** Null when the input lists maximums without times. */
  stepSeconds: number | null;
  /** True when each point is the average of the step before its time. */
  isStampedAtEnd: boolean;
};

export type ParsedMetrics = {
  /** Sorted by topic name, then measure. */
  series: TopicSeries[];
  /** True when the times are clock readings of an unknown zone, taken as UTC. */
  hasZonelessTimes?: boolean;
  /** True when the source lowercases topic names. */
  hasLowercasedNames?: boolean;
  /** Set when the source reports totals per bucket: the inferred length that they were divided by. */
  bucketSeconds?: number;
  /** Set when a number such as `exampleText` has two readings. `series` uses a decimal point. */
  ambiguity?: {exampleText: string; decimalCommaSeries: TopicSeries[]};
};
