import {
  applyProposedValues,
  calculateDiskBytes,
  countTopicReplicas,
} from '../../domain/capacity/capacity';
import {getMeanFactor} from '../../domain/cluster/health';
import {getChangeState, isRuledOut} from '../../domain/decisions/changeStatus';
import type {DecisionLookup} from '../../domain/decisions/decisionLookup';
import {clearProposals, listChanges} from '../../domain/decisions/entityChanges';
import type {Finding} from '../../domain/findings/findings';
import type {AssumptionValues} from '../../domain/schemas';
import {formatCount, formatNumber} from '../formatting';
import {isChangedRecord} from './compareRecord';
import {createDiskRow, createNumberRow} from './comparisonRows';
import type {ComparisonRow} from './comparisonRows';

export type WorkspaceComparison = {
  /** In the order of the input. Call `compareRecord` for each one that is displayed. */
  changedFindings: Finding[];
  /** Partition replicas and disk over all topics. Empty in a workspace without topics. */
  totalRows: ComparisonRow[];
  /** Sentences that state the growth assumption and the topics that the totals omit. */
  totalNotes: string[];
};

/** Sums over the same `topicCount` topics in both scenarios, so that the difference is real. */
type Total = {current: number; proposed: number; topicCount: number};
type Totals = {topicCount: number; ruledOutCount: number; replicas: Total; diskBytes: Total};

function addToTotal(total: Total, current: number | null, proposed: number | null): void {
  if (current !== null && proposed !== null) {
    total.current += current;
    total.proposed += proposed;
    total.topicCount += 1;
  }
}

function calculateTotals(
  findings: readonly Finding[],
  lookup: DecisionLookup,
  assumptions: AssumptionValues,
): Totals {
  const replicas: Total = {current: 0, proposed: 0, topicCount: 0};
  const diskBytes: Total = {current: 0, proposed: 0, topicCount: 0};
  const cluster = lookup.getCluster();
  let topicCount = 0;
  let ruledOutCount = 0;
  for (const finding of findings) {
    if (finding.entityType !== 'topic') {
      continue;
    }
    topicCount += 1;
    const {topic} = finding;
    if (topic.replicationFactor === null) {
      continue;
    }
    const ruledOutFields = listChanges('topic', topic)
      .filter(change => isRuledOut(getChangeState(change, lookup)))
      .map(({field}) => field);
    ruledOutCount += ruledOutFields.length;
    const proposed = applyProposedValues(
      ruledOutFields.length === 0
        ? topic
        : clearProposals('topic', topic, ({field}) => ruledOutFields.includes(field)),
    );
    const existsNow = !topic.isPendingCreation;
    const existsAfterwards = !ruledOutFields.includes('creation');
    addToTotal(
      replicas,
      existsNow ? countTopicReplicas(topic) : 0,
      existsAfterwards ? countTopicReplicas(proposed) : 0,
    );
    addToTotal(
      diskBytes,
      existsNow ? calculateDiskBytes(topic, getMeanFactor(topic), assumptions, cluster) : 0,
      existsAfterwards
        ? calculateDiskBytes(proposed, getMeanFactor(proposed), assumptions, cluster)
        : 0,
    );
  }
  return {topicCount, ruledOutCount, replicas, diskBytes};
}

function createTotalRows({replicas, diskBytes}: Totals, growthPercent: number): ComparisonRow[] {
  const hasReplicas = replicas.topicCount > 0;
  const hasDisk = diskBytes.topicCount > 0;
  return [
    createNumberRow(
      'partitionReplicas',
      'Partition replicas',
      hasReplicas ? replicas.current : null,
      hasReplicas ? replicas.proposed : null,
    ),
    createDiskRow(
      hasDisk ? diskBytes.current : null,
      hasDisk ? diskBytes.proposed : null,
      growthPercent,
    ),
  ];
}

function listTotalNotes(
  {topicCount, ruledOutCount, replicas, diskBytes}: Totals,
  growthPercent: number,
): string[] {
  const growthText = growthPercent === 0 ? 'no' : `${formatNumber(growthPercent)}%`;
  const notes = [`Disk is an upper bound at sustained peak, with ${growthText} growth.`];
  if (ruledOutCount > 0) {
    notes.push(`Leaves out ${formatCount(ruledOutCount, 'rejected or excluded change')}.`);
  }
  if (diskBytes.topicCount < topicCount) {
    notes.push(`No disk figure for ${formatCount(topicCount - diskBytes.topicCount, 'topic')}.`);
  }
  if (replicas.topicCount < topicCount) {
    notes.push(`No replica count for ${formatCount(topicCount - replicas.topicCount, 'topic')}.`);
  }
  return notes;
}

export function compareWorkspace(
  findings: readonly Finding[],
  lookup: DecisionLookup,
  assumptions: AssumptionValues,
): WorkspaceComparison {
  const totals = calculateTotals(findings, lookup, assumptions);
  const hasTopics = totals.topicCount > 0;
  return {
    changedFindings: findings.filter(finding => isChangedRecord(finding, lookup)),
    totalRows: hasTopics ? createTotalRows(totals, assumptions.growthPercent) : [],
    totalNotes: hasTopics ? listTotalNotes(totals, assumptions.growthPercent) : [],
  };
}
