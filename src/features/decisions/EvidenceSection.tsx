import {useState} from 'react';
import type {ReactNode} from 'react';
import {formatNumber} from '../../domain/formatting';
import type {Evidence} from '../../domain/schemas';
import {Button} from '../../ui/Button';
import {CardList} from '../../ui/Card';
import {RowContent} from '../../ui/ListRow';
import {EvidenceItem} from '../../ui/records/EvidenceItem';
import {Section} from '../../ui/Section';

const INITIAL_ENTRY_COUNT = 3;
const PAGE_SIZE = 20;

export function EvidenceSection({evidence}: {evidence: readonly Evidence[]}): ReactNode {
  const [visibleCount, setVisibleCount] = useState(INITIAL_ENTRY_COUNT);
  return (
    <Section
      title={evidence.length > 1 ? `Evidence · ${formatNumber(evidence.length)}` : 'Evidence'}
    >
      <CardList>
        {evidence.length === 0 && <RowContent title="No evidence attached" color="muted" />}
        {evidence.slice(0, visibleCount).map(entry => (
          <EvidenceItem key={entry.id} evidence={entry} />
        ))}
        {evidence.length > visibleCount && (
          <Button
            label="Show older evidence"
            variant="text"
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        )}
      </CardList>
    </Section>
  );
}
