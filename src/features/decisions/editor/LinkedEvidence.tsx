import type {ReactNode} from 'react';
import {formatNumber} from '../../../presentation/formatting';
import {EvidenceItem} from '../../../records/EvidenceItem';
import {useEvidence} from '../../../records/useEvidence';
import {usePagedItems} from '../../../records/usePagedItems';
import {CardNote} from '../../../ui/layout/Card';
import {CardSection} from '../../../ui/layout/Section';

const INITIAL_ENTRY_COUNT = 3;

/** The read-only evidence of a decision's topic or group. */
export function LinkedEvidence({entityId}: {entityId: string}): ReactNode {
  const {entries, problemText} = useEvidence(entityId);
  const {visibleItems, showMoreRow} = usePagedItems(entries, INITIAL_ENTRY_COUNT);
  if (entries.length === 0 && problemText === null) {
    return null;
  }
  return (
    <CardSection
      title={entries.length > 1 ? `Evidence · ${formatNumber(entries.length)}` : 'Evidence'}
    >
      {problemText !== null && <CardNote text={problemText} />}
      {visibleItems.map(entry => (
        <EvidenceItem key={entry.id} evidence={entry} />
      ))}
      {showMoreRow}
    </CardSection>
  );
}
