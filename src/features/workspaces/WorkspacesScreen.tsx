import BookOpen from 'lucide-react-native/icons/book-open';
import FileDown from 'lucide-react-native/icons/file-down';
import {useState} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import {useWorkspaceSummaries} from '../../store/hooks';
import type {WorkspaceSummary} from '../../store/types';
import {IconButton} from '../../ui/controls/Button';
import {FloatingButton} from '../../ui/controls/FloatingButton';
import {BusyIndicator} from '../../ui/controls/progress';
import {Header} from '../../ui/layout/Header';
import {Screen} from '../../ui/layout/Screen';
import {NoWorkspacesState} from './NoWorkspacesState';
import {useWorkspaceActions} from './useWorkspaceActions';
import {WorkspaceList} from './WorkspaceList';
import {WorkspaceMenu} from './WorkspaceMenu';
import {WorkspaceNameDialog} from './WorkspaceNameDialog';

type Overlay = {kind: 'create'} | {kind: 'menu' | 'rename'; workspace: WorkspaceSummary};

export function WorkspacesScreen(): ReactNode {
  const navigation = useAppNavigation();
  const workspaces = useWorkspaceSummaries();
  const [overlay, setOverlay] = useState<Overlay | null>(null);
  const actions = useWorkspaceActions(closeOverlay);

  function closeOverlay(): void {
    setOverlay(null);
  }

  function openCreateDialog(): void {
    setOverlay({kind: 'create'});
  }

  function openImport(): void {
    navigation.navigate('NewWorkspaceImport', {isIncident: false});
  }

  const header = (
    <Header title="Workspaces" backButton="none">
      {actions.isPending && <BusyIndicator label="Working" />}
      <IconButton
        icon={BookOpen}
        label="Reference"
        onPress={() => navigation.navigate('Reference')}
      />
      {workspaces.length > 0 && (
        <IconButton icon={FileDown} label="Import workspace" onPress={openImport} />
      )}
    </Header>
  );

  return (
    <Screen header={header}>
      {workspaces.length === 0 ? (
        <NoWorkspacesState
          onCreate={openCreateDialog}
          onImport={openImport}
          onExploreSample={actions.addSampleWorkspace}
        />
      ) : (
        <>
          <WorkspaceList
            workspaces={workspaces}
            onOpenMenu={workspace => setOverlay({kind: 'menu', workspace})}
          />
          <FloatingButton label="New workspace" showsLabel onPress={openCreateDialog} />
        </>
      )}
      {overlay?.kind === 'create' && (
        <WorkspaceNameDialog
          title="New workspace"
          submitButton={{label: 'Create', accessibilityLabel: 'Create workspace'}}
          initialName=""
          onSubmit={actions.createWorkspace}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'rename' && (
        <WorkspaceNameDialog
          title="Rename workspace"
          submitButton={{label: 'Save'}}
          initialName={overlay.workspace.name}
          onSubmit={name => actions.renameWorkspace(overlay.workspace.id, name)}
          onClose={closeOverlay}
        />
      )}
      {overlay?.kind === 'menu' && (
        <WorkspaceMenu
          workspace={overlay.workspace}
          onRename={() => setOverlay({kind: 'rename', workspace: overlay.workspace})}
          onDuplicate={() => actions.duplicateWorkspace(overlay.workspace.id)}
          onDelete={() => actions.deleteWorkspace(overlay.workspace.id)}
          onClose={closeOverlay}
        />
      )}
    </Screen>
  );
}
