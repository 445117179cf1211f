import Gavel from 'lucide-react-native/icons/gavel';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import type {ScreenProps} from '../../../app/routes';
import {isOpenDecision} from '../../../domain/decisions/decisionStatus';
import {useWorkspaceQueries} from '../../../store/hooks';
import {Button} from '../../../ui/controls/Button';
import {EmptyState} from '../../../ui/layout/EmptyState';
import {Header} from '../../../ui/layout/Header';
import {Screen} from '../../../ui/layout/Screen';
import {DecisionForm} from './DecisionForm';
import {FinalDecisionView} from './FinalDecisionView';

export function DecisionEditorScreen({route}: ScreenProps<'DecisionEditor'>): ReactNode {
  const navigation = useAppNavigation();
  const queries = useWorkspaceQueries();
  const recordId = route.params?.recordId;

  if (recordId === undefined) {
    const {entity, supersededId, draft} = route.params ?? {};
    return (
      <DecisionForm
        key={entity?.entityId}
        initialLink={entity}
        initialText={draft}
        supersededId={supersededId}
        queries={queries}
      />
    );
  }

  const decision = queries.getDecision(recordId);
  if (!decision) {
    return (
      <Screen header={<Header title="Decision" />}>
        <EmptyState
          icon={Gavel}
          tone="neutral"
          title="This decision was deleted"
          message="It is no longer in the log."
        >
          <Button label="Go back" variant="secondary" onPress={navigation.goBack} />
        </EmptyState>
      </Screen>
    );
  }
  return isOpenDecision(decision) ? (
    <DecisionForm key={decision.id} storedDecision={decision} queries={queries} />
  ) : (
    <FinalDecisionView decision={decision} queries={queries} />
  );
}
