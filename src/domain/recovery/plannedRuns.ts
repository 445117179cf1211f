import {sumBy} from '../sumBy';
import {compareCodeUnits} from '../text';
import type {TopicRuns} from './assignors';
import type {RecoveryPlan} from './recoveryPlan';
import type {PartitionRun, TopicWorkload} from './recoveryTypes';
import type {Workload} from './workload';

export function getPlannedPartitionCount(
  {topic, partitionCount}: TopicWorkload,
  plan: RecoveryPlan,
): number {
  const increasedCount = (topic && plan.partitionCounts.get(topic.id)) ?? 0;
  return Math.max(increasedCount, partitionCount ?? (plan.consumerCount || 1));
}

function findMedianRate(runs: readonly PartitionRun[], partitionCount: number): number {
  const sortedRuns = runs.slice().sort((left, right) => left.produceRate - right.produceRate);
  function findRate(rank: number): number {
    let precedingCount = 0;
    return sortedRuns.find(run => (precedingCount += run.partitionCount) > rank)?.produceRate ?? 0;
  }
  const middleRank = (partitionCount - 1) / 2;
  return (findRate(Math.floor(middleRank)) + findRate(Math.ceil(middleRank))) / 2;
}

/**
 * Added partitions start with no lag and do not split a hot key: each present partition keeps its
 * produce rate above the median, and the remainder spreads evenly.
 */
function addPartitions(
  {runs, topicName}: TopicWorkload,
  currentCount: number,
  plannedCount: number,
): PartitionRun[] {
  const medianRate = findMedianRate(runs, currentCount);
  const spreadRate = sumBy(runs, run => Math.min(run.produceRate, medianRate) * run.partitionCount);
  const evenRate = spreadRate / plannedCount;
  const addedRun = {
    topicName,
    firstPartition: currentCount,
    partitionCount: plannedCount - currentCount,
    lag: 0,
    currentProduceRate: 0,
    produceRate: evenRate,
    owner: null,
    isStalled: false,
  };
  return runs
    .map(run => ({...run, produceRate: Math.max(0, run.produceRate - medianRate) + evenRate}))
    .concat(addedRun);
}

function resizeTopic(topic: TopicWorkload, plannedCount: number): readonly PartitionRun[] {
  if (topic.partitionCount === null) {
    return topic.runs.map(run => ({
      ...run,
      partitionCount: plannedCount,
      lag: run.lag / plannedCount,
      currentProduceRate: run.currentProduceRate / plannedCount,
      produceRate: run.produceRate / plannedCount,
    }));
  }
  return plannedCount > topic.partitionCount
    ? addPartitions(topic, topic.partitionCount, plannedCount)
    : topic.runs;
}

/** Applies the partition counts and the produce rate of `plan`. */
export function planTopicRuns({topics, currentPlan}: Workload, plan: RecoveryPlan): TopicRuns {
  const sortedTopics =
    topics.length === 1
      ? topics
      : topics.slice().sort((left, right) => compareCodeUnits(left.topicName, right.topicName));
  const resizedTopics = sortedTopics.map(topic =>
    resizeTopic(topic, getPlannedPartitionCount(topic, plan)),
  );
  const {produceRate} = plan;
  if (produceRate === null || produceRate === currentPlan.produceRate) {
    return resizedTopics;
  }
  const currentRate = currentPlan.produceRate;
  const evenRate = produceRate / sumBy(topics, topic => getPlannedPartitionCount(topic, plan));
  return resizedTopics.map(runs =>
    runs.map(run => ({
      ...run,
      produceRate: currentRate ? (run.produceRate / currentRate) * produceRate : evenRate,
    })),
  );
}
