import Gauge from 'lucide-react-native/icons/gauge';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import {estimateDuration} from '../../../domain/reassignment/duration';
import {findPlanState} from '../../../domain/reassignment/planState';
import {findConflictingPlatform} from '../../../domain/reassignment/proposal';
import {getEffectiveThrottle} from '../../../domain/reassignment/throttle';
import type {Cluster, ReassignmentProposal} from '../../../domain/schemas';
import {formatNumber} from '../../../presentation/formatting';
import {describePlanStatus} from '../../../presentation/reassignment/statusText';
import {ClusterTaskScreen} from '../../../records/ClusterTaskScreen';
import {showUndoToast} from '../../../records/undoToast';
import {withdrawReassignmentPlan} from '../../../store/commands/reassignment';
import {useWorkspaceQueries, useWorkspaceStore, useWorkspaceTask} from '../../../store/hooks';
import {loadSavedPlan} from '../../../store/reassignmentTasks';
import {usePlatform} from '../../../store/usePlatform';
import {Button, IconButton} from '../../../ui/controls/Button';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {Banner} from '../../../ui/layout/Banner';
import {ButtonRow} from '../../../ui/layout/ButtonRow';
import {ListRow, RowContent} from '../../../ui/layout/ListRow';
import {Screen, ScrollContent} from '../../../ui/layout/Screen';
import {useConfirmation} from '../../../ui/overlays/ConfirmationProvider';
import {MoveHeader} from '../MoveHeader';
import {BatchesCard} from './BatchesCard';
import {PlanCard} from './PlanCard';
import {openPlanDecision} from './planDecision';
import {UnacceptedChanges} from './UnacceptedChanges';

type SavedPlanViewProps = {cluster: Cluster; proposal: ReassignmentProposal};

export function SavedPlanView({cluster, proposal}: SavedPlanViewProps): ReactNode {
  const navigation = useAppNavigation();
  const store = useWorkspaceStore();
  const queries = useWorkspaceQueries();
  const platform = usePlatform();
  const requestConfirmation = useConfirmation();
  const task = useWorkspaceTask(loadSavedPlan);
  const {runAction: withdrawPlan} = useAsyncAction('Could not withdraw the plan', async () =>
    showUndoToast(await withdrawReassignmentPlan(store), 'Plan withdrawn'),
  );
  const {goal, throttleMBps, isReorderOnly} = proposal.summary;
  const header = (
    <MoveHeader goal={goal} isReorderOnly={isReorderOnly}>
      <IconButton icon={Share} label="Export" onPress={() => navigation.navigate('Export')} />
    </MoveHeader>
  );
  if (task.status !== 'done') {
    return <ClusterTaskScreen header={header} state={task} label="Opening the plan" />;
  }

  const {plan, figures} = task.value;
  const state = findPlanState(queries);
  const isOutdated = plan === null || state?.blocker === 'planOutdated';
  const duration = estimateDuration(
    figures.batchTransfers,
    getEffectiveThrottle(cluster, throttleMBps),
  );

  function planAgain(): void {
    const addedBrokers = goal.addedBrokers.filter(
      ({id}) => !cluster.brokers.some(broker => broker.id === id),
    );
    navigation.navigate('MovePartitions', {goal: {...goal, addedBrokers}});
  }

  function confirmWithdrawal(): void {
    requestConfirmation({
      title: 'Withdraw this plan?',
      message: 'Its commands and rollback files leave the runbook. The cluster stays as it is.',
      actions: [{label: 'Withdraw plan', variant: 'danger', onPress: withdrawPlan}],
    });
  }

  const footer = (
    <ButtonRow>
      <Button label="Withdraw" variant="neutral" onPress={confirmWithdrawal} />
      {isOutdated ? (
        <Button label="Plan again" onPress={planAgain} />
      ) : (
        <Button
          label={state?.decision ? 'Open decision' : 'Log decision'}
          onPress={() => openPlanDecision(navigation, queries)}
        />
      )}
    </ButtonRow>
  );
  return (
    <Screen header={header} footer={footer}>
      <ScrollContent>
        {plan === null || state === null ? (
          <Banner
            tone="critical"
            title="The saved batches cannot be read"
            message="The runbook has no commands for this plan. Plan again."
          />
        ) : (
          <>
            <Banner
              {...describePlanStatus(state, proposal, findConflictingPlatform(goal, platform))}
            />
            {state.blocker === 'replicationNotAccepted' && (
              <UnacceptedChanges goal={goal} queries={queries} />
            )}
            <PlanCard
              plan={plan}
              goal={goal}
              figures={figures}
              duration={duration}
              isOutdated={isOutdated}
            />
            <BatchesCard plan={plan} duration={duration} statuses={proposal.batchStatuses}>
              {!isReorderOnly && (
                <RowContent
                  icon={Gauge}
                  title="Throttle"
                  description={`${formatNumber(throttleMBps)} MB/s per broker`}
                />
              )}
              {!isOutdated && (
                <ListRow
                  icon={RefreshCw}
                  title="Plan again"
                  description={
                    isReorderOnly ? 'With another goal' : 'With another goal or throttle'
                  }
                  onPress={planAgain}
                />
              )}
            </BatchesCard>
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
