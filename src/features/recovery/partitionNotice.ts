import {
  calculateMovedKeyFraction,
  hasPartitionDecrease,
  isInternalTopic,
} from '../../domain/capacity/capacity';
import type {Topic} from '../../domain/schemas';
import {formatCount, formatPercent} from '../../presentation/formatting';
import {PLATE_IDS} from '../../presentation/plateIds';
import type {Notice} from './notices';
import {describeOtherGroups} from './planText';

/** Describes the consequences of `partitionCount`, or a stored decrease that the plan ignores. */
export function createPartitionNotice(
  topic: Topic,
  partitionCount: number,
  otherGroupIds: readonly string[],
): Notice | null {
  if (partitionCount === topic.partitions) {
    return hasPartitionDecrease(topic)
      ? {
          tone: 'neutral',
          title: 'The proposed partition decrease is not possible',
          message: `Estimates use the current ${formatCount(topic.partitions, 'partition')}.`,
          plateId: PLATE_IDS.partitionsCannotShrink,
        }
      : null;
  }
  const plateId = PLATE_IDS.addingPartitions;
  if (isInternalTopic(topic.name)) {
    return {tone: 'critical', title: 'Never add partitions to an internal topic', plateId};
  }
  const movedShare = formatPercent(calculateMovedKeyFraction(topic.partitions, partitionCount));
  return {
    tone: 'medium',
    title: `Adding partitions moves ${movedShare} of keys`,
    message: `It cannot be undone. ${describeOtherGroups(otherGroupIds) ?? ''}`.trim(),
    plateId,
  };
}
