import {truncateText} from '../../../domain/text';
import {formatCount} from '../../../presentation/formatting';
import {getArrayProperty, getTextProperty} from '../../text/documentValues';
import type {ImportFormat, Reader} from '../types';
import {describeLegend} from './describeSeries';
import {createJsonMetricsReader, matchSignature} from './jsonMetrics';
import {createCachedTimeParser} from './parseMetricTime';
import {parsePointValue} from './points';
import type {SourceSeries} from './types';

const KIND = 'cloudWatchJson';
const ARRAY_START_PATTERN = /"MetricDataResults"\s*:\s*\[/;
const MESSAGE_PATTERN = /"Messages"\s*:\s*\[\s*\{[^\]]*?"Value"\s*:\s*"([^"]{1,200})/;

function createReader(text: string): Reader {
  /** A later page of a series replaces the `PartialData` of an earlier one. */
  const statusesByIdentity = new Map<string, string>();
  const occurrenceCounts = new Map<string, number>();
  const parseCachedTime = createCachedTimeParser();
  let message: string | null = null;

  function parseSeries(item: unknown, responseIndex: number): SourceSeries {
    const label = getTextProperty(item, 'Label') ?? '';
    const timestamps = getArrayProperty(item, 'Timestamps');
    const values = getArrayProperty(item, 'Values');
    const identity = `${getTextProperty(item, 'Id')}\n${label}`;
    statusesByIdentity.set(identity, getTextProperty(item, 'StatusCode') ?? 'Complete');
    message ??= getTextProperty(getArrayProperty(item, 'Messages')[0], 'Value');
    // Within a response, a repeated label is another page or another broker, and both add up.
    const occurrenceKey = `${responseIndex}\n${identity}`;
    const occurrenceCount = occurrenceCounts.get(occurrenceKey) ?? 0;
    occurrenceCounts.set(occurrenceKey, occurrenceCount + 1);
    return {
      ...describeLegend(label),
      occurrenceIndex: occurrenceCount,
      isCounter: false,
      identity: `${occurrenceCount}\n${identity}`,
      timesMs: timestamps.map(parseCachedTime),
      values: timestamps.map((_, index) => parsePointValue(values[index])),
    };
  }

  function listWarnings(): string[] {
    const incompleteCount = Array.from(statusesByIdentity.values()).filter(
      status => status !== 'Complete',
    ).length;
    return [
      ...(incompleteCount > 0
        ? [
            `CloudWatch marks ${formatCount(incompleteCount, 'series', 'series')} as incomplete, so peaks may be too low.`,
          ]
        : []),
      ...(message === null ? [] : [`CloudWatch says: ${truncateText(message, 200)}`]),
    ];
  }

  return createJsonMetricsReader(text, {
    kind: KIND,
    arrayStartPattern: ARRAY_START_PATTERN,
    parseSeries,
    visitEnvelope: envelopeText => {
      message ??= MESSAGE_PATTERN.exec(envelopeText)?.[1] ?? null;
    },
    listWarnings,
  });
}

export const CLOUDWATCH_FORMAT: ImportFormat = {
  kind: KIND,
  label: 'CloudWatch',
  needs: ['traffic'],
  instructions:
    'Set CLUSTER to the MSK cluster’s name. Messages in needs PER_TOPIC_PER_BROKER monitoring.',
  script: [
    'NOW=$(date +%s)',
    'for M in BytesIn BytesOut \\',
    '  MessagesIn; do',
    'cat > query.json <<EOF',
    String.raw`[{"Id": "q", "Expression": "SEARCH('{AWS/Kafka,\"Cluster Name\",\"Broker ID\",Topic} MetricName=\"${'${M}'}PerSec\" \"Cluster Name\"=\"$CLUSTER\"', 'Average', 900)",`,
    `"Label": "\\\${PROP('Dim.Topic')} $M \\\${PROP('Dim.Broker ID')}"}]`,
    'EOF',
    'aws cloudwatch get-metric-data \\',
    '  --start-time $((NOW-604800)) \\',
    '  --end-time $NOW --output json \\',
    '  --metric-data-queries \\',
    '  file://query.json',
    'done > traffic.json',
  ].join('\n'),
  findTextReader: matchSignature(ARRAY_START_PATTERN, createReader),
};
