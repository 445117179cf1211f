import {
  buildImportedGroup,
  buildMeasuredGroup,
  estimateImportedGroup,
  formatSnapshotAt,
  importInSequence,
} from '../../../test/support/mergeSnapshotText';
import {buildEstimate} from '../../../test/support/recoveryBuilders';

const EMPTY_NOTICE = "Consumer group 'billing' has no active members.";
const REBALANCE_NOTICE = "Warning: Consumer group 'billing' is rebalancing.";

/** After 60 s it has a lag of 96,000, which drains in 240 s. */
const DRAINING = {lag: 120_000, produceRate: 100, consumeRate: 500};
const CAUGHT_UP = {lag: 5, produceRate: 100, consumeRate: 100};
const FROZEN = {lag: 50_000, produceRate: 100};

function getVerdict(group, topicOverrides) {
  return estimateImportedGroup(group, topicOverrides).verdict;
}

function getStateKind(partitions, intervalSeconds) {
  return getVerdict(buildMeasuredGroup(partitions, intervalSeconds)).state.kind;
}

describe('a partition whose offset did not move', () => {
  test.each([
    ['stalled', 'has an owner', [FROZEN], 60],
    ['stalled', 'has no owner', [DRAINING, {...FROZEN, member: null}], 60],
    ['stalled', 'shares its owner with a caught-up partition', [FROZEN, CAUGHT_UP], 60],
    ['possiblyStalled', 'shares its owner with a backlog', [FROZEN, DRAINING], 60],
    [
      'stalled',
      'shared its owner with a backlog for 15 min',
      [FROZEN, {...DRAINING, lag: 9e6}],
      900,
    ],
    ['possiblyStalled', 'gained 10 messages', [{lag: 1, produceRate: 0.15}], 60],
    ['keepingUp', 'gained 8 messages', [{lag: 1, produceRate: 8 / 60}], 60],
    ['keepingUp', 'has only a transaction marker', [{lag: 1}], 60],
    [
      'possiblyStalled',
      'may be between commits that are 60 s apart',
      [{lag: 500, produceRate: 100}],
      30,
    ],
  ])('gives %s when it %s', (expectedKind, _description, partitions, intervalSeconds) => {
    expect(getStateKind(partitions, intervalSeconds)).toBe(expectedKind);
  });

  test('stays stalled through a rebalance', () => {
    const rebalancing = formatSnapshotAt(70, [{...FROZEN, member: null}], REBALANCE_NOTICE);

    const group = importInSequence([rebalancing], buildMeasuredGroup([FROZEN]));

    expect(getVerdict(group).state.kind).toBe('stalled');
  });

  test('becomes stalled once several snapshots add up to 15 min', () => {
    const partitions = [FROZEN, {...DRAINING, lag: 9e6}];

    const group = importInSequence(
      [0, 450, 900].map(seconds => formatSnapshotAt(seconds, partitions)),
    );

    expect(getVerdict(group).state).toMatchObject({
      kind: 'stalled',
      stalls: [{observedSeconds: 900}],
    });
  });

  test('stays stalled under a plan with more consumers', () => {
    const group = {...buildMeasuredGroup([FROZEN, {...DRAINING, member: 2}]), proposedConsumers: 9};

    expect(getVerdict(group).state.kind).toBe('stalled');
  });
});

describe('a group without members', () => {
  const unowned = [{...DRAINING, member: null}];

  test('has no consumers when its members left after their last commits', () => {
    const group = importInSequence([
      formatSnapshotAt(0, [DRAINING]),
      formatSnapshotAt(60, unowned, EMPTY_NOTICE),
    ]);

    expect(getVerdict(group).state.kind).toBe('noConsumers');
  });

  test('has no drain to score when its topic has no traffic', () => {
    expect(getVerdict(buildMeasuredGroup([{lag: 500, member: null}]))).toMatchObject({
      state: {kind: 'noConsumers'},
      drain: null,
    });
  });

  test('that commits drains at the measured rate of each partition', () => {
    expect(getVerdict(buildMeasuredGroup(unowned)).drain.drainSeconds).toBe(240);
  });

  test('that commits keeps a typed consumer count', () => {
    const typedGroup = {...buildMeasuredGroup(unowned), consumers: 4};

    const group = importInSequence([formatSnapshotAt(120, unowned, EMPTY_NOTICE)], typedGroup);

    expect([group.consumers, getVerdict(group).drain.drainSeconds]).toEqual([4, 180]);
  });
});

describe('a topic without a member', () => {
  const unread = {topic: 'legacy', member: null, lag: 9e6};

  test('is left out while it receives no messages', () => {
    expect(getVerdict(buildMeasuredGroup([DRAINING, unread]))).toMatchObject({
      state: {kind: 'meetsTarget'},
      lag: 96_000,
    });
  });

  test('rules out green while it receives messages', () => {
    expect(getStateKind([DRAINING, {...unread, produceRate: 1}])).toBe('unreadTopics');
  });

  test('allows green once it is retired', () => {
    const group = buildMeasuredGroup([DRAINING, {...unread, produceRate: 1}]);
    group.subscriptions[1].isRetired = true;

    expect(getVerdict(group).state.kind).toBe('meetsTarget');
  });
});

