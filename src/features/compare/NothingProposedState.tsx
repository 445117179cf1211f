import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import type {ReactNode} from 'react';
import {openTab, useAppNavigation} from '../../app/routes';
import {Button} from '../../ui/controls/Button';
import {EmptyState} from '../../ui/layout/EmptyState';

export function NothingProposedState(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon={GitCompareArrows}
      title="Nothing proposed"
      message="Propose a change to a topic or a group, and see its effect on risk, drain time and disk here."
    >
      <Button label="Propose capacity" onPress={() => navigation.navigate('BulkProposal')} />
      <Button
        label="Plan a recovery"
        variant="secondary"
        onPress={() => openTab(navigation, {screen: 'Recovery'})}
      />
    </EmptyState>
  );
}
