import {z} from 'zod';
import {getMinBrokerCount} from '../../../domain/cluster/brokers';
import {BYTES_PER_TERABYTE} from '../../../domain/cluster/units';
import {brokerIdSchema, brokerSchema, clusterSchema} from '../../../domain/schemas';
import type {Broker, Cluster, Topic} from '../../../domain/schemas';
import {
  createNumberFieldSchema,
  createThroughputFieldSchema,
  formatFieldNumber,
} from '../../../ui/forms/numberField';

const DISK_MESSAGE = 'Disk size must be from 0.001 to 100,000 TB.';
const NETWORK_MESSAGE = 'The network limit must be from 0.1 to 1,000,000 MB/s.';

/** Typed in TB and stored in bytes. */
export const diskSizeFieldSchema = createThroughputFieldSchema(
  z.number(DISK_MESSAGE).min(0.001, DISK_MESSAGE).max(100_000, DISK_MESSAGE).nullable(),
).transform(terabytes => terabytes && Math.round(terabytes * BYTES_PER_TERABYTE));

const capacityFieldSchemas = {
  diskBytes: diskSizeFieldSchema,
  networkMBps: createThroughputFieldSchema(
    z.number(NETWORK_MESSAGE).min(0.1, NETWORK_MESSAGE).max(1_000_000, NETWORK_MESSAGE).nullable(),
  ),
};

export function formatCapacityFields({
  diskBytes,
  networkMBps,
}: Pick<Broker, 'diskBytes' | 'networkMBps'>): Record<keyof typeof capacityFieldSchemas, string> {
  return {
    diskBytes: formatFieldNumber(diskBytes && diskBytes / BYTES_PER_TERABYTE),
    networkMBps: formatFieldNumber(networkMBps),
  };
}

const {shape} = clusterSchema;

const clusterFormSchema = z
  .object({
    ...capacityFieldSchemas,
    platform: shape.platform.unwrap(),
    typedBrokerCount: createNumberFieldSchema(shape.typedBrokerCount),
    typedRackCount: createNumberFieldSchema(shape.typedRackCount),
    proposedBrokerCount: createNumberFieldSchema(shape.proposedBrokerCount),
    defaultRetentionHours: createNumberFieldSchema(shape.defaultRetentionHours),
  })
  .refine(
    values =>
      values.typedBrokerCount === null || (values.typedRackCount ?? 1) <= values.typedBrokerCount,
    {
      path: ['typedRackCount'],
      error: 'There cannot be more racks than brokers.',
    },
  );

/** A proposal must leave a broker for each replica of every one of `topics`. */
export function createClusterFormSchema(topics: readonly Topic[]): typeof clusterFormSchema {
  const minCount = getMinBrokerCount(topics);
  return clusterFormSchema.refine(
    ({proposedBrokerCount}) => (proposedBrokerCount ?? minCount) >= minCount,
    {
      path: ['proposedBrokerCount'],
      error: `A topic with ${minCount} replicas needs at least ${minCount} brokers.`,
    },
  );
}

export function createClusterFormValues(cluster: Cluster): z.input<typeof clusterFormSchema> {
  return {
    ...formatCapacityFields(cluster),
    platform: cluster.platform,
    typedBrokerCount: formatFieldNumber(cluster.typedBrokerCount),
    typedRackCount: formatFieldNumber(cluster.typedRackCount),
    proposedBrokerCount: formatFieldNumber(cluster.proposedBrokerCount),
    defaultRetentionHours: formatFieldNumber(cluster.defaultRetentionHours),
  };
}

const brokerFormSchema = z.object({
  ...capacityFieldSchemas,
  id: createNumberFieldSchema(brokerIdSchema),
  rack: z
    .string()
    .transform(text => text.trim() || null)
    .pipe(brokerSchema.shape.rack),
  isFenced: z.boolean(),
});

/** `usedIds` are the ids of the other brokers. */
export function createBrokerFormSchema(usedIds: readonly number[]): typeof brokerFormSchema {
  return brokerFormSchema.refine(({id}) => !usedIds.includes(id), {
    path: ['id'],
    error: 'Another broker has this id.',
  });
}

export function createBrokerFormValues(
  broker: Broker | undefined,
): z.input<typeof brokerFormSchema> {
  return {
    ...formatCapacityFields(broker ?? {diskBytes: null, networkMBps: null}),
    id: String(broker?.id ?? ''),
    rack: broker?.rack ?? '',
    isFenced: broker?.isFenced ?? false,
  };
}
