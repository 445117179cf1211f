import type {RecoveryPlan} from './recoveryPlan';
import type {PartitionRun, TopicWorkload} from './recoveryTypes';
import type {Workload} from './workload';

/** The limits of one partition. Infinity stands for none. */
export type PartitionLimits = {seconds: number; messageCount: number; lacksMessageSize: boolean};

export const NO_LIMITS: PartitionLimits = {
  seconds: Infinity,
  messageCount: Infinity,
  lacksMessageSize: false,
};

function getPartitionLimits(topic: TopicWorkload, plan: RecoveryPlan): PartitionLimits {
  const {hours, bytes} =
    (topic.topic && plan.retentionLimits.get(topic.topic.id)) ?? topic.retention;
  const {messageSizeBytes} = topic;
  return {
    seconds: hours === null ? Infinity : hours * 3_600,
    messageCount: bytes === null || messageSizeBytes === null ? Infinity : bytes / messageSizeBytes,
    lacksMessageSize: bytes !== null && messageSizeBytes === null,
  };
}

export function createLimitLookup(
  {topics}: Workload,
  plan: RecoveryPlan,
): (run: PartitionRun) => PartitionLimits {
  const firstTopic = topics[0];
  // Most groups read one topic, and on Hermes a Map for each is a noticeable part of opening.
  if (firstTopic !== undefined && topics.length === 1) {
    const limits = getPartitionLimits(firstTopic, plan);
    return () => limits;
  }
  const limitsByTopicName = new Map<string, PartitionLimits>();
  topics.forEach(topic => limitsByTopicName.set(topic.topicName, getPartitionLimits(topic, plan)));
  return run => limitsByTopicName.get(run.topicName) ?? NO_LIMITS;
}
