import {useAppNavigation} from '../../app/routes';
import {createEmptyWorkspaceData} from '../../domain/workspace/workspaceData';
import type {CreationContext, WorkspaceData} from '../../domain/workspace/workspaceData';
import {formatCount} from '../../presentation/formatting';
import {useCatalog} from '../../store/hooks';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {showSuccessToast} from '../../ui/overlays/toast';
import {createSampleWorkspaceData} from './sample/sampleWorkspace';

type WorkspaceActions = {
  createWorkspace: (name: string) => void;
  addSampleWorkspace: () => void;
  renameWorkspace: (workspaceId: string, name: string) => void;
  duplicateWorkspace: (workspaceId: string) => void;
  deleteWorkspace: (workspaceId: string) => void;
  isPending: boolean;
};

/** `onNameSaved` is called after a create or rename has committed. */
export function useWorkspaceActions(onNameSaved: () => void): WorkspaceActions {
  const navigation = useAppNavigation();
  const catalog = useCatalog();

  async function addAndOpenWorkspace(
    buildData: (context: CreationContext) => WorkspaceData,
  ): Promise<void> {
    const workspaceId = await catalog.addWorkspace(buildData);
    navigation.navigate('Workspace', {workspaceId});
  }

  const createAction = useAsyncAction('Could not create the workspace', async (name: string) => {
    await addAndOpenWorkspace(context => createEmptyWorkspaceData(name, context));
    onNameSaved();
  });

  const sampleAction = useAsyncAction('Could not add the sample', async () => {
    await addAndOpenWorkspace(createSampleWorkspaceData);
  });

  const renameAction = useAsyncAction(
    'Could not rename the workspace',
    async (workspaceId: string, name: string) => {
      await catalog.renameWorkspace(workspaceId, name);
      onNameSaved();
    },
  );

  const duplicateAction = useAsyncAction(
    'Could not duplicate the workspace',
    async (workspaceId: string) => {
      const {unreadableRecordCount} = await catalog.duplicateWorkspace(workspaceId);
      showSuccessToast(
        'Workspace duplicated',
        unreadableRecordCount > 0
          ? `The copy omits ${formatCount(unreadableRecordCount, 'unreadable record')}.`
          : undefined,
      );
    },
  );

  const deleteAction = useAsyncAction(
    'Could not delete the workspace',
    async (workspaceId: string) => {
      await catalog.deleteWorkspace(workspaceId);
      showSuccessToast('Workspace deleted');
    },
  );

  return {
    createWorkspace: createAction.runAction,
    addSampleWorkspace: sampleAction.runAction,
    renameWorkspace: renameAction.runAction,
    duplicateWorkspace: duplicateAction.runAction,
    deleteWorkspace: deleteAction.runAction,
    isPending: duplicateAction.isPending || deleteAction.isPending,
  };
}
