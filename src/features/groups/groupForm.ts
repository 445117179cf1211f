import {z} from 'zod';
import {createGroup, groupSchema} from '../../domain/schemas';
import type {ConsumerGroup} from '../../domain/schemas';
import {createRecordFormValues, recordFormSchema} from '../../records/recordForm';
import type {WorkspaceQueries} from '../../store/types';
import {
  createNumberFieldSchema,
  formatFieldNumber,
  parseDraftNumber,
} from '../../ui/forms/numberField';

const {shape} = groupSchema;

const groupFormSchema = recordFormSchema.extend({
  groupId: z.string().trim().pipe(shape.groupId),
  topicName: z.string().trim().pipe(shape.topicName),
  consumers: createNumberFieldSchema(shape.consumers),
  proposedConsumers: createNumberFieldSchema(shape.proposedConsumers),
  perConsumerRate: createNumberFieldSchema(shape.perConsumerRate),
  proposedPerConsumerRate: createNumberFieldSchema(shape.proposedPerConsumerRate),
  produceRate: createNumberFieldSchema(shape.produceRate),
  proposedProduceRate: createNumberFieldSchema(shape.proposedProduceRate),
  lag: createNumberFieldSchema(shape.lag),
  assignor: shape.assignor,
});

export type GroupFormValues = z.input<typeof groupFormSchema>;
export type GroupFormOutput = z.output<typeof groupFormSchema>;

/** Adds the rules that depend on stored records: a unique id, and 0 consumers only if imported. */
export function createGroupFormSchema(
  queries: WorkspaceQueries,
  storedGroup: ConsumerGroup | undefined,
): z.ZodType<GroupFormOutput, GroupFormValues> {
  const fields = groupFormSchema.shape;
  return groupFormSchema.extend({
    groupId: fields.groupId.refine(
      groupId =>
        groupId === storedGroup?.groupId || queries.findGroupByGroupId(groupId) === undefined,
      'Another group has this id.',
    ),
    consumers: fields.consumers.refine(
      count => count !== 0 || storedGroup?.consumers === 0,
      'Consumers must be a whole number, 1 or more.',
    ),
  });
}

export function createGroupFormValues(group: ConsumerGroup | undefined): GroupFormValues {
  return {
    ...createRecordFormValues(group),
    groupId: group?.groupId ?? '',
    topicName: group?.topicName ?? '',
    consumers: formatFieldNumber(group?.consumers),
    proposedConsumers: formatFieldNumber(group?.proposedConsumers),
    perConsumerRate: formatFieldNumber(group?.perConsumerRate),
    proposedPerConsumerRate: formatFieldNumber(group?.proposedPerConsumerRate),
    produceRate: formatFieldNumber(group?.produceRate),
    proposedProduceRate: formatFieldNumber(group?.proposedProduceRate),
    lag: formatFieldNumber(group?.lag),
    assignor: group?.assignor ?? 'range',
  };
}

/** Returns the group that the valid fields describe. Its `topicId` is not resolved. */
export function createDraftGroup(
  values: GroupFormValues,
  storedGroup: ConsumerGroup | undefined,
): ConsumerGroup {
  const topicName = values.topicName.trim();
  // Per-partition figures apply only to the topic on which they were measured.
  const keepsPartitionData = storedGroup?.topicId === null || storedGroup?.topicName === topicName;
  return createGroup({
    ...(keepsPartitionData ? storedGroup : undefined),
    id: '',
    workspaceId: '',
    groupId: values.groupId,
    topicName,
    owner: values.owner,
    consumers: parseDraftNumber(shape.consumers, values.consumers),
    proposedConsumers: parseDraftNumber(shape.proposedConsumers, values.proposedConsumers),
    perConsumerRate: parseDraftNumber(shape.perConsumerRate, values.perConsumerRate),
    proposedPerConsumerRate: parseDraftNumber(
      shape.proposedPerConsumerRate,
      values.proposedPerConsumerRate,
    ),
    produceRate: parseDraftNumber(shape.produceRate, values.produceRate),
    proposedProduceRate: parseDraftNumber(shape.proposedProduceRate, values.proposedProduceRate),
    lag: parseDraftNumber(shape.lag, values.lag),
    assignor: values.assignor,
  });
}
