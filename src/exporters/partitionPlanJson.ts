import {calculateRequiredPartitions} from '../domain/capacity/capacity';
import {isRunnableChange} from '../domain/decisions/changePlan';
import type {PlannedChange} from '../domain/decisions/changePlan';
import {findMovedKeyFraction} from '../domain/decisions/entityChanges';
import type {AssumptionValues, ConsumerGroup, Decision, Topic} from '../domain/schemas';
import {revealBidiControls} from '../domain/text';
import {indexGroupsByTopicId, listGroupIds} from '../domain/workspace/subscriptions';
import {describeExclusion} from '../presentation/decisions/changeText';
import {buildPartitionIncreaseCommand} from './commands/kafkaCommands';
import type {ExportSource} from './exportSource';
import {formatDisclaimer} from './exportText';

const PLAN_FORMAT = 'kafka-capacity-planner/partition-plan';
const PLAN_SCHEMA_VERSION = 1;

type PlanEntry = Pick<PlannedChange, 'disposition'> & {
  exclusionReason: string | null;
  topic: string;
  currentPartitions: number;
  proposedPartitions: number;
  requiredPartitions: number | null;
  movedKeyFraction: number | null;
  consumerGroups: string[];
  owner: string | null;
  decision: Pick<Decision, 'id' | 'title' | 'decidedAt'> | null;
  excluded: boolean;
  command: string | null;
};

function createEntry(
  change: PlannedChange,
  topic: Topic,
  groups: readonly ConsumerGroup[],
  assumptions: AssumptionValues,
): PlanEntry {
  const {decision, proposedValue} = change;
  return {
    topic: topic.name,
    currentPartitions: topic.partitions,
    proposedPartitions: proposedValue,
    requiredPartitions: calculateRequiredPartitions(topic.peakMBps, assumptions),
    movedKeyFraction: findMovedKeyFraction(change),
    consumerGroups: listGroupIds(groups),
    disposition: change.disposition,
    owner: change.owner === '' ? null : change.owner,
    decision: decision && {id: decision.id, title: decision.title, decidedAt: decision.decidedAt},
    excluded: change.exclusion !== null,
    exclusionReason: describeExclusion(change),
    command: isRunnableChange(change) ? buildPartitionIncreaseCommand(topic, proposedValue) : null,
  };
}

export function serializePartitionPlan(source: ExportSource): string {
  const {changes, data, exportedAt, lookup, unreadableRecordCount} = source;
  const groupsByTopicId = indexGroupsByTopicId(data.groups);
  const entries = changes.flatMap(change => {
    const topic = lookup.getTopic(change.entityId);
    return topic && change.field === 'partitions'
      ? [createEntry(change, topic, groupsByTopicId.get(topic.id) ?? [], data.assumptions)]
      : [];
  });
  const {perPartitionMBps, targetUtilization, growthPercent} = data.assumptions;
  const plan = {
    format: PLAN_FORMAT,
    schemaVersion: PLAN_SCHEMA_VERSION,
    exportedAt,
    disclaimer: formatDisclaimer(unreadableRecordCount),
    workspace: {id: data.workspace.id, name: data.workspace.name},
    assumptions: {perPartitionMBps, targetUtilization, growthPercent},
    unreadableRecordCount,
    changes: entries,
  };
  return `${revealBidiControls(JSON.stringify(plan, null, 2))}\n`;
}
