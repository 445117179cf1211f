import {listHeldChanges} from '../../../domain/decisions/decisionStatus';
import {NO_ACCEPTED_PLANS} from '../../../domain/reassignment/acceptedPlans';
import type {Decision, KafkaPlatform} from '../../../domain/schemas';
import {resolvePlatform} from '../../../domain/workspace/platform';
import {listDecisionSteps} from '../../../exporters/runbook/listSteps';
import type {RunbookStep} from '../../../exporters/runbook/types';
import type {WorkspaceTask} from '../../../store/hooks';
import {loadAcceptedPlans} from '../../../store/reassignmentTasks';

export type DecisionStepList = {steps: RunbookStep[]; platform: KafkaPlatform};

/** Planning can take seconds, so it runs only for a decision that moves replicas. */
export function createStepsTask(decision: Decision): WorkspaceTask<DecisionStepList> {
  const movesReplicas = listHeldChanges(decision).some(
    ({field}) => field === 'reassignment' || field === 'replicationFactor',
  );
  return async (store, queries, options) => {
    const data = queries.getResidentData();
    const platform = resolvePlatform({...data, imports: (await store.loadRecords('imports')).data});
    const plans = movesReplicas
      ? await loadAcceptedPlans(store, queries, options)
      : NO_ACCEPTED_PLANS;
    return (
      plans && {
        steps: listDecisionSteps(decision, {data, lookup: queries, platform, plans}),
        platform,
      }
    );
  };
}
