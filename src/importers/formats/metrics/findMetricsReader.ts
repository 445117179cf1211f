import {IMPORT_FORMATS} from '..';
import {ImportError} from '../../ImportError';
import type {Reader} from '../types';
import {assertQuerySucceeded} from './jsonMetrics';

const HEAD_LENGTH = 2_000;
/** A failed Datadog or Confluent Cloud request has nothing else that names its source. */
const ERROR_RESPONSE_PATTERN = /^\s*\{[^{[]*"errors"\s*:/;

/** Exports of monitoring tools that lack topic names, units or a known layout. */
const UNSUPPORTED_EXPORTS = [
  {
    pattern: /^"?Id"?,.*\s+"?StatusCode"?,/,
    reason: 'This is the CSV of the CloudWatch console.',
    remedy: 'Run aws cloudwatch get-metric-data --output json.',
  },
  {
    pattern: /"Datapoints"\s*:\s*\[/,
    reason: 'This is the output of get-metric-statistics, which names no topic.',
    remedy: 'Run aws cloudwatch get-metric-data.',
  },
  {
    pattern: /"type"\s*:\s*"timeseries_response"/,
    reason: 'This is a response of version 2 of the Datadog API.',
    remedy: 'Query /api/v1/query instead.',
  },
  {
    pattern: /"schema"\s*:\s*\{[^]*"refId"\s*:/,
    reason: 'This is the JSON of a Grafana panel.',
    remedy: 'Under Inspect › Data, choose Series joined by time and download the CSV.',
  },
];

/**
 * Returns null unless `text` has metrics. Throws `ImportError` for a failed request or an
 * unsupported export.
 */
export function findMetricsReader(text: string): Reader | null {
  for (const {findTextReader} of IMPORT_FORMATS) {
    const reader = findTextReader?.(text);
    if (reader) {
      return reader;
    }
  }
  const headText = text.slice(0, HEAD_LENGTH);
  if (ERROR_RESPONSE_PATTERN.test(headText)) {
    assertQuerySucceeded(headText);
  }
  const unsupportedExport = UNSUPPORTED_EXPORTS.find(({pattern}) => pattern.test(headText));
  if (unsupportedExport !== undefined) {
    throw new ImportError('unreadable', unsupportedExport.reason, unsupportedExport.remedy);
  }
  return null;
}
