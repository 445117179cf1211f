import {getImportError, parseInput, readSample} from '../../../../test/support/kafkaSamples';

function formatMetadata(...topics) {
  return JSON.stringify({originating_broker: {id: 1}, topics});
}

const ONE_PARTITION = [{partition: 0, replicas: [{id: 1}]}];

test('takes the replication factor from partition 0 wherever it is listed', () => {
  const partitions = [{partition: 1, replicas: [{id: 1}, {id: 2}]}, ...ONE_PARTITION];

  expect(parseInput(formatMetadata({topic: 'orders', partitions})).topics).toMatchObject([
    {partitions: 2, replicationFactor: 1},
  ]);
});

test('skips a topic without partitions and reports its error', () => {
  const parsed = parseInput(
    formatMetadata(
      {topic: 'orders', partitions: ONE_PARTITION},
      {topic: 'ordres', error: 'Broker: Unknown topic', partitions: []},
    ),
  );

  expect(parsed).toMatchObject({
    topics: [{name: 'orders'}],
    warnings: ['ordres is left out: Broker: Unknown topic.'],
  });
});

test('reads two runs whose prompts follow the closing brace', () => {
  const text = ['orders', 'returns']
    .map(topic => `$ kcat -L -J -t ${topic}\n${formatMetadata({topic, partitions: ONE_PARTITION})}`)
    .join('');

  expect(parseInput(text).topics).toMatchObject([{name: 'orders'}, {name: 'returns'}]);
});

test('refuses truncated output', () => {
  expect(getImportError(readSample('kcat-metadata.json').slice(0, 400)).reason).toContain(
    'JSON is not valid',
  );
});
