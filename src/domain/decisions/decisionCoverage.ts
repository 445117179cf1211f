import type {Change, ConsumerGroup, Decision, Disposition} from '../schemas';
import {compareCodeUnits} from '../text';
import type {EntityLookup} from '../workspace/workspaceData';
import {getDecisionStatus, getDecisionTime, isOpenDecision} from './decisionStatus';
import {hasSameTarget, isChangeApplied, listEntityChanges} from './entityChanges';

/** Breaks a tie in time. A disposition that withholds a change outranks an acceptance. */
const DISPOSITION_PRECEDENCE: Record<Disposition, number> = {
  rejected: 3,
  deferred: 2,
  accepted: 1,
  proposed: 0,
};

function compareLatestFirst(left: Decision, right: Decision): number {
  return (
    getDecisionTime(right) - getDecisionTime(left) ||
    DISPOSITION_PRECEDENCE[right.disposition] - DISPOSITION_PRECEDENCE[left.disposition] ||
    Date.parse(right.createdAt) - Date.parse(left.createdAt) ||
    compareCodeUnits(right.id, left.id)
  );
}

/** Returns the stored changes of a final decision, or the entity's changes for an open one. */
export function listDecisionChanges(decision: Decision, lookup: EntityLookup): readonly Change[] {
  if (decision.entityType === null || decision.entityId === null) {
    return [];
  }
  return isOpenDecision(decision)
    ? listEntityChanges(decision.entityType, decision.entityId, lookup)
    : (decision.decidedChanges ?? []);
}

/**
 * An applied change never matches: after 4 → 8 consumers has overshot to 10, a proposal of 8 has
 * the same target but is a scale-down that nobody approved.
 */
function includesPendingChange(decision: Decision, change: Change, lookup: EntityLookup): boolean {
  return listDecisionChanges(decision, lookup).some(
    decisionChange =>
      hasSameTarget(decisionChange, change) && !isChangeApplied(decisionChange, lookup),
  );
}

/** Returns the latest of `decisions` that covers `change`, or null when it is undecided. */
export function findCoveringDecision(
  change: Change,
  decisions: readonly Decision[],
  lookup: EntityLookup,
): Decision | null {
  const candidates = decisions
    .filter(decision => includesPendingChange(decision, change, lookup))
    .sort(compareLatestFirst);

  let hasLaterRejection = false;
  for (const decision of candidates) {
    if (getDecisionStatus(decision, lookup) === 'current') {
      // An edit that outdates a rejection must not reinstate the acceptance that it overrode.
      return hasLaterRejection && decision.disposition === 'accepted' ? null : decision;
    }
    hasLaterRejection = hasLaterRejection || decision.disposition === 'rejected';
  }
  return null;
}

export interface DecisionLookup extends EntityLookup {
  listTopicGroups(topicId: string): readonly ConsumerGroup[];
  listEntityDecisions(entityId: string): readonly Decision[];
}

/** Searches the decisions of the changed entity and, for a partition count, of its groups. */
export function findChangeDecision(change: Change, lookup: DecisionLookup): Decision | null {
  const groups = change.field === 'partitions' ? lookup.listTopicGroups(change.entityId) : [];
  const decisions = groups
    .flatMap(group => lookup.listEntityDecisions(group.id))
    .concat(lookup.listEntityDecisions(change.entityId));
  return findCoveringDecision(change, decisions, lookup);
}

/**
 * Returns a decision that gives one of `changes` a disposition other than `disposition`. Without
 * `disposition`, it returns any decision that covers one of them.
 */
export function findConflictingDecision(
  changes: readonly Change[],
  disposition: Disposition | undefined,
  lookup: DecisionLookup,
): Decision | null {
  const decisions = changes.map(change => findChangeDecision(change, lookup));
  return (
    decisions.find(decision => decision !== null && decision.disposition !== disposition) ?? null
  );
}
