import {hasDiskCheck} from '../../domain/reassignment/planFigures';
import type {KafkaPlatform, ReassignmentGoal, WorkspacePlan} from '../../domain/schemas';
import {formatNumber} from '../formatting';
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

function describeUnevenLeaders({brokers}: WorkspacePlan): string | null {
  const counts = brokers
    .filter(({after}) => after.replicaCount > 0)
    .map(({after}) => after.leaderCount);
  const minCount = Math.min(...counts);
  const maxCount = Math.max(...counts);
  return maxCount - minCount > 1
    ? `Leaders stay at ${formatNumber(minCount)} to ${formatNumber(maxCount)} per broker, because they are balanced only along with other moves.`
    : null;
}

/** Lists the parts of `goal` that `plan`, which has no batches, leaves unmet or unchecked. */
export function listEmptyPlanCaveats(
  plan: WorkspacePlan,
  goal: ReassignmentGoal,
  platform: KafkaPlatform | null,
): string[] {
  return [
    describeUncheckedDisks(plan, goal),
    describeFencedBrokers(plan, goal),
    describeAddedBrokers(goal),
    // Redpanda ignores the order of replicas.
    goal.balancesLeaders && platform !== 'redpanda' ? describeUnevenLeaders(plan) : null,
  ].filter(caveat => caveat !== null);
}
