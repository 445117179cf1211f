import {useMemo} from 'react';
import type {Evidence} from '../domain/schemas';
import {sortEvidenceNewestFirst} from '../domain/workspace/evidenceRetention';
import {formatCount} from '../presentation/formatting';
import {useOnDemandRecords} from '../store/hooks';
import type {OnDemandRecords} from '../store/hooks';

type EntityEvidence = {
  /** Newest first. */
  entries: Evidence[];
  /** True when the entity is known to have no evidence. */
  isEmpty: boolean;
  /** User-visible cause of missing entries. */
  problemText: string | null;
};

function describeProblem({
  status,
  unreadableRecordCount,
}: OnDemandRecords<'evidence'>): string | null {
  if (status === 'failed') {
    return 'The evidence could not be loaded. Open this screen again to retry.';
  }
  return unreadableRecordCount > 0
    ? `${formatCount(unreadableRecordCount, 'stored entry', 'stored entries')} cannot be read.`
    : null;
}

/** A record that is not saved yet has no `entityId`, and no evidence. */
export function useEvidence(entityId = ''): EntityEvidence {
  const evidence = useOnDemandRecords('evidence', entityId);
  const entries = useMemo(() => sortEvidenceNewestFirst(evidence.data), [evidence.data]);
  const isEmpty =
    evidence.status === 'loaded' && entries.length + evidence.unreadableRecordCount === 0;
  return {entries, isEmpty, problemText: describeProblem(evidence)};
}
