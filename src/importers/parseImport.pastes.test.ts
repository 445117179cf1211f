import {readdirSync} from 'node:fs';
import path from 'node:path';
import {parseInput, readKafkaFixture, summarizeRecords} from '../../test/support/kafkaSamples';

const PASTE_NAMES = readdirSync(path.join(__dirname, '../../test/fixtures/kafka/pastes')).filter(
  fileName =>
    !fileName.endsWith('.expected.json') && !/^(inventory|groups|rpk-group|rpk-unc)/.test(fileName),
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

test.each(['cluster/configs-describe-topics.txt', 'cluster/configs-describe-broker-all.txt'])(
  '%s matches its expected file',
  filePath => {
    const parsed = parseInput(readKafkaFixture(filePath));
    parsed.topics.sort((left, right) => left.name.localeCompare(right.name));

    expect(parsed).toMatchObject({...readExpectedFile(filePath), rowErrors: [], warnings: []});
  },
);
