import {z} from 'zod';
import {backlogSkipSchema} from './backlogSkip';
import {idSchema} from './fields';
import {assignorSchema} from './group';
import {reassignmentSummarySchema} from './reassignment';
import {topicSchema} from './topic';

export const changedEntityTypeSchema = z.enum(['topic', 'group', 'cluster']);
export type ChangedEntityType = z.infer<typeof changedEntityTypeSchema>;

const topicValueSchema = z.object({
  topicName: z.string(),
  currentValue: z.number().nullable(),
  proposedValue: z.number(),
});
export type TopicValue = z.infer<typeof topicValueSchema>;

/** What a topic is created with. A null setting takes the cluster's default. */
const topicSettingsSchema = z.object({
  partitions: topicSchema.shape.partitions,
  replicationFactor: topicSchema.shape.replicationFactor,
  retentionHours: topicSchema.shape.retentionHours,
  retentionBytes: topicSchema.shape.retentionBytes.unwrap(),
  cleanupPolicy: topicSchema.shape.cleanupPolicy.unwrap(),
  minInSyncReplicas: topicSchema.shape.minInSyncReplicas.unwrap(),
});
export type TopicSettings = z.infer<typeof topicSettingsSchema>;

const SUBJECT_SHAPE = {
  entityType: changedEntityTypeSchema,
  entityId: idSchema,
  /** The topic name or the group id, which outlives the entity. */
  entityName: z.string(),
  /** How a group's change divides between its topics. Empty for a change that does not. */
  topicValues: z.array(topicValueSchema),
};

type ChangeSchema<Field extends string, Value extends z.ZodType> = z.ZodObject<
  typeof SUBJECT_SHAPE & {
    field: z.ZodLiteral<Field>;
    currentValue: z.ZodNullable<Value>;
    proposedValue: Value;
  }
>;

function createChangeSchema<Field extends string, Value extends z.ZodType>(
  field: Field,
  valueSchema: Value,
): ChangeSchema<Field, Value> {
  return z.object({
    ...SUBJECT_SHAPE,
    field: z.literal(field),
    currentValue: valueSchema.nullable(),
    proposedValue: valueSchema,
  });
}

/**
 * One field of one entity whose proposed value differs from its current value. A value is any
 * JSON. Each field also needs an entry in `CHANGE_KINDS`, `CHANGE_TEXTS` and `STEP_BUILDERS`.
 */
export const changeSchema = z.discriminatedUnion('field', [
  createChangeSchema('brokerCount', z.number()),
  createChangeSchema('creation', topicSettingsSchema),
  createChangeSchema('partitions', z.number()),
  createChangeSchema('replicationFactor', z.number()),
  createChangeSchema('retentionHours', z.number()),
  createChangeSchema('retentionBytes', z.number()),
  createChangeSchema('reassignment', reassignmentSummarySchema),
  createChangeSchema('consumers', z.number()),
  createChangeSchema('assignor', assignorSchema),
  createChangeSchema('perConsumerRate', z.number()),
  createChangeSchema('produceRate', z.number()),
  createChangeSchema('skip', backlogSkipSchema),
]);

type AnyChange = z.infer<typeof changeSchema>;
export type ChangeField = AnyChange['field'];
export type Change<Field extends ChangeField = ChangeField> = AnyChange & {field: Field};
