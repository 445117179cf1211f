import type {ReactNode} from 'react';
import {useAppNavigation} from '../app/routes';
import type {DecisionLookup} from '../domain/decisions/decisionLookup';
import type {Decision} from '../domain/schemas';
import {CardList, CardNote} from '../ui/layout/Card';
import {Section} from '../ui/layout/Section';
import {DecisionCard} from './DecisionCard';
import {usePagedItems} from './usePagedItems';

type DecisionSectionProps = {
  decisions: readonly Decision[];
  lookup: DecisionLookup;
  onLogDecision: () => void;
};

export function DecisionSection({
  decisions,
  lookup,
  onLogDecision,
}: DecisionSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const {visibleItems, showMoreRow} = usePagedItems(decisions);
  return (
    <Section title="Decisions" action={{label: 'Log decision', onPress: onLogDecision}}>
      {visibleItems.map(decision => (
        <DecisionCard
          key={decision.id}
          decision={decision}
          lookup={lookup}
          hidesEntity
          onPress={() => navigation.navigate('DecisionEditor', {recordId: decision.id})}
        />
      ))}
      {showMoreRow}
      {decisions.length === 0 && (
        <CardList>
          <CardNote text="No decisions yet." />
        </CardList>
      )}
    </Section>
  );
}
