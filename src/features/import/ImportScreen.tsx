import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {openTab, useAppNavigation} from '../../app/routes';
import type {ScreenProps} from '../../app/routes';
import {applyImport} from '../../store/commands/applyImport';
import {useWorkspaceStore} from '../../store/hooks';
import {ImportFlow} from './ImportFlow';
import type {ImportTarget} from './ImportTarget';

export function ImportScreen({route}: ScreenProps<'Import'>): ReactNode {
  const isIncident = route.params?.isIncident ?? false;
  const need = route.params?.need;
  // The screen does not subscribe to the store: the commit would plan the import a second time.
  const store = useWorkspaceStore();
  const navigation = useAppNavigation();
  const target = useMemo<ImportTarget>(
    () => ({
      isNewWorkspace: false,
      isIncident,
      need,
      getResidentData: () => store.getQueries().getResidentData(),
      saveImport: async (parsed, options, basis) => {
        const commit = await applyImport(store, parsed, options, basis);
        const screen = parsed.topics.length === 0 && parsed.groups.length > 0 ? 'Groups' : 'Topics';
        return {
          commit,
          openRecords: isIncident ? navigation.goBack : () => openTab(navigation, {screen}),
        };
      },
    }),
    [store, navigation, isIncident, need],
  );

  return (
    <ImportFlow
      overline={store.getQueries().getWorkspace().name}
      target={target}
      receivedFile={route.params?.receivedFile}
    />
  );
}
