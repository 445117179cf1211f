import type {CreationContext} from '../domain/workspaceData';
import type {DatabaseService} from '../services/types';
import {createObservable} from './createObservable';
import {createQueries, summarizeWorkspace} from './createQueries';
import type {EnqueueTask} from './createTaskQueue';
import {buildSaveWorkspaceStatement} from './database/workspacesTable';
import type {WorkspaceList} from './loadWorkspaceList';
import {loadWorkspaceTables} from './loadWorkspaceTables';
import {resolveChanges} from './resolveChanges';
import {TABLE_IDS} from './tables';
import type {WorkspaceStore} from './types';

export type WorkspaceStoreOptions = {
  workspaceId: string;
  databaseService: DatabaseService;
  workspaceList: WorkspaceList;
  enqueueTask: EnqueueTask;
  createContext: () => CreationContext;
  /** True once the workspace is deleted or another store has loaded it. */
  isClosed: () => boolean;
};

/** The methods for the catalog, which calls them from inside the task queue. */
export interface ManagedWorkspaceStore extends WorkspaceStore {
  readonly workspaceId: string;
  reloadRecords(): Promise<void>;
  /** Publishes the workspace's entry in the workspace list, after a rename. */
  refreshQueries(): void;
}

export async function openWorkspaceStore({
  workspaceId,
  databaseService,
  workspaceList,
  enqueueTask,
  createContext,
  isClosed,
}: WorkspaceStoreOptions): Promise<ManagedWorkspaceStore> {
  const initialWorkspace = workspaceList.getWorkspace(workspaceId);
  let tables = await loadWorkspaceTables(databaseService, workspaceId);
  const committedQueries = createObservable(createQueries(initialWorkspace, tables.getState()));

  function refreshQueries(): void {
    const workspace = workspaceList.getWorkspace(workspaceId);
    committedQueries.setValue(createQueries(workspace, tables.getState()));
  }

  const executeCommand: WorkspaceStore['runCommand'] = async buildChanges => {
    if (isClosed()) {
      throw new Error(`Store is closed: workspaceId=${workspaceId}`);
    }
    if (tables.unreadableRecordCount > 0) {
      throw new Error(`Store is read-only: unreadableRecordCount=${tables.unreadableRecordCount}`);
    }
    const context = createContext();
    let queries = committedQueries.getValue();
    const rowChanges = resolveChanges(tables.getState(), buildChanges({...context, queries}));
    if (TABLE_IDS.every(tableId => rowChanges[tableId].size === 0)) {
      return;
    }

    const workspace = {...workspaceList.getWorkspace(workspaceId), updatedAt: context.timestamp};
    let summary = workspaceList.getSummary(workspaceId);
    await tables.commitChanges(rowChanges, state => {
      queries = createQueries(workspace, state);
      summary = summarizeWorkspace(state, queries);
      return buildSaveWorkspaceStatement(summary);
    });
    committedQueries.setValue(queries);
    workspaceList.setSummary(summary);
  };

  return {
    workspaceId,
    get unreadableRecordCount() {
      return tables.unreadableRecordCount;
    },
    getQueries: committedQueries.getValue,
    subscribe: committedQueries.subscribe,
    runCommand: buildChanges => enqueueTask(() => executeCommand(buildChanges)),
    async reloadRecords() {
      tables = await loadWorkspaceTables(databaseService, workspaceId);
      refreshQueries();
    },
    refreshQueries,
  };
}
