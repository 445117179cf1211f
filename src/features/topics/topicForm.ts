import {z} from 'zod';
import {BYTES_PER_MEGABYTE} from '../../domain/limits';
import {createTopic, topicSchema, UNLIMITED_RETENTION} from '../../domain/schemas';
import type {Topic, TopicFields} from '../../domain/schemas';
import {createRateSchema} from '../../domain/schemas/fields';
import {getMeasuredMessageSizeBytes} from '../../domain/traffic/topicRates';
import {formatNumber} from '../../presentation/formatting';
import {createRecordFormValues, recordFormSchema} from '../../records/recordForm';
import type {WorkspaceQueries} from '../../store/types';
import {
  createNumberFieldSchema,
  createThroughputFieldSchema,
  formatFieldNumber,
} from '../../ui/forms/numberField';
import {
  convertFromField,
  convertToField,
  selectRetentionUnit,
  selectSizeLimitUnit,
} from './scaledField';

const {shape} = topicSchema;

const LIMIT_MESSAGE = 'Enter a number, 0 or more, or choose Unlimited.';
const limitFieldSchema = createNumberFieldSchema(
  z
    .number(LIMIT_MESSAGE)
    .refine(amount => amount >= 0 || amount === UNLIMITED_RETENTION, LIMIT_MESSAGE)
    .nullable(),
);

/** A limit is in the unit whose size the form has beside it, not in hours or bytes. */
const NUMBER_FIELD_SCHEMAS = {
  partitions: createNumberFieldSchema(shape.partitions),
  proposedPartitions: createNumberFieldSchema(shape.proposedPartitions),
  replicationFactor: createNumberFieldSchema(shape.replicationFactor),
  proposedReplicationFactor: createNumberFieldSchema(shape.proposedReplicationFactor),
  minInSyncReplicas: createNumberFieldSchema(shape.minInSyncReplicas),
  peakMBps: createThroughputFieldSchema(shape.peakMBps),
  peakMessageRate: createNumberFieldSchema(createRateSchema('Peak messages').nullable()),
  messageSizeBytes: createNumberFieldSchema(shape.messageSizeBytes),
  timeLimit: limitFieldSchema,
  proposedTimeLimit: limitFieldSchema,
  sizeLimit: limitFieldSchema,
  proposedSizeLimit: limitFieldSchema,
};
type NumberFieldName = keyof typeof NUMBER_FIELD_SCHEMAS;

const topicFormSchema = recordFormSchema.extend({
  ...NUMBER_FIELD_SCHEMAS,
  name: z.string().trim().pipe(shape.name),
  isPendingCreation: z.boolean(),
  cleanupPolicy: shape.cleanupPolicy.unwrap(),
  timeUnitSize: z.number(),
  sizeUnitSize: z.number(),
});

export type TopicFormValues = z.input<typeof topicFormSchema>;
export type TopicFormOutput = z.output<typeof topicFormSchema>;

const LIMIT_FIELDS = [
  ['timeLimit', 'retentionHours'],
  ['proposedTimeLimit', 'proposedRetentionHours'],
  ['sizeLimit', 'retentionBytes'],
  ['proposedSizeLimit', 'proposedRetentionBytes'],
] as const;

function roundBytes(byteCount: number | null): number | null {
  return byteCount === null ? null : Math.round(byteCount);
}

function resolveMessageSize(typedSize: number | null, stored: Topic | undefined): number | null {
  return typedSize ?? getMeasuredMessageSizeBytes({traffic: stored?.traffic ?? null});
}

/** Converts the form's units to the stored ones. A message rate replaces the peak throughput. */
export function resolveTopicFields(
  output: Omit<TopicFormOutput, 'evidenceEdits'>,
  stored: Topic | undefined,
): Pick<Topic, 'name' | 'partitions'> & Partial<TopicFields> {
  const {
    peakMessageRate,
    timeLimit,
    proposedTimeLimit,
    timeUnitSize,
    sizeLimit,
    proposedSizeLimit,
    sizeUnitSize,
    ...fields
  } = output;
  const messageSize = resolveMessageSize(fields.messageSizeBytes, stored);
  return {
    ...fields,
    peakMBps:
      peakMessageRate === null || messageSize === null
        ? convertFromField(fields.peakMBps, 1, stored?.peakMBps)
        : (peakMessageRate * messageSize) / BYTES_PER_MEGABYTE,
    retentionHours: convertFromField(timeLimit, timeUnitSize, stored?.retentionHours),
    proposedRetentionHours: convertFromField(
      proposedTimeLimit,
      timeUnitSize,
      stored?.proposedRetentionHours,
    ),
    retentionBytes: roundBytes(convertFromField(sizeLimit, sizeUnitSize, stored?.retentionBytes)),
    proposedRetentionBytes: roundBytes(
      convertFromField(proposedSizeLimit, sizeUnitSize, stored?.proposedRetentionBytes),
    ),
  };
}

