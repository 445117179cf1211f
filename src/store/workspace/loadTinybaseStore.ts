import {createCheckpoints} from 'tinybase/checkpoints';
import type {Checkpoints} from 'tinybase/checkpoints';
import {createCustomPersister} from 'tinybase/persisters';
import {createStore} from 'tinybase/store';
import type {Store} from 'tinybase/store';
import type {Workspace} from '../../domain/schemas';
import type {DatabaseService, SqlStatement} from '../../services/types';
import {visitItems} from '../../tasks/passes';
import {runTaskInSlices} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import {parseResidentRows, serializeRecord} from '../database/recordRows';
import {buildRecordStatements, selectResidentRows} from '../database/recordsTable';
import type {RowWrite} from '../database/recordsTable';
import {collectChangedRows, decodeChangedRows, WORKSPACE_TABLE_ID, writeRows} from './tinybaseRows';
import {createView, updateView} from './workspaceView';
import type {ViewChanges, WorkspaceView} from './workspaceView';

/** A state of the store that is not saved yet. `changedRows` differ from the saved state. */
export type Revision = {view: WorkspaceView; changedRows: readonly RowWrite[]};

/** Each revision must be saved or reverted before the next. */
type TinybaseStore = {
  checkpoints: Checkpoints;
  getSavedView(): WorkspaceView;
  /** Applies `workspace` and `writes`, which were serialized from `sourceRecords`. */
  writeRevision(
    workspace: Workspace,
    writes: readonly RowWrite[],
    sourceRecords?: ViewChanges['records'],
  ): Promise<Revision>;
  /** Returns the store to the earlier `checkpointId`. */
  restoreRevision(checkpointId: string): Promise<Revision>;
  /** Saves `revision` and `otherStatements` in one SQLite transaction. */
  saveRevision(revision: Revision, otherStatements: SqlStatement[]): Promise<void>;
  /** Deletes the earlier checkpoints that a return to `checkpointId` does not need. */
  trimCheckpoints(checkpointId: string): void;
};

/** Gives a revision in which no row differs a checkpoint too. */
const REVISION_VALUE_ID = 'revision';

function addWorkspaceRow(writes: readonly RowWrite[], workspace: Workspace): RowWrite[] {
  return writes.concat(serializeRecord(WORKSPACE_TABLE_ID, workspace.id, workspace));
}

/** Adds checkpoints, a persister and the recomputation of risk to the loaded `store`. */
function observeStore(
  store: Store,
  initialView: WorkspaceView,
  databaseService: DatabaseService,
): TinybaseStore {
  const checkpoints = createCheckpoints(store).setSize(Infinity);
  let savedView = initialView;
  let unsavedStatements: SqlStatement[] = [];

  // tinybase's stock SQLite persisters swallow errors, and erase stored data after a failed load.
  const persister = createCustomPersister(
    store,
    // This one only saves: `persister.load` is slower than `writeRows` and never yields.
    async () => undefined,
    () => databaseService.executeBatch(unsavedStatements.splice(0)),
    function addPersisterListener() {},
    function deletePersisterListener() {},
    function rethrowError(error) {
      throw error;
    },
  );

  async function createRevision(
    changeStore: IncrementalTask<void>,
    sourceRecords?: ViewChanges['records'],
  ): Promise<Revision> {
    const changedRows = await collectChangedRows(store, changeStore);
    const changes = await runTaskInSlices(decodeChangedRows(changedRows, sourceRecords));
    return {view: await runTaskInSlices(updateView(savedView, changes)), changedRows};
  }

  function* writeWithCheckpoints(writes: readonly RowWrite[]): IncrementalTask<void> {
    // A checkpoint after each transaction lets Undo run in slices too.
    yield* writeRows(store, writes, checkpoints.addCheckpoint);
    store.setValue(REVISION_VALUE_ID, revision => Number(revision ?? 0) + 1);
  }

  /** Returns the earlier checkpoints from `checkpointId` on. */
  function listCheckpointsFrom(checkpointId: string): string[] {
    const [backwardIds] = checkpoints.getCheckpointIds();
    return backwardIds.includes(checkpointId)
      ? backwardIds.slice(backwardIds.indexOf(checkpointId))
      : [];
  }

  return {
    checkpoints,
    getSavedView: () => savedView,
    writeRevision: (workspace, writes, sourceRecords) =>
      createRevision(writeWithCheckpoints(addWorkspaceRow(writes, workspace)), sourceRecords),
    restoreRevision: checkpointId =>
      createRevision(visitItems(listCheckpointsFrom(checkpointId), () => checkpoints.goBackward())),
    async saveRevision({view, changedRows}, otherStatements) {
      const recordRows = changedRows.filter(row => row.tableId !== WORKSPACE_TABLE_ID);
      unsavedStatements = buildRecordStatements(view.workspace.id, recordRows).concat(
        otherStatements,
      );
      await persister.save();
      savedView = view;
    },
    trimCheckpoints(checkpointId) {
      checkpoints.setSize(listCheckpointsFrom(checkpointId).length).setSize(Infinity);
    },
  };
}

/** Loads the resident rows of `workspace` into a new store. */
export async function loadTinybaseStore(
  databaseService: DatabaseService,
  workspace: Workspace,
): Promise<TinybaseStore & {unreadableRecordCount: number}> {
  const rows = await selectResidentRows(databaseService, workspace.id);
  const store = createStore();
  await runTaskInSlices(writeRows(store, addWorkspaceRow(rows, workspace)));
  const {data, unreadableRecordCount} = await runTaskInSlices(parseResidentRows(workspace, rows));
  const view = await runTaskInSlices(createView(data));
  return {...observeStore(store, view, databaseService), unreadableRecordCount};
}
