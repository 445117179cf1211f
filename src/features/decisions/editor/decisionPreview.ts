import {z} from 'zod';
import {decisionFieldsSchema, findDraftedText} from '../../../domain/decisions/decisionRules';
import type {DraftedText} from '../../../domain/decisions/decisionRules';
import {resolveDecisionScope} from '../../../domain/decisions/decisionScope';
import type {DecisionScope, ScopeRequest} from '../../../domain/decisions/decisionScope';
import {createTextDrafter} from '../../../presentation/decisions/decisionDraft';
import type {WorkspaceQueries} from '../../../store/types';

export const decisionFormSchema = decisionFieldsSchema.safeExtend({
  supersededIds: z.array(z.string()),
});
export type DecisionFormValues = z.infer<typeof decisionFormSchema>;

export type DecisionPreview = Pick<DecisionScope, 'entries' | 'conflicts'> & {
  /** Null when the app drafts nothing: there is no entity, or only past changes. */
  draft: DraftedText | null;
};

/** Returns what a save would store for `request`. */
export function previewDecision(request: ScopeRequest, queries: WorkspaceQueries): DecisionPreview {
  const scope = resolveDecisionScope(request, queries);
  const context = {lookup: queries, draftText: createTextDrafter(queries.getAssumptions())};
  return {...scope, draft: findDraftedText(request.link, scope.entries, context)};
}
