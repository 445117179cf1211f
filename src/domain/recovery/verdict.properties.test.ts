import fc from 'fast-check';
import {
  buildImportedGroup,
  estimateImportedGroup,
  importInSequence,
} from '../../../test/support/mergeSnapshotText';
import {createGroupSimulation} from '../../../test/support/simulateGroup';
import {listGroupAlerts} from '../findings/alerts';
import {calculateGroupRisk} from '../findings/risk';
import {sumBy} from '../sumBy';
import {summarizeEstimate} from './summarizeRecovery';
import {isGreenVerdict} from './verdict';

const TARGET_SECONDS = 3_600;

function hasNoWarning(verdict) {
  return isGreenVerdict(verdict) || verdict.state.kind === 'smallLag';
}

function createGroupArbitrary(memberRates, partitionFields) {
  const member = fc.record({rate: fc.constantFrom(...memberRates), commitPhase: fc.nat(11)});
  const topic = fc.array(fc.record(partitionFields), {minLength: 1, maxLength: 4});
  return fc.record({
    members: fc.array(member, {minLength: 1, maxLength: 4}),
    topics: fc.array(topic, {minLength: 1, maxLength: 3}),
    commitSeconds: fc.constantFrom(5, 30, 60),
  });
}

function startSimulation({members, topics, commitSeconds}) {
  const partitions = topics.flatMap((topicPartitions, topicIndex) =>
    topicPartitions.map((fields, number) => ({
      ...fields,
      topic: `topic-${topicIndex}`,
      number,
      owner: fields.isUnassigned ? null : number % members.length,
    })),
  );
  const simulation = createGroupSimulation(members, partitions, commitSeconds);
  simulation.advanceTime(120);
  return simulation;
}

/** Returns a snapshot now, and one after each of `intervals`, which are in seconds. */
function printSnapshots(simulation, intervals) {
  return [0, ...intervals].map(seconds => {
    simulation.advanceTime(seconds);
    return simulation.printSnapshot();
  });
}

/** The first member leaves, and the last one takes its partitions. */
function rebalanceGroup(simulation, memberCount) {
  simulation
    .listOwnedPartitions(0)
    .forEach(partition => (partition.owner = memberCount > 1 ? memberCount - 1 : null));
}

/** Its overload has left under 6 s of lag so far, which no snapshot can tell from commit timing. */
function hasUndetectableOverload(simulation, {rate}, index) {
  const partitions = simulation.listOwnedPartitions(index);
  const produceRate = sumBy(partitions, partition => partition.produceRate);
  const lag = sumBy(partitions, ({logEnd, position}) => logEnd - position);
  return produceRate > rate && lag < produceRate * 6;
}

test('is green only for a group that the simulation drains in time', () => {
  const rarely = fc.nat(15).map(value => value === 7);
  const groupArbitrary = createGroupArbitrary([700, 700, 700, 700, 610, 45, 0], {
    lag: fc.constantFrom(0, 0, 150_000, 400_000, 1_100_000),
    produceRate: fc.constantFrom(2, 30, 90, 260),
    isStalled: rarely,
    isUnassigned: rarely,
  });
  let greenCount = 0;

  fc.assert(
    fc.property(
      groupArbitrary,
      fc.constantFrom(60, 120, 300),
      fc.nat(4),
      (group, intervalSeconds, eventIndex) => {
        const simulation = startSimulation(group);
        const firstSnapshot = simulation.printSnapshot();
        simulation.advanceTime(intervalSeconds - 10);
        if (eventIndex === 2) {
          rebalanceGroup(simulation, group.members.length);
        }
        simulation.advanceTime(10);
        fc.pre(
          !group.members.some((member, index) =>
            hasUndetectableOverload(simulation, member, index),
          ),
        );

        const {verdict} = estimateImportedGroup(
          buildImportedGroup(firstSnapshot, simulation.printSnapshot()),
        );

        if (!hasNoWarning(verdict)) {
          return true;
        }
        greenCount += 1;
        simulation.advanceTime(TARGET_SECONDS);
        return simulation.isDrained();
      },
    ),
    {seed: 4_010, numRuns: 400},
  );

  expect(greenCount).toBeGreaterThan(40);
});

test('is not green for a member that is 3% to 20% too slow, with snapshots 10 min apart', () => {
  fc.assert(
    fc.property(
      createGroupArbitrary([5_000], {lag: fc.constant(0), produceRate: fc.constantFrom(30, 260)}),
      fc.integer({min: 80, max: 97}),
      (group, ratePercent) => {
        const simulation = startSimulation(group);
        const produceRate = sumBy(simulation.listOwnedPartitions(0), item => item.produceRate);
        group.members[0].rate = (produceRate * ratePercent) / 100;
        const firstSnapshot = simulation.printSnapshot();
        simulation.advanceTime(600);

        const {verdict} = estimateImportedGroup(
          buildImportedGroup(firstSnapshot, simulation.printSnapshot()),
        );

        return !hasNoWarning(verdict);
      },
    ),
    {seed: 4_012, numRuns: 150},
  );
});

