import {version as getUuidVersion} from 'uuid';
import {createId} from './idGenerator';

// Node has its own crypto.getRandomValues.
jest.mock('react-native-get-random-values', () => ({}));

function createIds(idCount) {
  return Array.from({length: idCount}, createId);
}

test('creates a version 4 UUID', () => {
  expect(getUuidVersion(createId())).toBe(4);
});

test('creates distinct ids across buffer refills', () => {
  expect(new Set(createIds(40_000)).size).toBe(40_000);
});

test('calls getRandomValues once per 1,000 ids', () => {
  const getRandomValues = jest.spyOn(crypto, 'getRandomValues');

  createIds(40_000);

  expect(getRandomValues).toHaveBeenCalledTimes(40);
});
