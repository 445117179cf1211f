import {truncateText} from '../../../domain/text';
import {ImportError} from '../../ImportError';
import {getArrayProperty, getTextProperty} from '../../text/documentValues';
import type {ImportFormat, Reader} from '../types';
import {createLabels, describeLabels} from './describeSeries';
import type {SeriesLabels} from './describeSeries';
import {
  assertQuerySucceeded,
  createJsonMetricsReader,
  matchSignature,
  parsePointPairs,
} from './jsonMetrics';
import type {SourceSeries} from './types';

const KIND = 'datadogJson';
const SIGNATURE_PATTERN = /"res_type"\s*:\s*"time_series"|"pointlist"\s*:/;
const ARRAY_START_PATTERN = /"series"\s*:\s*\[/;
/** Datadog's value of a tag that a series lacks. */
const MISSING_TAG_VALUE = 'N/A';
/** These functions turn a rate into a total per interval. */
const INTERVAL_TOTAL_PATTERN = /\.as_count\(|\.rollup\(\s*sum|\bper_(?:minute|hour)\(/;

/** Reads `env:production,topic:orders`. */
function parseScope(scope: string): SeriesLabels {
  const entries = scope
    .split(',')
    .map(tag => tag.trim().split(':'))
    .filter(([, value]) => value !== undefined && value.toUpperCase() !== MISSING_TAG_VALUE);
  return createLabels(Object.fromEntries(entries));
}

function createReader(text: string): Reader {
  const otherAggregators = new Set<string>();

  function parseSeries(item: unknown): SourceSeries {
    const metricName = getTextProperty(item, 'metric') ?? '';
    const scope = getTextProperty(item, 'scope') ?? '';
    const aggregator = getTextProperty(item, 'aggr');
    if (INTERVAL_TOTAL_PATTERN.test(getTextProperty(item, 'expression') ?? '')) {
      throw new ImportError(
        'unreadable',
        'The query gives totals for each interval, not rates per second.',
        'Remove as_count(), rollup(sum) and per_minute() from it.',
      );
    }
    if (aggregator !== 'sum') {
      otherAggregators.add(aggregator ?? 'a formula');
    }
    return {
      ...describeLabels({...parseScope(scope), __name__: metricName}),
      ...parsePointPairs(getArrayProperty(item, 'pointlist')),
      isCounter: false,
      metricName: aggregator === null ? metricName : `${aggregator}:${metricName}`,
      identity: scope,
    };
  }

  return createJsonMetricsReader(text, {
    kind: KIND,
    arrayStartPattern: ARRAY_START_PATTERN,
    parseSeries,
    visitEnvelope: assertQuerySucceeded,
    listWarnings: () =>
      Array.from(
        otherAggregators,
        aggregator =>
          `The query uses ${truncateText(aggregator, 20)}, not sum, so a value may be one broker’s share of its topic.`,
      ),
    hasLowercasedNames: true,
  });
}

export const DATADOG_FORMAT: ImportFormat = {
  kind: KIND,
  label: 'Datadog',
  needs: ['traffic'],
  instructions: 'Replace {*} with the tag of one cluster.',
  script: [
    'NOW=$(date +%s)',
    'for M in net.bytes_in \\',
    '  net.bytes_out messages_in; do',
    'curl -G "https://api.$DD_SITE/api/v1/query" \\',
    '  -H "DD-API-KEY: $API_KEY" \\',
    '  -H "DD-APPLICATION-KEY: $APP_KEY" \\',
    '  -d from=$((NOW - 604800)) \\',
    '  -d to=$NOW --data-urlencode \\',
    '  "query=sum:kafka.topic.$M.rate{*} by {topic}.rollup(avg, 900)"',
    'done > traffic.json',
  ].join('\n'),
  findTextReader: matchSignature(SIGNATURE_PATTERN, createReader),
};
