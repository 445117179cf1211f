import {useCallback, useSyncExternalStore} from 'react';
import type {ReactNode} from 'react';
import {useCatalog, WorkspaceStoreContext} from '../store/hooks';
import {useTask} from '../store/useTask';
import {LoadingState} from '../ui/controls/progress';
import {useCloseWhenDeleted} from '../ui/hooks/useCloseWhenDeleted';
import {Header} from '../ui/layout/Header';
import {Screen} from '../ui/layout/Screen';
import {LoadFailure} from './LoadFailure';
import {useAppNavigation} from './routes';
import type {ScreenProps} from './routes';
import {WorkspaceNavigator} from './WorkspaceNavigator';

export function WorkspaceLoader({route}: ScreenProps<'Workspace'>): ReactNode {
  const {workspaceId, recoveryRecordId} = route.params;
  const catalog = useCatalog();
  const store = useTask(
    useCallback(() => catalog.openWorkspace(workspaceId), [catalog, workspaceId]),
  );

  const navigation = useAppNavigation();
  const isDeleted = useSyncExternalStore(
    catalog.subscribe,
    () => !catalog.listWorkspaces().some(({id}) => id === workspaceId),
  );
  useCloseWhenDeleted(isDeleted, () => navigation.popTo('Workspaces'));

  if (isDeleted) {
    return null;
  }
  if (store.status === 'done') {
    return (
      <WorkspaceStoreContext value={store.value}>
        <WorkspaceNavigator
          isReadOnly={store.value.unreadableRecordCount > 0}
          recoveryRecordId={recoveryRecordId}
        />
      </WorkspaceStoreContext>
    );
  }
  const workspaceName = catalog.listWorkspaces().find(({id}) => id === workspaceId)?.name;
  return (
    <Screen header={<Header overline={workspaceName} title="Workspace" />}>
      {store.status === 'running' ? (
        <LoadingState label="Opening workspace" />
      ) : (
        <LoadFailure
          title="Could not open this workspace"
          error={store.error}
          onRetry={store.retryTask}
        />
      )}
    </Screen>
  );
}
