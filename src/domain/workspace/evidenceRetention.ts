import {groupByKey} from '../groupByKey';
import type {Evidence} from '../schemas';
import {compareCodeUnits} from '../text';
import type {TableChanges} from './workspaceData';

/** A record keeps the unpinned evidence of this many imports. Each import adds at most one entry. */
const RETAINED_IMPORT_COUNT = 5;

export function sortEvidenceNewestFirst(evidence: readonly Evidence[]): Evidence[] {
  return evidence
    .slice()
    .sort(
      (left, right) =>
        compareCodeUnits(right.addedAt, left.addedAt) || compareCodeUnits(right.id, left.id),
    );
}

/** Adds each of `importedEvidence` that is not stored yet, and deletes the entries that it displaces. */
export function addImportedEvidence(
  importedEvidence: readonly Evidence[],
  storedEvidence: readonly Evidence[],
): TableChanges<Evidence> {
  const storedByEntityId = groupByKey(storedEvidence, entry => entry.entityId);
  const upserts = importedEvidence.filter(
    ({entityId, text, sourceFile}) =>
      !storedByEntityId
        .get(entityId)
        ?.some(entry => entry.text === text && entry.sourceFile === sourceFile),
  );
  const deletedIds = upserts.flatMap(({entityId}) => {
    const unpinnedEntries = storedByEntityId.get(entityId)?.filter(entry => !entry.isPinned) ?? [];
    return sortEvidenceNewestFirst(unpinnedEntries)
      .slice(RETAINED_IMPORT_COUNT - 1)
      .map(entry => entry.id);
  });
  return {upserts, deletedIds};
}
