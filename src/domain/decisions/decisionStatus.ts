import type {Change, Decision, Disposition} from '../schemas';
import type {EntityLookup} from '../workspace/workspaceData';
import {findEntityName, hasSameTarget, isChangeApplied, listEntityChanges} from './entityChanges';

export type DecisionStatus = 'current' | 'entityRemoved' | 'changedSinceApproval' | 'applied';

export function isFinalDisposition(disposition: Disposition): boolean {
  return disposition === 'accepted' || disposition === 'rejected';
}

export function isOpenDecision(decision: Decision): boolean {
  return !isFinalDisposition(decision.disposition);
}

/** Returns epoch milliseconds. ISO 8601 strings of different precision do not sort by time. */
export function getDecisionTime(decision: Decision): number {
  return Date.parse(decision.decidedAt ?? decision.createdAt);
}

function includesTarget(changes: readonly Change[], target: Change): boolean {
  return changes.some(change => hasSameTarget(change, target));
}

export function getDecisionStatus(decision: Decision, lookup: EntityLookup): DecisionStatus {
  const {entityType, entityId} = decision;
  if (entityType === null || entityId === null) {
    return 'current';
  }
  if (findEntityName(entityType, entityId, lookup) === null) {
    return 'entityRemoved';
  }
  if (isOpenDecision(decision)) {
    return 'current';
  }

  const decidedChanges = decision.decidedChanges ?? [];
  const pendingChanges = decidedChanges.filter(change => !isChangeApplied(change, lookup));
  if (decidedChanges.length > 0 && pendingChanges.length === 0) {
    return 'applied';
  }

  const proposedChanges = listEntityChanges(entityType, entityId, lookup);
  const hasNewChange = proposedChanges.some(change => !includesTarget(decidedChanges, change));
  // Withdrawing a rejected change complies with the decision, so it is not a difference.
  const hasWithdrawnChange =
    decision.disposition === 'accepted' &&
    pendingChanges.some(change => !includesTarget(proposedChanges, change));
  return hasNewChange || hasWithdrawnChange ? 'changedSinceApproval' : 'current';
}

/**
 * Returns true when the latest of one entity's decisions no longer matches its proposal. At equal
 * times, a decision that matches takes precedence.
 */
export function isChangedSinceApproval(
  entityDecisions: readonly Decision[],
  lookup: EntityLookup,
): boolean {
  let latestChangedTime = -Infinity;
  let latestMatchingTime = -Infinity;
  for (const decision of entityDecisions) {
    if (getDecisionStatus(decision, lookup) === 'changedSinceApproval') {
      latestChangedTime = Math.max(latestChangedTime, getDecisionTime(decision));
    } else {
      latestMatchingTime = Math.max(latestMatchingTime, getDecisionTime(decision));
    }
  }
  return latestChangedTime > latestMatchingTime;
}
