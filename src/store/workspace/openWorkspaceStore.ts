import {isFinalDisposition} from '../../domain/decisions/decisionStatus';
import type {Workspace} from '../../domain/schemas';
import type {OnDemandTableId, TableRecords} from '../../domain/workspace/tables';
import type {CreationContext} from '../../domain/workspace/workspaceData';
import type {DatabaseService} from '../../services/types';
import type {EnqueueTask} from '../../tasks/createTaskQueue';
import {runTaskInSlices} from '../../tasks/runTask';
import {addOnDemandRows, parseTableRows, serializeResidentChanges} from '../database/recordRows';
import type {ReadResult} from '../database/recordRows';
import {
  buildRecordStatements,
  selectOnDemandRows,
  selectRecordRows,
} from '../database/recordsTable';
import type {RowWrite} from '../database/recordsTable';
import {buildSaveWorkspaceStatement} from '../database/workspacesTable';
import type {
  BuildChanges,
  CommandContext,
  Commit,
  LoadedWorkspace,
  WorkspaceQueries,
  WorkspaceStore,
  WorkspaceSummary,
} from '../types';
import {createQueries, summarizeWorkspace} from './createQueries';
import {addDecisionUpdates} from './decisionContext';
import {loadTinybaseStore} from './loadTinybaseStore';
import type {Revision} from './loadTinybaseStore';
import {planOnDemandWrites} from './onDemandWrites';
import {pinDecisionEvidence} from './pinDecisionEvidence';
import {resolveChanges} from './resolveChanges';
import type {ResolvedChanges} from './resolveChanges';

export type WorkspaceStoreOptions = {
  workspace: Workspace;
  databaseService: DatabaseService;
  enqueueTask: EnqueueTask;
  createContext: () => CreationContext;
  /** Receives the workspace's new counts after each commit. */
  onCommit: (summary: WorkspaceSummary) => void;
  /** True once the workspace is deleted or another store has loaded it. */
  isClosed: () => boolean;
};

/** The members for the catalog, which calls them from inside the task queue. */
export interface ManagedWorkspaceStore extends WorkspaceStore {
  readonly workspaceId: string;
  renameWorkspace(name: string): Promise<void>;
}

/** True when `changes` accepts or rejects a decision, or deletes one that is final. */
function changesFinalDisposition(queries: WorkspaceQueries, {records}: ResolvedChanges): boolean {
  return Array.from(records.decisions).some(([id, decision]) => {
    const dispositions = [queries.getDecision(id)?.disposition, decision?.disposition];
    return (
      dispositions[0] !== dispositions[1] &&
      dispositions.some(disposition => disposition !== undefined && isFinalDisposition(disposition))
    );
  });
}

