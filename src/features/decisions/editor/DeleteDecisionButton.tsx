import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {findActiveThrottle} from '../../../domain/decisions/changeStatus';
import {isOpenDecision} from '../../../domain/decisions/decisionStatus';
import type {Decision} from '../../../domain/schemas';
import {showUndoToast} from '../../../records/undoToast';
import {deleteDecision} from '../../../store/commands/decisions';
import {useWorkspaceStore} from '../../../store/hooks';
import {IconButton} from '../../../ui/controls/Button';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {useConfirmation} from '../../../ui/overlays/ConfirmationProvider';

type DeleteDecisionButtonProps = {decision: Decision; onDeleted: () => void};

function describeDeletion(decision: Decision): string {
  const sentences = [
    !isOpenDecision(decision) && 'This cannot be undone.',
    findActiveThrottle(decision) && 'The runbook will no longer say to lift its throttle.',
    'Its changes stay proposed and need a new decision, even if it superseded an earlier one.',
  ];
  return sentences.filter(Boolean).join(' ');
}

export function DeleteDecisionButton({decision, onDeleted}: DeleteDecisionButtonProps): ReactNode {
  const store = useWorkspaceStore();
  const requestConfirmation = useConfirmation();
  const {runAction, isPending} = useAsyncAction('Could not delete the decision', async () => {
    showUndoToast(await deleteDecision(store, decision.id), 'Decision deleted');
    onDeleted();
  });

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete this decision?',
      message: describeDeletion(decision),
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
