import {ImmutableMap} from './ImmutableMap';

function applyEntries(map, entries) {
  return map.applyChanges(new Map(Object.entries(entries)));
}

test('deletes a key whose value is undefined', () => {
  const map = applyEntries(ImmutableMap.createEmpty(), {a: 1, b: 2});

  expect(applyEntries(map, {a: undefined}).listValues()).toEqual([2]);
});

test('leaves the previous version unchanged', () => {
  const map = applyEntries(ImmutableMap.createEmpty(), {a: 1});

  applyEntries(map, {a: 10, b: 20});

  expect([map.get('a'), map.get('b')]).toEqual([1, undefined]);
});

test('does not expose the keys of a discarded version', () => {
  const map = ImmutableMap.createEmpty();
  applyEntries(map, {discarded: 1});

  const nextMap = applyEntries(map, {retained: 2});

  expect([nextMap.get('discarded'), nextMap.get('retained')]).toEqual([undefined, 2]);
});

test.each([
  ['an insertion', {c: 3}, 3],
  ['an update', {a: 10}, 2],
  ['a deletion', {a: undefined}, 1],
  ['a deletion of a missing key', {c: undefined}, 2],
])('counts its values after %s', (_description, entries, expectedSize) => {
  const map = applyEntries(ImmutableMap.createEmpty(), {a: 1, b: 2});

  expect(applyEntries(map, entries).size).toBe(expectedSize);
});
