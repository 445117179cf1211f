import {getChangeState} from '../decisions/changeStatus';
import type {ChangeState} from '../decisions/changeStatus';
import type {DecisionLookup} from '../decisions/decisionLookup';
import {listEntityChanges} from '../decisions/entityChanges';
import {CLUSTER_ID} from '../schemas';

/** Returns the status of the saved plan, or null without one. */
export function findPlanState(lookup: DecisionLookup): ChangeState | null {
  const change = listEntityChanges({entityType: 'cluster', entityId: CLUSTER_ID}, lookup).find(
    ({field}) => field === 'reassignment',
  );
  return change ? getChangeState(change, lookup) : null;
}
