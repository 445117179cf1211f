import fc from 'fast-check';
import {buildAssumptions} from '../../../test/support/builders';
import {
  buildEstimate,
  estimateArbitrary,
  indexByPartition,
} from '../../../test/support/recoveryBuilders';
import {isOverTarget} from '../findings/risk';
import {simulatePlan} from './estimateRecovery';
import {isScalingSuggestion, suggestRecoveryPlans} from './suggestions';

const ASSUMPTIONS = buildAssumptions({maxPartitionsPerTopic: 50});
const missedTargetArbitrary = estimateArbitrary.filter(({assignment}) =>
  isOverTarget(assignment, 60),
);

function meetsTarget(workload, plan) {
  return !isOverTarget(simulatePlan(workload, plan), 60);
}

function listSuggestedValues(estimate, assumptions = ASSUMPTIONS) {
  return suggestRecoveryPlans(estimate, assumptions).map(({field, plan}) => [field, plan[field]]);
}

function findScalingPlanExhaustively({workload, plan}) {
  for (let partitionCount = plan.partitionCount; partitionCount <= 50; partitionCount += 1) {
    for (let consumerCount = 1; consumerCount <= partitionCount; consumerCount += 1) {
      if (meetsTarget(workload, {...plan, partitionCount, consumerCount})) {
        return {...plan, partitionCount, consumerCount};
      }
    }
  }
  return undefined;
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

test('suggests fewer consumers when that separates two lagging partitions', () => {
  const partitionLags = indexByPartition([0, 0, 1_500_000, 1_500_000, 0, 0]);
  const group = {consumers: 3, produceRate: 0, lag: 3_000_000, partitionLags};

  expect(listSuggestedValues(buildEstimate(group, {partitions: 6}))).toContainEqual([
    'consumerCount',
    2,
  ]);
});

test('adds partitions when no consumer count is enough', () => {
  const [suggestion] = suggestRecoveryPlans(buildEstimate({produceRate: 4_000}), ASSUMPTIONS);

  expect(suggestion).toMatchObject({
    field: 'partitionCount',
    plan: {partitionCount: 11, consumerCount: 11},
  });
});

test('adds no partitions above maxPartitionsPerTopic', () => {
  const assumptions = buildAssumptions({maxPartitionsPerTopic: 10});

  const suggestions = suggestRecoveryPlans(buildEstimate({produceRate: 4_000}), assumptions);

  expect(suggestions.filter(isScalingSuggestion)).toEqual([]);
});

test('finds the consumer count for 100,000 partitions with skewed lag', () => {
  const lags = Array.from({length: 100_000}, (_, partition) => 3_600 * (1 + (partition % 2)));
  const group = {
    perConsumerRate: 3,
    produceRate: 0,
    lag: 540_000_000,
    partitionLags: indexByPartition(lags),
  };

  expect(listSuggestedValues(buildEstimate(group, {partitions: 100_000}))).toContainEqual([
    'consumerCount',
    50_000,
  ]);
});

test('meets the target with each suggestion', () => {
  fc.assert(
    fc.property(missedTargetArbitrary, estimate => {
      const suggestions = suggestRecoveryPlans(estimate, ASSUMPTIONS);

      expect(suggestions.filter(({plan}) => !meetsTarget(estimate.workload, plan))).toEqual([]);
    }),
    {seed: 4_003, numRuns: 500},
  );
});

test('misses the target one step short of each suggestion', () => {
  fc.assert(
    fc.property(missedTargetArbitrary, estimate => {
      const smallerChanges = suggestRecoveryPlans(estimate, ASSUMPTIONS)
        .map(({field, plan}) => ({
          ...plan,
          [field]: plan[field] + (field === 'produceRate' ? 1 : -1),
        }))
        .filter(plan => plan.consumerCount > 0);

      expect(smallerChanges.filter(plan => meetsTarget(estimate.workload, plan))).toEqual([]);
    }),
    {seed: 4_004, numRuns: 500},
  );
});

test('suggests the same partition and consumer counts as an exhaustive search', () => {
  fc.assert(
    fc.property(missedTargetArbitrary, estimate => {
      const suggestion = suggestRecoveryPlans(estimate, ASSUMPTIONS).find(isScalingSuggestion);

      expect(suggestion?.plan).toEqual(findScalingPlanExhaustively(estimate));
    }),
    {seed: 4_005, numRuns: 200},
  );
});
