import {buildMeasuredGroup, estimateImportedGroup} from '../../../test/support/mergeSnapshotText';
import {listGroupAlerts} from '../findings/alerts';
import {calculateGroupRisk} from '../findings/risk';
import {summarizeEstimate} from './summarizeRecovery';

const STREAMS_MEMBER = 'app-StreamThread-1-consumer';
const TOO_FEW_COMMITS = {kind: 'tooEarly', cause: 'commitInterval'};

function getState(group) {
  return estimateImportedGroup(group).verdict.state;
}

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
describe('a Kafka Streams member that is late at its measured rate', () => {
  function buildStreamsGroup(lag, produceRate = 300) {
    return buildMeasuredGroup([{member: STREAMS_MEMBER, lag, produceRate, consumeRate: 400}], 45);
  }

  test('has only a minimum time when it is on time at the highest possible rate', () => {
    // 495,500 less 30 s of uncommitted work at 600 msgs/s, at a net rate of 300.
    expect(estimateImportedGroup(buildStreamsGroup(500_000)).verdict).toMatchObject({
      state: TOO_FEW_COMMITS,
      drain: null,
      minDrainSeconds: 477_500 / 300,
    });
  });

  test('then has no points and no expiry, and asks for a snapshot', () => {
    const estimate = estimateImportedGroup(buildStreamsGroup(100_000, 450), {retentionHours: 24});

    const summary = summarizeEstimate(estimate);

    expect(calculateGroupRisk(summary, 'billing-team').factors).toEqual([]);
    expect(listGroupAlerts(estimate.workload.group, summary, false)).toEqual(['needsSnapshot']);
  });

  test('keeps an expiry within the target', () => {
    // Its age of 227 s grows by 1 − 400 ÷ 450 a second, and reaches 360 s after 20 min.
    const {verdict} = estimateImportedGroup(buildStreamsGroup(100_000, 450), {retentionHours: 0.1});

    expect(verdict.state.kind).toBe('dataExpires');
  });

  test('misses the target when it is late at the highest possible rate too', () => {
    expect(getState(buildStreamsGroup(2_000_000)).kind).toBe('missesTarget');
  });
});

describe('an ordinary member that reads 350 of 400 msgs/s in 75 s', () => {
  // If that was one commit of 60 s, it reads 437.5 msgs/s, and needs about 35 min.
  const member = {member: 1, lag: 100_000, produceRate: 400, consumeRate: 350};

  test.each([
    [
      'tooEarly',
      'reads twice as much, as one more commit of 60 s does',
      {lag: 100_000, produceRate: 400, consumeRate: 700},
    ],
    [
      'neverDrains',
      'reads more than any commit explains',
      {lag: 100_000, produceRate: 400, consumeRate: 900},
    ],
    ['neverDrains', 'keeps up with 2 s of lag', {lag: 200, produceRate: 100, consumeRate: 100}],
    ['tooEarly', 'keeps up with commits of 60 s', {lag: 2_000, produceRate: 100, consumeRate: 80}],
  ])('gives %s beside one that %s', (expectedKind, _description, otherMember) => {
    const group = buildMeasuredGroup([member, {...otherMember, member: 2}], 75);

    expect(getState(group).kind).toBe(expectedKind);
  });
});

describe('a growing partition in output that names no consumers', () => {
  /** One consumer of both partitions would drain them at 400 msgs/s. */
  function getVerdict(lag, consumers) {
    const partitions = [
      {member: null, lag, produceRate: 500, consumeRate: 450},
      {member: null, lag: 120_000, produceRate: 0, consumeRate: 450},
    ];
    const group = buildMeasuredGroup(partitions);
    group.subscriptions[0].snapshots.forEach(snapshot => (snapshot.totalMemberCount = consumers));
    return estimateImportedGroup({...group, consumers}).verdict;
  }

  test('has only a minimum time when one consumer may have both partitions', () => {
    // The lags end at 123,000 and 93,000.
    expect(getVerdict(120_000, 1)).toMatchObject({
      state: {kind: 'tooEarly', cause: 'unknownOwners'},
      drain: null,
      minDrainSeconds: 216_000 / 400,
    });
  });

  test('never drains when each partition has its own consumer', () => {
    expect(getVerdict(120_000, 2)).toMatchObject({
      state: {kind: 'neverDrains'},
      minDrainSeconds: null,
    });
  });

  test('has a range when the total is late too', () => {
    expect(getVerdict(2_400_000, 1)).toMatchObject({
      state: {kind: 'neverDrains'},
      minDrainSeconds: 2_496_000 / 400,
    });
  });
});
