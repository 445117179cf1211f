import type {TopicSeries} from '../src/importers/formats/metrics/types';

type SeriesFigures = Pick<TopicSeries, 'topicName' | 'measure' | 'peak'> & {
  pointCount: number;
  mean: number | null;
  /** Present when the app would ask before it imports the sum. */
  hasAmbiguousParts?: true;
};

/** Returns the figures of `series` without its points. A maximum without times has no mean. */
export function describeTopicSeries({
  topicName,
  measure,
  values,
  peak,
  mean,
  stepSeconds,
  hasAmbiguousParts,
}: TopicSeries): SeriesFigures {
  return {
    topicName,
    measure,
    pointCount: values.length,
    peak,
    mean: stepSeconds === null ? null : mean,
    ...(hasAmbiguousParts && {hasAmbiguousParts}),
  };
}
