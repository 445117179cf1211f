import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {z} from 'zod';
import {listMissingGroupFields} from '../../domain/findings/alerts';
import {summarizeRecovery} from '../../domain/recovery/summarizeRecovery';
import {groupSchema} from '../../domain/schemas';
import type {ConsumerGroup, GroupFields, Topic} from '../../domain/schemas';
import {ALERT_DETAILS, formatScoredFields} from '../../presentation/findings/findingLabels';
import {PLATE_IDS} from '../../presentation/plateIds';
import {describeLagTrend} from '../../presentation/recovery/drainText';
import {ALERT_STYLES} from '../../records/alertStyles';
import {saveGroup} from '../../store/commands/groups';
import {useWorkspaceStore} from '../../store/hooks';
import {Button} from '../../ui/controls/Button';
import {FormTextField} from '../../ui/forms/FormTextField';
import {createNumberFieldSchema} from '../../ui/forms/numberField';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {useDiscardConfirmation} from '../../ui/hooks/useDiscardConfirmation';
import {PlateBanner} from '../../ui/layout/Banner';
import {Column} from '../../ui/layout/flex';
import {Screen, ScrollContent} from '../../ui/layout/Screen';
import {useConfirmation} from '../../ui/overlays/ConfirmationProvider';
import {ESTIMATE_INPUT_FIELDS} from './estimateInputFields';
import {KnownValueList} from './KnownValueList';
import {RecoveryHeader} from './RecoveryHeader';
import {SecondSnapshotCard} from './SecondSnapshotCard';

const EMPTY_VALUES = Object.fromEntries(ESTIMATE_INPUT_FIELDS.map(({name}) => [name, '']));

type MissingValuesFormProps = {
  group: ConsumerGroup;
  topic: Topic;
  onOpenPicker: () => void;
};

/** Asks for the current values that an estimate needs, and stores them in the group. */
export function MissingValuesForm({group, topic, onOpenPicker}: MissingValuesFormProps): ReactNode {
  const store = useWorkspaceStore();
  const missingFields = ESTIMATE_INPUT_FIELDS.filter(({name}) => group[name] === null);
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
  const submitForm = form.handleSubmit(fields => saveValues(fields));

  return (
    <Screen
      header={
        <RecoveryHeader
          group={group}
          risk={null}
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
        {group.snapshot !== null && group.lag !== null && group.produceRate === null ? (
          <SecondSnapshotCard lag={group.lag} />
        ) : (
          <PlateBanner
            {...ALERT_STYLES.needsData}
            title="Missing values"
            message={`Enter the ${formatScoredFields(listMissingGroupFields(group))} to plan the recovery.`}
            plateId={PLATE_IDS.ratesFromSnapshots}
          />
        )}
        <FormProvider {...form}>
          <Column gap="sm">
            {missingFields.map(field => (
              <FormTextField key={field.name} {...field} onSubmitEditing={() => submitForm()} />
            ))}
          </Column>
        </FormProvider>
        <KnownValueList group={group} topic={topic} />
      </ScrollContent>
    </Screen>
  );
}
