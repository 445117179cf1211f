import {memo} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import {CLUSTER_ID} from '../../../domain/schemas';
import {formatCount, formatNumber} from '../../../presentation/formatting';
import {showUndoToast} from '../../../records/undoToast';
import {saveClusterSettings} from '../../../store/commands/cluster';
import {useWorkspaceQueries, useWorkspaceStore} from '../../../store/hooks';
import {Button} from '../../../ui/controls/Button';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {ButtonRow} from '../../../ui/layout/ButtonRow';

/** Proposes `brokerCount` for the cluster, alone or with a decision. */
function UnmemoizedGrowthActions({brokerCount}: {brokerCount: number}): ReactNode {
  const navigation = useAppNavigation();
  const store = useWorkspaceStore();
  const isProposed = useWorkspaceQueries().getCluster()?.proposedBrokerCount === brokerCount;
  const countText = formatCount(brokerCount, 'broker');
  const saveAction = useAsyncAction('Could not save', async () => {
    showUndoToast(
      await saveClusterSettings(store, {proposedBrokerCount: brokerCount}),
      `Proposed ${countText}`,
    );
  });
  const decisionAction = useAsyncAction('Could not save', async () => {
    await saveClusterSettings(store, {proposedBrokerCount: brokerCount});
    navigation.navigate('DecisionEditor', {entity: {entityType: 'cluster', entityId: CLUSTER_ID}});
  });
  return (
    <ButtonRow>
      <Button
        label="Log decision"
        variant={isProposed ? 'primary' : 'secondary'}
        isLoading={decisionAction.isPending}
        onPress={decisionAction.runAction}
      />
      {!isProposed && (
        <Button
          label={`Propose ${formatNumber(brokerCount)}`}
          accessibilityLabel={`Propose ${countText}`}
          isLoading={saveAction.isPending}
          onPress={saveAction.runAction}
        />
      )}
    </ButtonRow>
  );
}

export const GrowthActions = memo(UnmemoizedGrowthActions);
