import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {openTab, useAppNavigation} from '../../app/routes';
import type {ScreenProps} from '../../app/routes';
import type {ConsumerGroup} from '../../domain/schemas';
import {findGroupWithMostLag} from '../../importers/plan/planWorkspace';
import type {ParsedRecords} from '../../importers/types';
import {applyImport} from '../../store/commands/applyImport';
import {useWorkspaceStore} from '../../store/hooks';
import type {WorkspaceQueries} from '../../store/types';
import {ImportFlow} from './ImportFlow';
import type {ImportTarget} from './ImportTarget';

/** Returns the group to show when `parsed` was pasted for `expectedGroupId` but lacks it. */
function findOtherGroup(
  {groups}: ParsedRecords,
  expectedGroupId: string | undefined,
  queries: WorkspaceQueries,
): ConsumerGroup | undefined {
  if (expectedGroupId === undefined || groups.some(({groupId}) => groupId === expectedGroupId)) {
    return undefined;
  }
  return findGroupWithMostLag(
    groups.flatMap(({groupId}) => queries.findGroupByGroupId(groupId ?? '') ?? []),
  );
}

export function ImportScreen({route}: ScreenProps<'Import'>): ReactNode {
  const isIncident = route.params?.isIncident ?? false;
  const expectedGroupId = route.params?.groupId;
  const need = route.params?.need;
  const returnsToCaller = route.params?.returnsToCaller ?? isIncident;
  // The screen does not subscribe to the store: the commit would plan the import a second time.
  const store = useWorkspaceStore();
  const navigation = useAppNavigation();
  const target = useMemo<ImportTarget>(
    () => ({
      isNewWorkspace: false,
      isIncident,
      expectedGroupId,
      need,
      getResidentData: () => store.getQueries().getResidentData(),
      loadPlacements: async () => (await store.loadRecords('placements')).data,
      saveImport: async (parsed, options, basis) => {
        const commit = await applyImport(store, parsed, options, basis);
        const screen = parsed.topics.length === 0 && parsed.groups.length > 0 ? 'Groups' : 'Topics';
        const otherGroup = findOtherGroup(parsed, expectedGroupId, store.getQueries());
        if (otherGroup !== undefined) {
          const params = {recordId: otherGroup.id};
          return {commit, openRecords: () => openTab(navigation, {screen: 'Recovery', params})};
        }
        return {
          commit,
          openRecords: returnsToCaller ? navigation.goBack : () => openTab(navigation, {screen}),
        };
      },
    }),
    [store, navigation, isIncident, expectedGroupId, need, returnsToCaller],
  );

  return (
    <ImportFlow
      overline={store.getQueries().getWorkspace().name}
      target={target}
      receivedFile={route.params?.receivedFile}
    />
  );
}
