import type {DecimalSeparator} from '../../../domain/parseNumber';
import type {TrafficMeasure} from '../../../domain/schemas';
import type {TopicSeries} from '../../formats/metrics/types';
import type {PartPlan} from '../types';

/** `factor` converts a value to bytes or messages per second. */
export type RateUnit = {label: string; factor: number};

export type MeasureAnswer = {measure: TrafficMeasure | 'omitted'; unit?: RateUnit};

/** The user's answers in the preview of a metrics import. */
export type TrafficOptions = {
  /** By `metricName`, for series whose measure the input does not name. */
  answers?: ReadonlyMap<string, MeasureAnswer>;
  /** Overrides `ParsedMetrics.bucketSeconds`. */
  bucketSeconds?: number;
  /** True when times without a zone are in UTC rather than in `timeZone`. */
  areTimesUtc?: boolean;
  decimalSeparator?: DecimalSeparator;
  /** What the parts of the series with `hasAmbiguousParts` are. Only brokers can be imported. */
  ambiguousPartKind?: 'brokers' | 'queries';
  /** The zone of the daily curves. The default is the device's. */
  timeZone?: string;
};

export type MeasureQuestion = {
  metricName: string;
  /** The measures that the unit of the values allows. */
  measures: readonly TrafficMeasure[];
  needsUnit: boolean;
};

export type PlannedSeries = {
  series: TopicSeries;
  /** Null until the user has chosen the measure and the unit. */
  measure: TrafficMeasure | null;
  /** Converts the values of `series` to bytes or messages per second. */
  factor: number;
};

export type PlannedTopicTraffic = {
  topicName: string;
  previousPeakMBps: number | null;
  entries: PlannedSeries[];
};

export type TrafficPlan = PartPlan & {
  /** Sorted by peak, the highest first. */
  topics: PlannedTopicTraffic[];
  unmatchedNames: string[];
  questions: MeasureQuestion[];
  /** The first matched series with `hasAmbiguousParts`, which the user must confirm as a sum. */
  ambiguousSeries: TopicSeries | undefined;
  timeZone: string;
};
