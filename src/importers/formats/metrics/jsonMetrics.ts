import type {ImportKind} from '../../../domain/schemas';
import {ImportError} from '../../ImportError';
import type {Reader} from '../types';
import {parseMetricTime} from './parseMetricTime';
import {parsePointValue} from './points';
import {createJsonArrayPass} from './scanJsonArrays';
import {assertTimeRange, createMetricsRecords, createSeriesSummarizer} from './summarizeSeries';
import type {Points, SourceSeries} from './types';

const SIGNATURE_SEARCH_LENGTH = 64_000;
/** Matches `"error": "…"`, Datadog's `"errors": ["…"]` and Confluent's `"errors": [{"detail": "…"}]`. */
const ERROR_PATTERN =
  /"error(?:"\s*:|s"\s*:\s*\[(?:\s*\{[^\]]{0,500}?"detail"\s*:)?)\s*"((?:[^"\\]|\\.){1,200})/;

/** Reads `[[time, value], …]`. */
export function parsePointPairs(pairs: readonly unknown[]): Points {
  const validPairs = pairs.filter(pair => Array.isArray(pair));
  return {
    timesMs: validPairs.map(pair => parseMetricTime(pair[0])),
    values: validPairs.map(pair => parsePointValue(pair[1])),
  };
}

/** Throws `ImportError` when `envelopeText` has the error message of a failed query. */
export function assertQuerySucceeded(envelopeText: string): void {
  const message = ERROR_PATTERN.exec(envelopeText)?.[1];
  if (message !== undefined) {
    throw new ImportError(
      'unreadable',
      `The query failed: ${message.replace(/\\n/g, ' ').replace(/\\(.)/g, '$1')}.`,
      'Correct it and run it again.',
    );
  }
}

/** Responses that name no measure may hold different ones, so each gets its own `metricName`. */
export function joinResponses(responses: readonly SourceSeries[][]): SourceSeries[] {
  return responses.flatMap((sources, responseIndex) =>
    sources.map(source =>
      responses.length > 1 && source.measure === null
        ? {...source, metricName: `Result ${responseIndex + 1} ${source.metricName}`.trim()}
        : source,
    ),
  );
}

/** Returns an `ImportFormat.findTextReader` for inputs that have `signaturePattern` near the start. */
export function matchSignature(
  signaturePattern: RegExp,
  createReader: (text: string) => Reader,
): (text: string) => Reader | null {
  return text => {
    const headText = text.slice(0, SIGNATURE_SEARCH_LENGTH);
    return headText.includes('{') && signaturePattern.test(headText) ? createReader(text) : null;
  };
}

type JsonMetricsOptions = {
  kind: ImportKind;
  arrayStartPattern: RegExp;
  parseSeries: (item: unknown, responseIndex: number) => SourceSeries;
  visitEnvelope: (envelopeText: string) => void;
  /** Called after the whole input is read. */
  listWarnings: () => string[];
  hasLowercasedNames?: boolean;
};

/** Returns a reader for responses that list one object per series. */
export function createJsonMetricsReader(text: string, options: JsonMetricsOptions): Reader {
  const {kind, hasLowercasedNames} = options;
  const responses: SourceSeries[][] = [];
  const summarizer = createSeriesSummarizer(() => joinResponses(responses));
  const readPass = createJsonArrayPass(text, options.arrayStartPattern, {
    visitItem: (item, responseIndex) => {
      (responses[responseIndex] ??= []).push(options.parseSeries(item, responseIndex));
    },
    visitEnvelope: options.visitEnvelope,
  });
  return {
    passes: [readPass, ...summarizer.passes],
    getRecords: () => {
      const {series, warnings} = summarizer.getRecords();
      assertTimeRange(series);
      return createMetricsRecords(kind, {series, hasLowercasedNames}, [
        ...options.listWarnings(),
        ...warnings,
      ]);
    },
  };
}
