import type {Change, Decision, Disposition} from '../schemas';
import type {EntityLookup} from '../workspace/workspaceData';
import {findCurrentProposal, hasSameKey, isSameChange} from './entityChanges';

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

/** Returns the changes on which `decision` is in force. */
export function listHeldChanges({entries}: Pick<Decision, 'entries'>): Change[] {
  return entries.filter(({outcome}) => outcome === null).map(({change}) => change);
}

export function findHoldingDecision(
  change: Change,
  decisions: readonly Decision[],
): Decision | null {
  const holder = decisions.find(({entries}) =>
    entries.some(entry => entry.outcome === null && isSameChange(entry.change, change)),
  );
  return holder ?? null;
}

/**
 * Returns true when an accepted change of the entity `entityId` was edited and no decision holds
 * the edited proposal. `decisions` are those of that entity.
 */
export function isChangedSinceApproval(
  entityId: string,
  decisions: readonly Decision[],
  lookup: EntityLookup,
): boolean {
  function isLatestOnChange(decision: Decision, change: Change): boolean {
    return !decisions.some(
      other =>
        getDecisionTime(other) > getDecisionTime(decision) &&
        other.entries.some(entry => hasSameKey(entry.change, change)),
    );
  }

  function isReplacedByUndecided(change: Change): boolean {
    const proposal = findCurrentProposal(change, lookup);
    return proposal !== undefined && findHoldingDecision(proposal, decisions) === null;
  }

  return decisions.some(
    decision =>
      decision.disposition === 'accepted' &&
      decision.entries.some(
        ({change, outcome}) =>
          outcome?.kind === 'outdated' &&
          change.entityId === entityId &&
          isReplacedByUndecided(change) &&
          isLatestOnChange(decision, change),
      ),
  );
}
