import {
  buildImportedGroup,
  buildMeasuredGroup,
  estimateImportedGroup,
  formatSnapshotAt,
  importInSequence,
} from '../../../test/support/mergeSnapshotText';
import {createGroupSimulation} from '../../../test/support/simulateGroup';
import {summarizeEstimate} from '../recovery/summarizeRecovery';

const COMMIT_JUMP = {kind: 'tooEarly', cause: 'commitJump'};

/** One consumer of `rate` on a partition with 600 msgs/s and a lag of 2,400,000. */
function startSimulation(rate, owner = 0) {
  const partition = {topic: 'orders', number: 0, lag: 2_400_000, produceRate: 600, owner};
  return createGroupSimulation([{rate, commitPhase: 0}], [partition], 5);
}

function printAfter(simulation, seconds) {
  simulation.advanceTime(seconds);
  return simulation.printSnapshot();
}

function printAfterSkip(simulation, secondsBefore, secondsAfter) {
  simulation.advanceTime(secondsBefore);
  simulation.skipToLatest();
  return printAfter(simulation, secondsAfter);
}

/** One partition at 100 msgs/s that has committed `count` messages after `seconds`, for each pair. */
function importCommits(...commits) {
  return importInSequence(
    [[0, 0], ...commits].map(([seconds, count]) =>
      formatSnapshotAt(seconds, [
        {lag: 2_400_000, produceRate: 100, consumeRate: seconds && count / seconds},
      ]),
    ),
  );
}

describe.each([0, 30, 240, 900])('a skip to latest %d s before a snapshot', secondsAfter => {
  test.each([
    ['an overloaded consumer', 500, 0],
    ['a stopped group', 0, null],
  ])('in the first interval of %s gives no rate and no drain', (_description, rate, owner) => {
    const simulation = startSimulation(rate, owner);

    const group = buildImportedGroup(
      simulation.printSnapshot(),
      printAfterSkip(simulation, 60, secondsAfter),
    );

    expect(group.perConsumerRate).toBeNull();
    expect(estimateImportedGroup(group).verdict).toMatchObject({state: COMMIT_JUMP, drain: null});
  });

  test.each([60, 7_200, 36_000])('after a gap of %d s keeps the earlier rate', gapSeconds => {
    const simulation = startSimulation(500);

    const group = importInSequence([
      simulation.printSnapshot(),
      printAfter(simulation, 60),
      printAfterSkip(simulation, gapSeconds, secondsAfter),
    ]);

    expect(group.perConsumerRate).toBe(500);
    expect(estimateImportedGroup(group).verdict).toMatchObject({state: COMMIT_JUMP, drain: null});
  });
});

test.each([
  [500, 'neverDrains'],
  [700, 'keepingUp'],
])('the interval after a skip shows that a consumer of %d msgs/s is %s', (rate, expectedKind) => {
  const simulation = startSimulation(rate);

  const group = importInSequence([
    simulation.printSnapshot(),
    printAfterSkip(simulation, 60, 300),
    printAfter(simulation, 300),
  ]);

  expect(estimateImportedGroup(group).verdict.state.kind).toBe(expectedKind);
});

test('a backlog that the earlier rate drains during a gap of 2 h keeps up', () => {
  const simulation = startSimulation(1_000);

  const group = importInSequence([
    simulation.printSnapshot(),
    printAfter(simulation, 60),
    printAfter(simulation, 7_200),
  ]);

  expect(estimateImportedGroup(group).verdict.state.kind).toBe('keepingUp');
});

test('a member that finishes in the first interval at the rate of another is no jump', () => {
  const group = buildMeasuredGroup(
    [
      {member: 1, lag: 48_000, produceRate: 100, consumeRate: 500},
      {member: 2, lag: 144_000, produceRate: 100, consumeRate: 500},
    ],
    120,
  );

  expect(estimateImportedGroup(group).verdict.drain.drainSeconds).toBe(240);
});

test('a lag that falls by a third in a first interval of 10 min is no jump', () => {
  const group = buildMeasuredGroup([{lag: 54_000, produceRate: 100, consumeRate: 130}], 600);

  expect(estimateImportedGroup(group).verdict.drain.drainSeconds).toBe(1_200);
});

test('a jump that is late at the earlier rate has no drain to score', () => {
  const estimate = estimateImportedGroup(importCommits([60, 30_000], [360, 680_000]));

  expect(summarizeEstimate(estimate).scoredDrain).toBeNull();
});

test('a jump that is on time at the earlier rate drains at that rate', () => {
  const {verdict} = estimateImportedGroup(importCommits([60, 60_000], [120, 180_000]));

  // 2,232,000 ÷ (1,000 − 100)
  expect(verdict.drain.drainSeconds).toBe(2_480);
});

test('a jump that is late at its own rate misses the target', () => {
  const {verdict} = estimateImportedGroup(importCommits([60, 12_000], [120, 42_000]));

  expect(verdict.state.kind).toBe('missesTarget');
});

test('a plan after a jump uses the earlier rate', () => {
  const group = importCommits([60, 30_000], [360, 680_000]);

  expect(estimateImportedGroup({...group, proposedConsumers: 2}).plan.perConsumerRate).toBe(500);
});

describe('a first interval in which a fifth of the backlog disappears', () => {
  function importWithMembers(earlierMember, member) {
    const partition = {lag: 2_400_000, produceRate: 100, consumeRate: 8_100};
    return buildImportedGroup(
      formatSnapshotAt(0, [{...partition, member: earlierMember}]),
      formatSnapshotAt(60, [{...partition, member}]),
    );
  }

  test.each([
    ['every member is new', 1, 2],
    ['a stopped group has started', null, 1],
    ['the group has no members', null, null],
  ])('gives no drain when %s', (_description, earlierMember, member) => {
    expect(estimateImportedGroup(importWithMembers(earlierMember, member)).verdict).toMatchObject({
      state: {kind: 'tooEarly'},
      drain: null,
    });
  });

  test('gives a drain when the member stayed, which rules out a reset', () => {
    // 1,920,000 ÷ 8,000
    expect(estimateImportedGroup(importWithMembers(1, 1)).verdict.drain.drainSeconds).toBe(240);
  });
});

test('the second interval confirms a fast job without members', () => {
  const partitions = [{member: null, lag: 2_400_000, produceRate: 100, consumeRate: 8_100}];

  const group = importInSequence(
    [0, 60, 120].map(seconds => formatSnapshotAt(seconds, partitions)),
  );

  // 1,440,000 ÷ 8,000
  expect(estimateImportedGroup(group).verdict.drain.drainSeconds).toBe(180);
});
