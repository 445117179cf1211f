import type {AssumptionValues, ImportKind} from '../../domain/schemas';
import {truncateText} from '../../domain/text';
import {listPartPlans} from '../../importers/plan/planParts';
import type {ChangeSummary, ImportMode, ImportPlan} from '../../importers/plan/types';
import {isPlanningFile} from '../../importers/validateRecords';
import {
  formatCount,
  formatList,
  formatNumber,
  formatPercent,
  formatTruncatedList,
} from '../../presentation/formatting';

const MAX_LISTED_NAME_COUNT = 3;
const MAX_LISTED_NAME_LENGTH = 40;

const ASSUMPTION_FORMATTERS: Record<keyof AssumptionValues, (value: number) => string> = {
  perPartitionMBps: value => `${formatNumber(value)} MB/s per partition`,
  targetUtilization: value => `utilization ${formatPercent(value)}`,
  growthPercent: value => `growth ${formatNumber(value)}%`,
  recoveryTargetMinutes: value => `recovery target ${formatNumber(value)} min`,
  maxPartitionsPerTopic: value => `partition limit ${formatNumber(value)}`,
  minReplication: value => `minimum replication ${formatNumber(value)}`,
};

export function formatNames(names: readonly string[]): string {
  const shortNames = names.map(name => truncateText(name, MAX_LISTED_NAME_LENGTH));
  return formatTruncatedList(shortNames, MAX_LISTED_NAME_COUNT);
}

/** Returns "2 topics" and "1 group", omitting a count of 0. */
function listRecordCounts(topicCount: number, groupCount: number): string[] {
  return [
    ...(topicCount > 0 ? [formatCount(topicCount, 'topic')] : []),
    ...(groupCount > 0 ? [formatCount(groupCount, 'group')] : []),
  ];
}

function formatSummaryCounts(
  plan: ImportPlan,
  getCount: (summary: ChangeSummary) => number,
): string {
  return formatList(
    listRecordCounts(getCount(plan.summaries.topic), getCount(plan.summaries.group)),
  );
}

export function formatAcceptedCounts(plan: ImportPlan): string {
  // A group has one row for each of its topics.
  const groupCount = new Set(plan.acceptedGroups.map(row => row.groupId)).size;
  return formatList([
    ...listRecordCounts(plan.acceptedTopics.length, groupCount),
    ...listPartPlans(plan.parts).flatMap(part => part.acceptedLabels),
  ]);
}

export function describeChanges(plan: ImportPlan, mode: ImportMode, kind: ImportKind): string {
  const changeSentences = [
    {verb: 'Adds', counts: formatSummaryCounts(plan, summary => summary.addedCount)},
    {verb: 'Updates', counts: formatSummaryCounts(plan, summary => summary.updatedCount)},
  ]
    .filter(({counts}) => counts !== '')
    .map(({verb, counts}) => `${verb} ${counts}.`);
  return [
    changeSentences.join(' ') || 'Adds or updates no topic or group.',
    `The workspace will have ${formatSummaryCounts(plan, summary => summary.resultingCount)}.`,
    mode === 'replace' && isPlanningFile(kind)
      ? 'An empty cell clears the stored value.'
      : 'Values not in this import are kept.',
  ].join(' ');
}

/** Returns the assumptions that an import sets, as in "growth 20% and recovery target 30 min". */
export function describeAssumptions(assumptions: Partial<AssumptionValues>): string {
  const descriptions = Object.entries(ASSUMPTION_FORMATTERS).flatMap(([key, formatValue]) => {
    const value = assumptions[key as keyof AssumptionValues];
    return value === undefined ? [] : [formatValue(value)];
  });
  return formatList(descriptions);
}

export function describeNewWorkspace(plan: ImportPlan): string {
  const {topic, group} = plan.summaries;
  const contents = formatList([
    ...listRecordCounts(topic.resultingCount, group.resultingCount),
    ...listPartPlans(plan.parts).flatMap(part => part.acceptedLabels),
  ]);
  return `Creates a workspace with ${contents}.`;
}

type RemovalTexts = {summary: string; question: string; details: string; confirmLabel: string};

/** Returns null when `plan` deletes no record and clears no value. */
export function describeRemovals(plan: ImportPlan): RemovalTexts | null {
  const {
    summaries: {topic, group},
    clearedValues,
  } = plan;
  const deletedCounts = formatSummaryCounts(plan, summary => summary.deletedNames.length);
  const clearedCount =
    clearedValues.length > 0 ? formatCount(clearedValues.length, 'stored value') : '';
  if (deletedCounts === '') {
    return clearedCount === ''
      ? null
      : {
          summary: `Clears ${clearedCount}`,
          question: `Clear ${clearedCount}?`,
          details:
            'Replace clears each value that this import leaves empty, and removes each topic that it does not list for a group.',
          confirmLabel: 'Clear and import',
        };
  }
  const namesText = formatNames(topic.deletedNames.concat(group.deletedNames));
  return {
    summary: `Deletes ${deletedCounts}${clearedCount && `, clears ${clearedCount}`}`,
    question: `Delete ${deletedCounts}?`,
    details: [
      `Replace deletes what this import does not list, with its evidence: ${namesText}.`,
      topic.deletedNames.length > 0 && 'Groups on a deleted topic become unlinked.',
      clearedCount && `It also clears ${clearedCount}.`,
    ]
      .filter(Boolean)
      .join(' '),
    confirmLabel: 'Delete and import',
  };
}

export function describeFailedRows({rowErrors}: ImportPlan): string | undefined {
  return rowErrors.length === 0
    ? undefined
    : `${formatCount(rowErrors.length, 'row has an error and is', 'rows have errors and are')} left out.`;
}
