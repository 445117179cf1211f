import type {EntityType, Evidence} from '../../domain/schemas';
import type {CreationContext, TableChanges} from '../../domain/workspace/workspaceData';

/** The evidence that the user added to and removed from one record in its editor. */
export type EvidenceEdits = {added: Pick<Evidence, 'text' | 'sourceFile'>[]; removedIds: string[]};

export function buildEvidenceChanges(
  entityType: EntityType,
  entityId: string,
  edits: EvidenceEdits | undefined,
  {timestamp, createId}: CreationContext,
): TableChanges<Evidence> {
  return {
    upserts: edits?.added.map(({text, sourceFile}) => ({
      id: createId(),
      entityType,
      entityId,
      text,
      sourceFile,
      addedAt: timestamp,
      isPinned: true,
    })),
    deletedIds: edits?.removedIds,
  };
}
