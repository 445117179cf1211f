import DatabaseZap from 'lucide-react-native/icons/database-zap';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import {formatCount} from '../../presentation/formatting';
import {useCatalog, useWorkspaceStore} from '../../store/hooks';
import {Button} from '../../ui/controls/Button';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {EmptyState} from '../../ui/layout/EmptyState';
import {Header} from '../../ui/layout/Header';
import {Screen} from '../../ui/layout/Screen';

/** Replaces the tabs of a workspace that is read-only because some records failed to load. */
export function UnreadableRecordsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const store = useWorkspaceStore();
  const workspace = store.getQueries().getWorkspace();

  const copyAction = useAsyncAction('Could not copy the workspace', async () => {
    const {workspaceId} = await catalog.duplicateWorkspace(workspace.id);
    navigation.replace('Workspace', {workspaceId});
  });

  return (
    <Screen header={<Header overline={workspace.name} title="Workspace" />}>
      <EmptyState
        icon={DatabaseZap}
        tone="high"
        title={`${formatCount(store.unreadableRecordCount, 'record')} cannot be read`}
        message="This workspace is locked so that nothing is overwritten. You can export its other records, or keep working in a copy of them."
      >
        <Button label="Export readable records" onPress={() => navigation.navigate('Export')} />
        <Button
          label="Continue in a copy"
          variant="secondary"
          isLoading={copyAction.isPending}
          onPress={copyAction.runAction}
        />
      </EmptyState>
    </Screen>
  );
}
