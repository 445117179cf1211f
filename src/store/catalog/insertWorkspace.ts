import {
  mapTables,
  ON_DEMAND_TABLE_IDS,
  RESIDENT_TABLE_IDS,
  TABLE_IDS,
} from '../../domain/workspace/tables';
import type {RecordLists, ResidentTableId} from '../../domain/workspace/tables';
import type {ChangesByTable, WorkspaceData} from '../../domain/workspace/workspaceData';
import type {DatabaseService} from '../../services/types';
import {serializeResidentChanges, serializeTableChanges} from '../database/recordRows';
import {buildRecordStatements} from '../database/recordsTable';
import {buildSaveWorkspaceStatement} from '../database/workspacesTable';
import type {WorkspaceSummary} from '../types';
import {createQueries, summarizeWorkspace} from '../workspace/createQueries';
import {resolveChanges} from '../workspace/resolveChanges';
import {createView, updateView} from '../workspace/workspaceView';

/** Writes `data` in one transaction, under the same invariants as a command. */
export async function insertWorkspace(
  databaseService: DatabaseService,
  data: WorkspaceData,
): Promise<WorkspaceSummary> {
  const {workspace, assumptions} = data;
  const emptyView = createView({
    workspace,
    assumptions,
    ...mapTables<RecordLists<ResidentTableId>>(RESIDENT_TABLE_IDS, () => []),
  });
  const changes = resolveChanges(createQueries(emptyView), {
    assumptions,
    ...mapTables<ChangesByTable>(TABLE_IDS, tableId => ({upserts: data[tableId]})),
  });
  const summary = summarizeWorkspace(updateView(emptyView, changes));
  const writes = serializeResidentChanges(changes).concat(
    serializeTableChanges(ON_DEMAND_TABLE_IDS, changes),
  );
  await databaseService.executeBatch([
    ...buildRecordStatements(workspace.id, writes),
    buildSaveWorkspaceStatement(summary),
  ]);
  return summary;
}
