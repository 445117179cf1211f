import {
  calculateMovedKeyFraction,
  hasPartitionDecrease,
  isInternalTopic,
} from '../../domain/capacity/capacity';
import type {RecoveryEstimate} from '../../domain/recovery/estimateRecovery';
import type {ConsumerGroup, Topic} from '../../domain/schemas';
import {isKafkaStreamsGroup} from '../../domain/workspace/subscriptions';
import {formatPercent, formatTruncatedList} from '../../presentation/formatting';
import type {Tone} from '../../presentation/palette';
import {PLATE_IDS} from '../../presentation/plateIds';
import type {PlateId} from '../../presentation/plateIds';
import {
  describeAssignorRisks,
  STREAMS_PARTITION_WARNING,
} from '../../presentation/recovery/planText';
import {formatVerdict} from '../../presentation/recovery/verdictText';
import type {WorkspaceQueries} from '../../store/types';

export type Notice = {tone: Tone; title: string; message?: string; plateId: PlateId};

type GroupLookup = Pick<WorkspaceQueries, 'listTopicGroups'>;

const MAX_NAMED_GROUP_COUNT = 5;

function listGrownTopics({workload, plan}: RecoveryEstimate): Topic[] {
  return workload.topics.flatMap(({topic}) =>
    topic && plan.partitionCounts.has(topic.id) ? topic : [],
  );
}

/** Returns undefined when only `group` reads `topics`. */
export function describeOtherGroups(
  group: ConsumerGroup,
  topics: readonly Topic[],
  lookup: GroupLookup,
): string | undefined {
  const groupIds = new Set(
    topics.flatMap(topic => lookup.listTopicGroups(topic.id).map(({groupId}) => groupId)),
  );
  groupIds.delete(group.groupId);
  const subject = topics.length === 1 ? 'This topic is' : 'These topics are';
  return groupIds.size === 0
    ? undefined
    : `${subject} also read by ${formatTruncatedList(Array.from(groupIds), MAX_NAMED_GROUP_COUNT)}.`;
}

function listPartitionNotices(estimate: RecoveryEstimate, lookup: GroupLookup): (Notice | false)[] {
  const {workload, plan} = estimate;
  const topics = listGrownTopics(estimate);
  const plateId = PLATE_IDS.addingPartitions;
  const movedFraction = topics.reduce(
    (max, {id, partitions}) =>
      Math.max(
        max,
        calculateMovedKeyFraction(partitions, plan.partitionCounts.get(id) ?? partitions),
      ),
    0,
  );
  return [
    topics.some(topic => isInternalTopic(topic.name)) && {
      tone: 'critical',
      title: 'Never add partitions to an internal topic',
      plateId,
    },
    topics.some(topic => lookup.listTopicGroups(topic.id).some(isKafkaStreamsGroup)) && {
      tone: 'critical',
      title: 'Kafka Streams reads this topic',
      message: STREAMS_PARTITION_WARNING,
      plateId,
    },
    topics.length > 0 && {
      tone: 'medium',
      title: `Adding partitions moves ${topics.length > 1 ? 'up to ' : ''}${formatPercent(movedFraction)} of keys`,
      message:
        `It cannot be undone. ${describeOtherGroups(workload.group, topics, lookup) ?? ''}`.trim(),
      plateId,
    },
    workload.topics.some(
      ({topic}) => topic && hasPartitionDecrease(topic) && !topics.includes(topic),
    ) && {
      tone: 'neutral',
      title: 'The proposed partition decrease is not possible',
      message: 'Estimates use the current partition count.',
      plateId: PLATE_IDS.partitionsCannotShrink,
    },
  ];
}

function hasAssignmentRange({verdict, workload}: RecoveryEstimate): boolean {
  // With a long commit interval, the range can come from the rate alone.
  return (
    verdict.drain !== null &&
    verdict.minDrainSeconds !== null &&
    !workload.observation?.commitSeconds
  );
}

/** Lists the side effects of the estimate's plan. */
export function listPlanNotices(estimate: RecoveryEstimate, lookup: GroupLookup): Notice[] {
  const {assignor} = estimate.workload.currentPlan;
  const notices: (Notice | false)[] = [
    ...listPartitionNotices(estimate, lookup),
    estimate.plan.assignor !== assignor && {
      tone: 'medium',
      title: 'This changes the assignor',
      message: describeAssignorRisks(assignor),
      plateId: PLATE_IDS.assignors,
    },
    hasAssignmentRange(estimate) && {
      tone: 'neutral',
      title: 'The result depends on who gets which partition',
      message: `It takes ${formatVerdict(estimate.verdict).figure.toLowerCase()}. The verdict uses the upper end.`,
      plateId: PLATE_IDS.assignors,
    },
  ];
  return notices.filter(notice => notice !== false);
}
