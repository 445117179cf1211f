import {buildAssumptions, buildGroup, buildTopic} from '../../../test/support/builders';
import {createEntityLookup} from '../workspace/workspaceData';
import {summarizeRecovery} from './summarizeRecovery';

function summarizeScenario(scenario, groupOverrides, topicOverrides = {}) {
  const lookup = createEntityLookup({topics: [buildTopic(topicOverrides)], groups: []});
  return summarizeRecovery(buildGroup(groupOverrides), lookup, buildAssumptions(), scenario);
}

function summarizeCurrent(groupOverrides) {
  return summarizeScenario('current', groupOverrides);
}

test('ignores proposals in the current scenario', () => {
  expect(summarizeCurrent({proposedConsumers: 8}).aggregate.drainSeconds).toBe(3_600);
});

test('applies proposals in the proposed scenario', () => {
  const summary = summarizeScenario('proposed', {proposedConsumers: 8});

  expect(summary.aggregate.drainSeconds).toBe(1_200);
});

test('uses the current partition count for a proposed decrease', () => {
  const summary = summarizeScenario('proposed', {}, {proposedPartitions: 2});

  expect(summary.verdict.drain.drainSeconds).toBe(3_600);
});

test('gives every consumer of an unlinked group a partition', () => {
  const summary = summarizeCurrent({topicId: null, consumers: 12});

  expect(summary).toMatchObject({aggregate: {drainSeconds: 720}, idleConsumerCount: 0});
});

test('never drains when the rates differ only by floating-point error', () => {
  const {aggregate} = summarizeCurrent({consumers: 3, perConsumerRate: 0.1, produceRate: 0.3});

  expect(aggregate).toEqual({kind: 'neverDrains', lagGrowthRate: 0});
});

test('never drains without lag at a net rate of 0', () => {
  expect(summarizeCurrent({lag: 0, produceRate: 2_000}).aggregate.kind).toBe('neverDrains');
});

describe('unknown values', () => {
  test.each(['consumers', 'perConsumerRate', 'produceRate', 'lag'])(
    'gives no estimate when %s is null',
    field => {
      expect(summarizeCurrent({[field]: null})).toMatchObject({
        aggregate: null,
        verdict: {drain: null},
      });
    },
  );

  test('never drains with unknown lag when the net rate is negative', () => {
    const {aggregate} = summarizeCurrent({lag: null, produceRate: 3_000});

    expect(aggregate).toEqual({kind: 'neverDrains', lagGrowthRate: 1_000});
  });

  test('gives no retention deadline with unknown lag', () => {
    expect(summarizeCurrent({lag: null, produceRate: 3_000}).verdict.expiry).toBeNull();
  });

  test('counts idle consumers with unknown rates', () => {
    expect(summarizeCurrent({consumers: 12, produceRate: null}).idleConsumerCount).toBe(4);
  });
});

describe('0 consumers', () => {
  test('never drains a lag, even with unknown rates', () => {
    const {aggregate} = summarizeCurrent({consumers: 0, perConsumerRate: null, produceRate: null});

    expect(aggregate).toEqual({kind: 'neverDrains', lagGrowthRate: null});
  });

  test('never drains the messages that still arrive', () => {
    expect(summarizeCurrent({consumers: 0, lag: 0}).aggregate.kind).toBe('neverDrains');
  });

  test('has no drain without lag or traffic', () => {
    expect(summarizeCurrent({consumers: 0, lag: 0, produceRate: 0}).aggregate).toBeNull();
  });

  test('gives no estimate with unknown lag and traffic', () => {
    expect(summarizeCurrent({consumers: 0, lag: null, produceRate: null}).aggregate).toBeNull();
  });
});
