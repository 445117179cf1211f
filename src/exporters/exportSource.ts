import {buildChangePlan} from '../domain/decisions/changePlan';
import type {ChangeState} from '../domain/decisions/changeStatus';
import {createDecisionLookup} from '../domain/decisions/decisionLookup';
import type {DecisionLookup} from '../domain/decisions/decisionLookup';
import type {Finding} from '../domain/findings/findings';
import {listWorkspaceFindings} from '../domain/findings/workspaceFindings';
import type {WorkspaceData} from '../domain/workspace/workspaceData';

/** The input that all files of one export share, so that they describe the same state. */
export type ExportSource = {
  data: WorkspaceData;
  lookup: DecisionLookup;
  /** In Review order. */
  findings: readonly Finding[];
  changes: readonly ChangeState[];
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
  const lookup = createDecisionLookup(data);
  return {
    data,
    lookup,
    findings: options.findings ?? listWorkspaceFindings(data),
    changes: buildChangePlan(data, lookup),
    exportedAt,
    unreadableRecordCount: options.unreadableRecordCount ?? 0,
  };
}
