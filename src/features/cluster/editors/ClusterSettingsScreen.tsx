import {zodResolver} from '@hookform/resolvers/zod';
import Plus from 'lucide-react-native/icons/plus';
import {useMemo} from 'react';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {useAppNavigation} from '../../../app/routes';
import {getBrokerCount} from '../../../domain/cluster/brokers';
import {hasTypedCountsOnly} from '../../../domain/cluster/clusterModel';
import {createCluster} from '../../../domain/schemas';
import {formatCount} from '../../../presentation/formatting';
import {showUndoToast} from '../../../records/undoToast';
import {saveClusterSettings} from '../../../store/commands/cluster';
import {useWorkspaceQueries, useWorkspaceStore} from '../../../store/hooks';
import {Button} from '../../../ui/controls/Button';
import {NumberFieldRow} from '../../../ui/forms/NumberFieldRow';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {useDiscardConfirmation} from '../../../ui/hooks/useDiscardConfirmation';
import {Header} from '../../../ui/layout/Header';
import {ListRow} from '../../../ui/layout/ListRow';
import {Screen, ScrollContent} from '../../../ui/layout/Screen';
import {CardSection} from '../../../ui/layout/Section';
import {createClusterFormSchema, createClusterFormValues} from './clusterForms';
import {PlatformField} from './PlatformField';

export function ClusterSettingsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const store = useWorkspaceStore();
  const queries = useWorkspaceQueries();
  const cluster = queries.getCluster() ?? createCluster();
  const isTyped = hasTypedCountsOnly(cluster);
  const formSchema = useMemo(
    () => createClusterFormSchema(queries.getResidentData().topics),
    [queries],
  );
  const form = useForm({
    mode: 'onChange',
    resolver: zodResolver(formSchema),
    defaultValues: createClusterFormValues(cluster),
  });
  const leaveScreen = useDiscardConfirmation(form.formState.isDirty);
  const saveAction = useAsyncAction(
    'Could not save',
    form.handleSubmit(async settings => {
      showUndoToast(await saveClusterSettings(store, settings), 'Saved');
      leaveScreen();
    }),
  );

  return (
    <Screen
      header={<Header overline={queries.getWorkspace().name} title="Cluster settings" />}
      footer={
        <Button label="Save" isLoading={saveAction.isPending} onPress={saveAction.runAction} />
      }
    >
      <FormProvider {...form}>
        <ScrollContent>
          <CardSection title={isTyped ? 'Size' : formatCount(cluster.brokers.length, 'broker')}>
            {isTyped && <NumberFieldRow name="typedBrokerCount" label="Brokers" kind="integer" />}
            {isTyped && (
              <NumberFieldRow
                name="typedRackCount"
                label="Racks or zones"
                kind="integer"
                placeholder="None"
              />
            )}
            {getBrokerCount(cluster) !== null && (
              <NumberFieldRow
                name="proposedBrokerCount"
                label="Proposed brokers"
                kind="integer"
                placeholder="Same"
              />
            )}
            <ListRow
              icon={Plus}
              color="accent"
              title="Add a broker by id"
              description={isTyped ? 'Listed brokers replace these counts' : undefined}
              onPress={() => navigation.navigate('BrokerEditor')}
            />
          </CardSection>
          <CardSection title="Each broker">
            <NumberFieldRow
              name="diskBytes"
              label="Disk size"
              kind="decimal"
              unit="TB"
              hint="All log directories. 1 TB is 1,000 GB."
            />
            <NumberFieldRow
              name="networkMBps"
              label="Network limit"
              kind="decimal"
              unit="MB/s"
              hint="Sustained, each way. 1 Gbit/s is 125 MB/s."
            />
            <NumberFieldRow
              name="defaultRetentionHours"
              label="Default retention"
              kind="decimal"
              unit="h"
              hint="For topics without their own. Kafka’s default is 168 hours."
            />
          </CardSection>
          <PlatformField />
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
