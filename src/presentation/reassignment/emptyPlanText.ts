import {hasDiskCheck} from '../../domain/reassignment/planFigures';
import type {PlannedMoves} from '../../domain/reassignment/planClusterMoves';
import type {KafkaPlatform, ReassignmentGoal, WorkspacePlan} from '../../domain/schemas';
import {formatCount, formatNumber} from '../formatting';
import {formatBrokerIds} from './failureText';

function describeUncheckedDisks(plan: WorkspacePlan, goal: ReassignmentGoal): string | null {
  if (goal.diskGoal === 'none' || hasDiskCheck(plan, goal)) {
    return null;
  }
  return plan.brokers.some(({after}) => after.sizeBytes === null)
    ? 'Disk space is not checked. Import the log directories.'
    : 'Disk space is not checked. Enter the disk size in the cluster settings.';
}

function describeFencedBrokers({brokers}: WorkspacePlan, goal: ReassignmentGoal): string | null {
  const fencedIds = brokers
    .filter(({id, isFenced}) => isFenced && !goal.removedBrokerIds.includes(id))
    .map(({id}) => id);
  return fencedIds.length > 0
    ? `Fenced or out of sync, and left out: ${formatBrokerIds(fencedIds)}.`
    : null;
}

function describeAddedBrokers({addedBrokers, diskGoal}: ReassignmentGoal): string | null {
  if (addedBrokers.length === 0) {
    return null;
  }
  const remedy = diskGoal === 'balance' ? 'Lower the tolerance.' : 'Choose Balance under Disks.';
  return `Nothing goes to ${formatBrokerIds(addedBrokers.map(({id}) => id))}. ${remedy}`;
}

/** Lists the parts of `goal` that stay unmet or unchecked when `plan` moves no replica. */
export function listPlacementCaveats(plan: WorkspacePlan, goal: ReassignmentGoal): string[] {
  return [
    describeUncheckedDisks(plan, goal),
    describeFencedBrokers(plan, goal),
    describeAddedBrokers(goal),
  ].filter(caveat => caveat !== null);
}

function describeUnevenLeaders({brokers}: WorkspacePlan): string | null {
  const counts = brokers
    .filter(({after}) => after.replicaCount > 0)
    .map(({after}) => after.leaderCount);
  const minCount = Math.min(...counts);
  const maxCount = Math.max(...counts);
  return maxCount - minCount > 1
    ? `Preferred leaders stay at ${formatNumber(minCount)} to ${formatNumber(maxCount)} per broker. Reordering replicas would do little to even out their load.`
    : null;
}

function describePendingElection(partitionCount: number): string | null {
  return partitionCount > 0
    ? `${formatCount(partitionCount, 'partition is', 'partitions are')} not led by the preferred leader. Run a preferred leader election once all replicas are in sync.`
    : null;
}

/** Lists the parts of `goal` that `plan`, which has no batches, leaves unmet or unchecked. */
export function listEmptyPlanCaveats(
  {plan, nonPreferredLeaderCount}: PlannedMoves,
  goal: ReassignmentGoal,
  platform: KafkaPlatform | null,
): string[] {
  // Redpanda ignores the order of replicas.
  const balancesLeaders = goal.balancesLeaders && platform !== 'redpanda';
  return [
    ...listPlacementCaveats(plan, goal),
    balancesLeaders ? describePendingElection(nonPreferredLeaderCount) : null,
    balancesLeaders ? describeUnevenLeaders(plan) : null,
  ].filter(caveat => caveat !== null);
}
