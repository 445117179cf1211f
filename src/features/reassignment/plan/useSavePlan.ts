import {useAppNavigation} from '../../../app/routes';
import type {ReassignmentGoal, WorkspacePlan} from '../../../domain/schemas';
import {showUndoToast} from '../../../records/undoToast';
import {saveReassignmentPlan} from '../../../store/commands/reassignment';
import {useWorkspaceStore} from '../../../store/hooks';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {useConfirmation} from '../../../ui/overlays/ConfirmationProvider';
import {openPlanDecision} from './planDecision';

export type SaveRequest = {plan: WorkspacePlan; throttleMBps: number; opensDecision: boolean};

/** Saves a plan for `goal` and shows it. Replacing a saved plan needs a confirmation. */
export function useSavePlan(goal: ReassignmentGoal): {
  savePlan: (request: SaveRequest) => void;
  isSaving: boolean;
} {
  const navigation = useAppNavigation();
  const store = useWorkspaceStore();
  const requestConfirmation = useConfirmation();

  const {runAction, isPending} = useAsyncAction(
    'Could not save the plan',
    async ({plan, throttleMBps, opensDecision}: SaveRequest) => {
      const commit = await saveReassignmentPlan(store, plan, goal, throttleMBps);
      showUndoToast(commit, 'Saved as proposed');
      if (navigation.isFocused()) {
        navigation.popTo('MovePartitions', undefined);
        if (opensDecision) {
          openPlanDecision(navigation, store.getQueries());
        }
      }
    },
  );

  function savePlan(request: SaveRequest): void {
    if (!store.getQueries().getCluster()?.proposedReassignment) {
      runAction(request);
      return;
    }
    requestConfirmation({
      title: 'Replace the saved plan?',
      message: 'A workspace has one plan. The new one needs its own accepted decision.',
      actions: [{label: 'Replace', variant: 'danger', onPress: () => runAction(request)}],
    });
  }

  return {savePlan, isSaving: isPending};
}
