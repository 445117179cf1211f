import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import type {ScreenProps} from '../../../app/routes';
import {ClusterTaskScreen} from '../../../records/ClusterTaskScreen';
import {useWorkspaceTask} from '../../../store/hooks';
import {createPlanningTask} from '../../../store/reassignmentTasks';
import {Screen} from '../../../ui/layout/Screen';
import {MoveHeader} from '../MoveHeader';
import {PlanFailureState} from '../PlanFailureState';
import {DraftPlanView} from './DraftPlanView';
import {EmptyPlanState} from './EmptyPlanState';
import {useSavePlan} from './useSavePlan';

/** Plans the goal of `route`, and shows the result. */
export function ReassignmentPlanScreen({route}: ScreenProps<'ReassignmentPlan'>): ReactNode {
  const {goal} = route.params;
  const navigation = useAppNavigation();
  const state = useWorkspaceTask(useMemo(() => createPlanningTask(goal), [goal]));
  const {savePlan, isSaving} = useSavePlan(goal);
  const header = <MoveHeader goal={goal} />;

  function changeGoal(): void {
    navigation.popTo('MovePartitions', {goal});
  }

  if (state.status !== 'done') {
    return (
      <ClusterTaskScreen
        header={header}
        state={state}
        label={isSaving ? 'Saving' : 'Planning the moves'}
        onCancel={navigation.goBack}
      />
    );
  }
  const outcome = state.value;
  if (outcome.kind === 'planned' && outcome.plan.batches.length > 0) {
    return (
      <DraftPlanView
        plan={outcome.plan}
        figures={outcome.figures}
        goal={goal}
        isSaving={isSaving}
        onSave={savePlan}
      />
    );
  }
  return (
    <Screen header={header}>
      {outcome.kind === 'planned' ? (
        <EmptyPlanState
          result={outcome}
          goal={goal}
          platform={outcome.platform}
          onChangeGoal={changeGoal}
        />
      ) : (
        <PlanFailureState failure={outcome} onChangeGoal={changeGoal} />
      )}
    </Screen>
  );
}
