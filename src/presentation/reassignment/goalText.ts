import type {ReassignmentGoal, ReassignmentSummary} from '../../domain/schemas';
import {formatSize} from '../cluster/clusterFormatting';
import {formatCount, formatList, formatNumber} from '../formatting';
import {formatBrokerIds} from './failureText';

export const LEADER_GOAL_TEXT = 'Balance leaders';

/** Returns "Add 3 brokers and remove broker 5". Such goals imply the disk and rack goals. */
export function describeGoal({
  addedBrokers,
  removedBrokerIds,
  replicationChanges,
  diskGoal,
  repairsRackSpread,
  balancesLeaders,
}: ReassignmentGoal): string {
  const parts = [
    addedBrokers.length > 0 && `add ${formatCount(addedBrokers.length, 'broker')}`,
    removedBrokerIds.length > 0 && `remove ${formatBrokerIds(removedBrokerIds)}`,
    replicationChanges.length > 0 &&
      `change the replication of ${formatCount(replicationChanges.length, 'topic')}`,
  ].filter(part => part !== false);
  const diskText = {
    balance: 'balance disks',
    relieve: 'relieve full disks',
    none: balancesLeaders && !repairsRackSpread ? LEADER_GOAL_TEXT : 'repair rack spread',
  }[diskGoal];
  const text = parts.length > 0 ? formatList(parts) : diskText;
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns a sentence without its period. */
export function describePlanEffect({
  goal,
  copiedBytes,
  batchCount,
  throttleMBps,
  isReorderOnly,
}: ReassignmentSummary): string {
  if (isReorderOnly) {
    return `${LEADER_GOAL_TEXT}: copies nothing, and needs a preferred leader election`;
  }
  const sizeText = copiedBytes === null ? 'an unknown size' : formatSize(copiedBytes);
  return `${describeGoal(goal)}: copies ${sizeText} in ${formatCount(batchCount, 'batch', 'batches')} at ${formatNumber(throttleMBps)} MB/s`;
}

/** Returns "move 214 partitions". */
export function describePlanAction({partitionCount, isReorderOnly}: ReassignmentSummary): string {
  return `${isReorderOnly ? 'reorder' : 'move'} ${formatCount(partitionCount, 'partition')}`;
}

/** Returns "Add 3 brokers: move 214 partitions". */
export function formatPlanTitle(summary: ReassignmentSummary): string {
  const goalText = summary.isReorderOnly ? LEADER_GOAL_TEXT : describeGoal(summary.goal);
  return `${goalText}: ${describePlanAction(summary)}`;
}
