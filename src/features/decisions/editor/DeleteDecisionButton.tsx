import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import type {Decision} from '../../../domain/schemas';
import {deleteDecision} from '../../../store/commands/decisions';
import {useWorkspaceStore} from '../../../store/hooks';
import {IconButton} from '../../../ui/controls/Button';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {useConfirmation} from '../../../ui/overlays/ConfirmationProvider';
import {showSuccessToast} from '../../../ui/overlays/toast';

type DeleteDecisionButtonProps = {decision: Decision; onDeleted: () => void};

export function DeleteDecisionButton({decision, onDeleted}: DeleteDecisionButtonProps): ReactNode {
  const store = useWorkspaceStore();
  const requestConfirmation = useConfirmation();
  const {runAction, isPending} = useAsyncAction('Could not delete the decision', async () => {
    await deleteDecision(store, decision.id);
    showSuccessToast('Decision deleted');
    onDeleted();
  });

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete this decision?',
      message:
        'This cannot be undone. Its changes stay proposed, and become undecided unless another decision covers them.',
      actions: [{label: 'Delete', variant: 'danger', onPress: runAction}],
    });
  }

  return (
    <IconButton
      icon={Trash}
      label="Delete decision"
      isDisabled={isPending}
      onPress={confirmDeletion}
    />
  );
}
