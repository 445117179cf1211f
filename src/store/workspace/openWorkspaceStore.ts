import type {CreationContext, RecordChanges} from '../../domain/workspace/workspaceData';
import type {DatabaseService} from '../../services/types';
import type {EnqueueTask} from '../../tasks/createTaskQueue';
import type {WorkspaceList} from '../catalog/loadWorkspaceList';
import {createObservable} from '../createObservable';
import {TABLE_IDS} from '../tables';
import type {CommandContext, WorkspaceStore} from '../types';
import {createQueries} from './createQueries';
import {loadWorkspaceTables} from './loadWorkspaceTables';
import {resolveChanges} from './resolveChanges';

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

  async function executeCommand(
    buildChanges: (context: CommandContext) => RecordChanges,
  ): Promise<void> {
    if (isClosed()) {
      throw new Error(`Store is closed: workspaceId=${workspaceId}`);
    }
    if (tables.unreadableRecordCount > 0) {
      throw new Error(`Store is read-only: unreadableRecordCount=${tables.unreadableRecordCount}`);
    }
    const context = {...createContext(), queries: committedQueries.getValue()};
    const rowChanges = resolveChanges(tables.getState(), buildChanges(context));
    if (TABLE_IDS.every(tableId => rowChanges[tableId].size === 0)) {
      return;
    }

    const workspace = {...workspaceList.getWorkspace(workspaceId), updatedAt: context.timestamp};
    const {queries, summary} = await tables.commitChanges(rowChanges, workspace);
    committedQueries.setValue(queries);
    workspaceList.setSummary(summary);
  }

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
