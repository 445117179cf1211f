import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import {DrainIllustration} from '../../ui/charts/DrainIllustration';
import {Button} from '../../ui/controls/Button';
import {ButtonRow} from '../../ui/layout/ButtonRow';
import {EmptyState} from '../../ui/layout/EmptyState';

type NoWorkspacesStateProps = {
  onCreate: () => void;
  onImport: () => void;
  onExploreSample: () => void;
};

export function NoWorkspacesState({
  onCreate,
  onImport,
  onExploreSample,
}: NoWorkspacesStateProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      illustration={<DrainIllustration />}
      title="No workspaces yet"
      message="Plan partition changes and lag recovery from the files you already have. No account needed."
    >
      <ButtonRow>
        <Button label="Create" icon={Plus} onPress={onCreate} />
        <Button label="Import" icon={FileDown} variant="secondary" onPress={onImport} />
      </ButtonRow>
      <Button
        label="Paste Kafka output"
        icon={ClipboardPaste}
        variant="secondary"
        onPress={() => navigation.navigate('NewWorkspaceImport', {isIncident: true})}
      />
      <Button label="Explore a sample workspace" variant="text" onPress={onExploreSample} />
    </EmptyState>
  );
}
