import {DEFAULT_ASSUMPTIONS} from '../../domain/schemas';
import type {ConsumerGroup} from '../../domain/schemas';
import {sumBy} from '../../domain/sumBy';
import {hasLinkedTopic, linkGroup} from '../../domain/workspace/subscriptions';
import {mapTables, TABLE_IDS} from '../../domain/workspace/tables';
import type {RecordLists, TableId} from '../../domain/workspace/tables';
import {createEmptyWorkspaceData} from '../../domain/workspace/workspaceData';
import type {CreationContext, WorkspaceData} from '../../domain/workspace/workspaceData';
import type {IncrementalTask} from '../../tasks/runTask';
import type {ParsedRecords} from '../types';
import {countObservedPartitions} from './observedPartitions';
import {planImport} from './planImport';
import type {ImportOptions} from './types';

/** Returns an empty workspace whose partition limit admits every topic in `parsed`. */
export function createTargetWorkspace(
  name: string,
  parsed: ParsedRecords,
  context: CreationContext,
): WorkspaceData {
  const conflictOptions = (parsed.topicConflicts ?? []).flatMap(conflict => conflict.options);
  const maxPartitionsPerTopic = parsed.topics
    .concat(conflictOptions.flatMap(option => option.topics))
    .map(topic => topic.partitions ?? 0)
    .concat(parsed.groups.map(countObservedPartitions))
    .reduce((limit, count) => Math.max(limit, count), DEFAULT_ASSUMPTIONS.maxPartitionsPerTopic);
  const data = createEmptyWorkspaceData(name, context);
  return {...data, assumptions: {...data.assumptions, maxPartitionsPerTopic}};
}

/** Returns a new workspace that holds the result of importing `parsed`. */
export function* planWorkspace(
  name: string,
  parsed: ParsedRecords,
  options: ImportOptions,
  context: CreationContext,
): IncrementalTask<WorkspaceData> {
  const data = createTargetWorkspace(name, parsed, context);
  const {changes} = yield* planImport(parsed, data, options, context);
  const topics = changes.topics?.upserts ?? [];
  const topicIdsByName = new Map(topics.map(topic => [topic.name, topic.id]));
  const groups = (changes.groups?.upserts ?? []).map(group =>
    linkGroup(group, topicName => topicIdsByName.get(topicName)),
  );
  return {
    ...data,
    assumptions: changes.assumptions ?? data.assumptions,
    ...mapTables<RecordLists<TableId>>(TABLE_IDS, tableId => changes[tableId]?.upserts ?? []),
    groups,
  };
}

/** Recovery excludes unlinked groups, so they are not candidates. */
export function findGroupWithMostLag(groups: readonly ConsumerGroup[]): ConsumerGroup | undefined {
  const getLag = ({subscriptions}: ConsumerGroup): number => sumBy(subscriptions, ({lag}) => lag);
  return groups
    .filter(hasLinkedTopic)
    .reduce<ConsumerGroup | undefined>(
      (best, group) => (best && getLag(best) >= getLag(group) ? best : group),
      undefined,
    );
}