/** Returns the errors that depend on several fields, by field name. */
function listCombinedErrors(
  output: TopicFormOutput,
  stored: Topic | undefined,
): [NumberFieldName, string | undefined][] {
  const fields = resolveTopicFields(output, stored);
  const findError = (name: keyof TopicFields): string | undefined =>
    shape[name].safeParse(fields[name]).error?.issues[0]?.message;
  const lacksMessageSize =
    output.peakMessageRate !== null && resolveMessageSize(output.messageSizeBytes, stored) === null;
  return [
    [
      'messageSizeBytes',
      lacksMessageSize ? 'A peak in messages needs the message size.' : undefined,
    ],
    ['peakMessageRate', findError('peakMBps')],
    ...LIMIT_FIELDS.map(([formName, name]): [NumberFieldName, string | undefined] => [
      formName,
      findError(name),
    ]),
  ];
}

/** Adds the rules that depend on the workspace: a unique name and the partition limit. */
export function createTopicFormSchema(
  queries: Pick<WorkspaceQueries, 'getAssumptions' | 'findTopicByName'>,
  storedTopic: Topic | undefined,
): z.ZodType<TopicFormOutput, TopicFormValues> {
  const {maxPartitionsPerTopic} = queries.getAssumptions();
  const limitMessage = `The limit is ${formatNumber(maxPartitionsPerTopic)} partitions. You can raise it in Assumptions.`;
  const fields = topicFormSchema.shape;

  // A stored count stays valid after the limit is lowered.
  function isWithinLimit(count: number | null, storedCount: number | null | undefined): boolean {
    return count === null || count <= maxPartitionsPerTopic || count === storedCount;
  }

  return topicFormSchema
    .extend({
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
    })
    .transform((output, context) => {
      listCombinedErrors(output, storedTopic)
        .filter(([, message]) => message !== undefined)
        .forEach(([name, message]) => context.addIssue({code: 'custom', path: [name], message}));
      return output;
    });
}

export function createTopicFormValues(topic: Topic | undefined, initialName = ''): TopicFormValues {
  const timeUnitSize = selectRetentionUnit(topic).size;
  const sizeUnitSize = selectSizeLimitUnit(topic).size;
  return {
    ...createRecordFormValues(topic),
    name: topic?.name ?? initialName,
    isPendingCreation: topic?.isPendingCreation ?? false,
    partitions: formatFieldNumber(topic?.partitions),
    proposedPartitions: formatFieldNumber(topic?.proposedPartitions),
    replicationFactor: formatFieldNumber(topic?.replicationFactor),
    proposedReplicationFactor: formatFieldNumber(topic?.proposedReplicationFactor),
    minInSyncReplicas: formatFieldNumber(topic?.minInSyncReplicas),
    peakMBps: formatFieldNumber(convertToField(topic?.peakMBps, 1)),
    peakMessageRate: '',
    messageSizeBytes: formatFieldNumber(topic?.messageSizeBytes),
    cleanupPolicy: topic?.cleanupPolicy ?? null,
    timeUnitSize,
    timeLimit: formatFieldNumber(convertToField(topic?.retentionHours, timeUnitSize)),
    proposedTimeLimit: formatFieldNumber(
      convertToField(topic?.proposedRetentionHours, timeUnitSize),
    ),
    sizeUnitSize,
    sizeLimit: formatFieldNumber(convertToField(topic?.retentionBytes, sizeUnitSize)),
    proposedSizeLimit: formatFieldNumber(
      convertToField(topic?.proposedRetentionBytes, sizeUnitSize),
    ),
  };
}

/** Returns the topic that the valid fields describe. A new one without a count has 0 partitions. */
export function createDraftTopic(values: TopicFormValues, storedTopic: Topic | undefined): Topic {
  const parseField = (name: NumberFieldName): number | null =>
    NUMBER_FIELD_SCHEMAS[name].safeParse(values[name]).data ?? null;
  const fields = resolveTopicFields(
    {
      ...values,
      partitions: parseField('partitions') ?? storedTopic?.partitions ?? 0,
      proposedPartitions: parseField('proposedPartitions'),
      replicationFactor: parseField('replicationFactor'),
      proposedReplicationFactor: parseField('proposedReplicationFactor'),
      minInSyncReplicas: parseField('minInSyncReplicas'),
      peakMBps: parseField('peakMBps'),
      peakMessageRate: parseField('peakMessageRate'),
      messageSizeBytes: parseField('messageSizeBytes'),
      timeLimit: parseField('timeLimit'),
      proposedTimeLimit: parseField('proposedTimeLimit'),
      sizeLimit: parseField('sizeLimit'),
      proposedSizeLimit: parseField('proposedSizeLimit'),
    },
    storedTopic,
  );
  return createTopic({id: '', workspaceId: '', ...storedTopic, ...fields});
}
