import {buildChangePlan} from '../../domain/decisions/changePlan';
import {
  allowsBulkDisposition,
  applyDecisionEdit,
  createProposedFields,
  markThrottleLifted,
} from '../../domain/decisions/decisionRules';
import type {DecisionEdit} from '../../domain/decisions/decisionRules';
import {listUndecidedEntities} from '../../domain/decisions/decisionScope';
import {createPendingLookup} from '../../domain/decisions/pendingLookup';
import type {Decision, Disposition} from '../../domain/schemas';
import {mapItems} from '../../tasks/passes';
import {runTaskInSlices} from '../../tasks/runTask';
import type {Commit, WorkspaceQueries, WorkspaceStore} from '../types';
import {createDecisionContext} from '../workspace/decisionContext';

function getStoredDecision(queries: WorkspaceQueries, recordId: string): Decision {
  const decision = queries.getDecision(recordId);
  if (!decision) {
    throw new Error(`decision not found: recordId=${recordId}`);
  }
  return decision;
}

/** Creates a decision, or updates the open decision `recordId`. */
export function saveDecision(
  store: WorkspaceStore,
  {recordId, ...edit}: Omit<DecisionEdit, 'storedDecision'> & {recordId?: string},
): Promise<Commit | null> {
  return store.runCommand(context => {
    const storedDecision =
      recordId === undefined ? undefined : getStoredDecision(context.queries, recordId);
    const upserts = applyDecisionEdit({...edit, storedDecision}, createDecisionContext(context));
    return {decisions: {upserts}};
  });
}

/** Creates a proposed decision for each undecided record, so a repeated call changes nothing. */
export function createMissingDecisions(store: WorkspaceStore): Promise<Commit | null> {
  return store.runCommand(async commandContext => {
    const {queries} = commandContext;
    const lookup = createPendingLookup(queries, {});
    const context = {...createDecisionContext(commandContext), lookup};
    const plan = buildChangePlan(queries.getResidentData(), queries);
    const createDecisions = mapItems(listUndecidedEntities(plan, queries), link => {
      const [decision] = applyDecisionEdit({fields: createProposedFields(link, lookup)}, context);
      lookup.setDecision(decision);
      return decision;
    });
    return {decisions: {upserts: await runTaskInSlices(createDecisions)}};
  });
}

export type DispositionUpdate = {
  recordIds: readonly string[];
  disposition: Disposition;
  /** Null keeps the owner of each decision. */
  owner: string | null;
};

/**
 * Updates all the decisions among `recordIds` that allow it, or none if one of them would lack an
 * owner. It supersedes nothing.
 */
export function saveDispositions(
  store: WorkspaceStore,
  {recordIds, disposition, owner}: DispositionUpdate,
): Promise<Commit | null> {
  return store.runCommand(async commandContext => {
    const {queries} = commandContext;
    const lookup = createPendingLookup(queries, {});
    const context = {...createDecisionContext(commandContext), lookup};
    const storedDecisions = recordIds
      .flatMap(recordId => queries.getDecision(recordId) ?? [])
      .filter(decision => allowsBulkDisposition(decision, disposition));
    const updateDecisions = mapItems(storedDecisions, storedDecision => {
      const fields = {...storedDecision, disposition, owner: owner ?? storedDecision.owner};
      const [decision] = applyDecisionEdit({storedDecision, fields}, context);
      lookup.setDecision(decision);
      return decision;
    });
    return {decisions: {upserts: await runTaskInSlices(updateDecisions)}};
  });
}

/** Removes the step that lifts the decision's throttle from the runbook. */
export function saveLiftedThrottle(
  store: WorkspaceStore,
  recordId: string,
): Promise<Commit | null> {
  return store.runCommand(({queries, timestamp}) => {
    const decision = getStoredDecision(queries, recordId);
    return {decisions: {upserts: [markThrottleLifted(decision, timestamp)]}};
  });
}

export function deleteDecision(store: WorkspaceStore, recordId: string): Promise<Commit | null> {
  return store.runCommand(() => ({decisions: {deletedIds: [recordId]}}));
}
