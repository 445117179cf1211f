import FileX from 'lucide-react-native/icons/file-x';
import type {ReactNode} from 'react';
import {attachUnits} from '../../domain/text';
import type {ImportError} from '../../importers/ImportError';
import {Button} from '../../ui/controls/Button';
import type {Action} from '../../ui/controls/Button';
import {EmptyState} from '../../ui/layout/EmptyState';
import {Screen} from '../../ui/layout/Screen';
import type {SourceOrigin} from './useImportReader';

type RefusalStepProps = {
  header: ReactNode;
  error: ImportError;
  origin: SourceOrigin;
  onPaste: () => void;
  onChooseFile: () => void;
  onReset: () => void;
};

function getTitle(error: ImportError, isPasted: boolean): string {
  if (error.kind === 'tooLarge') {
    return isPasted ? 'Text is too large' : 'File is too large';
  }
  return isPasted ? 'Could not read text' : 'Could not read file';
}

export function RefusalStep({
  header,
  error,
  origin,
  onPaste,
  onChooseFile,
  onReset,
}: RefusalStepProps): ReactNode {
  const retryActions: Record<SourceOrigin, Action> = {
    file: {label: 'Choose another file', onPress: onChooseFile},
    field: {label: 'Edit text', onPress: onReset},
    clipboard: {label: 'Paste again', onPress: onPaste},
  };
  return (
    <Screen header={header} footer={<Button {...retryActions[origin]} />}>
      <EmptyState
        icon={FileX}
        tone="critical"
        title={getTitle(error, origin !== 'file')}
        message={attachUnits(`${error.reason} ${error.remedy}`)}
      >
        {origin !== 'field' && (
          <Button label="See supported formats" variant="text" onPress={onReset} />
        )}
      </EmptyState>
    </Screen>
  );
}
