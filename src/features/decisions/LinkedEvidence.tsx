import type {ReactNode} from 'react';
import {formatNumber} from '../../domain/formatting';
import type {Evidence} from '../../domain/schemas';
import {CardList, CardNote} from '../../ui/Card';
import {EvidenceItem} from '../../ui/records/EvidenceItem';
import {usePagedItems} from '../../ui/records/usePagedItems';
import {Section} from '../../ui/Section';

const INITIAL_ENTRY_COUNT = 3;

/** The read-only evidence of a decision's topic or group. */
export function LinkedEvidence({evidence}: {evidence: readonly Evidence[]}): ReactNode {
  const {visibleItems, showMoreRow} = usePagedItems(evidence, INITIAL_ENTRY_COUNT);
  return (
    <Section
      title={evidence.length > 1 ? `Evidence · ${formatNumber(evidence.length)}` : 'Evidence'}
    >
      <CardList>
        {evidence.length === 0 && <CardNote text="No evidence attached." />}
        {visibleItems.map(entry => (
          <EvidenceItem key={entry.id} evidence={entry} />
        ))}
        {showMoreRow}
      </CardList>
    </Section>
  );
}
