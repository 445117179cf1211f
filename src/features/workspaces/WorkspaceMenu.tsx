import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {formatCount} from '../../presentation/formatting';
import type {WorkspaceSummary} from '../../store/types';
import {ListRow} from '../../ui/layout/ListRow';
import {useConfirmation} from '../../ui/overlays/ConfirmationProvider';
import {Sheet} from '../../ui/overlays/Sheet';

type WorkspaceMenuProps = {
  workspace: WorkspaceSummary;
  onRename: () => void;
  onDuplicate: () => void;
  onDelete: () => void;
  onClose: () => void;
};

export function WorkspaceMenu({
  workspace,
  onRename,
  onDuplicate,
  onDelete,
  onClose,
}: WorkspaceMenuProps): ReactNode {
  const requestConfirmation = useConfirmation();

  function duplicateWorkspace(): void {
    onClose();
    onDuplicate();
  }

  function confirmDeletion(): void {
    onClose();
    requestConfirmation({
      title: `Delete “${workspace.name}”?`,
      message: `This deletes ${formatCount(workspace.topicCount, 'topic')}, ${formatCount(workspace.groupCount, 'group')} and all evidence and decisions. Only an exported workspace JSON can bring them back.`,
      actions: [{label: 'Delete workspace', variant: 'danger', onPress: onDelete}],
    });
  }

  return (
    <Sheet title={workspace.name} onClose={onClose}>
      <ListRow icon={Pencil} title="Rename" trailing={null} onPress={onRename} />
      <ListRow icon={Copy} title="Duplicate" trailing={null} onPress={duplicateWorkspace} />
      <ListRow
        icon={Trash}
        title="Delete"
        color="critical"
        trailing={null}
        onPress={confirmDeletion}
      />
    </Sheet>
  );
}
