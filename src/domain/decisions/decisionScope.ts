import type {Change, Decision, DecisionEntry} from '../schemas';
import {compareCodeUnits} from '../text';
import type {EntityLookup} from '../workspace/workspaceData';
import {getChangeState} from './changeStatus';
import type {ChangeState} from './changeStatus';
import type {DecisionLookup} from './decisionLookup';
import {findHoldingDecision} from './decisionStatus';
import type {EntityLink} from './entities';
import {hasSameKey, isSameChange, listEntityChanges, listUpstreamChanges} from './entityChanges';
import {findProposalOrigin} from './proposalOrigins';

/**
 * Returns the changes that a decision on `link` may hold: the entity's own and, for a group, those
 * that its recovery plan proposed for its topics.
 */
export function listChangesInScope(link: EntityLink, lookup: EntityLookup): Change[] {
  const planChanges = listUpstreamChanges(link, lookup).filter(
    change => findProposalOrigin(change, lookup)?.groupRecordId === link.entityId,
  );
  return listEntityChanges(link, lookup).concat(planChanges);
}

/** A deferred decision, and one with a history of outcomes, takes on no further proposal. */
export function adoptsProposals({disposition, entries}: Decision): boolean {
  return disposition === 'proposed' && entries.every(({outcome}) => outcome === null);
}

/** A group's decision has the first claim on its plan's changes; then the oldest decision has. */
export function compareAdoptionOrder(left: Decision, right: Decision): number {
  return (
    Number(right.entityType === 'group') - Number(left.entityType === 'group') ||
    compareCodeUnits(left.createdAt, right.createdAt) ||
    compareCodeUnits(left.id, right.id)
  );
}

export type ScopeRequest = {
  /** Undefined for a new decision. */
  storedDecision: Decision | undefined;
  link: EntityLink;
  /** The ids of the decisions whose changes the user chose to decide again. */
  supersededIds: readonly string[];
};

export type DecisionScope = {
  /** The entries of the decision once it is saved. */
  entries: DecisionEntry[];
  /** The changes in scope that other decisions hold now, whether or not they will be superseded. */
  conflicts: {decision: Decision; changes: Change[]}[];
};

export function resolveDecisionScope(
  {storedDecision, link, supersededIds}: ScopeRequest,
  lookup: DecisionLookup,
): DecisionScope {
  const keepsLink = storedDecision !== undefined && storedDecision.entityId === link.entityId;
  const takesUndecided = !keepsLink || adoptsProposals(storedDecision);
  const entries = keepsLink ? storedDecision.entries.filter(({outcome}) => outcome !== null) : [];
  const changesByHolder = new Map<Decision, Change[]>();

  for (const change of listChangesInScope(link, lookup)) {
    const holder = findHoldingDecision(change, lookup.listEntityDecisions(change.entityId));
    const isOwn = holder === null ? takesUndecided : holder.id === storedDecision?.id;
    if (isOwn || (holder !== null && supersededIds.includes(holder.id))) {
      entries.push({change, outcome: null});
    }
    if (holder !== null && !isOwn) {
      changesByHolder.set(holder, [...(changesByHolder.get(holder) ?? []), change]);
    }
  }
  return {
    entries,
    conflicts: Array.from(changesByHolder, ([decision, changes]) => ({decision, changes})),
  };
}

/** Returns the changes to a group's topics that are not among the `heldChanges` of its decision. */
export function listDependencies(
  link: EntityLink,
  heldChanges: readonly Change[],
  lookup: DecisionLookup,
): ChangeState[] {
  return listUpstreamChanges(link, lookup)
    .filter(change => !heldChanges.some(heldChange => isSameChange(heldChange, change)))
    .map(change => getChangeState(change, lookup));
}

/** Returns the group whose recovery plan proposed `change`, or else the changed entity. */
export function findProposer(change: Change, lookup: EntityLookup): EntityLink {
  const entityId = findProposalOrigin(change, lookup)?.groupRecordId ?? null;
  const group: EntityLink = {entityType: 'group', entityId};
  return listUpstreamChanges(group, lookup).some(other => hasSameKey(other, change))
    ? group
    : {entityType: change.entityType, entityId: change.entityId};
}

/** Returns the entities that need a decision. Groups come first, to take their plans' changes. */
export function listUndecidedEntities(
  plan: readonly ChangeState[],
  lookup: EntityLookup,
): EntityLink[] {
  const linksById = new Map<string | null, EntityLink>();
  for (const {change, decision} of plan) {
    if (decision === null) {
      const link = findProposer(change, lookup);
      linksById.set(link.entityId, link);
    }
  }
  const links = Array.from(linksById.values());
  return links
    .filter(({entityType}) => entityType === 'group')
    .concat(links.filter(({entityType}) => entityType !== 'group'));
}

/** Returns the decision that would take on a new proposal for the topic `topicId`. */
export function findAdoptingDecision(
  topicId: string,
  lookup: DecisionLookup,
): Decision | undefined {
  return lookup
    .listEntityDecisions(topicId)
    .filter(decision => decision.entityId === topicId && adoptsProposals(decision))
    .sort(compareAdoptionOrder)[0];
}
