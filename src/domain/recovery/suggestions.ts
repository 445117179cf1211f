import type {IncrementalTask} from '../../tasks/runTask';
import {isInternalTopic} from '../capacity/capacity';
import {ASSIGNORS} from '../schemas';
import {isKafkaStreamsGroup} from '../workspace/subscriptions';
import {selectSlowerDrain} from './dailyCurve';
import {isOverTarget} from './drainFormula';
import {estimateRecovery} from './estimateRecovery';
import type {RecoveryEstimate} from './estimateRecovery';
import {getPlannedPartitionCount} from './plannedRuns';
import {
  drainsInTime,
  findFewestConsumers,
  findFirstInteger,
  findHighestProduceRate,
  findLowestPerConsumerRate,
  getMaxUsefulConsumerCount,
} from './planSearch';
import type {PlanField, RecoveryPlan} from './recoveryPlan';
import type {Verdict} from './verdict';
import {getConsumersPerInstance} from './workload';
import type {Workload} from './workload';

/** `plan` changes `field`. With an assignor or partitions it may change the consumer count too. */
export type Suggestion = {field: PlanField; plan: RecoveryPlan; verdict: Verdict};

type Search = {workload: Workload; plan: RecoveryPlan};
type PlanTask = IncrementalTask<RecoveryPlan | null>;

const RETENTION_FACTORS = [1.5, 2, 3, 5, 10, 25, 50, 100, 1_000];

/** Where the lag never drains, more retention only delays the loss. This is the delay to aim for. */
const MIN_GAINED_SECONDS = 8 * 3_600;

function* addConsumers({workload, plan}: Search, minCount: number): PlanTask {
  const step = getConsumersPerInstance(workload);
  const consumerCount = yield* findFewestConsumers(workload, plan, minCount, step);
  return consumerCount === null ? null : {...plan, consumerCount};
}

/** Returns the assignor that needs the fewest consumers, if that is below `countToBeat`. */
function* changeAssignor({workload, plan}: Search, countToBeat: number): PlanTask {
  let bestPlan: RecoveryPlan | null = null;
  for (const assignor of ASSIGNORS.filter(candidate => candidate !== plan.assignor)) {
    const search = {workload, plan: {...plan, assignor}};
    const scaledPlan = yield* addConsumers(search, plan.consumerCount ?? 1);
    if (
      scaledPlan?.consumerCount &&
      scaledPlan.consumerCount < (bestPlan?.consumerCount ?? countToBeat)
    ) {
      bestPlan = scaledPlan;
    }
  }
  return bestPlan;
}

function maximizeConsumers(workload: Workload, plan: RecoveryPlan): RecoveryPlan {
  return {...plan, consumerCount: getMaxUsefulConsumerCount(workload, plan)};
}

/** Grows the topics that stay late with the most consumers, all by the same ratio. */
function* addPartitions({workload, plan}: Search, maxPartitionCount: number): PlanTask {
  const {loads} = estimateRecovery(
    workload,
    maximizeConsumers(workload, {...plan, assignor: 'roundrobin'}),
  );
  const lateTopicNames = new Set(
    loads
      .filter(load => isOverTarget(load.drain, workload.targetSeconds))
      .flatMap(load => load.shares.map(({run}) => run.topicName)),
  );
  const lateTopics = workload.topics
    .filter(({topicName}) => lateTopicNames.has(topicName) && !isInternalTopic(topicName))
    .flatMap(topic =>
      topic.topic ? {id: topic.topic.id, count: getPlannedPartitionCount(topic, plan)} : [],
    );
  const largestCount = lateTopics.reduce((max, {count}) => Math.max(max, count), 0);

  function growTopics(largestGrownCount: number): RecoveryPlan {
    const partitionCounts = new Map(plan.partitionCounts);
    lateTopics.forEach(({id, count}) =>
      partitionCounts.set(id, Math.ceil((count * largestGrownCount) / largestCount)),
    );
    return {...plan, partitionCounts};
  }

  const grownCount = yield* findFirstInteger(
    largestCount + 1,
    lateTopics.length === 0 ? 0 : maxPartitionCount,
    count => drainsInTime(workload, maximizeConsumers(workload, growTopics(count))),
  );
  return grownCount === null
    ? null
    : yield* addConsumers({workload, plan: growTopics(grownCount)}, 1);
}

