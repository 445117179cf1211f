import {
  getImportError,
  parseInput,
  parseLines,
  readSample,
} from '../../../../test/support/kafkaSamples';

const LABELS = '{consumergroup="billing",partition="0",topic="orders"}';

function formatScrape(currentOffset, logEndOffset) {
  return [
    `kafka_consumergroup_current_offset${LABELS} ${currentOffset}`,
    `kafka_consumergroup_lag${LABELS} ${logEndOffset - currentOffset}`,
    `kafka_topic_partition_current_offset{partition="0",topic="orders"} ${logEndOffset}`,
  ].join('\n');
}

test('accepts extra labels, escapes and a sample timestamp', () => {
  const {groups} = parseLines(
    'kafka_consumergroup_lag{source_topic="x",topic="orders",partition="0",consumergroup="a \\"b\\" }"} 7 1780498750000',
  );

  expect(groups).toMatchObject([{groupId: 'a "b" }', topicName: 'orders', lag: 7}]);
});

test('a group with 0 members is empty', () => {
  const {groups} = parseInput(readSample('kafka-exporter-scrape.prom'));

  expect(groups.find(group => group.groupId === 'nightly-export').groupState).toBe('empty');
});

test('two scrapes with timestamps give rates', () => {
  const parsed = parseLines(
    '2026-06-03T15:00:00Z',
    formatScrape(0, 6_000),
    '2026-06-03T15:01:00Z',
    formatScrape(1_200, 6_600),
  );

  expect(parsed).toMatchObject({
    intervalSeconds: 60,
    groups: [{lag: 5_400, produceRate: 10, consumeRate: 20}],
  });
});

test('an offset above 2^53 is unknown, because the scrape has rounded it', () => {
  const {groups} = parseLines(`kafka_consumergroup_current_offset${LABELS} 1.152921504606847e+18`);

  expect(groups[0].snapshot.partitions[0].currentOffset).toBeNull();
});

test('an unconfirmed value at the very end of the text is a row error', () => {
  expect(parseInput(`kafka_consumergroup_lag${LABELS} 83`)).toMatchObject({
    groups: [],
    rowErrors: [{message: expect.stringContaining('may be cut off')}],
  });
});

test('accepts a final partition count that the partition metrics confirm', () => {
  const parsed = parseInput(`${formatScrape(0, 5)}\nkafka_topic_partitions{topic="orders"} 1`);

  expect(parsed).toMatchObject({topics: [{name: 'orders', partitions: 1}], rowErrors: []});
});

test('accepts a final log-end offset that the committed offset and the lag confirm', () => {
  const {groups} = parseInput(formatScrape(100, 150));

  expect(groups[0].snapshot.partitions[0].logEndOffset).toBe('150');
});

test('refuses metrics of two clusters that share a topic name', () => {
  const text = ['eu', 'us']
    .map(
      (cluster, index) =>
        `kafka_topic_partitions{cluster="${cluster}",topic="orders"} ${index + 3}\n`,
    )
    .join('');

  expect(getImportError(text).remedy).toContain('one cluster');
});

test('refuses two lags for one partition in one scrape', () => {
  const text = [
    'kafka_consumergroup_lag{cluster="eu",consumergroup="billing",partition="0",topic="orders"} 9000\n',
    'kafka_consumergroup_lag{cluster="us",consumergroup="billing",partition="0",topic="orders"} 4\n',
  ].join('');

  expect(getImportError(text).reason).toBe('Lines 1 and 2 give one partition different lags.');
});
