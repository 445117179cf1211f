import {
  applyProposedValues,
  calculateDiskBytes,
  calculateHeadroom,
} from '../../domain/capacity/capacity';
import {getMeanFactor} from '../../domain/cluster/health';
import {findMovedKeyFraction} from '../../domain/decisions/changeDirection';
import {
  listChanges,
  listEntityChanges,
  listUpstreamChanges,
} from '../../domain/decisions/entityChanges';
import {listGroupAlerts, listTopicAlerts} from '../../domain/findings/alerts';
import type {Alert} from '../../domain/findings/alerts';
import type {Finding, GroupFinding} from '../../domain/findings/findings';
import {calculateGroupRisk, calculateTopicRisk} from '../../domain/findings/risk';
import type {Risk} from '../../domain/findings/risk';
import {summarizeRecovery} from '../../domain/recovery/summarizeRecovery';
import type {AssumptionValues, Change, ChangeField, Cluster, Topic} from '../../domain/schemas';
import {getGroupProduceRate} from '../../domain/workspace/subscriptions';
import type {EntityLookup} from '../../domain/workspace/workspaceData';
import {
  createChangeRow,
  createDiskRow,
  createDrainRow,
  createFieldRow,
  createHeadroomRow,
  createMovedKeysRow,
  getChangeLabel,
} from './comparisonRows';
import type {ComparisonRow} from './comparisonRows';

export type RecordComparison = {
  /** Ignores every proposal, unlike the score in Review. */
  currentRisk: Risk;
  proposedRisk: Risk;
  proposedAlerts: readonly Alert[];
  rows: ComparisonRow[];
};

/** Returns a row for each of `currentValues`, changed or not, and for every other change. */
function listFieldRows(
  currentValues: [ChangeField, number | null][],
  changes: readonly Change[],
): ComparisonRow[] {
  const rowsByField = new Map(
    currentValues.map(([field, value]) => [field, createFieldRow(field, value)]),
  );
  changes.forEach(change => rowsByField.set(change.field, createChangeRow(change)));
  return Array.from(rowsByField.values());
}

function listMovedKeysRows(change: Change): ComparisonRow[] {
  const fraction = findMovedKeyFraction(change);
  return fraction === null ? [] : [createMovedKeysRow(fraction)];
}

function compareTopic(
  topic: Topic,
  assumptions: AssumptionValues,
  cluster: Cluster | undefined,
): RecordComparison {
  const {growthPercent} = assumptions;
  const proposed = applyProposedValues(topic);
  const changes = listChanges('topic', topic);
  const rows = [
    ...listFieldRows(
      [
        ['partitions', topic.partitions],
        ['replicationFactor', topic.replicationFactor],
      ],
      changes,
    ),
    createHeadroomRow(
      calculateHeadroom(topic.peakMBps, topic.partitions, assumptions),
      calculateHeadroom(topic.peakMBps, proposed.partitions, assumptions),
      growthPercent,
    ),
    createDiskRow(
      calculateDiskBytes(topic, getMeanFactor(topic), assumptions, cluster),
      calculateDiskBytes(proposed, getMeanFactor(proposed), assumptions, cluster),
      growthPercent,
    ),
    ...changes.flatMap(listMovedKeysRows),
  ];
  return {
    currentRisk: calculateTopicRisk(topic, assumptions, 'current'),
    proposedRisk: calculateTopicRisk(topic, assumptions, 'proposed'),
    proposedAlerts: listTopicAlerts(proposed, false),
    rows,
  };
}

function compareGroup(
  {id, recovery, risk, ...finding}: GroupFinding,
  lookup: EntityLookup,
  assumptions: AssumptionValues,
): RecordComparison {
  const group = lookup.getGroup(id) ?? finding.group;
  const proposedRecovery = summarizeRecovery(group, lookup, assumptions, 'proposed');
  const rows = [
    ...listFieldRows(
      [
        ['consumers', group.consumers],
        ['perConsumerRate', group.perConsumerRate],
        ['produceRate', getGroupProduceRate(group)],
      ],
      listChanges('group', group),
    ),
    ...listUpstreamChanges({entityType: 'group', entityId: id}, lookup).flatMap(change => [
      {...createChangeRow(change), label: getChangeLabel(change, id)},
      ...listMovedKeysRows(change),
    ]),
    createDrainRow(recovery.verdict, proposedRecovery.verdict),
  ];
  return {
    currentRisk: risk,
    proposedRisk: calculateGroupRisk(proposedRecovery, group.owner),
    proposedAlerts: listGroupAlerts(group, proposedRecovery, false),
    rows,
  };
}

/** The proposed scenario applies the proposals that the records of `lookup` have. */
export function compareRecord(
  finding: Finding,
  lookup: EntityLookup,
  assumptions: AssumptionValues,
): RecordComparison {
  return finding.entityType === 'topic'
    ? compareTopic(lookup.getTopic(finding.id) ?? finding.topic, assumptions, lookup.getCluster())
    : compareGroup(finding, lookup, assumptions);
}

/** A change to a topic that alters the recovery of its groups changes those too. */
export function isChangedRecord({entityType, id}: Finding, lookup: EntityLookup): boolean {
  const link = {entityType, entityId: id};
  return listEntityChanges(link, lookup).length > 0 || listUpstreamChanges(link, lookup).length > 0;
}

/** Keeps an unchanged drain time too: it shows that the proposal does not speed up recovery. */
export function filterChangedRows(rows: readonly ComparisonRow[]): ComparisonRow[] {
  return rows.filter(row => row.isChanged || row.metric === 'drainTime');
}
