import {z} from 'zod';
import {idSchema} from './fields';
import {topicNameSchema} from './topic';

/** A workspace has at most one saved plan, and its record has this id. */
export const REASSIGNMENT_PLAN_RECORD_ID = 'reassignment-plan';

export const MAX_BALANCE_POINTS = 25;
export const MAX_THROTTLE_MBPS = 100_000;

const countSchema = z.number().int().min(0);
const byteCountSchema = z.number().min(0);
const replicasSchema = z.array(countSchema).min(1).readonly();

const reassignmentGoalSchema = z.object({
  /** Brokers that the cluster does not list yet. Their ids come from the user. */
  addedBrokers: z.array(z.object({id: countSchema, rack: z.string().nullable()})),
  removedBrokerIds: z.array(countSchema),
  /** `relieve` brings every disk under the limit, and `balance` also near the common level. */
  diskGoal: z.enum(['balance', 'relieve', 'none']),
  /** The tolerance of `balance`, in percentage points of a disk. */
  balancePoints: z.number().min(1).max(MAX_BALANCE_POINTS),
  /** Proposals of topics, each of which needs its own accepted decision. */
  replicationChanges: z.array(
    z.object({
      topicId: idSchema,
      topicName: topicNameSchema,
      replicationFactor: countSchema.min(1),
    }),
  ),
  repairsRackSpread: z.boolean(),
  balancesLeaders: z.boolean(),
});
export type ReassignmentGoal = z.infer<typeof reassignmentGoalSchema>;

/** What a decision holds of a plan. Every saved plan has a new `planId`. */
export const reassignmentSummarySchema = z.object({
  planId: idSchema,
  goal: reassignmentGoalSchema,
  throttleMBps: z.number().positive().max(MAX_THROTTLE_MBPS),
  partitionCount: countSchema,
  batchCount: countSchema,
  copiedBytes: byteCountSchema.nullable(),
  /** The plan only changes preferred leaders, so `throttleMBps` does not apply. */
  isReorderOnly: z.boolean(),
});
export type ReassignmentSummary = z.infer<typeof reassignmentSummarySchema>;

const plannedBrokerSchema = z.object({
  id: countSchema,
  rack: z.string().nullable(),
  diskBytes: z.number().positive().nullable(),
  isFenced: z.boolean(),
});

const batchStatusSchema = z.enum(['pending', 'started', 'done']);
export type BatchStatus = z.infer<typeof batchStatusSchema>;

/** The part of a saved plan that stays in memory, with what the latest import showed of it. */
export const reassignmentProposalSchema = z.object({
  summary: reassignmentSummarySchema,
  /** The brokers as the plan assumes them. */
  brokers: z.array(plannedBrokerSchema),
  batchStatuses: z.array(batchStatusSchema),
  /** True if a partition is neither where the plan found it nor where the plan puts it. */
  isPlacementChanged: z.boolean(),
});
export type ReassignmentProposal = z.infer<typeof reassignmentProposalSchema>;

const partitionMoveSchema = z.object({
  topic: topicNameSchema,
  partition: countSchema,
  replicas: replicasSchema,
  targetReplicas: replicasSchema,
  leaderId: countSchema,
  sizeBytes: byteCountSchema.nullable(),
  writeBytesPerSecond: byteCountSchema.nullable(),
});

const brokerUsageSchema = z.object({
  sizeBytes: byteCountSchema.nullable(),
  replicaCount: countSchema,
  leaderCount: countSchema,
});

const workspacePlanSchema = z.object({
  batches: z.array(z.array(partitionMoveSchema).readonly()).readonly(),
  brokers: z
    .array(
      plannedBrokerSchema.extend({
        otherBytes: byteCountSchema,
        before: brokerUsageSchema,
        after: brokerUsageSchema,
      }),
    )
    .readonly(),
  /** Every topic at planning time. `checksum` covers the partitions that the plan leaves alone. */
  topics: z.array(
    z.object({name: topicNameSchema, partitionCount: countSchema, checksum: countSchema}),
  ),
  /** The share of a disk that no copy exceeds. */
  diskLimit: z.number().positive(),
});
export type WorkspacePlan = z.infer<typeof workspacePlanSchema>;

export const savedPlanSchema = workspacePlanSchema.extend({
  id: z.literal(REASSIGNMENT_PLAN_RECORD_ID),
  /** The cluster's id. */
  entityId: idSchema,
  planId: idSchema,
});
export type SavedPlan = z.infer<typeof savedPlanSchema>;
