import {useMemo, useState} from 'react';
import {useAppNavigation} from '../../app/routes';
import type {ParsedRecords} from '../../importers/types';
import {useServices} from '../../services/ServicesContext';
import {findIncidentWorkspace} from '../../store/catalog/findIncidentWorkspace';
import type {IncidentWorkspace} from '../../store/catalog/findIncidentWorkspace';
import {applyImport} from '../../store/commands/applyImport';
import {useCatalog} from '../../store/hooks';
import {useStableCallback} from '../../ui/hooks/useStableCallback';
import {useConfirmation} from '../../ui/overlays/ConfirmationProvider';
import type {ImportTarget} from './ImportTarget';

type IncidentContinuation = Required<Pick<ImportTarget, 'confirmDestination'>> & {
  /** Set once the user has chosen to continue an incident. */
  incidentTarget: ImportTarget | null;
};

/** Offers to send an input to the workspace in which one of its groups has an open incident. */
export function useIncidentContinuation(): IncidentContinuation {
  const catalog = useCatalog();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const {clock} = useServices();
  const [destination, setDestination] = useState<IncidentWorkspace | null>(null);

  const confirmDestination = useStableCallback(
    async (parsed: ParsedRecords, onConfirmed: () => void) => {
      const groupIds = parsed.groups.flatMap(({groupId, snapshot}) => (snapshot && groupId) ?? []);
      const match = await findIncidentWorkspace(catalog, groupIds, clock.getCurrentTime()).catch(
        (error: unknown) => {
          console.error(`findIncidentWorkspace failed: groupCount=${groupIds.length}`, error);
          return null;
        },
      );
      if (match === null) {
        onConfirmed();
      } else if (navigation.isFocused()) {
        requestConfirmation({
          title: 'Continue the incident?',
          message: `${match.group.groupId} has an open incident in “${match.store.getQueries().getWorkspace().name}”. Continuing keeps its target and its timeline.`,
          actions: [
            {label: 'Continue the incident', onPress: () => setDestination(match)},
            {label: 'Start a new workspace', variant: 'secondary', onPress: onConfirmed},
          ],
        });
      }
    },
  );

  const incidentTarget = useMemo((): ImportTarget | null => {
    if (destination === null) {
      return null;
    }
    const {store, group} = destination;
    return {
      isNewWorkspace: false,
      isIncident: true,
      expectedGroupId: group.groupId,
      getResidentData: () => store.getQueries().getResidentData(),
      loadPlacements: async () => (await store.loadRecords('placements')).data,
      saveImport: async (parsed, options, basis) => ({
        commit: await applyImport(store, parsed, options, basis),
        openRecords: () =>
          navigation.replace('Workspace', {
            workspaceId: group.workspaceId,
            recoveryRecordId: group.id,
          }),
      }),
    };
  }, [destination, navigation]);

  return {confirmDestination, incidentTarget};
}
