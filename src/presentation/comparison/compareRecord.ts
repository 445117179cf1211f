import {calculateDiskBytes, calculateHeadroom} from '../../domain/capacity/capacity';
import {listChangeBlockers} from '../../domain/decisions/changeBlockers';
import type {ChangeBlocker} from '../../domain/decisions/changeBlockers';
import {listGroupChanges, listTopicChanges} from '../../domain/decisions/entityChanges';
import type {Finding, GroupFinding} from '../../domain/findings/findings';
import {calculateGroupRisk, calculateTopicRisk} from '../../domain/findings/risk';
import type {Risk} from '../../domain/findings/risk';
import {summarizeRecovery} from '../../domain/recovery/summarizeRecovery';
import type {AssumptionValues, Topic} from '../../domain/schemas';
import {getGroupProduceRate, listLinkedTopics} from '../../domain/workspace/subscriptions';
import type {EntityLookup} from '../../domain/workspace/workspaceData';
import {
  createDiskRow,
  createDrainRow,
  createFieldRow,
  createHeadroomRow,
  createMovedKeysRow,
  createNumberRow,
} from './comparisonRows';
import type {ComparisonRow} from './comparisonRows';

export type RecordComparison = {
  /** Ignores every proposal, unlike the score in Review. */
  currentRisk: Risk;
  proposedRisk: Risk;
  rows: ComparisonRow[];
  blockers: ChangeBlocker[];
};

function hasPartitionIncrease(topic: Topic): topic is Topic & {proposedPartitions: number} {
  return topic.proposedPartitions !== null && topic.proposedPartitions > topic.partitions;
}

function compareTopic(topic: Topic, assumptions: AssumptionValues): RecordComparison {
  const partitionCount = topic.proposedPartitions ?? topic.partitions;
  const replicationFactor = topic.proposedReplicationFactor ?? topic.replicationFactor;
  const rows = [
    createFieldRow('partitions', topic.partitions, partitionCount),
    createFieldRow('replicationFactor', topic.replicationFactor, replicationFactor),
    createHeadroomRow(
      calculateHeadroom(topic.peakMBps, topic.partitions, assumptions),
      calculateHeadroom(topic.peakMBps, partitionCount, assumptions),
    ),
    createDiskRow(
      calculateDiskBytes(topic, topic.replicationFactor, assumptions),
      calculateDiskBytes(topic, replicationFactor, assumptions),
    ),
  ];
  if (hasPartitionIncrease(topic)) {
    rows.push(createMovedKeysRow(topic.partitions, partitionCount));
  }
  return {
    currentRisk: calculateTopicRisk(topic, assumptions, 'current'),
    proposedRisk: calculateTopicRisk(topic, assumptions, 'proposed'),
    rows,
    blockers: listChangeBlockers(listTopicChanges(topic), topic),
  };
}

function compareGroup(
  {group, recovery, risk}: GroupFinding,
  lookup: EntityLookup,
  assumptions: AssumptionValues,
): RecordComparison {
  const proposedRecovery = summarizeRecovery(group, lookup, assumptions, 'proposed');
  const rows = [
    createFieldRow('consumers', group.consumers, group.proposedConsumers),
    createFieldRow('perConsumerRate', group.perConsumerRate, group.proposedPerConsumerRate),
    createFieldRow('produceRate', getGroupProduceRate(group), group.proposedProduceRate),
  ];
  const topic = listLinkedTopics(group, lookup).find(hasPartitionIncrease);
  if (topic !== undefined) {
    rows.push(
      createNumberRow('partitions', 'Topic partitions', topic.partitions, topic.proposedPartitions),
      createMovedKeysRow(topic.partitions, topic.proposedPartitions),
    );
  }
  rows.push(createDrainRow(recovery, proposedRecovery));
  return {
    currentRisk: risk,
    proposedRisk: calculateGroupRisk(proposedRecovery, group.owner),
    rows,
    blockers: [],
  };
}

export function compareRecord(
  finding: Finding,
  lookup: EntityLookup,
  assumptions: AssumptionValues,
): RecordComparison {
  return finding.entityType === 'topic'
    ? compareTopic(finding.topic, assumptions)
    : compareGroup(finding, lookup, assumptions);
}

/** A partition increase changes the topic's groups too, because it changes their drain time. */
export function isChangedRecord(finding: Finding, lookup: EntityLookup): boolean {
  if (finding.entityType === 'topic') {
    return listTopicChanges(finding.topic).length > 0;
  }
  return (
    listLinkedTopics(finding.group, lookup).some(hasPartitionIncrease) ||
    listGroupChanges(finding.group).length > 0
  );
}

/** Keeps an unchanged drain time too: it shows that the proposal does not speed up recovery. */
export function filterChangedRows(rows: readonly ComparisonRow[]): ComparisonRow[] {
  return rows.filter(row => row.isChanged || row.metric === 'drainTime');
}
