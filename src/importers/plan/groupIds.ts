import {groupByKey} from '../../domain/groupByKey';
import {MAX_GROUP_ID_LENGTH} from '../../domain/limits';
import type {ConsumerGroup} from '../../domain/schemas';
import {truncateText} from '../../domain/text';
import {formatPerTopicId, getKafkaGroupId} from '../../domain/workspace/kafkaGroupId';
import {isPlanningFile} from '../validateRecords';
import type {Draft, PlanContext} from './types';

/** Adds `preferredId` to `usedIds`, with a number appended if it is already in use. */
function reserveGroupId(preferredId: string, usedIds: Set<string>): string {
  let groupId = truncateText(preferredId, MAX_GROUP_ID_LENGTH);
  for (let copyNumber = 2; usedIds.has(groupId); copyNumber++) {
    const suffix = ` (${copyNumber})`;
    groupId = truncateText(preferredId, MAX_GROUP_ID_LENGTH - suffix.length) + suffix;
  }
  usedIds.add(groupId);
  return groupId;
}

/**
 * Gives each record of an imported group a per-topic id when the group has several records. Tool
 * output lists all topics of a group, so Replace also restores the plain id of a single record.
 */
export function assignGroupIds(
  drafts: readonly Draft<ConsumerGroup>[],
  {parsed, options}: PlanContext,
): void {
  const restoresPlainIds = options.mode === 'replace' && !isPlanningFile(parsed.kind);
  const usedIds = new Set<string>();
  drafts.forEach(({stored}) => stored && usedIds.add(stored.groupId));

  function assignGroupId(
    draft: Draft<ConsumerGroup>,
    kafkaGroupId: string,
    recordCount: number,
  ): void {
    const {record, stored} = draft;
    const wasPerTopic = record.kafkaGroupId !== null || record.groupId !== kafkaGroupId;
    const isPerTopic = recordCount > 1 || (wasPerTopic && !restoresPlainIds);
    const hasCorrectForm = isPerTopic === (record.kafkaGroupId !== null);
    if (stored !== undefined) {
      if (hasCorrectForm) {
        return;
      }
      usedIds.delete(stored.groupId);
    }
    const preferredId = isPerTopic
      ? formatPerTopicId(kafkaGroupId, record.topicName)
      : kafkaGroupId;
    const groupId = reserveGroupId(preferredId, usedIds);
    if (!hasCorrectForm || groupId !== record.groupId) {
      draft.record = {...record, groupId, kafkaGroupId: isPerTopic ? kafkaGroupId : null};
    }
  }

  groupByKey(drafts, draft => getKafkaGroupId(draft.record)).forEach(
    (groupDrafts, kafkaGroupId) => {
      if (groupDrafts.some(draft => draft.isListed)) {
        groupDrafts.forEach(draft => assignGroupId(draft, kafkaGroupId, groupDrafts.length));
      }
    },
  );
}
