import {z} from 'zod';
import {createCountSchema} from './fields';
import {retentionBytesSchema, retentionHoursSchema} from './topic';

/** A workspace has at most one cluster, and it has this id. */
export const CLUSTER_ID = 'cluster';

export const brokerIdSchema = createCountSchema('Broker id', 2 ** 31 - 1, 0);

const platformSchema = z.enum(['kafka', 'strimzi', 'msk', 'redpanda', 'confluentCloud']);

export type KafkaPlatform = z.infer<typeof platformSchema>;

export const brokerSchema = z.object({
  id: brokerIdSchema,
  rack: z.string().nullable(),
  isFenced: z.boolean(),
  /** Overrides the cluster's `diskBytes`. */
  diskBytes: z.number().positive().nullable(),
  /** Overrides the cluster's `networkMBps`. */
  networkMBps: z.number().positive().nullable(),
});

export type Broker = z.infer<typeof brokerSchema>;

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
});

export type Cluster = z.infer<typeof clusterSchema>;

/** Returns a cluster in which every omitted field is unknown or empty. */
export function createCluster(fields: Partial<Cluster> = {}): Cluster {
  return clusterSchema.parse({...fields, id: CLUSTER_ID});
}
