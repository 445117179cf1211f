import type {ReactNode} from 'react';
import type {ReassignmentGoal} from '../../domain/schemas';
import {describeGoal} from '../../presentation/reassignment/goalText';
import {Header} from '../../ui/layout/Header';

export function MoveHeader({
  goal,
  children,
}: {
  goal?: ReassignmentGoal;
  children?: ReactNode;
}): ReactNode {
  return (
    <Header overline={goal ? describeGoal(goal) : 'Choose a goal'} title="Move partitions">
      {children}
    </Header>
  );
}
