import type {ReactNode} from 'react';
import type {ReassignmentGoal} from '../../domain/schemas';
import {describeGoal, LEADER_GOAL_TEXT} from '../../presentation/reassignment/goalText';
import {Header} from '../../ui/layout/Header';

type MoveHeaderProps = {goal?: ReassignmentGoal; isReorderOnly?: boolean; children?: ReactNode};

export function MoveHeader({goal, isReorderOnly = false, children}: MoveHeaderProps): ReactNode {
  const goalText = goal ? describeGoal(goal) : 'Choose a goal';
  return (
    <Header overline={isReorderOnly ? LEADER_GOAL_TEXT : goalText} title="Move partitions">
      {children}
    </Header>
  );
}
