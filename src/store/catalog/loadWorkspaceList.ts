import {createStore} from 'tinybase/store';
import {SCHEMA_VERSION, workspaceSchema} from '../../domain/schemas';
import type {Workspace} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {runTaskInSlices} from '../../tasks/runTask';
import {selectResidentRows} from '../database/recordsTable';
import {selectWorkspaceRows} from '../database/workspacesTable';
import {NewerSchemaError} from '../errors';
import type {StoreServices, WorkspaceCatalog, WorkspaceSummary} from '../types';
import {summarizeRows} from '../workspace/summarizeRows';

/** The committed contents of the `workspaces` table, in memory. */
export interface WorkspaceList extends Pick<WorkspaceCatalog, 'listWorkspaces' | 'subscribe'> {
  /** Throws if the workspace does not exist or has a newer schema version. */
  getSummary(workspaceId: string): WorkspaceSummary;
  /** `getSummary` without the counts. */
  getWorkspace(workspaceId: string): Workspace;
  setSummary(summary: WorkspaceSummary): void;
  deleteSummary(workspaceId: string): void;
}

const RECOVERED_WORKSPACE_NAME = 'Recovered workspace';

function compareSummaries(left: WorkspaceSummary, right: WorkspaceSummary): number {
  return (
    compareCodeUnits(right.updatedAt, left.updatedAt) ||
    compareCodeUnits(left.name, right.name) ||
    compareCodeUnits(left.id, right.id)
  );
}

/** Rebuilds a corrupt `workspaces` row in memory, so that its records stay reachable. */
async function recoverSummary(
  {databaseService, clock}: StoreServices,
  workspaceId: string,
): Promise<WorkspaceSummary> {
  const rows = await selectResidentRows(databaseService, workspaceId);
  const timestamp = clock.getCurrentTime().toISOString();
  const workspace: Workspace = {
    id: workspaceId,
    name: RECOVERED_WORKSPACE_NAME,
    createdAt: timestamp,
    updatedAt: timestamp,
    schemaVersion: SCHEMA_VERSION,
  };
  return runTaskInSlices(summarizeRows(workspace, rows));
}

export async function loadWorkspaceList(services: StoreServices): Promise<WorkspaceList> {
  const storedSummaries: WorkspaceSummary[] = [];
  for (const {workspaceId, summary} of await selectWorkspaceRows(services.databaseService)) {
    storedSummaries.push(summary ?? (await recoverSummary(services, workspaceId)));
  }
  // Each value is one workspace's summary, under its id.
  const store = createStore();
  let summaries: WorkspaceSummary[] = [];
  store.addValuesListener(() => {
    summaries = (Object.values(store.getValues()) as WorkspaceSummary[]).sort(compareSummaries);
  });
  store.transaction(() => storedSummaries.forEach(summary => store.setValue(summary.id, summary)));

  function getSummary(workspaceId: string): WorkspaceSummary {
    const summary = summaries.find(({id}) => id === workspaceId);
    if (summary === undefined) {
      throw new Error(`Workspace does not exist: workspaceId=${workspaceId}`);
    }
    if (summary.schemaVersion > SCHEMA_VERSION) {
      throw new NewerSchemaError(summary.schemaVersion, SCHEMA_VERSION);
    }
    return summary;
  }

  return {
    listWorkspaces: () => summaries,
    subscribe(listener) {
      const listenerId = store.addValuesListener(listener);
      return () => store.delListener(listenerId);
    },
    getSummary,
    getWorkspace: workspaceId => workspaceSchema.parse(getSummary(workspaceId)),
    setSummary: summary => store.setValue(summary.id, summary),
    deleteSummary: workspaceId => store.delValue(workspaceId),
  };
}
