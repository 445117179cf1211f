import {GROUP_HEADER} from '../../../test/support/kafkaSamples';
import {
  buildMeasuredGroup,
  estimateImportedGroup,
  formatCaptureTime,
  formatSnapshotAt,
  importInSequence,
} from '../../../test/support/mergeSnapshotText';
import {listGroupAlerts} from '../findings/alerts';
import {summarizeEstimate} from './summarizeRecovery';

const STREAMS_MEMBER = 'app-StreamThread-1-consumer';
const CONNECT_MEMBER = 'connector-consumer-sink-0';

function getState(group) {
  return estimateImportedGroup(group).verdict.state;
}

function importSteadyGroup(partitions, captureSeconds) {
  return importInSequence(captureSeconds.map(seconds => formatSnapshotAt(seconds, partitions)));
}

/** Returns a partition that reads 1,000 msgs/s, and needs `percent` of that after `seconds`. */
function buildPartition(percent, seconds, member = 1) {
  const produceRate = 100;
  const finalLag = (percent * 10 - produceRate) * 3_600;
  return {member, lag: finalLag + 900 * seconds, produceRate, consumeRate: 1_000};
}

describe.each([
  // One commit of 60 s, 120 s or 300 s; two or eleven commits of 60 s.
  ['a consumer', 1, 30, 50],
  ['Kafka Streams', STREAMS_MEMBER, 60, 50],
  ['Kafka Connect', CONNECT_MEMBER, 60, 20],
  ['a consumer', 1, 90, 75],
  ['a consumer', 1, 610, 92.4],
])('%s (%s), whose true rate after %d s can be %d percent,', (_name, member, seconds, percent) => {
  function getStateAt(requiredPercent) {
    const partition = buildPartition(requiredPercent, seconds, member);
    return getState(buildMeasuredGroup([partition], seconds));
  }

  test('meets the target when it needs less', () => {
    expect(getStateAt(percent - 1).kind).toBe('meetsTarget');
  });

  test('is too early to tell when it needs more', () => {
    expect(getStateAt(percent + 1)).toMatchObject({kind: 'tooEarly', cause: 'fewCommits'});
  });
});

test('snapshots exactly 60 s apart enclose whole commit intervals of any consumer', () => {
  expect(getState(buildMeasuredGroup([buildPartition(99, 60)], 60)).kind).toBe('meetsTarget');
});

describe('a consumer that needs 79% of the rate that it had for 70 s', () => {
  const partition = buildPartition(79, 70);
  const group = buildMeasuredGroup([partition], 70);

  test('keeps its measured drain', () => {
    // 690 × 3,600 messages at 900 msgs/s
    expect(estimateImportedGroup(group).verdict.drain.drainSeconds).toBe(2_760);
  });

  test('has only the alert for a later snapshot', () => {
    const estimate = estimateImportedGroup(group);

    expect(listGroupAlerts(estimate.workload.group, summarizeEstimate(estimate), false)).toEqual([
      'needsSnapshot',
    ]);
  });

  test('needs 3 min more, because 240 s are 80% of 240 s and one commit of 60 s', () => {
    expect(getState(group).waitSeconds).toBe(180);
  });

  test('meets the target after that time', () => {
    expect(getState(importSteadyGroup([partition], [0, 70, 252])).kind).toBe('meetsTarget');
  });

  test('meets the target when close snapshots add up to that time', () => {
    const captureSeconds = [0, 62, 124, 186, 248];

    expect(getState(importSteadyGroup([partition], captureSeconds)).kind).toBe('meetsTarget');
  });

  test('does not count the overlapping intervals of snapshots 10 s apart twice', () => {
    const captureSeconds = [0, 10, 20, 30, 40, 50, 60, 70, 80, 90];

    expect(getState(importSteadyGroup([partition], captureSeconds)).kind).toBe('tooEarly');
  });

  test('meets the target beside a caught-up member, whose lag rules out commits of 15 to 60 s', () => {
    const caughtUp = {member: 2, lag: 200, produceRate: 100, consumeRate: 100};

    expect(getState(buildMeasuredGroup([partition, caughtUp], 70)).kind).toBe('meetsTarget');
  });

  test('gives no green plan that depends on the same rate', () => {
    expect(getState({...group, proposedConsumers: 2}).kind).toBe('tooEarly');
  });

  test('gives a green plan at a rate that the plan sets', () => {
    expect(getState({...group, proposedPerConsumerRate: 900}).kind).toBe('meetsTarget');
  });
});

