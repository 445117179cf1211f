import {useIsFocused} from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import {DEFAULT_GOAL} from '../../../domain/reassignment/goals';
import {isReorderOnly} from '../../../domain/reassignment/planFigures';
import {formatSize} from '../../../presentation/cluster/clusterFormatting';
import {formatCount} from '../../../presentation/formatting';
import {createBrokerChangeChart} from '../../../presentation/reassignment/brokerChangeBars';
import {describePlanFailure} from '../../../presentation/reassignment/failureText';
import {useWorkspaceTask} from '../../../store/hooks';
import type {WorkspaceTask} from '../../../store/hooks';
import {createPlanningTask} from '../../../store/reassignmentTasks';
import type {PlanOutcome} from '../../../store/reassignmentTasks';
import {Text} from '../../../ui/controls/Text';
import {ListRow} from '../../../ui/layout/ListRow';

const planDefaultGoal = createPlanningTask(DEFAULT_GOAL);

const skipPlanning: WorkspaceTask<PlanOutcome> = async () => null;

function describeOutcome(
  outcome: PlanOutcome | null,
  brokerId: number,
): {title: string; description: string} {
  if (outcome?.kind !== 'planned') {
    return {
      title: 'Move partitions',
      description: outcome === null ? 'Planning…' : describePlanFailure(outcome).reason,
    };
  }
  const {partitionCount, copiedBytes} = outcome.figures;
  const bar = createBrokerChangeChart(outcome.plan).bars.find(
    ({label}) => label === String(brokerId),
  );
  if (isReorderOnly(outcome.plan) || bar === undefined || bar.fraction >= bar.backgroundFraction) {
    return {title: 'Move partitions', description: 'Balancing alone frees nothing here'};
  }
  return {
    title: `Move ${formatCount(partitionCount, 'partition')}`,
    description:
      copiedBytes === null
        ? `${bar.valueText} replicas`
        : `Copies ${formatSize(copiedBytes)} · ${bar.valueText}`,
  };
}

/** Previews what balancing does for one broker. It plans only while its screen is in front. */
export function MoveReliefRow({brokerId}: {brokerId: number}): ReactNode {
  const navigation = useAppNavigation();
  const task = useWorkspaceTask(useIsFocused() ? planDefaultGoal : skipPlanning);
  return (
    <ListRow
      icon={ArrowLeftRight}
      {...(task.status === 'failed'
        ? {title: 'Move partitions'}
        : describeOutcome(task.status === 'done' ? task.value : null, brokerId))}
      trailing={
        <Text variant="secondaryStrong" color="accent" isCompact>
          Plan
        </Text>
      }
      onPress={() => navigation.navigate('ReassignmentPlan', {goal: DEFAULT_GOAL})}
    />
  );
}
