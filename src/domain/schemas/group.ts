import {z} from 'zod';
import {MAX_CONSUMER_COUNT, MAX_GROUP_ID_LENGTH} from '../limits';
import {backlogSkipSchema} from './backlogSkip';
import {
  createCountSchema,
  createRateSchema,
  createTextSchema,
  idSchema,
  notesSchema,
  ownerSchema,
} from './fields';
import {historyRangeSchema, incidentSchema} from './incident';
import {lagSchema, snapshotSchema} from './snapshot';
import {topicNameSchema} from './topic';

export const ASSIGNORS = ['range', 'roundrobin', 'sticky'] as const;
export const assignorSchema = z.enum(
  ASSIGNORS,
  'Assignor must be "range", "roundrobin" or "sticky".',
);
export type Assignor = z.infer<typeof assignorSchema>;

/** A partition number below `MAX_PARTITION_COUNT`, as an object key. */
const partitionKeySchema = z.string().regex(/^(0|[1-9]\d{0,4})$/);

/** One topic of a group. */
const subscriptionSchema = z.object({
  /** Null while no topic named `topicName` exists in the workspace. */
  topicId: idSchema.nullable(),
  topicName: topicNameSchema,
  produceRate: createRateSchema('Produce rate').nullable(),
  lag: lagSchema.nullable(),
  /** Distribution of `lag`, where `snapshots` do not give it. A null or absent entry is unknown. */
  partitionLags: z.record(partitionKeySchema, lagSchema.nullable()).nullable(),
  /** Distribution of `produceRate`, with the same rules. */
  partitionProduceRates: z
    .record(partitionKeySchema, createRateSchema('Produce rate').nullable())
    .nullable(),
  /** Oldest first. Rates are measured from the first to the last. */
  snapshots: z.array(snapshotSchema),
  /** True once the user has confirmed that the group no longer reads the topic. */
  isRetired: z.boolean(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

/** Only an import can show that a group has no members. */
export const typedConsumersSchema = createCountSchema('Consumers', MAX_CONSUMER_COUNT);

export const groupSchema = z.object({
  id: idSchema,
  workspaceId: idSchema,
  groupId: createTextSchema('Group id', MAX_GROUP_ID_LENGTH).min(1, 'Enter a group id.'),
  subscriptions: z.array(subscriptionSchema).min(1),
  /** 0 means that the group has no active members. */
  consumers: createCountSchema('Consumers', MAX_CONSUMER_COUNT, 0).nullable(),
  proposedConsumers: createCountSchema('Proposed consumers', MAX_CONSUMER_COUNT)
    .nullable()
    .default(null),
  /** Set by the user. Null means that it is inferred from the hosts of the members. */
  consumersPerInstance: createCountSchema('Consumers per instance', MAX_CONSUMER_COUNT)
    .nullable()
    .default(null),
  perConsumerRate: createRateSchema('Rate per consumer').nullable(),
  proposedPerConsumerRate: createRateSchema('Proposed rate per consumer').nullable().default(null),
  /** The total over all topics. Each topic changes by the same percentage. */
  proposedProduceRate: createRateSchema('Proposed produce rate').nullable().default(null),
  assignor: assignorSchema,
  proposedAssignor: assignorSchema.nullable().default(null),
  /** False keeps the measured produce rate constant, although a topic has a daily curve. */
  followsDailyCurve: z.boolean().default(true),
  /** The members that were slow when they were last measured, with that rate. */
  slowMembers: z.array(z.object({id: z.string(), rate: createRateSchema('Rate per consumer')})),
  proposedSkip: backlogSkipSchema.nullable().default(null),
  historyRange: historyRangeSchema.nullable().default(null),
  /** The latest incident, which may have ended. */
  incident: incidentSchema.nullable().default(null),
  owner: ownerSchema,
  notes: notesSchema,
});
export type ConsumerGroup = z.infer<typeof groupSchema>;
export type GroupFields = Omit<ConsumerGroup, 'id' | 'workspaceId'>;

/** A group with one of its topics, as one row of an imported file describes it. */
export const groupRowSchema = z.object({
  ...groupSchema.omit({
    id: true,
    workspaceId: true,
    subscriptions: true,
    consumersPerInstance: true,
    proposedAssignor: true,
    followsDailyCurve: true,
    slowMembers: true,
    proposedSkip: true,
    historyRange: true,
    incident: true,
  }).shape,
  ...subscriptionSchema.omit({topicId: true, snapshots: true, isRetired: true}).shape,
});
export type GroupRowFields = z.infer<typeof groupRowSchema>;

/** Returns a subscription in which every omitted field is unknown or empty. */
export function createSubscription(
  fields: Pick<Subscription, 'topicName'> & Partial<Subscription>,
): Subscription {
  return {
    topicId: fields.topicId ?? null,
    topicName: fields.topicName,
    produceRate: fields.produceRate ?? null,
    lag: fields.lag ?? null,
    partitionLags: fields.partitionLags ?? null,
    partitionProduceRates: fields.partitionProduceRates ?? null,
    snapshots: fields.snapshots ?? [],
    isRetired: fields.isRetired ?? false,
  };
}

/** Returns a group in which every omitted field is unknown, empty or Kafka's default. */
export function createGroup(
  fields: Pick<ConsumerGroup, 'id' | 'workspaceId' | 'groupId' | 'subscriptions'> &
    Partial<ConsumerGroup>,
): ConsumerGroup {
  return {
    id: fields.id,
    workspaceId: fields.workspaceId,
    groupId: fields.groupId,
    subscriptions: fields.subscriptions,
    consumers: fields.consumers ?? null,
    proposedConsumers: fields.proposedConsumers ?? null,
    consumersPerInstance: fields.consumersPerInstance ?? null,
    perConsumerRate: fields.perConsumerRate ?? null,
    proposedPerConsumerRate: fields.proposedPerConsumerRate ?? null,
    proposedProduceRate: fields.proposedProduceRate ?? null,
    assignor: fields.assignor ?? 'range',
    proposedAssignor: fields.proposedAssignor ?? null,
    followsDailyCurve: fields.followsDailyCurve ?? true,
    slowMembers: fields.slowMembers ?? [],
    proposedSkip: fields.proposedSkip ?? null,
    historyRange: fields.historyRange ?? null,
    incident: fields.incident ?? null,
    owner: fields.owner ?? '',
    notes: fields.notes ?? '',
  };
}
