import {z} from 'zod';
import {createTopic, topicSchema, UNLIMITED_RETENTION} from '../../domain/schemas';
import type {Topic} from '../../domain/schemas';
import {formatNumber} from '../../presentation/formatting';
import {createRecordFormValues, recordFormSchema} from '../../records/recordForm';
import type {WorkspaceQueries} from '../../store/types';
import {
  createNumberFieldSchema,
  createThroughputFieldSchema,
  formatFieldNumber,
  parseDraftNumber,
} from '../../ui/forms/numberField';

const {shape} = topicSchema;

const topicFormSchema = recordFormSchema.extend({
  name: z.string().trim().pipe(shape.name),
  partitions: createNumberFieldSchema(shape.partitions),
  proposedPartitions: createNumberFieldSchema(shape.proposedPartitions),
  replicationFactor: createNumberFieldSchema(shape.replicationFactor),
  proposedReplicationFactor: createNumberFieldSchema(shape.proposedReplicationFactor),
  peakMBps: createThroughputFieldSchema(shape.peakMBps),
  retentionMode: z.enum(['limited', 'unlimited', 'compacted']),
  retentionHours: createNumberFieldSchema(shape.retentionHours),
});

export type TopicFormValues = z.input<typeof topicFormSchema>;
export type TopicFormOutput = z.output<typeof topicFormSchema>;
type RetentionMode = TopicFormValues['retentionMode'];

/** Adds the rules that depend on the workspace: a unique name and the partition limit. */
export function createTopicFormSchema(
  queries: WorkspaceQueries,
  storedTopic: Topic | undefined,
): z.ZodType<TopicFormOutput, TopicFormValues> {
  const {maxPartitionsPerTopic} = queries.getAssumptions();
  const limitMessage = `The limit is ${formatNumber(maxPartitionsPerTopic)} partitions. You can raise it in Assumptions.`;
  const fields = topicFormSchema.shape;

  // A stored count stays valid after the limit is lowered.
  function isWithinLimit(count: number | null, storedCount: number | null | undefined): boolean {
    return count === null || count <= maxPartitionsPerTopic || count === storedCount;
  }

  return topicFormSchema.extend({
    name: fields.name.refine(
      name => name === storedTopic?.name || queries.findTopicByName(name) === undefined,
      'Another topic has this name.',
    ),
    partitions: fields.partitions.refine(
      count => isWithinLimit(count, storedTopic?.partitions),
      limitMessage,
    ),
    proposedPartitions: fields.proposedPartitions.refine(
      count => isWithinLimit(count, storedTopic?.proposedPartitions),
      limitMessage,
    ),
  });
}

function getRetentionMode(topic: Topic | undefined): RetentionMode {
  if (topic?.cleanupPolicy === 'compact') {
    return 'compacted';
  }
  return topic?.retentionHours === UNLIMITED_RETENTION ? 'unlimited' : 'limited';
}

export function createTopicFormValues(topic: Topic | undefined, initialName = ''): TopicFormValues {
  return {
    ...createRecordFormValues(topic),
    name: topic?.name ?? initialName,
    partitions: formatFieldNumber(topic?.partitions),
    proposedPartitions: formatFieldNumber(topic?.proposedPartitions),
    replicationFactor: formatFieldNumber(topic?.replicationFactor),
    proposedReplicationFactor: formatFieldNumber(topic?.proposedReplicationFactor),
    peakMBps: formatFieldNumber(topic?.peakMBps),
    retentionMode: getRetentionMode(topic),
    retentionHours:
      topic?.retentionHours === UNLIMITED_RETENTION ? '' : formatFieldNumber(topic?.retentionHours),
  };
}

/** Maps the form's retention mode and hours to the two stored fields. */
export function resolveRetention(
  mode: RetentionMode,
  typedHours: number | null,
  storedTopic: Topic | undefined,
): Pick<Topic, 'retentionHours' | 'cleanupPolicy'> {
  if (mode === 'compacted') {
    return {cleanupPolicy: 'compact', retentionHours: storedTopic?.retentionHours ?? null};
  }
  const storedPolicy = storedTopic?.cleanupPolicy ?? null;
  return {
    cleanupPolicy: storedPolicy === 'compact' ? 'delete' : storedPolicy,
    retentionHours: mode === 'unlimited' ? UNLIMITED_RETENTION : typedHours,
  };
}

/** Returns the topic that the valid fields describe, or null without a partition count. */
export function createDraftTopic(
  values: TopicFormValues,
  storedTopic: Topic | undefined,
): Topic | null {
  const partitions =
    parseDraftNumber(shape.partitions, values.partitions) ?? storedTopic?.partitions;
  if (partitions === undefined) {
    return null;
  }
  const typedHours = parseDraftNumber(shape.retentionHours, values.retentionHours);
  return createTopic({
    id: '',
    workspaceId: '',
    name: values.name,
    owner: values.owner,
    partitions,
    proposedPartitions: parseDraftNumber(shape.proposedPartitions, values.proposedPartitions),
    replicationFactor: parseDraftNumber(shape.replicationFactor, values.replicationFactor),
    proposedReplicationFactor: parseDraftNumber(
      shape.proposedReplicationFactor,
      values.proposedReplicationFactor,
    ),
    peakMBps: parseDraftNumber(shape.peakMBps, values.peakMBps),
    ...resolveRetention(values.retentionMode, typedHours, storedTopic),
  });
}
