import type {AppNavigation} from '../../../app/routes';
import {findPlanState} from '../../../domain/reassignment/planState';
import {CLUSTER_ID} from '../../../domain/schemas';
import type {WorkspaceQueries} from '../../../store/types';

/** Opens the decision that holds the saved plan, or a new one for it. */
export function openPlanDecision(navigation: AppNavigation, queries: WorkspaceQueries): void {
  const recordId = findPlanState(queries)?.decision?.id;
  navigation.navigate(
    'DecisionEditor',
    recordId === undefined ? {entity: {entityType: 'cluster', entityId: CLUSTER_ID}} : {recordId},
  );
}
