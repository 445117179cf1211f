import type {DecisionContext} from '../../domain/decisions/decisionRules';
import {reconcileDecisions} from '../../domain/decisions/reconcileDecisions';
import {TABLE_SCHEMAS} from '../../domain/workspace/tables';
import {createTextDrafter} from '../../presentation/decisions/decisionDraft';
import type {IncrementalTask} from '../../tasks/runTask';
import type {CommandContext} from '../types';
import type {ResolvedChanges} from './resolveChanges';

export function createDecisionContext({
  queries,
  timestamp,
  createId,
}: CommandContext): DecisionContext {
  return {
    timestamp,
    createId,
    workspaceId: queries.getWorkspace().id,
    lookup: queries,
    draftText: createTextDrafter(queries.getAssumptions()),
  };
}

/** Adds to `changes` what one command implies for proposals and decisions. */
export function* addDecisionUpdates(
  {records}: ResolvedChanges,
  context: CommandContext,
): IncrementalTask<void> {
  const replacedDecisions = Array.from(records.decisions.keys()).flatMap(
    id => context.queries.getDecision(id) ?? [],
  );
  const validatedDecisions = new Set(records.decisions.values());
  yield* reconcileDecisions(records, replacedDecisions, createDecisionContext(context));
  // Redrafting follows `resolveChanges`, and one invalid row would make the workspace read-only.
  records.decisions.forEach((decision, id) => {
    if (!validatedDecisions.has(decision)) {
      records.decisions.set(id, TABLE_SCHEMAS.decisions.parse(decision));
    }
  });
}
