import {isBefore} from 'date-fns/isBefore';
import {findOpenIncident} from '../../domain/incidents/incident';
import type {ConsumerGroup} from '../../domain/schemas';
import {findGroupWithMostLag} from '../../importers/plan/planWorkspace';
import type {WorkspaceCatalog, WorkspaceStore} from '../types';

export type IncidentWorkspace = {store: WorkspaceStore; group: ConsumerGroup};

/** Returns the most recently updated workspace in which one of `groupIds` has an open incident. */
export async function findIncidentWorkspace(
  catalog: WorkspaceCatalog,
  groupIds: readonly string[],
  now: Date,
): Promise<IncidentWorkspace | null> {
  const summaries = catalog
    .listWorkspaces()
    .filter(
      ({incidentTimeoutAt}) =>
        groupIds.length > 0 && incidentTimeoutAt && isBefore(now, incidentTimeoutAt),
    );
  for (const {id} of summaries) {
    const store = await catalog.openWorkspace(id);
    const group = findGroupWithMostLag(
      groupIds
        .flatMap(groupId => store.getQueries().findGroupByGroupId(groupId) ?? [])
        .filter(candidate => findOpenIncident(candidate, now) !== null),
    );
    if (group !== undefined && store.unreadableRecordCount === 0) {
      return {store, group};
    }
  }
  return null;
}
