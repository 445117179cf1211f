import {zodResolver} from '@hookform/resolvers/zod';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import type {UseFormReturn} from 'react-hook-form';
import {decisionFieldsSchema} from '../../../domain/decisions/decisionRules';
import type {DecisionFields} from '../../../domain/decisions/decisionRules';
import type {Decision, Disposition} from '../../../domain/schemas';
import {draftFindingDecision} from '../../../presentation/decisions/decisionDraft';
import {saveDecision} from '../../../store/commands/decisions';
import {useWorkspaceStore} from '../../../store/hooks';
import type {WorkspaceQueries} from '../../../store/types';
import {useAsyncAction} from '../../../ui/hooks/useAsyncAction';
import {useDiscardConfirmation} from '../../../ui/hooks/useDiscardConfirmation';
import {showSuccessToast} from '../../../ui/overlays/toast';
import {useFinalConfirmation} from '../useFinalConfirmation';

const EMPTY_FIELDS: DecisionFields = {
  title: '',
  rationale: '',
  entityType: null,
  entityId: null,
  disposition: 'proposed',
  owner: '',
};
const DRAFTED_FIELD_NAMES = ['title', 'rationale', 'owner'] as const;

export type DecisionFormOptions = {
  /** The open decision to edit. Omit it to create one. */
  decision?: Decision;
  /** The id of the topic or group that prefills a new decision. */
  initialEntityId?: string;
  queries: WorkspaceQueries;
};

type DecisionFormState = {
  form: UseFormReturn<DecisionFields>;
  linkEntity: (entityId: string | null) => void;
  setDisposition: (disposition: Disposition) => void;
  submitForm: () => void;
  isSaving: boolean;
  /** Leaves without asking about unsaved input. */
  leaveScreen: () => void;
};

function draftFields(entityId: string | null, queries: WorkspaceQueries): DecisionFields {
  const finding = entityId === null ? undefined : queries.getFinding(entityId);
  return finding ? draftFindingDecision(finding, queries, queries.getAssumptions()) : EMPTY_FIELDS;
}

export function useDecisionForm({
  decision,
  initialEntityId,
  queries,
}: DecisionFormOptions): DecisionFormState {
  const store = useWorkspaceStore();
  const confirmIfFinal = useFinalConfirmation();
  const [draft, setDraft] = useState(() => draftFields(initialEntityId ?? null, queries));
  const form = useForm<DecisionFields>({
    resolver: zodResolver(decisionFieldsSchema),
    mode: 'onChange',
    defaultValues: decision ?? draft,
  });
  const leaveScreen = useDiscardConfirmation(form.formState.isDirty);

  const {runAction, isPending} = useAsyncAction(
    'Could not save the decision',
    (confirmedDisposition: Disposition) =>
      // Reads the form again, so that Retry includes the edits made after a failure.
      form.handleSubmit(async fields => {
        if (fields.disposition !== confirmedDisposition) {
          confirmAndSave(fields);
          return;
        }
        await saveDecision(store, {recordId: decision?.id, fields});
        showSuccessToast('Decision saved');
        leaveScreen();
      })(),
  );

  function confirmAndSave({disposition}: DecisionFields): void {
    confirmIfFinal(disposition, 1, () => runAction(disposition));
  }

  /** Also replaces each drafted text that the user has not edited. */
  function linkEntity(entityId: string | null): void {
    const newDraft = draftFields(entityId, queries);
    const options = {shouldDirty: true, shouldValidate: entityId !== null};
    for (const fieldName of DRAFTED_FIELD_NAMES) {
      if (form.getValues(fieldName) === draft[fieldName]) {
        form.setValue(fieldName, newDraft[fieldName], options);
      }
    }
    form.setValue('entityType', newDraft.entityType, options);
    form.setValue('entityId', newDraft.entityId, options);
    setDraft(newDraft);
  }

  function setDisposition(disposition: Disposition): void {
    form.setValue('disposition', disposition, {shouldDirty: true});
    form.trigger('owner');
  }

  return {
    form,
    linkEntity,
    setDisposition,
    submitForm: form.handleSubmit(confirmAndSave),
    isSaving: isPending,
    leaveScreen,
  };
}
