// Prints the planner's result for a cluster instance: npm run --silent reassign -- INSTANCE.json
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {z} from 'zod';
import {planReassignment} from '../src/domain/reassignment/planReassignment';
import type {PlannerInput} from '../src/domain/reassignment/types';
import {describePlannerFailure} from '../src/presentation/reassignment/failureText';
import {runTask} from '../src/tasks/runTask';

const instanceSchema = z.object({
  brokers: z.array(
    z.object({
      id: z.int(),
      rack: z.string().nullable(),
      diskCapacityBytes: z.number().positive().nullable(),
      isFenced: z.boolean().default(false),
    }),
  ),
  partitions: z.array(
    z.object({
      topic: z.string(),
      partition: z.int().min(0),
      replicas: z
        .array(z.int())
        .min(1)
        .refine(
          brokerIds => new Set(brokerIds).size === brokerIds.length,
          'A broker id is repeated',
        ),
      sizeBytes: z.number().min(0).nullable(),
    }),
  ),
  goal: z.object({
    removedBrokerIds: z.array(z.int()),
    replicationFactors: z.record(z.string(), z.int().min(1)),
    balanceTolerance: z.number().min(0).nullable(),
    maxDiskUtilization: z.number().positive().max(1),
  }),
});

function readInstance(filePath: string): PlannerInput {
  // npm runs scripts in the project root, and keeps the caller's directory in INIT_CWD.
  const text = readFileSync(path.resolve(process.env.INIT_CWD ?? '.', filePath), 'utf8');
  const {brokers, partitions, goal} = instanceSchema.parse(JSON.parse(text));
  return {
    brokers: brokers.map(({diskCapacityBytes, ...broker}) => ({
      ...broker,
      diskBytes: diskCapacityBytes,
      otherBytes: 0,
    })),
    partitions: partitions.map(partition => ({
      ...partition,
      leaderId: partition.replicas[0] as number,
      writeBytesPerSecond: null,
    })),
    minInSyncReplicas: new Map(),
    maxBatchSize: null,
    goal: {
      ...goal,
      replicationFactors: new Map(Object.entries(goal.replicationFactors)),
      relievesDisks: true,
      repairsRackSpread: true,
      balancesLeaders: true,
    },
  };
}

/** Returns the process exit code. */
function reassignInstance(filePath: string | undefined): number {
  if (filePath === undefined) {
    console.error('Usage: npm run --silent reassign -- INSTANCE.json');
    return 2;
  }
  try {
    const result = runTask(planReassignment(readInstance(filePath)));
    if (result.kind !== 'planned') {
      const {title, reason, remedy} = describePlannerFailure(result);
      console.error(`${title}. ${reason} ${remedy}`);
      return 1;
    }
    const batches = result.plan.batches.map(batch =>
      batch.map(({topic, partition, targetReplicas}) => ({
        topic,
        partition,
        replicas: targetReplicas,
      })),
    );
    console.log(JSON.stringify({version: 1, partitions: batches.flat(), batches}));
    return 0;
  } catch (error) {
    const cause = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    console.error(`Could not plan ${filePath}: ${cause}`);
    return 1;
  }
}

process.exitCode = reassignInstance(process.argv[2]);
