import type {CreationContext} from '../../domain/workspace/workspaceData';
import {RECURRING_WARNINGS} from '../../importers/offsets/summarizeGroup';
import type {ParsedImport} from '../../importers/parseImport';
import {hasUnnamedGroup, planImport} from '../../importers/plan/planImport';
import type {ImportOptions, ImportPlan} from '../../importers/plan/types';
import {formatTruncatedList} from '../../presentation/formatting';
import type {Clock} from '../../services/types';
import type {IncrementalTask} from '../../tasks/runTask';
import type {ImportTarget} from './ImportTarget';

export type ImportRequest = {parsed: ParsedImport; options: ImportOptions; plan: ImportPlan};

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

export function* createImportRequest(
  parsed: ParsedImport,
  options: ImportOptions,
  target: ImportTarget,
  clock: Clock,
): IncrementalTask<ImportRequest> {
  const plan = yield* planImport(
    parsed,
    target.getResidentData(parsed),
    options,
    createPreviewContext(clock),
  );
  const warnings = listOtherGroupWarnings(plan, target).concat(plan.warnings);
  return {parsed, options, plan: {...plan, warnings}};
}

/** Returns true for group output whose preview would have no error, new warning or question. */
export function isCompleteGroupOutput(
  {parsed, plan}: ImportRequest,
  {isNewWorkspace}: ImportTarget,
): boolean {
  return (
    parsed.table === undefined &&
    plan.acceptedGroups.length > 0 &&
    plan.rowErrors.length === 0 &&
    plan.warnings.every(warning => !isNewWorkspace && RECURRING_WARNINGS.includes(warning)) &&
    plan.openQuestions.length === 0 &&
    !plan.needsInterval &&
    !hasUnnamedGroup(parsed)
  );
}
