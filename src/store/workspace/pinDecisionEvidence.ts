import {listDecisionEntityIds} from '../../domain/decisions/decisionLookup';
import type {RecordChanges} from '../../domain/workspace/workspaceData';
import type {CommandContext} from '../types';

/** Adds to `changes` the pinning of the evidence of each record on which it logs or makes a decision. */
export async function pinDecisionEvidence(
  changes: RecordChanges,
  {queries, loadRecords}: CommandContext,
): Promise<RecordChanges> {
  const entityIds = (changes.decisions?.upserts ?? [])
    .filter(({id, disposition, entityId}) => {
      const storedDecision = queries.getDecision(id);
      return storedDecision?.disposition !== disposition || storedDecision.entityId !== entityId;
    })
    .flatMap(listDecisionEntityIds);
  if (entityIds.length === 0) {
    return changes;
  }
  const {upserts = [], deletedIds = []} = changes.evidence ?? {};
  const pinnedEvidence = (await loadRecords('evidence', entityIds))
    .filter(entry => !entry.isPinned && !deletedIds.includes(entry.id))
    .map(entry => ({...entry, isPinned: true}));
  return {...changes, evidence: {upserts: upserts.concat(pinnedEvidence), deletedIds}};
}
