import {mapItems, visitItems} from '../../tasks/passes';
import type {IncrementalTask} from '../../tasks/runTask';
import type {Change, ChangedEntityType, ChangeOutcome, Decision, DecisionEntry} from '../schemas';
import {isChangeApplied} from './appliedChange';
import {getChangeKind} from './changeKinds';
import {listDecisionEntityIds} from './decisionLookup';
import type {DecisionLookup} from './decisionLookup';
import {redraftText} from './decisionRules';
import type {DecisionContext} from './decisionRules';
import {
  adoptsProposals,
  compareAdoptionOrder,
  listChangesInScope,
  resolveDecisionScope,
} from './decisionScope';
import {isOpenDecision, listHeldChanges} from './decisionStatus';
import {findEntity, findEntityName} from './entities';
import type {Entity} from './entities';
import {
  clearProposals,
  findCurrentProposal,
  hasSameKey,
  hasSameTarget,
  isSameChange,
  listEntityChanges,
} from './entityChanges';
import {createPendingLookup} from './pendingLookup';
import type {PendingRecords} from './pendingLookup';
import {pruneProposalOrigins} from './proposalOrigins';

/**
 * Clears each proposal of `entity` that its current values have reached or passed. The direction
 * comes from the decision that holds the proposal, or else from the stored entity.
 */
function clearReachedProposals<Row extends Entity>(
  entityType: ChangedEntityType,
  entity: Row,
  storedLookup: DecisionLookup,
): Row {
  return clearProposals(entityType, entity, proposal => {
    const baseline = storedLookup
      .listEntityDecisions(entity.id)
      .flatMap(listHeldChanges)
      .concat(listEntityChanges(proposal, storedLookup))
      .find(change => hasSameTarget(change, proposal));
    return baseline !== undefined && getChangeKind(baseline.field).isReached(baseline, entity);
  });
}

/** Returns null while `change` is still proposed as it is. */
function findOutcome(change: Change, {lookup, timestamp}: DecisionContext): ChangeOutcome | null {
  const entity = findEntity(change, lookup);
  if (entity === undefined) {
    return {kind: 'entityRemoved', occurredAt: timestamp};
  }
  if (isChangeApplied(change, entity)) {
    return {kind: 'applied', occurredAt: timestamp, liftedAt: null};
  }
  const proposal = findCurrentProposal(change, lookup);
  if (proposal === undefined) {
    return {kind: 'withdrawn', occurredAt: timestamp};
  }
  return isSameChange(change, proposal) ? null : {kind: 'outdated', occurredAt: timestamp};
}

function listFinalEntries({entries}: Decision, context: DecisionContext): DecisionEntry[] {
  return entries.map(({change, outcome}) => ({
    change,
    outcome: outcome ?? findOutcome(change, context),
  }));
}

/** An edited proposal replaces its entry, and one that is withdrawn or out of scope removes it. */
function listOpenEntries(decision: Decision, context: DecisionContext): DecisionEntry[] {
  const proposals = listChangesInScope(decision, context.lookup);
  return listFinalEntries(decision, context).flatMap(entry => {
    const kind = entry.outcome?.kind;
    if (kind !== undefined && kind !== 'outdated' && kind !== 'withdrawn') {
      return [entry];
    }
    const change = proposals.find(proposal => hasSameKey(proposal, entry.change));
    return change ? [{change, outcome: null}] : [];
  });
}

/** Replaces each record of `rows` that is not a deletion with the result of `updateRecord`. */
function updateRecords<Row extends Entity>(
  rows: Map<string, Row | undefined>,
  updateRecord: (record: Row) => Row,
): IncrementalTask<void> {
  return visitItems(Array.from(rows.values()), record => {
    if (record !== undefined) {
      rows.set(record.id, updateRecord(record));
    }
  });
}

function listAffectedDecisions(
  records: PendingRecords,
  replacedDecisions: readonly Decision[],
  lookup: DecisionLookup,
): Decision[] {
  const entityIds = new Set<string>();
  for (const rows of [records.topics, records.groups, records.clusters]) {
    rows.forEach((_row, id) => entityIds.add(id));
  }
  for (const decision of replacedDecisions.concat(
    Array.from(records.decisions.values()).flatMap(row => row ?? []),
  )) {
    listDecisionEntityIds(decision).forEach(id => entityIds.add(id));
  }
  // A group's decision can take on its topics' changes, and its drafted figures depend on them.
  Array.from(entityIds).forEach(id =>
    lookup.listTopicGroups(id).forEach(group => entityIds.add(group.id)),
  );
  return Array.from(new Set(Array.from(entityIds).flatMap(id => lookup.listEntityDecisions(id))));
}

/**
 * Completes the `records` of one command, so that these invariants hold after it:
 * - No proposal remains that current values have reached or passed.
 * - An accepted or rejected change that was applied, edited, withdrawn or deleted has that outcome.
 * - An open decision has the present values of its proposals, and drafted text that states them.
 *
 * `storedContext.lookup` has the records before the command, and `replacedDecisions` are the stored
 * decisions that the command edits or deletes.
 */
export function* reconcileDecisions(
  records: PendingRecords,
  replacedDecisions: readonly Decision[],
  storedContext: DecisionContext,
): IncrementalTask<void> {
  const {topics, groups, clusters} = records;
  const stored = storedContext.lookup;
  yield* updateRecords(topics, topic =>
    pruneProposalOrigins(clearReachedProposals('topic', topic, stored)),
  );
  yield* updateRecords(groups, group => clearReachedProposals('group', group, stored));
  yield* updateRecords(clusters, cluster => clearReachedProposals('cluster', cluster, stored));

  const lookup = createPendingLookup(stored, records);
  const context = {...storedContext, lookup};
  // `applyDecisionEdit` has drafted these already.
  const writtenDecisions = new Set(records.decisions.values());

  function updateEntries(decision: Decision, entries: DecisionEntry[]): Decision {
    const entityName = findEntityName(decision, lookup) ?? decision.entityName;
    if (
      entityName === decision.entityName &&
      JSON.stringify(entries) === JSON.stringify(decision.entries)
    ) {
      return decision;
    }
    const updatedDecision = {...decision, entityName, entries};
    lookup.setDecision(updatedDecision);
    return updatedDecision;
  }

  function followProposals(decision: Decision): Decision {
    const listEntries = isOpenDecision(decision) ? listOpenEntries : listFinalEntries;
    return updateEntries(decision, listEntries(decision, context));
  }

  function adoptUndecidedProposals(decision: Decision): Decision {
    const request = {storedDecision: decision, link: decision, supersededIds: []};
    return adoptsProposals(decision)
      ? updateEntries(decision, resolveDecisionScope(request, lookup).entries)
      : decision;
  }

  function redraftDecision(decision: Decision): void {
    const redraftedDecision = writtenDecisions.has(decision)
      ? decision
      : redraftText(decision, context);
    if (redraftedDecision !== decision) {
      lookup.setDecision(redraftedDecision);
    }
  }

  yield 0;
  const affectedDecisions = listAffectedDecisions(records, replacedDecisions, lookup);
  const decisions = yield* mapItems(affectedDecisions, followProposals);
  const openDecisions = decisions.filter(isOpenDecision).sort(compareAdoptionOrder);
  yield* visitItems(yield* mapItems(openDecisions, adoptUndecidedProposals), redraftDecision);
}
