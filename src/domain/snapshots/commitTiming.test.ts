import {
  buildImportedGroup,
  buildMeasuredGroup,
  estimateImportedGroup,
  formatSnapshotAt,
  importInSequence,
} from '../../../test/support/mergeSnapshotText';

/** Returns a partition at 100 msgs/s whose lag changes between two values in seconds of traffic. */
function buildPartition(member, [earlierLagSeconds, lagSeconds], intervalSeconds) {
  const consumedSeconds = intervalSeconds - (lagSeconds - earlierLagSeconds);
  const consumeRate = (100 * consumedSeconds) / intervalSeconds;
  return {member, lag: earlierLagSeconds * 100, produceRate: 100, consumeRate};
}

function buildGroupWithLags(lagPairs, intervalSeconds) {
  const partitions = lagPairs.map((pair, index) => buildPartition(index, pair, intervalSeconds));
  return buildMeasuredGroup(partitions, intervalSeconds);
}

function getState(group) {
  return estimateImportedGroup(group).verdict.state;
}

test('keeps up when the lag grew to no more than a commit of 5 s leaves', () => {
  expect(getState(buildGroupWithLags([[1, 5]], 64)).kind).toBe('keepingUp');
});

// prettier-ignore
test.each([
  ['grew to 8 s, which no commit of 5 s leaves', [[1, 8]], 60],
  ['is constant', [[50, 50]], 60],
  ['fell by 15 s', [[50, 35]], 45],
  ['fell by 15 s from over 90 s', [[100, 85]], 45],
  ['grew by 5 s after a commit of 60 s', [[20, 25]], 65],
  ['grew by 15 s after a commit of 30 s', [[10, 25]], 45],
  ['grew by 25 s after a commit of 30 s', [[2, 27]], 55],
  ['grew by 15 s while every member committed whole intervals of 30 s', [[10, 25], [20, 5]], 45],
])('leaves the trend open when a small lag %s', (_description, lagPairs, intervalSeconds) => {
  expect(getState(buildGroupWithLags(lagPairs, intervalSeconds)).kind).toBe('smallLag');
});

test('a small lag that fell has no backlog to drain, like a constant one', () => {
  const {verdict} = estimateImportedGroup(buildGroupWithLags([[50, 35]], 45));

  expect(verdict.drain).toEqual({kind: 'drains', drainSeconds: 0});
});

test('meets the target when the lag fell by more than a commit interval', () => {
  expect(getState(buildGroupWithLags([[120, 50]], 290)).kind).toBe('meetsTarget');
});

describe('a constant lag of 45 s, which a 3% overload reaches in 25 min,', () => {
  const partition = {lag: 4_500, produceRate: 100, consumeRate: 100};

  function getStateAfter(minutes, getMember = _minute => 1) {
    const texts = minutes.map(minute =>
      formatSnapshotAt(minute * 60, [{...partition, member: getMember(minute)}]),
    );
    return getState(importInSequence(texts));
  }

  test('needs 25 min more after 11 min, because it can reach 60 s, which is 3% of 33.3 min', () => {
    expect(getStateAfter([0, 10, 11])).toEqual({
      kind: 'smallLag',
      lagSeconds: 45,
      waitSeconds: 1_500,
    });
  });

  test('keeps up after 26 min, over any number of snapshots', () => {
    expect(getStateAfter([0, 10, 25, 26])).toEqual({kind: 'keepingUp', commitLagSeconds: 45});
  });

  test('does not count the time of another member', () => {
    expect(getStateAfter([0, 30, 31, 32], minute => (minute > 30 ? 2 : 1)).kind).toBe('smallLag');
  });
});

// prettier-ignore
test.each([
  ['grew by 6 s after a commit of 54 s', [[40, 46]], 60],
  ['grew to more than a commit interval', [[75, 80]], 65],
  ['grew by 15 s after a commit of 35 s', [[10, 25]], 50],
  ['grew by 15 s while another member committed 45 s', [[10, 25], [2, 2]], 45],
  ['grew by a whole commit interval', [[0, 30], [1, 1], [1, 1], [1, 1]], 60],
  ['grew while the backlog of another member fell', [[20, 50], [1_200, 960]], 60],
])('is too early to tell when a small lag %s', (_description, lagPairs, intervalSeconds) => {
  expect(getState(buildGroupWithLags(lagPairs, intervalSeconds))).toEqual({kind: 'tooEarly', cause: 'lagGrowth'});
});

test.each([
  ['one paste', texts => buildImportedGroup(...texts)],
  ['separate imports', importInSequence],
])('adds up a growth of 2.4 s a minute over the snapshots of %s', (_description, importTexts) => {
  const partitions = [{lag: 1_000, produceRate: 100, consumeRate: 96}];
  const texts = [0, 1, 2, 3, 4, 5, 6].map(minutes => formatSnapshotAt(minutes * 60, partitions));

  expect(getState(importTexts(texts)).kind).toBe('tooEarly');
});

test('a small lag that grew has no drain to score', () => {
  expect(estimateImportedGroup(buildGroupWithLags([[20, 50]], 60)).verdict.drain).toBeNull();
});

test('a plan is not green while a member with a small lag falls behind', () => {
  const draining = {member: 1, lag: 120_000, produceRate: 100, consumeRate: 300};
  const fallingBehind = {member: 2, lag: 2_000, produceRate: 100, consumeRate: 50};

  const group = buildMeasuredGroup([draining, draining, fallingBehind]);

  expect(getState({...group, proposedConsumers: 3}).kind).toBe('tooEarly');
});
