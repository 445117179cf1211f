import {createClusterModel} from '../domain/cluster/clusterModel';
import {buildChangePlan} from '../domain/decisions/changePlan';
import type {ChangeState} from '../domain/decisions/changeStatus';
import {createDecisionLookup} from '../domain/decisions/decisionLookup';
import type {DecisionLookup} from '../domain/decisions/decisionLookup';
import type {Finding} from '../domain/findings/findings';
import {listWorkspaceFindings} from '../domain/findings/workspaceFindings';
import {resolveAcceptedPlans} from '../domain/reassignment/acceptedPlans';
import type {AcceptedPlans} from '../domain/reassignment/acceptedPlans';
import type {KafkaPlatform} from '../domain/schemas';
import {resolvePlatform} from '../domain/workspace/platform';
import type {WorkspaceData} from '../domain/workspace/workspaceData';
import {runTask} from '../tasks/runTask';
import type {IncrementalTask} from '../tasks/runTask';

/** The input that all files of one export share, so that they describe the same state. */
export type ExportSource = {
  data: WorkspaceData;
  lookup: DecisionLookup;
  /** In Review order. */
  findings: readonly Finding[];
  changes: readonly ChangeState[];
  platform: KafkaPlatform;
  plans: AcceptedPlans;
  /** ISO 8601. */
  exportedAt: string;
  /** Stored records that failed to load and are missing from `data`. */
  unreadableRecordCount: number;
};

/** `findings` must be those of the exported data. Passing them avoids a recomputation. */
type SourceOptions = Partial<Pick<ExportSource, 'findings' | 'unreadableRecordCount'>>;

/** Planning the accepted replication changes can take seconds. */
export function* prepareExportSource(
  data: WorkspaceData,
  exportedAt: string,
  options: SourceOptions = {},
): IncrementalTask<ExportSource> {
  const lookup = createDecisionLookup(data);
  const changes = buildChangePlan(data, lookup);
  const placements = new Map(data.placements.map(placement => [placement.entityId, placement]));
  return {
    data,
    lookup,
    findings: options.findings ?? listWorkspaceFindings(data),
    changes,
    platform: resolvePlatform(data),
    plans: yield* resolveAcceptedPlans(
      createClusterModel(data, placements),
      data.reassignmentPlans,
      changes,
      lookup,
    ),
    exportedAt,
    unreadableRecordCount: options.unreadableRecordCount ?? 0,
  };
}

export function createExportSource(
  data: WorkspaceData,
  exportedAt: string,
  options?: SourceOptions,
): ExportSource {
  return runTask(prepareExportSource(data, exportedAt, options));
}
