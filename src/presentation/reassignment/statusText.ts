import type {ChangeState} from '../../domain/decisions/changeStatus';
import type {ConflictingPlatform} from '../../domain/reassignment/proposal';
import type {ReassignmentProposal} from '../../domain/schemas';
import {describeBatchProgress} from './planSummary';
import type {PlanCheck} from './planSummary';

export const PLATFORM_CONFLICT_TEXTS: Record<ConflictingPlatform, string> = {
  confluentCloud: 'Confluent Cloud places the replicas itself.',
  redpanda: 'On Redpanda, a move cannot change a replication factor. Plan again.',
};

/** Says where the saved plan stands, and what to do next. */
export function describePlanStatus(
  {status, blocker}: ChangeState,
  {batchStatuses, isPlacementChanged}: ReassignmentProposal,
  conflictingPlatform: ConflictingPlatform | null,
): PlanCheck {
  if (conflictingPlatform !== null) {
    return {
      tone: 'critical',
      title: 'No commands on this platform',
      message: PLATFORM_CONFLICT_TEXTS[conflictingPlatform],
    };
  }
  const hasStarted = batchStatuses.some(batchStatus => batchStatus !== 'pending');
  if (blocker === 'planOutdated') {
    const cause = isPlacementChanged
      ? 'Partitions are no longer where this plan expects them.'
      : "A broker's rack, disk or state has changed.";
    const nextStep = hasStarted
      ? 'Check that no batch left its throttle on, then plan again.'
      : 'Plan again.';
    return {
      tone: 'critical',
      title: 'Outdated',
      message: `${cause} The runbook has no commands for it. ${nextStep}`,
    };
  }
  if (blocker !== null) {
    return {
      tone: 'medium',
      title: 'Waits for its replication changes',
      message:
        'Each needs an accepted decision on its topic. Until then, the runbook has no commands for this plan.',
    };
  }
  if (hasStarted) {
    const nextStep =
      status === 'accepted' ? 'The runbook has the rest.' : 'The rest needs an accepted decision.';
    return {
      tone: 'accent',
      title: 'Partly applied',
      message: `${describeBatchProgress(batchStatuses)}. ${nextStep}`,
    };
  }
  if (status === 'accepted') {
    return {
      tone: 'low',
      title: 'Accepted',
      message:
        'The runbook has its commands and files. Import the topics again to mark batches as done.',
    };
  }
  return status === 'rejected'
    ? {tone: 'neutral', title: 'Rejected', message: 'The runbook has no commands for this plan.'}
    : {
        tone: 'accent',
        title: 'Saved as proposed',
        message: 'The runbook gets its commands once a decision accepts it.',
      };
}
