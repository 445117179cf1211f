import {z} from 'zod';
import {timestampSchema} from './fields';
import {offsetSchema, partitionSchema} from './snapshot';
import {topicNameSchema} from './topic';

/** `offset` is the next one that the group reads. */
const skipTargetSchema = z.object({
  topicName: topicNameSchema,
  partition: partitionSchema,
  offset: offsetSchema,
});
export type SkipTarget = z.infer<typeof skipTargetSchema>;

/** Offsets are absolute, so that a skip never loses more than was approved, however late it runs. */
export const backlogSkipSchema = z.object({
  /** The time of the snapshot that `messageCount` is counted from. */
  capturedAt: timestampSchema,
  messageCount: z.number().positive(),
  /** The affected partitions only. */
  targets: z.array(skipTargetSchema).min(1),
});
export type BacklogSkip = z.infer<typeof backlogSkipSchema>;
