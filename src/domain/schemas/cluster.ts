import {z} from 'zod';
import {createCountSchema, createTextSchema} from './fields';
import {reassignmentProposalSchema} from './reassignment';
import {retentionBytesSchema, retentionHoursSchema} from './topic';

/** A workspace has at most one cluster, and it has this id. */
export const CLUSTER_ID = 'cluster';

export const MAX_BROKER_COUNT = 10_000;

export const brokerIdSchema = createCountSchema('Broker id', 2 ** 31 - 1, 0);

const platformSchema = z.enum(['kafka', 'strimzi', 'msk', 'redpanda', 'confluentCloud']);

export type KafkaPlatform = z.infer<typeof platformSchema>;

export const brokerSchema = z.object({
  id: brokerIdSchema,
  rack: createTextSchema('Rack', 255).nullable(),
  isFenced: z.boolean(),
  /** Overrides the cluster's `diskBytes`. */
  diskBytes: z.number().positive().nullable(),
  /** Overrides the cluster's `networkMBps`. */
  networkMBps: z.number().positive().nullable(),
  /** The size of all replicas in the latest log directory listing, whichever topic they belong to. */
  measuredBytes: z.number().min(0).nullable().default(null),
});

export type Broker = z.infer<typeof brokerSchema>;

/** Returns a running broker in which every omitted field is unset. */
export function createBroker(fields: Pick<Broker, 'id'> & Partial<Broker>): Broker {
  return {
    rack: null,
    isFenced: false,
    diskBytes: null,
    networkMBps: null,
    measuredBytes: null,
    ...fields,
  };
}

export const clusterSchema = z.object({
  id: z.literal(CLUSTER_ID),
  /** Set by the user. Null means that it is inferred from the imports. */
  platform: platformSchema.nullable().default(null),
  /** `log.retention.ms` in hours, for topics without their own setting. */
  defaultRetentionHours: retentionHoursSchema.nullable().default(null),
  /** `log.retention.bytes`, for topics without their own setting. */
  defaultRetentionBytes: retentionBytesSchema.nullable().default(null),
  /** The disk size of each broker. */
  diskBytes: brokerSchema.shape.diskBytes.default(null),
  /** The network limit of each broker, in each direction. */
  networkMBps: brokerSchema.shape.networkMBps.default(null),
  /** Sorted by id. */
  brokers: z.array(brokerSchema).default([]),
  /** The typed counts apply while `brokers` is empty. */
  typedBrokerCount: createCountSchema('Brokers', MAX_BROKER_COUNT).nullable().default(null),
  typedRackCount: createCountSchema('Racks', MAX_BROKER_COUNT).nullable().default(null),
  proposedBrokerCount: createCountSchema('Proposed brokers', MAX_BROKER_COUNT)
    .nullable()
    .default(null),
  proposedReassignment: reassignmentProposalSchema.nullable().default(null),
  /** The `planId` of the latest saved plan that an import showed as complete. */
  appliedReassignmentId: z.string().nullable().default(null),
  /** Replaced by every command that writes placements, so that loaded ones can be reused. */
  placementRevision: z.string().nullable().default(null),
});

export type Cluster = z.infer<typeof clusterSchema>;

/** Returns a cluster in which every omitted field is unknown or empty. */
export function createCluster(fields: Partial<Cluster> = {}): Cluster {
  return clusterSchema.parse({...fields, id: CLUSTER_ID});
}
