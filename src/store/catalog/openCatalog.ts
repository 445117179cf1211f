import {replaceWorkspaceId} from '../../domain/workspace/workspaceData';
import type {CreationContext, WorkspaceData} from '../../domain/workspace/workspaceData';
import {createTaskQueue} from '../../tasks/createTaskQueue';
import {runTaskInSlices} from '../../tasks/runTask';
import {addOnDemandRows, parseResidentRows} from '../database/recordRows';
import {
  buildDeleteRecordsStatement,
  selectOnDemandRows,
  selectResidentRows,
} from '../database/recordsTable';
import {
  buildDeleteWorkspaceStatement,
  buildSaveWorkspaceStatement,
} from '../database/workspacesTable';
import {migrateDatabase} from '../migrations/migrateDatabase';
import type {StoreServices, WorkspaceCatalog, WorkspaceCopy, WorkspaceStore} from '../types';
import {openWorkspaceStore} from '../workspace/openWorkspaceStore';
import type {ManagedWorkspaceStore} from '../workspace/openWorkspaceStore';
import {insertWorkspace} from './insertWorkspace';
import {loadWorkspaceList} from './loadWorkspaceList';
import {createCopyName, getRestoredName} from './workspaceNames';

/** Migrates the database and loads the workspace list. Rejects with `NewerSchemaError`. */
export async function openCatalog(
  services: StoreServices,
  onMigrationProgress?: (progress: number) => void,
): Promise<WorkspaceCatalog> {
  const {databaseService, clock, idGenerator} = services;
  await migrateDatabase(databaseService, onMigrationProgress);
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
    buildData: (context: CreationContext) => WorkspaceData | Promise<WorkspaceData>,
  ): Promise<string> {
    const context = createContext();
    const data = await buildData(context);

    const hasCollision = workspaceList.listWorkspaces().some(({id}) => id === data.workspace.id);
    const summary = await insertWorkspace(
      databaseService,
      hasCollision ? replaceWorkspaceId(data, context.createId()) : data,
    );
    workspaceList.setSummary(summary);
    return summary.id;
  }

  function restoreWorkspace(data: WorkspaceData): Promise<string> {
    const name = getRestoredName(data.workspace.name, workspaceList.listWorkspaces());
    return addWorkspace(() => ({...data, workspace: {...data.workspace, name}}));
  }

  async function renameWorkspace(workspaceId: string, name: string): Promise<void> {
    if (lastOpenedStore?.workspaceId === workspaceId) {
      return lastOpenedStore.renameWorkspace(name);
    }
    const updatedAt = createContext().timestamp;
    const summary = {...workspaceList.getSummary(workspaceId), name, updatedAt};
    await databaseService.executeBatch([buildSaveWorkspaceStatement(summary)]);
    writeTokens.delete(workspaceId);
    workspaceList.setSummary(summary);
  }

  async function duplicateWorkspace(sourceId: string): Promise<WorkspaceCopy> {
    const source = workspaceList.getWorkspace(sourceId);
    const residentRows = await selectResidentRows(databaseService, sourceId);
    const onDemandRows = await selectOnDemandRows(databaseService, sourceId);
    const resident = await runTaskInSlices(parseResidentRows(source, residentRows));
    const {data, unreadableRecordCount} = await runTaskInSlices(
      addOnDemandRows(resident, onDemandRows),
    );
    const name = createCopyName(source.name, workspaceList.listWorkspaces());
    // The copy collides with its source, which gives it a new id.
    const workspaceId = await addWorkspace(({timestamp}) => ({
      ...data,
      workspace: {...source, name, createdAt: timestamp, updatedAt: timestamp},
    }));
    return {workspaceId, unreadableRecordCount};
  }

  async function deleteWorkspace(workspaceId: string): Promise<void> {
    await databaseService.executeBatch([
      buildDeleteRecordsStatement(workspaceId),
      buildDeleteWorkspaceStatement(workspaceId),
    ]);
    writeTokens.delete(workspaceId);
    if (lastOpenedStore?.workspaceId === workspaceId) {
      lastOpenedStore = undefined;
    }
    workspaceList.deleteSummary(workspaceId);
  }

  async function openWorkspace(workspaceId: string): Promise<WorkspaceStore> {
    // Reusing the store keeps Undo and a Retry action from the previous visit valid.
    if (lastOpenedStore?.workspaceId === workspaceId) {
      return lastOpenedStore;
    }
    const writeToken = Symbol(workspaceId);
    lastOpenedStore = await openWorkspaceStore({
      workspace: workspaceList.getWorkspace(workspaceId),
      databaseService,
      enqueueTask,
      createContext,
      onCommit: workspaceList.setSummary,
      isClosed: () => writeTokens.get(workspaceId) !== writeToken,
    });
    writeTokens.set(workspaceId, writeToken);
    return lastOpenedStore;
  }

  return {
    listWorkspaces: workspaceList.listWorkspaces,
    subscribe: workspaceList.subscribe,
    addWorkspace: buildData => enqueueTask(() => addWorkspace(buildData)),
    restoreWorkspace: data => enqueueTask(() => restoreWorkspace(data)),
    renameWorkspace: (workspaceId, name) => enqueueTask(() => renameWorkspace(workspaceId, name)),
    duplicateWorkspace: workspaceId => enqueueTask(() => duplicateWorkspace(workspaceId)),
    deleteWorkspace: workspaceId => enqueueTask(() => deleteWorkspace(workspaceId)),
    openWorkspace: workspaceId => enqueueTask(() => openWorkspace(workspaceId)),
  };
}
