import {MAX_WORKSPACE_NAME_LENGTH} from '../../domain/limits';
import {truncateText} from '../../domain/text';
import type {CreationContext, WorkspaceData} from '../../domain/workspace/workspaceData';
import {remapWorkspaceIds} from '../../domain/workspace/workspaceIds';
import {createTaskQueue} from '../../tasks/createTaskQueue';
import {buildDeleteAllRecordsStatement, selectRecordRows} from '../database/recordsTable';
import {
  buildDeleteWorkspaceStatement,
  buildSaveWorkspaceStatement,
} from '../database/workspacesTable';
import {migrateDatabase} from '../migrations/migrateDatabase';
import type {StoreServices, WorkspaceCatalog, WorkspaceStore, WorkspaceSummary} from '../types';
import {createQueries} from '../workspace/createQueries';
import {openWorkspaceStore} from '../workspace/openWorkspaceStore';
import type {ManagedWorkspaceStore} from '../workspace/openWorkspaceStore';
import {parseWorkspaceRows} from '../workspace/parseWorkspaceRows';
import {hasStorableIds, insertWorkspace} from './insertWorkspace';
import {loadWorkspaceList} from './loadWorkspaceList';

/** Returns the first of "name copy", "name copy 2", ... that no workspace has. */
function createCopyName(name: string, workspaces: readonly WorkspaceSummary[]): string {
  const usedNames = new Set(workspaces.map(workspace => workspace.name));
  for (let copyNumber = 1; ; copyNumber++) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const copyName = truncateText(name, MAX_WORKSPACE_NAME_LENGTH - suffix.length) + suffix;
    if (!usedNames.has(copyName)) {
      return copyName;
    }
  }
}

/** Migrates the database and loads the workspace list. Rejects with `NewerSchemaError`. */
export async function openCatalog(services: StoreServices): Promise<WorkspaceCatalog> {
  const {databaseService, clock, idGenerator} = services;
  await migrateDatabase(databaseService);
  const workspaceList = await loadWorkspaceList(services);

  // The catalog and its stores share one queue, so no read or write overlaps another.
  const enqueueTask = createTaskQueue();
  /** Only the store that holds a workspace's token may write to it; any other has stale records. */
  const writeTokens = new Map<string, symbol>();
  let lastOpenedStore: ManagedWorkspaceStore | undefined;

  function createContext(): CreationContext {
    return {
      timestamp: clock.getCurrentTime().toISOString(),
      createId: () => idGenerator.createId(),
    };
  }

  async function addWorkspace(
    buildData: (context: CreationContext) => WorkspaceData,
  ): Promise<string> {
    const context = createContext();
    const data = buildData(context);
    // Record ids are scoped to their workspace, so only the workspace id can collide.
    const hasCollision = workspaceList.listWorkspaces().some(({id}) => id === data.workspace.id);
    const summary = await insertWorkspace(
      databaseService,
      hasCollision || !hasStorableIds(data) ? remapWorkspaceIds(data, context.createId) : data,
    );
    workspaceList.setSummary(summary);
    return summary.id;
  }

  async function renameWorkspace(workspaceId: string, name: string): Promise<void> {
    const updatedAt = createContext().timestamp;
    const summary = {...workspaceList.getSummary(workspaceId), name, updatedAt};
    await databaseService.executeBatch([buildSaveWorkspaceStatement(summary)]);
    workspaceList.setSummary(summary);
    if (lastOpenedStore?.workspaceId === workspaceId) {
      lastOpenedStore.refreshQueries();
    }
  }

  async function duplicateWorkspace(workspaceId: string): Promise<string> {
    const source = workspaceList.getWorkspace(workspaceId);
    const rows = await selectRecordRows(databaseService, workspaceId);
    const {state} = parseWorkspaceRows(workspaceId, rows);
    const name = createCopyName(source.name, workspaceList.listWorkspaces());
    // The copy collides with its source, which gives it new ids.
    return addWorkspace(({timestamp}) => {
      const workspace = {...source, name, createdAt: timestamp, updatedAt: timestamp};
      return createQueries(workspace, state).getWorkspaceData();
    });
  }

  async function deleteWorkspace(workspaceId: string): Promise<void> {
    await databaseService.executeBatch([
      buildDeleteAllRecordsStatement(workspaceId),
      buildDeleteWorkspaceStatement(workspaceId),
    ]);
    writeTokens.delete(workspaceId);
    if (lastOpenedStore?.workspaceId === workspaceId) {
      lastOpenedStore = undefined;
    }
    workspaceList.deleteSummary(workspaceId);
  }

  async function openWorkspace(workspaceId: string): Promise<WorkspaceStore> {
    // Reusing the store keeps a Retry action from the previous visit valid.
    if (lastOpenedStore?.workspaceId === workspaceId) {
      await lastOpenedStore.reloadRecords();
      return lastOpenedStore;
    }
    const writeToken = Symbol(workspaceId);
    lastOpenedStore = await openWorkspaceStore({
      workspaceId,
      databaseService,
      workspaceList,
      enqueueTask,
      createContext,
      isClosed: () => writeTokens.get(workspaceId) !== writeToken,
    });
    writeTokens.set(workspaceId, writeToken);
    return lastOpenedStore;
  }

  return {
    listWorkspaces: workspaceList.listWorkspaces,
    subscribe: workspaceList.subscribe,
    addWorkspace: buildData => enqueueTask(() => addWorkspace(buildData)),
    renameWorkspace: (workspaceId, name) => enqueueTask(() => renameWorkspace(workspaceId, name)),
    duplicateWorkspace: workspaceId => enqueueTask(() => duplicateWorkspace(workspaceId)),
    deleteWorkspace: workspaceId => enqueueTask(() => deleteWorkspace(workspaceId)),
    openWorkspace: workspaceId => enqueueTask(() => openWorkspace(workspaceId)),
  };
}
