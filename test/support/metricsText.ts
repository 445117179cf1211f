import {describeTopicSeries} from '../../dev/describeTopicSeries';
import {parseInput} from './kafkaSamples';

export const METRICS_START_SECONDS = Date.parse('2027-01-04T00:00:00Z') / 1000;

/** Each of `results` is `[labels, values]`. A null value is left out. */
export function formatPrometheusResponse(
  results,
  {startSeconds = METRICS_START_SECONDS, stepSeconds = 300} = {},
) {
  const result = results.map(([metric, values]) => ({
    metric,
    values: values.flatMap((value, index) =>
      value === null ? [] : [[startSeconds + index * stepSeconds, String(value)]],
    ),
  }));
  return JSON.stringify({status: 'success', data: {resultType: 'matrix', result}});
}

/** Returns a Grafana CSV with a row every 5 minutes. Each of `rows` lists the cells after the time. */
export function formatGrafanaTable(legends, ...rows) {
  const header = ['Time', ...legends].map(legend => `"${legend.replace(/"/g, '""')}"`).join(',');
  const lines = rows.map((cells, index) =>
    [(METRICS_START_SECONDS + index * 300) * 1000, ...cells].join(','),
  );
  return [header, ...lines].join('\r\n');
}

export function parseSeriesFigures(input) {
  return parseInput(input).metrics.series.map(describeTopicSeries);
}
