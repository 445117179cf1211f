import {getImportError, parseInput} from '../../../../test/support/kafkaSamples';
import {
  formatPrometheusResponse,
  METRICS_START_SECONDS,
  parseSeriesFigures,
} from '../../../../test/support/metricsText';

const BYTES_IN = {topic: 'orders', measure: 'bytesIn'};

function parseResults(...results) {
  return parseSeriesFigures(formatPrometheusResponse(results));
}

test.each([
  [{__name__: 'kafka_server_brokertopicmetrics_bytesinpersec_total'}, 'bytesIn', 2],
  [{__name__: 'kafka_server_BrokerTopicMetrics_Count', name: 'BytesOutPerSec'}, 'bytesOut', 2],
  [
    {__name__: 'kafka_server_BrokerTopicMetrics_OneMinuteRate', name: 'BytesInPerSec'},
    'bytesIn',
    1_200,
  ],
  [{__name__: 'kafka_topic_partition_current_offset'}, 'messagesIn', 2],
  [{__name__: 'redpanda_kafka_request_bytes_total', redpanda_request: 'consume'}, 'bytesOut', 2],
  [{__name__: 'redpanda_kafka_records_produced_total'}, 'messagesIn', 2],
  [{__name__: 'confluent_kafka_server_received_bytes'}, 'bytesIn', 20],
  [{__name__: 'topic:confluent_kafka_server_received_bytes:sum'}, null, 1_200],
  [{__name__: 'custom_throughput'}, null, 1_200],
])('reads %j as %s', (labels, measure, peak) => {
  expect(parseResults([{topic: 'orders', ...labels}, [600, 1_200, 1_200]])).toMatchObject([
    {measure, peak},
  ]);
});

test.each([{redpanda_request: 'follower_consume'}, {redpanda_namespace: 'kafka_internal'}])(
  'skips the Redpanda series %j',
  labels => {
    const series = parseResults(
      [{redpanda_topic: 'orders'}, [5, 1]],
      [{redpanda_topic: 'orders', ...labels}, [70, 70]],
    );

    expect(series).toMatchObject([{peak: 5}]);
  },
);

test('sums brokers at each time before taking the peak', () => {
  const series = parseResults(
    [{...BYTES_IN, pod: 'a'}, [10, 1]],
    [{...BYTES_IN, pod: 'b'}, [2, 8]],
  );

  expect(series).toMatchObject([{peak: 12, mean: 10.5}]);
});

test('counts a response that was pasted twice once', () => {
  const response = formatPrometheusResponse([[BYTES_IN, [10, 1]]]);

  expect(parseSeriesFigures(`${response}\n${response}`)).toMatchObject([{peak: 10}]);
});

test('counts a broker that two Prometheus replicas scrape once', () => {
  const series = parseResults(
    [{...BYTES_IN, prometheus_replica: 'a'}, [10, 1]],
    [{...BYTES_IN, prometheus_replica: 'b'}, [10, 1]],
  );

  expect(series).toMatchObject([{peak: 10}]);
});

test('counts a broker that two jobs scrape once', () => {
  const series = parseResults(
    [{...BYTES_IN, instance: 'kafka-0', job: 'pods'}, [10, 1]],
    [{...BYTES_IN, instance: 'kafka-0', job: 'endpoints'}, [10, 1]],
  );

  expect(series).toMatchObject([{peak: 10}]);
});

test('counts a partition that two exporters report once', () => {
  const labels = {__name__: 'kafka_topic_partition_current_offset', topic: 'orders'};

  const series = parseResults(
    [{...labels, partition: '0', instance: 'exporter-a'}, [0, 3_000]],
    [{...labels, partition: '0', instance: 'exporter-b'}, [0, 3_000]],
    [{...labels, partition: '1', instance: 'exporter-a'}, [0, 600]],
  );

  expect(series).toMatchObject([{peak: 12}]);
});

