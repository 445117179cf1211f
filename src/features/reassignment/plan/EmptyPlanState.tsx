import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type {ReactNode} from 'react';
import type {PlannedMoves} from '../../../domain/reassignment/planClusterMoves';
import type {KafkaPlatform, ReassignmentGoal} from '../../../domain/schemas';
import {listEmptyPlanCaveats} from '../../../presentation/reassignment/emptyPlanText';
import {Button} from '../../../ui/controls/Button';
import {EmptyState} from '../../../ui/layout/EmptyState';

type EmptyPlanStateProps = {
  result: PlannedMoves;
  goal: ReassignmentGoal;
  platform: KafkaPlatform | null;
  onChangeGoal: () => void;
};

export function EmptyPlanState({
  result,
  goal,
  platform,
  onChangeGoal,
}: EmptyPlanStateProps): ReactNode {
  const caveats = listEmptyPlanCaveats(result, goal, platform);
  const isGoalMet = caveats.length === 0;
  return (
    <EmptyState
      icon={isGoalMet ? CircleCheck : Info}
      tone={isGoalMet ? 'low' : 'medium'}
      title="Nothing to move"
      message={isGoalMet ? 'The cluster already meets this goal.' : caveats.join('\n\n')}
    >
      <Button label="Change the goal" onPress={onChangeGoal} />
    </EmptyState>
  );
}
