import {MAX_EVIDENCE_LENGTH} from '../../domain/limits';
import type {EntityType, Evidence} from '../../domain/schemas';
import {truncateText} from '../../domain/text';
import type {Draft, PlanContext} from './types';

/** Returns one entry for each record that the input added or changed. */
export function planEvidence(
  drafts: readonly Draft<{id: string}>[],
  entityType: EntityType,

  {options: {fileName}, timestamp, createId}: PlanContext,
): Evidence[] {
  return drafts.flatMap(({record, sourceText}) =>
    sourceText === null
      ? []
      : {
          id: createId(),
          entityType,
          entityId: record.id,
          text: truncateText(sourceText, MAX_EVIDENCE_LENGTH),
          sourceFile: fileName,
          addedAt: timestamp,
          isPinned: false,
        },
  );
}
