import FileSearch from 'lucide-react-native/icons/file-search';
import type {ReactNode} from 'react';
import {Button} from '../../ui/controls/Button';
import {ProgressBar} from '../../ui/controls/progress';
import {EmptyState} from '../../ui/layout/EmptyState';
import {Screen} from '../../ui/layout/Screen';
import type {ImportSource} from './useImportReader';

type ReadingStepProps = {
  header: ReactNode;
  source: ImportSource;
  progress: number;
  onCancel: () => void;
};

export function ReadingStep({header, source, progress, onCancel}: ReadingStepProps): ReactNode {
  const title = source.origin === 'file' ? 'Reading file' : 'Reading text';
  return (
    <Screen header={header} footer={<Button label="Cancel" variant="neutral" onPress={onCancel} />}>
      <EmptyState icon={FileSearch} title={title} message="Nothing has been saved yet.">
        <ProgressBar label={title} fraction={progress} />
      </EmptyState>
    </Screen>
  );
}
