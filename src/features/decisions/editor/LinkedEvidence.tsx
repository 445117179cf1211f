import type {ReactNode} from 'react';
import type {Evidence} from '../../../domain/schemas';
import {formatNumber} from '../../../presentation/formatting';
import {EvidenceItem} from '../../../records/EvidenceItem';
import {usePagedItems} from '../../../records/usePagedItems';
import {CardList, CardNote} from '../../../ui/layout/Card';
import {Section} from '../../../ui/layout/Section';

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
