import {z} from 'zod';

// The records of format version 1. They are released: never edit them, or share a part of them
// with the current schemas.

const id = z.string().min(1).max(100);
const timestamp = z.iso.datetime();
const entityType = z.enum(['topic', 'group']);
const owner = z.string().max(200);
const longText = z.string().max(10_000);
const count = z.int().min(1).max(100_000);
const replicaCount = z.int().min(1).max(32_767);
const rate = z.number().min(0).max(1e9);
const lag = z.int().min(0);
const topicName = z.string().regex(/^(?!\.\.?$)[a-zA-Z0-9._-]{1,249}$/);
const partition = z.int().min(0).lt(100_000);
const partitionKey = z.string().regex(/^(0|[1-9]\d{0,4})$/);
const offset = z.string().regex(/^\d{1,19}$/);

export const VERSION_1_SCHEMAS = {
  assumptions: z.object({
    workspaceId: id,
    perPartitionMBps: z.number().min(0.01).max(100_000),
    targetUtilization: z.number().min(0.01).max(1),
    growthPercent: z.number().min(0).max(10_000),
    recoveryTargetMinutes: z.int().min(1).max(525_600),
    maxPartitionsPerTopic: count,
    minReplication: replicaCount,
  }),
  topics: z.object({
    id,
    workspaceId: id,
    name: topicName,
    partitions: count,
    proposedPartitions: count.nullable(),
    replicationFactor: replicaCount.nullable(),
    proposedReplicationFactor: replicaCount.nullable(),
    peakMBps: rate.nullable(),
    retentionHours: z
      .union([
        z.literal(-1),
        z
          .number()
          .min(0)
          .max(2 ** 63 / 3_600_000),
      ])
      .nullable(),
    cleanupPolicy: z.enum(['delete', 'compact', 'compact,delete']).nullable(),
    minInSyncReplicas: replicaCount.nullable(),
    strimziResource: z
      .object({name: z.string().min(1), namespace: z.string().nullable()})
      .nullable(),
    owner,
    notes: longText,
  }),
  groups: z.object({
    id,
    workspaceId: id,
    groupId: z.string().min(1).max(512),
    kafkaGroupId: z.string().min(1).nullable(),
    topicId: id.nullable(),
    topicName,
    consumers: z.int().min(0).max(100_000).nullable(),
    proposedConsumers: count.nullable(),
    perConsumerRate: rate.nullable(),
    proposedPerConsumerRate: rate.nullable(),
    produceRate: rate.nullable(),
    proposedProduceRate: rate.nullable(),
    lag: lag.nullable(),
    assignor: z.enum(['range', 'roundrobin']),
    partitionLags: z.record(partitionKey, lag.nullable()).nullable(),
    partitionProduceRates: z.record(partitionKey, rate.nullable()).nullable(),
    snapshot: z
      .object({
        capturedAt: timestamp,
        hasSourceTimestamp: z.boolean(),
        groupState: z.enum(['stable', 'empty', 'rebalancing', 'unknown']),
        totalMemberCount: z.int().min(0).nullable(),
        partitions: z.array(
          z.object({
            partition,
            currentOffset: offset.nullable(),
            logEndOffset: offset.nullable(),
            lag: lag.nullable(),
            memberId: z.string().nullable(),
          }),
        ),
        stalledPartitions: z.array(partition),
      })
      .nullable(),
    owner,
    notes: longText,
  }),
  evidence: z.object({
    id,
    entityType,
    entityId: id,
    text: z.string().max(2_000),
    sourceFile: z.string().nullable(),
    addedAt: timestamp,
  }),
  decisions: z.object({
    id,
    workspaceId: id,
    title: z.string().min(1).max(120),
    rationale: longText,
    entityType: entityType.nullable(),
    entityId: id.nullable(),
    disposition: z.enum(['proposed', 'accepted', 'rejected', 'deferred']),
    owner,
    createdAt: timestamp,
    decidedAt: timestamp.nullable(),
    decidedChanges: z
      .array(
        z.object({
          entityType,
          entityId: id,
          field: z.enum([
            'partitions',
            'replicationFactor',
            'consumers',
            'perConsumerRate',
            'produceRate',
          ]),
          currentValue: z.number().nullable(),
          proposedValue: z.number(),
        }),
      )
      .nullable(),
  }),
  imports: z.object({
    id,
    workspaceId: id,
    fileName: z.string(),
    kind: z.string().min(1),
    rowsOk: z.int().min(0),
    rowsFailed: z.int().min(0),
    importedAt: timestamp,
  }),
};

type Schemas = typeof VERSION_1_SCHEMAS;

export type Version1Tables = {[Id in keyof Schemas]: z.infer<Schemas[Id]>[]};
export type Version1Group = Version1Tables['groups'][number];
