import fc from 'fast-check';
import {MAX_CONSUMER_COUNT, MAX_RATE} from '../../src/domain/limits';
import {estimateScenario} from '../../src/domain/recovery/summarizeRecovery';
import {createSnapshot} from '../../src/domain/snapshots/snapshotRows';
import {createEntityLookup} from '../../src/domain/workspace/workspaceData';
import {buildAssumptions, buildGroup, buildTopic, TEST_TIMESTAMP} from './builders';

/** Returns the estimate of the proposed scenario of the default group and topic. */
export function buildEstimate(groupOverrides = {}, topicOverrides = {}, clusters = []) {
  const lookup = createEntityLookup({topics: [buildTopic(topicOverrides)], groups: [], clusters});
  return estimateScenario(buildGroup(groupOverrides), lookup, buildAssumptions(), 'proposed');
}

/** Converts an array to the record that `partitionLags` and `partitionProduceRates` store. */
export function indexByPartition(values) {
  return Object.fromEntries(values.entries());
}

/** `memberIds` has the member of each partition. */
export function buildAssignmentSnapshot(memberIds, overrides = {}) {
  const partitions = memberIds.map((memberId, partition) => ({
    partition,
    currentOffset: '0',
    logEndOffset: '450000',
    lag: 450_000,
    memberId,
  }));
  return createSnapshot(partitions, {
    capturedAt: TEST_TIMESTAMP,
    hasSourceTimestamp: true,
    groupState: 'stable',
    totalMemberCount: new Set(memberIds).size,
    ...overrides,
  });
}

/** Returns the snapshots of the default group, with a stall on each of `partitions`. */
export function buildStalledSnapshots(...partitions) {
  const stalls = partitions.map(partition => ({
    partition,
    offset: 0,
    observedSeconds: 60,
    isConfirmed: true,
  }));
  return [buildAssignmentSnapshot(['a', 'a', 'b', 'b', 'c', 'c', 'd', 'd'], {stalls})];
}

function createDistributionArbitrary(valueArbitrary, length) {
  const values = fc.array(valueArbitrary, {minLength: length, maxLength: length});
  return fc.option(values.map(indexByPartition), {freq: 2});
}

const assignorArbitrary = fc.constantFrom('range', 'roundrobin');

/** Estimates of plausible groups: even or skewed, with added partitions or a snapshot. */
export const estimateArbitrary = fc.integer({min: 1, max: 24}).chain(partitions =>
  fc
    .tuple(
      fc.record({
        consumers: fc.integer({min: 0, max: partitions + 4}),
        perConsumerRate: fc.integer({min: 0, max: 40}).map(value => value * 25),
        produceRate: fc.integer({min: 0, max: 60}).map(value => value * 50),
        lag: fc.integer({min: 0, max: 100}).map(value => value * 90_000),
        assignor: assignorArbitrary,
        partitionLags: createDistributionArbitrary(fc.nat(1_000), partitions),
        partitionProduceRates: createDistributionArbitrary(fc.nat(100), partitions),
        snapshots: fc.option(
          fc
            .array(fc.constantFrom('a', 'b', 'c'), {minLength: partitions, maxLength: partitions})
            .map(memberIds => [buildAssignmentSnapshot(memberIds)]),
        ),
      }),
      fc.record({
        partitions: fc.constant(partitions),
        proposedPartitions: fc.option(fc.integer({min: 1, max: 48}), {freq: 2}),
        retentionHours: fc.constantFrom(1, 6, 168),
      }),
    )
    .map(([group, topic]) => buildEstimate(group, topic)),
);

const extremeRateArbitrary = fc.constantFrom(
  0,
  Number.MIN_VALUE,
  1e-200,
  0.001,
  1,
  333.3,
  MAX_RATE,
);
const extremeLagArbitrary = fc.constantFrom(0, 1, 3_600_000, Number.MAX_SAFE_INTEGER);

/** Estimates whose inputs are at the limits of what the schemas accept. */
export const extremeEstimateArbitrary = fc
  .tuple(
    fc.record({
      consumers: fc.constantFrom(0, 1, 2, 7, MAX_CONSUMER_COUNT),
      perConsumerRate: extremeRateArbitrary,
      produceRate: extremeRateArbitrary,
      proposedProduceRate: fc.option(extremeRateArbitrary),
      lag: extremeLagArbitrary,
      assignor: assignorArbitrary,
      partitionLags: createDistributionArbitrary(fc.option(extremeLagArbitrary), 3),
      partitionProduceRates: createDistributionArbitrary(fc.option(extremeRateArbitrary), 3),
    }),
    fc.record({
      partitions: fc.constantFrom(1, 3, 8),
      proposedPartitions: fc.constantFrom(null, 1, 9, 100),
      retentionHours: fc.constantFrom(null, -1, 0, 0.001, 168, 2e12),
    }),
  )
  .map(([group, topic]) => buildEstimate(group, topic));
