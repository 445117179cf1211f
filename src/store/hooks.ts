import {NavigationContext} from '@react-navigation/native';
import {createContext, useCallback, useContext, useSyncExternalStore} from 'react';
import type {WorkspaceCatalog, WorkspaceQueries, WorkspaceStore, WorkspaceSummary} from './types';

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
