import Folder from 'lucide-react-native/icons/folder';
import FolderPlus from 'lucide-react-native/icons/folder-plus';
import {useEffect, useState} from 'react';
import type {ReactNode} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import {formatAge} from '../../presentation/dateFormatting';
import {useServices} from '../../services/ServicesContext';
import type {ReceivedFile} from '../../services/types';
import {useWorkspaceSummaries} from '../../store/hooks';
import {MutedText, NameText} from '../../ui/controls/Text';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {Column} from '../../ui/layout/flex';
import {ListRow} from '../../ui/layout/ListRow';
import {Sheet} from '../../ui/overlays/Sheet';
import {SPACING} from '../../ui/theme';

type DestinationSheetProps = {receivedFile: ReceivedFile; onClose: () => void};

function DestinationSheet({receivedFile, onClose}: DestinationSheetProps): ReactNode {
  const navigation = useAppNavigation();
  const workspaces = useWorkspaceSummaries();
  const now = useCurrentTime();

  /** A null `workspaceId` selects a new workspace. */
  function openPreview(workspaceId: string | null): void {
    const params = {isIncident: false, receivedFile};
    onClose();
    // A screen with unsaved input asks before the reset closes it.
    navigation.reset({
      routes: [
        {name: 'Workspaces'},
        workspaceId === null
          ? {name: 'NewWorkspaceImport', params}
          : {
              name: 'Workspace',
              params: {workspaceId},
              state: {routes: [{name: 'Tabs'}, {name: 'Import', params}]},
            },
      ],
    });
  }

  return (
    <Sheet title="Choose a workspace" onClose={onClose}>
      <Column gap="xs" style={styles.file}>
        <NameText>{receivedFile.fileName}</NameText>
        <MutedText>You see a preview before anything is saved.</MutedText>
      </Column>
      <ScrollView>
        <ListRow
          icon={FolderPlus}
          title="New workspace"
          color="accent"
          onPress={() => openPreview(null)}
        />
        {workspaces.map(({id, name, updatedAt}) => (
          <ListRow
            key={id}
            icon={Folder}
            title={name}
            description={`Updated ${formatAge(updatedAt, now)}`}
            onPress={() => openPreview(id)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
}

/** Asks, above any screen, where to import a file that another app has opened with this one. */
export function ReceivedFilePrompt(): ReactNode {
  const {receivedFileService} = useServices();
  const [receivedFile, setReceivedFile] = useState<ReceivedFile | null>(null);
  useEffect(() => receivedFileService.subscribe(setReceivedFile), [receivedFileService]);

  return (
    receivedFile && (
      <DestinationSheet receivedFile={receivedFile} onClose={() => setReceivedFile(null)} />
    )
  );
}

const styles = StyleSheet.create({
  file: {paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md},
});
