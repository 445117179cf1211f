import {z} from 'zod';
import {RISK_BANDS} from '../../domain/findings/risk';
import {workspaceSchema} from '../../domain/schemas';
import type {DatabaseService, SqlStatement} from '../../services/types';
import type {WorkspaceSummary} from '../types';
import {parseStoredJson} from './parseStoredJson';

const countSchema = z.int().min(0);

const summarySchema = workspaceSchema.extend({
  topicCount: countSchema,
  groupCount: countSchema,
  openDecisionCount: countSchema,
  incidentTimeoutAt: z.iso.datetime().optional(),
  bandCounts: z.record(z.enum(RISK_BANDS), countSchema),
});

/** `summary` is undefined for a corrupt row. */
export type WorkspaceRow = {workspaceId: string; summary: WorkspaceSummary | undefined};

export async function selectWorkspaceRows(
  databaseService: DatabaseService,
): Promise<WorkspaceRow[]> {
  const rows = await databaseService.execute({sql: 'SELECT id, json FROM workspaces'});
  return rows.map(row => {
    const workspaceId = String(row.id);
    const summary = parseStoredJson(String(row.json), summarySchema);
    return {workspaceId, summary: summary?.id === workspaceId ? summary : undefined};
  });
}

/** Throws if `selectWorkspaceRows` would not accept `summary`. */
export function buildSaveWorkspaceStatement(summary: WorkspaceSummary): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO workspaces (id, json) VALUES (?, ?)',
    parameters: [summary.id, JSON.stringify(summarySchema.parse(summary))],
  };
}

export function buildDeleteWorkspaceStatement(workspaceId: string): SqlStatement {
  return {sql: 'DELETE FROM workspaces WHERE id = ?', parameters: [workspaceId]};
}
