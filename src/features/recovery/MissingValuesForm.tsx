import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {z} from 'zod';
import {ALERT_DETAILS, listMissingGroupFields} from '../../domain/alerts';
import {formatList, formatNumber} from '../../domain/formatting';
import {PLATE_IDS} from '../../domain/plateIds';
import {describeLagTrend} from '../../domain/recovery/drainText';
import {summarizeRecovery} from '../../domain/recovery/summarizeRecovery';
import {calculateGroupRisk} from '../../domain/risk';
import {groupSchema} from '../../domain/schemas';
import type {ConsumerGroup, GroupFields, Topic} from '../../domain/schemas';
import {useAppNavigation} from '../../navigation/routes';
import {saveGroup} from '../../store/commands/groups';
import {useWorkspaceStore} from '../../store/hooks';
import type {WorkspaceQueries} from '../../store/types';
import {Banner, PlateBanner} from '../../ui/Banner';
import {Button} from '../../ui/Button';
import {CardList} from '../../ui/Card';
import {useConfirmation} from '../../ui/ConfirmationProvider';
import {createNumberFieldSchema} from '../../ui/forms/numberField';
import {FormTextField} from '../../ui/FormTextField';
import {Column} from '../../ui/layout';
import {ALERT_STYLES} from '../../ui/records/alertStyles';
import {Screen, ScrollContent} from '../../ui/Screen';
import {Section} from '../../ui/Section';
import {useAsyncAction} from '../../ui/useAsyncAction';
import {useDiscardConfirmation} from '../../ui/useDiscardConfirmation';
import {DetailRow} from './DetailRow';
import {RecoveryHeader} from './RecoveryHeader';

const FIELDS = [
  {
    name: 'lag',
    label: 'Lag',
    kind: 'integer',
    unit: 'msgs',
    hint: 'The total across all partitions.',
  },
  {
    name: 'consumers',
    label: 'Consumers',
    kind: 'integer',
    unit: undefined,
    hint: 'How many are running now.',
  },
  {
    name: 'perConsumerRate',
    label: 'Rate per consumer',
    kind: 'decimal',
    unit: 'msgs/s',
    hint: 'What one consumer handles when it has a backlog.',
  },
  {
    name: 'produceRate',
    label: 'Produce rate',
    kind: 'decimal',
    unit: 'msgs/s',
    hint: 'What producers write to the whole topic.',
  },
] as const;

const EMPTY_VALUES = Object.fromEntries(FIELDS.map(({name}) => [name, '']));

type MissingValuesFormProps = {
  group: ConsumerGroup;
  topic: Topic;
  queries: WorkspaceQueries;
  onOpenPicker: () => void;
};

/** Asks for the current values that an estimate needs, and stores them in the group. */
export function MissingValuesForm({
  group,
  topic,
  queries,
  onOpenPicker,
}: MissingValuesFormProps): ReactNode {
  const navigation = useAppNavigation();
  const store = useWorkspaceStore();
  const missingFields = FIELDS.filter(({name}) => group[name] === null);
  const fieldSchemas = missingFields.map(
    ({name}) => [name, createNumberFieldSchema(groupSchema.shape[name].unwrap())] as const,
  );
  const form = useForm({
    defaultValues: EMPTY_VALUES,
    mode: 'onChange',
    resolver: zodResolver(z.object(Object.fromEntries(fieldSchemas))),
  });
  const {runAction: saveValues, isPending} = useAsyncAction(
    'Could not save the values',
    (fields: Partial<GroupFields>) => saveGroup(store, {recordId: group.id, fields}),
  );
  const {isDirty} = form.formState;
  const discardMessage = `The values that you typed for ${group.groupId} have not been saved.`;
  const requestConfirmation = useConfirmation();
  useDiscardConfirmation(isDirty, discardMessage);

  function confirmGroupChange(): void {
    requestConfirmation({
      title: 'Choose another group?',
      message: discardMessage,
      actions: [{label: 'Choose another group', variant: 'danger', onPress: onOpenPicker}],
      cancelLabel: 'Keep editing',
    });
  }

  const summary = summarizeRecovery(group, topic, 'current');
  const risk = calculateGroupRisk(summary, group.owner, queries.getAssumptions());
  const submitForm = form.handleSubmit(fields => saveValues(fields));

  return (
    <Screen
      header={
        <RecoveryHeader
          group={group}
          risk={risk}
          onOpenPicker={isDirty ? confirmGroupChange : onOpenPicker}
        />
      }
      footer={<Button label="Save and estimate" isLoading={isPending} onPress={submitForm} />}
    >
      <ScrollContent>
        {summary.assignment?.kind === 'neverDrains' && (
          <PlateBanner
            tone="critical"
            title={group.consumers === 0 ? ALERT_DETAILS.noActiveConsumers.label : 'Never drains'}
            message={`${describeLagTrend(summary.assignment.lagGrowthRate, group.lag)}.`}
            plateId={PLATE_IDS.drainEquation}
          />
        )}
        <PlateBanner
          {...ALERT_STYLES.needsData}
          title={ALERT_DETAILS.needsData.label}
          message={`Enter the ${formatList(listMissingGroupFields(group))} to get a drain time.`}
          plateId={PLATE_IDS.ratesFromSnapshots}
        />
        <FormProvider {...form}>
          <Column gap="xs">
            {missingFields.map(field => (
              <FormTextField key={field.name} {...field} onSubmitEditing={() => submitForm()} />
            ))}
          </Column>
        </FormProvider>
        {group.snapshot !== null && group.produceRate === null && (
          <Banner
            tone="accent"
            title="Or measure the rates"
            message="Import a second snapshot, taken 30 s to 60 min after the first."
            action={{
              label: 'Import',
              accessibilityLabel: 'Import a second snapshot',
              onPress: () => navigation.navigate('Import'),
            }}
          />
        )}
        <Section title="Known so far">
          <CardList>
            {FIELDS.map(({name, label, unit = ''}) => {
              const value = group[name];
              return (
                value !== null && (
                  <DetailRow
                    key={name}
                    label={label}
                    value={`${formatNumber(value)} ${unit}`.trim()}
                  />
                )
              );
            })}
            <DetailRow label="Partitions" value={formatNumber(topic.partitions)} />
          </CardList>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
