import type {ConsumerGroup} from '../schemas';
import {compareCodeUnits} from '../text';

/** Returns the id of one topic's record of a group on several topics: "invoicing [returns]". */
export function formatPerTopicId(kafkaGroupId: string, topicName: string): string {
  return `${kafkaGroupId} [${topicName}]`;
}

/** Inverts `formatPerTopicId`. Any other `groupId` is returned unchanged. */
export function parseKafkaGroupId(groupId: string, topicName: string): string {
  const hasTopicSuffix = groupId.endsWith(']') && groupId.endsWith(` [${topicName}]`);
  return hasTopicSuffix ? groupId.slice(0, groupId.lastIndexOf(' [')) : groupId;
}

/** Returns the id that Kafka knows: "invoicing" for the record "invoicing [returns]". */
export function getKafkaGroupId(group: ConsumerGroup): string {
  return group.kafkaGroupId ?? parseKafkaGroupId(group.groupId, group.topicName);
}

/** Returns the distinct Kafka ids of `groups`, sorted. */
export function listKafkaGroupIds(groups: readonly ConsumerGroup[]): string[] {
  return Array.from(new Set(groups.map(getKafkaGroupId))).sort(compareCodeUnits);
}
