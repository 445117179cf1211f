import {buildChangePlan} from '../domain/changes/changePlan';
import type {PlannedChange} from '../domain/changes/changePlan';
import type {Finding} from '../domain/findings';
import {createEntityLookup} from '../domain/workspaceData';
import type {EntityLookup, WorkspaceData} from '../domain/workspaceData';
import {listWorkspaceFindings} from '../domain/workspaceFindings';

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

/** Without this, a restore would refuse the export of a partly readable workspace. */
function removeDanglingReferences(data: WorkspaceData): WorkspaceData {
  const {getTopic, getGroup} = createEntityLookup(data);
  return {
    ...data,
    groups: data.groups.map(group =>
      group.topicId === null || getTopic(group.topicId) ? group : {...group, topicId: null},
    ),
    evidence: data.evidence.filter(({entityId}) => getTopic(entityId) ?? getGroup(entityId)),
  };
}

/** `findings`, when given, must be those of `storedData`. They save a recomputation. */
export function createExportSource(
  storedData: WorkspaceData,
  exportedAt: string,
  options: Partial<Pick<ExportSource, 'findings' | 'unreadableRecordCount'>> = {},
): ExportSource {
  const {findings, unreadableRecordCount = 0} = options;
  const isComplete = unreadableRecordCount === 0;
  const data = isComplete ? storedData : removeDanglingReferences(storedData);
  return {
    data,
    lookup: createEntityLookup(data),
    findings: isComplete && findings ? findings : listWorkspaceFindings(data),
    changes: buildChangePlan(data),
    exportedAt,
    unreadableRecordCount,
  };
}
