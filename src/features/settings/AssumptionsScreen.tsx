import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {DEFAULT_ASSUMPTIONS} from '../../domain/schemas';
import {saveAssumptions} from '../../store/commands/assumptions';
import {useWorkspaceQueries, useWorkspaceStore} from '../../store/hooks';
import {Button} from '../../ui/controls/Button';
import {NumberFieldRow} from '../../ui/forms/NumberFieldRow';
import {useAsyncAction} from '../../ui/hooks/useAsyncAction';
import {useDiscardConfirmation} from '../../ui/hooks/useDiscardConfirmation';
import {Header} from '../../ui/layout/Header';
import {Screen, ScrollContent} from '../../ui/layout/Screen';
import {CardSection} from '../../ui/layout/Section';
import {showSuccessToast} from '../../ui/overlays/toast';
import {assumptionsFormSchema, createAssumptionsFormValues} from './assumptionsForm';

export function AssumptionsScreen(): ReactNode {
  const store = useWorkspaceStore();
  const queries = useWorkspaceQueries();
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(assumptionsFormSchema),
    defaultValues: createAssumptionsFormValues(queries.getAssumptions()),
  });
  const leaveScreen = useDiscardConfirmation(form.formState.isDirty);

  const saveAction = useAsyncAction(
    'Could not save',
    form.handleSubmit(async values => {
      await saveAssumptions(store, values);
      showSuccessToast('Saved');
      leaveScreen();
    }),
  );

  function restoreDefaults(): void {
    form.reset(createAssumptionsFormValues(DEFAULT_ASSUMPTIONS), {keepDefaultValues: true});
  }

  return (
    <Screen
      header={<Header overline={queries.getWorkspace().name} title="Assumptions" />}
      footer={
        <Button label="Save" isLoading={saveAction.isPending} onPress={saveAction.runAction} />
      }
    >
      <FormProvider {...form}>
        <ScrollContent>
          <CardSection title="Capacity">
            <NumberFieldRow
              name="perPartitionMBps"
              label="Throughput per partition"
              kind="decimal"
              unit="MB/s"
              hint="What one partition sustains on your brokers."
            />
            <NumberFieldRow
              name="targetUtilization"
              label="Target utilization"
              kind="decimal"
              unit="%"
              hint="How much of that, and of a broker's network, you plan to use."
            />
            <NumberFieldRow
              name="growthPercent"
              label="Growth"
              kind="decimal"
              unit="%"
              hint="Added to every topic's peak."
            />
          </CardSection>
          <CardSection title="Recovery">
            <NumberFieldRow
              name="recoveryTargetMinutes"
              label="Recovery target"
              kind="integer"
              unit="min"
              hint="The longest acceptable time to drain a group's lag."
            />
          </CardSection>
          <CardSection title="Policy">
            <NumberFieldRow
              name="minReplication"
              label="Minimum replication"
              kind="integer"
              unit="replicas"
            />
            <NumberFieldRow
              name="maxPartitionsPerTopic"
              label="Partition limit"
              kind="integer"
              unit="per topic"
            />
          </CardSection>
          <CardSection title="Cluster">
            <NumberFieldRow
              name="diskLimit"
              label="Disk limit"
              kind="decimal"
              unit="%"
              hint="How full a broker's disk may get."
            />
            <NumberFieldRow
              name="maxReplicasPerBroker"
              label="Replica limit"
              kind="integer"
              unit="per broker"
            />
            <NumberFieldRow
              name="monthlyPricePerBroker"
              label="Price per broker"
              kind="decimal"
              unit="a month"
              hint="Optional, in your currency."
            />
            <NumberFieldRow
              name="monthlyPricePerTB"
              label="Price per TB of disk"
              kind="decimal"
              unit="a month"
            />
          </CardSection>
          <Button label="Restore defaults" variant="text" onPress={restoreDefaults} />
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
