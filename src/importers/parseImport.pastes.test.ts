import {readdirSync} from 'node:fs';
import path from 'node:path';
import {parseInput, readKafkaFixture, summarizeRecords} from '../../test/support/kafkaSamples';

const PASTE_NAMES = readdirSync(path.join(__dirname, '../../test/fixtures/kafka/pastes')).filter(
  fileName => !fileName.endsWith('.expected.json') && !fileName.startsWith('inventory'),
);

function readExpectedFile(filePath) {
  return JSON.parse(readKafkaFixture(filePath.replace(/\.\w+$/, '.expected.json')));
}

test.each(PASTE_NAMES)('%s matches its expected file', fileName => {
  const parsed = parseInput(readKafkaFixture(`pastes/${fileName}`));

  expect(summarizeRecords(parsed)).toEqual(
    summarizeRecords(readExpectedFile(`pastes/${fileName}`)),
  );
  expect(parsed.rowErrors).toEqual([]);
});

describe('a damaged paste', () => {
  function parseDamagedFile(fileName) {
    return parseInput(readKafkaFixture(`damaged/${fileName}`));
  }

  test('of metrics on one line gives the sum of their lags', () => {
    expect(parseDamagedFile('exporter-joined-lines.txt').groups).toMatchObject([{lag: 1_700_003}]);
  });

  test.each(['topics-wrapped.txt', 'topics-clipped.txt'])(
    '%s leaves retention unknown, with a warning',
    fileName => {
      const {topics, warnings} = parseDamagedFile(fileName);

      expect(topics[0].retentionHours).toBeNull();
      expect(warnings[0]).toContain(`retention.ms of ${topics[0].name}`);
    },
  );

  test('does not count an invisible character as a consumer', () => {
    expect(parseDamagedFile('groups-invisible-character.txt').groups).toContainEqual(
      expect.objectContaining({
        groupId: 'nightly-export',
        groupState: 'empty',
        totalMemberCount: 0,
      }),
    );
  });

  test('has a row error where a log message interrupts a row', () => {
    expect(parseDamagedFile('groups-log-inside-row.txt').rowErrors).toMatchObject([
      {lineNumber: 4, name: 'dispatch'},
    ]);
  });

  test('keeps topics that are named like keywords', () => {
    const {topics} = parseDamagedFile('rpk-keyword-names.txt');

    expect(topics.map(topic => topic.name)).toEqual(['ERROR', 'AUDIT', 'GROUP', 'orders']);
  });

  test.each([
    ['strimzi-two-namespaces.yaml', 'namespace'],
    ['topics-two-clusters.txt', 'partitionDecrease'],
  ])('%s is a conflict by %s', (fileName, cause) => {
    expect(parseDamagedFile(fileName)).toMatchObject({
      topics: [],
      topicConflicts: [
        {cause, options: [{topics: [{partitions: 48}]}, {topics: [{partitions: 3}]}]},
      ],
    });
  });
});

test.each(['cluster/configs-describe-topics.txt', 'cluster/configs-describe-broker-all.txt'])(
  '%s matches its expected file',
  filePath => {
    const parsed = parseInput(readKafkaFixture(filePath));
    parsed.topics.sort((left, right) => left.name.localeCompare(right.name));

    expect(parsed).toMatchObject({...readExpectedFile(filePath), rowErrors: [], warnings: []});
  },
);
