import {useNavigation} from '@react-navigation/native';
import type {NavigationProp} from '@react-navigation/native';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import {useCallback, useState} from 'react';
import type {ReactNode} from 'react';
import type {ScreenProps, TabParamList} from '../../app/routes';
import type {GroupFinding} from '../../domain/findings/findings';
import type {ConsumerGroup} from '../../domain/schemas';
import {hasLinkedTopic} from '../../domain/workspace/subscriptions';
import {NoRecordsState} from '../../records/NoRecordsState';
import {useWorkspaceQueries} from '../../store/hooks';
import type {WorkspaceQueries} from '../../store/types';
import {Header} from '../../ui/layout/Header';
import {Screen} from '../../ui/layout/Screen';
import {GroupPicker} from './GroupPicker';
import {RecoveryPlanner} from './RecoveryPlanner';
import {UnlinkedGroupState} from './UnlinkedGroupState';
import {usePlanDrafts} from './usePlanDrafts';

function isLinked({group}: GroupFinding): boolean {
  return hasLinkedTopic(group);
}

/** Returns the riskiest linked group, and keeps returning it when an edit lowers its score. */
function useDefaultGroup(queries: WorkspaceQueries): ConsumerGroup | undefined {
  const [recordId, setRecordId] = useState<string>();
  const previousGroup = recordId === undefined ? undefined : queries.getGroup(recordId);
  const group =
    previousGroup && hasLinkedTopic(previousGroup)
      ? previousGroup
      : queries.listGroupFindings().find(isLinked)?.group;
  if (group?.id !== recordId) {
    setRecordId(group?.id);
  }
  return group;
}

export function RecoveryScreen({route}: ScreenProps<'Recovery'>): ReactNode {
  const navigation = useNavigation<NavigationProp<TabParamList, 'Recovery'>>();
  const queries = useWorkspaceQueries();
  const drafts = usePlanDrafts(queries);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const defaultGroup = useDefaultGroup(queries);
  const requestedGroup = route.params && queries.getGroup(route.params.recordId);
  const group = requestedGroup ?? defaultGroup ?? queries.listGroupFindings()[0]?.group;

  const openPicker = useCallback(() => setIsPickerOpen(true), []);

  function renderContent(): ReactNode {
    const finding = queries.listGroupFindings().find(({id}) => id === group?.id);
    if (finding === undefined || !isLinked(finding)) {
      return (
        <Screen header={<Header overline={queries.getWorkspace().name} title="Recovery" />}>
          {group ? (
            <UnlinkedGroupState group={group} onOpenPicker={defaultGroup && openPicker} />
          ) : (
            <NoRecordsState
              entityType="group"
              icon={TrendingDown}
              title="No groups to recover"
              message="Import or add a consumer group to see when its lag drains, and what speeds that up."
            />
          )}
        </Screen>
      );
    }
    return (
      <RecoveryPlanner
        key={finding.id}
        finding={finding}
        drafts={drafts}
        queries={queries}
        onOpenPicker={openPicker}
      />
    );
  }

  return (
    <>
      {renderContent()}
      {isPickerOpen && (
        <GroupPicker
          findings={queries.listGroupFindings().filter(isLinked)}
          selectedId={group?.id ?? null}
          onSelect={recordId => navigation.setParams({recordId})}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
