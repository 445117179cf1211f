import {readdirSync, readFileSync} from 'node:fs';
import {parseText} from '../../../../test/support/importText';

const FIXTURE_DIRECTORY = 'test/fixtures/kafka';
const INVENTORY_NAMES = readdirSync(`${FIXTURE_DIRECTORY}/pastes`).filter(name =>
  /^inventory-.*\.txt$/.test(name),
);

function readFixture(path) {
  return readFileSync(`${FIXTURE_DIRECTORY}/${path}`, 'utf8');
}

test.each(INVENTORY_NAMES)('%s matches its expected file', name => {
  const expected = JSON.parse(readFixture(`pastes/${name.replace('.txt', '.expected.json')}`));

  expect(parseText(readFixture(`pastes/${name}`))).toMatchObject({...expected, rowErrors: []});
});

test.each([
  ['unquoted-thousands.csv', 2],
  ['short-row.csv', 2],
  ['kafbat-empty-name.csv', 3],
])('%s has a row error on line %i', (name, lineNumber) => {
  expect(parseText(readFixture(`damaged/${name}`)).rowErrors).toMatchObject([{lineNumber}]);
});

test('a broker id under "Replicas" is not a replication factor', () => {
  const {topics} = parseText(readFixture('damaged/inventory-partition-rows.txt'));

  expect(topics.map(topic => topic.replicationFactor)).toEqual([undefined, undefined]);
});
