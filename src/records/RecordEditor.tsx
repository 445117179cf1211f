import Trash from 'lucide-react-native/icons/trash';
import type {ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import type {UseFormReturn} from 'react-hook-form';
import {useAppNavigation} from '../app/routes';
import type {DecisionLookup} from '../domain/decisions/decisionLookup';
import {isEntityRemoved} from '../domain/decisions/entities';
import type {EntityType} from '../domain/schemas';
import {truncateText} from '../domain/text';
import type {Commit} from '../store/types';
import {Button, IconButton} from '../ui/controls/Button';
import {NameTitle} from '../ui/controls/Text';
import {FormTextField} from '../ui/forms/FormTextField';
import {useAsyncAction} from '../ui/hooks/useAsyncAction';
import {useCloseWhenDeleted} from '../ui/hooks/useCloseWhenDeleted';
import {useDiscardConfirmation} from '../ui/hooks/useDiscardConfirmation';
import {Header} from '../ui/layout/Header';
import {Screen, ScrollContent} from '../ui/layout/Screen';
import {useConfirmation} from '../ui/overlays/ConfirmationProvider';
import {DecisionSection} from './DecisionSection';
import {EvidenceSection} from './EvidenceSection';
import type {RecordFormValues} from './recordForm';
import {showUndoToast} from './undoToast';

export type DeleteOption = {label: string; deleteRecord: () => Promise<Commit | null>};

type RecordEditorProps<Values extends RecordFormValues, Output> = {
  entityType: EntityType;
  /** Undefined for a new record. */
  record: {id: string; name: string} | undefined;
  form: UseFormReturn<Values, unknown, Output>;
  lookup: DecisionLookup;
  saveRecord: (output: Output) => Promise<void>;
  /** Returns the consequences of deleting the record `recordId`, and the ways to delete it. */
  describeDeletion: (recordId: string) => {message: string; options: DeleteOption[]};
  /** The fields of this entity type. Content whose height depends on a field goes below it. */
  children: ReactNode;
};

/** The frame of both editors: header, notes, evidence, decisions, Save and Delete. */
export function RecordEditor<Values extends RecordFormValues, Output>({
  entityType,
  record,
  form,
  lookup,
  saveRecord,
  describeDeletion,
  children,
}: RecordEditorProps<Values, Output>): ReactNode {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const {isDirty} = form.formState;
  const leaveScreen = useDiscardConfirmation(isDirty);
  const isDeleted =
    record !== undefined && isEntityRemoved({entityType, entityId: record.id}, lookup);
  useCloseWhenDeleted(isDeleted, leaveScreen);

  const saveAction = useAsyncAction('Could not save', (onSaved: () => void) =>
    form.handleSubmit(async output => {
      await saveRecord(output);
      form.reset(
        {...form.getValues(), evidenceEdits: {added: [], removedIds: []}},
        {keepDirtyValues: false},
      );
      onSaved();
    })(),
  );

  const deleteAction = useAsyncAction('Could not delete', async ({deleteRecord}: DeleteOption) => {
    showUndoToast(await deleteRecord(), 'Deleted');
  });

  function confirmDeletion(recordId: string, name: string): void {
    const {message, options} = describeDeletion(recordId);
    requestConfirmation({
      title: `Delete ${truncateText(name, 60)}?`,
      message: `${message} Decisions keep their text.`,
      actions: options.map(option => ({
        label: option.label,
        variant: 'danger',
        onPress: () => deleteAction.runAction(option),
      })),
    });
  }

  /** Saves first, because a decision covers the stored proposal. */
  function logDecision(entityId: string): void {
    const openDecisionEditor = (): void =>
      navigation.navigate('DecisionEditor', {entity: {entityType, entityId}});
    if (isDirty) {
      saveAction.runAction(openDecisionEditor);
    } else {
      openDecisionEditor();
    }
  }

  const header = record ? (
    <Header
      overline={entityType === 'topic' ? 'Topic' : 'Consumer group'}
      title={<NameTitle role="heading" name={record.name} />}
    >
      <IconButton
        icon={Trash}
        label="Delete"
        onPress={() => confirmDeletion(record.id, record.name)}
      />
    </Header>
  ) : (
    <Header title={`New ${entityType}`} />
  );

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Save"
          isLoading={saveAction.isPending}
          onPress={() => saveAction.runAction(leaveScreen)}
        />
      }
    >
      <FormProvider {...form}>
        <ScrollContent>
          {children}
          <FormTextField name="notes" label="Notes" multiline />
          <EvidenceSection entityId={record?.id} />
          {record && (
            <DecisionSection
              decisions={lookup.listEntityDecisions(record.id)}
              lookup={lookup}
              onLogDecision={() => logDecision(record.id)}
            />
          )}
        </ScrollContent>
      </FormProvider>
    </Screen>
  );
}
