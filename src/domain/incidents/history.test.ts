import {findHistoryLimit} from './history';

function buildGroups(groupCount, count) {
  return Array.from({length: groupCount}, () => ({historyRange: {firstIndex: 0, count}}));
}

test('lets each of 250 groups keep 500 snapshots', () => {
  expect(findHistoryLimit(buildGroups(250, 501))).toBe(500);
});

test('divides 125,000 snapshots between 2,000 groups', () => {
  expect(findHistoryLimit(buildGroups(2_000, 63))).toBe(62);
});

test('lets one group keep 500 snapshots beside many short histories', () => {
  expect(findHistoryLimit([...buildGroups(1, 501), ...buildGroups(10_000, 2)])).toBe(500);
});
