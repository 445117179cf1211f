import {calculateRequiredPartitions} from '../domain/capacity/capacity';
import {findMovedKeyFraction} from '../domain/decisions/changeDirection';
import {hasField, isRuledOut, isRunnable} from '../domain/decisions/changeStatus';
import type {ChangeState, ChangeStatus} from '../domain/decisions/changeStatus';
import type {ConsumerGroup, Decision, Disposition, Topic} from '../domain/schemas';
import {revealBidiControls} from '../domain/text';
import {indexGroupsByTopicId, listGroupIds} from '../domain/workspace/subscriptions';
import {describeExclusion} from '../presentation/decisions/changeText';
import {buildPartitionIncreaseCommand} from './commands/adminTool';
import type {ExportSource} from './exportSource';
import {formatDisclaimer} from './exportText';

const PLAN_FORMAT = 'kafka-capacity-planner/partition-plan';
const PLAN_SCHEMA_VERSION = 1;

type PlanEntry = {
  disposition: Disposition | 'undecided';
  status: ChangeStatus;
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
  state: ChangeState<'partitions'>,
  topic: Topic,
  groups: readonly ConsumerGroup[],
  {data: {assumptions}, platform}: ExportSource,
): PlanEntry {
  const {change, decision, status} = state;
  const {proposedValue} = change;
  return {
    topic: topic.name,
    currentPartitions: topic.partitions,
    proposedPartitions: proposedValue,
    requiredPartitions: calculateRequiredPartitions(topic.peakMBps, assumptions),
    movedKeyFraction: findMovedKeyFraction(change),
    consumerGroups: listGroupIds(groups),
    disposition: decision?.disposition ?? 'undecided',
    status,
    owner: decision?.owner || null,
    decision: decision && {id: decision.id, title: decision.title, decidedAt: decision.decidedAt},
    excluded: isRuledOut(state),
    exclusionReason: describeExclusion(state),
    command: isRunnable(state)
      ? buildPartitionIncreaseCommand(topic, proposedValue, platform)
      : null,
  };
}

export function serializePartitionPlan(source: ExportSource): string {
  const {changes, data, exportedAt, lookup, unreadableRecordCount} = source;
  const groupsByTopicId = indexGroupsByTopicId(data.groups);
  const entries = changes.flatMap(state => {
    const topic = lookup.getTopic(state.change.entityId);
    return topic && hasField(state, 'partitions')
      ? [createEntry(state, topic, groupsByTopicId.get(topic.id) ?? [], source)]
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