function* raiseRetention({workload, plan, retention}: RecoveryEstimate): PlanTask {
  const topicNames = new Set(retention.endangeredTopicNames);
  const topics = workload.topics.filter(topic => topicNames.has(topic.topicName));
  const minDeadline = (retention.expiry?.deadlineSeconds ?? 0) + MIN_GAINED_SECONDS;
  for (const factor of topics.length === 0 ? [] : RETENTION_FACTORS) {
    yield 0;
    const scaleLimit = (limit: number | null): number | null =>
      limit && Math.min(Number.MAX_SAFE_INTEGER, Math.ceil(limit * factor));
    // The smallest change comes first: one kind of limit, and then both.
    for (const fields of [['bytes'], ['hours'], ['bytes', 'hours']] as const) {
      const retentionLimits = new Map(plan.retentionLimits);
      for (const {topic, retention: currentLimits} of topics) {
        const limits = {...((topic && plan.retentionLimits.get(topic.id)) ?? currentLimits)};
        fields.forEach(field => (limits[field] = scaleLimit(limits[field])));
        retentionLimits.set(topic?.id ?? '', limits);
      }
      const raisedPlan = {...plan, retentionLimits};
      const {verdict, retention: outlook} = estimateRecovery(workload, raisedPlan);
      const isDelayed =
        verdict.drain?.kind === 'neverDrains' &&
        (verdict.expiry?.deadlineSeconds ?? 0) >= minDeadline;
      if (outlook.endangeredTopicNames.length === 0 || isDelayed) {
        return raisedPlan;
      }
    }
  }
  return null;
}

/** Lists the smallest changes that meet the target or keep the data, reversible ones first. */
export function* suggestRecoveryPlans(
  estimate: RecoveryEstimate,
  maxPartitionsPerTopic: number,
): IncrementalTask<Suggestion[]> {
  const {workload, plan, verdict} = estimate;
  const {consumerCount, perConsumerRate, produceRate} = plan;
  const plansByField = new Map<PlanField, RecoveryPlan | null>();
  // A group that may have stopped, or that is about to lose data, cannot wait for a later snapshot.
  const isUrgent = consumerCount === 0 || verdict.state.kind === 'dataExpires';
  const drain = isUrgent ? estimate.measuredDrain : verdict.drain;
  // No change of capacity moves a stalled partition.
  const needsCapacity =
    isOverTarget(selectSlowerDrain(drain, verdict.curve), workload.targetSeconds) &&
    verdict.state.kind !== 'stalled';
  const isStreams = isKafkaStreamsGroup(workload.group);

  if (workload.group.slowMembers.length > 0 && !plan.replacesSlowConsumers) {
    plansByField.set('replacesSlowConsumers', {...plan, replacesSlowConsumers: true});
  }
  if (needsCapacity) {
    const scaledPlan = yield* addConsumers(estimate, (consumerCount ?? 0) + 1);
    plansByField.set('consumerCount', scaledPlan);
    if (!isStreams && !workload.observation?.commitsWithoutMembers) {
      const countToBeat = scaledPlan?.consumerCount ?? Infinity;
      plansByField.set('assignor', yield* changeAssignor(estimate, countToBeat));
    }
  }
  if (needsCapacity && consumerCount !== 0 && perConsumerRate !== null) {
    const rate = yield* findLowestPerConsumerRate(workload, plan, perConsumerRate);
    plansByField.set('perConsumerRate', rate === null ? null : {...plan, perConsumerRate: rate});
  }
  if (needsCapacity && consumerCount !== 0 && produceRate) {
    const rate = yield* findHighestProduceRate(workload, plan, produceRate);
    plansByField.set(
      'produceRate',
      rate === null ? null : {...plan, produceRate: rate, isProduceRateExpected: false},
    );
  }
  plansByField.set('retentionLimits', yield* raiseRetention(estimate));
  const canScale = plansByField.get('consumerCount') ?? plansByField.get('assignor');
  if (needsCapacity && !canScale && !isStreams && !workload.isRateLowerBound) {
    // Partitions are permanent, so they never make up for a consumer that can be replaced.
    const healthyPlan = {...plan, replacesSlowConsumers: workload.group.slowMembers.length > 0};
    const search = {workload, plan: healthyPlan};
    const scaledPlan = healthyPlan.replacesSlowConsumers
      ? yield* addConsumers(search, consumerCount ?? 1)
      : null;
    if (scaledPlan === null) {
      plansByField.set('partitionCounts', yield* addPartitions(search, maxPartitionsPerTopic));
    } else if (scaledPlan.consumerCount !== consumerCount) {
      plansByField.set('consumerCount', scaledPlan);
    }
  }

  return Array.from(plansByField).flatMap(([field, suggestedPlan]) =>
    suggestedPlan === null
      ? []
      : {field, plan: suggestedPlan, verdict: estimateRecovery(workload, suggestedPlan).verdict},
  );
}
