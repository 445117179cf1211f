import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import type {ScreenProps} from '../../app/routes';
import {
  createTargetWorkspace,
  findGroupWithMostLag,
  planWorkspace,
} from '../../importers/plan/planWorkspace';
import {formatDateTime} from '../../presentation/dateFormatting';
import {useServices} from '../../services/ServicesContext';
import {useCatalog} from '../../store/hooks';
import {runTaskInSlices} from '../../tasks/runTask';
import {ImportFlow} from './ImportFlow';
import {createPreviewContext} from './importRequest';
import type {ImportTarget} from './ImportTarget';
import {useIncidentContinuation} from './useIncidentContinuation';

/** Returns "Incident 9 Jan, 03:00". */
function formatWorkspaceName(isIncident: boolean, timestamp: string): string {
  return `${isIncident ? 'Incident' : 'Import'} ${formatDateTime(timestamp, new Date(timestamp))}`;
}

export function NewWorkspaceImportScreen({route}: ScreenProps<'NewWorkspaceImport'>): ReactNode {
  const {isIncident, receivedFile} = route.params;
  const catalog = useCatalog();
  const navigation = useAppNavigation();
  const {clock} = useServices();
  const {confirmDestination, incidentTarget} = useIncidentContinuation();
  const target = useMemo<ImportTarget>(
    () => ({
      isNewWorkspace: true,
      isIncident,
      confirmDestination,
      getResidentData: parsed =>
        createTargetWorkspace('Preview', parsed, createPreviewContext(clock)),
      saveImport: async (parsed, options, {timestamp}) => {
        let recoveryRecordId: string | undefined;
        const workspaceId = await catalog.addWorkspace(async context => {
          const name = formatWorkspaceName(
            isIncident && parsed.groups.length > 0,
            context.timestamp,
          );
          const data = await runTaskInSlices(
            planWorkspace(name, parsed, options, {...context, timestamp}),
          );
          recoveryRecordId = isIncident ? findGroupWithMostLag(data.groups)?.id : undefined;
          return data;
        });
        return {
          commit: null,
          openRecords: () => navigation.replace('Workspace', {workspaceId, recoveryRecordId}),
        };
      },
    }),
    [catalog, navigation, clock, isIncident, confirmDestination],
  );

  return (
    <ImportFlow
      overline={incidentTarget ? 'Open incident' : 'New workspace'}
      target={incidentTarget ?? target}
      receivedFile={receivedFile}
    />
  );
}
