import {createStore} from 'tinybase/store';
import type {Store} from 'tinybase/store';
import type {Workspace} from '../../domain/schemas';
import type {DatabaseService} from '../../services/types';
import {parseResidentRows} from '../database/recordRows';
import {createRowPersister} from './createRowPersister';
import type {RowPersister} from './createRowPersister';
import {addRevisionListener, decodeRowWrites} from './tinybaseRows';
import {createView, updateView} from './workspaceView';
import type {WorkspaceView} from './workspaceView';

type LoadedStore = {
  store: Store;
  persister: RowPersister;
  /** Returns the view of the store's latest revision, saved or not. */
  getView: () => WorkspaceView;
  unreadableRecordCount: number;
};

/** A listener on `store` decodes each revision's rows and recomputes the risk that they affect. */
function observeStore(store: Store, initialView: WorkspaceView): () => WorkspaceView {
  let view = initialView;
  addRevisionListener(store, writes => {
    view = updateView(view, decodeRowWrites(writes));
  });
  return () => view;
}

/** Loads the resident rows of `workspace` into a new store. */
export async function loadTinybaseStore(
  databaseService: DatabaseService,
  workspace: Workspace,
): Promise<LoadedStore> {
  const store = createStore();
  const persister = createRowPersister(store, databaseService, workspace);
  const {data, unreadableRecordCount} = parseResidentRows(workspace, await persister.loadRows());
  return {store, persister, getView: observeStore(store, createView(data)), unreadableRecordCount};
}
