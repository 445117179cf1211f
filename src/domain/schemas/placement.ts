import {z} from 'zod';
import {idSchema, timestampSchema} from './fields';

/** The leader of an offline partition. */
export const NO_LEADER = -1;

const countSchema = z.number().int().min(0);
const brokerIdsSchema = z.array(countSchema);

const runningReassignmentSchema = z.object({
  partition: countSchema,
  addingReplicas: brokerIdsSchema,
  removingReplicas: brokerIdsSchema,
});
export type RunningReassignment = z.infer<typeof runningReassignmentSchema>;

/** Both arrays are indexed by partition, then by replica. An unmeasured partition has no replicas. */
const replicaSizesSchema = z.object({
  measuredAt: timestampSchema,
  brokerIds: z.array(brokerIdsSchema),
  byteCounts: z.array(z.array(z.number().min(0))),
  /** The topic's size at an earlier time, without replication, from which its growth is measured. */
  baseline: z.object({measuredAt: timestampSchema, byteCount: z.number().min(0)}).nullable(),
});
export type ReplicaSizes = z.infer<typeof replicaSizesSchema>;

/**
 * The replicas of one topic. Arrays are indexed by partition, and a null or missing entry is
 * unknown. An array's length can differ from the partition count of a topic that was edited.
 */
export const placementSchema = z.object({
  /** `getPlacementId(entityId)`. */
  id: z.string().min(1),
  /** The topic's id. */
  entityId: idSchema,
  /** The time of `replicas`, `leaders` and `inSyncReplicas`. */
  describedAt: timestampSchema.nullable(),
  /** The preferred leader is first. */
  replicas: z.array(brokerIdsSchema.nullable()),
  leaders: z.array(z.number().int().min(NO_LEADER).nullable()),
  inSyncReplicas: z.array(brokerIdsSchema.nullable()),
  runningReassignments: z.array(runningReassignmentSchema),
  sizes: replicaSizesSchema.nullable(),
});
export type Placement = z.infer<typeof placementSchema>;

/** What a topic keeps of its placement, so that its alerts need no placement in memory. */
export const placementSummarySchema = z.object({
  offlineCount: countSchema,
  /** The number of under-replicated online partitions, indexed by their in-sync replica count. */
  underReplicatedCounts: z.array(countSchema),
  /** Partitions that span fewer racks than they could. Recomputed whenever a rack changes. */
  sharedRackCount: countSchema,
  /** The lowest replica count, set only if partitions differ. Kafka reports the first one's. */
  minReplicaCount: countSchema.optional(),
  /** Set together with `minReplicaCount`, as is `meanReplicaCount`. */
  maxReplicaCount: countSchema.optional(),
  meanReplicaCount: z.number().min(0).optional(),
  /** Without replication. Null unless every partition is measured. */
  sizeBytes: z.number().min(0).nullable(),
});
export type PlacementSummary = z.infer<typeof placementSummarySchema>;

function getPlacementId(topicId: string): string {
  return `placement:${topicId}`;
}

/** Returns a placement in which every omitted field is unknown. */
export function createPlacement(topicId: string, fields: Partial<Placement> = {}): Placement {
  return {
    id: getPlacementId(topicId),
    entityId: topicId,
    describedAt: fields.describedAt ?? null,
    replicas: fields.replicas ?? [],
    leaders: fields.leaders ?? [],
    inSyncReplicas: fields.inSyncReplicas ?? [],
    runningReassignments: fields.runningReassignments ?? [],
    sizes: fields.sizes ?? null,
  };
}
