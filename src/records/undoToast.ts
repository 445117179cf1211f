import type {Commit} from '../store/types';
import {describeFailure} from '../ui/hooks/useAsyncAction';
import {waitForPaint} from '../ui/hooks/waitForPaint';
import {showActionToast, showErrorToast, showSuccessToast} from '../ui/overlays/toast';

/** Undoes `commit` and reports the result in a toast. Never rejects. */
export async function undoCommit(commit: Commit): Promise<void> {
  try {
    await waitForPaint();
    if (await commit.undoChanges()) {
      showSuccessToast('Undone');
    } else {
      showErrorToast(
        'Could not undo',
        'Only the latest change in the open workspace can be undone.',
      );
    }
  } catch (error) {
    console.error(`undoChanges failed: importId=${commit.importId}`, error);
    showErrorToast('Could not undo', describeFailure(error), () => undoCommit(commit));
  }
}

/** Confirms a change. The toast has an Undo button unless `commit` is null. */
export function showUndoToast(commit: Commit | null, title: string, message?: string): void {
  if (commit === null) {
    showSuccessToast(title, message);
  } else {
    showActionToast(title, message, {label: 'Undo', onPress: () => undoCommit(commit)});
  }
}
