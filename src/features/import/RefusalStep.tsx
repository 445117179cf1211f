import FileX from 'lucide-react-native/icons/file-x';
import type {ReactNode} from 'react';
import {attachUnits} from '../../domain/text';
import type {ImportError} from '../../importers/ImportError';
import {Button} from '../../ui/controls/Button';
import {EmptyState} from '../../ui/layout/EmptyState';
import {Screen} from '../../ui/layout/Screen';

type RefusalStepProps = {
  header: ReactNode;
  error: ImportError;
  isPasted: boolean;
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
  isPasted,
  onChooseFile,
  onReset,
}: RefusalStepProps): ReactNode {
  const footer = isPasted ? (
    <Button label="Edit text" onPress={onReset} />
  ) : (
    <Button label="Choose another file" onPress={onChooseFile} />
  );
  return (
    <Screen header={header} footer={footer}>
      <EmptyState
        icon={FileX}
        tone="critical"
        title={getTitle(error, isPasted)}
        message={attachUnits(`${error.reason} ${error.remedy}`)}
      >
        {!isPasted && <Button label="See supported formats" variant="text" onPress={onReset} />}
      </EmptyState>
    </Screen>
  );
}
