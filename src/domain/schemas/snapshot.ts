import {z} from 'zod';
import {MAX_PARTITION_COUNT} from '../limits';
import {createCountSchema, timestampSchema} from './fields';

const groupStateSchema = z.enum(['stable', 'empty', 'rebalancing', 'unknown']);
export type GroupState = z.infer<typeof groupStateSchema>;

export const lagSchema = createCountSchema('Lag', Number.MAX_SAFE_INTEGER, 0);

export const partitionSchema = z.int().min(0).lt(MAX_PARTITION_COUNT);

/** Offsets are 64-bit integers. One that a number cannot hold exactly is a decimal string. */
export const offsetSchema = z.union([z.int().min(0), z.string().regex(/^\d{1,19}$/)]);
export type Offset = z.infer<typeof offsetSchema>;

const memberSchema = z.object({id: z.string(), host: z.string().nullable()});
export type GroupMember = z.infer<typeof memberSchema>;

/** A partition with lag whose committed offset has stayed at `offset` for `observedSeconds`. */
const stallSchema = z.object({
  partition: partitionSchema,
  offset: offsetSchema.nullable(),
  observedSeconds: z.number().min(0),
  /** False while a commit interval or a long fetch can explain it. */
  isConfirmed: z.boolean(),
});
export type Stall = z.infer<typeof stallSchema>;

/** The messages of one partition over consecutive intervals between snapshots. */
const partitionTotalsSchema = z.object({
  partition: partitionSchema,
  seconds: z.number().positive(),
  consumedCount: z.number().min(0),
  producedCount: z.number().min(0),
});
export type PartitionTotals = z.infer<typeof partitionTotalsSchema>;

/** One row of a tool's output. */
export type SnapshotPartition = {
  partition: number;
  currentOffset: string | null;
  logEndOffset: string | null;
  lag: number | null;
  memberId: string | null;
  host?: string | null;
};

/** One group's offsets on one topic at one time. Rows are stored by column, to keep them small. */
export const snapshotSchema = z.object({
  capturedAt: timestampSchema,
  /** False when the source had no trusted timestamp and `capturedAt` is the import time. */
  hasSourceTimestamp: z.boolean(),
  /** Time since the preceding snapshot of the subscription; null when it is unknown. */
  intervalSeconds: z.number().min(0).nullable(),
  /** The cluster that the source names, if any. */
  clusterName: z.string().nullable(),
  groupState: groupStateSchema,
  /** Members of the group across all of its topics. */
  totalMemberCount: z.int().min(0).nullable(),
  members: z.array(memberSchema),
  /** Ascending. The next four columns have one entry for each of these partitions. */
  partitions: z.array(partitionSchema),
  currentOffsets: z.array(offsetSchema.nullable()),
  logEndOffsets: z.array(offsetSchema.nullable()),
  lags: z.array(lagSchema.nullable()),
  /** Indexes into `members`. */
  memberIndexes: z.array(z.int().min(0).nullable()),
  stalls: z.array(stallSchema),
  /** The growth of the total lag since it last fell. It outlives the earlier snapshots. */
  lagGrowth: z.number().min(0).default(0),
  /** The time since a member last fell behind or changed. It outlives the earlier snapshots. */
  steadySeconds: z.number().min(0).optional(),
  /** Set when commits jumped up to this snapshot: the highest rate of a member without a jump. */
  confirmedRate: z.number().min(0).optional(),
  /** The totals of each backlog up to this snapshot. They outlive the earlier snapshots. */
  rateHistory: z.array(partitionTotalsSchema).optional(),
  /** Set when `members` is empty: those of the last snapshot that named any. */
  earlierMemberIds: z.array(z.string()).optional(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;
