import {buildMeasuredGroup, estimateImportedGroup} from '../../../test/support/mergeSnapshotText';

const STREAMS_MEMBER = 'app-StreamThread-1-consumer';
const TOO_FEW_COMMITS = {kind: 'tooEarly', cause: 'commitInterval'};

function getState(group) {
  return estimateImportedGroup(group).verdict.state;
}

describe.each([
  ['a Kafka Streams member', STREAMS_MEMBER],
  ['a Kafka Connect member', 'connector-consumer-sink-0'],
  ['a job without members', null],
])('%s, whose commits in 45 s can show the work of 60 s,', (_description, member) => {
  test('is too early to tell when it is late at the lowest possible rate', () => {
    // At 450 msgs/s, and not the measured 600, it needs 1,000,000 ÷ 150 s, or 111 min.
    const partition = {member, lag: 1e6, produceRate: 300, consumeRate: 600};

    expect(getState(buildMeasuredGroup([partition], 45))).toEqual(TOO_FEW_COMMITS);
  });

  test('meets the target when it does so at the lowest possible rate', () => {
    const partition = {member, lag: 500_000, produceRate: 300, consumeRate: 600};

    expect(getState(buildMeasuredGroup([partition], 45)).kind).toBe('meetsTarget');
  });
});

test('the rate of an ordinary member is taken as exact', () => {
  const partition = {lag: 1e6, produceRate: 300, consumeRate: 600};

  expect(getState(buildMeasuredGroup([partition], 45)).kind).toBe('meetsTarget');
});

describe('a plan of two Kafka Streams members, which needs 94% of the measured rate,', () => {
  function buildPlannedGroup(intervalSeconds) {
    // Each partition ends with a lag of 1,680,000, so it needs 100 + 1,680,000 ÷ 3,600 = 567 msgs/s.
    const lag = 1_680_000 + 200 * intervalSeconds;
    const partition = {member: STREAMS_MEMBER, lag, produceRate: 100, consumeRate: 300};
    return {...buildMeasuredGroup([partition, partition], intervalSeconds), proposedConsumers: 2};
  }

  test('is too early to tell after 45 s', () => {
    expect(getState(buildPlannedGroup(45))).toEqual(TOO_FEW_COMMITS);
  });

  test('meets the target after 10 commits', () => {
    expect(getState(buildPlannedGroup(301)).kind).toBe('meetsTarget');
  });

  test('meets the target at a typed rate', () => {
    expect(getState({...buildPlannedGroup(45), perConsumerRate: 590}).kind).toBe('meetsTarget');
  });
});

// One commit in 45 s shows the work of 30 s, so the measured 400 msgs/s can be 600.
test.each([
  [500_000, 'commitInterval'],
  [2_000_000, null],
])('a late lag of %d has the caveat %s', (lag, caveat) => {
  const partition = {member: STREAMS_MEMBER, lag, produceRate: 300, consumeRate: 400};

  expect(getState(buildMeasuredGroup([partition], 45))).toEqual({
    kind: 'missesTarget',
    caveat,
  });
});
