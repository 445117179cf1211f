import type {ReactNode} from 'react';
import type {ScreenProps} from '../../app/routes';
import {useWorkspaceQueries} from '../../store/hooks';
import {GoalView} from './goal/GoalView';
import {SavedPlanView} from './plan/SavedPlanView';

/** Shows the saved plan, unless there is none or `route` asks for a new one. */
export function MovePartitionsScreen({route}: ScreenProps<'MovePartitions'>): ReactNode {
  const cluster = useWorkspaceQueries().getCluster();
  if (cluster?.proposedReassignment && route.params === undefined) {
    return <SavedPlanView cluster={cluster} proposal={cluster.proposedReassignment} />;
  }
  return (
    <GoalView initialGoal={route.params?.goal} newBrokerCount={route.params?.newBrokerCount} />
  );
}