export async function openWorkspaceStore({
  workspace: initialWorkspace,
  databaseService,
  enqueueTask,
  createContext,
  onCommit,
  isClosed,
}: WorkspaceStoreOptions): Promise<ManagedWorkspaceStore> {
  const workspaceId = initialWorkspace.id;
  const tinybaseStore = await loadTinybaseStore(databaseService, initialWorkspace);
  const {checkpoints, unreadableRecordCount} = tinybaseStore;
  let committedQueries = createQueries(tinybaseStore.getSavedView());
  let undoableCommit: Commit | null = null;

  /** Saves the revision of `changeStore`. On any failure, reverts the store and rejects. */
  async function commitRevision(
    changeStore: () => Promise<Revision>,
    onDemandWrites: readonly RowWrite[],
    commit: Commit | null,
  ): Promise<void> {
    if (isClosed()) {
      throw new Error(`Store is closed: workspaceId=${workspaceId}`);
    }
    // The store is unchanged since its last checkpoint, so this only returns that one's id.
    const checkpointId = checkpoints.addCheckpoint();
    let summary: WorkspaceSummary;
    try {
      const revision = await changeStore();
      const queries = createQueries(revision.view);
      summary = summarizeWorkspace(revision.view, queries);
      await tinybaseStore.saveRevision(revision, [
        ...buildRecordStatements(workspaceId, onDemandWrites),
        buildSaveWorkspaceStatement(summary),
      ]);
      committedQueries = queries;
      undoableCommit = commit;
    } catch (error) {
      checkpoints.goTo(checkpointId).clearForward();
      throw error;
    }
    tinybaseStore.trimCheckpoints(checkpointId);
    onCommit(summary);
    // Either call notifies the subscribers: the first after a command, the second after Undo.
    checkpoints.addCheckpoint();
    checkpoints.clearForward();
  }

  /** Must be called before the command changes the store. */
  function createCommit(importId: string | null, undoWrites: readonly RowWrite[]): Commit {
    const checkpointId = checkpoints.addCheckpoint();
    const commit: Commit = {
      importId,
      undoChanges: () =>
        enqueueTask(async () => {
          if (undoableCommit !== commit || isClosed()) {
            return false;
          }
          await commitRevision(() => tinybaseStore.restoreRevision(checkpointId), undoWrites, null);
          return true;
        }),
    };
    return commit;
  }

  async function readRecords<Id extends OnDemandTableId>(
    tableId: Id,
    entityIds?: readonly string[],
  ): Promise<ReadResult<TableRecords[Id][]>> {
    const rows = await selectRecordRows(databaseService, workspaceId, {
      tableIds: [tableId],
      entityIds,
    });
    const data = await runTaskInSlices(parseTableRows(workspaceId, tableId, rows));
    return {data, unreadableRecordCount: rows.length - data.length};
  }

  async function executeCommand(buildChanges: BuildChanges): Promise<Commit | null> {
    if (unreadableRecordCount > 0) {
      throw new Error(`Store is read-only: unreadableRecordCount=${unreadableRecordCount}`);
    }
    const queries = committedQueries;
    const context: CommandContext = {
      ...createContext(),
      queries,
      loadRecords: async (tableId, entityIds) => (await readRecords(tableId, entityIds)).data,
    };
    const recordChanges = await pinDecisionEvidence(await buildChanges(context), context);
    const changes = await runTaskInSlices(resolveChanges(queries, recordChanges));
    await runTaskInSlices(addDecisionUpdates(changes, context));
    const residentWrites = await runTaskInSlices(serializeResidentChanges(changes));
    const {writes, undoWrites} = await planOnDemandWrites(databaseService, workspaceId, changes);
    if (residentWrites.length + writes.length === 0) {
      return null;
    }
    const workspace = {...queries.getWorkspace(), updatedAt: context.timestamp};
    const [importId = null] = changes.records.imports.keys();
    const commit = changesFinalDisposition(queries, changes)
      ? null
      : createCommit(importId, undoWrites);
    await commitRevision(
      () => tinybaseStore.writeRevision(workspace, residentWrites, changes.records),
      writes,
      commit,
    );
    return commit;
  }

  async function readWorkspaceData(): Promise<LoadedWorkspace> {
    const rows = await selectOnDemandRows(databaseService, workspaceId);
    const resident = {data: committedQueries.getResidentData(), unreadableRecordCount};
    return {...(await runTaskInSlices(addOnDemandRows(resident, rows))), queries: committedQueries};
  }

  return {
    workspaceId,
    unreadableRecordCount,
    getQueries: () => committedQueries,
    getUndoableCommit: () => undoableCommit,
    subscribe(listener) {
      let reportedQueries = committedQueries;
      // The checkpoint ids also change while a revision is written, before it is saved.
      const listenerId = checkpoints.addCheckpointIdsListener(() => {
        if (reportedQueries !== committedQueries) {
          reportedQueries = committedQueries;
          listener();
        }
      });
      return () => checkpoints.delListener(listenerId);
    },
    runCommand: buildChanges => enqueueTask(() => executeCommand(buildChanges)),
    loadRecords: (tableId, entityIds) => enqueueTask(() => readRecords(tableId, entityIds)),
    loadWorkspaceData: () => enqueueTask(readWorkspaceData),
    renameWorkspace(name) {
      const workspace = {
        ...committedQueries.getWorkspace(),
        name,
        updatedAt: createContext().timestamp,
      };
      return commitRevision(() => tinybaseStore.writeRevision(workspace, []), [], null);
    },
  };
}
