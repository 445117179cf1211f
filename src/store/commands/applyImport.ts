import {addImportedEvidence} from '../../domain/workspace/evidenceRetention';
import {hasClusterParts} from '../../importers/plan/cluster/planCluster';
import {hasUnnamedGroup, planImport} from '../../importers/plan/planImport';
import type {ImportOptions, PlanBasis} from '../../importers/plan/types';
import type {ParsedRecords} from '../../importers/types';
import {runTaskInSlices} from '../../tasks/runTask';
import {OutdatedPreviewError} from '../errors';
import type {Commit, WorkspaceStore} from '../types';
import {addPlanProgress} from './reassignment';

/**
 * Plans inside the command queue, so that the import sees every earlier command's changes. With
 * `previewBasis`, it saves the previewed changes or rejects with `OutdatedPreviewError`.
 */
export async function applyImport(
  store: WorkspaceStore,
  parsed: ParsedRecords,
  options: ImportOptions,
  previewBasis?: PlanBasis,
): Promise<Commit | null> {
  if (options.groupId === null && hasUnnamedGroup(parsed)) {
    throw new Error(`options.groupId is null, but the input names no group: kind=${parsed.kind}`);
  }
  return store.runCommand(async context => {
    const data = context.queries.getResidentData();
    if (previewBasis !== undefined && previewBasis.data !== data) {
      throw new OutdatedPreviewError(options.fileName);
    }
    const placements = hasClusterParts(parsed) ? await context.loadRecords('placements') : [];
    const {timestamp} = previewBasis ?? context;
    const {changes, openQuestions} = await runTaskInSlices(
      planImport(parsed, {...data, placements}, options, {timestamp, createId: context.createId}),
    );
    if (openQuestions.length > 0) {
      throw new Error(`options leaves questions unanswered: openQuestions=${openQuestions.join()}`);
    }
    const upserts = changes.evidence?.upserts ?? [];
    const storedEvidence = await context.loadRecords(
      'evidence',
      upserts.map(entry => entry.entityId),
    );
    return addPlanProgress(context, {
      ...changes,
      evidence: addImportedEvidence(upserts, storedEvidence),
    });
  });
}
