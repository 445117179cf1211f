import {getImportError, parseInput} from '../../../../test/support/kafkaSamples';
import {parseSeriesFigures} from '../../../../test/support/metricsText';

const TIMES = [
  '2026-11-17T09:10:00+00:00',
  '2026-11-17T09:05:00+00:00',
  '2026-11-17T09:00:00+00:00',
];

describe('CloudWatch', () => {
  function buildResult(timestamps, values, statusCode = 'Complete') {
    return {
      Id: 'q',
      Label: 'orders BytesInPerSec',
      Timestamps: timestamps,
      Values: values,
      StatusCode: statusCode,
    };
  }

  function formatResponse(results, messages = []) {
    return JSON.stringify({MetricDataResults: results, Messages: messages});
  }

  test('joins the pages of a series without a warning', () => {
    const parsed = parseInput(
      formatResponse([
        buildResult(TIMES.slice(0, 2), [3, 2], 'PartialData'),
        buildResult(TIMES.slice(2), [1]),
      ]),
    );

    expect(parsed).toMatchObject({metrics: {series: [{values: [1, 2, 3]}]}, warnings: []});
  });

  test('adds brokers whose labels are equal', () => {
    const text = formatResponse([buildResult(TIMES, [3, 2, 1]), buildResult(TIMES, [3, 2, 1])]);

    expect(parseInput(text).metrics.series).toMatchObject([{peak: 6, hasAmbiguousParts: false}]);
  });

  test('marks the sum of two queries with one label as ambiguous', () => {
    const result = buildResult(TIMES, [3, 2, 1]);
    const text = formatResponse([result, {...result, Id: 'other'}]);

    expect(parseInput(text).metrics.series).toMatchObject([{hasAmbiguousParts: true}]);
  });

  test('marks the sum of a total and one of its brokers as ambiguous', () => {
    const total = buildResult(TIMES, [3, 2, 1]);
    const text = formatResponse([total, {...total, Id: 'broker', Label: 'orders BytesInPerSec 1'}]);

    expect(parseInput(text).metrics.series).toMatchObject([{hasAmbiguousParts: true}]);
  });

  test('warns when the last page of a series is partial', () => {
    const {warnings} = parseInput(formatResponse([buildResult(TIMES, [3, 2, 1], 'PartialData')]));

    expect(warnings).toEqual([expect.stringContaining('1 series as incomplete')]);
  });

  test('shows the message of a response', () => {
    const {warnings} = parseInput(
      formatResponse(
        [buildResult(TIMES, [3, 2, 1])],
        [{Code: 'MaxMetricsExceeded', Value: 'Too many metrics'}],
      ),
    );

    expect(warnings).toEqual(['CloudWatch says: Too many metrics']);
  });

  test('refuses the CSV of the console with the command to run', () => {
    expect(getImportError('Id,m1\nStatusCode,Complete\nMessages,\n').remedy).toContain(
      'get-metric-data',
    );
  });
});

describe('Datadog', () => {
  function formatResponse(fields) {
    const pointlist = [
      [1794906000000, 5],
      [1794906300000, 4],
    ];
    return JSON.stringify({
      status: 'ok',
      series: [
        {
          metric: 'kafka.topic.net.bytes_out.rate',
          scope: 'topic:orders',
          aggr: 'sum',
          pointlist,
          ...fields,
        },
      ],
    });
  }

  test('warns when the query averages the brokers', () => {
    expect(parseInput(formatResponse({aggr: 'avg'})).warnings).toEqual([
      expect.stringContaining('uses avg, not sum'),
    ]);
  });

  test('takes a series whose topic tag is N/A as a broker total', () => {
    expect(getImportError(formatResponse({scope: 'topic:N/A'})).reason).toContain('broker totals');
  });

  test('reports a rejected key', () => {
    expect(getImportError('{"status":"error","code":403,"errors":["Forbidden"]}').reason).toBe(
      'The query failed: Forbidden.',
    );
  });

  test('refuses totals per interval', () => {
    const expression = 'sum:kafka.topic.net.bytes_out.rate{topic:orders}.rollup(sum, 300)';

    expect(getImportError(formatResponse({expression})).reason).toContain('not rates per second');
  });
});

describe('Confluent Cloud', () => {
  const points = TIMES.map(timestamp => ({timestamp, value: 600}));

  test('reads the grouped format and adds partitions', () => {
    const data = ['0', '1'].map(partition => ({
      'metric.topic': 'orders',
      'metric.partition': partition,
      points,
    }));

    expect(parseSeriesFigures(JSON.stringify({data}))).toMatchObject([{pointCount: 3, peak: 4}]);
  });

  test('warns of a further page', () => {
    const text = JSON.stringify({
      data: [{'metric.topic': 'orders', points}],
      meta: {pagination: {next_page_token: 'abc'}},
    });

    expect(parseInput(text).warnings).toEqual([expect.stringContaining('further page')]);
  });

  test('refuses a failed request among the responses, whose order names the measures', () => {
    const response = JSON.stringify({data: [{'metric.topic': 'orders', points}]});
    const failure = JSON.stringify({errors: [{status: '429', detail: 'Too many requests'}]});

    expect(getImportError(response + failure + response).reason).toBe(
      'The query failed: Too many requests.',
    );
  });

  test('refuses a single bucket', () => {
    const text = JSON.stringify({data: [{'metric.topic': 'orders', ...points[0]}]});

    expect(getImportError(text).reason).toContain('not a peak');
  });
});
