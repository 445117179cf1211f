import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {openTab, useAppNavigation} from '../../navigation/routes';
import {applyImport} from '../../store/commands/applyImport';
import {useWorkspaceStore} from '../../store/hooks';
import {ImportFlow} from './ImportFlow';
import type {ImportTarget} from './ImportTarget';

export function ImportScreen(): ReactNode {
  // The screen does not subscribe to the store: the commit would plan the import a second time.
  const store = useWorkspaceStore();
  const navigation = useAppNavigation();
  const target = useMemo<ImportTarget>(
    () => ({
      isNewWorkspace: false,
      getWorkspaceData: () => store.getQueries().getWorkspaceData(),
      saveImport: async (parsed, options) => {
        await applyImport(store, parsed, options);
        return () => openTab(navigation, {screen: parsed.topics.length > 0 ? 'Topics' : 'Groups'});
      },
    }),
    [store, navigation],
  );

  return (
    <ImportFlow title="Import" overline={store.getQueries().getWorkspace().name} target={target} />
  );
}
