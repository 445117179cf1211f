import {z} from 'zod';
import {MAX_PARTITION_COUNT, MAX_REPLICATION_FACTOR, MAX_TOPIC_NAME_LENGTH} from '../limits';
import {
  createCountSchema,
  createRateSchema,
  createTextSchema,
  idSchema,
  notesSchema,
  ownerSchema,
} from './fields';
import {placementSummarySchema} from './placement';
import {topicResourceSchema} from './topicResource';
import {topicTrafficSchema} from './traffic';

/** The value of `retentionHours` or `retentionBytes` for a topic without that limit. */
export const UNLIMITED_RETENTION = -1;

/** The value of a local retention that equals the topic's total retention. */
export const INHERITED_RETENTION = -2;

/** The largest `retention.ms`, a signed 64-bit integer, in hours. */
const MAX_RETENTION_HOURS = 2 ** 63 / 3_600_000;

const RETENTION_BYTES_MESSAGE = 'The size limit must be 0 bytes or more, or -1 for unlimited.';
const RETENTION_MESSAGE = 'Retention must be 0 hours or more, or -1 for unlimited.';

export const retentionHoursSchema = z
  .number(RETENTION_MESSAGE)
  .max(MAX_RETENTION_HOURS, 'Retention is longer than Kafka allows. Use -1 for unlimited.')
  .refine(hours => hours >= 0 || hours === UNLIMITED_RETENTION, RETENTION_MESSAGE);

export const retentionBytesSchema = z
  .number(RETENTION_BYTES_MESSAGE)
  .max(2 ** 63, RETENTION_BYTES_MESSAGE)
  .refine(
    byteCount => byteCount >= 0 || byteCount === UNLIMITED_RETENTION,
    RETENTION_BYTES_MESSAGE,
  );

const segmentBytesSchema = createCountSchema('Segment size', Number.MAX_SAFE_INTEGER);

export const topicNameSchema = createTextSchema('Topic name', MAX_TOPIC_NAME_LENGTH)
  .min(1, 'Enter a topic name.')
  .regex(/^[a-zA-Z0-9._-]*$/, 'Topic names use only letters, digits, ".", "_" and "-".')
  .refine(
    name => name !== '.' && name !== '..',
    'Kafka does not allow "." or ".." as a topic name.',
  );

/** Which planner proposed `proposedValue`: a group's recovery plan, or Propose capacity for null. */
const proposalOriginSchema = z.object({
  field: z.string(),
  proposedValue: z.number(),
  groupRecordId: idSchema.nullable(),
});
export type ProposalOrigin = z.infer<typeof proposalOriginSchema>;

export const topicSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  name: topicNameSchema,
  /** True for a topic that is planned but does not exist in the cluster. */
  isPendingCreation: z.boolean().default(false),
  partitions: createCountSchema('Partitions', MAX_PARTITION_COUNT),
  proposedPartitions: createCountSchema('Proposed partitions', MAX_PARTITION_COUNT)
    .nullable()
    .default(null),
  replicationFactor: createCountSchema('Replication factor', MAX_REPLICATION_FACTOR).nullable(),
  proposedReplicationFactor: createCountSchema(
    'Proposed replication factor',
    MAX_REPLICATION_FACTOR,
  )
    .nullable()
    .default(null),
  peakMBps: createRateSchema('Peak MB/s').nullable(),
  /** The mean size of a message on the broker. */
  messageSizeBytes: createRateSchema('Message size')
    .positive('Message size must be above 0.')
    .nullable()
    .default(null),
  traffic: topicTrafficSchema.nullable().default(null),
  retentionHours: retentionHoursSchema.nullable(),
  proposedRetentionHours: retentionHoursSchema.nullable().default(null),
  /** `retention.bytes`, which limits each partition. */
  retentionBytes: retentionBytesSchema.nullable().default(null),
  proposedRetentionBytes: retentionBytesSchema.nullable().default(null),
  segmentBytes: segmentBytesSchema.nullable().default(null),
  /** `segment.ms` in hours. */
  segmentHours: z.number().positive().nullable().default(null),
  remoteStorageEnabled: z.boolean().nullable().default(null),
  localRetentionHours: retentionHoursSchema
    .or(z.literal(INHERITED_RETENTION))
    .nullable()
    .default(null),
  localRetentionBytes: retentionBytesSchema
    .or(z.literal(INHERITED_RETENTION))
    .nullable()
    .default(null),
  cleanupPolicy: z
    .enum(
      ['delete', 'compact', 'compact,delete'],
      'Cleanup policy must be "delete", "compact" or "compact,delete".',
    )
    .nullable()
    .default(null),
  minInSyncReplicas: createCountSchema('min.insync.replicas', MAX_REPLICATION_FACTOR)
    .nullable()
    .default(null),
  topicResource: topicResourceSchema.nullable().default(null),
  placementSummary: placementSummarySchema.nullable().default(null),
  proposalOrigins: z.array(proposalOriginSchema).default([]),
  owner: ownerSchema,
  notes: notesSchema,
});
export type Topic = z.infer<typeof topicSchema>;
export type TopicFields = Omit<Topic, 'id' | 'workspaceId'>;

/** Returns a topic in which every omitted field is unknown or empty. */
export function createTopic(
  fields: Pick<Topic, 'id' | 'workspaceId' | 'name' | 'partitions'> & Partial<Topic>,
): Topic {
  return {
    id: fields.id,
    workspaceId: fields.workspaceId,
    name: fields.name,
    isPendingCreation: fields.isPendingCreation ?? false,
    partitions: fields.partitions,
    proposedPartitions: fields.proposedPartitions ?? null,
    replicationFactor: fields.replicationFactor ?? null,
    proposedReplicationFactor: fields.proposedReplicationFactor ?? null,
    peakMBps: fields.peakMBps ?? null,
    messageSizeBytes: fields.messageSizeBytes ?? null,
    traffic: fields.traffic ?? null,
    retentionHours: fields.retentionHours ?? null,
    proposedRetentionHours: fields.proposedRetentionHours ?? null,
    retentionBytes: fields.retentionBytes ?? null,
    proposedRetentionBytes: fields.proposedRetentionBytes ?? null,
    segmentBytes: fields.segmentBytes ?? null,
    segmentHours: fields.segmentHours ?? null,
    remoteStorageEnabled: fields.remoteStorageEnabled ?? null,
    localRetentionHours: fields.localRetentionHours ?? null,
    localRetentionBytes: fields.localRetentionBytes ?? null,
    cleanupPolicy: fields.cleanupPolicy ?? null,
    minInSyncReplicas: fields.minInSyncReplicas ?? null,
    topicResource: fields.topicResource ?? null,
    placementSummary: fields.placementSummary ?? null,
    proposalOrigins: fields.proposalOrigins ?? [],
    owner: fields.owner ?? '',
    notes: fields.notes ?? '',
  };
}
