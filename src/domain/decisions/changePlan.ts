import type {ChangedEntityType} from '../schemas';
import {compareCodeUnits} from '../text';
import type {ResidentData} from '../workspace/workspaceData';
import {getChangeState} from './changeStatus';
import type {ChangeState} from './changeStatus';
import {createDecisionLookup} from './decisionLookup';
import type {DecisionLookup} from './decisionLookup';
import {getEntityName} from './entities';
import type {Entity} from './entities';
import {listChanges} from './entityChanges';

/** Returns the state of every proposed change: the cluster's, then topics and groups by name. */
export function buildChangePlan(
  data: ResidentData,
  lookup: DecisionLookup = createDecisionLookup(data),
): ChangeState[] {
  function listStates(entityType: ChangedEntityType, entities: readonly Entity[]): ChangeState[] {
    return entities
      .map(entity => ({
        name: getEntityName(entityType, entity),
        changes: listChanges(entityType, entity),
      }))
      .filter(({changes}) => changes.length > 0)
      .sort((left, right) => compareCodeUnits(left.name, right.name))
      .flatMap(({changes}) => changes.map(change => getChangeState(change, lookup)));
  }

  return listStates('cluster', data.clusters).concat(
    listStates('topic', data.topics),
    listStates('group', data.groups),
  );
}
