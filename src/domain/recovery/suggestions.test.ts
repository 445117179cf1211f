import fc from 'fast-check';
import {buildMeasuredGroup, estimateImportedGroup} from '../../../test/support/mergeSnapshotText';
import {
  buildAssignmentSnapshot,
  buildEstimate,
  estimateArbitrary,
  indexByPartition,
} from '../../../test/support/recoveryBuilders';
import {runTask} from '../../tasks/runTask';
import {isOverTarget} from './drainFormula';
import {drainsInTime} from './planSearch';
import {suggestRecoveryPlans} from './suggestions';

const missedTargetArbitrary = estimateArbitrary.filter(({verdict}) =>
  isOverTarget(verdict.drain, 3_600),
);

/** Omits the suggestion that only keeps data. */
function listSuggestions(estimate, maxPartitionsPerTopic = 50) {
  return runTask(suggestRecoveryPlans(estimate, maxPartitionsPerTopic)).filter(
    ({field}) => field !== 'retentionLimits',
  );
}

function listSuggestedValues(estimate) {
  return listSuggestions(estimate).map(({field, plan}) => [field, plan[field]]);
}

function listSuggestedFields(estimate, maxPartitionsPerTopic) {
  return listSuggestions(estimate, maxPartitionsPerTopic).map(({field}) => field);
}

function findFewestConsumersExhaustively({workload, plan}) {
  const counts = Array.from({length: 50}, (_, index) => plan.consumerCount + 1 + index);
  return counts.find(consumerCount => drainsInTime(workload, {...plan, consumerCount}));
}

test('suggests 8 consumers, 1,000 msgs/s each or a produce rate of 1,000', () => {
  expect(listSuggestedValues(buildEstimate({produceRate: 3_000}))).toEqual([
    ['consumerCount', 8],
    ['perConsumerRate', 1_000],
    ['produceRate', 1_000],
  ]);
});

test('suggests nothing for a plan on time', () => {
  expect(listSuggestedValues(buildEstimate())).toEqual([]);
});

test('suggests only a consumer count for a group without consumers', () => {
  expect(listSuggestedValues(buildEstimate({consumers: 0}))).toEqual([['consumerCount', 4]]);
});

test('suggests replacing a slow consumer first', () => {
  const backlog = {lag: 500_000, produceRate: 100};
  const group = buildMeasuredGroup([
    {...backlog, consumeRate: 500},
    {...backlog, member: 2, consumeRate: 50},
  ]);

  expect(listSuggestedFields(estimateImportedGroup(group))).toEqual([
    'replacesSlowConsumers',
    'perConsumerRate',
  ]);
});

test('suggests round robin where range gives every small topic to the first consumer', () => {
  const group = buildMeasuredGroup(
    ['a', 'b', 'c'].map(topic => ({topic, lag: 500_000, produceRate: 300, consumeRate: 200})),
  );

  expect(listSuggestions(estimateImportedGroup(group))[0].plan).toMatchObject({
    assignor: 'roundrobin',
    consumerCount: 3,
  });
});

test('adds consumers in whole instances', () => {
  const estimate = buildEstimate({consumers: 3, consumersPerInstance: 3});

  expect(listSuggestedValues(estimate)).toContainEqual(['consumerCount', 6]);
});

test('raises the limit by which data expires', () => {
  const estimate = buildEstimate(
    {consumers: 8},
    {retentionBytes: 400_000_000, messageSizeBytes: 1_000},
  );

  const [{plan}] = runTask(suggestRecoveryPlans(estimate, 50));

  expect(plan.retentionLimits.get('topic-1')).toEqual({hours: 168, bytes: 600_000_000});
});

describe('added partitions', () => {
  test('are suggested when no consumer count is enough', () => {
    const {plan} = listSuggestions(buildEstimate({produceRate: 4_000})).at(-1);

    expect([plan.partitionCounts.get('topic-1'), plan.consumerCount]).toEqual([11, 11]);
  });

  test('stay within maxPartitionsPerTopic', () => {
    expect(listSuggestedFields(buildEstimate({produceRate: 4_000}), 10)).not.toContain(
      'partitionCounts',
    );
  });

  test('are not suggested for Kafka Streams', () => {
    const snapshots = [buildAssignmentSnapshot(Array(8).fill('app-StreamThread-1-consumer'))];

    const estimate = buildEstimate({consumers: 1, produceRate: 4_000, snapshots});

    expect(listSuggestedFields(estimate)).not.toContain('partitionCounts');
  });
});

test('finds the consumer count for 2,000 partitions with skewed lag', () => {
  const lags = Array.from({length: 2_000}, (_, partition) => 3_600 * (1 + (partition % 2)));
  const group = {
    perConsumerRate: 3,
    produceRate: 0,
    lag: 10_800_000,
    partitionLags: indexByPartition(lags),
  };

  expect(listSuggestedValues(buildEstimate(group, {partitions: 2_000}))).toContainEqual([
    'consumerCount',
    1_000,
  ]);
});

test('meets the target with each suggestion', () => {
  fc.assert(
    fc.property(missedTargetArbitrary, estimate => {
      expect(
        listSuggestions(estimate).filter(({plan}) => !drainsInTime(estimate.workload, plan)),
      ).toEqual([]);
    }),
    {seed: 4_003, numRuns: 60},
  );
});

test('misses the target one step short of each suggested rate', () => {
  const steps = {perConsumerRate: -1, produceRate: 1};

  fc.assert(
    fc.property(missedTargetArbitrary, estimate => {
      const smallerChanges = listSuggestions(estimate)
        .filter(({field}) => field in steps)
        .map(({field, plan}) => ({...plan, [field]: plan[field] + steps[field]}));

      expect(smallerChanges.filter(plan => drainsInTime(estimate.workload, plan))).toEqual([]);
    }),
    {seed: 4_004, numRuns: 60},
  );
});

test('suggests the same consumer count as an exhaustive search', () => {
  fc.assert(
    fc.property(missedTargetArbitrary, estimate => {
      const suggestion = listSuggestions(estimate).find(({field}) => field === 'consumerCount');

      expect(suggestion?.plan.consumerCount).toBe(findFewestConsumersExhaustively(estimate));
    }),
    {seed: 4_005, numRuns: 60},
  );
});

describe('a Kafka Streams member whose rate is still open', () => {
  // It reads 400 of 450 msgs/s, or up to 600 if 45 s enclosed only one commit.
  const partition = {member: 'app-StreamThread-1', lag: 1e5, produceRate: 450, consumeRate: 400};

  function estimateWithRetention(retentionHours) {
    return estimateImportedGroup(buildMeasuredGroup([partition], 45), {retentionHours});
  }

  test('gets capacity fixes when its data expires within the target', () => {
    expect(listSuggestedFields(estimateWithRetention(0.1))).toEqual([
      'perConsumerRate',
      'produceRate',
    ]);
  });

  test('gets none while a later snapshot can decide', () => {
    expect(listSuggestedFields(estimateWithRetention(24))).toEqual([]);
  });
});
