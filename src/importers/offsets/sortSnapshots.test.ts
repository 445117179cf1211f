import {importText} from '../../../test/support/importText';
import {formatGroupTable, parseLines} from '../../../test/support/kafkaSamples';

const EARLIER_TABLE = formatGroupTable([0, 100, 105]);
const LATER_TABLE = formatGroupTable([0, 200, 900_200]);

function formatSnapshot(time, table) {
  return `Wed Jun  3 ${time} 2026\n${table}`;
}

describe.each([
  ["Manila's PST, then UTC", '11:00:00 PST', '03:05:00 UTC'],
  ["UTC, then Manila's PST", '03:00:00 UTC', '11:05:00 PST'],
  ["Havana's CDT, then UTC", '08:00:00 CDT', '12:05:00 UTC'],
  ["Shanghai's CST, then UTC", '11:00:00 CST', '03:05:00 UTC'],
])('%s', (_description, earlierTime, laterTime) => {
  const earlier = formatSnapshot(earlierTime, EARLIER_TABLE);
  const later = formatSnapshot(laterTime, LATER_TABLE);

  test.each([
    ['last', `${earlier}\n${later}\n`],
    ['first', `${later}\n${earlier}\n`],
  ])('stores the lag of the later snapshot when it is pasted %s', async (_position, text) => {
    const {groups} = await importText(text);

    expect(groups[0].subscriptions[0].lag).toBe(900_000);
  });

  test('gives no interval', () => {
    expect(parseLines(earlier, later).intervalSeconds).toBeNull();
  });
});

test('Pacific PST and UTC give their interval', () => {
  const parsed = parseLines(
    formatSnapshot('11:00:00 PST', EARLIER_TABLE),
    formatSnapshot('19:05:00 UTC', LATER_TABLE),
  );

  expect(parsed.intervalSeconds).toBe(300);
});

test('committed offsets order the snapshots of an idle topic', () => {
  const {groups} = parseLines(
    formatSnapshot('03:05:00 UTC', formatGroupTable([0, 90, 100])),
    formatSnapshot('11:00:00 PST', formatGroupTable([0, 40, 100])),
  );

  expect(groups[0].lag).toBe(10);
});

test('timestamps of one zone order the snapshots of a recreated topic', () => {
  const {groups} = parseLines(
    formatSnapshot('11:00:00 PST', formatGroupTable([0, 200, 900])),
    formatSnapshot('11:05:00 PST', formatGroupTable([0, 0, 5])),
  );

  expect(groups[0].lag).toBe(5);
});
