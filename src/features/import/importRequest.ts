import type {CreationContext} from '../../domain/workspace/workspaceData';
import {RECURRING_WARNINGS} from '../../importers/offsets/summarizeGroup';
import type {ParsedImport} from '../../importers/parseImport';
import {hasClusterParts} from '../../importers/plan/cluster/planCluster';
import {hasUnnamedGroup, planImport} from '../../importers/plan/planImport';
import {REBALANCING_NOTE} from '../../importers/plan/snapshotNotes';
import type {ImportOptions, ImportPlan, PlanBasis} from '../../importers/plan/types';
import {formatTruncatedList} from '../../presentation/formatting';
import type {Clock} from '../../services/types';
import {runTaskInSlices} from '../../tasks/runTask';
import type {SliceOptions} from '../../tasks/runTask';
import type {ImportTarget} from './ImportTarget';

export type ImportRequest = {
  parsed: ParsedImport;
  options: ImportOptions;
  plan: ImportPlan;
  basis: PlanBasis;
};

export const DEFAULT_IMPORT_OPTIONS: Omit<ImportOptions, 'fileName'> = {
  mode: 'merge',
  createsMissingTopics: true,
  groupId: null,
  intervalSeconds: null,
};

/** A preview's records are never stored, so a counter replaces the slower id generator. */
export function createPreviewContext(clock: Clock): CreationContext {
  let idCount = 0;
  return {timestamp: clock.getCurrentTime().toISOString(), createId: () => `preview-${++idCount}`};
}

function listOtherGroupWarnings(
  {acceptedGroups}: ImportPlan,
  {expectedGroupId}: ImportTarget,
): string[] {
  const groupIds = Array.from(new Set(acceptedGroups.flatMap(({groupId}) => groupId ?? [])));
  return expectedGroupId === undefined ||
    groupIds.length === 0 ||
    groupIds.includes(expectedGroupId)
    ? []
    : [
        `This output describes ${formatTruncatedList(groupIds, 3)}, so ${expectedGroupId} stays as it is.`,
      ];
}

/** Plans in slices. Resolves to null once `sliceOptions.isCancelled` returns true. */
export async function createImportRequest(
  parsed: ParsedImport,
  options: ImportOptions,
  target: ImportTarget,
  clock: Clock,
  sliceOptions: SliceOptions,
): Promise<ImportRequest | null> {
  const data = target.getResidentData(parsed);
  const placements = hasClusterParts(parsed) ? await target.loadPlacements?.() : undefined;
  const context = createPreviewContext(clock);
  const plan = await runTaskInSlices(
    planImport(parsed, {...data, placements}, options, context),
    sliceOptions,
  );
  if (plan === null) {
    return null;
  }
  const warnings = listOtherGroupWarnings(plan, target).concat(plan.warnings);
  return {parsed, options, plan: {...plan, warnings}, basis: {data, timestamp: context.timestamp}};
}

/**
 * Returns the warning that the only group of `plan` is rebalancing. A preview would offer nothing
 * to correct for it, so the toast shows it instead.
 */
export function findRebalancingWarning({acceptedGroups, warnings}: ImportPlan): string | undefined {
  const groupIds = new Set(acceptedGroups.map(({groupId}) => groupId));
  return groupIds.size === 1 ? warnings.find(text => text.endsWith(REBALANCING_NOTE)) : undefined;
}

/** Returns true for group output whose preview would have nothing to correct or to answer. */
export function isCompleteGroupOutput(
  {parsed, plan}: ImportRequest,
  {isNewWorkspace}: ImportTarget,
): boolean {
  const skippableWarnings = isNewWorkspace
    ? []
    : [...RECURRING_WARNINGS, findRebalancingWarning(plan)];
  return (
    parsed.table === undefined &&
    plan.acceptedGroups.length > 0 &&
    plan.rowErrors.length === 0 &&
    plan.warnings.every(warning => skippableWarnings.includes(warning)) &&
    plan.openQuestions.length === 0 &&
    !plan.needsInterval &&
    !hasUnnamedGroup(parsed)
  );
}
