import type {WorkspaceData} from '../../domain/workspace/workspaceData';
import type {DatabaseService} from '../../services/types';
import {buildRecordStatements} from '../database/recordsTable';
import {buildSaveWorkspaceStatement} from '../database/workspacesTable';
import {serializeRowChanges} from '../tables';
import type {WorkspaceSummary} from '../types';
import {createQueries, summarizeWorkspace} from '../workspace/createQueries';
import {resolveChanges} from '../workspace/resolveChanges';
import {applyRowChanges, createEmptyState} from '../workspace/workspaceState';

const PRINTABLE_ASCII = /^[ -~]*$/;

/** Ids are bound as SQL text, where drivers truncate at NUL and replace lone surrogates. */
export function hasStorableIds(data: WorkspaceData): boolean {
  return [[data.workspace], data.topics, data.groups, data.decisions, data.imports].every(records =>
    records.every(record => PRINTABLE_ASCII.test(record.id)),
  );
}

/** Writes `data` in one transaction, under the same invariants as a command. */
export async function insertWorkspace(
  databaseService: DatabaseService,
  data: WorkspaceData,
): Promise<WorkspaceSummary> {
  const workspaceId = data.workspace.id;
  const emptyState = createEmptyState(workspaceId);
  const rowChanges = resolveChanges(emptyState, {
    assumptions: data.assumptions,
    topics: {upserts: data.topics},
    groups: {upserts: data.groups},
    evidence: {upserts: data.evidence},
    decisions: {upserts: data.decisions},
    imports: {upserts: data.imports},
  });
  const state = applyRowChanges(emptyState, rowChanges);
  const summary = summarizeWorkspace(state, createQueries(data.workspace, state));
  await databaseService.executeBatch([
    ...buildRecordStatements(workspaceId, serializeRowChanges(rowChanges)),
    buildSaveWorkspaceStatement(summary),
  ]);
  return summary;
}
