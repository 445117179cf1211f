import {buildHourlyMeans} from '../../../test/support/trafficBuilders';
import {getDrainSeconds} from '../recovery/drainFormula';
import {calculateCurveDrain, findOverloadSeconds} from './curveDrain';
import {findCurveExpiry} from './curveExpiry';
import {createDailyClock} from './dailyClock';
import {findUtcOffsetLookup} from './timeZone';

function createClock(timestamp, timeZone = 'UTC') {
  return createDailyClock(Date.parse(timestamp), findUtcOffsetLookup(timeZone));
}

/** The curve has 3,000 msgs/s from 08:00 to 20:00, and 1,000 otherwise. */
function drainFrom(timestamp, timeZone, lag, consumeRate = 3_500) {
  return calculateCurveDrain(
    {lag, consumeRate, produceRates: buildHourlyMeans()},
    createClock(timestamp, timeZone),
  );
}

test('drains faster once the traffic falls', () => {
  expect(drainFrom('2027-01-09T18:00:00Z', 'UTC', 21_600_000).drainSeconds).toBe(4 * 3_600);
});

test('drains across midnight', () => {
  // 9 h at 2,500 msgs/s, then 1 h at 500.
  expect(drainFrom('2027-01-09T23:00:00Z', 'UTC', 82_800_000).drainSeconds).toBe(10 * 3_600);
});

test('follows the hours of the zone of the curve', () => {
  expect(drainFrom('2027-01-09T18:00:00+05:30', 'Asia/Kolkata', 21_600_000).drainSeconds).toBe(
    4 * 3_600,
  );
});

test('the night is an hour shorter when daylight saving starts', () => {
  // 8 h at 2,500 msgs/s, then 6 h at 500.
  expect(drainFrom('2027-03-27T23:00:00+01:00', 'Europe/Berlin', 82_800_000).drainSeconds).toBe(
    14 * 3_600,
  );
});

test('the night is an hour longer when daylight saving ends', () => {
  expect(drainFrom('2027-10-30T23:00:00+02:00', 'Europe/Berlin', 82_800_000).drainSeconds).toBe(
    33_120,
  );
});

test('a lag that grows by day drains at night', () => {
  // 1 h at +500 msgs/s, then 1,500 msgs/s.
  expect(drainFrom('2027-01-09T19:00:00Z', 'UTC', 900_000, 2_500).drainSeconds).toBe(5_400);
});

test('never drains below the mean of the day', () => {
  expect(drainFrom('2027-01-09T08:00:00Z', 'UTC', 1_000, 1_900)).toEqual({
    kind: 'neverDrains',
    lagGrowthRate: 100,
  });
});

test('drains a backlog of 100 days', () => {
  // A day drains 129,600,000, and the last hour 9,000,000.
  expect(drainFrom('2027-01-09T00:00:00Z', 'UTC', 12_969_000_000).drainSeconds).toBe(
    100 * 86_400 + 3_600,
  );
});

test('finds the time at which a consumer falls behind again', () => {
  const load = {lag: 0, consumeRate: 2_500, produceRates: buildHourlyMeans()};

  expect(findOverloadSeconds(load, createClock('2027-01-09T06:30:00Z'), 60)).toBe(5_400);
});

describe('expiry', () => {
  function findExpiry(timestamp, consumeRate, overrides) {
    const partitions = {
      partitionCount: 1,
      produceRates: buildHourlyMeans(),
      pastProduceRates: buildHourlyMeans(),
      retentionSeconds: Infinity,
      maxMessageCount: Infinity,
      ...overrides,
    };
    return findCurveExpiry(
      [partitions],
      {
        consumeRate,
        restartSeconds: 0,
        drainSeconds: getDrainSeconds(drainFrom(timestamp, 'UTC', partitions.lag, consumeRate)),
      },
      createClock(timestamp),
    );
  }

  test('a backlog that was written at night is older than the day rate suggests', () => {
    // 1 h at 3,000 msgs/s and 4 h at 1,000.
    const expiry = findExpiry('2027-01-09T09:00:00Z', 0, {
      lag: 25_200_000,
      retentionSeconds: 6 * 3_600,
    });

    expect(expiry).toMatchObject({deadlineSeconds: 3_600, limitKind: 'time'});
  });

  test('the morning traffic fills a size limit', () => {
    // The lag falls to 400,000 by 08:00, then grows by 1,000 msgs/s.
    const expiry = findExpiry('2027-01-09T07:00:00Z', 2_000, {
      lag: 4_000_000,
      maxMessageCount: 5_000_000,
    });

    expect(expiry).toMatchObject({deadlineSeconds: 8_200, limitKind: 'size'});
  });

  test('nothing expires when the night drains the lag in time', () => {
    expect(
      findExpiry('2027-01-09T19:00:00Z', 2_500, {lag: 900_000, retentionSeconds: 3_600}),
    ).toBeNull();
  });
});
