import {useState} from 'react';
import type {ReactNode} from 'react';
import {incidentNoteSchema} from '../../../domain/schemas';
import type {IncidentNote} from '../../../domain/schemas';
import {showUndoToast} from '../../../records/undoToast';
import {deleteIncidentNote, saveIncidentNote} from '../../../store/commands/incidents';
import {useWorkspaceStore} from '../../../store/hooks';
import {Button} from '../../../ui/controls/Button';
import {TextField} from '../../../ui/forms/fields';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {ButtonRow} from '../../../ui/layout/ButtonRow';
import {Column} from '../../../ui/layout/flex';
import {Dialog} from '../../../ui/overlays/Dialog';

type NoteFormProps = {
  initialText: string;
  isSaving: boolean;
  onSave: (text: string) => void;
  onDelete: (() => void) | undefined;
  onClose: () => void;
};

function NoteForm({initialText, isSaving, onSave, onDelete, onClose}: NoteFormProps): ReactNode {
  const [text, setText] = useState(initialText);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const {data, error} = incidentNoteSchema.safeParse(text.trim());

  function submitNote(): void {
    setIsSubmitted(true);
    if (data !== undefined) {
      onSave(data);
    }
  }

  return (
    <Column gap="md">
      <TextField
        label="Note"
        placeholder="What happened, or what was tried"
        autoFocus
        multiline
        value={text}
        onChangeText={setText}
        error={isSubmitted ? error?.issues[0]?.message : undefined}
      />
      <ButtonRow>
        <Button label="Cancel" variant="neutral" onPress={onClose} />
        <Button label="Save note" isLoading={isSaving} onPress={submitNote} />
      </ButtonRow>
      {onDelete && <Button label="Delete note" variant="danger" onPress={onDelete} />}
    </Column>
  );
}

/** Without `note`, it adds one to the timeline of the group `recordId`. */
export function NoteDialog({
  recordId,
  note,
  onClose,
}: {
  recordId: string;
  note?: IncidentNote;
  onClose: () => void;
}): ReactNode {
  const store = useWorkspaceStore();
  const {runAction: saveNote, isPending} = useAsyncAction(
    'Could not save the note',
    async (text: string) => {
      await saveIncidentNote(store, recordId, text, note);
      onClose();
    },
  );
  const {runAction: deleteNote} = useAsyncAction(
    'Could not delete the note',
    async (noteId: string) => {
      showUndoToast(await deleteIncidentNote(store, noteId), 'Note deleted');
      onClose();
    },
  );

  return (
    <Dialog title={note ? 'Edit the note' : 'Add a note'} hasTextInput onClose={onClose}>
      <NoteForm
        initialText={note?.text ?? ''}
        isSaving={isPending}
        onSave={saveNote}
        onDelete={note && (() => deleteNote(note.id))}
        onClose={onClose}
      />
    </Dialog>
  );
}