test('the plan of a late group meets the target at the measured rate', () => {
  // Each partition ends with a lag of 1,680,000, so it needs 567 of 600 msgs/s.
  const partition = {lag: 1_692_000, produceRate: 100, consumeRate: 300};

  const group = {...buildMeasuredGroup([partition, partition]), proposedConsumers: 2};

  expect(getState(group).kind).toBe('meetsTarget');
});

describe('in a first interval', () => {
  // It needs about 5 h at its own rate, and 15 min at that of `JUMPED`.
  const SLOW = {lag: 1_800_000, produceRate: 400, consumeRate: 500};
  const JUMPED = {...SLOW, consumeRate: 1_900};
  const POSSIBLE_RESET = {kind: 'tooEarly', cause: 'possibleReset'};

  test('one partition that jumped does not make its member on time', () => {
    expect(getState(buildMeasuredGroup([JUMPED, SLOW], 300))).toMatchObject(POSSIBLE_RESET);
  });

  test('a member that jumped must be on time at the rate of another', () => {
    const other = {member: 2, lag: 400_000, produceRate: 100, consumeRate: 500};

    expect(getState(buildMeasuredGroup([JUMPED, other], 300))).toMatchObject(POSSIBLE_RESET);
  });

  test('members with no topic in common keep their own rates', () => {
    const other = {topic: 'mail', member: 2, lag: 400_000, produceRate: 100, consumeRate: 500};

    expect(getState(buildMeasuredGroup([JUMPED, other], 300)).kind).toBe('meetsTarget');
  });

  test('no rate is confirmed without member ids', () => {
    const group = buildMeasuredGroup([{...JUMPED, member: null}], 300);

    expect(getState(group)).toMatchObject(POSSIBLE_RESET);
  });
});

describe('after an interval at 500 msgs/s with 400 produced', () => {
  /** Each of `intervals` is the consume and produce rate of a further 300 s. */
  function getStateAfter(...intervals) {
    let [currentOffset, logEndOffset] = [0, 600_000];
    const texts = [[0, 0], [500, 400], ...intervals].map(([consumeRate, produceRate], index) => {
      currentOffset += consumeRate * 300;
      logEndOffset += produceRate * 300;
      const offsets = `${currentOffset} ${logEndOffset} ${logEndOffset - currentOffset}`;
      const row = `billing orders 0 ${offsets} member-1 /192.0.2.1 client`;
      return [formatCaptureTime(index * 300), GROUP_HEADER, row].join('\n');
    });
    return getState(importInSequence(texts));
  }

  // The lag is then about 510,000, which takes 85 min at the earlier net rate of 100 msgs/s.
  describe.each([
    ['commits that are 25% faster', [625, 400]],
    ['traffic that is 30% lower', [500, 280]],
  ])('%s', (_description, rates) => {
    test('are too early to tell', () => {
      expect(getStateAfter(rates)).toMatchObject({kind: 'tooEarly', cause: 'suddenFall'});
    });

    test('meet the target when the next interval repeats them', () => {
      expect(getStateAfter(rates, rates).kind).toBe('meetsTarget');
    });
  });
});

describe('kafka_exporter scrapes 5 min apart', () => {
  function getStateAfter(memberCounts, lag = 900_000) {
    const labels = 'partition="0",topic="orders"';
    const texts = memberCounts.map((memberCount, index) =>
      [
        `kafka_consumergroup_members{consumergroup="billing"} ${memberCount}`,
        `kafka_topic_partition_current_offset{${labels}} ${lag + index * 30_000}`,
        `kafka_consumergroup_current_offset{consumergroup="billing",${labels}} ${index * 150_000}`,
        `kafka_consumergroup_lag{consumergroup="billing",${labels}} ${lag - index * 120_000}`,
      ].join('\n'),
    );
    return getState(importInSequence(texts, undefined, {intervalSeconds: 300}));
  }

  test('need a third one to rule out a reset', () => {
    expect(getStateAfter([2, 2])).toMatchObject({kind: 'tooEarly', cause: 'possibleReset'});
  });

  test('meet the target with the third', () => {
    expect(getStateAfter([2, 2, 2]).kind).toBe('meetsTarget');
  });

  test('show a rebalance by their member count', () => {
    expect(getStateAfter([2, 2, 1])).toEqual({kind: 'tooEarly', cause: 'rebalance'});
  });

  // 2,760,000 messages take 115 min at the measured net rate of 400 msgs/s.
  test('do not call a group late at a rate from before its new members', () => {
    expect(getStateAfter([1, 1, 2], 3_000_000)).toEqual({kind: 'tooEarly', cause: 'rebalance'});
  });

  test('call a group late that lost a member', () => {
    expect(getStateAfter([2, 2, 1], 3_000_000).kind).toBe('missesTarget');
  });
});
