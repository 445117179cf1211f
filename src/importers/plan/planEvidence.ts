import {MAX_EVIDENCE_LENGTH} from '../../domain/limits';
import type {EntityType, Evidence} from '../../domain/schemas';
import {truncateText} from '../../domain/text';
import type {Draft, PlanContext} from './types';

/** Returns one entry for each record that the input added or changed, unless it is stored. */
export function planEvidence(
  drafts: readonly Draft<{id: string}>[],
  entityType: EntityType,
  storedEvidence: readonly Evidence[],
  {options: {fileName}, timestamp, createId}: PlanContext,
): Evidence[] {
  const storedKeys = new Set(
    storedEvidence
      .filter(entry => entry.entityType === entityType && entry.sourceFile === fileName)
      .map(entry => `${entry.entityId}\n${entry.text}`),
  );
  const entries: Evidence[] = [];
  drafts.forEach(({record, stored, sourceText}) => {
    if (sourceText === null) {
      return;
    }
    const text = truncateText(sourceText, MAX_EVIDENCE_LENGTH);
    if (stored === undefined || !storedKeys.has(`${record.id}\n${text}`)) {
      entries.push({
        id: createId(),
        entityType,
        entityId: record.id,
        text,
        sourceFile: fileName,
        addedAt: timestamp,
      });
    }
  });
  return entries;
}
