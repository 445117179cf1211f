import Gavel from 'lucide-react-native/icons/gavel';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import {formatCount} from '../../../presentation/formatting';
import {Button} from '../../../ui/controls/Button';
import {EmptyState} from '../../../ui/layout/EmptyState';
import type {UndecidedProposals} from './useUndecidedProposals';

export function NoDecisionsState({
  proposalCount,
  logDecisions,
  isSaving,
}: UndecidedProposals): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={Gavel}
      title="No decisions yet"
      message="Record who accepted or rejected each change. Only accepted changes reach the runbook."
    >
      {proposalCount > 0 && (
        <Button
          label={`Add ${formatCount(proposalCount, 'proposal')} to the log`}
          isLoading={isSaving}
          onPress={logDecisions}
        />
      )}
      <Button
        label="Log decision"
        variant={proposalCount > 0 ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('DecisionEditor')}
      />
    </EmptyState>
  );
}
