import {z} from 'zod';
import {MAX_CONSUMER_COUNT, MAX_GROUP_ID_LENGTH, MAX_PARTITION_COUNT} from '../limits';
import {
  createCountSchema,
  createRateSchema,
  createTextSchema,
  idSchema,
  notesSchema,
  ownerSchema,
  timestampSchema,
} from './fields';
import {topicNameSchema} from './topic';

const assignorSchema = z.enum(['range', 'roundrobin'], 'Assignor must be "range" or "roundrobin".');
export type Assignor = z.infer<typeof assignorSchema>;

const groupStateSchema = z.enum(['stable', 'empty', 'rebalancing', 'unknown']);
export type GroupState = z.infer<typeof groupStateSchema>;

const lagSchema = createCountSchema('Lag', Number.MAX_SAFE_INTEGER, 0);

/** A partition number below `MAX_PARTITION_COUNT`, as an object key. */
const partitionKeySchema = z.string().regex(/^(0|[1-9]\d{0,4})$/);

/** Offsets are 64-bit integers, so they are stored as decimal strings. */
const offsetSchema = z.string().regex(/^\d{1,19}$/);

const snapshotPartitionSchema = z.object({
  partition: z.int().min(0).lt(MAX_PARTITION_COUNT),
  currentOffset: offsetSchema.nullable(),
  logEndOffset: offsetSchema.nullable(),
  lag: lagSchema.nullable(),
  memberId: z.string().nullable(),
});
export type SnapshotPartition = z.infer<typeof snapshotPartitionSchema>;

const groupSnapshotSchema = z.object({
  capturedAt: timestampSchema,
  /** False when the source had no timestamp and `capturedAt` is the import time. */
  hasSourceTimestamp: z.boolean(),
  groupState: groupStateSchema,
  /** Members of the Kafka group across all of its topics. */
  totalMemberCount: z.int().min(0).nullable(),
  /** Sorted by partition number. */
  partitions: z.array(snapshotPartitionSchema),
  stalledPartitions: z.array(snapshotPartitionSchema.shape.partition),
});
export type GroupSnapshot = z.infer<typeof groupSnapshotSchema>;

export const groupSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  groupId: createTextSchema('Group id', MAX_GROUP_ID_LENGTH).min(1, 'Enter a group id.'),
  /** Kafka's id of a group that is stored as one record per topic; otherwise null. */
  kafkaGroupId: z.string().min(1).nullable(),
  /** Null while no topic named `topicName` exists in the workspace. */
  topicId: idSchema.nullable(),
  topicName: topicNameSchema,
  /** 0 means that the group has no active members. */
  consumers: createCountSchema('Consumers', MAX_CONSUMER_COUNT, 0).nullable(),
  proposedConsumers: createCountSchema('Proposed consumers', MAX_CONSUMER_COUNT).nullable(),
  perConsumerRate: createRateSchema('Rate per consumer').nullable(),
  proposedPerConsumerRate: createRateSchema('Proposed rate per consumer').nullable(),
  produceRate: createRateSchema('Produce rate').nullable(),
  proposedProduceRate: createRateSchema('Proposed produce rate').nullable(),
  lag: lagSchema.nullable(),
  assignor: assignorSchema,
  /** Distribution of `lag` by partition number. A null or absent entry is unknown. */
  partitionLags: z.record(partitionKeySchema, lagSchema.nullable()).nullable(),
  /** Distribution of `produceRate` by partition number. A null or absent entry is unknown. */
  partitionProduceRates: z
    .record(partitionKeySchema, createRateSchema('Produce rate').nullable())
    .nullable(),
  snapshot: groupSnapshotSchema.nullable(),
  owner: ownerSchema,
  notes: notesSchema,
});
export type ConsumerGroup = z.infer<typeof groupSchema>;
export type GroupFields = Omit<ConsumerGroup, 'id' | 'workspaceId' | 'topicId'>;

/** Returns a group in which every omitted field is unknown, empty or Kafka's default. */
export function createGroup(
  fields: Pick<ConsumerGroup, 'id' | 'workspaceId' | 'groupId' | 'topicName'> &
    Partial<ConsumerGroup>,
): ConsumerGroup {
  return {
    id: fields.id,
    workspaceId: fields.workspaceId,
    groupId: fields.groupId,
    kafkaGroupId: fields.kafkaGroupId ?? null,
    topicId: fields.topicId ?? null,
    topicName: fields.topicName,
    consumers: fields.consumers ?? null,
    proposedConsumers: fields.proposedConsumers ?? null,
    perConsumerRate: fields.perConsumerRate ?? null,
    proposedPerConsumerRate: fields.proposedPerConsumerRate ?? null,
    produceRate: fields.produceRate ?? null,
    proposedProduceRate: fields.proposedProduceRate ?? null,
    lag: fields.lag ?? null,
    assignor: fields.assignor ?? 'range',
    partitionLags: fields.partitionLags ?? null,
    partitionProduceRates: fields.partitionProduceRates ?? null,
    snapshot: fields.snapshot ?? null,
    owner: fields.owner ?? '',
    notes: fields.notes ?? '',
  };
}
