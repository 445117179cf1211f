import {zodResolver} from '@hookform/resolvers/zod';
import {useMemo} from 'react';
import {useForm} from 'react-hook-form';
import type {UseFormReturn} from 'react-hook-form';
import {z} from 'zod';
import {estimateUnnamedRate} from '../../../domain/recovery/unnamedConsumers';
import type {EstimateInput} from '../../../domain/recovery/verdict';
import type {Workload} from '../../../domain/recovery/workload';
import {groupRowSchema, typedConsumersSchema} from '../../../domain/schemas';
import type {ConsumerGroup, GroupFields} from '../../../domain/schemas';
import {saveGroup} from '../../../store/commands/groups';
import {useWorkspaceStore} from '../../../store/hooks';
import {createNumberFieldSchema} from '../../../ui/forms/numberField';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';

const INPUT_DETAILS = {
  lag: {label: 'Lag', kind: 'integer', unit: 'msgs', hint: 'The total across all partitions.'},
  consumers: {
    label: 'Consumers',
    kind: 'integer',
    unit: undefined,
    hint: 'How many are running now.',
  },
  perConsumerRate: {
    label: 'Rate per consumer',
    kind: 'decimal',
    unit: 'msgs/s',
    hint: 'What one consumer reads at full speed.',
  },
  produceRate: {
    label: 'Produce rate',
    kind: 'decimal',
    unit: 'msgs/s',
    hint: 'What producers write to the whole topic.',
  },
} as const;

export type MissingField = {
  name: string;
  input: EstimateInput;
  label: string;
  kind: 'integer' | 'decimal';
  unit: string | undefined;
  hint: string;
};

export type MissingValuesForm = {
  /** Empty when a plan can be made. */
  fields: MissingField[];
  /** False when there are too many fields to type here. */
  isTypable: boolean;
  form: UseFormReturn<Record<string, string>, unknown, Record<string, number>>;
  isDirty: boolean;
  isPending: boolean;
  submitForm: () => void;
};

const MAX_FIELD_COUNT = 12;

/** Form paths cannot hold a topic name, which may contain dots. */
function getFieldName(input: EstimateInput, subscriptionIndex: number): string {
  return `${input}-${subscriptionIndex}`;
}

function listMissingFields({group, topics, currentPlan, observation}: Workload): MissingField[] {
  const indexesByName = new Map(
    group.subscriptions.map(({topicName}, index) => [topicName, index]),
  );
  function listTopicFields(input: 'lag' | 'produceRate'): MissingField[] {
    const details = INPUT_DETAILS[input];
    return topics
      .filter(topic => topic[input] === null)
      .map(({topicName}) => ({
        ...details,
        input,
        name: getFieldName(input, indexesByName.get(topicName) ?? 0),
        label: topics.length > 1 ? `${details.label} of ${topicName}` : details.label,
      }));
  }
  function listGroupField(input: EstimateInput, value: number | null): MissingField[] {
    return value === null ? [{...INPUT_DETAILS[input], input, name: input}] : [];
  }
  // Snapshots without member ids give the rate as soon as the count is known.
  const isRateMeasured =
    observation !== null &&
    currentPlan.consumerCount === null &&
    estimateUnnamedRate(observation, 1) !== null;
  return [
    ...listTopicFields('lag'),
    ...listGroupField('consumers', currentPlan.consumerCount),
    ...(isRateMeasured ? [] : listGroupField('perConsumerRate', currentPlan.perConsumerRate)),
    ...listTopicFields('produceRate'),
  ];
}

function createGroupFields(
  group: ConsumerGroup,
  values: Record<string, number>,
): Partial<GroupFields> {
  return {
    consumers: values.consumers,
    perConsumerRate: values.perConsumerRate,
    subscriptions: group.subscriptions.map((subscription, index) => ({
      ...subscription,
      lag: values[getFieldName('lag', index)] ?? subscription.lag,
      produceRate: values[getFieldName('produceRate', index)] ?? subscription.produceRate,
    })),
  };
}

/** Asks for the current values that a plan needs, and stores them in the group. */
export function useMissingValuesForm(workload: Workload): MissingValuesForm {
  const {group} = workload;
  const store = useWorkspaceStore();
  const fields = useMemo(() => listMissingFields(workload), [workload]);
  const isTypable = fields.length <= MAX_FIELD_COUNT;
  const typedFields = isTypable ? fields : [];
  const fieldSchemas = typedFields.map(({name, input}) => {
    const schema =
      input === 'consumers' ? typedConsumersSchema : groupRowSchema.shape[input].unwrap();
    return [name, createNumberFieldSchema(schema)] as const;
  });
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(z.object(Object.fromEntries(fieldSchemas))),
    values: Object.fromEntries(typedFields.map(({name}) => [name, ''])),
  });
  const {runAction: saveValues, isPending} = useAsyncAction(
    'Could not save the values',
    (values: Record<string, number>) =>
      saveGroup(store, {recordId: group.id, fields: createGroupFields(group, values)}),
  );
  const isDirty = form.formState.isDirty && fields.length > 0;
  return {
    fields,
    isTypable,
    form,
    isDirty,
    isPending,
    submitForm: () => form.handleSubmit(values => saveValues(values))(),
  };
}
