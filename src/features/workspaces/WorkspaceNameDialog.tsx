import {useState} from 'react';
import type {ReactNode} from 'react';
import {workspaceSchema} from '../../domain/schemas/workspace';
import {Button} from '../../ui/controls/Button';
import type {Action} from '../../ui/controls/Button';
import {TextField} from '../../ui/forms/fields';
import {ButtonRow} from '../../ui/layout/ButtonRow';
import {Column} from '../../ui/layout/flex';
import {Dialog} from '../../ui/overlays/Dialog';

type NameFormProps = {
  initialName: string;
  submitButton: Omit<Action, 'onPress'>;
  onSubmit: (name: string) => void;
  onClose: () => void;
};

export function WorkspaceNameDialog({
  title,
  ...formProps
}: NameFormProps & {title: string}): ReactNode {
  return (
    <Dialog title={title} hasTextInput onClose={formProps.onClose}>
      <NameForm {...formProps} />
    </Dialog>
  );
}

function NameForm({initialName, submitButton, onSubmit, onClose}: NameFormProps): ReactNode {
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const parseResult = workspaceSchema.shape.name.safeParse(name.trim());

  function submitName(): void {
    setIsSubmitted(true);
    if (parseResult.success) {
      onSubmit(parseResult.data);
    }
  }

  return (
    <Column gap="lg">
      <TextField
        label="Name"
        placeholder="e.g. Peak season readiness"
        autoFocus
        value={name}
        onChangeText={setName}
        onSubmitEditing={submitName}
        error={isSubmitted || name !== '' ? parseResult.error?.issues[0]?.message : undefined}
      />
      <ButtonRow>
        <Button label="Cancel" variant="neutral" onPress={onClose} />
        <Button {...submitButton} onPress={submitName} />
      </ButtonRow>
    </Column>
  );
}
