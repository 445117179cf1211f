import {buildChangePlan} from '../domain/decisions/changePlan';
import type {PlannedChange} from '../domain/decisions/changePlan';
import type {Finding} from '../domain/findings/findings';
import {listWorkspaceFindings} from '../domain/findings/workspaceFindings';
import {createEntityLookup} from '../domain/workspace/workspaceData';
import type {EntityLookup, WorkspaceData} from '../domain/workspace/workspaceData';

/** The input that all files of one export share, so that they describe the same state. */
export type ExportSource = {
  data: WorkspaceData;
  lookup: EntityLookup;
  /** In Review order. */
  findings: readonly Finding[];
  changes: readonly PlannedChange[];
  /** ISO 8601. */
  exportedAt: string;
  /** Stored records that failed to load and are missing from `data`. */
  unreadableRecordCount: number;
};

/** `options.findings` must be those of `data`. Passing them avoids a recomputation. */
export function createExportSource(
  data: WorkspaceData,
  exportedAt: string,
  options: Partial<Pick<ExportSource, 'findings' | 'unreadableRecordCount'>> = {},
): ExportSource {
  return {
    data,
    lookup: createEntityLookup(data),
    findings: options.findings ?? listWorkspaceFindings(data),
    changes: buildChangePlan(data),
    exportedAt,
    unreadableRecordCount: options.unreadableRecordCount ?? 0,
  };
}
