import type {Disposition} from '../../domain/schemas';
import {formatCount} from '../../presentation/formatting';
import {useConfirmation} from '../../ui/overlays/ConfirmationProvider';

export const FINAL_ACTIONS = {
  accepted: {
    label: 'Accept',
    variant: 'primary',
    message: 'This is final. It approves the changes exactly as they are proposed now.',
  },
  rejected: {
    label: 'Reject',
    variant: 'danger',
    message: 'This is final. The changes stay out of the runbook.',
  },
} as const;

type ConfirmIfFinal = (
  disposition: Disposition,
  decisionCount: number,
  onConfirm: () => void,
) => void;

/** The returned function asks before a final disposition, and calls `onConfirm` at once otherwise. */
export function useFinalConfirmation(): ConfirmIfFinal {
  const requestConfirmation = useConfirmation();
  return (disposition, decisionCount, onConfirm) => {
    if (disposition !== 'accepted' && disposition !== 'rejected') {
      onConfirm();
      return;
    }
    const {label, variant, message} = FINAL_ACTIONS[disposition];
    const subject = decisionCount === 1 ? 'this decision' : formatCount(decisionCount, 'decision');
    requestConfirmation({
      title: `${label} ${subject}?`,
      message,
      actions: [{label, variant, onPress: onConfirm}],
    });
  };
}
