import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {formatDateTime} from '../../domain/dateFormatting';
import {
  createTargetWorkspace,
  findGroupWithMostLag,
  planWorkspace,
} from '../../importers/plan/planWorkspace';
import type {ParsedRecords} from '../../importers/types';
import {useAppNavigation} from '../../navigation/routes';
import {useServices} from '../../services/ServicesContext';
import {useCatalog} from '../../store/hooks';
import {ImportFlow} from './ImportFlow';
import type {ImportTarget} from './ImportTarget';
import {createPreviewContext} from './preview/useImportPlan';

/** Returns "Incident 9 Jan, 03:00". */
function formatWorkspaceName(parsed: ParsedRecords, timestamp: string): string {
  const prefix = parsed.groups.length > 0 ? 'Incident' : 'Topics';
  return `${prefix} ${formatDateTime(timestamp, new Date(timestamp))}`;
}

export function PasteOutputScreen(): ReactNode {
  const catalog = useCatalog();
  const navigation = useAppNavigation();
  const {clock} = useServices();
  const target = useMemo<ImportTarget>(
    () => ({
      isNewWorkspace: true,
      getWorkspaceData: parsed =>
        createTargetWorkspace('Preview', parsed, createPreviewContext(clock)),
      saveImport: async (parsed, options) => {
        let recoveryRecordId: string | undefined;
        const workspaceId = await catalog.addWorkspace(context => {
          const name = formatWorkspaceName(parsed, context.timestamp);
          const data = planWorkspace(name, parsed, options, context);
          recoveryRecordId = findGroupWithMostLag(data.groups)?.id;
          return data;
        });
        return () => navigation.replace('Workspace', {workspaceId, recoveryRecordId});
      },
    }),
    [catalog, navigation, clock],
  );

  return <ImportFlow title="Paste output" overline="New workspace" target={target} />;
}
