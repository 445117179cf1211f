import {NavigationContext} from '@react-navigation/native';
import {createContext, useCallback, useContext, useSyncExternalStore} from 'react';
import type {OnDemandTableId, TableRecords} from '../domain/workspace/tables';
import type {SliceOptions} from '../tasks/runTask';
import type {ReadResult} from './database/recordRows';
import type {WorkspaceCatalog, WorkspaceQueries, WorkspaceStore, WorkspaceSummary} from './types';
import {useTask} from './useTask';
import type {TaskState} from './useTask';

export const CatalogContext = createContext<WorkspaceCatalog | null>(null);
export const WorkspaceStoreContext = createContext<WorkspaceStore | null>(null);

export function useCatalog(): WorkspaceCatalog {
  const catalog = useContext(CatalogContext);
  if (catalog === null) {
    throw new Error('useCatalog requires a CatalogContext provider');
  }
  return catalog;
}

export function useWorkspaceStore(): WorkspaceStore {
  const store = useContext(WorkspaceStoreContext);
  if (store === null) {
    throw new Error('useWorkspaceStore requires a WorkspaceStoreContext provider');
  }
  return store;
}

/** Re-renders on a commit only while the calling screen is focused, and catches up on focus. */
function useSnapshotWhileFocused<Snapshot>(
  source: WorkspaceCatalog | WorkspaceStore,
  getSnapshot: () => Snapshot,
): Snapshot {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const unsubscribeFromFocus = navigation?.addListener('focus', onChange);
      const unsubscribeFromCommits = source.subscribe(() => {
        if (navigation === undefined || navigation.isFocused()) {
          onChange();
        }
      });
      return () => {
        unsubscribeFromFocus?.();
        unsubscribeFromCommits();
      };
    },
    [navigation, source],
  );
  return useSyncExternalStore(subscribe, getSnapshot);
}

export function useWorkspaceSummaries(): readonly WorkspaceSummary[] {
  const catalog = useCatalog();
  return useSnapshotWhileFocused(catalog, catalog.listWorkspaces);
}

export function useWorkspaceQueries(): WorkspaceQueries {
  const store = useWorkspaceStore();
  return useSnapshotWhileFocused(store, store.getQueries);
}

export type WorkspaceTask<Value> = (
  store: WorkspaceStore,
  queries: WorkspaceQueries,
  options: SliceOptions,
) => Promise<Value | null>;

/** `useTask` on the open workspace. It runs `task` again after each commit. */
export function useWorkspaceTask<Value extends object>(
  task: WorkspaceTask<Value>,
): TaskState<Value> {
  const store = useWorkspaceStore();
  const queries = useWorkspaceQueries();
  return useTask(useCallback(options => task(store, queries, options), [task, store, queries]));
}

export type OnDemandRecords<Id extends OnDemandTableId> = ReadResult<
  readonly TableRecords[Id][]
> & {
  status: 'loading' | 'loaded' | 'failed';
};

const NO_RECORDS = {data: [], unreadableRecordCount: 0};

/** Loads the records of `entityId`, or the whole table, and again after each commit. */
export function useOnDemandRecords<Id extends OnDemandTableId>(
  tableId: Id,
  entityId?: string,
): OnDemandRecords<Id> {
  const loadRecords = useCallback(
    async (store: WorkspaceStore) => ({
      entityId,
      ...(await store.loadRecords(tableId, entityId === undefined ? undefined : [entityId])),
    }),
    [tableId, entityId],
  );
  const {status, latestValue} = useWorkspaceTask(loadRecords);
  if (status === 'failed') {
    return {status, ...NO_RECORDS};
  }
  // A recycled list row must not show the records of its previous entity.
  return latestValue !== null && latestValue.entityId === entityId
    ? {status: 'loaded', ...latestValue}
    : {status: 'loading', ...NO_RECORDS};
}
