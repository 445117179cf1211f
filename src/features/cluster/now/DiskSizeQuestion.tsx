import {zodResolver} from '@hookform/resolvers/zod';
import type {ReactNode} from 'react';
import {FormProvider, useForm} from 'react-hook-form';
import {z} from 'zod';
import {saveClusterSettings} from '../../../store/commands/cluster';
import {useWorkspaceStore} from '../../../store/hooks';
import {Button} from '../../../ui/controls/Button';
import {MutedText, Text} from '../../../ui/controls/Text';
import {FormTextField} from '../../../ui/forms/FormTextField';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {Card} from '../../../ui/layout/Card';
import {Column} from '../../../ui/layout/flex';
import {diskSizeFieldSchema} from '../editors/clusterForms';

const questionSchema = z.object({
  diskBytes: diskSizeFieldSchema.refine(
    byteCount => byteCount !== null,
    'Enter the size in TB, such as 4 or 0.5.',
  ),
});

export function DiskSizeQuestion(): ReactNode {
  const store = useWorkspaceStore();
  const form = useForm({resolver: zodResolver(questionSchema), defaultValues: {diskBytes: ''}});
  const saveAction = useAsyncAction(
    'Could not save',
    form.handleSubmit(values => saveClusterSettings(store, values)),
  );
  return (
    <Card isPadded>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {"How large is each broker's disk?"}
        </Text>
        <MutedText>
          {"Kafka's tools do not report it. Edit a broker later if it differs."}
        </MutedText>
      </Column>
      <FormProvider {...form}>
        <FormTextField name="diskBytes" label="Disk per broker" kind="decimal" unit="TB" />
      </FormProvider>
      <Button
        label="Save disk size"
        variant="secondary"
        isLoading={saveAction.isPending}
        onPress={saveAction.runAction}
      />
    </Card>
  );
}
