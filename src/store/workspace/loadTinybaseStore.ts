import type {Store} from 'tinybase/store';
import type {Workspace} from '../../domain/schemas';
import type {DatabaseService} from '../../services/types';
import {parseResidentRows} from '../database/recordRows';
import {selectResidentRows} from '../database/recordsTable';
import {
  addRowWritesListener,
  createStoreWithRows,
  decodeRowWrites,
  serializeWorkspaceRow,
} from './tinybaseRows';
import {createView, updateView} from './workspaceView';
import type {WorkspaceView} from './workspaceView';

type LoadedStore = {
  store: Store;
  /** Returns the view of the store's present rows, saved or not. */
  getView: () => WorkspaceView;
  unreadableRecordCount: number;
};

/** A listener on `store` decodes each transaction's rows and recomputes the risk that they affect. */
function observeStore(store: Store, initialView: WorkspaceView): () => WorkspaceView {
  let view = initialView;
  addRowWritesListener(store, writes => {
    view = updateView(view, decodeRowWrites(writes));
  });
  return () => view;
}

/** Loads the resident rows of `workspace` into a new store. */
export async function loadTinybaseStore(
  databaseService: DatabaseService,
  workspace: Workspace,
): Promise<LoadedStore> {
  const rows = await selectResidentRows(databaseService, workspace.id);
  const store = createStoreWithRows(rows.concat(serializeWorkspaceRow(workspace)));
  const {data, unreadableRecordCount} = parseResidentRows(workspace, rows);
  return {store, getView: observeStore(store, createView(data)), unreadableRecordCount};
}
