import {createCheckpoints} from 'tinybase/checkpoints';
import type {Checkpoints} from 'tinybase/checkpoints';
import {createCustomPersister} from 'tinybase/persisters';
import {createStore} from 'tinybase/store';
import type {Store} from 'tinybase/store';
import type {Workspace} from '../../domain/schemas';
import type {DatabaseService, SqlStatement} from '../../services/types';
import {parseResidentRows} from '../database/recordRows';
import {buildRecordStatements, selectResidentRows} from '../database/recordsTable';
import type {RowWrite} from '../database/recordsTable';
import {
  addRevisionListener,
  decodeRowWrites,
  WORKSPACE_TABLE_ID,
  writeRevision,
} from './tinybaseRows';
import {createView, updateView} from './workspaceView';
import type {WorkspaceView} from './workspaceView';

type TinybaseStore = {
  checkpoints: Checkpoints;
  /** Returns the view of the latest revision, saved or not. */
  getView(): WorkspaceView;
  /** Applies `writes` and `workspace` as the next revision. */
  writeRows(writes: readonly RowWrite[], workspace: Workspace): Promise<void>;
  /** Saves the latest revision and `otherStatements` in one SQLite transaction. */
  saveRevision(otherStatements: SqlStatement[]): Promise<unknown>;
};

/** One step to revert a failed save, and one to undo the commit before it. */
const CHECKPOINT_COUNT = 2;

/** Adds checkpoints, a persister and the listener that recomputes risk to the loaded `store`. */
function observeStore(
  store: Store,
  initialView: WorkspaceView,
  databaseService: DatabaseService,
): TinybaseStore {
  let view = initialView;
  const latestWritesByRowId = new Map<string, RowWrite>();
  // Every revision is saved or reverted before the next, so only the latest can be unsaved.
  let unsavedStatements: SqlStatement[] = [];

  addRevisionListener(store, writes => {
    view = updateView(view, decodeRowWrites(writes, latestWritesByRowId));
    latestWritesByRowId.clear();
    const recordWrites = writes.filter(write => write.tableId !== WORKSPACE_TABLE_ID);
    unsavedStatements = buildRecordStatements(view.workspace.id, recordWrites);
  });

  // tinybase's stock SQLite persisters swallow errors, and erase stored data after a failed load.
  const persister = createCustomPersister(
    store,
    // This one only saves: `persister.load` is slower than `writeRevision` and never yields.
    async () => undefined,
    () => databaseService.executeBatch(unsavedStatements.splice(0)),
    function addPersisterListener() {},
    function deletePersisterListener() {},
    function rethrowError(error) {
      throw error;
    },
  );

  return {
    checkpoints: createCheckpoints(store).setSize(CHECKPOINT_COUNT),
    getView: () => view,
    writeRows(writes, workspace) {
      writes.forEach(write => latestWritesByRowId.set(write.rowId, write));
      return writeRevision(store, writes, workspace);
    },
    saveRevision(otherStatements) {
      unsavedStatements = unsavedStatements.concat(otherStatements);
      return persister.save();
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
  await writeRevision(store, rows, workspace);
  const {data, unreadableRecordCount} = parseResidentRows(workspace, rows);
  return {...observeStore(store, createView(data), databaseService), unreadableRecordCount};
}
