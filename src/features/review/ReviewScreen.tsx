import GitCompareArrows from 'lucide-react-native/icons/git-compare-arrows';
import Info from 'lucide-react-native/icons/info';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import {SHORT_DISCLAIMER} from '../../presentation/disclaimer';
import {NoRecordsState} from '../../records/NoRecordsState';
import {useWorkspaceQueries} from '../../store/hooks';
import {IconButton} from '../../ui/controls/Button';
import {Icon} from '../../ui/controls/Icon';
import {CaptionText} from '../../ui/controls/Text';
import {Row} from '../../ui/layout/flex';
import {Header} from '../../ui/layout/Header';
import {Screen} from '../../ui/layout/Screen';
import {createStyleHook, SPACING} from '../../ui/theme';
import {FindingList} from './FindingList';

export function ReviewScreen(): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const queries = useWorkspaceQueries();

  const header = (
    <Header overline={queries.getWorkspace().name} title="Review">
      <IconButton
        icon={GitCompareArrows}
        label="Compare"
        onPress={() => navigation.navigate('Compare')}
      />
      <IconButton icon={Share} label="Export" onPress={() => navigation.navigate('Export')} />
    </Header>
  );

  return (
    <Screen header={header}>
      {queries.listReviewFindings().length === 0 ? (
        <NoRecordsState
          entityType="topic"
          icon={ListChecks}
          title="Nothing to review yet"
          message="Import a spreadsheet or the output of a Kafka tool to rank your topics and groups by risk."
        />
      ) : (
        <FindingList queries={queries} />
      )}
      <Row gap="sm" style={styles.disclaimer}>
        <Icon icon={Info} size={14} />
        <CaptionText isCompact isFlexible>
          {SHORT_DISCLAIMER}
        </CaptionText>
      </Row>
    </Screen>
  );
}

const useStyles = createStyleHook(colors => ({
  disclaimer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: 7,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
