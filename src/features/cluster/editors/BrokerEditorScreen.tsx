import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {Controller, FormProvider, useForm} from 'react-hook-form';
import {useAppNavigation} from '../../../app/routes';
import type {ScreenProps} from '../../../app/routes';
import {createCluster} from '../../../domain/schemas';
import {showUndoToast} from '../../../records/undoToast';
import {deleteBroker, saveBroker} from '../../../store/commands/cluster';
import {useWorkspaceQueries, useWorkspaceStore} from '../../../store/hooks';
import {useClusterAnalysis} from '../../../store/useClusterAnalysis';
import {Button} from '../../../ui/controls/Button';
import {CaptionText} from '../../../ui/controls/Text';
import {FormTextField} from '../../../ui/forms/FormTextField';
import {NumberFieldRow} from '../../../ui/forms/NumberFieldRow';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {useDiscardConfirmation} from '../../../ui/hooks/useDiscardConfirmation';
import {Header} from '../../../ui/layout/Header';
import {CheckboxRow} from '../../../ui/layout/ListRow';
import {Screen, ScrollContent} from '../../../ui/layout/Screen';
import {CardSection} from '../../../ui/layout/Section';
import {useConfirmation} from '../../../ui/overlays/ConfirmationProvider';
import {createBrokerFormSchema, createBrokerFormValues, formatCapacityFields} from './clusterForms';

type DeleteBrokerButtonProps = {brokerId: number; onDeleted: () => void};

/** A broker with replicas stays, because every figure would otherwise omit them. */
function DeleteBrokerButton({brokerId, onDeleted}: DeleteBrokerButtonProps): ReactNode {
  const store = useWorkspaceStore();
  const state = useClusterAnalysis();
  const requestConfirmation = useConfirmation();
  const deleteAction = useAsyncAction('Could not delete', async () => {
    showUndoToast(await deleteBroker(store, brokerId), `Deleted broker ${brokerId}`);
    onDeleted();
  });
  if (state.status !== 'loaded') {
    return null;
  }
  if (
    state.analysis.brokers.some(({broker, topics}) => broker.id === brokerId && topics.length > 0)
  ) {
    return (
      <CaptionText align="center">A broker can be deleted once it holds no replicas.</CaptionText>
    );
  }

  function confirmDeletion(): void {
    requestConfirmation({
      title: `Delete broker ${brokerId}?`,
      message: 'It is removed from this workspace only.',
      actions: [{label: 'Delete', variant: 'danger', onPress: deleteAction.runAction}],
    });
  }

  return (
    <Button
      label="Delete broker"
      variant="danger"
      isLoading={deleteAction.isPending}
      onPress={confirmDeletion}
    />
  );
}

/** Without `route.params`, it adds a broker. */
export function BrokerEditorScreen({route}: ScreenProps<'BrokerEditor'>): ReactNode {
  const brokerId = route.params?.brokerId;
  const navigation = useAppNavigation();
  const store = useWorkspaceStore();
  const cluster = useWorkspaceQueries().getCluster() ?? createCluster();
  const usedIds = cluster.brokers.map(({id}) => id).filter(id => id !== brokerId);
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(createBrokerFormSchema(usedIds)),
    defaultValues: createBrokerFormValues(cluster.brokers.find(({id}) => id === brokerId)),
  });
  const leaveScreen = useDiscardConfirmation(form.formState.isDirty);
  const saveAction = useAsyncAction(
    'Could not save',
    form.handleSubmit(async broker => {
      showUndoToast(await saveBroker(store, broker), 'Saved');
      leaveScreen();
    }),
  );
  const clusterCapacity = formatCapacityFields(cluster);

  return (
    <Screen
      header={<Header title={brokerId === undefined ? 'New broker' : `Edit broker ${brokerId}`} />}
      footer={
        <Button label="Save" isLoading={saveAction.isPending} onPress={saveAction.runAction} />
      }
    >
      <FormProvider {...form}>
        <ScrollContent>
          {brokerId === undefined && (
            <FormTextField
              name="id"
              label="Broker id"
              kind="integer"
              hint="Its node.id or broker.id."
            />
          )}
          <FormTextField name="rack" label="Rack or zone" kind="code" placeholder="None" />
          <CardSection title="If it differs from the other brokers">
            <NumberFieldRow
              name="diskBytes"
              label="Disk size"
              kind="decimal"
              unit="TB"
              placeholder={clusterCapacity.diskBytes}
            />
            <NumberFieldRow
              name="networkMBps"
              label="Network limit"
              kind="decimal"
              unit="MB/s"
              placeholder={clusterCapacity.networkMBps}
            />
            <Controller
              control={form.control}
              name="isFenced"
              render={({field}) => (
                <CheckboxRow
                  title="Not running"
                  description="It carries no traffic and takes no replicas"
                  isChecked={field.value}
                  onChange={field.onChange}
                />
              )}
            />
          </CardSection>
          {brokerId !== undefined && (
            <DeleteBrokerButton
              brokerId={brokerId}
              onDeleted={() => leaveScreen(() => navigation.popTo('Cluster'))}
            />
          )}
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