test('keeps series of different types apart', () => {
  const series = parseResults(
    [{topic: 'orders', type: 'in'}, [10, 1]],
    [{topic: 'orders', type: 'out'}, [30, 3]],
  );

  expect(series).toMatchObject([{peak: 10}, {peak: 30}]);
});

test('keeps two responses without a measure apart', () => {
  const responses = [
    [10, 1],
    [30, 3],
  ].map(values => formatPrometheusResponse([[{topic: 'orders'}, values]]));

  expect(parseSeriesFigures(responses.join(''))).toMatchObject([{peak: 10}, {peak: 30}]);
});

test('reads a label that has a brace and an escaped quote', () => {
  expect(parseResults([{...BYTES_IN, note: '}"\\'}, [10, 1]])).toMatchObject([{peak: 10}]);
});

test('reads the result array without its envelope', () => {
  const {result} = JSON.parse(formatPrometheusResponse([[BYTES_IN, [10, 1]]])).data;

  expect(parseSeriesFigures(JSON.stringify(result))).toMatchObject([{peak: 10}]);
});

test('keeps the topics that were pasted with a response', () => {
  const parsed = parseInput(
    `Topic: orders\tPartitionCount: 6\tReplicationFactor: 3\tConfigs:\n${formatPrometheusResponse([[BYTES_IN, [10, 1]]])}\n`,
  );

  expect(parsed).toMatchObject({topics: [{name: 'orders'}], metrics: {series: [{peak: 10}]}});
});

test.each([{}, {__name__: 'topic:kafka_bytesin_total:sum'}])(
  'warns that the series %j, which only rises, may be a counter',
  labels => {
    const {warnings} = parseInput(
      formatPrometheusResponse([[{topic: 'orders', ...labels}, [1, 2, 3, 4]]]),
    );

    expect(warnings).toEqual([expect.stringContaining('may be a counter')]);
  },
);

test.each([
  [
    'an instant query',
    '{"status":"success","data":{"resultType":"vector","result":[{"metric":{"topic":"orders"},"value":[1794906000,"5"]}]}}',
    'not a peak',
  ],
  [
    'a failed query',
    '{"status":"error","errorType":"bad_data","error":"exceeded maximum resolution"}',
    'exceeded maximum resolution',
  ],
  ['an empty result', formatPrometheusResponse([]), 'returned no rates'],
  ['broker totals', formatPrometheusResponse([[{pod: 'a'}, [1, 2]]]), 'broker totals'],
  [
    'a size metric',
    formatPrometheusResponse([[{__name__: 'kafka_log_log_size', topic: 'orders'}, [1, 2]]]),
    'not traffic',
  ],
  [
    'one topic from two clusters',
    formatPrometheusResponse([
      [{...BYTES_IN, cluster: 'east'}, [1, 2]],
      [{...BYTES_IN, cluster: 'west'}, [1, 2]],
    ]),
    'east and west',
  ],
  [
    'one topic from two Kubernetes namespaces',
    formatPrometheusResponse([
      [{...BYTES_IN, namespace: 'production'}, [1, 2]],
      [{...BYTES_IN, namespace: 'staging'}, [1, 2]],
    ]),
    'production and staging',
  ],
  [
    'the mean since the broker started',
    formatPrometheusResponse([
      [{__name__: 'kafka_bytesinpersec_meanrate', topic: 'orders'}, [1, 2]],
    ]),
    'not traffic',
  ],
])('refuses %s', (_description, text, expectedReason) => {
  expect(getImportError(text).reason).toContain(expectedReason);
});

test('refuses raw samples whose brokers were scraped at different times', () => {
  const responses = [0, 7].map(delaySeconds =>
    formatPrometheusResponse(
      [[{__name__: 'kafka_bytesin_total', topic: 'orders', pod: delaySeconds}, [1, 2, 3]]],
      {startSeconds: METRICS_START_SECONDS + delaySeconds},
    ),
  );

  expect(getImportError(responses.join('\n')).reason).toContain('no timestamps in common');
});
