import fc from 'fast-check';
import {buildEstimate} from '../../../test/support/recoveryBuilders';
import {buildTraffic, buildTrafficSummary} from '../../../test/support/trafficBuilders';
import {estimateOutage, findPeakLag} from './estimateOutage';
import {createOutageModel} from './outageModel';

const MAX_SIMULATED_SECONDS = 4 * 86_400;

/** Each zone with its UTC offsets before and after `changeAt`. */
const CLOCKS = [
  {timeZone: 'UTC', changeAt: '2027-01-10T00:00:00Z', offsetHours: [0, 0]},
  {timeZone: 'Asia/Kathmandu', changeAt: '2027-01-10T00:00:00Z', offsetHours: [5.75, 5.75]},
  {timeZone: 'Europe/Berlin', changeAt: '2027-03-28T01:00:00Z', offsetHours: [1, 2]},
  {timeZone: 'America/New_York', changeAt: '2027-11-07T06:00:00Z', offsetHours: [-4, -5]},
];

/** Follows one consumer second by second. It shares no code with the estimate. */
function simulateOutage({
  clock,
  rates,
  startSeconds,
  durationSeconds,
  retentionSeconds,
  consumeRate,
}) {
  const changeSeconds = Date.parse(clock.changeAt) / 1000;
  const producedCounts = [0];
  let lag = 0;
  let peakLag = 0;
  let expirySeconds = null;
  for (let second = 0; second < MAX_SIMULATED_SECONDS; second += 1) {
    const time = startSeconds + second;
    const secondOfDay = (time + clock.offsetHours[time < changeSeconds ? 0 : 1] * 3_600) % 86_400;
    const producedCount = rates[(secondOfDay - (secondOfDay % 3_600)) / 3_600];
    producedCounts.push(producedCounts[second] + producedCount);
    lag += producedCount - (second < durationSeconds ? 0 : consumeRate);
    peakLag = lag > peakLag ? lag : peakLag;
    if (lag <= 0) {
      return {drainSeconds: second + 1 - durationSeconds, peakLag, expirySeconds};
    }
    const readCount = producedCounts[second + 1] - lag;
    if (
      second + 1 >= retentionSeconds &&
      readCount <= producedCounts[second + 1 - retentionSeconds]
    ) {
      expirySeconds ??= second + 1;
    }
  }
  return {drainSeconds: null, peakLag, expirySeconds};
}

const outageArbitrary = fc.record({
  clock: fc.constantFrom(...CLOCKS),
  leadMinutes: fc.nat(1_440),
  partitionRates: fc.array(fc.integer({min: 1, max: 1_000}), {minLength: 24, maxLength: 24}),
  partitions: fc.integer({min: 1, max: 12}),
  consumerCount: fc.integer({min: 1, max: 12}),
  ratePerPartition: fc.integer({min: 400, max: 1_100}),
  durationMinutes: fc.integer({min: 1, max: 720}),
  retentionMinutes: fc.integer({min: 30, max: 900}),
});

test('the catch-up, the peak lag and the expiry agree with a second-by-second simulation', () => {
  fc.assert(
    fc.property(
      fc.noBias(outageArbitrary),
      ({clock, partitionRates, partitions, consumerCount, ...input}) => {
        const startSeconds = Date.parse(clock.changeAt) / 1000 - input.leadMinutes * 60;
        const durationSeconds = input.durationMinutes * 60;
        const busiestPartitionCount = Math.ceil(partitions / consumerCount);
        const consumeRate = input.ratePerPartition * busiestPartitionCount;
        const messagesIn = buildTrafficSummary(
          partitionRates.map(rate => rate * partitions),
          {timeZone: clock.timeZone},
        );
        const {workload} = buildEstimate(
          {lag: 0},
          {
            partitions,
            retentionHours: input.retentionMinutes / 60,
            traffic: buildTraffic({messagesIn}),
          },
        );
        const plan = {
          startMs: startSeconds * 1000,
          durationSeconds,
          consumerCount,
          perConsumerRate: consumeRate,
        };

        const estimate = estimateOutage(createOutageModel(workload, plan.startMs), plan);

        const rates = partitionRates.map(rate => rate * busiestPartitionCount);
        const expected = simulateOutage({
          clock,
          rates,
          startSeconds,
          durationSeconds,
          retentionSeconds: input.retentionMinutes * 60,
          consumeRate,
        });
        const maxDrainSeconds = MAX_SIMULATED_SECONDS - durationSeconds;
        const drainSeconds = Math.min(maxDrainSeconds, estimate.drain.drainSeconds ?? Infinity);
        const expirySeconds = Math.min(
          MAX_SIMULATED_SECONDS,
          estimate.expiry?.deadlineSeconds ?? Infinity,
        );
        expect(Math.abs(drainSeconds - (expected.drainSeconds ?? maxDrainSeconds))).toBeLessThan(
          1.001,
        );
        expect(
          Math.abs(expirySeconds - (expected.expirySeconds ?? MAX_SIMULATED_SECONDS)),
        ).toBeLessThan(1.001);
        if (expected.drainSeconds !== null && partitions % consumerCount === 0) {
          expect(findPeakLag(estimate).lag).toBeCloseTo(expected.peakLag * consumerCount);
        }
      },
    ),
    {seed: 16, numRuns: 150},
  );
});
