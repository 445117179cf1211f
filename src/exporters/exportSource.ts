import {createClusterModel, indexPlacements} from '../domain/cluster/clusterModel';
import {prepareClusterReport} from '../domain/cluster/clusterReport';
import type {ClusterReport} from '../domain/cluster/clusterReport';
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
import {runTask, scaleProgress} from '../tasks/runTask';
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
  clusterReport: ClusterReport | null;
  /** ISO 8601. */
  exportedAt: string;
  /** Stored records that failed to load and are missing from `data`. */
  unreadableRecordCount: number;
};

/** `findings` must be those of the exported data. Passing them avoids a recomputation. */
type SourceOptions = Partial<Pick<ExportSource, 'findings' | 'unreadableRecordCount'>>;

/** Planning the accepted replication changes and analyzing the cluster can take seconds. */
export function* prepareExportSource(
  data: WorkspaceData,
  exportedAt: string,
  options: SourceOptions = {},
): IncrementalTask<ExportSource> {
  const lookup = createDecisionLookup(data);
  const changes = buildChangePlan(data, lookup);
  const model = createClusterModel(data, indexPlacements(data.placements));
  return {
    data,
    lookup,
    findings: options.findings ?? listWorkspaceFindings(data),
    changes,
    platform: resolvePlatform(data),
    plans: yield* scaleProgress(
      resolveAcceptedPlans(model, data.reassignmentPlans, changes, lookup),
      0,
      0.5,
    ),
    clusterReport: yield* scaleProgress(prepareClusterReport(model), 0.5, 1),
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
