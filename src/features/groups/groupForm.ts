import {z} from 'zod';
import {
  assignorSchema,
  createGroup,
  createSubscription,
  groupRowSchema,
  typedConsumersSchema,
} from '../../domain/schemas';
import type {ConsumerGroup, Subscription} from '../../domain/schemas';
import {linkGroup} from '../../domain/workspace/subscriptions';
import {createRecordFormValues, recordFormSchema} from '../../records/recordForm';
import type {WorkspaceQueries} from '../../store/types';
import {
  createNumberFieldSchema,
  formatFieldNumber,
  parseDraftNumber,
} from '../../ui/forms/numberField';

const {shape} = groupRowSchema;

const subscriptionFormSchema = z.object({
  topicName: z.string().trim().pipe(shape.topicName),
  produceRate: createNumberFieldSchema(shape.produceRate),
  lag: createNumberFieldSchema(shape.lag),
  isRetired: z.boolean(),
  /** The stored subscription whose snapshots and per-partition values this one keeps. */
  storedTopicName: z.string().nullable(),
});

const groupFormSchema = recordFormSchema.extend({
  groupId: z.string().trim().pipe(shape.groupId),
  subscriptions: z.array(subscriptionFormSchema).superRefine((subscriptions, context) => {
    const topicNames = new Set<string>();
    subscriptions.forEach(({topicName}, index) => {
      if (topicNames.has(topicName)) {
        context.addIssue({
          code: 'custom',
          path: [index, 'topicName'],
          message: 'The group already has this topic.',
        });
      }
      topicNames.add(topicName);
    });
  }),
  consumers: createNumberFieldSchema(typedConsumersSchema.nullable()),
  proposedConsumers: createNumberFieldSchema(shape.proposedConsumers),
  perConsumerRate: createNumberFieldSchema(shape.perConsumerRate),
  proposedPerConsumerRate: createNumberFieldSchema(shape.proposedPerConsumerRate),
  proposedProduceRate: createNumberFieldSchema(shape.proposedProduceRate),
  assignor: assignorSchema,
  proposedAssignor: assignorSchema.nullable(),
});

export type GroupFormValues = z.input<typeof groupFormSchema>;
export type GroupFormOutput = z.output<typeof groupFormSchema>;
export type SubscriptionFormValues = GroupFormValues['subscriptions'][number];

export const EMPTY_SUBSCRIPTION_VALUES: SubscriptionFormValues = {
  topicName: '',
  produceRate: '',
  lag: '',
  isRetired: false,
  storedTopicName: null,
};

/** Adds the rules that depend on stored records: a unique id, and 0 consumers only if imported. */
export function createGroupFormSchema(
  queries: Pick<WorkspaceQueries, 'findGroupByGroupId'>,
  storedGroup: ConsumerGroup | undefined,
): z.ZodType<GroupFormOutput, GroupFormValues> {
  const fields = groupFormSchema.shape;
  return groupFormSchema.extend({
    groupId: fields.groupId.refine(
      groupId =>
        groupId === storedGroup?.groupId || queries.findGroupByGroupId(groupId) === undefined,
      'Another group has this id.',
    ),
    consumers:
      storedGroup?.consumers === 0 ? createNumberFieldSchema(shape.consumers) : fields.consumers,
  });
}

export function createGroupFormValues(group: ConsumerGroup | undefined): GroupFormValues {
  return {
    ...createRecordFormValues(group),
    groupId: group?.groupId ?? '',
    subscriptions: group?.subscriptions.map(({topicName, produceRate, lag, isRetired}) => ({
      topicName,
      produceRate: formatFieldNumber(produceRate),
      lag: formatFieldNumber(lag),
      isRetired,
      storedTopicName: topicName,
    })) ?? [EMPTY_SUBSCRIPTION_VALUES],
    consumers: formatFieldNumber(group?.consumers),
    proposedConsumers: formatFieldNumber(group?.proposedConsumers),
    perConsumerRate: formatFieldNumber(group?.perConsumerRate),
    proposedPerConsumerRate: formatFieldNumber(group?.proposedPerConsumerRate),
    proposedProduceRate: formatFieldNumber(group?.proposedProduceRate),
    assignor: group?.assignor ?? 'range',
    proposedAssignor: group?.proposedAssignor ?? null,
  };
}

/** Measured values follow a change of the topic name, so that correcting a typo loses nothing. */
export function createSubscriptions(
  rows: GroupFormOutput['subscriptions'],
  storedGroup: ConsumerGroup | undefined,
): Subscription[] {
  const storedByName = new Map<string | null, Subscription>(
    storedGroup?.subscriptions.map(item => [item.topicName, item]),
  );
  const readsAnyTopic = rows.some(row => !row.isRetired);
  return rows.map(({storedTopicName, isRetired, ...fields}) =>
    createSubscription({
      ...storedByName.get(storedTopicName),
      ...fields,
      isRetired: isRetired && readsAnyTopic,
    }),
  );
}

export function hasMeasurements(subscription: Subscription | undefined): boolean {
  return Boolean(
    subscription?.snapshots.length ||
    subscription?.partitionLags ||
    subscription?.partitionProduceRates,
  );
}

/** Returns the group that the valid fields describe, linked to the topics of `queries`. */
export function createDraftGroup(
  values: Omit<GroupFormValues, 'notes' | 'evidenceEdits'>,
  storedGroup: ConsumerGroup | undefined,
  queries: WorkspaceQueries,
): ConsumerGroup {
  const rows = values.subscriptions.map(row => ({
    ...row,
    topicName: row.topicName.trim(),
    produceRate: parseDraftNumber(shape.produceRate, row.produceRate),
    lag: parseDraftNumber(shape.lag, row.lag),
  }));
  const group = createGroup({
    ...storedGroup,
    id: '',
    workspaceId: '',
    groupId: values.groupId,
    subscriptions: createSubscriptions(rows, storedGroup),
    owner: values.owner,
    consumers: parseDraftNumber(shape.consumers, values.consumers),
    proposedConsumers: parseDraftNumber(shape.proposedConsumers, values.proposedConsumers),
    perConsumerRate: parseDraftNumber(shape.perConsumerRate, values.perConsumerRate),
    proposedPerConsumerRate: parseDraftNumber(
      shape.proposedPerConsumerRate,
      values.proposedPerConsumerRate,
    ),
    proposedProduceRate: parseDraftNumber(shape.proposedProduceRate, values.proposedProduceRate),
    assignor: values.assignor,
    proposedAssignor: values.proposedAssignor,
  });
  return linkGroup(group, topicName => queries.findTopicByName(topicName)?.id);
}