test('is too early to tell after partitions changed consumers', () => {
  const group = importInSequence([
    formatSnapshotAt(0, [DRAINING, {...DRAINING, member: 2}]),
    formatSnapshotAt(60, [DRAINING, DRAINING]),
  ]);

  expect(getVerdict(group)).toMatchObject({
    state: {kind: 'tooEarly', cause: 'rebalance'},
    drain: null,
  });
});

test.each([80, 3_960])('a hot partition never drains after a third snapshot at %d s', seconds => {
  const partitions = [
    {lag: 100_000, produceRate: 600, consumeRate: 500},
    {...CAUGHT_UP, member: 2},
  ];

  const group = importInSequence(
    [formatSnapshotAt(seconds, partitions)],
    buildMeasuredGroup(partitions),
  );

  expect(getVerdict(group).drain).toEqual({kind: 'neverDrains', lagGrowthRate: 100});
});

describe('a plan for a measured group', () => {
  test('gives a range when a slow member can get any load', () => {
    const group = buildMeasuredGroup([
      {member: 1, lag: 115_000, consumeRate: 250},
      {member: 1, lag: 215_000, consumeRate: 250},
      {member: 2, lag: 56_000, consumeRate: 100},
    ]);

    expect(getVerdict({...group, proposedConsumers: 3})).toMatchObject({
      minDrainSeconds: 500,
      drain: {drainSeconds: 2_000},
    });
  });

  test('keeps a slow consumer that output without member ids reveals', () => {
    const partitions = [DRAINING, DRAINING, {...DRAINING, consumeRate: 50}];
    const group = buildMeasuredGroup(partitions.map(partition => ({...partition, member: null})));

    const verdict = getVerdict({...group, consumers: 3, proposedConsumers: 4});

    expect(verdict.drain).toEqual({kind: 'neverDrains', lagGrowthRate: 50});
  });

  test('keeps the rate of each set of topics whose members do different work', () => {
    const fast = {topic: 'clicks', member: 1, lag: 1_030_000, consumeRate: 500};
    const slow = {topic: 'mail', member: 2, lag: 30_300, consumeRate: 5};

    const verdict = getVerdict({
      ...buildMeasuredGroup([fast, fast, slow, slow]),
      proposedConsumers: 4,
    });

    expect(verdict).toMatchObject({minDrainSeconds: null, drain: {drainSeconds: 3_000}});
  });

  test('does not call more load "never" when no member was seen at full speed', () => {
    const group = buildMeasuredGroup([CAUGHT_UP, {...CAUGHT_UP, member: 2}]);

    expect(getVerdict({...group, proposedConsumers: 1}).state.kind).toBe('unknownCapacity');
  });
});

test('a typed rate does not hide a measured growth', () => {
  const group = buildMeasuredGroup([{lag: 100_000, produceRate: 600, consumeRate: 500}]);

  expect(getVerdict({...group, perConsumerRate: 5_000}).state.kind).toBe('neverDrains');
});

test('a size limit without a byte rate rules out green', () => {
  const {verdict} = buildEstimate({consumers: 8}, {retentionBytes: 1e10, peakMBps: null});

  expect(verdict.state.kind).toBe('unknownDeadline');
});

test('a busy topic does not hide an old, growing backlog of the same member', () => {
  const busy = {topic: 'clicks', lag: 50, produceRate: 5_000, consumeRate: 5_000};

  expect(getStateKind([busy, {lag: 200_000, produceRate: 10, consumeRate: 5}])).toBe('neverDrains');
});

test('a backlog that grows while its members restart never drains', () => {
  const growing = {lag: 900_000, produceRate: 600, consumeRate: 100};

  const group = importInSequence([
    formatSnapshotAt(0, [growing]),
    formatSnapshotAt(60, [{...growing, member: 2}]),
  ]);

  expect(getVerdict(group).state.kind).toBe('neverDrains');
});

test('a new lag without a commit has no drain to score', () => {
  const group = buildMeasuredGroup([CAUGHT_UP, {produceRate: 100}], 300);

  expect(getVerdict(group)).toMatchObject({state: {kind: 'possiblyStalled'}, drain: null});
});

test('three snapshots in one paste show a stall that their last two do not', () => {
  const partitions = [FROZEN, {...DRAINING, lag: 9e6}];

  const group = buildImportedGroup(
    ...[0, 450, 900].map(seconds => formatSnapshotAt(seconds, partitions)),
  );

  expect(getVerdict(group).state.kind).toBe('stalled');
});

test('a table without member columns shows a stall, not an empty group', () => {
  const text = [0, 60].map(seconds => formatSnapshotAt(seconds, [FROZEN])).join('\n');

  const group = buildImportedGroup(text.replace(/ (CONSUMER-ID|member-1) .*/g, ''));

  expect([group.consumers, getVerdict(group).state.kind]).toEqual([null, 'stalled']);
});

test('a job without members has no idle consumers while it has a partition for each', () => {
  const group = buildMeasuredGroup(['a', 'b'].map(topic => ({...DRAINING, topic, member: null})));

  expect(estimateImportedGroup({...group, consumers: 2}).idleConsumerCount).toBe(0);
});

test('an offset reset is not "never" at the rate of a member that only keeps up', () => {
  const rewound = {member: 2, produceRate: 100, consumeRate: -5_000};

  expect(getStateKind([CAUGHT_UP, rewound])).toBe('tooEarly');
});