test('never says that a member with a small lag keeps up or drains when it is 3% to 15% too slow', () => {
  fc.assert(
    fc.property(
      createGroupArbitrary([5_000], {lag: fc.constant(0), produceRate: fc.constantFrom(30, 260)}),
      fc.constantFrom(85, 92, 97),
      fc.array(fc.constantFrom(30, 45, 65, 100, 200, 630), {minLength: 1, maxLength: 5}),
      (group, ratePercent, intervals) => {
        const simulation = startSimulation(group);
        const partitions = simulation.listOwnedPartitions(0);
        const produceRate = sumBy(partitions, item => item.produceRate);
        group.members[0].rate = (produceRate * ratePercent) / 100;
        const texts = printSnapshots(simulation, intervals);
        const lagSeconds = sumBy(partitions, item => item.logEnd - item.committed) / produceRate;
        fc.pre(lagSeconds > 11 && lagSeconds < 90);

        const {state} = estimateImportedGroup(importInSequence(texts)).verdict;

        expect(['keepingUp', 'meetsTarget']).not.toContain(state.kind);
      },
    ),
    {seed: 4_014, numRuns: 300},
  );
});

test('calls Kafka Connect members on time or late only when they are, at any interval', () => {
  const groupArbitrary = createGroupArbitrary([700], {
    lag: fc.constantFrom(150_000, 400_000, 1_100_000),
    produceRate: fc.constantFrom(30, 90, 260),
  });
  const stateKinds = new Set();

  fc.assert(
    fc.property(groupArbitrary, fc.integer({min: 12, max: 40}), (group, stepCount) => {
      const simulation = startSimulation(group);
      const texts = printSnapshots(simulation, [stepCount * 5]).map(text =>
        text.replaceAll('member-', 'connector-consumer-'),
      );

      const {kind} = estimateImportedGroup(importInSequence(texts)).verdict.state;

      stateKinds.add(kind);
      simulation.advanceTime(TARGET_SECONDS);
      const wrongKinds = simulation.isDrained() ? ['missesTarget', 'neverDrains'] : ['meetsTarget'];
      expect(wrongKinds).not.toContain(kind);
    }),
    {seed: 4_015, numRuns: 150},
  );

  expect([...stateKinds]).toEqual(
    expect.arrayContaining(['meetsTarget', 'missesTarget', 'tooEarly']),
  );
});

test.each([
  ['consumer-', [10, 15, 20, 30, 60]],
  ['app-StreamThread-', [60, 90, 120]],
  ['connector-consumer-', [90, 120, 180, 300]],
])('is green only on time for members %s* that commit every %j s', (idPrefix, commitIntervals) => {
  const groupArbitrary = createGroupArbitrary([700], {
    lag: fc.constantFrom(150_000, 400_000, 1_100_000),
    produceRate: fc.constantFrom(30, 90, 260),
  });
  const intervalArbitrary = fc.integer({min: 6, max: 60}).map(stepCount => stepCount * 5);
  let greenCount = 0;

  fc.assert(
    fc.property(
      groupArbitrary,
      fc.constantFrom(...commitIntervals),
      fc.array(intervalArbitrary, {minLength: 1, maxLength: 3}),
      (group, commitSeconds, intervals) => {
        const simulation = startSimulation({...group, commitSeconds});
        simulation.advanceTime(commitSeconds);
        const texts = printSnapshots(simulation, intervals).map(text =>
          text.replaceAll('member-', idPrefix),
        );

        if (!isGreenVerdict(estimateImportedGroup(importInSequence(texts)).verdict)) {
          return true;
        }
        greenCount += 1;
        simulation.advanceTime(TARGET_SECONDS);
        return simulation.isDrained();
      },
    ),
    {seed: 4_016, numRuns: 300},
  );

  expect(greenCount).toBeGreaterThan(15);
});

test('gives a healthy group no drain points, and no stall or expiry alert', () => {
  const groupArbitrary = createGroupArbitrary([5_000], {
    lag: fc.constant(0),
    produceRate: fc.constantFrom(0, 0.004, 0.03, 0.2, 3, 150),
    hasMarker: fc.boolean(),
  });

  fc.assert(
    fc.property(
      groupArbitrary,
      fc.constantFrom(30, 35, 45, 60, 75, 100, 600),
      (group, intervalSeconds) => {
        const simulation = startSimulation(group);
        const firstSnapshot = simulation.printSnapshot();
        simulation.advanceTime(intervalSeconds);

        const estimate = estimateImportedGroup(
          buildImportedGroup(firstSnapshot, simulation.printSnapshot()),
          {retentionHours: 0.25},
        );

        const summary = summarizeEstimate(estimate);
        const alerts = listGroupAlerts(estimate.workload.group, summary, false);
        expect(calculateGroupRisk(summary, 'billing-team').factors).toEqual([]);
        expect(alerts.filter(alert => alert !== 'needsSnapshot')).toEqual([]);
      },
    ),
    {seed: 4_011, numRuns: 400},
  );
});

test('never calls a backlogged group that commits every 60 s stalled', () => {
  fc.assert(
    fc.property(
      createGroupArbitrary([5_000], {lag: fc.constant(9e6), produceRate: fc.constantFrom(0, 260)}),
      fc.array(fc.constantFrom(30, 35, 45, 55), {minLength: 1, maxLength: 3}),
      (group, intervals) => {
        const simulation = startSimulation({...group, commitSeconds: 60});

        const importedGroup = importInSequence(printSnapshots(simulation, intervals));

        return estimateImportedGroup(importedGroup).verdict.state.kind !== 'stalled';
      },
    ),
    {seed: 4_013, numRuns: 150},
  );
});
