import type {
  CreationContext,
  RecordChanges,
  TableChanges,
} from '../../domain/workspace/workspaceData';
import {formatCount} from '../../presentation/formatting';
import {scaleProgress} from '../../tasks/runTask';
import type {IncrementalTask} from '../../tasks/runTask';
import type {ParsedRecords} from '../types';
import {describeUnknownTopics} from './describeUnknownTopics';
import {listClearedValues} from './listClearedValues';
import {applyObservedPartitions} from './observedPartitions';
import {keepAllDrafts, planDeletions} from './planDeletions';
import type {Deletions} from './planDeletions';
import {planEvidence} from './planEvidence';
import {planGroups} from './planGroups';
import {planHistory} from './planHistory';
import {addPartChanges, listPartPlans, planParts} from './planParts';
import {planTopics} from './planTopics';
import {resolveConflicts} from './resolveConflicts';
import type {ChangeSummary, ImportOptions, ImportPlan, PlanContext, StoredData} from './types';

/** True when `options.groupId` must name some of the groups before they can be stored. */
export function hasUnnamedGroup(parsed: ParsedRecords): boolean {
  return parsed.groups.some(group => group.groupId === null);
}

function listTableChanges<Row extends {id: string}>(deletions: Deletions<Row>): TableChanges<Row> {
  return {
    upserts: deletions.keptDrafts
      .filter(draft => draft.record !== draft.stored)
      .map(draft => draft.record),
    deletedIds: deletions.deletedRecords.map(record => record.id),
  };
}

/** A record that is only relinked or renamed does not count as updated. */
function summarizeChanges<Row>(
  {keptDrafts, deletedRecords}: Deletions<Row>,
  getName: (record: Row) => string,
): ChangeSummary {
  const changedDrafts = keptDrafts.filter(draft => draft.sourceText !== null);
  const updatedCount = changedDrafts.filter(draft => draft.stored !== undefined).length;
  return {
    addedCount: changedDrafts.length - updatedCount,
    updatedCount,
    deletedNames: deletedRecords.map(getName),
    resultingCount: keptDrafts.length,
  };
}

/** Returns `note` after the records that it applies to, or no warning when `names` is empty. */
function formatRecordWarnings(note: string, names: readonly string[]): string[] {
  const othersText = names.length > 1 ? ` and ${formatCount(names.length - 1, 'other')}` : '';
  return names.length === 0 ? [] : [`${names[0]}${othersText}: ${note}`];
}

/**
 * Calculates the changes that importing validated records makes to `data`. The store completes
 * them: it links and unlinks groups, and deletes the evidence of deleted records.
 */
export function* planImport(
  input: ParsedRecords,
  data: StoredData,
  options: ImportOptions,
  {timestamp, createId}: CreationContext,
): IncrementalTask<ImportPlan> {
  const {parsed, storedConflicts, openQuestions} = resolveConflicts(input, data.topics, options);
  const workspaceId = data.workspace.id;
  const assumptions = {...data.assumptions, ...parsed.assumptions};
  const context: PlanContext = {
    parsed,
    options,
    data,
    workspaceId,
    assumptions,
    timestamp,
    createId,
  };

  const topicPlan = yield* scaleProgress(planTopics(data.topics, context), 0, 0.4);
  const {draftsByName} = topicPlan;
  const groupPlan = yield* scaleProgress(planGroups(data.groups, draftsByName, context), 0.4, 0.8);
  const missingTopicNames = applyObservedPartitions(groupPlan.acceptedRows, draftsByName, context);
  const offeredTopicNames = new Set(missingTopicNames);
  const partContext = {...context, topicDraftsByName: draftsByName, groupDrafts: groupPlan.drafts};
  const parts = yield* scaleProgress(planParts(partContext), 0.8, 0.9);
  const history = yield* scaleProgress(
    planHistory(groupPlan.capturesByRecordId, partContext),
    0.9,
    0.95,
  );
  const partPlans = listPartPlans(parts);
  const rowErrors = parsed.rowErrors
    .concat(topicPlan.rowErrors, groupPlan.rowErrors)
    .sort((left, right) => left.lineNumber - right.lineNumber);

  const isReplace = options.mode === 'replace';
  const omittedRows = {rowErrors, skippedNames: parsed.skippedNames};
  const topicDrafts = Array.from(draftsByName.values());
  const topics =
    isReplace && topicPlan.acceptedRows.length > 0
      ? planDeletions(topicDrafts, 'topic', omittedRows, topic => [topic.name])
      : keepAllDrafts(topicDrafts);
  const groups =
    isReplace && groupPlan.acceptedRows.length > 0
      ? planDeletions(groupPlan.drafts, 'group', omittedRows, group => [group.groupId])
      : keepAllDrafts(groupPlan.drafts);

  const clearedValues = isReplace
    ? yield* scaleProgress(listClearedValues(topics.keptDrafts, groups.keptDrafts), 0.95, 1)
    : [];
  const acceptedCount = partPlans.reduce(
    (count, part) => count + part.acceptedCount,
    topicPlan.acceptedRows.length + groupPlan.acceptedRows.length,
  );
  const hasSameAssumptions = JSON.stringify(assumptions) === JSON.stringify(data.assumptions);
  const changes: RecordChanges = {
    assumptions: hasSameAssumptions ? undefined : assumptions,
    topics: listTableChanges(topics),
    groups: listTableChanges(groups),
    snapshotTotals: history?.changes,
    evidence: {
      upserts: planEvidence(topics.keptDrafts, 'topic', context).concat(
        planEvidence(groups.keptDrafts, 'group', context),
      ),
    },
    imports: {
      upserts: [
        {
          id: createId(),
          workspaceId,
          fileName: options.fileName,
          kind: parsed.kind,
          rowsOk: acceptedCount,
          rowsFailed: rowErrors.length,
          importedAt: timestamp,
          snapshots: history?.importedSnapshots,
        },
      ],
    },
  };

  return {
    changes: acceptedCount === 0 ? {} : addPartChanges(changes, partPlans),
    summaries: {
      topic: summarizeChanges(topics, topic => topic.name),
      group: summarizeChanges(groups, group => group.groupId),
    },
    clearedValues,
    acceptedCount,
    acceptedTopics: topicPlan.acceptedRows,
    acceptedGroups: groupPlan.acceptedRows,
    storedConflicts,
    parts,
    openQuestions: openQuestions.concat(partPlans.flatMap(part => part.openQuestion ?? [])),
    rowErrors,
    warnings: topics.warnings.concat(
      groups.warnings,
      parsed.warnings,
      partPlans.flatMap(part => part.warnings),
      describeUnknownTopics(
        groupPlan.acceptedRows,
        name => draftsByName.has(name) || offeredTopicNames.has(name),
      ),
      Array.from(groupPlan.groupIdsByNote).flatMap(([note, groupIds]) =>
        formatRecordWarnings(note, Array.from(groupIds)),
      ),
    ),
    missingTopicNames,
    needsInterval: groupPlan.needsInterval,
  };
}
