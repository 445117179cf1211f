import {useMemo, useState} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../../app/routes';
import {listRacks} from '../../../domain/cluster/brokers';
import {buildChangePlan} from '../../../domain/decisions/changePlan';
import {isRuledOut} from '../../../domain/decisions/changeStatus';
import {DEFAULT_GOAL, listReplicationChanges} from '../../../domain/reassignment/goals';
import type {ReassignmentGoal} from '../../../domain/schemas';
import {formatCount, formatTruncatedList} from '../../../presentation/formatting';
import {ClusterTaskScreen} from '../../../records/ClusterTaskScreen';
import {useWorkspaceQueries, useWorkspaceTask} from '../../../store/hooks';
import {checkPlacement} from '../../../store/reassignmentTasks';
import {Button} from '../../../ui/controls/Button';
import {Header} from '../../../ui/layout/Header';
import {CheckboxRow} from '../../../ui/layout/ListRow';
import {Screen, ScrollContent} from '../../../ui/layout/Screen';
import {CardSection} from '../../../ui/layout/Section';
import {MoveHeader} from '../MoveHeader';
import {PlanFailureState} from '../PlanFailureState';
import {BrokerGoalSection} from './BrokerGoalSection';
import {DiskGoalSection} from './DiskGoalSection';
import {ProposeReplicationRow} from './ProposeReplicationRow';

type GoalViewProps = {initialGoal?: Partial<ReassignmentGoal>; newBrokerCount?: number};

export function GoalView({initialGoal, newBrokerCount}: GoalViewProps): ReactNode {
  const navigation = useAppNavigation();
  const queries = useWorkspaceQueries();
  const check = useWorkspaceTask(checkPlacement);
  const [goal, setGoal] = useState({...DEFAULT_GOAL, ...initialGoal});
  const [includesReplication, setIncludesReplication] = useState(
    goal.replicationChanges.length > 0,
  );
  const platform = check.status === 'done' ? check.value.platform : null;
  const proposedChanges = useMemo(() => {
    const states = buildChangePlan(queries.getResidentData(), queries).filter(
      state => !isRuledOut(state),
    );
    return listReplicationChanges(states, queries, platform);
  }, [queries, platform]);

  if (check.status !== 'done') {
    return (
      <ClusterTaskScreen header={<MoveHeader />} state={check} label="Checking the placement" />
    );
  }
  const {problem} = check.value;
  if (problem !== null) {
    return (
      <Screen header={<Header overline={queries.getWorkspace().name} title="Move partitions" />}>
        <PlanFailureState failure={{kind: 'notReady', problem}} />
      </Screen>
    );
  }

  function changeGoal(fields: Partial<ReassignmentGoal>): void {
    setGoal(current => ({...current, ...fields}));
  }

  function openPlan(): void {
    navigation.navigate('ReassignmentPlan', {
      goal: {...goal, replicationChanges: includesReplication ? proposedChanges : []},
    });
  }

  const brokers = queries.getCluster()?.brokers ?? [];
  const hasRacks = listRacks(brokers).length > 0;
  // Redpanda changes replication and balances leaders itself.
  const isRedpanda = platform === 'redpanda';
  return (
    <Screen header={<MoveHeader />} footer={<Button label="Plan the moves" onPress={openPlan} />}>
      <ScrollContent>
        <BrokerGoalSection
          brokers={brokers}
          goal={goal}
          newBrokerCount={newBrokerCount}
          onChange={changeGoal}
        />
        <DiskGoalSection
          goal={goal}
          diskLimit={queries.getAssumptions().diskLimit}
          onChange={changeGoal}
        />
        {(hasRacks || !isRedpanda) && (
          <CardSection title="Replicas">
            {hasRacks && (
              <CheckboxRow
                title="Repair rack spread"
                description="Moves replicas that share a rack needlessly"
                isChecked={goal.repairsRackSpread}
                onChange={repairsRackSpread => changeGoal({repairsRackSpread})}
              />
            )}
            {!isRedpanda && (
              <CheckboxRow
                title="Balance leaders"
                description="Reorders replicas, which copies nothing"
                isChecked={goal.balancesLeaders}
                onChange={balancesLeaders => changeGoal({balancesLeaders})}
              />
            )}
            {proposedChanges.length > 0 && (
              <CheckboxRow
                title={`Include ${formatCount(proposedChanges.length, 'replication change')}`}
                description={formatTruncatedList(
                  proposedChanges.map(
                    change => `${change.topicName} to ${change.replicationFactor}`,
                  ),
                  2,
                )}
                isChecked={includesReplication}
                onChange={setIncludesReplication}
              />
            )}
            {!isRedpanda && (
              <ProposeReplicationRow onOpenTopic={() => setIncludesReplication(true)} />
            )}
          </CardSection>
        )}
      </ScrollContent>
    </Screen>
  );
}
