import type {ConsumerGroup} from '../domain/schemas';
import {compareCodeUnits} from '../domain/text';

/** Returns the id that Kafka knows: "invoicing" for the record "invoicing [returns]". */
export function getKafkaGroupId(group: ConsumerGroup): string {
  return group.kafkaGroupId ?? group.groupId;
}

/** Returns the distinct Kafka ids of `groups`, sorted. */
export function listKafkaGroupIds(groups: readonly ConsumerGroup[]): string[] {
  return Array.from(new Set(groups.map(getKafkaGroupId))).sort(compareCodeUnits);
}
