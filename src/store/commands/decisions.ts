import {createDecision, updateDecision} from '../../domain/decisions/decisionRules';
import type {DecisionFields} from '../../domain/decisions/decisionRules';
import {isOpenDecision} from '../../domain/decisions/decisionStatus';
import {listUndecidedFindings} from '../../domain/decisions/undecidedFindings';
import type {Disposition} from '../../domain/schemas';
import {draftFindingDecision} from '../../presentation/decisions/decisionDraft';
import type {Commit, WorkspaceStore} from '../types';

/** Creates a decision, or updates the open decision `recordId`. */
export function saveDecision(
  store: WorkspaceStore,
  {recordId, fields}: {recordId?: string; fields: DecisionFields},
): Promise<Commit | null> {
  return store.runCommand(context => {
    const {queries, timestamp} = context;
    if (recordId === undefined) {
      const decision = createDecision(queries.getWorkspace().id, fields, queries, context);
      return {decisions: {upserts: [decision]}};
    }
    const storedDecision = queries.getDecision(recordId);
    if (!storedDecision) {
      throw new Error(`decision not found: recordId=${recordId}`);
    }
    return {decisions: {upserts: [updateDecision(storedDecision, fields, queries, timestamp)]}};
  });
}

/** Creates a proposed decision for each undecided record, so a repeated call changes nothing. */
export function createMissingDecisions(store: WorkspaceStore): Promise<Commit | null> {
  return store.runCommand(context => {
    const {queries} = context;
    const assumptions = queries.getAssumptions();
    const upserts = listUndecidedFindings(queries.listReviewFindings(), queries).map(finding => {
      const fields = draftFindingDecision(finding, queries, assumptions);
      return createDecision(assumptions.workspaceId, fields, queries, context);
    });
    return {decisions: {upserts}};
  });
}

export type DispositionUpdate = {
  recordIds: readonly string[];
  disposition: Disposition;
  /** Null keeps the owner of each decision. */
  owner: string | null;
};

/** Updates all the open decisions among `recordIds`, or none if one of them would lack an owner. */
export function saveDispositions(
  store: WorkspaceStore,
  {recordIds, disposition, owner}: DispositionUpdate,
): Promise<Commit | null> {
  return store.runCommand(({queries, timestamp}) => {
    const upserts = recordIds
      .map(recordId => queries.getDecision(recordId))
      .filter(decision => decision !== undefined)
      .filter(isOpenDecision)
      .map(decision => {
        const fields: DecisionFields = {
          title: decision.title,
          rationale: decision.rationale,
          entityType: decision.entityType,
          entityId: decision.entityId,
          disposition,
          owner: owner ?? decision.owner,
        };
        return updateDecision(decision, fields, queries, timestamp);
      });
    return {decisions: {upserts}};
  });
}

export function deleteDecision(store: WorkspaceStore, recordId: string): Promise<Commit | null> {
  return store.runCommand(() => ({decisions: {deletedIds: [recordId]}}));
}
