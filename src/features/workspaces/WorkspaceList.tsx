import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Lock from 'lucide-react-native/icons/lock';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useAppNavigation} from '../../app/routes';
import type {WorkspaceSummary} from '../../store/types';
import {Icon} from '../../ui/controls/Icon';
import {CaptionText} from '../../ui/controls/Text';
import {useCurrentTime} from '../../ui/hooks/useCurrentTime';
import {Row} from '../../ui/layout/flex';
import {ListRow} from '../../ui/layout/ListRow';
import {VirtualList} from '../../ui/layout/VirtualList';
import {createStyleHook, RADIUS, SPACING} from '../../ui/theme';
import {WorkspaceCard} from './WorkspaceCard';

type WorkspaceListProps = {
  workspaces: readonly WorkspaceSummary[];
  onOpenMenu: (workspace: WorkspaceSummary) => void;
};

export function WorkspaceList({workspaces, onOpenMenu}: WorkspaceListProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  return (
    <VirtualList
      data={workspaces}
      keyExtractor={workspace => workspace.id}
      hasFloatingButton
      renderItem={({item}) => (
        <View style={styles.item}>
          <WorkspaceCard
            workspace={item}
            now={now}
            onOpen={() => navigation.navigate('Workspace', {workspaceId: item.id})}
            onOpenMenu={() => onOpenMenu(item)}
          />
        </View>
      )}
      ListHeaderComponent={
        <View style={[styles.item, styles.pasteRow]}>
          <ListRow
            icon={ClipboardPaste}
            color="accent"
            title="Paste Kafka output"
            description="See when a lag will drain"
            onPress={() => navigation.navigate('NewWorkspaceImport', {isIncident: true})}
          />
        </View>
      }
      ListFooterComponent={
        <Row gap="sm" justify="center" style={styles.footer}>
          <Icon icon={Lock} size={14} />
          <CaptionText>Everything stays on this phone</CaptionText>
        </Row>
      }
    />
  );
}

const useStyles = createStyleHook(colors => ({
  item: {marginBottom: SPACING.md},
  pasteRow: {borderRadius: RADIUS.card, backgroundColor: colors.accentMuted},
  footer: {paddingTop: SPACING.xs},
}));
