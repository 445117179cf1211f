import {DEFAULT_GOAL} from '../../src/domain/reassignment/goals';
import {createExportSource} from '../../src/exporters/exportSource';
import {listSteps} from '../../src/exporters/runbook/listSteps';
import {saveReassignmentPlan} from '../../src/store/commands/reassignment';
import {createPlanningTask} from '../../src/store/reassignmentTasks';
import {TEST_TIMESTAMP} from './builders';
import {readWorkspaceData} from './testWorkspace';

/** Plans only what `goalFields` ask for, and saves that with a throttle of 50 MB/s. */
export async function proposePlan(store, goalFields) {
  const goal = {...DEFAULT_GOAL, diskGoal: 'none', balancesLeaders: false, ...goalFields};
  const {plan} = await createPlanningTask(goal)(store, store.getQueries(), {});
  return saveReassignmentPlan(store, plan, goal, 50);
}

export async function readRunbookSteps(store) {
  const source = createExportSource(await readWorkspaceData(store), TEST_TIMESTAMP);
  return listSteps(source.changes, source);
}
