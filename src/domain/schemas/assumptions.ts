import {z} from 'zod';
import {MAX_PARTITION_COUNT, MAX_REPLICATION_FACTOR} from '../limits';
import {createCountSchema, idSchema} from './fields';

const MINUTES_PER_YEAR = 525_600;

function createRangeSchema(minimum: number, maximum: number, message: string): z.ZodNumber {
  return z.number(message).min(minimum, message).max(maximum, message);
}

/** The assumptions that scores depend on. */
export const scoringAssumptionsSchema = z.object({
  workspaceId: idSchema,
  perPartitionMBps: createRangeSchema(
    0.01,
    100_000,
    'Throughput per partition must be from 0.01 to 100,000 MB/s.',
  ),
  targetUtilization: createRangeSchema(0.01, 1, 'Target utilization must be from 1% to 100%.'),
  growthPercent: createRangeSchema(0, 10_000, 'Growth must be from 0% to 10,000%.'),
  recoveryTargetMinutes: createCountSchema('Recovery target', MINUTES_PER_YEAR),
  maxPartitionsPerTopic: createCountSchema('Partition limit', MAX_PARTITION_COUNT),
  minReplication: createCountSchema('Minimum replication', MAX_REPLICATION_FACTOR),
});
export type AssumptionValues = Omit<z.infer<typeof scoringAssumptionsSchema>, 'workspaceId'>;

const priceSchema = createRangeSchema(0, 1e9, 'A price must be from 0 to 1,000,000,000.');

const clusterAssumptionsSchema = z.object({
  /** The fraction of a broker's disk that may be used. */
  diskLimit: createRangeSchema(0.01, 1, 'The disk limit must be from 1% to 100%.').default(0.85),
  maxReplicasPerBroker: createCountSchema('Replica limit', 1_000_000).default(4_000),
  /** Prices are in the user's currency. */
  monthlyPricePerBroker: priceSchema.nullable().default(null),
  monthlyPricePerTB: priceSchema.nullable().default(null),
});
export type ClusterAssumptions = z.infer<typeof clusterAssumptionsSchema>;

export const assumptionsSchema = scoringAssumptionsSchema.extend(clusterAssumptionsSchema.shape);
export type Assumptions = z.infer<typeof assumptionsSchema>;

export const DEFAULT_ASSUMPTIONS: AssumptionValues & ClusterAssumptions = {
  perPartitionMBps: 10,
  targetUtilization: 0.7,
  growthPercent: 0,
  recoveryTargetMinutes: 60,
  maxPartitionsPerTopic: 1000,
  minReplication: 3,
  ...clusterAssumptionsSchema.parse({}),
};
