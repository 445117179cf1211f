import {z} from 'zod';
import {MAX_PARTITION_COUNT, MAX_REPLICATION_FACTOR} from '../limits';
import {createCountSchema, idSchema} from './fields';

const MINUTES_PER_YEAR = 525_600;

function createRangeSchema(minimum: number, maximum: number, message: string): z.ZodNumber {
  return z.number(message).min(minimum, message).max(maximum, message);
}

export const assumptionsSchema = z.object({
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
export type Assumptions = z.infer<typeof assumptionsSchema>;
export type AssumptionValues = Omit<Assumptions, 'workspaceId'>;

export const DEFAULT_ASSUMPTIONS: AssumptionValues = {
  perPartitionMBps: 10,
  targetUtilization: 0.7,
  growthPercent: 0,
  recoveryTargetMinutes: 60,
  maxPartitionsPerTopic: 1000,
  minReplication: 3,
};
