import {
  mapTables,
  ON_DEMAND_TABLE_IDS,
  RESIDENT_TABLE_IDS,
  TABLE_IDS,
} from '../../domain/workspace/tables';
import type {RecordLists, ResidentTableId} from '../../domain/workspace/tables';
import type {ChangesByTable, WorkspaceData} from '../../domain/workspace/workspaceData';
import type {DatabaseService} from '../../services/types';
import {runTaskInSlices} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import {serializeResidentChanges, serializeTableChanges} from '../database/recordRows';
import {buildRecordStatements} from '../database/recordsTable';
import {buildSaveWorkspaceStatement} from '../database/workspacesTable';
import type {RowWrite} from '../database/recordsTable';
import type {WorkspaceSummary} from '../types';
import {createQueries, summarizeWorkspace} from '../workspace/createQueries';
import {resolveChanges} from '../workspace/resolveChanges';
import {createView, updateView} from '../workspace/workspaceView';

function* planInsertion(
  data: WorkspaceData,
): IncrementalTask<{summary: WorkspaceSummary; writes: RowWrite[]}> {
  const {workspace, assumptions} = data;
  const emptyView = yield* createView({
    workspace,
    assumptions,
    ...mapTables<RecordLists<ResidentTableId>>(RESIDENT_TABLE_IDS, () => []),
  });
  const changes = yield* resolveChanges(createQueries(emptyView), {
    assumptions,
    ...mapTables<ChangesByTable>(TABLE_IDS, tableId => ({upserts: data[tableId]})),
  });
  const summary = summarizeWorkspace(yield* updateView(emptyView, changes));
  const residentWrites = yield* serializeResidentChanges(changes);
  const onDemandWrites = yield* serializeTableChanges(ON_DEMAND_TABLE_IDS, changes);
  return {summary, writes: residentWrites.concat(onDemandWrites)};
}

/** Writes `data` in one transaction, under the same invariants as a command. */
export async function insertWorkspace(
  databaseService: DatabaseService,
  data: WorkspaceData,
): Promise<WorkspaceSummary> {
  const {summary, writes} = await runTaskInSlices(planInsertion(data));
  await databaseService.executeBatch([
    ...buildRecordStatements(summary.id, writes),
    buildSaveWorkspaceStatement(summary),
  ]);
  return summary;
}
