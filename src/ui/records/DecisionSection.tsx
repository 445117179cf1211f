import type {ReactNode} from 'react';
import type {Decision} from '../../domain/schemas';
import {useAppNavigation} from '../../navigation/routes';
import {CardList, CardNote} from '../Card';
import {DispositionBadge} from '../DispositionBadge';
import {ListRow} from '../ListRow';
import {Section} from '../Section';
import {usePagedItems} from './usePagedItems';

type DecisionSectionProps = {decisions: readonly Decision[]; onLogDecision: () => void};

export function DecisionSection({decisions, onLogDecision}: DecisionSectionProps): ReactNode {
  const navigation = useAppNavigation();
  const {visibleItems, showMoreRow} = usePagedItems(decisions);
  return (
    <Section title="Decisions" action={{label: 'Log decision', onPress: onLogDecision}}>
      <CardList>
        {visibleItems.map(decision => (
          <ListRow
            key={decision.id}
            title={decision.title}
            description={decision.owner || 'Needs an owner'}
            trailing={<DispositionBadge disposition={decision.disposition} />}
            onPress={() => navigation.navigate('DecisionEditor', {recordId: decision.id})}
          />
        ))}
        {showMoreRow}
        {decisions.length === 0 && <CardNote text="No decisions yet." />}
      </CardList>
    </Section>
  );
}
