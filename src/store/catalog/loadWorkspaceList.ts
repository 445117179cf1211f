import {SCHEMA_VERSION, workspaceSchema} from '../../domain/schemas';
import type {Workspace} from '../../domain/schemas';
import {compareCodeUnits} from '../../domain/text';
import {createObservable} from '../createObservable';
import {selectRecordRows} from '../database/recordsTable';
import {selectWorkspaceRows} from '../database/workspacesTable';
import {NewerSchemaError} from '../errors';
import type {StoreServices, WorkspaceCatalog, WorkspaceSummary} from '../types';
import {createQueries, summarizeWorkspace} from '../workspace/createQueries';
import {parseWorkspaceRows} from '../workspace/parseWorkspaceRows';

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
  const rows = await selectRecordRows(databaseService, workspaceId);
  const {state} = parseWorkspaceRows(workspaceId, rows);
  const timestamp = clock.getCurrentTime().toISOString();
  const workspace: Workspace = {
    id: workspaceId,
    name: RECOVERED_WORKSPACE_NAME,
    createdAt: timestamp,
    updatedAt: timestamp,
    schemaVersion: SCHEMA_VERSION,
  };
  return summarizeWorkspace(state, createQueries(workspace, state));
}

export async function loadWorkspaceList(services: StoreServices): Promise<WorkspaceList> {
  const storedSummaries: WorkspaceSummary[] = [];
  for (const {workspaceId, summary} of await selectWorkspaceRows(services.databaseService)) {
    storedSummaries.push(summary ?? (await recoverSummary(services, workspaceId)));
  }
  const summaries = createObservable(storedSummaries.sort(compareSummaries));

  function getSummary(workspaceId: string): WorkspaceSummary {
    const summary = summaries.getValue().find(({id}) => id === workspaceId);
    if (summary === undefined) {
      throw new Error(`Workspace does not exist: workspaceId=${workspaceId}`);
    }
    if (summary.schemaVersion > SCHEMA_VERSION) {
      throw new NewerSchemaError(summary.schemaVersion, SCHEMA_VERSION);
    }
    return summary;
  }

  function listOtherSummaries(workspaceId: string): WorkspaceSummary[] {
    return summaries.getValue().filter(({id}) => id !== workspaceId);
  }

  return {
    listWorkspaces: summaries.getValue,
    subscribe: summaries.subscribe,
    getSummary,
    getWorkspace: workspaceId => workspaceSchema.parse(getSummary(workspaceId)),
    setSummary: summary =>
      summaries.setValue([...listOtherSummaries(summary.id), summary].sort(compareSummaries)),
    deleteSummary: workspaceId => summaries.setValue(listOtherSummaries(workspaceId)),
  };
}
